import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import {
  addTestItems,
  createNewItem,
  TEST_PASSWORD,
} from '../../../test/support/create-test-vault';
import { startController, startTestApp } from '../../../test/support/start-test-app';
import { createCapture } from '../capture/capture';
import { startCaptureRecovery } from '../capture/capture-recovery';
import { getJournalFiles } from '../operations/journal-files';
import { addBackupLocation } from './device-settings';
import { getVaultKey } from './session-registry';
import { createLocationSource } from './vault-source';

const CAPTURE_BYTES = new Uint8Array([1, 2, 3]);
const REQUEST = { password: TEST_PASSWORD };

const getOutcomes = ({ settings }) =>
  settings.getState().erases.map(({ reason, state }) => `${reason} ${state}`);

async function startUnlockedApp() {
  const app = await startTestApp();
  const session = await app.unlockVault();
  await addTestItems(session.vault, [{}]);
  return { ...app, session };
}

/** With a fingerprint key, a staged capture, an unsaved recording and a journal on the phone. */
async function startAppWithPhoneData() {
  const app = await startUnlockedApp();
  const { platform, session } = app;
  const { vault } = session;
  const { tempFileStore, stagingStorage, biometricKeyStore } = platform;
  await app.controller.fingerprint.enableUnlock(session, '');
  await vault.stageItem(stagingStorage, createNewItem(vault));
  const capture = createCapture(vault, 'audio', { folderId: null, tracedItemId: null });
  const { uri } = await tempFileStore.createFile('recording.aac');
  await tempFileStore.retainRecording(uri, JSON.stringify(capture));
  const getJournals = (source) =>
    getJournalFiles(platform, vault.vaultId, getVaultKey({ vault, source }));
  await getJournals(app.source).appendLines('own', ['line']);

  return {
    ...app,
    /** Copies the vault's files to `directoryName` in `location`, and gives that copy a journal. */
    async createCopy(location, directoryName: string) {
      const storage = platform.volumeMonitor.openStorage(location);
      for (const [path, bytes] of app.drive.getFiles()) {
        storage.setFile(path.replace('vault', directoryName), bytes);
      }
      const source = createLocationSource(platform.volumeMonitor, location, directoryName);
      await getJournals(source).appendLines('other', ['line']);
      return source;
    },
    getPhoneData() {
      const paths = [...stagingStorage.getFiles().keys()];
      return {
        keyCount: biometricKeyStore.keys.size,
        recordingCount: tempFileStore.files.size,
        stagedCount: paths.filter((path) => path.startsWith(vault.vaultId)).length,
        journalIds: paths.flatMap((path) => /^operations\/.*\/(\w+)$/.exec(path)?.[1] ?? []),
      };
    },
  };
}

const SHARED_DATA = { keyCount: 1, recordingCount: 1, stagedCount: 1 };

test('a wrong password, or a cancelled request, changes nothing', async () => {
  const { controller, session, drive, getPhase } = await startUnlockedApp();
  await session.vault.waitUntilIdle();
  const { writtenBytes } = drive;
  expect(await controller.deleteVault(session, { password: 'wrong' })).toBe(false);
  const abortController = new AbortController();
  const deletion = controller.deleteVault(session, { ...REQUEST, signal: abortController.signal });
  abortController.abort();
  await expect(deletion).rejects.toMatchObject({ name: 'AbortError' });
  expect([getPhase().name, drive.writtenBytes]).toEqual(['unlocked', writtenBytes]);
  expect(getOutcomes(controller)).toEqual([]);
});

test('deleting the only copy also deletes what the phone holds for it', async () => {
  const { controller, session, drive, getPhase, getPhoneData } = await startAppWithPhoneData();
  expect(getPhoneData()).toEqual({ ...SHARED_DATA, journalIds: ['own'] });
  expect(await controller.deleteVault(session, REQUEST)).toBe(true);
  expect([getPhase().name, drive.getFiles().size]).toEqual(['choosingLocation', 0]);
  expect(getOutcomes(controller)).toEqual(['deletion complete']);
  expect(getPhoneData()).toEqual({
    keyCount: 0,
    recordingCount: 0,
    stagedCount: 0,
    journalIds: [],
  });
});

