import { groupBy } from '../../group-by';
import { filterInSteps } from '../../steps';
import { getPartIds } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import { runStepsWithReads } from '../format/drive-steps';
import type { Item } from '../model/entities';
import type { VaultCore } from '../runtime/vault-core';
import { ignoreStorageError, isOverflowDirectory } from '../format/vault-files';
import {
  groupUnknownFiles,
  listBlobFiles,
  type BlobListing,
  type ListedBlob,
} from './blob-listing';

/** One blob directory, compared with the index. */
export interface DirectoryScan {
  readonly directoryIndex: number;
  readonly directoryPath: string;
  readonly entryCount: number;
  readonly listing: BlobListing;
  /** The latest `addedAt` of the directory's items. */
  readonly lastAddedAt: string;
  /** Referenced files whose rename was undone by a crash. */
  readonly unpublishedFileIds: readonly string[];
  /** Blobs that are neither referenced, tombstoned nor being written. */
  readonly orphans: readonly ListedBlob[];
  /** Overflow directories that the index does not know. */
  readonly unknownDirectoryIds: readonly string[];
}

/** Returns a scanner for the current index. Use it within one task of the writer queue. */
export async function createDirectoryScanner(
  core: VaultCore,
  { firstDirectoryIndex = 0, shouldProbeKnownFiles = false },
): Promise<(directoryIndex: number) => Promise<DirectoryScan>> {
  const { context } = core;
  const { items, stalePacks, tombstones, properties } = core.store.index;
  const relevantItems = await runStepsWithReads(
    context.storage,
    filterInSteps(
      items,
      (item) =>
        item.blobDirectoryIndex >= firstDirectoryIndex ||
        item.packDirectoryIndex >= firstDirectoryIndex,
    ),
  );
  const itemsByDirectory = groupBy(relevantItems, (item) => item.blobDirectoryIndex);
  const packIds = new Set(relevantItems.map((item) => item.thumbBlobId ?? ''));
  stalePacks.forEach((pack) => packIds.add(pack.blobId));
  const tombstonedIds = tombstones.flatMap(({ blobId, partCount }) =>
    getPartIds(context, blobId, partCount),
  );

  const retainedIds = new Set(properties.retainedBlobIds);

  // Padding never doubles a blob, so nearly every item is spared the layout calculation.
  const singlePartBytes = (context.limits.partChunkCount * context.limits.chunkBytes) / 2;
  const getFileIds = (item: Item): string | string[] =>
    item.contentOffset + item.sizeBytes < singlePartBytes
      ? item.blobId
      : getPartIds(context, item.blobId, getBlobLayout(context.limits, item).partCount);

  return async (directoryIndex) => {
    const directoryPath = core.getDirectoryPath(directoryIndex);
    // A blob that is pending now may fail during the listing, and then deletes its own files.
    const pendingBlobIds = new Set(core.allocator.getPendingBlobIds());
    const entries = await ignoreStorageError(context.storage.listFiles(directoryPath), 'notFound');
    const directoryItems = itemsByDirectory.get(directoryIndex) ?? [];
    const referencedIds = directoryItems.flatMap(getFileIds).concat([...packIds]);
    const knownIds = new Set(referencedIds.concat(tombstonedIds));
    const unprobedIds = shouldProbeKnownFiles ? undefined : knownIds;
    const listing = await listBlobFiles(context.storage, directoryPath, entries ?? [], unprobedIds);
    return {
      directoryIndex,
      directoryPath,
      entryCount: entries?.length ?? 0,
      listing,
      lastAddedAt: directoryItems.reduce(
        (latest, { addedAt }) => (addedAt > latest ? addedAt : latest),
        '1970-01-01T00:00:00Z',
      ),
      unpublishedFileIds: referencedIds.filter((id) => listing.get(id)?.isTemporary),
      orphans: groupUnknownFiles(context, directoryPath, listing, knownIds)
        .filter(({ blobId }) => !pendingBlobIds.has(blobId) && !core.store.getItem(blobId))
        // A torn rename before the commit leaves an empty file.
        .map((blob) =>
          blob.hasEmptyFile && !retainedIds.has(blob.blobId)
            ? { ...blob, isUnfinished: true }
            : blob,
        ),
      unknownDirectoryIds: (directoryIndex === 0 && entries ? entries : [])
        .filter(isOverflowDirectory)
        .map((entry) => entry.name)
        .filter((id) => !properties.overflowDirectoryIds.includes(id)),
    };
  };
}
