import { getErrorCode, recordError } from '../../lib/error-log';
import type { TempFileStore } from '../../ports/temp-file-store';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { parseCapture } from '../capture/capture';
import { createStore, type ReadonlyStore } from '../store';
import type { DeviceSettingsStore } from './device-settings';

const MAX_ATTEMPT_COUNT = 2;

/** Resolves to whether an attempt succeeded. */
async function deleteWithRetry(deleteFiles: () => Promise<void>): Promise<boolean> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      await deleteFiles();
      return true;
    } catch (error) {
      recordError('purgePlaintext', getErrorCode(error));
    }
  }
  return false;
}

/** Deletes the plaintext that a session, a killed process or an erased vault left on the phone. */
export class PlaintextPurger {
  private readonly hasFailedStore = createStore(false);
  /** True from a failed purge until one succeeds. Every start purges, so it is not stored. */
  readonly hasFailed: ReadonlyStore<boolean> = this.hasFailedStore;
  private readonly exemptFiles = new Set<{ readonly uri: string }>();

  constructor(
    private readonly tempFileStore: TempFileStore,
    private readonly settings: DeviceSettingsStore,
  ) {}

  exemptFile(uri: string): Unsubscribe {
    const exemption = { uri };
    this.exemptFiles.add(exemption);
    return () => void this.exemptFiles.delete(exemption);
  }

  /**
   * Never rejects. Call it only between sessions: it would delete a session's open files, and end
   * its recording.
   */
  async purgeFiles(): Promise<void> {
    const results = await Promise.all([
      deleteWithRetry(() =>
        this.tempFileStore.purgeFiles([...this.exemptFiles].map(({ uri }) => uri)),
      ),
      deleteWithRetry(() => this.deletePendingRecordings()),
    ]);
    this.hasFailedStore.setState(results.includes(false));
  }

  async retryFailedPurge(): Promise<void> {
    if (this.hasFailed.getState()) await this.purgeFiles();
  }

  /** Deletes an erased vault's recordings, or else leaves them to later purges. Never rejects. */
  async purgeRecordings(vaultId: string): Promise<void> {
    await this.settings.updateOptimistically(({ purgePendingVaultIds }) => ({
      purgePendingVaultIds: [...new Set([...purgePendingVaultIds, vaultId])],
    }));
    const isDeleted = await deleteWithRetry(() => this.deletePendingRecordings());
    if (!isDeleted) this.hasFailedStore.setState(true);
  }

  /** A restored backup has the erased vault's id, and its recordings can be the only copies. */
  async cancelRecordingPurge(vaultId: string): Promise<void> {
    if (!this.settings.getState().purgePendingVaultIds.includes(vaultId)) return;
    await this.settings.updateOptimistically(({ purgePendingVaultIds }) => ({
      purgePendingVaultIds: purgePendingVaultIds.filter((pendingId) => pendingId !== vaultId),
    }));
  }

  private async deletePendingRecordings(): Promise<void> {
    const { tempFileStore } = this;
    for (const vaultId of this.settings.getState().purgePendingVaultIds) {
      for (const { uri, metadata } of await tempFileStore.listRecordings()) {
        if (parseCapture(metadata)?.vaultId === vaultId) await tempFileStore.deleteRecording(uri);
      }
      await this.cancelRecordingPurge(vaultId);
    }
  }
}
