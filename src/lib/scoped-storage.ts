import type { VaultStorage } from '../ports/vault-storage';
import { joinPath } from './storage-path';

/** A view of `storage` whose root is `directoryPath`, which need not exist yet. */
export function createScopedStorage(storage: VaultStorage, directoryPath: string): VaultStorage {
  const resolvePath = (path: string): string => joinPath(directoryPath, path);
  return {
    listFiles: (path) => storage.listFiles(resolvePath(path)),
    readFile: (path, options) => storage.readFile(resolvePath(path), options),
    writeTempFile: (path) => storage.writeTempFile(resolvePath(path)),
    openFile: (path) => storage.openFile(resolvePath(path)),
    renameFile: (path, newName) => storage.renameFile(resolvePath(path), newName),
    deleteFile: (path) => storage.deleteFile(resolvePath(path)),
    getFreeSpace: () => storage.getFreeSpace(),
    createDirectory: (path) => storage.createDirectory(resolvePath(path)),
    syncDirectory: (path) => storage.syncDirectory(resolvePath(path)),
  };
}
