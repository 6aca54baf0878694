import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { TONE_TOKENS, type Tone } from '../primitives/tone';

interface SpinnerProps {
  readonly label?: string;
  readonly size?: 'small' | 'large';
  readonly tone?: Tone;
}

export function Spinner({ label, size = 'small', tone = 'accent' }: SpinnerProps): ReactElement {
  const color = useThemeColors()[TONE_TOKENS[tone]];
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      // Unlike View, ActivityIndicator does not translate `aria-*` for Android.
      accessibilityLabel={label}
      importantForAccessibility={label ? 'yes' : 'no'}
      size={size}
      color={color}
    />
  );
}
