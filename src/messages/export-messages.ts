import { formatCount, formatNumber } from './format';
import type { StorageErrorCode } from '../ports/storage-error';
import { ExportError, type ExportFailure, type ExportSummary } from '../services/export/export-job';
import type { ExportOutcome } from '../services/export/export-to-directory';
import { OutputError, type OutputErrorDetails } from '../services/export/output-error';
import { describeShortage, describeStopCode } from './operation-messages';
import type { OutcomeText } from './outcome-text';
import { STORAGE_ERROR_MESSAGES, VAULT_ERROR_MESSAGES } from './vault-messages';

const WRITE_FAILURE_MESSAGE = 'The destination could not be written.';

const OUTPUT_ERROR_MESSAGES: Readonly<Record<StorageErrorCode, string>> = {
  accessRevoked: 'Keepstick is not allowed to write to the destination.',
  driveFull: 'The destination is full.',
  driveRemoved: 'The destination drive was removed.',
  fileTooLarge: 'It is too large for the destination drive.',
  readOnly: 'The destination is read-only.',
  notFound: WRITE_FAILURE_MESSAGE,
  alreadyExists: WRITE_FAILURE_MESSAGE,
  ioError: WRITE_FAILURE_MESSAGE,
};

const EXPORT_ERROR_MESSAGES: Readonly<Record<ExportError['code'], string>> = {
  destinationIsVault: 'This folder holds a vault. Choose another one.',
  tempFileFailed: 'The file could not be prepared. Check the free space on this phone.',
};

export const EXPORT_FAILURE_MESSAGES: Readonly<Record<ExportFailure['code'], string>> = {
  blobDamaged: VAULT_ERROR_MESSAGES.blobDamaged,
  readFailed: STORAGE_ERROR_MESSAGES.ioError,
  fileTooLarge: OUTPUT_ERROR_MESSAGES.fileTooLarge,
  writeFailed: WRITE_FAILURE_MESSAGE,
};

export function describeOutputError({
  code,
  requiredBytes,
  freeBytes,
}: OutputErrorDetails): string {
  const message = OUTPUT_ERROR_MESSAGES[code];
  if (requiredBytes === undefined || freeBytes === undefined) return message;
  return `${message} ${describeShortage(requiredBytes, freeBytes)}`;
}

export function describeExportError(error: unknown): string | null {
  if (error instanceof OutputError) return describeOutputError(error.details);
  return error instanceof ExportError ? EXPORT_ERROR_MESSAGES[error.code] : null;
}

/** "12 files exported, 3 already there, 2 skipped, 1 failed" */
export function formatExportSummary(summary: ExportSummary): string {
  const { exportedCount, existingCount, skippedCount, failedCount } = summary;
  return [
    `${formatCount(exportedCount, 'file')} exported`,
    existingCount > 0 && `${formatNumber(existingCount)} already there`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
    failedCount > 0 && `${formatNumber(failedCount)} failed`,
  ]
    .filter(Boolean)
    .join(', ');
}

function describeStop({ code, outputError }: NonNullable<ExportOutcome['stop']>): string {
  return outputError ? describeOutputError(outputError) : describeStopCode(code);
}

function describeOtherItems({ existingCount, skippedCount, failedCount }: ExportSummary): string[] {
  return [
    existingCount > 0 && `${formatCount(existingCount, 'file was', 'files were')} already there.`,
    skippedCount > 0 &&
      `${formatCount(skippedCount, 'deleted item was', 'deleted items were')} skipped.`,
    failedCount > 0 && `${formatCount(failedCount, 'file')} failed.`,
  ].filter((sentence) => sentence !== false);
}

export function describeExportOutcome(outcome: ExportOutcome): OutcomeText {
  const { stop, exportedCount, totalCount, destinationLabel } = outcome;
  const sentences = describeOtherItems(outcome);
  if (!stop && outcome.failedCount === 0) {
    return {
      tone: outcome.skippedCount > 0 ? 'notice' : 'success',
      title: `${formatCount(exportedCount, 'file')} exported to ${destinationLabel}`,
      message: sentences.join(' '),
    };
  }
  const title = 'Export incomplete';
  if (stop?.code === 'destinationIsVault') {
    return { tone: 'failure', title, message: EXPORT_ERROR_MESSAGES[stop.code] };
  }
  sentences.unshift(
    `${formatNumber(exportedCount)} of ${formatCount(totalCount, 'file')} exported to ${destinationLabel}.`,
  );
  if (stop?.code === 'cancelled') {
    return { tone: 'notice', title: 'Export cancelled', message: sentences.join(' ') };
  }
  if (stop) sentences.unshift(describeStop(stop));
  return { tone: 'failure', title, message: sentences.join(' ') };
}
