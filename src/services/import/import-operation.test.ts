import { listItemPaths } from '../../../test/support/create-import-fixture';
import { flushPromises, waitForOperations } from '../../../test/support/start-test-app';
import { getFolderPath, type Vault } from '../../lib/vault';
import { describeImportCounts } from '../../messages/import-messages';
import { StorageError } from '../../ports/storage-error';
import { createFolder, deleteFolder, moveFolder, renameFolder } from '../catalog/folder-operations';
import {
  continueOperation,
  dismissOperation,
  getOperations,
} from '../operations/resumable-operations';
import { importOperation } from './import-operation';
import { migrateLegacyImport, restoreLocations, startImport } from './start-import';
import {
  getJob,
  getRecord,
  PATHS,
  STALLED_PATHS,
  startImportApp,
  waitUntil,
} from '../../../test/support/start-import-app';

const SORTED_PATHS = [...PATHS].sort();

const findFolderId = (vault: Vault, name: string) =>
  vault.getIndex().folders.find((folder) => folder.name === name)!.id;

function listFolderPaths(vault: Vault) {
  const { folders } = vault.getIndex();
  return folders.map(({ id }) => getFolderPath(folders, id).join('/')).sort();
}

let fixture: Awaited<ReturnType<typeof startImportApp>>;
beforeEach(async () => void (fixture = await startImportApp()));

describe.each(['none', 'lock', 'unplug', 'kill'] as const)('interruption: %s', (interruption) => {
  async function finishImport(stall: { resolve: () => void }) {
    if (interruption === 'none') {
      stall.resolve();
      await waitForOperations(fixture.session);
      return fixture.session;
    }
    await fixture.interruptApp(interruption);
    fixture.releaseSources();
    return fixture.unlockAndFinish();
  }

  test('folders that are renamed and moved while they import stay one tree', async () => {
    const stall = await fixture.startStalledImport();
    const { vault } = fixture.session;
    const rootId = findFolderId(vault, 'Lisbon');
    await renameFolder(vault, findFolderId(vault, 'Day 1'), 'Monday');
    await renameFolder(vault, rootId, 'Trip');
    await moveFolder(vault, rootId, (await createFolder(vault, null, '2026')).id);

    const session = await finishImport(stall);
    expect(listFolderPaths(session.vault)).toEqual([
      '2026',
      '2026/Trip',
      '2026/Trip/Day 2',
      '2026/Trip/Monday',
    ]);
    expect(listItemPaths(session.vault)).toEqual([
      '2026/Trip/Day 2/d',
      '2026/Trip/Monday/b',
      '2026/Trip/Monday/c',
      '2026/Trip/a',
    ]);
    expect(describeImportCounts(getRecord(session).outcome!.counts)).toBe('4 files imported');
  });

  test('picked files, and files that join them, are each stored once', async () => {
    const stall = await fixture.startStalledImport({ files: fixture.files });
    startImport(fixture.session, { folderId: null, files: [fixture.sources.addFile('e')] });
    await flushPromises();
    const session = await finishImport(stall);
    expect(listItemPaths(session.vault)).toEqual([...'abcde']);
    expect(getOperations(session, importOperation)).toMatchObject([
      { status: 'finished', outcome: { counts: { importedCount: 5 }, deletion: 'offered' } },
    ]);
  });
});

test('a folder that is deleted while it imports is created again for the remaining files', async () => {
  const stall = await fixture.startStalledImport();
  const { vault } = fixture.session;
  await deleteFolder(vault, findFolderId(vault, 'Day 1'));
  stall.resolve();
  await waitForOperations(fixture.session);
  expect(listItemPaths(vault)).toHaveLength(4);
  expect(listItemPaths(vault)).toContain('Lisbon/Day 1/c');
});

test('a process that is killed at every third write stores each file once', async () => {
  for (let killIndex = 0, isKilled = true; isKilled; killIndex += 3) {
    const { app, session, directories, files } = await startImportApp();
    const storages = [app.drive, app.platform.stagingStorage];
    let restart: ReturnType<typeof app.killAndRestart> | undefined;
    let callIndex = 0;
    for (const storage of storages) {
      storage.onCall = ({ isWrite }) => {
        // Before its input is stored, the import has not started.
        const isStarted = app.platform.stagingStorage.writtenBytes > 0;
        if (isWrite && isStarted && callIndex++ === killIndex) restart = app.killAndRestart();
      };
    }
    startImport(session, { folderId: null, directories, files: files.slice(0, 1) });
    await waitUntil(() => restart !== undefined || getRecord(session).status !== 'running');
    isKilled = restart !== undefined;
    const nextSession = restart ? await (await restart).unlockVault() : session;
    await waitForOperations(nextSession);
    expect(listItemPaths(nextSession.vault)).toEqual([...SORTED_PATHS, 'a']);
    expect(getRecord(nextSession).outcome!.counts.importedCount).toBe(5);
  }
}, 120_000);

test('no blob is complete before its attempt is saved, however slow the phone is', async () => {
  const stall = await fixture.startStalledImport({ files: fixture.files });
  fixture.app.platform.stagingStorage.isUnresponsive = true;
  stall.resolve();
  await waitUntil(() =>
    getJob(fixture.session)
      .getEntries()
      .every((entry) => entry.attempt ?? entry.itemId),
  );
  await fixture.interruptApp('kill');
  expect(listItemPaths((await fixture.unlockAndFinish()).vault)).toEqual([...'abcd']);
});

