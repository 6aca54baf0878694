import { isMergedRepeat } from '../takeout/repeat-entries';
import type { ImportEntry } from './import-entry';
import type { ImportJob } from './import-job';

/** False for a source that added a location to its item, and for one that may be deleted. */
export function isSkippedDuplicate(job: ImportJob, entry: ImportEntry): boolean {
  const { status, itemId = '', originalOutcome } = entry;
  if (status !== 'skipped' || isMergedRepeat(entry) || job.replacedItemIds.redacted.has(itemId))
    return false;
  return originalOutcome !== 'deleted' && originalOutcome !== 'unconfirmed';
}

export function isUndecidedDuplicate(job: ImportJob, entry: ImportEntry): boolean {
  return entry.duplicatePolicy === 'ask' && isSkippedDuplicate(job, entry);
}

/** Makes the next run of `job` store its skipped duplicates. The job must not be running. */
export function queueDuplicates(job: ImportJob): void {
  for (const entryIndex of job.findEntryIndices((entry) => isSkippedDuplicate(job, entry))) {
    job.updateEntry(entryIndex, {
      status: 'waiting',
      duplicatePolicy: 'allow',
      itemId: undefined,
      storedBytes: undefined,
      mayLackLocation: undefined,
      failureCode: undefined,
      originalOutcome: undefined,
    });
  }
}
