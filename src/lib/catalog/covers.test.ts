import { createFolderRecord, createItemRecord } from '../../../test/support/catalog-records';
import { getFolderCovers } from './covers';
import { createFolderTree } from './folder-tree';

test('a folder shows the newest picture below it, and a paper only if it has no picture', () => {
  const tree = createFolderTree([
    createFolderRecord('Trips'),
    ...['Lisbon', 'Tickets', 'Empty'].map((id) => createFolderRecord(id, 'Trips')),
  ]);
  const createItem = (id, year, fields = {}) =>
    createItemRecord(id, { capturedAt: `${year}-01-01T12:00:00`, ...fields });
  const itemsByFolder = new Map([
    ['Trips', [createItem('map', 2019)]],
    ['Lisbon', [createItem('passport', 2022, { isDocument: true }), createItem('tram', 2020)]],
    ['Tickets', [createItem('flight', 2023, { kind: 'pdf' })]],
  ]);
  const covers = [...getFolderCovers(tree, itemsByFolder)].map(([id, item]) => [id, item.id]);
  expect(Object.fromEntries(covers)).toEqual({ Trips: 'tram', Lisbon: 'tram', Tickets: 'flight' });
});
