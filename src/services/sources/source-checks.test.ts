import { createSharpMediaDecoder } from '../../../cli/adapters/sharp-media-decoder';
import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import { runDriveBackup } from '../../../test/support/backup-helpers';
import { listItemPaths } from '../../../test/support/create-import-fixture';
import { createSidecar } from '../../../test/support/create-takeout';
import { reopenTestVault, testSodium } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { getBlobPath, INTERRUPTIONS } from '../../../test/support/start-backup-app';
import { startSourceApp } from '../../../test/support/start-source-app';
import {
  createDeferred,
  flushPromises,
  waitForOperations,
} from '../../../test/support/start-test-app';
import { checkVault, repairVault, restoreVault } from '../../lib/vault';
import { createFolder, moveFolder, renameFolder } from '../catalog/folder-operations';
import { addDamagedItems } from '../check/damage-list';
import { createRepairOptions } from '../check/repair-options';
import { getImportJob, importOperation } from '../import/import-operation';
import { startImport } from '../import/start-import';
import { getOperations } from '../operations/resumable-operations';
import { addImportedFiles } from './imported-files';
import { checkSource, getSourceStatuses, watchSources } from './source-checks';
import { createDirectoryRequest, forgetSource, rememberDirectory } from './source-operations';

let fixture: Awaited<ReturnType<typeof startSourceApp>>;
beforeEach(async () => {
  fixture = await startSourceApp();
  for (const path of ['a', 'b', 'Burst/c']) fixture.phone.addFile(`Camera/${path}`);
  await fixture.rememberCamera();
});
afterEach(() => fixture.app.lockVault());

const countNewFiles = async () => (await fixture.checkCamera()).newCount;

test('a file that was imported is not new after a move, a deletion and an unlock', async () => {
  expect(await fixture.checkCamera()).toMatchObject({ newCount: 3, newBytes: 63 });
  await fixture.importCamera();
  await fixture.updateItem('a', { folderId: null, name: 'renamed' });
  await fixture.session.vault.deleteItemsPermanently([fixture.findItem('b').id]);
  await fixture.app.lockVault();
  await fixture.unlockVault();
  fixture.phone.addFile('Camera/d');
  fixture.phone.addFile('Camera/.pending-1-e');

  const openFile = jest.spyOn(fixture.phone, 'openRandomAccess');
  expect(await countNewFiles()).toBe(1);
  expect(openFile).not.toHaveBeenCalled();
  expect(await fixture.importCamera()).toMatchObject({ importedCount: 1, skippedCount: 0 });
  expect(new Set(openFile.mock.calls.flat())).toEqual(new Set(['Camera/d']));
  expect(listItemPaths(fixture.session.vault)).toEqual(['Camera/Burst/c', 'Camera/d', 'renamed']);

  expect(await fixture.importCamera('all')).toMatchObject({ importedCount: 1, skippedCount: 3 });
});

test.each([
  ['size', 'Camera/a', 'longer content of Camera/a', {}],
  ['modification time', 'Camera/a', 'content of Camera/x', { modifiedAtMs: 5000 }],
  ['directory', 'Camera/Burst/a', 'content of Camera/x', {}],
])('a file with an imported name and another %s is new', async (_, path, content, options) => {
  await fixture.importCamera();
  fixture.phone.addFile(path, content, options);
  expect(await fixture.importCamera()).toMatchObject({ importedCount: 1 });
  expect(await countNewFiles()).toBe(0);
});

test('the record is keyed: two vaults share no hash of the same files', async () => {
  const otherFixture = await startSourceApp();
  otherFixture.phone.addFile('Camera/a');
  await otherFixture.rememberCamera();
  await Promise.all([fixture.importCamera(), otherFixture.importCamera()]);
  const [{ hashes }] = fixture.session.vault.getIndex().sourceFiles;
  const [otherRow] = otherFixture.session.vault.getIndex().sourceFiles;
  await otherFixture.app.lockVault();
  expect(hashes).toMatch(/^[0-9a-f]{72}$/);
  expect(hashes).not.toContain(otherRow.hashes.slice(0, 16));
});

test.each(['during', 'after'])('a directory can be remembered %s its import', async (moment) => {
  const { session, directory } = fixture;
  await forgetSource(session, fixture.getSource().id);
  const tracked = { sourceId: session.vault.createId(), directory, folderId: null };
  startImport(session, createDirectoryRequest(tracked));
  if (moment === 'after') await waitForOperations(session);
  expect(session.vault.getIndex().sourceFiles).toEqual([]);

  const job = getImportJob(session, getOperations(session, importOperation)[0]!);
  await rememberDirectory(session, tracked, job);
  await waitForOperations(session);
  expect(await countNewFiles()).toBe(0);

  await forgetSource(session, tracked.sourceId);
  expect(session.vault.getIndex()).toMatchObject({ sources: [], sourceFiles: [] });
  expect(listItemPaths(session.vault)).toHaveLength(3);
});

test('new files follow a folder that was renamed and moved, and recreate no other', async () => {
  const { vault } = fixture.session;
  await fixture.importCamera();
  await vault.commitEdits(() => [{ type: 'deleteFolder', id: fixture.findItem('c').folderId! }]);
  const folderId = fixture.findItem('a').folderId!;
  await renameFolder(vault, folderId, 'Phone');
  await moveFolder(vault, folderId, (await createFolder(vault, null, 'Family')).id);
  fixture.phone.addFile('Camera/d');
  await fixture.importCamera();
  expect(listItemPaths(vault)).toEqual([...'abcd'].map((name) => `Family/Phone/${name}`));
  expect(vault.getIndex().folders).toHaveLength(2);
});

