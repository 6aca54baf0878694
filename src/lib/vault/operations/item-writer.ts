import { isStorageError } from '../../../ports/storage-error';
import { createDescriptor } from '../blob/descriptor';
import { getPackEntryBytes, PACK_CAPACITY_BYTES } from '../blob/pack';
import { writeBlob } from '../blob/write-blob';
import type { Item } from '../entities';
import { getFolderPath } from '../folder-path';
import type { ItemPreview, ItemWriter, NewItem } from '../vault';
import type { AllocatedBlob, VaultCore } from '../vault-core';
import { VaultError } from '../vault-error';
import { commitBlobs, toPackEntry, type UncommittedBlob } from './commit-blobs';
import { createProgressHandler } from './read-items';
import { MAX_BATCH_COUNT } from './store-packs';

const MAX_BATCH_DELAY_MS = 5000;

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
      await core.runWrite(() => commitBlobs(core, blobs), { isOperationRunning });
      onCommit?.(blobs.flatMap(({ blobId }) => core.store.getItem(blobId) ?? []));
    } catch (error) {
      core.isRecoveryDue = true;
      commitFailure ??= { error };
    } finally {
      blobs.forEach(({ blobId }) => core.pendingBlobIds.delete(blobId));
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

  async function allocateItem(id: string): Promise<AllocatedBlob> {
    if (core.store.getItem(id) || core.pendingBlobIds.has(id)) {
      throw new VaultError('invalidChange', `item id ${id} is in use`);
    }
    const allocation = await core.allocateBlob(id);
    core.pendingBlobIds.add(id);
    return allocation;
  }

  async function addItem(item: NewItem, preview?: Promise<ItemPreview | null>): Promise<void> {
    if (commitFailure) throw commitFailure.error;
    core.throwIfCancelled(item.signal);
    const { id, folderId } = item;
    const allocation = await core.runWrite(() => allocateItem(id), { isOperationRunning: true });
    try {
      const descriptor = createDescriptor(
        item.metadata,
        getFolderPath(core.store.index.folders, folderId),
      );
      const handleProgress = createProgressHandler(core, item);
      const summary = await writeBlob(
        core.context,
        allocation,
        descriptor,
        { readBytes: (target) => core.waitForCaller(item.content.readBytes(target)) },
        handleProgress,
      );
      const itemPreview = (await core.waitForCaller(preview)) ?? null;
      appendToBatch({ ...allocation, ...summary, folderId, preview: itemPreview });
    } catch (error) {
      core.pendingBlobIds.delete(id);
      if (isStorageError(error)) core.isRecoveryDue = true;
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
