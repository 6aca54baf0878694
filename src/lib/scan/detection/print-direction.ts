import type { RgbaImage } from '../../../ports/media-decoder';
import type { Point } from '../../geometry';
import type { Homography } from '../perspective';
import { getTurn, type Quad } from '../quad';
import { REDUCTION, type Planes } from './planes';

const BLOCK_EDGE = 10;
const MIN_INK_DEPTH = 24;
const MIN_INK_COUNT = 25;
/** Stronger gradients count little more, so that a cable does not outweigh faint text. */
const SQUARED_INK_GRADIENT = 200 ** 2;
const MIN_COHERENCE = 0.2;
/** The sine of the angle at which print counts as half aligned. */
const ALIGNMENT_TOLERANCE = 0.07;

/** A patch of lines of text or rules, with the unit normal of their direction. */
export interface PrintBlock extends Point {
  readonly normalX: number;
  readonly normalY: number;
  /** 0 to 1: how much of the patch has that direction. */
  readonly coherence: number;
}

/** From the structure tensor of the full-size photo, in which lines of text are still apart. */
function measureBlock(
  image: RgbaImage,
  planes: Planes,
  left: number,
  top: number,
): PrintBlock | null {
  const { pixels } = image;
  const { width, surface, luminance } = planes;
  const rowBytes = image.width * 4;
  let [inkCount, sumXX, sumXY, sumYY] = [0, 0, 0, 0];
  for (let y = top; y < top + BLOCK_EDGE; y++) {
    for (let x = left, index = y * width + x; x < left + BLOCK_EDGE; x++, index++) {
      if (surface[index]! - luminance[index]! < MIN_INK_DEPTH) continue;
      const start = REDUCTION * (y * rowBytes + 4 * x) + 1;
      for (let green = start; green < start + REDUCTION * rowBytes; green += rowBytes + 4) {
        const falling = pixels[green + rowBytes + 4]! - pixels[green - rowBytes - 4]!;
        const rising = pixels[green - rowBytes + 4]! - pixels[green + rowBytes - 4]!;
        // Scharr's weights, which keep angles more exact than Sobel's.
        const gradientX = 10 * (pixels[green + 4]! - pixels[green - 4]!) + 3 * (falling + rising);
        const gradientY =
          10 * (pixels[green + rowBytes]! - pixels[green - rowBytes]!) + 3 * (falling - rising);
        const weight = 1 / (gradientX * gradientX + gradientY * gradientY + SQUARED_INK_GRADIENT);
        sumXX += weight * gradientX * gradientX;
        sumXY += weight * gradientX * gradientY;
        sumYY += weight * gradientY * gradientY;
      }
      inkCount++;
    }
  }
  const coherence = Math.hypot(sumXX - sumYY, 2 * sumXY) / (sumXX + sumYY + 1);
  if (inkCount < MIN_INK_COUNT || coherence < MIN_COHERENCE) return null;
  const angle = Math.atan2(2 * sumXY, sumXX - sumYY) / 2;
  const center = { x: left + BLOCK_EDGE / 2, y: top + BLOCK_EDGE / 2 };
  return { ...center, normalX: Math.cos(angle), normalY: Math.sin(angle), coherence };
}

export function findPrintBlocks(image: RgbaImage, planes: Planes): PrintBlock[] {
  const blocks: PrintBlock[] = [];
  for (let top = 1; top + BLOCK_EDGE < planes.height; top += BLOCK_EDGE) {
    for (let left = 1; left + BLOCK_EDGE < planes.width; left += BLOCK_EDGE) {
      const block = measureBlock(image, planes, left, top);
      if (block) blocks.push(block);
    }
  }
  return blocks;
}

/** 0 to 1: how closely the print of `block` follows an axis of the page that `matrix` gives. */
function getAlignment(block: PrintBlock, matrix: Homography): number {
  let squaredSine = 1;
  for (let axis = 0; axis < 2; axis++) {
    // The direction from the block to the vanishing point of this axis.
    const x = matrix[axis]! - matrix[6 + axis]! * block.x;
    const y = matrix[3 + axis]! - matrix[6 + axis]! * block.y;
    const projection = x * block.normalX + y * block.normalY;
    squaredSine = Math.min(squaredSine, (projection * projection) / (x * x + y * y));
  }
  return 1 / (1 + squaredSine / ALIGNMENT_TOLERANCE ** 2);
}

/** Each is 0 to 1. */
interface PrintAlignment {
  /** High for the top sheet of a pile, whose print runs along its sides. */
  readonly innerAlignment: number;
  /** High for a picture or a table on a page, since the print around it does so too. */
  readonly outerAlignment: number;
}

export function measurePrintAlignment(
  blocks: readonly PrintBlock[],
  [first, second, third, fourth]: Quad,
  matrix: Homography,
): PrintAlignment {
  // The initial weights keep a block or two from proving much.
  const inner = { sum: 0, weight: 2 };
  const outer = { sum: 0, weight: 6 };
  for (const block of blocks) {
    const isInside =
      getTurn(first, second, block) > 0 &&
      getTurn(third, fourth, block) > 0 &&
      getTurn(second, third, block) > 0 &&
      getTurn(fourth, first, block) > 0;
    const region = isInside ? inner : outer;
    region.sum += block.coherence * getAlignment(block, matrix);
    region.weight += block.coherence;
  }
  return { innerAlignment: inner.sum / inner.weight, outerAlignment: outer.sum / outer.weight };
}
