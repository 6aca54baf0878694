import { estimateRequiredBytes, planCopy } from '../../lib/vault/backup/copy-plan';
import { createDestinationCore } from '../../lib/vault/backup/destination';
import { runWithSnapshot } from '../../lib/vault/backup/source-snapshot';
import {
  findReferencedFiles,
  findUnindexedFiles,
  listSourceDirectories,
} from '../../lib/vault/backup/stored-files';
import { commitPlannedIndex, prepareDestination } from '../../lib/vault/backup/write-destination';
import { finishCreation } from '../../lib/vault/runtime/create-vault';
import { isVaultError, type Vault, type VaultIndex } from '../../lib/vault';
import { readHeader } from '../../lib/vault/format/header/read-header';
import { recoverVault } from '../../lib/vault/recovery/recover-vault';
import type { VaultCore } from '../../lib/vault/runtime/vault-core';
import { createVaultFacade } from '../../lib/vault/runtime/vault-facade';
import type { VaultStorage } from '../../ports/vault-storage';
import { findDamagedItems } from '../check/check-vault';
import { UserFacingError } from '../../messages/error-message';
import { checkFreeSpace } from '../../lib/free-space';
import type { OperationContext } from '../session/vault-session';
import { createRetentionRestart } from './promote-backup';
import { findOwnRecord, finishRecord } from './backup-history';
import { getVerifyError, type BackupResult } from './backup-result';
import { copyMissingFiles } from './copy-missing-files';
import { createPhaseContext } from './operation-phase';
import { replaceDamagedItems } from './replace-damaged-items';

const DAMAGE_NOTE =
  'The damaged items stay listed in the restored vault, so that Check vault can repair them from another backup.';
const LOST_INDEX_PROBLEM =
  'The list of items was damaged. It was rebuilt from the readable files, with the names, folders and dates they had at import.';

async function throwIfOccupied({ context }: VaultCore): Promise<void> {
  const header = await readHeader(context).catch((error: unknown) => {
    if (isVaultError(error)) return null;
    throw error;
  });
  if (header?.state === 'absent') return;
  throw new UserFacingError(
    'The destination already holds a vault, which a restore never replaces. Choose another drive or folder.',
  );
}

async function copySnapshot(
  source: Vault,
  index: VaultIndex,
  core: VaultCore,
  context: OperationContext,
): Promise<void> {
  const { signal } = context;
  const sourceContext = source.core.context;
  const listings = await listSourceDirectories(sourceContext, index);
  let files = await findReferencedFiles(sourceContext, index, listings, signal);
  // Without orphan cleanup, these are what a lost index listed or an interrupted backup copied.
  if (source.core.isRecoveryDue())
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
  await copyMissingFiles(source.core, core, plan, context);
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
  context: OperationContext,
): Promise<BackupResult> {
  const core = createDestinationCore(source.core, storage, {
    keyRecord: source.core.keyRecords.getRecord(),
  });
  await throwIfOccupied(core);
  return runWithSnapshot(source.core, async (index) => {
    const isIndexLost = source.getLoadState() === 'damaged';
    if (!isIndexLost) await source.waitUntilLoaded();
    await copySnapshot(source, index, core, context);

    const vault = createVaultFacade(core);
    const { items, folders } = vault.getIndex();
    const failedItems = await findDamagedItems(
      vault,
      items,
      createPhaseContext(context, 'verifyingCopy'),
    );
    const { damagedItems, unavailableCount } = await replaceDamagedItems(
      source,
      vault,
      failedItems,
      context,
    );
    if (damagedItems.length > unavailableCount) {
      throw new UserFacingError(
        'The destination did not keep what was written. Use another drive.',
      );
    }
    const result: BackupResult = {
      operation: index.properties.isBackup ? 'restore' : 'copy',
      itemCount: items.length,
      folders,
      problem: isIndexLost ? LOST_INDEX_PROBLEM : null,
      damagedItems,
      notes: damagedItems.length > 0 ? [DAMAGE_NOTE] : [],
    };
    // A backup holds its own record without a result, which this restore has now established.
    const record = findOwnRecord(index);
    if (record) {
      await core.store.commitChanges([
        ...createRetentionRestart(index),
        { type: 'putBackups', backups: [finishRecord(record, getVerifyError(result))] },
      ]);
    }
    await finishCreation(core);
    return result;
  });
}
