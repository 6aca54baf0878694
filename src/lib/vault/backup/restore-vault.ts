import type { VaultStorage } from '../../../ports/vault-storage';
import { checkFreeSpace } from '../../free-space';
import { readHeader } from '../format/header/read-header';
import { findDamagedItems } from '../maintenance/check-vault';
import { createPhaseContext, type TaskContext } from '../maintenance/task-context';
import type { VaultIndex } from '../model/entities';
import { isVaultError } from '../model/vault-error';
import { recoverVault } from '../recovery/recover-vault';
import { getVaultCore } from '../runtime/core-registry';
import { finishCreation } from '../runtime/create-vault';
import type { Vault } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { createVaultFacade } from '../runtime/vault-facade';
import { BackupError } from './backup-error';
import { findOwnRecord, finishRecord } from './backup-history';
import { NO_FINDINGS, type BackupResult } from './backup-result';
import { copyMissingFiles } from './copy-missing-files';
import { estimateRequiredBytes, planCopy } from './copy-plan';
import { createDestinationCore } from './destination';
import { createPromotionChanges } from './promote-backup';
import { replaceDamagedItems } from './replace-damaged-items';
import { runWithSnapshot } from './source-snapshot';
import { findReferencedFiles, findUnindexedFiles, listSourceDirectories } from './stored-files';
import { commitPlannedIndex, prepareDestination } from './write-destination';

async function throwIfOccupied({ context }: VaultCore): Promise<void> {
  const header = await readHeader(context).catch((error: unknown) => {
    if (isVaultError(error)) return null;
    throw error;
  });
  if (header?.state !== 'absent') throw new BackupError('destinationOccupied');
}

async function copySnapshot(
  sourceCore: VaultCore,
  index: VaultIndex,
  core: VaultCore,
  context: TaskContext,
): Promise<void> {
  const { signal } = context;
  const sourceContext = sourceCore.context;
  const listings = await listSourceDirectories(sourceContext, index);
  let files = await findReferencedFiles(sourceContext, index, listings, signal);
  // Without orphan cleanup, these are what a lost index listed or an interrupted backup copied.
  if (sourceCore.isRecoveryDue())
    files = files.concat(findUnindexedFiles(sourceContext, index, listings, files));

  const properties = {
    ...index.properties,
    isBackup: false,
    lastBackupId: null,
    cleanDirectoryCount: 0,
  };
  const plan = await planCopy({ ...index, properties }, files, core, signal);
  await checkFreeSpace(core.context.storage, estimateRequiredBytes(plan, core, true));
  const destination = { core, header: null };
  await prepareDestination(destination, core.keyRecords.getRecord(), plan, signal);
  await copyMissingFiles(sourceCore, core, plan, context);
  await commitPlannedIndex(destination, plan, signal);
  // The renames are recent, so the first unlock must list every directory again.
  core.allocator.recordAllocation();
  await recoverVault(core, 0, { signal });
}

/**
 * Copies a backup, or any vault, into `storage`. The destination becomes a vault only once the copy
 * is verified; until then, running this again continues it.
 */
export async function restoreVault(
  source: Vault,
  storage: VaultStorage,
  context: TaskContext,
): Promise<BackupResult> {
  const sourceCore = getVaultCore(source);
  const core = createDestinationCore(sourceCore, storage, {
    keyRecord: sourceCore.keyRecords.getRecord(),
  });
  await throwIfOccupied(core);
  return runWithSnapshot(sourceCore, async (index) => {
    const isIndexLost = source.getLoadState() === 'damaged';
    if (!isIndexLost) await source.waitUntilLoaded();
    await copySnapshot(sourceCore, index, core, context);

    const vault = createVaultFacade(core);
    const { items, folders } = vault.getIndex();
    const failedItems = await findDamagedItems(
      vault,
      items,
      createPhaseContext(context, 'verifyingCopy'),
    );
    const { damagedItems, unavailableItems } = await replaceDamagedItems(
      source,
      vault,
      failedItems,
      context,
    );
    if (damagedItems.length > unavailableItems.length) throw new BackupError('destinationFaulty');
    const result: BackupResult = {
      ...NO_FINDINGS,
      operation: index.properties.isBackup ? 'restore' : 'copy',
      itemCount: items.length,
      folders,
      structureError: isIndexLost ? 'rebuiltIndex' : null,
      damagedItems,
      damagedSourceItems: unavailableItems,
    };
    // A backup holds its own record without a result, which this restore has now established.
    const record = findOwnRecord(index);
    if (record) {
      await core.store.commitChanges([
        ...createPromotionChanges(index),
        { type: 'putBackups', backups: [finishRecord(record, result)] },
      ]);
    }
    await finishCreation(core);
    return result;
  });
}
