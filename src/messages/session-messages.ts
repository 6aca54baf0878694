import { getPathSegments } from '../lib/storage-path';
import { formatCount } from './format';
import { formatFolderPath, isolateName, quoteName } from './format-name';
import { getNameLength, MAX_VAULT_NAME_LENGTH } from '../lib/vault';
import type { BiometricErrorCode } from '../ports/biometric-key-store';
import type { VolumeMonitor } from '../ports/volume-monitor';
import type { EraseRecord, PasswordChangeOutcome } from '../services/session/device-settings';
import type { LocationStatus } from '../services/session/list-locations';
import { DeletionError } from '../services/session/deletion-checks';
import type { VaultLocation, VaultSource } from '../services/session/vault-source';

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

export const OLDER_PASSWORD_HINTS = {
  backup:
    'This is a backup. If you have changed your password since it was last updated, try the older one.',
  unknown:
    'If this is a backup, it may have an older password: the one you had when it was last updated.',
} as const;

const LOCATION_STATE_LABELS: Readonly<Record<LocationStatus['state'], string>> = {
  ready: 'Has a vault',
  absent: 'No vault',
  accessRevoked: 'Tap to allow access',
  driveRemoved: 'Cannot be read',
  failed: 'Vault cannot be opened',
};

export function getVaultNameError(text: string): string | null {
  const nameLength = getNameLength(text.trim());
  if (nameLength === 0) return 'Enter a name for the vault.';
  if (nameLength > MAX_VAULT_NAME_LENGTH) return `Use at most ${MAX_VAULT_NAME_LENGTH} characters.`;
  return null;
}

export function describeLocationStatus({ state, isBackup, isReadOnly }: LocationStatus): string {
  return `${isBackup ? 'Backup' : LOCATION_STATE_LABELS[state]}${isReadOnly ? ' · Read-only' : ''}`;
}

/** The drive and the folder: "SanDisk USB drive / Papers / Private". */
export function formatLocationName(volumeMonitor: VolumeMonitor, location: VaultLocation): string {
  const path = volumeMonitor.getVolumePath(location);
  const names = path
    ? [path.volumeLabel ?? 'This phone', ...getPathSegments(path.directoryPath)]
    : [location.label];
  return formatFolderPath(location.directoryName ? [...names, location.directoryName] : names);
}

export function formatSourceName(volumeMonitor: VolumeMonitor, source: VaultSource): string {
  return source.location
    ? formatLocationName(volumeMonitor, source.location)
    : isolateName(source.label);
}

export function describeRevokedAccess(sourceName: string): string {
  return `Keepstick no longer has access to ${sourceName}. Choose it again.`;
}

/** `vaultName` is empty if the index is damaged. */
export function describeDeletion(vaultName: string): string {
  return `This deletes ${vaultName ? quoteName(vaultName) : 'the vault'} and everything in it, including Recently deleted. It cannot be undone. Backups, other copies and your other files stay as they are.`;
}

export function describeDeletionError(error: unknown): string | null {
  if (!(error instanceof DeletionError)) return null;
  const { details } = error;
  if (details.code === 'copyIncomplete') {
    return `Nothing was deleted. ${isolateName(details.locationLabel)} must be plugged in, and still hold every item of this vault.`;
  }
  return `Nothing was deleted. ${quoteName(details.itemName)} may be missing from your other copy, and could not be kept on this phone. Free some space, or delete that item first.`;
}

export function describeUnprotectedItems(unprotectedCount: number | null): string {
  if (unprotectedCount === null) {
    return 'The list of items cannot be read, so some items may have no verified backup.';
  }
  return unprotectedCount === 0
    ? 'Every item outside Recently deleted has a verified backup. A backup opens with the password that you had when it was last updated.'
    : `${formatCount(unprotectedCount, 'item has', 'items have')} no verified backup.`;
}

/** `isLastLocation` omits the location's name, because the user has just come from there. */
export function describeErase(
  { state, reason, locationLabel }: EraseRecord,
  isLastLocation: boolean,
): string {
  const subject = isLastLocation ? 'The vault' : `The vault on ${isolateName(locationLabel)}`;
  const action = reason === 'deletion' ? 'deleted' : 'erased after too many failed attempts';
  switch (state) {
    case 'requested':
      return `${subject} may not have been deleted. Plug its drive back in to find out.`;
    case 'aborted':
      return `${subject} was not deleted, because the deletion was interrupted or could not be saved. Its items are still there. Unlock it to try again.`;
    case 'incomplete':
      return `${subject} is being ${action}. To finish, its drive must be plugged in and not read-only.`;
    case 'complete':
      return `${subject} was ${action}.`;
  }
}
