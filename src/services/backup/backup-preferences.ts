import { millisecondsInDay } from 'date-fns/constants';
import type { Platform } from '../../ports/platform';
import type { SettingsStore } from '../../ports/settings-store';
import type { StorageLocation } from '../../ports/volume-monitor';

// A preference that cannot be read or saved must not prevent a backup, so nothing here rejects.

const REMINDER_INTERVAL_MS = 7 * millisecondsInDay;

const getReminderKey = (vaultId: string): string => `backup-reminder ${vaultId}`;
const getLocationKey = (vaultId: string, volumeId: string | null): string =>
  `backup-location ${vaultId} ${volumeId}`;

export async function isReminderDismissed(
  settingsStore: SettingsStore,
  vaultId: string,
): Promise<boolean> {
  const dismissedMs = Number(
    await settingsStore.getItem(getReminderKey(vaultId)).catch(() => null),
  );
  return Math.abs(Date.now() - dismissedMs) < REMINDER_INTERVAL_MS;
}

export async function dismissReminder(
  settingsStore: SettingsStore,
  vaultId: string,
): Promise<void> {
  await settingsStore.setItem(getReminderKey(vaultId), String(Date.now())).catch(() => undefined);
}

export async function saveBackupLocation(
  settingsStore: SettingsStore,
  vaultId: string,
  location: StorageLocation,
): Promise<void> {
  if (location.volumeId === null) return;
  await settingsStore
    .setItem(getLocationKey(vaultId, location.volumeId), JSON.stringify(location))
    .catch(() => undefined);
}

/** The directory on `volumeId` that the vault was last backed up to, while its grant holds. */
export async function readBackupLocation(
  { settingsStore, volumeMonitor }: Pick<Platform, 'settingsStore' | 'volumeMonitor'>,
  vaultId: string,
  volumeId: string | null,
): Promise<StorageLocation | null> {
  try {
    const json = await settingsStore.getItem(getLocationKey(vaultId, volumeId));
    const location = json === null ? null : (JSON.parse(json) as StorageLocation);
    return location && (await volumeMonitor.getAccessState(location)) === 'writable'
      ? location
      : null;
  } catch {
    return null;
  }
}
