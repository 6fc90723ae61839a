import { colors, personPalette, tones } from '../tokens';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  tones.neutral,
  tones.accent,
  tones.success,
  tones.warning,
  tones.danger,
  { foreground: 'textSecondary', background: 'background' },
  { foreground: 'accentText', background: 'background' },
  { foreground: 'textOnDark', background: 'danger' },
  { foreground: 'textOnDark', background: 'badge' },
  { foreground: 'textSecondaryOnDark', background: 'primaryGradientEnd' },
  { foreground: 'accentOnDark', background: 'primaryGradientEnd' },
] as const)(
  '$foreground on $background has a contrast of at least 4.5',
  ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(personPalette)(
  'initials in $foreground on $background have a contrast of at least 4.5',
  ({ foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  },
);
