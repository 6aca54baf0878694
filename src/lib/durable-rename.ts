import type { VaultStorage, WritableFile } from '../ports/vault-storage';
import { runAndClose } from './byte-io';
import { joinPath, splitPath } from './storage-path';

export async function syncClosedFile(storage: VaultStorage, path: string): Promise<void> {
  await runAndClose(await storage.openFile(path), (file) => file.syncFile());
}

/**
 * vfat writes the new directory entry empty, and adds its size and first cluster only when the
 * file is synced. `onRename` is called once the file has its new name, also if the sync then fails.
 * `openFile` is the file's handle, if that `isRenamable` and is still open.
 */
export async function renameFileDurably(
  storage: VaultStorage,
  path: string,
  newName: string,
  onRename?: (newPath: string) => void,
  openFile?: Pick<WritableFile, 'syncFile'>,
): Promise<void> {
  const newPath = joinPath(splitPath(path).parentPath, newName);
  await storage.renameFile(path, newName);
  onRename?.(newPath);
  await (openFile ? openFile.syncFile() : syncClosedFile(storage, newPath));
}
