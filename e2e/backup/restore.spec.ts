import { grantDirectory, openApp } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { createJpeg, pickFiles } from '../support/files';
import { expect, test } from '../support/test';
import { PASSWORD, readVaultIndex, unlockVault } from '../support/vault';
import {
  getText,
  NAMES,
  openAndBackUp,
  openBackupScreen,
  openSettingsRow,
  readBackupFile,
  reinstallApp,
  RESTORE_NOTICE,
  splitBackupFile,
  VIEW_ONLY_MESSAGE,
} from './backup-page';

test('a backup file in parts restores on a fresh install, and the vault then moves to a drive', async ({
  page,
  device,
}) => {
  await openAndBackUp(page, device, 'A file');
  const file = await readBackupFile(device);
  const parts = splitBackupFile(file).reverse();
  await reinstallApp(page, device);
  await pickFiles(getButton(page, 'Open a backup file'), [await createJpeg('photo.jpg')]);
  await expect(getText(page, 'This is not a Keepstick backup file.')).toBeVisible();
  await pickFiles(getButton(page, 'Open a backup file'), parts);
  await unlockVault(page);
  await getButton(page, RESTORE_NOTICE).click();
  await captureScreen(page, 'backup-restore');
  await getButton(page, 'Phone storage').click();
  await getButton(page, 'Restore').click();
  await expect(getText(page, 'Vault restored')).toBeVisible();
  await captureScreen(page, 'backup-restored');

  await getButton(page, 'Open the new vault').click();
  await unlockVault(page);
  await expect(getButton(page, 'Add')).toBeEnabled();
  await openBackupScreen(page);
  // The system's picker does not say which device holds the file.
  await expect(getText(page, '5 items have no verified backup')).toBeVisible();
  await getButton(page, 'Move this vault to a drive').click();
  await grantDirectory(page, { volume: 'USB drive A' });
  await expect(getText(page, 'Vault copied')).toBeVisible();
  await captureScreen(page, 'backup-moved');
  expect((await readVaultIndex(page)).items.map(({ name }) => name).sort()).toEqual(NAMES);

  await getButton(page, 'Delete the phone’s copy').click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete vault for good').click();
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeVisible();
  await expect(getText(page, /Phone storage.* was deleted/)).toBeVisible();
  expect(await device.listFiles('phone')).toEqual([]);
  expect((await readVaultIndex(page)).items).toHaveLength(NAMES.length);
});

test('a truncated backup file restores four items and names the fifth', async ({
  page,
  device,
}) => {
  await openAndBackUp(page, device, 'A file');
  const lastName = (await readVaultIndex(page)).items[4].name;
  const file = await readBackupFile(device);
  await reinstallApp(page, device);
  await pickFiles(getButton(page, 'Open a backup file'), [
    { ...file, buffer: file.buffer.subarray(0, -3000) },
  ]);
  await expect(getText(page, 'This backup file is incomplete')).toBeVisible();
  await captureScreen(page, 'backup-file-incomplete');
  await getButton(page, 'Use what is readable').click();
  await unlockVault(page);
  await getButton(page, RESTORE_NOTICE).click();
  await getButton(page, 'USB drive A').click();
  await grantDirectory(page);
  await expect(getText(page, 'Restored 4 of 5 items')).toBeVisible();
  await expect(getText(page, lastName).first()).toBeVisible();
  await captureScreen(page, 'backup-restored-partly');
});

test('a drive backup opens view-only until it is made the vault', async ({ page, device }) => {
  await openAndBackUp(page, device, 'USB drive B');
  await openSettingsRow(page, 'Switch vault');
  await getButton(page, 'USB drive B, Backup').click();
  await getButton(page, 'Open vault').click();
  await unlockVault(page);
  await expect(getText(page, VIEW_ONLY_MESSAGE)).toBeVisible();
  await getButton(page, RESTORE_NOTICE).click();
  await getButton(page, 'Verify this backup').click();
  await expect(getText(page, 'Verification passed')).toBeVisible();
  await getButton(page, 'Make this my vault').click();
  await captureScreen(page, 'backup-promote');
  await getButton(page, 'Use as my vault').click();
  await expect(getText(page, 'This is now your vault.')).toBeVisible();
  await expect(getText(page, '5 items have no verified backup')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add')).toBeEnabled();

  await getButton(page, 'Dismiss backup reminder').click();
  await openApp(page);
  await unlockVault(page);
  await expect(page.getByTestId('grid-tile').locator('img')).toHaveCount(5);
  await expect(getButton(page, /^Back up now/)).toBeHidden();
});
