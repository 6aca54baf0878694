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
  TEST_KDF_LIMITS,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  commitEdit,
  createNumberedItem,
  createPopulatedVault,
  createTestId,
} from '../../../../test/support/populate-vault';
import { inspectVault } from '../runtime/inspect-vault';
import { backUpToDrive } from './back-up-to-drive';
import { getVerifyError } from './backup-result';
import { getVaultCore } from '../runtime/core-registry';

async function createBackedUpVault() {
  const testVault = await createPopulatedVault();
  const drive = new FakeVaultStorage();
  await runDriveBackup(testVault.vault, drive);
  const item = testVault.vault.getItem(createTestId(2))!;
  return { ...testVault, drive, item, itemPath: getItemPath(testVault.vault, item) };
}

const listPaths = (storage: FakeVaultStorage) => [...storage.getFiles().keys()].sort();

test('a backup is a view-only vault with the same ciphertext, and is recorded as verified', async () => {
  const { vault, storage, drive, itemPath } = await createBackedUpVault();
  const backup = await openSmallVault(drive, { isReadOnly: false });
  expect(await readContents(backup)).toEqual(await readContents(vault));
  expect(backup.getViewOnlyReason()).toBe('backup');
  expect(drive.getFiles().get(itemPath)).toEqual(storage.getFiles().get(itemPath));
  expect(vault.getIndex().backups.at(-1)).toMatchObject({
    id: backup.getIndex().properties.lastBackupId,
    target: 'drive',
    itemCount: 3,
    verified: true,
  });
  expect(drive.openHandleCount + storage.openHandleCount).toBe(0);
});

test('a later backup creates only the new files, and verification writes nothing', async () => {
  const { vault, storage, drive } = await createBackedUpVault();
  const previousPaths = listPaths(storage);
  await addTestItems(vault, [createNumberedItem(4)]);
  const createdPaths: string[] = [];
  drive.onCall = ({ name, path }) =>
    void (name === 'writeTempFile' && createdPaths.push(path.replace('.tmp', '.bin')));
  const context = createOperationContext(
    ({ phase }) => void (drive.isReadOnly ||= phase === 'verifyingBackup'),
  );
  expect(getVerifyError(await runDriveBackup(vault, drive, context))).toBeNull();
  expect(drive.isReadOnly).toBe(true);
  expect(createdPaths.sort()).toEqual(
    listPaths(storage).filter((path) => !previousPaths.includes(path)),
  );
});

test('edits during a backup do not affect it, and a deletion completes after it', async () => {
  const { vault, storage } = await createPopulatedVault();
  const expectedContents = await readContents(vault);
  const deletedPath = getItemPath(vault, vault.getItem(createTestId(1))!);
  const drive = new FakeVaultStorage();
  const createDirectory = drive.createDirectory.bind(drive);
  jest.spyOn(drive, 'createDirectory').mockImplementationOnce(async (path) => {
    await vault.deleteItemsPermanently([createTestId(1)]);
    await addTestItems(vault, [createNumberedItem(4)]);
    return createDirectory(path);
  });
  expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
  expect(await readContents(await openSmallVault(drive))).toEqual(expectedContents);
  expect(listPaths(storage)).not.toContain(deletedPath);
  await runDriveBackup(vault, drive);
  expect(listPaths(drive)).toEqual(listPaths(storage));
});

describe('damage', () => {
  test.each([
    ['corrupted', (storage: FakeVaultStorage, path: string) => corruptFile(storage, path)],
    [
      'truncated',
      (storage: FakeVaultStorage, path: string) => storage.setFile(path, new Uint8Array(30)),
    ],
    ['missing', (storage: FakeVaultStorage, path: string) => storage.setFile(path, null)],
  ])(
    'a %s blob is copied again to the backup, but never from the source',
    async (damage, damageFile) => {
      const { vault, storage, drive, item, itemPath } = await createBackedUpVault();
      const expectedBytes = copyFiles(drive).get(itemPath);
      damageFile(drive, itemPath);
      expect(await runDriveBackup(vault, drive)).toMatchObject({
        damagedItems: [],
        replacedItems: damage === 'missing' ? [] : [{ name: item.name }],
      });
      damageFile(storage, itemPath);
      expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
      expect(drive.getFiles().get(itemPath)).toEqual(expectedBytes);
    },
  );

  test('an item damaged on both sides is named, and nothing is replaced or deleted', async () => {
    const { vault, storage, drive, item, itemPath } = await createBackedUpVault();
    const obsoletePath = getItemPath(vault, vault.getItem(createTestId(1))!);
    await vault.deleteItemsPermanently([createTestId(1)]);
    corruptFile(storage, itemPath);
    corruptFile(drive, itemPath, 900);
    const expectedBytes = copyFiles(drive).get(itemPath);
    expect(await runDriveBackup(vault, drive)).toMatchObject({
      damagedItems: [{ name: item.name }],
      damagedSourceItems: [{ id: item.id }],
    });
    expect(vault.getIndex().backups.at(-1)).toMatchObject({
      verified: false,
      verifyError: 'damagedItems',
      damagedItemCount: 1,
    });
    expect(drive.getFiles().get(itemPath)).toEqual(expectedBytes);
    expect(listPaths(drive)).toContain(obsoletePath);

    await vault.deleteItemsPermanently([item.id]);
    await runDriveBackup(vault, drive);
    expect(listPaths(drive)).toEqual(listPaths(storage));
  });

  test('a damaged pack, header and slot of the backup are written again', async () => {
    const { vault, drive, item } = await createBackedUpVault();
    corruptFile(
      drive,
      `${getVaultCore(vault).getDirectoryPath(item.packDirectoryIndex)}/${item.thumbBlobId}.bin`,
    );
    corruptFile(drive, 'index-1', 4200);
    drive.setFile('header', null);
    expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
    expect(await readContents(await openSmallVault(drive))).toEqual(await readContents(vault));
  });

  test('an unreadable source blob fails alone', async () => {
    const { vault, storage } = await createPopulatedVault();
    const item = vault.getItem(createTestId(1))!;
    storage.onCall = ({ name, path }) =>
      name === 'readRange' && path.includes(item.blobId) ? { code: 'ioError' } : undefined;
    expect(await runDriveBackup(vault, new FakeVaultStorage())).toMatchObject({
      itemCount: 3,
      damagedItems: [{ id: item.id }],
    });
  });

  test('a drive that discards writes never passes', async () => {
    const { vault, drive } = await createBackedUpVault();
    await addTestItems(vault, [createNumberedItem(4)]);
    const context = createOperationContext(() => void (drive.discardAfterBytes = 0));
    const result = await runDriveBackup(vault, drive, context).then(
      getVerifyError,
      (error) => error.code,
    );
    expect(result).not.toBeNull();
    expect(vault.getIndex().backups.at(-1)!.verified).toBe(false);
  });
});

