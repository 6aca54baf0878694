import { setImmediate } from 'node:timers/promises';
import { FakeVaultNative } from '../../../test/android/fake-vault-native';
import { FakeAppLifecycle } from '../../../test/fakes/fake-app-lifecycle';
import {
  SMALL_LIMITS,
  addTestItems,
  createTestBytes,
  createTestVault,
  reopenTestVault,
} from '../../../test/support/create-test-vault';
import { createDeferred } from '../../../test/support/start-test-app';
import { readByteRange } from '../../lib/byte-io';
import { createAndroidSourceReader } from '../android-source-files';
import { createAndroidVaultStorage } from './android-vault-storage';
import { IDLE_TIMEOUT_MS } from './reopening-file';

/** Only idle timers wait for `elapseIdleTimeout`. */
function startProcess(native = new FakeVaultNative()) {
  const lifecycle = new FakeAppLifecycle();
  const startTimer = lifecycle.startTimer.bind(lifecycle);
  lifecycle.startTimer = (delayMs, onElapsed) =>
    delayMs === IDLE_TIMEOUT_MS ? startTimer(delayMs, onElapsed) : (onElapsed(), () => undefined);
  const host = { native, lifecycle };
  const { drive } = native;
  return {
    native,
    drive,
    storage: createAndroidVaultStorage(host, drive.getUri(drive.root)),
    sourceReader: createAndroidSourceReader(host),
    async elapseIdleTimeout() {
      lifecycle.advanceTime(IDLE_TIMEOUT_MS);
      for (let turnIndex = 0; turnIndex < 2; turnIndex++) await setImmediate();
    },
  };
}

test.each([
  ['has just been read', false, true],
  ['is idle', true, false],
])('an unplug while an open video %s', async (_title, isIdle, isKilled) => {
  const { native, storage, elapseIdleTimeout } = startProcess();
  const { vault } = await createTestVault({ storage, limits: SMALL_LIMITS });
  const content = createTestBytes(5000);
  const [item] = await addTestItems(vault, [{ kind: 'video', content }]);
  const reader = await vault.openItem(item);
  for (const offset of [0, 600, 2000]) {
    await elapseIdleTimeout();
    expect(await readByteRange(reader, offset, 10)).toEqual(content.slice(offset, offset + 10));
  }
  if (isIdle) await elapseIdleTimeout();
  expect(native.pullDrive()).toBe(isKilled);
  await expect(readByteRange(reader, 4900, 10)).rejects.toMatchObject({ code: 'driveRemoved' });
  await vault.close();
});

test('a picked file is closed while idle, and refused if its size has changed', async () => {
  const { native, drive, sourceReader, elapseIdleTimeout } = startProcess();
  const reader = (await sourceReader.openRandomAccess(drive.writeFile('a', 'abc')))!;
  await elapseIdleTimeout();
  expect(native.handles.size).toBe(0);
  expect(await readByteRange(reader, 0, 3)).toHaveLength(3);
  await elapseIdleTimeout();
  drive.writeFile('a', 'other');
  await expect(readByteRange(reader, 0, 3)).rejects.toMatchObject({ code: 'ioError' });
  expect(native.handles.size).toBe(0);
});

test('a bad sector closes the descriptor, and fails no other read', async () => {
  const { native, drive, storage } = startProcess();
  drive.writeFile('a', 'abcdef');
  drive.findPath('a')!.badOffset = 0;
  const file = await storage.readFile('a');
  const results = await Promise.allSettled([0, 2].map((offset) => readByteRange(file, offset, 2)));
  expect(results).toMatchObject([{ reason: { code: 'ioError' } }, { status: 'fulfilled' }]);
  expect(native.handles.size).toBe(0);
  expect(await readByteRange(file, 4, 2)).toHaveLength(2);
});

