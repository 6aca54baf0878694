import { rmSync, truncateSync } from 'node:fs';
import { BLOCK_BYTES, SLOT_FILES } from '../../../src/lib/vault/format/vault-files';
import { TEST_KDF_LIMITS, TEST_PASSWORD } from '../../support/create-test-vault';
import { VAULT_PATH } from '../steps';
import { runWithTestVault } from './open-vault';

const SETUPS = {
  reduceKdfLimits: () =>
    runWithTestVault(VAULT_PATH, 'write', (vault) =>
      vault.changePassword(TEST_PASSWORD, TEST_KDF_LIMITS),
    ),
  damageItem: () =>
    runWithTestVault(VAULT_PATH, 'read', async (vault) =>
      truncateSync(`${VAULT_PATH}/blobs/${vault.getIndex().items[0].blobId}.bin`, 100),
    ),
  /** Also removes a pack, so that the repair writes thumbnails. */
  damageIndex: () =>
    runWithTestVault(VAULT_PATH, 'read', async (vault) => {
      const { thumbBlobId } = vault.getIndex().items.find((item) => item.thumbLength > 0)!;
      rmSync(`${VAULT_PATH}/blobs/${thumbBlobId}.bin`);
      for (const name of SLOT_FILES) truncateSync(`${VAULT_PATH}/${name}`, BLOCK_BYTES);
    }),
};

export const runSetup = (name: keyof typeof SETUPS) => SETUPS[name]();
