import { ignoreStorageError, type Vault, type VaultIndex } from '../../lib/vault';
import type { BackupRecord } from '../../lib/vault/model/entities';

/** A record with neither result is a backup that is running or was interrupted. */
export function isFinished({ verified, verifyError }: BackupRecord): boolean {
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
    itemCount: index.items.length,
    verified: false,
    verifyError: null,
  };
}

export function finishRecord(record: BackupRecord, verifyError: string | null): BackupRecord {
  return { ...record, verified: verifyError === null, verifyError };
}

/** The record of the backup that wrote `index`, if it is a backup's. */
export function findOwnRecord({ backups, properties }: VaultIndex): BackupRecord | undefined {
  return backups.find(({ id }) => id === properties.lastBackupId);
}

/** Returns false on a drive that refuses writes, which needs its backup all the more. */
export async function saveRecord(vault: Vault, record: BackupRecord): Promise<boolean> {
  if (vault.getViewOnlyReason()) return false;
  const commit = vault.commitEdits(() => [{ type: 'putBackups', backups: [record] }]);
  return (await ignoreStorageError(commit, 'readOnly', 'driveFull', 'ioError')) !== null;
}

/** Newest first, without the interrupted attempts that a later one continued. */
export function listHistory(records: readonly BackupRecord[]): BackupRecord[] {
  const sortedRecords = [...records]
    .sort(
      (left, right) =>
        Number(left.createdAt > right.createdAt) - Number(left.createdAt < right.createdAt),
    )
    .reverse();
  return sortedRecords.filter(
    (record, recordIndex) =>
      isFinished(record) || sortedRecords[recordIndex - 1]?.target !== record.target,
  );
}

/** A drive backup is updated in place, so a failure also discredits its earlier results. */
export function findLatestVerifiedRecord(records: readonly BackupRecord[]): BackupRecord | null {
  let hasDriveFailure = false;
  for (const record of listHistory(records).filter(isFinished)) {
    if (record.verified && !(record.target === 'drive' && hasDriveFailure)) return record;
    hasDriveFailure ||= record.target === 'drive';
  }
  return null;
}
