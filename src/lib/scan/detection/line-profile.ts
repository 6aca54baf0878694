import type { Point } from '../../geometry';
import type { Edges } from './edges';
import type { Line } from './lines';
import type { Planes } from './planes';

export const PIXELS_PER_SAMPLE = 2;
/** Between the gradient of an edge and the normal of a line that it supports. */
const MIN_COSINE = 0.97;
/** Contrast is measured this many pixels to each side of a line. */
const CONTRAST_DISTANCE = 2.5;

/** Running sums along a line, from which any segment of it is measured in constant time. */
export interface LineProfile extends Line {
  /** A side of the photo, which stands in for a side of a page that extends beyond it. */
  readonly isFrame: boolean;
  /** Strength of the edges that lie on the line and run along it. */
  readonly support: Float32Array;
  /** The two parts of a unit vector: how the photo changes in the direction of the normal. */
  readonly surfaceContrast: Float32Array;
  readonly chromaContrast: Float32Array;
}

/** The index into a profile's sums for `point`, which is on its line. */
export function getSampleIndex({ normalX, normalY, support }: LineProfile, point: Point): number {
  const position = point.y * normalX - point.x * normalY;
  return Math.round(position / PIXELS_PER_SAMPLE + support.length / 2);
}

function createEmptyProfile(line: Line, { width, height }: Planes, isFrame: boolean): LineProfile {
  // Long enough for a corner that lies somewhat outside the photo.
  const sampleCount = 2 * Math.ceil((1.3 * Math.hypot(width, height)) / PIXELS_PER_SAMPLE + 8);
  return {
    ...line,
    isFrame,
    support: new Float32Array(sampleCount),
    surfaceContrast: new Float32Array(sampleCount),
    chromaContrast: new Float32Array(sampleCount),
  };
}

export function createFrameProfiles(planes: Planes): LineProfile[] {
  return [
    { normalX: 1, normalY: 0, distance: 0 },
    { normalX: 1, normalY: 0, distance: planes.width },
    { normalX: 0, normalY: 1, distance: 0 },
    { normalX: 0, normalY: 1, distance: planes.height },
  ].map((line) => createEmptyProfile(line, planes, true));
}

export function createLineProfile(line: Line, planes: Planes, edges: Edges): LineProfile {
  const { normalX, normalY, distance } = line;
  const { width, height, surface, chroma } = planes;
  const { points, pointIndexes } = edges;
  const profile = createEmptyProfile(line, planes, false);
  const { support, surfaceContrast, chromaContrast } = profile;
  const sampleCount = support.length;
  const stride = Math.abs(normalX) > Math.abs(normalY) ? 1 : width;
  const contrastStride =
    Math.round(CONTRAST_DISTANCE * normalY) * width + Math.round(CONTRAST_DISTANCE * normalX);
  const margin = Math.ceil(CONTRAST_DISTANCE);
  let [supportSum, surfaceSum, chromaSum] = [0, 0, 0];

  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const position = (sampleIndex - sampleCount / 2) * PIXELS_PER_SAMPLE;
    const x = (distance * normalX - position * normalY) | 0;
    const y = (distance * normalY + position * normalX) | 0;
    if (x >= margin && y >= margin && x < width - margin && y < height - margin) {
      const center = y * width + x;
      let strength = 0;
      for (let index = center - stride; index <= center + stride; index += stride) {
        if (pointIndexes[index] === -1) continue;
        const point = points[pointIndexes[index]!]!;
        const cosine = Math.abs(point.normalX * normalX + point.normalY * normalY);
        if (cosine > MIN_COSINE && point.strength > strength) strength = point.strength;
      }
      if (strength > 0) {
        const surfaceStep = surface[center + contrastStride]! - surface[center - contrastStride]!;
        const chromaStep = chroma[center + contrastStride]! - chroma[center - contrastStride]!;
        const scale = strength / (Math.hypot(surfaceStep, chromaStep) + 1);
        supportSum += strength;
        surfaceSum += surfaceStep * scale;
        chromaSum += chromaStep * scale;
      }
    }
    if (supportSum === 0) continue;
    support[sampleIndex] = supportSum;
    surfaceContrast[sampleIndex] = surfaceSum;
    chromaContrast[sampleIndex] = chromaSum;
  }
  return profile;
}
