import type { ByteStream } from '../../ports/byte-io';
import type { DecompressedStream } from '../../ports/decompressor';

/** Reads the chunks that a push-style inflater emits, whatever their size. */
export function createChunkReader(
  readChunk: () => Promise<{ readonly value?: Uint8Array }>,
): ByteStream['readBytes'] {
  let chunk: Uint8Array | undefined = new Uint8Array(0);
  return async (target) => {
    while (chunk?.length === 0) chunk = (await readChunk()).value;
    if (!chunk) return 0;
    const bytes = chunk.subarray(0, target.length);
    target.set(bytes);
    chunk = chunk.subarray(bytes.length);
    return bytes.length;
  };
}

export function addCrc32(
  stream: ByteStream,
  updateCrc32: (bytes: Uint8Array, crc32: number) => number,
): DecompressedStream {
  let crc32 = 0;
  return {
    async readBytes(target) {
      const byteCount = await stream.readBytes(target);
      if (byteCount > 0) crc32 = updateCrc32(target.subarray(0, byteCount), crc32);
      return byteCount;
    },
    getCrc32: () => crc32,
    close: () => stream.close(),
  };
}
