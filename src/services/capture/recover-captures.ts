import { throwIfAborted } from '../../lib/abort';
import type { Vault } from '../../lib/vault/vault';
import type { RetainedRecording } from '../../ports/temp-file-store';
import { parseCapture, type CapturePorts } from './capture';
import { isCaptureStored, storeCapture } from './store-capture';

interface RecoveryResult {
  readonly recoveredCount: number;
  /** Why captures remain on the phone until the next unlock. */
  readonly errors: readonly unknown[];
}

/** Returns the number of items added, 0 or 1. */
async function recoverRecording(
  ports: CapturePorts,
  vault: Vault,
  recording: RetainedRecording,
  signal: AbortSignal,
): Promise<number> {
  const { tempFileStore } = ports;
  const lastAttempt = parseCapture(recording.metadata);
  if (lastAttempt?.vaultId !== vault.vaultId) return 0;
  if (await isCaptureStored(vault, lastAttempt, signal)) {
    await tempFileStore.deleteRecording(recording.uri);
    return 0;
  }
  // An id serves one attempt. The new one is recorded first, in case this attempt is killed too.
  const capture = { ...lastAttempt, itemId: vault.createId() };
  const { uri } = await tempFileStore.retainRecording(recording.uri, JSON.stringify(capture));
  await storeCapture(ports, vault, { capture, source: { uri } }, signal);
  await tempFileStore.deleteRecording(uri);
  return 1;
}

/** Moves this vault's staged captures and retained recordings to the drive. Call it at unlock. */
export async function recoverCaptures(
  ports: CapturePorts,
  vault: Vault,
  signal: AbortSignal,
): Promise<RecoveryResult> {
  // Listed before any wait, so that a recording that this session is saving is not among them.
  const recordings = await ports.tempFileStore.listRecordings();
  await vault.waitUntilIdle();

  let recoveredCount = 0;
  const errors: unknown[] = [];
  const isWritable = vault.getLoadState() === 'loaded' && vault.getViewOnlyReason() === null;
  if (!isWritable) return { recoveredCount, errors };
  try {
    recoveredCount = await vault.importStagedItems(ports.stagingStorage, { signal });
  } catch (error) {
    // A recording may also be staged, and would be stored twice if it went first.
    return { recoveredCount, errors: [error] };
  }
  for (const recording of recordings) {
    throwIfAborted(signal);
    try {
      recoveredCount += await recoverRecording(ports, vault, recording, signal);
    } catch (error) {
      errors.push(error);
    }
  }
  return { recoveredCount, errors };
}
