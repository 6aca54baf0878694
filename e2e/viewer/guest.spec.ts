import type { Page } from '@playwright/test';
import { createAlbum } from '../../src/services/catalog/album-operations';
import { selectTiles } from '../gallery/gallery-page';
import { getDriveRemovedMessage } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { createJpeg, shareFiles } from '../support/files';
import { startImport } from '../support/import';
import { expect, test } from '../support/test';
import { openSeededVault, unlockVault, waitForGallery } from '../support/vault';
import { createPdf, orderFiles } from './media-files';
import { dismissSheet, pressMenuItems } from './viewer-menu';
import {
  dragFromCenter,
  getHeading,
  getTile,
  openItem,
  pressButtons,
  waitForPhoto,
} from './viewer-page';

/** Lisbon and Porto are in a folder and an album. Private lies between them in the timeline. */
async function openVault(page: Page) {
  const folderPath = ['Trip'];
  const patch = { caption: 'Tram 28, on the way up to the castle' };
  const files = await orderFiles(
    { ...(await createJpeg('Lisbon.jpg')), folderPath, patch },
    createJpeg('Private.jpg'),
    { ...(await createJpeg('Porto.jpg')), folderPath },
    { name: 'Route.gpx', buffer: Buffer.alloc(900) },
  );
  await openSeededVault(page, {
    files,
    editVault: (vault) => {
      const items = vault.getIndex().items.filter(({ folderId }) => folderId !== null);
      return createAlbum(
        vault,
        'Portugal',
        items.map(({ id }) => id),
      );
    },
  });
}

function listButtonNames(page: Page) {
  return page
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel ?? button.textContent));
}

async function waitForGuestView(page: Page) {
  await expect(page.getByText('Guest view')).toBeVisible();
}

/** The lock was a manual one if the unlock returns neither to the Viewer nor to the folder. */
async function unlockToTop(page: Page) {
  await expect(getHeading(page, 'Vault locked')).toBeVisible();
  await unlockVault(page);
  await waitForGallery(page);
  await expect(getTile(page, 'Private.jpg')).toBeVisible();
}

test('a guest sees only the selection, and has no actions', async ({ page }) => {
  await openVault(page);
  await selectTiles(page, 'Route.gpx', 'Porto.jpg', 'Lisbon.jpg');
  await pressMenuItems(page, 'Show');

  await waitForPhoto(page, 'Lisbon.jpg');
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect
    .poll(() => listButtonNames(page))
    .toEqual(['Close', 'More', expect.stringMatching(/^Tram/)]);
  await captureScreen(page, 'guest');
  await pressButtons(page, 'More');
  await expect
    .poll(() => listButtonNames(page))
    .toEqual(['Dismiss', 'Previous item', 'Next item', 'Zoom in', 'Slideshow']);
  await expect(getButton(page, 'Previous item')).toBeDisabled();
  await dismissSheet(page);

  await pressMenuItems(page, 'Next item');
  await expect(getHeading(page, 'Porto.jpg')).toBeVisible();
  await pressMenuItems(page, 'Next item');
  await expect(getHeading(page, 'This format cannot be shown')).toBeInViewport();
  await expect.poll(() => listButtonNames(page)).toEqual(['Close', 'More']);
  expect(await page.content()).not.toMatch(/Private\u200b?\.jpg/);

  await pressButtons(page, 'Close');
  await unlockToTop(page);
});

test('an album has a slideshow, and a guest view of its items', async ({ page }) => {
  await openVault(page);
  await pressButtons(page, 'Menu', 'Albums');
  await getButton(page, /^Portugal/).click();

  await pressButtons(page, 'Album options', 'Slideshow');
  await expect(getHeading(page, 'Porto.jpg')).toBeVisible({ timeout: 40_000 });
  await pressButtons(page, 'Close');

  await pressButtons(page, 'Album options', 'Show');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await pressMenuItems(page, 'Next item');
  await expect(getHeading(page, 'Porto.jpg')).toBeVisible();
});

