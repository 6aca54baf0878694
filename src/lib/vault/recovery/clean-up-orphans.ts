import { runAndClose } from '../../byte-io';
import { sliceIntoBatches } from '../../slice-into-batches';
import { completeRenames, deleteBlobFiles, syncBlobFiles } from '../format/blob/blob-files';
import { isPack } from '../format/blob/pack';
import { summarizeBlob } from '../format/blob/summarize-blob';
import { createFolderPathResolver } from '../model/folder-path';
import type { IndexChange } from '../model/index-change';
import { commitBlobs, findReplacedItem, type UncommittedBlob } from '../operations/commit-blobs';
import { createProgressHandler } from '../operations/read-items';
import { MAX_BATCH_COUNT } from '../operations/store-packs';
import type { TransferOptions } from '../runtime/vault';
import type { VaultContext } from '../format/vault-context';
import type { VaultCore } from '../runtime/vault-core';
import { isPastWriteBack } from '../format/vault-environment';
import { BLOBS_DIRECTORY, getBlobPath, ignoreStorageError } from '../format/vault-files';
import type { ListedBlob } from './blob-listing';
import { processTombstones } from './process-tombstones';
import { createDirectoryScanner, type DirectoryScan } from './scan-directories';

async function deleteUnfinishedBlob(context: VaultContext, blob: ListedBlob): Promise<void> {
  const { directoryPath, fileIds, temporaryFileIds } = blob;
  // A crash can undo some of the deletions, and a lone part is recognized only if it is empty.
  for (const fileId of fileIds.length > 1 ? [...fileIds].reverse() : []) {
    const extension = temporaryFileIds.includes(fileId) ? 'tmp' : 'bin';
    const opening = context.storage.openFile(getBlobPath(directoryPath, fileId, extension));
    const file = await ignoreStorageError(opening, 'notFound');
    if (file) await runAndClose(file, () => file.truncateFile(0).then(() => file.syncFile()));
  }
  await deleteBlobFiles(context, directoryPath, fileIds);
}

async function resolveTemporaryFiles(core: VaultCore, scan: DirectoryScan): Promise<void> {
  const { context } = core;
  for (const blob of scan.orphans.filter((orphan) => orphan.isUnfinished)) {
    await ignoreStorageError(deleteUnfinishedBlob(context, blob), 'ioError');
  }
  await completeRenames(context, scan.directoryPath, scan.unpublishedFileIds);
}

/**
 * Deletes orphan packs and re-indexes orphan items. Returns the count of blobs that do not
 * authenticate, which are kept. `reservedIds` are those that other orphans may take.
 */
async function resolvePublishedOrphans(
  core: VaultCore,
  { directoryIndex, directoryPath, orphans }: DirectoryScan,
  reservedIds: Set<string>,
  options: TransferOptions,
): Promise<number> {
  const { context } = core;
  const handleProgress = createProgressHandler(core, options);
  let unauthenticCount = 0;
  const publishedOrphans = orphans.filter((orphan) => !orphan.isUnfinished && !orphan.isUnreadable);
  for (const batch of sliceIntoBatches(publishedOrphans, MAX_BATCH_COUNT)) {
    const resolver = createFolderPathResolver(core.store.index.folders, () => core.createId());
    const blobs: UncommittedBlob[] = [];
    for (const orphan of batch) {
      handleProgress(0);
      if (await ignoreStorageError(isPack(context, orphan), 'ioError')) {
        await ignoreStorageError(
          deleteBlobFiles(context, directoryPath, [orphan.blobId]),
          'ioError',
        );
        continue;
      }
      const read = summarizeBlob(context, orphan, orphan.sizeBytes, handleProgress).then(
        (result) => {
          if (!result) unauthenticCount++;
          return result;
        },
      );
      const summary = await ignoreStorageError(read, 'ioError');
      if (!summary) continue;
      await syncBlobFiles(context, directoryPath, orphan.fileIds);
      await completeRenames(context, directoryPath, orphan.temporaryFileIds);
      const folderPath = findReplacedItem(core, summary) ? [] : summary.descriptor.folderPath;
      const folderId = resolver.resolvePath(null, folderPath);
      // After a rebuild, links and backups still know a replacement by the id of its item.
      const { itemId: previousId = orphan.blobId } = summary.descriptor.replaces ?? {};
      const itemId =
        reservedIds.has(previousId) || core.store.getItem(previousId) ? orphan.blobId : previousId;
      reservedIds.add(itemId);
      blobs.push({
        ...summary,
        itemId,
        blobId: orphan.blobId,
        directoryIndex,
        folderId,
        preview: null,
      });
    }
    if (blobs.length > 0) await commitBlobs(core, blobs, resolver.newFolders);
  }
  return unauthenticCount;
}

