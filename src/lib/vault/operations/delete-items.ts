import { deleteBlobFiles, getPartIds } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import { formatUtcDateTime } from '../model/date-time';
import type { StoredItem, Tombstone } from '../model/entities';
import type { VaultCore } from '../runtime/vault-core';
import { MAX_BATCH_COUNT, rewriteStalePacks, syncBlobDirectories } from './store-packs';

export function createTombstone(core: VaultCore, item: StoredItem): Tombstone {
  return {
    blobId: item.blobId,
    directoryIndex: item.blobDirectoryIndex,
    partCount: getBlobLayout(core.context.limits, item).partCount,
    deletedAt: formatUtcDateTime(new Date()),
  };
}

/** Both slots must hold `tombstone`. Returns false only if no file existed. */
export function deleteTombstonedBlob(core: VaultCore, tombstone: Tombstone): Promise<boolean> {
  if (core.areFilesRetained()) return Promise.resolve(true);
  return deleteBlobFiles(
    core.context,
    core.getDirectoryPath(tombstone.directoryIndex),
    getPartIds(core.context, tombstone.blobId, tombstone.partCount),
  );
}

/** Call within `runWrite`. `signal` stops further items, not the removal of their traces. */
export async function deleteItemsPermanently(
  core: VaultCore,
  itemIds: readonly string[],
  signal?: AbortSignal,
): Promise<void> {
  const items = [...new Set(itemIds)].flatMap((id) => core.store.getItem(id) ?? []);
  await core.requestRecoveryOnFailure(async () => {
    for (let start = 0; start < items.length && !signal?.aborted; start += MAX_BATCH_COUNT) {
      const batch = items.slice(start, start + MAX_BATCH_COUNT);
      const tombstones = batch.map((item) => createTombstone(core, item));
      await core.store.commitChanges([
        { type: 'removeItems', ids: batch.map((item) => item.id) },
        { type: 'addTombstones', tombstones },
      ]);
      for (const tombstone of tombstones) {
        core.throwIfCancelled();
        await deleteTombstonedBlob(core, tombstone);
      }
      await syncBlobDirectories(
        core,
        null,
        tombstones.map((tombstone) => tombstone.directoryIndex),
      );
    }
    await rewriteStalePacks(core);
  });
  if (core.store.isCompactionDue(false)) await core.store.compactSlots();
  if (signal?.aborted) core.throwIfCancelled(signal);
}
