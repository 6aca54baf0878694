import { createDeletionEdits } from '../../lib/catalog/retention';
import type { VaultIndex } from '../../lib/vault/entities';
import type { IndexEdit } from '../../lib/vault/index/index-change';
import { restoreKeyRecords } from '../../lib/vault/recovery/recover-vault';
import type { Vault } from '../../lib/vault/vault';
import { findOwnRecord, finishRecord } from './backup-history';

/** Keeps the Recently deleted items of an old backup from expiring as soon as it is writable. */
export function createRetentionRestart(index: VaultIndex): IndexEdit[] {
  const ids = index.items.filter((item) => item.deletedAt !== null).map((item) => item.id);
  return createDeletionEdits(index, ids, new Date());
}

/** Makes a drive backup writable. From then on its history does not count it as a backup. */
export async function adoptBackup(vault: Vault): Promise<void> {
  const { core } = vault;
  await core.runWrite(
    async () => {
      // Recreates a missing slot file, which the commit requires.
      await restoreKeyRecords(core);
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
