import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTestBytes } from '../test/support/create-test-vault';
import { getDriveRemovedMessage, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton } from './support/controls';
import { createJpeg } from './support/files';
import {
  createGeotaggedJpeg,
  finishImport,
  isStoredUnchanged,
  readItemPaths,
  startImport,
} from './support/import';
import { expect, test } from './support/test';
import { openSeededVault, readVault, unlockVault } from './support/vault';

/** Each is about `sizeBytes` long. */
function createPhotos(photoCount: number, sizeBytes = 0) {
  return Promise.all(
    Array.from({ length: photoCount }, async (_, index) => {
      const photo = await createJpeg(`IMG_${1000 + index}.jpg`);
      return { ...photo, buffer: Buffer.concat([photo.buffer, createTestBytes(sizeBytes)]) };
    }),
  );
}

function writeDirectory(filePaths: readonly string[]): string {
  for (const filePath of filePaths) {
    const outputPath = test.info().outputPath(filePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, `content of ${filePath}`);
  }
  return test.info().outputPath(filePaths[0]!.split('/')[0]!);
}

test('acceptance 02: three photos are imported, and their originals remain', async ({
  page,
  device,
}) => {
  const photos = await createPhotos(3);
  await openSeededVault(page);
  await startImport(page, photos);
  await expect(page.getByRole('heading', { name: 'Delete originals from phone?' })).toBeVisible();
  await expect(page.getByTestId('import-row')).toContainText(
    photos.map(({ name }) => `${name}Imported`),
  );
  await captureScreen(page, 'import-finished');
  await getButton(page, 'No, keep them').click();
  await expect(page.getByTestId('grid-tile').locator('img')).toHaveCount(3);
  expect(await device.listOriginalNames()).toEqual(photos.map(({ name }) => name));
});

test('originals are deleted only where allowed, and the result says which remain', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await startImport(page, await createPhotos(3));
  await expect(getButton(page, 'Delete originals')).toBeVisible();
  await device.protectOriginal('IMG_1001.jpg');
  await getButton(page, 'Delete originals').click();

  const sheet = page.getByRole('dialog', { name: 'Delete 2 originals?' });
  await expect(sheet).toContainText('the drive itself could not be re-read');
  await captureScreen(page, 'import-delete-confirmation');
  expect(await device.listOriginalNames()).toHaveLength(3);
  await sheet.getByRole('button', { name: 'Delete 2 originals' }).click();
  await expect(page.getByText('2 originals deleted, 1 still on the phone')).toBeVisible();
  await captureScreen(page, 'import-originals-deleted');
  await getButton(page, 'Still on phone 1').click();
  await expect(page.getByTestId('import-row')).toContainText(
    'IMG_1001.jpgImported. Original kept: Keepstick is not allowed to delete it.',
  );
  expect(await device.listOriginalNames()).toEqual(['IMG_1001.jpg']);
});

test('originals in a cloud are named, and their deletion is not offered', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await device.updateDevice({ isSourceInCloud: true });
  await startImport(page, await createPhotos(2));
  await expect(page.getByText('2 originals stay in place.')).toBeVisible();
  await expect(page.getByTestId('import-row').first()).toContainText('Imported. Original kept');
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'import-from-cloud');
});

test('originals stay until location access has been explained, granted and applied', async ({
  page,
  device,
}) => {
  const photo = await createGeotaggedJpeg('Lisbon.jpg');
  await openSeededVault(page);
  await device.setPermissionDenied('mediaLocation', true);
  await startImport(page, [photo, await createJpeg('scan.jpg')]);
  await expect(page.getByRole('dialog', { name: 'Keep photo locations?' })).toBeVisible();
  await captureScreen(page, 'import-location-explanation');
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'import-without-locations');
  expect(await isStoredUnchanged(page, photo)).toBe(false);

  await getButton(page, 'Add locations').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow').click();
  await expect(page.getByText('2 files imported, 1 location added')).toBeVisible();
  await getButton(page, 'Delete originals').click();
  await getButton(page, 'Delete 2 originals').click();
  await expect(page.getByText('2 originals deleted')).toBeVisible();
  await captureScreen(page, 'import-locations-added');
  expect(await readItemPaths(page)).toEqual(['Lisbon.jpg', 'scan.jpg']);
  expect(await isStoredUnchanged(page, photo)).toBe(true);
});

