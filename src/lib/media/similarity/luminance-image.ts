import type { RgbaImage } from '../../../ports/media-decoder';
import { repeatInSlices } from '../../time-slices';

const LEVEL_COUNT = 256;

export interface LuminanceImage {
  readonly width: number;
  readonly height: number;
  readonly levels: Uint8Array;
  /** Pixel count per level. */
  readonly histogram: Uint32Array;
}

export async function createLuminanceImage(
  { width, height, pixels }: RgbaImage,
  signal: AbortSignal,
): Promise<LuminanceImage> {
  const levels = new Uint8Array(width * height);
  const histogram = new Uint32Array(LEVEL_COUNT);
  await repeatInSlices(height, signal, (row) => {
    const endIndex = (row + 1) * width;
    for (let index = row * width, offset = index * 4; index < endIndex; index++, offset += 4) {
      const level =
        (77 * pixels[offset]! + 150 * pixels[offset + 1]! + 29 * pixels[offset + 2]!) >> 8;
      levels[index] = level;
      histogram[level]!++;
    }
  });
  return { width, height, levels, histogram };
}

/** Area-averages each row to `targetLength` values, and transposes the result. */
async function resizeRows(
  levels: Uint8Array,
  rowLength: number,
  targetLength: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const rowCount = levels.length / rowLength;
  const result = new Uint8Array(rowCount * targetLength);
  await repeatInSlices(rowCount, signal, (row) => {
    let offset = row * rowLength;
    // A source pixel is `targetLength` units wide, and a target pixel `rowLength` units.
    let remainingUnits = rowLength;
    let sum = 0;
    let resultOffset = row;
    for (const endOffset = offset + rowLength; offset < endOffset; offset++) {
      const level = levels[offset]!;
      sum += level * targetLength;
      remainingUnits -= targetLength;
      for (; remainingUnits <= 0; remainingUnits += rowLength) {
        const excess = -remainingUnits * level;
        result[resultOffset] = (sum - excess) / rowLength + 0.5;
        resultOffset += rowCount;
        sum = excess;
      }
    }
  });
  return result;
}

export async function resizeLevels(
  image: LuminanceImage,
  width: number,
  height: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  if (image.width === width && image.height === height) return image.levels;
  const columns = await resizeRows(image.levels, image.width, width, signal);
  return resizeRows(columns, image.height, height, signal);
}

/** Maps each level of `source` to the level of equal rank in `target`, undoing any tone curve. */
export function createToneMap(source: LuminanceImage, target: LuminanceImage): Uint8Array {
  const countRatio = target.levels.length / source.levels.length;
  const toneMap = new Uint8Array(LEVEL_COUNT);
  let sourceCount = 0;
  let targetLevel = 0;
  let targetCount = target.histogram[0]!;
  for (let level = 0; level < LEVEL_COUNT; level++) {
    const levelCount = source.histogram[level]!;
    const rank = (sourceCount + levelCount / 2) * countRatio;
    while (targetCount <= rank && targetCount < target.levels.length) {
      targetCount += target.histogram[++targetLevel]!;
    }
    toneMap[level] = targetLevel;
    sourceCount += levelCount;
  }
  return toneMap;
}
