import * as z from 'zod';
import { encodeSlot } from '../../src/lib/vault/format/index/slot-encoder';
import { applyChanges, updateItemMap } from '../../src/lib/vault/model/apply-changes';
import { createChangeTypes } from '../../src/lib/vault/model/change-types';
import { defineField, getDefaults } from '../../src/lib/vault/model/field';
import { createEmptyIndex, INDEX_SCHEMA } from '../../src/lib/vault/model/index-schema';
import { SMALL_LIMITS } from '../support/create-test-vault';
import {
  commitAndCompact,
  createStoredItem,
  createTestStore,
  decryptSlots,
} from '../support/index-stores';
import { createTestId } from '../support/populate-vault';
import { createSeededChooser } from '../support/seeded-random';
import { LATER_FIELDS, LATER_SCHEMA } from './later-schema';

const LATER = { indexSchema: LATER_SCHEMA };
const LATER_DEFAULTS = getDefaults(LATER_FIELDS);
const LATER_VALUES = { subtitle: 'Été', skewDegrees: 90, altitude: -1.5, sourceHash: '00ff00ff' };
const [ID_1, ID_2, ID_3, NOTE_ID] = [1, 2, 3, 501].map(createTestId);

async function createStoreWithItems() {
  const testStore = await createTestStore(SMALL_LIMITS);
  const items = Array.from({ length: 9 }, (_, number) => createStoredItem(number));
  await testStore.store.commitChanges([{ type: 'addItems', items: items.slice(0, 8) }]);
  await testStore.store.compactSlots();
  await testStore.store.commitChanges([{ type: 'addItems', items: items.slice(8) }]);
  return testStore;
}

test('a later release gives its new columns their defaults, in segments and in deltas', async () => {
  const { openStore } = await createStoreWithItems();
  const { index } = await openStore(LATER);
  expect(index).toMatchObject({ notes: [], items: Array(9).fill(LATER_DEFAULTS) });
});

describe('data of a later release', () => {
  const NOTE = { id: NOTE_ID, itemId: ID_1, text: 'secret note', pageNumber: 7 };

  /** Item 1 has new data in the snapshot, and item 2 in deltas. */
  async function createLaterVault() {
    const testStore = await createStoreWithItems();
    const laterStore = await testStore.openStore(LATER);
    await laterStore.commitChanges([
      {
        type: 'updateItems',
        ids: [ID_1],
        patch: { ...LATER_VALUES, topics: ['first'], derivation: 'scan' },
      },
      { type: 'putRows', table: 'notes', rows: [NOTE] },
    ]);
    await laterStore.replaceIndex({ ...laterStore.index, reminders: [{ days: 7 }] });
    await laterStore.commitChanges([
      { type: 'updateItems', ids: [ID_2], patch: LATER_VALUES },
      { type: 'putRows', table: 'notes', rows: [{ id: ID_2, itemId: ID_2, text: 'other' }] },
      { type: 'appendKeyword', itemIds: [ID_1, ID_2], keyword: 'shared' },
      { type: 'appendKeyword', itemIds: [ID_1], keyword: 'secret keyword' },
      { type: 'updateProperties', patch: { theme: 'dark' } },
    ]);
    return { ...testStore, laterIndex: laterStore.index, store: await testStore.openStore() };
  }

  test("survives the older writer's commits and compaction, with its encodings", async () => {
    const { store, storage, openStore, laterIndex } = await createLaterVault();
    const newItem = createStoredItem(9);
    await store.commitChanges([
      { type: 'updateItems', ids: [ID_1, ID_2, ID_3], patch: { isFavorite: true } },
      { type: 'addItems', items: [newItem] },
    ]);
    await store.compactSlots();

    const items = laterIndex.items.map((item) => ({
      ...item,
      isFavorite: [ID_1, ID_2, ID_3].includes(item.id),
    }));
    expect((await openStore(LATER)).index).toEqual({
      ...laterIndex,
      generation: laterIndex.generation + 1,
      items: [{ ...newItem, ...LATER_DEFAULTS, timelineMs: items[0].timelineMs }, ...items],
    });
    const [{ tables }] = await decryptSlots(storage);
    const columns = tables.flatMap((table) => table.columns);
    for (const [name, field] of Object.entries({
      ...LATER_FIELDS,
      ...LATER_SCHEMA.tables.notes.fields,
    })) {
      const encodings = columns.filter((column) => column[0] === name).map((column) => column[1]);
      expect([name, ...new Set(encodings)]).toEqual([name, field.encoding]);
    }
  });

  test('takes no space in the segments that do not use it, whichever release writes', async () => {
    const { storage, openStore } = await createLaterVault();
    for (const overrides of [{}, LATER]) {
      const store = await openStore(overrides);
      await store.replaceIndex(store.index);
      const [{ tables }] = await decryptSlots(storage);
      const laterTables = tables.filter(({ columns }) =>
        columns.some(([name]) => name in LATER_FIELDS),
      );
      expect(laterTables).toHaveLength(1);
    }
  });

  test("survives the older writer's backup file", async () => {
    const { store, storage, context, openStore, laterIndex } = await createLaterVault();
    const keyBlock = storage.getFiles().get('header').subarray(0, 4096);
    const slot = await encodeSlot(context, keyBlock, store.index, new AbortController().signal);
    for (const path of ['index-0', 'index-1']) storage.setFile(path, slot);
    expect((await openStore(LATER)).index).toEqual(laterIndex);
  });

  test('is deleted with its item by the older writer', async () => {
    const { store, storage, openStore } = await createLaterVault();
    await commitAndCompact(store, { type: 'removeItems', ids: [ID_1] });

    for (const { plaintexts } of await decryptSlots(storage)) {
      expect(plaintexts.join()).not.toMatch(new RegExp(`secret|${ID_1}`));
    }
    const laterStore = await openStore(LATER);
    expect(laterStore.index.notes).toEqual([
      { id: ID_2, itemId: ID_2, text: 'other', pageNumber: 1 },
    ]);
    expect(laterStore.getItem(ID_2)).toMatchObject({ ...LATER_VALUES, topics: ['shared'] });
  });
});

