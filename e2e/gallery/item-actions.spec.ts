import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, unlockVault } from '../support/vault';
import { createTimeline, expectTiles, selectTiles } from './gallery-page';

const NAMES = ['photo-0.jpg', 'photo-1.jpg', 'photo-2.jpg'];

test.beforeEach(async ({ page }) => {
  await openSeededVault(page, {
    files: await createTimeline(3),
    editVault: (vault) => vault.ensureFolderPath(null, ['Trips', 'Lisbon']),
  });
});

test('items move to a folder, with Undo, or to a new folder', async ({ page }) => {
  await selectTiles(page, NAMES[0], NAMES[2]);
  await pressButtons(page, 'Move');
  await captureScreen(page, 'folder-picker');
  await pressButtons(page, 'Expand Trips', 'Lisbon, 0 items', 'Trips');
  await expectTiles(page, [NAMES[0], NAMES[2]]);
  await pressButtons(page, 'Undo');
  await expect(page.getByText('This folder is empty')).toBeVisible();

  await pressButtons(page, 'All');
  await selectTiles(page, NAMES[1]);
  await pressButtons(page, 'Move', 'New folder');
  await page.getByLabel('Folder name').fill('Tax');
  await pressButtons(page, 'Create', 'Tax');
  await expectTiles(page, [NAMES[1]]);
});

test('an item is renamed, added to Papers and made a favourite', async ({ page }) => {
  await selectTiles(page, NAMES[0]);
  await pressButtons(page, 'More');
  await captureScreen(page, 'selection-more');
  await pressButtons(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Booking.com');
  await pressButtons(page, 'Save');
  await expect(getButton(page, 'Add')).toBeVisible();
  await selectTiles(page, 'Booking.com.jpg');
  await pressButtons(page, 'More', 'Add to Papers');
  await expect(getButton(page, 'Booking.com.jpg')).toHaveText('Booking.com');
  await selectTiles(page, 'Booking.com.jpg', NAMES[1]);
  await pressButtons(page, 'More', 'Favourite');

  await expectTiles(page, ['Booking.com.jpg, favourite', 'photo-1.jpg, favourite', NAMES[2]]);
  expect((await readVaultIndex(page)).items[0]).toMatchObject({
    name: 'Booking.com.jpg',
    isDocument: true,
    isFavorite: true,
  });
});

test('the capture date is corrected for a selection and for one item', async ({ page }) => {
  await selectTiles(page, NAMES[0], NAMES[1]);
  await pressButtons(
    page,
    'More',
    'Change date',
    /choose year$/,
    'Previous years',
    '1998',
    'June',
    '9 June 1998',
    'Save',
  );
  await expect(page.getByRole('heading', { name: 'June 1998' })).toBeVisible();

  await selectTiles(page, NAMES[2]);
  await pressButtons(page, 'More', 'Change date', 'Next month', '2 January 2024');
  await page.getByLabel('Time').fill('25:00');
  await pressButtons(page, 'Save');
  await expect(page.getByText('Enter a time from 00:00 to 23:59.')).toBeVisible();
  await captureScreen(page, 'change-date');
  await page.getByLabel('Time').fill('9.30');
  await pressButtons(page, 'Save');

  await expect(page.getByRole('heading', { name: 'January 2024' })).toBeVisible();
  expect((await readVaultIndex(page)).items.map((item) => item.capturedAt)).toEqual([
    '2024-01-02T09:30:00',
    '1998-06-09T12:00:00',
    '1998-06-09T12:00:00',
  ]);
});

test('two selected photos open in Compare', async ({ page }) => {
  await selectTiles(page, NAMES[0], NAMES[1]);
  await pressButtons(page, 'More', 'Compare');
  await expect(getButton(page, 'Keep both')).toBeVisible();
});

test('deleted items can be undone, restored, or removed from the drive', async ({
  page,
  device,
}) => {
  const { blobId } = (await readVaultIndex(page)).items[1];
  await selectTiles(page, NAMES[0]);
  await pressButtons(page, 'Delete');
  await captureScreen(page, 'delete-sheet');
  await pressButtons(page, 'Move to Recently deleted');
  await expectTiles(page, NAMES.slice(1));
  await pressButtons(page, 'Undo');
  await expectTiles(page, NAMES);

  await selectTiles(page, NAMES[0], NAMES[1]);
  await pressButtons(page, 'Delete', 'Move to Recently deleted', 'Menu', 'Recently deleted');
  await expect(page.getByRole('heading', { name: '30 days left' })).toBeVisible();
  await selectTiles(page, NAMES[0]);
  await captureScreen(page, 'recently-deleted');
  await pressButtons(page, 'Restore');
  await expectTiles(page, [NAMES[1]]);

  await selectTiles(page, NAMES[1]);
  await pressButtons(page, 'Empty', 'Delete 1 item');
  await expect(page.getByText('1 selected')).toBeHidden();
  await expect(page.getByText('1 item deleted permanently')).toBeVisible();
  await captureScreen(page, 'recently-deleted-empty');
  expect((await device.listFiles('driveA')).filter(({ path }) => path.includes(blobId))).toEqual(
    [],
  );
  await pressButtons(page, 'Back');
  await expectTiles(page, [NAMES[0], NAMES[2]]);
});

test('the delete sheet also deletes permanently', async ({ page }) => {
  await selectTiles(page, NAMES[0]);
  await pressButtons(page, 'Delete', 'Delete permanently', 'Delete 1 item');
  await expect(page.getByText('1 item deleted permanently')).toBeVisible();
  expect((await readVaultIndex(page)).items.map(({ name }) => name)).toEqual(NAMES.slice(1));
});

test('a deleted item outlasts a clock that jumps, and expires over later unlocks', async ({
  page,
}) => {
  async function readLastReadingDay() {
    const reading = (await readVaultIndex(page)).properties.clockReadings?.at(-1);
    return Math.round((Date.parse(reading) - Date.now()) / 86_400_000);
  }
  async function unlockAfterDays(dayCount) {
    await pressButtons(page, 'Lock vault');
    await page.clock.setSystemTime(Date.now() + dayCount * 86_400_000);
    await unlockVault(page);
    await pressButtons(page, 'Menu', 'Recently deleted');
  }
  await selectTiles(page, NAMES[0]);
  await pressButtons(page, 'Delete', 'Move to Recently deleted');
  await expectTiles(page, NAMES.slice(1));

  for (const [dayCount, daysLeft] of [
    [365, 30],
    [16, 30],
    [32, 15],
  ]) {
    await unlockAfterDays(dayCount);
    await expectTiles(page, [NAMES[0]]);
    await expect(page.getByRole('heading', { name: `${daysLeft} days left` })).toBeVisible();
    await expect.poll(readLastReadingDay).toBe(dayCount);
    await pressButtons(page, 'Back');
  }
  await unlockAfterDays(48);
  await expect(page.getByText('No deleted items')).toBeVisible();
});
