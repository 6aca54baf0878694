import type { Size } from '../../geometry';
import { FULL_BOX, getPixelRectangle, rotateBox, type Box } from '../box-geometry';

export interface Framing {
  /** Clockwise, 0 to 3. */
  readonly quarterTurnCount: number;
  /** In fractions of the rotated photo. */
  readonly crop: Box;
}

export const ORIGINAL_FRAMING: Framing = { quarterTurnCount: 0, crop: FULL_BOX };

export function isOriginalFraming({ quarterTurnCount, crop }: Framing): boolean {
  return quarterTurnCount === 0 && crop.w === 1 && crop.h === 1;
}

export function rotateFraming({ quarterTurnCount, crop }: Framing): Framing {
  return { quarterTurnCount: (quarterTurnCount + 1) % 4, crop: rotateBox(crop) };
}

/** The crop in fractions of the photo before it is rotated. */
export function getSourceCrop(framing: Framing): Box {
  return framing.quarterTurnCount === 0 ? framing.crop : getSourceCrop(rotateFraming(framing));
}

/** The size of a photo of `photoSize` after it is cropped and rotated. */
export function getFramedSize(photoSize: Size, framing: Framing): Size {
  const { width, height } = getPixelRectangle(getSourceCrop(framing), photoSize);
  return framing.quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}
