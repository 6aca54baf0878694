import type { OperationRecord } from '../operations/operation-definition';
import { saveCheckpoint } from '../operations/resumable-operations';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import type { ImportChange } from './import-entry';
import { ImportJob } from './import-job';

/** By the `checkpoints` array, which lives exactly as long as its record. */
const getJobs = defineSessionState(() => new WeakMap<object, ImportJob>());

/** The job of an operation, whose changes are saved as that operation's checkpoints. */
export function getSavedJob(
  session: VaultSession,
  {
    id,
    checkpoints,
  }: Pick<OperationRecord<unknown, unknown, ImportChange[]>, 'id' | 'checkpoints'>,
  listInitialChanges: () => ImportChange[],
): ImportJob {
  const jobs = getJobs(session);
  const existingJob = jobs.get(checkpoints);
  if (existingJob) return existingJob;
  const job = new ImportJob([listInitialChanges(), ...checkpoints].flat(), (changes) =>
    saveCheckpoint(session, id, changes),
  );
  job.resetInFlightEntries();
  jobs.set(checkpoints, job);
  return job;
}
