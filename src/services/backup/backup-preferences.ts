import { millisecondsInDay } from 'date-fns/constants';
import { createErrorRecorder } from '../../lib/error-log';
import type { StorageLocation, VolumeMonitor } from '../../ports/volume-monitor';
import type { DeviceSettings } from '../session/device-settings';

const REMINDER_INTERVAL_MS = 7 * millisecondsInDay;

export function isReminderDismissed(settings: DeviceSettings, vaultId: string): boolean {
  return settings.backupReminderDismissals.some(
    (dismissal) =>
      dismissal.vaultId === vaultId &&
      Math.abs(Date.now() - dismissal.dismissedAtMs) < REMINDER_INTERVAL_MS,
  );
}

/** The directory on `volumeId` that the vault was last backed up to, while its grant holds. */
export async function findBackupLocation(
  settings: DeviceSettings,
  volumeMonitor: VolumeMonitor,
  vaultId: string,
  volumeId: string | null,
): Promise<StorageLocation | null> {
  const location = settings.backupLocations.find(
    (entry) => entry.vaultId === vaultId && entry.location.volumeId === volumeId,
  )?.location;
  if (!location || volumeId === null) return null;
  const accessState = await volumeMonitor
    .getAccessState(location)
    .catch(createErrorRecorder('findBackupLocation'));
  return accessState === 'writable' ? location : null;
}
