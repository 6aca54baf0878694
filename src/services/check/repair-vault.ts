import { ignoreStorageError, type Item, type Vault, type VaultIndex } from '../../lib/vault';
import { discardThumbnails } from '../../lib/vault/operations/save-previews';
import { listLostFiles, recoverItemFiles } from '../../lib/vault/recovery/lost-files';
import { repairStructure } from '../../lib/vault/recovery/repair-structure';
import type { VaultStorage } from '../../ports/vault-storage';
import {
  isPreviewMissing,
  regeneratePreviews,
  type PreviewDependencies,
} from '../preview/regenerate-previews';
import { createFileTracker } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';
import { checkVault, findDamagedItems, type CheckReport } from './check-vault';

export interface RepairDependencies extends PreviewDependencies {
  /** Directories around the vault, in which a file system check may have left its files. */
  readonly parentDirectories: readonly VaultStorage[];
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
  { vault, parentDirectories }: RepairDependencies,
  items: readonly Item[],
  context: OperationContext,
): Promise<Item[]> {
  if (items.length === 0) return [];
  const { core } = vault;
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
  context: OperationContext,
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
  await repairStructure(vault.core, {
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
  dependencies: PreviewDependencies,
  { damagedThumbnailItems }: CheckReport,
  recoveredItems: readonly Item[],
  context: OperationContext,
): Promise<number> {
  const items = [...damagedThumbnailItems, ...recoveredItems.filter(isPreviewMissing)];
  const failedItems = new Set(await regeneratePreviews(dependencies, items, context));
  // Without its damaged thumbnail, an item gets a new one on a device that can decode it.
  await discardThumbnails(
    dependencies.vault.core,
    damagedThumbnailItems.filter((item) => failedItems.has(item)),
  );
  return items.length - failedItems.size;
}

/**
 * Repairs what `report` found, as far as the files on the drive allow. Deletes no content. After a
 * read-only unlock, which an unreadable header or slot forces, it repairs only the items' files.
 */
export async function repairVault(
  dependencies: RepairDependencies,
  report: CheckReport,
  context: OperationContext,
  baseIndex?: VaultIndex,
): Promise<RepairReport> {
  const { vault } = dependencies;
  // What a failing drive refuses shows in the report of what remains.
  const runCommits = async <Result>(step: () => Promise<Result>): Promise<Result | null> =>
    vault.getViewOnlyReason() === 'readOnly' ? null : ignoreStorageError(step(), 'ioError');
  const recoveredItems = await runCommits(() => repairIndex(vault, context, baseIndex));
  const repairedItems = await repairFromLostFiles(dependencies, report.damagedItems, context);
  const thumbnailCount = await runCommits(() =>
    repairThumbnails(dependencies, report, [...(recoveredItems ?? []), ...repairedItems], context),
  );

  const quickReport = await checkVault(vault, 'quick', context);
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
