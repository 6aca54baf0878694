import type { Size } from '../../geometry';
import { repeatInSlices } from '../../time-slices';
import { moveBox } from '../box-geometry';
import { resizeLevels, type LuminanceImage } from '../similarity/luminance-image';
import { getFramedSize, ORIGINAL_FRAMING, type Framing } from './framing';

const GRID_EDGE = 64;
/** A pattern with fewer cells per side matches by chance. */
const MIN_PATTERN_EDGE = 10;
const MIN_CORRELATION = 0.85;

/** The full size of a photo, with a reduced image of it. */
export interface PhotoSample extends Size {
  readonly thumbnail: LuminanceImage;
}

/** A quarter turn clockwise. */
function rotateGrid(grid: Uint8Array): Uint8Array {
  return grid.map((_, offset) => {
    const sourceRow = GRID_EDGE - 1 - (offset % GRID_EDGE);
    return grid[sourceRow * GRID_EDGE + Math.floor(offset / GRID_EDGE)]!;
  });
}

/** Scales `levels` to a mean of 0 and a norm of 1. */
function createPattern(levels: Uint8Array): Float64Array {
  const mean = levels.reduce((sum, level) => sum + level, 0) / levels.length;
  const norm = Math.sqrt(levels.reduce((sum, level) => sum + (level - mean) ** 2, 0));
  return Float64Array.from(levels, (level) => (level - mean) / (norm || 1));
}

/** The normalized cross-correlation of `pattern` with the area of `grid` that starts at `origin`. */
function correlatePattern(
  pattern: Float64Array,
  columnCount: number,
  grid: Uint8Array,
  origin: number,
): number {
  const cellCount = pattern.length;
  let levelSum = 0;
  let squareSum = 0;
  let productSum = 0;
  for (let cellIndex = 0, rowOffset = origin; cellIndex < cellCount; rowOffset += GRID_EDGE) {
    for (let offset = rowOffset; offset < rowOffset + columnCount; offset++) {
      const level = grid[offset]!;
      levelSum += level;
      squareSum += level * level;
      productSum += level * pattern[cellIndex++]!;
    }
  }
  const norm = Math.sqrt(squareSum - (levelSum * levelSum) / cellCount);
  return norm > 0 ? productSum / norm : 0;
}

/**
 * The framing that made `copy` from `original`, or null if no area matches. The vault does not
 * store it. A copy is never scaled, so only its rotation and position are unknown.
 */
export async function findFraming(
  original: PhotoSample,
  copy: PhotoSample,
  signal: AbortSignal,
): Promise<Framing | null> {
  let bestFraming: Framing | null = null;
  let bestCorrelation = MIN_CORRELATION;
  let grid = await resizeLevels(original.thumbnail, GRID_EDGE, GRID_EDGE, signal);
  for (let quarterTurnCount = 0; quarterTurnCount < 4; quarterTurnCount++) {
    if (quarterTurnCount > 0) grid = rotateGrid(grid);
    const { width, height } = getFramedSize(original, { ...ORIGINAL_FRAMING, quarterTurnCount });
    const crop = { x: 0, y: 0, w: copy.width / width, h: copy.height / height };
    const columnCount = Math.round(crop.w * GRID_EDGE);
    const rowCount = Math.round(crop.h * GRID_EDGE);
    if (crop.w > 1 || crop.h > 1 || Math.min(columnCount, rowCount) < MIN_PATTERN_EDGE) continue;

    const pattern = createPattern(
      await resizeLevels(copy.thumbnail, columnCount, rowCount, signal),
    );
    const positionsPerRow = GRID_EDGE - columnCount + 1;
    await repeatInSlices(positionsPerRow * (GRID_EDGE - rowCount + 1), signal, (position) => {
      const x = position % positionsPerRow;
      const y = Math.floor(position / positionsPerRow);
      const correlation = correlatePattern(pattern, columnCount, grid, y * GRID_EDGE + x);
      if (correlation <= bestCorrelation) return;
      bestCorrelation = correlation;
      bestFraming = {
        quarterTurnCount,
        crop: moveBox(crop, { x: x / GRID_EDGE, y: y / GRID_EDGE }),
      };
    });
  }
  return bestFraming;
}
