import type { VaultStorage } from '../../../ports/vault-storage';
import type { TaskContext } from '../maintenance/task-context';
import { createLockedContext, hasCiphertextHash } from './ciphertext';
import { visitFiles } from './copy-batch-files';
import { getFileKey, readInventory, writeInventory } from './inventory';
import { readDestinationHeader } from './swap-destination';
import type { SwapJob, SwapStep } from './swap-state';
import type { SwapStore } from './swap-store';

/** Android can kill the process when the drive is unplugged, which ends this step early. */
const SAVE_INTERVAL_MS = 60_000;

/**
 * The `recheck` step: reads back the files that earlier backups verified, those checked longest ago
 * first. However it ends, the job moves on to `record`. Writes nothing to `storage`.
 */
export async function recheckFiles(
  store: SwapStore,
  job: SwapJob,
  storage: VaultStorage,
  taskContext: TaskContext,
): Promise<void> {
  const { step, snapshot } = job;
  if (step.name !== 'recheck') throw new RangeError(`job.step is ${step.name}, not recheck`);
  const recordStep = { ...step, name: 'record' } as const;
  const inventory = await readInventory(store, snapshot!.inventoryObjectId);
  const files = [...(inventory?.values() ?? [])]
    .filter(({ ciphertextHash, checkSequence }) => ciphertextHash && checkSequence < job.sequence)
    .sort((left, right) => left.checkSequence - right.checkSequence);
  if (!inventory || files.length === 0) return store.saveJob({ ...job, step: recordStep });

  const saveProgress = async (nextStep: SwapStep): Promise<void> => {
    const inventoryObjectId = await writeInventory(store, inventory);
    await store.saveJob({ ...job, snapshot: { ...snapshot!, inventoryObjectId }, step: nextStep });
  };
  const context = createLockedContext({ ...store.environment, storage }, job.vaultId);
  let nextSaveMs = Date.now() + SAVE_INTERVAL_MS;
  try {
    await readDestinationHeader(context, job);
    await visitFiles(files, taskContext, async (file, onProgress) => {
      const isIntact = await hasCiphertextHash(context, file, onProgress);
      const ciphertextHash = isIntact ? file.ciphertextHash : null;
      inventory.set(getFileKey(file), { ...file, ciphertextHash, checkSequence: job.sequence });
      if (Date.now() < nextSaveMs) return;
      nextSaveMs = Infinity;
      await saveProgress(step);
      nextSaveMs = Date.now() + SAVE_INTERVAL_MS;
    });
  } finally {
    await saveProgress(recordStep);
  }
}
