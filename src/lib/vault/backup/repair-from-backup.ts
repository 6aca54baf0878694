import type { VaultStorage } from '../../../ports/vault-storage';
import { checkVault, type CheckReport } from '../maintenance/check-vault';
import { repairVault, type RepairOptions, type RepairReport } from '../maintenance/repair-vault';
import { createPhaseContext } from '../maintenance/task-context';
import { applyChanges } from '../model/apply-changes';
import type { Item, VaultIndex } from '../model/entities';
import { countItems } from '../model/item-counter';
import { isVaultError } from '../model/vault-error';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { BackupError } from './backup-error';
import { findOwnRecord } from './backup-history';
import { createPromotionChanges } from './promote-backup';
import { replaceDamagedItems } from './replace-damaged-items';
import { throwIfNewerSource } from './source-snapshot';
import { listBlobDirectories } from './stored-files';
import { openBackup } from './verify-backup';

export interface BackupRepairReport extends RepairReport {
  readonly fromBackup: {
    /** Null unless a lost index was rebuilt from the backup's. */
    readonly rebuild: { readonly backupItemCount: number; readonly newerItemCount: number } | null;
    /** Items of the backup that the rebuilt index does not have. */
    readonly omittedItems: readonly Item[];
    readonly replacedItems: readonly Item[];
    /** Damaged items of which the backup has no intact copy. */
    readonly unavailableCount: number;
  };
}

/** Opens a backup view-only with the key of `vault`, whichever password it has. The caller closes it. */
export async function openBackupForRepair(vault: Vault, storage: VaultStorage): Promise<Vault> {
  const backup = await openBackup(vault, storage, null);
  try {
    await backup.waitUntilLoaded();
    return backup;
  } catch (error) {
    await backup.close();
    throw isVaultError(error, 'indexDamaged') ? new BackupError('backupIndexDamaged') : error;
  }
}

/**
 * For a vault whose index is lost, the backup's items that the user may have deleted permanently.
 * A deletion also replaces the item's pack, so a blob whose pack is still there was lost instead.
 */
export async function findPossiblyDeletedItems(vault: Vault, backup: Vault): Promise<Item[]> {
  const { items } = backup.getIndex();
  if (vault.getLoadState() !== 'damaged') return [];
  const listings = await listBlobDirectories(vault.storage);
  const presentIds = new Set<string | null>(
    [...listings.values()].flatMap((listing) => [...listing.keys()]),
  );
  return items.filter(
    ({ blobId, thumbBlobId }) => !presentIds.has(blobId) && !presentIds.has(thumbBlobId),
  );
}

function createBaseIndex(backup: Vault, omittedItems: readonly Item[]): VaultIndex {
  const core = getVaultCore(backup);
  throwIfNewerSource(core);
  const backupIndex = backup.getIndex();
  const itemsById = new Map(backupIndex.items.map((item) => [item.id, item]));
  const { index } = applyChanges(
    backupIndex,
    itemsById,
    createPromotionChanges(backupIndex, core.createId()),
    0,
    core.context.indexSchema,
  );
  // The history permits deleting from backups, so it keeps only those that this index covers.
  const coveredUntil = omittedItems.length > 0 ? '' : (findOwnRecord(backupIndex)?.createdAt ?? '');
  return { ...index, backups: index.backups.filter(({ createdAt }) => createdAt <= coveredUntil) };
}

/** Deletes those of `items` whose blob is not on the drive. Returns those that the index now lacks. */
async function deleteMissingItems(vault: Vault, items: readonly Item[]): Promise<Item[]> {
  const missingItems = await vault.findIncompleteItems(
    items.flatMap(({ id, blobId }) => {
      const item = vault.getItem(id);
      return item?.blobId === blobId ? item : [];
    }),
  );
  const missingIds = missingItems.map((item) => item.id);
  if (missingIds.length > 0)
    await vault.deleteItemsPermanently(missingIds, undefined, { keepsMotionVideos: true });
  return items.filter(({ id }) => !vault.getItem(id));
}

/**
 * Replaces the damaged items of `report` with verified copies. A lost index is first rebuilt from
 * the backup's, and from the newer blobs, without those of `possiblyDeletedItems` that no newer blob
 * replaces. Running it again with the same items completes an interrupted repair. Writes nothing to
 * the backup.
 */
export async function repairFromBackup(
  vault: Vault,
  backup: Vault,
  firstReport: CheckReport,
  possiblyDeletedItems: readonly Item[],
  options: RepairOptions,
): Promise<BackupRepairReport> {
  if (vault.getViewOnlyReason() !== 'readOnly') getVaultCore(vault).throwIfViewOnly();
  const { isIndexLost } = firstReport;
  if (isIndexLost) {
    const baseIndex = createBaseIndex(backup, possiblyDeletedItems);
    const repair = await repairVault(vault, firstReport, options, baseIndex);
    const fromBackup = { rebuild: null, omittedItems: [], replacedItems: [], unavailableCount: 0 };
    if (!repair.wasIndexRebuilt) return { ...repair, fromBackup };
  }
  // Also with an index, in case an earlier run was interrupted after its rebuild.
  const omittedItems = await deleteMissingItems(vault, possiblyDeletedItems);
  const report = isIndexLost
    ? await checkVault(vault, 'full', createPhaseContext(options, 'checkingVault'))
    : firstReport;
  const backupItemCount = countItems(backup.getIndex().items.filter(({ id }) => vault.getItem(id)));
  const newerItemCount = countItems(vault.getIndex().items.filter(({ id }) => !backup.getItem(id)));
  const rebuild =
    isIndexLost || omittedItems.length > 0 ? { backupItemCount, newerItemCount } : null;

  const { replacedItems, damagedItems, unavailableItems } = await replaceDamagedItems(
    backup,
    vault,
    report.damagedItems.filter(({ id }) => vault.getItem(id)),
    options,
  );
  return {
    ...(await repairVault(vault, { ...report, damagedItems }, options)),
    fromBackup: { rebuild, omittedItems, replacedItems, unavailableCount: unavailableItems.length },
  };
}