test('picked files whose access ended with the process are named in the outcome', async () => {
  await fixture.startStalledImport({ files: fixture.files });
  await fixture.interruptApp('kill');
  fixture.sources.openRandomAccess = (uri) =>
    Promise.reject(new StorageError('accessRevoked', uri));
  const session = await fixture.unlockAndFinish();
  expect(getRecord(session).outcome!.counts).toMatchObject({ importedCount: 2, deniedCount: 2 });
  const failedEntries = getJob(session)
    .getEntries()
    .filter(({ status }) => status === 'failed');
  expect(failedEntries.map(({ source }) => source.uri)).toEqual(STALLED_PATHS);
});

test('an import that makes no progress between two restarts waits for Continue', async () => {
  await fixture.startStalledImport({ files: fixture.files.slice(2) });
  await fixture.interruptApp('kill');
  await fixture.app.unlockVault();
  await fixture.waitUntilStalled();
  await fixture.interruptApp('kill');
  const session = await fixture.unlockAndFinish();
  expect(getRecord(session).outcome!.stop).toEqual({ code: 'repeatedCrash' });

  fixture.releaseSources();
  await continueOperation(session, getRecord(session).id);
  expect(listItemPaths(session.vault)).toEqual(['c', 'd']);
});

test('a cancelled import is not resumed, and can be continued after a restart', async () => {
  await fixture.startStalledImport();
  fixture.session.operations.getState()[0]!.cancelOperation();
  await waitForOperations(fixture.session);
  await fixture.interruptApp('kill');
  fixture.releaseSources();
  const session = await fixture.unlockAndFinish();
  expect(getRecord(session).outcome).toMatchObject({
    counts: { importedCount: 2 },
    stop: { code: 'cancelled' },
  });
  await continueOperation(session, getRecord(session).id);
  expect(listItemPaths(session.vault)).toEqual(SORTED_PATHS);
});

test('a drive that disconnects at every blob write does not lock the vault in a loop', async () => {
  const { drive } = fixture.app;
  drive.onCall = ({ name }) => (name === 'writeTempFile' ? { code: 'driveRemoved' } : undefined);
  await fixture.importFiles();
  expect((await fixture.unlockAndFinish()).signal.aborted).toBe(true);
  const session = await fixture.unlockAndFinish();
  expect(session.signal.aborted).toBe(false);
  expect(getRecord(session).outcome!.stop).toEqual({ code: 'repeatedDriveFault' });
});

test('a drive that comes back read-only stops the import, and says so', async () => {
  await fixture.startStalledImport();
  await fixture.interruptApp('unplug');
  fixture.app.drive.isReadOnly = true;
  expect(getRecord(await fixture.unlockAndFinish())).toMatchObject({
    status: 'stopped',
    outcome: { stop: { code: 'viewOnly' } },
  });
});

test('a restored job equals the job that was saved, also after a retry', async () => {
  const { sources } = fixture;
  sources.addDirectory('Lisbon/Empty');
  sources.addFile('Lisbon/pipe', 'pipe', { isPipe: true });
  const missingFile = { uri: 'gone', name: 'gone', sizeBytes: 1 };
  const directories = [{ uri: 'denied', name: 'denied' }, ...fixture.directories];
  await fixture.importFiles({ files: [missingFile], directories });
  ['gone', 'denied/inner'].forEach((uri) => sources.addFile(uri));
  await continueOperation(fixture.session, getRecord(fixture.session).id);
  const expectedEntries = getJob(fixture.session).getEntries();
  expect(expectedEntries.map(({ status }) => status)).toEqual(Array(7).fill('imported'));

  await fixture.interruptApp('kill');
  expect(getJob(await fixture.unlockAndFinish()).getEntries()).toEqual(expectedEntries);
});

test('access that was granted while the app was closed replaces the redacted copies', async () => {
  const { sources } = fixture;
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe1, 38, 9);
  sources.hasLocationAccess = false;
  await fixture.importFiles({
    files: [sources.addFile('photo', bytes, { locationRange: [4, 6] })],
  });
  await fixture.interruptApp('kill');
  sources.hasLocationAccess = true;
  const session = await fixture.unlockAndFinish();
  await restoreLocations(session);
  expect(describeImportCounts(getRecord(session).outcome!.counts)).toBe(
    '1 file imported, 1 location added',
  );
});

test('the pending import of version 1 is resumed once, without the files that it had stored', async () => {
  const { app, sources, session } = fixture;
  await fixture.importFiles({ directories: fixture.directories });
  await dismissOperation(session, getRecord(session).id);
  sources.addFile('Lisbon/e');
  const key = `pendingImport.${session.vault.vaultId} fake://drive`;
  const ciphertext = session.vault.encryptText(
    '{"directories":[{"uri":"Lisbon","name":"Lisbon","folderId":null}],"resumedItemCount":null}',
  );
  const { values } = app.platform.settingsStore;
  // The second round stands for a process that was killed before it removed the key.
  for (let roundIndex = 0; roundIndex < 2; roundIndex++) {
    values.set(key, ciphertext);
    await migrateLegacyImport(session);
    expect(values.has(key)).toBe(false);
  }
  await fixture.interruptApp('kill');
  const nextSession = await fixture.unlockAndFinish();
  expect(listItemPaths(nextSession.vault)).toEqual([...SORTED_PATHS, 'Lisbon/e']);
});
