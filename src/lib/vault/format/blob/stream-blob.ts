import { concatBytes } from '../bytes';
import { createErrorRecorder } from '../../../error-log';
import { createContentHasher } from '../crypto/content-hasher';
import type { StoredItem } from '../../model/entities';
import type { ChunkReader } from './chunk-reader';

export type ContentRange = Pick<StoredItem, 'contentOffset' | 'sizeBytes'>;

/**
 * Authenticates every chunk in order, padding included, and passes on its content, which may be
 * empty. Returns the seek table, or null for a single chunk.
 */
export function streamBlob(
  reader: ChunkReader,
  { contentOffset, sizeBytes }: ContentRange,
  onContent: (content: Uint8Array) => Promise<void> | void,
): Promise<Uint8Array | null> {
  const { limits, bufferPool } = reader.context;
  const { chunkCount } = reader.blob.layout;
  return bufferPool.runWithBuffers(async (plaintextBuffer, ciphertextBuffers) => {
    const readChunk = (chunkIndex: number): Promise<Uint8Array> =>
      reader.readCiphertext(chunkIndex, ciphertextBuffers[chunkIndex % 2]!);
    const nonces: Uint8Array[] = [];
    const stream = await reader.openStream();
    let pendingRead = readChunk(0);
    try {
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
        const ciphertext = await pendingRead;
        if (chunkIndex + 1 < chunkCount) {
          pendingRead = readChunk(chunkIndex + 1);
          pendingRead.catch(createErrorRecorder('readChunk'));
        }
        nonces.push(stream.getNextChunkNonce());
        const plaintext = reader.decryptChunk(stream, chunkIndex, ciphertext, plaintextBuffer);
        const startOffset = contentOffset - chunkIndex * limits.chunkBytes;
        await onContent(
          plaintext.subarray(Math.max(0, startOffset), Math.max(0, startOffset + sizeBytes)),
        );
      }
    } finally {
      stream.zeroState();
      // The buffer returns to the pool only after the read into it has ended.
      await Promise.allSettled([pendingRead]);
    }
    return chunkCount > 1 ? concatBytes(nonces) : null;
  });
}

export async function hashBlob(
  reader: ChunkReader,
  range: ContentRange,
  onProgress: (byteCount: number) => void,
): Promise<{ contentHash: string; seekTable: Uint8Array | null }> {
  const hasher = createContentHasher(reader.context.sodium);
  const seekTable = await streamBlob(reader, range, (content) => {
    hasher.updateHash(content);
    onProgress(content.length);
  });
  return { contentHash: hasher.finalizeHash(), seekTable };
}
