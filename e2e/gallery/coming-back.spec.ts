import type { Page } from '@playwright/test';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import { getButton, pressButtons } from '../support/controls';
import type { Device } from '../support/device';
import { expect, test } from '../support/test';
import { openSeededVault, unlockVault, waitForGallery } from '../support/vault';
import { createTimeline, selectTiles } from './gallery-page';

const SCROLL_OFFSET = 700;

async function turnScreenOffAndOn(page: Page, device: Device) {
  await device.updateDevice({ isScreenOff: true });
  await device.updateDevice({ isScreenOff: false });
  await expect(page.getByRole('heading', { name: 'Vault locked' })).toBeVisible();
}

test('an automatic lock returns to the folder, position and item; a manual one does not', async ({
  page,
  device,
}) => {
  await openSeededVault(page, {
    files: (await createTimeline(60)).map((file) => ({ ...file, folderPath: ['Trips'] })),
    editVault(vault) {
      const core = getVaultCore(vault);
      // As in a large vault, the item is not in the segment after which unlocking returns.
      Object.assign(core.context.limits, { firstSegmentRowCount: 4, segmentRowCount: 4 });
      return core.runWrite(() => core.store.compactSlots());
    },
  });
  const grid = page.getByTestId('item-grid');
  await expect(page.getByText('60 items have no verified backup')).toBeVisible();
  await pressButtons(page, 'Trips');
  await expect(getButton(page, 'Trips')).toHaveAttribute('aria-pressed', 'true');
  await grid.evaluate((element, offset) => (element.scrollTop = offset), SCROLL_OFFSET);
  await pressButtons(page, 'photo-30.jpg', 'More', 'Next item');
  await expect(page.getByRole('heading', { name: 'photo-31.jpg' })).toBeVisible();

  await turnScreenOffAndOn(page, device);
  await device.updateDrive('driveA', { latencyMs: 30 });
  await unlockVault(page);
  await expect(page.getByRole('heading', { name: 'photo-31.jpg' })).toBeVisible();
  await device.updateDrive('driveA', { latencyMs: 0 });
  await pressButtons(page, 'Close');
  await expect(getButton(page, 'Trips')).toHaveAttribute('aria-pressed', 'true');
  await expect(grid).toHaveJSProperty('scrollTop', SCROLL_OFFSET);

  await pressButtons(page, 'Lock vault');
  await unlockVault(page);
  await expect(page.getByText('60 items have no verified backup')).toBeVisible();
  await expect(getButton(page, 'All')).toHaveAttribute('aria-pressed', 'true');
  await expect(grid).toHaveJSProperty('scrollTop', 0);
});

test('a lock in the guest view, or more than five minutes ago, returns to the top', async ({
  page,
  device,
}) => {
  await page.clock.install();
  const [file] = await createTimeline(1);
  await openSeededVault(page, { files: [{ ...file, folderPath: ['Trips'] }] });
  await pressButtons(page, 'Trips');
  await selectTiles(page, file.name);
  await pressButtons(page, 'More', 'Show');
  await expect(getButton(page, 'Trips')).toBeHidden();
  await turnScreenOffAndOn(page, device);
  await unlockVault(page);
  await expect(getButton(page, 'All')).toHaveAttribute('aria-pressed', 'true');

  await pressButtons(page, 'Menu', 'Albums');
  await expect(page.getByRole('heading', { name: 'No albums' })).toBeVisible();
  await turnScreenOffAndOn(page, device);
  await page.clock.fastForward(301_000);
  await unlockVault(page);
  await waitForGallery(page);
});
