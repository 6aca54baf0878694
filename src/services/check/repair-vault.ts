import type { Item, VaultIndex } from '../../lib/vault/entities';
import { discardThumbnails } from '../../lib/vault/operations/save-previews';
import { listLostFiles, recoverItemFiles } from '../../lib/vault/recovery/lost-files';
import { repairStructure } from '../../lib/vault/recovery/repair-structure';
import { ignoreStorageError } from '../../lib/vault/vault-files';
import type { VaultStorage } from '../../ports/vault-storage';
import {
  isPreviewMissing,
  regeneratePreviews,
  type PreviewDependencies,
} from '../preview/regenerate-previews';
import { createFileTracker } from '../progress-tracker';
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
  for (const item of items) {
    const recovery = trackFile(item, () =>
      core.runWrite(() => recoverItemFiles(core, item, lostFiles, context.signal)),
    );
    if (await ignoreStorageError(recovery, 'ioError')) recoveredItems.push(item);
  }
  const damagedItems = new Set(await findDamagedItems(vault, recoveredItems, context));
  return recoveredItems.filter((item) => !damagedItems.has(item));
}

/** Repairs what `report` found, as far as the files on the drive allow. Deletes no content. */
export async function repairVault(
  dependencies: RepairDependencies,
  report: CheckReport,
  context: OperationContext,
  baseIndex?: VaultIndex,
): Promise<RepairReport> {
  const { vault } = dependencies;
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

  const recoveredItems = vault.getIndex().items.filter((item) => !previousIds.has(item.id));
  const repairedItems = await repairFromLostFiles(dependencies, report.damagedItems, context);
  const previewItems = [
    ...report.damagedThumbnailItems,
    ...[...recoveredItems, ...repairedItems].filter(isPreviewMissing),
  ];
  const failedItems = new Set(await regeneratePreviews(dependencies, previewItems, context));
  // Without its damaged thumbnail, an item gets a new one on a device that can decode it.
  await discardThumbnails(
    vault.core,
    report.damagedThumbnailItems.filter((item) => failedItems.has(item)),
  );

  const quickReport = await checkVault(vault, 'quick', context);
  const damagedIds = new Set(
    [...report.damagedItems, ...quickReport.damagedItems].map((item) => item.id),
  );
  for (const { id } of repairedItems) damagedIds.delete(id);
  return {
    wasIndexRebuilt: report.isIndexLost,
    restoredFiles: report.damagedFiles.filter((path) => !quickReport.damagedFiles.includes(path)),
    recoveredItemCount: recoveredItems.length,
    repairedItems,
    regeneratedThumbnailCount: previewItems.length - failedItems.size,
    remaining: {
      ...quickReport,
      mode: report.mode,
      damagedItems: [...damagedIds].flatMap((id) => vault.getItem(id) ?? []),
    },
  };
}
