import { randomBytes } from 'node:crypto';
import { getTotalBytes } from '../src/lib/numbers';
import { getText, openBackupScreen, submitPrompt } from './backup/backup-page';
import { getDriveRemovedMessage, grantDirectory, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton, pressButtons } from './support/controls';
import type { Device } from './support/device';
import { createJpeg } from './support/files';
import { expect, test } from './support/test';
import { openSeededVault, readVault, unlockVault, waitForGallery } from './support/vault';

const FILE_BYTES = 1_000_000;
const FILE_COUNT = 12;
const PHONE_BYTES = (FILE_COUNT * FILE_BYTES) / 3;
/** The phone keeps a fifth of its space, which leaves room for three files. */
const VISIT_COUNT = 4;

async function swapTo(device: Device, driveId: 'driveA' | 'driveB') {
  await device.updateDrive(driveId === 'driveA' ? 'driveB' : 'driveA', { isPlugged: false });
  await device.updateDrive(driveId, { isPlugged: true });
}

test('backs up and restores a vault three times the phone’s free space, one drive at a time', async ({
  page,
  device,
}) => {
  test.slow();
  const files = Array.from({ length: FILE_COUNT }, (_, index) => ({
    name: `Passport ${index}.dat`,
    buffer: Buffer.concat([Buffer.from('Passport'), randomBytes(FILE_BYTES)]),
  }));
  const expectHeading = (name: string) => expect(page.getByRole('heading', { name })).toBeVisible();
  const getStagedBytes = async () => getTotalBytes(await device.listFiles('staging'));

  await openSeededVault(page, { files });
  await device.updateDevice({ stagingCapacityBytes: PHONE_BYTES });
  await openBackupScreen(page);
  await captureScreen(page, 'swap-entry');
  await getButton(page, 'Back up by swapping drives').click();
  await captureScreen(page, 'swap-start');
  await getButton(page, 'A new drive').click();
  await expect(getText(page, 'This takes 8 swaps')).toBeVisible();
  await captureScreen(page, 'swap-count');
  await submitPrompt(page, 'Start backup');

  for (let visitIndex = 0; visitIndex < VISIT_COUNT; visitIndex++) {
    await expectHeading('Plug in the backup drive');
    await expect(getText(page, `Swap ${2 * visitIndex + 1} of 8`)).toBeVisible();
    if (visitIndex === VISIT_COUNT - 1) expect(await device.findMarker('Passport')).toEqual([]);
    if (visitIndex === 1) await openApp(page, () => swapTo(device, 'driveB'));
    else await swapTo(device, 'driveB');
    if (visitIndex === 0) {
      await expectHeading('Use USB drive B?');
      await captureScreen(page, 'swap-choose-drive');
      await getButton(page, 'Use this drive').click();
      await grantDirectory(page);
    }
    await expectHeading('Plug in the vault’s drive');
    if (visitIndex === 0) await captureScreen(page, 'swap-back');
    await swapTo(device, 'driveA');
    await expect(getText(page, 'Unlock to continue the backup.')).toBeVisible();
    await unlockVault(page);
  }
  await expect(getText(page, '12 items are on USB drive B, read back and checked.')).toBeVisible();
  await captureScreen(page, 'swap-complete');
  expect(await getStagedBytes()).toBeLessThan(FILE_BYTES / 20);
  await getButton(page, 'Done').click();
  await openBackupScreen(page);
  await expect(getText(page, 'Every item is backed up')).toBeVisible();

  // The vault's drive is lost, and an empty one takes its place.
  await openApp(page, async () => {
    await swapTo(device, 'driveB');
    await device.eraseArea('driveA');
    await device.selectDrive('driveB');
  });
  await unlockVault(page);
  await openBackupScreen(page);
  await pressButtons(page, 'Restore by swapping drives', 'A new drive');
  await expect(getText(page, 'This takes 7 swaps')).toBeVisible();
  await getButton(page, 'Start restore').click();
  for (let visitIndex = 0; visitIndex < VISIT_COUNT; visitIndex++) {
    if (visitIndex > 0) {
      await expectHeading('Plug in the backup drive');
      await swapTo(device, 'driveB');
      await unlockVault(page);
    }
    await expectHeading('Plug in the new drive');
    await swapTo(device, 'driveA');
    if (visitIndex > 0) continue;
    await getButton(page, 'Use this drive').click();
    await grantDirectory(page);
  }
  await expectHeading('Vault restored');
  await captureScreen(page, 'swap-restored');
  expect(await getStagedBytes()).toBeLessThan(FILE_BYTES / 20);
  await getButton(page, 'Open the new vault').click();
  await unlockVault(page);
  await waitForGallery(page);
  await readVault(page, async (vault) => {
    const { items, properties } = vault.getIndex();
    expect([items.length, properties.isBackup]).toEqual([FILE_COUNT, false]);
    for (const { name, buffer } of files) {
      const item = items.find((candidate) => candidate.name === name)!;
      expect(buffer.equals(await vault.readItem(item))).toBe(true);
    }
  });
});

test('Back up now repeats the last swap, and Forget deletes what the phone kept of it', async ({
  page,
  device,
}) => {
  await openSeededVault(page, { files: [await createJpeg('Beach.jpg')] });
  await openBackupScreen(page);
  await pressButtons(page, 'Back up by swapping drives', 'A new drive');
  await submitPrompt(page, 'Start backup');
  await expect(page.getByRole('heading', { name: 'Plug in the backup drive' })).toBeVisible();
  await swapTo(device, 'driveB');
  await pressButtons(page, 'Use this drive');
  await grantDirectory(page);
  await expect(getText(page, 'Plug in the vault’s drive')).toBeVisible();
  await swapTo(device, 'driveA');
  await unlockVault(page);
  await expect(getText(page, 'Backup complete')).toBeVisible();
  await device.updateDrive('driveA', { isPlugged: false });
  await expect(getDriveRemovedMessage(page)).toBeVisible();
  await device.updateDrive('driveA', { isPlugged: true });
  await unlockVault(page);

  await openBackupScreen(page);
  await pressButtons(page, 'Back up by swapping drives');
  // The result that was on screen at the unplug does not come back.
  await expect(getButton(page, 'USB drive B, Copies only what is new')).toBeVisible();
  await pressButtons(page, 'Back', 'Back up now');
  await page.getByRole('dialog').getByText('Back up by swapping drives').click();
  await expect(getText(page, 'This takes 2 swaps')).toBeVisible();
  await pressButtons(page, 'Cancel', /^USB drive B, Update/, 'Forget', 'Forget this backup');
  await expect(getText(page, '1 item has no verified backup')).toBeVisible();
  const listSwapFiles = async () =>
    (await device.listFiles('staging')).filter(({ path }) => /^swap\/(?!state)/.test(path));
  await expect.poll(listSwapFiles).toEqual([]);
});
