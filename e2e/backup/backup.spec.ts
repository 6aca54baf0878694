import { createTestBytes } from '../../test/support/create-test-vault';
import { grantDirectory } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { pickFiles } from '../support/files';
import { startImport } from '../support/import';
import { expect, test } from '../support/test';
import { openSeededVault, readVault, readVaultStatus, unlockVault } from '../support/vault';
import {
  getText,
  openAndBackUp,
  openBackupScreen,
  openSettingsRow,
  openVault,
  readBackupFile,
  RESTORE_NOTICE,
  startBackup,
  submitPrompt,
  truncateBlob,
  VIEW_ONLY_MESSAGE,
} from './backup-page';

test('acceptance 11: a backup file passes verification and opens with its 5 items', async ({
  page,
  device,
}) => {
  await openVault(page, device);
  await captureScreen(page, 'backup-reminder');
  await getButton(page, 'Back up now, 5 items have no verified backup').click();
  await captureScreen(page, 'backup');
  await getButton(page, 'A file').click();
  await grantDirectory(page, { volume: 'USB drive B' });
  await submitPrompt(page, 'Start backup', 'not the password');
  await expect(getText(page, 'Wrong password.')).toBeVisible();
  await captureScreen(page, 'backup-password');
  await submitPrompt(page, 'Start backup');
  await expect(getText(page, 'Verification passed')).toBeVisible();
  await expect(getText(page, 'File · 5 items · Verified')).toBeVisible();
  await expect(getText(page, 'Every item is backed up')).toBeVisible();
  await captureScreen(page, 'backup-passed');
  expect(await readVaultStatus(page)).toMatchObject({ failedAttempts: 0 });
  expect(await device.findMarker('Passport')).toEqual([]);

  await openSettingsRow(page, 'Switch vault');
  await captureScreen(page, 'backup-location-picker');
  await pickFiles(getButton(page, 'Open a backup file'), [await readBackupFile(device)]);
  await captureScreen(page, 'backup-file-locked');
  await unlockVault(page);
  await expect(page.getByTestId('grid-tile').locator('img')).toHaveCount(5);
  await expect(getText(page, VIEW_ONLY_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Add')).toBeDisabled();
  await captureScreen(page, 'backup-file-open');
});

test('a nearly full destination offers to remove the deleted items first', async ({
  page,
  device,
}) => {
  const createFile = (name: string, sizeBytes: number) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(createTestBytes(sizeBytes)),
  });
  await openSeededVault(page, {
    files: [createFile('Old.bin', 1_000_000)],
    editVault: (vault) =>
      vault.commitEdits(({ items }) => [
        { type: 'updateItems', ids: [items[0].id], patch: { deletedAt: new Date().toISOString() } },
      ]),
  });
  await device.updateDrive('driveB', { isPlugged: true });
  await openBackupScreen(page);
  await startBackup(page, 'USB drive B');
  await expect(getText(page, 'Verification passed')).toBeVisible();
  await pressButtons(page, 'Back', 'Menu', 'Recently deleted', 'Empty', 'Delete 1 item');
  await expect(getText(page, '1 item deleted permanently')).toBeVisible();
  await getButton(page, 'Back').click();
  await startImport(page, [createFile('New.bin', 300_000)]);
  await expect(getText(page, '1 file imported')).toBeVisible();
  await getButton(page, /^No\b/).click();

  await device.updateDrive('driveB', { freeBytes: 50_000 });
  await openBackupScreen(page);
  await getButton(page, /^USB drive B, Update/).click();
  await submitPrompt(page, 'Start backup');
  await expect(getButton(page, 'Remove deleted items first')).toBeVisible();
  await captureScreen(page, 'backup-removal-required');
  await getButton(page, 'Remove deleted items first').click();
  await expect(getText(page, 'Verification passed')).toBeVisible();
  const { items } = await readVault(page, (vault) => vault.getIndex(), { area: 'driveB' });
  expect(items.map(({ name }) => name)).toEqual(['New.bin']);
});

test('verifying again names a damaged item, and the next backup copies it again', async ({
  page,
  device,
}) => {
  await openAndBackUp(page, device, 'USB drive B');
  await truncateBlob(page, device, 'driveB');
  await getButton(page, 'Verify a backup').click();
  await captureScreen(page, 'backup-choose');
  await getButton(page, 'Choose a backup drive or folder').click();
  await grantDirectory(page, { volume: 'USB drive B' });
  await submitPrompt(page, 'Verify');
  await expect(getText(page, 'Verification failed')).toBeVisible();
  await expect(getText(page, 'Garden.jpg').first()).toBeVisible();
  await captureScreen(page, 'backup-failed');
  await getButton(page, 'Back').click();
  await openBackupScreen(page);
  await expect(getText(page, '1 item has no verified backup')).toBeVisible();
  await captureScreen(page, 'backup-failed-earlier');

  await getButton(page, /USB drive B.*, Update, 1 item damaged/).click();
  await submitPrompt(page, 'Start backup');
  await expect(getText(page, 'Verification passed')).toBeVisible();
  await expect(getText(page, 'copied again: Garden.jpg')).toBeVisible();
});

