import { sliceIntoBatches } from '../../slice-into-batches';
import { deleteBlobFiles, getPartIds } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import { formatUtcDateTime } from '../model/date-time';
import type { Item, StoredItem, Tombstone } from '../model/entities';
import type { IndexChange } from '../model/index-change';
import { includeMotionVideos, isMotionVideo } from '../model/motion-video';
import type { DeletionOptions } from '../runtime/vault';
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

/** Makes a still of each live photo that loses only its video. */
function createUnlinkChanges({ store }: VaultCore, removedItems: readonly Item[]): IndexChange[] {
  const ids = removedItems
    .filter((item) => isMotionVideo(item, store))
    .map(({ derivedFromId }) => derivedFromId!)
    .filter((photoId) => !removedItems.some(({ id }) => id === photoId));
  return ids.length > 0 ? [{ type: 'updateItems', ids, patch: { motionVideoId: null } }] : [];
}

/** Call within `runWrite`. `signal` stops further items, not the removal of their traces. */
export async function deleteItemsPermanently(
  core: VaultCore,
  itemIds: readonly string[],
  signal?: AbortSignal,
  { keepsMotionVideos = false }: DeletionOptions = {},
): Promise<void> {
  const listedItems = [...new Set(itemIds)].flatMap((id) => core.store.getItem(id) ?? []);
  // A video follows its photo, so an interruption between the two leaves it visible.
  const items = keepsMotionVideos ? listedItems : includeMotionVideos(listedItems, core.store);
  await core.requestRecoveryOnFailure(async () => {
    for (const batch of sliceIntoBatches(items, MAX_BATCH_COUNT)) {
      if (signal?.aborted) break;
      const tombstones = batch.map((item) => createTombstone(core, item));
      await core.store.commitChanges([
        ...createUnlinkChanges(core, batch),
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
