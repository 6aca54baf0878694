import type { ReactElement } from 'react';
import { Text } from '../../../components/primitives/Text';
import type { Tone } from '../../../components/primitives/tone';
import { Touchable } from '../../../components/primitives/Touchable';
import type { FaceTag } from '../../../lib/vault';
import { FaceImage } from './FaceImage';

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
  return (
    <Touchable aria-label={label} onPress={onPress} className="w-20 items-center gap-1.5 px-1">
      <FaceImage face={face} size={56} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="max-w-full text-center"
      >
        {caption}
      </Text>
    </Touchable>
  );
}
