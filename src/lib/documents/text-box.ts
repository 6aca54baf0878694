import type { TextBox } from '../../ports/text-recognizer';
import type { Size } from '../geometry';

/** Converts the edges of a rectangle, in pixels, to fractions of an image of `size`. */
export function toTextBox(
  [left, top, right, bottom]: readonly [number, number, number, number],
  { width, height }: Size,
): TextBox {
  return {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height,
  };
}
