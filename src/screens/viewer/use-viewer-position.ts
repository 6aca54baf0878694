import { useMemo, useState } from 'react';
import { useItem } from '../../hooks/vault/use-item';
import type { Item } from '../../lib/vault';
import { isSlide } from '../../lib/viewer/slideshow';
import { getViewerPosition, type ViewerPosition } from '../../lib/viewer/viewer-position';

export interface ViewerPaging {
  /** Null once no item is left. */
  readonly position: ViewerPosition | null;
  /** Pages turned since opening. Unlike an index, it does not change with the list. */
  readonly pageOffset: number;
  /** Whether any item other than the first has been shown. */
  readonly hasPaged: boolean;
  readonly selectPage: (pageOffset: number) => void;
  /** While set, the neighbours are the nearest slides. */
  readonly isSlideshow: boolean;
  readonly setIsSlideshow: (isSlideshow: boolean) => void;
}

interface PagingOptions {
  readonly initialItemId: string;
  readonly startsSlideshow?: boolean;
  /** Whether the items are those of Recently deleted. */
  readonly isDeletedList?: boolean;
}

export function useViewerPosition(
  items: readonly Item[],
  { initialItemId, startsSlideshow = false, isDeletedList = false }: PagingOptions,
): ViewerPaging {
  const [isSlideshow, setIsSlideshow] = useState(startsSlideshow);
  const [state, setState] = useState({
    itemId: initialItemId,
    index: 0,
    pageOffset: 0,
    hasPaged: false,
  });
  const storedItem = useItem(state.itemId);
  const item = (storedItem?.deletedAt !== null) === isDeletedList ? storedItem : undefined;
  const position = useMemo(
    () => getViewerPosition(items, item, state.index, isSlideshow ? isSlide : undefined),
    [items, item, state.index, isSlideshow],
  );
  if (position && (position.item.id !== state.itemId || position.index !== state.index)) {
    const hasPaged = state.hasPaged || position.item.id !== state.itemId;
    setState({ ...state, itemId: position.item.id, index: position.index, hasPaged });
  }

  function selectPage(pageOffset: number): void {
    if (!position || pageOffset === state.pageOffset) return;
    const index = pageOffset > state.pageOffset ? position.nextIndex : position.previousIndex;
    const selectedItem = items[index];
    if (selectedItem) setState({ itemId: selectedItem.id, index, pageOffset, hasPaged: true });
  }

  const { pageOffset, hasPaged } = state;
  return { position, pageOffset, hasPaged, selectPage, isSlideshow, setIsSlideshow };
}
