import { millisecondsInDay } from 'date-fns/constants';
import type { Item } from '../../lib/vault';
import type { SettingsStore } from '../../ports/settings-store';

/** After this, the items get another attempt: a system update may have added a decoder. */
const RETENTION_MS = 30 * millisecondsInDay;
/** 40 random bits of each id keep 100,000 items below Android's 2 MB limit for one value. */
const ID_SUFFIX_LENGTH = 10;

export interface UndecodableItems {
  readonly hasItem: (item: Item) => boolean;
  readonly addItems: (items: readonly Item[]) => Promise<void>;
}

/** The items that this phone failed to decode, so that they are not read again at every unlock. */
export async function loadUndecodableItems(
  settingsStore: SettingsStore,
  vaultId: string,
): Promise<UndecodableItems> {
  const key = `undecodableItems.${vaultId}`;
  const [storedTime, ...storedSuffixes] = (await settingsStore.getItem(key))?.split(',') ?? [];
  const isCurrent = Math.abs(Date.now() - Number(storedTime)) < RETENTION_MS;
  const createdAtMs = isCurrent ? Number(storedTime) : Date.now();
  const idSuffixes = new Set(isCurrent ? storedSuffixes : []);
  return {
    hasItem: ({ id }) => idSuffixes.has(id.slice(-ID_SUFFIX_LENGTH)),
    async addItems(items) {
      if (items.length === 0) return;
      for (const { id } of items) idSuffixes.add(id.slice(-ID_SUFFIX_LENGTH));
      await settingsStore.setItem(key, [createdAtMs, ...idSuffixes].join());
    },
  };
}
