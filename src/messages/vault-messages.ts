import {
  MIN_PASSWORD_LENGTH,
  type NewPasswordErrorCode,
  type VaultErrorCode,
  type ViewOnlyReason,
} from '../lib/vault';
import type { StorageErrorCode } from '../ports/storage-error';

export const STORAGE_ERROR_MESSAGES: Readonly<Record<StorageErrorCode, string>> = {
  driveRemoved: 'Drive removed. Plug it back in to continue.',
  driveFull: 'Drive full',
  readOnly: 'This drive is read-only.',
  accessRevoked: 'Keepstick no longer has access to this location. Choose it again.',
  fileTooLarge: 'This file is too large for the drive.',
  notFound: 'The file could not be found.',
  alreadyExists: 'A file with this name already exists.',
  ioError: 'The file could not be read or written.',
};

export const VAULT_ERROR_MESSAGES: Readonly<Record<VaultErrorCode, string>> = {
  noVault: 'No vault was found here.',
  vaultExists: 'This location already holds a vault.',
  keyRecordsLost: 'The keys of this vault are damaged. Repair it from a backup.',
  unsupportedVersion: 'This vault was made by a newer version. Update Keepstick to open it.',
  wrongPassword: 'File damaged or wrong password',
  erased: 'The vault was erased after too many failed attempts.',
  outOfMemory: 'There is not enough free memory. Close other apps and try again.',
  indexDamaged: 'The list of items is damaged. Use Check vault to repair it.',
  blobDamaged: 'File damaged or wrong password',
  invalidChange: 'This change is no longer possible.',
  viewOnly: 'This vault is view-only.',
  locked: 'The vault is locked.',
};

export const VIEW_ONLY_MESSAGES: Readonly<Record<ViewOnlyReason, string>> = {
  backup: 'This is a backup, so it is view-only.',
  newerVersion:
    'This vault was saved by a newer version, so it is view-only. Update Keepstick to change it.',
  readOnly: 'This drive is read-only, so the vault is view-only.',
};

export const NEW_PASSWORD_ERROR_MESSAGES: Readonly<Record<NewPasswordErrorCode, string>> = {
  tooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  blankCharacters: `Use at least ${MIN_PASSWORD_LENGTH} characters. Extra spaces and invisible characters do not count.`,
  combinedCharacters: `Use at least ${MIN_PASSWORD_LENGTH} characters. An emoji or an accented letter counts as one.`,
};
