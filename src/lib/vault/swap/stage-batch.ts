import { getTotalBytes } from '../../numbers';
import { findOwnRecord } from '../backup/backup-history';
import { estimateRequiredBytes } from '../backup/copy-plan';
import { BackupError } from '../backup/backup-error';
import type { Destination } from '../backup/destination';
import {
  findDestination,
  listDestinations,
  measureCoverage,
  recordAttempt,
  recordFailure,
} from '../backup/destination-records';
import { createPromotionChanges } from '../backup/promote-backup';
import { runWithSnapshot, toBackupKeyRecord } from '../backup/source-snapshot';
import { encodeJson } from '../format/bytes';
import { encodeKeyRecord } from '../format/header/key-record';
import { getReserveBytes } from '../format/index/reserve-space';
import { encodeSlot } from '../format/index/slot-encoder';
import { verifySlot } from '../format/index/slot-reader';
import { alignToBlock } from '../format/index/slot-record';
import { SLOT_FILES } from '../format/vault-files';
import type { TaskContext } from '../maintenance/task-context';
import { applyChanges } from '../model/apply-changes';
import type { VaultIndex } from '../model/entities';
import { countItems } from '../model/item-counter';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { getSlotBody } from './commit-index';
import { planSwap, type SwapPlan } from './plan-swap';
import { splitIntoBatches } from './split-batches';
import { stageFiles } from './stage-files';
import { toAddress, type Batch, type BatchCommit, type SwapJob } from './swap-state';
import type { SwapStore } from './swap-store';

/** The slot that is overwritten second must hold the previous backup on its own. */
async function chooseFirstSlot({ core, header }: Destination): Promise<number> {
  if (!header) return 0;
  for (const [slotIndex, path] of SLOT_FILES.entries()) {
    if (await verifySlot(core.context, path, core.store.index.generation)) return 1 - slotIndex;
  }
  throw new BackupError('unreadable');
}

function countDamagedItems({ items }: VaultIndex, { damagedBlobIds }: SwapJob): number {
  const damagedIds = new Set(damagedBlobIds);
  return countItems(items.filter(({ blobId }) => damagedIds.has(blobId)));
}

/** The new vault records its source as a backup that this restore has verified. */
function toRestoredIndex(vault: Vault, backupIndex: VaultIndex, job: SwapJob): VaultIndex {
  const { items, generation } = backupIndex;
  const { index } = applyChanges(
    backupIndex,
    new Map(items.map((item) => [item.id, item])),
    createPromotionChanges(backupIndex, vault.createId()),
    generation,
    getVaultCore(vault).context.indexSchema,
  );
  const record = findOwnRecord(backupIndex);
  if (!record) return index;

  const damagedIds = new Set(job.damagedBlobIds);
  const verifyError = damagedIds.size > 0 ? 'damagedItems' : null;
  const result = {
    verified: !verifyError,
    verifyError,
    damagedItemCount: countDamagedItems(index, job),
  };
  const address = toAddress(job.source);
  const replacedDestination = findDestination(index, { address, previousBackupId: record.id });
  const destinations = listDestinations(index)
    .filter((destination) => destination !== replacedDestination)
    .concat({
      ...address,
      ...measureCoverage(items, ({ blobId }) => !damagedIds.has(blobId)),
      id: vault.createId(),
      backupId: record.id,
      itemCount: countItems(items),
      verifiedAt: new Date().toISOString(),
      verifyError,
      pendingCheck: null,
    });
  const backups = index.backups.map((other) =>
    other.id === record.id ? { ...record, ...result } : other,
  );
  return { ...index, backups, properties: { ...index.properties, destinations } };
}

