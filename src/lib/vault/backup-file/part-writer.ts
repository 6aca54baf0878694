import { isStorageError } from '../../../ports/storage-error';
import type { VaultStorage, WritableFile } from '../../../ports/vault-storage';
import { runAndClose } from '../../byte-io';
import { renameFileDurably, syncClosedFile } from '../../durable-rename';
import { createErrorRecorder } from '../../error-log';
import { getTotalBytes } from '../../numbers';
import { getPartName, parsePartName, PARTIAL_SUFFIX } from './part-names';

const FAT32_MAX_FILE_BYTES = 2 ** 32 - 1;

/** Windows reports FAT32's limit as a full drive, and a document provider may as an I/O error. */
function isSizeLimitError(error: unknown, startOffset: number, endOffset: number): boolean {
  const isAtFat32Limit = startOffset <= FAT32_MAX_FILE_BYTES && endOffset > FAT32_MAX_FILE_BYTES;
  return (
    isStorageError(error, 'fileTooLarge') ||
    (isAtFat32Limit && isStorageError(error, 'driveFull', 'ioError'))
  );
}

/**
 * Appends to one file or, once the file system refuses its size, to numbered parts. All parts but
 * the last have the same size, so that the others keep their offsets if one is lost.
 */
export class PartWriter {
  readonly fileName: string;
  /** Total of all parts. */
  sizeBytes = 0;
  private readonly storage: VaultStorage;
  private readonly parts: { name: string; sizeBytes: number }[] = [];
  private maxPartBytes = Infinity;
  private file: WritableFile | null = null;
  private readonly syncIntervalBytes: number;
  private unsyncedBytes = 0;

  /** At most the last `syncIntervalBytes` are unsynced at any time. */
  constructor(storage: VaultStorage, fileName: string, syncIntervalBytes: number) {
    this.syncIntervalBytes = syncIntervalBytes;
    this.storage = storage;
    this.fileName = fileName;
  }

  /**
   * Continues the parts that another writer left, without the bytes that it may not have synced.
   * Returns false if they are not consecutive. Writes nothing.
   */
  resumeParts(files: readonly { name: string; sizeBytes: number }[]): boolean {
    const getPartIndex = ({ name }: { name: string }): number => parsePartName(name).partIndex;
    const parts = files
      .map(({ name, sizeBytes }) => ({ name, sizeBytes }))
      .sort((left, right) => getPartIndex(left) - getPartIndex(right));
    const lastPart = parts[parts.length - 1]!;
    const partBytes = parts[0]!.sizeBytes;
    const isConsecutive = parts.every(
      (part, partIndex) =>
        getPartIndex(part) === partIndex &&
        (part === lastPart ? part.sizeBytes <= partBytes : part.sizeBytes === partBytes),
    );
    if (!isConsecutive) return false;
    if (parts.length > 1) this.maxPartBytes = partBytes;
    if (lastPart.name.endsWith(PARTIAL_SUFFIX))
      lastPart.sizeBytes = Math.max(0, lastPart.sizeBytes - this.syncIntervalBytes);
    this.parts.push(...parts);
    this.sizeBytes = getTotalBytes(parts);
    return true;
  }

  async appendBytes(bytes: Uint8Array): Promise<void> {
    for (let remaining = bytes; remaining.length > 0;) {
      let part = this.parts[this.parts.length - 1];
      if (!part || part.sizeBytes === this.maxPartBytes) {
        await this.closePart();
        part = {
          name: getPartName(this.fileName, this.parts.length) + PARTIAL_SUFFIX,
          sizeBytes: 0,
        };
        this.file = await this.storage.writeTempFile(part.name);
        this.parts.push(part);
      }
      this.file ??= await this.storage.openFile(part.name);
      const offset = part.sizeBytes;
      const range = remaining.subarray(0, this.maxPartBytes - offset);
      this.unsyncedBytes += range.length;
      if (this.unsyncedBytes > this.syncIntervalBytes) {
        await this.file.syncFile();
        this.unsyncedBytes = range.length;
      }
      try {
        await this.file.writeRange(offset, range);
      } catch (error) {
        if (
          offset === 0 ||
          this.parts.length > 1 ||
          !isSizeLimitError(error, offset, offset + range.length)
        )
          throw error;
        await this.file.truncateFile(offset);
        this.maxPartBytes = offset;
        continue;
      }
      part.sizeBytes += range.length;
      this.sizeBytes += range.length;
      remaining = remaining.subarray(range.length);
    }
  }

  /** Syncs and closes the current part. A later `appendBytes` opens it again. */
  async closePart(): Promise<void> {
    const { file } = this;
    this.file = null;
    if (file) await runAndClose(file, () => file.syncFile());
  }

  /** Whether the parts are still as `closePart` left them. */
  async canResume(): Promise<boolean> {
    const entries = await this.storage.listFiles('');
    return this.parts.every((part) =>
      entries.some(({ name, sizeBytes }) => name === part.name && sizeBytes === part.sizeBytes),
    );
  }

  /** Gives the parts their final names, the first part last, and returns the names. Idempotent. */
  async publishParts(): Promise<string[]> {
    await this.closePart();
    for (const [partIndex, part] of [...this.parts.entries()].reverse()) {
      const name = this.parts.length === 1 ? this.fileName : getPartName(this.fileName, partIndex);
      if (part.name === name) await syncClosedFile(this.storage, name);
      else await renameFileDurably(this.storage, part.name, name, () => (part.name = name));
    }
    await this.storage.syncDirectory('');
    return this.parts.map((part) => part.name);
  }

  /** Deletes an unpublished file as far as the drive allows. Never rejects with a `StorageError`. */
  async discardParts(): Promise<void> {
    await this.file?.close();
    if (!this.parts[0]?.name.endsWith(PARTIAL_SUFFIX)) return;
    for (const { name } of this.parts)
      await this.storage.deleteFile(name).catch(createErrorRecorder('deleteBackupPart'));
  }
}
