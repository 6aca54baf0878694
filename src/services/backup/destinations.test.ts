import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { copyFiles, corruptFile, runDriveBackup } from '../../../test/support/backup-helpers';
import { addTestItems, createTestBytes } from '../../../test/support/create-test-vault';
import { commitEdit } from '../../../test/support/populate-vault';
import {
  createDriveLocation,
  startAppWithDrives,
} from '../../../test/support/start-app-with-drives';
import { getBlobPath, isReadOf } from '../../../test/support/start-backup-app';
import { createDeferred, flushPromises } from '../../../test/support/start-test-app';
import { createScopedStorage } from '../../lib/scoped-storage';
import { canPromoteBackup, promoteBackup } from '../../lib/vault';
import { describeBackupResult } from '../../messages/backup-messages';
import { resolveDamageList } from '../check/damage-list';
import { runExclusiveOperation } from '../operations/exclusive-operation';
import { getOtherCopiesStore } from './backup-copies';
import { backupOperation, findBackupDirectory } from './backup-operation';

const [B, C, D] = ['b', 'c', 'd'].map((volumeId) => createDriveLocation(volumeId));
const PASSED = { summary: { hasPassed: true } };
const SLOT_PATHS = ['vault/index-0', 'vault/index-1'];

test('a stale backup lists the newer one beside it', async () => {
  const app = await startAppWithDrives(9);
  await app.runBackup(C);
  await app.addItems(1);
  await app.runBackup(B);
  await app.openVault(C);
  await app.runOperation({ kind: 'restore', location: D });
  await app.openVault(D);
  await app.addItems(3);
  await app.runBackup(B);

  await app.openVault(B);
  const store = getOtherCopiesStore(app.getSession());
  await new Promise<void>((resolve) => store.subscribe(resolve));
  expect(app.getItems()).toHaveLength(10);
  expect(store.getState()).toMatchObject([
    { directoryName: 'vault-backup', isNewer: true, record: { itemCount: 12 } },
  ]);
});

test('a backup of a read-only vault is updated by that vault, and not by an older restore', async () => {
  const app = await startAppWithDrives(2);
  await app.runOperation({ kind: 'restore', location: D });
  await app.addItems(1);
  for (const isReadOnly of [true, false]) {
    app.getDrive(DRIVE_LOCATION).isReadOnly = isReadOnly;
    await app.openVault(DRIVE_LOCATION);
    if (isReadOnly) expect(await app.runBackup(B)).toMatchObject(PASSED);
  }
  await app.openVault(D);
  await app.addItems(1);
  expect(await findBackupDirectory(app.getSession(), B)).toMatchObject({
    errorCode: 'unknownHistory',
  });

  await app.openVault(DRIVE_LOCATION);
  await app.getSession().vault.deleteItemsPermanently([app.getItems()[0].id]);
  expect(await findBackupDirectory(app.getSession(), B)).toMatchObject({
    errorCode: null,
    removedItemCount: 1,
  });
  await app.runBackup(B);
  expect(app.listDestinations()).toMatchObject([
    { name: 'vault', itemCount: 2, verifyError: null },
  ]);
});

test.each([
  ['index', SLOT_PATHS, 'damagedIndex'],
  ['keys', [...SLOT_PATHS, 'vault/header'], 'missing'],
])(
  'Verify marks a backup without its %s as failed, also after an unlock',
  async (_, paths, verifyError) => {
    const app = await startAppWithDrives(3);
    await app.runBackup(B);
    expect(app.getUnprotectedCount()).toBe(0);
    paths.forEach((path) => app.getDrive(B).setFile(path, null));
    await app.verifyBackups(B);
    await app.openVault(DRIVE_LOCATION);
    expect(app.listDestinations()).toMatchObject([{ verifyError }]);
    expect(app.getUnprotectedCount()).toBe(3);
  },
);

test('when one of two backups fails, the other still counts', async () => {
  const app = await startAppWithDrives(3);
  for (const location of [B, C]) await app.runBackup(location);
  SLOT_PATHS.forEach((path) => app.getDrive(C).setFile(path, null));
  await app.verifyBackups(C);
  expect(app.listDestinations()).toMatchObject([
    { verifyError: null },
    { verifyError: 'damagedIndex' },
  ]);
  expect(app.getUnprotectedCount()).toBe(0);
});

