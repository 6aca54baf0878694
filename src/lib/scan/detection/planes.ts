import type { RgbaImage } from '../../../ports/media-decoder';
import type { Size } from '../../geometry';

/** Pixels of the photo along each side of a pixel of its planes. */
export const REDUCTION = 3;

/** A reduced photo. A level is the sum of four pixels, so it spans 0 to 1,020. */
export interface Planes extends Size {
  readonly luminance: Int16Array;
  /** `luminance` without print, cables and other thin dark marks. */
  readonly surface: Int16Array;
  /** Red minus blue. White paper on a white table often differs in nothing else. */
  readonly chroma: Int16Array;
}

/**
 * The negated maximum of five neighbours in each row, or with `sign` 1 the maximum itself. The
 * result is transposed, so that a second call filters the columns.
 */
function dilateRows(plane: Int16Array, width: number, height: number, sign: 1 | -1): Int16Array {
  const { length } = plane;
  const result = new Int16Array(length);
  for (let y = 0; y < height; y++) {
    const lastOffset = (y + 1) * width - 1;
    let offset = y * width;
    let first = plane[offset]!;
    let second = first;
    let third = first;
    let fourth = plane[++offset]!;
    for (let target = y; target < length; target += height) {
      const fifth = offset < lastOffset ? plane[++offset]! : fourth;
      let maximum = first > second ? first : second;
      if (third > maximum) maximum = third;
      if (fourth > maximum) maximum = fourth;
      result[target] = sign * (fifth > maximum ? fifth : maximum);
      first = second;
      second = third;
      third = fourth;
      fourth = fifth;
    }
  }
  return result;
}

/** Morphological closing: an erosion is the dilation of the negated plane. */
function closePlane(plane: Int16Array, width: number, height: number): Int16Array {
  const dilateAndNegate = (input: Int16Array): Int16Array =>
    dilateRows(dilateRows(input, width, height, 1), height, width, -1);
  return dilateAndNegate(dilateAndNegate(plane));
}

/** The mean of three neighbours in each row. The result is transposed. */
function blurRows(plane: Int16Array, width: number, height: number): Int16Array {
  const { length } = plane;
  const result = new Int16Array(length);
  for (let y = 0; y < height; y++) {
    let offset = y * width;
    let first = plane[offset]!;
    let second = first;
    let target = y;
    for (const lastTarget = length - height; target < lastTarget; target += height) {
      const third = plane[++offset]!;
      result[target] = ((first + second + third) * 85) >> 8;
      first = second;
      second = third;
    }
    result[target] = second;
  }
  return result;
}

export function createPlanes(image: RgbaImage): Planes {
  const { buffer, byteOffset, length } = image.pixels;
  // One read per pixel, and one sum for red and blue, since the phone has no JIT.
  const words = new Int32Array(buffer, byteOffset, length / 4);
  const rowLength = image.width;
  const width = Math.floor(image.width / REDUCTION);
  const height = Math.floor(image.height / REDUCTION);
  const luminance = new Int16Array(width * height);
  const chroma = new Int16Array(width * height);
  for (let y = 0; y < height; y++) {
    const endIndex = (y + 1) * width;
    let center = (REDUCTION * y + 1) * rowLength + 1;
    for (let index = y * width; index < endIndex; index++, center += REDUCTION) {
      const first = words[center - rowLength]!;
      const second = words[center - 1]!;
      const third = words[center + 1]!;
      const fourth = words[center + rowLength]!;
      const redAndBlue =
        (first & 0xff00ff) + (second & 0xff00ff) + (third & 0xff00ff) + (fourth & 0xff00ff);
      const green = (first & 0xff00) + (second & 0xff00) + (third & 0xff00) + (fourth & 0xff00);
      luminance[index] = ((redAndBlue & 0xffff) + (green >> 7) + (redAndBlue >> 16)) >> 2;
      chroma[index] = (redAndBlue & 0xffff) - (redAndBlue >> 16);
    }
  }
  const surface = closePlane(luminance, width, height);
  // JPEG stores colour in blocks, which would turn a straight edge into steps.
  const smoothChroma = blurRows(blurRows(chroma, width, height), height, width);
  return { width, height, luminance, surface, chroma: smoothChroma };
}
