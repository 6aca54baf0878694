import type { RandomAccessReader } from '../../../ports/byte-io';
import { readByteRange, runAndClose } from '../../byte-io';
import { groupBy } from '../../group-by';
import { ChunkReader } from '../format/blob/chunk-reader';
import { decodeDescriptor, type Descriptor } from '../format/blob/descriptor';
import { readPackField, type PackField } from '../format/blob/pack';
import { createSeekableBlob } from '../format/blob/seekable-blob';
import { hashBlob, streamBlob } from '../format/blob/stream-blob';
import { LENGTH_PREFIX_BYTES } from '../format/bytes';
import type { Item, StoredItem } from '../model/entities';
import type { TransferOptions } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { isVaultError, VaultError } from '../model/vault-error';
import { ignoreStorageError } from '../format/vault-files';

/** The result reports progress, and throws once the transfer is cancelled or the vault closed. */
export function createProgressHandler(
  core: VaultCore,
  { signal, onProgress }: TransferOptions = {},
): (byteCount: number) => void {
  return (byteCount) => {
    core.throwIfCancelled(signal);
    if (byteCount > 0) onProgress?.(byteCount);
  };
}

export async function streamItem(
  core: VaultCore,
  item: Item,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
  options?: TransferOptions,
): Promise<void> {
  const handleProgress = createProgressHandler(core, options);
  let passedBytes = 0;
  async function streamFiles(prefersTemporary: boolean): Promise<void> {
    let offset = 0;
    const reader = new ChunkReader(core.context, { ...core.getStoredBlob(item), prefersTemporary });
    await runAndClose(reader, () =>
      streamBlob(reader, item, async (chunk) => {
        const content = chunk.subarray(passedBytes - offset);
        offset += chunk.length;
        passedBytes += content.length;
        handleProgress(content.length);
        if (content.length > 0) await core.waitForCaller(onChunk(content));
      }),
    );
  }
  await streamFiles(false).catch((error: unknown) => {
    if (!isVaultError(error, 'blobDamaged')) throw error;
    return streamFiles(true);
  });
}

export async function readItem(
  core: VaultCore,
  item: Item,
  options?: TransferOptions,
): Promise<Uint8Array> {
  const content = new Uint8Array(item.sizeBytes);
  let offset = 0;
  const appendChunk = (chunk: Uint8Array): void => {
    content.set(chunk, offset);
    offset += chunk.length;
  };
  await streamItem(core, item, appendChunk, options);
  return content;
}

export async function readDescriptor(core: VaultCore, item: Item): Promise<Descriptor> {
  const reader = createSeekableBlob(new ChunkReader(core.context, core.getStoredBlob(item)), {
    contentOffset: LENGTH_PREFIX_BYTES,
    sizeBytes: item.contentOffset - LENGTH_PREFIX_BYTES,
  });
  const json = await runAndClose(reader, () => readByteRange(reader, 0, reader.sizeBytes));
  return decodeDescriptor(core.context.sodium, json);
}

export function verifyItem(
  core: VaultCore,
  item: StoredItem,
  options?: TransferOptions,
): Promise<{ isCacheBypassed: boolean }> {
  return runAndClose(
    new ChunkReader(core.context, core.getStoredBlob(item), true),
    async (reader) => {
      const { contentHash } = await hashBlob(reader, item, createProgressHandler(core, options));
      if (contentHash !== item.contentHash) {
        throw new VaultError('blobDamaged', `blob ${item.blobId} does not match its contentHash`);
      }
      return { isCacheBypassed: reader.isCacheBypassed };
    },
  );
}

/** Null where the field is absent, damaged or unreadable. */
export async function readPackFields(
  core: VaultCore,
  items: readonly Item[],
  field: PackField,
): Promise<(Uint8Array | null)[]> {
  const getCurrentItem = (item: Item): Item => core.store.getItem(item.id) ?? item;
  const results = new Map<string, Uint8Array | null>();
  for (let remaining = items.map(getCurrentItem); remaining.length > 0;) {
    for (const [blobId, packItems] of groupBy(remaining, (item) => item.thumbBlobId)) {
      if (blobId === null) continue;
      core.throwIfCancelled();
      const directoryPath = core.getDirectoryPath(packItems[0]!.packDirectoryIndex);
      const read = readPackField(core.context, { directoryPath, blobId }, packItems, field);
      const values = await ignoreStorageError(read, 'ioError');
      packItems.forEach((item, index) => results.set(item.id, values?.[index] ?? null));
    }
    // A pack may have been rewritten under a new id during the read.
    remaining = remaining
      .filter(
        (item) => !results.get(item.id) && getCurrentItem(item).thumbBlobId !== item.thumbBlobId,
      )
      .map(getCurrentItem);
  }
  return items.map((item) => results.get(item.id) ?? null);
}

export async function openItem(core: VaultCore, item: Item): Promise<RandomAccessReader> {
  const chunkReader = new ChunkReader(core.context, core.getStoredBlob(item));
  const blob = createSeekableBlob(chunkReader, item, async () => {
    const [seekTable = null] = await readPackFields(core, [item], 'seekTable');
    return seekTable;
  });
  try {
    // Reports a missing blob now, instead of as an error inside a player.
    (await chunkReader.openStream()).zeroState();
  } catch (error) {
    await blob.close();
    throw error;
  }
  const untrackReader = core.trackReader(blob);
  return {
    sizeBytes: blob.sizeBytes,
    readRange: (offset, target) => core.runTask(() => blob.readRange(offset, target)),
    close() {
      untrackReader();
      return blob.close();
    },
  };
}
