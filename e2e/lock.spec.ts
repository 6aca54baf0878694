import type { Page } from '@playwright/test';
import { getDriveRemovedMessage, grantDirectory, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getTile } from './support/controls';
import { createJpeg } from './support/files';
import { openSettings, setAutoLock } from './support/settings';
import { expect, test } from './support/test';
import {
  openSeededVault,
  readVaultIndex,
  unlockVault,
  VAULT_NAME,
  waitForGallery,
} from './support/vault';

const getLockedHeading = (page: Page) => page.getByRole('heading', { name: 'Vault locked' });

async function openFilePicker(page: Page) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import files' }).click();
  return chooser;
}

async function expectItemNames(page: Page, expectedNames: string[]) {
  await expect(async () => {
    expect((await readVaultIndex(page)).items.map(({ name }) => name)).toEqual(expectedNames);
  }).toPass({ timeout: 20_000 });
}

test('acceptance 05: switching to another app locks the vault', async ({ page, device }) => {
  await openSeededVault(page);
  await setAutoLock(page, 'Immediately');
  await device.updateDevice({ isInBackground: true });
  await device.updateDevice({ isInBackground: false });
  await expect(getLockedHeading(page)).toBeVisible();
  await expect(page.getByText(VAULT_NAME)).toHaveCount(0);
});

test('inactivity locks the vault, and a touch restarts the timeout', async ({ page }) => {
  await page.clock.install();
  await openSeededVault(page);
  await setAutoLock(page, '1 minute');
  await page.clock.fastForward(40_000);
  await page.getByRole('heading', { name: VAULT_NAME }).click();
  await page.clock.fastForward(40_000);
  await waitForGallery(page);
  await page.clock.fastForward(21_000);
  await expect(getLockedHeading(page)).toBeVisible();
});

test('a lock discards the open screens and sheets', async ({ page, device }) => {
  await openSeededVault(page);
  await openSettings(page);
  await page.getByRole('button', { name: /^Auto-lock/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await device.updateDevice({ isScreenOff: true });
  await device.updateDevice({ isScreenOff: false });
  await expect(page.getByText('Auto-lock')).toHaveCount(0);
  await unlockVault(page);
  await waitForGallery(page);
});

test('picked files import with the timeout at immediate', async ({ page }) => {
  await page.clock.install();
  await openSeededVault(page);
  await setAutoLock(page, 'Immediately');
  const chooser = await openFilePicker(page);
  await page.clock.fastForward(40_000);
  await chooser.setFiles(await createJpeg('picked.jpg'));
  await expectItemNames(page, ['picked.jpg']);
  await expect(getLockedHeading(page)).toBeHidden();
});

test('screen off locks behind the picker, whose files import after the unlock', async ({
  page,
  device,
}) => {
  await openSeededVault(page);
  const chooser = await openFilePicker(page);
  await device.updateDevice({ isScreenOff: true });
  await expect(getLockedHeading(page)).toBeVisible();
  await device.updateDevice({ isScreenOff: false });
  await chooser.setFiles(await createJpeg('picked.jpg'));
  await expectItemNames(page, []);
  await unlockVault(page);
  await expectItemNames(page, ['picked.jpg']);
});

test('removing the drive locks the vault until it is plugged back in', async ({ page, device }) => {
  const message = getDriveRemovedMessage(page);
  await openSeededVault(page);
  await device.updateDrive('driveA', { isPlugged: false });
  await expect(message).toBeVisible();
  await expect(page.getByText(VAULT_NAME)).toHaveCount(0);
  await captureScreen(page, 'unlock-drive-removed');

  await openApp(page);
  await expect(message).toBeVisible();
  await device.updateDrive('driveA', { isPlugged: true });
  await unlockVault(page);
  await waitForGallery(page);
});

test('revoked access leads to the Location picker, where it is granted again', async ({
  page,
  device,
}) => {
  const message = page.getByText('Keepstick no longer has access to USB drive A.');
  await openSeededVault(page);
  await page.getByRole('button', { name: 'Menu', exact: true }).click();
  await page.getByRole('button', { name: 'Settings' }).hover();
  await device.updateDrive('driveA', { isGranted: false });
  // Settings reads the drive's free space.
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(message).toBeVisible();
  await openApp(page);
  await expect(message).toBeVisible();

  await page.getByRole('button', { name: 'USB drive A, Tap to allow access' }).click();
  await grantDirectory(page);
  await page.getByRole('button', { name: 'Open vault' }).click();
  await unlockVault(page);
  await waitForGallery(page);
});

test('a marker that was imported, viewed and exported is nowhere after a restart', async ({
  page,
  device,
}) => {
  const marker = 'MARKER-7f3a91';
  const photo = await createJpeg(`${marker}.jpg`);
  await openSeededVault(page);
  const chooser = await openFilePicker(page);
  await chooser.setFiles({ ...photo, buffer: Buffer.concat([photo.buffer, Buffer.from(marker)]) });
  await expectItemNames(page, [photo.name]);
  expect(await device.findMarker(marker)).toEqual([]);

  await openApp(page);
  await unlockVault(page);
  await getTile(page, photo.name).click();
  await expect.poll(() => device.listMediaUris()).not.toEqual([]);
  expect(await device.findMarker(marker)).toEqual([]);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Send to another app' }).click();
  expect((await download).suggestedFilename()).toBe(photo.name);

  await openApp(page);
  await expect(getLockedHeading(page)).toBeVisible();
  expect(await device.findMarker(marker)).toEqual([]);
  await device.writeFile('staging', 'control', new TextEncoder().encode(marker));
  expect(await device.findMarker(marker), 'the search finds a planted marker').toHaveLength(1);
});
