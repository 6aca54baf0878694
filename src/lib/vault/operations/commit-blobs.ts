import { getPartIds, publishBlobFiles } from '../blob/blob-files';
import { NO_PACK_REFERENCE, type PackEntry } from '../blob/pack';
import type { BlobSummary } from '../blob/write-blob';
import type { BlobAddress, Folder, PackReference, StoredItem } from '../entities';
import type { ItemPreview } from '../vault';
import type { VaultCore } from '../vault-core';
import { ignoreStorageError } from '../vault-files';
import { storePackEntries, syncBlobDirectories } from './store-packs';

/** An item blob that is on the drive and not yet in the index. */
export interface UncommittedBlob extends BlobAddress, BlobSummary {
  readonly folderId: string | null;
  readonly preview: ItemPreview | null;
}

export function toPackEntry({ blobId, preview, seekTable }: UncommittedBlob): PackEntry {
  return { blobId, thumbnail: preview?.thumbnail ?? null, seekTable };
}

function toStoredItem(blob: UncommittedBlob, reference: PackReference): StoredItem {
  const { folderPath, ...metadata } = blob.descriptor;
  return {
    ...metadata,
    ...reference,
    // Equal ids make re-indexing a blob idempotent.
    id: blob.blobId,
    blobId: blob.blobId,
    blobDirectoryIndex: blob.directoryIndex,
    folderId: blob.folderId,
    contentOffset: blob.contentOffset,
    sizeBytes: blob.sizeBytes,
    contentHash: blob.contentHash,
    width: blob.preview?.width ?? metadata.width,
    height: blob.preview?.height ?? metadata.height,
    perceptualHash: blob.preview?.perceptualHash ?? null,
    isFavorite: false,
    isDocument: false,
    isFaceScanned: false,
    deletedAt: null,
  };
}

/** Writes the blobs' pack and adds them to the index. Call within `runWrite`. */
export async function commitBlobs(
  core: VaultCore,
  blobs: readonly UncommittedBlob[],
  newFolders: readonly Folder[] = [],
): Promise<void> {
  // Content matters more than thumbnails: on a full drive it is committed without them.
  const references = await ignoreStorageError(
    storePackEntries(core, blobs.map(toPackEntry)),
    'driveFull',
  );
  await syncBlobDirectories(
    core,
    references,
    blobs.map((blob) => blob.directoryIndex),
  );
  const items = blobs.map((blob) =>
    toStoredItem(blob, references?.get(blob.blobId) ?? NO_PACK_REFERENCE),
  );
  await core.store.commitChanges([
    { type: 'putFolders', folders: newFolders },
    { type: 'addItems', items },
  ]);
  for (const item of items) {
    const { directoryPath, layout } = core.getStoredBlob(item);
    for (const partId of getPartIds(core.context, item.blobId, layout.partCount).slice(1)) {
      // The parts of a re-indexed blob may have been renamed already.
      await ignoreStorageError(publishBlobFiles(core.context, directoryPath, [partId]), 'notFound');
    }
  }
}
