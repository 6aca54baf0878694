import '../../src/platform/polyfills';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { createAndroidPlatform } from '../../src/platform/create-android-platform';
import { phone } from './fake-phone';
import { pressButton } from './screen-actions';

const PLATFORM_CONSTANTS = {
  Manufacturer: 'Google',
  Model: 'Pixel 8',
  Release: '16',
  Version: 36,
  Serial: 'SERIAL123',
  reactNativeVersion: { major: 0, minor: 86, patch: 3 },
};

test('the guided steps pass on the Android adapters, and the report names the last exit', async () => {
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({ ...Platform.constants, ...PLATFORM_CONSTANTS });
  phone.native.processExits.push(
    { timestampMs: 1000, reason: 5, status: 11, importance: 100, pssKib: 9 },
    { timestampMs: 0, reason: 99, status: 0, importance: 400, pssKib: 0 },
  );
  render(<App platform={createAndroidPlatform()} />);
  await pressButton('Test this phone');
  await screen.findByText('SanDisk USB drive');

  await pressButton(/^Fingerprint/);
  await screen.findByLabelText('Fingerprint: Passed');
  await pressButton(/^Camera/);
  await screen.findByLabelText('Camera: Passed');
  await pressButton(/^Unplugging the drive/);
  await screen.findByText('Unplug the drive now.');
  act(() => void phone.native.pullDrive());
  await screen.findByText('Plug the drive back in.');
  act(() => phone.native.setDriveMounted(true));
  await screen.findByLabelText('Unplugging the drive: Passed');

  await pressButton('Report a problem');
  const report: string = (await screen.findByTestId('problem-report')).props.children;
  expect(report).toContain('model=Google Pixel 8\nandroid=16 (API 36)\nreactNative=0.86.3\n');
  expect(report).toContain('1970-01-01T00:00:01Z CRASH_NATIVE status=11 importance=100 pssKib=9');
  expect(report).toContain('REASON_99');
  expect(report).not.toMatch(new RegExp(`SERIAL|SanDisk|/|${phone.native.drive.volumeId}`));
  expect(phone.native.drive.listFilePaths()).toEqual([]);
  expect(phone.secureStore.size).toBe(0);
});

test('the cache count includes nested files, and excludes bundled assets', async () => {
  const { diagnostics, tempFileStore } = createAndroidPlatform();
  phone.native.privateStorage.writeFile('cache/Camera/nested/photo.jpg', 'photo');
  expect(await diagnostics.countCacheFiles()).toBe(1);
  await tempFileStore.purgeFiles([]);
  expect(await diagnostics.countCacheFiles()).toBe(0);
});

test.each([
  ['drive', true],
  ['otherProvider', false],
] as const)('hasPathDocumentIds for %s is %s', async (name, expectedResult) => {
  const { diagnostics, volumeMonitor } = createAndroidPlatform();
  phone.native[name].writeFile('scratch/file', '');
  phone.pickedTreeUri = phone.native[name].treeUri;
  const location = await volumeMonitor.requestDirectory(null);
  expect(await diagnostics.hasPathDocumentIds(location!)).toBe(expectedResult);
});
