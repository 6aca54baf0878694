import { createCopiesFixture } from '../../../test/support/create-copies-fixture';
import { addTestItems } from '../../../test/support/create-test-vault';
import { createAlbum, deleteAlbum } from '../catalog/album-operations';
import { addFace } from '../faces/face-operations';

const LEFT_BOX = { x: 0, y: 0, w: 0.25, h: 0.25 };
const RIGHT_BOX = { ...LEFT_BOX, x: 0.5 };
const TYPED_DATE = '1975-06-01T12:00:00';

let fixture;
beforeEach(async () => (fixture = await createCopiesFixture()));

async function organizeItem(key, name) {
  await fixture.editItem(key, { name, capturedAt: TYPED_DATE, isFavorite: true, isDocument: true });
  await fixture.linkItem(key, 'earlier');
  await fixture.addNamedFace(key, LEFT_BOX, 'Anna');
}

test.each([
  ['second', 'Wedding.jpg', ['folder']],
  ['similar', 'Wedding.png', []],
])('every edit of %s passes in one commit, and Undo reverts it', async (key, name, lossTypes) => {
  const { vault, getItem, linkItem, keepItems, listLossTypes, getFaceNames } = fixture;
  await organizeItem(key, name);
  await linkItem('later', key);
  const before = vault.getIndex();
  expect(await listLossTypes(['first', key])).toEqual(lossTypes);

  const { removedCount, undoChanges } = await keepItems(['first', key]);
  expect(removedCount).toBe(1);
  expect(vault.getIndex().generation).toBe(before.generation + 1);
  expect(getItem('first')).toMatchObject({
    name: 'Wedding.jpg',
    capturedAt: TYPED_DATE,
    isFavorite: true,
    isDocument: true,
    derivedFromId: getItem('earlier').id,
    derivation: 'trace',
    deletedAt: null,
  });
  expect(getItem('later').derivedFromId).toBe(getItem('first').id);
  expect(getFaceNames('first')).toEqual(['Anna']);
  expect(getItem(key).deletedAt).not.toBeNull();

  await undoChanges();
  expect(vault.getIndex()).toMatchObject({ items: before.items, faces: before.faces });
});

test('an exact copy names the boxes of the kept one and ends its face scan, until Undo', async () => {
  const { vault, getItem, editItem, addNamedFace, keepItems, getFaceNames } = fixture;
  await addFace(vault, getItem('first').id, LEFT_BOX);
  await addNamedFace('second', LEFT_BOX, 'Anna');
  await editItem('second', { isFaceScanned: true });
  const { items, faces } = vault.getIndex();
  const { undoChanges } = await keepItems(['first', 'second']);
  expect(getFaceNames('first')).toEqual(['Anna']);
  expect(getItem('first').isFaceScanned).toBe(true);
  await undoChanges();
  expect(vault.getIndex()).toMatchObject({ items, faces });
});

test('albums and details pass to a copy until Undo, but not to another photo', async () => {
  const { vault, getItem, editItem, keepItems, listLossTypes } = fixture;
  const addAlbum = async (name, ...keys) =>
    (
      await createAlbum(
        vault,
        name,
        keys.map((key) => getItem(key).id),
      )
    ).id;
  const albumIds = [
    await addAlbum('Both', 'first', 'second'),
    await addAlbum('Copies', 'second', 'similar'),
  ];
  await deleteAlbum(vault, await addAlbum('Deleted', 'second'));
  const patch = {
    caption: 'Our wedding',
    expiresOn: '2030-01-01',
    isPinned: true,
    keywords: ['family'],
    latitude: 38.7,
    longitude: -9.1,
  };
  await editItem('second', patch);
  expect(await listLossTypes(['later', 'second'])).toEqual([
    'album',
    'album',
    'caption',
    'expiry',
    'folder',
    'pin',
  ]);
  expect(await listLossTypes(['first', 'second', 'similar'])).toEqual(['folder']);

  const { items } = vault.getIndex();
  const { undoChanges } = await keepItems(['first', 'second', 'similar']);
  expect(getItem('first')).toMatchObject({ ...patch, albumIds });
  await undoChanges();
  expect(vault.getIndex().items).toEqual(items);
});

