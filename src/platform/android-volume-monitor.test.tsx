import { waitFor } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { phone } from '../../test/android/fake-phone';
import { createAndroidPlatform } from './create-android-platform';

const VOLUME_ID = 'AB12-CD34';

async function grantDrive() {
  const { volumeMonitor } = createAndroidPlatform();
  return { volumeMonitor, location: (await volumeMonitor.requestDirectory(VOLUME_ID))! };
}

test('the prompt opens at the drive, and the location names it', async () => {
  const { volumeMonitor, location } = await grantDrive();
  expect(Directory.pickDirectoryAsync).toHaveBeenLastCalledWith(
    `content://com.android.externalstorage.documents/root/${VOLUME_ID}`,
  );
  expect(location).toMatchObject({
    kind: 'drive',
    label: 'SanDisk USB drive',
    volumeId: VOLUME_ID,
  });
  expect(volumeMonitor.openStorage({ ...location })).toBe(volumeMonitor.openStorage(location));
});

test('the user can pick another provider in the prompt, or cancel', async () => {
  phone.pickedTreeUri = phone.native.otherProvider.treeUri;
  expect((await grantDrive()).location).toMatchObject({ label: 'USB drive', volumeId: null });
  phone.pickedTreeUri = null;
  expect((await grantDrive()).location).toBeNull();
});

test.each([
  ['mounted', {}, 'writable'],
  ['hidden from StorageManager', { isListed: false }, 'writable'],
  ['write-protected', { isReadOnly: true }, 'readOnly'],
  ['unplugged', { isMounted: false, isListed: false }, 'driveRemoved'],
  ['no longer granted', { isGranted: false }, 'accessRevoked'],
  ['mounted without the granted directory', { isMounted: false }, 'accessRevoked'],
])('a drive that is %s', async (_description, driveState, expectedState) => {
  const { volumeMonitor, location } = await grantDrive();
  Object.assign(phone.native.drive, driveState);
  expect(await volumeMonitor.getAccessState(location)).toBe(expectedState);
});

test('a detached USB device is reported again once its volume has had time to unmount', async () => {
  const listener = jest.fn();
  const unsubscribe = createAndroidPlatform().volumeMonitor.subscribe(listener);
  phone.native.emitEvent('onVolumeChange', { type: 'removed', volumeId: null });
  expect(listener).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(listener).toHaveBeenCalledTimes(2), { timeout: 20_000 });
  unsubscribe();
  phone.native.setDriveMounted(true);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('phone storage and staging are separate private directories outside the cache', async () => {
  const { volumeMonitor, stagingStorage, tempFileStore } = createAndroidPlatform();
  await volumeMonitor.openStorage(volumeMonitor.getPhoneLocation()).writeTempFile('a');
  await stagingStorage.writeTempFile('a');
  await tempFileStore.purgeFiles([]);
  expect(phone.native.privateStorage.listFilePaths()).toEqual(
    expect.arrayContaining(['files/phone-storage/a', 'files/staging/a']),
  );
});
