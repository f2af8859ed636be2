import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#FFFFFF',
  surface: '#F6F5F2',
  text: '#111111',
  textSecondary: '#666666',
  textDisabled: '#A6A6A6',
  border: '#E6E6E6',
  borderStrong: '#CFCFCF',
  /** Chords, active state and errors. */
  accent: '#B5301A',
  accentSurface: '#FBEAE4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#000000',
  surface: '#121212',
  text: '#F5F5F5',
  textSecondary: '#A0A0A0',
  textDisabled: '#595959',
  border: '#222222',
  borderStrong: '#3A3A3A',
  accent: '#FF8E6E',
  accentSurface: '#2A130C',
};

/** PostScript names, which are also the file names in assets/fonts. */
export const fonts = {
  display: 'CMUSerif-Roman',
  text: 'Spectral-Regular',
  mono: 'IBMPlexMono-Regular',
  monoBold: 'IBMPlexMono-SemiBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.display, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 21, lineHeight: 28 },
  bodyLarge: { fontFamily: fonts.text, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: fonts.text, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: fonts.text, fontSize: 15, lineHeight: 21 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  chord: { fontFamily: fonts.monoBold, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const sizes = {
  radius: 2,
  icon: 22,
  iconStroke: 1.5,
  touchTarget: 48,
  labelColumn: 148,
  /** The maximum width of forms and prose. */
  readableWidth: 640,
} as const;

export const ANIMATION_DURATION_MS = 200;

/** The system font scale is honored up to this factor. */
export const MAX_FONT_SCALE = 2;