test('a folder asks for location access and survives a lock; papers do not ask', async ({
  page,
  device,
}) => {
  const directoryPath = writeDirectory(['Papers/a.txt']);
  await openSeededVault(page);
  await device.setPermissionDenied('mediaLocation', true);
  await startImport(page, [path.join(directoryPath, 'a.txt')]);
  await finishImport(page);

  await startImport(page, directoryPath);
  await expect(page.getByRole('dialog', { name: 'Keep photo locations?' })).toBeVisible();
  for (const isScreenOff of [true, false]) await device.updateDevice({ isScreenOff });
  await unlockVault(page);
  await expect(page.getByText('1 duplicate was skipped.')).toBeVisible();
  await getButton(page, 'Import anyway').click();
  await expect(page.getByText('1 file imported')).toBeVisible();
  await finishImport(page);
  expect(await readItemPaths(page)).toEqual(['Papers/a.txt', 'a.txt']);
});

test('a copy that fails its read-back keeps every original, and Try again repairs it', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  await startImport(page, await createPhotos(3));
  await expect(page.getByText('3 files imported')).toBeVisible();
  const blobId = await readVault(page, (vault) => vault.getIndex().items[0]!.blobId);
  await device.deleteFile('driveA', `vault/blobs/${blobId}.bin`);
  await getButton(page, 'Delete originals').click();
  await expect(page.getByText('could not be read back')).toBeVisible();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'import-read-back-failed');
  expect(await device.listOriginalNames()).toHaveLength(3);

  await getButton(page, 'Try again').click();
  await expect(page.getByText('2 files imported, 1 repaired')).toBeVisible();
  await captureScreen(page, 'import-repaired');
  expect(await readItemPaths(page)).toHaveLength(3);
});

test('acceptance 06: a drive pulled during an import holds only complete items', async ({
  page,
  device,
}) => {
  const photos = await createPhotos(10, 1_500_000);
  await openSeededVault(page);
  await device.updateDrive('driveA', { bytesUntilUnplug: 9_000_000 });
  await startImport(page, photos);
  await expect(getDriveRemovedMessage(page)).toBeVisible();

  // A restart ends the access to picked files, so the Gallery shows what the pulled drive held.
  await openApp(page, () => device.updateDrive('driveA', { isPlugged: true }));
  await unlockVault(page);
  await expect(async () => {
    const items = await readVault(page, async (vault) => {
      for (const item of vault.getIndex().items) {
        expect(
          photos.find(({ name }) => name === item.name)!.buffer.equals(await vault.readItem(item)),
        ).toBe(true);
      }
      return vault.getIndex().items;
    });
    expect([1, 2, 3, 4, 5]).toContain(items.length);
    expect(await page.getByTestId('grid-tile').locator('img').count()).toBe(items.length);
  }).toPass({ timeout: 20_000 });
  expect((await device.listFiles('driveA')).filter((file) => file.path.endsWith('.tmp'))).toEqual(
    [],
  );
  await expect(page.getByRole('alert')).toContainText(/\d files? imported, \d failed/);
  await captureScreen(page, 'import-card-failed');
});

test('an import resumes after a replug, without duplicates', async ({ page, device }) => {
  const photos = await createPhotos(10, 300_000);
  await openSeededVault(page);
  await device.updateDrive('driveA', { bytesUntilUnplug: 2_000_000 });
  await startImport(page, photos);
  await expect(getDriveRemovedMessage(page)).toBeVisible();
  await device.updateDrive('driveA', { isPlugged: true });
  await unlockVault(page);
  await expect(page.getByText('10 files imported')).toBeVisible();
  await captureScreen(page, 'import-card-question');
  expect(await readItemPaths(page)).toEqual(photos.map(({ name }) => name));
});

