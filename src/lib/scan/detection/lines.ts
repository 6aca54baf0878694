import type { Point, Size } from '../../geometry';
import { getTurn } from '../quad';
import type { EdgePoint, Edges } from './edges';

const MAX_LINE_COUNT = 44;
const MAX_SEGMENT_COUNT = 120;
const MIN_SEGMENT_POINT_COUNT = 6;
/** Between the gradient of a point and the mean gradient of the chain that it joins. */
const MIN_CHAIN_COSINE = 0.9;
/** In pixels: how far a segment may bend, and how far its ends may lie from a line that it joins. */
const MAX_BEND = 0.8;
const MAX_JOIN_DISTANCE = 1.2;

/** The points for which `x * normalX + y * normalY` is `distance`. The normal has length 1. */
export interface Line {
  readonly normalX: number;
  readonly normalY: number;
  readonly distance: number;
}

export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.distance * second.normalY - second.distance * first.normalY) / determinant,
    y: (second.distance * first.normalX - first.distance * second.normalX) / determinant,
  };
}

/** Total least squares. */
function fitLine(points: readonly Point[]): Line {
  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0];
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const covariance = sumXY - (sumX * sumY) / points.length;
  const varianceDifference = sumXX - sumYY - (sumX * sumX - sumY * sumY) / points.length;
  const direction = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(direction);
  const normalY = Math.cos(direction);
  return { normalX, normalY, distance: (sumX * normalX + sumY * normalY) / points.length };
}

/** Groups adjacent points whose gradients agree. Each chain is sorted from one end to the other. */
function findChains({ points, pointIndexes }: Edges, width: number): EdgePoint[][] {
  const freeIndexes = pointIndexes.slice();
  const chains: EdgePoint[][] = [];
  for (const seed of points) {
    if (freeIndexes[seed.pixelIndex] === -1) continue;
    freeIndexes[seed.pixelIndex] = -1;
    const chain = [seed];
    let { normalX: sumX, normalY: sumY } = seed;
    for (let chainIndex = 0; chainIndex < chain.length; chainIndex++) {
      const { pixelIndex } = chain[chainIndex]!;
      for (let row = pixelIndex - width; row <= pixelIndex + width; row += width) {
        for (let index = row - 1; index <= row + 1; index++) {
          if (freeIndexes[index] === -1) continue;
          const point = points[freeIndexes[index]!]!;
          const cosine =
            (point.normalX * sumX + point.normalY * sumY) / Math.sqrt(sumX * sumX + sumY * sumY);
          // The sign changes where the edge in colour becomes stronger than that in brightness.
          if (cosine < MIN_CHAIN_COSINE && cosine > -MIN_CHAIN_COSINE) continue;
          sumX += cosine * point.normalX;
          sumY += cosine * point.normalY;
          freeIndexes[index] = -1;
          chain.push(point);
        }
      }
    }
    if (chain.length < MIN_SEGMENT_POINT_COUNT) continue;
    chains.push(chain.sort((left, right) => (left.x - right.x) * sumY - (left.y - right.y) * sumX));
  }
  return chains;
}

/** Splits a chain at its bends, as Douglas–Peucker does. */
function splitChain(chain: readonly EdgePoint[]): (readonly EdgePoint[])[] {
  if (chain.length < MIN_SEGMENT_POINT_COUNT) return [];
  const start = chain[0]!;
  const end = chain.at(-1)!;
  let maxTurn = MAX_BEND * Math.hypot(end.x - start.x, end.y - start.y);
  let bendIndex = 0;
  for (let index = 1; index < chain.length - 1; index++) {
    const turn = Math.abs(getTurn(start, end, chain[index]!));
    if (turn <= maxTurn) continue;
    maxTurn = turn;
    bendIndex = index;
  }
  if (bendIndex === 0) return [chain];
  return [...splitChain(chain.slice(0, bendIndex)), ...splitChain(chain.slice(bendIndex))];
}

function isNearLine({ normalX, normalY, distance }: Line, { x, y }: Point): boolean {
  return Math.abs(x * normalX + y * normalY - distance) < MAX_JOIN_DISTANCE;
}

/** The longest straight edges. Pieces of one edge that something lies across become one line. */
export function findLines(edges: Edges, { width, height }: Size): Line[] {
  // A side of a page is about as long as twice its distance from the middle, at which people aim.
  function rankSegment(points: readonly EdgePoint[]): number {
    const { x, y, strength } = points[points.length >> 1]!;
    const distance = Math.hypot(x - width / 2, y - height / 2);
    return (strength * points.length) / Math.max(distance, Math.min(width, height) / 3);
  }
  const segments = findChains(edges, width)
    .flatMap(splitChain)
    .map((points) => ({ points, rank: rankSegment(points) }))
    .sort((left, right) => right.rank - left.rank)
    .slice(0, MAX_SEGMENT_COUNT);
  const groups: { line: Line; points: readonly EdgePoint[]; rank: number }[] = [];
  for (const { points, rank } of segments) {
    const start = points[0]!;
    const end = points.at(-1)!;
    const group = groups.find(({ line }) => isNearLine(line, start) && isNearLine(line, end));
    if (group) {
      group.points = group.points.concat(points);
      group.rank += rank;
      group.line = fitLine(group.points);
    } else {
      groups.push({ line: fitLine(points), points, rank });
    }
  }
  return groups
    .sort((left, right) => right.rank - left.rank)
    .slice(0, MAX_LINE_COUNT)
    .map(({ line }) => line);
}
