import { crc32, createInflateRaw } from 'node:zlib';
import { addCrc32, createChunkReader } from '../../src/lib/archive/decompressed-stream';
import type { ByteStream } from '../../src/ports/byte-io';
import { InflateError, type Decompressor } from '../../src/ports/decompressor';

const CHUNK_BYTES = 256 * 1024;

function inflateStream(input: Pick<ByteStream, 'readBytes'>): ByteStream {
  const inflater = createInflateRaw({ chunkSize: CHUNK_BYTES });
  const chunks: AsyncIterator<Uint8Array, undefined> = inflater[Symbol.asyncIterator]();
  let inputFailure: { error: unknown } | undefined;
  let writing: Promise<void> | undefined;

  async function writeInput(): Promise<void> {
    const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
    for (let byteCount; !inflater.destroyed && (byteCount = await input.readBytes(buffer));) {
      const bytes = buffer.subarray(0, byteCount);
      await new Promise((resolve) => inflater.write(bytes, resolve));
    }
    inflater.end();
  }

  return {
    readBytes: createChunkReader(() => {
      writing ??= writeInput().catch((error: unknown) => {
        inputFailure = { error };
        inflater.destroy();
      });
      return chunks.next().catch((cause: unknown) => {
        throw inputFailure ? inputFailure.error : new InflateError('input is malformed', { cause });
      });
    }),
    close: () => Promise.resolve(void inflater.destroy()),
  };
}

export const zlibDecompressor: Decompressor = {
  openStream(input, method) {
    const storedStream = { ...input, close: () => Promise.resolve() };
    return addCrc32(method === 'stored' ? storedStream : inflateStream(input), crc32);
  },
};
