import type { ReadableFile } from '../../../ports/vault-storage';
import { formatVersion4Uuid, UUID_BYTES } from '../crypto/uuid';
import type { VaultContext } from '../vault-context';
import { VaultError } from '../vault-error';
import { deleteOptionalFile, getBlobPath, ignoreStorageError } from '../vault-files';

export interface BlobLocation {
  readonly directoryPath: string;
  readonly blobId: string;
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

/** Falls back to the `.tmp` name, since a crash can undo a rename on a drive that is now read-only. */
export async function openBlobFile(
  { storage }: VaultContext,
  directoryPath: string,
  fileId: string,
  bypassCache = false,
): Promise<ReadableFile> {
  // `.bin` is tried again last, because orphan cleanup may rename the file between the attempts.
  for (const extension of ['bin', 'tmp', 'bin'] as const) {
    const path = getBlobPath(directoryPath, fileId, extension);
    const file = await ignoreStorageError(storage.readFile(path, { bypassCache }), 'notFound');
    if (file) return file;
  }
  throw new VaultError('blobDamaged', `blob file ${fileId} is missing`);
}

/** Deletes both names of each file. Returns whether any existed. */
export async function deleteBlobFiles(
  { storage }: VaultContext,
  directoryPath: string,
  fileIds: readonly string[],
): Promise<boolean> {
  let hasDeleted = false;
  for (const fileId of fileIds) {
    for (const extension of ['bin', 'tmp'] as const) {
      const path = getBlobPath(directoryPath, fileId, extension);
      if (await deleteOptionalFile(storage, path)) hasDeleted = true;
    }
  }
  return hasDeleted;
}

/** Renames synced `.tmp` files to `.bin`. */
export async function publishBlobFiles(
  { storage }: VaultContext,
  directoryPath: string,
  fileIds: readonly string[],
): Promise<void> {
  for (const fileId of fileIds) {
    await storage.renameFile(getBlobPath(directoryPath, fileId, 'tmp'), `${fileId}.bin`);
  }
}
