import fc from 'fast-check';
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
  createTestBytes,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  commitEdit,
  createNumberedItem,
  createPopulatedVault,
  createTestId,
  FACE_ID,
  FOLDER_ID,
  PERSON_ID,
  SUBFOLDER_ID,
} from '../../../../test/support/populate-vault';
import { inspectVault } from '../runtime/inspect-vault';
import type { Vault } from '../runtime/vault';
import { backUpToDrive } from './back-up-to-drive';
import { getVerifyError } from './backup-result';
import { isItemHeld, listDestinations } from './destination-records';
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

const EDITS: ((vault: Vault, id: string) => Promise<unknown>)[] = [
  (vault) =>
    addTestItems(vault, [
      { content: createTestBytes(1700), preview: { thumbnail: createTestBytes(9) } },
      {},
    ]),
  (vault, id) => vault.deleteItemsPermanently([id]),
  (vault, id) =>
    commitEdit(vault, {
      type: 'updateItems',
      ids: [id],
      patch: { name: vault.createId(), folderId: FOLDER_ID, capturedAt: null },
    }),
  (vault, id) =>
    vault.savePreviews(
      new Map([
        [id, { thumbnail: createTestBytes(20), perceptualHash: null, width: 1, height: 1 }],
      ]),
    ),
  (vault) => vault.ensureFolderPath(null, [vault.createId(), 'Child']),
  (vault) => commitEdit(vault, { type: 'deleteFolder', id: SUBFOLDER_ID }),
  (vault) =>
    commitEdit(vault, { type: 'putPersons', persons: [{ id: PERSON_ID, name: vault.createId() }] }),
  (vault) => commitEdit(vault, { type: 'deletePerson', id: PERSON_ID, replacementId: null }),
  (vault, itemId) =>
    commitEdit(vault, {
      type: 'putFaces',
      faces: [{ id: FACE_ID, itemId, box: { x: 0, y: 0, w: 1, h: 1 }, personId: PERSON_ID }],
    }),
];

test('after any edits, the backup has the contents and the files of the source', async () => {
  const rounds = fc.array(
    fc.array(fc.tuple(fc.nat(EDITS.length - 1), fc.nat(9)), { maxLength: 3 }),
    { minLength: 1, maxLength: 4 },
  );
  await fc.assert(
    fc.asyncProperty(rounds, async (editRounds) => {
      const { vault, storage, drive } = await createBackedUpVault();
      for (const edits of editRounds) {
        for (const [editIndex, itemIndex] of edits) {
          const { items } = vault.getIndex();
          await EDITS[editIndex](vault, items[itemIndex % items.length]?.id ?? createTestId(0));
        }
        expect(await runDriveBackup(vault, drive)).toMatchObject({
          structureError: null,
          damagedItems: [],
          replacedItems: [],
        });
        expect(await readContents(await openSmallVault(drive))).toEqual(await readContents(vault));
        expect(listPaths(drive)).toEqual(listPaths(storage));
      }
    }),
    { seed: 8, numRuns: 40 },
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

describe('a later backup to a recorded destination', () => {
  const location = { uri: 'fake://b', label: 'B', kind: 'drive', volumeId: 'b' };

  async function createRecordedBackup() {
    const { vault } = await createPopulatedVault();
    await addTestItems(
      vault,
      [4, 5, 6].map((number) => createNumberedItem(number)),
    );
    const drive = new FakeVaultStorage();
    /** Returns the ids of the items that it verified, in order. */
    async function runBackup(maxOlderItemCount = Infinity) {
      const checkedIds: string[] = [];
      const options = {
        ...createOperationContext(
          ({ phase, completedCount }) =>
            phase === 'checkingOlderFiles' && completedCount >= maxOlderItemCount,
        ),
        onItemChecked: ({ id }) => void checkedIds.push(id),
      };
      const address = { target: 'drive', location, name: null } as const;
      await backUpToDrive(vault, drive, TEST_PASSWORD, options, { address }).catch((error) =>
        expect(error.name).toBe('AbortError'),
      );
      return checkedIds;
    }
    await runBackup();
    const getRecord = () => listDestinations(vault.getIndex())[0];
    const listAbsentItems = () =>
      vault.getIndex().items.filter((item) => !isItemHeld(getRecord(), item));
    return { vault, drive, runBackup, getRecord, listAbsentItems };
  }

  test('counts the new items before it reads an older one', async () => {
    const { vault, runBackup, listAbsentItems } = await createRecordedBackup();
    const [item] = await addTestItems(vault, [{}]);
    expect(listAbsentItems()).toEqual([item]);
    expect(await runBackup(0)).toEqual([item.id]);
    expect(listAbsentItems()).toEqual([]);
  });

  test('continues a stopped verification with the items checked longest ago', async () => {
    const { vault, runBackup, getRecord } = await createRecordedBackup();
    const ids = vault.getIndex().items.map(({ id }) => id);
    expect(await runBackup(2)).toEqual(ids.slice(0, 2));
    expect(await runBackup(1)).toEqual([ids[2]]);
    expect(await runBackup(4)).toEqual([...ids.slice(3), ids[0]]);
    expect(await runBackup()).toEqual([...ids.slice(1), ids[0]]);
    expect(getRecord().pendingCheck).toBeNull();
  });

  test('records the damage that a stopped verification found, and replaces it first', async () => {
    const { vault, drive, runBackup, listAbsentItems } = await createRecordedBackup();
    const [item] = vault.getIndex().items;
    corruptFile(drive, getItemPath(vault, item));
    await runBackup(2);
    expect(listAbsentItems()).toEqual([item]);
    await runBackup(0);
    expect(listAbsentItems()).toEqual([]);
  });
});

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
