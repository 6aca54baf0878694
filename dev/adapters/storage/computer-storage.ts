import PQueue from 'p-queue';
import type { VaultStorage, WritableFile } from '../../../src/ports/vault-storage';
import { createBlobReader } from './blob-reader';
import { createDirectoryStorage } from './directory-storage';
import { resolveParent } from './handle-paths';
import { runWithStorageErrors } from './storage-errors';

/** Chromium writes to a copy with this suffix, and replaces the file when the stream closes. */
const SWAP_SUFFIX = '.crswap';

async function openStreamedFile(handle: FileSystemFileHandle): Promise<WritableFile> {
  const queue = new PQueue({ concurrency: 1 });
  let stream: FileSystemWritableFileStream | null = null;
  let isClosed = false;

  const enqueueTask = <Result>(task: () => Promise<Result>): Promise<Result> =>
    runWithStorageErrors(() => {
      if (isClosed) throw new Error(`file ${handle.name} is closed`);
      return queue.add(task);
    });
  const getStream = async (): Promise<FileSystemWritableFileStream> =>
    (stream ??= await handle.createWritable({ keepExistingData: true }));
  const commitWrites = async (): Promise<void> => {
    const pendingStream = stream;
    stream = null;
    await pendingStream?.close();
  };

  return {
    sizeBytes: (await handle.getFile()).size,
    readRange: (offset, target) =>
      enqueueTask(async () => {
        await commitWrites();
        return createBlobReader(await handle.getFile()).readRange(offset, target);
      }),
    writeRange: (position, bytes) =>
      enqueueTask(async () =>
        (await getStream()).write({ type: 'write', position, data: bytes.slice() }),
      ),
    truncateFile: (sizeBytes) => enqueueTask(async () => (await getStream()).truncate(sizeBytes)),
    syncFile: () => enqueueTask(commitWrites),
    async close() {
      isClosed = true;
      // `close` never rejects; `syncFile` is what reports a failed write.
      await Promise.allSettled([queue.add(commitWrites)]);
    },
  };
}

/** A real directory from `showDirectoryPicker`, which has no sync access handles. */
export function createComputerStorage(
  getRoot: () => Promise<FileSystemDirectoryHandle>,
): VaultStorage {
  const storage = createDirectoryStorage({
    getRoot,
    async openFile(path) {
      const { parent, name } = await resolveParent(await getRoot(), path);
      return openStreamedFile(await parent.getFileHandle(name));
    },
    async renameFile(path, newName) {
      const { parent, name } = await resolveParent(await getRoot(), path);
      await (await parent.getFileHandle(name)).move(parent, newName);
    },
    async deleteFile(path) {
      const { parent, name } = await resolveParent(await getRoot(), path);
      await parent.removeEntry(name);
    },
    getFreeSpace: () => Promise.resolve(null),
  });
  return {
    ...storage,
    listFiles: async (directoryPath) =>
      (await storage.listFiles(directoryPath)).filter(({ name }) => !name.endsWith(SWAP_SUFFIX)),
  };
}
