import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { TEST_KDF_LIMITS, TEST_PASSWORD } from '../../../test/support/create-test-vault';
import {
  startController,
  startProtectedApp,
  startTestApp,
} from '../../../test/support/start-test-app';
import { changePassword } from './change-password';
import { acknowledgeErase } from './vault-outcomes';

const NEW_PASSWORD = 'a new password';
const PASSWORDS_BY_OUTCOME = { changed: NEW_PASSWORD, unchanged: TEST_PASSWORD };

/** The phone and the drive as a process that is killed now leaves them. */
function snapshotPlatform({ platform, drive }) {
  const snapshot = createFakePlatform();
  Object.assign(snapshot.volumeMonitor, { drive: drive.createCopy() });
  platform.settingsStore.values.forEach((value, key) =>
    snapshot.settingsStore.values.set(key, value),
  );
  return snapshot;
}

/** One snapshot before each drive call of `task`, and one after the last. */
async function snapshotEveryCall(app, task) {
  const snapshots = [];
  app.drive.onCall = () => void snapshots.push(snapshotPlatform(app));
  await task();
  app.drive.onCall = null;
  return [...snapshots, snapshotPlatform(app)];
}

/** Runs `task`, and calls `interrupt` at drive call `callIndex`. False if `task` made fewer calls. */
async function interruptAtCall({ drive }, callIndex, interrupt, task) {
  let callCount = 0;
  drive.onCall = () => void (callCount++ === callIndex && interrupt());
  await Promise.allSettled([task()]);
  drive.onCall = null;
  return callCount > callIndex;
}

describe('Change password', () => {
  function runChange({ controller }, currentPassword = TEST_PASSWORD) {
    const change = { currentPassword, newPassword: NEW_PASSWORD, kdfLimits: TEST_KDF_LIMITS };
    return changePassword(controller.mountedSession.getState(), controller, change);
  }

  async function readOutcome(controller) {
    controller.lockVault();
    await controller.refreshStatus();
    return controller.phase.getState().status.passwordChangeOutcome;
  }

  /** Unlocks with the password that Unlock names, and returns the outcome that it showed. */
  async function unlockByOutcome(controller) {
    const outcome = await readOutcome(controller);
    expect(outcome).not.toBeNull();
    const password = PASSWORDS_BY_OUTCOME[outcome];
    await controller.openVault(controller.phase.getState().source, {
      method: 'password',
      password,
    });
    expect(controller.phase.getState().name).toBe('unlocked');
    return outcome;
  }

  async function startUnlockedApp() {
    const app = await startTestApp();
    await app.unlockVault();
    return app;
  }

  test.each([TEST_PASSWORD, 'wrong'])(
    'screen off while "%s" is verified: Unlock names the old password',
    async (currentPassword) => {
      const app = await startUnlockedApp();
      const change = runChange(app, currentPassword);
      app.platform.appLifecycle.emitEvent('screenOff');
      await Promise.allSettled([change]);
      expect(await unlockByOutcome(app.controller)).toBe('unchanged');
    },
  );

  test('screen off while the drive is written: Unlock names the new password', async () => {
    const app = await startUnlockedApp();
    app.drive.onCall = ({ isWrite }) =>
      void (isWrite && app.platform.appLifecycle.emitEvent('screenOff'));
    await runChange(app);
    app.drive.onCall = null;
    expect(app.getPhase().name).toBe('locked');
    expect(await unlockByOutcome(app.controller)).toBe('changed');
  });

  test('unplug at any drive call: Unlock names the password that applies', async () => {
    const outcomes = new Set();
    for (let callIndex = 0; ; callIndex++) {
      const app = await startUnlockedApp();
      const { volumeMonitor } = app.platform;
      const unplugDrive = () => volumeMonitor.setPlugged(false);
      if (!(await interruptAtCall(app, callIndex, unplugDrive, () => runChange(app)))) break;
      volumeMonitor.setPlugged(true);
      outcomes.add(await unlockByOutcome(app.controller));
    }
    expect([...outcomes]).toEqual(['unchanged', 'changed']);
  });

  test('kill at any drive call: Unlock names the password that applies', async () => {
    const app = await startUnlockedApp();
    const outcomes = new Set();
    for (const platform of await snapshotEveryCall(app, () => runChange(app))) {
      outcomes.add(await unlockByOutcome(await startController(platform)));
    }
    expect([...outcomes]).toEqual(['unchanged', 'changed']);
  });

  test('the outcome outlasts a wrong password and a restart, and ends at the next unlock', async () => {
    const app = await startUnlockedApp();
    await runChange(app);
    expect(await runChange(app, 'wrong')).toBe(false);
    app.controller.lockVault();
    await expect(app.unlockVault()).rejects.toMatchObject({ code: 'wrongPassword' });

    const controller = await startController(snapshotPlatform(app));
    expect(await unlockByOutcome(controller)).toBe('changed');
    expect(await readOutcome(controller)).toBeNull();
  });

  test('a backup shows no outcome, and unlocking it keeps that of the original', async () => {
    const app = await startUnlockedApp();
    const { controller } = app;
    const location = { ...DRIVE_LOCATION, uri: 'fake://backup' };
    const source = { label: 'Backup', storage: app.drive.createCopy(), isReadOnly: true, location };
    await runChange(app);
    await controller.openSource(source);
    expect(await readOutcome(controller)).toBeNull();
    await controller.openVault(source, { method: 'password', password: TEST_PASSWORD });
    await controller.openSource(app.source);
    expect(await readOutcome(controller)).toBe('changed');
  });

  test('a full phone prevents neither the change nor its outcome', async () => {
    const app = await startUnlockedApp();
    app.platform.settingsStore.setItem = () => Promise.reject(new Error('ENOSPC'));
    await runChange(app);
    expect(await unlockByOutcome(app.controller)).toBe('changed');
  });
});

