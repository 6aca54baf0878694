import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { addTestItems } from '../../../test/support/create-test-vault';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { createMemoryReader } from '../../lib/byte-io';
import { defineSessionState } from './session-state';

const DRIVE_REMOVED_PHASE = { name: 'locked', status: { state: 'driveRemoved' } };
const READY_PHASE = { name: 'locked', status: { state: 'ready' } };

test('a lock hides at once, awaits handlers and operations, and only then discards', async () => {
  const clearImageCache = jest.fn(async () => {});
  const app = await startTestApp(createFakePlatform(), clearImageCache);
  const { tempFileStore, mediaUriProvider } = app.platform;
  const session = await app.unlockVault();
  const getSessionState = defineSessionState(() => ({}));
  const sessionState = getSessionState(session);
  await tempFileStore.createFile('viewed.pdf');
  const sharedFile = await tempFileStore.createFile('shared.jpg');
  session.exemptTempFile(sharedFile.uri);
  mediaUriProvider.createUri({ ...createMemoryReader(new Uint8Array(1)), mime: 'image/jpeg' });
  const events = [];
  const [handler, operation] = [createDeferred(), createDeferred()];
  void session.runOperation({ title: 'importing' }, ({ signal }) => {
    signal.addEventListener('abort', () => events.push('abort'));
    return operation.promise;
  });
  session.addLockHandler(() => {
    throw new Error('a failing handler does not stop the lock');
  });
  session.addLockHandler(() => {
    events.push(`handler while ${app.getPhase().name}`);
    return handler.promise;
  });

  session.lockVault();
  expect(events).toEqual(['handler while locked', 'abort']);
  for (const task of [handler, operation]) {
    await flushPromises();
    expect(await addTestItems(session.vault, [{}])).toHaveLength(1);
    expect(app.controller.mountedSession.getState()).toBe(session);
    expect([tempFileStore.files.size, mediaUriProvider.contents.size]).toEqual([2, 1]);
    task.resolve();
  }

  await app.controller.refreshStatus();
  await expect(addTestItems(session.vault, [{}])).rejects.toMatchObject({ code: 'locked' });
  expect(app.controller.mountedSession.getState()).toBeNull();
  expect([...tempFileStore.files.keys()]).toEqual([sharedFile.uri]);
  expect(mediaUriProvider.contents.size).toBe(0);
  expect(clearImageCache).toHaveBeenCalledTimes(1);
  expect(getSessionState(session)).not.toBe(sessionState);
});

test.each([
  ['operation', (session, task) => session.runOperation({ title: null }, task), [30_000]],
  ['lock handler', (session, task) => session.addLockHandler(task), [299_999, 1, 30_000]],
])(
  'an unlock waits for a lock in progress, until a stuck %s times out',
  async (_name, addTask, delaysMs) => {
    const app = await startTestApp();
    const session = await app.unlockVault();
    void addTask(session, () => createDeferred().promise);
    session.lockVault();
    const unlock = app.unlockVault();
    for (const delayMs of delaysMs) {
      await flushPromises();
      expect(app.controller.mountedSession.getState()).toBe(session);
      app.platform.appLifecycle.advanceTime(delayMs);
    }

    expect(await unlock).not.toBe(session);
    expect(app.getPhase().name).toBe('unlocked');
    await expect(addTestItems(session.vault, [{}])).rejects.toMatchObject({ code: 'locked' });
  },
);

test('a failed purge or a failed unlock leaves no timer or listener behind', async () => {
  const app = await startTestApp();
  const { appLifecycle, volumeMonitor, tempFileStore } = app.platform;
  const getCounts = () =>
    [appLifecycle.timers, appLifecycle.listeners, volumeMonitor.listeners].map(({ size }) => size);
  const expectedCounts = getCounts();
  tempFileStore.purgeFiles = () => Promise.reject(new Error('purge failed'));
  await expect(app.unlockVault('wrong')).rejects.toMatchObject({ code: 'wrongPassword' });
  (await app.unlockVault()).lockVault();
  await app.controller.refreshStatus();
  expect(app.getPhase()).toMatchObject(READY_PHASE);
  expect(getCounts()).toEqual(expectedCounts);
});

