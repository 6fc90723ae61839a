import type { TextStyle } from 'react-native';

export const colors = {
  background: '#F6F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EDF4',
  surfacePressed: '#F1F3F8',
  border: '#E2E6EE',
  inputBorder: '#CBD5E1',
  controlOff: '#8794A8',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  transparent: 'transparent',

  text: '#0F172A',
  textSecondary: '#56647A',

  primary: '#0F0F0F',
  primaryGradientEnd: '#2E2619',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#D6CFBF',
  surfaceOnDark: 'rgba(255, 255, 255, 0.14)',
  barOnDark: 'rgba(255, 255, 255, 0.28)',
  successOnDark: '#86D3A9',
  dangerOnDark: '#FFA3B5',

  /** For fills only: its contrast on white is below 4.5:1. Text uses `accentText`. */
  accent: '#B8943C',
  accentMuted: '#E4D5AC',
  accentText: '#7F611A',
  accentOnDark: '#E6CB85',
  accentSurface: '#F4EFE3',

  success: '#11663B',
  successSurface: '#E3F4EA',
  warning: '#7D5200',
  warningSurface: '#FCF0D5',
  warningBorder: '#D98E04',
  danger: '#B0153A',
  dangerSurface: '#FCE6EA',
  badge: '#D81B46',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs, each with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  onDark: { foreground: 'accentOnDark', background: 'surfaceOnDark' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const personPalette = [
  { foreground: '#7A3E12', background: '#F3E3D1' },
  { foreground: '#1F5438', background: '#DEEAE0' },
  { foreground: '#5B2F73', background: '#EADFF0' },
  { foreground: '#244A7C', background: '#DCE6F3' },
  { foreground: '#8A2438', background: '#F6DFE1' },
  { foreground: '#12565C', background: '#D7ECEC' },
  { foreground: '#5C5410', background: '#EEEBCB' },
  { foreground: '#3B3C8C', background: '#E1E1F7' },
] as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
  card: 14,
} as const;

export const radii = { sm: 10, md: 14, lg: 18, xl: 22, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  input: 52,
  iconTile: 40,
} as const;

/** One family per weight. Setting `fontWeight` makes Android synthesize or drop the font. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'PlayfairDisplay-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 38 },
  titleSmall: { fontFamily: fonts.display, fontSize: 21, lineHeight: 28 },
  amount: {
    fontFamily: fonts.bold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -1,
  },
  amountMedium: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.7,
  },
  amountSmall: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  labelSmall: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bound for the system font scale; WCAG 1.4.4 asks for 200%. */
export const MAX_FONT_SCALE = 2;
