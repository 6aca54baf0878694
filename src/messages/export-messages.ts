import { ExportError, type ExportFailure, type ExportSummary } from '../services/export/export-job';
import type { ExportOutcome } from '../services/export/export-to-directory';
import { OutputError, type OutputErrorDetails } from '../services/export/output-error';
import { isolateName } from './format-name';
import { joinPhrases, joinSentences } from './list-messages';
import { describeShortage, describeStopCode } from './operation-messages';
import type { OutcomeText } from './outcome-text';
import { t } from './translate';
import { describeStorageError, describeVaultError } from './vault-messages';

export function describeExportFailure(code: ExportFailure['code']): string {
  if (code === 'blobDamaged') return describeVaultError(code);
  if (code === 'readFailed') return describeStorageError('ioError');
  return t(`exporting.outputErrors.${code}`);
}

export function describeOutputError({
  code,
  requiredBytes,
  freeBytes,
}: OutputErrorDetails): string {
  const hasOwnMessage = code !== 'notFound' && code !== 'alreadyExists' && code !== 'ioError';
  const message = t(`exporting.outputErrors.${hasOwnMessage ? code : 'writeFailed'}`);
  if (requiredBytes === undefined || freeBytes === undefined) return message;
  return joinSentences([message, describeShortage(requiredBytes, freeBytes)]);
}

export function describeExportError(error: unknown): string | null {
  if (error instanceof OutputError) return describeOutputError(error.details);
  return error instanceof ExportError ? t(`exporting.errors.${error.code}`) : null;
}

/** The counts above zero of the items that this export did not write. */
function listOtherCounts(
  summary: ExportSummary,
): { kind: 'existing' | 'skipped' | 'failed'; count: number }[] {
  return (['existing', 'skipped', 'failed'] as const)
    .map((kind) => ({ kind, count: summary[`${kind}Count`] }))
    .filter(({ count }) => count > 0);
}

/** "12 files exported, 3 already there, 2 skipped, 1 failed" */
export function formatExportSummary(summary: ExportSummary): string {
  return joinPhrases([
    t('exporting.counts.exported', { count: summary.exportedCount }),
    ...listOtherCounts(summary).map(({ kind, count }) => t(`exporting.counts.${kind}`, { count })),
  ]);
}

function describeStop({ code, outputError }: NonNullable<ExportOutcome['stop']>): string {
  return outputError ? describeOutputError(outputError) : describeStopCode(code);
}

export function describeExportOutcome(outcome: ExportOutcome): OutcomeText {
  const { stop, exportedCount, totalCount } = outcome;
  const destination = isolateName(outcome.destinationLabel);
  const sentences = listOtherCounts(outcome).map(({ kind, count }) =>
    t(`exporting.outcome.${kind}`, { count }),
  );
  if (!stop && outcome.failedCount === 0) {
    return {
      tone: outcome.skippedCount > 0 ? 'notice' : 'success',
      title: t('exporting.outcome.successTitle', { count: exportedCount, destination }),
      message: joinSentences(sentences),
    };
  }
  const title = t('exporting.outcome.incompleteTitle');
  if (stop?.code === 'destinationIsVault') {
    return { tone: 'failure', title, message: t('exporting.errors.destinationIsVault') };
  }
  sentences.unshift(
    t('exporting.outcome.progress', { exportedCount, count: totalCount, destination }),
  );
  if (stop?.code === 'cancelled') {
    const message = joinSentences(sentences);
    return { tone: 'notice', title: t('exporting.outcome.cancelledTitle'), message };
  }
  if (stop) sentences.unshift(describeStop(stop));
  return { tone: 'failure', title, message: joinSentences(sentences) };
}
