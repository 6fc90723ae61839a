import { Dimensions } from 'react-native';

let currentFontScale = 1;

// react-native-web reports a font scale of 1. This listener runs before those of components.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/**
 * Imitates the phone's text size setting. Text grows at once through preview.css, and
 * `useWindowDimensions` reports `fontScale` from the next resize on.
 */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  document.body.style.setProperty('--font-scale', `${fontScale * 100}%`);
}
