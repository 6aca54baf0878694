import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import { isStorageError } from '../../src/ports/storage-error';
import { promoteBackup } from '../../src/lib/vault/backup/promote-backup';
import { findDamagedItems } from '../../src/lib/vault/maintenance/check-vault';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { SMALL_LIMITS } from '../support/create-test-vault';
import { loadFixture } from '../support/load-fixture';
import { createOperationContext } from '../support/operation-context';
import { createPopulatedVault } from '../support/populate-vault';
import { createSeededChooser } from '../support/seeded-random';
import { openWithEitherPassword, type BackupScenario } from './backup-scenarios';
import { hashDrive } from './explore-scenario';
import { assertVaultIntegrity } from './verify-recovery';

/** Each write is a removal point, and so is one in this many reads. */
const READ_INTERVAL = 6;

async function readState(vault: Vault | null) {
  const { items = [], folders, persons, faces } = vault?.getIndex() ?? {};
  const damagedItems = vault ? await findDamagedItems(vault, items, createOperationContext()) : [];
  return {
    records: vault && { items, folders, persons, faces },
    damagedIds: damagedItems.map(({ id }) => id),
  };
}

/**
 * Removes each drive at each of its calls. The destination must be as before or as after, and
 * running the operation again must complete it. Returns the hashes of the drive states checked.
 */
export async function exploreBackupScenario(
  scenario: BackupScenario,
  driveSettings: Partial<FakeVaultStorage>,
) {
  const limits = { ...SMALL_LIMITS, replicaDistanceBytes: 1000, ...scenario.limits };
  const openVault = (storage: FakeVaultStorage, isReadOnly = true) =>
    openWithEitherPassword(storage, { isReadOnly, limits });
  const { openDestination = openVault, fixtureName } = scenario;
  const choose = createSeededChooser(1);
  const initialDrives = fixtureName
    ? ['source', 'backup'].map((name) => loadFixture(`${fixtureName}/${name}`))
    : [(await createPopulatedVault()).storage, new FakeVaultStorage()];
  const vault = (await openVault(initialDrives[0], false))!;
  await scenario.prepareDrives?.(vault, initialDrives[1]);
  await vault.waitUntilIdle();
  const stateBefore = await readState(await openDestination(initialDrives[1]));
  const stateAfter = await readState(vault);
  const stateHashes = new Set<string>();

  async function checkRecovery([source, destination]: FakeVaultStorage[], isAcknowledged: boolean) {
    const sourceVault = (await openVault(source, false))!;
    assert.deepEqual(await readState(sourceVault), stateAfter);
    const { records, damagedIds } = await readState(await openDestination(destination));
    if (isAcknowledged || !isDeepStrictEqual(records, stateBefore.records))
      assert.deepEqual(records, stateAfter.records);
    assert(
      damagedIds.every((id) => stateBefore.damagedIds.includes(id)),
      `damaged: ${damagedIds}`,
    );

    if (!scenario.isSingleUse || !records) await scenario.runOperation(sourceVault, destination);
    assert.deepEqual(await readState(await openDestination(destination)), stateAfter);
    if (scenario.openDestination) return;
    const promotedVault = (await openVault(destination, false))!;
    await promoteBackup(promotedVault);
    await promotedVault.waitUntilIdle();
    await assertVaultIntegrity(promotedVault, destination);
    assert.deepEqual(await readState(promotedVault), stateAfter);
  }

  for (const [driveIndex, driveName] of ['source', 'destination'].entries()) {
    for (let pointIndex = 0, isLastPoint = false; !isLastPoint; pointIndex++) {
      const drives = initialDrives.map((drive) => Object.assign(drive.createCopy(), driveSettings));
      const drive = drives[driveIndex];
      const sourceVault = (await openVault(drives[0], false))!;
      let label = 'after the acknowledgement';
      let [pointCount, readCount] = [0, 0];
      drive.onCall = ({ name, path, isWrite }) => {
        if ((!isWrite && readCount++ % READ_INTERVAL > 0) || pointCount++ !== pointIndex) return;
        label = `at ${name} ${path}`;
        drive.removeDrive(choose);
      };
      const isAcknowledged = await scenario.runOperation(sourceVault, drives[1]).then(
        () => true,
        (error) => {
          if (!isStorageError(error, 'driveRemoved')) throw error;
          return false;
        },
      );
      await sourceVault.close();
      drive.onCall = null;
      isLastPoint = !drive.isRemoved;
      if (isLastPoint) drive.removeDrive(choose);
      drive.reinsertDrive();
      stateHashes.add(drives.map(hashDrive).join());
      await checkRecovery(drives, isAcknowledged).catch((cause) => {
        throw new Error(
          `${scenario.name} ${JSON.stringify(driveSettings)}: ${driveName} removed ${label}`,
          { cause },
        );
      });
    }
  }
  return [...stateHashes];
}
