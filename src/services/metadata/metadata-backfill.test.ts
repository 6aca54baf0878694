import { createSharpMediaDecoder } from '../../../cli/adapters/sharp-media-decoder';
import { createFakePlatform } from '../../../test/fakes/fake-platform';
import {
  createPlainJpeg,
  createRawFiles,
  createTaggedJpeg,
} from '../../../test/support/create-camera-files';
import { createMp4, createUtcMp4 } from '../../../test/support/create-media-files';
import { addTestItems, type TestItem } from '../../../test/support/create-test-vault';
import { flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { updateItems } from '../catalog/item-operations';
import { pausePreviewBackfill } from '../preview/preview-backfill';
import { startMetadataBackfill } from './metadata-backfill';
import { isMetadataOutdated } from './refresh-metadata';

const IDENTIFIER = 'DA1A7EE8-0925-4C9F-9266-DDA3F0BB80F0';

async function createOldVault(testItems: TestItem[]) {
  const app = await startTestApp(createFakePlatform({ mediaDecoder: createSharpMediaDecoder() }));
  const session = await app.unlockVault();
  const { vault } = session;
  const items = await addTestItems(
    vault,
    testItems.map((item) => ({ ...item, metadataVersion: 0 })),
  );
  return {
    ...app,
    session,
    vault,
    items,
    getItems: () => items.map(({ id }) => vault.getItem(id)!),
  };
}

test('items of an earlier release gain their details, dates, sizes, previews and videos', async () => {
  const cameraDate = '2021-06-23T20:50:40-04:00';
  const { session, getItems, items } = await createOldVault([
    {
      name: 'IMG_20200102_030405.jpg',
      capturedAt: '2990-12-31T12:00:00',
      content: await createTaggedJpeg({
        date: '2990:12:31 12:00:00',
        tags: { 0x10e: 'Picnic' },
        identifier: IDENTIFIER,
      }),
    },
    {
      kind: 'video',
      content: await createMp4({ tags: { 'com.apple.quicktime.content.identifier': IDENTIFIER } }),
    },
    {
      mime: 'image/tiff',
      width: 160,
      height: 120,
      content: (await createRawFiles())['image/x-dcraw'],
    },
    {
      kind: 'video',
      name: 'Video 2021-06-23 20.50.40.mp4',
      capturedAt: cameraDate,
      content: await createUtcMp4('2021-06-24T00:51:01Z'),
    },
    {
      name: 'IMG_20200102_030405 (enhanced).jpg',
      derivation: 'enhance',
      capturedAt: cameraDate,
      content: await createPlainJpeg(),
    },
  ]);
  await startMetadataBackfill(session);
  expect(getItems()).toMatchObject([
    { capturedAt: '2020-01-02T03:04:05', caption: 'Picnic', motionVideoId: items[1].id },
    { derivedFromId: items[0].id },
    { mime: 'image/x-dcraw', width: 2000, height: 3000, perceptualHash: expect.any(String) },
    { capturedAt: cameraDate },
    { capturedAt: cameraDate },
  ]);
  expect(getItems().filter(isMetadataOutdated)).toEqual([]);
});

test('edits stay, also those that are made while an item is read', async () => {
  const content = await createTaggedJpeg({ tags: { 0x10e: 'Picnic' } });
  const { session, vault, items, getItems } = await createOldVault([
    { name: 'Scan 14 Mar 2023.jpg', content },
    { name: 'scan.jpg', content },
  ]);
  await updateItems(vault, [items[1]], { name: 'Party 14 Mar 2023.jpg' });
  const edits = { capturedAt: '1990-01-01T10:00:00', caption: 'Mine' };
  const { openItem } = vault;
  jest.spyOn(vault, 'openItem').mockImplementation(async (item) => {
    if (item.id === items[0].id) await updateItems(vault, [item], edits);
    return openItem(item);
  });
  await startMetadataBackfill(session);
  expect(getItems()).toMatchObject([edits, { capturedAt: null, caption: 'Picnic' }]);
});

test('only the start of a large photo is read, and a damaged one is left for later', async () => {
  const content = Buffer.concat([
    await createTaggedJpeg({ tags: { 0x10e: 'Picnic' } }),
    Buffer.alloc(3e6),
  ]);
  const { session, vault, drive, items, getItems } = await createOldVault([{ content }, {}]);
  drive.getFiles().get(`vault/blobs/${items[1].blobId}.bin`)![50] ^= 1;
  const readLengths: number[] = [];
  const { openItem } = vault;
  jest.spyOn(vault, 'openItem').mockImplementation(async (item) => {
    const reader = await openItem(item);
    const readRange = (offset: number, target: Uint8Array) => {
      readLengths.push(target.length);
      return reader.readRange(offset, target);
    };
    return { ...reader, readRange };
  });
  await startMetadataBackfill(session);
  expect(readLengths).toEqual([128 * 1024]);
  expect(getItems()).toMatchObject([{ caption: 'Picnic' }, { metadataVersion: 0 }]);
});

test('an import pauses the pass, and the next session reads only what a lock has left', async () => {
  const { session, vault, unlockVault } = await createOldVault(Array(70).fill({}));
  const firstCommit = new Promise((resolve) =>
    vault.subscribe(() => resolve(pausePreviewBackfill(session))),
  );
  const backfill = startMetadataBackfill(session);
  await firstCommit;
  await flushPromises();
  session.lockVault();
  await backfill;
  await flushPromises();

  const nextSession = await unlockVault();
  const openItem = jest.spyOn(nextSession.vault, 'openItem');
  await startMetadataBackfill(nextSession);
  expect(openItem).toHaveBeenCalledTimes(6);
  expect(nextSession.vault.getIndex().items.filter(isMetadataOutdated)).toEqual([]);
});
