import pMap from 'p-map';
import { runAndClose } from '../../src/lib/byte-io';
import {
  backUpToDrive,
  FileBackup,
  getStoredParts,
  openBackupFile,
  unlockVault,
  type BackupResult,
  type Item,
  type Vault,
} from '../../src/lib/vault';
import { TABLES, type Row, type TableRows } from '../../src/lib/vault/model/tables';
import type { VaultStorage } from '../../src/ports/vault-storage';
import { describeBackupResult } from '../../src/messages/backup-messages';
import { summarizeBackupResult } from '../../src/services/backup/backup-summary';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { SMALL_LIMITS, TEST_PASSWORD, testSodium } from './create-test-vault';
import { createOperationContext } from './operation-context';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';

export async function openSmallVault(
  storage: VaultStorage,
  { password = TEST_PASSWORD, isReadOnly = true, limits = SMALL_LIMITS } = {},
) {
  const vault = await unlockVault(
    { storage, sodium: testSodium, limits },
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

/** What the app and the CLI say about `result`. */
export function describeResult(result: BackupResult) {
  return describeBackupResult(summarizeBackupResult(result));
}

/** Opens the backup file that all files of `directory` form. */
export function openOnlyFile(directory: FakeVaultStorage) {
  return openBackupFile(testSodium, getStoredParts(directory, [...directory.getFiles().keys()]));
}

export function getItemPath(vault: Vault, item: Item) {
  return `${getVaultCore(vault).getStoredBlob(item).directoryPath}/${item.blobId}.bin`;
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
  const index = vault.getIndex();
  const { items, folders, persons, properties } = index;
  const tableNames = Object.keys(TABLES) as (keyof TableRows)[];
  const sortById = <Entity extends { id: string }>(records: readonly Entity[]) =>
    [...records].sort((left, right) => left.id.localeCompare(right.id));
  return {
    name: properties.name,
    items: items.map(({ blobDirectoryIndex, ...item }) => item),
    contents: await pMap(items, (item) => vault.readItem(item), { concurrency: 1 }),
    thumbnails: await vault.readThumbnails(items),
    texts: await vault.readTexts(items),
    folders: sortById(folders),
    persons: sortById(persons),
    ...Object.fromEntries(tableNames.map((name) => [name, sortById<Row>(index[name])])),
  };
}
