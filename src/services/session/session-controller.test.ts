import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import {
  addTestItems,
  reopenTestVault,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
} from '../../../test/support/create-test-vault';
import { flushPromises, startController, startTestApp } from '../../../test/support/start-test-app';
import { createCapture } from '../capture/capture';
import { FINGERPRINT_INVALIDATED_MESSAGE } from './fingerprint-unlock';
import { listLocations } from './list-locations';
import { createLocationSource } from './vault-source';

async function failUnlock(app, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(app.unlockVault('wrong')).rejects.toMatchObject({ code: 'wrongPassword' });
  }
}

/** Locked, with one item, fingerprint unlock, and erase after 5 failures. */
async function startProtectedApp() {
  const app = await startTestApp();
  const session = await app.unlockVault();
  await addTestItems(session.vault, [{}]);
  await session.vault.setEraseThreshold(5);
  await app.controller.fingerprint.enableUnlock(session);
  session.lockVault();
  await app.controller.refreshStatus();
  const unlockByFingerprint = () => app.controller.openVault(app.source, { method: 'fingerprint' });
  return { ...app, session, unlockByFingerprint };
}

describe('start-up', () => {
  test('purges temporary files, and shows the Location picker on a fresh install', async () => {
    const platform = createFakePlatform();
    await platform.tempFileStore.createFile('left.pdf');
    const controller = await startController(platform);
    expect(controller.phase.getState()).toEqual({ name: 'choosingLocation', notice: null });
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
  expect(controller.phase.getState()).toMatchObject({ name: 'locked', status: { state: 'ready' } });

  await controller.openVault(source, { method: 'password', password: TEST_PASSWORD });
  expect(controller.phase.getState().name).toBe('unlocked');
});

test('a source without a location is not remembered, resumes nothing, and is closed', async () => {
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

    expect(app.getPhase()).toEqual({
      name: 'choosingLocation',
      notice: expect.stringMatching('erased'),
    });
    expect([app.drive.getFiles().size, biometricKeyStore.keys.size]).toEqual([0, 0]);
    expect(await tempFileStore.listRecordings()).toMatchObject([
      { metadata: expect.stringMatching('other') },
    ]);
    expect(await listLocations(volumeMonitor, app.controller)).toMatchObject([{ state: 'absent' }]);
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

test.each(['readOnly', 'writable'])(
  'a read-only drive reported as %s counts attempts in memory',
  async (accessState) => {
    const app = await startProtectedApp();
    app.drive.isReadOnly = true;
    app.platform.volumeMonitor.getAccessState = async () => accessState;
    await failUnlock(app, 6);
    expect(app.getPhase().status).toMatchObject({ state: 'ready', failedAttempts: 6 });

    const session = await app.unlockVault();
    expect(session.vault.getViewOnlyReason()).toBe('readOnly');
    session.lockVault();
    await app.controller.refreshStatus();
    expect(app.getPhase().status.failedAttempts).toBe(0);
  },
);

describe('fingerprint unlock', () => {
  test('is not offered for a copy with an older password, and stays on for the original', async () => {
    const { controller, drive, source, getPhase, unlockVault } = await startTestApp();
    const location = { ...DRIVE_LOCATION, uri: 'fake://copy' };
    const copySource = { ...source, location, storage: drive.createCopy() };
    const session = await unlockVault();
    await session.vault.changePassword('a new password', TEST_KDF_LIMITS);
    await controller.fingerprint.enableUnlock(session);

    await controller.openSource(copySource);
    expect(getPhase().status.fingerprint).toBe('disabled');
    await controller.openSource(source);
    expect(getPhase().status.fingerprint).toBe('enabled');
  });

  test.each([
    [['background', 'foreground'], true, 'unlocked'],
    [['screenOff', 'background', 'foreground'], true, 'locked'],
    [[], false, 'locked'],
  ])('events %j during a prompt that returns %s end %s', async (events, isConfirmed, name) => {
    const app = await startProtectedApp();
    app.platform.biometricKeyStore.showPrompt = async () => {
      events.forEach((event) => app.platform.appLifecycle.emitEvent(event));
      return isConfirmed;
    };
    await app.unlockByFingerprint();
    expect(app.getPhase().name).toBe(name);
    expect(app.platform.biometricKeyStore.keys.size).toBe(1);
  });

  test.each([
    ['a new enrolment', ({ platform }) => platform.biometricKeyStore.keys.clear()],
    [
      'a wrong stored key',
      ({ platform }) => platform.biometricKeyStore.keys.forEach((key) => key.fill(1)),
    ],
    [
      'a password change on another device',
      async ({ environment }) => {
        const vault = await reopenTestVault(environment);
        await vault.changePassword(TEST_PASSWORD, TEST_KDF_LIMITS);
        await vault.close();
      },
    ],
  ])('%s invalidates it, and is not a failed attempt', async (_name, invalidateKey) => {
    const app = await startProtectedApp();
    expect(app.getPhase().status.fingerprint).toBe('enabled');
    await invalidateKey(app);

    await expect(app.unlockByFingerprint()).rejects.toThrow(FINGERPRINT_INVALIDATED_MESSAGE);
    expect(app.getPhase().status).toMatchObject({ fingerprint: 'disabled', failedAttempts: 0 });
    expect(app.platform.biometricKeyStore.keys.size).toBe(0);
  });
});
