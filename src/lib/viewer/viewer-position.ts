import { findSortedIndex, type Item } from '../vault';

export interface ViewerPosition {
  readonly item: Item;
  /** The item's index, or the index that it had if it has left the list. */
  readonly index: number;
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
 */
export function getViewerPosition(
  items: readonly Item[],
  item: Item | undefined,
  lastIndex: number,
): ViewerPosition | null {
  const shownItem = item ?? items[Math.min(lastIndex, items.length - 1)];
  if (!shownItem) return null;
  const foundIndex = findItemIndex(items, shownItem, lastIndex);
  const isListed = foundIndex >= 0;
  const index = isListed ? foundIndex : Math.min(lastIndex, items.length);
  return {
    item: shownItem,
    index,
    previousItem: items[index - 1],
    nextItem: items[isListed ? index + 1 : index],
  };
}
