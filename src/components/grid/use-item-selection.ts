import { useEffect, useLayoutEffect, useState } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import type { Item } from '../../lib/vault';
import { createStore, type ReadonlyStore } from '../../services/store';

const NO_IDS: ReadonlySet<string> = new Set();

/** The state is the set of selected item ids. */
export interface ItemSelection extends ReadonlyStore<ReadonlySet<string>> {
  /** The selection becomes `baseIds`, which defaults to the present one, and `items`. */
  readonly addItems: (items: readonly Item[], baseIds?: ReadonlySet<string>) => void;
  readonly removeItems: (items: readonly Item[]) => void;
  /** Deselects `items` if they are all selected, and selects them otherwise. */
  readonly toggleItems: (items: readonly Item[]) => void;
  readonly clearItems: () => void;
}

function createItemSelection(): ItemSelection {
  const { getState, setState, subscribe } = createStore(NO_IDS);
  function addItems(items: readonly Item[], baseIds = getState()): void {
    const itemIds = new Set(baseIds);
    items.forEach(({ id }) => itemIds.add(id));
    setState(itemIds);
  }
  function removeItems(items: readonly Item[]): void {
    if (!items.some(({ id }) => getState().has(id))) return;
    const itemIds = new Set(getState());
    items.forEach(({ id }) => itemIds.delete(id));
    setState(itemIds);
  }
  function toggleItems(items: readonly Item[]): void {
    if (items.every(({ id }) => getState().has(id))) removeItems(items);
    else addItems(items);
  }
  return {
    getState,
    subscribe,
    addItems,
    removeItems,
    toggleItems,
    clearItems: () => setState(NO_IDS),
  };
}

/** The selection is cleared when `resetKey` changes, and loses deleted and restored items. */
export function useItemSelection(resetKey: string): [ReadonlySet<string>, ItemSelection] {
  const { vault } = useSession();
  const [selection] = useState(createItemSelection);
  useLayoutEffect(() => selection.clearItems(), [resetKey, selection]);
  useEffect(
    () =>
      vault.subscribe((itemChanges) => {
        const removedItems = itemChanges?.flatMap(({ before, after }) =>
          before && before.deletedAt !== after?.deletedAt ? before : [],
        );
        selection.removeItems(removedItems ?? []);
      }),
    [selection, vault],
  );
  return [useStore(selection), selection];
}
