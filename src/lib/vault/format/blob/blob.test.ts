import fc from 'fast-check';
import {
  addTestItems,
  createNewItem,
  createTestBytes,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
} from '../../../../../test/support/create-test-vault';
import { isAbortError } from '../../../abort';
import { readByteRange } from '../../../byte-io';
import { DEFAULT_LIMITS } from '../vault-environment';
import { getBlobLayout, getPaddedLength, getPartBytes } from './blob-layout';

const CHUNK_BYTES = DEFAULT_LIMITS.chunkBytes;

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1])(
  'content of %d bytes reads back identically',
  async (sizeBytes) => {
    const { vault, environment } = await createTestVault();
    const content = createTestBytes(sizeBytes);
    const [item] = await addTestItems(vault, [{ content }]);
    const reopenedVault = await reopenTestVault(environment);
    expect(reopenedVault.getIndex().items).toEqual([item]);
    expect(Buffer.compare(await reopenedVault.readItem(item), content)).toBe(0);
  },
);

test('every length across chunk and part boundaries survives, and is re-indexed from its blob', async () => {
  const limits = { chunkBytes: 512, partChunkCount: 3 };
  const { vault, storage, environment } = await createTestVault({ limits });
  const emptySlot = storage.getFiles().get('index-0').slice();
  const contents = Array.from({ length: 1700 }, (_, length) => createTestBytes(length, length));
  const items = await addTestItems(
    vault,
    contents.map((content) => ({ content })),
  );
  await vault.close();
  for (const path of ['index-0', 'index-1']) storage.setFile(path, emptySlot);

  const reopenedVault = await reopenTestVault(environment);
  for (const [index, { id, contentHash }] of items.entries()) {
    const item = reopenedVault.getItem(id);
    expect(item.contentHash).toBe(contentHash);
    expect(Buffer.compare(await reopenedVault.readItem(item), contents[index])).toBe(0);
  }
});

test('lengths are Padmé values, and no part reaches 4 GiB', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(5_000_000), fc.integer({ min: 0, max: 2 ** 40 })), (sizeBytes) => {
      const layout = getBlobLayout(DEFAULT_LIMITS, { contentOffset: 250, sizeBytes });
      const partSizes = Array.from({ length: layout.partCount }, (_, partIndex) =>
        getPartBytes(DEFAULT_LIMITS, layout, partIndex),
      );
      expect(getPaddedLength(layout.ciphertextBytes)).toBe(layout.ciphertextBytes);
      expect(layout.plaintextBytes).toBeGreaterThanOrEqual(250 + sizeBytes + 8);
      expect(layout.ciphertextBytes).toBeLessThan((sizeBytes + 300) * 1.13);
      expect(Math.max(...partSizes)).toBeLessThan(2 ** 32);
      expect(partSizes.reduce((sum, size) => sum + size)).toBe(layout.ciphertextBytes);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([true, false])('any range is readable, with a seek table: %s', async (hasSeekTable) => {
  const { vault, storage } = await createTestVault({ limits: SMALL_LIMITS });
  const content = createTestBytes(9000);
  const [item] = await addTestItems(vault, [{ content }]);
  if (!hasSeekTable) storage.setFile(`blobs/${item.thumbBlobId}.bin`, null);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(9500), fc.nat(1500))), async (ranges) => {
      const reader = await vault.openItem(item);
      const results = await Promise.all(ranges.map((range) => readByteRange(reader, ...range)));
      await reader.close();
      return ranges.every(
        ([offset, length], index) =>
          Buffer.compare(results[index], content.subarray(offset, offset + length)) === 0,
      );
    }),
    { seed: 2, numRuns: 40 },
  );
  expect(storage.openHandleCount).toBe(0);
});

test('a seek to 90% reads at most two chunks and the seek table', async () => {
  const { vault, storage } = await createTestVault({ limits: { chunkBytes: 4096 } });
  const [item] = await addTestItems(vault, [{ content: createTestBytes(1_000_000) }]);
  storage.readBytes = 0;
  await readByteRange(await vault.openItem(item), 900_000, 4096);
  expect(storage.readBytes).toBe(24 + item.seekTableLength + 2 * (4096 + 17));
});

test('swapped blobs do not decrypt', async () => {
  const { vault, storage } = await createTestVault();
  const [first, second] = await addTestItems(vault, [{}, {}]);
  storage.setFile(
    `blobs/${first.blobId}.bin`,
    storage.getFiles().get(`blobs/${second.blobId}.bin`),
  );
  await expect(vault.readItem(first)).rejects.toMatchObject({ code: 'blobDamaged' });
  await expect(vault.verifyItem(second)).resolves.toEqual({ isCacheBypassed: true });
});

test('read-back detects a drive that discards writes behind the page cache', async () => {
  const { vault, storage } = await createTestVault();
  storage.discardAfterBytes = storage.writtenBytes;
  const [item] = await addTestItems(vault, [{}]);
  await expect(vault.readItem(item)).resolves.toHaveLength(item.sizeBytes);
  await expect(vault.verifyItem(item)).rejects.toMatchObject({ code: 'blobDamaged' });
});

test('a cancelled item leaves no file, and the writer continues', async () => {
  const { vault, storage } = await createTestVault({ limits: SMALL_LIMITS });
  const controller = new AbortController();
  const writer = vault.createItemWriter();
  let readBytes = 0;
  const cancelledWrite = writer.addItem({
    ...createNewItem(vault, { content: createTestBytes(9000) }),
    signal: controller.signal,
    onProgress: (byteCount) => (readBytes += byteCount) > 4000 && controller.abort(),
  });
  expect(isAbortError(await cancelledWrite.catch((error) => error))).toBe(true);
  expect(await storage.listFiles('blobs')).toEqual([]);
  await writer.addItem(createNewItem(vault));
  await writer.finishWriting();
  expect(vault.getIndex().items).toHaveLength(1);
});

test('an unfinished batch is committed after 5 seconds', async () => {
  const { vault } = await createTestVault();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  await vault.createItemWriter().addItem(createNewItem(vault));
  await jest.advanceTimersByTimeAsync(4999);
  expect(vault.getIndex().items).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  await vault.waitUntilIdle();
  expect(vault.getIndex().items).toHaveLength(1);
});
