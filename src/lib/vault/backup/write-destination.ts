import { completeRenames, deleteBlobFiles, syncBlobFiles } from '../format/blob/blob-files';
import { beginCreation } from '../runtime/create-vault';
import type { KeyRecord } from '../format/header/key-record';
import { getPasswordId } from '../format/header/key-wrapping';
import { writeStatus } from '../format/header/write-header';
import type { VaultCore } from '../runtime/vault-core';
import { BLOBS_DIRECTORY } from '../format/vault-files';
import type { CopyPlan } from './copy-plan';
import type { Destination } from './destination';
import { findIndexChanges } from './index-difference';
import { getDirectoryPaths, type StoredFile } from './stored-files';

export async function deleteStoredFiles(
  core: VaultCore,
  files: readonly StoredFile[],
  signal: AbortSignal,
): Promise<void> {
  for (const { directoryPath, blobId } of files) {
    core.throwIfCancelled(signal);
    await deleteBlobFiles(core.context, directoryPath, [blobId]);
  }
  for (const path of getDirectoryPaths(files)) await core.context.storage.syncDirectory(path);
}

/** Recovers from an earlier interruption. */
export async function prepareDestination(
  { core, header }: Destination,
  plan: CopyPlan,
  signal: AbortSignal,
): Promise<void> {
  const { context, store } = core;
  // Torn files go before any allocation: on FAT, deleting one later can free a reused cluster.
  await deleteStoredFiles(core, plan.partialFiles, signal);
  await core.keyRecords.restoreReplica();
  for (const { directoryPath, blobId } of plan.unpublishedFiles) {
    await completeRenames(context, directoryPath, [blobId]);
  }
  for (const { directoryPath, blobId } of plan.resumedFiles) {
    core.throwIfCancelled(signal);
    await syncBlobFiles(context, directoryPath, [blobId]);
  }

  if (header) {
    await core.keyRecords.restoreRecords();
    if (!header.isStatusValid) {
      await writeStatus(context, { state: 'ready', failedAttempts: 0, vaultId: context.vaultId });
    }
    store.requestSlotVerification();
    await store.repairSlots();
  } else {
    await deleteStoredFiles(core, plan.obsoleteFiles, signal);
    await beginCreation(context);
  }
  for (const path of getDirectoryPaths(plan.missingFiles))
    await context.storage.createDirectory(path);
}

/** The point at which the destination changes from the previous state to the planned one. */
export async function commitPlannedIndex(
  { core, header }: Destination,
  plan: CopyPlan,
  signal: AbortSignal,
): Promise<void> {
  const { context, store } = core;
  const renamedFiles = [...plan.missingFiles, ...plan.resumedFiles, ...plan.unpublishedFiles];
  if (renamedFiles.length > 0) {
    for (const path of getDirectoryPaths(renamedFiles).add(BLOBS_DIRECTORY))
      await context.storage.syncDirectory(path);
  }
  const canAppend = header !== null && !store.isCompactionDue(false);
  const changes = canAppend ? await findIndexChanges(store, plan.index, signal) : null;
  core.throwIfCancelled(signal);
  await (changes ? store.commitChanges(changes) : store.replaceIndex(plan.index));
}

/** The last write of a backup, so that an unfinished one still opens with its previous password. */
export async function updateDestinationPassword(
  { core: { context, keyRecords } }: Destination,
  keyRecord: KeyRecord,
): Promise<void> {
  const { sodium } = context;
  if (getPasswordId(sodium, keyRecords.getRecord()) !== getPasswordId(sodium, keyRecord))
    await keyRecords.updateRecord(keyRecord);
}
