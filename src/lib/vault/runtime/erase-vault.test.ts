import type { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  addTestItems,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { decodeKeyRecord } from '../format/header/key-record';
import { writeStatus } from '../format/header/write-header';
import { BLOCK_BYTES } from '../format/vault-files';
import { deleteVault, resumeErase } from './erase-vault';
import { inspectVault } from './inspect-vault';

const FOREIGN_PATHS = ['blobs/notes.txt', 'holiday.jpg'];

/** With a key replica, foreign files, and erase off. */
async function createClosedVault() {
  const limits = { ...SMALL_LIMITS, replicaDistanceBytes: 1 };
  const { vault, storage, environment } = await createTestVault({ limits });
  await addTestItems(vault, [{}, {}]);
  await vault.close();
  await (await reopenTestVault(environment)).close();
  for (const path of FOREIGN_PATHS) storage.setFile(path, new Uint8Array([1]));
  return { vaultId: vault.vaultId, storage, environment };
}

const listPaths = (storage: FakeVaultStorage) => [...storage.getFiles().keys()].sort();

const countKeyRecords = (storage: FakeVaultStorage) =>
  [...storage.getFiles().values()].filter((bytes) =>
    decodeKeyRecord(testSodium, bytes.subarray(0, BLOCK_BYTES)),
  ).length;

test('all four key records are durably overwritten before any file is deleted', async () => {
  const { vaultId, storage, environment } = await createClosedVault();
  expect(countKeyRecords(storage)).toBe(4);
  const keyRecordCounts = new Set();
  storage.onCall = ({ name }) => {
    if (name === 'deleteFile') keyRecordCounts.add(countKeyRecords(storage.createCrashCopy()));
  };
  await deleteVault(environment, vaultId);
  expect([...keyRecordCounts]).toEqual([0]);
  expect(listPaths(storage)).toEqual(FOREIGN_PATHS);
});

test('after a power loss or a kill at any call, the vault is whole or its deletion completes', async () => {
  const { vaultId, storage, environment } = await createClosedVault();
  const snapshots: FakeVaultStorage[] = [];
  storage.onCall = () => void snapshots.push(storage.createCrashCopy(), storage.createCopy());
  await deleteVault(environment, vaultId);

  const states = new Set();
  for (const snapshot of snapshots) {
    const snapshotEnvironment = { ...environment, storage: snapshot };
    const status = await inspectVault(snapshotEnvironment);
    states.add(status.state === 'erasing' ? status.reason : status.state);
    await resumeErase(snapshotEnvironment);
    if (status.state !== 'ready') {
      expect(listPaths(snapshot)).toEqual(FOREIGN_PATHS);
      continue;
    }
    const vault = await reopenTestVault(snapshotEnvironment);
    expect(vault.getIndex().items).toHaveLength(2);
    for (const item of vault.getIndex().items) await vault.verifyItem(item);
    expect([vault.getEraseThreshold(), countKeyRecords(snapshot)]).toEqual([null, 4]);
    await vault.close();
  }
  expect([...states]).toEqual(['ready', 'deletion', 'absent']);
});

test('a stray erasing status deletes nothing, even after an interrupted deletion', async () => {
  const { vaultId, storage, environment } = await createClosedVault();
  const paths = listPaths(storage);
  storage.onCall = ({ isWrite, path }) =>
    isWrite && path === 'index-1' ? { code: 'ioError' } : undefined;
  await expect(deleteVault(environment, vaultId)).rejects.toMatchObject({ code: 'ioError' });
  storage.onCall = null;

  await writeStatus(environment, { state: 'erasing', failedAttempts: 0xffff_ffff, vaultId });
  await resumeErase(environment);
  expect(await inspectVault(environment)).toMatchObject({ state: 'ready' });
  expect(listPaths(storage)).toEqual(paths);
});

test('a directory that holds another vault is not written', async () => {
  const { storage, environment } = await createClosedVault();
  const { writtenBytes } = storage;
  await expect(deleteVault(environment, 'another id')).rejects.toMatchObject({ code: 'noVault' });
  expect(storage.writtenBytes).toBe(writtenBytes);
});
