import { corruptFile, openSmallVault } from '../../../../test/support/backup-helpers';
import { addTestItems } from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import { createNumberedItem, createTestId } from '../../../../test/support/populate-vault';
import {
  createFixture,
  expectSameContents,
  getPath,
  listUnheldIds,
} from '../../../../test/support/swap-fixture';
import { verifyBackup } from '..';

describe('damage during a backup by swapping', () => {
  it('counts nothing on a destination that discards writes', async () => {
    const { vault, destination, runBackup } = await createFixture(1);
    destination.discardAfterBytes = 25_000;
    await expect(runBackup()).rejects.toMatchObject({ code: 'destinationFaulty' });
    expect(listUnheldIds(vault)).toHaveLength(4);
  });

  it('stages a file again that was damaged on the phone', async () => {
    const { vault, destination, phone, startJob, runStep, finishJob } = await createFixture();
    await startJob('backup');
    await runStep();
    corruptFile(phone, getPath(vault, 1));
    expect(await finishJob()).toBe(2);
    await expectSameContents(destination, vault);
  });

  it('replaces an older file that has become damaged, and does not count it meanwhile', async () => {
    const { vault, destination, getJob, startJob, runStep, finishJob, runBackup } =
      await createFixture();
    destination.canSyncDirectories = true;
    await runBackup();
    corruptFile(destination, getPath(vault, 1));
    await startJob('backup');
    while (!getJob().extraVisitReason) await runStep();
    expect(listUnheldIds(vault)).toContain(createTestId(1));
    await finishJob();
    await expectSameContents(destination, vault);
    expect(listUnheldIds(vault)).toEqual([]);
  });

  it('does not trust its hashes against a later verification that failed', async () => {
    const { vault, destination, store, getJob, startJob, runStep, runBackup } =
      await createFixture();
    destination.canSyncDirectories = true;
    await runBackup();
    corruptFile(destination, getPath(vault, 1));
    await verifyBackup(vault, await openSmallVault(destination), createOperationContext());
    await startJob('backup');
    for (let job = getJob(); job; job = getJob()) {
      // The user skips the check of the older files.
      if (job.step.name === 'recheck')
        await store.saveJob({ ...job, step: { ...job.step, name: 'record' } });
      await runStep();
    }
    await expectSameContents(destination, vault);
  });

  it.each(['before', 'during'])(
    'keeps the previous blob of an item whose new one fails %s staging',
    async (time) => {
      const { vault, source, destination, phone, startJob, finishJob, runBackup } =
        await createFixture();
      await runBackup();
      const itemId = createTestId(1);
      const previousContent = await vault.readItem(vault.getItem(itemId)!);
      await addTestItems(vault, [createNumberedItem(4, 100, { replacedItemId: itemId })]);
      await startJob('backup');
      phone.onCall = ({ name, path }) => {
        if (time === 'during' && !(name === 'createDirectory' && path.startsWith('blobs'))) return;
        phone.onCall = null;
        corruptFile(source, getPath(vault, 1));
      };
      expect(await finishJob()).toBe(1);
      const backup = await openSmallVault(destination);
      expect(await backup.readItem(backup.getItem(itemId)!)).toEqual(previousContent);
      expect(listUnheldIds(vault)).toEqual([itemId]);
    },
  );

  it('backs up the rest when an item is damaged in the vault', async () => {
    const { vault, source, results, runBackup } = await createFixture(3);
    corruptFile(source, getPath(vault, 12));
    await runBackup();
    expect(results[0].damagedSourceItems.map(({ id }) => id)).toEqual([createTestId(12)]);
    expect(listUnheldIds(vault)).toEqual([createTestId(12)]);
  });
});
