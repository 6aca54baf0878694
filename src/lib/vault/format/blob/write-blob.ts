import type { ByteStream } from '../../../../ports/byte-io';
import { runAndClose } from '../../../byte-io';
import { addLengthPrefix, encodeUint32s } from '../bytes';
import { createContentHasher } from '../crypto/content-hasher';
import type { VaultContext } from '../vault-context';
import type { BlobLocation } from './blob-files';
import { getBlobLayout, TRAILER_BYTES } from './blob-layout';
import { ChunkWriter } from './chunk-writer';
import { encodeDescriptor, type Descriptor } from './descriptor';

/** Everything that the index records about a blob's plaintext. */
export interface BlobSummary {
  readonly descriptor: Descriptor;
  readonly contentOffset: number;
  readonly sizeBytes: number;
  readonly contentHash: string;
  readonly seekTable: Uint8Array | null;
}

/** Streams an item into synced `.bin` files. `onProgress` may throw to cancel. */
export function writeBlob(
  context: VaultContext,
  location: BlobLocation,
  descriptor: Descriptor,
  content: Pick<ByteStream, 'readBytes'>,
  onProgress: (byteCount: number) => void,
): Promise<BlobSummary> {
  const { chunkBytes } = context.limits;

  async function writePlaintext(chunk: Uint8Array, writer: ChunkWriter): Promise<BlobSummary> {
    let filledBytes = 0;

    /** A full chunk is written only when more follows, so the last one can be tagged as final. */
    async function getFreeRange(): Promise<Uint8Array> {
      if (filledBytes === chunkBytes) {
        onProgress(0);
        await writer.writeChunk(chunk.subarray(0, chunkBytes), false);
        filledBytes = 0;
      }
      return chunk.subarray(filledBytes, chunkBytes);
    }

    /** Appends `bytes`, followed by zeros up to `length`. */
    async function appendBytes(bytes: Uint8Array, length = bytes.length): Promise<void> {
      for (let offset = 0; offset < length;) {
        const range = (await getFreeRange()).subarray(0, length - offset);
        range.fill(0).set(bytes.subarray(offset, offset + range.length));
        offset += range.length;
        filledBytes += range.length;
      }
    }

    const descriptorBytes = addLengthPrefix(encodeDescriptor(descriptor));
    await appendBytes(descriptorBytes);

    const hasher = createContentHasher(context.sodium);
    let sizeBytes = 0;
    for (;;) {
      const range = await getFreeRange();
      const byteCount = await content.readBytes(range);
      onProgress(byteCount);
      if (byteCount === 0) break;
      hasher.updateHash(range.subarray(0, byteCount));
      filledBytes += byteCount;
      sizeBytes += byteCount;
    }

    const contentOffset = descriptorBytes.length;
    const { plaintextBytes } = getBlobLayout(context.limits, { contentOffset, sizeBytes });
    await appendBytes(new Uint8Array(), plaintextBytes - contentOffset - sizeBytes - TRAILER_BYTES);
    await appendBytes(encodeUint32s(sizeBytes % 2 ** 32, Math.floor(sizeBytes / 2 ** 32)));
    await writer.writeChunk(chunk.subarray(0, filledBytes), true);
    const seekTable = await writer.publishFiles();
    return { descriptor, contentOffset, sizeBytes, contentHash: hasher.finalizeHash(), seekTable };
  }

  return context.bufferPool.runWithBuffers((chunk, ciphertexts) =>
    runAndClose(new ChunkWriter(context, location, ciphertexts), (writer) =>
      writePlaintext(chunk, writer),
    ),
  );
}
