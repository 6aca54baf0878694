import { createFakePlatform } from '../../../test/fakes/fake-platform';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
} from '../../../test/support/create-test-vault';
import { readByteRange } from '../../lib/byte-io';
import { openItemUri, runWithMediaUri } from './media-uri';
import { MAX_PHOTO_BYTES } from './read-photo';

const CHUNK_BYTES = 4096;
const CONTENT = createTestBytes(100 * CHUNK_BYTES);

async function createFixture(kind) {
  const { vault, storage } = await createTestVault({ limits: { chunkBytes: CHUNK_BYTES } });
  const [item] = await addTestItems(vault, [{ kind, name: 'Secret name', content: CONTENT }]);
  const platform = createFakePlatform();
  const readUri = (uri, offset, length) =>
    readByteRange(platform.mediaUriProvider.contents.get(uri), offset, length);
  const damageChunk = (chunkIndex) => {
    storage.getFiles().get(`blobs/${item.blobId}.bin`)[(chunkIndex + 0.5) * CHUNK_BYTES] ^= 1;
  };
  return { vault, item, storage, platform, readUri, damageChunk };
}

test.each(['photo', 'video', 'audio'])('serves a %s with no file, until closed', async (kind) => {
  const { vault, item, storage, platform, readUri } = await createFixture(kind);
  const { openHandleCount } = storage;

  const handle = await openItemUri(platform, { vault, item }, () => {});
  expect(await readUri(handle.uri, 5000, 9000)).toEqual(CONTENT.subarray(5000, 14_000));
  expect(platform.tempFileStore.files.size).toBe(0);

  await handle.close();
  expect(platform.mediaUriProvider.contents.size).toBe(0);
  expect(storage.openHandleCount).toBe(openHandleCount);
});

test('serves a PDF from an anonymous temporary file, until closed', async () => {
  const { vault, item, platform } = await createFixture('pdf');

  await runWithMediaUri(platform, { vault, item }, async (uri) => {
    expect(uri).not.toContain('Secret');
    expect(Buffer.compare(platform.tempFileStore.files.get(uri), CONTENT)).toBe(0);
  });

  expect(platform.tempFileStore.files.size).toBe(0);
});

test.each(['photo', 'pdf'])('releases no part of a %s with a corrupt late chunk', async (kind) => {
  const { vault, item, platform, damageChunk } = await createFixture(kind);
  damageChunk(90);

  const error = await openItemUri(platform, { vault, item }, () => {}).catch((reason) => reason);

  expect(error).toMatchObject({ code: 'blobDamaged' });
  expect(platform.mediaUriProvider.contents.size).toBe(0);
  expect(platform.tempFileStore.files.size).toBe(0);
});

test('reports a corrupt chunk during playback, even if the consumer discards the error', async () => {
  const { vault, item, platform, readUri, damageChunk } = await createFixture('video');
  damageChunk(90);
  let firstBytes;

  const error = await runWithMediaUri(platform, { vault, item }, async (uri) => {
    firstBytes = await readUri(uri, 0, 100);
    await readUri(uri, 88 * CHUNK_BYTES, 4 * CHUNK_BYTES).catch(() => null);
  }).catch((reason) => reason);

  expect(firstBytes).toEqual(CONTENT.subarray(0, 100));
  expect(error).toMatchObject({ code: 'blobDamaged' });
});

test('reads at most two chunks for a seek to 90% of a video', async () => {
  const { vault, item, storage, platform, readUri } = await createFixture('video');
  const offset = CONTENT.length * 0.9;
  storage.readBytes = 0;

  const bytes = await runWithMediaUri(platform, { vault, item }, (uri) =>
    readUri(uri, offset, CHUNK_BYTES),
  );

  expect(bytes).toEqual(CONTENT.subarray(offset, offset + CHUNK_BYTES));
  expect(storage.readBytes).toBeLessThan(2 * CHUNK_BYTES + item.seekTableLength + 256);
});

test('rejects a photo over the size limit without reading it', async () => {
  const { vault, item, storage, platform } = await createFixture('photo');
  const largeItem = { ...item, sizeBytes: MAX_PHOTO_BYTES + 1 };
  storage.readBytes = 0;

  await expect(openItemUri(platform, { vault, item: largeItem }, () => {})).rejects.toMatchObject({
    details: { code: 'photoTooLargeToShow', maxBytes: 128_000_000 },
  });
  expect(storage.readBytes).toBe(0);
});

test('revokes the URI of bytes when the task fails', async () => {
  const platform = createFakePlatform();
  const source = { bytes: CONTENT, mime: 'image/jpeg' };

  await expect(
    runWithMediaUri(platform, source, () => Promise.reject(new Error('task failed'))),
  ).rejects.toThrow('task failed');
  expect(platform.mediaUriProvider.contents.size).toBe(0);
});
