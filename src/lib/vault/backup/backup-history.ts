import { isStorageError } from '../../../ports/storage-error';
import { recordError } from '../../error-log';
import type { BackupRecord, VaultIndex } from '../model/entities';
import type { IndexEdit } from '../model/index-change';
import { countItems } from '../model/item-counter';
import type { Vault } from '../runtime/vault';
import { getVerifyError, type BackupResult } from './backup-result';

/** A record with neither result is a backup that is running or was interrupted. */
export function isBackupFinished({ verified, verifyError }: BackupRecord): boolean {
  return verified || verifyError !== null;
}

export function createBackupRecord(
  vault: Vault,
  index: VaultIndex,
  target: BackupRecord['target'],
): BackupRecord {
  return {
    id: vault.createId(),
    target,
    createdAt: new Date().toISOString(),
    itemCount: countItems(index.items),
    verified: false,
    verifyError: null,
  };
}

export function finishRecord(record: BackupRecord, result: BackupResult): BackupRecord {
  const verifyError = getVerifyError(result);
  return {
    ...record,
    verified: verifyError === null,
    verifyError,
    ...(verifyError === 'damagedItems' && { damagedItemCount: countItems(result.damagedItems) }),
    ...(verifyError === 'damagedFile' && { damagedFileName: result.damagedFiles[0] }),
  };
}

/** The record of the backup that wrote `index`, if it is a backup's. */
export function findOwnRecord({ backups, properties }: VaultIndex): BackupRecord | undefined {
  return backups.find(({ id }) => id === properties.lastBackupId);
}

/** Returns false on a drive that refuses writes, which needs its backup all the more. */
export async function commitIfWritable(
  vault: Vault,
  createEdits: (index: VaultIndex) => readonly IndexEdit[],
): Promise<boolean> {
  if (vault.getViewOnlyReason()) return false;
  try {
    await vault.commitEdits(createEdits);
    return true;
  } catch (error) {
    if (!isStorageError(error, 'readOnly', 'driveFull', 'ioError')) throw error;
    recordError('saveBackupRecord', error.code);
    return false;
  }
}

export function saveRecord(vault: Vault, record: BackupRecord): Promise<boolean> {
  return commitIfWritable(vault, () => [{ type: 'putBackups', backups: [record] }]);
}

/** Newest first, without the interrupted attempts that a later one continued. */
export function listBackupHistory(records: readonly BackupRecord[]): BackupRecord[] {
  const sortedRecords = [...records]
    .sort(
      (left, right) =>
        Number(left.createdAt > right.createdAt) - Number(left.createdAt < right.createdAt),
    )
    .reverse();
  return sortedRecords.filter(
    (record, recordIndex) =>
      isBackupFinished(record) || sortedRecords[recordIndex - 1]?.target !== record.target,
  );
}
