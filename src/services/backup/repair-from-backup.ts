import { formatCount } from '../../lib/text/format';
import { formatNames } from '../../lib/text/format-name';
import { listBlobDirectories } from '../../lib/vault/backup/stored-files';
import { isVaultError, type Item, type Vault, type VaultIndex } from '../../lib/vault';
import { applyChanges } from '../../lib/vault/model/apply-changes';
import type { VaultStorage } from '../../ports/vault-storage';
import { checkVault, type CheckReport } from '../check/check-vault';
import { describeRepair } from '../check/describe-reports';
import { repairVault, type RepairDependencies } from '../check/repair-vault';
import { UserFacingError } from '../../messages/error-message';
import type { OperationContext } from '../session/vault-session';
import { createRetentionRestart } from './promote-backup';
import { findOwnRecord } from './backup-history';
import { createPhaseContext } from './operation-phase';
import { replaceDamagedItems } from './replace-damaged-items';
import { openBackup } from './verify-backup';

export const OTHER_VAULT_MESSAGE = 'This is a backup of a different vault.';

interface BackupRepair {
  readonly sentences: readonly string[];
  /** What is still wrong. */
  readonly remaining: CheckReport;
}

/** Opens a backup view-only with the key of `vault`, whichever password it has. The caller closes it. */
export async function openBackupForRepair(vault: Vault, storage: VaultStorage): Promise<Vault> {
  const backup = await openBackup(vault, storage, null).catch((error: unknown) => {
    throw isVaultError(error, 'wrongPassword') ? new UserFacingError(OTHER_VAULT_MESSAGE) : error;
  });
  try {
    await backup.waitUntilLoaded();
    return backup;
  } catch (error) {
    await backup.close();
    if (!isVaultError(error, 'indexDamaged')) throw error;
    throw new UserFacingError(
      'The list of items in this backup is damaged. Restore it to another folder, and repair from there.',
    );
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

function createBaseIndex(backupIndex: VaultIndex, omittedItems: readonly Item[]): VaultIndex {
  const itemsById = new Map(backupIndex.items.map((item) => [item.id, item]));
  const { index } = applyChanges(
    backupIndex,
    itemsById,
    [
      ...createRetentionRestart(backupIndex),
      { type: 'updateProperties', patch: { isBackup: false, lastBackupId: null } },
    ],
    0,
  );
  // The history permits deleting from backups, so it keeps only those that this index covers.
  const coveredUntil = omittedItems.length > 0 ? '' : (findOwnRecord(backupIndex)?.createdAt ?? '');
  return { ...index, backups: index.backups.filter(({ createdAt }) => createdAt <= coveredUntil) };
}

/**
 * Replaces the damaged items of `report` with verified copies. A lost index is first rebuilt from
 * the backup's, and from the newer blobs, without those of `possiblyDeletedItems` that no newer blob
 * replaces. Writes nothing to the backup.
 */
export async function repairFromBackup(
  dependencies: RepairDependencies,
  backup: Vault,
  firstReport: CheckReport,
  possiblyDeletedItems: readonly Item[],
  context: OperationContext,
): Promise<BackupRepair> {
  const { vault } = dependencies;
  const backupIndex = backup.getIndex();
  if (vault.getViewOnlyReason() === 'backup') vault.core.throwIfViewOnly();
  const sentences: string[] = [];
  let report = firstReport;
  if (report.isIndexLost) {
    const baseIndex = createBaseIndex(backupIndex, possiblyDeletedItems);
    const { wasIndexRebuilt, remaining } = await repairVault(
      dependencies,
      report,
      context,
      baseIndex,
    );
    if (!wasIndexRebuilt) return { sentences: [], remaining };
    const omittedItems = possiblyDeletedItems.filter(
      ({ id, blobId }) => vault.getItem(id)?.blobId === blobId,
    );
    await vault.deleteItemsPermanently(omittedItems.map((item) => item.id));
    report = await checkVault(vault, 'full', createPhaseContext(context, 'checkingVault'));
    const listedCount = backupIndex.items.length - omittedItems.length;
    sentences.push(
      `Rebuilt the list with ${formatCount(listedCount, 'item')} from the backup and ${formatCount(report.itemCount - listedCount, 'newer item')}. Edits made since the backup are lost, so look through Recently deleted.`,
    );
    if (omittedItems.length > 0) {
      sentences.push(
        `Left out, and kept in the backup: ${formatNames(omittedItems)}. Your next backup needs a new folder.`,
      );
    }
  }

  const { replacedItems, damagedItems, unavailableCount } = await replaceDamagedItems(
    backup,
    vault,
    report.damagedItems,
    context,
  );
  if (replacedItems.length > 0)
    sentences.push(`Replaced from the backup: ${formatNames(replacedItems)}.`);
  if (unavailableCount > 0)
    sentences.push(`This backup has no intact copy of ${formatCount(unavailableCount, 'item')}.`);
  const repair = await repairVault(dependencies, { ...report, damagedItems }, context);
  return { sentences: [...sentences, ...describeRepair(repair)], remaining: repair.remaining };
}
