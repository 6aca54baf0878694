import type { RandomAccessReader } from '../../../src/ports/byte-io';
import { runWithStorageErrors } from './storage-errors';

export function createBlobReader(blob: Blob): RandomAccessReader {
  return {
    sizeBytes: blob.size,
    readRange: (offset, target) =>
      runWithStorageErrors(async () => {
        const range = await blob.slice(offset, offset + target.length).arrayBuffer();
        target.set(new Uint8Array(range));
        return range.byteLength;
      }),
    close: () => Promise.resolve(),
  };
}
