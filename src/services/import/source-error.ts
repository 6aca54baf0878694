import { isAbortError } from '../../lib/abort';
import { isStorageError, type StorageErrorCode } from '../../ports/storage-error';
import { UserFacingError } from '../../messages/error-message';

const SOURCE_ERROR_MESSAGES: Partial<Record<StorageErrorCode, string>> = {
  accessRevoked: 'Keepstick is not allowed to read it.',
  driveRemoved: 'Its drive was removed.',
  notFound: 'It was not found.',
};

/** A failure of one source. Unlike a `StorageError`, it neither stops the import nor locks. */
export class SourceError extends UserFacingError {}

export function getSourceErrorMessage(cause: unknown): string {
  const message = isStorageError(cause) ? SOURCE_ERROR_MESSAGES[cause.code] : undefined;
  return message ?? 'It could not be read.';
}

export function throwSourceError(cause: unknown): never {
  throw isAbortError(cause) ? cause : new SourceError(getSourceErrorMessage(cause), { cause });
}
