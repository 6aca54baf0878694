import { createAlbum } from '../../src/services/catalog/album-operations';
import { createFaceRecord } from '../../test/support/catalog-records';
import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { expect, test } from '../support/test';
import { openSeededVault } from '../support/vault';
import { createPhoto, expectTiles, selectTiles } from './gallery-page';

const [CAFE, TRAM, PASSPORT] = ['Café (1).jpg', 'Tram.jpg, favourite', 'Паспорт.jpg'];

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(new Date('2024-04-20T12:00:00'));
  const files = [
    await createPhoto(CAFE, '2024-04-02T09:00:00', { folderPath: ['Zürich'] }),
    await createPhoto('Tram.jpg', '2024-03-14T09:00:00', {
      folderPath: ['Zürich'],
      patch: { isFavorite: true, latitude: 38.71, longitude: -9.13, caption: 'Up to the castle' },
    }),
    await createPhoto(PASSPORT, '2021-03-14T09:00:00', { patch: { isDocument: true } }),
  ];
  const editVault = async (vault) => {
    await createAlbum(vault, 'Breakfasts', [vault.getIndex().items[0].id]);
    const personId = vault.createId();
    return vault.commitEdits(({ items }) => [
      { type: 'putPersons', persons: [{ id: personId, name: 'José' }] },
      { type: 'putFaces', faces: [createFaceRecord(vault.createId(), items[1].id, personId)] },
    ]);
  };
  await openSeededVault(page, { files, editVault });
  await pressButtons(page, 'Search');
});

test('typing finds items by name, caption, folder, album, person, place and date', async ({
  page,
}) => {
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(getButton(page, 'Lisbon')).toBeVisible();
  await captureScreen(page, 'search-start');
  for (const [suggestion, expectedLabel, exit] of [
    ['José', TRAM, 'Back'],
    ['Breakfasts', CAFE, 'Back'],
    ['Lisbon', TRAM, 'Clear search'],
  ]) {
    await pressButtons(page, suggestion);
    await expectTiles(page, [expectedLabel]);
    await pressButtons(page, exit);
  }
  for (const [text, expectedLabels] of [
    ['CAFE (', [CAFE]],
    ['zurich', [CAFE, TRAM]],
    ['zurich jose', [TRAM]],
    ['пасп', [PASSPORT]],
    ['March 2024', [TRAM]],
    ['2021-03-14', [PASSPORT]],
    ['Lisbon 2024', [TRAM]],
    ['breakfast', [CAFE]],
    ['castle', [TRAM]],
    ['January 2020 to March 2024', [TRAM, PASSPORT]],
    ['2024', [CAFE, TRAM]],
  ]) {
    await page.getByRole('searchbox').fill(text);
    await expectTiles(page, expectedLabels);
  }
  await captureScreen(page, 'search-results');

  await selectTiles(page, CAFE);
  await pressButtons(page, 'Delete', 'Move to Recently deleted');
  await expectTiles(page, [TRAM]);
  await page.getByRole('searchbox').fill('.*');
  await expect(page.getByText('No results')).toBeVisible();
});

test('filter chips and the date picker narrow the results', async ({ page }) => {
  await pressButtons(page, 'Papers');
  await expectTiles(page, [PASSPORT]);
  await pressButtons(page, 'Photos', 'Favourites');
  await expectTiles(page, [TRAM]);

  await pressButtons(
    page,
    'Favourites',
    'Dates',
    '2 April 2024',
    'Previous month',
    '14 March 2024',
  );
  await captureScreen(page, 'search-dates');
  await pressButtons(page, 'Apply');
  await expectTiles(page, [CAFE, TRAM]);
  await pressButtons(page, '14 Mar 2024 – 2 Apr 2024', 'Any date');
  await expectTiles(page, [CAFE, TRAM, PASSPORT]);
});
