import { getErrorCode, getErrorLog, recordError, resetErrorLog } from '../../lib/error-log';
import type { SettingsStore } from '../../ports/settings-store';
import { createErrorLogStore } from './device-settings';

/** Restores the log of earlier processes, and stores every later change. Never rejects. */
export async function persistErrorLog(settingsStore: SettingsStore): Promise<void> {
  const store = createErrorLogStore(settingsStore);
  await store.loadSettings();
  let isSaving = false;

  /** One write at a time covers a burst of errors. After a failure, the next error retries. */
  async function saveLog(): Promise<void> {
    if (isSaving) return;
    isSaving = true;
    try {
      while (store.getState().entries !== getErrorLog()) {
        const entries = getErrorLog();
        await store.updateSettings(() => ({ entries }));
      }
    } catch (error) {
      recordError('saveErrorLog', getErrorCode(error));
    } finally {
      isSaving = false;
    }
  }

  const startupEntries = getErrorLog();
  resetErrorLog([...store.getState().entries, ...startupEntries], () => void saveLog());
  if (startupEntries.length > 0) void saveLog();
}
