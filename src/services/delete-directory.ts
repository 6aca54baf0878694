import { joinPath } from '../lib/storage-path';
import { ignoreStorageError } from '../lib/vault';
import type { VaultStorage } from '../ports/vault-storage';

/** Deletes the directory with its contents. Succeeds if it is absent. */
export async function deleteDirectory(storage: VaultStorage, directoryPath: string): Promise<void> {
  const entries = await ignoreStorageError(storage.listFiles(directoryPath), 'notFound');
  if (!entries) return;
  for (const { name, isDirectory } of entries) {
    const path = joinPath(directoryPath, name);
    await (isDirectory ? deleteDirectory(storage, path) : storage.deleteFile(path));
  }
  await storage.deleteFile(directoryPath);
}
