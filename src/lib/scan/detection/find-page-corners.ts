import type { RgbaImage } from '../../../ports/media-decoder';
import { clampNumber } from '../../numbers';
import { isConvex, mapQuad, rotateQuad, type Quad } from '../quad';
import { findEdges } from './edges';
import { createFrameProfiles, createLineProfile } from './line-profile';
import { findLines } from './lines';
import { findOutlines } from './outlines';
import { createPlanes, REDUCTION } from './planes';
import { findPrintBlocks } from './print-direction';
import { scoreOutline } from './score-outline';

/** The size at which to decode a photo for `findPageCorners`. */
export const DETECTION_PIXEL_COUNT = 720 * 405;
const MIN_IMAGE_EDGE = 96;

/** Starts with the side that points furthest to the right, so that the page keeps its way up. */
function startAtTopLeft(corners: Quad): Quad {
  const cosines = corners.map((corner, index) => {
    const next = corners[(index + 1) & 3]!;
    return (next.x - corner.x) / Math.hypot(next.x - corner.x, next.y - corner.y);
  });
  return rotateQuad(corners, -cosines.indexOf(Math.max(...cosines)));
}

/**
 * The corners of the page, card or booklet in `image`, as fractions of its size; null if it shows
 * none. Edges are joined into lines, and of the outlines that four lines form, the likeliest wins.
 */
export function findPageCorners(image: RgbaImage): Quad | null {
  if (Math.min(image.width, image.height) < MIN_IMAGE_EDGE) return null;
  const planes = createPlanes(image);
  const edges = findEdges(planes);
  const profiles = findLines(edges, planes).map((line) => createLineProfile(line, planes, edges));
  const blocks = findPrintBlocks(image, planes);
  let bestCorners: Quad | null = null;
  let bestScore = 0;
  for (const outline of findOutlines([...profiles, ...createFrameProfiles(planes)], planes)) {
    const score = scoreOutline(outline, planes, blocks);
    if (score > bestScore) [bestCorners, bestScore] = [outline.corners, score];
  }
  if (!bestCorners) return null;
  const corners = mapQuad(startAtTopLeft(bestCorners), ({ x, y }) => ({
    x: clampNumber((x * REDUCTION) / image.width, 0, 1),
    y: clampNumber((y * REDUCTION) / image.height, 0, 1),
  }));
  return isConvex(corners) ? corners : null;
}
