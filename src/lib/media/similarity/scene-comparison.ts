import { createToneMap, resizeLevels, type LuminanceImage } from './luminance-image';

const GRID_EDGE = 64;
const MAX_SHIFT = 2;
const TILE_EDGE = 12;
/** A tile matches if its residual variance is below this share of its variance, plus noise. */
const MAX_RESIDUAL_SHARE = 0.4;
const NOISE_VARIANCE = 16;
const MAX_ASPECT_RATIO_FACTOR = 1.1;

const DETAIL_STEP = 4;
const MIN_DETAIL_CONTRAST = 14;

/** Offsets into the grid, the smallest shift first. */
const SHIFT_OFFSETS = Array.from({ length: (2 * MAX_SHIFT + 1) ** 2 }, (_, index) => ({
  x: (index % (2 * MAX_SHIFT + 1)) - MAX_SHIFT,
  y: Math.floor(index / (2 * MAX_SHIFT + 1)) - MAX_SHIFT,
}))
  .sort((left, right) => Math.hypot(left.x, left.y) - Math.hypot(right.x, right.y))
  .map(({ x, y }) => y * GRID_EDGE + x);

export interface SceneSignature {
  readonly thumbnail: LuminanceImage;
  readonly grid: Uint8Array;
}

function hasDetail({ width, height, levels }: LuminanceImage): boolean {
  for (let y = DETAIL_STEP; y < height; y += 2) {
    for (let x = DETAIL_STEP; x < width; x += 2) {
      const offset = y * width + x;
      const level = levels[offset]!;
      if (
        Math.abs(level - levels[offset - DETAIL_STEP]!) >= MIN_DETAIL_CONTRAST ||
        Math.abs(level - levels[offset - DETAIL_STEP * width]!) >= MIN_DETAIL_CONTRAST
      ) {
        return true;
      }
    }
  }
  return false;
}

/** Null for a blank image, which is evidence of no scene. */
export async function createSceneSignature(
  thumbnail: LuminanceImage,
  signal: AbortSignal,
): Promise<SceneSignature | null> {
  if (!hasDetail(thumbnail)) return null;
  return { thumbnail, grid: await resizeLevels(thumbnail, GRID_EDGE, GRID_EDGE, signal) };
}

function isTileMatch(left: Uint8Array, right: Uint8Array, origin: number, shift: number): boolean {
  let levelSum = 0;
  let levelSquareSum = 0;
  let residualSum = 0;
  let residualSquareSum = 0;
  for (let row = 0; row < TILE_EDGE; row++) {
    let offset = origin + row * GRID_EDGE;
    for (const endOffset = offset + TILE_EDGE; offset < endOffset; offset++) {
      const level = left[offset]!;
      const residual = level - right[offset + shift]!;
      levelSum += level;
      levelSquareSum += level * level;
      residualSum += residual;
      residualSquareSum += residual * residual;
    }
  }
  const area = TILE_EDGE * TILE_EDGE;
  const variance = levelSquareSum / area - (levelSum / area) ** 2;
  const residualVariance = residualSquareSum / area - (residualSum / area) ** 2;
  return residualVariance <= MAX_RESIDUAL_SHARE * variance + NOISE_VARIANCE;
}

/** Whether every region matches, allowing for exposure and for camera movement of about 3%. */
export function isSameScene(left: SceneSignature, right: SceneSignature): boolean {
  const factor =
    (left.thumbnail.width * right.thumbnail.height) /
    (left.thumbnail.height * right.thumbnail.width);
  if (Math.max(factor, 1 / factor) > MAX_ASPECT_RATIO_FACTOR) return false;

  const toneMap = createToneMap(right.thumbnail, left.thumbnail);
  const rightGrid = right.grid.map((level) => toneMap[level]!);
  for (let y = MAX_SHIFT; y + TILE_EDGE + MAX_SHIFT <= GRID_EDGE; y += TILE_EDGE) {
    for (let x = MAX_SHIFT; x + TILE_EDGE + MAX_SHIFT <= GRID_EDGE; x += TILE_EDGE) {
      const origin = y * GRID_EDGE + x;
      if (!SHIFT_OFFSETS.some((shift) => isTileMatch(left.grid, rightGrid, origin, shift))) {
        return false;
      }
    }
  }
  return true;
}
