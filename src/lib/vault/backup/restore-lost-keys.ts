import type { VaultStorage } from '../../../ports/vault-storage';
import { writeKeyRecord, writeStatus } from '../format/header/write-header';
import { readSlotHead } from '../format/index/slot-reader';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { KEY_RECORD_FILES, SLOT_FILES } from '../format/vault-files';
import { BackupError } from './backup-error';
import { listBlobDirectories } from './stored-files';

/** Without a key record there is no `vaultId`, so the evidence is a slot or a blob in common. */
async function isSameVault(backup: VaultCore, storage: VaultStorage): Promise<boolean> {
  for (const path of SLOT_FILES) {
    if (await readSlotHead({ ...backup.context, storage }, path)) return true;
  }
  await backup.waitUntilLoaded();
  const listings = [...(await listBlobDirectories(storage)).values()];
  return backup.store.index.items.some(({ blobId }) =>
    listings.some((listing) => listing.has(blobId)),
  );
}

/**
 * Gives a vault whose header rejects with `keyRecordsLost` the key record, and so the password, of
 * its backup. Rejects with `backupOfOtherVault` before it writes anything.
 */
export async function restoreLostKeys(backup: Vault, storage: VaultStorage): Promise<void> {
  const core = getVaultCore(backup);
  if (!(await isSameVault(core, storage))) throw new BackupError('backupOfOtherVault');
  const context = { ...core.context, storage };
  await writeKeyRecord(context, core.keyRecords.getRecord(), KEY_RECORD_FILES);
  await writeStatus(context, { state: 'ready', failedAttempts: 0, vaultId: context.vaultId });
}
