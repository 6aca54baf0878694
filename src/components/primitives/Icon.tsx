import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { TONE_TOKENS, type Tone } from './tone';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps): ReactElement {
  const color = useThemeColors()[TONE_TOKENS[tone]];
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
