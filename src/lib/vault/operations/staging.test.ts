import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { corruptFile } from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createNewItem,
  createTestBytes,
  createTestVault,
} from '../../../../test/support/create-test-vault';
import { commitEdit, createTestId } from '../../../../test/support/populate-vault';
import { deleteUnrecognizedFiles } from '../maintenance/repair-vault';

const CAPTURE = { id: createTestId(1), content: createTestBytes(500) };
const BLOB_PATH = `blobs/${CAPTURE.id}.bin`;

async function stageCapture() {
  const { vault, storage } = await createTestVault();
  const stagingStorage = new FakeVaultStorage();
  await vault.stageItem(stagingStorage, createNewItem(vault, CAPTURE));
  return { vault, storage, stagingStorage };
}

async function expectOneIntactItem(vault, stagingStorage) {
  await vault.importStagedItems(stagingStorage);
  const { items } = vault.getIndex();
  expect(items).toHaveLength(1);
  expect(await vault.readItem(items[0])).toEqual(CAPTURE.content);
  expect(stagingStorage.getFiles().size).toBe(0);
}

test('a staged item survives the deletion of the unreadable file that its first attempt left', async () => {
  const { vault, storage, stagingStorage } = await stageCapture();
  storage.setFile(BLOB_PATH, createTestBytes(400, 2));
  await deleteUnrecognizedFiles(vault, [CAPTURE.id], new AbortController().signal);
  expect(storage.getFiles().has(BLOB_PATH)).toBe(false);
  await expectOneIntactItem(vault, stagingStorage);
});

test.each([
  ['damaged', (storage) => corruptFile(storage, BLOB_PATH)],
  [
    'unreadable',
    (storage) =>
      (storage.onCall = ({ name, path }) =>
        name === 'readRange' && path === BLOB_PATH ? { code: 'ioError' } : undefined),
  ],
])('a staged item repairs its %s copy, also when it is imported twice', async (_, damageCopy) => {
  const { vault, storage, stagingStorage } = await stageCapture();
  await addTestItems(vault, [CAPTURE]);
  await commitEdit(vault, { type: 'updateItems', ids: [CAPTURE.id], patch: { isFavorite: true } });
  damageCopy(storage);
  await expectOneIntactItem(vault, stagingStorage.createCopy());
  await expectOneIntactItem(vault, stagingStorage);
  expect(vault.getItem(CAPTURE.id)).toMatchObject({ isFavorite: true });
});

test('a staged item that the user has deleted from the drive stays deleted', async () => {
  const { vault, stagingStorage } = await stageCapture();
  await addTestItems(vault, [CAPTURE]);
  await vault.deleteItemsPermanently([CAPTURE.id]);
  await vault.importStagedItems(stagingStorage);
  expect(vault.getIndex().items).toEqual([]);
  expect(stagingStorage.getFiles().size).toBe(0);
});
