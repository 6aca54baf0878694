import type { DirectoryEntry, VaultStorage } from '../../../ports/vault-storage';
import { createScopedStorage } from '../../scoped-storage';
import { splitPath } from '../../storage-path';
import { visitInSlices } from '../../time-slices';
import { getPartIds, type BlobLocation } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import type { Item, VaultIndex } from '../model/entities';
import { groupUnknownFiles, listBlobFiles, type BlobListing } from '../recovery/blob-listing';
import type { VaultContext } from '../format/vault-context';
import {
  BLOBS_DIRECTORY,
  getDirectoryPath,
  ignoreStorageError,
  isOverflowDirectory,
  listOptionalDirectory,
} from '../format/vault-files';

/** One file of a blob. `blobId` is the id in the file's name, also for a continuation part. */
export interface StoredFile extends BlobLocation {
  readonly sizeBytes: number;
}

export interface ItemFile extends StoredFile {
  /** Null for a pack, and for a blob that the index does not list. */
  readonly item: Item | null;
}

export function getDirectoryPaths(files: readonly StoredFile[]): Set<string> {
  return new Set(files.map((file) => file.directoryPath));
}

/** By directory path. */
type BlobListings = ReadonlyMap<string, BlobListing>;

export async function listBlobDirectories(storage: VaultStorage): Promise<BlobListings> {
  const entries = await listOptionalDirectory(storage, BLOBS_DIRECTORY);
  const listings = new Map([
    [BLOBS_DIRECTORY, await listBlobFiles(storage, BLOBS_DIRECTORY, entries)],
  ]);
  for (const { name } of entries.filter(isOverflowDirectory)) {
    const path = `${BLOBS_DIRECTORY}/${name}`;
    listings.set(path, await listBlobFiles(storage, path));
  }
  return listings;
}

/** The entries that `index` expects in a blob directory, with unknown sizes. */
function getExpectedEntries(
  context: VaultContext,
  { items, properties }: VaultIndex,
  directoryPath: string,
): DirectoryEntry[] {
  const { overflowDirectoryIds } = properties;
  const directoryIndex = overflowDirectoryIds.indexOf(splitPath(directoryPath).name) + 1;
  if (getDirectoryPath(properties, directoryIndex) !== directoryPath) return [];
  const fileIds = items.flatMap((item) => [
    ...(item.packDirectoryIndex === directoryIndex && item.thumbBlobId ? [item.thumbBlobId] : []),
    ...(item.blobDirectoryIndex === directoryIndex
      ? getPartIds(context, item.blobId, getBlobLayout(context.limits, item).partCount)
      : []),
  ]);
  const directoryNames = directoryIndex === 0 ? overflowDirectoryIds : [];
  return [
    ...[...new Set(fileIds)].map((id) => ({ name: `${id}.bin`, isDirectory: false, sizeBytes: 0 })),
    ...directoryNames.map((name) => ({ name, isDirectory: true, sizeBytes: 0 })),
  ];
}

/** For a vault that is being copied. In a directory that gives `ioError`, files are opened by name. */
export function listSourceDirectories(
  context: VaultContext,
  index: VaultIndex,
): Promise<BlobListings> {
  const { storage } = context;
  const listFiles: VaultStorage['listFiles'] = async (path) =>
    (await ignoreStorageError(storage.listFiles(path), 'ioError')) ??
    getExpectedEntries(context, index, path);
  return listBlobDirectories({ ...createScopedStorage(storage, ''), listFiles });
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
