export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#faf8f5',
  backgroundGrouped: '#f5f2ed',
  surface: '#ffffff',
  /** Round buttons, tracks, placeholder tiles and pressed rows. */
  fill: '#f0ece5',
  border: '#e6e0d6',
  /** Outlines that identify a control, at 3:1 or more. */
  borderStrong: '#8f887e',
  textPrimary: '#2a2520',
  textSecondary: '#6f6962',
  accent: '#f5b800',
  onAccent: '#2a2520',
  accentText: '#8a6400',
  accentSurface: '#fef7e0',
  /** Laid over a selected tile. */
  accentTint: 'rgba(245,184,0,0.22)',
  success: '#1f7a2e',
  danger: '#c22f2f',
  dangerSurface: '#fdf0ee',
  floating: 'rgba(255,255,255,0.94)',
  floatingBorder: 'rgba(42,37,32,0.12)',
  scrim: 'rgba(12,12,14,0.45)',
  /** Badges and controls over photos, in both schemes. */
  overMedia: 'rgba(12,12,14,0.90)',
  onMedia: '#ffffff',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Readonly<Record<ColorToken, string>>;

export const colors: Readonly<Record<ColorScheme, ThemeColors>> = {
  light: lightColors,
  dark: {
    ...lightColors,
    background: '#0c0c0d',
    backgroundGrouped: '#0c0c0d',
    surface: '#1c1c21',
    fill: '#27272d',
    border: '#3a3a42',
    borderStrong: '#77767d',
    textPrimary: '#e8e6e3',
    textSecondary: '#9d9992',
    accentText: '#f5b800',
    accentSurface: '#302808',
    success: '#4abe4a',
    danger: '#ff7a70',
    dangerSurface: '#331717',
    floating: lightColors.overMedia,
    floatingBorder: 'rgba(255,255,255,0.18)',
    scrim: 'rgba(0,0,0,0.62)',
  },
};

/** Backgrounds of the tiles that stand for an item without a thumbnail; `onMedia` text fits all. */
export const typeTileColors = {
  photo: '#2f6f62',
  video: '#3d5a99',
  pdf: '#b83a32',
  audio: '#6b4c9a',
  other: '#5f5a53',
} as const;

/** The same for the Papers list, by type. */
export const paperTileColors = {
  pdf: typeTileColors.pdf,
  photo: typeTileColors.photo,
  text: typeTileColors.other,
  document: '#2f5fa8',
  spreadsheet: '#2b7345',
  presentation: '#b0531c',
} as const;

/** Font size and line height. */
export const typeScale = {
  title: [28, 34],
  heading: [20, 25],
  body: [17, 22],
  secondary: [15, 20],
  footnote: [13, 18],
  caption: [12, 16],
} as const;

export const radii = {
  control: 6,
  tile: 12,
  sheet: 14,
  card: 26,
  floating: 28,
  full: 999,
} as const;

export const MONO_FONT_FAMILY = 'JetBrainsMono';
export const FLOATING_SHADOW = '0 6px 24px rgba(12,12,14,0.16)';

export function getColorClassName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(token: string): string {
  return `--color-${getColorClassName(token)}`;
}
