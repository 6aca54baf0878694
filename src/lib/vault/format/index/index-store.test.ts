import {
  addTestItems,
  createTestBytes,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
  TEST_PASSWORD,
} from '../../../../../test/support/create-test-vault';
import {
  commitEdit,
  createNumberedItem,
  createTestId,
  FOLDER_ID,
  PERSON_ID,
  populateVault,
  SUBFOLDER_ID,
  TEST_DATE_TIME,
} from '../../../../../test/support/populate-vault';
import { decryptSlots } from '../../../../../test/support/index-stores';
import { unlockVault } from '../../runtime/unlock-vault';
import { getVaultCore } from '../../runtime/core-registry';

const compactIndex = (vault) =>
  getVaultCore(vault).runWrite(() => getVaultCore(vault).store.compactSlots());
const createNumberedItems = (count) =>
  Array.from({ length: count }, (_, number) => createNumberedItem(number));

test('the newest items are available before the index has loaded, and writes wait for it', async () => {
  const { vault, environment } = await createTestVault({ limits: SMALL_LIMITS });
  await addTestItems(vault, createNumberedItems(20));
  await compactIndex(vault);
  await commitEdit(vault, {
    type: 'updateItems',
    ids: [createTestId(19), createTestId(0)],
    patch: { name: 'renamed' },
  });

  const reopenedVault = await unlockVault(environment, { password: TEST_PASSWORD });
  expect(reopenedVault.getLoadState()).toBe('loading');
  expect(reopenedVault.getIndex().items.map(({ name }) => name)).toEqual([
    'renamed',
    '写真 18.jpg',
  ]);
  const createEdits = jest.fn(() => []);
  await reopenedVault.commitEdits(createEdits);
  expect(createEdits).toHaveBeenCalledWith(vault.getIndex());
});

test('unknown fields survive edits, compaction and reopening', async () => {
  const { vault, environment } = await createTestVault({ limits: SMALL_LIMITS });
  await populateVault(vault);
  const ids = [createTestId(1)];
  await commitEdit(
    vault,
    { type: 'updateItems', ids, patch: { rating: { stars: 4 } } },
    { type: 'putPersons', persons: [{ id: PERSON_ID, name: 'Zoë', birthday: '03-04' }] },
    { type: 'putFaces', faces: [{ ...vault.getIndex().faces[0], angle: 12 }] },
  );
  await compactIndex(vault);
  const secondVault = await reopenTestVault(environment);
  await commitEdit(
    secondVault,
    { type: 'updateItems', ids, patch: { capturedAt: '2030-01-01T00:00:00' } },
    { type: 'putPersons', persons: [{ id: PERSON_ID, name: 'Zoe' }] },
  );
  await compactIndex(secondVault);
  const { items, persons, faces } = (await reopenTestVault(environment)).getIndex();
  expect([items[0].rating, persons[0].birthday, faces[0].angle]).toEqual([
    { stars: 4 },
    '03-04',
    12,
  ]);
});

test.each([
  ['an unknown change type', { type: 'setRating' }],
  ['a name with U+0000', { type: 'updateItems', ids: [createTestId(1)], patch: { name: 'a\0b' } }],
  [
    'an impossible date',
    { type: 'updateItems', ids: [createTestId(1)], patch: { capturedAt: '2023-02-30T00:00:00' } },
  ],
  [
    'a 61-character person',
    { type: 'putPersons', persons: [{ id: PERSON_ID, name: 'x'.repeat(61) }] },
  ],
  [
    'a folder cycle',
    {
      type: 'putFolders',
      folders: [{ id: FOLDER_ID, name: 'A', parentId: SUBFOLDER_ID, createdAt: TEST_DATE_TIME }],
    },
  ],
])('%s is rejected before anything is written', async (_, edit) => {
  const { vault, storage } = await createTestVault();
  await populateVault(vault);
  storage.writtenBytes = 0;
  await expect(commitEdit(vault, edit)).rejects.toMatchObject({ code: 'invalidChange' });
  expect(storage.writtenBytes).toBe(0);
});

test('permanent deletion leaves no name, face tag, thumbnail or old record', async () => {
  const { vault, storage } = await createTestVault({ limits: SMALL_LIMITS });
  await populateVault(vault);
  const { id, thumbBlobId } = vault.getItem(createTestId(2));
  await vault.deleteItemsPermanently([id]);
  expect(vault.getIndex().faces).toEqual([]);
  expect([...storage.getFiles().keys()].join()).not.toMatch(new RegExp(`${id}|${thumbBlobId}`));
  expect(await vault.readThumbnails(vault.getIndex().items)).toEqual([
    createTestBytes(60, 3),
    createTestBytes(60, 1),
  ]);
  for (const { plaintexts } of await decryptSlots(storage)) {
    expect(plaintexts.join().match(/写真 \d/g)).toEqual(['写真 3', '写真 1']);
  }
});

test('a full drive refuses imports and still deletes everything', async () => {
  const { vault, storage, environment } = await createTestVault();
  const items = await addTestItems(vault, createNumberedItems(3000));
  await vault.waitUntilIdle();
  storage.isFull = true;
  await expect(addTestItems(vault, [{}])).rejects.toMatchObject({ code: 'driveFull' });
  await vault.deleteItemsPermanently(items.slice(1).map(({ id }) => id));
  expect((await reopenTestVault(environment)).getIndex().items).toHaveLength(1);
  expect(await storage.listFiles('blobs')).toHaveLength(1);
});

