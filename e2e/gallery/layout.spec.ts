import type { Locator } from '@playwright/test';
import { captureScreen } from '../support/capture-screen';
import { getButton, getTile, getTiles, pressButtons } from '../support/controls';
import { openSampleVault } from '../support/sample-vault';
import { expect, test } from '../support/test';
import { openSeededVault, seedVault, unlockVault } from '../support/vault';
import { createPhoto, createTimeline, expectTiles, pressNotice, selectTiles } from './gallery-page';

const getBox = async (locator: Locator) => (await locator.boundingBox())!;

test('the photos start within 30% of the screen, with a notice and On this day', async ({
  page,
}) => {
  await openSampleVault(page);
  const firstTile = getTiles(page).first();
  await expect(getButton(page, /^On this day, /)).toBeVisible();
  await expect(firstTile.locator('img')).toBeVisible();
  const statusLine = await getBox(page.getByTestId('status-line'));
  const tileTop = (await getBox(firstTile)).y;
  expect(tileTop).toBeLessThanOrEqual(0.3 * 915);

  await selectTiles(page, 'Mirror lake.jpg', 'Beech wood.jpg');
  expect((await getBox(page.getByText('2 selected'))).y).toBeLessThan(statusLine.y);
  expect((await getBox(firstTile)).y).toBe(tileTop);
  await expect(getButton(page, 'Menu')).toBeHidden();
  await captureScreen(page, 'gallery-selected');

  await page.setViewportSize({ width: 360, height: 640 });
  await expect(getButton(page, 'More')).toBeInViewport({ ratio: 1 });
  const scroller = page.getByRole('slider', { name: 'Scroll by date' });
  expect((await getBox(scroller)).y).toBeGreaterThanOrEqual(statusLine.y + statusLine.height);
  await pressButtons(page, 'Clear selection', 'Menu');
  for (const name of ['Settings', 'Albums'])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });

  await pressButtons(page, 'Folders');
  await captureScreen(page, 'folders-covers');
  await pressButtons(page, 'Back', 'Menu', 'Albums');
  await captureScreen(page, 'albums');
  await pressButtons(page, /^By the water, /);
  await captureScreen(page, 'album');
  // The longest menu of a selection.
  await selectTiles(page, 'Mirror lake.jpg', 'Evening sail.jpg');
  await pressButtons(page, 'More');
  for (const name of ['Add to Papers', 'Add to album'])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
  await pressButtons(page, 'Favourite');
  await expect(getButton(page, 'Album options')).toBeVisible();

  for (const [width, height, expectedColumnCount] of [
    [915, 412, 8],
    [800, 1280, 7],
  ]) {
    await page.setViewportSize({ width, height });
    await expect
      .poll(async () => Math.round(width / (await getBox(firstTile)).width))
      .toBe(expectedColumnCount);
  }
});

test('the status line shows the most urgent notice, and lists the others', async ({
  page,
  device,
}) => {
  await seedVault(page, { files: await createTimeline(1) });
  await device.updateDrive('driveA', { isReadOnly: true });
  await unlockVault(page);
  await expect(page.getByTestId('status-line')).toContainText('This drive is read-only');
  await expect(getButton(page, 'All notices, +1')).toBeVisible();
  await expect(getButton(page, /^Back up now/)).toBeHidden();
  await captureScreen(page, 'gallery-notices');
  await pressButtons(page, 'All notices, +1');
  await captureScreen(page, 'notices');
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await expect(page.getByText('Notices', { exact: true })).toBeHidden();
  await pressNotice(page, 'Back up now, 1 item has no verified backup');
  await expect(page.getByRole('heading', { name: 'Backup', exact: true })).toBeVisible();
});

test('tiles are labelled by caption or by date and place, and Favourites is a chip', async ({
  page,
}) => {
  const lisbon = { latitude: 38.72, longitude: -9.14 };
  const files = [
    await createPhoto('IMG_2.jpg', '2020-12-27T09:00:00', { patch: lisbon }),
    await createPhoto('IMG_1.jpg', '2020-12-26T09:00:00', { patch: { caption: 'Tram 28' } }),
  ];
  await openSeededVault(page, { files });
  await expect(getTile(page, 'IMG_2.jpg')).toHaveAccessibleName('Photo, 27 December 2020, Lisbon');
  await expect(getTile(page, 'IMG_1.jpg')).toHaveAccessibleName('Tram 28');

  await selectTiles(page, 'IMG_1.jpg');
  await pressButtons(page, 'More', 'Favourite');
  await expect(getButton(page, 'Menu')).toBeVisible();
  await pressButtons(page, 'Favourites');
  await expectTiles(page, ['IMG_1.jpg, favourite']);
  await selectTiles(page, 'IMG_1.jpg');
  await pressButtons(page, 'More', 'Unfavourite');
  await expect(page.getByRole('heading', { name: 'No favourites' })).toBeVisible();
});

test('the On this day card appears at midnight, and its screen is always in the menu', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2021-03-13T23:00:00') });
  await openSeededVault(page, { files: [await createPhoto('a.jpg', '2020-03-14T09:00:00')] });
  await expectTiles(page, ['a.jpg']);
  await expect(getButton(page, /^On this day/)).toBeHidden();
  await pressButtons(page, 'Menu', 'On this day');
  await expect(page.getByText('Nothing from this date in past years.')).toBeVisible();

  await pressButtons(page, 'Back');
  await expectTiles(page, ['a.jpg']);
  await page.clock.setSystemTime(new Date('2021-03-13T23:59:00'));
  await page.clock.fastForward(60_000);
  await expect(getButton(page, 'On this day, 1 item from 2020')).toBeVisible();
});
