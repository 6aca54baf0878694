import type { RgbaImage } from '../../ports/media-decoder';
import type { Size } from '../geometry';
import type { Item } from '../vault';
import { rotateBox, type Box } from './box-geometry';

// `item.rotation` is applied for display only. Stored sizes, thumbnails and face boxes are unrotated.

/** Clockwise degrees. */
export type Rotation = Item['rotation'];

/** `degrees` is a multiple of 90, from -270. */
export function addRotations(rotation: Rotation, degrees: number): Rotation {
  return ((rotation + degrees + 360) % 360) as Rotation;
}

export function getRotatedSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The item's size after its rotation, or null if the size is unknown. */
export function getDisplayedSize({ width, height, rotation }: Item): Size | null {
  return width && height ? getRotatedSize({ width, height }, rotation) : null;
}

export function toRotatedBox(storedBox: Box, rotation: Rotation): Box {
  return Array.from({ length: rotation / 90 }).reduce<Box>(rotateBox, storedBox);
}

/** The inverse of `toRotatedBox`. */
export function toStoredBox(rotatedBox: Box, rotation: Rotation): Box {
  return toRotatedBox(rotatedBox, addRotations(0, -rotation));
}

/** Returns `image` itself for a `rotation` of 0. */
export function rotateImage(image: RgbaImage, rotation: Rotation): RgbaImage {
  if (rotation === 0) return image;
  const { width, height } = getRotatedSize(image, rotation);
  const pixelCount = width * height;
  const source = new Uint32Array(image.pixels.buffer, image.pixels.byteOffset, pixelCount);
  const target = new Uint32Array(pixelCount);
  // The source index of the target's first pixel, and its change per target column and row.
  const { startIndex, columnStride, rowStride } = {
    90: { startIndex: pixelCount - image.width, columnStride: -image.width, rowStride: 1 },
    180: { startIndex: pixelCount - 1, columnStride: -1, rowStride: -image.width },
    270: { startIndex: image.width - 1, columnStride: image.width, rowStride: -1 },
  }[rotation];
  for (let row = 0, targetIndex = 0; row < height; row++) {
    let sourceIndex = startIndex + row * rowStride;
    for (let column = 0; column < width; column++, sourceIndex += columnStride) {
      target[targetIndex++] = source[sourceIndex]!;
    }
  }
  return { width, height, pixels: new Uint8Array(target.buffer) };
}
