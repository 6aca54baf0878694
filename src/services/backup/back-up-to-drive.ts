import { formatNames } from '../../lib/text/format-name';
import { estimateRequiredBytes, planCopy, type CopyPlan } from '../../lib/vault/backup/copy-plan';
import { openDestination, type Destination } from '../../lib/vault/backup/destination';
import {
  runWithSnapshot,
  toBackupIndex,
  toBackupKeyRecord,
} from '../../lib/vault/backup/source-snapshot';
import { findReferencedFiles, listSourceDirectories } from '../../lib/vault/backup/stored-files';
import {
  commitPlannedIndex,
  deleteStoredFiles,
  prepareDestination,
} from '../../lib/vault/backup/write-destination';
import { NO_PACK_REFERENCE } from '../../lib/vault/format/blob/pack';
import { finishCreation } from '../../lib/vault/runtime/create-vault';
import type { Vault, VaultIndex } from '../../lib/vault';
import type { BackupRecord } from '../../lib/vault/model/entities';
import { createVaultFacade } from '../../lib/vault/runtime/vault-facade';
import type { VaultStorage } from '../../ports/vault-storage';
import { findDamagedItems } from '../check/check-vault';
import { checkFreeSpace } from '../../lib/free-space';
import type { OperationContext } from '../session/vault-session';
import { createBackupRecord, finishRecord, saveRecord } from './backup-history';
import { getVerifyError, type BackupResult } from './backup-result';
import { copyMissingFiles } from './copy-missing-files';
import { createDestinationError } from './drive-destination';
import { replaceDamagedItems, replaceDamagedPacks } from './replace-damaged-items';
import { describeFailureCauses, verifyNewBackup, type Verification } from './verify-backup';

/** Where an item's new blob is damaged, the backup keeps the blob that it already has. */
async function retainPreviousBlobs(
  vault: Vault,
  index: VaultIndex,
  { core: { store } }: Destination,
  context: OperationContext,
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
  context: OperationContext,
): Promise<CopyPlan> {
  const { signal } = context;
  const { core, header } = destination;
  const keyRecord = toBackupKeyRecord(vault.core.keyRecords.getRecord());
  const files = await findReferencedFiles(
    vault.core.context,
    index,
    await listSourceDirectories(vault.core.context, index),
    signal,
  );
  const plan = await planCopy(toBackupIndex(index, record), files, core, signal);
  await checkFreeSpace(core.context.storage, estimateRequiredBytes(plan, core, !header));

  const isRecorded = await saveRecord(vault, record);
  await prepareDestination(destination, keyRecord, plan, signal);
  if (header && isRecorded)
    await core.store.commitChanges([{ type: 'putBackups', backups: [record] }]);
  await copyMissingFiles(vault.core, core, plan, context);
  await commitPlannedIndex(destination, plan, signal);
  await (header ? core.keyRecords.createReplicaIfDue(plan.index.items) : finishCreation(core));
  return plan;
}

async function copyDamageAgain(
  vault: Vault,
  backup: Vault,
  verification: Verification,
  context: OperationContext,
): Promise<BackupResult> {
  await replaceDamagedPacks(vault, backup, verification.damagedThumbnailItems, context.signal);
  const { replacedItems, damagedItems, unavailableCount } = await replaceDamagedItems(
    vault,
    backup,
    verification.damagedItems,
    context,
  );
  const notes = describeFailureCauses(damagedItems.length, unavailableCount);
  if (replacedItems.length > 0)
    notes.push(`Damaged in the backup, and copied again: ${formatNames(replacedItems)}.`);
  return { ...verification, damagedItems, notes: [...notes, ...verification.notes] };
}

/** Creates or updates the backup whose `header` is in `storage`, and verifies all of it. */
export async function backUpToDrive(
  vault: Vault,
  storage: VaultStorage,
  password: string | null,
  context: OperationContext,
): Promise<BackupResult> {
  await vault.waitUntilLoaded();
  return runWithSnapshot(vault.core, async (index) => {
    const destination = await openDestination(vault.core, storage);
    if (typeof destination === 'string') throw createDestinationError(destination);
    const record = createBackupRecord(vault, index, 'drive');
    const copiedIndex = await retainPreviousBlobs(vault, index, destination, context);
    const { obsoleteFiles } = await copyToDrive(vault, copiedIndex, record, destination, context);

    const { core, header } = destination;
    const verification = await verifyNewBackup(vault, storage, record, password, context);
    const result = await copyDamageAgain(vault, createVaultFacade(core), verification, context);
    const finishedRecord = finishRecord(record, getVerifyError(result));
    await saveRecord(vault, finishedRecord);
    if (finishedRecord.verified && header)
      await deleteStoredFiles(core, obsoleteFiles, context.signal);
    return result;
  });
}
