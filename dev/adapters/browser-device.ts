import type { Device, PermissionName } from '../../src/ports/device';
import { getDeviceState, updateDevice } from '../device/device-state';
import { runSystemActivity } from '../device/system-ui';
import { showAppSettings, showMediaPrompt } from './permission-dialogs';

/** Android stops asking after this many denials. */
const MAX_DENIAL_COUNT = 2;

function isDenied(name: PermissionName): boolean {
  return getDeviceState().deniedPermissions.includes(name);
}

async function hasPermission(name: PermissionName): Promise<boolean> {
  if (isDenied(name)) return false;
  if (name === 'mediaLocation') return true;
  return (await navigator.permissions.query({ name })).state === 'granted';
}

/** The browser shows its permission dialog only when a stream is requested. */
async function requestMediaAccess(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    // Missing hardware is not a denial; the capture screen reports it.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

export function createBrowserDevice(): Device {
  let mediaDenialCount = 0;
  const isPermissionBlocked = (name: PermissionName): boolean =>
    isDenied(name) && (name !== 'mediaLocation' || mediaDenialCount >= MAX_DENIAL_COUNT);

  return {
    isLowRam: () => getDeviceState().isLowRam,
    hasPermission,
    isPermissionBlocked,
    async requestPermission(name) {
      if (isPermissionBlocked(name)) return false;
      if (await hasPermission(name)) return true;
      if (name === 'mediaLocation') {
        await runSystemActivity(showMediaPrompt);
        if (isDenied(name)) mediaDenialCount++;
        return !isDenied(name);
      }
      return runSystemActivity(() =>
        requestMediaAccess(name === 'camera' ? { video: true } : { audio: true }),
      );
    },
    lockOrientation: (lockedOrientation) => Promise.resolve(updateDevice({ lockedOrientation })),
    openAppSettings() {
      // As on Android, this resolves when the settings open, not when they close.
      void runSystemActivity(showAppSettings);
      return Promise.resolve();
    },
  };
}
