import pMap from 'p-map';
import { getStoredParts, openBackupFile } from '../../src/lib/vault/backup-file/open-backup-file';
import { runAndClose } from '../../src/lib/byte-io';
import type { Item } from '../../src/lib/vault/model/entities';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import type { VaultStorage } from '../../src/ports/vault-storage';
import { backUpToDrive } from '../../src/services/backup/back-up-to-drive';
import { FileBackup } from '../../src/services/backup/back-up-to-file';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { SMALL_LIMITS, TEST_PASSWORD, testSodium } from './create-test-vault';
import { createOperationContext } from './operation-context';

export async function openSmallVault(
  storage: VaultStorage,
  { password = TEST_PASSWORD, isReadOnly = true } = {},
) {
  const vault = await unlockVault(
    { storage, sodium: testSodium, limits: SMALL_LIMITS },
    { password },
    { isReadOnly },
  );
  await vault.waitUntilIdle();
  return vault;
}

export function runDriveBackup(
  vault: Vault,
  storage: VaultStorage,
  context = createOperationContext(),
) {
  return backUpToDrive(vault, storage, TEST_PASSWORD, context);
}

export function runFileBackup(
  vault: Vault,
  directory: VaultStorage,
  context = createOperationContext(),
) {
  return runAndClose(new FileBackup(directory), (backup) =>
    backup.runBackup(vault, TEST_PASSWORD, context),
  );
}

/** Opens the backup file that all files of `directory` form. */
export function openOnlyFile(directory: FakeVaultStorage) {
  return openBackupFile(testSodium, getStoredParts(directory, [...directory.getFiles().keys()]));
}

export function getItemPath(vault: Vault, item: Item) {
  return `${vault.core.getStoredBlob(item).directoryPath}/${item.blobId}.bin`;
}

export function corruptFile(storage: FakeVaultStorage, path: string, offset = 60) {
  const bytes = storage.getFiles().get(path)!.slice();
  bytes[offset] ^= 1;
  storage.setFile(path, bytes);
}

export function copyFiles(storage: FakeVaultStorage) {
  return storage.createCopy().getFiles();
}

/** Everything that the user owns, decrypted. */
export async function readContents(vault: Vault) {
  const { items, folders, persons, faces, properties } = vault.getIndex();
  const sortById = <Entity extends { id: string }>(records: readonly Entity[]) =>
    [...records].sort((left, right) => left.id.localeCompare(right.id));
  return {
    name: properties.name,
    items: items.map(({ blobDirectoryIndex, ...item }) => item),
    contents: await pMap(items, (item) => vault.readItem(item), { concurrency: 1 }),
    thumbnails: await vault.readThumbnails(items),
    folders: sortById(folders),
    persons: sortById(persons),
    faces: sortById(faces),
  };
}
