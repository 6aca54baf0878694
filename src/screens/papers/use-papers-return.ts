import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type Ref } from 'react';
import { useListReturn } from '../../hooks/navigation/use-list-return';
import type { Item } from '../../lib/vault';
import type { ListPosition } from '../../services/session/return-point';

interface ReturnProps {
  readonly ref: Ref<FlashListRef<Item>>;
  readonly onLoad: () => void;
}

function getListPosition(list: FlashListRef<Item>): ListPosition | null {
  const offset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  if (offset <= 0) return null;
  const itemIndex = list.getFirstVisibleIndex();
  const item = list.props.data?.[itemIndex];
  const layout = item && list.getLayout(itemIndex);
  return layout ? { itemId: item.id, viewportY: layout.y - offset } : null;
}

/** The props with which the list returns to its position after an automatic lock. */
export function usePapersReturn(papers: readonly Item[]): ReturnProps {
  const ref = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const list = useMemo(
    () => ({
      getPosition: () => ref.current && getListPosition(ref.current),
      scrollToItem: (index: number, viewportY: number) =>
        void ref.current?.scrollToIndex({ index, viewOffset: -viewportY, animated: false }),
    }),
    [],
  );
  useListReturn('papers', list, isLoaded ? papers : null);
  return { ref, onLoad: () => setIsLoaded(true) };
}
