import { createCipheriv } from 'node:crypto';
import { zlibDecompressor } from '../../../cli/adapters/zlib-decompressor';
import { createVirtualZip, createZip, type ZipEntry } from '../../../test/support/create-zip';
import { createSeededChooser } from '../../../test/support/seeded-random';
import type { RandomAccessReader } from '../../ports/byte-io';
import { isAbortError } from '../abort';
import { createMemoryReader, readByteRange } from '../byte-io';
import { openEntryReader } from './entry-reader';
import { listEntries } from './list-entries';

const MIB = 1024 * 1024;
/** Larger than a reader's buffer. */
const LARGE_CONTENT = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
  Buffer.alloc(11 * MIB + 3),
);

async function openLastEntry(archive: RandomAccessReader, { signal } = new AbortController()) {
  const context = { decompressor: zlibDecompressor, signal, bufferPool: [] };
  return openEntryReader(context, archive, (await listEntries(archive, signal)).at(-1)!);
}

async function readLastEntry(bytes: Uint8Array) {
  const reader = await openLastEntry(createMemoryReader(bytes));
  return readByteRange(reader, 0, reader.sizeBytes + 1);
}

describe.each([0, 8])('method %s', (method) => {
  const largeEntry = { name: 'a', content: LARGE_CONTENT, method };

  test('reads any ranges of a large entry, in any order and overlapping', async () => {
    const reader = await openLastEntry(createVirtualZip([largeEntry]));
    const choose = createSeededChooser(method);
    const ranges = [
      [0, 12 * MIB],
      [11 * MIB, 9],
      [12 * MIB, 1],
    ];
    while (ranges.length < 15) ranges.push([choose(11 * MIB), choose(5 * MIB)]);
    await Promise.all(
      ranges.map(async ([offset, length]) => {
        const expectedBytes = LARGE_CONTENT.subarray(offset, offset + length);
        expect(expectedBytes.equals(await readByteRange(reader, offset, length))).toBe(true);
      }),
    );
    expect(await reader.readContent()).toBeNull();
  });

  test('checks the CRC-32 of a sequential read that seeks interrupt', async () => {
    const reader = await openLastEntry(createVirtualZip([{ ...largeEntry, crc32: 1 }]));
    await readByteRange(reader, 0, 6 * MIB);
    await readByteRange(reader, 9 * MIB, 10);
    await readByteRange(reader, 0, 10);
    await expect(readByteRange(reader, 6 * MIB, 6 * MIB)).rejects.toThrow('CRC-32');
  });

  test('reads an entry that starts after 50 GB, and reads its bytes once', async () => {
    const content = LARGE_CONTENT.subarray(0, 3 * MIB);
    const archive = createVirtualZip([
      { name: 'a', holeBytes: 50e9 },
      { name: 'b', content, method },
    ]);
    const reader = await openLastEntry(archive);
    archive.readBytes = 0;
    await readByteRange(reader, 3 * MIB - 8, 8);
    await readByteRange(reader, 0, 3 * MIB);
    expect(content.equals((await reader.readContent())!)).toBe(true);
    expect(archive.readBytes).toBeLessThan(3.01 * MIB);
  });

  test('reads an empty entry', async () => {
    expect(await readLastEntry(createZip([{ name: 'a', method }]))).toHaveLength(0);
  });

  test.each<Partial<ZipEntry>>([
    { crc32: 1 },
    { sizeBytes: 0 },
    { sizeBytes: 999 },
    { sizeBytes: 1001 },
  ])('rejects 1,000 bytes whose header states %j', async (header) => {
    const bytes = createZip([{ name: 'a', content: 'a'.repeat(1000), method, ...header }]);
    await expect(readLastEntry(bytes)).rejects.toMatchObject({ code: 'entryDamaged' });
  });

  test.each([0, 31, 35])('rejects a changed byte at offset %s', async (offset) => {
    const bytes = createZip([{ name: 'a', content: 'content of an entry', method }]);
    bytes[offset] ^= 6;
    await expect(readLastEntry(bytes)).rejects.toMatchObject({ code: 'entryDamaged' });
  });
});

test('an abort ends a seek', async () => {
  const controller = new AbortController();
  const archive = createVirtualZip([{ name: 'a', content: LARGE_CONTENT }]);
  const reading = readByteRange(await openLastEntry(archive, controller), 11 * MIB, 1);
  controller.abort();
  expect(await reading.catch(isAbortError)).toBe(true);
  expect(archive.readBytes).toBeLessThan(3 * MIB);
});
