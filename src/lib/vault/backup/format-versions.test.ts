import { assertVaultIntegrity } from '../../../../test/crash/verify-recovery';
import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { LATER_SCHEMA } from '../../../../test/format/later-schema';
import {
  copyFiles,
  openOnlyFile,
  readContents,
  runDriveBackup,
  runFileBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestVault,
  reopenTestVault,
  TEST_PASSWORD,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { loadFixture } from '../../../../test/support/load-fixture';
import { createOperationContext } from '../../../../test/support/operation-context';
import { readUint32 } from '../format/bytes';
import { BLOCK_BYTES, KEY_RECORD_FILES, SLOT_FILES } from '../format/vault-files';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { backUpToDrive } from './back-up-to-drive';
import { getVerifyError } from './backup-result';
import { findDriveDestination } from './drive-destination';
import { promoteBackup } from './promote-backup';
import { restoreVault } from './restore-vault';
import { openBackup, verifyBackup } from './verify-backup';

/** Small slots, with the chunk size that the fixtures have. */
const limits = { deltaBytes: 8192, reserveBytes: 4096 };

const openVault = (storage: FakeVaultStorage, isReadOnly = false) =>
  reopenTestVault({ storage, sodium: testSodium, limits }, { isReadOnly });

const listFormatVersions = (storage: FakeVaultStorage) =>
  KEY_RECORD_FILES.map((name) => readUint32(storage.getFiles().get(name)!, 8));

describe('a format 1 drive backup', () => {
  // The fixtures stand for users' drives. If a test here fails, fix the code, never the fixture.
  const loadDrive = (name: 'source' | 'backup') => loadFixture(`drive-backup-v1/${name}`);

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
      const [vault, drive] = [await openVault(loadDrive('source')), loadDrive('backup')];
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
    const [source, drive] = [loadDrive('source'), loadDrive('backup')];
    const versions = watchFirstIndexWrite(drive);
    const vault = await openVault(source, true);
    expect(
      getVerifyError(await backUpToDrive(vault, drive, null, createOperationContext())),
    ).toBeNull();
    expect(versions).toEqual([2, 2, 2]);
    expect(source.getFiles()).toEqual(loadDrive('source').getFiles());
  });

  test('is not changed by unlocking, verifying, restoring or choosing it', async () => {
    const [vault, drive] = [await openVault(loadDrive('source')), loadDrive('backup')];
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
    const [drive, target] = [loadDrive('backup'), new FakeVaultStorage()];
    const backup = await openVault(drive, true);
    await restoreVault(backup, target, createOperationContext());
    expect(listFormatVersions(target)).toEqual([2, 2, 2]);
    const vault = await openVault(target);
    expect(await readContents(vault)).toEqual(await readContents(backup));
    await assertVaultIntegrity(vault, target);
    expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
  });

  test('has its key records raised before it is promoted', async () => {
    const drive = loadDrive('backup');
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

describe('data of a later release', () => {
  const NEWER_WRITER = {
    ...LATER_SCHEMA,
    compatibility: { minReaderVersion: 2, minWriterVersion: 3 },
  };
  const NEWER_READER = {
    ...LATER_SCHEMA,
    compatibility: { minReaderVersion: 3, minWriterVersion: 3 },
  };

  const openLaterVault = (storage: FakeVaultStorage, indexSchema = LATER_SCHEMA) =>
    reopenTestVault({ storage, sodium: testSodium, limits, indexSchema });

  async function readLaterData(storage: FakeVaultStorage) {
    const { items, notes } = (await openLaterVault(storage.createCopy())).getIndex();
    return { items, notes };
  }

  /** Its item has an unknown column, a row in an unknown table and a change of an unknown type. */
  async function createLaterVault(indexSchema = LATER_SCHEMA) {
    const { storage } = await createTestVault({ limits });
    const vault = await openLaterVault(storage, indexSchema);
    const [{ id }] = await addTestItems(vault, [{}]);
    await vault.commitEdits(() => [
      { type: 'updateItems', ids: [id], patch: { subtitle: 'Été', skewDegrees: 90 } },
      { type: 'putRows', table: 'notes', rows: [{ id, itemId: id, text: 'note' }] },
    ]);
    const core = getVaultCore(vault);
    const { compatibility } = indexSchema;
    await core.runWrite(() => core.store.replaceIndex({ ...vault.getIndex(), compatibility }));
    await vault.commitEdits(() => [{ type: 'appendKeyword', itemIds: [id], keyword: 'sea' }]);
    return { storage, vault, id };
  }

  test.each(['drive', 'file'])('survives a %s backup and its restore', async (target) => {
    const { storage } = await createLaterVault();
    const expectedData = await readLaterData(storage);
    expect(expectedData).toMatchObject({
      items: [{ subtitle: 'Été', topics: ['sea'] }],
      notes: [{ text: 'note' }],
    });
    const [destination, restored] = [new FakeVaultStorage(), new FakeVaultStorage()];
    await (target === 'drive' ? runDriveBackup : runFileBackup)(
      await openVault(storage),
      destination,
    );
    const backupStorage =
      target === 'drive' ? destination : (await openOnlyFile(destination)).storage;
    await restoreVault(await openVault(backupStorage, true), restored, createOperationContext());
    expect(await readLaterData(restored)).toEqual(expectedData);
  });

  test.each([
    ['this', false, openVault],
    ['this', true, openVault],
    ['the later', false, openLaterVault],
  ])(
    'stays equal in a drive backup that %s release updates (compacted: %s)',
    async (_, isCompacted, openSource) => {
      const { storage, id } = await createLaterVault();
      const drive = new FakeVaultStorage();
      const updateItem = (vault: Vault, patch: object, itemId = id) =>
        vault.commitEdits(() => [{ type: 'updateItems', ids: [itemId], patch }]);
      const edits: ((vault: Vault) => Promise<unknown>)[] = [
        (vault) => updateItem(vault, { altitude: -1.5 }),
        (vault) => updateItem(vault, { subtitle: 'Hiver' }),
        (vault) => updateItem(vault, { subtitle: null, isFavorite: true }),
        (vault) => addTestItems(vault, [{}]),
        async (vault) =>
          updateItem(vault, { skewDegrees: 180 }, (await addTestItems(vault, [{}]))[0].id),
        (vault) =>
          vault.commitEdits(() => [{ type: 'appendKeyword', itemIds: [id], keyword: 'sun' }]),
        (vault) =>
          vault.commitEdits(() => [
            { type: 'putRows', table: 'notes', rows: [{ id, itemId: id, text: 'edited' }] },
          ]),
        (vault) => vault.deleteItemsPermanently([id]),
      ];
      for (const editVault of edits) {
        const laterVault = await openLaterVault(storage);
        await editVault(laterVault);
        const core = getVaultCore(laterVault);
        if (isCompacted) await core.runWrite(() => core.store.compactSlots());
        await laterVault.close();
        expect(getVerifyError(await runDriveBackup(await openSource(storage), drive))).toBeNull();
        expect(await readLaterData(drive)).toEqual(await readLaterData(storage));
      }
    },
  );

  test.each([NEWER_WRITER, NEWER_READER])(
    'a destination that needs $compatibility is refused untouched',
    async (indexSchema) => {
      const { vault } = await createTestVault({ limits });
      const [item] = await addTestItems(vault, [{}]);
      const drive = new FakeVaultStorage();
      await runDriveBackup(vault, drive);
      const { store } = getVaultCore(await openLaterVault(drive, indexSchema));
      await store.replaceIndex({ ...store.index, compatibility: indexSchema.compatibility });
      await vault.deleteItemsPermanently([item.id]);
      drive.setFile(`blobs/${vault.createId()}.tmp`, new Uint8Array(9));

      const expectedFiles = copyFiles(drive);
      await expect(runDriveBackup(vault, drive)).rejects.toMatchObject({ code: 'newerVersion' });
      expect(drive.getFiles()).toEqual(expectedFiles);
    },
  );

  test('a source that needs a newer writer is verified, but neither copied nor promoted', async () => {
    const { storage, vault: laterVault } = await createLaterVault(NEWER_WRITER);
    const [drive, destination] = [new FakeVaultStorage(), new FakeVaultStorage()];
    await runDriveBackup(laterVault, drive);
    const [vault, backup] = [await openVault(storage), await openVault(drive)];
    expect(getVerifyError(await verifyBackup(vault, backup, createOperationContext()))).toBeNull();

    await expect(runDriveBackup(vault, destination)).rejects.toThrow('newerSource');
    await expect(runFileBackup(vault, destination)).rejects.toThrow('newerSource');
    await expect(restoreVault(backup, destination, createOperationContext())).rejects.toThrow(
      'newerSource',
    );
    expect(destination.getFiles().size).toBe(0);
    await expect(promoteBackup(backup)).rejects.toMatchObject({ code: 'viewOnly' });
  });
});
