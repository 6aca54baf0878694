import { throwIfAborted } from '../../abort';
import { groupBy } from '../../group-by';
import { getTotalBytes } from '../../numbers';
import { createFileTracker } from '../../progress-tracker';
import { getPackEndOffset } from '../format/blob/pack';
import { SLOT_FILES } from '../format/vault-files';
import type { Item } from '../model/entities';
import { countItems } from '../model/item-counter';
import {
  checkStructure,
  findDamagedFiles,
  type StructureReport,
} from '../recovery/check-structure';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { skipUnreadableItem } from './item-read-error';
import type { TaskContext } from './task-context';

/** `quick` checks presence and sizes; `full` also decrypts and hashes everything. */
export type CheckMode = 'quick' | 'full';

export interface CheckOptions extends TaskContext {
  /** Blobs that an interrupted run of this check has verified. They are not decrypted again. */
  readonly verifiedBlobIds?: ReadonlySet<string>;
  /** Item blobs and packs that an earlier check found damaged. Even a quick check decrypts them. */
  readonly damagedBlobIds?: ReadonlySet<string>;
  /** Called for each item that is decrypted. */
  readonly onItemChecked?: (item: Item, isIntact: boolean) => void;
}

export interface CheckReport extends StructureReport {
  readonly mode: CheckMode;
  readonly itemCount: number;
}

/** What any check reports while the load state is `damaged`. */
export const LOST_INDEX_REPORT: CheckReport = {
  mode: 'quick',
  itemCount: 0,
  isIndexLost: true,
  damagedFiles: SLOT_FILES,
  damagedItems: [],
  damagedThumbnailItems: [],
  unindexedCount: 0,
  unreadableCount: 0,
  unrecognizedBlobs: [],
};

/** A context whose progress includes `completedItems`. */
function createResumedContext(
  { signal, reportProgress }: TaskContext,
  completedItems: readonly Item[],
): TaskContext {
  const byteCount = getTotalBytes(completedItems);
  return {
    signal,
    reportProgress: (progress) =>
      reportProgress({
        currentName: progress.currentName,
        completedCount: progress.completedCount + completedItems.length,
        totalCount: progress.totalCount + completedItems.length,
        completedBytes: progress.completedBytes + byteCount,
        totalBytes: progress.totalBytes + byteCount,
      }),
  };
}

/** Returns those of `items` that do not decrypt to their `contentHash`. */
export async function findDamagedItems(
  vault: Vault,
  items: readonly Item[],
  options: CheckOptions,
): Promise<Item[]> {
  const { signal, verifiedBlobIds, onItemChecked } = options;
  const itemsByIsVerified = groupBy(items, (item) => verifiedBlobIds?.has(item.blobId) ?? false);
  const remainingItems = itemsByIsVerified.get(false) ?? [];
  const trackFile = createFileTracker(
    remainingItems,
    createResumedContext(options, itemsByIsVerified.get(true) ?? []),
  );
  const damagedItems: Item[] = [];
  for (const item of remainingItems) {
    throwIfAborted(signal);
    const verification = await trackFile(item, (onProgress) =>
      vault.verifyItem(item, { signal, onProgress }),
    ).catch(skipUnreadableItem);
    if (!verification) {
      // A drive that is being removed fails the read, and the lock that follows aborts `signal`.
      throwIfAborted(signal);
      damagedItems.push(item);
    }
    onItemChecked?.(item, verification !== null);
  }
  // An item that was deleted or given a new blob meanwhile is not damaged.
  return damagedItems.filter((item) => vault.getItem(item.id)?.blobId === item.blobId);
}

/** Those of the `items` of one pack whose thumbnail or text does not decrypt. */
export async function findDamagedPackEntries(
  vault: Vault,
  items: readonly Item[],
): Promise<Item[]> {
  const thumbnails = await vault.readThumbnails(items);
  const texts = await vault.readTexts(items);
  return items.filter(
    ({ thumbLength, textLength }, index) =>
      (thumbLength > 0 && !thumbnails[index]) || (textLength > 0 && texts[index] === null),
  );
}

export async function findDamagedThumbnails(
  vault: Vault,
  items: readonly Item[],
  { signal, reportProgress }: TaskContext,
): Promise<Item[]> {
  const damagedItems: Item[] = [];
  const progress = {
    currentName: null,
    totalCount: items.length,
    completedBytes: 0,
    totalBytes: 0,
  };
  let completedCount = 0;
  for (const packItems of groupBy(items, (item) => item.thumbBlobId).values()) {
    throwIfAborted(signal);
    reportProgress({ ...progress, phase: 'checkingThumbnails', completedCount });
    const damagedPackItems = await findDamagedPackEntries(vault, packItems);
    throwIfAborted(signal);
    damagedItems.push(...damagedPackItems.filter((item) => vault.getItem(item.id)));
    completedCount += packItems.length;
  }
  return damagedItems;
}

/** Those of `header` and the index slots that are missing, damaged or unreadable. */
export function findDamagedMetadataFiles(vault: Vault): Promise<string[]> {
  const core = getVaultCore(vault);
  return core.runExclusive(() => findDamagedFiles(core));
}

async function addKnownDamage(
  vault: Vault,
  report: CheckReport,
  options: CheckOptions,
): Promise<CheckReport> {
  const { damagedBlobIds } = options;
  if (!damagedBlobIds?.size) return report;
  function listKnownItems(field: 'blobId' | 'thumbBlobId', reportedItems: readonly Item[]): Item[] {
    const reportedIds = new Set(reportedItems.map((item) => item.id));
    return vault
      .getIndex()
      .items.filter((item) => damagedBlobIds!.has(item[field] ?? '') && !reportedIds.has(item.id));
  }
  const { damagedItems, damagedThumbnailItems } = report;
  const packItems = listKnownItems('thumbBlobId', damagedThumbnailItems).filter(hasPackEntry);
  return {
    ...report,
    damagedItems: damagedItems.concat(
      await findDamagedItems(vault, listKnownItems('blobId', damagedItems), options),
    ),
    damagedThumbnailItems: damagedThumbnailItems.concat(
      await findDamagedThumbnails(vault, packItems, options),
    ),
  };
}

export function hasPackEntry(item: Item): boolean {
  return getPackEndOffset(item) > 0;
}

/** Checks the header, both index slots, and the files of every item. Writes nothing. */
export async function checkVault(
  vault: Vault,
  mode: CheckMode,
  options: CheckOptions,
): Promise<CheckReport> {
  const structure = await checkStructure(getVaultCore(vault), options.signal);
  const { items } = vault.getIndex();
  const report = { ...structure, mode, itemCount: countItems(items) };
  if (mode === 'quick') return addKnownDamage(vault, report, options);

  // What interrupted the earlier run may have taken a file that it had verified.
  const verifiedBlobIds = new Set(options.verifiedBlobIds);
  for (const { blobId } of structure.damagedItems) verifiedBlobIds.delete(blobId);
  options.damagedBlobIds?.forEach((blobId) => verifiedBlobIds.delete(blobId));
  return {
    ...report,
    damagedItems: await findDamagedItems(vault, items, { ...options, verifiedBlobIds }),
    damagedThumbnailItems: await findDamagedThumbnails(
      vault,
      vault.getIndex().items.filter(hasPackEntry),
      options,
    ),
  };
}