test('a guest reads a paper, but not its note', async ({ page }) => {
  const patch = { caption: 'The original is in the safe' };
  const files = [{ ...(await createPdf('Deed.pdf')), patch }, await createPdf('Will.pdf')];
  await openSeededVault(page, { files });

  await pressButtons(page, 'Papers', 'Actions for Deed.pdf', 'Show');

  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  expect(await page.content()).not.toMatch(/Will\.pdf|in the safe/);
  await captureScreen(page, 'guest-paper');
  await pressButtons(page, 'More');
  await expect.poll(() => listButtonNames(page)).toEqual(['Dismiss', 'Zoom in']);
});

test('every way out of the guest view is a manual lock', async ({ page, device }) => {
  test.slow();
  const interruptApp = async (key: 'isInBackground' | 'isScreenOff') => {
    await device.updateDevice({ [key]: true });
    await device.updateDevice({ [key]: false });
  };
  const exits = {
    'the close button': () => pressButtons(page, 'Close'),
    'a swipe down': () => dragFromCenter(page, 0, 260),
    'Home, or a tap on a notification': () => interruptApp('isInBackground'),
    'the power button': () => interruptApp('isScreenOff'),
    inactivity: () => page.clock.fastForward('05:01'),
    'an unplug': async () => {
      await device.updateDrive('driveA', { isPlugged: false });
      await expect(getDriveRemovedMessage(page)).toBeVisible();
      await device.updateDrive('driveA', { isPlugged: true });
    },
    'a killed process': () => page.reload(),
  };
  await page.clock.install();
  await openVault(page);

  for (const [exitName, leaveView] of Object.entries(exits)) {
    await test.step(exitName, async () => {
      await pressButtons(page, 'Trip');
      await openItem(page, 'Porto.jpg');
      await pressMenuItems(page, 'Show');
      await waitForGuestView(page);
      await waitForPhoto(page, 'Porto.jpg');
      await leaveView();
      await unlockToTop(page);
    });
  }

  await test.step('a share, which then waits for the owner', async () => {
    await openItem(page, 'Porto.jpg');
    await pressMenuItems(page, 'Show');
    await waitForGuestView(page);

    await shareFiles(page, [await createJpeg('Shared.jpg')]);

    await expect(getHeading(page, 'Vault locked')).toBeVisible();
    await unlockVault(page);
    await expect(getHeading(page, 'Import 1 file')).toBeVisible();
  });
});

test('an import runs on unseen behind the guest view', async ({ page, device }) => {
  await openVault(page);
  const files = Array.from({ length: 60 }, (_, index) =>
    createJpeg(`Secret ${index}.jpg`, { width: 64, height: 48 }),
  );
  await device.updateDrive('driveA', { latencyMs: 1500 });
  await startImport(page, await Promise.all(files));
  await pressButtons(page, 'Back');
  await expect(page.getByText(/Secret \d/).filter({ visible: true })).toHaveCount(1, {
    timeout: 60_000,
  });
  await device.updateDrive('driveA', { latencyMs: 0, isStalled: true });
  await pressButtons(page, 'Trip');
  await openItem(page, 'Porto.jpg');
  await expect(page.getByText(/Secret \d/)).toBeVisible();

  await pressMenuItems(page, 'Show');
  await waitForGuestView(page);
  expect(await page.content()).not.toContain('Secret');
  await device.updateDrive('driveA', { isStalled: false });
  // A running import keeps the screen on.
  await expect
    .poll(device.getDeviceState, { timeout: 60_000 })
    .toMatchObject({ isScreenKeptOn: false });
  expect(await listButtonNames(page)).toEqual(['Close', 'More']);

  await pressButtons(page, 'Close');
  await unlockVault(page);
  await expect(page.getByText(/^60 .*imported/)).toBeVisible();
});
