import type { DirectoryEntry, VaultStorage } from '../../../ports/vault-storage';
import { createLowerCaseStorage } from '../../lower-case-storage';
import { createScopedStorage } from '../../scoped-storage';
import { isReplicaEntry } from '../format/header/key-replica';
import { BLOBS_DIRECTORY, ignoreStorageError, KEY_RECORD_FILES } from '../format/vault-files';

export const VAULT_DIRECTORY = 'vault';

function getVaultEntries(entries: readonly DirectoryEntry[]): DirectoryEntry[] {
  return entries.filter(({ name, isDirectory }) =>
    (isDirectory ? [BLOBS_DIRECTORY] : KEY_RECORD_FILES).some(
      (path) => path === name.toLowerCase(),
    ),
  );
}

/** A single match may be an unrelated file named `header`. */
export function isVaultListing(entries: readonly DirectoryEntry[]): boolean {
  return getVaultEntries(entries).length >= 2;
}

/** A directory that cannot be listed shows as such when its files are opened. */
async function listReadableEntries(storage: VaultStorage, path: string): Promise<DirectoryEntry[]> {
  return (await ignoreStorageError(storage.listFiles(path), 'notFound', 'ioError')) ?? [];
}

/** `storage` is rooted at a vault, whose names a copy may have turned to upper case. */
export async function normalizeVaultNames(storage: VaultStorage): Promise<VaultStorage> {
  const entries = getVaultEntries(await listReadableEntries(storage, ''));
  const hasUpperCase = entries.some(({ name }) => name !== name.toLowerCase());
  return hasUpperCase ? createLowerCaseStorage(storage) : storage;
}

/** Empty if the picked directory is itself a vault, otherwise the name of its `vault/`. */
export async function findVaultPath(pickedStorage: VaultStorage): Promise<string> {
  const entries = await pickedStorage.listFiles('');
  if (isVaultListing(entries)) return '';
  const names = entries.map(({ name }) => name);
  // The blobs and their key replica are enough to open and repair a vault.
  if (names.includes(BLOBS_DIRECTORY) && !names.includes(VAULT_DIRECTORY)) {
    if ((await listReadableEntries(pickedStorage, BLOBS_DIRECTORY)).some(isReplicaEntry)) return '';
  }
  for (const name of names.includes(VAULT_DIRECTORY) ? [] : names) {
    if (name.toLowerCase() !== VAULT_DIRECTORY) continue;
    if (isVaultListing(await listReadableEntries(pickedStorage, name))) return name;
  }
  return VAULT_DIRECTORY;
}

/** Returns the picked directory if it is itself a vault, otherwise its `vault/`. */
export async function locateVault(pickedStorage: VaultStorage): Promise<VaultStorage> {
  const path = await findVaultPath(pickedStorage);
  if (path === '') return normalizeVaultNames(pickedStorage);
  const storage = createScopedStorage(pickedStorage, path);
  return normalizeVaultNames({
    ...storage,
    async createDirectory(directoryPath) {
      await storage.createDirectory(directoryPath);
      if (directoryPath === '') await pickedStorage.syncDirectory('');
    },
  });
}
