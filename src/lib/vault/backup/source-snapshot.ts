import type { BackupRecord, VaultIndex } from '../model/entities';
import type { KeyRecord } from '../format/header/key-record';
import type { VaultCore } from '../runtime/vault-core';

/**
 * Passes `task` the current index. The vault stays editable, but the files of that index are not
 * deleted before the task ends.
 */
export async function runWithSnapshot<Result>(
  core: VaultCore,
  task: (index: VaultIndex) => Promise<Result>,
): Promise<Result> {
  await core.waitUntilIdle();
  const { index } = core.store;
  const releaseFiles = core.retainFiles();
  try {
    return await task(index);
  } finally {
    releaseFiles();
    if (core.store.index.tombstones !== index.tombstones) {
      await core.runExclusive(() => Promise.resolve(core.requestRecovery()));
      await core.waitUntilIdle();
    }
  }
}

/** The index of the backup that `record` describes. */
export function toBackupIndex(index: VaultIndex, record: BackupRecord): VaultIndex {
  return {
    ...index,
    properties: {
      ...index.properties,
      isBackup: true,
      lastBackupId: record.id,
      cleanDirectoryCount: 0,
    },
    backups: [...index.backups, record],
  };
}

/** A backup never erases itself: its owner may well try a later password on it. */
export function toBackupKeyRecord(keyRecord: KeyRecord): KeyRecord {
  return { ...keyRecord, eraseThreshold: null };
}
