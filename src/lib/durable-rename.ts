import type { VaultStorage } from '../ports/vault-storage';
import { runAndClose } from './byte-io';
import { joinPath, splitPath } from './storage-path';

export async function syncClosedFile(storage: VaultStorage, path: string): Promise<void> {
  await runAndClose(await storage.openFile(path), (file) => file.syncFile());
}

/**
 * vfat writes the new directory entry empty, and adds its size and first cluster only when the
 * file is synced. `onRename` is called once the file has its new name, also if the sync then fails.
 */
export async function renameFileDurably(
  storage: VaultStorage,
  path: string,
  newName: string,
  onRename?: (newPath: string) => void,
): Promise<void> {
  const newPath = joinPath(splitPath(path).parentPath, newName);
  await storage.renameFile(path, newName);
  onRename?.(newPath);
  await syncClosedFile(storage, newPath);
}