describe('erase', () => {
  const getEraseStates = ({ settings }) => settings.getState().erases.map(({ state }) => state);

  /** The next wrong password erases the vault. */
  async function startAppAtLastAttempt() {
    const app = await startProtectedApp();
    for (let index = 0; index < 4; index++) await Promise.allSettled([app.unlockVault('wrong')]);
    return app;
  }

  async function unplugDuringErase() {
    const app = await startAppAtLastAttempt();
    app.drive.onCall = ({ name }) => void (name === 'deleteFile' && app.drive.removeDrive());
    await expect(app.unlockVault('wrong')).rejects.toMatchObject({ code: 'driveRemoved' });
    app.drive.onCall = null;
    return app;
  }

  test('screen off: the outcome waits, across restarts, until it is acknowledged', async () => {
    const app = await startAppAtLastAttempt();
    app.drive.onCall = ({ name }) =>
      void (name === 'deleteFile' && app.platform.appLifecycle.emitEvent('screenOff'));
    await app.unlockVault('wrong');
    expect([app.getPhase().name, ...getEraseStates(app.controller)]).toEqual([
      'choosingLocation',
      'complete',
    ]);

    await startController(app.platform);
    const controller = await startController(app.platform);
    expect(getEraseStates(controller)).toEqual(['complete']);
    await acknowledgeErase(controller.settings, DRIVE_LOCATION.uri);
    expect(getEraseStates(await startController(app.platform))).toEqual([]);
  });

  test('unplug: it is incomplete until the drive is back and writable', async () => {
    const { drive, platform } = await unplugDuringErase();
    const controller = await startController(platform);
    expect(getEraseStates(controller)).toEqual(['incomplete']);

    drive.reinsertDrive();
    drive.isReadOnly = true;
    await controller.refreshStatus();
    expect(getEraseStates(controller)).toEqual(['incomplete']);

    drive.isReadOnly = false;
    expect(getEraseStates(await startController(platform))).toEqual(['complete']);
    expect(drive.getFiles().size).toBe(0);
  });

  test('completion is reported even if the interruption was acknowledged', async () => {
    const { controller, drive } = await unplugDuringErase();
    await acknowledgeErase(controller.settings, DRIVE_LOCATION.uri);
    drive.reinsertDrive();
    await controller.refreshStatus();
    expect(getEraseStates(controller)).toEqual(['complete']);
  });

  test('kill at any drive call: the next start shows the vault, or that it was erased', async () => {
    const app = await startAppAtLastAttempt();
    const results = new Set();
    for (const platform of await snapshotEveryCall(app, () => app.unlockVault('wrong'))) {
      const controller = await startController(platform);
      const hasFiles = platform.volumeMonitor.drive.getFiles().size > 0;
      results.add(
        [controller.phase.getState().name, hasFiles, ...getEraseStates(controller)].join(),
      );
    }
    expect([...results]).toEqual(['locked,true', 'choosingLocation,false,complete']);
  });

  test('a new vault at the same location is not reported as erased', async () => {
    const { controller, source, unlockVault } = await startAppAtLastAttempt();
    await unlockVault('wrong');
    controller.showCreateVault(source);
    await controller.openVault(source, { method: 'create', name: 'New', password: TEST_PASSWORD });
    expect(getEraseStates(controller)).toEqual([]);
  });
});
