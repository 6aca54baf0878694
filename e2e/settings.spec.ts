import { openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { createJpeg } from './support/files';
import { confirmPassword, openSettings } from './support/settings';
import { expect, test } from './support/test';
import {
  openSeededVault,
  PASSWORD,
  readVaultStatus,
  seedVault,
  submitPassword,
  unlockVault,
} from './support/vault';

test('Settings shows the defaults, storage and About, and switches the vault', async ({
  page,
  device,
}) => {
  await openSeededVault(page, { files: [await createJpeg('photo.jpg')] });
  await device.updateDrive('driveA', { freeBytes: 58_400_000_000 });
  await openSettings(page);
  await expect(page.getByText('58.4 GB free')).toBeVisible();
  await expect(page.getByText(/^\d+(\.\d)? kB used$/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Erase after failed attempts' })).not.toBeChecked();
  await expect(page.getByText('Add a fingerprint to this phone first.')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Auto-lock, 5 minutes' }).click();
  await expect(page.getByRole('radio', { name: '5 minutes', exact: true })).toBeChecked();
  await captureScreen(page, 'settings-auto-lock');
  await page.getByRole('radio', { name: '15 minutes' }).click();

  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText('No internet permission')).toBeVisible();
  await captureScreen(page, 'about');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Delete vault' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-storage');
  await page.getByRole('button', { name: 'Switch vault' }).click();
  await page.getByRole('button', { name: 'USB drive A, Has a vault' }).click();
  await page.getByRole('button', { name: 'Open vault' }).click();
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeVisible();
});

test('a vault is deleted with its password and a typed confirmation', async ({ page }) => {
  await openSeededVault(page, { files: [await createJpeg('photo.jpg')] });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete vault' }).click();
  await expect(
    page.getByText('1 item has no verified backup.', { exact: true }).last(),
  ).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-vault');
  await page.getByRole('button', { name: 'Delete vault for good' }).click();
  await expect(page.getByRole('button', { name: 'USB drive A, No vault' })).toBeVisible();
  await expect(page.getByText('The vault was deleted.')).toBeVisible();
  await captureScreen(page, 'delete-vault-complete');
  expect(await readVaultStatus(page)).toEqual({ state: 'absent' });
});

test('the appearance setting overrides the system and survives a restart', async ({ page }) => {
  const [lightText, darkText] = ['rgb(42, 37, 32)', 'rgb(232, 230, 227)'];
  await openSeededVault(page);
  await openSettings(page);
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', lightText);
  await page.getByRole('button', { name: 'Appearance, System' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', darkText);
  await openApp(page);
  await expect(page.getByLabel('Password', { exact: true })).toHaveCSS('color', darkText);
});

test('turning erase off needs the password', async ({ page, device }) => {
  const toggle = page.getByRole('switch', { name: 'Erase after failed attempts' });
  await openSeededVault(page, { editVault: (vault) => vault.setEraseThreshold(5) });
  await openSettings(page);
  await toggle.click();
  await captureScreen(page, 'settings-erase-off');
  await confirmPassword(page, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong password.');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(toggle).toBeChecked();

  await toggle.click();
  await device.updateDrive('driveA', { isPlugged: false });
  await device.updateDrive('driveA', { isPlugged: true });
  await expect(page.getByText('Failed attempts: 0 of 5')).toBeVisible();

  await unlockVault(page);
  await openSettings(page);
  await toggle.click();
  await confirmPassword(page);
  await expect(toggle).not.toBeChecked();
  expect(await readVaultStatus(page)).toMatchObject({ eraseThreshold: null });
});

test('a read-only drive opens view-only, counts no attempts and is never erased', async ({
  page,
  device,
}) => {
  await seedVault(page, { editVault: (vault) => vault.setEraseThreshold(5) });
  await device.updateDrive('driveA', { isReadOnly: true });
  for (let attemptCount = 1; attemptCount <= 6; attemptCount++) {
    await submitPassword(page, 'not the password');
    await expect(page.getByRole('alert')).toHaveText('File damaged or wrong password');
  }
  await expect(page.getByText(/^Wrong passwords are not counted/)).toBeVisible();
  await captureScreen(page, 'unlock-read-only');
  await device.updateDrive('driveA', { isReadOnly: false });
  // No event reports this, so Unlock still says that the next attempt is not counted.
  await submitPassword(page, 'not the password');
  await expect(page.getByText('Failed attempts: 0 of 5')).toBeVisible();
  await expect(page.getByText(/before this vault is erased/)).toBeHidden();

  await device.updateDrive('driveA', { isReadOnly: true });
  await unlockVault(page);
  await openSettings(page);
  await expect(page.getByText(/the vault is view-only/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change password' })).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Erase after failed attempts' })).toBeDisabled();
  await captureScreen(page, 'settings-view-only');
});
