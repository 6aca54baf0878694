import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import {
  BackupError,
  findDamagedItems,
  isVaultError,
  promoteBackup,
  StagingSpaceError,
  type Vault,
} from '../../src/lib/vault';
import { isStorageError } from '../../src/ports/storage-error';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { SMALL_LIMITS } from '../support/create-test-vault';
import { loadFixture } from '../support/load-fixture';
import { createOperationContext } from '../support/operation-context';
import { createPopulatedVault } from '../support/populate-vault';
import { createSeededChooser } from '../support/seeded-random';
import { openWithEitherPassword, type BackupScenario } from './backup-scenarios';
import { hashDrive } from './explore-scenario';
import { clearFaults, FAULTS, type Fault } from './faults';
import { assertVaultIntegrity } from './verify-recovery';

/** Each write is a fault point, and so is one in this many reads. */
const READ_INTERVAL = 6;
const DRIVE_NAMES = ['source', 'destination', 'phone'];

const isTypedError = (error: unknown) =>
  isStorageError(error) ||
  isVaultError(error) ||
  error instanceof BackupError ||
  error instanceof StagingSpaceError;

async function readState(vault: Vault | null) {
  const { items = [], folders, persons, faces } = vault?.getIndex() ?? {};
  const damagedItems = vault ? await findDamagedItems(vault, items, createOperationContext()) : [];
  // A repair may store the same content in a new blob.
  const itemFields = items.map((item) => [
    item.id,
    item.name,
    item.folderId,
    item.capturedAt,
    item.contentHash,
  ]);
  return {
    records: vault && { itemFields, folders, persons, faces },
    thumbnailLengths: items.map(({ thumbLength }) => thumbLength),
    damagedIds: damagedItems.map(({ id }) => id),
  };
}

/**
 * Fails the calls of each drive in every way. The destination must be as before or as after, and
 * running the operation again must complete it. A power loss is tried at every fault point, and
 * each other fault at one in `pointInterval`. Returns the hashes of the drive states checked.
 */
export async function exploreBackupScenario(
  scenario: BackupScenario,
  driveSettings: Partial<FakeVaultStorage>,
  pointInterval: number,
) {
  const limits = { ...SMALL_LIMITS, replicaDistanceBytes: 1000, ...scenario.limits };
  const openVault = (storage: FakeVaultStorage, isReadOnly = true) =>
    openWithEitherPassword(storage, { isReadOnly, limits });
  const { openDestination = openVault, fixtureName } = scenario;
  const choose = createSeededChooser(1);
  const initialDrives = fixtureName
    ? ['source', 'backup'].map((name) => loadFixture(`${fixtureName}/${name}`))
    : [(await createPopulatedVault()).storage, new FakeVaultStorage()];
  initialDrives.push(new FakeVaultStorage());
  const vault = (await openVault(initialDrives[0], false))!;
  await scenario.prepareDrives?.(vault, initialDrives[1], initialDrives[2]);
  await vault.waitUntilIdle();
  const stateBefore = await readState(await openDestination(initialDrives[1]));
  const stateAfter = await readState(vault);
  const stateHashes = new Set<string>();

  async function checkRecovery(
    [source, destination, phone]: FakeVaultStorage[],
    isAcknowledged: boolean,
    isSourceDamageReported: boolean,
  ) {
    const sourceVault = (await openVault(source, false))!;
    assert.deepEqual(await readState(sourceVault), stateAfter);
    const { records, damagedIds } = await readState(await openDestination(destination));
    if (isAcknowledged || !isDeepStrictEqual(records, stateBefore.records))
      assert.deepEqual(records, stateAfter.records);
    const isNew = (id: string) =>
      !stateBefore.records?.itemFields.some(([itemId]) => itemId === id);
    assert(
      damagedIds.every(
        (id) => stateBefore.damagedIds.includes(id) || (isSourceDamageReported && isNew(id)),
      ),
      `damaged: ${damagedIds}`,
    );

    if (!scenario.isSingleUse || !records)
      assert(await scenario.runOperation(sourceVault, destination, phone), 'the retry failed');
    assert.deepEqual(await readState(await openDestination(destination)), stateAfter);
    if (scenario.openDestination) return;
    const promotedVault = (await openVault(destination, false))!;
    await promoteBackup(promotedVault);
    await promotedVault.waitUntilIdle();
    await assertVaultIntegrity(promotedVault, destination);
    assert.deepEqual(await readState(promotedVault), stateAfter);
  }

  const powerLoss: Fault = {
    name: 'power loss',
    isWriteOnly: false,
    injectFault: (storage) => storage.removeDrive(choose),
  };

  /** Returns false if the operation has fewer fault points. */
  async function checkFault(fault: Fault, driveIndex: number, pointIndex: number) {
    const drives = initialDrives.map((drive) => drive.createCopy());
    // The phone's own storage does sync directories.
    drives.slice(0, 2).forEach((drive) => Object.assign(drive, driveSettings));
    const drive = drives[driveIndex];
    const sourceVault = (await openVault(drives[0], false))!;
    let label: string | null = null;
    let [pointCount, readCount] = [0, 0];
    drive.onCall = ({ name, path, isWrite }) => {
      if (!isWrite && (fault.isWriteOnly || readCount++ % READ_INTERVAL > 0)) return;
      if (pointCount++ !== pointIndex) return;
      label = `at ${name} ${path}`;
      const injectedFault = fault.injectFault(drive);
      // A killed process makes no further call on any drive.
      if (drive.isRemoved && fault !== powerLoss)
        drives.forEach((other) => (other.isRemoved = true));
      return injectedFault;
    };
    const hasPassed = await scenario
      .runOperation(sourceVault, drives[1], drives[2])
      .catch((error) => {
        if (isTypedError(error)) return null;
        throw error;
      });
    await sourceVault.close();
    drive.onCall = null;
    if (label === null && fault !== powerLoss) return false;
    // Only a killed process leaves the page cache intact.
    if (!drive.isRemoved) drive.removeDrive(choose);
    drives.forEach(clearFaults);
    stateHashes.add(drives.map(hashDrive).join());
    await checkRecovery(drives, hasPassed === true, hasPassed === false && driveIndex === 0).catch(
      (cause) => {
        const position = `${DRIVE_NAMES[driveIndex]} ${label ?? 'after the acknowledgement'}`;
        throw new Error(`${scenario.name}: ${fault.name} of ${position}`, { cause });
      },
    );
    return label !== null;
  }

  for (const [faultIndex, fault] of [powerLoss, ...FAULTS].entries()) {
    const interval = fault === powerLoss ? 1 : pointInterval;
    for (const driveIndex of DRIVE_NAMES.keys()) {
      let pointIndex = faultIndex % interval;
      while (await checkFault(fault, driveIndex, pointIndex)) pointIndex += interval;
    }
  }
  return [...stateHashes];
}
