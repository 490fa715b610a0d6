import type { TextStyle } from 'react-native';

const DARK_COLORS = {
  background: '#121212',
  card: '#1e1e1e',
  field: '#2a2a2a',
  border: '#333333',
  text: '#ffffff',
  secondary: '#a0a0a0',
  primary: '#4facfe',
  onPrimary: '#0b1620',
  success: '#4cd964',
  warning: '#ff9f0a',
  danger: '#ff6961',
  accent: '#bf9bff',
  thumb: '#ffffff',
  backdrop: '#000000bf',
  shadow: '#00000066',
};

export type Colors = typeof DARK_COLORS;

const LIGHT_COLORS: Colors = {
  background: '#f3f5f8',
  card: '#ffffff',
  field: '#e9edf2',
  border: '#d9dee5',
  text: '#12161c',
  secondary: '#58616e',
  primary: '#0a62bb',
  onPrimary: '#ffffff',
  success: '#15702f',
  warning: '#8f5200',
  danger: '#b9251c',
  accent: '#6a3fc0',
  thumb: '#ffffff',
  backdrop: '#12161c99',
  shadow: '#12161c40',
};

export const COLORS_BY_SCHEME = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

/** The colours of text and icons. Each has a contrast of 4.5 on every surface and on its own tint. */
export const TONES = ['text', 'secondary', 'primary', 'success', 'warning', 'danger', 'accent'] as const;
export type Tone = (typeof TONES)[number];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 8, field: 12, card: 16, round: 999 } as const;
export const sizes = { touchTarget: 48, mainButton: 56, iconTile: 40 } as const;
export const PRESSED_OPACITY = 0.7;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  line: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  lineStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** `color` at 14% opacity. The light theme's warning is a brown that would fade to grey, so it tints with amber. */
export function getTint(color: string): string {
  return `${color === LIGHT_COLORS.warning ? DARK_COLORS.warning : color}24`;
}

/** A surface filled with the tint of `color`, with a border at 45% opacity. */
export function getTintedSurface(color: string) {
  return { backgroundColor: getTint(color), borderColor: `${color}73` };
}
