import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { openSmallVault, runDriveBackup } from '../../../../test/support/backup-helpers';
import { addTestItems } from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  createNumberedItem,
  createPopulatedVault,
  createTestId,
} from '../../../../test/support/populate-vault';
import { promoteBackup } from './promote-backup';

test('a promoted backup is writable, no longer counts as a backup, and revives no deleted item', async () => {
  const { vault } = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  await runDriveBackup(vault, drive);
  await vault.deleteItemsPermanently([createTestId(2)]);
  await expect(
    runDriveBackup(
      vault,
      drive,
      createOperationContext(({ phase }) => phase === 'verifyingBackup'),
    ),
  ).rejects.toThrow('aborted');
  const backup = await openSmallVault(drive, { isReadOnly: false });
  await promoteBackup(backup);
  await addTestItems(backup, [createNumberedItem(4)]);
  expect(backup.getIndex().items.map((item) => item.id)).toEqual([4, 3, 1].map(createTestId));
  expect(backup.getIndex().backups.at(-1)).toMatchObject({ verifyError: 'promoted' });
});

test.each(['header', 'index-0', 'index-1'])('a backup without %s can be promoted', async (path) => {
  const drive = new FakeVaultStorage();
  await runDriveBackup((await createPopulatedVault()).vault, drive);
  drive.setFile(path, null);
  await promoteBackup(await openSmallVault(drive, { isReadOnly: false }));
  expect((await openSmallVault(drive, { isReadOnly: false })).getViewOnlyReason()).toBeNull();
});
