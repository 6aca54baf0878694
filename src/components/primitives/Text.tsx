import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { LARGE_FONT_SCALE } from '../../hooks/layout/use-has-large-text';
import { TONE_TOKENS, type Tone } from './tone';
import { addFileNameBreaks } from './file-name-breaks';

const VARIANT_CLASSES = {
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  body: 'text-body',
  secondary: 'text-secondary',
  footnote: 'text-footnote',
  caption: 'text-caption',
  label: 'text-caption font-semibold uppercase tracking-[0.8px]',
};

/** Larger type grows less, as in Android 14's own scaling, so that words still fit a line. */
export const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANT_CLASSES, number>> = {
  title: 1.2,
  heading: 1.6,
  body: 1.7,
  secondary: 1.8,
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
  children,
  ...textProps
}: TextProps): ReactElement {
  const color = useThemeColors()[TONE_TOKENS[tone]];
  const fontClass = isMono ? 'font-mono !font-normal' : isBold ? 'font-semibold' : '';
  // A right-to-left name stays aligned with the lines around it.
  const alignClass = /text-(center|right)/.test(className) ? '' : 'text-left';
  const content = typeof children === 'string' ? addFileNameBreaks(children) : children;
  // A hyphen would read as a part of a file name.
  const canHyphenate = content === children && PixelRatio.getFontScale() >= LARGE_FONT_SCALE;
  return (
    <NativeText
      android_hyphenationFrequency={canHyphenate ? 'normal' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Unlike View, Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      className={`${VARIANT_CLASSES[variant]} ${fontClass} ${alignClass} ${className}`}
      style={[{ color }, style]}
    >
      {content}
    </NativeText>
  );
}
