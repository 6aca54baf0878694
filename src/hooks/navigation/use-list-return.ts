import { useLayoutEffect, useRef } from 'react';
import type { Item } from '../../lib/vault';
import {
  takeListPosition,
  trackListPosition,
  type ListPosition,
} from '../../services/session/return-point';
import { useSession } from '../session/use-session';
import { useLoadState } from '../vault/use-load-state';

interface ScrollableList {
  /** Null at the top. */
  getPosition(): ListPosition | null;
  scrollToItem(itemIndex: number, viewportY: number): void;
}

/**
 * Returns `list` to where it was at an automatic lock. `listKey` is null for a list that typed text
 * identifies, and `items` is null until the list can scroll.
 */
export function useListReturn(
  listKey: string | null,
  list: ScrollableList,
  items: readonly Item[] | null,
): void {
  const session = useSession();
  const isLoading = useLoadState() === 'loading';
  const pendingRef = useRef<ListPosition | null>(null);

  useLayoutEffect(() => {
    if (listKey === null) return;
    pendingRef.current = takeListPosition(session, listKey);
    // A second lock can come before the first position has been reached.
    return trackListPosition(session, listKey, () => list.getPosition() ?? pendingRef.current);
  }, [list, listKey, session]);

  useLayoutEffect(() => {
    const position = pendingRef.current;
    if (!position || !items) return;
    const item = session.vault.getItem(position.itemId);
    const itemIndex = item ? items.indexOf(item) : -1;
    if (itemIndex < 0 && isLoading) return;
    pendingRef.current = null;
    // The user may have scrolled elsewhere while the index loaded.
    if (itemIndex >= 0 && !list.getPosition()) list.scrollToItem(itemIndex, position.viewportY);
  }, [isLoading, items, list, listKey, session]);
}
