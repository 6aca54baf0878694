import type { DirectoryEntry, VaultStorage } from '../../../ports/vault-storage';
import { getPartId, type BlobLocation } from '../format/blob/blob-files';
import type { VaultContext } from '../format/vault-context';
import {
  ignoreStorageError,
  listOptionalDirectory,
  parseBlobEntry,
  readFileSize,
} from '../format/vault-files';

/** A file under its `.bin` name, its `.tmp` name or, after a torn rename, the longer of both. */
interface ListedFile {
  readonly sizeBytes: number;
  /** Whether the content is under the `.tmp` name. */
  readonly isTemporary: boolean;
  /** Whether the `.bin` name exists, which shows that the file was written completely. */
  readonly isPublished: boolean;
  /** Whether a name gave `ioError`, so that `sizeBytes` is no evidence. */
  readonly isUnreadable: boolean;
}

/** Blob files by id. */
export type BlobListing = ReadonlyMap<string, ListedFile>;

/** The files of one blob, found without the index. */
export interface ListedBlob extends BlobLocation {
  readonly fileIds: readonly string[];
  readonly temporaryFileIds: readonly string[];
  /** Whether its writer stopped before the first rename. */
  readonly isUnfinished: boolean;
  readonly hasEmptyFile: boolean;
  /** Such a blob may be intact, and is neither unfinished nor empty. */
  readonly isUnreadable: boolean;
  readonly sizeBytes: number;
}

/**
 * A missing directory is empty. Pass `listedEntries` if the directory has just been listed. A file
 * that is listed as empty is opened to confirm that, unless its id is in `unprobedIds`.
 */
export async function listBlobFiles(
  storage: VaultStorage,
  directoryPath: string,
  listedEntries?: readonly DirectoryEntry[],
  unprobedIds?: ReadonlySet<string>,
): Promise<BlobListing> {
  const listing = new Map<string, ListedFile>();
  for (const entry of listedEntries ?? (await listOptionalDirectory(storage, directoryPath))) {
    const file = parseBlobEntry(entry);
    if (!file) continue;
    const path = `${directoryPath}/${entry.name}`;
    const sizeBytes =
      entry.sizeBytes > 0 || unprobedIds?.has(file.id)
        ? entry.sizeBytes
        : await ignoreStorageError(readFileSize(storage, path), 'ioError', 'notFound');
    const isTemporary = file.extension === 'tmp';
    const other = listing.get(file.id);
    const excessBytes = (sizeBytes ?? 0) - (other?.sizeBytes ?? -1);
    const isPreferred = excessBytes > 0 || (excessBytes === 0 && !isTemporary);
    listing.set(file.id, {
      sizeBytes: Math.max(sizeBytes ?? 0, other?.sizeBytes ?? 0),
      isTemporary: isPreferred ? isTemporary : !isTemporary,
      isPublished: !isTemporary || other !== undefined,
      isUnreadable: sizeBytes === null || other?.isUnreadable === true,
    });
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
      const files = fileIds.map((id) => listing.get(id)!);
      const isUnreadable = files.some((file) => file.isUnreadable);
      return {
        directoryPath,
        blobId,
        fileIds,
        temporaryFileIds: fileIds.filter((id) => listing.get(id)!.isTemporary),
        isUnfinished: !isUnreadable && !files[0]!.isPublished,
        hasEmptyFile: !isUnreadable && files.some((file) => file.sizeBytes === 0),
        isUnreadable,
        sizeBytes: files.reduce((total, file) => total + file.sizeBytes, 0),
      };
    });
  const continuationIds = new Set(blobs.flatMap((blob) => blob.fileIds.slice(1)));
  return blobs.filter((blob) => !continuationIds.has(blob.blobId));
}
