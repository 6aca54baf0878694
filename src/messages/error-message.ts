import { isAbortError } from '../lib/abort';
import { isVaultError } from '../lib/vault';
import { isStorageError } from '../ports/storage-error';
import { describeBackupError } from './backup-messages';
import { describeCatalogError } from './catalog-messages';
import { describeEnhanceError } from './enhance-messages';
import { describeExportError } from './export-messages';
import { describeImportError } from './import-messages';
import { describeMediaError } from './media-messages';
import { describeScanError } from './scan-messages';
import { describeSessionError } from './session-messages';
import { describeStorageError, describeVaultError } from './vault-messages';
import { t } from './translate';

/** An error whose `message` is written for the user and shown unchanged. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

/** Null for an error of an unexpected type. */
export function findErrorMessage(error: unknown): string | null {
  if (error instanceof UserFacingError) return error.message;
  if (isStorageError(error)) return describeStorageError(error.code);
  if (isVaultError(error)) return describeVaultError(error.code);
  if (isAbortError(error)) return t('errors.cancelled');
  return (
    describeBackupError(error) ??
    describeCatalogError(error) ??
    describeSessionError(error) ??
    describeEnhanceError(error) ??
    describeExportError(error) ??
    describeImportError(error) ??
    describeMediaError(error) ??
    describeScanError(error)
  );
}

/** Technical messages can contain paths and names, so they are never shown. */
export function getErrorMessage(error: unknown): string {
  return findErrorMessage(error) ?? t('errors.unexpected');
}
