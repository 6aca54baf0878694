import { getTotalBytes } from '../../numbers';
import { deleteBlobFiles, publishBlobFiles } from '../format/blob/blob-files';
import { summarizeBlob } from '../format/blob/summarize-blob';
import type { VaultIndex } from '../model/entities';
import { writeStatus } from '../format/header/write-header';
import { createProgressHandler } from '../operations/read-items';
import type { TransferOptions } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import {
  BLOBS_DIRECTORY,
  HEADER_FILE,
  isOverflowDirectory,
  listOptionalDirectory,
} from '../format/vault-files';
import { groupUnknownFiles, listBlobFiles, type ListedBlob } from './blob-listing';
import { findDamagedHeaderFiles } from './check-structure';
import { recoverVault } from './recover-vault';

export interface RepairOptions extends TransferOptions {
  /** Receives the size of the blobs that rebuilding a lost index will read. */
  readonly onRebuildStart?: (totalBytes: number) => void;
  /** What a lost index is rebuilt on, such as a backup's index. Empty by default. */
  readonly baseIndex?: VaultIndex;
}

/**
 * Renames the complete `.tmp` blobs, which the lost index may have referenced and orphan cleanup
 * would delete. Returns all blobs.
 */
async function publishCompleteBlobs(
  core: VaultCore,
  directoryPath: string,
  signal: AbortSignal | undefined,
): Promise<ListedBlob[]> {
  const { context } = core;
  const checkCancellation = createProgressHandler(core, { signal });
  const entries = await listOptionalDirectory(context.storage, directoryPath);
  const listing = await listBlobFiles(context.storage, directoryPath, entries);
  let blobs = groupUnknownFiles(context, directoryPath, listing);
  for (const blob of blobs) {
    if (
      blob.isUnfinished &&
      (await summarizeBlob(context, blob, blob.sizeBytes, checkCancellation))
    ) {
      await publishBlobFiles(context, directoryPath, blob.temporaryFileIds);
    }
  }
  if (entries.length > 0) await context.storage.syncDirectory(directoryPath);
  for (const { name } of directoryPath === BLOBS_DIRECTORY
    ? entries.filter(isOverflowDirectory)
    : []) {
    blobs = blobs.concat(await publishCompleteBlobs(core, `${directoryPath}/${name}`, signal));
  }
  return blobs;
}

/** Restores the header and the slots, and indexes every intact blob. Deletes no content. */
export function repairStructure(core: VaultCore, options: RepairOptions = {}): Promise<void> {
  return core.runExclusive(async () => {
    const { context, store } = core;
    const isIndexLost = store.loadState === 'damaged';
    if (!isIndexLost) await core.waitUntilLoaded();
    core.throwIfViewOnly();

    const damagedFiles = await findDamagedHeaderFiles(core);
    await core.keyRecords.restoreRecords(damagedFiles);
    if (damagedFiles.includes(HEADER_FILE)) {
      await writeStatus(context, { state: 'ready', failedAttempts: 0, vaultId: context.vaultId });
    }

    if (isIndexLost) {
      const blobs = await publishCompleteBlobs(core, BLOBS_DIRECTORY, options.signal);
      options.onRebuildStart?.(getTotalBytes(blobs));
      const retainedBlobIds = blobs.flatMap((blob) =>
        blob.hasEmptyFile && !blob.isUnfinished ? blob.blobId : [],
      );
      // With every directory unclean, an interrupted rebuild continues at the next unlock.
      const baseIndex = options.baseIndex ?? store.index;
      await store.replaceIndex({
        ...baseIndex,
        properties: { ...baseIndex.properties, cleanDirectoryCount: 0, retainedBlobIds },
      });
    }
    store.requestSlotVerification();
    await recoverVault(core, 0, options);
    if (store.isCompactionDue(false)) await store.compactSlots();
  });
}

/** Commits no tombstone: that would also discard a staged item with the same id as deleted. */
export function deleteUnrecognizedBlobs(
  core: VaultCore,
  blobs: readonly ListedBlob[],
): Promise<void> {
  return core.runWrite(async () => {
    // A repair from a backup, or a staged item, may have taken one of the ids since the check.
    const usedIds = new Set(core.allocator.getPendingBlobIds());
    core.store.index.items.forEach((item) => usedIds.add(item.blobId));
    for (const { blobId, directoryPath, fileIds } of blobs) {
      if (usedIds.has(blobId)) continue;
      await deleteBlobFiles(core.context, directoryPath, fileIds);
      await core.context.storage.syncDirectory(directoryPath);
    }
  });
}
