// A password change and an erase must be reported while the vault is locked, so their records are
// device settings rather than encrypted operation state. They hold ids and a location only.
import {
  setEraseRecord,
  setPasswordChange,
  type DeviceSettings,
  type DeviceSettingsStore,
  type EraseRecord,
  type PasswordChangeOutcome,
  type PasswordChangeRecord,
} from './device-settings';
import type { ReadyStatus, SourceStatus } from './source-status';
import { getVaultUri, type VaultLocation } from './vault-source';

export function findPasswordChange(
  { passwordChanges }: DeviceSettings,
  locationUri: string,
): PasswordChangeRecord | undefined {
  return passwordChanges.find((record) => record.locationUri === locationUri);
}

export function findEraseRecord(
  { erases }: DeviceSettings,
  locationUri: string,
): EraseRecord | undefined {
  return erases.find((record) => record.locationUri === locationUri);
}

/**
 * Compares the password on the drive with the one from before the last change at `location`. Null
 * if no change was started there since the last unlock.
 */
export async function resolvePasswordChange(
  settings: DeviceSettingsStore,
  location: VaultLocation | undefined,
  { vaultId, passwordId }: Pick<ReadyStatus, 'vaultId' | 'passwordId'>,
): Promise<PasswordChangeOutcome | null> {
  const record = location && findPasswordChange(settings.getState(), getVaultUri(location));
  if (record?.vaultId !== vaultId) return null;
  const outcome = passwordId === record.previousPasswordId ? 'unchanged' : 'changed';
  if (outcome !== record.outcome) {
    await settings.updateOptimistically(
      setPasswordChange(record.locationUri, { ...record, outcome }),
    );
  }
  return outcome;
}

export async function saveEraseState(
  settings: DeviceSettingsStore,
  location: VaultLocation | undefined,
  state: EraseRecord['state'],
  reason: EraseRecord['reason'],
): Promise<void> {
  if (!location) return;
  const previousRecord = findEraseRecord(settings.getState(), getVaultUri(location));
  if (previousRecord?.state === state && previousRecord.reason === reason) return;
  const record = {
    locationUri: getVaultUri(location),
    locationLabel: location.label,
    state,
    reason,
  };
  await settings.updateOptimistically(setEraseRecord(getVaultUri(location), record));
}

/** Updates the erase record of `location` from what was just read there. */
export async function resolveErase(
  settings: DeviceSettingsStore,
  location: VaultLocation | undefined,
  status: SourceStatus,
): Promise<void> {
  const record = location && findEraseRecord(settings.getState(), getVaultUri(location));
  if (status.state === 'absent') {
    // With a record and no erase state on the drive, the last deletion preceded the interruption.
    const erase = status.erase ?? (record && ({ ...record, state: 'complete' } as const));
    if (erase) await saveEraseState(settings, location, erase.state, erase.reason);
  } else if (status.state === 'ready' && record?.state === 'requested') {
    // Never continued without the password: the vault may have been used elsewhere since.
    await saveEraseState(settings, location, 'aborted', record.reason);
  } else if (status.state === 'ready' && record && record.state !== 'aborted') {
    // The location holds a new or restored vault, which must not be reported as erased.
    await acknowledgeErase(settings, record.locationUri);
  }
}

export function acknowledgeErase(
  settings: DeviceSettingsStore,
  locationUri: string,
): Promise<void> {
  return settings.updateOptimistically(setEraseRecord(locationUri, undefined));
}

/** Call when a vault has opened at `locationUri`, which makes both outcomes obsolete. */
export async function acknowledgeOutcomes(
  settings: DeviceSettingsStore,
  locationUri: string,
): Promise<void> {
  if (findPasswordChange(settings.getState(), locationUri)) {
    await settings.updateOptimistically(setPasswordChange(locationUri, undefined));
  }
  if (findEraseRecord(settings.getState(), locationUri))
    await acknowledgeErase(settings, locationUri);
}
