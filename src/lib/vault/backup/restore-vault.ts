import type { VaultStorage } from '../../../ports/vault-storage';
import { checkFreeSpace } from '../../free-space';
import { readHeader } from '../format/header/read-header';
import { findDamagedItems } from '../maintenance/check-vault';
import { createPhaseContext, type TaskContext } from '../maintenance/task-context';
import type { DestinationAddress, VaultIndex } from '../model/entities';
import { countItems } from '../model/item-counter';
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
import { recordVerification } from './destination-records';
import { hasUserChanges } from './index-difference';
import { createPromotionChanges } from './promote-backup';
import { replaceDamagedItems } from './replace-damaged-items';
import { runWithSnapshot } from './source-snapshot';
import { findReferencedFiles, findUnindexedFiles, listSourceDirectories } from './stored-files';
import { toEvidence } from './verify-backup';
import { commitPlannedIndex, prepareDestination } from './write-destination';

interface RestoreOptions {
  /** Where `source` is. If it is a backup, the new vault records it as a verified destination. */
  readonly address?: DestinationAddress;
  /** Resolves when nothing is about to change `source`, such as a running import. */
  readonly waitForWriters?: () => Promise<void>;
}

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
    lineageId: core.createId(),
  };
  const plan = await planCopy({ ...index, properties }, files, core, signal);
  await checkFreeSpace(core.context.storage, estimateRequiredBytes(plan, core, true));
  const destination = { core, header: null };
  await prepareDestination(destination, plan, signal);
  await copyMissingFiles(sourceCore, core, plan, context);
  await commitPlannedIndex(destination, plan, signal);
  // The renames are recent, so the first unlock must list every directory again.
  core.allocator.recordAllocation();
  await recoverVault(core, 0, { signal });
}

/** Adds the blobs that verify to `verifiedBlobIds`, and skips those that it already has. */
async function verifyCopy(
  source: Vault,
  vault: Vault,
  verifiedBlobIds: Set<string>,
  context: TaskContext,
): Promise<BackupResult> {
  const { items, folders } = vault.getIndex();
  const failedItems = await findDamagedItems(vault, items, {
    ...createPhaseContext(context, 'verifyingCopy'),
    verifiedBlobIds,
    onItemChecked: ({ blobId }, isIntact) => void (isIntact && verifiedBlobIds.add(blobId)),
  });
  const { damagedItems, unavailableItems } = await replaceDamagedItems(
    source,
    vault,
    failedItems,
    context,
  );
  if (damagedItems.length > unavailableItems.length) throw new BackupError('destinationFaulty');
  return {
    ...NO_FINDINGS,
    operation: source.getIndex().properties.isBackup ? 'restore' : 'copy',
    itemCount: countItems(items),
    folders,
    structureError: source.getLoadState() === 'damaged' ? 'rebuiltIndex' : null,
    damagedItems,
    damagedSourceItems: unavailableItems,
  };
}

/**
 * Copies a backup, or any vault, into `storage`, with the changes that `source` receives meanwhile.
 * The destination becomes a vault only once the copy is verified; until then, running this again
 * continues it.
 */
export async function restoreVault(
  source: Vault,
  storage: VaultStorage,
  context: TaskContext,
  { address, waitForWriters }: RestoreOptions = {},
): Promise<BackupResult> {
  const sourceCore = getVaultCore(source);
  const createCore = (): VaultCore =>
    createDestinationCore(sourceCore, storage, { keyRecord: sourceCore.keyRecords.getRecord() });
  await throwIfOccupied(createCore());
  const verifiedBlobIds = new Set<string>();
  for (;;) {
    const core = createCore();
    const vault = createVaultFacade(core);
    const { index, result } = await runWithSnapshot(sourceCore, async (snapshot) => {
      if (source.getLoadState() !== 'damaged') await source.waitUntilLoaded();
      await copySnapshot(sourceCore, snapshot, core, context);
      return { index: snapshot, result: await verifyCopy(source, vault, verifiedBlobIds, context) };
    });
    await waitForWriters?.();
    sourceCore.throwIfCancelled(context.signal);
    const hasNewPassword = vault.getPasswordId() !== source.getPasswordId();
    if (hasNewPassword || hasUserChanges(index, source.getIndex())) continue;
    const sourceGeneration = source.getIndex().generation;

    // A backup holds its own record without a result, which this restore has now established.
    const record = findOwnRecord(index);
    if (record) {
      await core.store.commitChanges([
        ...createPromotionChanges(index, core.createId()),
        { type: 'putBackups', backups: [finishRecord(record, result)] },
      ]);
      const key = { address, backupId: record.id, previousBackupId: record.id };
      if (address) await recordVerification(vault, { ...toEvidence(result, source), ...key });
      await vault.waitUntilIdle();
    }
    await finishCreation(core);
    return { ...result, sourceGeneration };
  }
}
