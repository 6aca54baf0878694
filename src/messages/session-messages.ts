import { foldText } from '../lib/catalog/search/fold-text';
import { getPathSegments } from '../lib/storage-path';
import { getNameLength, MAX_VAULT_NAME_LENGTH } from '../lib/vault';
import { BiometricError } from '../ports/biometric-key-store';
import type { VolumeMonitor } from '../ports/volume-monitor';
import { DeletionError } from '../services/session/deletion-checks';
import type { EraseRecord } from '../services/session/device-settings';
import type { LocationStatus } from '../services/session/list-locations';
import type { UnlockableStatus } from '../services/session/session-phase';
import type { VaultLocation, VaultSource } from '../services/session/vault-source';
import { formatFolderPath, isolateName, quoteName } from './format-name';
import { t } from './translate';

export function getPhoneStorageLabel(): string {
  return t('entry.location.phoneStorage');
}

export function getPhoneStorageWarning(): string {
  return t('entry.choice.phoneStorageWarning');
}

export function getWrongPasswordMessage(): string {
  return t('settings.password.wrong');
}

export function describePurgeFailure(): string {
  return t('entry.purge.failed');
}

export function getVaultNameError(text: string): string | null {
  const nameLength = getNameLength(text.trim());
  if (nameLength === 0) return t('entry.create.nameMissing');
  if (nameLength <= MAX_VAULT_NAME_LENGTH) return null;
  return t('entry.create.nameTooLong', { count: MAX_VAULT_NAME_LENGTH });
}

export function describeLocationStatus({ state, isBackup, isReadOnly }: LocationStatus): string {
  const label = isBackup ? t('common.backup') : t(`entry.location.state.${state}`);
  return isReadOnly ? `${label} · ${t('entry.location.readOnly')}` : label;
}

/** The drive and the folder: "SanDisk USB drive / Papers / Private". */
export function formatLocationName(volumeMonitor: VolumeMonitor, location: VaultLocation): string {
  const path = volumeMonitor.getVolumePath(location);
  const names = path
    ? [
        path.volumeLabel ?? t('entry.location.sharedStorage'),
        ...getPathSegments(path.directoryPath),
      ]
    : [location.kind === 'phone' ? getPhoneStorageLabel() : location.label];
  return formatFolderPath(location.directoryName ? [...names, location.directoryName] : names);
}

export function formatSourceName(volumeMonitor: VolumeMonitor, source: VaultSource): string {
  return source.location
    ? formatLocationName(volumeMonitor, source.location)
    : isolateName(source.label);
}

export function describeViewOnlyUnlock(
  source: VaultSource,
  { isDriveFailing }: UnlockableStatus,
): string {
  if (!source.location) return t('entry.unlock.backupFile');
  const values = { location: isolateName(source.label) };
  return t(isDriveFailing ? 'entry.unlock.driveFailing' : 'entry.unlock.readOnly', values);
}

/** `vaultName` is empty if the index is damaged. */
export function describeDeletion(vaultName: string): string {
  return vaultName
    ? t('settings.deletion.warning', { name: quoteName(vaultName) })
    : t('settings.deletion.warningUnnamed');
}

/** Ignores case, accents and character width, which depend on the keyboard. */
export function isDeletionConfirmed(text: string): boolean {
  return foldText(text.trim()) === foldText(t('settings.deletion.confirmationWord'));
}

export function describeSessionError(error: unknown): string | null {
  if (error instanceof BiometricError) return t(`entry.fingerprintError.${error.code}`);
  if (!(error instanceof DeletionError)) return null;
  const { details } = error;
  return details.code === 'copyIncomplete'
    ? t('settings.deletion.copyIncomplete', { location: isolateName(details.locationLabel) })
    : t('settings.deletion.captureUnsaved', { name: quoteName(details.itemName) });
}

export function describeUnprotectedItems(unprotectedCount: number | null): string {
  if (unprotectedCount === null) return t('settings.deletion.backupUnknown');
  return unprotectedCount === 0
    ? t('settings.deletion.allBackedUp')
    : t('settings.deletion.notBackedUp', { count: unprotectedCount });
}

const ERASE_EVENTS = {
  requested: { deletion: 'deletionRequested', failedAttempts: 'deletionRequested' },
  aborted: { deletion: 'deletionAborted', failedAttempts: 'deletionAborted' },
  incomplete: { deletion: 'deleting', failedAttempts: 'erasing' },
  complete: { deletion: 'deleted', failedAttempts: 'erased' },
} as const;

/** `isLastLocation` omits the location's name, because the user has just come from there. */
export function describeErase(
  { state, reason, locationLabel }: EraseRecord,
  isLastLocation: boolean,
): string {
  const event = ERASE_EVENTS[state][reason];
  return isLastLocation
    ? t(`entry.erase.${event}.here`)
    : t(`entry.erase.${event}.elsewhere`, { location: isolateName(locationLabel) });
}
