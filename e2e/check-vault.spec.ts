import type { Page } from '@playwright/test';
import { openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton } from './support/controls';
import { createJpeg } from './support/files';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';
import { readVaultIndex, seedVault, unlockVault } from './support/vault';

const NAMES = ['Beach.jpg', 'Garden.jpg', 'Passport.jpg'];

async function seedPhotos(page: Page) {
  const photos = await Promise.all(NAMES.map((name) => createJpeg(name)));
  await seedVault(page, { files: photos.map((photo) => ({ ...photo, folderPath: ['Summer'] })) });
}

test('the full check names a damaged item, and offers to delete an unreadable file', async ({
  page,
  device,
}) => {
  await seedPhotos(page);
  const { blobId } = (await readVaultIndex(page)).items.find(({ name }) => name === 'Garden.jpg');
  const blobPath = `vault/blobs/${blobId}.bin`;
  const orphanPath = 'vault/blobs/00000000-0000-4000-8000-000000000000.bin';
  await unlockVault(page);
  await openSettings(page);
  await page.getByRole('button', { name: /^Check vault/ }).click();
  await captureScreen(page, 'check-vault');
  await page.getByRole('button', { name: /^Quick check/ }).click();
  await expect(page.getByText('No problems found')).toBeVisible();
  await captureScreen(page, 'check-vault-passed');

  const damagedBytes = (await device.readFile('driveA', blobPath)).map((byte, index) =>
    index === 99 ? byte ^ 1 : byte,
  );
  for (const path of [blobPath, orphanPath]) await device.writeFile('driveA', path, damagedBytes);
  await page.getByRole('button', { name: /^Full check/ }).click();
  await expect(page.getByText('1 damaged item')).toBeVisible();
  await expect(page.getByText('Garden.jpg').first()).toBeVisible();
  await captureScreen(page, 'check-vault-damaged');

  await page.getByRole('button', { name: 'Delete unreadable files' }).click();
  await page.getByRole('button', { name: 'Delete 1 file' }).click();
  await expect(page.getByText(/belong to no item/)).toBeHidden();
  await expect(page.getByText('Full check of 3 items')).toBeVisible();
  await expect(device.readFile('driveA', orphanPath)).rejects.toThrow();
  expect(await device.readFile('driveA', blobPath)).toEqual(damagedBytes);
});

test('a full check that a restart interrupts announces its damage, which stays listed', async ({
  page,
  device,
}) => {
  await seedPhotos(page);
  const { blobId } = (await readVaultIndex(page)).items.find(({ name }) => name === 'Garden.jpg');
  const bytes = await device.readFile('driveA', `vault/blobs/${blobId}.bin`);
  bytes[99] ^= 1;
  await device.writeFile('driveA', `vault/blobs/${blobId}.bin`, bytes);
  await unlockVault(page);
  await openSettings(page);
  await getButton(page, /^Check vault/).click();
  await device.updateDrive('driveA', { latencyMs: 2000 });
  await getButton(page, /^Full check/).click();
  await expect(page.getByRole('group', { name: 'Checking vault' })).toBeVisible();

  await openApp(page, () => device.updateDrive('driveA', { latencyMs: 0 }));
  await unlockVault(page);
  await expect(page.getByText('1 damaged item')).toBeVisible();
  await captureScreen(page, 'check-vault-card');
  await getButton(page, 'Details').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('1 damaged item')).toBeHidden();

  await openSettings(page);
  await getButton(page, /^Check vault/).click();
  await expect(page.getByText('Found by an earlier check, and not repaired yet')).toBeVisible();
  await captureScreen(page, 'check-vault-earlier-damage');
  await getButton(page, /^Quick check/).click();
  await expect(page.getByText('Quick check of 3 items')).toBeVisible();
  await expect(page.getByText('Garden.jpg').first()).toBeVisible();
});

test('Repair restores every item after both index slots are deleted', async ({ page, device }) => {
  await seedPhotos(page);
  for (const path of ['vault/index-0', 'vault/index-1']) await device.deleteFile('driveA', path);
  await unlockVault(page);
  await expect(page.getByText('Your vault is empty')).toBeHidden();
  await page.getByRole('button', { name: /^Check vault|^Repair/ }).click();
  await expect(page.getByText(/Your files are still on the drive. Repair/)).toBeVisible();
  await captureScreen(page, 'check-vault-index-lost');
  await getButton(page, 'Restore everything readable').click();
  await expect(page.getByRole('heading', { name: 'Restore to' })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Repair', exact: true }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /backup/ })).toHaveText([
    /Repair from a backup/,
    /Rebuild without a backup/,
  ]);
  await captureScreen(page, 'check-vault-rebuild');
  await getButton(page, 'Rebuild without a backup').click();
  await expect(page.getByText(/^Rebuilt the list with 3 items/)).toBeVisible();
  await captureScreen(page, 'check-vault-repaired');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('grid-tile').locator('img')).toHaveCount(3);
});

test('Repair takes a lost file from LOST.DIR, and leaves it there', async ({ page, device }) => {
  await seedPhotos(page);
  const [foundPath, lostPath] = (await readVaultIndex(page)).items.map(
    ({ blobId }) => `vault/blobs/${blobId}.bin`,
  );
  const bytes = await device.readFile('driveA', foundPath);
  const clusters = new Uint8Array(Math.ceil(bytes.length / 4096) * 4096);
  clusters.set(bytes);
  await device.writeFile('driveA', 'LOST.DIR/1234', clusters);
  for (const path of [foundPath, lostPath])
    await device.writeFile('driveA', path, new Uint8Array());
  await unlockVault(page);
  await openSettings(page);
  await page.getByRole('button', { name: /^Check vault/ }).click();
  await page.getByRole('button', { name: /^Quick check/ }).click();
  await expect(page.getByText('2 damaged items')).toBeVisible();

  await page.getByRole('button', { name: 'Repair', exact: true }).click();

  await expect(page.getByText('Items found and repaired: 1.')).toBeVisible();
  await expect(page.getByText('1 damaged item')).toBeVisible();
  await captureScreen(page, 'check-vault-lost-file');
  expect(await device.readFile('driveA', 'LOST.DIR/1234')).toEqual(clusters);
});
