import { grantDirectory, openApp } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { pickFiles } from '../support/files';
import { expect, test } from '../support/test';
import { readVaultIndex, unlockVault } from '../support/vault';
import {
  getText,
  openAndBackUp,
  openSettingsRow,
  readBackupFile,
  submitPrompt,
  truncateBlob,
} from './backup-page';

test('Check vault replaces a damaged item from a backup file', async ({ page, device }) => {
  await openAndBackUp(page, device, 'A file');
  await truncateBlob(page, device, 'driveA');
  await openSettingsRow(page, 'Check vault');
  await getButton(page, /^Quick check/).click();
  await expect(getText(page, '1 damaged item')).toBeVisible();
  await getButton(page, 'Repair from a backup').click();
  await pickFiles(getButton(page, 'Choose a backup file'), [await readBackupFile(device)]);
  await expect(getText(page, 'Replaced from the backup: Garden.jpg.')).toBeVisible();
  await expect(getText(page, 'No problems found')).toBeVisible();
  await captureScreen(page, 'backup-repaired');
});

test('a vault that lost its header and both slots is repaired from a backup', async ({
  page,
  device,
}) => {
  await openAndBackUp(page, device, 'USB drive B');
  const [{ blobId, thumbBlobId }] = (await readVaultIndex(page)).items;
  await openApp(page, async () => {
    for (const path of [
      'header',
      'index-0',
      'index-1',
      `blobs/${blobId}.bin`,
      `blobs/${thumbBlobId}.bin`,
    ]) {
      await device.deleteFile('driveA', `vault/${path}`);
    }
  });
  await getButton(page, 'Repair from a backup').waitFor();
  await captureScreen(page, 'backup-keys-lost');
  async function chooseDriveBackup() {
    await getButton(page, 'Repair from a backup').click();
    await getButton(page, 'Choose a backup drive or folder').click();
    await grantDirectory(page, { volume: 'USB drive B' });
  }
  await chooseDriveBackup();
  await submitPrompt(page, 'Repair');
  await expect(page.getByRole('dialog')).toBeHidden();
  await unlockVault(page);
  await getButton(page, /^Check vault|^Repair/).click();
  await captureScreen(page, 'backup-index-lost');
  await chooseDriveBackup();
  await expect(getText(page, '1 item is only in the backup')).toBeVisible();
  await captureScreen(page, 'backup-possibly-deleted');
  await getButton(page, 'Bring back').click();
  await expect(getText(page, /^Rebuilt the list with 5 items from the backup/)).toBeVisible();
  await expect(getText(page, 'No problems found')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Family' })).toBeVisible();
  await expect(page.getByTestId('grid-tile').locator('img')).toHaveCount(5);
});
