import { IndexStore } from '../../src/lib/vault/format/index/index-store';
import { DEFAULT_LIMITS } from '../../src/lib/vault/format/vault-environment';
import { INCREMENTAL_SCENARIOS } from '../crash/vault-scenarios';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { SMALL_LIMITS, TEST_PASSWORD, testSodium } from '../support/create-test-vault';
import {
  commitAndCompact,
  createStoredItem,
  createTestStore,
  decryptSlots,
} from '../support/index-stores';
import { createTestId, TEST_DATE_TIME } from '../support/populate-vault';
import { createSeededChooser } from '../support/seeded-random';

// The benchmark measures the same at 100,000 items. Here a rewrite of every segment already
// exceeds each bound.

const KIB = 1024;
const BATCH_COUNT = 200;

const countItemsPerSlot = async (storage) =>
  (await decryptSlots(storage)).map((slot) => slot.readIndex().items.size);

/**
 * Capture dates are in random order. Each batch has its own pack and folders, and is an operation
 * of its own unless `isUnfinished` is set.
 */
async function importItems(
  itemCount,
  limits = undefined,
  foldersPerBatch = 1,
  isUnfinished = false,
) {
  const choose = createSeededChooser(itemCount);
  const testStore = await createTestStore(limits);
  const { store, storage } = testStore;
  storage.writtenBytes = 0;
  for (let start = 0; start < itemCount; start += BATCH_COUNT) {
    const folders = Array.from({ length: foldersPerBatch }, (_, offset) => ({
      id: createTestId(1e6 + start + offset),
      name: `Folder ${start + offset}`,
      parentId: null,
      createdAt: TEST_DATE_TIME,
    }));
    const items = Array.from({ length: BATCH_COUNT }, (_, offset) =>
      createStoredItem(start + offset, {
        capturedAt: new Date(choose(2 ** 30) * 1000).toISOString().slice(0, 19),
        thumbBlobId: createTestId(2e6 + start),
        folderId: folders[0].id,
      }),
    );
    await store.commitChanges([
      { type: 'putFolders', folders },
      { type: 'addItems', items },
    ]);
    if (store.isCompactionDue(isUnfinished)) await store.compactSlots(isUnfinished);
  }
  return { ...testStore, choose };
}

test.each([1, 100])(
  'importing 10 times the items writes at most 12 times the bytes, with %d folders per batch',
  async (foldersPerBatch) => {
    // The small run ends with a compaction, so that it includes the full cost of its items.
    const small = await importItems(1200, undefined, foldersPerBatch);
    const large = await importItems(12_000, undefined, foldersPerBatch);
    expect(large.storage.writtenBytes / small.storage.writtenBytes).toBeLessThan(12);

    const { items, folders } = (await large.openStore()).index;
    const listIds = (rows) => rows.map(({ id }) => id).join();
    expect(listIds(items)).toBe(listIds(large.store.index.items));
    expect(listIds(folders)).toBe(listIds(large.store.index.folders));
    expect((await decryptSlots(small.storage))[0].readIndex().folders.size).toBe(
      6 * foldersPerBatch,
    );
  },
  60_000,
);

test('the end of a large import sorts the segments, once', async () => {
  const { store, storage, openStore } = await importItems(2000, undefined, 1, true);
  expect([true, false].map((isRunning) => store.isCompactionDue(isRunning))).toEqual([false, true]);
  await store.compactSlots();
  const [{ tables }] = await decryptSlots(storage);
  const storedIds = [tables.pop(), ...tables].flatMap(({ rows }) => rows.map(({ id }) => id));
  expect(storedIds).toEqual(store.index.items.map(({ id }) => id));
  expect((await openStore()).isCompactionDue(false)).toBe(false);
});

test('a long run of edits to random items writes at most 64 KiB each', async () => {
  const { store, storage, openStore, choose } = await importItems(16_000);
  const editCount = 1500;
  // A drive writes whole blocks.
  let blockBytes = 0;
  storage.onCall = ({ name, byteCount }) => {
    if (name === 'writeRange') blockBytes += Math.ceil(byteCount / 4096) * 4096;
  };
  for (let editIndex = 0; editIndex < editCount; editIndex++) {
    const ids = [createTestId(choose(16_000))];
    await commitAndCompact(store, { type: 'updateItems', ids, patch: { width: editIndex } });
  }
  expect(blockBytes / editCount).toBeLessThan(64 * KIB);

  const listWidths = ({ index }) => index.items.map(({ width }) => width).join();
  expect(listWidths(await openStore())).toBe(listWidths(store));
  const [{ tables }] = await decryptSlots(storage);
  expect(tables.flatMap(({ rows }) => rows).length).toBeLessThanOrEqual(17_000);
}, 60_000);

