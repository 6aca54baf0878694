import type { Point, Size } from '../../geometry';
import { getTurn, isConvex, type Quad } from '../quad';
import { getSampleIndex, PIXELS_PER_SAMPLE, type LineProfile } from './line-profile';
import { intersectLines } from './lines';

const MAX_OUTLINE_COUNT = 150;
/** Cosines: adjacent sides meet at 50° or more, and opposite sides at 40° or less. */
const MAX_ADJACENT_COSINE = 0.64;
const MIN_OPPOSITE_COSINE = 0.76;
/** As shares of the photo's shorter side. */
const MIN_SIDE_LENGTH = 0.12;
const MAX_CORNER_OVERHANG = 0.1;
const MIN_COVERAGE = 0.2;
/** The coverage at which a side neither adds to an outline's rank nor takes from it. */
const NEUTRAL_COVERAGE = 0.35;

/** A segment of a line, as indexes into its profile. */
export interface Side {
  readonly profile: LineProfile;
  readonly startIndex: number;
  readonly endIndex: number;
}

/** Four lines that may bound a page. Side `n` runs from corner `n` to the next. */
export interface Outline {
  readonly corners: Quad;
  readonly sides: readonly Side[];
}

/** Per pair of lines, the index on the first at which the second crosses it; 0 for no corner. */
function findCrossings(profiles: readonly LineProfile[], { width, height }: Size): number[][] {
  const overhang = MAX_CORNER_OVERHANG * Math.min(width, height);
  const isNearPhoto = ({ x, y }: Point): boolean =>
    x > -overhang && y > -overhang && x < width + overhang && y < height + overhang;
  return profiles.map((profile) =>
    profiles.map((other) => {
      if (getCosine(profile, other) > MAX_ADJACENT_COSINE) return 0;
      const corner = intersectLines(profile, other);
      return isNearPhoto(corner) ? getSampleIndex(profile, corner) : 0;
    }),
  );
}

function getCosine(first: LineProfile, second: LineProfile): number {
  return Math.abs(first.normalX * second.normalX + first.normalY * second.normalY);
}

function createOutline(profiles: readonly LineProfile[]): Outline {
  const getCorner = (index: number): Point =>
    intersectLines(profiles[(index + 3) & 3]!, profiles[index]!);
  const corners = [getCorner(0), getCorner(1), getCorner(2), getCorner(3)] as const;
  const sides = profiles.map((profile, index) => ({
    profile,
    startIndex: getSampleIndex(profile, corners[index]!),
    endIndex: getSampleIndex(profile, corners[(index + 1) & 3]!),
  }));
  return { corners, sides };
}

function createClockwiseOutline(profiles: LineProfile[]): Outline {
  const outline = createOutline(profiles);
  const [first, second, third] = outline.corners;
  return getTurn(first, second, third) > 0 ? outline : createOutline(profiles.reverse());
}

/** The convex outlines with the most edge along their sides. */
export function findOutlines(profiles: readonly LineProfile[], size: Size): Outline[] {
  const crossings = findCrossings(profiles, size);
  const minSampleCount = (MIN_SIDE_LENGTH * Math.min(size.width, size.height)) / PIXELS_PER_SAMPLE;

  function rankSide(line: number, fromLine: number, toLine: number): number {
    const startIndex = crossings[line]![fromLine]!;
    const endIndex = crossings[line]![toLine]!;
    if (startIndex === 0 || endIndex === 0) return -Infinity;
    const sampleCount = Math.abs(endIndex - startIndex);
    if (sampleCount < minSampleCount) return -Infinity;
    const { isFrame, support } = profiles[line]!;
    if (isFrame) return 0;
    const coverage = (support[endIndex]! - support[startIndex]!) / (endIndex - startIndex);
    return coverage < MIN_COVERAGE ? -Infinity : (coverage - NEUTRAL_COVERAGE) * sampleCount;
  }

  const candidates: { lines: number[]; rank: number }[] = [];
  // `top` is the lowest index of the four, so that each outline is met once.
  for (let top = 0; top < profiles.length; top++) {
    for (let bottom = top + 1; bottom < profiles.length; bottom++) {
      if (getCosine(profiles[top]!, profiles[bottom]!) < MIN_OPPOSITE_COSINE) continue;
      const connectors: { left: number; leftRank: number }[] = [];
      for (let right = top + 1; right < profiles.length; right++) {
        const rightRank = rankSide(right, top, bottom);
        if (rightRank === -Infinity) continue;
        for (const { left, leftRank } of connectors) {
          const rank =
            leftRank + rightRank + rankSide(top, left, right) + rankSide(bottom, left, right);
          if (rank > 0) candidates.push({ lines: [top, right, bottom, left], rank });
        }
        connectors.push({ left: right, leftRank: rightRank });
      }
    }
  }
  return candidates
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_OUTLINE_COUNT)
    .map(({ lines }) => createClockwiseOutline(lines.map((line) => profiles[line]!)))
    .filter(({ corners }) => isConvex(corners));
}
