import { createNativeError } from '../../test/android/fake-file-system';
import { FakeVaultNative } from '../../test/android/fake-vault-native';
import { testSodium } from '../../test/support/create-test-vault';
import { createAndroidTempFileStore } from './android-temp-file-store';

function createFixture(native = new FakeVaultNative()) {
  const files = native.privateStorage;
  const store = createAndroidTempFileStore(native, testSodium, {
    cacheUri: files.getUri(files.createDirectory('cache')),
    recorderUris: ['Audio', 'Camera'].map((path) => files.getUri(files.createDirectory(path))),
    recordingsUri: files.getUri(files.createDirectory('recordings')),
  });
  return { native, files, store };
}

test('a file is written under a random directory, and deleted with it', async () => {
  const { native, files, store } = createFixture();
  const file = await store.createFile('100% 写真 #1.pdf');
  await Promise.all([file.appendBytes(Uint8Array.of(1, 2)), file.appendBytes(Uint8Array.of(3))]);
  expect(files.listFilePaths()).toEqual([
    expect.stringMatching(/^cache\/temporary\/[0-9a-f]{32}\/100% 写真 #1\.pdf$/),
  ]);
  expect([...files.getNode(file.uri).bytes]).toEqual([1, 2, 3]);
  await file.deleteFile();
  await file.deleteFile();
  expect(files.findPath('cache/temporary')!.children!.size).toBe(0);
  expect(native.handles.size).toBe(0);
});

test('a purge keeps only exempt files, fonts and retained recordings', async () => {
  const { files, store } = createFixture();
  for (const path of [
    'Camera/a.mp4',
    'Audio/a b.m4a',
    'Audio/a',
    'other/x/y',
    'a.pdf',
    'ExponentAsset-1.ttf',
  ]) {
    files.writeFile(`cache/${path}`, 'content');
  }
  files.writeFile('Audio/without-metadata.aac', 'content');
  await store.createFile('export.jpg');
  await store.retainRecording(`${files.treeUri}/cache/Camera/a.mp4`, '');
  await store.purgeFiles([`${files.treeUri.replace('///', '/')}/cache/Audio/a b.m4a`]);
  expect(files.listFilePaths()).toEqual([
    'cache/Audio/a b.m4a',
    'cache/ExponentAsset-1.ttf',
    expect.stringMatching(/^recordings\/\w+\/metadata$/),
    expect.stringMatching(/^recordings\/\w+\/recording\.mp4$/),
  ]);
});

test('a purge reports a file that it cannot delete, and deletes the others', async () => {
  const { native, files, store } = createFixture();
  for (const path of ['a', 'b', 'c/d']) files.writeFile(`cache/${path}`, '');
  jest.spyOn(native, 'deleteDocument').mockRejectedValueOnce(createNativeError('ioError'));
  await expect(store.purgeFiles([])).rejects.toMatchObject({ name: 'StorageError' });
  expect(files.listFilePaths()).toEqual(['cache/a']);
});

test('a retained recording survives the process, until it is deleted', async () => {
  const { native, files, store } = createFixture();
  const recording = await store.retainRecording(files.writeFile('Audio/a.aac', 'audio'), 'é');
  const restartedStore = createFixture(native).store;
  expect(await restartedStore.listRecordings()).toEqual([
    { uri: recording.uri, sizeBytes: 5, metadata: 'é' },
  ]);
  await restartedStore.deleteRecording(recording.uri);
  await restartedStore.deleteRecording(recording.uri);
  expect(files.listFilePaths()).toEqual([]);
});

test.each([
  ['createDocument', 'old'],
  ['writeRange', 'old'],
  ['syncFile', 'old'],
  ['movePrivateFile', 'old'],
  ['deleteDocument', 'new'],
] as const)('a kill at %s while replacing metadata leaves the %s one', async (method, metadata) => {
  const { native, files, store } = createFixture();
  const { uri } = await store.retainRecording(files.writeFile('Audio/a.aac', 'audio'), 'old');
  await new Promise<void>((onKill) => {
    jest.spyOn(native, method).mockImplementationOnce(() => new Promise<never>(() => onKill()));
    void store.retainRecording(uri, 'new');
  });
  expect(await createFixture(native).store.listRecordings()).toMatchObject([
    { sizeBytes: 5, metadata },
  ]);
  expect(files.listFilePaths()).toHaveLength(2);
});

/** Whether `task` was interrupted, at its native call of index `callIndex` that changes a file. */
function killAtCall(native: FakeVaultNative, callIndex: number, task: () => Promise<unknown>) {
  let callCount = 0;
  return new Promise<boolean>((resolve, reject) => {
    for (const method of ['createDocument', 'writeRange', 'movePrivateFile', 'deleteDocument']) {
      const callMethod = native[method].bind(native);
      native[method] = (...parameters: unknown[]) =>
        callCount++ === callIndex ? new Promise(() => resolve(true)) : callMethod(...parameters);
    }
    task().then(() => resolve(false), reject);
  }).finally(() => (callCount = Infinity));
}

test('a recording survives a kill while it grows, and another at any call of the purge', async () => {
  let callIndex = 0;
  for (let isKilled = true; isKilled; callIndex++) {
    const { native, files, store } = createFixture();
    await store.beginRecording('running');
    files.writeFile('Camera/a.mp4', 'video');
    expect(await store.listRecordings()).toEqual([]);

    isKilled = await killAtCall(native, callIndex, () =>
      createFixture(native).store.purgeFiles([]),
    );

    const restartedStore = createFixture(native).store;
    await restartedStore.purgeFiles([]);
    expect(await restartedStore.listRecordings()).toMatchObject([
      { sizeBytes: 5, metadata: 'running' },
    ]);
    expect(files.listFilePaths()).toHaveLength(2);
  }
  expect(callIndex).toBeGreaterThan(2);
});

test('a kill at any call from the beginning of a recording to its end leaves its file once', async () => {
  const outcomes: string[] = [];
  for (let isKilled = true; isKilled;) {
    const { native, files, store } = createFixture();
    isKilled = await killAtCall(native, outcomes.length, async () => {
      const endRecording = await store.beginRecording('running');
      await store.retainRecording(files.writeFile('Audio/a.aac', 'audio'), 'finished');
      await endRecording();
    });

    const restartedStore = createFixture(native).store;
    await restartedStore.purgeFiles([]);
    const recordings = await restartedStore.listRecordings();
    expect(files.listFilePaths()).toHaveLength(2 * recordings.length);
    outcomes.push(recordings.map(({ metadata }) => metadata).join('+') || 'none');
  }
  expect(outcomes.join('')).toMatch(/^(none){3}(running)+(finished)+$/);
});

test('a late end of one recording leaves the next one running', async () => {
  const { files, store } = createFixture();
  const endFirstRecording = await store.beginRecording('first');
  files.writeFile('Camera/a.mp4', '1');
  const endSecondRecording = await store.beginRecording('second');
  files.writeFile('Camera/b.mp4', '22');

  expect(await endFirstRecording()).toBeNull();
  expect(await store.listRecordings()).toMatchObject([{ sizeBytes: 1, metadata: 'first' }]);
  expect(await endSecondRecording()).toMatchObject({ sizeBytes: 2, metadata: 'second' });
});
