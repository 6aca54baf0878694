import { openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { createJpeg, shareFiles } from './support/files';
import { finishImport, readItemPaths } from './support/import';
import { expect, test } from './support/test';
import {
  openSeededVault,
  seedVault,
  submitNewVault,
  unlockVault,
  waitForGallery,
} from './support/vault';

const NOTE = { name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('text') };

test('a share that starts the app leads through Unlock and a folder choice', async ({ page }) => {
  await seedVault(page, { editVault: (vault) => vault.ensureFolderPath(null, ['Papers', 'Tax']) });
  await shareFiles(page, [await createJpeg('scan.jpg'), NOTE], { isColdStart: true });
  await expect(page.getByText('2 files are waiting to be imported.')).toBeVisible();
  await unlockVault(page);
  await expect(page.getByRole('heading', { name: 'Import 2 files' })).toBeVisible();
  await captureScreen(page, 'share-receiver');
  await page.getByRole('button', { name: /^Tax/ }).click();
  await finishImport(page);
  await waitForGallery(page);
  expect(await readItemPaths(page)).toEqual(['Papers/Tax/note.txt', 'Papers/Tax/scan.jpg']);
});

test('shared files survive a missing drive, and go into a new folder', async ({ page, device }) => {
  await openSeededVault(page);
  await shareFiles(page, [NOTE]);
  await device.updateDrive('driveA', { isPlugged: false });
  await expect(page.getByText('Drive removed.')).toBeVisible();
  await shareFiles(page, [await createJpeg('scan.jpg')]);
  await device.updateDrive('driveA', { isPlugged: true });
  await unlockVault(page);
  await page.getByRole('button', { name: 'New folder' }).click();
  await page.getByLabel('Folder name').fill('Inbox');
  await page.keyboard.press('Enter');
  await finishImport(page);
  expect(await readItemPaths(page)).toEqual(['Inbox/note.txt', 'Inbox/scan.jpg']);
});

test('shared files wait until a vault has been created', async ({ page }) => {
  await openApp(page);
  await shareFiles(page, [NOTE]);
  await submitNewVault(page);
  await page.getByRole('button', { name: 'No folder' }).click();
  await finishImport(page);
  expect(await readItemPaths(page)).toEqual(['note.txt']);
});

test('a view-only vault keeps shared files waiting, and leaving the folder choice declines them', async ({
  page,
  device,
}) => {
  const lockButton = page.getByRole('button', { name: 'Lock vault' });
  await seedVault(page);
  await device.updateDrive('driveA', { isReadOnly: true });
  await shareFiles(page, [NOTE]);
  await unlockVault(page);
  await expect(page.getByText(/read-only.*The files wait/)).toBeVisible();
  await captureScreen(page, 'share-receiver-view-only');
  await page.getByRole('button', { name: 'Keep waiting' }).click();

  await device.updateDrive('driveA', { isReadOnly: false });
  await lockButton.click();
  await unlockVault(page);
  await expect(page.getByRole('heading', { name: 'Choose a folder' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await lockButton.click();
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeVisible();
  await expect(page.getByText('waiting to be imported')).toBeHidden();
});
