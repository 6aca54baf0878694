export type BiometricAvailability = 'available' | 'notEnrolled' | 'unsupported';

export type BiometricReadResult =
  | { readonly status: 'success'; readonly key: Uint8Array }
  /** `invalidated`: no key is stored, or a new enrolment destroyed it. */
  | { readonly status: 'cancelled' | 'invalidated' };

export type BiometricErrorCode = 'lockedOut' | 'promptFailed';

export class BiometricError extends Error {
  override readonly name = 'BiometricError';

  constructor(
    readonly code: BiometricErrorCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

/** One master key per vault, behind the system's fingerprint prompt. */
export interface BiometricKeyStore {
  getAvailability(): Promise<BiometricAvailability>;
  /** Returns false if the user cancels the prompt. The caller zeroes `key`. */
  storeKey(vaultId: string, key: Uint8Array, promptTitle: string): Promise<boolean>;
  /** Shows no prompt. False from an enrolment change, which destroys every key, to `storeKey`. */
  hasValidKey(): Promise<boolean>;
  readKey(vaultId: string, promptTitle: string): Promise<BiometricReadResult>;
  deleteKey(vaultId: string): Promise<void>;
}
