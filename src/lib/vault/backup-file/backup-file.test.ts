import { packTar, unpackTar } from 'modern-tar';
import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  openOnlyFile,
  openSmallVault,
  readContents,
  runFileBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  SMALL_LIMITS,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { createTestId } from '../../../../test/support/populate-vault';
import { StorageError } from '../../../ports/storage-error';
import { createMemoryReader, readByteRange } from '../../byte-io';
import { MIN_TABLE_ENTRY_COUNT } from './entry-table';
import { openBackupFile } from './open-backup-file';
import { PartWriter } from './part-writer';
import { encodeEntryHeader } from './tar-blocks';
import { planEntries } from './write-backup-file';

const openBytes = (bytes: Uint8Array) =>
  openBackupFile(testSodium, [{ name: 'a.tar', openPart: async () => createMemoryReader(bytes) }]);
const getBlobName = (number: number) => `vault/blobs/${createTestId(number)}.bin`;
const packEntries = (names: string[], fields = {}) =>
  packTar(
    names.map((name, index) => ({
      header: { name, size: 700, ...fields },
      body: createTestBytes(700, index),
    })),
  );
const listNames = async ({ storage }, path: string) =>
  (await storage.listFiles(path)).map(({ name }) => name);

test('only the names of vault files are used, and nothing can be written', async () => {
  const foreignNames = [
    '../header',
    '/header',
    'vault/../index-0',
    `vault/blobs/../${createTestId(1)}.bin`,
    'vault/blobs/photo.jpg',
    'vault\\index-1',
    '__proto__',
  ];
  const link = await packTar([
    { header: { name: 'vault/index-0', size: 0, type: 'symlink', linkname: '/etc/passwd' } },
  ]);
  const file = await openBytes(
    Buffer.concat([link.subarray(0, 512), await packEntries([...foreignNames, './vault/header'])]),
  );
  expect(await listNames(file, '')).toEqual(['header']);
  await expect(file.storage.readFile('../header')).rejects.toMatchObject({ code: 'notFound' });
  await expect(file.storage.openFile('header')).rejects.toMatchObject({ code: 'readOnly' });
  expect(await readByteRange(await file.storage.readFile('header'), 600, 500)).toEqual(
    createTestBytes(700, 7).subarray(600),
  );
});

test('entries after a damaged or extended tar header are found', async () => {
  const names = [1, 2, 3].map(getBlobName);
  for (const damagedIndex of [0, 1]) {
    const bytes = await packEntries(names);
    bytes[damagedIndex * 1536 + 130] ^= 1;
    expect(await listNames(await openBytes(bytes), 'blobs')).toHaveLength(2);
  }
  expect(
    await listNames(await openBytes(await packEntries(names, { pax: { atime: '1.5' } })), 'blobs'),
  ).toHaveLength(3);
});

test('entries after an unreadable tar header are found', async () => {
  const reader = createMemoryReader(await packEntries([1, 2, 3, 4].map(getBlobName)));
  const openWithBadSectors = (isBad) => {
    const readRange = (offset, target) =>
      isBad(offset)
        ? Promise.reject(new StorageError('ioError', 'EIO'))
        : reader.readRange(offset, target);
    return openBackupFile(testSodium, [
      { name: 'a.tar', openPart: async () => ({ ...reader, readRange }) },
    ]);
  };
  const file = await openWithBadSectors((offset) => offset === 1536);
  expect(await listNames(file, 'blobs')).toContain(`${createTestId(4)}.bin`);
  await expect(openWithBadSectors(() => true)).rejects.toMatchObject({ code: 'ioError' });
});

test('a missing part loses only its own entries', async () => {
  const bytes = await packEntries([1, 2, 3].map(getBlobName));
  const directory = new FakeVaultStorage();
  for (const number of [4, 1, 3])
    directory.setFile(`a.tar.00${number}`, bytes.subarray((number - 1) * 1536, number * 1536));
  const file = await openOnlyFile(directory);
  expect(file.isIncomplete).toBe(true);
  expect(await listNames(file, 'blobs')).toEqual(
    [1, 3].map((number) => `${createTestId(number)}.bin`),
  );
});

