// Sync access handles write in place, and exist only in workers. They also lock their file against
// renaming and deletion, so this worker shares one per file and reopens it around a move.
import { expose, transfer } from 'comlink';
import PQueue from 'p-queue';
import { getPathSegments } from '../../src/lib/storage-path';
import { type EntryAddress, resolveParent } from '../adapters/storage/handle-paths';

/** Holds deleted files until their last handle closes, as POSIX does. */
const UNLINKED_DIRECTORY = 'unlinked';

interface OpenFile {
  path: string;
  access: FileSystemSyncAccessHandle;
}

const filesByHandleId = new Map<number, OpenFile>();
const queue = new PQueue({ concurrency: 1 });
const rootPromise = navigator.storage.getDirectory();
let nextHandleId = 1;

function serializeCalls<Arguments extends unknown[], Result>(
  operation: (...operationArguments: Arguments) => Promise<Result> | Result,
): (...operationArguments: Arguments) => Promise<Result> {
  return (...operationArguments) => queue.add(async () => operation(...operationArguments));
}

async function resolvePath(path: string, create = false): Promise<EntryAddress> {
  return resolveParent(await rootPromise, path, { create });
}

async function getFileHandle(path: string): Promise<FileSystemFileHandle> {
  const { parent, name } = await resolvePath(path);
  return parent.getFileHandle(name);
}

async function openAccess(path: string): Promise<FileSystemSyncAccessHandle> {
  // The shared mode, because the worker of the previous page load may not have ended yet.
  return (await getFileHandle(path)).createSyncAccessHandle({ mode: 'readwrite-unsafe' });
}

function findOpenFile(path: string): OpenFile | undefined {
  return [...filesByHandleId.values()].find((file) => file.path === path);
}

function getAccess(handleId: number): FileSystemSyncAccessHandle {
  const file = filesByHandleId.get(handleId);
  if (!file) throw new Error(`handleId ${handleId} is closed`);
  return file.access;
}

async function moveFile(path: string, newPath: string): Promise<void> {
  const handle = await getFileHandle(path);
  const { parent, name } = await resolvePath(newPath, true);
  const file = findOpenFile(path);
  if (!file) return handle.move(parent, name);
  file.access.close();
  try {
    await handle.move(parent, name);
    file.path = newPath;
  } finally {
    file.access = await openAccess(file.path);
  }
}

async function deleteFile(path: string): Promise<void> {
  if (findOpenFile(path)) return moveFile(path, `${UNLINKED_DIRECTORY}/${crypto.randomUUID()}`);
  const { parent, name } = await resolvePath(path);
  await parent.removeEntry(name);
}

async function closeFile(handleId: number): Promise<void> {
  const file = filesByHandleId.get(handleId);
  filesByHandleId.delete(handleId);
  if (!file || findOpenFile(file.path)) return;
  file.access.close();
  if (file.path.startsWith(`${UNLINKED_DIRECTORY}/`)) await deleteFile(file.path);
}

const api = {
  openFile: serializeCalls(async (path: string) => {
    const file = findOpenFile(path) ?? { path, access: await openAccess(path) };
    const handleId = nextHandleId++;
    filesByHandleId.set(handleId, file);
    return { handleId, sizeBytes: file.access.getSize() };
  }),
  readRange: serializeCalls((handleId: number, offset: number, length: number) => {
    const bytes = new Uint8Array(length);
    const byteCount = getAccess(handleId).read(bytes, { at: offset });
    return transfer(bytes.subarray(0, byteCount), [bytes.buffer]);
  }),
  writeRange: serializeCalls((handleId: number, offset: number, bytes: Uint8Array) => {
    const byteCount = getAccess(handleId).write(bytes, { at: offset });
    if (byteCount !== bytes.length) throw new Error(`wrote ${byteCount} of ${bytes.length} bytes`);
  }),
  truncateFile: serializeCalls((handleId: number, sizeBytes: number) =>
    getAccess(handleId).truncate(sizeBytes),
  ),
  syncFile: serializeCalls((handleId: number) => getAccess(handleId).flush()),
  closeFile: serializeCalls(closeFile),
  renameFile: serializeCalls((path: string, newName: string) =>
    moveFile(path, getPathSegments(path).with(-1, newName).join('/')),
  ),
  deleteFile: serializeCalls(deleteFile),
  eraseDirectory: serializeCalls(async (name: string) => {
    for (const [handleId, file] of filesByHandleId) {
      if (file.path.startsWith(`${name}/`)) await closeFile(handleId);
    }
    const root = await rootPromise;
    await root.getDirectoryHandle(name, { create: true });
    await root.removeEntry(name, { recursive: true });
  }),
};

export type StorageWorkerApi = typeof api;

// Deletes what a previous page load left open. The directory is usually absent.
void queue.add(async () =>
  Promise.allSettled([(await rootPromise).removeEntry(UNLINKED_DIRECTORY, { recursive: true })]),
);
expose(api);
