export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F2F2F7',
  /** Opaque: sheets, toasts and the tab bar. */
  surface: '#FBF7F4',
  panel: 'rgba(249, 239, 231, 0.6)',
  border: 'rgba(0, 0, 0, 0.08)',
  secondaryFill: 'rgba(230, 220, 209, 0.7)',
  text: '#4D4239',
  secondaryText: '#6B625B',
  icon: '#7A5848',
  accentFill: '#FF7B50',
  onAccent: '#24140A',
  accent: '#B8431A',
  accentTint: '#FFE6D9',
  success: '#1B6B3A',
  successTint: '#DFF0E3',
  error: '#B3261E',
  errorTint: '#FAE4E1',
  /** Content on a pass, a photo or the camera. */
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.4)',
  mediaControl: 'rgba(58, 52, 55, 0.75)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#121212',
  surface: '#1E1A1D',
  panel: 'rgba(45, 39, 43, 0.6)',
  border: 'rgba(255, 255, 255, 0.15)',
  secondaryFill: 'rgba(58, 46, 47, 0.7)',
  text: '#FFFFFF',
  secondaryText: '#A39E9B',
  icon: '#FFFFFF',
  accentFill: '#FFA726',
  onAccent: '#24140A',
  accent: '#FFA726',
  accentTint: '#382913',
  success: '#6FD694',
  successTint: '#16301F',
  error: '#FF6E6B',
  errorTint: '#3A1B1B',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.4)',
  mediaControl: 'rgba(58, 52, 55, 0.75)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Backgrounds for white content, identical in both color schemes. */
export const MEDIA_COLORS = {
  camera: '#000000',
  success: '#0F7B3C',
  error: '#B3261E',
  neutral: '#4A4145',
};

/** Identical in both color schemes. */
export const ILLUSTRATION_COLORS = {
  ink: '#3B1F14',
  paper: '#FFFAF3',
  sand: '#EBD9C8',
  amber: '#FFB547',
  orange: '#FF7B50',
  rust: '#C8440B',
  berry: '#B0305C',
  green: '#3CB371',
  red: '#E5534B',
};

export const TONES = {
  neutral: { foreground: 'text', background: 'secondaryFill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  error: { foreground: 'error', background: 'errorTint' },
  onMedia: { foreground: 'onMedia', background: 'mediaScrim' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = {
  tiny: 4,
  small: 8,
  medium: 12,
  gutter: 14,
  panelVertical: 15,
  cardGap: 17,
  panelHorizontal: 19,
  large: 24,
};

export const RADIUS = { small: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const PASS_ASPECT_RATIO = 1.65;
