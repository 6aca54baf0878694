import type { ColorToken } from '../../theme';

/** Foreground colours of text and icons. */
export const TONE_TOKENS = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'accentText',
  success: 'success',
  danger: 'danger',
  onAccent: 'onAccent',
  onMedia: 'onMedia',
  /** On a `textPrimary` or `danger` fill. */
  inverse: 'background',
} as const satisfies Record<string, ColorToken>;

export type Tone = keyof typeof TONE_TOKENS;
