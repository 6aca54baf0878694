import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';

interface CaptionLineProps {
  readonly caption: string;
  readonly lineCount: number;
  readonly onPress: () => void;
}

/** The start of a caption, over the photo. */
export function CaptionLine({ caption, lineCount, onPress }: CaptionLineProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-end self-center"
    >
      <View className="rounded-tile bg-over-media px-3 py-1.5">
        <Text variant="secondary" tone="onMedia" numberOfLines={lineCount} className="text-center">
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}
