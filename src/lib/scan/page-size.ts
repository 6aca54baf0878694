import type { Size } from '../geometry';
import { clampNumber } from '../numbers';
import { createHomography, estimatePlaneShape } from './perspective';
import { FULL_QUAD, getPolygonArea, scaleQuad, type Quad } from './quad';

export const PIXELS_PER_INCH = 200;

const A4_SIZE = { width: 1654, height: 2339 };
const LETTER_SIZE = { width: 1700, height: 2200 };
/** About the error that comes from not knowing the lens. */
const FORMAT_TOLERANCE = 0.04;
/** Keeps the longer side within what JPEG and PDF allow. */
const MAX_ELONGATION = 64;

/**
 * In pixels, for `corners` in fractions of the photo. A photo does not show how large a page is, so
 * one that has the shape of neither A4 nor US Letter gets the area of A4.
 */
export function getPageSize(corners: Quad, photoSize: Size): Size {
  const matrix = createHomography(scaleQuad(corners, photoSize));
  const { aspectRatio } = estimatePlaneShape(matrix, photoSize);
  const elongation = clampNumber(Math.max(aspectRatio, 1 / aspectRatio), 1, MAX_ELONGATION);
  // The shape of an uncropped photo is exact, and is not stretched to fit a format.
  const formats = getPolygonArea(corners) < getPolygonArea(FULL_QUAD) ? [A4_SIZE, LETTER_SIZE] : [];
  const shortEdge = Math.sqrt((A4_SIZE.width * A4_SIZE.height) / elongation);
  const { width, height } = formats.find(
    (format) => Math.abs((elongation * format.width) / format.height - 1) < FORMAT_TOLERANCE,
  ) ?? { width: Math.round(shortEdge), height: Math.round(shortEdge * elongation) };
  return aspectRatio > 1 ? { width: height, height: width } : { width, height };
}
