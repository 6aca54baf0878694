import type { Page } from '@playwright/test';
import { grantDirectory, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton, pressButtons } from './support/controls';
import { expect, test } from './support/test';

const MEBIBYTE = 1024 * 1024;

async function openCreateVault(page: Page) {
  await pressButtons(page, /^USB drive A/);
  await grantDirectory(page);
  await pressButtons(page, 'Create a vault');
}

test('a genuine drive passes, and the form keeps its text', async ({ page, device }) => {
  await openApp(page);
  await device.updateDrive('driveA', { freeBytes: 8 * MEBIBYTE });
  await openCreateVault(page);
  await page.getByLabel('Vault name').fill('Marigold');

  await pressButtons(page, 'Test this drive');
  await expect(page.getByText(/fills all 8.39 MB.* about 1 minute/)).toBeVisible();
  await captureScreen(page, 'drive-test');
  await pressButtons(page, 'Start the test');

  await expect(page.getByText('All 8.39 MB read back unchanged.')).toBeVisible();
  await captureScreen(page, 'drive-test-passed');
  expect(await device.listFiles('driveA')).toEqual([]);
  await pressButtons(page, 'Continue');
  await expect(page.getByText(/^This drive passed\./)).toBeVisible();
  await expect(page.getByLabel('Vault name')).toHaveValue('Marigold');
});

test('a counterfeit drive fails with its real capacity', async ({ page, device }) => {
  await openApp(page);
  await device.updateDrive('driveA', { freeBytes: 8 * MEBIBYTE, fakeBytes: 5 * MEBIBYTE });
  await openCreateVault(page);

  await pressButtons(page, 'Test this drive', 'Start the test');

  await expect(page.getByText(/claims 8.39 MB, but only 3.15 MB read back/)).toBeVisible();
  await captureScreen(page, 'drive-test-failed');
  await pressButtons(page, 'Choose another drive');
  await expect(page.getByRole('heading', { name: 'Choose a drive' })).toBeVisible();
});

test('Back, an unplug and a killed process each end the test and free the drive', async ({
  page,
  device,
}) => {
  const getFileCount = async () => (await device.listFiles('driveA')).length;
  const expectFileCount = (expectedCount: number) =>
    expect(async () => expect(await getFileCount()).toBe(expectedCount)).toPass();
  await openApp(page);
  await device.updateDrive('driveA', { freeBytes: 4096 * MEBIBYTE, latencyMs: 1000 });
  await openCreateVault(page);

  await pressButtons(page, 'Test this drive', 'Start the test');
  await expect(page.getByText(/ left$/)).toBeVisible();
  expect((await device.getDeviceState()).isScreenKeptOn).toBe(true);
  await captureScreen(page, 'drive-test-running');
  await pressButtons(page, 'Back', 'Yes, cancel the test');
  await expect(page.getByText('The drive has not been tested.')).toBeVisible();
  await expectFileCount(0);
  expect((await device.getDeviceState()).isScreenKeptOn).toBe(false);

  await device.updateDrive('driveA', { bytesUntilUnplug: 1000 });
  await pressButtons(page, 'Test again');
  await expect(page.getByText(/^The drive was disconnected/)).toBeVisible();
  await expectFileCount(1);
  await device.updateDrive('driveA', { isPlugged: true });
  await expectFileCount(0);

  await pressButtons(page, 'Test again');
  await expect(page.getByText(/ left$/)).toBeVisible();
  await openApp(page);
  await openCreateVault(page);
  await expect(page.getByText('The last test did not finish.')).toBeVisible();
  await expectFileCount(0);
});

test('a file that appears after the offer prevents the test', async ({ page, device }) => {
  await openApp(page);
  await openCreateVault(page);
  await pressButtons(page, 'Test this drive');
  await device.writeFile('driveA', 'letter.txt', new Uint8Array([1]));

  await pressButtons(page, 'Start the test');

  await expect(page.getByRole('heading', { name: 'This drive is not empty' })).toBeVisible();
  await pressButtons(page, 'Continue');
  await expect(page.getByLabel('Vault name')).toBeVisible();
  await expect(getButton(page, 'Test this drive')).toBeHidden();
});
