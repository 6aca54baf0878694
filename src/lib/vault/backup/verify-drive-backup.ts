import { groupBy } from '../../group-by';
import type { KeyRecord } from '../format/header/key-record';
import {
  findDamagedItems,
  findDamagedThumbnails,
  hasPackEntry,
  type CheckOptions,
} from '../maintenance/check-vault';
import { createPhaseContext } from '../maintenance/task-context';
import type { Item } from '../model/entities';
import type { Vault } from '../runtime/vault';
import { createVaultFacade } from '../runtime/vault-facade';
import { getVerifyError, type BackupResult } from './backup-result';
import { checkOlderItems } from './check-older-items';
import type { CopyPlan } from './copy-plan';
import type { Destination } from './destination';
import { findDestination, isItemHeld } from './destination-records';
import { replaceDamagedItems, replaceDamagedPacks } from './replace-damaged-items';
import type { StoredFile } from './stored-files';
import { recordNewBackup, verifyNewBackup, type NewBackup } from './verify-backup';
import { deleteStoredFiles, updateDestinationPassword } from './write-destination';

export interface DriveCopy {
  readonly plan: CopyPlan;
  /** Those of the plan's obsolete files that the previous backup did not list either. */
  readonly leftoverFiles: readonly StoredFile[];
}

type ItemFindings = Pick<BackupResult, 'damagedItems' | 'damagedSourceItems' | 'replacedItems'>;

/**
 * Verifies the items that the destination's record does not vouch for, and records them as backed
 * up. Then it verifies all others. Whatever is damaged is copied again.
 */
export async function verifyDriveBackup(
  vault: Vault,
  destination: Destination,
  newBackup: NewBackup,
  { plan, leftoverFiles }: DriveCopy,
  keyRecord: KeyRecord,
  options: CheckOptions,
): Promise<BackupResult> {
  const { signal } = options;
  const { core, header } = destination;
  const target = createVaultFacade(core);
  let findings: ItemFindings = { damagedItems: [], damagedSourceItems: [], replacedItems: [] };

  function omitKnownDamage(items: readonly Item[]): Item[] {
    const damagedIds = new Set(findings.damagedItems.map(({ id }) => id));
    return items.filter(({ id }) => !damagedIds.has(id));
  }

  async function copyAgain(items: readonly Item[]): Promise<void> {
    const replacement = await replaceDamagedItems(vault, target, omitKnownDamage(items), options);
    findings = {
      damagedItems: findings.damagedItems.concat(replacement.damagedItems),
      damagedSourceItems: findings.damagedSourceItems.concat(replacement.unavailableItems),
      replacedItems: findings.replacedItems.concat(replacement.replacedItems),
    };
  }

  const previousRecord = findDestination(vault.getIndex(), newBackup);
  const copiedBlobIds = new Set([
    ...plan.missingFiles.map(({ item }) => item?.blobId),
    ...plan.resumedFiles.map(({ blobId }) => blobId),
  ]);
  const itemsByIsOlder = groupBy(
    plan.index.items,
    (item) =>
      !!previousRecord && isItemHeld(previousRecord, item) && !copiedBlobIds.has(item.blobId),
  );
  const olderItems = itemsByIsOlder.get(true);
  const verifiedBlobIds = new Set(
    [...(options.verifiedBlobIds ?? [])].filter((blobId) => !copiedBlobIds.has(blobId)),
  );

  await copyAgain(
    await findDamagedItems(target, itemsByIsOlder.get(false) ?? [], {
      ...options,
      ...createPhaseContext(options, 'verifyingBackup'),
      verifiedBlobIds,
    }),
  );
  core.throwIfCancelled(signal);
  await updateDestinationPassword(destination, keyRecord);

  const { storage } = core.context;
  return verifyNewBackup(vault, storage, newBackup, 'quick', options, async (backup, structure) => {
    const getResult = (): BackupResult => ({ ...structure, ...findings });
    async function deleteIfPassed(files: readonly StoredFile[]): Promise<void> {
      // After a failure, a deleted duplicate may be the only intact copy.
      if (header && getVerifyError(getResult()) === null)
        await deleteStoredFiles(core, files, signal);
    }

    await copyAgain(structure.damagedItems);
    await deleteIfPassed(leftoverFiles);
    if (previousRecord && olderItems) {
      const failedItems = await checkOlderItems(
        backup,
        omitKnownDamage(olderItems),
        previousRecord,
        { ...options, verifiedBlobIds },
        (items, pendingCheck) => {
          const result = { ...getResult(), damagedItems: findings.damagedItems.concat(items) };
          return recordNewBackup(vault, newBackup, backup, result, pendingCheck);
        },
      );
      await copyAgain(failedItems);
    }
    await recordNewBackup(vault, newBackup, backup, getResult());

    // Thumbnails and text can be made again, so they do not fail a backup.
    const packItems = plan.index.items.filter(hasPackEntry);
    await replaceDamagedPacks(
      vault,
      target,
      await findDamagedThumbnails(backup, packItems, options),
      signal,
    );
    await deleteIfPassed(plan.obsoleteFiles);
    return getResult();
  });
}
