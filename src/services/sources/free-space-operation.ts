import * as z from 'zod';
import { getTotalBytes } from '../../lib/numbers';
import { VaultError } from '../../lib/vault';
import { deleteOriginals, readBackCopies } from '../import/delete-originals';
import { importChangeSchema, type ImportChange } from '../import/import-entry';
import type { ImportJob } from '../import/import-job';
import { recordDamagedCopies } from '../import/run-original-deletion';
import { getSavedJob } from '../import/saved-job';
import { dismissSourceImports } from '../import/superseded-imports';
import type {
  OperationDefinition,
  OperationRecord,
  ResumableContext,
} from '../operations/operation-definition';
import type { OperationContext, VaultSession } from '../session/vault-session';

/** A lock repeats the read-back of at most one batch. */
const MAX_BATCH_COUNT = 500;
const MAX_BATCH_BYTES = 1024 ** 3;

const inputSchema = z.object({
  files: z.array(
    z.object({ uri: z.string(), name: z.string(), sizeBytes: z.number(), itemId: z.string() }),
  ),
  /** The user was told that the copies are read from the drive itself. */
  requiresCacheBypass: z.boolean(),
});

const outcomeSchema = z.object({
  deletedCount: z.number(),
  freedBytes: z.number(),
  keptCount: z.number(),
  /** `readBackFailed`, `cacheNotBypassed` or the code of an `OperationStop`. */
  stopCode: z.string().nullable(),
});

type FreeSpaceInput = z.infer<typeof inputSchema>;
export type OriginalFile = FreeSpaceInput['files'][number];
export type FreeSpaceOutcome = z.infer<typeof outcomeSchema>;
export type FreeSpaceRecord = OperationRecord<FreeSpaceOutcome, FreeSpaceInput, ImportChange[]>;

/** The originals as the entries of a finished import, so that one procedure deletes both. */
export function getDeletionJob(
  session: VaultSession,
  record: Pick<FreeSpaceRecord, 'id' | 'input' | 'checkpoints'>,
): ImportJob {
  const { files } = record.input;
  return getSavedJob(session, record, () => [
    { type: 'addRequest', request: { folderId: null, files } },
    ...files.map(({ itemId, sizeBytes }, entryIndex): ImportChange => {
      return { type: 'setEntry', entryIndex, sizeBytes, state: { status: 'skipped', itemId } };
    }),
  ]);
}

function splitIntoBatches(files: readonly OriginalFile[]): number[][] {
  const batches: number[][] = [];
  let batchBytes = Infinity;
  files.forEach(({ sizeBytes }, entryIndex) => {
    if (batchBytes >= MAX_BATCH_BYTES || batches.at(-1)?.length === MAX_BATCH_COUNT) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)!.push(entryIndex);
    batchBytes += sizeBytes;
  });
  return batches;
}

function getOutcome(job: ImportJob, stopCode: string | null): FreeSpaceOutcome {
  const entries = job.getEntries();
  const deletedFiles = entries.flatMap(({ originalOutcome, source }) =>
    originalOutcome === 'deleted' ? source : [],
  );
  const deletedCount = deletedFiles.length;
  const unconfirmedCount = entries.filter(
    (entry) => entry.originalOutcome === 'unconfirmed',
  ).length;
  const keptCount = entries.length - deletedCount - unconfirmedCount;
  return { deletedCount, freedBytes: getTotalBytes(deletedFiles), keptCount, stopCode };
}

/** Resolves to the `stopCode`. An original is deleted only in the run that read its copy back. */
async function deleteInBatches(
  job: ImportJob,
  context: ResumableContext<FreeSpaceInput, ImportChange[]>,
): Promise<string | null> {
  const { session, platform, input, signal } = context;
  const dependencies = { ...platform, vault: session.vault };
  const totals = { totalCount: input.files.length, totalBytes: getTotalBytes(input.files) };
  let startCount = 0;
  let startBytes = 0;

  for (const entryIndices of splitIntoBatches(input.files)) {
    // A drive that has turned read-only may be failing.
    if (session.vault.getViewOnlyReason())
      throw new VaultError('viewOnly', 'vault is not writable');
    const batchBytes = getTotalBytes(entryIndices.map((entryIndex) => input.files[entryIndex]!));
    // Each of the two steps reads the batch once, and counts as half of it.
    const createStepContext = (isDeleting: boolean): OperationContext => ({
      signal,
      reportProgress: ({ currentName, completedCount, completedBytes }) =>
        context.reportProgress({
          ...totals,
          phase: isDeleting ? 'deletingOriginals' : 'checkingCopies',
          currentName,
          completedCount: startCount + (isDeleting ? completedCount : 0),
          completedBytes: startBytes + (completedBytes + (isDeleting ? batchBytes : 0)) / 2,
        }),
    });
    const readBack = await readBackCopies(
      dependencies,
      job,
      createStepContext(false),
      entryIndices,
    );
    if (job.hasFailedReadBack) return 'readBackFailed';
    if (input.requiresCacheBypass && !readBack.isCacheBypassed) return 'cacheNotBypassed';
    await deleteOriginals(dependencies, job, readBack, createStepContext(true));
    startCount += entryIndices.length;
    startBytes += batchBytes;
  }
  return null;
}

/** Deletes originals that the user has confirmed. */
export const freeSpaceOperation: OperationDefinition<
  FreeSpaceInput,
  ImportChange[],
  FreeSpaceOutcome
> = {
  type: 'freeSpace',
  isSingleton: true,
  inputSchema,
  checkpointSchema: z.array(importChangeSchema),
  outcomeSchema,
  getTitle: () => 'checkingCopies',
  isProgress: (changes) =>
    changes.some(
      (change) => change.type === 'setEntry' && change.state.originalOutcome === 'deleted',
    ),

  async run(context) {
    const { session } = context;
    await session.vault.waitUntilLoaded();
    dismissSourceImports(session);
    const job = getDeletionJob(session, context);
    try {
      const stopCode = await deleteInBatches(job, context);
      await recordDamagedCopies(session, job);
      return getOutcome(job, stopCode);
    } finally {
      await job.saveChanges();
    }
  },

  // No Continue: by then the confirmed list may be out of date, and the screen makes a new one.
  getStopOutcome: ({ code }, state) => ({
    outcome: getOutcome(getDeletionJob(state.session, state), code),
    canContinue: false,
  }),
};
