import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface SheetAction {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly description?: string;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  /** When defined, the row is one option of a single choice. */
  readonly isSelected?: boolean;
}

interface ActionListProps {
  readonly message?: string;
  readonly actions: readonly SheetAction[];
  readonly onClose?: () => void;
}

export function ActionList({ message, actions, onClose }: ActionListProps): ReactElement {
  return (
    <View>
      {message ? (
        <Text variant="secondary" tone="secondary" className="px-6 pb-3">
          {message}
        </Text>
      ) : null}
      {actions.map((action, actionIndex) => {
        const tone = action.isDestructive ? 'danger' : 'primary';
        return (
          <Touchable
            key={actionIndex}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            // An explicit label would have to repeat the description, which is the hint.
            aria-label={action.description ? undefined : action.label}
            aria-checked={action.isSelected}
            accessibilityHint={action.description}
            isDisabled={action.isDisabled}
            onPress={() => {
              onClose?.();
              action.onPress();
            }}
            className="min-h-[52px] flex-row items-center gap-4 px-6 py-2 active:bg-fill"
          >
            {action.icon && <Icon name={action.icon} tone={tone} />}
            <View className="flex-1">
              <Text tone={tone}>{action.label}</Text>
              {action.description ? (
                <Text aria-hidden variant="footnote" tone="secondary">
                  {action.description}
                </Text>
              ) : null}
            </View>
            {action.isSelected && <Icon name="check" tone="accent" />}
          </Touchable>
        );
      })}
    </View>
  );
}
