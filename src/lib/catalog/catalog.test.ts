import fc from 'fast-check';
import { FakeCatalogSource } from '../../../test/fakes/fake-catalog-source';
import {
  createFaceRecord,
  createFolderRecord,
  createItemRecord,
  generateLibrary,
} from '../../../test/support/catalog-records';
import { getFolderPath } from '../vault/model/folder-path';
import { Catalog } from './catalog';
import { createFolderTree, getSubtreeIds, sumFolderCounts } from './folder-tree';
import { createItemSelector } from './item-selector';
import { foldText } from './search/fold-text';
import { createMonthSections } from './sections';

const ON_THIS_DAY = { type: 'onThisDay', date: '2027-03-14' };
const ALBUM_IDS = ['Best', 'Print'];
const FOLDER_IDS = ['Lisbon', 'School', 'House', 'Annex'];
const createSearch = (text, filters = []) => ({ type: 'search', text, filters, dateRange: null });
const QUERIES = [
  ...[null, ...FOLDER_IDS].map((folderId) => ({ type: 'timeline', folderId })),
  ...['ann', 'lisbon img', '2019', 'renamed'].map((text) => createSearch(text)),
  createSearch('', ['favorites']),
  ON_THIS_DAY,
  { type: 'favorites' },
  ...ALBUM_IDS.map((albumId) => ({ type: 'album', albumId })),
  { type: 'person', personId: 'Anna' },
  { type: 'recentlyDeleted' },
];

function selectNaively({ items, folders, faces, persons }, query) {
  if (query.type === 'recentlyDeleted') return items.filter((item) => item.deletedAt !== null);
  const isWithin = (id) =>
    id === query.folderId ||
    (id !== null && isWithin(folders.find((folder) => folder.id === id).parentId));
  return items.filter((item) => {
    const date = new Date(item.timelineMs);
    const personIds = faces.filter((face) => face.itemId === item.id).map((face) => face.personId);
    if (item.deletedAt !== null) return false;
    if (query.type === 'timeline') return isWithin(item.folderId);
    if (query.type === 'favorites') return item.isFavorite;
    if (query.type === 'album') return item.albumIds.includes(query.albumId);
    if (query.type === 'person') return personIds.includes(query.personId);
    if (query.type === 'onThisDay') {
      return date.getMonth() === 2 && date.getDate() === 14 && date.getFullYear() < 2027;
    }
    if (query.filters.length > 0) return item.isFavorite;
    const names = [
      item.name,
      ...getFolderPath(folders, item.folderId),
      ...persons.filter(({ id }) => personIds.includes(id)).map(({ name }) => name),
      String(date.getFullYear()),
    ];
    return query.text
      .split(' ')
      .every((word) => names.some((name) => foldText(name).includes(word)));
  });
}

const folderIdArbitrary = fc.constantFrom(...FOLDER_IDS);
const itemIdsArbitrary = fc.uniqueArray(
  fc.nat(700).map((index) => `item-${index}`),
  { maxLength: 300, size: 'max' },
);
const dateArbitrary = fc.integer({ min: 2005, max: 2028 }).map((year) => `${year}-03-14T23:59:59`);
const changeArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('updateItems'),
    ids: itemIdsArbitrary,
    patch: fc.oneof(
      fc.record({ isFavorite: fc.boolean() }),
      fc.record({ albumIds: fc.array(fc.constantFrom(...ALBUM_IDS), { maxLength: 3 }) }),
      fc.record({ folderId: fc.option(folderIdArbitrary) }),
      fc.record({ capturedAt: dateArbitrary }),
      fc.record({ deletedAt: fc.constantFrom(null, '2027-03-01T00:00:00Z') }),
      fc.constant({ name: 'Renamed' }),
    ),
  }),
  fc.record({ type: fc.constant('removeItems'), ids: itemIdsArbitrary }),
  fc
    .tuple(itemIdsArbitrary, dateArbitrary, folderIdArbitrary)
    .map(([ids, capturedAt, folderId]) => ({
      type: 'addItems',
      items: ids.map((id) => createItemRecord(id, { capturedAt, folderId })),
    })),
  fc.tuple(folderIdArbitrary, fc.option(folderIdArbitrary), folderIdArbitrary).map((fields) => ({
    type: 'putFolders',
    folders: [createFolderRecord(...fields)],
  })),
  fc.record({ type: fc.constant('deleteFolder'), id: folderIdArbitrary }),
  fc.tuple(itemIdsArbitrary, fc.constantFrom('Anna', null)).map(([ids, personId]) => ({
    type: 'putFaces',
    faces: ids.slice(0, 5).map((id) => createFaceRecord(id, id, personId)),
  })),
  fc
    .constantFrom('Anna', 'Renamed')
    .map((name) => ({ type: 'putPersons', persons: [{ id: 'Anna', name }] })),
);

