import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';

interface CardSummaryProps {
  readonly title: string;
  readonly message: string;
}

/** The two lines of a card above the Gallery's grid. */
export function CardSummary({ title, message }: CardSummaryProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="secondary" isBold>
        {title}
      </Text>
      <Text variant="footnote" tone="secondary">
        {message}
      </Text>
    </View>
  );
}
