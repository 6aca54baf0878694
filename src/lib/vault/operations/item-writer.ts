import { isStorageError } from '../../../ports/storage-error';
import { createDescriptor, type Descriptor } from '../format/blob/descriptor';
import { getPackEntryBytes, PACK_CAPACITY_BYTES } from '../format/blob/pack';
import { writeBlob } from '../format/blob/write-blob';
import type { Item } from '../model/entities';
import { getFolderPath } from '../model/folder-path';
import type { AllocatedBlob } from '../runtime/blob-allocator';
import type { ItemPreview, ItemWriter, NewItem } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { isVaultError } from '../model/vault-error';
import { commitBlobs, toPackEntry, toStoredItem, type UncommittedBlob } from './commit-blobs';
import { createTombstone, deleteTombstonedBlob } from './delete-items';
import { createProgressHandler, verifyItem } from './read-items';
import { MAX_BATCH_COUNT } from './store-packs';

const MAX_BATCH_DELAY_MS = 5000;

export function describeNewItem(core: VaultCore, item: NewItem): Descriptor {
  const replacedItem = core.store.getItem(item.replacedItemId ?? '');
  const { folders, properties } = core.store.index;
  return createDescriptor(item.metadata, getFolderPath(folders, item.folderId), {
    replaces: replacedItem && { itemId: replacedItem.id, blobId: replacedItem.blobId },
    deletedInLineageId: item.isDeleted ? properties.lineageId : undefined,
  });
}

/** Call within `runWrite`. */
async function allocateBlob(core: VaultCore, { id, isDeleted }: NewItem): Promise<AllocatedBlob> {
  if (isDeleted && !core.store.index.properties.lineageId) {
    const patch = { lineageId: core.createId() };
    await core.store.commitChanges([{ type: 'updateProperties', patch }]);
  }
  return core.allocator.allocatePendingBlob(id);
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
  const batch: UncommittedBlob[] = [];
  let batchPackBytes = 0;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let lastCommit = Promise.resolve();
  let commitFailure: { error: unknown } | undefined;

  async function commitBatch(
    blobs: readonly UncommittedBlob[],
    isOperationRunning: boolean,
  ): Promise<void> {
    try {
      await core.runWrite(() => commitBlobs(core, blobs, [], onCommit), { isOperationRunning });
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

  function appendToBatch(blob: UncommittedBlob): void {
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
    const { id, folderId, patch, createEdits } = item;
    const allocation = await core.runWrite(() => allocateBlob(core, item), {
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
      const blob = {
        ...allocation,
        ...summary,
        folderId,
        patch,
        createEdits,
        preview: itemPreview,
      };
      if (descriptor.replaces) await verifyReplacement(core, blob, item.signal);
      appendToBatch(blob);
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