test('a backup on the device of the vault is not a second copy', async () => {
  const app = await startAppWithDrives(3);
  expect(await app.runBackup(DRIVE_LOCATION)).toMatchObject(PASSED);
  expect(app.getUnprotectedCount()).toBe(3);

  const phone = app.platform.volumeMonitor.getPhoneLocation();
  await app.runOperation({ kind: 'restore', location: phone });
  await app.openVault(phone);
  expect(app.getUnprotectedCount()).toBe(0);
  await app.addItems(1);
  const location = { ...phone, kind: 'drive' } as const;
  expect(await app.runOperation({ kind: 'fileBackup', location })).toMatchObject(PASSED);
  expect(app.getUnprotectedCount()).toBe(1);
});

test('a backup in a subdirectory has its own record, and a backup to the root leaves it', async () => {
  const app = await startAppWithDrives(2);
  const snapshot = createDriveLocation('b', 'Snapshot');
  await app.getDrive(B).createDirectory('Snapshot');
  await app.runBackup(snapshot);
  const expectedFiles = copyFiles(app.getDrive(B));
  await app.addItems(1);
  await app.runBackup(B);
  expect(app.listDestinations()).toMatchObject([
    { location: snapshot, itemCount: 2 },
    { location: B, itemCount: 3 },
  ]);
  const files = app.getDrive(B).getFiles();
  expectedFiles.forEach((bytes, path) => expect(Buffer.compare(files.get(path)!, bytes)).toBe(0));
});

test('a move includes what is imported and deleted while it runs', async () => {
  const app = await startAppWithDrives(3);
  const { vault } = app.getSession();
  const copyStart = createDeferred();
  app.getDrive(B).onCall = ({ name }) => void (name === 'renameFile' && copyStart.resolve());
  const editing = copyStart.promise.then(async () => {
    await vault.deleteItemsPermanently([app.getItems()[0].id]);
    await app.addItems(2);
  });
  const { syncDirectory } = app.getDrive(B);
  jest.spyOn(app.getDrive(B), 'syncDirectory').mockImplementation(async (path) => {
    if (path.endsWith('blobs')) await editing;
    return syncDirectory.call(app.getDrive(B), path);
  });
  expect(await app.runOperation({ kind: 'restore', location: B })).toMatchObject({
    summary: { hasPassed: true, itemCount: 4, sourceGeneration: vault.getIndex().generation },
  });
  const expectedIds = app.getItems().map(({ id }) => id);
  await app.openVault(B);
  expect(app.getItems().map(({ id }) => id)).toEqual(expectedIds);
});

test('a move waits for an operation that adds an item after the copy has verified', async () => {
  const app = await startAppWithDrives(1);
  const copyRead = createDeferred();
  app.getDrive(B).onCall = (call) => void (isReadOf(app.getItems()[0])(call) && copyRead.resolve());
  const lateImport = {
    ...backupOperation,
    type: 'lateImport',
    async run() {
      await copyRead.promise;
      await flushPromises();
      await app.addItems(1);
      return null;
    },
  };
  void runExclusiveOperation(app.getSession(), lateImport, { kind: 'verification', backup: null });
  expect(await app.runOperation({ kind: 'restore', location: B })).toMatchObject({
    summary: { itemCount: 2 },
  });
});

test('a backup that only the history lists, as in format 1, counts once it is verified', async () => {
  const app = await startAppWithDrives(3);
  const { vault } = app.getSession();
  await runDriveBackup(vault, createScopedStorage(app.getDrive(B), 'vault'));
  await app.addItems(1);
  const ids = app.getItems().map(({ id }) => id);
  await commitEdit(vault, { type: 'updateItems', ids, patch: { blobSequence: 0 } as never });
  expect(app.getUnprotectedCount()).toBe(4);
  await app.verifyBackups(B);
  expect(app.getUnprotectedCount()).toBe(1);
});

