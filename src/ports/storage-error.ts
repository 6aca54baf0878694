export const STORAGE_ERROR_CODES = [
  'driveRemoved',
  'driveFull',
  'readOnly',
  'accessRevoked',
  'fileTooLarge',
  'notFound',
  'alreadyExists',
  'ioError',
] as const;

export type StorageErrorCode = (typeof STORAGE_ERROR_CODES)[number];

/** The only error type that storage and source ports reject with. Callers branch on `code`. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** With no `codes`, matches every `StorageError`. */
export function isStorageError(
  error: unknown,
  ...codes: StorageErrorCode[]
): error is StorageError {
  return error instanceof StorageError && (codes.length === 0 || codes.includes(error.code));
}
