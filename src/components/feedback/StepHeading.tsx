import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface StepHeadingProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly isDanger?: boolean;
}

/** The centred instruction or result of a screen that shows one step at a time. */
export function StepHeading({ icon, title, message, isDanger }: StepHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="items-center gap-2 px-5 pb-2">
      {!hasLargeText && (
        <View
          className={`mb-3 h-24 w-24 items-center justify-center rounded-full ${isDanger ? 'bg-danger-surface' : 'bg-accent-surface'}`}
        >
          <Icon name={icon} size={40} tone={isDanger ? 'danger' : 'accent'} />
        </View>
      )}
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="heading"
        className="text-center"
      >
        {title}
      </Text>
      <Text variant="secondary" tone="secondary" className="max-w-80 text-center">
        {message}
      </Text>
    </View>
  );
}