test.each(['is absent', 'lacks an item'])(
  'nothing is deleted if the moved copy %s',
  async (defect) => {
    const app = await startAppWithPhoneData();
    const { controller, session, drive } = app;
    const nextLocation = app.platform.volumeMonitor.getPhoneLocation();
    if (defect === 'lacks an item') await app.createCopy(nextLocation, 'vault');
    await addTestItems(session.vault, [{}]);
    const expectedPaths = [...drive.getFiles().keys()];
    await expect(
      controller.deleteVault(session, { ...REQUEST, nextLocation }),
    ).rejects.toMatchObject({ code: 'copyIncomplete' });
    expect([...drive.getFiles().keys()]).toEqual(expectedPaths);
    expect([app.getPhase().name, getOutcomes(controller)]).toEqual(['unlocked', []]);
  },
);

describe('another copy keeps its files and what the phone holds for it', () => {
  test('the copy that the vault was moved to, which opens next', async () => {
    const app = await startAppWithPhoneData();
    const { controller, session } = app;
    const nextLocation = app.platform.volumeMonitor.getPhoneLocation();
    await app.createCopy(nextLocation, 'vault');
    await controller.deleteVault(session, { ...REQUEST, nextLocation });
    expect(app.drive.getFiles().size).toBe(0);
    expect(app.getPhoneData()).toEqual({ ...SHARED_DATA, journalIds: ['other'] });
    expect(controller.settings.getState().biometricVaults[session.vault.vaultId]).toMatchObject({
      locationUri: nextLocation.uri,
    });

    await controller.openVault(app.getPhase().source, { method: 'fingerprint', promptTitle: '' });
    expect(app.getPhase()).toMatchObject({ name: 'unlocked', source: { location: nextLocation } });
  });

  test.each(['vault', 'vault-backup'])('the copy beside the deleted %s', async (deletedName) => {
    const app = await startAppWithPhoneData();
    const { controller, drive } = app;
    const copySource = await app.createCopy(DRIVE_LOCATION, 'vault-backup');
    const source = deletedName === 'vault' ? app.source : copySource;
    await controller.openSource(source);
    await controller.openVault(source, { method: 'password', ...REQUEST });
    await controller.inspectSource(copySource);
    const otherFiles = [...drive.createCopy().getFiles()].filter(
      ([path]) => !path.startsWith(`${deletedName}/`),
    );

    await controller.deleteVault(controller.mountedSession.getState(), REQUEST);
    const files = drive.getFiles();
    expect([...files.keys()].sort()).toEqual(otherFiles.map(([path]) => path).sort());
    for (const [path, bytes] of otherFiles) expect(Buffer.compare(files.get(path), bytes)).toBe(0);
    const journalIds = [deletedName === 'vault' ? 'other' : 'own'];
    expect(app.getPhoneData()).toEqual({ ...SHARED_DATA, journalIds });
  });

  const absentLocation = { ...DRIVE_LOCATION, uri: 'fake://other', volumeId: 'other' };

  test.each([
    ['a backup on an absent drive', (vaultId) => addBackupLocation(vaultId, absentLocation)],
    ['a location that only version 1.0 opened', () => () => ({ knownLocations: [absentLocation] })],
  ])('%s', async (_title, createChanges) => {
    const { controller, session, getPhoneData } = await startAppWithPhoneData();
    await controller.settings.updateSettings(createChanges(session.vault.vaultId));
    await controller.deleteVault(session, REQUEST);
    expect(getPhoneData()).toEqual({ ...SHARED_DATA, journalIds: [] });
  });
});

describe('a staged capture that moved into the copy that is then deleted', () => {
  /** The phone's copy is unlocked, and has recovered the capture that awaited the drive. */
  async function recoverIntoPhoneCopy() {
    const app = await startUnlockedApp();
    const { controller, platform, session } = app;
    const { volumeMonitor, stagingStorage } = platform;
    for (const [path, bytes] of app.drive.getFiles()) volumeMonitor.phone.setFile(path, bytes);
    const capture = createNewItem(session.vault, { name: 'Photo.jpg', content: CAPTURE_BYTES });
    await session.vault.stageItem(stagingStorage, capture);
    const source = createLocationSource(volumeMonitor, volumeMonitor.getPhoneLocation());
    await controller.openSource(source);
    await controller.openVault(source, { method: 'password', ...REQUEST });
    const phoneSession = controller.mountedSession.getState();
    await startCaptureRecovery(phoneSession);
    expect(await stagingStorage.listFiles(session.vault.vaultId)).toEqual([]);
    return { ...app, phoneSession, itemId: capture.id };
  }

  test('still reaches the other copy', async () => {
    const { controller, phoneSession, source, unlockVault, itemId } = await recoverIntoPhoneCopy();
    await controller.deleteVault(phoneSession, REQUEST);
    await controller.openSource(source);
    const session = await unlockVault();
    await startCaptureRecovery(session);
    expect(await session.vault.readItem(session.vault.getItem(itemId))).toEqual(CAPTURE_BYTES);
  });

  test('prevents the deletion if the phone cannot hold it', async () => {
    const { controller, phoneSession, platform, getPhase } = await recoverIntoPhoneCopy();
    platform.stagingStorage.isFull = true;
    await expect(controller.deleteVault(phoneSession, REQUEST)).rejects.toMatchObject({
      details: { code: 'stagingFailed', itemName: 'Photo.jpg' },
    });
    expect([getPhase().name, ...getOutcomes(controller)]).toEqual(['unlocked']);
  });
});

