import { createItemRecord } from '../../../../test/support/catalog-records';
import {
  createDuplicateGroups,
  selectComparisonPair,
  selectDuplicatesOf,
} from './duplicate-groups';

/** Neighbours in this chain are at distance 4, and all other pairs at 8 or more. */
const CHAIN_HASHES = { a: '0', b: 'f', c: 'ff', d: 'fff' };

const createPhoto = (id, width, { contentHash = id, ...fields } = {}) =>
  createItemRecord(id, {
    contentHash,
    perceptualHash: CHAIN_HASHES[contentHash].padStart(16, '0'),
    width,
    height: 100,
    ...fields,
  });
const getIds = (items) => items.map(({ id }) => id);

async function getGroupIds(items) {
  const lookup = { getItem: (itemId) => items.find(({ id }) => id === itemId) };
  const groups = await createDuplicateGroups(items, lookup, new AbortController().signal);
  return groups.map((group) => [group.type, ...getIds(group.items)]);
}

test('a chain is listed whole, and keeping a photo removes only its own neighbours', async () => {
  const items = [createPhoto('a', 400), createPhoto('b', 300), createPhoto('c', 200)];
  expect(await getGroupIds(items)).toEqual([['similar', 'a', 'b', 'c']]);
  expect(getIds(selectDuplicatesOf(items[0], items))).toEqual(['b']);
  expect(getIds(selectDuplicatesOf(items[1], items))).toEqual(['a', 'c']);
});

test('beyond the neighbours of its best photo, a chain is in timeline order', async () => {
  const items = [...'abcd'].map((id, index) =>
    createPhoto(id, 400 - index, { capturedAt: `202${index}-01-01T00:00:00` }),
  );
  expect(await getGroupIds(items)).toEqual([['similar', 'a', 'b', 'd', 'c']]);
});

test('the best copy has the highest resolution, and then the largest size', async () => {
  const items = [
    createPhoto('a', 100, { sizeBytes: 900 }),
    createPhoto('c', 200, { sizeBytes: 1 }),
    createPhoto('b', 200, { sizeBytes: 2 }),
  ];
  expect(await getGroupIds(items)).toEqual([['similar', 'b', 'c', 'a']]);
});

test.each([
  ['an enhanced copy', { derivation: 'enhance', derivedFromId: 'a' }],
  ['an enhanced copy of a deleted twin', { derivation: 'enhance', derivedFromId: 'twin' }],
  ['an enhanced copy of a deleted copy', { derivation: 'enhance', derivedFromId: 'd' }],
  ['an enhanced copy of a purged twin', { derivation: 'enhance', derivedFromId: 'absent' }],
  ['an enhanced copy that Export numbered', { name: 'IMG_1 (enhanced) (2).jpg' }],
  ["another gallery's edit", { name: 'IMG_1-edited.jpg' }],
  ["a German gallery's edit", { name: 'IMG_1-bearbeitet.jpg' }],
  ['an enhanced copy that was exported and imported', { name: 'IMG_1 (enhanced).jpg' }],
])('%s ranks after its original, although it is larger', async (_, fields) => {
  const deletedAt = '2026-01-01T00:00:00Z';
  const items = [
    createPhoto('b', 100, { sizeBytes: 900, ...fields }),
    createPhoto('a', 100),
    createPhoto('twin', 100, { contentHash: 'a', deletedAt }),
    createPhoto('d', 100, { derivation: 'enhance', derivedFromId: 'a', deletedAt }),
  ];
  expect(await getGroupIds(items)).toEqual([['similar', 'a', 'b']]);
});

test('among exact copies, the one in a folder is first, and then the first added', async () => {
  const items = [
    createPhoto('late', 100, { contentHash: 'a', addedAt: '2026-03-01T00:00:00Z' }),
    createPhoto('early', 100, { contentHash: 'a', addedAt: '2026-01-01T00:00:00Z' }),
    createPhoto('filed', 100, { contentHash: 'a', folderId: 'folder' }),
    createPhoto('b', 50),
  ];
  expect(await getGroupIds(items)).toEqual([
    ['exact', 'filed', 'early', 'late'],
    ['similar', 'filed', 'early', 'late', 'b'],
  ]);
});

test('a photo is compared with a neighbour, never with its exact duplicate', () => {
  const items = [
    createPhoto('a', 300),
    createPhoto('twin', 300, { contentHash: 'a' }),
    createPhoto('c', 200),
    createPhoto('b', 100),
  ];
  expect(items.map((item) => getIds(selectComparisonPair(item, items)).join(' '))).toEqual([
    'a b',
    'twin b',
    'c b',
    'a b',
  ]);
});
