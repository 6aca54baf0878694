import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  copyFiles,
  corruptFile,
  getItemPath,
  openSmallVault,
  readContents,
  runDriveBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestVault,
  TEST_KDF_LIMITS,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  commitEdit,
  createNumberedItem,
  createPopulatedVault,
  createTestId,
  TEST_DATE_TIME,
} from '../../../../test/support/populate-vault';
import { createSharpMediaDecoder } from '../../../../cli/adapters/sharp-media-decoder';
import { restoreLostKeys } from './restore-lost-keys';
import type { Vault } from '../runtime/vault';
import { checkVault } from '../maintenance/check-vault';
import { promoteBackup } from './promote-backup';
import {
  findPossiblyDeletedItems,
  openBackupForRepair,
  repairFromBackup,
} from './repair-from-backup';
import { describeRepair } from '../../../messages/check-messages';
import {
  createAlbum,
  deleteAlbum,
  renameAlbum,
  setAlbumCover,
} from '../../../services/catalog/album-operations';
import { createRepairOptions } from '../../../services/check/repair-options';
import { restoreVault } from './restore-vault';

async function createBackedUpVault() {
  const { vault, storage } = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  await runDriveBackup(vault, drive);
  const getPath = (number: number) => getItemPath(vault, vault.getItem(createTestId(number))!);
  async function reopenWithout(...paths: string[]) {
    await vault.close();
    paths.forEach((path) => storage.setFile(path, null));
    return openSmallVault(storage, { isReadOnly: false });
  }
  return { vault, storage, drive, getPath, reopenWithout };
}

async function runRepair(vault: Vault, drive: FakeVaultStorage, shouldIncludeDeleted = false) {
  drive.isReadOnly = true;
  const backup = await openBackupForRepair(vault, drive);
  const omittedItems = shouldIncludeDeleted ? [] : await findPossiblyDeletedItems(vault, backup);
  const report = await checkVault(vault, 'full', createOperationContext());
  const dependencies = { vault, mediaDecoder: createSharpMediaDecoder() };
  const options = createRepairOptions(dependencies, [], createOperationContext());
  const repair = await repairFromBackup(vault, backup, report, omittedItems, options);
  drive.isReadOnly = false;
  return { ...repair, sentences: describeRepair(repair) };
}

const listIds = (vault: Vault) => vault.getIndex().items.map((item) => item.id);

test('damaged and missing blobs are replaced, also from a backup with an older password', async () => {
  const { vault, storage, drive, getPath } = await createBackedUpVault();
  await vault.deleteItemsPermanently([createTestId(3)]);
  await vault.changePassword('a changed password', TEST_KDF_LIMITS);
  const expectedContents = await readContents(vault);
  corruptFile(storage, getPath(2));
  storage.setFile(getPath(1), null);
  expect((await runRepair(vault, drive)).remaining.damagedItems).toEqual([]);
  expect(await readContents(vault)).toEqual(expectedContents);
});

test('an item that the backup lacks or has damaged is left as it is, and stays reported', async () => {
  const { vault, storage, drive, getPath } = await createBackedUpVault();
  await addTestItems(vault, [createNumberedItem(4)]);
  corruptFile(storage, getPath(4));
  corruptFile(storage, getPath(2), 900);
  corruptFile(drive, getPath(2));
  const expectedBytes = copyFiles(storage).get(getPath(2));
  const { sentences, remaining } = await runRepair(vault, drive);
  expect(remaining.damagedItems.map((item) => item.id)).toEqual([4, 2].map(createTestId));
  expect(sentences).toEqual([
    'This backup has no intact copy of 2 items.',
    'Items with no intact copy on the drive: 2.',
  ]);
  expect(storage.getFiles().get(getPath(2))).toEqual(expectedBytes);
});

test('a lost index is rebuilt from the backup and the newer blobs, and the backup continues', async () => {
  const { vault, drive, getPath, reopenWithout } = await createBackedUpVault();
  await addTestItems(
    vault,
    [4, 5, 6].map((number) => createNumberedItem(number)),
  );
  const { contents, persons, faces, folders, name } = await readContents(vault);
  const damagedVault = await reopenWithout('index-0', 'index-1', getPath(1));
  expect((await runRepair(damagedVault, drive)).remaining).toMatchObject({
    isIndexLost: false,
    damagedItems: [],
  });
  expect(await readContents(damagedVault)).toMatchObject({
    contents,
    persons,
    faces,
    folders,
    name,
  });
  expect(await runDriveBackup(damagedVault, drive)).toMatchObject({
    itemCount: 6,
    damagedItems: [],
  });
});

