import type { VaultStorage } from '../../../ports/vault-storage';
import { checkFreeSpace } from '../../free-space';
import { NO_PACK_REFERENCE } from '../format/blob/pack';
import { findDamagedItems } from '../maintenance/check-vault';
import type { TaskContext } from '../maintenance/task-context';
import type { BackupRecord, VaultIndex } from '../model/entities';
import { getVaultCore } from '../runtime/core-registry';
import { finishCreation } from '../runtime/create-vault';
import type { Vault } from '../runtime/vault';
import { createVaultFacade } from '../runtime/vault-facade';
import { BackupError } from './backup-error';
import { createBackupRecord, finishRecord, saveRecord } from './backup-history';
import type { BackupResult } from './backup-result';
import { copyMissingFiles } from './copy-missing-files';
import { estimateRequiredBytes, planCopy, type CopyPlan } from './copy-plan';
import { openDestination, type Destination } from './destination';
import { replaceDamagedItems, replaceDamagedPacks } from './replace-damaged-items';
import { runWithSnapshot, toBackupIndex, toBackupKeyRecord } from './source-snapshot';
import { findReferencedFiles, listSourceDirectories } from './stored-files';
import { verifyNewBackup, type Verification } from './verify-backup';
import { commitPlannedIndex, deleteStoredFiles, prepareDestination } from './write-destination';

/** Where an item's new blob is damaged, the backup keeps the blob that it already has. */
async function retainPreviousBlobs(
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

/** Until its last step, the destination opens as the previous backup, or as no vault. */
async function copyToDrive(
  vault: Vault,
  index: VaultIndex,
  record: BackupRecord,
  destination: Destination,
  context: TaskContext,
): Promise<CopyPlan> {
  const { signal } = context;
  const { core, header } = destination;
  const source = getVaultCore(vault);
  const keyRecord = toBackupKeyRecord(source.keyRecords.getRecord());
  const files = await findReferencedFiles(
    source.context,
    index,
    await listSourceDirectories(source.context, index),
    signal,
  );
  const plan = await planCopy(toBackupIndex(index, record), files, core, signal);
  await checkFreeSpace(core.context.storage, estimateRequiredBytes(plan, core, !header));

  const isRecorded = await saveRecord(vault, record);
  await prepareDestination(destination, keyRecord, plan, signal);
  if (header && isRecorded)
    await core.store.commitChanges([{ type: 'putBackups', backups: [record] }]);
  await copyMissingFiles(source, core, plan, context);
  await commitPlannedIndex(destination, plan, signal);
  await (header ? core.keyRecords.createReplicaIfDue(plan.index.items) : finishCreation(core));
  return plan;
}

async function copyDamageAgain(
  vault: Vault,
  backup: Vault,
  { damagedThumbnailItems, ...result }: Verification,
  context: TaskContext,
): Promise<BackupResult> {
  await replaceDamagedPacks(vault, backup, damagedThumbnailItems, context.signal);
  const { replacedItems, damagedItems, unavailableItems } = await replaceDamagedItems(
    vault,
    backup,
    result.damagedItems,
    context,
  );
  return { ...result, replacedItems, damagedItems, damagedSourceItems: unavailableItems };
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
  context: TaskContext,
): Promise<BackupResult> {
  await vault.waitUntilLoaded();
  const source = getVaultCore(vault);
  return runWithSnapshot(source, async (index) => {
    const destination = await openDestination(source, storage);
    if (typeof destination === 'string') throw new BackupError(destination);
    const record = createBackupRecord(vault, index, 'drive');
    const copiedIndex = await retainPreviousBlobs(vault, index, destination, context);
    const { obsoleteFiles } = await copyToDrive(vault, copiedIndex, record, destination, context);

    const { core, header } = destination;
    const verification = await verifyNewBackup(vault, storage, record, password, context);
    const result = await copyDamageAgain(vault, createVaultFacade(core), verification, context);
    const finishedRecord = finishRecord(record, result);
    await saveRecord(vault, finishedRecord);
    if (finishedRecord.verified && header)
      await deleteStoredFiles(core, obsoleteFiles, context.signal);
    return result;
  });
}