test('conflicting edits are listed, and those of the kept copy stay', async () => {
  const { getItem, editItem, linkItem, addNamedFace, keepItems, listLossTypes } = fixture;
  await organizeItem('second', 'Wedding.jpg');
  await addNamedFace('second', RIGHT_BOX, 'José');
  const patch = { name: 'Party.jpg', capturedAt: '1980-01-01T00:00:00' };
  await editItem('first', patch);
  await linkItem('first', 'later');
  await addNamedFace('first', LEFT_BOX, 'Priya');

  expect(await listLossTypes(['first', 'second'])).toEqual([
    'date',
    'folder',
    'link',
    'name',
    'person',
  ]);
  await keepItems(['first', 'second']);
  expect(getItem('first')).toMatchObject({ ...patch, derivedFromId: getItem('later').id });
  expect(fixture.getFaceNames('first')).toEqual(['José', 'Priya']);
});

test('no field is merged between unrelated photos, and every edit is listed', async () => {
  const { getItem, linkItem, keepItems, listLossTypes, getFaceNames } = fixture;
  await organizeItem('later', 'Passport.jpg');
  await linkItem('similar', 'later');
  const itemsBefore = ['first', 'similar'].map(getItem);
  expect((await listLossTypes(['first', 'later'])).join(' ')).toBe(
    'date document favorite link link name person',
  );
  await keepItems(['first', 'later']);
  expect(['first', 'similar'].map(getItem)).toEqual(itemsBefore);
  expect(getFaceNames('first')).toEqual([]);
});

test('an imported name does not pass, and an imported date passes only to an undated copy', async () => {
  const { getItem, editItem, keepItems, listLossTypes } = fixture;
  await editItem('second', { capturedAt: TYPED_DATE });
  expect(await listLossTypes(['second', 'unfiled'])).toEqual([]);
  await keepItems(['first', 'unfiled']);
  expect(getItem('first')).toMatchObject({ name: 'first.jpg', capturedAt: '2019-03-12T00:00:00' });
});

test('edits pass on a second time, also from a damaged copy', async () => {
  const { getItem, damageItem, keepItems } = fixture;
  await organizeItem('similar', 'Wedding.png');
  damageItem('Wedding.png');
  await keepItems(['second', 'similar']);
  await keepItems(['first', 'second']);
  expect(getItem('first')).toMatchObject({ name: 'Wedding.jpg', capturedAt: TYPED_DATE });
});

/** Replaces the blob as an import of a file named `sourceName` does. */
async function repairItem(key, sourceName) {
  const { vault, getItem } = fixture;
  const { id: replacedItemId, folderId } = getItem(key);
  const content = await vault.readItem(getItem(key));
  await addTestItems(vault, [{ name: sourceName, content, folderId, replacedItemId }]);
}

test.each([
  ['the renamed copy from its export', 'second', 'Wedding.jpg'],
  ['the untouched copy from a file of another name', 'first', 'download.jpg'],
])('a typed name passes after a repair of %s', async (_, key, sourceName) => {
  const { getItem, editItem, findPreselected, keepItems } = fixture;
  // As if both were imported under one name. The repair discards the descriptor that says otherwise.
  if (key === 'first') await editItem('first', { name: getItem('second').name });
  await editItem('second', { name: 'Wedding.jpg' });
  await repairItem(key, sourceName);
  expect(await findPreselected(['first', 'second'])).toBe(getItem('second'));
  await keepItems(['first', 'second']);
  expect(getItem('first').name).toBe('Wedding.jpg');
});

