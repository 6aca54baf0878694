import { throwIfAborted } from '../../abort';
import { createFileTracker } from '../../progress-tracker';
import { runConcurrently } from '../../run-concurrently';
import { BackupError } from '../backup/backup-error';
import {
  replaceStoredFile,
  copyCiphertext,
  FILE_CONCURRENCY,
  type ProgressHandler,
} from '../backup/copy-files';
import { getDirectoryPaths, type StoredFile } from '../backup/stored-files';
import { completeRenames, deleteBlobFiles, syncBlobFiles } from '../format/blob/blob-files';
import type { ReadyHeader } from '../format/header/read-header';
import type { VaultContext } from '../format/vault-context';
import { BLOBS_DIRECTORY } from '../format/vault-files';
import { createPhaseContext, type TaskContext } from '../maintenance/task-context';
import { beginCreation } from '../runtime/create-vault';
import { KeyRecordStore } from '../runtime/key-record-store';
import { hasCiphertextHash } from './ciphertext';
import { getFileKey, type Inventory, type InventoryFile } from './inventory';
import type { Batch, BatchFile } from './swap-state';
import type { SwapStore } from './swap-store';

interface AttachedDestination {
  /** Has no keys. */
  readonly context: VaultContext;
  readonly header: ReadyHeader | null;
  /** Updated with each write and verification. */
  readonly inventory: Inventory;
  readonly checkSequence: number;
}

/** Runs `task` for each file, with combined progress. */
export function visitFiles<File extends StoredFile>(
  files: readonly File[],
  taskContext: TaskContext,
  task: (file: File, onProgress: ProgressHandler) => Promise<void>,
): Promise<void> {
  const trackFile = createFileTracker(files, taskContext);
  return runConcurrently(files, FILE_CONCURRENCY, (file) =>
    trackFile({ name: null, sizeBytes: file.sizeBytes }, (onProgress) =>
      task(file, (byteCount) => {
        throwIfAborted(taskContext.signal);
        onProgress(byteCount);
      }),
    ),
  );
}

export async function deleteInventoryFiles(
  { context, inventory }: AttachedDestination,
  shouldDelete: (file: InventoryFile) => boolean,
  { signal }: TaskContext,
): Promise<void> {
  const files = [...inventory.values()].filter(shouldDelete);
  for (const file of files) {
    throwIfAborted(signal);
    await deleteBlobFiles(context, file.directoryPath, [file.blobId]);
    inventory.delete(getFileKey(file));
  }
  for (const path of getDirectoryPaths(files)) await context.storage.syncDirectory(path);
}

/**
 * Copies the staged files that the destination lacks, and reads every file of `batch` back.
 * Returns false if any has to be staged again.
 */
export async function copyBatchFiles(
  store: SwapStore,
  destination: AttachedDestination,
  batch: Batch,
  plannedInventory: Inventory,
  taskContext: TaskContext,
): Promise<boolean> {
  const { context, header, inventory, checkSequence } = destination;
  const staging = { ...context, storage: store.environment.storage };
  const isListed = (file: StoredFile): boolean => inventory.has(getFileKey(file));
  const isUnverified = (file: StoredFile): boolean =>
    !inventory.get(getFileKey(file))?.ciphertextHash;
  const isStagedIntact = (file: BatchFile): Promise<boolean> =>
    hasCiphertextHash(staging, file, () => throwIfAborted(taskContext.signal));
  const verifyFiles = (files: readonly BatchFile[]): Promise<void> =>
    visitFiles(
      files,
      createPhaseContext(taskContext, 'verifyingCopy'),
      async (file, onProgress) => {
        const isIntact = await hasCiphertextHash(context, file, onProgress);
        inventory.set(getFileKey(file), {
          ...file,
          isTemporary: inventory.get(getFileKey(file))?.isTemporary ?? false,
          ciphertextHash: isIntact ? file.ciphertextHash : null,
          checkSequence,
        });
      },
    );

  await verifyFiles(batch.files.filter(isListed));
  const stagedFiles = batch.files.filter(({ isStaged }) => isStaged);
  const missingFiles = stagedFiles.filter(isUnverified);

  // Torn files go before any allocation: on FAT, deleting one later can free a reused cluster.
  const partialIds = new Set(batch.partialFileIds);
  const isPartial = (file: InventoryFile): boolean =>
    (file.isTemporary || file.sizeBytes === 0) &&
    file.ciphertextHash === null &&
    (partialIds.has(file.blobId) || !plannedInventory.has(getFileKey(file)));
  await deleteInventoryFiles(destination, isPartial, taskContext);
  await (header ? new KeyRecordStore(context, header).restoreReplica() : beginCreation(context));
  // Unplugging the drive can undo the renames of the previous visit.
  for (const [key, file] of inventory) {
    if (!file.isTemporary || file.ciphertextHash === null) continue;
    await completeRenames(context, file.directoryPath, [file.blobId]);
    inventory.set(key, { ...file, isTemporary: false });
  }
  for (const file of stagedFiles) {
    if (!isUnverified(file)) await syncBlobFiles(context, file.directoryPath, [file.blobId]);
  }

  for (const path of getDirectoryPaths(missingFiles)) await context.storage.createDirectory(path);
  await visitFiles(missingFiles, taskContext, async (file, onProgress) => {
    if (!isListed(file)) {
      await copyCiphertext(staging, file, context, file.directoryPath, onProgress);
    } else if (await isStagedIntact(file)) {
      await replaceStoredFile(staging, file, context, file.directoryPath, onProgress);
      inventory.delete(getFileKey(file));
    }
  });
  for (const path of stagedFiles.length > 0
    ? getDirectoryPaths(stagedFiles).add(BLOBS_DIRECTORY)
    : [])
    await context.storage.syncDirectory(path);

  // After all writes, because a drive with a false capacity overwrites earlier files.
  await verifyFiles(missingFiles);
  for (const file of missingFiles.filter(isUnverified)) {
    if (await isStagedIntact(file)) throw new BackupError('destinationFaulty');
  }
  return !batch.files.some(isUnverified);
}
