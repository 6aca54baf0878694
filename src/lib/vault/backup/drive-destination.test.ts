import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { copyFiles, openSmallVault, runDriveBackup } from '../../../../test/support/backup-helpers';
import { addTestItems, createTestVault } from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import { createNumberedItem, createPopulatedVault } from '../../../../test/support/populate-vault';
import { createScopedStorage } from '../../scoped-storage';
import { repairStructure } from '../recovery/repair-structure';
import type { Vault } from '../runtime/vault';
import { findDriveDestination } from './drive-destination';
import { restoreVault } from './restore-vault';
import { getVaultCore } from '../runtime/core-registry';

async function expectRejectedUnchanged(vault: Vault, drive: FakeVaultStorage, code: string) {
  const expectedFiles = copyFiles(drive);
  const { backups } = vault.getIndex();
  await expect(runDriveBackup(vault, drive)).rejects.toMatchObject({ code });
  expect(drive.getFiles()).toEqual(expectedFiles);
  expect(vault.getIndex().backups).toBe(backups);
}

async function restoreCopy(source: Vault) {
  const storage = new FakeVaultStorage();
  await restoreVault(source, storage, createOperationContext());
  return { storage, vault: await openSmallVault(storage, { isReadOnly: false }) };
}

test('the source, another vault, a copy in use and an unreadable vault are refused', async () => {
  const { vault, storage } = await createPopulatedVault();
  await vault.waitUntilIdle();
  await expectRejectedUnchanged(vault, storage, 'source');
  await expectRejectedUnchanged(vault, (await createPopulatedVault()).storage, 'otherVault');
  const copy = await restoreCopy(vault);
  await expectRejectedUnchanged(vault, copy.storage, 'notBackup');
  for (const paths of [['index-0', 'index-1'], ['header']]) {
    paths.forEach((path) => copy.storage.setFile(path, null));
    await expectRejectedUnchanged(vault, copy.storage, 'unreadable');
  }
});

test('too little space is refused, and unknown space is not', async () => {
  const { vault } = await createPopulatedVault();
  await expectRejectedUnchanged(
    vault,
    new FakeVaultStorage({ capacityBytes: 20_000 }),
    'driveFull',
  );
  expect(
    (await runDriveBackup(vault, new FakeVaultStorage({ isFreeSpaceKnown: false }))).itemCount,
  ).toBe(3);
});

test('a restored vault continues its own backup, after which the original may not', async () => {
  const { vault } = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  await runDriveBackup(vault, drive);
  const restored = await restoreCopy(await openSmallVault(drive));
  await addTestItems(restored.vault, [createNumberedItem(4)]);
  expect(await runDriveBackup(restored.vault, drive)).toMatchObject({
    itemCount: 4,
    damagedItems: [],
  });
  await expectRejectedUnchanged(vault, drive, 'unknownHistory');
});

test.each([false, true])(
  'an older restore may not update a later backup (interrupted: %s)',
  async (isInterrupted) => {
    const { vault } = await createPopulatedVault();
    const drive = new FakeVaultStorage();
    await runDriveBackup(vault, drive);
    const older = await restoreCopy(await openSmallVault(drive));
    await addTestItems(vault, [{}]);
    await runDriveBackup(
      vault,
      drive,
      createOperationContext(({ completedCount }) => isInterrupted && completedCount === 1),
    ).catch(() => {});
    await expectRejectedUnchanged(older.vault, drive, 'unknownHistory');

    // What an interrupted backup copied is restored too, so that continuing deletes nothing.
    const newer = await restoreCopy(await openSmallVault(drive));
    expect(await runDriveBackup(newer.vault, drive)).toMatchObject({
      itemCount: 4,
      damagedItems: [],
    });
  },
);

test('a rebuilt index may not update a backup', async () => {
  const { vault, storage } = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  await runDriveBackup(vault, drive);
  await vault.close();
  for (const path of ['index-0', 'index-1']) storage.setFile(path, null);
  const rebuilt = await openSmallVault(storage, { isReadOnly: false });
  await repairStructure(getVaultCore(rebuilt));
  await expectRejectedUnchanged(rebuilt, drive, 'unknownHistory');
});

test('a new directory is offered beside a refused one, and found again later', async () => {
  const { vault } = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  expect(await findDriveDestination(vault, drive)).toMatchObject({
    errorCode: null,
    directory: { name: 'vault' },
  });
  await createTestVault({ storage: createScopedStorage(drive, 'vault') as FakeVaultStorage });
  drive.setFile('Vault-Backup', new Uint8Array(1));
  const offer = await findDriveDestination(vault, drive);
  expect(offer).toMatchObject({ errorCode: 'otherVault', directory: { name: 'vault-backup-2' } });
  await runDriveBackup(vault, offer.directory!.storage);
  expect(await findDriveDestination(vault, drive)).toMatchObject({
    errorCode: null,
    directory: { name: 'vault-backup-2' },
  });
  await expect(findDriveDestination(vault, createScopedStorage(drive, 'vault'))).rejects.toThrow(
    'otherVault',
  );
});

test('a backup is not backed up onto itself', async () => {
  const drive = new FakeVaultStorage();
  await runDriveBackup((await createPopulatedVault()).vault, drive);
  await expectRejectedUnchanged(await openSmallVault(drive), drive, 'source');
});

test('a diverged copy of the files may not update the backup of a read-only vault', async () => {
  const { vault, storage } = await createPopulatedVault();
  const fork = await openSmallVault(storage.createCopy(), { isReadOnly: false });
  for (const copy of [vault, fork]) await addTestItems(copy, [{}]);
  const drive = new FakeVaultStorage();
  await runDriveBackup(await openSmallVault(storage), drive);
  await expectRejectedUnchanged(fork, drive, 'unknownHistory');
});
