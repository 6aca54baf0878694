import { throwIfAborted } from '../../lib/abort';
import { createErrorRecorder } from '../../lib/error-log';
import { VaultError, type TransferOptions, type Vault } from '../../lib/vault';
import type { RetainedRecording, TempFileStore } from '../../ports/temp-file-store';
import { createFileTracker } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';
import { getCaptureName, parseCapture, type Capture, type CapturePorts } from './capture';
import { EmptyRecordingError } from './describe-capture';
import { isCaptureStored, storeCapture } from './store-capture';

interface VaultRecording extends RetainedRecording {
  readonly capture: Capture;
  readonly name: string;
}

interface RecoveryResult {
  /** Finished captures that were moved to the drive. */
  recoveredCount: number;
  /** Recordings that were cut off before their first sample, and are now deleted. */
  emptyCount: number;
  /** Why captures remain on the phone until the next unlock. */
  readonly errors: unknown[];
}

interface RecoveryListener {
  /** For a recording that was cut off and is now an item. Awaited before its file is deleted. */
  readonly onInterruptedItem?: (itemId: string) => Promise<void>;
}

export async function listVaultRecordings(
  store: TempFileStore,
  vaultId: string,
): Promise<VaultRecording[]> {
  return (await store.listRecordings()).flatMap((recording) => {
    const capture = parseCapture(recording.metadata);
    if (capture?.vaultId !== vaultId) return [];
    return { ...recording, capture, name: getCaptureName(capture) };
  });
}

/** Adds its outcome to `result`. */
async function recoverRecording(
  ports: CapturePorts,
  vault: Vault,
  { uri, capture }: VaultRecording,
  options: TransferOptions & RecoveryListener,
  result: RecoveryResult,
): Promise<void> {
  const { tempFileStore } = ports;
  try {
    if (!(await isCaptureStored(vault, capture, options.signal))) {
      // An id serves one attempt. The new one is saved first, in case this one is killed too.
      capture = { ...capture, itemId: vault.createId() };
      // This fails if the recording has filled the phone. Going on risks only a duplicate.
      const retention = tempFileStore.retainRecording(uri, JSON.stringify(capture));
      uri = (await retention.catch(createErrorRecorder('retainRecording')))?.uri ?? uri;
      await storeCapture(ports, vault, { capture, source: { uri } }, options);
      if (!capture.isInterrupted) result.recoveredCount++;
    }
    if (capture.isInterrupted) await options.onInterruptedItem?.(capture.itemId);
  } catch (error) {
    if (!(error instanceof EmptyRecordingError)) throw error;
    result.emptyCount++;
  }
  await tempFileStore.deleteRecording(uri);
}

export function canRecoverCaptures(vault: Vault): boolean {
  return vault.getLoadState() === 'loaded' && vault.getViewOnlyReason() === null;
}

/** Moves this vault's staged captures and retained recordings to the drive. Call it at unlock. */
export async function recoverCaptures(
  ports: CapturePorts,
  vault: Vault,
  context: OperationContext & RecoveryListener,
): Promise<RecoveryResult> {
  const { signal } = context;
  // Listed before any wait, so that a recording that this session is saving is not among them.
  const recordings = await listVaultRecordings(ports.tempFileStore, vault.vaultId);
  await vault.waitUntilIdle();

  const errors: unknown[] = [];
  const result = { recoveredCount: 0, emptyCount: 0, errors };
  if (!canRecoverCaptures(vault)) {
    if (recordings.length > 0) errors.push(new VaultError('viewOnly', 'vault is not writable'));
    return result;
  }
  try {
    result.recoveredCount = await vault.importStagedItems(ports.stagingStorage, { signal });
  } catch (error) {
    // A recording may also be staged, and would be stored twice if it went first.
    return { ...result, errors: [error] };
  }
  const trackFile = createFileTracker(recordings, context);
  for (const recording of recordings) {
    try {
      throwIfAborted(signal);
      await trackFile(recording, (onProgress) =>
        recoverRecording(ports, vault, recording, { ...context, onProgress }, result),
      );
    } catch (error) {
      errors.push(error);
    }
  }
  return result;
}
