import { isStorageError } from '../../../ports/storage-error';
import type { VaultStorage } from '../../../ports/vault-storage';
import { checkFreeSpace } from '../../free-space';
import { NO_PACK_REFERENCE } from '../format/blob/pack';
import { findDamagedItems, type CheckOptions } from '../maintenance/check-vault';
import type { TaskContext } from '../maintenance/task-context';
import type { DestinationAddress, VaultIndex } from '../model/entities';
import { countItems } from '../model/item-counter';
import { getVaultCore } from '../runtime/core-registry';
import { finishCreation } from '../runtime/create-vault';
import type { Vault } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { BackupError } from './backup-error';
import { createBackupRecord } from './backup-history';
import type { BackupResult } from './backup-result';
import { copyMissingFiles } from './copy-missing-files';
import { estimateRequiredBytes, planCopy, sumSizes, type CopyPlan } from './copy-plan';
import { findRemovedItems, openDestination, type Destination } from './destination';
import { recordAttempt } from './destination-records';
import { findUnneededFiles, removeBackupItems } from './remove-obsolete-files';
import { runWithSnapshot, toBackupIndex, toBackupKeyRecord } from './source-snapshot';
import { findReferencedFiles, listSourceDirectories } from './stored-files';
import type { NewBackup } from './verify-backup';
import { verifyDriveBackup, type DriveCopy } from './verify-drive-backup';
import { commitPlannedIndex, deleteStoredFiles, prepareDestination } from './write-destination';

interface DriveBackupOptions {
  /** Where `storage` is. A backup without one is in the history, but counts for no item. */
  readonly address?: DestinationAddress;
  /** Permits removing the deleted items before copying, if the destination is otherwise full. */
  readonly isRemovalFirst?: boolean;
  /** Called before any write, if the backup will remove items from the destination. */
  readonly onRemovalPlanned?: (itemCount: number) => void;
}

/** Where an item's new blob is damaged, the backup keeps the blob that it already has. */
export async function retainPreviousBlobs(
  vault: Vault,
  index: VaultIndex,
  { core: { store } }: Destination,
  context: TaskContext,
): Promise<VaultIndex> {
  const replacedItems = index.items.filter(
    ({ id, blobId }) => blobId !== id && blobId !== (store.getItem(id)?.blobId ?? blobId),
  );
  const damagedItems = new Set(await findDamagedItems(vault, replacedItems, context));
  if (damagedItems.size === 0) return index;
  const items = index.items.map((item) => {
    if (!damagedItems.has(item)) return item;
    const { blobId, contentOffset, sizeBytes, contentHash } = store.getItem(item.id)!;
    return { ...item, ...NO_PACK_REFERENCE, blobId, contentOffset, sizeBytes, contentHash };
  });
  return { ...index, items };
}

/** Rejects with `removalRequired` or `driveFull` before it writes anything. */
async function ensureFreeSpace(
  source: VaultCore,
  destination: Destination,
  plan: CopyPlan,
  isRemovalFirst: boolean,
  signal: AbortSignal,
): Promise<void> {
  const { core, header } = destination;
  const requiredBytes = estimateRequiredBytes(plan, core, !header);
  try {
    return await checkFreeSpace(core.context.storage, requiredBytes);
  } catch (error) {
    if (!header || !isStorageError(error, 'driveFull')) throw error;
  }
  const keptItems = core.store.index.items.filter(({ id }) => source.store.getItem(id));
  const files = await findUnneededFiles(core, plan, keptItems, signal);
  await checkFreeSpace(core.context.storage, requiredBytes - sumSizes(files));
  if (!isRemovalFirst) throw new BackupError('removalRequired');
  await deleteStoredFiles(core, plan.partialFiles, signal);
  await removeBackupItems(core, findRemovedItems(source, destination), signal);
  await deleteStoredFiles(core, files, signal);
}

/** Until its last step, the destination opens as the previous backup, or as no vault. */
async function copyToDrive(
  vault: Vault,
  index: VaultIndex,
  newBackup: NewBackup,
  destination: Destination,
  isRemovalFirst: boolean,
  context: TaskContext,
): Promise<DriveCopy> {
  const { signal } = context;
  const { core, header } = destination;
  const { record } = newBackup;
  const source = getVaultCore(vault);
  const files = await findReferencedFiles(
    source.context,
    index,
    await listSourceDirectories(source.context, index),
    signal,
  );
  let plan = await planCopy(toBackupIndex(index, record), files, core, signal);
  await ensureFreeSpace(source, destination, plan, isRemovalFirst, signal);
  const leftoverFiles = await findUnneededFiles(core, plan, core.store.index.items, signal);

  const isRecorded = await recordAttempt(vault, newBackup, record);
  if (!isRecorded) {
    const { backups } = toBackupIndex(index, { ...record, isUnrecorded: true });
    plan = { ...plan, index: { ...plan.index, backups } };
  }
  await prepareDestination(destination, plan, signal);
  if (header && isRecorded)
    await core.store.commitChanges([{ type: 'putBackups', backups: [record] }]);
  await copyMissingFiles(source, core, plan, context);
  await commitPlannedIndex(destination, plan, signal);
  await (header ? core.keyRecords.createReplicaIfDue(plan.index.items) : finishCreation(core));
  return { plan, leftoverFiles };
}

/**
 * Creates or updates the backup whose `header` is in `storage`, and verifies all of it: with
 * `password`, or else against the key record of `vault`. Running it again after an interruption
 * copies only what is missing. Rejects with a `DestinationErrorCode` before it writes anything.
 */
export async function backUpToDrive(
  vault: Vault,
  storage: VaultStorage,
  password: string | null,
  options: CheckOptions,
  { address, isRemovalFirst = false, onRemovalPlanned }: DriveBackupOptions = {},
): Promise<BackupResult> {
  await vault.waitUntilLoaded();
  const source = getVaultCore(vault);
  // The other options describe the blobs of the backup, not those of the source.
  const context = { signal: options.signal, reportProgress: options.reportProgress };
  return runWithSnapshot(source, async (index) => {
    const destination = await openDestination(source, storage);
    if (typeof destination === 'string') throw new BackupError(destination);
    const removedItemCount = countItems(findRemovedItems(source, destination));
    if (removedItemCount > 0) onRemovalPlanned?.(removedItemCount);
    const keyRecord = toBackupKeyRecord(source.keyRecords.getRecord());
    const newBackup = {
      record: createBackupRecord(vault, index, 'drive'),
      password,
      address,
      previousBackupId: destination.core.store.index.properties.lastBackupId,
    };
    const copiedIndex = await retainPreviousBlobs(vault, index, destination, context);
    const copy = await copyToDrive(
      vault,
      copiedIndex,
      newBackup,
      destination,
      isRemovalFirst,
      context,
    );
    return verifyDriveBackup(vault, destination, newBackup, copy, keyRecord, options);
  });
}
