import { KEY_BYTES, type KdfLimits } from '../../../ports/sodium-api';
import { KeyRing } from '../format/crypto/key-ring';
import { createRandomBytes, createUuid } from '../format/crypto/uuid';
import { deleteBlobDirectory } from './erase-vault';
import { wrapMasterKey } from '../format/header/key-wrapping';
import { readHeader } from '../format/header/read-header';
import { writeBlock, writeKeyRecord, writeStatus } from '../format/header/write-header';
import { createEmptyIndex } from '../model/index-schema';
import { recoverVault } from '../recovery/recover-vault';
import type { Vault } from './vault';
import { createVaultContext, type VaultContext } from '../format/vault-context';
import { VaultCore } from './vault-core';
import type { VaultEnvironment } from '../format/vault-environment';
import { VaultError } from '../model/vault-error';
import { createVaultFacade, parseVaultName } from './vault-facade';
import { BLOBS_DIRECTORY, BLOCK_BYTES, KEY_RECORD_FILES } from '../format/vault-files';

export interface CreateVaultOptions {
  readonly name: string;
  readonly password: string;
  readonly kdfLimits: KdfLimits;
}

/** The header state must be `absent`. It stays so until `finishCreation`, whatever is written. */
export async function beginCreation(context: VaultContext): Promise<void> {
  await context.storage.createDirectory('');
  await writeStatus(context, { state: 'creating', failedAttempts: 0, vaultId: context.vaultId });
  for (const path of KEY_RECORD_FILES) {
    await writeBlock(context, path, 0, new Uint8Array(BLOCK_BYTES));
  }
}

/** The blobs and the index must be complete: the first key record makes the directory a vault. */
export async function finishCreation({ context, keyRecords, store }: VaultCore): Promise<void> {
  await context.storage.createDirectory(BLOBS_DIRECTORY);
  await context.storage.syncDirectory('');
  await writeKeyRecord(context, keyRecords.getRecord(), KEY_RECORD_FILES);
  await writeStatus(context, { state: 'ready', failedAttempts: 0, vaultId: context.vaultId });
  await keyRecords.createReplicaIfDue(store.index.items);
}

/** Creates the directory if needed. Replaces an unfinished creation, and refuses any other vault. */
export async function createVault(
  environment: VaultEnvironment,
  { name, password, kdfLimits }: CreateVaultOptions,
): Promise<Vault> {
  const { storage, sodium } = environment;
  const vaultName = parseVaultName(name);
  const { state } = await readHeader(environment);
  if (state !== 'absent') throw new VaultError('vaultExists', `directory holds a ${state} vault`);

  const vaultId = createUuid(sodium);
  const keys = new KeyRing(sodium, createRandomBytes(sodium, KEY_BYTES));
  const context = createVaultContext(environment, vaultId, keys);
  try {
    const wrappedKey = await wrapMasterKey(context, password, kdfLimits);
    const keyRecord = { ...wrappedKey, sequence: 1, eraseThreshold: null };
    const core = new VaultCore(context, { keyRecord, isReadOnly: false, recoverVault });
    await beginCreation(context);
    // An unfinished backup or restore leaves blobs behind.
    await core.runRecovery(async () => void (await deleteBlobDirectory(storage, BLOBS_DIRECTORY)));
    await core.store.replaceIndex(createEmptyIndex(vaultName, context.indexSchema));
    await finishCreation(core);
    return createVaultFacade(core);
  } catch (error) {
    keys.zeroKeys();
    throw error;
  }
}
