import { isAbortError } from '../../lib/abort';
import { ARCHIVE_ERROR_CODES, ArchiveError } from '../../lib/archive/archive-error';
import { isStorageError } from '../../ports/storage-error';
import { ServiceError } from '../service-error';

const STORAGE_CODES = ['accessRevoked', 'driveRemoved', 'notFound'] as const;

export const SOURCE_ERROR_CODES = [
  ...STORAGE_CODES,
  ...ARCHIVE_ERROR_CODES,
  'unreadable',
  'changed',
  'copyMissing',
  'copyDiffers',
  'copyUnreadable',
] as const;

export type SourceErrorCode = (typeof SOURCE_ERROR_CODES)[number];

/** A failure of one source. Unlike a `StorageError`, it neither stops the import nor locks. */
export class SourceError extends ServiceError<{ readonly code: SourceErrorCode }> {}

export function getSourceErrorCode(cause: unknown): SourceErrorCode {
  if (cause instanceof ArchiveError) return cause.code;
  return STORAGE_CODES.find((code) => isStorageError(cause, code)) ?? 'unreadable';
}

export function throwSourceError(cause: unknown): never {
  throw isAbortError(cause)
    ? cause
    : new SourceError({ code: getSourceErrorCode(cause) }, { cause });
}
