import type { VaultStorage } from '../../../ports/vault-storage';
import { visitInSlices } from '../../time-slices';
import { getPartIds, type BlobLocation } from '../blob/blob-files';
import { getBlobLayout } from '../blob/blob-layout';
import type { Item, VaultIndex } from '../entities';
import { groupUnknownFiles, listBlobFiles, type BlobListing } from '../recovery/blob-listing';
import type { VaultContext } from '../vault-context';
import {
  BLOBS_DIRECTORY,
  getDirectoryPath,
  ignoreStorageError,
  isOverflowDirectory,
  listOptionalDirectory,
} from '../vault-files';

/** One file of a blob. `blobId` is the id in the file's name, also for a continuation part. */
export interface StoredFile extends BlobLocation {
  readonly sizeBytes: number;
}

export interface ItemFile extends StoredFile {
  /** Null for a pack, and for a blob that the index does not list. */
  readonly item: Item | null;
}

/** By directory path. */
type BlobListings = ReadonlyMap<string, BlobListing>;

/** With `shouldSkipUnreadable`, an overflow directory that gives `ioError` is left out. */
export async function listBlobDirectories(
  storage: VaultStorage,
  { shouldSkipUnreadable = false } = {},
): Promise<BlobListings> {
  const entries = await listOptionalDirectory(storage, BLOBS_DIRECTORY);
  const listings = new Map([
    [BLOBS_DIRECTORY, await listBlobFiles(storage, BLOBS_DIRECTORY, entries)],
  ]);
  for (const { name } of entries.filter(isOverflowDirectory)) {
    const path = `${BLOBS_DIRECTORY}/${name}`;
    const reading = listBlobFiles(storage, path);
    const listing = await (shouldSkipUnreadable ? ignoreStorageError(reading, 'ioError') : reading);
    if (listing) listings.set(path, listing);
  }
  return listings;
}

/** The files in `listings` that `index` references: packs, then item blobs. */
export async function findReferencedFiles(
  context: VaultContext,
  { items, properties }: VaultIndex,
  listings: BlobListings,
  signal: AbortSignal,
): Promise<ItemFile[]> {
  function findFile(directoryIndex: number, blobId: string, item: Item | null): ItemFile[] {
    const directoryPath = getDirectoryPath(properties, directoryIndex);
    const file = listings.get(directoryPath)?.get(blobId);
    return file ? [{ directoryPath, blobId, sizeBytes: file.sizeBytes, item }] : [];
  }

  const packFiles = new Map<string, ItemFile[]>();
  const itemFiles: ItemFile[] = [];
  await visitInSlices(items, signal, (item) => {
    const { thumbBlobId } = item;
    if (thumbBlobId && !packFiles.has(thumbBlobId)) {
      packFiles.set(thumbBlobId, findFile(item.packDirectoryIndex, thumbBlobId, null));
    }
    const { partCount } = getBlobLayout(context.limits, item);
    for (const partId of getPartIds(context, item.blobId, partCount)) {
      itemFiles.push(...findFile(item.blobDirectoryIndex, partId, item));
    }
  });
  return [...packFiles.values()].flat().concat(itemFiles);
}

/** The files of published blobs that are neither among `referencedFiles` nor tombstoned. */
export function findUnindexedFiles(
  context: VaultContext,
  { tombstones }: VaultIndex,
  listings: BlobListings,
  referencedFiles: readonly StoredFile[],
): ItemFile[] {
  const knownIds = new Set(referencedFiles.map((file) => file.blobId));
  for (const { blobId, partCount } of tombstones) {
    getPartIds(context, blobId, partCount).forEach((id) => knownIds.add(id));
  }
  return [...listings].flatMap(([directoryPath, listing]) =>
    groupUnknownFiles(context, directoryPath, listing, knownIds)
      .flatMap((blob) => (blob.isUnfinished ? [] : blob.fileIds))
      .map((blobId) => ({
        directoryPath,
        blobId,
        sizeBytes: listing.get(blobId)!.sizeBytes,
        item: null,
      })),
  );
}
