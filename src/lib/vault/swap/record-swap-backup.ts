import { visitInSlices } from '../../time-slices';
import { finishRecord } from '../backup/backup-history';
import { getVerifyError, NO_FINDINGS, type BackupResult } from '../backup/backup-result';
import { recordFailure, recordVerification } from '../backup/destination-records';
import { getPartIds } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import type { Item } from '../model/entities';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { readInventory, type InventoryFile } from './inventory';
import { createEvidenceCheck } from './swap-evidence';
import { toAddress, toStageStep, type SwapJob } from './swap-state';
import type { SwapStore } from './swap-store';

/** Stops counting the backups that a visit has found to be gone. */
export async function recordLostDestinations(store: SwapStore, vault: Vault): Promise<void> {
  for (const destination of store.getState().destinations) {
    if (!destination.isLost || destination.vaultId !== vault.vaultId) continue;
    await vault.waitUntilLoaded();
    if (vault.getViewOnlyReason()) return;
    await recordFailure(vault, toAddress(destination.target), 'missing');
    await store.forgetDestination(destination);
  }
}

/**
 * The `record` step: tells the vault which items the destination verifiably holds. It passes the
 * result to `saveResult` and ends the job, unless a file is damaged that another visit can replace.
 */
export async function recordSwapBackup(
  store: SwapStore,
  job: SwapJob,
  vault: Vault,
  signal: AbortSignal,
  saveResult: (result: BackupResult) => Promise<void>,
): Promise<void> {
  const { step, snapshot, target } = job;
  if (!('backup' in step)) throw new RangeError(`job.step is ${step.name}, not record`);
  const { record, previousBackupId, lastBlobSequence } = step.backup;
  const inventory = await readInventory(store, snapshot!.inventoryObjectId);
  if (!inventory) return store.saveJob(toStageStep(job, 'filesDamaged'));

  await vault.waitUntilLoaded();
  const { context } = getVaultCore(vault);
  const { items, folders, backups } = vault.getIndex();
  const filesById = new Map<string, InventoryFile>();
  inventory.forEach((file) => file.ciphertextHash && filesById.set(file.blobId, file));
  const hasEvidence = createEvidenceCheck(job, vault.getIndex());
  const isListed = (item: Item): boolean => item.blobSequence <= lastBlobSequence;
  function isVerified(item: Item): boolean {
    const partIds = getPartIds(context, item.blobId, getBlobLayout(context.limits, item).partCount);
    return hasEvidence(
      item,
      partIds.map((partId) => filesById.get(partId)),
    );
  }
  const damagedItems: Item[] = [];
  await visitInSlices(items, signal, (item) => {
    if (isListed(item) && !isVerified(item)) damagedItems.push(item);
  });
  const damagedSourceIds = new Set(job.damagedBlobIds);
  const result: BackupResult = {
    ...NO_FINDINGS,
    operation: 'backup',
    itemCount: record.itemCount,
    folders,
    damagedItems,
    damagedSourceItems: damagedItems.filter(({ blobId }) => damagedSourceIds.has(blobId)),
    isCacheBypassed: job.isCacheBypassed,
  };
  await recordVerification(vault, {
    address: toAddress(target!),
    backupId: record.id,
    previousBackupId,
    // A record that the history lacks must stay absent: it would allow overwriting that backup.
    historyRecord: backups.some(({ id }) => id === record.id)
      ? finishRecord(record, result)
      : undefined,
    itemCount: record.itemCount,
    verifyError: getVerifyError(result),
    holdsItem: (item) => isListed(item) && isVerified(item),
  });
  if (damagedItems.length > result.damagedSourceItems.length)
    return store.saveJob(toStageStep(job, 'filesDamaged'));
  await saveResult(result);
  await store.saveJob(null);
}
