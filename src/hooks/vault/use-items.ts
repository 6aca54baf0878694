import { useMemo, useSyncExternalStore } from 'react';
import type { ItemQuery } from '../../lib/catalog/item-query';
import { createItemSelector } from '../../lib/catalog/item-selector';
import type { Item } from '../../lib/vault';
import { getCatalog } from '../../services/catalog/session-catalog';
import { useSession } from '../session/use-session';

/** The current items of `query`, which is compared by value. */
export function useItems(query: ItemQuery): readonly Item[] {
  const catalog = getCatalog(useSession());
  // The date is in the key because On this day changes at midnight.
  const selectorKey = JSON.stringify([query, new Date().toDateString()]);
  const selectItems = useMemo(() => {
    const [stableQuery] = JSON.parse(selectorKey) as [ItemQuery];
    return createItemSelector(catalog, stableQuery, new Date());
  }, [catalog, selectorKey]);
  return useSyncExternalStore(catalog.subscribe, selectItems);
}
