import { formatBytes, formatCount, formatNumber } from '../lib/text/format';
import type { StorageErrorCode } from '../ports/storage-error';
import { ExportError, type ExportFailure, type ExportSummary } from '../services/export/export-job';
import { OutputError, type OutputErrorDetails } from '../services/export/output-error';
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
  return `${message} ${formatBytes(requiredBytes)} is needed and ${formatBytes(freeBytes)} is free.`;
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
