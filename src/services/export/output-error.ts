import { isStorageError, type StorageErrorCode } from '../../ports/storage-error';
import { UserFacingError } from '../../messages/error-message';
import { InsufficientSpaceError } from '../../lib/free-space';

const OUTPUT_ERROR_MESSAGES: Partial<Record<StorageErrorCode, string>> = {
  accessRevoked: 'Keepstick is not allowed to write to the destination.',
  driveFull: 'The destination is full.',
  driveRemoved: 'The destination drive was removed.',
  fileTooLarge: 'It is too large for the destination drive.',
  readOnly: 'The destination is read-only.',
};

/** A failure of the export's destination. Unlike a `StorageError`, it does not lock the vault. */
export class OutputError extends UserFacingError {
  readonly code: StorageErrorCode;

  constructor(cause: unknown) {
    const code = isStorageError(cause) ? cause.code : 'ioError';
    const message = OUTPUT_ERROR_MESSAGES[code] ?? 'The destination could not be written.';
    super(cause instanceof InsufficientSpaceError ? `${message} ${cause.message}` : message, {
      cause,
    });
    this.code = code;
  }
}

export function throwOutputError(cause: unknown): never {
  throw new OutputError(cause);
}
