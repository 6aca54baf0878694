import { packTar, unpackTar } from 'modern-tar';
import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  copyFiles,
  corruptFile,
  describeResult,
  getItemPath,
  openOnlyFile,
  openSmallVault,
  readContents,
  runFileBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestBytes,
  TEST_PASSWORD,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import { createPopulatedVault, createTestId } from '../../../../test/support/populate-vault';
import { createAlbum } from '../../../services/catalog/album-operations';
import { concatBytes } from '../format/bytes';
import { FileBackup } from './back-up-to-file';
import { getVerifyError } from '../backup/backup-result';
import { verifyBackup } from '../backup/verify-backup';

const listNames = (directory: FakeVaultStorage) => [...directory.getFiles().keys()].sort();
const joinFiles = (directory: FakeVaultStorage) =>
  concatBytes(listNames(directory).map((name) => directory.getFiles().get(name)!));
const openFileVault = async (directory: FakeVaultStorage) =>
  openSmallVault((await openOnlyFile(directory)).storage);

test.each([Infinity, 3000])(
  'with files of at most %d bytes, the backup opens in place and unpacks to a vault',
  async (maxFileBytes) => {
    const { vault } = await createPopulatedVault();
    const directory = new FakeVaultStorage({ maxFileBytes });
    expect(getVerifyError(await runFileBackup(vault, directory))).toBeNull();
    expect(directory.openHandleCount).toBe(0);
    expect(vault.getIndex().backups.at(-1)).toMatchObject({
      target: 'file',
      itemCount: 3,
      verified: true,
    });
    listNames(directory).forEach((name, index) =>
      expect(name).toMatch(
        maxFileBytes === Infinity
          ? /^keepstick-[\d-]+\.tar$/
          : new RegExp(`\\.tar\\.0+${index + 1}$`),
      ),
    );

    const expectedContents = await readContents(vault);
    expect(await readContents(await openFileVault(directory))).toEqual(expectedContents);
    const unpacked = new FakeVaultStorage();
    const entries = await unpackTar(joinFiles(directory), { strict: true });
    for (const { header, data } of entries)
      unpacked.setFile(header.name.replace('vault/', ''), data!);
    expect(await readContents(await openSmallVault(unpacked))).toEqual(expectedContents);

    expect(new Set(entries.map(({ header }) => header.mtime!.getTime())).size).toBe(1);
    expect(Buffer.from(joinFiles(directory)).toString()).not.toMatch(
      /写真|\.jpg|Été|Zoë|Test vault|2001-01/,
    );
  },
);

test('an existing file is never overwritten', async () => {
  const { vault } = await createPopulatedVault();
  const directory = new FakeVaultStorage();
  await runFileBackup(vault, directory);
  const [[name, bytes]] = copyFiles(directory);
  await runFileBackup(vault, directory);
  await expect(
    new FileBackup(directory, name.toUpperCase()).runBackup(
      vault,
      TEST_PASSWORD,
      createOperationContext(),
    ),
  ).rejects.toThrow('fileExists');
  expect(listNames(directory)).toHaveLength(2);
  expect(directory.getFiles().get(name)).toEqual(bytes);
});

test('a backup that is interrupted at every report continues without writing a byte twice', async () => {
  const { vault } = await createPopulatedVault();
  const directory = new FakeVaultStorage({ maxFileBytes: 9000 });
  const backup = new FileBackup(directory);
  let attemptCount = 0;
  for (let result = null; !result; attemptCount++) {
    const { writtenBytes } = directory;
    result = await backup
      .runBackup(
        vault,
        null,
        createOperationContext(() => directory.writtenBytes > writtenBytes),
      )
      .catch((error) => {
        expect(error.name).toBe('AbortError');
        return null;
      });
  }
  expect(attemptCount).toBeGreaterThan(30);
  expect(directory.writtenBytes).toBe(joinFiles(directory).length);
  expect(await readContents(await openFileVault(directory))).toEqual(await readContents(vault));
});

