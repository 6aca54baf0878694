import type { Point } from '../../geometry';
import { repeatInSlices } from '../../time-slices';
import { createToneMap, resizeLevels, type LuminanceImage } from './luminance-image';

const BLOCK_EDGE = 32;
/** A prime above any block count. It scatters the visiting order, so that a prefix is a sample. */
const BLOCK_STRIDE = 104_729;
const MAX_SAMPLE_COUNT = 100;

/** In levels. Resampling and JPEG artefacts stay below it; pencil on paper reaches twice as much. */
const MIN_CHANGE_CONTRAST = 26;
const MIN_STRONG_CONTRAST = 56;
/** Below this share of changed blocks the camera did not move, so the content itself changed. */
const MIN_MOVEMENT_SHARE = 0.2;
/** Share of changed blocks that are writing, from which the photos count as different papers. */
const MIN_WRITING_SHARE = 0.2;

const QUADRANT_EDGE = 12;
const BACKGROUND_LEVEL_RANGE = 12;
const MIN_BACKGROUND_COUNT = 0.4 * QUADRANT_EDGE * QUADRANT_EDGE;

interface ImagePair {
  readonly width: number;
  readonly height: number;
  readonly left: Uint8Array;
  readonly right: Uint8Array;
  /** From levels of `right` to levels of `left`. */
  readonly toneMap: Uint8Array;
}

function getMeanDifference(pair: ImagePair, x: number, y: number, radius: number): number {
  const { width, height, left, right, toneMap } = pair;
  const startX = Math.max(x - radius, 0);
  const startY = Math.max(y - radius, 0);
  const endX = Math.min(x + radius + 1, width);
  const endY = Math.min(y + radius + 1, height);
  let sum = 0;
  for (let rowOffset = startY * width; rowOffset < endY * width; rowOffset += width) {
    for (let offset = rowOffset + startX; offset < rowOffset + endX; offset++) {
      sum += left[offset]! - toneMap[right[offset]!]!;
    }
  }
  return sum / ((endX - startX) * (endY - startY));
}

/** A difference that its surroundings share is a change of tone or colour, not of detail. */
function findChange(pair: ImagePair, block: Point, minContrast: number): Point | null {
  const { width, height, left, right, toneMap } = pair;
  const endX = Math.min(block.x + BLOCK_EDGE, width);
  const endY = Math.min(block.y + BLOCK_EDGE, height);
  for (let y = block.y; y < endY; y++) {
    for (let x = block.x, offset = y * width + x; x < endX; x++, offset++) {
      const difference = left[offset]! - toneMap[right[offset]!]!;
      if (difference < minContrast && difference > -minContrast) continue;
      const localDifference = getMeanDifference(pair, x, y, 1);
      if (Math.abs(localDifference) < minContrast) continue;
      const detailDifference = localDifference - getMeanDifference(pair, x, y, 4);
      if (Math.abs(detailDifference) >= minContrast) return { x, y };
      // Skipping ahead bounds the cost in a large area of changed tone.
      x += 3;
      offset += 3;
    }
  }
  return null;
}

/** Writing has one plain background on all four sides, unlike an object's edge or a texture. */
function isOnPlainBackground(
  { width, height }: ImagePair,
  levels: Uint8Array,
  point: Point,
): boolean {
  const startX = point.x - QUADRANT_EDGE;
  const startY = point.y - QUADRANT_EDGE;
  if (startX < 0 || point.x + QUADRANT_EDGE > width) return false;
  if (startY < 0 || point.y + QUADRANT_EDGE > height) return false;

  // Per level range, the number of quadrants in which it is the background.
  const quadrantCounts = new Uint8Array(256);
  for (let quadrant = 0; quadrant < 4; quadrant++) {
    const histogram = new Uint8Array(256);
    const left = startX + (quadrant & 1) * QUADRANT_EDGE;
    const top = startY + (quadrant >> 1) * QUADRANT_EDGE;
    for (let y = top; y < top + QUADRANT_EDGE; y++) {
      for (let x = left; x < left + QUADRANT_EDGE; x++) histogram[levels[y * width + x]!]!++;
    }
    for (let level = 0, pixelCount = 0; level < 256; level++) {
      pixelCount += histogram[level]!;
      if (level >= BACKGROUND_LEVEL_RANGE) pixelCount -= histogram[level - BACKGROUND_LEVEL_RANGE]!;
      if (pixelCount >= MIN_BACKGROUND_COUNT) quadrantCounts[level]!++;
    }
  }
  return quadrantCounts.includes(4);
}

async function createImagePair(
  left: LuminanceImage,
  right: LuminanceImage,
  signal: AbortSignal,
): Promise<ImagePair> {
  const width = Math.min(left.width, right.width);
  const height = Math.min(left.height, right.height);
  return {
    width,
    height,
    left: await resizeLevels(left, width, height, signal),
    right: await resizeLevels(right, width, height, signal),
    toneMap: createToneMap(right, left),
  };
}

/**
 * For two images of one scene, at a resolution that resolves print. False if their writing
 * differs, or if they are identical but for one area. True for copies and for hand-held re-shots.
 */
export async function hasSameDetail(
  left: LuminanceImage,
  right: LuminanceImage,
  signal: AbortSignal,
): Promise<boolean> {
  const pair = await createImagePair(left, right, signal);
  const columnCount = Math.ceil(pair.width / BLOCK_EDGE);
  const blockCount = columnCount * Math.ceil(pair.height / BLOCK_EDGE);
  let visitedCount = 0;
  let changedCount = 0;
  let writingCount = 0;
  let hasStrongChange = false;

  await repeatInSlices(blockCount, signal, () => {
    const isDecided =
      changedCount === MAX_SAMPLE_COUNT || writingCount > MIN_WRITING_SHARE * MAX_SAMPLE_COUNT;
    if (isDecided) return;
    const blockIndex = (visitedCount++ * BLOCK_STRIDE) % blockCount;
    const block = {
      x: (blockIndex % columnCount) * BLOCK_EDGE,
      y: Math.floor(blockIndex / columnCount) * BLOCK_EDGE,
    };
    const point = findChange(pair, block, MIN_CHANGE_CONTRAST);
    if (!point) return;
    changedCount++;
    hasStrongChange ||= findChange(pair, block, MIN_STRONG_CONTRAST) !== null;
    const isWriting =
      isOnPlainBackground(pair, pair.left, point) && isOnPlainBackground(pair, pair.right, point);
    if (isWriting) writingCount++;
  });

  if (hasStrongChange && changedCount < MIN_MOVEMENT_SHARE * visitedCount) return false;
  return writingCount <= MIN_WRITING_SHARE * changedCount;
}