describe('an interrupted deletion', () => {
  const EXPECTED_RESULTS = [
    'locked,true,deletion aborted',
    'choosingLocation,false,deletion complete',
  ];
  const formatResult = (controller, drive) =>
    [
      controller.phase.getState().name,
      drive.getFiles().size > 0,
      ...getOutcomes(controller),
    ].join();

  test('a lock while the password is verified deletes nothing, and is reported until the next unlock', async () => {
    const { controller, session, unlockVault } = await startUnlockedApp();
    const deletion = controller.deleteVault(session, REQUEST);
    session.lockVault();
    await expect(deletion).rejects.toMatchObject({ name: 'AbortError' });
    await controller.refreshStatus();
    expect(getOutcomes(controller)).toEqual(['deletion aborted']);
    expect((await unlockVault()).vault.getIndex().items).toHaveLength(1);
    expect(getOutcomes(controller)).toEqual([]);
  });

  test('a drive that refuses writes keeps the vault', async () => {
    const { controller, session, drive } = await startUnlockedApp();
    drive.isReadOnly = true;
    await controller.deleteVault(session, REQUEST);
    expect(formatResult(controller, drive)).toBe(EXPECTED_RESULTS[0]);
  });

  test('kill at any drive call: the next start reports what became of the vault', async () => {
    const { controller, session, drive, platform } = await startUnlockedApp();
    const snapshots = [];
    drive.onCall = () => {
      const snapshot = createFakePlatform();
      Object.assign(snapshot.volumeMonitor, { drive: drive.createCopy() });
      for (const entry of platform.settingsStore.values)
        snapshot.settingsStore.values.set(...entry);
      snapshots.push(snapshot);
    };
    await controller.deleteVault(session, REQUEST);
    const results = new Set();
    for (const snapshot of snapshots) {
      results.add(formatResult(await startController(snapshot), snapshot.volumeMonitor.drive));
    }
    expect([...results]).toEqual(EXPECTED_RESULTS);
  });

  test('unplug at any write: it is reported without the drive, and resolved with it', async () => {
    const [unpluggedOutcomes, results] = [new Set(), new Set()];
    for (let writeIndex = 0; ; writeIndex++) {
      const { controller, session, drive } = await startUnlockedApp();
      let writeCount = 0;
      drive.onCall = ({ isWrite }) => {
        if (isWrite && writeCount++ === writeIndex) drive.removeDrive();
      };
      await controller.deleteVault(session, REQUEST);
      if (!drive.isRemoved) break;
      unpluggedOutcomes.add(getOutcomes(controller).join());
      drive.reinsertDrive();
      await controller.refreshStatus();
      results.add(formatResult(controller, drive));
    }
    expect([...unpluggedOutcomes]).toEqual(['deletion requested', 'deletion incomplete']);
    expect([...results]).toEqual(EXPECTED_RESULTS);
  });

  test('another phone completes it, and reports a deletion', async () => {
    const { controller, session, drive } = await startUnlockedApp();
    drive.onCall = ({ name }) => void (name === 'deleteFile' && drive.removeDrive());
    await controller.deleteVault(session, REQUEST);

    const platform = createFakePlatform();
    const volumeMonitor = Object.assign(platform.volumeMonitor, { drive: drive.createCopy() });
    const otherController = await startController(platform);
    await otherController.openSource(createLocationSource(volumeMonitor, DRIVE_LOCATION));
    expect(formatResult(otherController, volumeMonitor.drive)).toBe(EXPECTED_RESULTS[1]);
  });
});