test('a nearly full destination asks before it removes the deleted items first', async () => {
  const app = await startAppWithDrives(2);
  const { vault } = app.getSession();
  const drive = app.getDrive(B);
  const [item] = await addTestItems(vault, [{ content: createTestBytes(1_000_000) }]);
  await app.runBackup(B);
  drive.capacityBytes = [...drive.getFiles().values()].reduce(
    (sum, { length }) => sum + length,
    50_000,
  );
  await vault.deleteItemsPermanently([item.id]);
  await addTestItems(vault, [{ content: createTestBytes(300_000) }]);

  drive.writtenBytes = 0;
  expect(await app.runBackup(B)).toMatchObject({ stopCode: 'removalRequired' });
  expect([drive.writtenBytes, drive.getFiles().has(getBlobPath(item))]).toEqual([0, true]);
  expect(await app.runBackup(B, true)).toMatchObject(PASSED);

  await addTestItems(vault, [{ content: createTestBytes(1_000_000) }]);
  expect(await app.runBackup(B, true)).toMatchObject({ stopCode: 'driveFull' });
});

test('a file whose verification was interrupted is listed, and the next backup verifies it', async () => {
  const app = await startAppWithDrives(3);
  const drive = app.getDrive(B);
  const input = { kind: 'fileBackup', location: B } as const;
  drive.onCall = ({ name, path }) =>
    void (name === 'readRange' && path.endsWith('.tar') && drive.removeDrive());
  expect(await app.runOperation(input)).toMatchObject({ stopCode: 'driveRemoved' });
  expect(app.listDestinations()).toMatchObject([{ target: 'file', verifiedAt: null }]);
  expect(app.getUnprotectedCount()).toBe(3);

  Object.assign(drive, { onCall: null, writtenBytes: 0 }).reinsertDrive();
  expect(await app.runOperation(input)).toMatchObject(PASSED);
  expect([drive.writtenBytes, drive.getFiles().size, app.getUnprotectedCount()]).toEqual([0, 1, 0]);
});

test('a backup without an index is restored, and cannot be promoted', async () => {
  const app = await startAppWithDrives(3);
  await app.runBackup(B);
  SLOT_PATHS.forEach((path) => app.getDrive(B).setFile(path, null));
  await app.openVault(B);
  expect(canPromoteBackup(app.getSession().vault)).toBe(false);
  expect(await app.runOperation({ kind: 'restore', location: C })).toMatchObject({
    summary: { itemCount: 3, damagedCount: 0, structureError: 'rebuiltIndex' },
  });
});

test.each([
  [null, 1],
  ['2026-01-01T00:00:00Z', 0],
])(
  'with a damaged item whose deletedAt is %s, the others count',
  async (deletedAt, expectedCount) => {
    const app = await startAppWithDrives(3);
    const [item] = app.getItems();
    await commitEdit(app.getSession().vault, {
      type: 'updateItems',
      ids: [item.id],
      patch: { deletedAt },
    });
    corruptFile(app.getDrive(DRIVE_LOCATION), getBlobPath(item));
    expect(describeBackupResult((await app.runBackup(B)).summary).title).toBe(
      'Backed up 2 of 3 items',
    );
    expect(app.getUnprotectedCount()).toBe(expectedCount);
    expect(resolveDamageList(app.getSession()).damagedItems).toMatchObject([{ id: item.id }]);
  },
);

test('a record lists at most 100 missing items, and claims none after them', async () => {
  const app = await startAppWithDrives(5);
  const items = await app.addItems(110);
  await app.addItems(1);
  await app.runBackup(B);
  items.forEach((item) => app.getDrive(B).setFile(getBlobPath(item), null));
  await app.verifyBackups(B);
  expect(app.listDestinations()[0].missingItemIds.length).toBeLessThanOrEqual(100);
  expect(app.getUnprotectedCount()).toBe(111);
});

test('a restored vault counts only the backup that it came from, and a promoted one counts none', async () => {
  const app = await startAppWithDrives(3);
  for (const location of [C, B]) await app.runBackup(location);
  await app.openVault(B);
  await app.runOperation({ kind: 'restore', location: D });
  await promoteBackup(app.getSession().vault);
  expect(app.getUnprotectedCount()).toBe(3);
  await app.openVault(D);
  expect(app.listDestinations()).toMatchObject([
    { location: C, endSequence: 0 },
    { location: B, name: 'vault' },
  ]);
  expect(app.getUnprotectedCount()).toBe(0);
  await app.verifyBackups(B);
  expect(app.getUnprotectedCount()).toBe(3);
});
