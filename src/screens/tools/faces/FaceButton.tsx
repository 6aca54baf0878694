import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '../../../components/primitives/Text';
import type { Tone } from '../../../components/primitives/tone';
import { Touchable } from '../../../components/primitives/Touchable';
import type { FaceTag } from '../../../lib/vault';
import { FaceImage } from './FaceImage';

const WIDTH = 80;
const MAX_FONT_SCALE = 1.4;

interface FaceButtonProps {
  readonly face: FaceTag | null;
  readonly caption: string;
  /** Defaults to `caption`. */
  readonly label?: string;
  readonly tone?: Tone;
  readonly onPress: () => void;
}

/** A round face above a caption, for a horizontal list. */
export function FaceButton({
  face,
  caption,
  label = caption,
  tone,
  onPress,
}: FaceButtonProps): ReactElement {
  const width = WIDTH * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="items-center gap-1.5 px-1"
      style={{ width }}
    >
      <FaceImage face={face} size={56} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="max-w-full text-center"
      >
        {caption}
      </Text>
    </Touchable>
  );
}
