import { StorageError } from '../../../ports/storage-error';
import { runAndClose } from '../../byte-io';
import { getTotalBytes } from '../../numbers';
import { createFileTracker } from '../../progress-tracker';
import { runConcurrently } from '../../run-concurrently';
import { listBlobDirectories } from '../backup/stored-files';
import { copyCiphertext, FILE_CONCURRENCY, type ProgressHandler } from '../backup/copy-files';
import { deleteBlobFiles } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import { ChunkReader } from '../format/blob/chunk-reader';
import { hashBlob } from '../format/blob/stream-blob';
import type { VaultContext } from '../format/vault-context';
import { skipUnreadableItem } from '../maintenance/item-read-error';
import type { TaskContext } from '../maintenance/task-context';
import { createProgressHandler } from '../operations/read-items';
import type { VaultCore } from '../runtime/vault-core';
import { hashCiphertext } from './ciphertext';
import { getFileKey } from './inventory';
import type { Transfer } from './plan-swap';
import type { BatchFile } from './swap-state';
import type { SwapStore } from './swap-store';

/**
 * Hashes the files of `transfer` that `context` has in `directoryPath`. Null unless they decrypt to
 * the item's `contentHash`, which is what makes an equal hash on the destination evidence.
 */
async function hashAuthenticFiles(
  context: VaultContext,
  directoryPath: string,
  transfer: Transfer,
  onProgress: ProgressHandler,
): Promise<BatchFile[] | null> {
  const { item, sourceFiles, isStaged } = transfer;
  const files: BatchFile[] = [];
  for (const { blobId, sizeBytes } of sourceFiles) {
    const file = { directoryPath, blobId, sizeBytes };
    const ciphertextHash = await hashCiphertext(context, file, onProgress);
    if (ciphertextHash === null) return null;
    files.push({ ...file, directoryPath: transfer.directoryPath, ciphertextHash, isStaged });
  }
  if (!item) return files;
  const blob = { directoryPath, blobId: item.blobId, layout: getBlobLayout(context.limits, item) };
  const result = await runAndClose(new ChunkReader(context, blob), (reader) =>
    hashBlob(reader, item, () => onProgress(0)),
  ).catch(skipUnreadableItem);
  return result?.contentHash === item.contentHash ? files : null;
}

/** Null if the source is damaged. `isResumed` tells that an earlier run has staged some of it. */
async function stageTransfer(
  source: VaultContext,
  staging: VaultContext,
  transfer: Transfer,
  isResumed: boolean,
  onProgress: ProgressHandler,
): Promise<BatchFile[] | null> {
  const { sourceFiles, directoryPath } = transfer;
  const hashSource = (): Promise<BatchFile[] | null> =>
    hashAuthenticFiles(source, sourceFiles[0]!.directoryPath, transfer, onProgress);
  if (!transfer.isStaged) return (await hashSource()) ?? hashSource();

  async function hashOrDeleteCopy(): Promise<BatchFile[] | null> {
    const files = await hashAuthenticFiles(staging, directoryPath, transfer, () => onProgress(0));
    const fileIds = sourceFiles.map(({ blobId }) => blobId);
    if (!files) await deleteBlobFiles(staging, directoryPath, fileIds);
    return files;
  }
  async function copyFiles(): Promise<BatchFile[] | null> {
    for (const file of sourceFiles)
      await copyCiphertext(source, file, staging, directoryPath, onProgress);
    return hashOrDeleteCopy();
  }
  const files = (isResumed ? await hashOrDeleteCopy() : null) ?? (await copyFiles());
  if (files || !(await hashSource())) return files;
  const retriedFiles = await copyFiles();
  if (!retriedFiles) throw new StorageError('ioError', 'staged copy of an intact blob is damaged');
  return retriedFiles;
}

/** Copies the ciphertext of `transfers` to the phone, and keeps what an interrupted run has copied. */
export async function stageFiles(
  store: SwapStore,
  source: VaultCore,
  transfers: readonly Transfer[],
  context: TaskContext,
): Promise<{ files: BatchFile[]; damagedBlobIds: string[] }> {
  const staging = { ...source.context, storage: store.environment.storage };
  const getKeys = ({ sourceFiles, directoryPath }: Transfer): string[] =>
    sourceFiles.map(({ blobId }) => getFileKey({ directoryPath, blobId }));
  const stagedTransfers = transfers.filter(({ isStaged }) => isStaged);
  const plannedKeys = new Set(stagedTransfers.flatMap(getKeys));
  const resumedKeys = new Set<string>();
  for (const [directoryPath, listing] of await listBlobDirectories(staging.storage)) {
    for (const [blobId, { isTemporary, sizeBytes }] of listing) {
      const key = getFileKey({ directoryPath, blobId });
      if (plannedKeys.has(key) && !isTemporary && sizeBytes > 0) resumedKeys.add(key);
      else await deleteBlobFiles(staging, directoryPath, [blobId]);
    }
  }
  const directoryPaths = new Set(stagedTransfers.map(({ directoryPath }) => directoryPath));
  for (const path of directoryPaths) await staging.storage.createDirectory(path);

  const files: BatchFile[] = [];
  const damagedBlobIds: string[] = [];
  const tasks = transfers.map((transfer) => ({
    transfer,
    name: null,
    sizeBytes: getTotalBytes(transfer.sourceFiles),
  }));
  const trackFile = createFileTracker(tasks, context);
  await runConcurrently(tasks, FILE_CONCURRENCY, (task) =>
    trackFile(task, async (onProgress) => {
      const { transfer } = task;
      const handleProgress = createProgressHandler(source, { signal: context.signal, onProgress });
      const isResumed = getKeys(transfer).some((key) => resumedKeys.has(key));
      const result = await stageTransfer(
        source.context,
        staging,
        transfer,
        isResumed,
        handleProgress,
      );
      // A drive that is being removed fails the read, and the lock that follows cancels.
      handleProgress(0);
      if (result) files.push(...result);
      else if (transfer.item) damagedBlobIds.push(transfer.item.blobId);
    }),
  );
  for (const path of directoryPaths) await staging.storage.syncDirectory(path);
  return { files, damagedBlobIds };
}
