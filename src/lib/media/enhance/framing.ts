import type { Size } from '../../geometry';
import {
  clipBox,
  containsCenter,
  FULL_BOX,
  getPixelRectangle,
  rotateBox,
  type Box,
} from '../box-geometry';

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

/** `sourceBox` in fractions of the framed photo, or null if its centre is cropped away. */
export function toFramedBox(sourceBox: Box, { quarterTurnCount, crop }: Framing): Box | null {
  const box = Array.from({ length: quarterTurnCount }).reduce<Box>(rotateBox, sourceBox);
  if (!containsCenter(crop, box)) return null;
  return clipBox({
    x: (box.x - crop.x) / crop.w,
    y: (box.y - crop.y) / crop.h,
    w: box.w / crop.w,
    h: box.h / crop.h,
  });
}

/** The inverse of `toFramedBox`. */
export function toSourceBox({ x, y, w, h }: Box, { quarterTurnCount, crop }: Framing): Box | null {
  const area = { x: crop.x + x * crop.w, y: crop.y + y * crop.h, w: w * crop.w, h: h * crop.h };
  return clipBox(getSourceCrop({ quarterTurnCount, crop: area }));
}

/** The size of a photo of `photoSize` after it is cropped and rotated. */
export function getFramedSize(photoSize: Size, framing: Framing): Size {
  const { width, height } = getPixelRectangle(getSourceCrop(framing), photoSize);
  return framing.quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}
