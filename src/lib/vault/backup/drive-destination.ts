import type { VaultStorage } from '../../../ports/vault-storage';
import { createScopedStorage } from '../../scoped-storage';
import { countItems } from '../model/item-counter';
import { getVaultCore } from '../runtime/core-registry';
import {
  findVaultPath,
  locateVault,
  normalizeVaultNames,
  VAULT_DIRECTORY,
} from '../runtime/locate-vault';
import type { Vault } from '../runtime/vault';
import { BackupError, type DestinationErrorCode } from './backup-error';
import { findRemovedItems, openDestination } from './destination';

const BACKUP_DIRECTORY = `${VAULT_DIRECTORY}-backup`;
const BACKUP_DIRECTORY_PATTERN = /^vault-backup(?:-\d+)?$/i;

interface VaultDirectory {
  /** Null for the picked directory itself. */
  readonly name: string | null;
  readonly storage: VaultStorage;
}

/** Opens a `VaultDirectory` of `pickedStorage` again by its name. */
export function openVaultDirectory(
  pickedStorage: VaultStorage,
  name: string | null,
): Promise<VaultStorage> {
  return name !== null && BACKUP_DIRECTORY_PATTERN.test(name)
    ? normalizeVaultNames(createScopedStorage(pickedStorage, name))
    : locateVault(pickedStorage);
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
    directories.push({ name, storage: await openVaultDirectory(pickedStorage, name) });
  }
  return directories;
}

interface DriveDestination {
  /** Why the default directory cannot be used. If not null, `directory` is a free one beside it. */
  readonly errorCode: DestinationErrorCode | null;
  readonly directory: VaultDirectory;
  /** For an existing backup, how many of its items the next backup removes. */
  readonly removedItemCount?: number;
}

interface SearchOptions {
  readonly preferredName?: string | null;
  readonly onRefused?: (name: string | null, errorCode: DestinationErrorCode) => Promise<void>;
}

/**
 * Prefers a backup that this vault can continue: in `preferredName`, or else anywhere in
 * `pickedStorage`. Writes nothing.
 */
export async function findDriveDestination(
  vault: Vault,
  pickedStorage: VaultStorage,
  { preferredName, onRefused }: SearchOptions = {},
): Promise<DriveDestination> {
  await vault.waitUntilLoaded();
  const directories = await listVaultDirectories(pickedStorage);
  let errorCode: DestinationErrorCode | null = null;
  let freeDirectory: VaultDirectory | null = null;
  const getRank = ({ name }: VaultDirectory): number => Number(name !== preferredName);
  for (const directory of [...directories].sort((left, right) => getRank(left) - getRank(right))) {
    const destination = await openDestination(getVaultCore(vault), directory.storage);
    if (typeof destination !== 'string') {
      if (destination.header) {
        const removedItemCount = countItems(findRemovedItems(getVaultCore(vault), destination));
        return { errorCode: null, directory, removedItemCount };
      }
      freeDirectory ??= directory;
    } else {
      await onRefused?.(directory.name, destination);
      if (directory === directories[0]) errorCode = destination;
    }
  }
  if (errorCode === null) return { errorCode, directory: directories[0]! };
  // Nothing beside the picked directory is accessible.
  if (directories[0]!.name === null) throw new BackupError(errorCode);
  if (freeDirectory) return { errorCode, directory: freeDirectory };

  const usedNames = new Set(
    (await pickedStorage.listFiles('')).map(({ name }) => name.toLowerCase()),
  );
  let name = BACKUP_DIRECTORY;
  for (let number = 2; usedNames.has(name); number++) name = `${BACKUP_DIRECTORY}-${number}`;
  return { errorCode, directory: { name, storage: createScopedStorage(pickedStorage, name) } };
}
