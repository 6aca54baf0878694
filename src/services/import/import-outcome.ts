import * as z from 'zod';
import { getArchiveUri, isArchiveEntryUri } from '../../lib/archive/entry-uri';
import { isMergedRepeat } from '../takeout/repeat-entries';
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
  /** Takeout's sidecars and album metadata. */
  appliedCount: z.number().default(0),
  unmatchedCount: z.number().default(0),
  /** 0 unless every source is in an archive. */
  archiveCount: z.number().default(0),
  failedCount: z.number(),
  /** The files and archives that Android does not let the app read, or no longer. */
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

/** An archive is one original, however many entries it has. */
export function countOriginals(job: ImportJob, entryIndices: readonly number[]): number {
  const keys = entryIndices.map((entryIndex) => {
    const { uri } = job.getEntry(entryIndex).source;
    return isArchiveEntryUri(uri) ? getArchiveUri(uri) : entryIndex;
  });
  return new Set(keys).size;
}

export function getImportCounts(job: ImportJob): ImportCounts {
  const countEntries = (predicate: (entry: ImportEntry) => unknown): number =>
    job.getEntries().filter(predicate).length;
  const isArchived = job.getEntries().every(({ source }) => isArchiveEntryUri(source.uri));
  const deletedIndices = job.findEntryIndices((entry) => entry.originalOutcome === 'deleted');
  const deniedIndices = job.findEntryIndices(
    ({ status, failureCode }) => status === 'failed' && failureCode === 'accessRevoked',
  );
  return {
    importedCount: job.countEntries('imported'),
    repairedCount: job.replacedItemIds.damaged.size,
    skippedCount: job.countEntries('skipped') - countEntries(isMergedRepeat),
    appliedCount: job.countEntries('applied'),
    unmatchedCount: job.countEntries('unmatched'),
    archiveCount: isArchived ? job.archiveFileCounts.size : 0,
    duplicateCount: countEntries((entry) => isSkippedDuplicate(job, entry)),
    undecidedCount: countEntries((entry) => isUndecidedDuplicate(job, entry)),
    failedCount: job.countEntries('failed'),
    deniedCount: countOriginals(job, deniedIndices),
    redactedCount: countEntries((entry) => entry.mayLackLocation),
    addedLocationCount: job.replacedItemIds.redacted.size,
    deletedOriginalCount: countOriginals(job, deletedIndices),
    keptOriginalCount: countOriginals(job, findKeptOriginals(job)),
  };
}
