import { findSortedIndex, type Item } from '../vault';

export interface ViewerPosition {
  readonly item: Item;
  /** The item's index, or the index that it had if it has left the list. */
  readonly index: number;
  /** Outside the list if there is no such neighbour. */
  readonly previousIndex: number;
  readonly nextIndex: number;
  readonly previousItem: Item | undefined;
  readonly nextItem: Item | undefined;
}

function findItemIndex(items: readonly Item[], item: Item, lastIndex: number): number {
  if (items[lastIndex]?.id === item.id) return lastIndex;
  const sortedIndex = findSortedIndex(items, item);
  // Only the short lists, such as Recently deleted, are not in timeline order.
  return items[sortedIndex]?.id === item.id ? sortedIndex : items.indexOf(item);
}

/**
 * Follows `item` through changes of the list. An item that an edit took out of the list stays on
 * screen between its former neighbours. If it is undefined (deleted), the nearest item replaces it.
 * The neighbours are the nearest items that satisfy `isIncluded`.
 */
export function getViewerPosition(
  items: readonly Item[],
  item: Item | undefined,
  lastIndex: number,
  isIncluded: (item: Item) => boolean = () => true,
): ViewerPosition | null {
  const shownItem = item ?? items[Math.min(lastIndex, items.length - 1)];
  if (!shownItem) return null;
  const foundIndex = findItemIndex(items, shownItem, lastIndex);
  const isListed = foundIndex >= 0;
  const index = isListed ? foundIndex : Math.min(lastIndex, items.length);

  function findNeighborIndex(startIndex: number, step: -1 | 1): number {
    let neighborIndex = startIndex;
    while (items[neighborIndex] && !isIncluded(items[neighborIndex]!)) neighborIndex += step;
    return neighborIndex;
  }

  const previousIndex = findNeighborIndex(index - 1, -1);
  const nextIndex = findNeighborIndex(isListed ? index + 1 : index, 1);
  return {
    item: shownItem,
    index,
    previousIndex,
    nextIndex,
    previousItem: items[previousIndex],
    nextItem: items[nextIndex],
  };
}
