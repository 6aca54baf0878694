import { isAbortError } from '../lib/abort';
import { isVaultError } from '../lib/vault';

/**
 * An expected failure, as a code with its values. Each area declares a subclass over a union of
 * details, and `src/messages/` words it.
 */
export abstract class ServiceError<Details extends { readonly code: string }> extends Error {
  readonly code: Details['code'];

  constructor(
    readonly details: Details,
    options?: ErrorOptions,
  ) {
    super(details.code, options);
    this.code = details.code;
  }
}

/** Whether `error` only reports that the user cancelled or that the vault locked. */
export function isInterruption(error: unknown): boolean {
  return isAbortError(error) || isVaultError(error, 'locked');
}
