import { groupBy } from '../../group-by';
import { sliceIntoBatches } from '../../slice-into-batches';
import { getPartIds } from '../format/blob/blob-files';
import { formatUtcDateTime } from '../model/date-time';
import type { Tombstone } from '../model/entities';
import { deleteTombstonedBlob } from '../operations/delete-items';
import { MAX_BATCH_COUNT } from '../operations/store-packs';
import type { VaultContext } from '../format/vault-context';
import type { VaultCore } from '../runtime/vault-core';
import { isPastWriteBack } from '../format/vault-environment';
import { getBlobPath, ignoreStorageError, readFileSize } from '../format/vault-files';
import { listBlobFiles } from './blob-listing';
import type { DirectoryScan } from './scan-directories';

/** Above this count, listing a full directory is faster than probing each file. */
const MAX_PROBED_COUNT = 64;

async function areFilesAbsent(
  { storage }: VaultContext,
  directoryPath: string,
  fileIds: readonly string[],
): Promise<boolean> {
  for (const fileId of fileIds) {
    for (const extension of ['bin', 'tmp'] as const) {
      const path = getBlobPath(directoryPath, fileId, extension);
      if ((await ignoreStorageError(readFileSize(storage, path), 'notFound')) !== null)
        return false;
    }
  }
  return true;
}

/** Renews `deletedAt` first, so that a tombstone cannot expire while a crash can undo its deletion. */
async function completeDeletions(core: VaultCore, tombstones: readonly Tombstone[]): Promise<void> {
  for (const batch of sliceIntoBatches(tombstones, MAX_BATCH_COUNT)) {
    const deletedAt = formatUtcDateTime(new Date());
    const renewal = core.store.commitChanges([
      { type: 'removeTombstones', blobIds: batch.map(({ blobId }) => blobId) },
      {
        type: 'addTombstones',
        tombstones: batch.map((tombstone) => ({ ...tombstone, deletedAt })),
      },
    ]);
    await ignoreStorageError(renewal, 'driveFull');
    for (const tombstone of batch) {
      core.throwIfCancelled();
      // A file that cannot be deleted keeps its tombstone, and must not block other writes.
      await ignoreStorageError(deleteTombstonedBlob(core, tombstone), 'ioError');
    }
  }
}

/** Deletes tombstoned blobs that still exist. Returns the blob ids whose tombstones may go. */
export async function processTombstones(
  core: VaultCore,
  scans: readonly DirectoryScan[],
): Promise<string[]> {
  const { context } = core;
  const expiredBlobIds: string[] = [];
  const groups = groupBy(core.store.index.tombstones, (tombstone) => tombstone.directoryIndex);
  for (const [directoryIndex, tombstones] of groups) {
    const directoryPath = core.getDirectoryPath(directoryIndex);
    let listing = scans.find((scan) => scan.directoryIndex === directoryIndex)?.listing;
    if (!listing && tombstones.length > MAX_PROBED_COUNT) {
      listing =
        (await ignoreStorageError(listBlobFiles(context.storage, directoryPath), 'ioError')) ??
        undefined;
    }
    const unfinishedTombstones: Tombstone[] = [];
    for (const tombstone of tombstones) {
      core.throwIfCancelled();
      const fileIds = getPartIds(context, tombstone.blobId, tombstone.partCount);
      const isAbsent = listing
        ? !fileIds.some((id) => listing.has(id))
        : await ignoreStorageError(areFilesAbsent(context, directoryPath, fileIds), 'ioError');
      if (!isAbsent) unfinishedTombstones.push(tombstone);
      else if (isPastWriteBack(context.limits, tombstone.deletedAt)) {
        expiredBlobIds.push(tombstone.blobId);
      }
    }
    await completeDeletions(core, unfinishedTombstones);
    await ignoreStorageError(context.storage.syncDirectory(directoryPath), 'notFound', 'ioError');
  }
  return expiredBlobIds;
}
