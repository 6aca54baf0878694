import { LRUCache } from 'lru-cache';
import type { RandomAccessReader } from '../../../../ports/byte-io';
import { CHUNK_NONCE_BYTES } from '../crypto/secret-stream';
import { VaultError } from '../../model/vault-error';
import { getChunkPlaintextBytes } from './blob-layout';
import type { ChunkReader } from './chunk-reader';
import type { ContentRange } from './stream-blob';

/** Players alternate between the audio track, the video track and the container's index. */
const CACHED_CHUNK_COUNT = 4;

/** Random access to `range` of a blob's plaintext. Closing the result closes `reader`. */
export function createSeekableBlob(
  reader: ChunkReader,
  { contentOffset, sizeBytes }: ContentRange,
  readSeekTable?: () => Promise<Uint8Array | null>,
): RandomAccessReader {
  const { limits, bufferPool } = reader.context;
  const { layout, blobId } = reader.blob;
  const chunks = new LRUCache<number, Promise<Uint8Array>>({ max: CACHED_CHUNK_COUNT });
  const derivedNonces: Uint8Array[] = [];
  let seekTable: Promise<Uint8Array | null> | undefined;
  let isClosed = false;

  async function getChunkNonce(chunkIndex: number, firstNonce: Uint8Array): Promise<Uint8Array> {
    const table = await (seekTable ??= readSeekTable?.());
    if (
      table?.length === layout.chunkCount * CHUNK_NONCE_BYTES &&
      firstNonce.every((byte, index) => byte === table[index])
    ) {
      return table.subarray(chunkIndex * CHUNK_NONCE_BYTES, (chunkIndex + 1) * CHUNK_NONCE_BYTES);
    }
    // Without a table: each nonce is the previous one XOR the previous chunk's MAC.
    derivedNonces[0] = firstNonce;
    for (let index = derivedNonces.length - 1; index < chunkIndex; index++) {
      const mac = await reader.readMac(index);
      derivedNonces[index + 1] = derivedNonces[index]!.map((byte, offset) => byte ^ mac[offset]!);
    }
    return derivedNonces[chunkIndex]!;
  }

  async function readChunk(chunkIndex: number): Promise<Uint8Array> {
    const stream = await reader.openStream();
    try {
      if (chunkIndex > 0) {
        stream.seekToChunk(chunkIndex, await getChunkNonce(chunkIndex, stream.getNextChunkNonce()));
      }
      const plaintext = new Uint8Array(getChunkPlaintextBytes(limits, layout, chunkIndex));
      return await bufferPool.runWithBuffers(async (buffer) =>
        reader.decryptChunk(
          stream,
          chunkIndex,
          await reader.readCiphertext(chunkIndex, buffer),
          plaintext,
        ),
      );
    } finally {
      stream.zeroState();
    }
  }

  function getChunk(chunkIndex: number): Promise<Uint8Array> {
    if (isClosed) throw new VaultError('locked', `reader of blob ${blobId} is closed`);
    const chunk = chunks.get(chunkIndex) ?? readChunk(chunkIndex);
    chunks.set(chunkIndex, chunk);
    return chunk.catch((error: unknown) => {
      chunks.delete(chunkIndex);
      throw error;
    });
  }

  return {
    sizeBytes,
    async readRange(offset, target) {
      if (offset < 0) throw new RangeError(`offset ${offset} is negative`);
      const length = Math.max(0, Math.min(target.length, sizeBytes - offset));
      for (let copiedBytes = 0; copiedBytes < length;) {
        const position = contentOffset + offset + copiedBytes;
        const chunk = await getChunk(Math.floor(position / limits.chunkBytes));
        const startOffset = position % limits.chunkBytes;
        const range = chunk.subarray(startOffset, startOffset + length - copiedBytes);
        target.set(range, copiedBytes);
        copiedBytes += range.length;
      }
      return length;
    },
    close() {
      isClosed = true;
      chunks.clear();
      return reader.close();
    },
  };
}
