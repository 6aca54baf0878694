import type { Page } from '@playwright/test';
import { getVaultCore } from '../src/lib/vault/runtime/core-registry';
import { writeStatus } from '../src/lib/vault/format/header/write-header';
import { answerFingerprintPrompt, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { connectDevice } from './support/device';
import { createJpeg, shareFiles } from './support/files';
import { confirmPassword, openSettings } from './support/settings';
import { expect, test } from './support/test';
import {
  openSeededVault,
  PASSWORD,
  readVaultStatus,
  seedVault,
  submitPassword,
  unlockVault,
  waitForGallery,
} from './support/vault';

const WRONG_PASSWORD_MESSAGE = 'File damaged or wrong password';

const getFingerprintButton = (page: Page) =>
  page.getByRole('button', { name: 'Unlock with fingerprint' });

async function openSettingsWithFingerprint(page: Page) {
  const toggle = page.getByRole('switch', { name: 'Fingerprint unlock' });
  await openSeededVault(page);
  await connectDevice(page).enrolFingerprint();
  await openSettings(page);
  await toggle.click();
  await confirmPassword(page);
  await answerFingerprintPrompt(page);
  await expect(toggle).toBeChecked();
}

test('acceptance 03: a wrong password is counted, and the right one resets the count', async ({
  page,
}) => {
  await seedVault(page);
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeVisible();
  await captureScreen(page, 'unlock');
  await submitPassword(page, '');
  await expect(page.getByRole('alert')).toHaveText('Enter your password.');

  await submitPassword(page, 'not the password');
  await expect(page.getByRole('alert')).toHaveText(WRONG_PASSWORD_MESSAGE);
  expect(await readVaultStatus(page)).toMatchObject({ failedAttempts: 1 });

  await unlockVault(page);
  await waitForGallery(page);
  expect(await readVaultStatus(page)).toMatchObject({ failedAttempts: 0 });
});

test('acceptance 04: five wrong passwords erase the vault', async ({ page, device }) => {
  await openSeededVault(page, { files: [await createJpeg('photo.jpg')] });
  await openSettings(page);
  await page.getByRole('switch', { name: 'Erase after failed attempts' }).click();
  await expect(page.getByRole('dialog').getByText('10', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-erase');
  const fewerButton = page.getByRole('button', { name: 'Fewer attempts' });
  for (let threshold = 10; threshold > 5; threshold--) await fewerButton.click();
  await expect(fewerButton).toBeDisabled();
  await page.getByRole('button', { name: 'Continue' }).click();
  await confirmPassword(page, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong password.');
  await captureScreen(page, 'settings-password-prompt');
  expect(await readVaultStatus(page)).toMatchObject({ eraseThreshold: null, failedAttempts: 0 });
  await confirmPassword(page);
  await expect(page.getByRole('button', { name: 'Attempts before erase, 5' })).toBeVisible();

  await openApp(page);
  for (let attemptCount = 1; attemptCount <= 4; attemptCount++) {
    await submitPassword(page, `wrong password ${attemptCount}`);
    await expect(page.getByText(`Failed attempts: ${attemptCount} of 5`)).toBeVisible();
    await expect(page.getByText(WRONG_PASSWORD_MESSAGE)).toBeVisible();
    await expect(page.getByText(/before this vault is erased/)).toHaveText(
      attemptCount === 1 ? [] : [new RegExp(`^${5 - attemptCount} attempt`)],
    );
  }
  await captureScreen(page, 'unlock-erase-warning');
  await submitPassword(page, 'wrong password 5');

  await expect(page.getByRole('button', { name: 'USB drive A, No vault' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The vault was erased');
  expect(await device.listFiles('driveA')).toEqual([]);
  await captureScreen(page, 'location-picker-erased');
});

test('after more interrupted attempts than the threshold, one attempt remains', async ({
  page,
}) => {
  await seedVault(page, {
    async editVault(vault) {
      const { vaultId, setEraseThreshold } = vault;
      await setEraseThreshold(5);
      await writeStatus(getVaultCore(vault).context, {
        state: 'ready',
        failedAttempts: 7,
        vaultId,
      });
    },
  });
  await expect(page.getByText(/^Failed attempts/)).toHaveText('Failed attempts: 4 of 5');
  await expect(page.getByRole('alert')).toHaveText(/^1 attempt remains/);
  await expect(page.getByText(/cut off by unplugging the drive.* counts as failed/)).toBeVisible();
  await submitPassword(page, 'not the password');
  await expect(page.getByText(/^The vault was erased/)).toBeVisible();
});

test('a fingerprint unlocks until another is enrolled', async ({ page, device }) => {
  await openSettingsWithFingerprint(page);
  await openApp(page);
  await getFingerprintButton(page).click();
  await answerFingerprintPrompt(page, 'Cancel');
  await expect(getFingerprintButton(page)).toBeEnabled();
  await captureScreen(page, 'unlock-fingerprint');
  await getFingerprintButton(page).click();
  await answerFingerprintPrompt(page);
  await page.getByRole('button', { name: 'Lock vault' }).click();
  await expect(getFingerprintButton(page)).toBeVisible();

  await device.enrolFingerprint();
  await getFingerprintButton(page).click();
  await expect(page.getByText(/^Fingerprint unlock was turned off/)).toBeVisible();
  await expect(getFingerprintButton(page)).toBeHidden();
  await unlockVault(page);
});

test('a fingerprint enrolled while the app was left shows as off without a prompt', async ({
  page,
  device,
}) => {
  await openSettingsWithFingerprint(page);
  await device.updateDevice({ isInBackground: true });
  await device.enrolFingerprint();
  await device.updateDevice({ isInBackground: false });
  await expect(page.getByText(/^Fingerprint unlock was turned off/)).toBeVisible();
  await expect(getFingerprintButton(page)).toBeHidden();
  await captureScreen(page, 'unlock-fingerprint-invalidated');
  await unlockVault(page);
  await openSettings(page);
  await expect(page.getByRole('switch', { name: 'Fingerprint unlock' })).not.toBeChecked();
});

test('changing the password replaces the old one and turns the fingerprint off', async ({
  page,
  device,
}) => {
  const newPassword = 'vine lantern 41 quarry';
  const changeButton = page.getByRole('button', { name: 'Change password' });
  await openSettingsWithFingerprint(page);
  await device.updateDevice({ isLowRam: true });
  await changeButton.click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password', { exact: true }).fill(newPassword);
  await page.getByLabel('Confirm new password').fill(newPassword);
  await changeButton.click();
  await expect(page.getByRole('alert')).toHaveText('Wrong password.');
  await expect(page.getByText(/Existing backups keep the old password/)).toBeVisible();
  await captureScreen(page, 'change-password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await changeButton.click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Fingerprint unlock' })).not.toBeChecked();

  await openApp(page);
  await submitPassword(page, PASSWORD);
  await expect(page.getByRole('alert')).toHaveText(WRONG_PASSWORD_MESSAGE);
  await expect(getFingerprintButton(page)).toBeHidden();
  await expect(page.getByText('Your password was changed. Use the new one.')).toBeVisible();
  await captureScreen(page, 'unlock-password-changed');
  await unlockVault(page, newPassword);
});

test('keyboard suggestions stay off while the password is shown', async ({ page, device }) => {
  const passwordField = page.getByLabel('Password', { exact: true });
  await seedVault(page);
  await passwordField.fill(PASSWORD);
  await expect(passwordField).toHaveJSProperty('type', 'password');
  await page.getByRole('button', { name: 'Show password' }).click();

  await expect(passwordField).toHaveJSProperty('type', 'text');
  await expect(passwordField).toHaveAttribute('autocomplete', 'off');
  await expect(passwordField).toHaveAttribute('autocorrect', 'off');
  await expect(passwordField).toHaveAttribute('autocapitalize', 'none');
  await expect(passwordField).toHaveAttribute('spellcheck', 'false');

  await device.updateDevice({ isScreenOff: true });
  await expect(passwordField).toHaveValue('');
  await expect(passwordField).toHaveJSProperty('type', 'password');
});

test('shared files are announced on Unlock and on the Location picker', async ({ page }) => {
  const notice = page.getByText('2 files are waiting to be imported.');
  await seedVault(page);
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeVisible();
  await shareFiles(page, [await createJpeg('a.jpg'), await createJpeg('b.jpg')]);
  await expect(notice).toBeVisible();
  await captureScreen(page, 'unlock-waiting-files');
  await page.getByRole('button', { name: 'Switch vault' }).click();
  await expect(page.getByRole('heading', { name: 'Keepstick' })).toBeVisible();
  await expect(notice).toBeVisible();
});
