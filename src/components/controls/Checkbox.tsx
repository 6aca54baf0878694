import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface CheckboxProps {
  readonly label: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
  readonly isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isDisabled }: CheckboxProps): ReactElement {
  const boxClass = isChecked ? 'border-accent bg-accent' : 'border-border-strong bg-surface';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-control border-[1.5px] ${boxClass}`}
      >
        {isChecked && <Icon name="check" size={16} tone="onAccent" />}
      </View>
      <Text variant="secondary" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
