// The vault and backups that the first release wrote, which users hold.
import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getFixturePath, loadSample } from '../test/support/load-fixture';
import { getText } from './backup/backup-page';
import { expectTiles, pressNotice } from './gallery/gallery-page';
import { grantDirectory, openApp } from './support/app';
import { getButton, pressButtons } from './support/controls';
import { connectDevice } from './support/device';
import { pickFiles } from './support/files';
import { openSettings } from './support/settings';
import { expect, test } from './support/test';
import { readVault, unlockVault } from './support/vault';

const { vault, driveBackup, contents } = loadSample('format-1');
const [BLOSSOM, WEDDING] = ['桜.jpg, favourite', 'Wedding.jpg, favourite'];
const TIMELINE = ['Clip.mp4', 'Deed.pdf', BLOSSOM, WEDDING, 'Passport.jpg', 'Beach.jpg'];

async function openFrozenDrive(page: Page, storage: typeof vault) {
  const device = connectDevice(page);
  await openApp(page, async () => {
    for (const [path, bytes] of storage.getFiles())
      await device.writeFile('driveA', `vault/${path}`, bytes);
    await device.selectDrive('driveA');
  });
  await unlockVault(page);
}

async function expectEverythingShown(page: Page) {
  await expect(page.getByRole('heading', { name: 'Familie Müller' })).toBeVisible();
  await expectTiles(page, TIMELINE);
  await pressButtons(page, 'Favourites');
  await expectTiles(page, [BLOSSOM, WEDDING]);

  await pressButtons(page, 'Menu', 'Folders', 'Expand Trips');
  for (const name of ['Trips, 2 items', 'House, 2 items'])
    await expect(getButton(page, name)).toBeVisible();
  await pressButtons(page, 'Japan, 1 item');
  await expectTiles(page, [BLOSSOM]);

  await pressButtons(page, 'Menu', 'People');
  await expect(getButton(page, /^Omar, 1 /)).toBeVisible();
  await pressButtons(page, /^Zoë, 2 /);
  await expectTiles(page, [WEDDING, 'Beach.jpg']);

  await pressButtons(page, 'Back', 'Back', 'Menu', 'Recently deleted');
  await expectTiles(page, ['Blurred.jpg']);
  await pressButtons(page, 'Back');
}

/** The open vault, on USB drive A, is writable and holds every file unchanged. */
async function expectWholeVault(page: Page) {
  await expectEverythingShown(page);
  await expect(getButton(page, 'Add')).toBeEnabled();
  await openSettings(page);
  await pressButtons(page, /^Check vault/, /^Full check/);
  await expect(getText(page, 'No problems found')).toBeVisible();
  await expect(() =>
    readVault(page, async ({ getItem, readItem }) => {
      for (const { id, contentSha256 } of contents.items) {
        const content = await readItem(getItem(id)!);
        expect(createHash('sha256').update(content).digest('hex')).toBe(contentSha256);
      }
    }),
  ).toPass();
}

test('a format 1 vault opens whole, also after its upgrade', async ({ page }) => {
  await openFrozenDrive(page, vault);
  await expectWholeVault(page);
  await openApp(page);
  await unlockVault(page);
  await expectTiles(page, TIMELINE);
});

test('a format 1 drive backup opens whole, and becomes the vault', async ({ page }) => {
  await openFrozenDrive(page, driveBackup);
  await expectEverythingShown(page);
  await pressNotice(page, /^Restore, /);
  await pressButtons(page, 'Make this my vault', 'Use as my vault');
  await expect(getText(page, /have no verified backup/)).toBeVisible();
  await openApp(page);
  await unlockVault(page);
  await expectWholeVault(page);
});

test('a format 1 backup file opens and restores whole', async ({ page }) => {
  await openApp(page);
  await pickFiles(getButton(page, 'Open a backup file'), [getFixturePath('format-1/backup.tar')]);
  await unlockVault(page);
  await expectEverythingShown(page);
  await pressNotice(page, /^Restore, /);
  await pressButtons(page, /^USB drive A/);
  await grantDirectory(page, { volume: 'USB drive A' });
  await pressButtons(page, 'Open the new vault');
  await unlockVault(page);
  await expectWholeVault(page);
});
