import { visitInSlices } from '../../time-slices';
import { formatUtcDateTime } from '../model/date-time';
import type { Item, Tombstone, VaultIndex } from '../model/entities';
import type { VaultCore } from '../runtime/vault-core';
import { isPastWriteBack } from '../format/vault-environment';
import { BLOBS_DIRECTORY } from '../format/vault-files';
import {
  findReferencedFiles,
  listBlobDirectories,
  type ItemFile,
  type StoredFile,
} from './stored-files';

/** What makes a destination equal to the source. */
export interface CopyPlan {
  /** The index to write, with a tombstone for each of `obsoleteFiles`. */
  readonly index: VaultIndex;
  readonly missingFiles: readonly ItemFile[];
  /** `.tmp` files to rename: a crash undid the rename of a finished copy. */
  readonly unpublishedFiles: readonly StoredFile[];
  /** Files that an interrupted attempt copied and renamed. */
  readonly resumedFiles: readonly StoredFile[];
  /** Unfinished and empty files to delete. */
  readonly partialFiles: readonly StoredFile[];
  readonly obsoleteFiles: readonly StoredFile[];
}

/** Returns the index of `directoryPath`, and appends it to `overflowDirectoryIds` if needed. */
function registerDirectory(overflowDirectoryIds: string[], directoryPath: string): number {
  const id = directoryPath.slice(BLOBS_DIRECTORY.length + 1);
  if (id && !overflowDirectoryIds.includes(id)) overflowDirectoryIds.push(id);
  return overflowDirectoryIds.indexOf(id) + 1;
}

/**
 * The two vaults may number their directories differently, or hold one blob in different ones. A
 * blob stays where the destination has it. Writes nothing.
 */
export async function planCopy(
  sourceIndex: VaultIndex,
  sourceFiles: readonly ItemFile[],
  destination: VaultCore,
  signal: AbortSignal,
): Promise<CopyPlan> {
  const { context, store } = destination;
  const overflowDirectoryIds = [...sourceIndex.properties.overflowDirectoryIds];
  const directoryIndices: number[] = [];
  const translateDirectory = (previousIndex: number): number =>
    (directoryIndices[previousIndex] ??= registerDirectory(
      overflowDirectoryIds,
      destination.getDirectoryPath(previousIndex),
    ));

  const items: Item[] = [];
  const relocatedItems = new Set<Item | null>();
  await visitInSlices(sourceIndex.items, signal, (item) => {
    const previousItem = store.getItem(item.id);
    const blobDirectoryIndex =
      previousItem?.blobId === item.blobId
        ? translateDirectory(previousItem.blobDirectoryIndex)
        : item.blobDirectoryIndex;
    if (blobDirectoryIndex !== item.blobDirectoryIndex) relocatedItems.add(item);
    items.push(relocatedItems.has(item) ? { ...item, blobDirectoryIndex } : item);
  });
  const properties = { ...sourceIndex.properties, overflowDirectoryIds };
  const index = { ...sourceIndex, items, properties };

  const listings = await listBlobDirectories(context.storage);
  const getPathsById = async (referringIndex: VaultIndex): Promise<Map<string, string>> => {
    const files = await findReferencedFiles(context, referringIndex, listings, signal);
    return new Map(files.map((file) => [file.blobId, file.directoryPath]));
  };
  const retainedPaths = await getPathsById(index);
  const sourceIds = new Set(sourceFiles.map((file) => file.blobId));
  const isReferenced = (blobId: string): boolean =>
    retainedPaths.has(blobId) || sourceIds.has(blobId);

  // A recent deletion can still be undone by a crash, so its tombstone stays.
  const tombstones = new Map<string, Tombstone>();
  for (const tombstone of store.index.tombstones) {
    if (isReferenced(tombstone.blobId) || isPastWriteBack(context.limits, tombstone.deletedAt))
      continue;
    tombstones.set(tombstone.blobId, {
      ...tombstone,
      directoryIndex: translateDirectory(tombstone.directoryIndex),
    });
  }

  const unpublishedFiles: StoredFile[] = [];
  const partialFiles: StoredFile[] = [];
  const obsoleteFiles: StoredFile[] = [];
  const deletedAt = formatUtcDateTime(new Date());
  let previousPaths: Map<string, string> | undefined;
  for (const [directoryPath, listing] of listings) {
    for (const [blobId, { sizeBytes, isTemporary, isUnreadable }] of listing) {
      const file = { directoryPath, blobId, sizeBytes };
      if (!isUnreadable && (isTemporary || sizeBytes === 0)) {
        previousPaths ??= await getPathsById(store.index);
        // What the source has lost cannot be copied again, so verification decides about it.
        const isOnlyCopy = retainedPaths.has(blobId) && !sourceIds.has(blobId);
        if (sizeBytes === 0 || (previousPaths.get(blobId) !== directoryPath && !isOnlyCopy)) {
          partialFiles.push(file);
          if (retainedPaths.get(blobId) === directoryPath) retainedPaths.delete(blobId);
          continue;
        }
        unpublishedFiles.push(file);
      }
      if (isReferenced(blobId)) continue;
      obsoleteFiles.push(file);
      const directoryIndex = registerDirectory(overflowDirectoryIds, directoryPath);
      tombstones.set(blobId, { blobId, directoryIndex, partCount: 1, deletedAt });
    }
  }

  function isCopied({ directoryPath, blobId }: StoredFile): boolean {
    const file = listings.get(directoryPath)?.get(blobId);
    return file !== undefined && !file.isTemporary && file.sizeBytes > 0;
  }

  return {
    index: { ...index, tombstones: [...tombstones.values()] },
    missingFiles: sourceFiles.filter(
      (file) =>
        !isCopied(file) && !retainedPaths.has(file.blobId) && !relocatedItems.has(file.item),
    ),
    resumedFiles: sourceFiles
      .filter(({ item }) => item && store.getItem(item.id)?.blobId !== item.blobId)
      .filter(isCopied),
    unpublishedFiles,
    partialFiles,
    obsoleteFiles,
  };
}

/** Half a 32 KiB cluster. */
const FILE_OVERHEAD_BYTES = 16 * 1024;
const INDEX_BYTES_PER_ITEM = 250;

export function sumSizes(files: readonly StoredFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes + FILE_OVERHEAD_BYTES, 0);
}

/** Only a new destination frees its obsolete files before copying. */
export function estimateRequiredBytes(
  plan: CopyPlan,
  { context, store }: VaultCore,
  isNew: boolean,
): number {
  const addedItemCount = Math.max(0, plan.index.items.length - store.index.items.length);
  const reserveBytes = isNew ? context.limits.deltaBytes + context.limits.reserveBytes : 0;
  const slotBytes = addedItemCount * INDEX_BYTES_PER_ITEM + reserveBytes;
  const freedBytes = sumSizes(plan.partialFiles) + (isNew ? sumSizes(plan.obsoleteFiles) : 0);
  return sumSizes(plan.missingFiles) + 2 * slotBytes - freedBytes;
}
