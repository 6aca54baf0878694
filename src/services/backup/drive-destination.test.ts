import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import { copyFiles, openSmallVault, runDriveBackup } from '../../../test/support/backup-helpers';
import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { createNumberedItem, createPopulatedVault } from '../../../test/support/populate-vault';
import { createScopedStorage } from '../../lib/scoped-storage';
import { repairStructure } from '../../lib/vault/recovery/repair-structure';
import type { Vault } from '../../lib/vault/runtime/vault';
import { findDriveDestination, REFUSAL_MESSAGES } from './drive-destination';
import { restoreVault } from './restore-vault';

async function expectRefusal(vault: Vault, drive: FakeVaultStorage, message: string) {
  const expectedFiles = copyFiles(drive);
  const { backups } = vault.getIndex();
  await expect(runDriveBackup(vault, drive)).rejects.toThrow(message);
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
  await expectRefusal(vault, storage, REFUSAL_MESSAGES.source);
  await expectRefusal(vault, (await createPopulatedVault()).storage, REFUSAL_MESSAGES.otherVault);
  const copy = await restoreCopy(vault);
  await expectRefusal(vault, copy.storage, REFUSAL_MESSAGES.notBackup);
  for (const paths of [['index-0', 'index-1'], ['header']]) {
    paths.forEach((path) => copy.storage.setFile(path, null));
    await expectRefusal(vault, copy.storage, REFUSAL_MESSAGES.unreadable);
  }
});

test('too little space is refused, and unknown space is not', async () => {
  const { vault } = await createPopulatedVault();
  await expectRefusal(
    vault,
    new FakeVaultStorage({ capacityBytes: 20_000 }),
    'is needed and 20 kB is free',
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
  await expectRefusal(vault, drive, REFUSAL_MESSAGES.unknownHistory);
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
    await expectRefusal(older.vault, drive, REFUSAL_MESSAGES.unknownHistory);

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
  await repairStructure(rebuilt.core);
  await expectRefusal(rebuilt, drive, REFUSAL_MESSAGES.unknownHistory);
});

test('a new directory is offered beside a refused one, and found again later', async () => {
  const { vault } = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  expect(await findDriveDestination(vault, drive)).toMatchObject({
    refusal: null,
    directory: { name: 'vault' },
  });
  await createTestVault({ storage: createScopedStorage(drive, 'vault') as FakeVaultStorage });
  drive.setFile('Vault-Backup', new Uint8Array(1));
  const offer = await findDriveDestination(vault, drive);
  expect(offer).toMatchObject({ refusal: 'otherVault', directory: { name: 'vault-backup-2' } });
  await runDriveBackup(vault, offer.directory!.storage);
  expect(await findDriveDestination(vault, drive)).toMatchObject({
    refusal: null,
    directory: { name: 'vault-backup-2' },
  });
  await expect(findDriveDestination(vault, createScopedStorage(drive, 'vault'))).rejects.toThrow(
    'Choose a new folder',
  );
});

test('a backup is not backed up onto itself', async () => {
  const drive = new FakeVaultStorage();
  await runDriveBackup((await createPopulatedVault()).vault, drive);
  await expectRefusal(await openSmallVault(drive), drive, REFUSAL_MESSAGES.source);
});
