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
  const addItem = (name, subfolderPath: string[] = [], folderId: string | null = null) =>
    writer.addItem({ ...createNewItem(testVault.vault, { name, folderId }), subfolderPath });
  return { ...testVault, writer, addItem };
}

test('the subfolders of a batch are created in its one commit', async () => {
  const { vault, writer, addItem } = await createWriter();
  const parentId = await vault.ensureFolderPath(null, ['Trips']);
  const { generation } = vault.getIndex();
  await addItem('a', ['Lisbon', 'Day 1'], parentId);
  await addItem('b', ['trips', 'LISBON']);
  await addItem('c', ['Trips'], vault.createId());
  await writer.finishWriting();

  expect(listItemPaths(vault)).toEqual(['Trips/Lisbon/Day 1/a', 'Trips/Lisbon/b', 'Trips/c']);
  expect(vault.getIndex().folders).toHaveLength(3);
  expect(vault.getIndex().generation).toBe(generation + 1);
});

test('a later batch follows a subfolder that was renamed', async () => {
  const { vault, writer, addItem } = await createWriter();
  await addItem('a', ['DCIM']);
  await writer.finishWriting();
  await vault.commitEdits(({ folders }) => [
    { type: 'putFolders', folders: [{ ...folders[0]!, name: 'Lisbon' }] },
  ]);
  await addItem('b', ['DCIM']);
  await writer.finishWriting();

  expect(listItemPaths(vault)).toEqual(['Lisbon/a', 'Lisbon/b']);
});

test('an uncommitted item is recovered into its subfolder', async () => {
  const { vault, environment, writer, addItem } = await createWriter();
  await addItem('a', ['Lisbon'], await vault.ensureFolderPath(null, ['Trips']));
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