test('a permanent deletion writes at most 1 MiB of index, and leaves no version decryptable', async () => {
  const { store, storage } = await importItems(10_000);
  const { items } = store.index;
  for (const { id, name, thumbBlobId } of [items[0], items[5000]]) {
    for (const version of [1, 2, 3]) {
      const otherIds = items.slice(version * 999, version * 999 + 130).map((item) => item.id);
      await store.compactSlots();
      await store.commitChanges([
        { type: 'updateItems', ids: [id], patch: { name: `${name} ${version}` } },
        { type: 'updateItems', ids: otherIds, patch: { isFavorite: true } },
      ]);
    }
    const [{ plaintexts, keyIds }] = await decryptSlots(storage);
    const secretKeyIds = keyIds.filter((_, index) => plaintexts[index].includes(name));
    const rootHeader = Buffer.from(storage.getFiles().get('index-0').subarray(4116, 4140));
    expect(secretKeyIds.length).toBeGreaterThan(1);

    storage.writtenBytes = 0;
    const packIds = items.filter((item) => item.thumbBlobId === thumbBlobId).map((item) => item.id);
    await commitAndCompact(
      store,
      { type: 'removeItems', ids: [id] },
      { type: 'updateItems', ids: packIds, patch: { thumbBlobId: createTestId(3e6) } },
    );
    expect(storage.writtenBytes).toBeLessThan(1024 * KIB);
    const plaintext = (await decryptSlots(storage)).flatMap((slot) => slot.plaintexts).join();
    expect([name, ...secretKeyIds].filter((secret) => plaintext.includes(secret))).toEqual([]);
    expect(Buffer.concat([...storage.getFiles().values()]).includes(rootHeader)).toBe(false);
  }
}, 60_000);

test('the newest items are known after reading the deltas and 128 KiB', async () => {
  const { store, storage, context } = await importItems(10_000);
  const expectedItems = store.index.items.slice(0, DEFAULT_LIMITS.firstSegmentRowCount);
  await store.compactSlots();
  const newStore = new IndexStore(context);
  const states = [];
  newStore.subscribe(() =>
    states.push({ readBytes: storage.readBytes, items: newStore.index.items }),
  );
  storage.readBytes = 0;
  await newStore.loadSlots({ signal: new AbortController().signal, isReadOnly: true });
  expect(states[0].items).toEqual(expectedItems);
  expect(states[0].readBytes).toBeLessThan(128 * KIB);
}, 60_000);

test('a full drive deletes and repairs although sorting the segments would need more space', async () => {
  const { store, storage, openStore } = await importItems(8000, { deltaBytes: 8192 }, 1, true);
  storage.isFull = true;
  const ids = store.index.items.slice(0, 600).map(({ id }) => id);
  await commitAndCompact(store, { type: 'updateItems', ids, patch: { deletedAt: TEST_DATE_TIME } });
  expect(store.isCompactionDue(false)).toBe(false);
  storage.getFiles().get('index-1').fill(0, 100_000, 200_000);

  const reopenedStore = await openStore();
  for (const id of ids.slice(0, 3)) {
    await commitAndCompact(reopenedStore, { type: 'removeItems', ids: [id] });
  }
  expect(await countItemsPerSlot(storage)).toEqual([7997, 7997]);
}, 60_000);

test('a full drive refuses a text for many items that would fit as a delta but not as a column', async () => {
  const { store, storage } = await importItems(2000);
  await store.compactSlots();
  storage.isFull = true;
  const ids = store.index.items.map(({ id }) => id);
  await expect(
    store.commitChanges([{ type: 'updateItems', ids, patch: { name: '名'.repeat(255) } }]),
  ).rejects.toMatchObject({ code: 'driveFull' });
  await commitAndCompact(store, { type: 'removeItems', ids: ids.slice(0, 1) });
  expect(store.index.items).toHaveLength(1999);
});

test.each(['index-0', 'index-1'])(
  'a compaction restores %s if the drive has dropped its previous one',
  async (path) => {
    const { store, storage, openStore } = await importItems(200, SMALL_LIMITS);
    const slot = storage.getFiles().get(path).slice();
    await commitAndCompact(store, { type: 'removeItems', ids: [createTestId(1)] });
    await store.commitChanges([{ type: 'removeItems', ids: [createTestId(2)] }]);
    storage.setFile(path, slot);
    await store.compactSlots();

    expect(await countItemsPerSlot(storage)).toEqual([198, 198]);
    expect((await openStore()).index).toEqual(store.index);
  },
);

test('repairing a damaged slot does not write to the valid one', async () => {
  const { store, storage, openStore } = await importItems(200, SMALL_LIMITS);
  storage.getFiles().get('index-0')[20_000] ^= 1;
  const writtenPaths = new Set();
  storage.onCall = ({ name, path }) => void (name === 'writeRange' && writtenPaths.add(path));
  await (await openStore()).repairSlots();
  expect([...writtenPaths]).toEqual(['index-0']);
  storage.setFile('index-1', null);
  expect((await openStore()).index).toEqual(store.index);
});

test('damage to a different segment in each slot loses nothing, and is repaired', async () => {
  const { store, storage, openStore } = await importItems(200, SMALL_LIMITS);
  storage.getFiles().get('index-0')[20_000] ^= 1;
  storage.getFiles().get('index-1')[30_000] ^= 1;
  const reopenedStore = await openStore();
  expect(reopenedStore.index).toEqual(store.index);
  await reopenedStore.repairSlots();
  expect(await countItemsPerSlot(storage)).toEqual([200, 200]);
});

test.each(INCREMENTAL_SCENARIOS)('the crash scenario "$name" keeps segments', async (scenario) => {
  const storage = new FakeVaultStorage();
  const run = { storage, sodium: testSodium, limits: SMALL_LIMITS, password: TEST_PASSWORD };
  await scenario.prepareRun(run);
  const [{ keyIds: previousKeyIds }] = await decryptSlots(storage);
  await scenario.runOperation(run);
  const [{ keyIds }] = await decryptSlots(storage);
  const keptKeyIds = keyIds.filter((keyId) => previousKeyIds.includes(keyId));
  expect(keptKeyIds.length).toBeGreaterThan(keyIds.length / 2);
  expect(keptKeyIds.length).toBeLessThan(keyIds.length - 1);
});
