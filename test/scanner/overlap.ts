import type { Point } from '../../src/lib/geometry';
import { getPolygonArea, getTurn, type Quad } from '../../src/lib/scan/quad';

/** One step of Sutherland–Hodgman clipping: keeps what is to the right of `start` → `end`. */
function clipPolygon(points: readonly Point[], start: Point, end: Point): Point[] {
  return points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length]!;
    const turn = getTurn(start, end, point);
    const nextTurn = getTurn(start, end, next);
    const keptPoints = turn >= 0 ? [point] : [];
    if (turn >= 0 === nextTurn >= 0) return keptPoints;
    const share = turn / (turn - nextTurn);
    const x = point.x + share * (next.x - point.x);
    return [...keptPoints, { x, y: point.y + share * (next.y - point.y) }];
  });
}

/** Of two convex, clockwise outlines. */
export function getIntersectionOverUnion(first: Quad, second: Quad): number {
  const intersection = second.reduce<readonly Point[]>(
    (points, corner, index) => clipPolygon(points, corner, second[(index + 1) % 4]!),
    first,
  );
  const sharedArea = getPolygonArea(intersection);
  return sharedArea / (getPolygonArea(first) + getPolygonArea(second) - sharedArea);
}
