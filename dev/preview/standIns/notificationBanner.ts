import type { PushMessage } from '../../../src/core/platform';

const DISPLAY_DURATION_MS = 6000;
const CLASS_NAME = 'stand-in-banner';

function createLine(tagName: 'strong' | 'span', text: string): HTMLElement {
  const line = document.createElement(tagName);
  line.textContent = text;
  return line;
}

export function removeBanner(): void {
  document.querySelector(`.${CLASS_NAME}`)?.remove();
}

/** Draws outside the React tree, as the system draws outside the app. */
export function showBanner({ title, body }: PushMessage, onPress: () => void): void {
  const banner = document.createElement('button');
  banner.className = CLASS_NAME;
  banner.setAttribute('aria-label', `Notification: ${title}. ${body}`);
  banner.append(createLine('strong', title), createLine('span', body));
  banner.onclick = () => {
    banner.remove();
    onPress();
  };

  removeBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
