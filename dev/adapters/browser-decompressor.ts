import { buf as computeCrc32 } from 'crc-32';
import { addCrc32, createChunkReader } from '../../src/lib/archive/decompressed-stream';
import type { ByteStream } from '../../src/ports/byte-io';
import { InflateError, type Decompressor } from '../../src/ports/decompressor';

/** Chromium inflates a whole chunk at once, to as much as 1,032 times its size. */
const CHUNK_BYTES = 64 * 1024;

function inflateStream(input: Pick<ByteStream, 'readBytes'>): ByteStream {
  let inputFailure: { error: unknown } | undefined;
  const reader = new ReadableStream<BufferSource>({
    async pull(controller) {
      const buffer = new Uint8Array(CHUNK_BYTES);
      const byteCount = await input.readBytes(buffer).catch((error: unknown) => {
        inputFailure = { error };
        throw error;
      });
      if (byteCount > 0) controller.enqueue(buffer.subarray(0, byteCount));
      else controller.close();
    },
  })
    .pipeThrough(new DecompressionStream('deflate-raw'))
    .getReader();

  return {
    readBytes: createChunkReader(() =>
      reader.read().catch((cause: unknown) => {
        throw inputFailure ? inputFailure.error : new InflateError('input is malformed', { cause });
      }),
    ),
    // Cancelling a failed stream rejects with the error that its read has reported.
    close: () => reader.cancel().catch(() => {}),
  };
}

export const browserDecompressor: Decompressor = {
  openStream: (input, method) =>
    addCrc32(
      method === 'stored' ? { ...input, close: () => Promise.resolve() } : inflateStream(input),
      (bytes, crc32) => computeCrc32(bytes, crc32) >>> 0,
    ),
};
