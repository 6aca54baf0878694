import { createHash } from 'node:crypto';
import { isVaultError } from '../../src/lib/vault/model/vault-error';
import { isStorageError } from '../../src/ports/storage-error';
import { FakeVaultStorage, type StorageCall } from '../fakes/fake-vault-storage';
import { SMALL_LIMITS, TEST_PASSWORD } from '../support/create-test-vault';
import { commitEdit } from '../support/populate-vault';
import { createSeededChooser, createSeededSodium } from '../support/seeded-random';
import { clearFaults, FAULTS, type Fault } from './faults';
import { getLogicalState, type LogicalState, type Scenario, type ScenarioRun } from './scenario';
import { assertRecovered, recoverRun, repairAfterFsck } from './verify-recovery';

/** A populated vault has a key replica, and the `import` scenario creates one. */
const CRASH_LIMITS = { ...SMALL_LIMITS, replicaDistanceBytes: 1000 };
const RANDOM_CRASH_COUNT = 4;
/** Power losses per recovery, at seeded points. */
const NESTED_CRASH_COUNT = 2;

export function hashDrive(storage: FakeVaultStorage) {
  const hash = createHash('sha1');
  const files = [...storage.getFiles()].sort(([left], [right]) => (left < right ? -1 : 1));
  for (const [path, bytes] of files) hash.update(`${path} ${bytes.length}`).update(bytes);
  return hash.digest('base64');
}

function injectAtCall(storage: FakeVaultStorage, callIndex: number, fault: Fault) {
  let callCount = 0;
  storage.onCall = () => (callCount++ === callIndex ? fault.injectFault(storage) : undefined);
}

/** Returns whether `task` resolved. It may reject with a typed error only. */
async function runWithFault(storage: FakeVaultStorage, task: () => Promise<unknown>) {
  try {
    await task();
    return true;
  } catch (error) {
    if (isStorageError(error) || isVaultError(error)) return false;
    throw error;
  } finally {
    storage.onCall = null;
  }
}

