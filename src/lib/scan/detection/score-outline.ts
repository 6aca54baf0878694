import type { Size } from '../../geometry';
import {
  createHomography,
  estimatePlaneShape,
  projectPoint,
  type Homography,
} from '../perspective';
import { getPolygonArea, type Quad } from '../quad';
import type { Outline, Side } from './outlines';
import { measurePrintAlignment, type PrintBlock } from './print-direction';

// The weights come from a softmax ranking that was fitted to generated frames and to two
// thirds of the real ones that docs/testing.md describes.

/** How many samples before and after a corner show whether an edge ends there. */
const CORNER_SAMPLE_COUNT = 5;
/** From US Letter to a bank card. A4 and passports lie between them. */
const MIN_USUAL_ELONGATION = 1.29;
const MAX_USUAL_ELONGATION = 1.59;
/** Bounded, so that a long receipt is still found. */
const MAX_ELONGATION_ERROR = 0.2;
/** As a share of the photo. A smaller rectangle is more often a picture on a card. */
const MIN_USUAL_AREA = 0.05;

function sumOverSides(sides: readonly Side[], getValue: (side: Side) => number): number {
  return sides.reduce((sum, side) => sum + getValue(side), 0);
}

/** Clockwise, a side's indexes rise where its normal points outwards, so all signs agree. */
function sumAlongSide(sums: Float32Array, { startIndex, endIndex }: Side): number {
  return sums[endIndex]! - sums[startIndex]!;
}

/** A page differs from the table in the same way on every side. */
function scoreContrast(sides: readonly Side[]): number {
  const getSurface = (side: Side): number => sumAlongSide(side.profile.surfaceContrast, side);
  const getChroma = (side: Side): number => sumAlongSide(side.profile.chromaContrast, side);
  const surface = sumOverSides(sides, getSurface);
  const chroma = sumOverSides(sides, getChroma);
  const contrast = Math.hypot(surface, chroma) + Number.EPSILON;
  const support = sumOverSides(sides, (side) => Math.abs(sumAlongSide(side.profile.support, side)));
  const coverages = sides.map(
    (side) =>
      (getSurface(side) * surface + getChroma(side) * chroma) /
      (contrast * Math.abs(side.endIndex - side.startIndex)),
  );
  return 9 * Math.min(...coverages) + (2 * contrast) / support;
}

/** The edges of a page reach its corners, and stop there. */
function scoreCorners(sides: readonly Side[]): number {
  const score = sumOverSides(sides, ({ profile: { support }, startIndex, endIndex }) => {
    const sumFrom = (index: number): number =>
      support[index + CORNER_SAMPLE_COUNT]! - support[index]!;
    const lowIndex = Math.min(startIndex, endIndex);
    const highIndex = Math.max(startIndex, endIndex);
    const innerSupport = sumFrom(lowIndex) + sumFrom(highIndex - CORNER_SAMPLE_COUNT);
    const outerSupport = sumFrom(lowIndex - 1 - CORNER_SAMPLE_COUNT) + sumFrom(highIndex + 1);
    return 9 * innerSupport - 12 * outerSupport;
  });
  return score / (2 * sides.length * CORNER_SAMPLE_COUNT);
}

/** A page is a large rectangle of a usual format, near the middle of the photo. */
function scoreShape(corners: Quad, matrix: Homography, size: Size): number {
  const { aspectRatio, shear } = estimatePlaneShape(matrix, size);
  const elongation = Math.max(aspectRatio, 1 / aspectRatio);
  const elongationError = Math.log(
    Math.max(1, MIN_USUAL_ELONGATION / elongation, elongation / MAX_USUAL_ELONGATION),
  );
  const { x, y } = projectPoint(matrix, { x: 0.5, y: 0.5 });
  const area = getPolygonArea(corners) / (size.width * size.height);
  return (
    Math.log(area) +
    4 * Math.log(Math.min(1, area / MIN_USUAL_AREA)) -
    4 * shear -
    18 * Math.min(elongationError, MAX_ELONGATION_ERROR) -
    48 * ((x / size.width - 0.5) ** 2 + (y / size.height - 0.5) ** 2)
  );
}

/** Positive if `outline` is more likely to be the page than the whole photo is. */
export function scoreOutline(outline: Outline, size: Size, blocks: readonly PrintBlock[]): number {
  const { corners } = outline;
  const sides = outline.sides.filter(({ profile }) => !profile.isFrame);
  const matrix = createHomography(corners);
  const { innerAlignment, outerAlignment } = measurePrintAlignment(blocks, corners, matrix);
  const edgeScore = scoreContrast(sides) + scoreCorners(sides) - 5 * (4 - sides.length) ** 1.5;
  const printScore = 9.5 * innerAlignment - 16 * outerAlignment;
  return edgeScore + printScore + scoreShape(corners, matrix, size) - 4;
}
