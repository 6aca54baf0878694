import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { CardsSpacer } from './CardsSpacer';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  /** The first is the primary action. */
  readonly actions?: readonly ButtonProps[];
}

/** Fills its parent, and scrolls when large text does not fit. */
export function EmptyState({ icon, title, message, actions = [] }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-6 pb-20 pt-9"
    >
      <Icon name={icon} size={44} tone="accent" />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" tone="secondary" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {actions.length > 0 && (
        <View className="mt-4 min-w-60 max-w-full gap-2">
          {actions.map((action, actionIndex) => (
            <Button
              key={action.label}
              variant={actionIndex === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </View>
      )}
      <CardsSpacer />
    </ScrollView>
  );
}
