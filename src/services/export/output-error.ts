import { isStorageError, type StorageErrorCode } from '../../ports/storage-error';
import { InsufficientSpaceError } from '../../lib/free-space';
import { ServiceError } from '../service-error';

export interface OutputErrorDetails {
  readonly code: StorageErrorCode;
  /** Both are set if a full destination was predicted. */
  readonly requiredBytes?: number;
  readonly freeBytes?: number;
}

function getDetails(cause: unknown): OutputErrorDetails {
  if (!(cause instanceof InsufficientSpaceError)) {
    return { code: isStorageError(cause) ? cause.code : 'ioError' };
  }
  const { code, requiredBytes, freeBytes } = cause;
  return { code, requiredBytes, freeBytes };
}

/** A failure of a destination. Unlike a `StorageError`, it does not lock the vault. */
export class OutputError extends ServiceError<OutputErrorDetails> {
  override readonly name = 'OutputError';

  constructor(cause: unknown) {
    super(getDetails(cause), { cause });
  }
}

export function throwOutputError(cause: unknown): never {
  throw new OutputError(cause);
}