async function scanDirectories(
  core: VaultCore,
  firstDirectoryIndex: number,
  signal?: AbortSignal,
): Promise<{ scans: DirectoryScan[]; unreadableIndexes: number[] }> {
  const lastIndex = core.store.index.properties.overflowDirectoryIds.length;
  const scanDirectory = await createDirectoryScanner(core, { firstDirectoryIndex });
  const scans: DirectoryScan[] = [];
  const unreadableIndexes: number[] = [];
  for (let index = firstDirectoryIndex; index <= lastIndex; index++) {
    core.throwIfCancelled(signal);
    const scanning = scanDirectory(index);
    // Of the directories that may be unreadable, only the one that receives writes must block them.
    const scan = await (index === lastIndex ? scanning : ignoreStorageError(scanning, 'ioError'));
    if (scan) scans.push(scan);
    else unreadableIndexes.push(index);
  }
  return { scans, unreadableIndexes };
}

/**
 * Reconciles the blob directories from `firstDirectoryIndex` on with the index. Both slots must
 * be valid. Call within the writer queue.
 */
export async function cleanUpOrphans(
  core: VaultCore,
  firstDirectoryIndex: number,
  options: TransferOptions = {},
): Promise<void> {
  const { store, context } = core;
  const { overflowDirectoryIds, cleanDirectoryCount } = store.index.properties;
  const { scans, unreadableIndexes } = await core.earlyEdits.runDuringRead(() =>
    scanDirectories(core, firstDirectoryIndex, options.signal),
  );
  // An edit that failed meanwhile may have left a slot behind.
  await store.repairSlots();
  let firstUncleanIndex = unreadableIndexes[0] ?? overflowDirectoryIds.length;

  // Torn files go before any allocation: on FAT, deleting one later can free a reused cluster.
  for (const scan of scans) await resolveTemporaryFiles(core, scan);
  const expiredBlobIds = await processTombstones(core, scans);

  const currentScan = scans[scans.length - 1]!;
  core.allocator.setDirectoryFileCount(currentScan.entryCount);
  if (currentScan.entryCount === 0) {
    await context.storage.createDirectory(currentScan.directoryPath);
    for (const path of [BLOBS_DIRECTORY, '']) await context.storage.syncDirectory(path);
  }

  const { unknownDirectoryIds } = scans[0]!;
  if (unknownDirectoryIds.length > 0) {
    const patch = { overflowDirectoryIds: [...overflowDirectoryIds, ...unknownDirectoryIds] };
    await store.commitChanges([{ type: 'updateProperties', patch }]);
    return cleanUpOrphans(core, firstDirectoryIndex, options);
  }

  const reservedIds = new Set(scans.flatMap((scan) => scan.orphans.map(({ blobId }) => blobId)));
  // A directory is listed again until an unlock finds nothing to do in it, and its renames are
  // too old to be undone.
  for (const scan of scans) {
    const unauthenticCount = await resolvePublishedOrphans(core, scan, reservedIds, options);
    const resolvedCount = scan.orphans.length + scan.unpublishedFileIds.length - unauthenticCount;
    if (resolvedCount > 0 || !isPastWriteBack(context.limits, scan.lastAddedAt)) {
      firstUncleanIndex = Math.min(firstUncleanIndex, scan.directoryIndex);
    }
  }
  const changes: IndexChange[] = [];
  if (firstUncleanIndex > cleanDirectoryCount && !core.allocator.hasAllocatedBlobs()) {
    const patch = { cleanDirectoryCount: firstUncleanIndex };
    changes.push({ type: 'updateProperties', patch });
  }
  if (expiredBlobIds.length > 0)
    changes.push({ type: 'removeTombstones', blobIds: expiredBlobIds });
  await store.commitChanges(changes);
}
