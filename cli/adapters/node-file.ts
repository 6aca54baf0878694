import {
  closeSync,
  fstatSync,
  fsync,
  ftruncate,
  futimes,
  openSync,
  readSync,
  writeSync,
  type PathLike,
} from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createErrorRecorder } from '../../src/lib/error-log';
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
export type FileOperationRunner = <Result>(
  operation: () => Promise<Result> | Result,
) => Promise<Result>;

/** Takes the place of the blocking `readRange`. */
type RangeReader = (descriptor: number, offset: number, target: Uint8Array) => Promise<number>;

const truncateFile = promisify(ftruncate);
const syncFile = promisify(fsync);
const setFileTimes = promisify(futimes);

function wrapDescriptor(
  descriptor: number,
  sizeBytes: number,
  runOperation: FileOperationRunner,
  readRange?: RangeReader,
): WritableFile {
  const runningCalls = new Set<Promise<unknown>>();
  let closing: Promise<void> | undefined;

  /** The system reuses a closed descriptor's number for another file. */
  const runWhileOpen: FileOperationRunner = (operation) => {
    if (closing) return Promise.reject(new StorageError('ioError', 'file is closed'));
    const call = runOperation(operation);
    runningCalls.add(call);
    return call.finally(() => runningCalls.delete(call));
  };

  /**
   * Reads and writes copy from and to the page cache, which overlaps them with the drive's work. In
   * the thread pool, that costs two context switches and moves the bytes between cores.
   */
  const runBlocking: FileOperationRunner = (operation) =>
    // Signals and timers need a turn of the event loop between the chunks of a file.
    runWhileOpen(() => setImmediate().then(operation));

  function readCachedRange(offset: number, target: Uint8Array): number {
    let byteCount = 0;
    while (byteCount < target.length) {
      const length = target.length - byteCount;
      const bytesRead = readSync(descriptor, target, byteCount, length, offset + byteCount);
      byteCount += bytesRead;
      if (bytesRead === 0 || offset + byteCount === sizeBytes) break;
    }
    return byteCount;
  }

  return {
    sizeBytes,
    readRange: (offset, target) =>
      readRange
        ? runWhileOpen(() => readRange(descriptor, offset, target))
        : runBlocking(() => readCachedRange(offset, target)),
    writeRange: (offset, bytes) =>
      runBlocking(() => {
        for (let byteCount = 0; byteCount < bytes.length;) {
          const length = bytes.length - byteCount;
          byteCount += writeSync(descriptor, bytes, byteCount, length, offset + byteCount);
        }
      }),
    truncateFile: (newSizeBytes) => runWhileOpen(() => truncateFile(descriptor, newSizeBytes)),
    syncFile: () => runWhileOpen(() => syncFile(descriptor)),
    setModifiedTime: (timeMs) =>
      runWhileOpen(() => setFileTimes(descriptor, new Date(), new Date(timeMs))),
    close: () =>
      (closing ??= Promise.allSettled([...runningCalls])
        .then(() => closeSync(descriptor))
        .catch(createErrorRecorder('closeFile'))),
  };
}

/** Opening and closing block, since a trip through the thread pool costs more than either. */
export function openNodeFile(
  path: PathLike,
  flags: string | number,
  runOperation: FileOperationRunner,
  readRange?: RangeReader,
): WritableFile {
  const descriptor = openSync(path, flags);
  try {
    const stats = fstatSync(descriptor);
    if (stats.isDirectory()) throw new StorageError('ioError', `${String(path)} is a directory`);
    return wrapDescriptor(descriptor, stats.size, runOperation, readRange);
  } catch (error) {
    closeSync(descriptor);
    throw error;
  }
}
