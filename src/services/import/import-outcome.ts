import * as z from 'zod';
import { isSkippedDuplicate, isUndecidedDuplicate } from './duplicate-entries';
import type { ImportEntry } from './import-entry';
import type { ImportJob } from './import-job';

const countsSchema = z.object({
  importedCount: z.number(),
  repairedCount: z.number(),
  skippedCount: z.number(),
  /** Of the skipped, those that "Import anyway" applies to, and of these, those that ask. */
  duplicateCount: z.number().default(0),
  undecidedCount: z.number().default(0),
  failedCount: z.number(),
  /** Of the failed, those that Android does not let the app read, or no longer. */
  deniedCount: z.number(),
  /** Copies that may lack their location, and copies that have since received it. */
  redactedCount: z.number(),
  addedLocationCount: z.number(),
  deletedOriginalCount: z.number(),
  keptOriginalCount: z.number(),
});

export const importOutcomeSchema = z.object({
  counts: countsSchema,
  /** Null if every source was attempted. */
  stop: z
    .object({
      code: z.string(),
      shortage: z.object({ requiredBytes: z.number(), freeBytes: z.number() }).optional(),
    })
    .nullable(),
  /** The state of "Delete originals from phone?". Null if the question does not apply. */
  deletion: z.enum(['offered', 'interrupted', 'ended', 'readBackFailed']).nullable(),
});

export type ImportCounts = z.infer<typeof countsSchema>;
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

/** The originals on the phone that a deletion has left. Empty until one has run. */
export function findKeptOriginals(job: ImportJob): number[] {
  const hasDeletionRun = job
    .getEntries()
    .some(({ originalOutcome }) => originalOutcome && originalOutcome !== 'notOnPhone');
  if (!hasDeletionRun) return [];
  return job.findEntryIndices(
    ({ originalOutcome }) =>
      !['deleted', 'unconfirmed', 'notOnPhone'].includes(originalOutcome ?? ''),
  );
}

export function getImportCounts(job: ImportJob): ImportCounts {
  const countEntries = (predicate: (entry: ImportEntry) => unknown): number =>
    job.getEntries().filter(predicate).length;
  return {
    importedCount: job.countEntries('imported'),
    repairedCount: job.replacedItemIds.damaged.size,
    skippedCount: job.countEntries('skipped'),
    duplicateCount: countEntries((entry) => isSkippedDuplicate(job, entry)),
    undecidedCount: countEntries((entry) => isUndecidedDuplicate(job, entry)),
    failedCount: job.countEntries('failed'),
    deniedCount: countEntries(
      ({ status, failureCode }) => status === 'failed' && failureCode === 'accessRevoked',
    ),
    redactedCount: countEntries((entry) => entry.mayLackLocation),
    addedLocationCount: job.replacedItemIds.redacted.size,
    deletedOriginalCount: countEntries((entry) => entry.originalOutcome === 'deleted'),
    keptOriginalCount: findKeptOriginals(job).length,
  };
}
