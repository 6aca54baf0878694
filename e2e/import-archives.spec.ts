import { truncateSync } from 'node:fs';
import { describeVault } from '../test/support/create-archive-fixture';
import {
  createTakeoutParts,
  EXPECTED_TAKEOUT_ITEMS,
  TAKEOUT_SUMMARY,
  writeTakeoutParts,
} from '../test/support/create-takeout';
import { captureScreen } from './support/capture-screen';
import { getButton } from './support/controls';
import { finishImport, readItemPaths, startImport, startUnpacking } from './support/import';
import { expect, test } from './support/test';
import { openSeededVault, readVault, submitPassword } from './support/vault';

const writeTakeout = async () =>
  writeTakeoutParts(test.info().outputPath('Download'), await createTakeoutParts());

test('a Takeout is previewed and unpacked, and its parts are then deleted', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await startUnpacking(page, await writeTakeout());
  for (const fact of ['Photos8', 'Videos1', 'Albums1', 'Skipped files0', 'Space needed'])
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  await captureScreen(page, 'archive-preview');
  await getButton(page, 'Import').click();
  await expect(page.getByText(TAKEOUT_SUMMARY)).toBeVisible();
  await expect(getButton(page, 'Delete ZIP files')).toBeVisible();
  await captureScreen(page, 'archive-imported');

  await getButton(page, 'Delete ZIP files').click();
  await getButton(page, 'Delete 2 ZIP files').click();
  await expect(page.getByText('2 ZIP files deleted')).toBeVisible();
  expect(await device.listOriginalNames()).toEqual([]);
  await finishImport(page);
  await expect(page.getByTestId('grid-tile')).toHaveCount(EXPECTED_TAKEOUT_ITEMS.length);
  await expect(async () => {
    const { items } = await readVault(page, describeVault);
    expect(items.filter(({ isListed }) => isListed)).toMatchObject(EXPECTED_TAKEOUT_ITEMS);
  }).toPass();
});

test('a single part is asked about again after a lock, and reports its unmatched sidecars', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await startUnpacking(page, (await writeTakeout()).slice(1));
  await expect(page.getByRole('heading', { name: 'Ready to import' })).toBeVisible();
  await device.updateDevice({ isInBackground: true });
  await device.updateDevice({ isInBackground: false });
  await submitPassword(page);
  await page.getByRole('button', { name: /^Unpack/ }).click();
  await expect(page.getByText('2 info files match no photo or video')).toBeVisible();
  await captureScreen(page, 'archive-preview-unmatched');
  await getButton(page, 'Import').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await page.getByText('Not imported 2').click();
  await expect(page.getByTestId('import-row')).toHaveText([/No photo or/, /No photo or/]);
  await captureScreen(page, 'archive-unmatched');
});

test('a truncated archive is refused with its cause, and can be kept zipped', async ({ page }) => {
  const zipPaths = await writeTakeout();
  truncateSync(zipPaths[1]!, 2000);
  await openSeededVault(page);
  await startUnpacking(page, zipPaths);
  await expect(page.getByText(/takeout-002.*zip.*The ZIP file is incomplete/)).toBeVisible();
  await captureScreen(page, 'archive-refused');
  await getButton(page, 'OK').click();

  await startImport(page, zipPaths);
  await expect(page.getByRole('heading', { name: 'Unpack 2 ZIP files?' })).toBeVisible();
  await captureScreen(page, 'archive-question');
  await page.getByRole('button', { name: /^Keep zipped/ }).click();
  await finishImport(page);
  await expect.poll(() => readItemPaths(page)).toEqual(['takeout-001.zip', 'takeout-002.zip']);
});
