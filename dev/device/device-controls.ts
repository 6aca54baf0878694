import type { Platform } from '../../src/ports/platform';
import type { RetainedRecording } from '../../src/ports/temp-file-store';
import { listMediaUris } from '../adapters/browser-media-uri-provider';
import { shareFiles } from '../adapters/browser-share-receiver';
import { setSystemLanguages } from '../adapters/browser-system-locale';
import { getTempFiles } from '../adapters/browser-temp-file-store';
import { eraseArea } from '../adapters/storage/opfs-storage';
import { deleteAreaFile, listAreaFiles, readAreaFile, writeAreaFile } from './area-files';
import {
  getDeviceState,
  setPermissionDenied,
  subscribeToDevice,
  updateDevice,
  updateDrive,
  type VolumeId,
} from './device-state';
import { findMarker } from './find-marker';
import { setFontScale } from './font-scale';
import { loadSampleVault } from './load-sample-vault';
import {
  addToDirectory,
  listOriginalNames,
  protectOriginal,
  revokeDirectoryGrants,
  saveLaunchShare,
} from './phone-gallery';
import { resetDevice } from './reset-device';
import { selectDrive } from './select-drive';

const staticControls = {
  getDeviceState,
  subscribeToDevice,
  updateDevice,
  updateDrive,
  enrolFingerprint: (): void =>
    updateDevice({ fingerprintCount: getDeviceState().fingerprintCount + 1 }),
  setPermissionDenied,
  setSystemLanguages,
  setFontScale,
  shareFiles,
  saveLaunchShare,
  listOriginalNames,
  protectOriginal,
  addToDirectory,
  revokeDirectoryGrants,
  listFiles: listAreaFiles,
  readFile: readAreaFile,
  writeFile: writeAreaFile,
  deleteFile: deleteAreaFile,
  eraseArea,
  listTempUris: (): string[] => [...getTempFiles().keys()],
  listMediaUris,
  findMarker,
  restartApp: (): void => location.reload(),
  resetDevice,
};

/** Operates and inspects the simulated phone, for the control panel and for browser tests. */
export type DeviceControls = typeof staticControls & {
  readonly listRecordings: () => Promise<RetainedRecording[]>;
  readonly loadSampleVault: (onProgress?: (fraction: number) => void) => Promise<void>;
  readonly selectDrive: (volumeId: VolumeId) => Promise<void>;
};

declare global {
  interface Window {
    deviceControls?: DeviceControls;
    /** Defined by a test to use `deviceControls` before the app starts. */
    prepareDevice?: () => Promise<void>;
  }
}

export function createDeviceControls(platform: Platform): DeviceControls {
  return {
    ...staticControls,
    listRecordings: () => platform.tempFileStore.listRecordings(),
    loadSampleVault: (onProgress) => loadSampleVault(platform, onProgress),
    selectDrive: (volumeId) => selectDrive(platform.settingsStore, volumeId),
  };
}
