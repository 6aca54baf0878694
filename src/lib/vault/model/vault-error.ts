export type VaultErrorCode =
  | 'noVault'
  | 'vaultExists'
  /** Vault files are present, but no copy of the key record is valid. */
  | 'keyRecordsLost'
  | 'unsupportedVersion'
  | 'wrongPassword'
  /** The failed attempt reached `eraseThreshold`. */
  | 'erased'
  /** Argon2id could not allocate its memory. Not a failed attempt. */
  | 'outOfMemory'
  /** Neither index slot is valid. */
  | 'indexDamaged'
  /** A blob is missing, truncated, or fails authentication or its hash. */
  | 'blobDamaged'
  | 'invalidChange'
  | 'viewOnly'
  | 'locked';

export class VaultError extends Error {
  override readonly name = 'VaultError';
  readonly code: VaultErrorCode;

  constructor(code: VaultErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** With no `codes`, matches every `VaultError`. */
export function isVaultError(error: unknown, ...codes: VaultErrorCode[]): error is VaultError {
  return error instanceof VaultError && (codes.length === 0 || codes.includes(error.code));
}

/** Resolves to `fallback` if `operation` rejects with `code`. */
export function catchVaultError<Result, Fallback>(
  operation: Promise<Result>,
  code: VaultErrorCode,
  fallback: Fallback,
): Promise<Result | Fallback> {
  return operation.catch((error: unknown) => {
    if (isVaultError(error, code)) return fallback;
    throw error;
  });
}
