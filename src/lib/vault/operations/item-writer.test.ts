import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { listItemPaths } from '../../../../test/support/create-import-fixture';
import {
  addTestItems,
  createNewItem,
  createTestVault,
  reopenTestVault,
} from '../../../../test/support/create-test-vault';
import { createDeferred, flushPromises } from '../../../../test/support/start-test-app';

async function createWriter() {
  const testVault = await createTestVault();
  const writer = testVault.vault.createItemWriter();
  const addItem = (name, folderId: string | null = null) =>
    writer.addItem(createNewItem(testVault.vault, { name, folderId }));
  return { ...testVault, writer, addItem };
}

test('an uncommitted item is recovered into its folder', async () => {
  const { vault, environment, writer, addItem } = await createWriter();
  await addItem('a', await vault.ensureFolderPath(null, ['Trips', 'Lisbon']));
  await vault.close();
  await expect(writer.finishWriting()).rejects.toMatchObject({ code: 'locked' });

  expect(listItemPaths(await reopenTestVault(environment))).toEqual(['Trips/Lisbon/a']);
});

test.each(['readThumbnails', 'readItem'])('blob writes wait for %s', async (methodName) => {
  const { vault, storage, writer, addItem } = await createWriter();
  const [item] = await addTestItems(vault, [{ preview: { thumbnail: new Uint8Array(9) } }]);
  const drive = createDeferred();
  const readFile = storage.readFile.bind(storage);
  storage.readFile = (path) => drive.promise.then(() => readFile(path));
  storage.writtenBytes = 0;

  const read = vault[methodName](methodName === 'readItem' ? item : [item]);
  const write = addItem('a');
  await flushPromises();
  expect(storage.writtenBytes).toBe(0);

  drive.resolve();
  await Promise.all([read, write]);
  await writer.finishWriting();
  expect(vault.getIndex().items).toHaveLength(2);
});

test('staging does not wait for a read that the drive never answers', async () => {
  const { vault, storage } = await createTestVault();
  const [item] = await addTestItems(vault, [{}]);
  storage.readFile = () => new Promise(() => {});
  void vault.readItem(item);

  const stagingStorage = new FakeVaultStorage();
  await vault.stageItem(stagingStorage, createNewItem(vault));
  expect(stagingStorage.getFiles().size).toBe(1);
});