test('an interrupted first backup is no vault, and continues without copying again', async () => {
  const { vault } = await createPopulatedVault();
  await addTestItems(
    vault,
    [4, 5, 6, 7, 8].map((number) => createNumberedItem(number)),
  );
  const drive = new FakeVaultStorage();
  await expect(
    runDriveBackup(
      vault,
      drive,
      createOperationContext(({ completedCount }) => completedCount === 4),
    ),
  ).rejects.toThrow('aborted');
  expect(await inspectVault({ storage: drive, sodium: testSodium })).toEqual({ state: 'absent' });
  const copiedPaths = listPaths(drive).filter((path) => path.endsWith('.bin'));
  expect(copiedPaths.length).toBeGreaterThanOrEqual(4);

  drive.onCall = ({ name, path }) =>
    name === 'writeTempFile' && copiedPaths.includes(path.replace('.tmp', '.bin'))
      ? { code: 'ioError' }
      : undefined;
  expect(
    getVerifyError(await backUpToDrive(vault, drive, null, createOperationContext())),
  ).toBeNull();
  expect(await readContents(await openSmallVault(drive))).toEqual(await readContents(vault));
});

test('a backup keeps the old password until the next one, and never erases itself', async () => {
  const { vault, drive } = await createBackedUpVault();
  const password = 'a changed password';
  await vault.setEraseThreshold(5);
  await vault.changePassword(password, TEST_KDF_LIMITS);
  await openSmallVault(drive);
  expect(
    getVerifyError(await backUpToDrive(vault, drive, password, createOperationContext())),
  ).toBeNull();
  await expect(openSmallVault(drive)).rejects.toMatchObject({ code: 'wrongPassword' });
  expect((await openSmallVault(drive, { password })).getEraseThreshold()).toBeNull();
});

test.each([undefined, 'verifyingBackup'])(
  'a backup that stops in phase %s keeps the old password',
  async (stopPhase) => {
    const { vault, drive } = await createBackedUpVault();
    await vault.changePassword('a changed password', TEST_KDF_LIMITS);
    await addTestItems(vault, [{}]);
    const context = createOperationContext(
      ({ phase, totalCount }) => phase === stopPhase && totalCount > 0,
    );
    await expect(backUpToDrive(vault, drive, null, context)).rejects.toThrow('aborted');
    await openSmallVault(drive);
  },
);

test('a blob that the source has in another directory stays where the backup has it', async () => {
  const { vault, storage, drive } = await createBackedUpVault();
  await addTestItems(
    vault,
    [4, 5, 6].map((number) => createNumberedItem(number)),
  );
  const expectedContents = await readContents(vault);
  const ids = [createTestId(1)];
  const previousPath = getItemPath(vault, vault.getItem(ids[0])!);
  await commitEdit(vault, { type: 'updateItems', ids, patch: { blobDirectoryIndex: 1 } as never });
  storage.setFile(getItemPath(vault, vault.getItem(ids[0])!), new Uint8Array(99));
  storage.setFile(previousPath, null);
  for (let round = 0; round < 2; round++) {
    expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
    expect(await readContents(await openSmallVault(drive))).toEqual(expectedContents);
  }
});

test('a read-only vault can be backed up', async () => {
  const { storage } = await createPopulatedVault();
  storage.isReadOnly = true;
  expect(
    getVerifyError(await runDriveBackup(await openSmallVault(storage), new FakeVaultStorage())),
  ).toBeNull();
});
