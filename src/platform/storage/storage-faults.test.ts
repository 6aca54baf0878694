import { createStorageFixture, getOutcome } from '../../../test/android/storage-fixture';
import type { VaultStorage } from '../../ports/vault-storage';

const READS: ((storage: VaultStorage) => Promise<unknown>)[] = [
  (storage) => storage.listFiles(''),
  (storage) => storage.listFiles('blobs'),
  (storage) => storage.readFile('blobs/a.bin'),
  (storage) => storage.getFreeSpace(),
];
const WRITES: typeof READS = [
  (storage) => storage.writeTempFile('blobs/b.tmp'),
  (storage) => storage.openFile('blobs/a.bin'),
  (storage) => storage.renameFile('blobs/a.bin', 'b.bin'),
  (storage) => storage.deleteFile('blobs/a.bin'),
  (storage) => storage.createDirectory('blobs/more'),
];

describe.each(['drive', 'otherProvider'] as const)('faults on %s', (name) => {
  const readMissingFile = (storage: VaultStorage) => storage.readFile('blobs/missing.bin');

  test.each([
    [
      { isMounted: false, isListed: false },
      [...READS, ...WRITES, readMissingFile],
      'StorageError driveRemoved',
    ],
    [{ isMounted: false }, [...READS, ...WRITES, readMissingFile], 'StorageError driveRemoved'],
    [{ isGranted: false }, [...READS, ...WRITES, readMissingFile], 'StorageError accessRevoked'],
    [{ isReadOnly: true }, WRITES, 'StorageError readOnly'],
    [{ isReadOnly: true }, READS, 'resolved'],
  ])('%j, with and without cached listings (%#)', async (fault, operations, expectedOutcome) => {
    for (const operation of operations) {
      for (const isCached of [false, true]) {
        const { storage, fileSystem, onDelay } = createStorageFixture(name);
        fileSystem.writeFile('blobs/a.bin', 'a');
        if (isCached) await storage.listFiles('blobs');
        Object.assign(fileSystem, fault);
        onDelay.mockImplementation(() => (fileSystem.isListed &&= fileSystem.isMounted));
        expect(await getOutcome(operation(storage))).toBe(expectedOutcome);
      }
    }
  });

  test('an open file reports driveRemoved for the I/O error of a pulled drive', async () => {
    const { storage, fileSystem } = createStorageFixture(name);
    const file = await storage.writeTempFile('a.tmp');
    Object.assign(fileSystem, { isMounted: false, isListed: false });
    expect(await getOutcome(file.syncFile())).toBe('StorageError driveRemoved');
  });

  test('a directory that became unreadable is not empty, and is not deleted', async () => {
    const { storage, fileSystem } = createStorageFixture(name);
    fileSystem.writeFile('blobs/a.bin', 'a');
    await storage.listFiles('blobs');
    fileSystem.isUnreadable = true;
    expect(await getOutcome(storage.listFiles('blobs'))).toBe('StorageError ioError');
    expect(await getOutcome(storage.deleteFile('blobs'))).toBe('StorageError ioError');
    expect(fileSystem.listFilePaths()).toEqual(['blobs/a.bin']);
  });
});
