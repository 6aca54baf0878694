import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/primitives/Text';

interface TagProps {
  readonly label: string;
  readonly isAccented?: boolean;
}

export function Tag({ label, isAccented }: TagProps): ReactElement {
  return (
    <View className={`rounded-full px-2 py-0.5 ${isAccented ? 'bg-accent-surface' : 'bg-fill'}`}>
      <Text
        variant="caption"
        isBold
        maxFontSizeMultiplier={1.4}
        tone={isAccented ? 'accent' : 'primary'}
      >
        {label}
      </Text>
    </View>
  );
}
