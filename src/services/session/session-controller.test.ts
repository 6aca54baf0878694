import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { TEST_PASSWORD } from '../../../test/support/create-test-vault';
import {
  flushPromises,
  startController,
  startProtectedApp,
  startTestApp,
} from '../../../test/support/start-test-app';
import { createCapture } from '../capture/capture';
import { listLocations } from './list-locations';
import { createLocationSource } from './vault-source';

async function failUnlock(app, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(app.unlockVault('wrong')).rejects.toMatchObject({ code: 'wrongPassword' });
  }
}

describe('start-up', () => {
  test('purges temporary files, and shows the Location picker on a fresh install', async () => {
    const platform = createFakePlatform();
    await platform.tempFileStore.createFile('left.pdf');
    const controller = await startController(platform);
    expect(controller.phase.getState()).toEqual({ name: 'choosingLocation' });
    expect(platform.tempFileStore.files.size).toBe(0);
  });

  test.each([
    ['ready', () => {}],
    ['driveRemoved', (drive) => drive.removeDrive()],
    ['driveRemoved', (drive) => (drive.onCall = () => ({ code: 'ioError' }))],
    ['failed', (drive) => drive.getFiles().forEach((bytes) => bytes.fill(1, 100, 200))],
  ])('opens the last location in state %s', async (state, changeDrive) => {
    const { platform, drive } = await startTestApp();
    changeDrive(drive);
    const controller = await startController(platform);
    expect(controller.phase.getState()).toMatchObject({ name: 'locked', status: { state } });
  });

  test.each([
    ['{', { lockTimeoutSec: 300, appearance: 'system' }],
    ['null', { lockTimeoutSec: 300, knownLocations: [] }],
    ['{"lockTimeoutSec":86400,"appearance":"dark"}', { lockTimeoutSec: 300, appearance: 'dark' }],
    ['{"lockTimeoutSec":0,"knownLocations":[1]}', { lockTimeoutSec: 0, knownLocations: [] }],
  ])('reads the settings %s', async (json, expectedSettings) => {
    const platform = createFakePlatform();
    platform.settingsStore.getItem = async () => json;
    expect((await startController(platform)).settings.getState()).toMatchObject(expectedSettings);
  });
});

test('leaving the app during creation ends on Unlock, even if settings cannot be saved', async () => {
  const platform = createFakePlatform();
  platform.settingsStore.setItem = () => Promise.reject(new Error('ENOSPC'));
  const controller = await startController(platform);
  const source = createLocationSource(platform.volumeMonitor, DRIVE_LOCATION);
  controller.showCreateVault(source);
  const creation = controller.openVault(source, {
    method: 'create',
    name: 'A',
    password: TEST_PASSWORD,
  });
  await flushPromises();
  platform.appLifecycle.emitEvent('background');
  await creation;
  expect(controller.phase.getState()).toMatchObject({
    name: 'locked',
    status: { state: 'ready', isBackup: false },
  });

  await controller.openVault(source, { method: 'password', password: TEST_PASSWORD });
  expect(controller.phase.getState().name).toBe('unlocked');
});

test('a source without a location is not stored, resumes nothing, and is closed', async () => {
  const { controller, drive, unlockVault } = await startTestApp();
  const originalSession = await unlockVault();
  const source = { label: 'Copy', storage: drive.createCopy(), isReadOnly: true, close: jest.fn() };
  await controller.openSource(source);
  const resumeImport = jest.fn();
  void originalSession.waitForUnlockedSession().then(resumeImport);
  await controller.openVault(source, { method: 'password', password: TEST_PASSWORD });

  expect(controller.mountedSession.getState().vault.getViewOnlyReason()).toBe('readOnly');
  expect(controller.settings.getState().lastVaultUri).toBe(DRIVE_LOCATION.uri);
  expect(source.close).not.toHaveBeenCalled();
  controller.showLocationPicker();
  await controller.refreshStatus();
  expect(source.close).toHaveBeenCalledTimes(1);
  expect(source.storage.writtenBytes).toBe(0);
  expect(resumeImport).not.toHaveBeenCalled();
});