describe.each([Infinity, 90_000])(
  'in a new process, with files of at most %d bytes',
  (maxFileBytes) => {
    /** Leaves 150 kB of a 200 kB file, whose unsynced end did not reach the drive. */
    async function interruptBackup() {
      const { vault } = await createPopulatedVault();
      await addTestItems(
        vault,
        Array.from({ length: 80 }, () => ({ content: createTestBytes(1000) })),
      );
      const drive = new FakeVaultStorage({ maxFileBytes });
      let directory: FakeVaultStorage | undefined;
      drive.onCall = () =>
        void (drive.writtenBytes > 150_000 && (directory ??= drive.createCopy()));
      await runFileBackup(vault, drive);
      const name = listNames(directory!).at(-1)!;
      directory!.setFile(name, directory!.getFiles().get(name)!.slice().fill(0, -10_000));
      Object.assign(directory!, { maxFileBytes, writtenBytes: 0 });
      const record = { ...vault.getIndex().backups.at(-1)!, verified: false };
      await vault.commitEdits(() => [{ type: 'putBackups', backups: [record] }]);
      return { vault, directory: directory!, expectedBytes: Buffer.from(joinFiles(drive)) };
    }

    test('an interrupted file continues, and rewrites only what may not have been synced', async () => {
      const { vault, directory, expectedBytes } = await interruptBackup();
      expect(getVerifyError(await runFileBackup(vault, directory))).toBeNull();
      expect(expectedBytes.equals(joinFiles(directory))).toBe(true);
      expect(directory.writtenBytes).toBeLessThan(expectedBytes.length - 150_000 + 64 * 512);
      expect(directory.openHandleCount).toBe(0);
    });

    test('an interrupted file is replaced if only the albums have changed', async () => {
      const { vault, directory } = await interruptBackup();
      const album = await createAlbum(vault, 'Best');
      await runFileBackup(vault, directory);
      expect((await openFileVault(directory)).getIndex().albums).toEqual([album]);
    });

    test('an interrupted file is replaced if the vault has changed', async () => {
      const { vault, directory } = await interruptBackup();
      await addTestItems(vault, [{}]);
      expect(await runFileBackup(vault, directory)).toMatchObject({
        itemCount: 84,
        damagedItems: [],
      });
      expect(listNames(directory).filter((name) => name.endsWith('.partial'))).toEqual([]);
    });
  },
);

test('an interrupted backup starts again if a file that it needs was deleted', async () => {
  const { vault } = await createPopulatedVault();
  const directory = new FakeVaultStorage();
  const backup = new FileBackup(directory);
  await expect(
    backup.runBackup(
      vault,
      null,
      createOperationContext(({ completedCount }) => completedCount === 2),
    ),
  ).rejects.toThrow('aborted');
  await vault.deleteItemsPermanently([createTestId(1)]);
  expect(await backup.runBackup(vault, null, createOperationContext())).toMatchObject({
    itemCount: 2,
    damagedItems: [],
  });
  expect(listNames(directory)).toHaveLength(1);
});

test('cancelling leaves no file, and an abandoned one is deleted unless it is complete', async () => {
  const { vault } = await createPopulatedVault();
  const directory = new FakeVaultStorage();
  await expect(
    runFileBackup(
      vault,
      directory,
      createOperationContext(({ completedCount }) => completedCount === 4),
    ),
  ).rejects.toThrow('aborted');
  expect(listNames(directory)).toEqual([]);

  await runFileBackup(vault, directory);
  const bytes = joinFiles(directory);
  directory.setFile('keepstick-1.tar.001.partial', bytes);
  directory.setFile('keepstick-2.tar.001.partial', bytes.subarray(0, 9000));
  directory.setFile('other.tar.001.partial', bytes.subarray(0, 9000));
  await runFileBackup(vault, directory);
  expect(listNames(directory).filter((name) => name.endsWith('.partial'))).toEqual([
    'keepstick-1.tar.001.partial',
    'other.tar.001.partial',
  ]);
});

test.each(['corrupted', 'unreadable', 'missing'])(
  'a source blob that is %s is named, and the others are intact',
  async (damage) => {
    const { vault, storage } = await createPopulatedVault();
    const item = vault.getItem(createTestId(2))!;
    const itemPath = getItemPath(vault, item);
    if (damage === 'corrupted') corruptFile(storage, itemPath);
    else if (damage === 'missing') storage.setFile(itemPath, null);
    else
      storage.onCall = ({ name, path }) =>
        name === 'readRange' && path === itemPath ? { code: 'ioError' } : undefined;
    const result = await runFileBackup(vault, new FakeVaultStorage());
    expect(result.damagedItems).toMatchObject([{ name: item.name }]);
    expect(describeResult(result).notes[1]).toContain('damaged in the vault itself');
  },
);

test.each([0, 21_000])(
  'a destination that discards writes after %d bytes fails verification',
  async (discardAfterBytes) => {
    const { vault } = await createPopulatedVault();
    expect(
      getVerifyError(await runFileBackup(vault, new FakeVaultStorage({ discardAfterBytes }))),
    ).not.toBeNull();
    expect(vault.getIndex().backups.at(-1)!.verified).toBe(false);
  },
);

test('the result says so when the page cache could not be bypassed', async () => {
  const { vault } = await createPopulatedVault();
  const result = await runFileBackup(vault, new FakeVaultStorage({ canBypassCache: false }));
  expect(describeResult(result).notes[1]).toContain('could not be re-read');
});

test('verifying a past backup names its damage and updates its record, and writes nothing to it', async () => {
  const { vault } = await createPopulatedVault();
  const directory = new FakeVaultStorage();
  await runFileBackup(vault, directory);
  const entries = await unpackTar(joinFiles(directory));
  entries.find(({ header }) => header.name.includes(createTestId(1)))!.data![50] ^= 1;
  directory.setFile(listNames(directory)[0], await packTar(entries));
  directory.isReadOnly = true;
  const result = await verifyBackup(
    vault,
    await openFileVault(directory),
    createOperationContext(),
  );
  expect(result.damagedItems).toMatchObject([{ id: createTestId(1) }]);
  expect(vault.getIndex().backups.at(-1)).toMatchObject({
    verified: false,
    verifyError: 'damagedItems',
    damagedItemCount: 1,
  });
});
