import type { Point } from '../../geometry';
import type { Planes } from './planes';

const CHROMA_WEIGHT = 3;
/** The Sobel response to a step of about three levels in 255. */
const MIN_GRADIENT = 44;
/** Stronger edges count no more, or a picture on the page would outweigh the page. */
const FULL_GRADIENT = 130;

export interface EdgePoint extends Point {
  readonly pixelIndex: number;
  /** 0 to 1. */
  readonly strength: number;
  /** The unit gradient. */
  readonly normalX: number;
  readonly normalY: number;
}

export interface Edges {
  readonly points: readonly EdgePoint[];
  /** Per pixel, the index of its point, or -1. */
  readonly pointIndexes: Int32Array;
}

interface Gradients {
  readonly x: Int16Array;
  readonly y: Int16Array;
  readonly squaredLengths: Int32Array;
}

/** Replaces each gradient by the Sobel gradient of `plane`, where that is stronger. */
function addGradients(
  gradients: Gradients,
  plane: Int16Array,
  width: number,
  weight: number,
): void {
  const { x, y, squaredLengths } = gradients;
  const minSquaredLength = MIN_GRADIENT ** 2;
  const endIndex = plane.length - width - 1;
  let leftSum = 0;
  let middleSum = 0;
  let leftStep = 0;
  let middleStep = 0;
  // The window runs on across the ends of rows, where `findEdges` does not look.
  for (let index = width; index < endIndex; index++) {
    const above = plane[index + 1 - width]!;
    const below = plane[index + 1 + width]!;
    const rightSum = above + 2 * plane[index + 1]! + below;
    const rightStep = below - above;
    const gradientX = rightSum - leftSum;
    const gradientY = leftStep + middleStep + middleStep + rightStep;
    const squaredLength = (gradientX * gradientX + gradientY * gradientY) * weight;
    if (squaredLength > minSquaredLength && squaredLength > squaredLengths[index]!) {
      squaredLengths[index] = squaredLength;
      x[index] = gradientX;
      y[index] = gradientY;
    }
    leftSum = middleSum;
    middleSum = rightSum;
    leftStep = middleStep;
    middleStep = rightStep;
  }
}

/** The pixels at which the gradient of brightness or colour peaks. */
export function findEdges({ width, height, surface, chroma }: Planes): Edges {
  const pixelCount = width * height;
  const squaredLengths = new Int32Array(pixelCount);
  const gradients = {
    x: new Int16Array(pixelCount),
    y: new Int16Array(pixelCount),
    squaredLengths,
  };
  addGradients(gradients, surface, width, 1);
  addGradients(gradients, chroma, width, CHROMA_WEIGHT);

  const points: EdgePoint[] = [];
  const pointIndexes = new Int32Array(pixelCount).fill(-1);
  for (let y = 2; y < height - 2; y++) {
    const endIndex = (y + 1) * width - 3;
    for (let index = y * width + 3; index < endIndex; index++) {
      const squaredLength = squaredLengths[index]!;
      if (squaredLength === 0) continue;
      const gradientX = gradients.x[index]!;
      const gradientY = gradients.y[index]!;
      const stride = gradientX * gradientX > gradientY * gradientY ? 1 : width;
      const rise = squaredLength - squaredLengths[index - stride]!;
      const fall = squaredLength - squaredLengths[index + stride]!;
      if (rise <= 0 || fall < 0) continue;
      // The vertex of the parabola through the three lengths.
      const peakOffset = rise / (rise + fall);
      const gradientLength = Math.sqrt(gradientX * gradientX + gradientY * gradientY);
      pointIndexes[index] = points.length;
      points.push({
        x: index - y * width + (stride === 1 ? peakOffset : 0.5),
        y: y + (stride === 1 ? 0.5 : peakOffset),
        pixelIndex: index,
        strength: Math.min(1, Math.sqrt(squaredLength) / FULL_GRADIENT),
        normalX: gradientX / gradientLength,
        normalY: gradientY / gradientLength,
      });
    }
  }
  return { points, pointIndexes };
}
