import { setImmediate } from 'node:timers/promises';
import { FakeFileSystem } from '../../test/android/fake-file-system';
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

test.each([
  ['drive', false, 1e12],
  ['otherProvider', true, 1e12],
  ['otherProvider', false, null],
] as const)(
  'a file of %s (isSeekable: %s) has the time %s',
  async (providerName, isSeekable, expectedMs) => {
    const provider = phone.native[providerName];
    const uri = provider.writeFile('a.jpg', 'a');
    provider.getNode(uri).modifiedAtMs = 1e12;
    expect(await createAndroidPlatform().sourceReader.getModifiedTime(uri, isSeekable)).toBe(
      expectedMs,
    );
    expect(phone.native.handles.size).toBe(0);
  },
);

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
  phone.native.drive.getNode(uri).modifiedAtMs = 1e12;
  const { directories } = await sourceReader.listDirectory((await filePicker.pickDirectory())!.uri);
  expect(await sourceReader.listDirectory(directories[0].uri)).toEqual({
    files: [{ uri, name: 'a.jpg', sizeBytes: 3, modifiedAtMs: 1e12 }],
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
  const sharedStorage = new FakeFileSystem('volume', 'primary');
  phone.native.fileSystems.push(sharedStorage);
  const uri = sharedStorage.writeFile('DCIM/a.jpg', 'a');
  for (const isReadOnly of [true, false]) {
    sharedStorage.isReadOnly = isReadOnly;
    expect(await sourceDeleter.canDeleteSource(uri)).toBe(!isReadOnly);
  }
  await sourceDeleter.deleteSource(uri);
  expect(sharedStorage.listFilePaths()).toEqual([]);
});

test('an original on a drive cannot be deleted, whatever its path', async () => {
  const uri = phone.native.drive.writeFile('document/primary:DCIM/a.jpg', 'a');
  expect(await createAndroidPlatform().sourceDeleter.canDeleteSource(uri)).toBe(false);
});

test.each([
  ['com.android.providers.media.documents', '/storage/emulated/0/DCIM/a.jpg', true],
  ['com.android.providers.media.documents', '/mnt/user/10/emulated/10/DCIM/a.jpg', true],
  ['com.android.providers.media.documents', '/storage/AB12-CD34/DCIM/a.jpg', false],
  ['com.android.providers.media.documents', '/mnt/media_rw/1234/emulated/0/a.jpg', false],
  ['com.android.providers.media.documents', 'pipe:[7]', false],
  ['com.android.providers.downloads.documents', '/storage/emulated/0/Download/a.jpg', true],
  ['com.android.providers.downloads.documents', '/mnt/user/0/AB12-CD34/Download/a.jpg', false],
  ['media', '/storage/AB12-CD34/storage/emulated/0/a.jpg', false],
  ['org.nextcloud.documents', '/storage/emulated/0/Android/media/nextcloud/a.jpg', false],
])('an original of %s at %s can be deleted: %s', async (authority, filePath, expected) => {
  Object.assign(phone.native.otherProvider, { treeUri: `content://${authority}` });
  const { uri } = phone.createSourceFile('a.jpg', 'a');
  phone.native.filePathsByUri.set(uri, filePath);
  expect(await createAndroidPlatform().sourceDeleter.canDeleteSource(uri)).toBe(expected);
  expect(phone.native.handles.size).toBe(0);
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
