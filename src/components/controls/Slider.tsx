import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { Text } from '../primitives/Text';

interface SliderProps {
  readonly label: string;
  readonly value: number;
  readonly minimumValue: number;
  readonly maximumValue: number;
  readonly step?: number;
  readonly onChange: (value: number) => void;
  readonly onChangeStart?: () => void;
  readonly onChangeEnd?: (value: number) => void;
  /** When given, the label and this text are shown above the track. */
  readonly valueText?: string;
  readonly isDisabled?: boolean;
  readonly className?: string;
}

export function Slider({
  label,
  value,
  minimumValue,
  maximumValue,
  step = 1,
  onChange,
  onChangeStart,
  onChangeEnd,
  valueText,
  isDisabled,
  className,
}: SliderProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className={className}>
      {valueText !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="footnote" isBold>
            {label}
          </Text>
          <Text variant="footnote" tone="secondary" isMono>
            {valueText}
          </Text>
        </View>
      )}
      <NativeSlider
        // The library treats a value of 0 as unset, so its range starts at 0.
        value={value - minimumValue}
        maximumValue={maximumValue - minimumValue}
        aria-label={label}
        aria-valuemin={Math.round(minimumValue)}
        aria-valuemax={Math.round(maximumValue)}
        aria-valuenow={Math.round(value)}
        accessibilityLabel={label}
        step={step}
        disabled={isDisabled}
        onValueChange={(offset) => onChange(minimumValue + offset)}
        onSlidingStart={onChangeStart}
        onSlidingComplete={(offset) => onChangeEnd?.(minimumValue + offset)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.accent}
        style={{ height: 44, minHeight: 44 }}
      />
    </View>
  );
}
