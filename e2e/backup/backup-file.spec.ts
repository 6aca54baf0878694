import { getDriveRemovedMessage, grantDirectory } from '../support/app';
import { getButton } from '../support/controls';
import { pickFiles } from '../support/files';
import { expect, test } from '../support/test';
import { unlockVault } from '../support/vault';
import {
  getText,
  openAndBackUp,
  openSettingsRow,
  readBackupFile,
  splitBackupFile,
} from './backup-page';

test('parts open from their directory, and removing that drive locks the backup', async ({
  page,
  device,
}) => {
  await openAndBackUp(page, device, 'A file');
  const file = await readBackupFile(device);
  const parts = splitBackupFile({ ...file, name: 'parts.tar' });
  for (const { name, buffer } of parts)
    await device.writeFile('driveB', name, new Uint8Array(buffer));

  await openSettingsRow(page, 'Switch vault');
  await pickFiles(getButton(page, 'Open a backup file'), parts.slice(0, 1));
  await getButton(page, 'Choose the folder with all parts').click();
  await grantDirectory(page, { volume: 'USB drive B' });
  await expect(getButton(page, 'parts.tar')).toContainText('Backup file in USB drive B');
  await getButton(page, 'parts.tar').click();
  await expect(getText(page, 'the password that you used when you made it')).toBeVisible();
  await unlockVault(page);
  await expect(page.getByTestId('grid-tile').locator('img')).toHaveCount(5);

  await device.updateDrive('driveB', { isPlugged: false });
  await expect(getDriveRemovedMessage(page)).toBeVisible();
  await device.updateDrive('driveB', { isPlugged: true });
  await unlockVault(page);
  await expect(page.getByTestId('grid-tile').locator('img')).toHaveCount(5);
});
