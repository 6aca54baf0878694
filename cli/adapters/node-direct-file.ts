import { constants, read } from 'node:fs';
import { promisify } from 'node:util';
import sodium from 'sodium-native';
import { getErrorCode, recordError } from '../../src/lib/error-log';
import type { RandomAccessReader } from '../../src/ports/byte-io';
import type { ReadableFile } from '../../src/ports/vault-storage';
import { openNodeFile, type FileOperationRunner } from './node-file';

/** `O_DIRECT` requires the address, offset and length to be multiples of the block size. */
const BLOCK_BYTES = 4096;
const BUFFER_BYTES = 1024 * 1024 + 64 * 1024;

const readBytes = promisify(read);
const idleBuffers: Buffer[] = [];

async function readAligned(
  descriptor: number,
  offset: number,
  target: Uint8Array,
): Promise<number> {
  // Node has no aligned allocator; `sodium_malloc` ends its allocations on a page boundary.
  const buffer = idleBuffers.pop() ?? sodium.sodium_malloc(BUFFER_BYTES);
  try {
    let byteCount = 0;
    while (byteCount < target.length) {
      const skippedBytes = (offset + byteCount) % BLOCK_BYTES;
      const end = Math.min(BUFFER_BYTES, skippedBytes + target.length - byteCount);
      const length = Math.ceil(end / BLOCK_BYTES) * BLOCK_BYTES;
      const { bytesRead } = await readBytes(
        descriptor,
        buffer,
        0,
        length,
        offset + byteCount - skippedBytes,
      );
      const range = buffer.subarray(skippedBytes, Math.min(end, bytesRead));
      target.set(range, byteCount);
      byteCount += range.length;
      if (bytesRead < length) break;
    }
    return byteCount;
  } finally {
    idleBuffers.push(buffer);
  }
}

/** Opens `path` past the page cache. Null where the platform or file system does not allow it. */
type DirectFileOpener = (path: string) => Promise<ReadableFile | null>;

/** For the files of one file system. */
export function createDirectFileOpener(runOperation: FileOperationRunner): DirectFileOpener {
  let hasReadDirectly = false;
  return async (path) => {
    if (!constants.O_DIRECT) return null;
    let file: RandomAccessReader | undefined;
    try {
      file = openNodeFile(path, constants.O_RDONLY | constants.O_DIRECT, runOperation, readAligned);
      // Some file systems accept the flag and then reject every read.
      hasReadDirectly ||= (await file.readRange(0, new Uint8Array(1))) > 0;
      return { ...file, isCacheBypassed: true };
    } catch (error) {
      if (file) recordError('probeDirectRead', getErrorCode(error));
      await file?.close();
      return null;
    }
  };
}