test('an import can be left, cancelled and continued, and resumes after a lock', async ({
  page,
  device,
}) => {
  const photos = await createPhotos(60);
  await openSeededVault(page);
  await device.updateDrive('driveA', { latencyMs: 2000 });
  await startImport(page, photos);
  await expect(page.getByText('Saving').first()).toBeVisible();
  expect(await page.getByTestId('import-row').count()).toBeLessThan(photos.length);
  await captureScreen(page, 'import-running');

  await getButton(page, 'Back').click();
  await getButton(page, 'Show details').click();
  await getButton(page, 'Cancel').click();
  await device.updateDrive('driveA', { latencyMs: 500 });
  await expect(page.getByText('Import cancelled.')).toBeVisible();
  await captureScreen(page, 'import-cancelled');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'import-card-cancelled');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Lock vault').click();
  await device.updateDrive('driveA', { latencyMs: 0 });
  await unlockVault(page);
  await getButton(page, 'Details').click({ timeout: 60_000 });
  await finishImport(page);
  expect(await readItemPaths(page)).toEqual(photos.map(({ name }) => name));
});

test('a directory becomes folders, and importing it again adds only new files', async ({
  page,
}) => {
  await openSeededVault(page);
  await startImport(page, writeDirectory(['Papers/a.txt', 'Papers/Tax/b.txt', 'Papers/.DS_Store']));
  await finishImport(page);
  await startImport(page, writeDirectory(['Papers/Tax/c.txt']));
  await expect(page.getByText('1 file imported, 2 already in the vault')).toBeVisible();
  await captureScreen(page, 'import-directory');
  expect(await readItemPaths(page)).toEqual([
    'Papers/Tax/b.txt',
    'Papers/Tax/c.txt',
    'Papers/a.txt',
  ]);
});

test('a directory import resumes after the process is killed', async ({ page, device }) => {
  const filePaths = Array.from({ length: 40 }, (_, index) => `Lisbon/${100 + index}.txt`);
  await openSeededVault(page);
  await device.updateDrive('driveA', { latencyMs: 1000 });
  await startImport(page, writeDirectory(filePaths));
  await expect(page.getByText('Saving').first()).toBeVisible();
  await openApp(page, () => device.updateDrive('driveA', { latencyMs: 0 }));
  await unlockVault(page);
  await expect(page.getByText('40 files imported')).toBeVisible();
  expect(await readItemPaths(page)).toEqual(filePaths);
});

test('a full drive stops the import before it writes, and offers to empty Recently deleted', async ({
  page,
  device,
}) => {
  const patch = { deletedAt: `${new Date().toISOString().slice(0, 19)}Z` };
  await openSeededVault(page, {
    files: [{ name: 'old.bin', buffer: Buffer.alloc(2_000_000), patch }],
  });
  await device.updateDrive('driveA', { freeBytes: 500_000 });
  const driveFiles = await device.listFiles('driveA');
  await startImport(page, await createPhotos(2, 400_000));
  await expect(page.getByRole('alert')).toContainText('Drive full');
  expect(await device.listFiles('driveA')).toEqual(driveFiles);
  await captureScreen(page, 'import-drive-full');

  await getButton(page, 'Empty Recently deleted (2 MB)').click();
  await getButton(page, 'Delete 1 item').click();
  await expect(page.getByText('2 files imported')).toBeVisible();
  expect(await readItemPaths(page)).toEqual(['IMG_1000.jpg', 'IMG_1001.jpg']);
});

test('a forwarded photo is filed under the date in its name', async ({ page }) => {
  await openSeededVault(page);
  await startImport(page, [await createJpeg('IMG-20190312-WA0001.jpg')]);
  await finishImport(page);
  await expect(page.getByText('March 2019').first()).toBeVisible();
});
