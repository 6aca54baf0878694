import type { Page } from '@playwright/test';
import { createAlbum } from '../../src/services/catalog/album-operations';
import { grantDirectory } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, seedVault, unlockVault } from '../support/vault';
import { createTimeline, expectTiles, selectTiles } from './gallery-page';

const NAMES = ['photo-0.jpg', 'photo-1.jpg', 'photo-2.jpg'];

async function submitName(page: Page, name: string, buttonName = 'Create') {
  await page.getByLabel('Album name').fill(name);
  await pressButtons(page, buttonName);
}

test('an album is filled, covered, renamed, exported and deleted', async ({ page, device }) => {
  const files = await createTimeline(3);
  await openSeededVault(page, { files });
  await selectTiles(page, NAMES[0], NAMES[1]);
  await pressButtons(page, 'Add to album', 'New album');
  await submitName(page, 'Best');
  await expect(page.getByText('2 items added to “Best”')).toBeVisible();
  await pressButtons(page, NAMES[2], 'More', 'Add to album');
  await expect(getButton(page, 'Best, 2 items')).toBeVisible();
  await captureScreen(page, 'album-picker');
  await pressButtons(page, 'Best, 2 items', 'Close', 'Menu', 'Albums', 'Best, 3 items');
  await expectTiles(page, NAMES);

  await selectTiles(page, NAMES[0]);
  await pressButtons(page, 'Remove from album');
  await expectTiles(page, NAMES.slice(1));
  await expect(page.getByText('1 item removed from the album')).toBeVisible();
  await pressButtons(page, 'Undo');
  await expectTiles(page, NAMES);

  await selectTiles(page, NAMES[2]);
  await pressButtons(page, 'More', 'Use as cover', 'Album options', 'Rename');
  await submitName(page, 'Prints', 'Save');
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Prints, 3 items').getByTestId(NAMES[2])).toBeVisible();

  await pressButtons(page, 'Prints, 3 items', 'Album options', 'Export', 'Save to a folder');
  await grantDirectory(page, { volume: 'Phone documents' });
  await expect(page.getByText('3 files exported to Phone documents')).toBeVisible();
  const exportedBytes = await device.readFile('documents', `Prints/${NAMES[1]}`);
  expect(Buffer.from(exportedBytes).equals(files[1].buffer)).toBe(true);

  await pressButtons(page, 'Album options', 'Delete album', 'Delete');
  await expect(page.getByRole('heading', { name: 'No albums' })).toBeVisible();
  await captureScreen(page, 'albums-empty');
  await pressButtons(page, 'Back');
  await expectTiles(page, NAMES);
  expect((await readVaultIndex(page)).albums).toEqual([]);
});

test('a new album takes photos from its own screen, and is fixed in view-only mode', async ({
  page,
  device,
}) => {
  await seedVault(page, {
    files: await createTimeline(3),
    editVault: (vault) => createAlbum(vault, 'Best'),
  });
  await unlockVault(page);
  await pressButtons(page, 'Menu', 'Albums', 'New album');
  await submitName(page, 'best');
  await expect(page.getByText('An album named “Best” already exists.')).toBeVisible();
  await submitName(page, 'Summer');
  await expect(page.getByRole('heading', { name: 'This album is empty' })).toBeVisible();
  await pressButtons(page, 'Add photos', NAMES[0], NAMES[2]);
  await captureScreen(page, 'album-add');
  await pressButtons(page, 'Add 2 items');
  await expectTiles(page, [NAMES[0], NAMES[2]]);

  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Summer, 2 items')).toBeVisible();
  await pressButtons(page, 'Back', 'Lock vault');
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await device.updateDrive('driveA', { isReadOnly: true });
  await unlockVault(page);
  await pressButtons(page, 'Menu', 'Albums');
  await expect(getButton(page, 'New album')).toBeDisabled();
  await pressButtons(page, 'Summer, 2 items');
  await expect(getButton(page, 'Add photos')).toBeDisabled();
  await pressButtons(page, 'Album options');
  await expect(getButton(page, 'Delete album')).toBeDisabled();
  await expect(getButton(page, 'Export')).toBeEnabled();
});
