import { createTaggedJpeg } from '../../../test/support/create-camera-files';
import { createImportFixture } from '../../../test/support/create-import-fixture';
import { createMp4 } from '../../../test/support/create-media-files';
import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { Catalog } from '../../lib/catalog/catalog';
import { hasMotionVideo, type Vault } from '../../lib/vault';
import { renameItem, updateItems } from '../catalog/item-operations';
import { findDuplicates } from '../duplicates/find-duplicates';
import { addMotionVideos, createFolderExportTree, listTreeItems } from '../export/export-tree';
import { linkLivePairs } from './link-live-pairs';

const IDENTIFIER = 'DA1A7EE8-0925-4C9F-9266-DDA3F0BB80F0';
const DATE = '2022-07-09T10:00:00+02:00';
const UTC_DATE = '2022-07-09T08:00:02Z';
const { signal } = new AbortController();
const listNames = (items: readonly { name: string }[]) => items.map(({ name }) => name).sort();

/** Also checks that the updated catalog equals a new one. */
function watchCatalog(vault: Vault) {
  const catalog = new Catalog(vault);
  const listItems = (source: Catalog) => ({
    active: listNames(source.getTimeline(null)),
    deleted: listNames(source.getDeletedItems()),
  });
  return () => {
    expect(listItems(catalog)).toEqual(listItems(new Catalog(vault)));
    return listItems(catalog);
  };
}

async function createPair(photoFields = {}, videoFields = {}) {
  const { vault } = await createTestVault();
  const listItems = watchCatalog(vault);
  const [photo, video] = await addTestItems(vault, [
    { name: 'IMG_1.HEIC', capturedAt: DATE, ...photoFields },
    { name: 'img_1.mov', kind: 'video', durationMs: 2900, capturedAt: DATE, ...videoFields },
  ]);
  return { vault, photo, video, listItems };
}

test.each([
  ['photo.jpg', 'clip.mov'],
  ['clip.mov', 'photo.jpg'],
])('%s and %s are paired by their identifier, across two imports', async (...names) => {
  const { vault, sources, importSources } = await createImportFixture();
  const listItems = watchCatalog(vault);
  const contents = {
    'photo.jpg': await createTaggedJpeg({ identifier: IDENTIFIER }),
    'clip.mov': await createMp4({ tags: { 'com.apple.quicktime.content.identifier': IDENTIFIER } }),
  };
  for (const name of names) await importSources({ files: [sources.addFile(name, contents[name])] });
  expect(listItems().active).toEqual(['photo.jpg']);
  expect(listNames(vault.getIndex().items.filter(hasMotionVideo))).toEqual(['photo.jpg']);
});

const fileTime = { capturedAt: UTC_DATE, fileModifiedAt: UTC_DATE };
const nameDate = { capturedAt: '2022-07-09T10:00:00' };

test.each([
  ['one name and moment', true, {}, {}],
  ['a local and a UTC time', true, nameDate, { capturedAt: UTC_DATE }],
  ['one name and other moments', false, {}, { capturedAt: '2022-07-09T11:00:00+02:00' }],
  ['one name and no dates', false, { capturedAt: null }, { capturedAt: null }],
  ['one name and file time', false, fileTime, fileTime],
  [
    'one dated name',
    false,
    { ...nameDate, name: '20220709_100000.jpg' },
    { ...nameDate, name: '20220709_100000.mp4' },
  ],
  ['one moment and other names', false, {}, { name: 'IMG_2.MOV' }],
  ['other identifiers', false, { contentIdentifier: 'A' }, { contentIdentifier: 'B' }],
  ['a long video', false, {}, { durationMs: 60_000 }],
  ['a favourite video', false, {}, { isFavorite: true }],
  ['a deleted photo', false, { patch: { deletedAt: UTC_DATE } }, {}],
])('%s make a pair: %s', async (_, isPair, photoFields, videoFields) => {
  const { vault, listItems } = await createPair(photoFields, videoFields);
  await linkLivePairs(vault, signal);
  expect(Object.values(listItems()).flat()).toHaveLength(isPair ? 1 : 2);
});

