import type { Point, Size } from '../geometry';
import type { Quad } from './quad';

/** A 3 × 3 matrix in row-major order, as Skia takes it. */
export type Homography = readonly [
  ...[number, number, number],
  ...[number, number, number],
  ...[number, number, number],
];

/** As a share of the frame's diagonal. A 30 mm equivalent lens, between a phone's and a tablet's. */
const FOCAL_LENGTH = 0.7;

/** Maps the unit square to `quad`, which is convex. */
export function createHomography([first, second, third, fourth]: Quad): Homography {
  const sumX = first.x - second.x + third.x - fourth.x;
  const sumY = first.y - second.y + third.y - fourth.y;
  const rightX = second.x - third.x;
  const rightY = second.y - third.y;
  const bottomX = fourth.x - third.x;
  const bottomY = fourth.y - third.y;
  const determinant = rightX * bottomY - bottomX * rightY;
  const depthX = (sumX * bottomY - bottomX * sumY) / determinant;
  const depthY = (rightX * sumY - sumX * rightY) / determinant;
  // prettier-ignore
  return [
    second.x * (1 + depthX) - first.x, fourth.x * (1 + depthY) - first.x, first.x,
    second.y * (1 + depthX) - first.y, fourth.y * (1 + depthY) - first.y, first.y,
    depthX, depthY, 1,
  ];
}

export function projectPoint(matrix: Homography, { x, y }: Point): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}

interface PlaneShape {
  /** Width over height. */
  readonly aspectRatio: number;
  /** Absolute cosine of the angle between the sides: 0 for a rectangle. */
  readonly shear: number;
}

/** The parallelogram in space whose image, in pixels of a frame of `frameSize`, `matrix` gives. */
export function estimatePlaneShape(matrix: Homography, frameSize: Size): PlaneShape {
  const { width, height } = frameSize;
  const focalLength = FOCAL_LENGTH * Math.hypot(width, height);
  const topX = matrix[0] - (matrix[6] * width) / 2;
  const topY = matrix[3] - (matrix[6] * height) / 2;
  const topZ = matrix[6] * focalLength;
  const leftX = matrix[1] - (matrix[7] * width) / 2;
  const leftY = matrix[4] - (matrix[7] * height) / 2;
  const leftZ = matrix[7] * focalLength;
  const topLength = Math.hypot(topX, topY, topZ);
  const leftLength = Math.hypot(leftX, leftY, leftZ);
  return {
    aspectRatio: topLength / leftLength,
    shear: Math.abs(topX * leftX + topY * leftY + topZ * leftZ) / (topLength * leftLength),
  };
}
