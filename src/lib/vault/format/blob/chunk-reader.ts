import {
  MAC_BYTES,
  STREAM_HEADER_BYTES,
  STREAM_OVERHEAD_BYTES,
  TAG_FINAL,
  TAG_MESSAGE,
} from '../../../../ports/sodium-api';
import type { ReadableFile } from '../../../../ports/vault-storage';
import type { SecretStream } from '../crypto/secret-stream';
import type { VaultContext } from '../vault-context';
import { VaultError } from '../../model/vault-error';
import { getPartId, openBlobFile, type BlobLocation } from './blob-files';
import { getChunkPlaintextBytes, getPartBytes, locateChunk, type BlobLayout } from './blob-layout';

export interface StoredBlob extends BlobLocation {
  readonly layout: BlobLayout;
}

/** Reads and authenticates the chunks of one blob, across its parts. */
export class ChunkReader {
  readonly context: VaultContext;
  readonly blob: StoredBlob;
  /** Whether every file opened so far bypasses the page cache. */
  isCacheBypassed = true;
  private readonly shouldBypassCache: boolean;
  private readonly files = new Map<number, Promise<ReadableFile>>();
  private header: Uint8Array | undefined;
  private isClosed = false;

  constructor(context: VaultContext, blob: StoredBlob, shouldBypassCache = false) {
    this.context = context;
    this.blob = blob;
    this.shouldBypassCache = shouldBypassCache;
  }

  /** The stream is positioned at chunk 0. The caller zeroes it. */
  async openStream(): Promise<SecretStream> {
    this.header ??= await this.readExactly(0, 0, new Uint8Array(STREAM_HEADER_BYTES));
    return this.context.keys.openPullStream({ purpose: 'item', id: this.blob.blobId }, this.header);
  }

  /** Returns the filled start of `buffer`. */
  readCiphertext(chunkIndex: number, buffer: Uint8Array): Promise<Uint8Array> {
    const { partIndex, offset } = locateChunk(this.context.limits, chunkIndex);
    return this.readExactly(partIndex, offset, buffer.subarray(0, this.getChunkBytes(chunkIndex)));
  }

  readMac(chunkIndex: number): Promise<Uint8Array> {
    const { partIndex, offset } = locateChunk(this.context.limits, chunkIndex);
    const macOffset = offset + this.getChunkBytes(chunkIndex) - MAC_BYTES;
    return this.readExactly(partIndex, macOffset, new Uint8Array(MAC_BYTES));
  }

  /** Returns the filled start of `buffer`. */
  decryptChunk(
    stream: SecretStream,
    chunkIndex: number,
    ciphertext: Uint8Array,
    buffer: Uint8Array,
  ): Uint8Array {
    const plaintext = buffer.subarray(0, ciphertext.length - STREAM_OVERHEAD_BYTES);
    const expectedTag = chunkIndex === this.blob.layout.chunkCount - 1 ? TAG_FINAL : TAG_MESSAGE;
    if (stream.pullChunk(plaintext, ciphertext, null) !== expectedTag) {
      throw new VaultError(
        'blobDamaged',
        `chunk ${chunkIndex} of blob ${this.blob.blobId} is not authentic`,
      );
    }
    return plaintext;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.files.values()].map(async (file) => (await file).close()));
  }

  private getChunkBytes(chunkIndex: number): number {
    return (
      getChunkPlaintextBytes(this.context.limits, this.blob.layout, chunkIndex) +
      STREAM_OVERHEAD_BYTES
    );
  }

  private async readExactly(
    partIndex: number,
    offset: number,
    target: Uint8Array,
  ): Promise<Uint8Array> {
    const { blobId, layout } = this.blob;
    if (this.isClosed) throw new VaultError('locked', `reader of blob ${blobId} is closed`);
    if (!this.files.has(partIndex)) {
      const location = { ...this.blob, blobId: getPartId(this.context, blobId, partIndex) };
      const partBytes = getPartBytes(this.context.limits, layout, partIndex);
      this.files.set(
        partIndex,
        openBlobFile(this.context, location, partBytes, this.shouldBypassCache),
      );
    }
    const file = await this.files.get(partIndex)!;
    this.isCacheBypassed &&= file.isCacheBypassed;
    if ((await file.readRange(offset, target)) < target.length) {
      throw new VaultError('blobDamaged', `part ${partIndex} of blob ${blobId} is truncated`);
    }
    return target;
  }
}
