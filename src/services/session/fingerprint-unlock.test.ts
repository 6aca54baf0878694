import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import {
  createTestVault,
  reopenTestVault,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
} from '../../../test/support/create-test-vault';
import {
  createDeferred,
  startController,
  startProtectedApp,
  startTestApp,
} from '../../../test/support/start-test-app';
import { changePassword } from './change-password';

const PASSWORD_CHANGE = {
  currentPassword: TEST_PASSWORD,
  newPassword: 'a new password',
  kdfLimits: TEST_KDF_LIMITS,
};

function createOtherSource(storage) {
  const location = { ...DRIVE_LOCATION, uri: 'fake://other' };
  return { label: location.label, storage, isReadOnly: false, location };
}

/** What Unlock shows for `source`. */
async function readState(controller, source) {
  await controller.openSource(source);
  return controller.phase.getState().status.fingerprint;
}

async function unlockOtherVault(controller) {
  const { vault, storage } = await createTestVault();
  await vault.close();
  const source = createOtherSource(storage);
  await controller.openSource(source);
  await controller.openVault(source, { method: 'password', password: TEST_PASSWORD });
  return controller.mountedSession.getState();
}

test('is not offered for a copy with an older password, and stays on for the original', async () => {
  const { controller, drive, source, getPhase, unlockVault } = await startTestApp();
  const copySource = createOtherSource(drive.createCopy());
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

  await app.unlockByFingerprint();
  expect(app.getPhase().status).toMatchObject({ fingerprint: 'invalidated', failedAttempts: 0 });
  expect(app.platform.biometricKeyStore.keys.size).toBe(0);
});

describe('a new enrolment', () => {
  test('turns it off for every vault, and is announced until each is unlocked', async () => {
    const { controller, platform, source, unlockVault } = await startProtectedApp();
    const otherSession = await unlockOtherVault(controller);
    await controller.fingerprint.enableUnlock(otherSession);
    platform.biometricKeyStore.keys.clear();

    expect(await readState(controller, source)).toBe('invalidated');
    expect(controller.settings.getState().biometricVaults).toEqual({});
    await unlockVault();
    expect(await readState(controller, source)).toBe('disabled');
    expect(await readState(controller, otherSession.source)).toBe('invalidated');
  });

  test('is still detected after it is enabled for another vault', async () => {
    const { controller, platform, source } = await startProtectedApp();
    const otherSession = await unlockOtherVault(controller);
    platform.biometricKeyStore.keys.clear();
    await controller.fingerprint.enableUnlock(otherSession);

    expect(await readState(controller, source)).toBe('invalidated');
    expect(await readState(controller, otherSession.source)).toBe('enabled');
  });

  test('turns it off even if settings cannot be saved, until it is turned on again', async () => {
    const { controller, platform, source, unlockVault, unlockByFingerprint } =
      await startProtectedApp();
    const setItem = jest.spyOn(platform.settingsStore, 'setItem');
    setItem.mockRejectedValue(new Error('ENOSPC'));
    platform.biometricKeyStore.keys.clear();
    await unlockByFingerprint();
    await unlockVault();
    expect(await readState(controller, source)).toBe('invalidated');

    const session = await unlockVault();
    setItem.mockRestore();
    await controller.fingerprint.enableUnlock(session);
    expect(await readState(controller, source)).toBe('enabled');
  });

  test('is not inferred from a key store error', async () => {
    const { controller, platform, source } = await startProtectedApp();
    platform.biometricKeyStore.hasValidKey = () => Promise.reject(new Error('key store is busy'));
    expect(await readState(controller, source)).toBe('enabled');
  });
});

describe('a password change', () => {
  /** Abandons the change just before or after the drive is written, and starts a new process. */
  async function killDuringChange(app, { isWritten }) {
    const session = await app.unlockVault();
    const writePassword = session.vault.changePassword;
    const kill = createDeferred();
    session.vault.changePassword = async (...parameters) => {
      if (isWritten) await writePassword(...parameters);
      kill.resolve();
      await new Promise(() => {});
    };
    void changePassword(session, app.controller, PASSWORD_CHANGE);
    await kill.promise;
    return startController(app.platform);
  }

  test('that succeeds deletes the key at once', async () => {
    const { controller, platform, source, unlockVault } = await startProtectedApp();
    await changePassword(await unlockVault(), controller, PASSWORD_CHANGE);
    expect(platform.biometricKeyStore.keys.size).toBe(0);
    expect(await readState(controller, source)).toBe('disabled');
  });

  test('succeeds even if the key can be deleted only later', async () => {
    const { controller, platform, source, unlockVault } = await startProtectedApp();
    const session = await unlockVault();
    jest.spyOn(platform.biometricKeyStore, 'deleteKey').mockRejectedValueOnce(new Error('busy'));
    expect(await changePassword(session, controller, PASSWORD_CHANGE)).toBe(true);
    expect(await readState(controller, source)).toBe('invalidated');
    expect(platform.biometricKeyStore.keys.size).toBe(0);
  });

  test.each(['readOnly', 'driveFull', 'ioError', 'driveRemoved'])(
    'that fails with %s leaves it on',
    async (code) => {
      const app = await startProtectedApp();
      const session = await app.unlockVault();
      app.drive.onCall = ({ isWrite }) => (isWrite ? { code } : undefined);
      const change = changePassword(session, app.controller, PASSWORD_CHANGE);
      await expect(change).rejects.toMatchObject({ code });
      app.drive.onCall = null;

      expect(await readState(app.controller, app.source)).toBe('enabled');
      await app.unlockByFingerprint();
      expect(app.getPhase().name).toBe('unlocked');
    },
  );

  test('that took effect before an unplug deletes the key', async () => {
    const { controller, drive, platform, source, unlockVault } = await startProtectedApp();
    const session = await unlockVault();
    drive.onCall = ({ path }) => void (path === 'vault/index-1' && drive.removeDrive());
    await expect(changePassword(session, controller, PASSWORD_CHANGE)).rejects.toThrow();
    drive.onCall = null;
    drive.reinsertDrive();

    expect(await readState(controller, source)).toBe('invalidated');
    expect(platform.biometricKeyStore.keys.size).toBe(0);
  });

  test.each([
    [false, 'enabled', 1],
    [true, 'invalidated', 0],
  ])(
    'killed with isWritten %s leaves it %s, wherever it was turned on',
    async (isWritten, expectedState, keyCount) => {
      const app = await startTestApp();
      const source = createOtherSource(app.drive);
      await app.controller.fingerprint.enableUnlock({ ...(await app.unlockVault()), source });
      app.controller.lockVault();
      const controller = await killDuringChange(app, { isWritten });

      expect(app.platform.biometricKeyStore.keys.size).toBe(keyCount);
      expect(await readState(controller, source)).toBe(expectedState);
    },
  );

  test('whose result is unknown keeps the key from opening a copy with the old password', async () => {
    const app = await startProtectedApp();
    const copySource = createOtherSource(app.drive.createCopy());
    const absentDrive = app.drive.createCopy();
    absentDrive.removeDrive();
    app.platform.volumeMonitor.openStorage = () => absentDrive;
    const controller = await killDuringChange(app, { isWritten: true });
    expect(await readState(controller, copySource)).toBe('disabled');
  });
});
