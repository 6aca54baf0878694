import { isStorageError } from '../ports/storage-error';
import type { VaultStorage } from '../ports/vault-storage';
import { joinPath, splitPath } from './storage-path';

/** A view of `storage` with lower-case names. On a collision, the exact match has priority. */
export function createLowerCaseStorage(storage: VaultStorage): VaultStorage {
  /** Per directory, the stored name of each lower-case one, as first listed. */
  const storedNames = new Map<string, Map<string, string>>();

  async function listFiles(path: string): ReturnType<VaultStorage['listFiles']> {
    const entries = await storage.listFiles(await resolvePath(path));
    const names = new Map<string, string>();
    for (const { name } of entries) {
      const lowerCaseName = name.toLowerCase();
      if (names.get(lowerCaseName) !== lowerCaseName) names.set(lowerCaseName, name);
    }
    if (!storedNames.has(path)) storedNames.set(path, names);
    return entries
      .filter(({ name }) => names.get(name.toLowerCase()) === name)
      .map((entry) => ({ ...entry, name: entry.name.toLowerCase() }));
  }

  async function resolvePath(path: string): Promise<string> {
    if (path === '') return path;
    const { parentPath, name } = splitPath(path);
    if (!storedNames.has(parentPath)) {
      await listFiles(parentPath).catch((error: unknown) => {
        if (!isStorageError(error, 'notFound')) throw error;
      });
    }
    return joinPath(await resolvePath(parentPath), storedNames.get(parentPath)?.get(name) ?? name);
  }

  async function removeName(path: string, remove: (path: string) => Promise<void>): Promise<void> {
    await remove(await resolvePath(path));
    const { parentPath, name } = splitPath(path);
    storedNames.get(parentPath)?.delete(name);
  }

  return {
    listFiles,
    readFile: async (path, options) => storage.readFile(await resolvePath(path), options),
    writeTempFile: async (path) => storage.writeTempFile(await resolvePath(path)),
    openFile: async (path) => storage.openFile(await resolvePath(path)),
    renameFile: (path, newName) =>
      removeName(path, (storedPath) => storage.renameFile(storedPath, newName)),
    deleteFile: (path) => removeName(path, (storedPath) => storage.deleteFile(storedPath)),
    getFreeSpace: () => storage.getFreeSpace(),
    createDirectory: async (path) => storage.createDirectory(await resolvePath(path)),
    syncDirectory: async (path) => storage.syncDirectory(await resolvePath(path)),
  };
}
