import { STEP_LENGTH, type Steps } from '../../steps';
import type { Item } from './entities';

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** A stated offset is dropped, so that the calendar date is the same in every time zone. */
export function getTimelineMs(capturedAt: string | null, addedAt: string): number {
  const dateTime = capturedAt ?? addedAt;
  const hasOffset = dateTime.length > WALL_CLOCK_LENGTH && !dateTime.endsWith('Z');
  return Date.parse(hasOffset ? dateTime.slice(0, WALL_CLOCK_LENGTH) : dateTime);
}

/** A total order, newest first. Names order the frames of a burst within one second. */
export function compareItems(left: Item, right: Item): number {
  if (left.timelineMs !== right.timelineMs) return right.timelineMs - left.timelineMs;
  if (left.name !== right.name) return left.name < right.name ? 1 : -1;
  if (left.id === right.id) return 0;
  return left.id < right.id ? 1 : -1;
}

/** Binary search: the index of `item` in `sortedItems`, or the index at which it belongs. */
export function findSortedIndex(
  sortedItems: readonly Item[],
  item: Item,
  comparator = compareItems,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (comparator(sortedItems[middle]!, item) < 0) low = middle + 1;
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
  comparator = compareItems,
): readonly Item[] {
  if (removedItems.length + addedItems.length > MAX_INCREMENTAL_COUNT) {
    const removedSet = new Set(removedItems);
    return sortedItems
      .filter((item) => !removedSet.has(item))
      .concat(addedItems)
      .sort(comparator);
  }
  const edits = [
    ...addedItems.map((item) => ({ item, isAdded: true })),
    ...removedItems.map((item) => ({ item, isAdded: false })),
  ].sort((left, right) => comparator(left.item, right.item));
  if (edits.length === 0) return sortedItems;

  const slices: (readonly Item[])[] = [];
  let startIndex = 0;
  for (const { item, isAdded } of edits) {
    const itemIndex = Math.max(startIndex, findSortedIndex(sortedItems, item, comparator));
    slices.push(sortedItems.slice(startIndex, itemIndex));
    if (isAdded) slices.push([item]);
    startIndex = isAdded ? itemIndex : itemIndex + 1;
  }
  return ([] as Item[]).concat(...slices, sortedItems.slice(startIndex));
}

export function mergeSortedItems(left: readonly Item[], right: readonly Item[]): Item[] {
  if (!right[0]) return left.slice();
  let leftIndex = findSortedIndex(left, right[0]);
  let rightIndex = 0;
  const items = left.slice(0, leftIndex);
  let leftItem = left[leftIndex];
  let rightItem: Item | undefined = right[0];
  while (leftItem && rightItem) {
    // Without a JIT, a call costs more than the comparison that decides most cases.
    if (
      leftItem.timelineMs > rightItem.timelineMs ||
      (leftItem.timelineMs === rightItem.timelineMs && compareItems(leftItem, rightItem) <= 0)
    ) {
      items.push(leftItem);
      leftItem = left[++leftIndex];
    } else {
      items.push(rightItem);
      rightItem = right[++rightIndex];
    }
  }
  return items.concat(left.slice(leftIndex), right.slice(rightIndex));
}

function isSorted(items: readonly Item[]): boolean {
  for (let index = 1; index < items.length; index++) {
    const previousItem = items[index - 1]!;
    const item = items[index]!;
    if (previousItem.timelineMs <= item.timelineMs && compareItems(previousItem, item) > 0) {
      return false;
    }
  }
  return true;
}

/** UTC-only dates move relative to wall-clock dates when the time zone changes. */
export function toSortedItems(items: readonly Item[]): Item[] {
  return isSorted(items) ? items.slice() : items.slice().sort(compareItems);
}

/** Each step merges at most `STEP_LENGTH` items of each list. */
function* mergeInSteps(left: readonly Item[], right: readonly Item[]): Steps<Item[]> {
  const parts: Item[][] = [];
  let [leftStart, rightStart] = [0, 0];
  while (leftStart < left.length && rightStart < right.length) {
    if (parts.length > 0) yield;
    const [nextItem] = [left[leftStart + STEP_LENGTH], right[rightStart + STEP_LENGTH]]
      .filter((item) => item !== undefined)
      .sort(compareItems);
    const leftEnd = nextItem ? findSortedIndex(left, nextItem) : left.length;
    const rightEnd = nextItem ? findSortedIndex(right, nextItem) : right.length;
    parts.push(mergeSortedItems(left.slice(leftStart, leftEnd), right.slice(rightStart, rightEnd)));
    [leftStart, rightStart] = [leftEnd, rightEnd];
  }
  return ([] as Item[]).concat(...parts, left.slice(leftStart), right.slice(rightStart));
}

/** A merge sort that spreads its work over the calls. Batches that arrive in order are only copied. */
export class ItemRunMerger {
  /** Each is sorted and, after `balanceRuns`, more than twice as long as the next. */
  private readonly runs: Item[][] = [];

  addItems(items: readonly Item[]): void {
    const run = toSortedItems(items);
    if (!run[0]) return;
    const { runs } = this;
    const lastRun = runs.at(-1);
    if (lastRun && compareItems(lastRun.at(-1)!, run[0]) <= 0) lastRun.push(...run);
    else runs.push(run);
  }

  *balanceRuns(): Steps {
    const { runs } = this;
    while (runs.length > 1 && 2 * runs.at(-1)!.length >= runs.at(-2)!.length) {
      yield* this.mergeLastRuns();
    }
  }

  /** Each key of `replacements` must have been added. */
  replaceItems(replacements: ReadonlyMap<Item, Item>): void {
    const remainingItems = new Map(replacements);
    this.runs.forEach((run, runIndex) => {
      const movedItems = new Map<Item, Item>();
      for (const [item, replacement] of remainingItems) {
        const itemIndex = findSortedIndex(run, item);
        if (run[itemIndex] !== item) continue;
        remainingItems.delete(item);
        if (compareItems(item, replacement) === 0) run[itemIndex] = replacement;
        else movedItems.set(item, replacement);
      }
      this.runs[runIndex] = updateSortedItems(
        run,
        [...movedItems.keys()],
        [...movedItems.values()],
      ) as Item[];
    });
  }

  *finishMerging(): Steps<Item[]> {
    while (this.runs.length > 1) yield* this.mergeLastRuns();
    return this.runs[0] ?? [];
  }

  private *mergeLastRuns(): Steps {
    const [left, right] = this.runs.splice(-2);
    this.runs.push(yield* mergeInSteps(left!, right!));
  }
}
