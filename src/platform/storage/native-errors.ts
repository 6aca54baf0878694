import { STORAGE_ERROR_CODES, StorageError, isStorageError } from '../../ports/storage-error';

/** The `code` that Expo sets on a native module's rejection. */
export function getNativeErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function toStorageError(error: unknown): StorageError {
  if (isStorageError(error)) return error;
  const code = STORAGE_ERROR_CODES.find((name) => name === getNativeErrorCode(error)) ?? 'ioError';
  return new StorageError(code, String(error), { cause: error });
}

/** Runs `task`, and rejects only with a `StorageError`. */
export type StorageTaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

export const runStorageTask: StorageTaskRunner = async (task) => {
  try {
    return await task();
  } catch (error) {
    throw toStorageError(error);
  }
};

export function ignoreNotFound(error: unknown): void {
  if (getNativeErrorCode(error) !== 'notFound') throw error;
}
