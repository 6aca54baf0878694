import type { DirectoryEntry } from '../../../ports/vault-storage';
import { getPartId, type BlobLocation } from '../blob/blob-files';
import type { VaultContext } from '../vault-context';
import { parseBlobEntry } from '../vault-files';

interface ListedFile {
  readonly sizeBytes: number;
  readonly isTemporary: boolean;
}

/** Blob files by id. */
export type BlobListing = ReadonlyMap<string, ListedFile>;

/** The files of one blob, found without the index. */
export interface ListedBlob extends BlobLocation {
  readonly fileIds: readonly string[];
  readonly temporaryFileIds: readonly string[];
  /** Whether the first part, which is renamed last, is still a `.tmp` file. */
  readonly isTemporary: boolean;
  readonly sizeBytes: number;
}

/**
 * A `.tmp` beside its `.bin` is left out. After a torn rename on FAT the two can share clusters,
 * and deleting one would destroy the other.
 */
export function createBlobListing(entries: readonly DirectoryEntry[]): BlobListing {
  const listing = new Map<string, ListedFile>();
  for (const entry of entries) {
    const file = parseBlobEntry(entry);
    if (!file || (file.extension === 'tmp' && listing.has(file.id))) continue;
    listing.set(file.id, { sizeBytes: entry.sizeBytes, isTemporary: file.extension === 'tmp' });
  }
  return listing;
}

/** Groups the files whose id is not in `knownFileIds` into blobs with their continuation parts. */
export function groupUnknownFiles(
  context: VaultContext,
  directoryPath: string,
  listing: BlobListing,
  knownFileIds: ReadonlySet<string> = new Set(),
): ListedBlob[] {
  const blobs = [...listing.keys()]
    .filter((blobId) => !knownFileIds.has(blobId))
    .map((blobId): ListedBlob => {
      const fileIds: string[] = [];
      for (let id = blobId; listing.has(id); id = getPartId(context, blobId, fileIds.length)) {
        fileIds.push(id);
      }
      return {
        directoryPath,
        blobId,
        fileIds,
        temporaryFileIds: fileIds.filter((id) => listing.get(id)!.isTemporary),
        isTemporary: listing.get(blobId)!.isTemporary,
        sizeBytes: fileIds.reduce((total, id) => total + listing.get(id)!.sizeBytes, 0),
      };
    });
  const continuationIds = new Set(blobs.flatMap((blob) => blob.fileIds.slice(1)));
  return blobs.filter((blob) => !continuationIds.has(blob.blobId));
}
