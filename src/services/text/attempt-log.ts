import type { SettingsStore } from '../../ports/settings-store';
import { createTextAttemptStore } from '../session/device-settings';

const MAX_UNFINISHED_COUNT = 2;
const MAX_ENTRY_COUNT = 32;

export interface AttemptLog {
  /** Whether the process has been killed twice while it read this item. */
  isExhausted(itemId: string): boolean;
  runAttempt<Result>(itemId: string, task: () => Promise<Result>): Promise<Result>;
}

/** A file that crashes a decoder or exhausts memory would otherwise end every session. */
export async function loadAttemptLog(settingsStore: SettingsStore): Promise<AttemptLog> {
  const store = createTextAttemptStore(settingsStore);
  await store.loadSettings();
  const { itemIds: unfinishedIds } = store.getState();
  return {
    isExhausted: (itemId) =>
      unfinishedIds.filter((id) => id === itemId).length >= MAX_UNFINISHED_COUNT,
    async runAttempt(itemId, task) {
      const itemIds = [...unfinishedIds, itemId].slice(-MAX_ENTRY_COUNT);
      await store.updateOptimistically(() => ({ itemIds }));
      try {
        return await task();
      } finally {
        await store.updateOptimistically(() => ({ itemIds: unfinishedIds }));
      }
    },
  };
}
