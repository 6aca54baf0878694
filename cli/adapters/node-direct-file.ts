import { constants } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import sodium from 'sodium-native';
import {
  createErrorRecorder,
  getErrorCode,
  ignoreExpectedError,
  recordError,
} from '../../src/lib/error-log';
import type { ReadableFile } from '../../src/ports/vault-storage';
import type { FileOperationRunner } from './node-file';

/** `O_DIRECT` requires the address, offset and length to be multiples of the block size. */
const BLOCK_BYTES = 4096;
const BUFFER_BYTES = 1024 * 1024 + 64 * 1024;

const idleBuffers: Buffer[] = [];

async function readAligned(
  handle: FileHandle,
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
      const { bytesRead } = await handle.read(buffer, 0, length, offset + byteCount - skippedBytes);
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
export async function openDirectFile(
  path: string,
  runOperation: FileOperationRunner,
): Promise<ReadableFile | null> {
  if (!constants.O_DIRECT) return null;
  const handle = await open(path, constants.O_RDONLY | constants.O_DIRECT).catch(
    ignoreExpectedError,
  );
  if (!handle) return null;
  const close = (): Promise<void> => handle.close().catch(createErrorRecorder('closeFile'));
  try {
    // Some file systems accept the flag and then reject every read.
    await readAligned(handle, 0, new Uint8Array(1));
    return {
      sizeBytes: (await handle.stat()).size,
      isCacheBypassed: true,
      readRange: (offset, target) => runOperation(() => readAligned(handle, offset, target)),
      close,
    };
  } catch (error) {
    recordError('probeDirectRead', getErrorCode(error));
    await close();
    return null;
  }
}