test('a file is read again after its drive was unplugged', async () => {
  const directory = new FakeVaultStorage();
  directory.setFile('a.tar', await packEntries(['header']));
  const header = await (await openOnlyFile(directory)).storage.readFile('header');
  directory.removeDrive();
  await expect(readByteRange(header, 0, 700)).rejects.toMatchObject({ code: 'driveRemoved' });
  directory.reinsertDrive();
  expect(await readByteRange(header, 0, 700)).toEqual(createTestBytes(700, 0));
});

test('a large file that is not a tar is refused after its start', async () => {
  let readBytes = 0;
  const readRange = async (_: number, target: Uint8Array) => (
    (readBytes += target.length),
    target.fill(117).length
  );
  const openPart = async () => ({ sizeBytes: 2 ** 40, readRange, close: async () => {} });
  await expect(openBackupFile(testSodium, [{ name: 'film.mp4', openPart }])).rejects.toMatchObject({
    code: 'noVault',
  });
  expect(readBytes).toBeLessThan(3 * 2 ** 20);
  await expect(openBytes(new Uint8Array())).rejects.toMatchObject({ code: 'noVault' });
});

test('a file of 100,000 entries opens with a few reads', async () => {
  const files = Array.from({ length: 100_000 }, (_, number) => ({
    directoryPath: 'blobs',
    blobId: createTestId(number),
    sizeBytes: 3_000_000 + number,
  }));
  const entries = planEntries(testSodium, new Map([['header', new Uint8Array(8192)]]), files);
  const readRange = jest.fn(async (offset: number, target: Uint8Array) => {
    const entry = entries.find(({ endOffset }) => offset < endOffset)!;
    target.set(
      offset === entry.headerOffset
        ? await encodeEntryHeader(entry, new Date())
        : (entry.content as Uint8Array),
    );
    return target.length;
  });
  const openPart = async () => ({
    sizeBytes: entries.at(-1)!.endOffset,
    readRange,
    close: async () => {},
  });
  const file = await openBackupFile(testSodium, [{ name: 'a.tar', openPart }]);
  expect(file.isIncomplete).toBe(false);
  expect(await file.storage.listFiles('blobs')).toHaveLength(100_000);
  expect(readRange.mock.calls.length).toBeLessThan(10);
});

test('a file whose entry table is damaged or out of date is scanned instead', async () => {
  const { vault } = await createTestVault({
    limits: { ...SMALL_LIMITS, directoryFileCount: 200, segmentRowCount: 256 },
  });
  await addTestItems(vault, Array(MIN_TABLE_ENTRY_COUNT).fill({}));
  const directory = new FakeVaultStorage();
  expect((await runFileBackup(vault, directory)).damagedItems).toEqual([]);
  const [bytes] = directory.getFiles().values();
  const entries = await unpackTar(bytes);
  expect(entries[3].header.name).toBe('vault/contents');
  const reorderedBytes = await packTar([...entries.slice(0, 4), ...entries.slice(4).reverse()]);
  entries[3].data![66] ^= 1;
  for (const variant of [reorderedBytes, await packTar(entries)]) {
    expect(
      (await readContents(await openSmallVault((await openBytes(variant)).storage))).contents,
    ).toHaveLength(MIN_TABLE_ENTRY_COUNT);
  }
});

test.each(['fileTooLarge', 'driveFull', 'ioError'] as const)(
  '%s at 4 GiB starts the next part',
  async (code) => {
    const directory = new FakeVaultStorage();
    const sizes: number[] = [];
    const writeTempFile = directory.writeTempFile.bind(directory);
    directory.writeTempFile = async (path) => {
      const partIndex = sizes.push(0) - 1;
      async function writeRange(offset: number, { length }: Uint8Array) {
        if (offset + length >= 2 ** 32) throw new StorageError(code, path);
        sizes[partIndex] = offset + length;
      }
      return { ...(await writeTempFile(path)), writeRange, truncateFile: async () => {} };
    };
    const writer = new PartWriter(directory, 'a.tar', Infinity);
    const chunk = new Uint8Array(2 ** 20);
    for (let chunkIndex = 0; chunkIndex < 9000; chunkIndex++) await writer.appendBytes(chunk);
    expect(await writer.publishParts()).toEqual(['a.tar.001', 'a.tar.002', 'a.tar.003']);
    expect(sizes.map((size) => size / 2 ** 20)).toEqual([4095, 4095, 810]);
  },
);