test('no field is merged from a photo into its Trace photo, however similar they are', async () => {
  const { getItem, linkItem, keepItems, listLossTypes } = fixture;
  await fixture.editItem('unfiled', { capturedAt: TYPED_DATE });
  await linkItem('similar', 'unfiled');
  const tracePhoto = getItem('similar');
  expect(await listLossTypes(['similar', 'unfiled'])).toEqual(['date']);
  await keepItems(['similar', 'unfiled']);
  expect(getItem('similar')).toBe(tracePhoto);
});

test.each([
  ['source', ['first', 'second']],
  ['last photo', ['second', 'first']],
])('keeping the %s of a series links no photo to itself', async (_, keys) => {
  const { vault, linkItem, keepItems } = fixture;
  await linkItem('later', 'first');
  await linkItem('second', 'later');
  const getSourceIds = () => vault.getIndex().items.map((item) => item.derivedFromId);
  const expectedIds = getSourceIds();
  await keepItems(keys);
  expect(getSourceIds()).toEqual(expectedIds);
});

test("an enhanced copy receives its original's Trace link", async () => {
  const { getItem, linkItem, keepItems } = fixture;
  await linkItem('first', 'earlier');
  await linkItem('later', 'first', 'enhance');
  await keepItems(['later', 'first']);
  expect(getItem('later')).toMatchObject({
    derivedFromId: getItem('earlier').id,
    derivation: 'trace',
  });
});

test('a link follows both of its ends when their groups are resolved together', async () => {
  const { getItem, linkItem, keepItems } = fixture;
  await linkItem('second', 'similar');
  await keepItems(['first', 'second'], ['unfiled', 'similar']);
  expect(getItem('first').derivedFromId).toBe(getItem('unfiled').id);
});

test('a similar photo does not become an enhanced copy', async () => {
  await fixture.linkItem('similar', 'second', 'enhance');
  await fixture.keepItems(['first', 'similar']);
  expect(fixture.getItem('first').derivation).toBeNull();
});

test('an unedited pair costs one descriptor read from preselection to removal', async () => {
  const readDescriptor = jest.spyOn(fixture.vault, 'readDescriptor');
  for (const runStep of [fixture.findPreselected, fixture.listLossTypes, fixture.keepItems]) {
    await runStep(['first', 'second']);
  }
  expect(readDescriptor).toHaveBeenCalledTimes(1);
});

test('nothing is removed in favour of a damaged copy', async () => {
  const { getItem, damageItem, keepItems } = fixture;
  damageItem('first.jpg');
  const result = await keepItems(['first', 'second']);
  expect(result).toMatchObject({ removedCount: 0, damagedItems: [getItem('first')] });
  expect(getItem('second').deletedAt).toBeNull();
});

test.each([
  ['a removed drive', () => fixture.storage.removeDrive(), { code: 'driveRemoved' }],
  ['a lock', () => fixture.controller.abort(), { name: 'AbortError' }],
])('%s while edits are read changes nothing', async (_, injectFault, expectedError) => {
  const { vault, keepItems } = fixture;
  const before = vault.getIndex();
  const { readDescriptor } = vault;
  jest.spyOn(vault, 'readDescriptor').mockImplementation((item) => {
    injectFault();
    return readDescriptor(item);
  });
  await expect(keepItems(['first', 'second'])).rejects.toMatchObject(expectedError);
  expect(vault.getIndex()).toBe(before);
});

test('two opposite choices leave one copy', async () => {
  const { getItem, keepItems } = fixture;
  await Promise.all([keepItems(['first', 'second']), keepItems(['second', 'first'])]);
  expect(['first', 'second'].filter((key) => getItem(key).deletedAt === null)).toHaveLength(1);
});

test('a RAW file that a JPEG replaces is named beforehand', async () => {
  await fixture.editItem('unfiled', { mime: 'image/x-nikon-nef' });
  expect(await fixture.listLossTypes(['similar', 'unfiled'])).toEqual(['raw']);
  expect(await fixture.listLossTypes(['unfiled', 'similar'])).toEqual([]);
});
