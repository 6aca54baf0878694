import { isStorageError } from '../../../ports/storage-error';
import { createDescriptor, type Descriptor } from '../format/blob/descriptor';
import { getPackEntryBytes, PACK_CAPACITY_BYTES } from '../format/blob/pack';
import { writeBlob } from '../format/blob/write-blob';
import type { Item } from '../model/entities';
import {
  createFolderPathResolver,
  getFolderPath,
  hasFolder,
  toFolderName,
} from '../model/folder-path';
import type { ItemPreview, ItemWriter, NewItem } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { isVaultError } from '../model/vault-error';
import {
  commitBlobs,
  findReplacedItem,
  toPackEntry,
  toStoredItem,
  type UncommittedBlob,
} from './commit-blobs';
import { createTombstone, deleteTombstonedBlob } from './delete-items';
import { createProgressHandler, verifyItem } from './read-items';
import { MAX_BATCH_COUNT } from './store-packs';

const MAX_BATCH_DELAY_MS = 5000;

type BatchEntry = UncommittedBlob & Required<Pick<NewItem, 'subfolderPath'>>;

export function describeNewItem(core: VaultCore, item: NewItem): Descriptor {
  const { metadata, folderId, subfolderPath = [] } = item;
  const parentPath = getFolderPath(core.store.index.folders, folderId);
  const replacedItem = core.store.getItem(item.replacedItemId ?? '');
  return createDescriptor(
    metadata,
    parentPath.concat(subfolderPath.map(toFolderName)),
    replacedItem && { itemId: replacedItem.id, blobId: replacedItem.blobId },
  );
}

/** Its commit deletes the previous blob, so a replacement that is not read back is discarded. */
async function verifyReplacement(
  core: VaultCore,
  blob: UncommittedBlob,
  signal: AbortSignal | undefined,
): Promise<void> {
  const item = toStoredItem(blob);
  try {
    await core.requestRecoveryOnFailure(() => verifyItem(core, item, { signal }));
  } catch (error) {
    // After an interruption, orphan cleanup authenticates the blob and completes the replacement.
    if (!isVaultError(error, 'blobDamaged') && !isStorageError(error, 'ioError')) throw error;
    const tombstone = createTombstone(core, item);
    await core.runWrite(async () => {
      await core.store.commitChanges([{ type: 'addTombstones', tombstones: [tombstone] }]);
      await deleteTombstonedBlob(core, tombstone);
    });
    throw error;
  }
}

export function createItemWriter(
  core: VaultCore,
  onCommit?: (items: readonly Item[]) => void,
): ItemWriter {
  const batch: BatchEntry[] = [];
  /** Keeps a directory's items together if the user renames or moves its folder meanwhile. */
  const folderIdsByPath = new Map<string, string | null>();
  let batchPackBytes = 0;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let lastCommit = Promise.resolve();
  let commitFailure: { error: unknown } | undefined;

  function commitWithFolders(entries: readonly BatchEntry[]): Promise<void> {
    const { folders } = core.store.index;
    const resolver = createFolderPathResolver(folders, () => core.createId());
    const blobs = entries.map(({ subfolderPath, ...blob }) => {
      if (findReplacedItem(core, blob)) return blob;
      const pathKey = JSON.stringify([blob.folderId, subfolderPath]);
      if (!hasFolder(folders, folderIdsByPath.get(pathKey))) {
        folderIdsByPath.set(pathKey, resolver.resolvePath(blob.folderId, subfolderPath));
      }
      return { ...blob, folderId: folderIdsByPath.get(pathKey) ?? null };
    });
    return commitBlobs(core, blobs, resolver.newFolders, onCommit);
  }

  async function commitBatch(
    blobs: readonly BatchEntry[],
    isOperationRunning: boolean,
  ): Promise<void> {
    try {
      await core.runWrite(() => commitWithFolders(blobs), { isOperationRunning });
    } catch (error) {
      core.requestRecovery();
      commitFailure ??= { error };
    } finally {
      blobs.forEach(({ blobId }) => core.allocator.releasePendingBlob(blobId));
    }
  }

  function flushBatch(isOperationRunning = true): void {
    clearTimeout(batchTimer);
    batchPackBytes = 0;
    if (batch.length > 0) lastCommit = commitBatch(batch.splice(0), isOperationRunning);
  }

  function appendToBatch(blob: BatchEntry): void {
    const entryBytes = getPackEntryBytes(toPackEntry(blob));
    if (batch.length === MAX_BATCH_COUNT || batchPackBytes + entryBytes > PACK_CAPACITY_BYTES) {
      flushBatch();
    }
    if (batch.length === 0) batchTimer = setTimeout(() => flushBatch(), MAX_BATCH_DELAY_MS);
    batch.push(blob);
    batchPackBytes += entryBytes;
  }

  async function addItem(item: NewItem, preview?: Promise<ItemPreview | null>): Promise<void> {
    if (commitFailure) throw commitFailure.error;
    core.throwIfCancelled(item.signal);
    const { id, folderId, subfolderPath = [], createEdits } = item;
    const allocation = await core.runWrite(() => core.allocator.allocatePendingBlob(id), {
      isOperationRunning: true,
    });
    try {
      const descriptor = describeNewItem(core, item);
      const handleProgress = createProgressHandler(core, item);
      const summary = await writeBlob(
        core.context,
        allocation,
        descriptor,
        { readBytes: (target) => core.waitForCaller(item.content.readBytes(target)) },
        handleProgress,
      );
      const itemPreview = (await core.waitForCaller(preview)) ?? null;
      const blob = { ...allocation, ...summary, folderId, createEdits, preview: itemPreview };
      if (descriptor.replaces) await verifyReplacement(core, blob, item.signal);
      appendToBatch({ ...blob, subfolderPath });
    } catch (error) {
      core.allocator.releasePendingBlob(id);
      if (isStorageError(error)) core.requestRecovery();
      throw error;
    }
  }

  return {
    addItem: (item, preview) => core.runTask(() => addItem(item, preview)),
    async finishWriting() {
      flushBatch(false);
      await lastCommit;
      if (commitFailure) throw commitFailure.error;
    },
  };
}
