import {
  isItemHeld,
  isSecondCopy,
  ItemCounter,
  ItemPass,
  listDestinations,
  type DestinationRecord,
  type Item,
  type ItemChange,
  type VaultIndex,
} from '../../lib/vault';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore, type ReadonlyStore } from '../store';

/**
 * Those of `items` that none of `destinations` held at its last verification. Indexed and without a
 * call for most items, since it passes over the whole index without a JIT.
 */
export function findUnprotectedItems(
  items: readonly Item[],
  destinations: readonly DestinationRecord[],
  { skipsDeleted = false } = {},
): Item[] {
  const getEndSequence = (records: readonly DestinationRecord[]): number =>
    Math.max(0, ...records.map((record) => record.endSequence));
  const endSequence = getEndSequence(destinations);
  const completeEndSequence = getEndSequence(
    destinations.filter((record) => record.missingItemIds.length === 0),
  );
  const missingIds = new Set(destinations.flatMap((record) => record.missingItemIds));
  const isHeld = (item: Item): boolean => destinations.some((record) => isItemHeld(record, item));

  const unprotectedItems: Item[] = [];
  for (let index = 0; index < items.length; index++) {
    const item = items[index]!;
    if (item.blobSequence < completeEndSequence) continue;
    if (skipsDeleted && item.deletedAt !== null) continue;
    if (item.blobSequence >= endSequence || (missingIds.has(item.id) && !isHeld(item)))
      unprotectedItems.push(item);
  }
  return unprotectedItems;
}

/** The destinations that would survive the loss of the vault's device. */
export function listSecondCopies(
  { vault, source }: VaultSession,
  index = vault.getIndex(),
): DestinationRecord[] {
  return listDestinations(index).filter((record) => isSecondCopy(record, source.location));
}

/**
 * The number of items outside Recently deleted that have no verified backup. Too low while loading;
 * null if loading failed.
 */
function trackUnprotectedCount(session: VaultSession): ReadonlyStore<number | null> {
  const { vault } = session;
  const store = createStore<number | null>(null);
  let destinations: readonly DestinationRecord[] | undefined;
  let counter = new ItemCounter();

  const selectItems = (index: VaultIndex, items: readonly Item[]): Item[] =>
    findUnprotectedItems(items, listSecondCopies(session, index), { skipsDeleted: true });

  const itemPass = new ItemPass((source) => {
    const passCounter = new ItemCounter();
    return {
      counter: passCounter,
      addItems: (items: readonly Item[]) =>
        passCounter.addItems(selectItems(source.getIndex(), items)),
    };
  });

  function updateCount(itemChanges: readonly ItemChange[] | null): void {
    if (['damaged', 'failed'].includes(vault.getLoadState())) return store.setState(null);
    const index = vault.getIndex();
    if (itemChanges && listDestinations(index) === destinations) {
      const previousItems = itemChanges.flatMap(({ before }) => before ?? []);
      const newItems = itemChanges.flatMap(({ after }) => after ?? []);
      counter.addItems(selectItems(index, previousItems), -1);
      counter.addItems(selectItems(index, newItems));
    } else {
      destinations = listDestinations(index);
      counter = itemPass.collectItems(vault).counter;
    }
    store.setState(counter.getCount());
  }

  vault.subscribe(updateCount, itemPass);
  updateCount(null);
  return store;
}

export const getUnprotectedCountStore = defineSessionState(trackUnprotectedCount);