describe('erase', () => {
  test("deletes the vault, its fingerprint key and its recordings, but no other vault's", async () => {
    const app = await startProtectedApp();
    const { tempFileStore, biometricKeyStore, volumeMonitor } = app.platform;
    const capture = createCapture(app.session.vault, 'audio', {
      folderId: null,
      tracedItemId: null,
    });
    for (const vaultId of [capture.vaultId, 'other']) {
      const { uri } = await tempFileStore.createFile(vaultId);
      await tempFileStore.retainRecording(uri, JSON.stringify({ ...capture, vaultId }));
    }
    await failUnlock(app, 4);
    await app.unlockVault('wrong');

    expect(app.getPhase()).toMatchObject({ name: 'choosingLocation' });
    expect([app.drive.getFiles().size, biometricKeyStore.keys.size]).toEqual([0, 0]);
    expect(await tempFileStore.listRecordings()).toMatchObject([
      { metadata: expect.stringMatching('other') },
    ]);
    const phoneLocation = volumeMonitor.getPhoneLocation();
    expect(await listLocations(volumeMonitor, app.controller, phoneLocation)).toMatchObject({
      vaults: [],
      volumes: [{ state: 'absent' }],
    });
  });

  test('is not prevented by a failing key store or settings store', async () => {
    const app = await startProtectedApp();
    app.platform.biometricKeyStore.deleteKey = () => Promise.reject(new Error('key store failed'));
    app.platform.settingsStore.setItem = () => Promise.reject(new Error('ENOSPC'));
    await failUnlock(app, 4);
    await app.unlockVault('wrong');
    expect(app.drive.getFiles().size).toBe(0);
  });

  test('resumes at the next start after an interruption', async () => {
    const app = await startProtectedApp();
    await failUnlock(app, 4);
    app.drive.onCall = ({ name }) => void (name === 'deleteFile' && app.drive.removeDrive());
    await expect(app.unlockVault('wrong')).rejects.toMatchObject({ code: 'driveRemoved' });
    app.drive.onCall = null;
    app.drive.reinsertDrive();
    expect(app.drive.getFiles().size).toBeGreaterThan(0);

    const controller = await startController(app.platform);
    expect(controller.phase.getState().name).toBe('choosingLocation');
    expect(app.drive.getFiles().size).toBe(0);
  });
});

describe('attempts that cannot be recorded', () => {
  test.each(['readOnly', 'writable'])(
    'on a read-only drive reported as %s are not counted, then or later',
    async (accessState) => {
      const app = await startProtectedApp();
      await failUnlock(app, 1);
      app.drive.isReadOnly = true;
      const getAccessState = jest.spyOn(app.platform.volumeMonitor, 'getAccessState');
      getAccessState.mockResolvedValue(accessState);
      await failUnlock(app, 6);
      expect(app.getPhase().status).toMatchObject({ isReadOnly: true, failedAttempts: 1 });

      getAccessState.mockRestore();
      app.drive.removeDrive();
      await app.controller.refreshStatus();
      app.drive.reinsertDrive();
      app.drive.isReadOnly = false;
      await failUnlock(app, 1);
      expect(app.getPhase().status).toMatchObject({ isReadOnly: false, failedAttempts: 2 });
    },
  );

  test('end in a view-only session, after which writing is tried again', async () => {
    const app = await startProtectedApp();
    app.drive.onCall = ({ isWrite }) => (isWrite ? { code: 'readOnly' } : undefined);
    await failUnlock(app, 1);
    expect((await app.unlockVault()).vault.getViewOnlyReason()).toBe('readOnly');
    app.controller.lockVault();
    app.drive.onCall = null;
    expect((await app.unlockVault()).vault.getViewOnlyReason()).toBeNull();
  });

  test('on a failing drive are announced as read-only, and not counted', async () => {
    const app = await startProtectedApp();
    app.drive.onCall = ({ isWrite }) => (isWrite ? { code: 'ioError' } : undefined);
    await Promise.allSettled([app.unlockVault(), app.unlockVault()]);
    expect(app.getPhase().status.isReadOnly).toBe(true);
    await failUnlock(app, 6);
    expect(app.getPhase().status.failedAttempts).toBe(0);
  });
});

test('Switch vault keeps the source open until another one is chosen', async () => {
  const { controller, source } = await startTestApp();
  const fileSource = { ...source, location: undefined, close: jest.fn() };
  await controller.openSource(fileSource);
  controller.switchVault();
  await controller.openSource(controller.phase.getState().previousSource);
  expect(fileSource.close).not.toHaveBeenCalled();
  controller.switchVault();
  await controller.openSource(source);
  expect(fileSource.close).toHaveBeenCalledTimes(1);
});
