import { createScopedStorage } from '../../src/lib/scoped-storage';
import type { VaultEnvironment } from '../../src/lib/vault';
import type { Platform } from '../../src/ports/platform';
import type { OutcomeDefinition } from '../../src/services/operations/operation-definition';
import {
  getOperationStore,
  resumeOperations,
} from '../../src/services/operations/resumable-operations';
import { SessionController } from '../../src/services/session/session-controller';
import { createLocationSource } from '../../src/services/session/vault-source';
import type { VaultSession } from '../../src/services/session/vault-session';
import { FakeAppLifecycle } from '../fakes/fake-app-lifecycle';
import { createFakePlatform } from '../fakes/fake-platform';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { DRIVE_LOCATION, FakeVolumeMonitor } from '../fakes/fake-volume-monitor';
import { addTestItems, createTestVault, TEST_PASSWORD } from './create-test-vault';

type FakePlatform = ReturnType<typeof createFakePlatform<object>>;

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

/** Resolves when no resumable operation of `session` is running. */
export async function waitForOperations(session: VaultSession) {
  const store = getOperationStore(session);
  do await flushPromises();
  while (!session.signal.aborted && store.getState().some(({ status }) => status === 'running'));
}

/** Every later call of a killed process on `storage` hangs. Returns the storage as it was left. */
function detachStorage(storage: FakeVaultStorage) {
  const { isReadOnly, isFull } = storage;
  const copy = Object.assign(storage.createCopy(), { isReadOnly, isFull });
  storage.isUnresponsive = true;
  return copy;
}

async function openTestApp<TestPlatform extends FakePlatform>(
  platform: TestPlatform,
  environment: VaultEnvironment,
  operations: OutcomeDefinition[],
  clearImageCache?,
) {
  const { volumeMonitor } = platform;
  const { drive } = volumeMonitor;
  const controller = await startController(platform, clearImageCache);
  const source = createLocationSource(volumeMonitor, DRIVE_LOCATION);
  await controller.openSource(source);

  return {
    platform,
    drive,
    environment,
    controller,
    source,
    /** The definitions that each unlock resumes, as the features' are in the app. */
    operations,
    getPhase: controller.phase.getState,
    async unlockVault(password = TEST_PASSWORD) {
      await controller.openVault(source, { method: 'password', password });
      const session = controller.mountedSession.getState()!;
      await session?.vault.waitUntilIdle();
      if (session && operations.length > 0) await resumeOperations(session, operations);
      return session;
    },
    /** Resolves once the keys are zeroed. */
    async lockVault() {
      controller.lockVault();
      await controller.refreshStatus();
    },
    /** Pulls the drive, waits for the lock, and plugs the drive back in. */
    async unplugDrive() {
      volumeMonitor.setPlugged(false);
      await flushPromises();
      await controller.refreshStatus();
      volumeMonitor.setPlugged(true);
      await controller.refreshStatus();
    },
    /**
     * A new process on the Unlock screen. It has copies of the storages as they are at this call,
     * and shares the other ports, unless `ports` replaces them.
     */
    killAndRestart(ports: Partial<Platform> = {}) {
      const nextMonitor = Object.assign(new FakeVolumeMonitor(), volumeMonitor, {
        drive: detachStorage(drive),
        phone: detachStorage(volumeMonitor.phone),
        listeners: new Set(),
      });
      const nextPlatform: TestPlatform = {
        ...platform,
        volumeMonitor: nextMonitor,
        stagingStorage: detachStorage(platform.stagingStorage),
        appLifecycle: new FakeAppLifecycle(),
        ...ports,
      };
      return openTestApp(nextPlatform, environment, operations, clearImageCache);
    },
  };
}

/** The app on the Unlock screen of an empty vault on the fake drive. */
export async function startTestApp<TestPlatform extends FakePlatform = FakePlatform>(
  platform = createFakePlatform() as TestPlatform,
  clearImageCache?,
) {
  const { vault, environment } = await createTestVault({
    storage: createScopedStorage(platform.volumeMonitor.drive, 'vault'),
  });
  await vault.close();
  return openTestApp(platform, environment, [], clearImageCache);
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