async function stageCommit(
  store: SwapStore,
  vault: Vault,
  { destination, snapshot, record, copyPlan, retainedFileIds }: SwapPlan,
  job: SwapJob,
  signal: AbortSignal,
): Promise<{ commit: BatchCommit; slotObjectId: string }> {
  const { context, keyRecords } = getVaultCore(vault);
  const { sodium, limits } = context;
  const previousIndex = destination.core.store.index;
  const previousBackupId = previousIndex.properties.lastBackupId;
  const firstSlotIndex = await chooseFirstSlot(destination);
  let index = { ...copyPlan.index, generation: previousIndex.generation + 1 };
  if (!record) {
    index = toRestoredIndex(vault, index, job);
  } else if (!(await recordAttempt(vault, { previousBackupId }, record))) {
    const backups = index.backups.map((other) =>
      other === record ? { ...record, isUnrecorded: true } : other,
    );
    index = { ...index, backups };
  }
  const slot = await encodeSlot(context, new Uint8Array(0), index, signal);
  const keyRecord = record ? toBackupKeyRecord(keyRecords.getRecord()) : keyRecords.getRecord();
  const hasPassword = snapshot?.vault?.passwordId === vault.getPasswordId();
  const commit: BatchCommit = {
    firstSlotIndex,
    slotFileBytes: alignToBlock(slot.length) + limits.deltaBytes + getReserveBytes(index, limits),
    keyBlock: hasPassword ? null : [...encodeKeyRecord(sodium, keyRecord)],
    contentBytes: getTotalBytes(index.items),
    retainedFileIds,
    nextStep: record
      ? {
          name: 'recheck',
          backup: {
            record,
            previousBackupId,
            lastBlobSequence: index.properties.lastBlobSequence ?? 0,
          },
        }
      : {
          name: 'restored',
          itemCount: countItems(index.items),
          damagedCount: countDamagedItems(index, job),
        },
  };
  return { commit, slotObjectId: await store.writeObject(getSlotBody(slot)) };
}

/**
 * The `stage` step: copies to the phone as much as fits of what the destination lacks. Each batch
 * is planned from the current index, so the vault may change between them, and the last one decides
 * what the destination holds.
 */
export async function stageBatch(
  store: SwapStore,
  job: SwapJob,
  vault: Vault,
  context: TaskContext,
): Promise<void> {
  await store.saveJob({ ...job, step: { name: 'stage', hasStarted: true } });
  await vault.waitUntilLoaded();
  const source = getVaultCore(vault);
  const passwordId = vault.getPasswordId();
  const repeatedJob = await runWithSnapshot(source, async (index) => {
    const plan = await planSwap(store, job, vault, index, context);
    if (job.target && plan.snapshot?.vault === null)
      await recordFailure(vault, toAddress(job.target), 'missing');
    const batches = await splitIntoBatches(store, plan);
    const { files, ...failures } = await stageFiles(store, source, batches[0]!, context);
    source.throwIfCancelled(context.signal);
    const damagedBlobIds = [...plan.damagedBlobIds, ...failures.damagedBlobIds];
    const { core, header } = plan.destination;
    const failedIds = new Set(failures.damagedBlobIds);
    const hasFailedReplacement = batches[0]!.some(
      ({ item }) =>
        item &&
        failedIds.has(item.blobId) &&
        (core.store.getItem(item.id) ?? item).blobId !== item.blobId,
    );
    // Planned again, the backup keeps the blob that it already has.
    if (hasFailedReplacement) return { ...job, damagedBlobIds };
    const { commit = null, slotObjectId = null } =
      batches.length === 1
        ? await stageCommit(store, vault, plan, { ...job, damagedBlobIds }, context.signal)
        : {};
    const batch: Batch = {
      files,
      partialFileIds: plan.copyPlan.partialFiles.map(({ blobId }) => blobId),
      requiredBytes: estimateRequiredBytes(plan.copyPlan, core, !header),
      commit,
    };
    const batchObjectId = await store.writeObject(encodeJson(batch));
    await store.saveJob({
      ...job,
      snapshot: plan.snapshot,
      step: {
        name: 'write',
        batchObjectId,
        slotObjectId,
        isCommitting: false,
        passwordId: commit ? passwordId : undefined,
      },
      totalVisitCount: job.completedVisitCount + batches.length,
      damagedBlobIds,
    });
    return null;
  }).catch(async (error: unknown) => {
    if (!(error instanceof BackupError) || error.code === 'newerSource') throw error;
    if (job.target && error.code !== 'newerVersion')
      await recordFailure(vault, toAddress(job.target), 'missing');
    await store.rejectTarget(job);
    throw error;
  });
  if (repeatedJob) await stageBatch(store, repeatedJob, vault, context);
}

/**
 * Returns a job of `vault` to `stage` if its commit is for an earlier password, which deletes that
 * key record from the phone and keeps the staged files.
 */
export async function discardOutdatedCommit(
  store: SwapStore,
  job: SwapJob,
  vault: Vault,
): Promise<void> {
  const { step } = job;
  if (step.name !== 'write' || !step.passwordId || step.passwordId === vault.getPasswordId())
    return;
  await store.saveJob({ ...job, step: { name: 'stage', hasStarted: true } });
}
