import type { FileHandle } from 'node:fs/promises';
import { StorageError, type StorageErrorCode } from '../../src/ports/storage-error';
import type { WritableFile } from '../../src/ports/vault-storage';

const CODES_BY_ERRNO: Readonly<Record<string, StorageErrorCode>> = {
  EACCES: 'accessRevoked',
  EDQUOT: 'driveFull',
  EEXIST: 'alreadyExists',
  EFBIG: 'fileTooLarge',
  ENODEV: 'driveRemoved',
  ENOENT: 'notFound',
  ENOSPC: 'driveFull',
  ENOTCONN: 'driveRemoved',
  ENOTDIR: 'notFound',
  ENXIO: 'driveRemoved',
  EPERM: 'accessRevoked',
  EROFS: 'readOnly',
};

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return new StorageError(CODES_BY_ERRNO[code] ?? 'ioError', message, { cause: error });
}

/** Runs `node:fs` calls, and rejects with a `StorageError`. */
export type FileOperationRunner = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function wrapFileHandle(
  handle: FileHandle,
  sizeBytes: number,
  runOperation: FileOperationRunner,
): WritableFile {
  return {
    sizeBytes,
    readRange: (offset, target) =>
      runOperation(async () => {
        let byteCount = 0;
        while (byteCount < target.length) {
          const length = target.length - byteCount;
          const { bytesRead } = await handle.read(target, byteCount, length, offset + byteCount);
          byteCount += bytesRead;
          if (bytesRead === 0 || offset + byteCount === sizeBytes) break;
        }
        return byteCount;
      }),
    writeRange: (offset, bytes) =>
      runOperation(async () => {
        for (let byteCount = 0; byteCount < bytes.length;) {
          const length = bytes.length - byteCount;
          const { bytesWritten } = await handle.write(bytes, byteCount, length, offset + byteCount);
          byteCount += bytesWritten;
        }
      }),
    truncateFile: (newSizeBytes) => runOperation(() => handle.truncate(newSizeBytes)),
    syncFile: () => runOperation(() => handle.sync()),
    close: () => handle.close().catch(() => undefined),
  };
}
