import path from 'node:path';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { readDirectoryTree } from './directories';

/** Copies a frozen vault from `test/fixtures/` to `storage`. */
export function loadFixture(name: string, storage = new FakeVaultStorage()) {
  const files = readDirectoryTree(path.join(__dirname, '../fixtures', name));
  Object.entries(files).forEach(([filePath, bytes]) => storage.setFile(filePath, bytes));
  return storage;
}
