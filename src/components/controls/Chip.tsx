import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

/** 32 high, inside a touch target of 44. */
export function Chip({ label, onPress, icon, isSelected, isDisabled }: ChipProps): ReactElement {
  const tone = isSelected ? 'inverse' : 'primary';
  const fillClass = isSelected ? 'border-text-primary bg-text-primary' : 'border-border bg-surface';
  const widthClass = useHasLargeText() ? 'max-w-80' : 'max-w-60';
  return (
    <Touchable
      aria-label={label}
      // Android reads the state; a browser reads `aria-pressed`.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center"
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${widthClass} ${fillClass}`}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="footnote" tone={tone} numberOfLines={1} className="shrink font-medium">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
