import type { Point, Size } from '../geometry';
import { clampNumber } from '../numbers';

/** The corners of a page, clockwise from its top left. */
export type Quad = readonly [Point, Point, Point, Point];

/** A whole photo, in fractions of its size. */
export const FULL_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ];
}

export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** The same outline, listed so that the page it maps to is turned clockwise. */
export function rotateQuad(quad: Quad, quarterTurnCount: number): Quad {
  return mapQuad(quad, (_, index) => quad[(index - quarterTurnCount) & 3]!);
}

/** Positive if the path through the three points turns clockwise on screen. */
export function getTurn(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}

/** Positive for a clockwise polygon. */
export function getPolygonArea(points: readonly Point[]): number {
  let area = 0;
  for (let index = 2; index < points.length; index++) {
    area += getTurn(points[0]!, points[index - 1]!, points[index]!) / 2;
  }
  return area;
}

/** Whether `quad` is clockwise, and `getTurn` exceeds `minTurn` at every corner. */
export function isConvex(quad: Quad, minTurn = 0): boolean {
  return quad.every(
    (corner, index) => getTurn(corner, quad[(index + 1) & 3]!, quad[(index + 2) & 3]!) > minTurn,
  );
}

/** Keeps a page from being dragged down to a sliver. */
const MIN_EDITED_TURN = 0.004;

/** Moves a corner by `distance` within the photo. Null if that would fold or collapse the page. */
export function moveCorner(quad: Quad, cornerIndex: number, distance: Point): Quad | null {
  const { x, y } = quad[cornerIndex]!;
  const target = { x: clampNumber(x + distance.x, 0, 1), y: clampNumber(y + distance.y, 0, 1) };
  const movedQuad = mapQuad(quad, (corner, index) => (index === cornerIndex ? target : corner));
  const isGrowing = getPolygonArea(movedQuad) > getPolygonArea(quad);
  return isConvex(movedQuad, isGrowing ? 0 : MIN_EDITED_TURN) ? movedQuad : null;
}