test.each([1, 2])('two releases that take turns match a model, with seed %d', async (seed) => {
  const choose = createSeededChooser(seed);
  const { storage, openStore } = await createTestStore({ ...SMALL_LIMITS, segmentRowCount: 8 });
  const model = { index: createEmptyIndex('', LATER_SCHEMA), itemsById: new Map() };
  const deletedIds = [];
  let itemCount = 0;
  const chooseDate = () => `${2000 + choose(30)}-01-01T00:00:00`;
  // Half of the choices are among the newest items, which have a segment of their own.
  const chooseItemId = () => model.index.items[choose(choose(2) ? 4 : model.index.items.length)].id;
  const createAddition = (count) => ({
    type: 'addItems',
    items: Array.from({ length: count }, () =>
      createStoredItem(itemCount++, { capturedAt: chooseDate() }),
    ),
  });
  const createUpdate = (patch) => ({ type: 'updateItems', ids: [chooseItemId()], patch });
  const changeFactories = [
    () => createAddition(1 + choose(5)),
    () => createUpdate({ capturedAt: chooseDate() }),
    () => createUpdate({ width: choose(99) }),
    () => ({ type: 'removeItems', ids: [chooseItemId()] }),
    // Only the later release makes these.
    () => createUpdate(choose(3) ? LATER_VALUES : { subtitle: null, skewDegrees: 0 }),
    () => ({ type: 'appendKeyword', itemIds: [chooseItemId()], keyword: `${choose(99)}` }),
    () => ({ type: 'deleteRows', table: 'notes', ids: [createTestId(9000 + choose(12))] }),
    () => ({
      type: 'putRows',
      table: 'notes',
      rows: [{ id: createTestId(9000 + choose(12)), text: `${choose(99)}` }].map((row) => ({
        ...row,
        itemId: model.index.notes.find(({ id }) => id === row.id)?.itemId ?? chooseItemId(),
      })),
    }),
  ];

  async function commitChange(store, change) {
    await commitAndCompact(store, change);
    if (change.type === 'removeItems') deletedIds.push(...change.ids);
    const parsedChange = LATER_SCHEMA.changeTypes[change.type].schema.parse(change);
    const result = applyChanges(model.index, model.itemsById, [parsedChange], 0, LATER_SCHEMA);
    model.index = result.index;
    updateItemMap(model.itemsById, result.itemChanges);
  }

  await commitChange(await openStore(), createAddition(150));
  for (let sessionIndex = 0; sessionIndex < 25; sessionIndex++) {
    const isLater = choose(2) === 0;
    const store = await openStore(isLater ? LATER : {});
    for (let stepCount = choose(14); stepCount >= 0; stepCount--) {
      await commitChange(store, changeFactories[choose(isLater ? 8 : 4)]());
    }
    const { items, notes } = (await openStore(LATER)).index;
    expect(items).toEqual(model.index.items);
    expect(new Set(notes)).toEqual(new Set(model.index.notes));
    const plaintext = (await decryptSlots(storage)).flatMap((slot) => slot.plaintexts).join();
    expect(deletedIds.filter((id) => plaintext.includes(id))).toEqual([]);
  }
});

