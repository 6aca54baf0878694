import {
  MIN_PASSWORD_LENGTH,
  type NewPasswordErrorCode,
  type VaultErrorCode,
  type ViewOnlyReason,
} from '../lib/vault';
import type { StorageErrorCode } from '../ports/storage-error';
import { t } from './translate';

export function describeStorageError(code: StorageErrorCode): string {
  return t(`errors.storage.${code}`);
}

export function describeVaultError(code: VaultErrorCode): string {
  return t(`errors.vault.${code}`);
}

export function describeViewOnlyReason(reason: ViewOnlyReason): string {
  return t(`errors.viewOnly.${reason}`);
}

export function describeNewPasswordError(code: NewPasswordErrorCode): string {
  return t(`errors.newPassword.${code}`, { minLength: MIN_PASSWORD_LENGTH });
}
