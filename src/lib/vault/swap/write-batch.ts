import type { VaultStorage } from '../../../ports/vault-storage';
import { throwIfAborted } from '../../abort';
import { checkFreeSpace } from '../../free-space';
import { getTotalBytes } from '../../numbers';
import { BackupError } from '../backup/backup-error';
import { isCacheBypassed } from '../backup/verify-backup';
import { getPasswordId } from '../format/header/key-wrapping';
import type { ReadyHeader } from '../format/header/read-header';
import type { VaultContext } from '../format/vault-context';
import { SLOT_FILES } from '../format/vault-files';
import type { TaskContext } from '../maintenance/task-context';
import { createLockedContext, hashBytes } from './ciphertext';
import { commitIndex, readSlotBody } from './commit-index';
import { copyBatchFiles, deleteInventoryFiles } from './copy-batch-files';
import { listInventory, readInventory, writeInventory, type Inventory } from './inventory';
import { readDestinationHeader } from './swap-destination';
import {
  toStageStep,
  type Batch,
  type DestinationSnapshot,
  type SwapJob,
  type SwapStep,
} from './swap-state';
import type { SwapStore } from './swap-store';

type WriteStep = Extract<SwapStep, { name: 'write' }>;
type VaultSnapshot = DestinationSnapshot['vault'];

async function readVaultSnapshot(
  context: VaultContext,
  header: ReadyHeader | null,
  getObjectId: (slotBody: Uint8Array) => Promise<string> | string,
): Promise<VaultSnapshot> {
  if (!header) return null;
  const slotObjectIds: string[] = [];
  for (const path of SLOT_FILES)
    slotObjectIds.push(await getObjectId(await readSlotBody(context, path)));
  return { passwordId: getPasswordId(context.sodium, header.keyRecord), slotObjectIds };
}

/**
 * Whether the destination is what the batch was planned for. Every acknowledged write changes both
 * slots, so one known slot identifies a commit of this job that was interrupted.
 */
function isExpectedVault(
  actual: VaultSnapshot,
  expected: VaultSnapshot,
  step: WriteStep,
  commit: Batch['commit'] | undefined,
): boolean {
  if (JSON.stringify(actual) === JSON.stringify(expected)) return true;
  if (!actual || !commit || !step.isCommitting) return false;
  const keptIndex = 1 - commit.firstSlotIndex;
  return (
    actual.slotObjectIds[commit.firstSlotIndex] === step.slotObjectId ||
    actual.slotObjectIds[keptIndex] === expected?.slotObjectIds[keptIndex]
  );
}

/** Whether the destination still has every file that the plan left out because it had it. */
function hasRetainedFiles(
  inventory: Inventory,
  plannedInventory: Inventory,
  retainedIds: ReadonlySet<string>,
): boolean {
  return [...plannedInventory].every(
    ([key, { blobId, ciphertextHash }]) =>
      !ciphertextHash || !retainedIds.has(blobId) || inventory.get(key)?.ciphertextHash,
  );
}

/**
 * The `write` step: copies the staged files to `storage` and verifies them, and with the last batch
 * commits the index. It needs no keys, and continues when it is run again. A destination that is
 * not as expected gets no write: it is only read, for the next batch to be planned from.
 */
export async function writeBatch(
  store: SwapStore,
  job: SwapJob,
  storage: VaultStorage,
  taskContext: TaskContext,
): Promise<void> {
  const { step, snapshot } = job;
  if (step.name !== 'write') throw new RangeError(`job.step is ${step.name}, not write`);
  const context = createLockedContext({ ...store.environment, storage }, job.vaultId);
  const header = await readDestinationHeader(context, job).catch(async (error: unknown) => {
    if (error instanceof BackupError && error.code !== 'newerVersion')
      await store.markTargetLost(job);
    throw error;
  });
  const vault = await readVaultSnapshot(context, header, (body) => hashBytes(context.sodium, body));
  const plannedInventory = snapshot
    ? await readInventory(store, snapshot.inventoryObjectId)
    : (new Map() as Inventory);
  const batch = step.batchObjectId ? await store.readJsonObject<Batch>(step.batchObjectId) : null;
  const isExpected = isExpectedVault(vault, snapshot?.vault ?? null, step, batch?.commit);
  // It could be another drive with the same volume id, for which the earlier hashes are no evidence.
  const inventory = await listInventory(storage, isExpected ? plannedInventory : null);

  const completeVisit = async (newVault: VaultSnapshot): Promise<SwapJob> => ({
    ...job,
    snapshot: { vault: newVault, inventoryObjectId: await writeInventory(store, inventory) },
    completedVisitCount: job.completedVisitCount + 1,
    extraVisitReason: null,
  });
  async function requestBatch(reason: SwapJob['extraVisitReason']): Promise<void> {
    if (header && job.kind === 'restore') throw new BackupError('destinationOccupied');
    // The snapshot may need their space.
    await store.deleteStagedFiles();
    const newVault = await readVaultSnapshot(context, header, (body) => store.writeObject(body));
    await store.saveJob(toStageStep(await completeVisit(newVault), reason));
  }

  if (!batch || !plannedInventory) return requestBatch(step.batchObjectId ? 'filesDamaged' : null);
  if (!isExpected) return requestBatch('destinationChanged');

  if (!step.isCommitting) {
    const addedBytes =
      getTotalBytes([...inventory.values()]) - getTotalBytes([...plannedInventory.values()]);
    await checkFreeSpace(storage, batch.requiredBytes - addedBytes);
  }
  const destination = { context, header, inventory, checkSequence: job.sequence };
  const isVerified = await copyBatchFiles(store, destination, batch, plannedInventory, taskContext);
  if (!isVerified) return requestBatch('filesDamaged');
  const { commit } = batch;
  if (!commit) return requestBatch(null);
  const retainedIds = new Set(commit.retainedFileIds);
  const slotBody = await store.readObject(step.slotObjectId!);
  if (!slotBody || !hasRetainedFiles(inventory, plannedInventory, retainedIds))
    return requestBatch('filesDamaged');

  throwIfAborted(taskContext.signal);
  await store.deleteStagedFiles();
  await store.saveJob({ ...job, step: { ...step, isCommitting: true } });
  const passwordId = await commitIndex(context, header, commit, slotBody);
  await deleteInventoryFiles(destination, ({ blobId }) => !retainedIds.has(blobId), taskContext);
  const slotObjectIds = SLOT_FILES.map(() => step.slotObjectId!);
  await store.saveJob({
    ...(await completeVisit({ passwordId, slotObjectIds })),
    step: commit.nextStep,
    isCacheBypassed: await isCacheBypassed(storage),
  });
}
