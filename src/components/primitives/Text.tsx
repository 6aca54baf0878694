import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { TONE_TOKENS, type Tone } from './tone';

const VARIANT_CLASSES = {
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  body: 'text-body',
  secondary: 'text-secondary',
  footnote: 'text-footnote',
  caption: 'text-caption',
  label: 'text-caption font-semibold uppercase tracking-[0.8px]',
};

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof VARIANT_CLASSES;
  readonly tone?: Tone;
  readonly isBold?: boolean;
  /** JetBrains Mono, for sizes, durations, counters and hashes. It has one weight. */
  readonly isMono?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  isBold = false,
  isMono = false,
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = useThemeColors()[TONE_TOKENS[tone]];
  const fontClass = isMono ? 'font-mono !font-normal' : isBold ? 'font-semibold' : '';
  // A right-to-left name stays aligned with the lines around it.
  const alignClass = /text-(center|right)/.test(className) ? '' : 'text-left';
  return (
    <NativeText
      // Unlike View, Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      className={`${VARIANT_CLASSES[variant]} ${fontClass} ${alignClass} ${className}`}
      style={[{ color }, style]}
    />
  );
}
