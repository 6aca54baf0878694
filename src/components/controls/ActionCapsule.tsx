import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { FloatingSurface } from '../layout/FloatingSurface';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface CapsuleAction {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
  readonly isActive?: boolean;
}

interface ActionCapsuleProps {
  readonly actions: readonly CapsuleAction[];
}

/** Icon-over-label actions for a `BottomBar`. Five fit a small phone; what overflows scrolls. */
export function ActionCapsule({ actions }: ActionCapsuleProps): ReactElement {
  return (
    <FloatingSurface shape="capsule" role="toolbar" className="max-w-full self-center">
      <ScrollView horizontal contentContainerClassName="px-2.5">
        {actions.map(({ icon, label, onPress, isDisabled, isDestructive, isActive }) => {
          const tone = isDestructive ? 'danger' : isActive ? 'accent' : 'primary';
          return (
            <Touchable
              key={label}
              aria-label={label}
              isDisabled={isDisabled}
              onPress={() => onPress()}
              className="min-h-[60px] min-w-14 items-center justify-center gap-1 px-1.5 py-2"
            >
              <Icon name={icon} tone={tone} />
              <Text variant="caption" tone={tone} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </FloatingSurface>
  );
}
