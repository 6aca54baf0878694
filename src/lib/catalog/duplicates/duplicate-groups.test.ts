import { createItemRecord } from '../../../../test/support/catalog-records';
import { createDuplicateGroups, selectDuplicatesOf } from './duplicate-groups';

const createPhoto = (id, width, fields = {}) =>
  createItemRecord(id, { contentHash: id, width, height: 100, ...fields });
const getIds = (items) => items.map(({ id }) => id);
const getGroupIds = (items, graph) =>
  createDuplicateGroups(items, graph).map((group) => [group.type, ...getIds(group.items)]);

/** a resembles b, b resembles c, and c resembles d. */
const CHAIN = new Map(
  Object.entries({ a: 'b', b: 'ac', c: 'bd', d: 'c' }).map(([hash, others]) => [
    hash,
    new Set(others),
  ]),
);

test('a chain of similar photos is not one group', () => {
  const items = [
    createPhoto('a', 400),
    createPhoto('b', 300),
    createPhoto('c', 200),
    createPhoto('d', 100),
  ];
  expect(getGroupIds(items, CHAIN)).toEqual([
    ['similar', 'a', 'b'],
    ['similar', 'c', 'd'],
  ]);
});

test('keeping another member removes only the photos that are similar to that one', () => {
  const items = [createPhoto('a', 100), createPhoto('b', 300), createPhoto('c', 200)];
  expect(getGroupIds(items, CHAIN)).toEqual([['similar', 'b', 'c', 'a']]);
  expect(getIds(selectDuplicatesOf(items[1], items, CHAIN))).toEqual(['a', 'c']);
  expect(getIds(selectDuplicatesOf(items[0], items, CHAIN))).toEqual(['b']);
});

test('the best copy has the highest resolution, and then the largest size', () => {
  const items = [
    createPhoto('a', 100, { sizeBytes: 900 }),
    createPhoto('c', 200, { sizeBytes: 1 }),
    createPhoto('b', 200, { sizeBytes: 2 }),
  ];
  expect(getGroupIds(items, CHAIN)).toEqual([['similar', 'b', 'c', 'a']]);
});

test('among exact copies, the one in a folder is best, and then the first added', () => {
  const items = [
    createPhoto('late', 100, { contentHash: 'a', addedAt: '2026-03-01T00:00:00Z' }),
    createPhoto('early', 100, { contentHash: 'a', addedAt: '2026-01-01T00:00:00Z' }),
    createPhoto('filed', 100, { contentHash: 'a', folderId: 'folder' }),
    createPhoto('b', 50),
  ];
  expect(getGroupIds(items, CHAIN)).toEqual([
    ['exact', 'filed', 'early', 'late'],
    ['similar', 'filed', 'early', 'late', 'b'],
  ]);
});
