import { PermissionsAndroid } from 'react-native';
import { phone } from '../../test/android/fake-phone';
import { createAndroidDevice } from './android-device';

test.each([
  [true, 3.7e9, true],
  [false, 1.9e9, true],
  [false, 2.8e9, false],
])('isLowRamDevice %s with %d bytes gives %s', (isLowRamDevice, totalBytes, expected) => {
  Object.assign(phone.native.memoryInfo, { isLowRamDevice, totalBytes });
  expect(createAndroidDevice(phone.native).isLowRam()).toBe(expected);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
] as const)('a permission answered with %s gives %s', async (answer, expected) => {
  const request = jest.mocked(PermissionsAndroid.request).mockResolvedValue(answer);
  const device = createAndroidDevice(phone.native);
  expect(await device.requestPermission('microphone')).toBe(expected);
  expect(device.isPermissionBlocked('microphone')).toBe(answer === 'never_ask_again');
  expect(request).toHaveBeenLastCalledWith(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
});
