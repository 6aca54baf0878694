import { createPhoto, createTimeline, getTiles } from './gallery/gallery-page';
import { getVaultCore } from '../src/lib/vault/runtime/core-registry';
import { captureScreen } from './support/capture-screen';
import { getButton, pressButtons } from './support/controls';
import { expect, test } from './support/test';
import { openSeededVault, seedVault, unlockVault } from './support/vault';

test('screens show loading states, not empty ones, until the index has loaded', async ({
  page,
  device,
}) => {
  await seedVault(page, {
    files: await createTimeline(80),
    editVault(vault) {
      const core = getVaultCore(vault);
      // With one item per segment, loading takes as many reads as in a very large vault.
      Object.assign(core.context.limits, { firstSegmentRowCount: 1, segmentRowCount: 1 });
      return core.runWrite(() => core.store.compactSlots());
    },
  });
  await device.updateDrive('driveA', { latencyMs: 50 });
  await unlockVault(page);
  await device.updateDrive('driveA', { latencyMs: 3000 });
  await expect(getTiles(page)).toHaveCount(1);
  await expect(page.getByText('Some items have no verified backup')).toBeVisible();
  await captureScreen(page, 'gallery-loading');

  for (const [screenName, label] of [
    ['Folders', 'Loading folders'],
    ['People', 'Loading people'],
    ['Duplicates', 'Looking for duplicates'],
  ]) {
    await pressButtons(page, 'Menu', screenName);
    await expect(page.getByText(label).first()).toBeVisible();
    await captureScreen(page, `${screenName.toLowerCase()}-loading`);
    await pressButtons(page, 'Back');
  }

  await pressButtons(page, 'Search');
  await page.getByRole('searchbox').fill('photo-79');
  await expect(page.getByRole('progressbar', { name: 'Loading items' })).toBeVisible();
  await captureScreen(page, 'search-loading');
  await device.updateDrive('driveA', { latencyMs: 0 });
  await expect(getButton(page, 'photo-79.jpg')).toBeVisible();
});

test('an empty folder and a person without photos say so', async ({ page }) => {
  await openSeededVault(page, {
    files: [await createPhoto('a.jpg', '2023-03-14T09:00:00')],
    async editVault(vault) {
      await vault.ensureFolderPath(null, ['Tax']);
      const persons = [{ id: vault.createId(), name: 'Anna' }];
      await vault.commitEdits(() => [{ type: 'putPersons', persons }]);
    },
  });
  await pressButtons(page, 'Tax');
  await expect(page.getByRole('heading', { name: 'This folder is empty' })).toBeVisible();
  await captureScreen(page, 'gallery-folder-empty');
  await pressButtons(page, 'Menu', 'People');
  await getButton(page, /^Anna/).click();
  await expect(page.getByRole('heading', { name: 'No photos' })).toBeVisible();
  await captureScreen(page, 'person-photos-empty');
});

test('a camera that does not start can be tried again', async ({ page }) => {
  await openSeededVault(page);
  await pressButtons(page, 'Camera');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('camera is in use', 'NotReadableError'));
  });
  await pressButtons(page, 'Switch camera');
  await expect(page.getByRole('heading', { name: 'The camera did not start' })).toBeVisible();
  await captureScreen(page, 'camera-failed');
  await page.evaluate(() => Reflect.deleteProperty(navigator.mediaDevices, 'getUserMedia'));
  await pressButtons(page, 'Try again');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});
