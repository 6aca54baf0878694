import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { expect, test } from '../support/test';
import { openSeededVault } from '../support/vault';
import { createPhoto, expectTiles } from './gallery-page';

async function submitName(page, name, buttonName = 'Create') {
  await page.getByLabel('Folder name').fill(name);
  await pressButtons(page, buttonName);
}

test('folders are created, renamed, moved and deleted', async ({ page }) => {
  await openSeededVault(page);
  await pressButtons(page, 'Add', 'New folder');
  await submitName(page, 'Trips');
  await pressButtons(page, 'Menu', 'Folders', 'New folder');
  await submitName(page, 'trips');
  await expect(page.getByText('A folder named “Trips” already exists.')).toBeVisible();
  await submitName(page, 'Lisbn');

  await pressButtons(page, 'Options for Lisbn', 'Rename');
  await submitName(page, 'Lisbon', 'Save');
  await pressButtons(page, 'Options for Lisbon', 'Move', 'Trips, 0 items', 'Collapse Trips');
  await expect(getButton(page, 'Lisbon, 0 items')).toBeHidden();

  await pressButtons(page, 'Options for Trips', 'Move');
  await expect(getButton(page, 'Top level')).toBeVisible();
  await expect(getButton(page, /^(Trips|Lisbon)/)).toHaveCount(0);
  await pressButtons(
    page,
    'Top level',
    'Options for Trips',
    'Delete',
    'Delete and move contents to parent',
  );
  await pressButtons(page, 'Options for Lisbon', 'Delete', 'Delete folder');
  await expect(page.getByText('No folders')).toBeVisible();
  await captureScreen(page, 'folders-empty');
});

test('a folder counts and shows its subfolders, and deleting it keeps its items', async ({
  page,
}) => {
  const deletedAt = new Date().toISOString().replace(/\.\d+/, '');
  const files = [
    await createPhoto('loose.jpg', '2023-03-04T09:00:00'),
    await createPhoto('map.jpg', '2023-03-03T09:00:00', { folderPath: ['Trips'] }),
    await createPhoto('tram.jpg', '2023-03-02T09:00:00', { folderPath: ['Trips', 'Lisbon'] }),
    await createPhoto('blurred.jpg', '2023-03-01T09:00:00', {
      folderPath: ['Trips'],
      patch: { deletedAt },
    }),
  ];
  await openSeededVault(page, { files });
  await pressButtons(page, 'Menu', 'Folders');
  await expect(getButton(page, 'Trips, 2 items').getByTestId('map.jpg')).toBeVisible();
  await expect(getButton(page, 'Lisbon, 1 item')).toBeHidden();
  await pressButtons(page, 'Expand Trips');
  await captureScreen(page, 'folders');
  await pressButtons(page, 'Lisbon, 1 item');
  await expectTiles(page, ['tram.jpg']);
  await captureScreen(page, 'gallery-folder');

  await pressButtons(
    page,
    'Menu',
    'Folders',
    'Expand Trips',
    'Options for Lisbon',
    'Delete',
    'Delete and move contents to parent',
    'Back',
  );
  await expectTiles(page, ['loose.jpg', 'map.jpg', 'tram.jpg']);
  await pressButtons(page, 'Trips');
  await expectTiles(page, ['map.jpg', 'tram.jpg']);
});
