import fc from 'fast-check';
import { FakeCatalogSource } from '../../../../test/fakes/fake-catalog-source';
import {
  createFolderRecord,
  createItemRecord,
  generateLibrary,
} from '../../../../test/support/catalog-records';
import { Catalog } from '../catalog';
import { foldText } from './fold-text';

function searchIds(items, query) {
  return new Catalog(new FakeCatalogSource([{ type: 'addItems', items }]))
    .getItemSearch()
    .findItems({ type: 'search', text: '', filters: [], dateRange: null, ...query })
    .map(({ id }) => id)
    .sort();
}

const isMatch = (name, text) => searchIds([createItemRecord(name)], { text }).length === 1;

test.each([
  ['Caf\u00e9.JPG', 'cafe\u0301.jpg'],
  ['Cafe\u0301', 'CAFE'],
  ['cafe', 'café'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İSTANBUL Işık', 'istanbul isik'],
  ['Đà Nẵng', 'da nang'],
  ['ΚΌΣΜΟΣ', 'κος'],
  ['Ёлка', 'елка'],
  ['ＩＭＧ１２', 'img12'],
  ['ｶﾞｲﾄﾞ', 'ガイド'],
  ['한국'.normalize('NFD'), '한국'],
  ['京都旅行', '旅'],
  ['مُحَمَّد', 'محمد'],
  ['שָׁלוֹם', 'שלום'],
  ['Anna’s party', "anna's"],
  ['two\nlines', 'lines two'],
  ['a (1) [x]+.*\\', '(1) [x]+.*\\'],
  ['constructor', 'constructor'],
])('%j is found by %j', (name, text) => {
  expect(isMatch(name, text)).toBe(true);
});

test.each([
  ['कुल', 'कल'],
  ['ข้าว', 'ขาว'],
  ['かぎ', 'かき'],
  ['мой', 'мои'],
  ['photo', '.*'],
  ['photo', 'p.oto'],
  ['beach day', 'beach night'],
])('%j is not found by %j', (name, text) => {
  expect(isMatch(name, text)).toBe(false);
});

test('folding a block at once equals folding each name', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'aAéΣςßй\u0301\u0306かが😀 .\n'),
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(textArbitrary, { maxLength: 400, size: 'max' }),
      textArbitrary,
      (names, text) => {
        const words = foldText(text).split(/\s+/);
        const expectedNames = names.filter((name) =>
          words.every((word) => foldText(name).includes(word)),
        );
        expect(
          searchIds(
            names.map((name) => createItemRecord(name)),
            { text },
          ),
        ).toEqual(expectedNames.sort());
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

describe('details', () => {
  const albumId = '00000000-0000-4000-8000-000000000001';
  const createdAt = '2026-06-01T12:00:00Z';
  const createAlbum = (name) => ({ id: albumId, name, createdAt, coverItemId: null });
  const lisbon = { latitude: 38.7139, longitude: -9.1335 };
  const changes = [
    {
      type: 'putFolders',
      folders: [
        createFolderRecord('Trip'),
        createFolderRecord('trip-papers', 'Trip', 'Papers'),
        createFolderRecord('Papers'),
        createFolderRecord('papers-trip', 'Papers', 'Trip'),
      ],
    },
    { type: 'putRows', table: 'albums', rows: [createAlbum('Best of Noël')] },
    {
      type: 'addItems',
      items: [
        createItemRecord('a', { ...lisbon, capturedAt: '2019-05-01T10:00:00' }),
        createItemRecord('b', { ...lisbon, capturedAt: '2022-05-01T10:00:00' }),
        createItemRecord('c', { folderId: 'trip-papers', caption: 'Tram 28\nat dusk' }),
        createItemRecord('d', { folderId: 'papers-trip', keywords: ['Grandma', 'Picnic'] }),
        createItemRecord('e', { albumIds: [albumId], latitude: 40.7829, longitude: -73.9654 }),
      ],
    },
  ];
  const findIds = (catalog, text) =>
    catalog
      .getItemSearch()
      .findItems({ type: 'search', text, filters: [], dateRange: null })
      .map(({ id }) => id)
      .sort()
      .join('');

  test.each([
    ['Lisbon 2019', 'a'],
    ['portugal', 'ab'],
    ['New York', 'e'],
    ['manhattan usa', 'e'],
    ['dusk tram', 'c'],
    ['picnic', 'd'],
    ['best of noel', 'e'],
    ['Trip/Papers', 'c'],
    ['/papers/trip/', 'd'],
    ['trip papers', 'cd'],
  ])('%j', (text, expectedIds) => {
    expect(findIds(new Catalog(new FakeCatalogSource(changes)), text)).toBe(expectedIds);
  });

  test('a renamed or deleted album is not found by its old name', () => {
    const source = new FakeCatalogSource(changes);
    const catalog = new Catalog(source);
    expect(findIds(catalog, 'noel')).toBe('e');
    source.commitChanges([{ type: 'putRows', table: 'albums', rows: [createAlbum('Winter')] }]);
    expect([findIds(catalog, 'noel'), findIds(catalog, 'winter')]).toEqual(['', 'e']);
    source.commitChanges([{ type: 'deleteRows', table: 'albums', ids: [albumId] }]);
    expect(findIds(catalog, 'winter')).toBe('');
  });
});

describe('dates', () => {
  const items = [
    createItemRecord('a', { name: 'Picnic', capturedAt: '2023-03-14T23:59:59' }),
    createItemRecord('b', { name: 'Zoo', capturedAt: '2023-03-04T00:00:00' }),
    createItemRecord('c', { name: 'Zoo', capturedAt: '2023-04-03T00:00:00' }),
    createItemRecord('d', { name: 'Tax 2023', capturedAt: '2024-02-29T10:00:00' }),
    createItemRecord('e', { name: 'Zoo', capturedAt: '2021-03-14T10:00:00' }),
  ];

  test.each([
    ['2023', 'abcd'],
    ['March 2023', 'ab'],
    ['2023 mar', 'ab'],
    ['2023-03', 'ab'],
    ['2023-03-14', 'a'],
    ['2023/3/14', 'a'],
    ['14.03.2023', 'a'],
    ['3/14/2023', 'a'],
    ['03/04/2023', 'bc'],
    ['March 14th, 2023', 'a'],
    ['14 March', 'ae'],
    ['29 Feb', 'd'],
    ['march', 'abe'],
    ['zoo March 2023', 'b'],
    ['March 2023 zoo', 'b'],
    ['2021-2023', 'abce'],
    ['2024 – 2022', 'abcd'],
    ['zoo 2019 to 2022', 'e'],
    ['January 2020 to March 2023', 'abe'],
    ['from 1 April 2023 until 29 February 2024', 'cd'],
    ['between 2020 and 2022 zoo', 'e'],
    ['Jan 2023-Mar 2023', 'ab'],
    ['zoo Mar to Apr 2023', 'bc'],
    ['2023-03-04 - 2023-03-14', 'ab'],
    ['2023-03-05..2023-04-03', 'ac'],
    ['2023-03-04-2023-03-13', 'b'],
    ['4-13 March 2023', 'b'],
    ['13/03/2023 - 02/04/2023', 'a'],
    ['November to February', 'd'],
    ['December to March 2023', 'ab'],
    ['1 Feb to 29 Feb', 'd'],
    ['1024-2048', ''],
    ['mar', ''],
    ['2023-02-32', ''],
  ])('%j', (text, expectedIds) => {
    expect(searchIds(items, { text }).join('')).toBe(expectedIds);
  });

  test('a range includes both of its days, and ignores names', () => {
    const dateRange = { startDate: '2023-03-04', endDate: '2023-03-14' };
    expect(searchIds(items, { dateRange })).toEqual(['a', 'b']);
    expect(searchIds(items, { dateRange, text: 'zoo' })).toEqual(['b']);
  });
});

test.each([
  [['photos'], ['photo']],
  [['documents'], ['pdf', 'scan']],
  [
    ['videos', 'audio'],
    ['audio', 'video'],
  ],
  [['favorites'], ['scan', 'video']],
  [['favorites', 'videos'], ['video']],
])('filters %j', (filters, expectedIds) => {
  const items = [
    ...['photo', 'video', 'audio', 'pdf', 'other'].map((kind) =>
      createItemRecord(kind, { kind, isFavorite: kind === 'video' }),
    ),
    createItemRecord('scan', { isDocument: true, isFavorite: true }),
  ];
  expect(searchIds(items, { filters })).toEqual(expectedIds);
});

test('a result does not depend on the queries before it', () => {
  const source = new FakeCatalogSource(generateLibrary(1, 600));
  const findIds = (catalog, text) =>
    catalog
      .getItemSearch()
      .findItems({ type: 'search', text, filters: [], dateRange: null })
      .map(({ id }) => id);
  const catalog = new Catalog(source);

  for (const text of ['anna lisbon', 'march 2019 img', 'quokka pdf', 'pass port']) {
    const prefixes = [...text].map((_, index) => text.slice(0, index + 1));
    for (const query of [...prefixes, text.slice(3), ...prefixes.reverse()]) {
      expect(findIds(catalog, query)).toEqual(findIds(new Catalog(source), query));
    }
  }
});
