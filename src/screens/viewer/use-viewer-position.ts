import { useMemo, useState } from 'react';
import { useItem } from '../../hooks/vault/use-item';
import { useItems } from '../../hooks/vault/use-items';
import type { ItemQuery } from '../../lib/catalog/item-query';
import { getViewerPosition, type ViewerPosition } from '../../lib/viewer/viewer-position';

export interface ViewerPaging {
  /** Null once no item is left. */
  readonly position: ViewerPosition | null;
  /** Pages turned since opening. Unlike an index, it does not change with the list. */
  readonly pageOffset: number;
  /** Whether any item other than the first has been shown. */
  readonly hasPaged: boolean;
  readonly selectPage: (pageOffset: number) => void;
}

export function useViewerPosition(query: ItemQuery, initialItemId: string): ViewerPaging {
  const items = useItems(query);
  const [state, setState] = useState({
    itemId: initialItemId,
    index: 0,
    pageOffset: 0,
    hasPaged: false,
  });
  const storedItem = useItem(state.itemId);
  const isInScope = (storedItem?.deletedAt !== null) === (query.type === 'recentlyDeleted');
  const item = isInScope ? storedItem : undefined;
  const position = useMemo(
    () => getViewerPosition(items, item, state.index),
    [items, item, state.index],
  );
  if (position && (position.item.id !== state.itemId || position.index !== state.index)) {
    const hasPaged = state.hasPaged || position.item.id !== state.itemId;
    setState({ ...state, itemId: position.item.id, index: position.index, hasPaged });
  }

  function selectPage(pageOffset: number): void {
    if (!position || pageOffset === state.pageOffset) return;
    const step = pageOffset > state.pageOffset ? 1 : -1;
    const selectedItem = step === 1 ? position.nextItem : position.previousItem;
    if (!selectedItem) return;
    setState({ itemId: selectedItem.id, index: position.index + step, pageOffset, hasPaged: true });
  }

  return { position, pageOffset: state.pageOffset, hasPaged: state.hasPaged, selectPage };
}
