import assert from 'node:assert/strict';
import {
  backUpToDrive,
  findDamagedItems,
  getStoredParts,
  getVerifyError,
  groupParts,
  isVaultError,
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
import { NEW_PASSWORD } from './vault-scenarios';

/** An operation from a vault on one drive to a second drive. */
export interface BackupScenario {
  name: string;
  /** A directory of `test/fixtures` with both drives. By default the destination is empty. */
  fixtureName?: string;
  limits?: Partial<VaultLimits>;
  /** Runs without faults. */
  prepareDrives?(source: Vault, destination: FakeVaultStorage): Promise<unknown>;
  runOperation(source: Vault, destination: FakeVaultStorage): Promise<unknown>;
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

const assertPassed = (result: BackupResult) => assert.equal(getVerifyError(result), null);
const backUp = (source: Vault, destination: FakeVaultStorage) =>
  backUpToDrive(source, destination, null, createOperationContext()).then(assertPassed);
const runRestore = (source: Vault, destination: FakeVaultStorage) =>
  restoreVault(source, destination, createOperationContext()).then(assertPassed);
const corruptItem = (source: Vault, destination: FakeVaultStorage) =>
  corruptFile(destination, getItemPath(source, source.getItem(createTestId(2))!));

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
    runOperation: (source, destination) => runFileBackup(source, destination).then(assertPassed),
    async openDestination(destination) {
      for (const [fileName, parts] of groupParts(await destination.listFiles(''))) {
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
      assert.deepEqual(
        (await replaceDamagedItems(source, vault, items, createOperationContext())).damagedItems,
        [],
      );
    },
  },
];
