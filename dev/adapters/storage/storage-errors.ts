import {
  isStorageError,
  StorageError,
  type StorageErrorCode,
} from '../../../src/ports/storage-error';

const CODES_BY_ERROR_NAME: Partial<Record<string, StorageErrorCode>> = {
  NotFoundError: 'notFound',
  NotAllowedError: 'accessRevoked',
  QuotaExceededError: 'driveFull',
};

/** Runs `task`, and converts what it throws to a `StorageError`. */
export async function runWithStorageErrors<Result>(
  task: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (isStorageError(error)) throw error;
    const code = error instanceof Error ? CODES_BY_ERROR_NAME[error.name] : undefined;
    throw new StorageError(code ?? 'ioError', String(error), { cause: error });
  }
}
