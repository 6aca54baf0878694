import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, seedVault, unlockVault } from '../support/vault';
import { createPhoto, createTimeline, expectTiles, selectTiles } from './gallery-page';

test('an empty vault offers Import and Camera', async ({ page }) => {
  await openSeededVault(page);
  await expect(page.getByRole('heading', { name: 'Your vault is empty' })).toBeVisible();
  await expect(getButton(page, 'Import')).toBeEnabled();
  await expect(getButton(page, 'Camera')).toBeEnabled();
  await captureScreen(page, 'gallery-empty');
  await pressButtons(page, 'Add');
  await captureScreen(page, 'gallery-add-menu');
});

for (const timezoneId of ['Asia/Singapore', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('items are sorted by capture date and keep their calendar day', async ({ page }) => {
      const files = [
        await createPhoto('a.jpg', '2024-01-01T00:30:00'),
        await createPhoto('b.jpg', '2023-12-31T23:04:00'),
        await createPhoto('c.jpg', '2023-12-01T00:30:00'),
      ];
      await openSeededVault(page, { files });
      await expectTiles(page, ['a.jpg', 'b.jpg', 'c.jpg']);
      await expect(page.getByRole('heading', { level: 2 })).toHaveText([
        'January 2024',
        'December 2023',
      ]);
      await pressButtons(page, 'Search');
      await page.getByRole('searchbox').fill('2023-12-31');
      await expectTiles(page, ['b.jpg']);
    });
  });
}

test('acceptance 10: On this day lists only the photo from last year', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2021-03-14T12:00:00'));
  const files = [
    await createPhoto('last-year.jpg', '2020-03-14T09:00:00'),
    await createPhoto('today.jpg', '2021-03-14T09:00:00'),
  ];
  await openSeededVault(page, { files });
  await pressButtons(page, 'On this day, 1 item from 2020');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2020']);
  await expectTiles(page, ['last-year.jpg']);
  await captureScreen(page, 'on-this-day');

  await selectTiles(page, 'last-year.jpg');
  await pressButtons(page, 'Delete', 'Move to Recently deleted');
  await expect(page.getByText('Nothing from this date in past years.')).toBeVisible();
  await captureScreen(page, 'on-this-day-empty');
});

test('tiles without a picture show their name and duration', async ({ page }) => {
  const buffer = Buffer.from('not decodable');
  const files = [
    { name: 'Deed.docx', buffer },
    { name: 'Lullaby.m4a', buffer, metadata: { kind: 'audio', durationMs: 83_000 } },
  ];
  await openSeededVault(page, { files });
  await expect(getButton(page, 'Deed.docx')).toHaveText(/^Deed.*docx$/);
  await expect(getButton(page, 'Lullaby.m4a, 1:23')).toContainText('1:23');
  await captureScreen(page, 'gallery-type-tiles');
});

test('a damaged thumbnail is made again', async ({ page, device }) => {
  await seedVault(page, { files: await createTimeline(1) });
  const [{ thumbBlobId }] = (await readVaultIndex(page)).items;
  await device.deleteFile('driveA', `vault/blobs/${thumbBlobId}.bin`);
  await unlockVault(page);
  await expect(getButton(page, 'photo-0.jpg').locator('img')).toHaveAttribute('src', /^data:/);
});

test('a damaged index leads to Check vault, and is not called empty', async ({ page, device }) => {
  await seedVault(page, { files: await createTimeline(1) });
  await device.deleteFile('driveA', 'vault/index-0');
  await device.deleteFile('driveA', 'vault/index-1');
  await unlockVault(page);
  await expect(page.getByRole('heading', { name: 'This vault needs repair' })).toBeVisible();
  await expect(page.getByText('Your vault is empty')).toBeHidden();
  await expect(getButton(page, 'Add')).toBeDisabled();
  await captureScreen(page, 'gallery-damaged');
  await pressButtons(page, 'Check vault');
  await expect(page.getByRole('heading', { name: 'Check vault' })).toBeVisible();
});

test('view-only mode disables every action that writes, and says why', async ({ page, device }) => {
  const files = [await createPhoto('a.jpg', '2023-03-14T09:00:00', { folderPath: ['Trips'] })];
  await seedVault(page, { files });
  await device.updateDrive('driveA', { isReadOnly: true });
  await unlockVault(page);
  await expect(page.getByText('This drive is read-only, so the vault is view-only.')).toBeVisible();
  await expect(getButton(page, 'Add')).toBeDisabled();

  await selectTiles(page, 'a.jpg');
  for (const name of ['Add to album', 'Move', 'Delete'])
    await expect(getButton(page, name)).toBeDisabled();
  await expect(getButton(page, 'Export')).toBeEnabled();
  await captureScreen(page, 'gallery-view-only');

  await pressButtons(page, 'Clear selection', 'Menu', 'Folders');
  await expect(getButton(page, 'New folder')).toBeDisabled();
  await pressButtons(page, 'Options for Trips');
  for (const name of ['Rename', 'Move', 'Delete'])
    await expect(getButton(page, name)).toBeDisabled();
});
