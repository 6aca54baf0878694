import { createScopedStorage } from '../../lib/scoped-storage';
import { openDestination, type DestinationErrorCode } from '../../lib/vault/backup/destination';
import { findVaultPath, locateVault, normalizeVaultNames, type Vault } from '../../lib/vault';
import { VAULT_DIRECTORY } from '../../lib/vault/runtime/locate-vault';
import type { VaultStorage } from '../../ports/vault-storage';
import { UserFacingError } from '../../messages/error-message';

const BACKUP_DIRECTORY = `${VAULT_DIRECTORY}-backup`;
const BACKUP_DIRECTORY_PATTERN = /^vault-backup(?:-\d+)?$/i;

export const REFUSAL_MESSAGES: Readonly<Record<DestinationErrorCode, string>> = {
  source: 'The destination is the vault that you are backing up.',
  otherVault: 'The destination holds a different vault.',
  notBackup: 'The destination holds a copy of this vault that is not a backup.',
  unreadable: 'The destination holds a vault that cannot be read.',
  unknownHistory:
    'The destination holds a backup that is not in this vault’s history. It may have newer items, which updating it would delete.',
};

export function createDestinationError(refusal: DestinationErrorCode): Error {
  return new UserFacingError(`${REFUSAL_MESSAGES[refusal]} Choose a new folder beside it.`);
}

interface VaultDirectory {
  /** Null for the picked directory itself. */
  readonly name: string | null;
  readonly storage: VaultStorage;
}

/** Where `pickedStorage` can hold a vault or a backup. The default location is first. */
export async function listVaultDirectories(pickedStorage: VaultStorage): Promise<VaultDirectory[]> {
  const storage = await locateVault(pickedStorage);
  const vaultPath = await findVaultPath(pickedStorage);
  if (vaultPath === '') return [{ name: null, storage }];
  const names = (await pickedStorage.listFiles(''))
    .filter(({ name, isDirectory }) => isDirectory && BACKUP_DIRECTORY_PATTERN.test(name))
    .map(({ name }) => name)
    .sort();
  const directories = [{ name: vaultPath, storage }];
  for (const name of names) {
    directories.push({
      name,
      storage: await normalizeVaultNames(createScopedStorage(pickedStorage, name)),
    });
  }
  return directories;
}

interface DriveDestination {
  /** If not null, `directory` is a free one beside the refused one. */
  readonly refusal: DestinationErrorCode | null;
  readonly directory: VaultDirectory;
}

/** Prefers a backup that this vault can continue, wherever in `pickedStorage`. Writes nothing. */
export async function findDriveDestination(
  vault: Vault,
  pickedStorage: VaultStorage,
): Promise<DriveDestination> {
  await vault.waitUntilLoaded();
  const directories = await listVaultDirectories(pickedStorage);
  let refusal: DestinationErrorCode | null = null;
  let freeDirectory: VaultDirectory | null = null;
  for (const directory of directories) {
    const destination = await openDestination(vault.core, directory.storage);
    if (typeof destination !== 'string') {
      if (destination.header) return { refusal: null, directory };
      freeDirectory ??= directory;
    } else if (directory === directories[0]) {
      refusal = destination;
    }
  }
  if (refusal === null) return { refusal, directory: directories[0]! };
  // Nothing beside the picked directory is accessible.
  if (directories[0]!.name === null) throw createDestinationError(refusal);
  if (freeDirectory) return { refusal, directory: freeDirectory };

  const usedNames = new Set(
    (await pickedStorage.listFiles('')).map(({ name }) => name.toLowerCase()),
  );
  let name = BACKUP_DIRECTORY;
  for (let number = 2; usedNames.has(name); number++) name = `${BACKUP_DIRECTORY}-${number}`;
  return { refusal, directory: { name, storage: createScopedStorage(pickedStorage, name) } };
}
