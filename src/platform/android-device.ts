import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Linking, PermissionsAndroid, type Permission, type PermissionStatus } from 'react-native';
import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import type { Device, PermissionName } from '../ports/device';

/** Covers phones sold with 2 GB or less; only Go editions set `isLowRamDevice`. */
const LOW_RAM_MAX_BYTES = 2 * 1024 ** 3;

const PERMISSIONS: Record<PermissionName, Permission> = {
  camera: 'android.permission.CAMERA',
  microphone: 'android.permission.RECORD_AUDIO',
  mediaLocation: 'android.permission.ACCESS_MEDIA_LOCATION',
};

const ORIENTATION_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  // Either way up, by the sensor.
  landscape: OrientationLock.LANDSCAPE,
};

export function createAndroidDevice(native: VaultNative): Device {
  const lastAnswers = new Map<PermissionName, PermissionStatus>();
  return {
    isLowRam() {
      const { isLowRamDevice, totalBytes } = native.getMemoryInfo();
      return isLowRamDevice || totalBytes <= LOW_RAM_MAX_BYTES;
    },
    hasPermission: (name) => PermissionsAndroid.check(PERMISSIONS[name]),
    async requestPermission(name) {
      const answer = await PermissionsAndroid.request(PERMISSIONS[name]);
      lastAnswers.set(name, answer);
      return answer === 'granted';
    },
    isPermissionBlocked: (name) => lastAnswers.get(name) === 'never_ask_again',
    openAppSettings: () => Linking.openSettings(),
    lockOrientation: (orientation) =>
      lockAsync(orientation ? ORIENTATION_LOCKS[orientation] : OrientationLock.DEFAULT),
  };
}
