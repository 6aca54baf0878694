import { getDriveRemovedMessage, openApp } from './support/app';
import { expect, test } from './support/test';
import { seedVault, unlockVault } from './support/vault';
import { getTile } from './support/controls';
import { createJpeg } from './support/files';

test('the panel loads the sample vault and operates the phone, with no outside request', async ({
  page,
  baseURL,
  requestedUrls,
}) => {
  test.slow();
  const app = page.frameLocator('iframe');
  const panel = page.getByRole('complementary');
  const driveControls = panel.getByRole('region', { name: 'USB drive A' });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await test.step('the sample vault opens with the password that the panel shows', async () => {
    await panel.getByRole('button', { name: 'Load the sample vault' }).click({ timeout: 0 });
    const password = await panel.getByRole('code').innerText();
    await app.getByLabel('Password', { exact: true }).fill(password, { timeout: 0 });
    await app.getByRole('button', { name: 'Unlock', exact: true }).click();
    await expect(getTile(app, 'Mirror lake.jpg')).toBeVisible();
    await expect(app.getByRole('button', { name: /^On this day.*3 years/ })).toBeVisible();
  });

  await test.step('the app has a phone-sized window with a safe-area inset', async () => {
    const lockButton = app.getByRole('button', { name: 'Lock vault' });
    const { windowWidth, buttonTop } = await lockButton.evaluate((button) => ({
      windowWidth: innerWidth,
      buttonTop: button.getBoundingClientRect().top,
    }));
    expect(windowWidth).toBe(392);
    expect(buttonTop).toBeGreaterThanOrEqual(28);
  });

  await test.step('a photo opens through its media URI', async () => {
    await getTile(app, 'Mirror lake.jpg').click();
    await expect
      .poll(() =>
        app
          .locator('img[src*="/media/"]')
          .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth)),
      )
      .toContain(1600);
  });

  await test.step('unplugging locks the vault, and a reset erases the drive', async () => {
    await driveControls.getByLabel('Plugged in').uncheck();
    await expect(getDriveRemovedMessage(app)).toBeVisible();
    page.once('dialog', (dialog) => dialog.accept());
    await panel.getByRole('button', { name: 'Reset everything' }).click();
    await expect(driveControls.getByLabel('Plugged in')).toBeChecked();
    await app.getByRole('button', { name: /^USB drive A/ }).click();
    await app.getByRole('button', { name: 'Use this folder' }).click();
    await expect(app.getByText('No vault found')).toBeVisible();
  });

  const networkUrls = requestedUrls.filter((url) => !url.startsWith('data:'));
  expect([...new Set(networkUrls.map((url) => new URL(url).origin))]).toEqual([baseURL]);
});

test('a directory from showDirectoryPicker opens as a vault, also after a restart', async ({
  page,
  device,
}) => {
  // Playwright cannot operate the picker, so it returns the directory behind USB drive A.
  await page.addInitScript(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('driveA');
  });
  await seedVault(page, { files: [await createJpeg('photo.jpg')] });
  await page.getByRole('button', { name: 'Switch vault' }).click();
  await device.updateDrive('driveA', { isPlugged: false });
  await page.getByRole('button', { name: 'Choose a folder' }).click();
  await page.getByRole('button', { name: 'Use a folder on this computer' }).click();
  await page.getByRole('button', { name: 'Open vault' }).click();
  await unlockVault(page);

  await openApp(page);
  await unlockVault(page);
  await expect(getTile(page, 'photo.jpg')).toBeVisible();
});

test('opening a second tab stops the app in the first', async ({ page, context }) => {
  await openApp(page);
  await openApp(await context.newPage());
  await expect(page.getByText('Keepstick is open in another tab.')).toBeVisible();
});
