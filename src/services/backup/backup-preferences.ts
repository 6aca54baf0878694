import { millisecondsInDay } from 'date-fns/constants';
import type { DeviceSettings } from '../session/device-settings';

const REMINDER_INTERVAL_MS = 7 * millisecondsInDay;

export function isReminderDismissed(settings: DeviceSettings, vaultId: string): boolean {
  return settings.backupReminderDismissals.some(
    (dismissal) =>
      dismissal.vaultId === vaultId &&
      Math.abs(Date.now() - dismissal.dismissedAtMs) < REMINDER_INTERVAL_MS,
  );
}
