export const COLUMN_STEPS = [2, 4, 7, 12];
export const DEFAULT_COLUMN_COUNT = 4;

/** A pinch changes the tile size by its scale to this power, so that a short one takes a step. */
const PINCH_GAIN = 1.5;

export function getPinchedColumnCount(startColumnCount: number, scale: number): number {
  const idealCount = startColumnCount / scale ** PINCH_GAIN;
  const getDistance = (count: number): number => Math.abs(Math.log(count / idealCount));
  return COLUMN_STEPS.reduce(
    (nearestCount, count) =>
      getDistance(count) < getDistance(nearestCount) ? count : nearestCount,
    startColumnCount,
  );
}