test('a backup beside the vault does not count, and a damaged item holds up no other', async ({
  page,
  device,
}) => {
  await openVault(page, device);
  await openBackupScreen(page);
  await getButton(page, 'Another drive or folder').click();
  await grantDirectory(page, { volume: 'USB drive A' });
  await expect(getText(page, /is the vault that you are backing up/)).toBeVisible();
  await captureScreen(page, 'backup-refused');
  await getButton(page, 'Use a new folder').click();
  await expect(getText(page, /same device as the vault/)).toBeVisible();
  await submitPrompt(page, 'Start backup');
  await expect(getText(page, 'Verification passed')).toBeVisible();
  expect(await device.readFile('driveA', 'vault-backup/header')).toHaveLength(8192);
  await expect(getText(page, '5 items have no verified backup')).toBeVisible();

  await truncateBlob(page, device, 'driveA');
  await startBackup(page, 'USB drive B');
  await expect(getText(page, 'Backed up 4 of 5 items')).toBeVisible();
  await captureScreen(page, 'backup-damaged-source');
  await getButton(page, /^Garden.jpg/).click();
  await getButton(page, 'Delete permanently').click();
  await getButton(page, /^Delete 1/).click();
  await expect(getText(page, 'Every item is backed up')).toBeVisible();
  await getButton(page, 'Back').click();
  await openBackupScreen(page);
  await captureScreen(page, 'backup-destinations');
  await getButton(page, 'Back up now').click();
  await expect(getText(page, /^This removes 1 item/)).toBeVisible();
  await submitPrompt(page, 'Start backup');
  await expect(getText(page, 'Verification passed')).toBeVisible();

  await device.updateDrive('driveB', { isPlugged: false });
  await getButton(page, /^USB drive B, Update.*Not connected/).click();
  await captureScreen(page, 'backup-not-connected');
  await page.getByRole('dialog').getByText('Back up by swapping drives').click();
  await expect(getText(page, 'This takes at least 4 swaps')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await device.updateDrive('driveB', { isPlugged: true });

  for (const name of ['header', 'index-0', 'index-1']) {
    const path = `vault-backup/${name}`;
    await device.writeFile('driveB', path, await device.readFile('driveA', path));
  }
  await getButton(page, 'Restore a backup').click();
  await getButton(page, 'Choose a backup drive or folder').click();
  await grantDirectory(page, { volume: 'USB drive B' });
  await getButton(page, 'vault-backup').click();
  await unlockVault(page);
  await expect(getText(page, 'This drive has a newer backup of this vault.')).toBeVisible();
  await getButton(page, RESTORE_NOTICE).click();
  await captureScreen(page, 'backup-newer-copy');
  await getButton(page, /^vault, Newer/).click();
  await unlockVault(page);
  await expect(page.getByTestId('grid-tile')).toHaveCount(4);
});

test('a full or removed destination fails the backup, and a lock only pauses it', async ({
  page,
  device,
}) => {
  await openVault(page, device);
  await openBackupScreen(page);
  await device.updateDrive('driveB', { freeBytes: 1000 });
  await startBackup(page, 'A file');
  await expect(
    getText(page, /The destination is full\. .* is needed and 1 kB is free/),
  ).toBeVisible();

  await device.updateDrive('driveB', { freeBytes: null, bytesUntilUnplug: 40_000 });
  await startBackup(page, 'USB drive B');
  await expect(getText(page, /The destination drive was removed/)).toBeVisible();
  await expect(getText(page, 'Drive · 5 items · Not finished')).toBeVisible();
  await captureScreen(page, 'backup-destination-removed');

  await device.updateDrive('driveB', { isPlugged: true, bytesUntilUnplug: null });
  await getButton(page, /^USB drive B, Update, Not verified, so it does not count$/).waitFor();
  await getButton(page, 'Back up now').click();
  await getButton(page, 'Start backup').waitFor();
  await device.updateDrive('driveB', { latencyMs: 300 });
  await submitPrompt(page, 'Start backup');
  await expect(page.getByRole('group', { name: 'Backing up' })).toBeVisible();
  await captureScreen(page, 'backup-running');
  await getButton(page, 'Back').click();
  await getButton(page, 'Lock vault').click();
  await device.updateDrive('driveB', { latencyMs: 0 });
  await unlockVault(page);
  await getButton(page, 'Details').click();
  await expect(getText(page, 'Drive · 5 items · Verified')).toBeVisible();
  expect(await readVault(page, (vault) => vault.getIndex().items.length, { area: 'driveB' })).toBe(
    5,
  );
});

test('a destination that was picked while the vault locked is used after unlock', async ({
  page,
  device,
}) => {
  await openVault(page, device);
  await openBackupScreen(page);
  await getButton(page, 'A file').click();
  await device.updateDevice({ isScreenOff: true });
  await device.updateDevice({ isScreenOff: false });
  await grantDirectory(page, { volume: 'USB drive B' });
  await unlockVault(page);
  await submitPrompt(page, 'Start backup');
  await expect(getText(page, 'Verification passed')).toBeVisible();
});

test('a change after the last backup is announced, also after a lock', async ({ page, device }) => {
  await openAndBackUp(page, device, 'A file');
  await pressButtons(page, 'Back', 'Beach.jpg', 'Favourite', 'Close');
  const reminder = getButton(page, 'Back up now, Your latest changes have no backup');
  await expect(reminder).toBeVisible();
  await pressButtons(page, 'Lock vault');
  await unlockVault(page);
  await reminder.click();
  await pressButtons(page, 'Back up now');
  await submitPrompt(page, 'Start backup');
  await expect(getText(page, 'Every item is backed up')).toBeVisible();
});
