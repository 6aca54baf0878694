import type { Item } from '../vault';
import { findPartitionPoint } from './partition-point';

/** Includes `startMs` and excludes `endMs`. */
export interface TimeInterval {
  readonly startMs: number;
  readonly endMs: number;
}

/** Whole days in local time. `monthIndex` starts at 0. */
export function getDayInterval(
  year: number,
  monthIndex: number,
  day: number,
  dayCount = 1,
): TimeInterval {
  return {
    startMs: new Date(year, monthIndex, day).getTime(),
    endMs: new Date(year, monthIndex, day + dayCount).getTime(),
  };
}

export function getMonthInterval(year: number, monthIndex: number, monthCount = 1): TimeInterval {
  return {
    startMs: new Date(year, monthIndex).getTime(),
    endMs: new Date(year, monthIndex + monthCount).getTime(),
  };
}

export function selectItemsInInterval(
  sortedItems: readonly Item[],
  { startMs, endMs }: TimeInterval,
): Item[] {
  const findFirstBefore = (timeMs: number): number =>
    findPartitionPoint(0, sortedItems.length, (index) => sortedItems[index]!.timelineMs >= timeMs);
  return sortedItems.slice(findFirstBefore(endMs), findFirstBefore(startMs));
}
