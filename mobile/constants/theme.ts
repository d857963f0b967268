import type { TextStyle } from 'react-native';

export type Scheme = 'light' | 'dark';

/** Colours that sit on photos or carry a fixed meaning, and so never follow the scheme. */
const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  clear: 'transparent',
  night: '#1C1C1E',
  plum: '#4A3B69',
  viewerPage: '#141416',
  scrim: 'rgba(0, 0, 0, 0.55)',
  frost: 'rgba(28, 28, 30, 0.55)',
  onDarkCard: 'rgba(255, 255, 255, 0.12)',
  onDarkPill: 'rgba(255, 255, 255, 0.2)',
  onDarkMuted: 'rgba(255, 255, 255, 0.78)',
  like: '#F0304F',
  star: '#E59500',
  // Each takes white text.
  successFill: '#17803D',
  warningFill: '#A85B00',
  dangerFill: '#C8231A',
};

const lightColors = {
  ...fixedColors,
  ink: '#1C1C1E',
  onInk: '#FFFFFF',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.9)',
  page: '#F2F2F2',
  inset: '#F2F2F7',
  field: '#F2F2F7',
  divider: '#E5E5EA',
  outline: '#8A8A8F',
  body: '#3C3C43',
  muted: '#50555F',
  accent: '#4A3B69',
  accentSoft: '#ECE7F6',
  danger: '#C0211A',
  dangerSoft: '#FFEEEE',
  success: '#146C34',
  successSoft: '#E2F6E8',
  warning: '#874A00',
  warningSoft: '#FFF1D6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  ink: '#F3F3F3',
  onInk: '#1C1C1E',
  surface: '#1F1F22',
  raised: '#333338',
  glass: 'rgba(44, 44, 49, 0.92)',
  page: '#111113',
  inset: '#2E2E32',
  field: 'rgba(255, 255, 255, 0.1)',
  divider: '#3A3A3C',
  outline: '#8A8A8F',
  body: '#DCDCE1',
  muted: '#ADADB6',
  accent: '#C9B8F2',
  accentSoft: '#4A3B69',
  danger: '#FF9088',
  dangerSoft: '#43211F',
  success: '#6FDC8F',
  successSoft: '#173523',
  warning: '#FFC566',
  warningSoft: '#40300F',
};

/** Spread into a LinearGradient. */
export interface Gradient {
  colors: readonly [string, string, ...string[]];
  locations: readonly [number, number, ...number[]];
}

type Gradients = Record<'home' | 'ticket' | 'caption' | 'cover' | 'signIn', Gradient>;

const fixedGradients = {
  caption: { colors: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.75)'], locations: [0, 1] },
  cover: { colors: ['#4A3B69', '#8B7AB8', '#C9A0B8'], locations: [0, 0.6, 1] },
  signIn: { colors: ['#4A3B69', '#252525'], locations: [0, 0.7] },
} as const;

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  gradients: Gradients;
}

export const themes: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    gradients: {
      ...fixedGradients,
      home: { colors: ['#E0E0E0', '#B8D4BE', '#FFFFFF'], locations: [0, 0.5, 1] },
      ticket: {
        colors: ['#8B7AB8', '#C9A0B8', '#F5E6E8', '#FFFFFF'],
        locations: [0, 0.35, 0.7, 1],
      },
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    gradients: {
      ...fixedGradients,
      home: { colors: ['#372B50', '#1A1723', '#111113'], locations: [0, 0.5, 1] },
      ticket: {
        colors: ['#4A3B69', '#4E3549', '#241D29', '#111113'],
        locations: [0, 0.35, 0.7, 1],
      },
    },
  },
};

export const radii = { card: 24, panel: 16, thumb: 14, toast: 12, badge: 8, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;

export const sizes = { target: 44, pageButton: 52, topBar: 56, tabBar: 60, column: 520 } as const;

const shadow = (drop: number, blur: number, opacity: number) => ({
  boxShadow: `0px ${drop}px ${blur}px rgba(0, 0, 0, ${opacity})`,
});

export const shadows = {
  row: shadow(2, 8, 0.06),
  card: shadow(4, 12, 0.08),
  cover: shadow(4, 16, 0.12),
  capsule: shadow(2, 8, 0.1),
  tabBar: shadow(5, 10, 0.15),
};

export const fonts = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extrabold: 'Figtree-ExtraBold',
} as const;

export type FontWeight = keyof typeof fonts;

/** A browser needs to be told what to draw until the font arrives, and for other scripts. */
export const fontFamily = (weight: FontWeight) =>
  process.env.EXPO_OS === 'web' ? `${fonts[weight]}, system-ui, sans-serif` : fonts[weight];

const face = (fontSize: number, lineHeight: number, weight: FontWeight, letterSpacing = 0) =>
  ({ fontSize, lineHeight, letterSpacing, fontFamily: fontFamily(weight) }) satisfies TextStyle;

export const typography = {
  wordmark: face(56, 68, 'extrabold', -2.5),
  statistic: face(36, 42, 'bold', -0.5),
  heading: face(28, 34, 'extrabold', -0.5),
  detailTitle: face(22, 28, 'extrabold', -0.3),
  cardTitle: face(20, 25, 'bold', -0.2),
  title: face(18, 24, 'bold'),
  name: face(16, 20, 'bold'),
  button: face(16, 20, 'semibold'),
  post: face(16, 22, 'regular'),
  body: face(14, 20, 'regular'),
  chip: face(14, 18, 'semibold'),
  tag: face(13, 17, 'semibold'),
  meta: face(12, 16, 'regular'),
};

export type TextVariant = keyof typeof typography;
