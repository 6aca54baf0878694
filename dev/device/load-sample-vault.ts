import type { Platform } from '../../src/ports/platform';
import { createOpfsStorage, eraseArea } from '../adapters/storage/opfs-storage';
import { writeSampleVault } from '../sample-vault/write-sample-vault';
import { updateDrive } from './device-state';
import { selectDrive } from './select-drive';

/** Replaces the contents of USB drive A with the sample vault, for the next app start. */
export async function loadSampleVault(
  platform: Platform,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  // Unplugging locks a vault that is open on the drive.
  updateDrive('driveA', { isPlugged: false });
  try {
    await eraseArea('driveA');
    await writeSampleVault(platform, createOpfsStorage('driveA'), onProgress);
    await selectDrive(platform.settingsStore, 'driveA');
  } finally {
    updateDrive('driveA', { isPlugged: true });
  }
}