test('albums follow each backup, and come back from it with a lost index and blob', async () => {
  const { vault, drive, getPath, reopenWithout } = await createBackedUpVault();
  async function backUpAlbums() {
    await runDriveBackup(vault, drive);
    expect(await readContents(await openSmallVault(drive))).toEqual(await readContents(vault));
  }
  const album = await createAlbum(vault, 'Best', [1, 2].map(createTestId));
  const deletedAlbum = await createAlbum(vault, 'Draft', [createTestId(2)]);
  await backUpAlbums();
  await renameAlbum(vault, album.id, 'Prints');
  await setAlbumCover(vault, album.id, createTestId(1));
  await backUpAlbums();
  await deleteAlbum(vault, deletedAlbum.id);
  await backUpAlbums();

  const damagedVault = await reopenWithout('index-0', 'index-1', getPath(1));
  expect((await runRepair(damagedVault, drive)).fromBackup.replacedItems).toHaveLength(1);
  const { albums, items } = damagedVault.getIndex();
  expect(albums).toEqual([{ ...album, name: 'Prints', coverItemId: createTestId(1) }]);
  const members = items.filter(({ albumIds }) => albumIds.includes(album.id));
  expect(members.map(({ id }) => id)).toEqual([2, 1].map(createTestId));
});

test('a rebuild leaves out a permanently deleted item, and protects the backup that has it', async () => {
  const { vault, storage, drive, reopenWithout } = await createBackedUpVault();
  await vault.deleteItemsPermanently([createTestId(2)]);
  const damagedVault = await reopenWithout('index-0', 'index-1');
  const otherCopy = await openSmallVault(storage.createCopy(), { isReadOnly: false });
  const { sentences } = await runRepair(damagedVault, drive);
  expect(listIds(damagedVault)).toEqual([3, 1].map(createTestId));
  expect(damagedVault.getIndex().faces).toEqual([]);
  expect(sentences[1]).toContain('写真 2.jpg');
  await expect(runDriveBackup(damagedVault, drive)).rejects.toThrow('unknownHistory');

  expect((await runRepair(otherCopy, drive, true)).remaining.damagedItems).toEqual([]);
  expect(listIds(otherCopy)).toEqual([3, 2, 1].map(createTestId));
});

test.each([true, false])(
  'three lost key records are restored (index intact: %s)',
  async (isIndexIntact) => {
    const { vault, storage, drive } = await createBackedUpVault();
    await addTestItems(vault, [createNumberedItem(4)]);
    const { contents } = await readContents(vault);
    await vault.close();
    for (const path of ['header', 'index-0', 'index-1']) {
      storage.setFile(path, isIndexIntact ? storage.getFiles().get(path)!.fill(0, 0, 4096) : null);
    }
    await expect(openSmallVault(storage)).rejects.toMatchObject({ code: 'keyRecordsLost' });

    const expectedFiles = copyFiles(storage);
    await expect(restoreLostKeys((await createTestVault()).vault, storage)).rejects.toThrow(
      'backupOfOtherVault',
    );
    expect(storage.getFiles()).toEqual(expectedFiles);

    await restoreLostKeys(await openSmallVault(drive), storage);
    const repairedVault = await openSmallVault(storage, { isReadOnly: false });
    await runRepair(repairedVault, drive);
    expect(await readContents(repairedVault)).toMatchObject({ contents });
  },
);

test('Recently deleted starts its period again after a rebuild, a restore or a promotion', async () => {
  const { vault, drive, reopenWithout } = await createBackedUpVault();
  const id = createTestId(1);
  await commitEdit(vault, { type: 'updateItems', ids: [id], patch: { deletedAt: TEST_DATE_TIME } });
  await runDriveBackup(vault, drive);
  const rebuilt = await reopenWithout('index-0', 'index-1');
  await runRepair(rebuilt, drive);
  const promoted = await openSmallVault(drive, { isReadOnly: false });
  const target = new FakeVaultStorage();
  await restoreVault(promoted, target, createOperationContext());
  await promoteBackup(promoted);
  for (const result of [rebuilt, promoted, await openSmallVault(target)]) {
    const deletedItems = result.getIndex().items.filter((item) => item.deletedAt !== null);
    expect(deletedItems).toMatchObject([
      { id, deletedAt: expect.not.stringContaining(TEST_DATE_TIME) },
    ]);
  }
});

test('a backup of another vault is refused', async () => {
  const { drive } = await createBackedUpVault();
  await expect(runRepair((await createPopulatedVault()).vault, drive)).rejects.toThrow(
    'backupOfOtherVault',
  );
});