test('photos with one identifier each take the video of their name', async () => {
  const identifier = { contentIdentifier: IDENTIFIER };
  const { vault, photo, video } = await createPair(identifier, identifier);
  const [editedPhoto, editedVideo] = await addTestItems(vault, [
    { ...identifier, name: 'IMG_E1.HEIC' },
    { ...identifier, name: 'IMG_E1.MOV', kind: 'video', capturedAt: '2001-01-01T00:00:00' },
  ]);
  await linkLivePairs(vault, signal);
  expect([photo, editedPhoto].map(({ id }) => vault.getItem(id)?.motionVideoId)).toEqual([
    video.id,
    editedVideo.id,
  ]);
});

test('a video that the user has renamed stays an item', async () => {
  const identifier = { contentIdentifier: IDENTIFIER };
  const { vault, video, listItems } = await createPair(identifier, identifier);
  await updateItems(vault, [video], { name: 'First steps.mov' });
  await linkLivePairs(vault, signal);
  expect(listItems().active).toEqual(['First steps.mov', 'IMG_1.HEIC']);
});

test('the video is moved, exported, deleted and restored with its photo', async () => {
  const { vault, photo, video, listItems } = await createPair();
  await linkLivePairs(vault, signal);
  const folderId = await vault.ensureFolderPath(null, ['Trips']);
  await updateItems(vault, [photo], { folderId });
  expect(vault.getItem(video.id)?.folderId).toBe(folderId);
  for (const tree of [
    { items: [photo], subfolders: [] },
    createFolderExportTree(vault.getIndex(), folderId),
  ]) {
    expect(listNames(listTreeItems(addMotionVideos(tree, vault)))).toEqual([
      'IMG_1.HEIC',
      'img_1.mov',
    ]);
  }

  await updateItems(vault, [photo], { deletedAt: UTC_DATE });
  expect(vault.getItem(video.id)?.deletedAt).toBe(UTC_DATE);
  expect(listItems()).toEqual({ active: [], deleted: ['IMG_1.HEIC'] });
  await updateItems(vault, [photo], { deletedAt: null });
  expect(vault.getItem(video.id)?.deletedAt).toBeNull();
  expect(listItems()).toEqual({ active: ['IMG_1.HEIC'], deleted: [] });

  await vault.deleteItemsPermanently([photo.id]);
  expect(vault.getIndex().items).toEqual([]);
  expect(listItems()).toEqual({ active: [], deleted: [] });
});

test('the video is renamed with its photo', async () => {
  const { vault, photo } = await createPair();
  await linkLivePairs(vault, signal);
  await renameItem(vault, photo, 'St. Ives');
  expect(listNames(vault.getIndex().items)).toEqual(['St. Ives.HEIC', 'St. Ives.mov']);
});

test('two copies of a pair are one group of duplicates, without the videos', async () => {
  const { vault } = await createTestVault();
  const pair = [
    { name: 'a.jpg', contentIdentifier: IDENTIFIER, content: Uint8Array.of(1) },
    { name: 'a.mov', contentIdentifier: IDENTIFIER, content: Uint8Array.of(2), kind: 'video' },
  ] as const;
  await addTestItems(vault, [...pair, ...pair]);
  await linkLivePairs(vault, signal);
  const groups = await findDuplicates(vault, createOperationContext());
  expect(groups.map(({ items }) => listNames(items))).toEqual([['a.jpg', 'a.jpg']]);
});

test('the video reappears if its photo leaves the index alone', async () => {
  const { vault, photo, listItems } = await createPair();
  await linkLivePairs(vault, signal);
  await vault.deleteItemsPermanently([photo.id], signal, { keepsMotionVideos: true });
  expect(listItems().active).toEqual(['img_1.mov']);
});

test('a photo whose video is deleted becomes a still', async () => {
  const { vault, photo, video, listItems } = await createPair();
  await linkLivePairs(vault, signal);
  await vault.deleteItemsPermanently([video.id]);
  expect(hasMotionVideo(vault.getItem(photo.id)!)).toBe(false);
  expect(listItems().active).toEqual(['IMG_1.HEIC']);
});