test('a second tap during the import stores nothing twice', async () => {
  const operationId = fixture.startCameraImport();
  expect(fixture.startCameraImport()).toBe(operationId);
  await waitForOperations(fixture.session);
  expect(listItemPaths(fixture.session.vault)).toHaveLength(3);
});

test('a file that fails stays new', async () => {
  fixture.phone.addFile('Camera/a', 'x', { onRead: () => Promise.reject(new Error('EIO')) });
  expect(await fixture.importCamera()).toMatchObject({ importedCount: 2, failedCount: 1 });
  expect(await countNewFiles()).toBe(1);
});

test.each(INTERRUPTIONS)('an import that resumes after a %s records every file', async (cause) => {
  const { promise, resolve } = createDeferred<unknown>();
  const { drive } = fixture.app;
  let renameCount = 0;
  drive.onCall = ({ name }) => {
    if (name === 'renameFile' && ++renameCount === 2) resolve(fixture.interruptSession(cause));
  };
  fixture.startCameraImport();
  await promise;
  await fixture.unlockVault();
  expect(listItemPaths(fixture.session.vault)).toHaveLength(3);
  expect(await countNewFiles()).toBe(0);
});

test('a revoked grant and an unreadable subdirectory are reported, not taken as empty', async () => {
  fixture.phone.directories.delete('Camera/Burst');
  expect(await fixture.checkCamera()).toMatchObject({ newCount: 2, unreadableCount: 1 });
  fixture.phone.directories.delete('Camera');
  expect(await fixture.checkCamera()).toMatchObject({ failureCode: 'accessRevoked' });
});

test('the original of a damaged item is new until it has repaired the item', async () => {
  await fixture.importCamera();
  fixture.app.drive.setFile(getBlobPath(fixture.findItem('a')), null);
  await addDamagedItems(fixture.session, [fixture.findItem('a')]);
  expect(await countNewFiles()).toBe(1);
  expect(await fixture.importCamera()).toMatchObject({ repairedCount: 1, importedCount: 0 });
  expect(await countNewFiles()).toBe(0);
});

test('in a restored vault, exactly the files that the backup lacks are new', async () => {
  const { session } = fixture;
  const [backupStorage, storage] = [new FakeVaultStorage(), new FakeVaultStorage()];
  for (const name of ['d', 'e']) {
    await fixture.importCamera();
    await runDriveBackup(session.vault, backupStorage);
    fixture.phone.addFile(`Camera/${name}`);
  }
  await fixture.importCamera();

  const backup = await reopenTestVault({ storage: backupStorage, sodium: testSodium });
  await restoreVault(backup, storage, createOperationContext());
  const vault = await reopenTestVault({ storage, sodium: testSodium });
  const [source] = vault.getIndex().sources;
  const status = await checkSource({ ...session, vault }, source, session.signal);
  await Promise.all([backup.close(), vault.close()]);
  expect(status.newCount).toBe(1);
});

test('after Repair has rebuilt the index, adding the source again duplicates nothing', async () => {
  await fixture.importCamera();
  await fixture.app.lockVault();
  for (const path of ['vault/index-0', 'vault/index-1']) fixture.app.drive.setFile(path, null);
  const vault = await reopenTestVault(fixture.app.environment);
  const context = createOperationContext();
  const dependencies = { vault, mediaDecoder: createSharpMediaDecoder() };
  const report = await checkVault(vault, 'quick', context);
  await repairVault(vault, report, createRepairOptions(dependencies, [], context));
  await vault.close();

  await fixture.unlockVault();
  await fixture.rememberCamera();
  expect(await fixture.importCamera()).toMatchObject({ importedCount: 0, skippedCount: 3 });
  expect(await countNewFiles()).toBe(0);
});

test('a record of 5,000 files adds nothing to what an edit writes', async () => {
  const { session, app } = fixture;
  await fixture.importCamera();
  async function measureEditBytes(name: string) {
    await session.vault.waitUntilIdle();
    const { writtenBytes } = app.drive;
    await fixture.updateItem(name, { isFavorite: true });
    return app.drive.writtenBytes - writtenBytes;
  }
  const expectedBytes = await measureEditBytes('a');
  const files = Array.from({ length: 5000 }, (_, index) => {
    return { path: [], file: { uri: '', name: String(index), sizeBytes: 1 }, copy: null };
  });
  await addImportedFiles(session.vault, fixture.getSource().id, files, session.signal);
  expect(session.vault.getIndex().sourceFiles).toHaveLength(1 + Math.ceil(5000 / 32));
  expect(await measureEditBytes('b')).toBeLessThanOrEqual(expectedBytes);
});

test('the status follows an import', async () => {
  const stopWatching = watchSources(fixture.session);
  const getStatus = () => getSourceStatuses(fixture.session).getState().get(fixture.getSource().id);
  async function waitForNewCount() {
    while (!getStatus()) await flushPromises();
    return getStatus()!.newCount;
  }
  expect(await waitForNewCount()).toBe(3);
  fixture.startCameraImport();
  expect(getStatus()).toBeUndefined();
  expect(await waitForNewCount()).toBe(0);
  stopWatching();
});

test('a sidecar that was applied or unmatched is not new', async () => {
  for (const name of ['a', 'lost'])
    fixture.phone.addFile(`Camera/${name}.json`, createSidecar(name, '2019-01-05T10:00:00Z'));
  expect(await fixture.importCamera()).toMatchObject({ appliedCount: 1, unmatchedCount: 1 });
  expect(await countNewFiles()).toBe(0);
});
