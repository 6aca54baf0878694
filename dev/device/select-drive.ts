import type { SettingsStore } from '../../src/ports/settings-store';
import {
  createDeviceSettings,
  saveVaultLocation,
} from '../../src/services/session/device-settings';
import { grantVolumeDirectory } from '../adapters/browser-volume-monitor';
import type { VolumeId } from './device-state';

/** Makes the next app start open the vault on `volumeId`, as if the user had picked the drive. */
export async function selectDrive(settingsStore: SettingsStore, volumeId: VolumeId): Promise<void> {
  const settings = createDeviceSettings(settingsStore);
  await settings.loadSettings();
  await saveVaultLocation(settings, await grantVolumeDirectory(volumeId, ''));
}
