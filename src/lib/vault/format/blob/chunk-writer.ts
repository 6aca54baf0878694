import {
  STREAM_HEADER_BYTES,
  STREAM_OVERHEAD_BYTES,
  TAG_FINAL,
  TAG_MESSAGE,
} from '../../../../ports/sodium-api';
import { createErrorRecorder } from '../../../error-log';
import type { WritableFile } from '../../../../ports/vault-storage';
import { concatBytes } from '../bytes';
import type { SecretStream } from '../crypto/secret-stream';
import type { VaultContext } from '../vault-context';
import { getBlobPath, ignoreStorageError } from '../vault-files';
import { getPartId, publishBlobFiles, type BlobLocation } from './blob-files';
import { locateChunk } from './blob-layout';

/** Encrypts chunks into a blob's `.tmp` files. Each write overlaps the caller's next chunk. */
export class ChunkWriter {
  private readonly context: VaultContext;
  private readonly location: BlobLocation;
  private readonly buffers: readonly Uint8Array[];
  private readonly header = new Uint8Array(STREAM_HEADER_BYTES);
  private readonly stream: SecretStream;
  private readonly nonces: Uint8Array[] = [];
  private readonly tempFileIds: string[] = [];
  private file: WritableFile | undefined;
  private pendingWrite = Promise.resolve();

  constructor(context: VaultContext, location: BlobLocation, buffers: readonly Uint8Array[]) {
    this.context = context;
    this.location = location;
    this.buffers = buffers;
    this.stream = context.keys.openPushStream(
      { purpose: 'item', id: location.blobId },
      this.header,
    );
  }

  async writeChunk(plaintext: Uint8Array, isFinal: boolean): Promise<void> {
    const chunkIndex = this.nonces.push(this.stream.getNextChunkNonce()) - 1;
    const headerBytes = chunkIndex === 0 ? STREAM_HEADER_BYTES : 0;
    const bytes = this.buffers[chunkIndex % 2]!.subarray(
      0,
      headerBytes + plaintext.length + STREAM_OVERHEAD_BYTES,
    );
    bytes.set(this.header.subarray(0, headerBytes));
    const tag = isFinal ? TAG_FINAL : TAG_MESSAGE;
    this.stream.pushChunk(bytes.subarray(headerBytes), plaintext, null, tag);

    await this.pendingWrite;
    const { partIndex, offset } = locateChunk(this.context.limits, chunkIndex);
    this.pendingWrite = this.writeToPart(partIndex, offset - headerBytes, bytes);
    // The next call awaits the write; until then its failure must not count as unhandled.
    this.pendingWrite.catch(createErrorRecorder('writeChunk'));
  }

  /**
   * Syncs the files and renames them in order, because a `.bin` continuation part without its first
   * part could not be recognized. Returns the seek table, if any.
   */
  async publishFiles(): Promise<Uint8Array | null> {
    await this.pendingWrite;
    // A file that stays open needs no second open for the sync after its rename.
    const openFile = this.file?.isRenamable ? { syncFile: () => this.syncPart() } : undefined;
    await (openFile ? this.syncPart() : this.finishPart());
    await this.context.readPriority.waitForReads();
    // A failed rename may still have happened, so from here on orphan cleanup owns the files.
    const fileIds = this.tempFileIds.splice(0);
    await publishBlobFiles(this.context, this.location.directoryPath, fileIds, openFile);
    return this.nonces.length > 1 ? concatBytes(this.nonces) : null;
  }

  /** Deletes the files unless they were published. */
  async close(): Promise<void> {
    this.stream.zeroState();
    await Promise.allSettled([this.pendingWrite]);
    await this.file?.close();
    for (const fileId of this.tempFileIds.reverse()) {
      const path = getBlobPath(this.location.directoryPath, fileId, 'tmp');
      await ignoreStorageError(this.context.storage.deleteFile(path));
    }
  }

  private async writeToPart(partIndex: number, offset: number, bytes: Uint8Array): Promise<void> {
    if (!this.file || partIndex === this.tempFileIds.length) {
      await this.finishPart();
      const fileId = getPartId(this.context, this.location.blobId, partIndex);
      const path = getBlobPath(this.location.directoryPath, fileId, 'tmp');
      await this.context.readPriority.waitForReads();
      this.file = await this.context.storage.writeTempFile(path);
      this.tempFileIds.push(fileId);
    }
    const { file } = this;
    await this.context.readPriority.runWrite(() => file.writeRange(offset, bytes));
  }

  private async syncPart(): Promise<void> {
    const { file } = this;
    if (file) await this.context.readPriority.runWrite(() => file.syncFile());
  }

  private async finishPart(): Promise<void> {
    await this.syncPart();
    await this.file?.close();
    this.file = undefined;
  }
}
