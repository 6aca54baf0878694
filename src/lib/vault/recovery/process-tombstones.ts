import { groupBy } from '../../group-by';
import { getPartIds } from '../blob/blob-files';
import { deleteTombstonedBlob } from '../operations/delete-items';
import type { VaultCore } from '../vault-core';
import { isPastWriteBack } from '../vault-environment';
import { ignoreStorageError, listOptionalDirectory } from '../vault-files';
import { createBlobListing } from './blob-listing';
import type { DirectoryScan } from './scan-directories';

/** Above this count, listing a full directory is faster than probing each file. */
const MAX_PROBED_COUNT = 64;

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
      listing = createBlobListing(await listOptionalDirectory(context.storage, directoryPath));
    }
    for (const tombstone of tombstones) {
      core.throwIfCancelled();
      const fileIds = getPartIds(context, tombstone.blobId, tombstone.partCount);
      const mayExist = fileIds.some((id) => listing?.has(id) ?? true);
      // A file that cannot be deleted keeps its tombstone, and must not block other writes.
      const didExist =
        mayExist && (await ignoreStorageError(deleteTombstonedBlob(core, tombstone), 'ioError'));
      if (didExist === false && isPastWriteBack(context.limits, tombstone.deletedAt)) {
        expiredBlobIds.push(tombstone.blobId);
      }
    }
    await ignoreStorageError(context.storage.syncDirectory(directoryPath), 'notFound');
  }
  return expiredBlobIds;
}
