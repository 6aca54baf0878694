import { COLUMN_STEPS } from '../../lib/catalog/column-steps';
import { createErrorRecorder } from '../../lib/error-log';
import type { SettingsStore } from '../../ports/settings-store';
import {
  addBackupLocation,
  addReminderDismissal,
  locationSchema,
  type DeviceSettingsStore,
} from './device-settings';

const LEGACY_KEY_PATTERN =
  /^(gridColumnCount$|backup-reminder |backup-location |undecodableItems\.)/;

const recordMigrationError = createErrorRecorder('migrateSettings');

/** `undecodableItems` is a cache, and is only deleted. */
async function migrateKey(
  settingsStore: SettingsStore,
  settings: DeviceSettingsStore,
  key: string,
): Promise<void> {
  const [name, vaultId = ''] = key.split(' ');
  const readValue = async (): Promise<unknown> =>
    JSON.parse((await settingsStore.getItem(key)) ?? 'null');
  if (name === 'backup-location') {
    const location = locationSchema.parse(await readValue());
    await settings.updateSettings(addBackupLocation(vaultId, location));
  } else if (name === 'backup-reminder') {
    await settings.updateSettings(addReminderDismissal(vaultId, Number(await readValue())));
  } else if (name === 'gridColumnCount') {
    const gridColumnCount = Number(await readValue());
    if (COLUMN_STEPS.includes(gridColumnCount)) {
      await settings.updateSettings(() => ({ gridColumnCount }));
    }
  }
  await settingsStore.removeItem(key);
}

/**
 * Moves the preferences that version 1.0 kept under separate keys into `settings`. Never rejects:
 * a key that fails is kept for the next start.
 */
export async function migrateSettings(
  settingsStore: SettingsStore,
  settings: DeviceSettingsStore,
): Promise<void> {
  const keys = (await settingsStore.getAllKeys().catch(recordMigrationError)) ?? [];
  for (const key of keys.filter((candidate) => LEGACY_KEY_PATTERN.test(candidate))) {
    await migrateKey(settingsStore, settings, key).catch(recordMigrationError);
  }
}
