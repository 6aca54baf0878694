import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { typeScale } from '../../theme';
import { getTileNameProps } from '../primitives/file-name-breaks';
import { Text } from '../primitives/Text';
import type { Tone } from '../primitives/tone';

const MAX_FONT_SCALE = 1.15;
/** A little more than the mean of semibold letters, as a fraction of the font size. */
const LETTER_WIDTH = 0.58;

interface TileNameProps {
  readonly name: string;
  readonly width: number;
  readonly variant: keyof typeof typeScale;
  readonly tone?: Tone;
}

/** A file name on a tile or a narrow card. */
export function TileName({ name, width, variant, tone }: TileNameProps): ReactElement {
  const fontSize = typeScale[variant][0] * Math.min(MAX_FONT_SCALE, PixelRatio.getFontScale());
  return (
    <Text
      isBold
      variant={variant}
      tone={tone}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      android_hyphenationFrequency="none"
      {...getTileNameProps(name, width / (fontSize * LETTER_WIDTH))}
    />
  );
}
