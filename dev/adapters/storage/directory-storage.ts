import { getPathSegments } from '../../../src/lib/storage-path';
import { isStorageError, StorageError } from '../../../src/ports/storage-error';
import type { DirectoryEntry, VaultStorage, WritableFile } from '../../../src/ports/vault-storage';
import { type EntryAddress, getEntryKind, resolveDirectory, resolveParent } from './handle-paths';
import { runWithStorageErrors } from './storage-errors';

/** The operations that differ between OPFS and a directory on the computer. */
export interface FileBackend extends Pick<
  VaultStorage,
  'openFile' | 'renameFile' | 'deleteFile' | 'getFreeSpace'
> {
  getRoot(): Promise<FileSystemDirectoryHandle>;
}

/** Null if the file was deleted or renamed after it was listed. */
async function describeEntry(handle: FileSystemHandle): Promise<DirectoryEntry | null> {
  const { name } = handle;
  if (!(handle instanceof FileSystemFileHandle)) return { name, isDirectory: true, sizeBytes: 0 };
  try {
    const file = await runWithStorageErrors(() => handle.getFile());
    return { name, isDirectory: false, sizeBytes: file.size };
  } catch (error) {
    if (isStorageError(error, 'notFound')) return null;
    throw error;
  }
}

async function assertAbsent(address: EntryAddress): Promise<void> {
  if ((await getEntryKind(address)) !== null) {
    throw new StorageError('alreadyExists', `name ${address.name} already exists`);
  }
}

/** `VaultStorage` over the File System API. */
export function createDirectoryStorage(backend: FileBackend): VaultStorage {
  const runWithRoot = <Result>(
    task: (root: FileSystemDirectoryHandle) => Promise<Result>,
  ): Promise<Result> => runWithStorageErrors(async () => task(await backend.getRoot()));
  const openFile = (path: string): Promise<WritableFile> =>
    runWithStorageErrors(() => backend.openFile(path));

  return {
    listFiles: (directoryPath) =>
      runWithRoot(async (root) => {
        const directory = await resolveDirectory(root, getPathSegments(directoryPath));
        const handles = await Array.fromAsync(directory.values());
        return (await Promise.all(handles.map(describeEntry))).filter((entry) => entry !== null);
      }),
    openFile,
    readFile: async (path) => ({ ...(await openFile(path)), isCacheBypassed: false }),
    writeTempFile: (path) =>
      runWithRoot(async (root) => {
        const address = await resolveParent(root, path);
        await assertAbsent(address);
        await address.parent.getFileHandle(address.name, { create: true });
        return backend.openFile(path);
      }),
    renameFile: (path, newName) =>
      runWithRoot(async (root) => {
        const { parent } = await resolveParent(root, path);
        await assertAbsent({ parent, name: newName });
        await backend.renameFile(path, newName);
      }),
    deleteFile: (path) =>
      runWithRoot(async (root) => {
        const address = await resolveParent(root, path);
        if ((await getEntryKind(address)) === 'file') await backend.deleteFile(path);
        else await address.parent.removeEntry(address.name);
      }),
    getFreeSpace: () => runWithRoot(() => backend.getFreeSpace()),
    createDirectory: (directoryPath) =>
      runWithRoot(async (root) => {
        await resolveDirectory(root, getPathSegments(directoryPath), { create: true });
      }),
    // The File System API has no equivalent.
    syncDirectory: () => Promise.resolve(),
  };
}
