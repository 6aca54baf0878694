/** The column counts of an upright phone. The setting holds one of these. */
export const COLUMN_STEPS = [2, 4, 7, 12];
export const DEFAULT_COLUMN_COUNT = 4;

/** A wider screen gets more columns instead of larger tiles. */
const MAX_PHONE_WIDTH = 480;
/** A pinch changes the tile size by its scale to this power, so that a short one takes a step. */
const PINCH_GAIN = 1.5;

/** The column count of each of `COLUMN_STEPS` at `width`. */
export function getColumnSteps(width: number): number[] {
  const scale = Math.max(1, width / MAX_PHONE_WIDTH);
  return COLUMN_STEPS.map((columnCount) => Math.round(columnCount * scale));
}

export function getPinchedColumnCount(
  columnSteps: readonly number[],
  startColumnCount: number,
  scale: number,
): number {
  const idealCount = startColumnCount / scale ** PINCH_GAIN;
  const getDistance = (count: number): number => Math.abs(Math.log(count / idealCount));
  return columnSteps.reduce(
    (nearestCount, count) =>
      getDistance(count) < getDistance(nearestCount) ? count : nearestCount,
    startColumnCount,
  );
}
