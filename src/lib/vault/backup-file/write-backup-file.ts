import type { SodiumApi } from '../../../ports/sodium-api';
import { streamStoredFile } from '../backup/copy-files';
import type { StoredFile } from '../backup/stored-files';
import type { BlobLocation } from '../format/blob/blob-files';
import { VAULT_DIRECTORY } from '../runtime/locate-vault';
import type { VaultContext } from '../format/vault-context';
import { getBlobPath } from '../format/vault-files';
import { encodeEntryTable, ENTRY_TABLE_FILE, MIN_TABLE_ENTRY_COUNT } from './entry-table';
import type { PartWriter } from './part-writer';
import {
  encodeEntryHeader,
  getEntryBytes,
  TAR_BLOCK_BYTES,
  TAR_END_BYTES,
  type LocatedEntry,
} from './tar-blocks';

/** Holds only ciphertext and ids, so it may outlive a lock. */
export interface PlannedEntry extends LocatedEntry {
  readonly content: Uint8Array | BlobLocation;
  /** After the padding and, for the last entry, the end-of-archive marker. */
  readonly endOffset: number;
}

/** The header and the index go first, so that a truncated file still opens and names its losses. */
export function planEntries(
  sodium: SodiumApi,
  metadataFiles: ReadonlyMap<string, Uint8Array>,
  blobFiles: readonly StoredFile[],
): PlannedEntry[] {
  const blobEntries = blobFiles.map(({ directoryPath, blobId, sizeBytes }) => ({
    name: `${VAULT_DIRECTORY}/${getBlobPath(directoryPath, blobId, 'bin')}`,
    sizeBytes,
    content: { directoryPath, blobId },
  }));
  const memoryFiles = new Map(metadataFiles);
  if (blobEntries.length >= MIN_TABLE_ENTRY_COUNT)
    memoryFiles.set(ENTRY_TABLE_FILE, encodeEntryTable(sodium, blobEntries));
  const memoryEntries = Array.from(memoryFiles, ([path, content]) => ({
    name: `${VAULT_DIRECTORY}/${path}`,
    sizeBytes: content.length,
    content,
  }));

  let endOffset = 0;
  return [...memoryEntries, ...blobEntries].map((entry, entryIndex, entries) => {
    const headerOffset = endOffset;
    endOffset += getEntryBytes(entry) + (entryIndex === entries.length - 1 ? TAR_END_BYTES : 0);
    return { ...entry, headerOffset, endOffset };
  });
}

/**
 * Appends the bytes of `entry` that `writer` does not have yet. What the source cannot read is
 * written as zeros, which verification then reports. `onProgress` throws to cancel.
 */
export async function writeEntry(
  source: VaultContext,
  writer: PartWriter,
  entry: PlannedEntry,
  mtime: Date,
  onProgress: (byteCount: number) => void,
): Promise<void> {
  const { content, sizeBytes, headerOffset, endOffset } = entry;
  const getWrittenBytes = (): number => writer.sizeBytes - headerOffset - TAR_BLOCK_BYTES;
  async function appendContent(bytes: Uint8Array): Promise<void> {
    onProgress(bytes.length);
    await writer.appendBytes(bytes.subarray(0, sizeBytes - getWrittenBytes()));
  }

  if (writer.sizeBytes === headerOffset)
    await writer.appendBytes(await encodeEntryHeader(entry, mtime));
  if (getWrittenBytes() < sizeBytes) {
    if ('blobId' in content)
      await streamStoredFile(source, { ...content, sizeBytes }, getWrittenBytes(), appendContent);
    else {
      while (getWrittenBytes() < sizeBytes) {
        await appendContent(
          content.subarray(getWrittenBytes()).subarray(0, source.limits.chunkBytes),
        );
      }
    }
  }
  while (writer.sizeBytes < endOffset) {
    onProgress(0);
    await writer.appendBytes(
      new Uint8Array(Math.min(source.limits.chunkBytes, endOffset - writer.sizeBytes)),
    );
  }
}
