import { zipSync } from 'fflate';
import {
  createVirtualZip,
  createZip,
  ZIP_MODIFIED_AT,
  type ZipEntry,
} from '../../../test/support/create-zip';
import { StorageError } from '../../ports/storage-error';
import { createMemoryReader } from '../byte-io';
import { MAX_ENTRY_COUNT } from './archive-error';
import { buildArchiveTree } from './archive-tree';
import { getArchiveUri, parseDirectoryIndex, parseFileUri } from './entry-uri';
import { listEntries } from './list-entries';

const { signal } = new AbortController();
const listBytes = (bytes: Uint8Array) => listEntries(createMemoryReader(bytes), signal);
const ENTRIES: ZipEntry[] = [
  { name: 'a.txt', content: '123456789' },
  { name: 'Trip/b.txt', content: 'b', method: 0 },
];

test.each([false, true])('lists sizes, checksums and times; isZip64 %s', async (isZip64) => {
  const modifiedAtMs = ZIP_MODIFIED_AT.getTime();
  expect(await listBytes(createZip(ENTRIES, { isZip64 }))).toMatchObject([
    { name: 'a.txt', sizeBytes: 9, crc32: 0xcbf43926, method: 'deflate', modifiedAtMs },
    { name: 'Trip/b.txt', sizeBytes: 1, compressedBytes: 1, method: 'stored' },
  ]);
});

test('lists an archive of another writer, and an empty one', async () => {
  const entries = await listBytes(zipSync({ 旅行: { 'é.txt': new Uint8Array(5) } }));
  expect(entries).toMatchObject([{ isDirectory: true }, { name: '旅行/é.txt', sizeBytes: 5 }]);
  expect(await listBytes(createZip([]))).toEqual([]);
});

test('decodes a name without the UTF-8 flag as UTF-8 or code page 437', async () => {
  const names = [Buffer.from('Füße.jpg'), Buffer.from([0x81, ...Buffer.from('ber.jpg')])];
  const entries = await listBytes(createZip(names.map((name) => ({ name }))));
  expect(entries.map(({ name }) => name)).toEqual(['Füße.jpg', 'über.jpg']);
});

test('reads only the end of a 50 GB archive', async () => {
  const archive = createVirtualZip([{ name: 'a.mp4', holeBytes: 50e9 }, ...ENTRIES]);
  const entries = await listEntries(archive, signal);
  expect(entries[0].sizeBytes).toBe(50e9);
  expect(entries[1].headerOffset).toBe(50e9 + 55);
  expect(archive.readBytes).toBeLessThan(500_000);
});

function createOvercountedZip() {
  const bytes = createZip(ENTRIES, { isZip64: true });
  const recordOffset = bytes.lastIndexOf('PK\x06\x06');
  for (const offset of [24, 32]) bytes.writeUInt32LE(MAX_ENTRY_COUNT + 1, recordOffset + offset);
  return bytes;
}

function changeByte(bytes: Buffer, signature: string, offset: number, value: number) {
  bytes[bytes.lastIndexOf(signature) + offset] = value;
  return bytes;
}

const INNER_ZIP: ZipEntry = { name: 'inner.zip', content: createZip(ENTRIES), method: 0 };

test.each([
  ['archiveTruncated', createZip(ENTRIES).subarray(0, -1)],
  ['archiveTruncated', createZip(ENTRIES).subarray(0, 60)],
  ['archiveTruncated', createZip(ENTRIES).subarray(0, 3)],
  ['archiveTruncated', createZip([INNER_ZIP, ...ENTRIES]).subarray(0, -200)],
  ['notArchive', Buffer.from('<html>Sign in to download this file</html>')],
  ['archiveEncrypted', createZip([...ENTRIES, { name: 'c', content: 'c', flags: 1 }])],
  ['unsupportedCompression', createZip([{ name: 'c', content: 'c', method: 14 }])],
  ['archiveDamaged', changeByte(createZip(ENTRIES), 'PK\x01\x02', 3, 0)],
  ['archiveDamaged', changeByte(createZip(ENTRIES), 'PK\x05\x06', 10, 1)],
  ['archiveSpanned', changeByte(createZip(ENTRIES), 'PK\x05\x06', 4, 2)],
  ['tooManyEntries', createOvercountedZip()],
  ['excessiveExpansion', createZip([{ name: 'c', content: 'c', sizeBytes: 100_000_001 }])],
])('rejects with %s (%#)', async (code, bytes) => {
  await expect(listBytes(bytes)).rejects.toMatchObject({ code });
});

test('a failed read is not reported as damage', async () => {
  const error = new StorageError('driveRemoved', 'removed');
  const archive = {
    ...createMemoryReader(createZip(ENTRIES)),
    readRange: () => Promise.reject(error),
  };
  await expect(listEntries(archive, signal)).rejects.toBe(error);
});

test('names become a tree that no name can leave, and URIs locate their entries', async () => {
  const names = ['../../up.txt', '/etc/passwd', 'C:\\Users\\a.jpg', 'etc/./b', 'Empty/', 'etc/b'];
  const entries = await listBytes(
    createZip([...names, `${'d/'.repeat(900)}e`].map((name) => ({ name }))),
  );
  const listings = await buildArchiveTree('content://a!b,c', entries, signal);
  const listPaths = (directoryIndex: number, prefix: string): string[] => [
    ...listings[directoryIndex].files.map(({ name }) => prefix + name),
    ...listings[directoryIndex].directories.flatMap(({ uri, name }) =>
      listPaths(parseDirectoryIndex(uri), `${prefix}${name}/`),
    ),
  ];
  expect(listPaths(0, '')).toEqual([
    ...['up.txt', 'etc/passwd', 'etc/b', 'etc/b', 'C:/Users/a.jpg', `${'d/'.repeat(32)}e`],
  ]);
  const [{ uri }] = listings[0].files;
  expect(getArchiveUri(uri)).toBe('content://a!b,c');
  expect(entries[0]).toMatchObject(parseFileUri(uri));
});
