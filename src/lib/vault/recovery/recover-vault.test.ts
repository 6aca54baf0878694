import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  addTestItems,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
} from '../../../../test/support/create-test-vault';
import { createNumberedItem } from '../../../../test/support/populate-vault';
import { repairStructure } from './repair-structure';
import { getVaultCore } from '../runtime/core-registry';

const passWriteBackDelay = () => jest.setSystemTime(Date.now() + SMALL_LIMITS.writeBackDelayMs);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test.each([
  ['listed', 1],
  ['no longer listed', 8],
])(
  'a deletion that a later unlock completes stays deleted (directory %s)',
  async (_, itemCount) => {
    const { storage, environment, ...created } = await createTestVault({ limits: SMALL_LIMITS });
    const [item] = await addTestItems(created.vault, Array(itemCount).fill({}));
    passWriteBackDelay();
    const vault = await reopenTestVault(environment);
    storage.canSyncDirectories = false;
    storage.onCall = ({ name }) => (name === 'deleteFile' ? { code: 'driveRemoved' } : undefined);
    await expect(vault.deleteItemsPermanently([item.id])).rejects.toThrow();
    storage.onCall = null;

    passWriteBackDelay();
    // The first unlock deletes the file, and the second finds it absent.
    await reopenTestVault(environment);
    await reopenTestVault(environment);
    storage.removeDrive();
    storage.reinsertDrive();
    const reopenedVault = await reopenTestVault(environment);
    await repairStructure(getVaultCore(reopenedVault));
    expect(reopenedVault.getItem(item.id)).toBeUndefined();

    passWriteBackDelay();
    expect((await reopenTestVault(environment)).getIndex().tombstones).toEqual([]);
  },
);

test('a synced file that can be neither renamed nor deleted does not block writes', async () => {
  const storage = new FakeVaultStorage();
  const { vault, environment } = await createTestVault({ storage });
  const [item] = await addTestItems(vault, [createNumberedItem(1)]);
  storage.onCall = ({ name }) => (name === 'openFile' ? { code: 'driveRemoved' } : undefined);
  // Leaves an orphan item and an orphan pack.
  await expect(addTestItems(vault, [createNumberedItem(2)])).rejects.toThrow();
  await storage.renameFile(`blobs/${item.blobId}.bin`, `${item.blobId}.tmp`);
  const faultyPaths = new Set(storage.getFiles().keys());
  storage.onCall = ({ name, path }) =>
    /^(rename|delete)File$/.test(name) && faultyPaths.has(path) ? { code: 'ioError' } : undefined;

  const reopenedVault = await reopenTestVault(environment);
  await addTestItems(reopenedVault, [createNumberedItem(3)]);

  const { items } = reopenedVault.getIndex();
  expect(items).toHaveLength(3);
  for (const storedItem of items) await reopenedVault.verifyItem(storedItem);
});

test('a drive with no space for the next overflow directory still allows deletion', async () => {
  const { vault, storage } = await createTestVault({ limits: SMALL_LIMITS });
  const [item] = await addTestItems(
    vault,
    [1, 2, 3, 4, 5].map((number) => createNumberedItem(number)),
  );
  storage.isFull = true;

  for (let attempt = 0; attempt < 2; attempt++) {
    await expect(addTestItems(vault, [{}])).rejects.toMatchObject({ code: 'driveFull' });
  }
  await vault.deleteItemsPermanently([item.id]);

  expect(vault.getIndex()).toMatchObject({ items: { length: 4 }, stalePacks: [] });
});
