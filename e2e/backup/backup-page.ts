import type { Page } from '@playwright/test';
import { grantDirectory, openApp } from '../support/app';
import { getButton } from '../support/controls';
import type { Device } from '../support/device';
import { createJpeg, type TestFile } from '../support/files';
import { openSettings } from '../support/settings';
import { expect } from '../support/test';
import { openSeededVault, PASSWORD, readVaultIndex } from '../support/vault';

export const NAMES = ['Beach.jpg', 'Garden.jpg', 'Passport.jpg', 'Picnic.jpg', 'Wedding.jpg'];

export const VIEW_ONLY_MESSAGE = 'This is a backup, so it is view-only.';
export const RESTORE_NOTICE = /^Restore, /;

export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function openVault(page: Page, device: Device) {
  await openSeededVault(page, { files: await Promise.all(NAMES.map((name) => createJpeg(name))) });
  await device.updateDrive('driveB', { isPlugged: true });
}

export async function openBackupScreen(page: Page) {
  await getButton(page, 'Menu').click();
  await getButton(page, 'Backup').click();
}

export async function submitPrompt(page: Page, label: string, password = PASSWORD) {
  await page.getByRole('dialog').getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, label).click();
}

export async function startBackup(page: Page, target: 'A file' | 'USB drive B') {
  await getButton(page, target).click();
  await grantDirectory(page, { volume: 'USB drive B' });
  await submitPrompt(page, 'Start backup');
}

export async function openAndBackUp(page: Page, device: Device, target: 'A file' | 'USB drive B') {
  await openVault(page, device);
  await openBackupScreen(page);
  await startBackup(page, target);
  await expect(getText(page, 'Verification passed')).toBeVisible();
}

export async function readBackupFile(device: Device): Promise<TestFile> {
  const [{ path }] = await device.listFiles('driveB');
  return {
    name: path,
    mimeType: 'application/x-tar',
    buffer: Buffer.from(await device.readFile('driveB', path)),
  };
}

export function splitBackupFile(file: TestFile): TestFile[] {
  const partBytes = Math.ceil(file.buffer.length * 0.6);
  return [0, 1].map((index) => ({
    ...file,
    name: `${file.name}.00${index + 1}`,
    buffer: file.buffer.subarray(index * partBytes, (index + 1) * partBytes),
  }));
}

export async function openSettingsRow(page: Page, name: string) {
  await getButton(page, 'Back').click();
  await openSettings(page);
  await getButton(page, name).click();
}

export async function reinstallApp(page: Page, device: Device) {
  await page.evaluate(() => localStorage.clear());
  await openApp(page, () => device.eraseArea('driveA'));
}

export async function truncateBlob(page: Page, device: Device, area: 'driveA' | 'driveB') {
  const { blobId } = (await readVaultIndex(page)).items.find(({ name }) => name === 'Garden.jpg');
  await device.writeFile(area, `vault/blobs/${blobId}.bin`, new Uint8Array(100));
}
