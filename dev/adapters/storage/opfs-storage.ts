import { transfer, wrap } from 'comlink';
import type { VaultStorage, WritableFile } from '../../../src/ports/vault-storage';
import { VOLUME_IDS } from '../../device/device-state';
import type { StorageWorkerApi } from '../../workers/storage-worker';
import { createDirectoryStorage } from './directory-storage';
import { runWithStorageErrors } from './storage-errors';

/** Top-level directories of the origin private file system. */
export const STORAGE_AREAS = [...VOLUME_IDS, 'phone', 'staging'] as const;
export type StorageArea = (typeof STORAGE_AREAS)[number];

const worker = wrap<StorageWorkerApi>(new Worker('/vendor/workers/storage-worker.js'));

export async function getAreaRoot(area: StorageArea): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(area, { create: true });
}

async function openWorkerFile(path: string): Promise<WritableFile> {
  const { handleId, sizeBytes } = await worker.openFile(path);
  return {
    sizeBytes,
    readRange: (offset, target) =>
      runWithStorageErrors(async () => {
        const bytes = await worker.readRange(handleId, offset, target.length);
        target.set(bytes);
        return bytes.length;
      }),
    writeRange: (offset, bytes) =>
      runWithStorageErrors(() => {
        const copy = bytes.slice();
        return worker.writeRange(handleId, offset, transfer(copy, [copy.buffer]));
      }),
    truncateFile: (newSizeBytes) =>
      runWithStorageErrors(() => worker.truncateFile(handleId, newSizeBytes)),
    syncFile: () => runWithStorageErrors(() => worker.syncFile(handleId)),
    close: () => worker.closeFile(handleId),
  };
}

export function createOpfsStorage(area: StorageArea): VaultStorage {
  return createDirectoryStorage({
    getRoot: () => getAreaRoot(area),
    openFile: (path) => openWorkerFile(`${area}/${path}`),
    renameFile: (path, newName) => worker.renameFile(`${area}/${path}`, newName),
    deleteFile: (path) => worker.deleteFile(`${area}/${path}`),
    async getFreeSpace() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
  });
}

/** Deletes everything in `area`, including files that are open. */
export function eraseArea(area: StorageArea): Promise<void> {
  return worker.eraseDirectory(area);
}