const getIds = (items) => items.map(({ id }) => id);

test('every view equals a full scan after any sequence of changes', () => {
  const stepArbitrary = fc.record({
    change: changeArbitrary,
    isReload: fc.nat(9).map((value) => value === 0),
    queries: fc.shuffledSubarray(QUERIES),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(0, 600),
      fc.array(stepArbitrary, { minLength: 12 }),
      (itemCount, steps) => {
        const source = new FakeCatalogSource(generateLibrary(1, itemCount));
        const catalog = new Catalog(source);
        const selectors = new Map(
          QUERIES.map((query) => [query, createItemSelector(catalog, query)]),
        );
        for (const { change, isReload, queries } of steps) {
          const [folder] = change.folders ?? [];
          if (folder && getSubtreeIds(source.getIndex().folders, folder.id).has(folder.parentId))
            continue;
          source.commitChanges([change], isReload);
          const index = source.getIndex();
          const totals = sumFolderCounts(
            createFolderTree(index.folders),
            catalog.getItemsByFolder(),
          );
          for (const query of queries) {
            const items = selectors.get(query)();
            expect(getIds(items)).toEqual(getIds(selectNaively(index, query)));
            expect(items.every((item) => item === source.getItem(item.id))).toBe(true);
            expect(selectors.get(query)()).toBe(items);
            if (query.folderId) expect(totals.get(query.folderId) ?? 0).toBe(items.length);
          }
        }
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  ['favourite', { type: 'updateItems', ids: ['item-7'], patch: { isFavorite: true } }],
  ['album edit', { type: 'updateItems', ids: ['item-7'], patch: { albumIds: ['Best'] } }],
  ['move', { type: 'updateItems', ids: ['item-7'], patch: { folderId: 'Lisbon' } }],
  ['import', { type: 'addItems', items: [createItemRecord('new', { folderId: 'Lisbon' })] }],
])('one %s reads a small fraction of 30,000 items', (_label, change) => {
  const source = new FakeCatalogSource(generateLibrary(2, 30_000));
  const accessedItems = new Set();
  for (const item of source.getIndex().items) {
    for (const field of ['timelineMs', 'folderId', 'deletedAt', 'isFavorite', 'albumIds']) {
      const value = item[field];
      Object.defineProperty(item, field, { get: () => (accessedItems.add(item), value) });
    }
  }
  const catalog = new Catalog(source);
  const selectors = [
    QUERIES[0],
    QUERIES[1],
    { type: 'favorites' },
    { type: 'album', albumId: 'Best' },
    ON_THIS_DAY,
    createSearch('', ['favorites']),
  ].map((query) => createItemSelector(catalog, query));
  const readViews = () => [
    catalog.getItemsByFolder(),
    selectors.map((select) => createMonthSections(select())),
  ];
  readViews();
  accessedItems.clear();

  source.commitChanges([change]);
  readViews();

  expect(accessedItems.size).toBeLessThan(6000);
});

test('an ids query keeps its order and omits deleted and unknown items', () => {
  const items = [
    createItemRecord('a'),
    createItemRecord('b'),
    createItemRecord('c', { deletedAt: '2027-01-01T00:00:00Z' }),
  ];
  const catalog = new Catalog(new FakeCatalogSource([{ type: 'addItems', items }]));
  const selectItems = createItemSelector(catalog, { type: 'ids', ids: ['a', 'c', 'x', 'b'] });
  expect(getIds(selectItems())).toEqual(['a', 'b']);
});
