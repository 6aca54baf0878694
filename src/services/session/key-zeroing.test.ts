import { createFakePlatform } from '../../../test/fakes/fake-platform';
import {
  addTestItems,
  createNewItem,
  createTestBytes,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
  testSodium,
} from '../../../test/support/create-test-vault';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { changePassword } from './change-password';

/** Indexes of the arguments that a call fills with a secret, and of the secrets that it reads. */
const SECRET_ARGUMENTS = {
  derivePasswordKey: { outputs: [0], inputs: [1] },
  computeHash: { outputs: [], inputs: [2] },
  encryptAead: { outputs: [], inputs: [4] },
  decryptAead: { outputs: [], inputs: [4] },
  initPush: { outputs: [0], inputs: [2] },
  initPull: { outputs: [0], inputs: [2] },
  pushChunk: { outputs: [], inputs: [0] },
  pullChunk: { outputs: [], inputs: [0] },
};

const CONTENT = createTestBytes(1_500_000);
const isZeroed = (buffer) => buffer.every((byte) => byte === 0);

async function startRecordedApp() {
  const secrets = new Map();
  const zeroedKeyCalls = [];
  const sodium = { ...testSodium };
  for (const [name, { outputs, inputs }] of Object.entries(SECRET_ARGUMENTS)) {
    sodium[name] = (...parameters) => {
      for (const index of [...outputs, ...inputs].filter((index) => parameters[index])) {
        secrets.set(parameters[index], `${name} argument ${index}`);
        if (inputs.includes(index) && isZeroed(parameters[index])) zeroedKeyCalls.push(name);
      }
      return testSodium[name](...parameters);
    };
  }
  const getLiveSecrets = () =>
    [...secrets].filter(([buffer]) => !isZeroed(buffer)).map(([, origin]) => origin);
  const app = await startTestApp(createFakePlatform({ sodium }));
  return { ...app, getLiveSecrets, zeroedKeyCalls };
}

async function expectKeysZeroed(app) {
  await flushPromises();
  await app.controller.refreshStatus();
  expect(app.getPhase().name).not.toBe('unlocked');
  expect(app.getLiveSecrets()).toEqual([]);
  expect(app.zeroedKeyCalls).toEqual([]);
}

const LOCK_TRIGGERS = {
  'manual lock': ({ controller }) => controller.lockVault(),
  'switching vault': ({ controller }) => controller.showLocationPicker(),
  background: ({ platform }) => platform.appLifecycle.emitEvent('background'),
  'screen off': ({ platform }) => platform.appLifecycle.emitEvent('screenOff'),
  inactivity: ({ platform }) => platform.appLifecycle.advanceTime(300_000),
  'drive removal': ({ platform }) => platform.volumeMonitor.setPlugged(false),
  'I/O error': ({ drive }) => (drive.onCall = () => ({ code: 'ioError' })),
  'revoked access': ({ platform }) => {
    platform.volumeMonitor.isGranted = false;
    platform.appLifecycle.emitEvent('foreground');
  },
  'system UI deadline': ({ controller, platform }) => {
    void controller.mountedSession.getState().runSystemUi(() => createDeferred().promise);
    platform.appLifecycle.emitEvent('background');
    platform.appLifecycle.advanceTime(60_000);
  },
};

describe.each(Object.entries(LOCK_TRIGGERS))('%s', (_name, triggerLock) => {
  test.each([1, 3, 6, 10, 14, 18])(
    'at write %i zeroes every key, after its last use',
    async (writeIndex) => {
      const app = await startRecordedApp();
      const session = await app.unlockVault();
      const { vault } = session;
      const testItem = { content: CONTENT, preview: { thumbnail: createTestBytes(100) } };
      const [item] = await addTestItems(vault, [testItem]);
      const openReader = await vault.openItem(item);
      await openReader.readRange(0, new Uint8Array(10));
      expect(app.getLiveSecrets()).not.toEqual([]);

      session.addLockHandler(() =>
        vault.stageItem(app.platform.stagingStorage, createNewItem(vault)),
      );
      let writeCount = 0;
      app.drive.onCall = ({ isWrite }) => {
        if (isWrite && ++writeCount === writeIndex) triggerLock(app);
      };
      await Promise.allSettled([
        session.runOperation({ title: null }, () => addTestItems(vault, [testItem])),
        // Not an operation, so only the vault itself can await it.
        addTestItems(vault, [testItem, testItem]),
        vault.readItem(item),
      ]);

      await expectKeysZeroed(app);
      expect(app.platform.stagingStorage.getFiles().size).toBeGreaterThan(0);
      await expect(addTestItems(vault, [testItem])).rejects.toThrow();
      expect(app.zeroedKeyCalls).toEqual([]);
    },
  );
});

function triggerDuringArgon2id(app, triggerLock, callIndex = 1) {
  const { sodium } = app.platform;
  const { derivePasswordKey } = sodium;
  let callCount = 0;
  sodium.derivePasswordKey = async (...parameters) => {
    if (++callCount === callIndex) triggerLock(app);
    await flushPromises();
    return derivePasswordKey(...parameters);
  };
}

test.each(['background', 'screen off', 'switching vault'])(
  '%s during Argon2id does not end unlocked',
  async (name) => {
    const app = await startRecordedApp();
    triggerDuringArgon2id(app, () => {
      LOCK_TRIGGERS[name](app);
      app.platform.appLifecycle.emitEvent('foreground');
    });
    expect(await app.unlockVault()).toBeNull();
    await expectKeysZeroed(app);
  },
);

test.each([
  [1, TEST_PASSWORD],
  [2, 'a new password'],
])('a lock in derivation %i of a password change leaves %j valid', async (callIndex, password) => {
  const app = await startRecordedApp();
  const session = await app.unlockVault();
  const [item] = await addTestItems(session.vault, [{}]);
  triggerDuringArgon2id(app, LOCK_TRIGGERS.background, callIndex);
  const change = {
    currentPassword: TEST_PASSWORD,
    newPassword: 'a new password',
    kdfLimits: TEST_KDF_LIMITS,
  };
  await Promise.allSettled([changePassword(session, app.controller, change)]);

  await expectKeysZeroed(app);
  expect((await app.unlockVault(password)).vault.getItem(item.id)).toBeDefined();
});

test('a fingerprint unlock zeroes its copies of the master key', async () => {
  const app = await startRecordedApp();
  const storeKey = jest.spyOn(app.platform.biometricKeyStore, 'storeKey');
  const readKey = jest.spyOn(app.platform.biometricKeyStore, 'readKey');
  await app.controller.fingerprint.enableUnlock(await app.unlockVault());
  app.controller.lockVault();
  await app.controller.openVault(app.source, { method: 'fingerprint' });

  expect(app.getPhase().name).toBe('unlocked');
  expect(isZeroed(storeKey.mock.calls[0][1])).toBe(true);
  expect(isZeroed((await readKey.mock.results[0].value).key)).toBe(true);
  app.controller.lockVault();
  await expectKeysZeroed(app);
});
