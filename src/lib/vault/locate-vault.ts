import type { VaultStorage } from '../../ports/vault-storage';
import { createScopedStorage } from '../scoped-storage';
import { BLOBS_DIRECTORY, KEY_RECORD_FILES } from './vault-files';

export const VAULT_DIRECTORY = 'vault';

/** Returns the picked directory if it is itself a vault, otherwise its `vault/`. */
export async function locateVault(pickedStorage: VaultStorage): Promise<VaultStorage> {
  const vaultEntries = (await pickedStorage.listFiles('')).filter(({ name, isDirectory }) =>
    isDirectory ? name === BLOBS_DIRECTORY : KEY_RECORD_FILES.some((path) => path === name),
  );
  // A single match may be an unrelated file named `header`.
  if (vaultEntries.length >= 2) return pickedStorage;
  return {
    ...createScopedStorage(pickedStorage, VAULT_DIRECTORY),
    async createDirectory(directoryPath) {
      await createScopedStorage(pickedStorage, VAULT_DIRECTORY).createDirectory(directoryPath);
      if (directoryPath === '') await pickedStorage.syncDirectory('');
    },
  };
}
