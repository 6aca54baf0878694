import { readByteRange, runAndClose } from '../../lib/byte-io';
import { getErrorCode, recordError } from '../../lib/error-log';
import type { RandomAccessReader } from '../../ports/byte-io';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage, WritableFile } from '../../ports/vault-storage';

/** A failure of the whole drive, as opposed to one file or one request. */
export type DriveFault = 'driveRemoved' | 'accessRevoked' | 'readOnly';

async function canReadHeader(storage: VaultStorage): Promise<boolean> {
  try {
    const header = await storage.readFile('header', { bypassCache: true });
    await runAndClose(header, (file) => readByteRange(file, 0, 1));
    return true;
  } catch (error) {
    recordError('probeHeader', getErrorCode(error));
    return false;
  }
}

async function getDriveFault(
  storage: VaultStorage,
  path: string,
  error: unknown,
): Promise<DriveFault | null> {
  if (!isStorageError(error)) return null;
  const { code } = error;
  if (code === 'driveRemoved' || code === 'accessRevoked' || code === 'readOnly') return code;
  if (code !== 'ioError') return null;
  return path.startsWith('blobs/') && (await canReadHeader(storage)) ? null : 'driveRemoved';
}

/**
 * Wraps a vault's storage. `onFault` is called before the failed call rejects, so that its caller
 * already sees the session as locking. `isIoError` is set if the removal is only inferred.
 */
export function createObservedStorage(
  storage: VaultStorage,
  onFault: (fault: DriveFault, isIoError: boolean) => void,
): VaultStorage {
  async function observeCall<Result>(path: string, call: Promise<Result>): Promise<Result> {
    try {
      return await call;
    } catch (error) {
      const fault = await getDriveFault(storage, path, error);
      if (fault) onFault(fault, isStorageError(error, 'ioError'));
      throw error;
    }
  }

  const observeReader = (path: string, file: RandomAccessReader): RandomAccessReader => ({
    sizeBytes: file.sizeBytes,
    readRange: (offset, target) => observeCall(path, file.readRange(offset, target)),
    close: () => file.close(),
  });

  const observeWriter = (path: string, file: WritableFile): WritableFile => ({
    ...observeReader(path, file),
    isRenamable: file.isRenamable,
    writeRange: (offset, bytes) => observeCall(path, file.writeRange(offset, bytes)),
    truncateFile: (sizeBytes) => observeCall(path, file.truncateFile(sizeBytes)),
    syncFile: () => observeCall(path, file.syncFile()),
  });

  return {
    async readFile(path, options) {
      const file = await observeCall(path, storage.readFile(path, options));
      return { ...observeReader(path, file), isCacheBypassed: file.isCacheBypassed };
    },
    writeTempFile: async (path) =>
      observeWriter(path, await observeCall(path, storage.writeTempFile(path))),
    openFile: async (path) => observeWriter(path, await observeCall(path, storage.openFile(path))),
    renameFile: (path, newName) => observeCall(path, storage.renameFile(path, newName)),
    deleteFile: (path) => observeCall(path, storage.deleteFile(path)),
    // A directory is not one blob, so these calls are attributed to the root.
    listFiles: (path) => observeCall('', storage.listFiles(path)),
    getFreeSpace: () => observeCall('', storage.getFreeSpace()),
    createDirectory: (path) => observeCall('', storage.createDirectory(path)),
    syncDirectory: (path) => observeCall('', storage.syncDirectory(path)),
  };
}
