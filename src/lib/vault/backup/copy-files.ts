import { runAndClose } from '../../byte-io';
import { createErrorRecorder } from '../../error-log';
import { getPartIds, openBlobFile, publishBlobFiles } from '../format/blob/blob-files';
import { getPartBytes } from '../format/blob/blob-layout';
import { createContentHasher } from '../format/crypto/content-hasher';
import type { Item } from '../model/entities';
import type { VaultContext } from '../format/vault-context';
import type { VaultCore } from '../runtime/vault-core';
import { isVaultError } from '../model/vault-error';
import {
  deleteOptionalFile,
  getBlobPath,
  ignoreStorageError,
  type BlobExtension,
} from '../format/vault-files';
import type { StoredFile } from './stored-files';

/** Lets one file be read while another is synced. */
export const FILE_CONCURRENCY = 3;

/** Receives a byte count, and throws to cancel. */
export type ProgressHandler = (byteCount: number) => void;

/** Passes on a file's ciphertext. Returns false if the file is missing or gives `ioError`. */
export async function streamStoredFile(
  context: VaultContext,
  location: StoredFile,
  startOffset: number,
  onBytes: (bytes: Uint8Array, offset: number) => Promise<void> | void,
): Promise<boolean> {
  const opening = openBlobFile(context, location, location.sizeBytes).catch((error: unknown) => {
    if (isVaultError(error, 'blobDamaged')) return null;
    throw error;
  });
  const file = await ignoreStorageError(opening, 'ioError');
  if (!file) return false;
  return runAndClose(file, () =>
    context.bufferPool.runWithBuffers(async (buffer) => {
      const target = buffer.subarray(0, context.limits.chunkBytes);
      for (let offset = startOffset; offset < file.sizeBytes;) {
        const byteCount = await ignoreStorageError(file.readRange(offset, target), 'ioError');
        if (!byteCount) return false;
        await onBytes(target.subarray(0, byteCount), offset);
        offset += byteCount;
      }
      return true;
    }),
  );
}

/** Writes a synced `.tmp` copy. Returns false, and leaves no file, if the source is unreadable. */
async function writeTemporaryCopy(
  source: VaultContext,
  location: StoredFile,
  { storage }: VaultContext,
  directoryPath: string,
  onProgress: ProgressHandler,
): Promise<boolean> {
  const tempPath = getBlobPath(directoryPath, location.blobId, 'tmp');
  let isComplete = false;
  try {
    await runAndClose(await storage.writeTempFile(tempPath), async (file) => {
      const isRead = await streamStoredFile(source, location, 0, async (bytes, offset) => {
        await file.writeRange(offset, bytes);
        onProgress(bytes.length);
      });
      if (isRead) await file.syncFile();
      isComplete = isRead;
    });
  } finally {
    if (!isComplete)
      await storage.deleteFile(tempPath).catch(createErrorRecorder('deletePartialCopy'));
  }
  return isComplete;
}

/** `target` must lack the file. One that `source` cannot read is left out, and fails verification. */
export async function copyCiphertext(
  source: VaultContext,
  file: StoredFile,
  target: VaultContext,
  directoryPath: string,
  onProgress: ProgressHandler,
): Promise<void> {
  if (await writeTemporaryCopy(source, file, target, directoryPath, onProgress))
    await publishBlobFiles(target, directoryPath, [file.blobId]);
}

/** The damaged file is deleted only once its replacement is synced. */
export async function replaceStoredFile(
  source: VaultContext,
  location: StoredFile,
  target: VaultContext,
  directoryPath: string,
  onProgress: ProgressHandler,
): Promise<void> {
  const { storage } = target;
  await storage.createDirectory(directoryPath);
  const deleteName = (extension: BlobExtension): Promise<boolean> =>
    deleteOptionalFile(storage, getBlobPath(directoryPath, location.blobId, extension));
  // After a torn rename on FAT the two names share clusters, so both go before any allocation.
  if (await deleteName('tmp')) await deleteName('bin');
  if (!(await writeTemporaryCopy(source, location, target, directoryPath, onProgress))) return;
  await deleteName('bin');
  await publishBlobFiles(target, directoryPath, [location.blobId]);
  await storage.syncDirectory(directoryPath);
}

async function hashStoredFile(
  context: VaultContext,
  location: StoredFile,
  onProgress: ProgressHandler,
): Promise<string> {
  const hasher = createContentHasher(context.sodium);
  await streamStoredFile(context, location, 0, (bytes) => {
    onProgress(0);
    hasher.updateHash(bytes);
  });
  return hasher.finalizeHash();
}

/** Replaces the blob of the same item in `target`. The caller has verified `sourceItem`. */
export function replaceItemFiles(
  source: VaultCore,
  sourceItem: Item,
  target: VaultCore,
  onProgress: ProgressHandler,
): Promise<void> {
  // In the writer queue, neither orphan cleanup nor a deletion can meet the `.tmp` file.
  return target.runExclusive(async () => {
    const targetItem = target.store.getItem(sourceItem.id);
    if (targetItem?.blobId !== sourceItem.blobId) return;
    const { directoryPath, layout } = source.getStoredBlob(sourceItem);
    const targetPath = target.getDirectoryPath(targetItem.blobDirectoryIndex);
    const partIds = getPartIds(source.context, sourceItem.blobId, layout.partCount);
    for (const [partIndex, blobId] of partIds.entries()) {
      const sizeBytes = getPartBytes(source.context.limits, layout, partIndex);
      const location = { directoryPath, blobId, sizeBytes };
      const targetLocation = { ...location, directoryPath: targetPath };
      const isPartIntact =
        layout.partCount > 1 &&
        (await hashStoredFile(source.context, location, onProgress)) ===
          (await hashStoredFile(target.context, targetLocation, onProgress));
      if (isPartIntact) continue;
      await replaceStoredFile(source.context, location, target.context, targetPath, onProgress);
    }
  });
}