test('activity keeps the screen on and suspends the timeout, whose change applies at once', async () => {
  const app = await startTestApp();
  const { appLifecycle } = app.platform;
  const session = await app.unlockVault();
  const [endPlayback, endRecording] = [session.beginActivity(), session.beginActivity()];
  endPlayback();
  endPlayback();
  appLifecycle.advanceTime(3_600_000);
  expect([app.getPhase().name, appLifecycle.isScreenKeptOn]).toEqual(['unlocked', true]);

  endRecording();
  await app.controller.settings.updateSettings(() => ({ lockTimeoutSec: 60 }));
  appLifecycle.advanceTime(59_000);
  session.monitor.dispatchEvent('interaction');
  appLifecycle.advanceTime(59_000);
  expect([app.getPhase().name, appLifecycle.isScreenKeptOn]).toEqual(['unlocked', false]);
  appLifecycle.advanceTime(1000);
  expect(app.getPhase().name).toBe('locked');
});

test('the result of system UI survives a lock and continues in the next session', async () => {
  const app = await startTestApp();
  const { appLifecycle } = app.platform;
  const session = await app.unlockVault();
  const picker = createDeferred();
  const result = session.runSystemUi(() => picker.promise);
  appLifecycle.emitEvent('background');
  appLifecycle.advanceTime(59_999);
  expect(await session.waitForUnlockedSession()).toBe(session);

  appLifecycle.advanceTime(1);
  expect(session.signal.aborted).toBe(true);
  picker.resolve('picked');
  appLifecycle.emitEvent('foreground');
  expect(await result).toBe('picked');
  const nextSession = session.waitForUnlockedSession();
  expect(await app.unlockVault()).toBe(await nextSession);
});

test.each(['drive', null])(
  'removal reported with volumeId %s locks until the replug',
  async (volumeId) => {
    const app = await startTestApp();
    const { volumeMonitor } = app.platform;
    await app.unlockVault();
    volumeMonitor.emitEvent({ type: 'removed', volumeId: volumeId && 'other drive' });
    await flushPromises();
    expect(app.getPhase().name).toBe('unlocked');

    volumeMonitor.setPlugged(false, volumeId);
    await flushPromises();
    expect(app.getPhase()).toMatchObject(DRIVE_REMOVED_PHASE);
    volumeMonitor.setPlugged(true, volumeId);
    await flushPromises();
    expect(app.getPhase()).toMatchObject(READY_PHASE);
  },
);

test.each([
  ['ioError', /\.bin$/, { name: 'unlocked' }],
  ['ioError', /\.bin$|header/, DRIVE_REMOVED_PHASE],
  ['ioError', /index-/, DRIVE_REMOVED_PHASE],
  ['driveRemoved', /\.bin$/, DRIVE_REMOVED_PHASE],
  ['accessRevoked', /\.bin$/, { name: 'choosingLocation', revokedSource: { label: 'USB drive' } }],
  ['driveFull', /\.tmp$/, { name: 'unlocked' }],
  ['readOnly', /\.tmp$/, { name: 'unlocked' }],
])('%s on %s gives phase %j', async (code, pathPattern, expectedPhase) => {
  const app = await startTestApp();
  const { vault, isDriveReadOnly } = await app.unlockVault();
  const [item] = await addTestItems(vault, [{}]);
  app.drive.onCall = ({ path }) => (pathPattern.test(path) ? { code } : undefined);

  await expect(vault.readItem(item).then(() => addTestItems(vault, [{}]))).rejects.toThrow();
  await flushPromises();
  expect(app.getPhase()).toMatchObject(expectedPhase);
  expect(isDriveReadOnly.getState()).toBe(code === 'readOnly');
});

test.each([
  ['header cannot be read', ({ path }) => path === 'vault/header'],
  ['index-0 cannot be read', ({ path }) => path === 'vault/index-0'],
  ['every write fails', ({ isWrite }) => isWrite],
])('a vault opens view-only at the third attempt if %s', async (_, isFaulty) => {
  const app = await startTestApp();
  const firstSession = await app.unlockVault();
  const [item] = await addTestItems(firstSession.vault, [{}]);
  firstSession.lockVault();
  app.drive.onCall = (call) => (isFaulty(call) ? { code: 'ioError' } : undefined);

  for (let attempt = 0; attempt < 2; attempt++) {
    await expect(app.unlockVault()).rejects.toMatchObject({ code: 'ioError' });
  }
  expect(app.getPhase().status).toMatchObject({ isReadOnly: true, isDriveFailing: true });
  await expect(app.unlockVault('wrong')).rejects.toMatchObject({ code: 'wrongPassword' });
  const session = await app.unlockVault();

  expect(session.vault.getViewOnlyReason()).toBe('readOnly');
  expect(session.isDriveFailing).toBe(true);
  await session.vault.verifyItem(item);
  expect(app.getPhase().name).toBe('unlocked');

  session.lockVault();
  app.drive.onCall = null;
  const nextSession = await app.unlockVault();
  expect(nextSession.vault.getViewOnlyReason()).toBeNull();
  expect(nextSession.isDriveFailing).toBe(false);
});
