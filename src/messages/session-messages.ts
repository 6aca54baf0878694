import { isolateName } from '../lib/text/format-name';
import type { BiometricErrorCode } from '../ports/biometric-key-store';
import type { EraseRecord, PasswordChangeOutcome } from '../services/session/device-settings';

export const PHONE_STORAGE_LABEL = 'Phone storage';

export const BIOMETRIC_ERROR_MESSAGES: Readonly<Record<BiometricErrorCode, string>> = {
  lockedOut: 'Too many fingerprint attempts. Use your password for now.',
  promptFailed: 'The fingerprint could not be checked. Enter your password.',
};

export const PASSWORD_CHANGE_MESSAGES: Readonly<Record<PasswordChangeOutcome, string>> = {
  changed: 'Your password was changed. Use the new one.',
  unchanged: 'Your last password change did not finish. Use the password you had before it.',
};

export const PURGE_FAILED_MESSAGE =
  'Some unencrypted temporary files could not be deleted from this phone.';

/** `isLastLocation` omits the location's name, because the user has just come from there. */
export function describeErase(
  { state, locationLabel }: EraseRecord,
  isLastLocation: boolean,
): string {
  const subject = isLastLocation ? 'The vault' : `The vault on ${isolateName(locationLabel)}`;
  return state === 'complete'
    ? `${subject} was erased after too many failed attempts.`
    : `${subject} is being erased after too many failed attempts. To finish, its drive must be plugged in and not read-only.`;
}
