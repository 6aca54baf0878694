import { isStorageError } from '../../../../ports/storage-error';
import type { ReadableFile, WritableFile } from '../../../../ports/vault-storage';
import { renameFileDurably, syncClosedFile } from '../../../durable-rename';
import { formatVersion4Uuid, UUID_BYTES } from '../crypto/uuid';
import type { VaultContext } from '../vault-context';
import { VaultError } from '../../model/vault-error';
import {
  deleteOptionalFile,
  getBlobPath,
  ignoreStorageError,
  readFileSize,
  type BlobExtension,
} from '../vault-files';

export interface BlobLocation {
  readonly directoryPath: string;
  readonly blobId: string;
  /** For a second attempt, after the `.bin` name did not authenticate. */
  readonly prefersTemporary?: boolean;
}

/** Ids of continuation parts look random to anyone without the master key. */
export function getPartId(context: VaultContext, blobId: string, partIndex: number): string {
  if (partIndex === 0) return blobId;
  const bytes = context.keys.deriveBytes({ purpose: `part${partIndex}`, id: blobId }, UUID_BYTES);
  return formatVersion4Uuid(context.sodium, bytes);
}

export function getPartIds(context: VaultContext, blobId: string, partCount: number): string[] {
  return Array.from({ length: partCount }, (_, partIndex) => getPartId(context, blobId, partIndex));
}

/**
 * Opens the `.bin` name or, if that is missing or shorter than `minimumBytes`, the longer of both
 * names: after a torn rename the content can be under `.tmp` only.
 */
export async function openBlobFile(
  { storage }: VaultContext,
  { directoryPath, blobId, prefersTemporary }: BlobLocation,
  minimumBytes: number,
  bypassCache = false,
): Promise<ReadableFile> {
  const files: ReadableFile[] = [];
  try {
    // `.bin` is tried again last, because orphan cleanup may rename the file between the attempts.
    for (const extension of (['bin', 'tmp', 'bin'] as const).slice(prefersTemporary ? 1 : 0)) {
      const path = getBlobPath(directoryPath, blobId, extension);
      const file = await ignoreStorageError(storage.readFile(path, { bypassCache }), 'notFound');
      if (file && file.sizeBytes >= minimumBytes) return file;
      if (file) files.push(file);
    }
    const longestFile = files.sort((left, right) => left.sizeBytes - right.sizeBytes).pop();
    if (!longestFile) throw new VaultError('blobDamaged', `blob file ${blobId} is missing`);
    return longestFile;
  } finally {
    for (const file of files) await file.close();
  }
}

/** Deletes both names of each file. Returns whether any existed. */
export async function deleteBlobFiles(
  { storage }: VaultContext,
  directoryPath: string,
  fileIds: readonly string[],
): Promise<boolean> {
  let hasDeleted = false;
  for (const fileId of fileIds) {
    const deleteName = async (extension: BlobExtension): Promise<void> => {
      const path = getBlobPath(directoryPath, fileId, extension);
      if (await deleteOptionalFile(storage, path)) hasDeleted = true;
    };
    // A name that cannot be deleted must not keep the content under the other.
    await deleteName('bin').finally(() => deleteName('tmp'));
  }
  return hasDeleted;
}

/**
 * Durably renames synced `.tmp` files to `.bin`, in place of the empty one of a torn rename.
 * `lastFile` is the handle of the last of `fileIds`, if that is still open.
 */
export async function publishBlobFiles(
  { storage }: VaultContext,
  directoryPath: string,
  fileIds: readonly string[],
  lastFile?: Pick<WritableFile, 'syncFile'>,
): Promise<void> {
  for (const fileId of fileIds) {
    const path = getBlobPath(directoryPath, fileId, 'bin');
    const tempPath = getBlobPath(directoryPath, fileId, 'tmp');
    const openFile = fileId === fileIds.at(-1) ? lastFile : undefined;
    const renameFile = (): Promise<void> =>
      renameFileDurably(storage, tempPath, `${fileId}.bin`, undefined, openFile);
    await renameFile().catch(async (error: unknown) => {
      // A name that is not empty may share its clusters with the other, and must not be deleted.
      if (!isStorageError(error, 'alreadyExists') || (await readFileSize(storage, path)) > 0)
        throw error;
      await storage.deleteFile(path);
      await renameFile();
    });
  }
}

/** For files that an earlier writer left. Readers find a `.tmp` name, so a failure blocks nothing. */
export async function completeRenames(
  context: VaultContext,
  directoryPath: string,
  fileIds: readonly string[],
): Promise<void> {
  for (const fileId of fileIds) {
    const rename = publishBlobFiles(context, directoryPath, [fileId]);
    const result = await ignoreStorageError(rename, 'alreadyExists', 'driveFull', 'ioError');
    // A failed rename may still have happened.
    if (result === null) await syncBlobFiles(context, directoryPath, [fileId]);
  }
}

/** For `.bin` files whose writer may have been killed between the rename and its sync. */
export async function syncBlobFiles(
  { storage }: VaultContext,
  directoryPath: string,
  fileIds: readonly string[],
): Promise<void> {
  for (const fileId of fileIds) {
    const sync = syncClosedFile(storage, getBlobPath(directoryPath, fileId, 'bin'));
    await ignoreStorageError(sync, 'notFound', 'ioError');
  }
}
