import { millisecondsInDay } from 'date-fns/constants';
import type { Item } from '../../lib/vault';
import type { SettingsStore } from '../../ports/settings-store';
import { createUndecodableItemStore } from '../session/device-settings';

/** After this, the items get another attempt: a system update may have added a decoder. */
const RETENTION_MS = 30 * millisecondsInDay;
/** 40 random bits of each id keep `MAX_ITEM_COUNT` items below Android's 2 MB limit for one value. */
const ID_SUFFIX_LENGTH = 10;
const MAX_ITEM_COUNT = 100_000;

export interface UndecodableItems {
  readonly hasItem: (item: Pick<Item, 'id'>) => boolean;
  readonly addItems: (items: readonly Pick<Item, 'id'>[]) => Promise<void>;
}

/**
 * The items that this phone failed to decode, so that they are not read again at every unlock.
 * Ids are random, so all vaults share one set.
 */
export async function loadUndecodableItems(
  settingsStore: SettingsStore,
): Promise<UndecodableItems> {
  const store = createUndecodableItemStore(settingsStore);
  await store.loadSettings();
  const storedItems = store.getState();
  const isCurrent = Math.abs(Date.now() - storedItems.createdAtMs) < RETENTION_MS;
  const createdAtMs = isCurrent ? storedItems.createdAtMs : Date.now();
  const idSuffixes = new Set(isCurrent ? storedItems.idSuffixes.split(',') : []);
  return {
    hasItem: ({ id }) => idSuffixes.has(id.slice(-ID_SUFFIX_LENGTH)),
    async addItems(items) {
      if (items.length === 0) return;
      for (const { id } of items) idSuffixes.add(id.slice(-ID_SUFFIX_LENGTH));
      await store.updateOptimistically(() => ({
        createdAtMs,
        idSuffixes: [...idSuffixes].slice(-MAX_ITEM_COUNT).join(),
      }));
    },
  };
}
