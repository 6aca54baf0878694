import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  corruptFile,
  openSmallVault,
  readContents,
  runDriveBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestVault,
  SMALL_LIMITS,
  TEST_KDF_LIMITS,
} from '../../../../test/support/create-test-vault';
import { loadFixture } from '../../../../test/support/load-fixture';
import { createOperationContext } from '../../../../test/support/operation-context';
import { createNumberedItem, createTestId } from '../../../../test/support/populate-vault';
import {
  countWrites,
  createFixture,
  expectSameContents,
  getPath,
  hasText,
  ITEM_BYTES,
  listStagedPaths,
  listUnheldIds,
} from '../../../../test/support/swap-fixture';
import { openSwap } from '../../../../test/support/swap-helpers';
import {
  getVerifyError,
  listDestinations,
  promoteBackup,
  restoreVault,
  StagingSpaceError,
  type Vault,
} from '..';
import { DEFAULT_LIMITS } from '../format/vault-environment';

describe('backup by swapping', () => {
  it('takes the announced visits, counts only at its end, and frees the phone', async () => {
    const { vault, destination, phone, startJob, runStep, finishJob } = await createFixture(6);
    const { job } = await startJob('backup');
    expect(job.totalVisitCount).toBeGreaterThan(2);
    await runStep();
    await runStep();
    await expect(openSmallVault(destination)).rejects.toMatchObject({ code: 'noVault' });
    expect(listUnheldIds(vault)).toHaveLength(9);

    expect(1 + (await finishJob())).toBe(job.totalVisitCount);
    expect((await expectSameContents(destination, vault)).getViewOnlyReason()).toBe('backup');
    expect(listUnheldIds(vault)).toEqual([]);
    expect(listStagedPaths(phone)).toEqual([]);
  });

  it('stages no name or content, and the wrapped key only for a destination that lacks it', async () => {
    const { vault, source, phone, startJob, runStep, finishJob } = await createFixture();
    const wrappedKey = source.getFiles().get('header')!.slice(80, 128);
    const hasWrappedKey = () => hasText(phone, wrappedKey.join()) || hasText(phone, wrappedKey);
    await startJob('backup');
    await runStep();
    const content = await vault.readItem(vault.getItem(createTestId(1))!);
    for (const text of [
      '写真',
      'Zoë',
      'Test vault',
      content,
      vault.getIndex().items[0].contentHash,
    ])
      expect(hasText(phone, text)).toBe(false);
    expect(hasWrappedKey()).toBe(true);
    await finishJob();
    await startJob('backup');
    await runStep();
    expect(hasWrappedKey()).toBe(false);
  });

  it('updates a backup in one visit, and changes its password only then', async () => {
    const { vault, destination, startJob, runStep, finishJob, runBackup } = await createFixture(3);
    await runBackup();
    const deletedPath = getPath(vault, 10);
    await vault.deleteItemsPermanently([createTestId(10)]);
    await addTestItems(vault, [createNumberedItem(4)]);
    await vault.changePassword('a later password', TEST_KDF_LIMITS);

    const { estimate } = await startJob('backup');
    expect(estimate!.removedItemCount).toBe(1);
    expect(estimate!.copiedBytes).toBeLessThan(ITEM_BYTES);
    await runStep();
    await runStep();
    expect(destination.getFiles().has(deletedPath)).toBe(false);
    expect(await finishJob()).toBe(0);
    await expectSameContents(destination, vault, 'a later password');
    expect(listDestinations(vault.getIndex())).toHaveLength(1);
  });

  it('keeps the previous backup and its password until the last visit', async () => {
    const { vault, destination, startJob, runStep, runBackup } = await createFixture();
    await runBackup();
    const previousContents = await readContents(vault);
    await vault.deleteItemsPermanently([createTestId(2)]);
    await addTestItems(
      vault,
      [10, 11, 12, 13].map((number) => createNumberedItem(number, ITEM_BYTES)),
    );
    await vault.changePassword('a later password', TEST_KDF_LIMITS);
    await startJob('backup');
    await runStep();
    await runStep();
    expect(await readContents(await openSmallVault(destination))).toEqual(previousContents);
  });

  it('includes what is imported between batches, and does not count what follows the last', async () => {
    const { vault, getJob, startJob, runStep, finishJob } = await createFixture(3);
    await startJob('backup');
    await runStep();
    await addTestItems(vault, [createNumberedItem(4)]);
    while (getJob().step.name !== 'recheck') await runStep();
    await addTestItems(vault, [createNumberedItem(5)]);
    await finishJob();
    expect(listUnheldIds(vault)).toEqual([createTestId(5)]);
  });

  it('alternates with ordinary backups, without writing on stale knowledge', async () => {
    const { vault, destination, getJob, startJob, runStep, finishJob, runBackup } =
      await createFixture();
    await runBackup();
    await addTestItems(vault, [createNumberedItem(4)]);
    expect(getVerifyError(await runDriveBackup(vault, destination))).toBeNull();
    await addTestItems(vault, [createNumberedItem(5)]);

    await startJob('backup');
    await runStep();
    const counter = countWrites(destination);
    await runStep();
    expect([counter.writeCount, getJob().extraVisitReason]).toEqual([0, 'destinationChanged']);
    expect(await finishJob()).toBe(1);
    await expectSameContents(destination, vault);
  });

  it('updates a format 1 backup that it has not seen', async () => {
    const [source, destination] = ['source', 'backup'].map((name) =>
      loadFixture(`drive-backup-v1/${name}`),
    );
    const vault = await openSmallVault(source, { isReadOnly: false, limits: DEFAULT_LIMITS });
    await addTestItems(vault, [createNumberedItem(4)]);
    const swap = await openSwap(vault, destination, new FakeVaultStorage());
    await swap.startJob('backup', 'unseenBackup');
    expect(await swap.finishJob()).toBe(2);
    const backup = await openSmallVault(destination, { limits: DEFAULT_LIMITS });
    expect(await readContents(backup)).toEqual(await readContents(vault));
  });

  it.each<[string, (vault: Vault, source: FakeVaultStorage, storage: FakeVaultStorage) => unknown]>(
    [
      [
        'otherVault',
        (_vault, _source, storage) => createTestVault({ storage, limits: SMALL_LIMITS }),
      ],
      [
        'notBackup',
        (vault, _source, storage) => restoreVault(vault, storage, createOperationContext()),
      ],
      [
        'unknownHistory',
        async (_vault, source, storage) => {
          const otherCopy = await openSmallVault(source.createCopy(), { isReadOnly: false });
          await addTestItems(otherCopy, [createNumberedItem(4)]);
          await runDriveBackup(otherCopy, storage);
        },
      ],
      [
        'unreadable',
        async (vault, _source, storage) => {
          await runDriveBackup(vault, storage);
          for (const path of ['index-0', 'index-1']) corruptFile(storage, path, 4160);
        },
      ],
    ],
  )('refuses %s without a write', async (code, prepareDestination) => {
    const { vault, source, destination, store, runBackup } = await createFixture();
    await prepareDestination(vault, source, destination);
    const counter = countWrites(destination);
    await expect(runBackup()).rejects.toMatchObject({ code });
    expect(counter.writeCount).toBe(0);
    expect(store.getState().destinations).toEqual([]);
  });

  it('refuses a known backup that has since become a vault', async () => {
    const { vault, destination, runBackup } = await createFixture();
    await runBackup();
    await promoteBackup(await openSmallVault(destination, { isReadOnly: false }));
    const counter = countWrites(destination);
    await expect(runBackup()).rejects.toMatchObject({ code: 'notBackup' });
    expect(listUnheldIds(vault)).toHaveLength(3);
    expect(counter.writeCount).toBe(0);
  });

  it('refuses a destination that all batches together would not fit, before the first', async () => {
    const { destination, runBackup } = await createFixture(6);
    destination.capacityBytes = 5 * ITEM_BYTES;
    await expect(runBackup()).rejects.toMatchObject({ code: 'driveFull' });
    expect(destination.getFiles().size).toBe(0);
  });

  it('tells beforehand that an item does not fit on the phone', async () => {
    const { phone, startJob } = await createFixture(1);
    phone.capacityBytes = ITEM_BYTES;
    await expect(startJob('backup')).rejects.toThrow(StagingSpaceError);
  });

  it('keeps the staged files of a stopped step', async () => {
    const { source, startJob, runStep } = await createFixture(1);
    await startJob('backup');
    const context = createOperationContext(
      ({ completedCount, totalCount }) => completedCount === totalCount,
    );
    await expect(runStep(context)).rejects.toMatchObject({ name: 'AbortError' });
    const paths: string[] = [];
    source.onCall = ({ name, path }) => void (name === 'readRange' && paths.push(path));
    await runStep();
    expect(paths.filter((path) => path.endsWith('.bin'))).toEqual([]);
  });
});
