import type { Item } from './entities';

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** A stated offset is dropped, so that the calendar date is the same in every time zone. */
export function getTimelineMs(capturedAt: string | null, addedAt: string): number {
  const dateTime = capturedAt ?? addedAt;
  return Date.parse(dateTime.endsWith('Z') ? dateTime : dateTime.slice(0, WALL_CLOCK_LENGTH));
}

/** A total order, newest first. Names order the frames of a burst within one second. */
export function compareItems(left: Item, right: Item): number {
  if (left.timelineMs !== right.timelineMs) return right.timelineMs - left.timelineMs;
  if (left.name !== right.name) return left.name < right.name ? 1 : -1;
  if (left.id === right.id) return 0;
  return left.id < right.id ? 1 : -1;
}

/** Binary search: the index of `item` in `sortedItems`, or the index at which it belongs. */
export function findSortedIndex(sortedItems: readonly Item[], item: Item): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareItems(sortedItems[middle]!, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Above this count, filtering and sorting is cheaper than one binary search per item. */
const MAX_INCREMENTAL_COUNT = 2048;

/**
 * Returns `sortedItems` without `removedItems`, each of which it must contain, and with
 * `addedItems`. A small change costs native array copies instead of a JavaScript pass.
 */
export function updateSortedItems(
  sortedItems: readonly Item[],
  removedItems: readonly Item[],
  addedItems: readonly Item[],
): readonly Item[] {
  if (removedItems.length + addedItems.length > MAX_INCREMENTAL_COUNT) {
    const removedSet = new Set(removedItems);
    return sortedItems
      .filter((item) => !removedSet.has(item))
      .concat(addedItems)
      .sort(compareItems);
  }
  const edits = [
    ...addedItems.map((item) => ({ item, isAdded: true })),
    ...removedItems.map((item) => ({ item, isAdded: false })),
  ].sort((left, right) => compareItems(left.item, right.item));
  if (edits.length === 0) return sortedItems;

  const slices: (readonly Item[])[] = [];
  let startIndex = 0;
  for (const { item, isAdded } of edits) {
    const itemIndex = Math.max(startIndex, findSortedIndex(sortedItems, item));
    slices.push(sortedItems.slice(startIndex, itemIndex));
    if (isAdded) slices.push([item]);
    startIndex = isAdded ? itemIndex : itemIndex + 1;
  }
  return ([] as Item[]).concat(...slices, sortedItems.slice(startIndex));
}
