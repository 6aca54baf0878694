import type { BackupRecord, VaultIndex } from '../model/entities';
import type { KeyRecord } from '../format/header/key-record';
import type { VaultCore } from '../runtime/vault-core';
import { BackupError } from './backup-error';

/** A copy encodes the index again, which only a release that may write it does without loss. */
export function throwIfNewerSource({ store }: VaultCore): void {
  if (!store.isWritable) throw new BackupError('newerSource');
}

/**
 * Passes `task` the current index. The vault stays editable, but the files of that index are not
 * deleted before the task ends.
 */
export async function runWithSnapshot<Result>(
  core: VaultCore,
  task: (index: VaultIndex) => Promise<Result>,
): Promise<Result> {
  await core.waitUntilIdle();
  throwIfNewerSource(core);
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
