import { repairStructure } from '../../src/lib/vault/recovery/repair-structure';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import { isAbortError } from '../../src/lib/abort';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import {
  addTestItems,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
  TEST_PASSWORD,
} from '../support/create-test-vault';
import { commitEdit, createNumberedItem } from '../support/populate-vault';
import { createSeededChooser, createSeededSodium } from '../support/seeded-random';
import { assertVaultIntegrity } from './verify-recovery';

// The crash matrix injects one fault into one operation, with the clock stopped. Here operations
// overlap, faults repeat, and tombstones expire.

function ignoreInjectedFault(error) {
  // Closing a vault aborts its loading.
  if (isAbortError(error)) return;
  if (!['driveRemoved', 'driveFull', 'ioError', 'locked'].includes(error.code)) throw error;
}

/** Each operation records in the model what the vault has acknowledged. */
const OPERATIONS = [
  function addItems(vault, model, _, choose) {
    const testItems = [0, 1].map(() => createNumberedItem(++model.itemCount, choose(3500)));
    return addTestItems(vault, testItems, (items) =>
      items.forEach(({ id }) => model.storedIds.add(id)),
    );
  },
  async function deleteItem(vault, model, id) {
    model.storedIds.delete(id);
    await vault.deleteItemsPermanently([id]);
    model.deletedIds.add(id);
  },
  async function markFavorite(vault, model, id) {
    await commitEdit(vault, { type: 'updateItems', ids: [id], patch: { isFavorite: true } });
    model.favoriteIds.add(id);
  },
  (vault, _, id) => vault.savePreviews(new Map([[id, createNumberedItem(0).preview]])),
  (vault) => repairStructure(getVaultCore(vault)),
];

async function runFaultySession(environment, model, choose) {
  const { storage } = environment;
  let vault = null;
  const endSession = [
    () => storage.removeDrive(choose),
    // A killed process, which keeps the page cache.
    () => (storage.isRemoved = true),
    () => queueMicrotask(() => vault?.close()),
  ][choose(3)];
  const faultInterval = [30, 100, 2 ** 30][choose(3)];
  let remainingCallCount = 20 + choose(700);
  storage.onCall = () => {
    if (--remainingCallCount === 0) endSession();
    if (choose(400) === 0) storage.isFull = !storage.isFull;
    if (choose(faultInterval) === 0) return { code: 'ioError', isApplied: choose(2) === 0 };
  };

  async function runOperations() {
    for (let step = 0; step < 4; step++) {
      for (let tickCount = choose(200); tickCount > 0; tickCount--) await Promise.resolve();
      const id = [...model.storedIds][choose(model.storedIds.size + 1)];
      const runOperation = OPERATIONS[id ? choose(OPERATIONS.length) : 0];
      await runOperation(vault, model, id, choose).catch(ignoreInjectedFault);
    }
  }

  vault = await unlockVault(environment, { password: TEST_PASSWORD }).catch(ignoreInjectedFault);
  if (vault) await Promise.all([runOperations(), runOperations(), runOperations()]);
  await vault?.close();
  expect(storage.openHandleCount).toBe(0);
  Object.assign(storage, { onCall: null, isRemoved: false, isFull: false });
}

async function runSessions(seed, driveSettings) {
  const choose = createSeededChooser(seed);
  const storage = new FakeVaultStorage();
  await createTestVault({ storage, limits: SMALL_LIMITS });
  Object.assign(storage, driveSettings);
  const environment = { storage, limits: SMALL_LIMITS, sodium: createSeededSodium(seed) };
  const [storedIds, deletedIds, favoriteIds] = [new Set(), new Set(), new Set()];
  const model = { storedIds, deletedIds, favoriteIds, itemCount: 0 };

  for (let sessionIndex = 0; sessionIndex < 6; sessionIndex++) {
    await runFaultySession(environment, model, choose);
    if (choose(3) === 0) {
      environment.storage = environment.storage.createCopy();
      jest.setSystemTime(Date.now() + SMALL_LIMITS.writeBackDelayMs);
    }
    const crashCopy = environment.storage.createCrashCopy(choose);
    const vault = await reopenTestVault({ ...environment, storage: crashCopy });
    for (const id of storedIds) {
      expect(vault.getItem(id)).toMatchObject(favoriteIds.has(id) ? { isFavorite: true } : { id });
    }
    await repairStructure(getVaultCore(vault));
    expect([...deletedIds].filter((id) => vault.getItem(id))).toEqual([]);
    await assertVaultIntegrity(vault, crashCopy);
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

const SEEDS = Array.from({ length: 24 }, (_, index) => index + 1);

test.each(SEEDS)('overlapping operations under repeated faults lose nothing (seed %i)', (seed) =>
  runSessions(seed, { canSyncDirectories: seed % 3 === 0 }),
);

test('without file syncs the same sessions report a loss', async () => {
  async function runAllSeeds() {
    for (const seed of SEEDS) await runSessions(seed, { canSyncFiles: false });
  }
  await expect(runAllSeeds()).rejects.toThrow();
});
