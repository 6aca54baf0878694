import type { RgbaImage } from '../../ports/media-decoder';
import type { Point } from '../geometry';
import type { Rectangle } from './box-geometry';

/** Copies `rectangle`, which lies inside `image`, into a buffer of its own. */
export function cropImage(image: RgbaImage, { x, y, width, height }: Rectangle): RgbaImage {
  const pixels = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const offset = ((y + row) * image.width + x) * 4;
    pixels.set(image.pixels.subarray(offset, offset + width * 4), row * width * 4);
  }
  return { width, height, pixels };
}

export function pasteImage(target: RgbaImage, source: RgbaImage, { x, y }: Point): void {
  const rowLength = source.width * 4;
  for (let row = 0; row < source.height; row++) {
    const sourceRow = source.pixels.subarray(row * rowLength, (row + 1) * rowLength);
    target.pixels.set(sourceRow, ((y + row) * target.width + x) * 4);
  }
}
