import { createFolderRecord, createItemRecord } from '../../test/support/catalog-records';
import { describeUnmergedFields } from './duplicate-messages';

const folders = Array.from({ length: 50 }, (_, index) => createFolderRecord(`Trip ${index}`));
const index = { folders, persons: [{ id: 'anna', name: 'Anna' }] };

test('each field of one photo is named', () => {
  const item = createItemRecord('Party.jpg', {
    capturedAt: '1975-06-01T12:00:00',
    folderId: 'Trip 1',
  });
  const types = ['folder', 'document', 'favorite', 'link', 'person', 'date', 'name', 'raw'];
  const fields = types.map((type) => ({ type, item, personId: 'anna' }));
  expect(describeUnmergedFields(fields, index)).toBe(
    'The folder “Trip 1” loses 1 item. Not carried over: the RAW data of “Party.jpg”; the name “Party.jpg”; the date 1 June 1975; the face name “Anna”; a Trace link; a favourite mark; an entry in Papers.',
  );
});

test('thousands of fields are counted, and the folder with the most removed items is first', () => {
  const fields = Array.from({ length: 5000 }, (_, itemIndex) =>
    createItemRecord(`${itemIndex}.jpg`, { folderId: `Trip ${Math.min(itemIndex, 49)}` }),
  ).flatMap((item) => ['name', 'link', 'folder'].map((type) => ({ type, item })));
  expect(describeUnmergedFields(fields, index)).toBe(
    'The folders “Trip 49”, “Trip 0” and 48 more lose 5,000 items. Not carried over: the names “0.jpg”, “1.jpg” and 4,998 more; 5,000 Trace links.',
  );
});
