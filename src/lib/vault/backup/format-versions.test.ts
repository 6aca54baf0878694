import path from 'node:path';
import { assertVaultIntegrity } from '../../../../test/crash/verify-recovery';
import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { copyFiles, readContents, runDriveBackup } from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  reopenTestVault,
  TEST_PASSWORD,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { readDirectoryTree } from '../../../../test/support/directories';
import { createOperationContext } from '../../../../test/support/operation-context';
import { readUint32 } from '../format/bytes';
import { BLOCK_BYTES, KEY_RECORD_FILES, SLOT_FILES } from '../format/vault-files';
import { backUpToDrive } from './back-up-to-drive';
import { getVerifyError } from './backup-result';
import { findDriveDestination } from './drive-destination';
import { promoteBackup } from './promote-backup';
import { restoreVault } from './restore-vault';
import { openBackup, verifyBackup } from './verify-backup';

const openVault = (storage: FakeVaultStorage, isReadOnly = false) =>
  reopenTestVault({ storage, sodium: testSodium }, { isReadOnly });

const listFormatVersions = (storage: FakeVaultStorage) =>
  KEY_RECORD_FILES.map((name) => readUint32(storage.getFiles().get(name)!, 8));

describe('a format 1 drive backup', () => {
  // The fixtures stand for users' drives. If a test here fails, fix the code, never the fixture.
  function loadFixture(name: 'source' | 'backup') {
    const storage = new FakeVaultStorage();
    const directory = path.join(__dirname, '../../../../test/fixtures/drive-backup-v1', name);
    for (const [filePath, bytes] of Object.entries(readDirectoryTree(directory)))
      storage.setFile(filePath, new Uint8Array(bytes));
    return storage;
  }

  /** Returns the format versions at the first storage call that follows a change to an index. */
  function watchFirstIndexWrite(drive: FakeVaultStorage) {
    const readIndexes = () =>
      Buffer.concat(SLOT_FILES.map((name) => drive.getFiles().get(name)!.subarray(BLOCK_BYTES)));
    const initialIndexes = readIndexes();
    const versions: number[] = [];
    drive.onCall = () => {
      if (versions.length === 0 && !readIndexes().equals(initialIndexes))
        versions.push(...listFormatVersions(drive));
    };
    return versions;
  }

  test.each([TEST_PASSWORD, null])(
    'receives only the new blob, and has its key records raised first (password: %s)',
    async (password) => {
      const [vault, drive] = [await openVault(loadFixture('source')), loadFixture('backup')];
      const [item] = await addTestItems(vault, [{}]);
      const versions = watchFirstIndexWrite(drive);
      const writeTempFile = jest.spyOn(drive, 'writeTempFile');
      const result = await backUpToDrive(vault, drive, password, createOperationContext());

      expect(getVerifyError(result)).toBeNull();
      expect(writeTempFile.mock.calls).toEqual([[`blobs/${item.blobId}.tmp`]]);
      expect(versions).toEqual([2, 2, 2]);
      const backup = await openVault(drive, true);
      expect(backup.getIndex().compatibility).toEqual({ minReaderVersion: 2, minWriterVersion: 2 });
      expect(await readContents(backup)).toEqual(await readContents(vault));
    },
  );

  test('is updated from a format 1 vault on a read-only drive, which stays as it is', async () => {
    const [source, drive] = [loadFixture('source'), loadFixture('backup')];
    const versions = watchFirstIndexWrite(drive);
    const vault = await openVault(source, true);
    expect(
      getVerifyError(await backUpToDrive(vault, drive, null, createOperationContext())),
    ).toBeNull();
    expect(versions).toEqual([2, 2, 2]);
    expect(source.getFiles()).toEqual(loadFixture('source').getFiles());
  });

  test('is not changed by unlocking, verifying, restoring or choosing it', async () => {
    const [vault, drive] = [await openVault(loadFixture('source')), loadFixture('backup')];
    const expectedFiles = copyFiles(drive);
    expect(listFormatVersions(drive)).toEqual([1, 1, 1]);
    const backup = await openVault(drive);
    const results = [
      await verifyBackup(backup, backup, createOperationContext()),
      await verifyBackup(
        vault,
        await openBackup(vault, drive, TEST_PASSWORD),
        createOperationContext(),
      ),
      await restoreVault(backup, new FakeVaultStorage(), createOperationContext()),
    ];
    expect(results.map(getVerifyError)).toEqual([null, null, null]);
    expect((await findDriveDestination(vault, drive)).errorCode).toBeNull();
    await backup.close();
    expect(drive.getFiles()).toEqual(expectedFiles);
  });

  test('restores to a format 2 vault, which continues it', async () => {
    const [drive, target] = [loadFixture('backup'), new FakeVaultStorage()];
    const backup = await openVault(drive, true);
    await restoreVault(backup, target, createOperationContext());
    expect(listFormatVersions(target)).toEqual([2, 2, 2]);
    const vault = await openVault(target);
    expect(await readContents(vault)).toEqual(await readContents(backup));
    await assertVaultIntegrity(vault, target);
    expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
  });

  test('has its key records raised before it is promoted', async () => {
    const drive = loadFixture('backup');
    const backup = await openVault(drive);
    const expectedContents = await readContents(backup);
    const versions = watchFirstIndexWrite(drive);
    await promoteBackup(backup);
    expect(versions).toEqual([2, 2, 2]);
    const vault = await openVault(drive);
    expect(vault.getViewOnlyReason()).toBeNull();
    expect(await readContents(vault)).toEqual(expectedContents);
  });
});
