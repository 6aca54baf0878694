import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from './Spinner';
import { Text } from '../primitives/Text';

export function LoadingState({ label }: { readonly label: string }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-3 p-9">
      <Spinner size="large" />
      <Text aria-live="polite" variant="secondary" tone="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
