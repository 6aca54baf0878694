import { addDamagedItems } from '../check/damage-list';
import type { OperationPhase } from '../operations/operation-title';
import { updateOutcome } from '../operations/resumable-operations';
import { defineSessionState } from '../session/session-state';
import type { OperationContext, VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import { deleteOriginals, readBackCopies, type ReadBackResult } from './delete-originals';
import type { ImportJob } from './import-job';
import { getImportJob, type ImportRecord } from './import-operation';
import { getImportCounts, type ImportOutcome } from './import-outcome';

/** The ids of the imports whose originals are being checked, confirmed or deleted. */
export const getDeletingImportIds = defineSessionState(() => createStore<readonly string[]>([]));

/** Keeps the copies that failed their read-back known after the job's outcome is dismissed. */
export function recordDamagedCopies(session: VaultSession, job: ImportJob): Promise<void> {
  const items = job
    .getEntries()
    .filter(({ failureCode }) => failureCode === 'copyUnreadable')
    .flatMap(({ itemId = '' }) => session.vault.getItem(itemId) ?? []);
  return addDamagedItems(session, items);
}

/**
 * Reads the copies back, asks, and deletes the originals. The import's outcome holds the result at
 * every step. An interrupted deletion is reported and never resumed, since its read-back says
 * nothing about a drive that has been pulled since.
 */
export async function runOriginalDeletion(
  session: VaultSession,
  record: ImportRecord,
  confirmDeletion: (readBack: ReadBackResult) => Promise<boolean>,
): Promise<void> {
  const { id, outcome } = record;
  const deletingIds = getDeletingImportIds(session);
  if (!outcome || deletingIds.getState().includes(id)) return;
  const dependencies = { ...session.platform, vault: session.vault };
  const job = getImportJob(session, record);
  let deletion: ImportOutcome['deletion'] = outcome.deletion;

  const saveOutcome = async (): Promise<void> => {
    await job.saveChanges();
    await updateOutcome(session, record, { ...outcome, counts: getImportCounts(job), deletion });
  };

  const runStep = <Result>(
    title: OperationPhase,
    task: (context: OperationContext) => Promise<Result>,
  ): Promise<Result> =>
    session.runOperation({ title, operationId: id }, async (context) => {
      try {
        return await task(context);
      } finally {
        if (job.hasFailedReadBack) deletion = 'readBackFailed';
        await recordDamagedCopies(session, job);
        await saveOutcome();
      }
    });

  deletingIds.setState([...deletingIds.getState(), id]);
  try {
    const readBack = await runStep('checkingCopies', async (context) => {
      const result = await readBackCopies(dependencies, job, context);
      if (result.verifiedEntryIndices.length === 0) deletion = 'ended';
      return result;
    });
    if (readBack.verifiedEntryIndices.length === 0 || !(await confirmDeletion(readBack))) return;
    await runStep('deletingOriginals', async (context) => {
      deletion = 'interrupted';
      await saveOutcome();
      await deleteOriginals(dependencies, job, readBack, context);
      deletion = 'ended';
    });
  } finally {
    deletingIds.setState(deletingIds.getState().filter((otherId) => otherId !== id));
  }
}
