import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { readDirectoryTree } from './directories';

export const getFixturePath = (name: string) => path.join(__dirname, '../fixtures', name);

/** Copies a frozen vault from `test/fixtures/` to `storage`. */
export function loadFixture(name: string, storage = new FakeVaultStorage()) {
  const files = readDirectoryTree(getFixturePath(name));
  Object.entries(files).forEach(([filePath, bytes]) => storage.setFile(filePath, bytes));
  return storage;
}

/** A frozen vault with its two kinds of backup, and what they contain. */
export function loadSample(name: string) {
  return {
    vault: loadFixture(`${name}/vault`),
    driveBackup: loadFixture(`${name}/drive-backup`),
    backupFile: readFileSync(getFixturePath(`${name}/backup.tar`)),
    contents: JSON.parse(readFileSync(getFixturePath(`${name}/contents.json`), 'utf8')),
  };
}
