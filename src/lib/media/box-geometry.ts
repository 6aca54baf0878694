import type { FaceBox } from '../../ports/face-detector';
import { getFittedSize, type Point, type Size } from '../geometry';
import { clampNumber } from '../numbers';

/** A face or a crop, in fractions of the upright photo. */
export type Box = FaceBox;
export type Rectangle = Point & Size;

/** Each coordinate is 0 for the left or top edge, and 1 for the right or bottom edge. */
export type Corner = Point;

export const FULL_BOX: Box = { x: 0, y: 0, w: 1, h: 1 };

/** The part of `box` inside the photo, or null if there is none. */
export function clipBox(box: Box): Box | null {
  const x = clampNumber(box.x, 0, 1);
  const y = clampNumber(box.y, 0, 1);
  const w = clampNumber(box.x + box.w, 0, 1) - x;
  const h = clampNumber(box.y + box.h, 0, 1) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

export function containsCenter(box: Box, other: Box): boolean {
  const x = other.x + other.w / 2;
  const y = other.y + other.h / 2;
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;
}

export function moveBox(box: Box, distance: Point): Box {
  return {
    ...box,
    x: clampNumber(box.x + distance.x, 0, 1 - box.w),
    y: clampNumber(box.y + distance.y, 0, 1 - box.h),
  };
}

/** Keeps the shape and, where the photo's edges allow, the centre. */
export function scaleBox(box: Box, factor: number): Box {
  const limitedFactor = Math.min(factor, 1 / box.w, 1 / box.h);
  const w = Math.min(1, box.w * limitedFactor);
  const h = Math.min(1, box.h * limitedFactor);
  return moveBox({ ...box, w, h }, { x: (box.w - w) / 2, y: (box.h - h) / 2 });
}

function moveEdge(
  [start, length]: [number, number],
  edge: number,
  distance: number,
  minLength: number,
): [start: number, length: number] {
  if (edge === 1) return [start, clampNumber(length + distance, minLength, 1 - start)];
  const newLength = clampNumber(length - distance, minLength, start + length);
  return [start + length - newLength, newLength];
}

export function moveBoxCorner(box: Box, corner: Corner, distance: Point, minSize: Size): Box {
  const [x, w] = moveEdge([box.x, box.w], corner.x, distance.x, minSize.width);
  const [y, h] = moveEdge([box.y, box.h], corner.y, distance.y, minSize.height);
  return { x, y, w, h };
}

/** As `moveBoxCorner`, but the corner follows the box's diagonal, so that its shape holds. */
export function scaleBoxByCorner(box: Box, corner: Corner, distance: Point, minSize: Size): Box {
  const growthX = (corner.x === 1 ? distance.x : -distance.x) / box.w;
  const growthY = (corner.y === 1 ? distance.y : -distance.y) / box.h;
  const minFactor = Math.max(minSize.width / box.w, minSize.height / box.h);
  const factor = Math.min(
    Math.max(1 + (growthX + growthY) / 2, minFactor),
    (corner.x === 1 ? 1 - box.x : box.x + box.w) / box.w,
    (corner.y === 1 ? 1 - box.y : box.y + box.h) / box.h,
  );
  const w = Math.min(1, box.w * factor);
  const h = Math.min(1, box.h * factor);
  return moveBox(
    { ...box, w, h },
    { x: (1 - corner.x) * (box.w - w), y: (1 - corner.y) * (box.h - h) },
  );
}

/** The same area after the photo turns a quarter clockwise. */
export function rotateBox({ x, y, w, h }: Box): Box {
  return { x: Math.max(0, 1 - y - h), y: x, w: h, h: w };
}

/** The largest centred box whose pixels have `aspectRatio`. */
export function createCenteredBox(photoSize: Size, aspectRatio: number): Box {
  const { width, height } = getFittedSize(photoSize, aspectRatio);
  const w = Math.min(1, width / photoSize.width);
  const h = Math.min(1, height / photoSize.height);
  return { x: (1 - w) / 2, y: (1 - h) / 2, w, h };
}

/** A square of `edgeLength`, in the unit of `photoSize`, as near to `center` as fits. */
export function createSquareBox(photoSize: Size, center: Point, edgeLength: number): Box {
  const fittedLength = Math.min(edgeLength, photoSize.width, photoSize.height);
  const w = fittedLength / photoSize.width;
  const h = fittedLength / photoSize.height;
  return moveBox({ x: center.x, y: center.y, w, h }, { x: -w / 2, y: -h / 2 });
}

/** Whole pixels, at least 1 by 1, and inside the photo. */
export function getPixelRectangle(box: Box, { width, height }: Size): Rectangle {
  const x = Math.min(Math.round(box.x * width), width - 1);
  const y = Math.min(Math.round(box.y * height), height - 1);
  return {
    x,
    y,
    width: clampNumber(Math.round(box.w * width), 1, width - x),
    height: clampNumber(Math.round(box.h * height), 1, height - y),
  };
}