test('30,000 items import under the directory limit of FAT32', async () => {
  const { vault, storage, environment } = await createTestVault({
    limits: { writeBackDelayMs: 0 },
  });
  storage.maxDirectoryEntryCount = 13_106;
  await addTestItems(
    vault,
    Array.from({ length: 30_000 }, (_, number) => ({
      name: `PXL_20230314_${100_000_000 + number}.jpg`,
      capturedAt: '2023-03-14T10:15:00+01:00',
    })),
  );
  await compactIndex(vault);
  expect(storage.getFiles().get('index-0').length / 30_000).toBeLessThan(250);
  expect((await reopenTestVault(environment)).getIndex().items).toHaveLength(30_000);

  const listedPaths = [];
  storage.onCall = ({ name, path }) => void (name === 'listFiles' && listedPaths.push(path));
  const core = getVaultCore(await reopenTestVault(environment));
  expect(listedPaths).toEqual([core.getDirectoryPath(7)]);
}, 180_000);

test('an unreadable slot is not overwritten, and a read-only unlock uses the other', async () => {
  const { vault, storage, environment } = await createTestVault();
  await populateVault(vault);
  const slotBytes = storage.getFiles().get('index-1').slice();
  storage.onCall = ({ name, path }) =>
    name === 'readRange' && path === 'index-1' ? { code: 'ioError' } : undefined;
  await expect(reopenTestVault(environment)).rejects.toMatchObject({ code: 'ioError' });
  expect(Buffer.compare(storage.getFiles().get('index-1'), slotBytes)).toBe(0);
  expect((await reopenTestVault(environment, { isReadOnly: true })).getIndex()).toEqual(
    vault.getIndex(),
  );
});

test('a failed listing deletes nothing and hides nothing', async () => {
  const { vault, storage, environment } = await createTestVault();
  await populateVault(vault);
  storage.setFile(`blobs/${createTestId(9)}.tmp`, Uint8Array.of(1));
  const paths = [...storage.getFiles().keys()];
  storage.onCall = ({ name }) => (name === 'listFiles' ? { code: 'ioError' } : undefined);
  const reopenedVault = await reopenTestVault(environment);
  expect(reopenedVault.getIndex().items).toHaveLength(3);
  await expect(addTestItems(reopenedVault, [{}])).rejects.toMatchObject({ code: 'ioError' });
  expect([...storage.getFiles().keys()]).toEqual(paths);
});

test('a closed vault has no index and accepts no call', async () => {
  const { vault } = await createTestVault();
  const [item] = await addTestItems(vault, [{}]);
  const reader = await vault.openItem(item);
  await vault.close();
  expect(vault.getIndex().items).toEqual([]);
  for (const call of [
    () => vault.waitUntilLoaded(),
    () => vault.readItem(item),
    () => reader.readRange(0, new Uint8Array(1)),
    () => addTestItems(vault, [{}]),
  ]) {
    await expect(call()).rejects.toMatchObject({ code: 'locked' });
  }
});

test('edits on a full drive leave room in the slots for a deletion', async () => {
  const limits = { deltaBytes: 8192, reserveBytes: 8192 };
  const { vault, storage } = await createTestVault({ limits });
  const [item] = await addTestItems(vault, [{}]);
  const ids = Array.from({ length: 20_000 }, (_, number) => createTestId(20_000 - number));
  const items = ids.map((id) => ({ ...item, id, blobId: id }));
  await getVaultCore(vault).runWrite(() =>
    getVaultCore(vault).store.replaceIndex({ ...vault.getIndex(), items }),
  );
  storage.isFull = true;

  const renameItems = async () => {
    for (let start = 0; start < ids.length; start += 500) {
      const patch = { name: 'n'.repeat(40) };
      await commitEdit(vault, { type: 'updateItems', ids: ids.slice(start, start + 150), patch });
    }
  };
  await expect(renameItems()).rejects.toMatchObject({ code: 'driveFull' });
  // One item per segment gives the whole `deletedAt` column an index per row.
  const deletedIds = ids.filter((_, index) => index % 2000 === 0);
  const patch = { deletedAt: TEST_DATE_TIME };
  await commitEdit(vault, { type: 'updateItems', ids: deletedIds, patch });
  await vault.deleteItemsPermanently(deletedIds);

  expect(vault.getIndex().items).toHaveLength(19_990);
});

test('a slot that is cross-linked with a large file is not read into memory', async () => {
  const { vault, storage, environment } = await createTestVault();
  await addTestItems(vault, [{}]);
  storage.getFiles().get('index-0').fill(0x70);
  const readFile = storage.readFile.bind(storage);
  storage.readFile = async (path) => ({ ...(await readFile(path)), sizeBytes: 2 ** 32 - 1 });
  let maxByteCount = 0;
  storage.onCall = ({ byteCount }) => void (maxByteCount = Math.max(maxByteCount, byteCount));

  expect((await reopenTestVault(environment)).getIndex().items).toHaveLength(1);
  expect(maxByteCount).toBeLessThan(2 ** 20);
});