test.each(['renameFile', 'deleteFile'] as const)('an idle reader outlasts %s', async (method) => {
  const { native, drive, storage, elapseIdleTimeout } = startProcess();
  drive.writeFile('a', 'abc');
  const file = await storage.readFile('a');
  await elapseIdleTimeout();
  await storage[method]('a', 'b');
  await elapseIdleTimeout();
  expect(await readByteRange(file, 0, 3)).toHaveLength(3);
  await file.close();
  expect(native.handles.size).toBe(0);
});

test('a read-back never continues from the cache, and a closed file never reopens', async () => {
  const { native, drive, storage, elapseIdleTimeout } = startProcess();
  drive.writeFile('a', 'abc');
  const file = await storage.readFile('a', { bypassCache: true });
  await elapseIdleTimeout();
  jest.spyOn(native, 'bypassCache').mockResolvedValueOnce(false);
  await expect(readByteRange(file, 0, 3)).rejects.toMatchObject({ code: 'ioError' });
  await Promise.allSettled([readByteRange(file, 0, 3), file.close()]);
  await expect(readByteRange(file, 0, 3)).rejects.toMatchObject({ code: 'ioError' });
  expect(native.handles.size).toBe(0);
});

/** Pulls the drive before native call `killIndex`, after which the process runs no further. */
async function runUntilKill(killIndex: number) {
  const { native, storage } = startProcess();
  const setup = await createTestVault({ storage, limits: SMALL_LIMITS });
  const contents = [700, 20, 1800].map((length) => createTestBytes(length, length));
  const [keptItem, deletedItem] = await addTestItems(
    setup.vault,
    contents.slice(0, 2).map((content) => ({ content })),
  );
  await setup.vault.close();

  const kill = createDeferred<true>();
  let remainingCallCount = Infinity;
  const killableNative = new Proxy(native, {
    get: (target, name) =>
      typeof target[name] !== 'function' || name === 'addListener'
        ? (target[name].bind?.(target) ?? target[name])
        : (...parameters: unknown[]) => {
            if (remainingCallCount-- > 0) return target[name](...parameters);
            kill.resolve(true);
            return new Promise(() => {});
          },
  });
  const openVault = (processNative: FakeVaultNative) =>
    reopenTestVault({ ...setup.environment, storage: startProcess(processNative).storage });
  const vault = await openVault(killableNative);
  const ids = [keptItem.id, deletedItem.id, vault.createId()];
  /** Undefined while a change is not yet acknowledged. */
  const expectedPresence: (boolean | undefined)[] = [true, true, undefined];
  async function changeVault() {
    await addTestItems(vault, [{ id: ids[2], content: contents[2] }]);
    expectedPresence.splice(1, 2, undefined, true);
    await vault.deleteItemsPermanently([deletedItem.id]);
    expectedPresence[1] = false;
    await vault.close();
    return false;
  }
  remainingCallCount = killIndex;
  const isKilled = await Promise.race([kill.promise, changeVault()]);
  native.pullDrive();
  native.setDriveMounted(true);

  const nextVault = await openVault(native);
  for (const [itemIndex, id] of ids.entries()) {
    const item = nextVault.getItem(id);
    expect([killIndex, !!item]).toEqual([killIndex, expectedPresence[itemIndex] ?? !!item]);
    if (item) expect(await nextVault.readItem(item)).toEqual(contents[itemIndex]);
  }
  await addTestItems(nextVault, [{}]);
  await nextVault.close();
  return isKilled;
}

test('an unplug that kills the process before any native call loses nothing', async () => {
  let killIndex = 0;
  while (await runUntilKill(killIndex)) killIndex++;
  expect(killIndex).toBeGreaterThan(50);
}, 240_000);

test('the same check fails if nothing is synced', async () => {
  const syncFile = jest.spyOn(FakeVaultNative.prototype, 'syncFile').mockResolvedValue();
  await expect(runUntilKill(Infinity).finally(() => syncFile.mockRestore())).rejects.toThrow();
});
