import type { VaultStorage } from '../../../ports/vault-storage';
import { writeKeyRecord, writeStatus } from '../format/header/write-header';
import { readSlotHead } from '../format/index/slot-reader';
import type { VaultCore } from '../runtime/vault-core';
import { KEY_RECORD_FILES, SLOT_FILES } from '../format/vault-files';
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
 * its backup. Returns false, and writes nothing, if `backup` is of another vault.
 */
export async function restoreLostKeys(backup: VaultCore, storage: VaultStorage): Promise<boolean> {
  if (!(await isSameVault(backup, storage))) return false;
  const context = { ...backup.context, storage };
  await writeKeyRecord(context, backup.keyRecords.getRecord(), KEY_RECORD_FILES);
  await writeStatus(context, { state: 'ready', failedAttempts: 0, vaultId: context.vaultId });
  return true;
}
