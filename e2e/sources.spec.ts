import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { pressNotice } from './gallery/gallery-page';
import { openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton, pressButtons } from './support/controls';
import { createJpeg, pickFiles } from './support/files';
import { finishImport, readItemPaths, startImport } from './support/import';
import { expect, test } from './support/test';
import { openSeededVault, unlockVault } from './support/vault';

const PHOTO_NAMES = ['IMG_1.jpg', 'IMG_2.jpg', 'IMG_3.jpg', 'IMG_4.jpg', 'IMG_5.jpg'];

/** The first two photos are from 2019. Resolves to the directory's path. */
async function importAndRememberCamera(page: Page): Promise<string> {
  const directoryPath = test.info().outputPath('Camera');
  mkdirSync(directoryPath, { recursive: true });
  for (const [index, name] of PHOTO_NAMES.entries()) {
    const photo = await createJpeg(name, index < 2 ? { capturedAt: '2019-03-12T10:00:00' } : {});
    writeFileSync(path.join(directoryPath, name), photo.buffer);
  }
  await startImport(page, directoryPath);
  await expect(page.getByText('5 files imported')).toBeVisible();
  await expect(page.getByTestId('file-thumbnail').first().locator('img')).toBeVisible();
  await captureScreen(page, 'import-remember');
  await pressButtons(page, 'Remember');
  await expect(page.getByText('“Camera” is remembered.')).toBeVisible();
  await finishImport(page);
  return directoryPath;
}

test('a remembered folder announces its new photos, and recovers from a revoked grant', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await pressButtons(page, 'Menu', 'Sources');
  await expect(page.getByText('No sources yet')).toBeVisible();
  await captureScreen(page, 'sources-empty');
  await pressButtons(page, 'Back');
  const directoryPath = await importAndRememberCamera(page);
  await pressButtons(page, 'Menu', 'Sources');
  await expect(page.getByText('Nothing new')).toBeVisible();

  const { name, buffer } = await createJpeg('IMG_6.jpg');
  await device.addToDirectory('Camera', name, new Uint8Array(buffer));
  await openApp(page);
  await unlockVault(page);
  await expect(page.getByText('1 new in Camera')).toBeVisible();
  await captureScreen(page, 'sources-notice');
  await pressButtons(page, 'Menu', 'Sources');
  await expect(page.getByText('1 new file')).toBeVisible();
  await captureScreen(page, 'sources');
  await pressButtons(page, 'Back');
  await pressNotice(page, 'Import, 1 new in Camera');
  await expect(page.getByText('1 file imported', { exact: true })).toBeVisible();
  await finishImport(page);
  expect(await readItemPaths(page)).toHaveLength(6);

  await device.revokeDirectoryGrants();
  await pressButtons(page, 'Menu', 'Sources');
  await expect(page.getByText('No access.')).toBeVisible();
  await captureScreen(page, 'sources-no-access');
  await pressButtons(page, /^Camera, No access/);
  await pickFiles(getButton(page, 'Choose the folder again'), directoryPath);
  await pressButtons(page, 'Camera, Nothing new', 'Forget this folder', 'Forget');
  await expect(page.getByText('No sources yet')).toBeVisible();
});

test('Free up phone space deletes the chosen originals, and says how much it freed', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await pressButtons(page, 'Menu', 'Free up phone space');
  await expect(page.getByText('Nothing to free up')).toBeVisible();
  await captureScreen(page, 'free-space-empty');
  await pressButtons(page, 'Back');
  await importAndRememberCamera(page);

  await pressButtons(page, 'Menu', 'Free up phone space');
  await expect(page.getByText('5 originals on this phone are also in the vault.')).toBeVisible();
  await captureScreen(page, 'free-space');
  await pressButtons(page, 'Older than, Any age');
  await page.getByRole('radio', { name: '1 year' }).click();
  await expect(page.getByText('2 originals on this phone')).toBeVisible();
  await device.protectOriginal('IMG_2.jpg');
  await pressButtons(page, /^Free up \d/);
  await expect(page.getByRole('dialog')).toContainText('make a backup first');
  await captureScreen(page, 'free-space-confirmation');
  expect(await device.listOriginalNames()).toHaveLength(5);

  await pressButtons(page, 'Delete 2 originals');
  await expect(page.getByRole('heading', { name: /^[\d.]+ kB freed$/ })).toBeVisible();
  await expect(page.getByTestId('import-row')).toHaveText([/IMG_2.*not allowed/, /IMG_1.*deleted/]);
  await captureScreen(page, 'free-space-result');
  expect((await device.listOriginalNames()).sort()).toEqual(PHOTO_NAMES.slice(1));
  await pressButtons(page, 'Done');
  expect(await readItemPaths(page)).toHaveLength(5);
});
