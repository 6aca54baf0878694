import type { RgbaImage } from '../../ports/media-decoder';

/** The cell at this rank in brightness is taken for well-lit paper. */
const PAPER_PERCENTILE = 0.85;
const MIN_PAPER_LEVEL = 80;
/** Between the shares of red and of blue. Paper under a warm lamp stays below it. */
const MAX_PAPER_TINT = 0.2;
/** Paper has nothing much brighter on it. A card with white print does. */
const BRIGHT_PRINT_RATIO = 1.4;
const BRIGHT_PRINT_RADIUS = 6;
const MAX_BRIGHT_PRINT_SHARE = 0.02;

/** A shadow darkens the paper gradually and keeps its hue; print starts with a step. */
const MAX_LEVEL_STEP = 0.18;
const MAX_TINT_STEP = 0.03;
const MAX_SHADOW_TINT = 0.1;
const MIN_SHADOW_RATIO = 0.3;
const MAX_HIGHLIGHT_RATIO = 1.25;
/** Faint or blurred print has no step, but is darker than the paper on both of its sides. */
const FAINT_PRINT_RATIO = 0.97;
const FAINT_PRINT_RADIUS = 3;
const MIN_PAPER_SHARE = 0.3;

interface Cell {
  readonly level: number;
  readonly redShare: number;
  readonly blueShare: number;
}

const NEUTRAL_CELL = { level: 255, redShare: 1 / 3, blueShare: 1 / 3 };

function readCells({ pixels }: RgbaImage): Cell[] {
  return Array.from({ length: pixels.length / 4 }, (_, index) => {
    const red = pixels[index * 4]!;
    const blue = pixels[index * 4 + 2]!;
    const sum = red + pixels[index * 4 + 1]! + blue + 1;
    return { level: sum / 3, redShare: red / sum, blueShare: blue / sum };
  });
}

function getTintDistance(first: Cell, second: Cell): number {
  return Math.abs(first.redShare - second.redShare) + Math.abs(first.blueShare - second.blueShare);
}

function areSimilar(first: Cell, second: Cell): boolean {
  return (
    Math.abs(first.level - second.level) < MAX_LEVEL_STEP * Math.max(first.level, second.level) &&
    getTintDistance(first, second) < MAX_TINT_STEP
  );
}

/** Whether a cell has a match within `radius` on both sides, in its column or in its row. */
function isBetweenMatches(
  { width, height }: RgbaImage,
  index: number,
  radius: number,
  isMatch: (otherIndex: number) => boolean,
): boolean {
  function hasMatch(step: number, cellCount: number): boolean {
    for (let distance = Math.min(radius, cellCount); distance > 0; distance--) {
      if (isMatch(index + distance * step)) return true;
    }
    return false;
  }
  const column = index % width;
  const row = (index - column) / width;
  return (
    (hasMatch(-width, row) && hasMatch(width, height - 1 - row)) ||
    (hasMatch(-1, column) && hasMatch(1, width - 1 - column))
  );
}

/** White print in a shadow is as bright as the lit card around it, and so passes for blank paper. */
function countShadedBrightPrint(
  samples: RgbaImage,
  cells: readonly Cell[],
  blankIndexes: readonly number[],
): number {
  const blankLevels = new Float64Array(cells.length).fill(Infinity);
  for (const index of blankIndexes) blankLevels[index] = cells[index]!.level;
  return blankIndexes.filter((index) => {
    const maxLevel = blankLevels[index]! / BRIGHT_PRINT_RATIO;
    const isDarker = (otherIndex: number): boolean => blankLevels[otherIndex]! < maxLevel;
    return isBetweenMatches(samples, index, BRIGHT_PRINT_RADIUS, isDarker);
  }).length;
}

/** Breadth first from `seeds`. A cell joins the region if `enterCell` returns true for it. */
function growRegion(
  { width, height }: RgbaImage,
  seeds: readonly number[],
  enterCell: (index: number, fromIndex: number) => boolean,
): number[] {
  const region = [...seeds];
  const isInRegion = new Uint8Array(width * height);
  for (const index of seeds) isInRegion[index] = 1;
  function visitCell(index: number, fromIndex: number): void {
    if (isInRegion[index] !== 0 || !enterCell(index, fromIndex)) return;
    isInRegion[index] = 1;
    region.push(index);
  }
  for (let position = 0; position < region.length; position++) {
    const index = region[position]!;
    if (index % width > 0) visitCell(index - 1, index);
    if (index % width < width - 1) visitCell(index + 1, index);
    visitCell(index - width, index);
    visitCell(index + width, index);
  }
  return region;
}

/**
 * How blank paper would look across a page, from the brightest colour of each of its cells.
 * Pictures take the colour of the nearest paper. Null for what is not paper, such as a dark cover.
 */
export function estimateLighting(samples: RgbaImage): RgbaImage | null {
  const cells = readCells(samples);
  const levels = Float64Array.from(cells, ({ level }) => level).sort();
  const paperLevel = levels[Math.floor(levels.length * PAPER_PERCENTILE)]!;
  const paper = cells.find(({ level }) => level === paperLevel)!;
  if (paperLevel < MIN_PAPER_LEVEL || getTintDistance(paper, NEUTRAL_CELL) > MAX_PAPER_TINT) {
    return null;
  }

  const seeds = cells.flatMap((cell, index) => (areSimilar(cell, paper) ? index : []));
  const paperIndexes = growRegion(samples, seeds, (index, fromIndex) => {
    const cell = cells[index]!;
    return (
      areSimilar(cell, cells[fromIndex]!) &&
      cell.level < MAX_HIGHLIGHT_RATIO * paperLevel &&
      cell.level > MIN_SHADOW_RATIO * paperLevel &&
      getTintDistance(cell, paper) < MAX_SHADOW_TINT
    );
  });
  if (paperIndexes.length < MIN_PAPER_SHARE * cells.length) return null;

  const pixels = Uint8Array.from(samples.pixels);
  const blankIndexes = paperIndexes.filter((index) => {
    const minLevel = cells[index]!.level / FAINT_PRINT_RATIO;
    const isBrighter = (otherIndex: number): boolean => cells[otherIndex]!.level > minLevel;
    return !isBetweenMatches(samples, index, FAINT_PRINT_RADIUS, isBrighter);
  });
  let brightCellCount = countShadedBrightPrint(samples, cells, blankIndexes);
  growRegion(samples, blankIndexes, (index, fromIndex) => {
    if (cells[index]!.level > BRIGHT_PRINT_RATIO * cells[fromIndex]!.level) brightCellCount++;
    cells[index] = cells[fromIndex]!;
    pixels.copyWithin(index * 4, fromIndex * 4, fromIndex * 4 + 4);
    return true;
  });
  return brightCellCount > MAX_BRIGHT_PRINT_SHARE * cells.length ? null : { ...samples, pixels };
}
