import { createDeletionEdits } from '../../lib/catalog/retention';
import type { IndexEdit, Vault, VaultIndex } from '../../lib/vault';
import { findOwnRecord, finishRecord } from './backup-history';

/** Keeps the Recently deleted items of an old backup from expiring as soon as it is writable. */
export function createRetentionRestart(index: VaultIndex): IndexEdit[] {
  const ids = index.items.filter((item) => item.deletedAt !== null).map((item) => item.id);
  return createDeletionEdits(index, ids, new Date());
}

/** Makes a drive backup writable. From then on its history does not count it as a backup. */
export async function promoteBackup(vault: Vault): Promise<void> {
  const { core } = vault;
  await core.runWrite(
    async () => {
      const { index } = core.store;
      const record = findOwnRecord(index);
      const backups = record ? [finishRecord(record, 'This backup became the vault.')] : [];
      return core.store.commitChanges([
        ...createRetentionRestart(index),
        { type: 'putBackups', backups },
      ]);
    },
    { isBackupWrite: true },
  );
  await vault.convertBackupToVault();
}