/** Fails every storage call of `scenario` in every way. Returns the hashes of the drive states checked. */
export async function exploreScenario(
  scenario: Scenario,
  driveSettings: Partial<FakeVaultStorage>,
) {
  const choose = createSeededChooser(1);
  const checkedStates = new Set<string>();
  const stateHashes = new Set<string>();
  // Without directory syncs the drive has no barrier, so only the latest name changes can be lost.
  const isOrdered = scenario.name === 'erase' && driveSettings.canSyncDirectories === false;
  const createCrashCopy = (storage: FakeVaultStorage, chooser = choose) =>
    storage.createCrashCopy(chooser, isOrdered);
  const createRun = (storage: FakeVaultStorage, seed = 1 + choose(2 ** 30)): ScenarioRun => ({
    storage,
    sodium: createSeededSodium(seed),
    limits: CRASH_LIMITS,
    vault: null,
    password: TEST_PASSWORD,
  });

  async function prepareRun() {
    const run = createRun(new FakeVaultStorage(), 0);
    await scenario.prepareRun(run);
    Object.assign(run.storage, driveSettings);
    return run;
  }

  async function checkState(
    storage: FakeVaultStorage,
    allowedStates: LogicalState[],
    label: string,
    { isNested = false, isCached = false, isRepairAllowed = false } = {},
  ) {
    const hash = hashDrive(storage);
    const stateKey = `${hash} ${allowedStates.length} ${isCached} ${isRepairAllowed}`;
    if (checkedStates.has(stateKey)) return;
    checkedStates.add(stateKey);
    stateHashes.add(hash);

    const faultyRun = isNested ? null : createRun(storage.createCopy());
    const nestedCrashes: FakeVaultStorage[] = [];
    let callCount = 0;
    let syncCount = 0;
    if (!isNested) {
      storage.onCall = ({ name, path }) => {
        callCount++;
        if (!name.startsWith('sync') || (path === 'header' && choose(4) > 0)) return;
        // Reservoir sampling over the points at which the most is unsynced.
        const slotIndex = syncCount++ < NESTED_CRASH_COUNT ? syncCount - 1 : choose(syncCount);
        if (slotIndex < NESTED_CRASH_COUNT) nestedCrashes[slotIndex] = createCrashCopy(storage);
      };
    }
    try {
      const run = createRun(storage);
      await recoverRun(scenario, run);
      storage.onCall = null;
      if (isRepairAllowed) await repairAfterFsck(run);
      await assertRecovered(scenario, run, allowedStates);
    } catch (cause) {
      throw new Error(`${scenario.name} ${JSON.stringify(driveSettings)}: ${label}`, { cause });
    }
    if (!faultyRun) return;

    for (const nestedCrash of nestedCrashes) {
      // Only recovery renames a committed file. If that rename is torn too, fsck has the content.
      const isRepairAllowed = nestedCrash.getLostFileCount() > storage.getLostFileCount();
      await checkState(nestedCrash, allowedStates, `${label}, then power loss in recovery`, {
        isNested: true,
        isRepairAllowed,
      });
    }
    const fault = FAULTS[choose(FAULTS.length)];
    injectAtCall(faultyRun.storage, choose(callCount), fault);
    await runWithFault(faultyRun.storage, () => recoverRun(scenario, faultyRun));
    await faultyRun.vault?.close();
    await checkState(
      clearFaults(faultyRun.storage),
      allowedStates,
      `${label}, then ${fault.name} in recovery`,
      { isNested: true },
    );
  }

  const referenceRun = await prepareRun();
  const stateBefore = referenceRun.closedState ?? getLogicalState(referenceRun);
  const calls: StorageCall[] = [];
  const crashes: [FakeVaultStorage, string][] = [];
  function recordCrashes(label: string) {
    const choosers = [
      () => 0,
      (count: number) => count - 1,
      ...Array(RANDOM_CRASH_COUNT).fill(choose),
    ];
    for (const chooser of choosers)
      crashes.push([createCrashCopy(referenceRun.storage, chooser), label]);
  }
  referenceRun.storage.onCall = (call) => {
    // A read leaves the drive as it was, so the call after it has the same crash states.
    if (calls.at(-1)?.isWrite ?? true)
      recordCrashes(`power loss at call ${calls.length}, ${call.name} ${call.path}`);
    calls.push(call);
  };
  await scenario.runOperation(referenceRun);
  referenceRun.storage.onCall = null;
  const stateAfter = getLogicalState(referenceRun);
  const unacknowledgedCrashes = crashes.splice(0);
  recordCrashes('power loss after the acknowledgement');
  for (const [storage, label] of crashes) await checkState(storage, [stateAfter], label);
  for (const [storage, label] of unacknowledgedCrashes)
    await checkState(storage, [stateBefore, stateAfter], label);

  for (const [callIndex, call] of calls.entries()) {
    for (const fault of FAULTS.filter(({ isWriteOnly }) => call.isWrite || !isWriteOnly)) {
      const label = `${fault.name} at call ${callIndex}, ${call.name} ${call.path}`;
      const run = await prepareRun();
      const openVault = run.vault;
      injectAtCall(run.storage, callIndex, fault);
      const isAcknowledged = await runWithFault(run.storage, () => scenario.runOperation(run));
      const isKilled = run.storage.isRemoved;
      if (openVault && !isKilled) {
        clearFaults(run.storage);
        // The session continues once the fault has passed, unless the operation had closed it.
        await commitEdit(openVault, { type: 'deleteFaces', ids: [] }).catch((cause) => {
          if (!isVaultError(cause, 'locked'))
            throw new Error(`${scenario.name}: ${label}`, { cause });
        });
      }
      await run.vault?.close();
      const storage = isKilled ? clearFaults(run.storage) : createCrashCopy(run.storage);
      await checkState(storage, isAcknowledged ? [stateAfter] : [stateBefore, stateAfter], label, {
        isCached: isKilled,
      });
    }
  }
  return [...stateHashes];
}
