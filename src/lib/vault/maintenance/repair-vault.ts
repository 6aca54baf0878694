import { isStorageError } from '../../../ports/storage-error';
import type { VaultStorage } from '../../../ports/vault-storage';
import { recordError } from '../../error-log';
import { createFileTracker } from '../../progress-tracker';
import { ignoreStorageError } from '../format/vault-files';
import type { Item, VaultIndex } from '../model/entities';
import { discardThumbnails } from '../operations/save-previews';
import { checkStructure } from '../recovery/check-structure';
import { listLostFiles, recoverItemFiles } from '../recovery/lost-files';
import { deleteUnrecognizedBlobs, repairStructure } from '../recovery/repair-structure';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { checkVault, findDamagedItems, type CheckReport } from './check-vault';
import type { TaskContext } from './task-context';

export interface RepairOptions extends TaskContext {
  /** Directories around the vault, in which a file system check may have left its files. */
  readonly parentDirectories: readonly VaultStorage[];
  readonly isPreviewMissing: (item: Item) => boolean;
  /** Decodes `items` and saves their previews. Returns those that it could not decode. */
  readonly regeneratePreviews: (items: readonly Item[]) => Promise<Item[]>;
}

export interface RepairReport {
  readonly wasIndexRebuilt: boolean;
  readonly restoredFiles: readonly string[];
  readonly recoveredItemCount: number;
  /** Damaged items whose content was found elsewhere on the drive. */
  readonly repairedItems: readonly Item[];
  readonly regeneratedThumbnailCount: number;
  /** What is still wrong. */
  readonly remaining: CheckReport;
}

/** Returns those of `items` that were repaired and then verified. */
async function repairFromLostFiles(
  vault: Vault,
  items: readonly Item[],
  { parentDirectories, ...context }: RepairOptions,
): Promise<Item[]> {
  if (items.length === 0) return [];
  const core = getVaultCore(vault);
  const lostFiles = await listLostFiles(parentDirectories);
  const trackFile = createFileTracker(items, context);
  const recoveredItems: Item[] = [];
  // fsck numbers files in about the order of writing, so each item matches one of the first left.
  const sortedItems = [...items].sort(
    (left, right) => Date.parse(left.addedAt) - Date.parse(right.addedAt),
  );
  for (const item of sortedItems) {
    const recovery = trackFile(item, () =>
      core.runExclusive(() => recoverItemFiles(core, item, lostFiles, context.signal)),
    );
    if (await ignoreStorageError(recovery, 'ioError')) recoveredItems.push(item);
  }
  const damagedItems = new Set(await findDamagedItems(vault, recoveredItems, context));
  return recoveredItems.filter((item) => !damagedItems.has(item));
}

/** Returns the items that were added to the index. */
async function repairIndex(
  vault: Vault,
  context: TaskContext,
  baseIndex: VaultIndex | undefined,
): Promise<Item[]> {
  const previousIds = new Set(vault.getIndex().items.map((item) => item.id));
  const progress = {
    currentName: null,
    completedCount: 0,
    totalCount: 0,
    completedBytes: 0,
    totalBytes: 0,
  };
  await repairStructure(getVaultCore(vault), {
    baseIndex,
    signal: context.signal,
    onRebuildStart: (totalBytes) => (progress.totalBytes = totalBytes),
    onProgress(byteCount) {
      progress.completedBytes += byteCount;
      context.reportProgress({ ...progress });
    },
  });
  return vault.getIndex().items.filter((item) => !previousIds.has(item.id));
}

/** Returns the count of thumbnails that were made again. */
async function repairThumbnails(
  vault: Vault,
  { damagedThumbnailItems }: CheckReport,
  recoveredItems: readonly Item[],
  { isPreviewMissing, regeneratePreviews }: RepairOptions,
): Promise<number> {
  const items = [...damagedThumbnailItems, ...recoveredItems.filter(isPreviewMissing)];
  const failedItems = new Set(await regeneratePreviews(items));
  // Without its damaged thumbnail, an item gets a new one on a device that can decode it.
  await discardThumbnails(
    getVaultCore(vault),
    damagedThumbnailItems.filter((item) => failedItems.has(item)),
  );
  return items.length - failedItems.size;
}

/** Null if the drive refuses `step`, which then shows in the report of what remains. */
async function runCommits<Result>(
  vault: Vault,
  step: () => Promise<Result>,
): Promise<Result | null> {
  if (vault.getViewOnlyReason() === 'readOnly') return null;
  return step().catch((error: unknown) => {
    if (!isStorageError(error, 'ioError')) throw error;
    recordError('repairVault', error.code);
    return null;
  });
}

/**
 * Repairs what `report` found, as far as the files on the drive allow. Deletes no content. After a
 * read-only unlock, which an unreadable header or slot forces, it repairs only the items' files.
 */
export async function repairVault(
  vault: Vault,
  report: CheckReport,
  options: RepairOptions,
  baseIndex?: VaultIndex,
): Promise<RepairReport> {
  const recoveredItems = await runCommits(vault, () => repairIndex(vault, options, baseIndex));
  const repairedItems = await repairFromLostFiles(vault, report.damagedItems, options);
  const thumbnailCount = await runCommits(vault, () =>
    repairThumbnails(vault, report, [...(recoveredItems ?? []), ...repairedItems], options),
  );

  const damagedBlobIds = new Set(
    report.damagedThumbnailItems.flatMap((item) => item.thumbBlobId ?? []),
  );
  const quickReport = await checkVault(vault, 'quick', { ...options, damagedBlobIds });
  const damagedIds = new Set(
    [...report.damagedItems, ...quickReport.damagedItems].map((item) => item.id),
  );
  for (const { id } of repairedItems) damagedIds.delete(id);
  return {
    wasIndexRebuilt: report.isIndexLost && recoveredItems !== null,
    restoredFiles: report.damagedFiles.filter((path) => !quickReport.damagedFiles.includes(path)),
    recoveredItemCount: recoveredItems?.length ?? 0,
    repairedItems,
    regeneratedThumbnailCount: thumbnailCount ?? 0,
    remaining: {
      ...quickReport,
      mode: report.mode,
      damagedItems: [...damagedIds].flatMap((id) => vault.getItem(id) ?? []),
    },
  };
}

/** Deletes those of `blobIds` that a check still lists among its `unrecognizedBlobs`. */
export async function deleteUnrecognizedFiles(
  vault: Vault,
  blobIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const core = getVaultCore(vault);
  const confirmedIds = new Set(blobIds);
  const { unrecognizedBlobs } = await checkStructure(core, signal);
  await deleteUnrecognizedBlobs(
    core,
    unrecognizedBlobs.filter(({ blobId }) => confirmedIds.has(blobId)),
  );
}
