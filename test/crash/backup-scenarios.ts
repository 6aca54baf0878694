import assert from 'node:assert/strict';
import {
  backUpToDrive,
  findDamagedItems,
  getStoredParts,
  getVerifyError,
  groupParts,
  isItemHeld,
  isVaultError,
  listDestinations,
  openBackupFile,
  restoreVault,
  type BackupResult,
  type Vault,
} from '../../src/lib/vault';
import { replaceDamagedItems } from '../../src/lib/vault/backup/replace-damaged-items';
import { DEFAULT_LIMITS, type VaultLimits } from '../../src/lib/vault/format/vault-environment';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';
import {
  corruptFile,
  getItemPath,
  openSmallVault,
  runDriveBackup,
  runFileBackup,
} from '../support/backup-helpers';
import { addTestItems, TEST_KDF_LIMITS, testSodium } from '../support/create-test-vault';
import { createOperationContext } from '../support/operation-context';
import { createNumberedItem, createTestId } from '../support/populate-vault';
import { openSwap, SECOND_DRIVE_LOCATION } from '../support/swap-helpers';
import { NEW_PASSWORD } from './vault-scenarios';

/** An operation from a vault on one drive to a second drive. */
export interface BackupScenario {
  name: string;
  /** A directory of `test/fixtures` with both drives. By default the destination is empty. */
  fixtureName?: string;
  limits?: Partial<VaultLimits>;
  /** Runs without faults. */
  prepareDrives?(
    source: Vault,
    destination: FakeVaultStorage,
    phone: FakeVaultStorage,
  ): Promise<unknown>;
  /** Resolving to true acknowledges the operation. */
  runOperation(
    source: Vault,
    destination: FakeVaultStorage,
    phone: FakeVaultStorage,
  ): Promise<boolean>;
  /** What the destination offers as a complete vault. Defaults to the vault in its root. */
  openDestination?(destination: FakeVaultStorage): Promise<Vault | null>;
  /** Set if the operation refuses a destination on which it has already finished. */
  isSingleUse?: boolean;
}

/** Null if `storage` holds no vault. */
export function openWithEitherPassword(
  storage: FakeVaultStorage,
  options: { isReadOnly: boolean; limits: VaultLimits },
) {
  return openSmallVault(storage, options).catch((error) => {
    if (isVaultError(error, 'noVault')) return null;
    if (!isVaultError(error, 'wrongPassword')) throw error;
    return openSmallVault(storage, { ...options, password: NEW_PASSWORD });
  });
}

const hasPassed = (result: BackupResult) => getVerifyError(result) === null;
const runRestore = (source: Vault, destination: FakeVaultStorage) =>
  restoreVault(source, destination, createOperationContext()).then(hasPassed);
const corruptItem = (source: Vault, destination: FakeVaultStorage) =>
  corruptFile(destination, getItemPath(source, source.getItem(createTestId(2))!));

function isEveryItemBackedUp(source: Vault) {
  const index = source.getIndex();
  return listDestinations(index).some((record) =>
    index.items.every((item) => isItemHeld(record, item)),
  );
}

async function backUp(source: Vault, destination: FakeVaultStorage) {
  const address = { target: 'drive', location: SECOND_DRIVE_LOCATION, name: null } as const;
  const result = await backUpToDrive(source, destination, null, createOperationContext(), {
    address,
  });
  return hasPassed(result) && isEveryItemBackedUp(source);
}

/** Continues the stored job, or else starts one. */
async function backUpBySwapping(
  source: Vault,
  destination: FakeVaultStorage,
  phone: FakeVaultStorage,
) {
  const swap = await openSwap(source, destination, phone);
  if (!swap.getJob()) await swap.startJob('backup');
  await swap.finishJob();
  return hasPassed(swap.results.at(-1)!) && isEveryItemBackedUp(source);
}

async function startTwoBatchBackup(
  source: Vault,
  destination: FakeVaultStorage,
  phone: FakeVaultStorage,
) {
  phone.capacityBytes = 57_000;
  const { job } = await (await openSwap(source, destination, phone)).startJob('backup');
  assert.equal(job.totalVisitCount, 2);
}

export const BACKUP_SCENARIOS: BackupScenario[] = [
  { name: 'backup, first', runOperation: backUp },
  {
    name: 'backup of a new item onto a damaged one',
    async prepareDrives(source, destination) {
      await runDriveBackup(source, destination);
      corruptItem(source, destination);
      await addTestItems(source, [createNumberedItem(4, 1500)]);
    },
    runOperation: backUp,
  },
  {
    name: 'backup after a deletion and a password change',
    async prepareDrives(source, destination) {
      await runDriveBackup(source, destination);
      await source.deleteItemsPermanently([createTestId(2)]);
      await source.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS);
    },
    runOperation: backUp,
  },
  {
    name: 'backup after a blob replacement',
    async prepareDrives(source, destination) {
      await runDriveBackup(source, destination);
      await addTestItems(source, [createNumberedItem(4, 100, { replacedItemId: createTestId(2) })]);
    },
    runOperation: backUp,
  },
  {
    name: 'backup onto a format 1 backup',
    fixtureName: 'drive-backup-v1',
    limits: { chunkBytes: DEFAULT_LIMITS.chunkBytes },
    prepareDrives: (source) => addTestItems(source, [createNumberedItem(4)]),
    runOperation: backUp,
  },
  {
    name: 'backup to a file in parts',
    prepareDrives: async (_, destination) => (destination.maxFileBytes = 16_000),
    runOperation: (source, destination) => runFileBackup(source, destination).then(hasPassed),
    async openDestination(destination) {
      for (const [fileName, parts] of [...groupParts(await destination.listFiles(''))].reverse()) {
        if (!destination.getFiles().has(`${fileName}.001`)) continue;
        const names = parts.map(({ name }) => name);
        const { storage, isIncomplete } = await openBackupFile(
          testSodium,
          getStoredParts(destination, names),
        );
        if (!isIncomplete) return openSmallVault(storage);
      }
      return null;
    },
  },
  { name: 'backup restore', runOperation: runRestore, isSingleUse: true },
  {
    name: 'backup repair',
    async prepareDrives(source, destination) {
      await runRestore(source, destination);
      corruptItem(source, destination);
    },
    async runOperation(source, destination) {
      const vault = await openSmallVault(destination, { isReadOnly: false });
      await vault.waitUntilLoaded();
      const items = await findDamagedItems(vault, vault.getIndex().items, createOperationContext());
      const result = await replaceDamagedItems(source, vault, items, createOperationContext());
      return result.damagedItems.length === 0;
    },
  },
  {
    name: 'swap backup, first, in two batches',
    prepareDrives: startTwoBatchBackup,
    runOperation: backUpBySwapping,
  },
  {
    name: 'swap backup after an import, a deletion and a password change',
    async prepareDrives(source, destination, phone) {
      await backUpBySwapping(source, destination, phone);
      await addTestItems(source, [createNumberedItem(4)]);
      await source.deleteItemsPermanently([createTestId(2)]);
      await source.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS);
    },
    runOperation: backUpBySwapping,
  },
  {
    name: 'swap restore',
    async runOperation(source, destination, phone) {
      const swap = await openSwap(source, destination, phone);
      if (!swap.getJob()) await swap.startJob('restore');
      await swap.finishJob();
      const { step } = swap.getJob();
      return step.name === 'restored' && step.damagedCount === 0;
    },
  },
];
