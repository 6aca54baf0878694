import { throwIfAborted } from '../../lib/abort';
import type { Vault } from '../../lib/vault';
import { inferVideoOffsets } from '../metadata/infer-video-offsets';
import { linkLivePairs } from '../metadata/link-live-pairs';
import type { OperationContext } from '../session/vault-session';
import { applyLinks } from '../takeout/apply-links';
import { savePartRecords } from '../takeout/earlier-parts';
import { completeMetadata } from './complete-metadata';
import { importEntries, type ImportDependencies } from './import-entries';
import { ensureFolders, refileRecoveredItems, type RecoveredItem } from './import-folders';
import type { ImportJob } from './import-job';
import { addArchiveReader, planImport } from './plan-import';

/** A blob that was complete when the drive was pulled is re-indexed at the next unlock. */
async function commitRecoveredItems(vault: Vault, job: ImportJob): Promise<void> {
  const recoveredItems = job.getEntries().flatMap(({ attempt }, entryIndex): RecoveredItem[] => {
    const item = attempt && vault.getItem(attempt.itemId);
    return item ? [{ entryIndex, item }] : [];
  });
  await refileRecoveredItems(vault, job, recoveredItems);
  for (const { entryIndex, item } of recoveredItems) job.completeAttempt(entryIndex, item);
}

/** Deletes the provisional items that repaired another, and keeps the rest. */
async function resolveProvisionalItems(
  vault: Vault,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  const entryIndices = job.findEntryIndices(
    ({ provisionalItemId, isRecheckDue }) => provisionalItemId !== undefined && !isRecheckDue,
  );
  const redundantIds = entryIndices
    .map((entryIndex) => job.getEntry(entryIndex))
    .flatMap(({ itemId, provisionalItemId: id }) => (id && id !== itemId ? id : []));
  if (redundantIds.length > 0) {
    await vault.deleteItemsPermanently(redundantIds, signal, { keepsMotionVideos: true });
  }
  for (const entryIndex of entryIndices)
    job.updateEntry(entryIndex, { provisionalItemId: undefined });
}

async function createEmptyFolders(
  vault: Vault,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  if (job.pendingFolders.length === 0) return;
  throwIfAborted(signal);
  await ensureFolders(vault, job, job.pendingFolders);
  job.clearPendingFolders();
}

/**
 * Runs `job` until nothing waits, including sources added meanwhile. An unreadable source fails
 * only its entry. After a rejection the job can run again, in this session or a later one, and
 * stores no source twice.
 */
export async function runImport(
  ports: ImportDependencies,
  job: ImportJob,
  context: OperationContext,
): Promise<void> {
  const dependencies = addArchiveReader(ports, context.signal);
  const { vault } = dependencies;
  await vault.waitUntilLoaded();
  await vault.waitUntilIdle();
  await commitRecoveredItems(vault, job);
  try {
    do {
      await planImport(dependencies, job, context);
      dependencies.documentCache?.clear();
      await importEntries(dependencies, job, context);
      await completeMetadata(dependencies, job, context.signal);
      await resolveProvisionalItems(vault, job, context.signal);
      await createEmptyFolders(vault, job, context.signal);
      const itemIds = job.getEntries().flatMap(({ itemId }) => itemId ?? []);
      await linkLivePairs(vault, context.signal, itemIds);
      await applyLinks(vault, job, context.signal);
      await savePartRecords(vault, job, context.signal);
      await inferVideoOffsets(vault, context.signal);
    } while (job.hasPendingWork());
  } finally {
    job.resetInFlightEntries();
  }
}
