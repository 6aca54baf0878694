import { useMemo, useSyncExternalStore } from 'react';
import type { ItemQuery } from '../../lib/catalog/item-query';
import { createItemSelector } from '../../lib/catalog/item-selector';
import type { Item } from '../../lib/vault';
import { getCatalog } from '../../services/catalog/session-catalog';
import { useSession } from '../session/use-session';

/** The current items of `query`, which is compared by value. */
export function useItems(query: ItemQuery): readonly Item[] {
  const catalog = getCatalog(useSession());
  // The query of a selection can hold every id of the vault.
  const queryKey = useMemo(() => JSON.stringify(query), [query]);
  const selectItems = useMemo(
    () => createItemSelector(catalog, JSON.parse(queryKey) as ItemQuery),
    [catalog, queryKey],
  );
  return useSyncExternalStore(catalog.subscribe, selectItems);
}
