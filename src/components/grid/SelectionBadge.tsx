import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';

interface SelectionBadgeProps {
  readonly isSelected: boolean;
  readonly isOverMedia?: boolean;
}

export function SelectionBadge({ isSelected, isOverMedia }: SelectionBadgeProps): ReactElement {
  const emptyClass = isOverMedia ? 'border-white bg-scrim' : 'border-border-strong';
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px] ${isSelected ? 'border-accent bg-accent' : emptyClass}`}
    >
      {(isSelected || !isOverMedia) && (
        <Icon name="check" size={14} tone={isSelected ? 'onAccent' : 'secondary'} />
      )}
    </View>
  );
}
