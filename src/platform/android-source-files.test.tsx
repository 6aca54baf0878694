import { setImmediate } from 'node:timers/promises';
import { phone } from '../../test/android/fake-phone';
import { createAndroidPlatform } from './create-android-platform';

test.each([false, true])('a source streams to its end (isPipe: %s)', async (isPipe) => {
  const { sourceReader } = createAndroidPlatform();
  const { uri } = phone.createSourceFile('a.txt', Uint8Array.of(1, 2, 3));
  if (isPipe) phone.native.pipeUris.add(uri);
  const reader = await sourceReader.openRandomAccess(uri);
  expect(reader?.sizeBytes).toBe(isPipe ? undefined : 3);
  await reader?.close();

  const stream = await sourceReader.openStream(uri);
  const target = new Uint8Array(2);
  for (const expectedBytes of [[1, 2], [3], []]) {
    expect([...target.subarray(0, await stream.readBytes(target))]).toEqual(expectedBytes);
  }
  await stream.close();
  expect(phone.native.handles.size).toBe(0);
});

test('picked files are not copied, and an unknown size is null', async () => {
  const { filePicker } = createAndroidPlatform();
  const privatePaths = phone.native.privateStorage.listFilePaths();
  expect(await filePicker.pickFiles()).toEqual([]);
  phone.pickedFiles = [{ ...phone.createSourceFile('a.jpg', 'a'), sizeBytes: null }];
  expect(await filePicker.pickFiles()).toEqual(phone.pickedFiles);
  expect(phone.native.privateStorage.listFilePaths()).toEqual(privatePaths);
});

test('a picked directory lists, and is never empty because its drive was pulled', async () => {
  const { filePicker, sourceReader } = createAndroidPlatform();
  const uri = phone.native.drive.writeFile('DCIM/a.jpg', 'abc');
  const { directories } = await sourceReader.listDirectory((await filePicker.pickDirectory())!.uri);
  expect(await sourceReader.listDirectory(directories[0].uri)).toEqual({
    files: [{ uri, name: 'a.jpg', sizeBytes: 3 }],
    directories: [],
  });
  phone.native.setDriveMounted(false);
  await expect(sourceReader.listDirectory(directories[0].uri)).rejects.toMatchObject({
    name: 'StorageError',
    code: 'driveRemoved',
  });
});

test('an original can be deleted only with write access', async () => {
  const { sourceDeleter } = createAndroidPlatform();
  const { otherProvider } = phone.native;
  const { uri } = phone.createSourceFile('a.jpg', 'a');
  for (const isReadOnly of [true, false]) {
    otherProvider.isReadOnly = isReadOnly;
    expect(await sourceDeleter.canDeleteSource(uri)).toBe(!isReadOnly);
  }
  await sourceDeleter.deleteSource(uri);
  expect(otherProvider.listFilePaths()).toEqual([]);
});

test('each share is delivered once, also one that arrives with no listener', async () => {
  const shares = ['launch', 'running', 'unobserved'].map((name) => [
    phone.createSourceFile(name, ''),
  ]);
  const listener = jest.fn();
  phone.shareFiles(shares[0]);
  const { shareReceiver } = createAndroidPlatform();
  const unsubscribe = shareReceiver.subscribe(listener);
  phone.shareFiles(shares[1]);
  await setImmediate();
  phone.shareFiles(shares[2]);
  unsubscribe();
  await setImmediate();
  expect(listener).toHaveBeenCalledTimes(2);
  shareReceiver.subscribe(listener);
  await setImmediate();
  expect(listener.mock.calls.map(([files]) => files)).toEqual(shares);
});
