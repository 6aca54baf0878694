import * as z from 'zod';
import { isStorageError, STORAGE_ERROR_CODES } from '../../ports/storage-error';
import { InsufficientSpaceError } from '../../lib/free-space';
import { ServiceError } from '../service-error';

export const outputErrorSchema = z.object({
  code: z.enum(STORAGE_ERROR_CODES),
  /** Both are set if a full destination was predicted. */
  requiredBytes: z.number().optional(),
  freeBytes: z.number().optional(),
});

export type OutputErrorDetails = z.infer<typeof outputErrorSchema>;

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
