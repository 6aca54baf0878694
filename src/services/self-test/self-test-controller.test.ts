import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { startSelfTest } from '../../../test/support/start-self-test';
import { SelfTestController } from './self-test-controller';

const PASSED = { status: 'passed' };

test('a hung check times out, and its late completion changes nothing', async () => {
  const { mediaDecoder, appLifecycle, controller, runChecks } = startSelfTest();
  const { decodeImage } = mediaDecoder;
  let resumeDecoder = () => {};
  mediaDecoder.decodeImage = async (...values) => {
    setImmediate(() => appLifecycle.advanceTime(60_000));
    await new Promise<void>((resolve) => (resumeDecoder = resolve));
    return decodeImage(...values);
  };
  const expectedResults = { video: { status: 'failed', code: 'timedOut' }, audio: PASSED };
  expect(await runChecks(['video', 'audio'])).toEqual(expectedResults);

  const onProbeChange = jest.fn();
  controller.probe.subscribe(onProbeChange);
  resumeDecoder();
  await new Promise(setImmediate);
  expect(onProbeChange).not.toHaveBeenCalled();
  expect(controller.record.getState().results).toEqual(expectedResults);
});

test('a view that never loads times out and is unmounted', async () => {
  const { views, appLifecycle, controller, mediaUriProvider, runChecks } = startSelfTest();
  views.mountProbe = async () => appLifecycle.advanceTime(60_000);
  expect(await runChecks(['audio', 'hash'])).toEqual({
    audio: { status: 'failed', code: 'timedOut' },
    hash: PASSED,
  });
  expect(controller.probe.getState()).toBeNull();
  expect(mediaUriProvider.contents.size).toBe(0);
});

test('a run ends although the drive hangs in its checks and in its clean-up', async () => {
  const { drive, appLifecycle, controller, runChecks } = startSelfTest();
  controller.status.subscribe(() => {
    if (controller.status.getState().checkId !== 'fileNames') return;
    drive.listFiles = () => new Promise(() => appLifecycle.advanceTime(60_000));
  });
  expect(await runChecks(['writes', 'fileNames', 'hash'])).toEqual({
    writes: PASSED,
    fileNames: { status: 'failed', code: 'timedOut' },
    hash: PASSED,
  });
  expect(controller.record.getState().scratchLocation).toEqual(DRIVE_LOCATION);
});

test('the next process fails the check that was running, and deletes its files after a replug', async () => {
  const { user, drive, volumeMonitor, environment, runChecks } = startSelfTest();
  await new Promise<void>((resolve) => {
    user.replugDrive = resolve;
    void runChecks(['hash', 'unplug']);
  });
  volumeMonitor.listeners.clear();

  const controller = new SelfTestController(environment);
  await controller.restoreResults();
  expect(controller.status.getState()).toMatchObject({ isOpen: true, isRunning: false });
  expect(controller.record.getState()).toMatchObject({
    results: { hash: PASSED, unplug: { status: 'failed', code: 'processKilled' } },
    scratchLocation: DRIVE_LOCATION,
  });

  volumeMonitor.setPlugged(true);
  expect(await drive.listFiles('')).toHaveLength(1);
  await controller.deleteScratchFiles();
  expect(await drive.listFiles('')).toEqual([]);
  expect(controller.record.getState().scratchLocation).toBeNull();

  const laterController = new SelfTestController(environment);
  await laterController.restoreResults();
  expect(laterController.status.getState().isOpen).toBe(false);
});

test.each(['Stop', 'Back', 'Home'])(
  '%s during a write leaves no result and no file',
  async (action) => {
    const { drive, appLifecycle, controller, runChecks } = startSelfTest();
    drive.onCall = ({ name }) => {
      if (name !== 'writeRange') return;
      if (action === 'Stop') controller.stopRun();
      else if (action === 'Back') controller.closeScreen();
      else appLifecycle.emitEvent('background');
    };
    expect(await runChecks(['hash', 'writeSpeed', 'aead'])).toEqual({ hash: PASSED });
    expect(await drive.listFiles('')).toEqual([]);
    expect(drive.openHandleCount).toBe(0);
    expect(controller.record.getState()).toMatchObject({
      runningCheckId: null,
      scratchLocation: null,
    });
  },
);

test('another location discards only the storage results', async () => {
  const { controller, volumeMonitor, runChecks } = startSelfTest();
  await runChecks(['hash', 'writes']);
  controller.selectLocation(volumeMonitor.getPhoneLocation());
  expect(controller.record.getState().results).toEqual({ hash: PASSED });
});

test("the fingerprint check keeps a vault's key, and does not hide its invalidation", async () => {
  const { biometricKeyStore, environment, runChecks } = startSelfTest();
  const { settings } = environment.sessionController;
  const biometricVaults = { vaultId: { passwordId: '1' } };
  await settings.updateSettings(() => ({ biometricVaults }));
  biometricKeyStore.keys.set('vaultId', Uint8Array.of(1));
  await runChecks(['fingerprint']);
  expect([...biometricKeyStore.keys]).toEqual([['vaultId', Uint8Array.of(1)]]);
  expect(settings.getState().biometricVaults).toEqual(biometricVaults);

  biometricKeyStore.keys.clear();
  await runChecks(['fingerprint']);
  expect(settings.getState().biometricVaults).toEqual({});
});
