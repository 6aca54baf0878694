import * as z from 'zod';
import { throwIfAborted } from '../../lib/abort';
import { getErrorCode, recordError } from '../../lib/error-log';
import { InsufficientSpaceError } from '../../lib/free-space';
import { VaultError } from '../../lib/vault';
import type {
  OperationDefinition,
  OperationRecord,
  OperationStop,
} from '../operations/operation-definition';
import { pausePreviewBackfill } from '../preview/preview-backfill';
import { isInterruption } from '../service-error';
import type { VaultSession } from '../session/vault-session';
import { createImportSelector } from '../sources/file-selectors';
import { recordImport } from '../sources/record-import';
import { getDocumentCache } from '../takeout/read-documents';
import { checkOriginals } from './delete-originals';
import {
  importChangeSchema,
  importRequestSchema,
  isStored,
  type ImportChange,
  type ImportRequest,
} from './import-entry';
import type { ImportJob } from './import-job';
import { getImportCounts, importOutcomeSchema, type ImportOutcome } from './import-outcome';
import { runImport } from './run-import';
import { getSavedJob } from './saved-job';

export type ImportRecord = OperationRecord<ImportOutcome, ImportRequest[], ImportChange[]>;

export function getImportJob(
  session: VaultSession,
  record: Pick<ImportRecord, 'id' | 'input' | 'checkpoints'>,
): ImportJob {
  return getSavedJob(session, record, () =>
    record.input.map((request) => ({ type: 'addRequest', request })),
  );
}

function toImportStop({ code, error }: OperationStop): ImportOutcome['stop'] {
  if (!(error instanceof InsufficientSpaceError)) return { code };
  return { code, shortage: { requiredBytes: error.requiredBytes, freeBytes: error.freeBytes } };
}

/** Also after Cancel or a failure. After a lock, the run that resumes does it. */
async function recordFiles({ vault, signal }: VaultSession, job: ImportJob): Promise<void> {
  if (signal.aborted) return;
  await recordImport(vault, job, signal).catch((error: unknown) => {
    if (!isInterruption(error)) recordError('recordImport', getErrorCode(error));
  });
}

export const importOperation: OperationDefinition<ImportRequest[], ImportChange[], ImportOutcome> =
  {
    type: 'import',
    inputSchema: z.array(importRequestSchema),
    checkpointSchema: z.array(importChangeSchema),
    outcomeSchema: importOutcomeSchema,
    getTitle: () => 'importing',
    isProgress: (changes) =>
      changes.some(
        (change) =>
          change.type === 'setEntry' && isStored(change.state) && !change.state.isRecheckDue,
      ),

    async run(context) {
      const { session, platform, signal } = context;
      const { vault } = session;
      // A drive can come back read-only after an unplug.
      if (vault.getViewOnlyReason()) throw new VaultError('viewOnly', 'vault is not writable');
      const dependencies = {
        ...platform,
        vault,
        documentCache: getDocumentCache(session),
        selectFiles: createImportSelector(session, signal),
      };
      const job = getImportJob(session, context);
      // Also after an unlock: sources on the same drive or hub failed when it was pulled.
      job.retryFailures();
      const resumeBackfill = pausePreviewBackfill(session);
      try {
        let isDeletionOffered: boolean;
        do {
          await runImport(dependencies, job, context).finally(() => recordFiles(session, job));
          isDeletionOffered = await checkOriginals(dependencies, job, signal);
          throwIfAborted(signal);
        } while (job.hasPendingWork());
        const deletion = isDeletionOffered ? 'offered' : null;
        return { counts: getImportCounts(job), stop: null, deletion };
      } finally {
        resumeBackfill();
        // Not awaited, so that no source can join between the last check and the end of the run.
        void job.saveChanges();
      }
    },

    getStopOutcome(stop, state) {
      const counts = getImportCounts(getImportJob(state.session, state));
      return { outcome: { counts, stop: toImportStop(stop), deletion: null }, canContinue: true };
    },
  };
