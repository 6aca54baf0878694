import type { VaultIndex } from '../../lib/vault/entities';
import { discardThumbnails } from '../../lib/vault/operations/save-previews';
import { repairStructure } from '../../lib/vault/recovery/repair-structure';
import {
  isPreviewMissing,
  regeneratePreviews,
  type PreviewDependencies,
} from '../preview/regenerate-previews';
import type { OperationContext } from '../session/vault-session';
import { checkVault, type CheckReport } from './check-vault';

export interface RepairReport {
  readonly wasIndexRebuilt: boolean;
  readonly restoredFiles: readonly string[];
  readonly recoveredItemCount: number;
  readonly regeneratedThumbnailCount: number;
  /** What is still wrong. */
  readonly remaining: CheckReport;
}

/** Repairs what `report` found, as far as the vault's own files allow. Deletes no content. */
export async function repairVault(
  dependencies: PreviewDependencies,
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
  const previewItems = [
    ...report.damagedThumbnailItems,
    ...recoveredItems.filter(isPreviewMissing),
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
  return {
    wasIndexRebuilt: report.isIndexLost,
    restoredFiles: report.damagedFiles.filter((path) => !quickReport.damagedFiles.includes(path)),
    recoveredItemCount: recoveredItems.length,
    regeneratedThumbnailCount: previewItems.length - failedItems.size,
    remaining: {
      ...quickReport,
      mode: report.mode,
      damagedItems: [...damagedIds].flatMap((id) => vault.getItem(id) ?? []),
    },
  };
}