describe('a later release that is not compatible', () => {
  const { version } = LATER_SCHEMA;
  const UNSUPPORTED = { code: 'unsupportedVersion' };

  async function createVaultRequiring(minReaderVersion) {
    const testStore = await createStoreWithItems();
    const olderSlot = testStore.storage.getFiles().get('index-0').slice();
    const compatibility = { minReaderVersion, minWriterVersion: version };
    const laterStore = await testStore.openStore({
      indexSchema: { ...LATER_SCHEMA, compatibility },
    });
    await laterStore.repairSlots();
    testStore.storage.writtenBytes = 0;
    return { ...testStore, olderSlot };
  }

  test('minWriterVersion in either slot makes the index view-only', async () => {
    const { storage, openStore, olderSlot } = await createVaultRequiring(INDEX_SCHEMA.version);
    storage.setFile('index-0', olderSlot);
    const store = await openStore();
    expect([store.isWritable, store.index.items.length]).toEqual([false, 9]);
    await expect(store.repairSlots()).rejects.toMatchObject(UNSUPPORTED);
    await expect(store.compactSlots()).rejects.toMatchObject(UNSUPPORTED);
    await expect(store.replaceIndex(createEmptyIndex('New'))).rejects.toMatchObject(UNSUPPORTED);
    await expect(store.commitChanges([{ type: 'removeItems', ids: [ID_1] }])).rejects.toMatchObject(
      UNSUPPORTED,
    );
    expect(storage.writtenBytes).toBe(0);

    const { store: backupStore } = await createTestStore();
    await expect(backupStore.replaceIndex(store.index)).rejects.toMatchObject(UNSUPPORTED);
  });

  test('a damaged index with a later minWriterVersion is not offered for rebuilding', async () => {
    const { storage, openStore } = await createVaultRequiring(INDEX_SCHEMA.version);
    for (const path of ['index-0', 'index-1']) storage.getFiles().get(path).fill(0, 4608);
    await expect(openStore()).rejects.toMatchObject(UNSUPPORTED);
  });

  test('minReaderVersion in either slot refuses the index', async () => {
    const { storage, openStore, olderSlot } = await createVaultRequiring(version);
    storage.setFile('index-0', olderSlot);
    await expect(openStore()).rejects.toMatchObject(UNSUPPORTED);
  });

  test.each(['delta', 'segment'])(
    'a value in a %s that is not understood is not damage, and the other slot does not replace it',
    async (location) => {
      const { storage, openStore } = await createStoreWithItems();
      const olderSlot = storage.getFiles().get('index-0').slice();
      const itemFields = {
        ...INDEX_SCHEMA.itemFields,
        kind: defineField('dictionary', z.string()),
      };
      const changeTypes = createChangeTypes(itemFields, INDEX_SCHEMA.tables);
      const laterStore = await openStore({
        indexSchema: { ...INDEX_SCHEMA, itemFields, changeTypes },
      });
      await laterStore.commitChanges([
        { type: 'updateItems', ids: [ID_1], patch: { kind: 'text' } },
      ]);
      if (location === 'segment') await laterStore.compactSlots();
      storage.setFile('index-0', olderSlot);
      await expect(openStore()).rejects.toMatchObject(UNSUPPORTED);
    },
  );
});
