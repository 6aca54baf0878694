import { createScopedStorage } from '../../src/lib/scoped-storage';
import { SessionController } from '../../src/services/session/session-controller';
import { createLocationSource } from '../../src/services/session/vault-source';
import { createFakePlatform } from '../fakes/fake-platform';
import { DRIVE_LOCATION } from '../fakes/fake-volume-monitor';
import { addTestItems, createTestVault, TEST_PASSWORD } from './create-test-vault';

/** Fakes resolve without timers, so all of their pending work ends before the next macrotask. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** A new process on the same phone. */
export async function startController(platform, clearImageCache = async () => {}) {
  const controller = new SessionController(platform, clearImageCache);
  controller.startApp();
  await flushPromises();
  return controller;
}

/** The app on the Unlock screen of an empty vault on the fake drive. */
export async function startTestApp(platform = createFakePlatform(), clearImageCache?) {
  const { drive } = platform.volumeMonitor;
  const { vault, environment } = await createTestVault({
    storage: createScopedStorage(drive, 'vault'),
  });
  await vault.close();
  const controller = await startController(platform, clearImageCache);
  const source = createLocationSource(platform.volumeMonitor, DRIVE_LOCATION);
  await controller.openSource(source);

  async function unlockVault(password = TEST_PASSWORD) {
    await controller.openVault(source, { method: 'password', password });
    const session = controller.mountedSession.getState()!;
    await session?.vault.waitUntilIdle();
    return session;
  }
  const getPhase = controller.phase.getState;
  return { platform, drive, environment, controller, source, getPhase, unlockVault };
}

/** Locked, with one item, fingerprint unlock, and erase after 5 failures. */
export async function startProtectedApp() {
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
