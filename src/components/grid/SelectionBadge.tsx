import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';

interface SelectionBadgeProps {
  readonly isSelected: boolean;
  readonly isOverMedia?: boolean;
  /** For a badge that starts a selection, where an empty circle would have no meaning. */
  readonly isCheckAlwaysVisible?: boolean;
}

export function SelectionBadge(props: SelectionBadgeProps): ReactElement {
  const { isSelected, isOverMedia, isCheckAlwaysVisible } = props;
  const emptyClass = isOverMedia ? 'border-white bg-scrim' : 'border-border-strong';
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px] ${isSelected ? 'border-accent bg-accent' : emptyClass}`}
    >
      {(isSelected || isCheckAlwaysVisible) && (
        <Icon name="check" size={14} tone={isSelected ? 'onAccent' : 'secondary'} />
      )}
    </View>
  );
}
