import { grantDirectory, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { expect, test } from './support/test';
import {
  createVault,
  PASSWORD,
  seedVault,
  submitNewVault,
  unlockVault,
  waitForGallery,
} from './support/vault';

const NO_DRIVE_MESSAGE = 'No USB drive detected. Plug one in or use phone storage.';

test('acceptance 01: a new vault is empty, and the drive has no readable names', async ({
  page,
  device,
}) => {
  await openApp(page);
  await createVault(page, { name: 'Marigold papers', password: 'twelve-chars' });

  await expect(page.getByRole('heading', { name: 'Marigold papers' })).toBeVisible();
  await expect(page.getByText('Your vault is empty')).toBeVisible();
  const paths = (await device.listFiles('driveA')).map(({ path }) => path);
  expect(paths.sort()).toEqual(['vault/header', 'vault/index-0', 'vault/index-1']);
  const blobsKind = await page.evaluate(async () => {
    let directory = await navigator.storage.getDirectory();
    for (const name of ['driveA', 'vault', 'blobs']) {
      directory = await directory.getDirectoryHandle(name);
    }
    return directory.kind;
  });
  expect(blobsKind).toBe('directory');
  expect(await device.findMarker('Marigold')).toEqual([]);
  expect(await device.findMarker('twelve-chars')).toEqual([]);
});

test('a password created with U+00E9 unlocks with U+0065 U+0301', async ({ page }) => {
  await openApp(page);
  await createVault(page, { password: 'caf\u00e9 on the quay' });
  await openApp(page);
  await unlockVault(page, 'cafe\u0301 on the quay');
  await waitForGallery(page);
});

test('the Location picker follows the drives, and rejects creation on a read-only one', async ({
  page,
  device,
}) => {
  await openApp(page);
  await expect(
    page.getByRole('button', { name: 'USB drive A, Tap to allow access' }),
  ).toBeVisible();
  await captureScreen(page, 'location-picker');

  await device.updateDrive('driveA', { isPlugged: false });
  await expect(page.getByText(NO_DRIVE_MESSAGE)).toBeVisible();
  await captureScreen(page, 'location-picker-no-drive');

  await device.updateDevice({ hasUnmountableDrive: true });
  await expect(page.getByText(/^Never format a drive/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'location-picker-unmountable-drive');
  await device.updateDevice({ hasUnmountableDrive: false });

  await device.updateDrive('driveB', { isPlugged: true, isReadOnly: true });
  await page.getByRole('button', { name: /^USB drive B.*Read-only/ }).click();
  await grantDirectory(page);
  await expect(page.getByRole('alert')).toContainText('cannot be created on a read-only drive');
  await captureScreen(page, 'location-picker-read-only');
});

test('Create Vault names each invalid field, and phone storage warns about uninstalling', async ({
  page,
  device,
}) => {
  const submitButton = page.getByRole('button', { name: 'Create vault' });
  const passwordField = page.getByLabel('Password', { exact: true });
  await openApp(page);
  await device.updateDevice({ isLowRam: true });
  await page.getByRole('button', { name: 'Use phone storage' }).click();
  await expect(page.getByRole('dialog', { name: 'No vault found' })).toContainText('Uninstalling');
  await captureScreen(page, 'location-no-vault');
  await page.getByRole('button', { name: 'Create a vault' }).click();

  await passwordField.fill('password1');
  await submitButton.click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name for the vault.',
    'Use at least 10 characters.',
    'Tick the box to continue.',
  ]);
  await expect(page.getByText('Strength: Very weak')).toBeVisible();
  await captureScreen(page, 'create-vault-errors');

  await page.getByLabel('Vault name').fill('Papers');
  await passwordField.fill('vine lantern 41 quarry');
  await expect(page.getByText('Strength: Strong')).toBeVisible();
  await expect(page.getByText('The passwords do not match.')).toBeVisible();
  await page.getByLabel('Confirm password').fill('vine lantern 41 quarry');
  await submitButton.click();
  await expect(page.getByRole('alert')).toHaveText(['Tick the box to continue.']);
  expect(await device.listFiles('phone')).toEqual([]);

  await page
    .getByRole('checkbox', { name: 'I understand a lost password cannot be recovered.' })
    .click();
  await captureScreen(page, 'create-vault');
  await submitButton.click();
  await waitForGallery(page);
  expect(await device.listFiles('phone')).toHaveLength(3);
});

test('Create Vault says why blanks and emoji do not reach the minimum', async ({ page }) => {
  await openApp(page);
  await submitNewVault(page, { password: ' '.repeat(10) });
  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 10 characters. Extra spaces and invisible characters do not count.',
  );
  await captureScreen(page, 'create-vault-blank-password');
  await page.getByLabel('Password', { exact: true }).fill('\u{1f1ee}\u{1f1ea}'.repeat(5));
  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 10 characters. An emoji or an accented letter counts as one.',
  );
});

test('Create Vault clears and hides both passwords when the app is left', async ({
  page,
  device,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Use phone storage' }).click();
  await page.getByRole('button', { name: 'Create a vault' }).click();
  await page.getByLabel('Vault name').fill('Papers');
  const fields = [
    page.getByLabel('Password', { exact: true }),
    page.getByLabel('Confirm password'),
  ];

  for (const stateName of ['isScreenOff', 'isInBackground']) {
    for (const field of fields) {
      await field.fill(PASSWORD);
      await page.getByRole('button', { name: 'Show password' }).first().click();
    }
    await device.updateDevice({ [stateName]: true });
    await device.updateDevice({ [stateName]: false });
    for (const field of fields) {
      await expect(field).toHaveValue('');
      await expect(field).toHaveJSProperty('type', 'password');
    }
  }
  await expect(page.getByLabel('Vault name')).toHaveValue('Papers');
});

test('a full or removed drive is reported on Create Vault, and the form is kept', async ({
  page,
  device,
}) => {
  await openApp(page);
  await device.updateDrive('driveA', { freeBytes: 5000 });
  const creation = createVault(page);
  await expect(page.getByRole('alert')).toHaveText('Drive full');
  await device.updateDrive('driveA', { isPlugged: false, freeBytes: null });
  await page.getByRole('button', { name: 'Create vault' }).click();
  await expect(page.getByRole('alert')).toHaveText(/^Drive removed/);
  await device.updateDrive('driveA', { isPlugged: true });
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByRole('button', { name: 'Create vault' }).click();
  await creation;
});

test('an existing vault is found on its drive, and through its own directory', async ({ page }) => {
  await seedVault(page);
  await page.getByRole('button', { name: 'Switch vault' }).click();
  await page.getByRole('button', { name: 'USB drive A, Has a vault' }).click();
  await expect(page.getByRole('dialog', { name: 'Vault found' })).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Choose a folder' }).click();
  await grantDirectory(page, { path: 'vault' });
  await page.getByRole('button', { name: 'Open vault' }).click();
  await unlockVault(page, PASSWORD);
  await waitForGallery(page);
});
