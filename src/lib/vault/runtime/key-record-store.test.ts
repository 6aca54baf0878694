import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  reopenTestVault,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import { restoreVault } from '../backup/restore-vault';
import { getReplicaPaths } from '../format/header/key-replica';
import { KEY_RECORD_FILES } from '../format/vault-files';
import { repairStructure } from '../recovery/repair-structure';
import { getVaultCore } from './core-registry';
import { findVaultPath } from './locate-vault';
import { unlockVault } from './unlock-vault';

const NEW_PASSWORD = 'changed test password';
const CONTENT = createTestBytes(1000);

async function createGrownVault() {
  const fixture = await createTestVault({ limits: { replicaDistanceBytes: CONTENT.length } });
  await addTestItems(fixture.vault, [{ content: CONTENT }]);
  const [replicaPath, temporaryPath] = getReplicaPaths(fixture.vault.vaultId);
  return { ...fixture, replicaPath, temporaryPath };
}

const readKeyBlock = (storage, path) => storage.getFiles().get(path)?.slice(0, 4096);

/** As a lost flash block reads. */
function destroyKeyRecordFiles(storage) {
  for (const path of KEY_RECORD_FILES) storage.getFiles().get(path).fill(0xff);
}

test('the replica is created once the vault has grown, and again if it is lost or damaged', async () => {
  const limits = { replicaDistanceBytes: 2 * CONTENT.length };
  const { vault, storage, environment } = await createTestVault({ limits });
  const [replicaPath] = getReplicaPaths(vault.vaultId);
  await addTestItems(vault, [{ content: CONTENT }]);
  expect(storage.getFiles().has(replicaPath)).toBe(false);
  await addTestItems(vault, [{ content: CONTENT }]);
  expect(readKeyBlock(storage, replicaPath)).toEqual(readKeyBlock(storage, 'header'));
  await vault.close();
  for (const bytes of [null, new Uint8Array(), createTestBytes(4096)]) {
    storage.setFile(replicaPath, bytes);
    await (await reopenTestVault(environment)).close();
    expect(readKeyBlock(storage, replicaPath)).toEqual(readKeyBlock(storage, 'header'));
  }
});

test.each([
  ['overwritten', destroyKeyRecordFiles],
  ['deleted', (storage) => KEY_RECORD_FILES.forEach((path) => storage.setFile(path, null))],
])(
  'with the header and both slots %s, the vault unlocks and is repaired',
  async (_, damageFiles) => {
    const { storage, environment, replicaPath } = await createGrownVault();
    damageFiles(storage);
    expect(await findVaultPath(storage)).toBe('');
    const vault = await reopenTestVault(environment);
    await repairStructure(getVaultCore(vault));
    expect(await vault.readItem(vault.getIndex().items[0])).toEqual(CONTENT);
    for (const path of KEY_RECORD_FILES) {
      expect(readKeyBlock(storage, path)).toEqual(readKeyBlock(storage, replicaPath));
    }
  },
);

test('a password change reaches the replica, under both names of a torn rename', async () => {
  const { vault, storage, environment, replicaPath, temporaryPath } = await createGrownVault();
  storage.setFile(temporaryPath, readKeyBlock(storage, replicaPath));
  await vault.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS);
  expect(readKeyBlock(storage, temporaryPath)).toEqual(readKeyBlock(storage, 'header'));
  destroyKeyRecordFiles(storage);
  await expect(reopenTestVault(environment)).rejects.toMatchObject({ code: 'wrongPassword' });
  expect((await unlockVault(environment, { password: NEW_PASSWORD })).vaultId).toBe(vault.vaultId);
});

test('a replica that cannot be written is deleted by a password change, and allocated again', async () => {
  const { vault, storage, replicaPath } = await createGrownVault();
  storage.onCall = ({ name, path }) =>
    name === 'writeRange' && path === replicaPath ? { code: 'ioError' } : undefined;
  await vault.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS);
  expect(storage.getFiles().has(replicaPath)).toBe(false);
  storage.onCall = null;
  await addTestItems(vault, [{}]);
  expect(readKeyBlock(storage, replicaPath)).toEqual(readKeyBlock(storage, 'header'));
});

test('a failed password change leaves the previous password in the replica', async () => {
  const { vault, storage, environment } = await createGrownVault();
  storage.onCall = ({ name, path }) => {
    if (name !== 'writeRange' || path !== 'index-1') return;
    storage.onCall = null;
    return { code: 'ioError' };
  };
  await expect(vault.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS)).rejects.toMatchObject({
    code: 'ioError',
  });
  destroyKeyRecordFiles(storage);
  expect((await unlockVault(environment, { password: TEST_PASSWORD })).vaultId).toBe(vault.vaultId);
});

test('an erase overwrites the replica, so that undeleting it opens nothing', async () => {
  const { vault, storage, environment, replicaPath } = await createGrownVault();
  await vault.setEraseThreshold(5);
  await vault.close();
  const undeletedStorage = new FakeVaultStorage();
  storage.onCall = ({ name, path }) => {
    const bytes = storage.getFiles().get(path);
    if (name === 'deleteFile' && bytes && path.startsWith('blobs/'))
      undeletedStorage.setFile(path, bytes);
  };
  for (const code of [...Array(4).fill('wrongPassword'), 'erased']) {
    await expect(unlockVault(environment, { password: 'wrong' })).rejects.toMatchObject({ code });
  }
  expect([...storage.getFiles().keys()]).toEqual([]);
  expect(undeletedStorage.getFiles().has(replicaPath)).toBe(true);
  await expect(
    reopenTestVault({ ...environment, storage: undeletedStorage }),
  ).rejects.toMatchObject({ code: 'keyRecordsLost' });
});

test('an unreadable replica blocks no write', async () => {
  const { vault, storage, environment, replicaPath } = await createGrownVault();
  await vault.close();
  storage.onCall = ({ path }) => (path === replicaPath ? { code: 'ioError' } : undefined);
  const reopenedVault = await reopenTestVault(environment);
  await addTestItems(reopenedVault, [{}]);
  expect(reopenedVault.getIndex().items).toHaveLength(2);
});

test('a file that is renamed or deleted holds no key, since fsck or an undeletion could expose it', async () => {
  const { vault, storage } = await createTestVault({ limits: { replicaDistanceBytes: 1 } });
  const paths = getReplicaPaths(vault.vaultId);
  const exposures = [];
  storage.onCall = ({ name, path }) => {
    if (!paths.includes(path) || !storage.getFiles().has(path)) return;
    if (name === 'readRange') return { code: 'ioError' };
    if (/^(rename|delete)File$/.test(name))
      exposures.push([name, readKeyBlock(storage, path).some(Boolean)]);
  };
  await addTestItems(vault, [{}]);
  await vault.changePassword(NEW_PASSWORD, TEST_KDF_LIMITS);
  expect(exposures).toEqual([
    ['renameFile', false],
    ['deleteFile', false],
  ]);
});

test('with the header and both slots unreadable, the blobs are restored to another drive', async () => {
  const { storage, environment } = await createGrownVault();
  storage.onCall = ({ path }) =>
    KEY_RECORD_FILES.includes(path) ? { code: 'ioError' } : undefined;
  const source = await reopenTestVault(environment, { isReadOnly: true });
  const destination = new FakeVaultStorage();
  await restoreVault(source, destination, createOperationContext());
  const vault = await reopenTestVault({ ...environment, storage: destination });
  expect(await vault.readItem(vault.getIndex().items[0])).toEqual(CONTENT);
});
