import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  copyFiles,
  corruptFile,
  openSmallVault,
  runDriveBackup,
} from '../../../../test/support/backup-helpers';
import { addTestItems } from '../../../../test/support/create-test-vault';
import { createNumberedItem } from '../../../../test/support/populate-vault';
import {
  countWrites,
  createFixture,
  expectSameContents,
  getPath,
} from '../../../../test/support/swap-fixture';
import { openSwap } from '../../../../test/support/swap-helpers';
import { getVerifyError } from '..';

describe('restore by swapping', () => {
  async function createRestoreFixture(largeItemCount: number) {
    const { vault, destination: backupDrive, phone } = await createFixture(largeItemCount);
    await runDriveBackup(vault, backupDrive);
    const newDrive = new FakeVaultStorage({ canSyncDirectories: false });
    const swap = await openSwap(await openSmallVault(backupDrive), newDrive, phone);
    return { ...swap, vault, backupDrive, newDrive };
  }

  it('makes a writable vault that can update the backup, which stays unchanged', async () => {
    const { vault, backupDrive, newDrive, startJob, finishJob } = await createRestoreFixture(4);
    const backupFiles = copyFiles(backupDrive);
    const { job } = await startJob('restore');
    expect(await finishJob()).toBe(job.totalVisitCount);
    expect(copyFiles(backupDrive)).toEqual(backupFiles);
    await expectSameContents(newDrive, vault);

    const restoredVault = await openSmallVault(newDrive, { isReadOnly: false });
    await addTestItems(restoredVault, [createNumberedItem(4)]);
    expect(getVerifyError(await runDriveBackup(restoredVault, backupDrive))).toBeNull();
  });

  it('restores everything readable, and counts the rest', async () => {
    const { vault, backupDrive, getJob, startJob, finishJob } = await createRestoreFixture(0);
    corruptFile(backupDrive, getPath(vault, 1));
    await startJob('restore');
    await finishJob();
    expect(getJob().step).toEqual({ name: 'restored', itemCount: 3, damagedCount: 1 });
  });

  it('never replaces a vault', async () => {
    const { vault, newDrive, startJob, finishJob } = await createRestoreFixture(0);
    await runDriveBackup(vault, newDrive);
    await startJob('restore');
    const counter = countWrites(newDrive);
    await expect(finishJob()).rejects.toMatchObject({ code: 'destinationOccupied' });
    expect(counter.writeCount).toBe(0);
  });
});
