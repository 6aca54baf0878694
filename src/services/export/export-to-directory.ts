import * as z from 'zod';
import { joinPath } from '../../lib/storage-path';
import type { OperationDefinition, OperationState } from '../operations/operation-definition';
import { assignGrant } from '../operations/operation-grants';
import {
  continueOperation,
  getOperations,
  runResumableOperation,
} from '../operations/resumable-operations';
import { locationSchema } from '../session/device-settings';
import type { VaultSession } from '../session/vault-session';
import {
  exportCheckpointSchema,
  ExportJob,
  exportSummarySchema,
  type ExportCheckpoint,
} from './export-job';
import {
  addMotionVideos,
  exportTreeSchema,
  isSameTree,
  toStoredTree,
  type ExportTree,
} from './export-tree';
import { OutputError, outputErrorSchema } from './output-error';
import { planDirectories } from './plan-directories';
import { runExport } from './run-export';
import { deleteIncompleteFile } from './temp-files';

const MAX_LISTED_FAILURE_COUNT = 50;

const inputSchema = z.object({ location: locationSchema, tree: exportTreeSchema });

const outcomeSchema = exportSummarySchema.extend({
  destinationLabel: z.string(),
  /** Null if every item was attempted. */
  stop: z.object({ code: z.string(), outputError: outputErrorSchema.nullable() }).nullable(),
});

type ExportInput = z.infer<typeof inputSchema>;
export type ExportOutcome = z.infer<typeof outcomeSchema>;

/** The job of each export's latest run, whose failures are in no checkpoint. */
const jobsByInput = new WeakMap<ExportInput, ExportJob>();

function createJob(state: OperationState<ExportInput, ExportCheckpoint>): ExportJob {
  const { platform, input, checkpoints } = state;
  return new ExportJob(input.tree, platform.volumeMonitor.openStorage(input.location), checkpoints);
}

function createOutcome(
  { location }: ExportInput,
  job: ExportJob,
  stop: ExportOutcome['stop'],
): ExportOutcome {
  const failures = job.failures.slice(0, MAX_LISTED_FAILURE_COUNT);
  return { ...job.getSummary(), failures, destinationLabel: location.label, stop };
}

export const exportOperation: OperationDefinition<ExportInput, ExportCheckpoint, ExportOutcome> = {
  type: 'export',
  inputSchema,
  checkpointSchema: exportCheckpointSchema,
  outcomeSchema,
  getTitle: () => 'exporting',
  isProgress: ({ completedRanges }) => completedRanges.length > 0,

  async run(context) {
    const { session, platform, input } = context;
    const job = createJob(context);
    jobsByInput.set(input, job);
    await runExport({ vault: session.vault, sodium: platform.sodium }, job, context);
    return createOutcome(input, job, null);
  },

  getStopOutcome({ code, error }, state) {
    const job = jobsByInput.get(state.input) ?? createJob(state);
    const outputError = error instanceof OutputError ? error.details : null;
    const outcome = createOutcome(state.input, job, { code, outputError });
    return { outcome, canContinue: code !== 'destinationIsVault' };
  },

  async discard(state) {
    const job = createJob(state);
    // Planning deletes the temporary files that a killed process or a pulled drive has left.
    const { vault, signal } = state.session;
    for (const { path, files } of job.baseline ? await planDirectories(vault, job, signal) : []) {
      for (const name of files.flatMap(({ retainedTempName }) => retainedTempName ?? [])) {
        await deleteIncompleteFile(job.output, joinPath(path, name));
      }
    }
  },
};

/** Asks for a directory and exports to it, or continues an unfinished export of `tree` to it. */
export async function exportToDirectory(
  pickerSession: VaultSession,
  selection: ExportTree,
): Promise<void> {
  const tree = addMotionVideos(selection, pickerSession.vault);
  const { volumeMonitor } = pickerSession.platform;
  const location = await pickerSession.runSystemUi(() =>
    volumeMonitor.requestDirectory(null, { isTemporary: true }),
  );
  if (!location) return;
  const session = await pickerSession.waitForUnlockedSession();
  const unfinishedExport = getOperations(session, exportOperation).find(
    ({ status, input }) =>
      status !== 'finished' && input.location.uri === location.uri && isSameTree(input.tree, tree),
  );
  const run = unfinishedExport
    ? continueOperation(session, unfinishedExport.id)
    : runResumableOperation(session, exportOperation, { location, tree: toStoredTree(tree) });
  const record =
    unfinishedExport ??
    getOperations(session, exportOperation).find(({ input }) => input.location === location);
  if (record) assignGrant(session.platform, location.uri, record.id);
  await run;
}
