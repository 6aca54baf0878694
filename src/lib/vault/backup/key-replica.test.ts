import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { readContents, runDriveBackup } from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import { BLOCK_BYTES, KEY_RECORD_FILES } from '../format/vault-files';
import { unlockVault } from '../runtime/unlock-vault';
import { backUpToDrive } from './back-up-to-drive';
import { getVerifyError } from './backup-result';
import { restoreVault } from './restore-vault';

const NEW_PASSWORD = 'a changed password';
const LIMITS = { deltaBytes: 8192, reserveBytes: 4096, replicaDistanceBytes: 1000 };
const LARGE_ITEM = { content: createTestBytes(LIMITS.replicaDistanceBytes) };

async function openVault(storage: FakeVaultStorage, password = TEST_PASSWORD) {
  const environment = { storage, sodium: testSodium, limits: LIMITS };
  const vault = await unlockVault(environment, { password }, { isReadOnly: true });
  await vault.waitUntilLoaded();
  return vault;
}

/** A copy of `storage` in which only the replica holds a key record. */
function copyWithoutKeyRecords(storage: FakeVaultStorage) {
  const copy = storage.createCopy();
  for (const path of KEY_RECORD_FILES)
    copy.setFile(path, copy.getFiles().get(path)!.slice().fill(0, 0, BLOCK_BYTES));
  return copy;
}

async function createBackedUpVault(items = [LARGE_ITEM]) {
  const { vault } = await createTestVault({ limits: LIMITS });
  await addTestItems(vault, items);
  await vault.setEraseThreshold(5);
  const drive = new FakeVaultStorage();
  await runDriveBackup(vault, drive);
  return { vault, drive };
}

test('a new backup has its own replica, which never erases it', async () => {
  const { vault, drive } = await createBackedUpVault();
  const backup = await openVault(copyWithoutKeyRecords(drive));
  expect(await readContents(backup)).toEqual(await readContents(vault));
  expect(backup.getEraseThreshold()).toBeNull();
});

test('a backup gets its replica once it has grown', async () => {
  const { vault, drive } = await createBackedUpVault([]);
  await expect(openVault(copyWithoutKeyRecords(drive))).rejects.toMatchObject({
    code: 'keyRecordsLost',
  });
  await addTestItems(vault, [LARGE_ITEM]);
  await runDriveBackup(vault, drive);
  expect((await openVault(copyWithoutKeyRecords(drive))).getIndex().items).toHaveLength(1);
});

test('the backup after a password change leaves no record that the old password opens', async () => {
  const { vault, drive } = await createBackedUpVault();
  await vault.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS);
  await backUpToDrive(vault, drive, NEW_PASSWORD, createOperationContext());
  const copy = copyWithoutKeyRecords(drive);
  await expect(openVault(copy)).rejects.toMatchObject({ code: 'wrongPassword' });
  expect((await openVault(copy, NEW_PASSWORD)).vaultId).toBe(vault.vaultId);
});

test('a backup that has only its replica is restored with one, and repaired by the next backup', async () => {
  const { vault, drive: intactDrive } = await createBackedUpVault();
  const [drive, target] = [copyWithoutKeyRecords(intactDrive), new FakeVaultStorage()];
  await restoreVault(await openVault(drive), target, createOperationContext());
  const restoredVault = await openVault(copyWithoutKeyRecords(target));
  expect(await readContents(restoredVault)).toEqual(await readContents(vault));
  expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
});
