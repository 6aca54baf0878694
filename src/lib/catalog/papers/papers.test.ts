import fc from 'fast-check';
import { FakeCatalogSource } from '../../../../test/fakes/fake-catalog-source';
import { createItemRecord } from '../../../../test/support/catalog-records';
import { Catalog } from '../catalog';
import { getDaysUntilExpiry, selectExpiringPapers } from './expiry';
import { PAPER_COMPARATORS, PAPER_SORTS } from './paper-order';
import { getPaperType, isPaper } from './paper-type';

const DOCX_MIME = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const createPdf = (id, fields = {}) =>
  createItemRecord(id, { kind: 'pdf', mime: 'application/pdf', ...fields });
const createCatalog = (items) => new Catalog(new FakeCatalogSource([{ type: 'addItems', items }]));
const getIds = (items) => items.map(({ id }) => id);

test.each([
  ['Policy', 'pdf', 'application/pdf', 'pdf'],
  ['Lease.bin', 'other', DOCX_MIME, 'document'],
  ['LEASE.DOC', 'other', 'application/x-cfb', 'document'],
  ['Бюджет.xls', 'other', 'application/x-cfb', 'spreadsheet'],
  ['Statement.CSV', 'other', 'text/plain', 'spreadsheet'],
  ['Talk', 'other', 'application/vnd.oasis.opendocument.presentation', 'presentation'],
  ['Notes', 'other', 'text/plain', 'text'],
  ['Notes.txt', 'other', 'application/octet-stream', 'text'],
  ['Setup.msi', 'other', 'application/x-cfb', null],
  ['Photos.zip', 'other', 'application/zip', null],
  ['Holiday.txt', 'photo', 'image/jpeg', null],
  ['Memo.doc', 'audio', 'audio/mp4', null],
])('%s (%s, %s) has the paper type %s', (name, kind, mime, expectedType) => {
  const item = createItemRecord('item', { name, kind, mime });
  expect(getPaperType(item)).toBe(expectedType);
  expect(isPaper(item)).toBe(expectedType !== null);
});

test('names sort by number, ignoring case and accents', () => {
  const names = ['bank', 'Émile', 'Eva', 'Scan 2', 'scan 10', 'Договор'];
  const catalog = createCatalog([...names].reverse().map((name) => createPdf(name)));
  expect(getIds(catalog.getPapers('name'))).toEqual(names);
});

test('the largest paper and the earliest expiry come first', () => {
  const catalog = createCatalog([
    createPdf('a', { sizeBytes: 30 }),
    createPdf('b', { sizeBytes: 10, expiresOn: '2030-01-01' }),
    createPdf('c', { sizeBytes: 20, expiresOn: '2027-05-01' }),
  ]);
  expect(getIds(catalog.getPapers('size'))).toEqual(['a', 'c', 'b']);
  expect(getIds(catalog.getPapers('expiry'))).toEqual(['c', 'b', 'a']);
});

test.each([0, 23])('at %i:30, the papers that expire in 0 to 90 days are selected', (hour) => {
  const now = new Date(2027, 0, 8, hour, 30);
  const dates = ['2027-01-07', '2027-01-08', '2027-04-08', '2027-04-09', null];
  const catalog = createCatalog(dates.map((expiresOn) => createPdf(`${expiresOn}`, { expiresOn })));
  const papers = selectExpiringPapers(catalog.getPapers('expiry'), now);
  expect(papers.map(({ expiresOn }) => getDaysUntilExpiry(expiresOn, now))).toEqual([0, 90]);
});

test('editing a photo keeps the array of papers', () => {
  const catalog = createCatalog([createPdf('paper'), createItemRecord('photo')]);
  const papers = catalog.getPapers('name');
  catalog.source.commitChanges([
    { type: 'updateItems', ids: ['photo'], patch: { isFavorite: true } },
  ]);
  expect(catalog.getPapers('name')).toBe(papers);
});

test('each order equals a full scan after any sequence of changes', () => {
  const itemIds = Array.from({ length: 30 }, (_, index) => `item-${index}`);
  const changeArbitrary = fc.record({
    type: fc.constant('updateItems'),
    ids: fc.shuffledSubarray(itemIds),
    patch: fc.oneof(
      fc.record({ isDocument: fc.boolean() }),
      fc.record({ isPinned: fc.boolean() }),
      fc.record({ name: fc.constantFrom('a 2', 'A 10', 'á 02') }),
      fc.record({ expiresOn: fc.constantFrom(null, '2027-01-01', '2028-01-01') }),
      fc.record({ capturedAt: fc.constantFrom(null, '2020-01-01T00:00:00') }),
      fc.record({ deletedAt: fc.constantFrom(null, '2027-03-01T00:00:00Z') }),
    ),
  });
  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 10 }), (changes) => {
      const catalog = createCatalog(
        itemIds.map((id, index) =>
          (index % 2 === 0 ? createPdf : createItemRecord)(id, { sizeBytes: index % 7 }),
        ),
      );
      for (const change of changes) {
        catalog.source.commitChanges([change]);
        const papers = catalog.getTimeline(null).filter(isPaper);
        for (const sort of PAPER_SORTS) {
          expect(catalog.getPapers(sort)).toEqual(papers.sort(PAPER_COMPARATORS[sort]));
        }
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});
