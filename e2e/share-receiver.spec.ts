import { getDriveRemovedMessage, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton } from './support/controls';
import { createJpeg, shareFiles } from './support/files';
import {
  createGeotaggedJpeg,
  finishImport,
  isStoredUnchanged,
  readItemPaths,
} from './support/import';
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
  await expect(page.getByTestId('file-thumbnail').first().locator('img')).toBeVisible();
  await captureScreen(page, 'share-receiver');
  await getButton(page, 'Expand Papers').click();
  await page.getByRole('button', { name: /^Tax/ }).click();
  await finishImport(page);
  await waitForGallery(page);
  expect(await readItemPaths(page)).toEqual(['Papers/Tax/note.txt', 'Papers/Tax/scan.jpg']);
});

test('shared files survive a missing drive, and go into a new folder', async ({ page, device }) => {
  await openSeededVault(page);
  await shareFiles(page, [NOTE]);
  await device.updateDrive('driveA', { isPlugged: false });
  await expect(getDriveRemovedMessage(page)).toBeVisible();
  await shareFiles(page, [await createJpeg('scan.jpg')]);
  await device.updateDrive('driveA', { isPlugged: true });
  await unlockVault(page);
  await page.getByRole('button', { name: 'New folder' }).click();
  await page.getByLabel('Folder name').fill('Inbox');
  await page.keyboard.press('Enter');
  await finishImport(page);
  expect(await readItemPaths(page)).toEqual(['Inbox/note.txt', 'Inbox/scan.jpg']);
});

test('a shared duplicate asks, and Skip adds nothing', async ({ page }) => {
  await openSeededVault(page, { files: [NOTE] });
  await shareFiles(page, [{ ...NOTE, name: 'copy.txt' }]);
  await page.getByRole('button', { name: 'No folder' }).click();
  await expect(page.getByRole('heading', { name: 'Import 1 duplicate?' })).toBeVisible();
  await getButton(page, 'Skip').click();
  await finishImport(page);
  expect(await readItemPaths(page)).toEqual(['note.txt']);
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

test('each shared photo offers location access, in the end through Settings', async ({
  page,
  device,
}) => {
  const photo = await createGeotaggedJpeg('Lisbon.jpg');
  async function sharePhoto(...buttonNames: string[]) {
    await shareFiles(page, [photo]);
    await page.getByRole('button', { name: 'No folder' }).click();
    for (const name of buttonNames) await getButton(page, name).click();
  }
  await openSeededVault(page);
  await device.setPermissionDenied('mediaLocation', true);
  await sharePhoto('Continue', 'Cancel');
  await finishImport(page);
  await sharePhoto('Continue', 'Cancel', 'Not now', 'Import anyway');
  await expect(page.getByText('1 file imported')).toBeVisible();
  await finishImport(page);

  await sharePhoto();
  await expect(page.getByRole('dialog', { name: 'Allow access in Settings?' })).toBeVisible();
  await captureScreen(page, 'import-location-settings');
  await getButton(page, 'Open Settings').click();
  await expect(getButton(page, 'Allow all')).toBeVisible();
  for (const isScreenOff of [true, false]) await device.updateDevice({ isScreenOff });
  await getButton(page, 'Allow all').click();
  await unlockVault(page);
  await expect(page.getByText('2 locations added')).toBeVisible();
  expect(await readItemPaths(page)).toEqual(['Lisbon.jpg', 'Lisbon.jpg']);
  expect(await isStoredUnchanged(page, photo)).toBe(true);
});
