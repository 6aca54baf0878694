import fc from 'fast-check';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
} from '../support/create-test-vault';
import {
  commitEdit,
  createNumberedItem,
  createTestId,
  TEST_DATE_TIME,
} from '../support/populate-vault';
import { createSeededChooser, createSeededSodium } from '../support/seeded-random';
import { assertVaultIntegrity } from './verify-recovery';

const selectKey = (map, number) => [...map.keys()][number % map.size] ?? null;

/** Each step applies one operation to the vault, and its expected effect to the model. */
const STEPS = {
  async addItem({ vault, items, folders }, number, stepIndex) {
    const item = createNumberedItem(stepIndex, number, {
      folderId: selectKey(folders, number),
      capturedAt: `${2000 + (number % 5)}-01-01T00:00:00`,
    });
    await addTestItems(vault, [item]);
    items.set(item.id, {
      name: item.name,
      folderId: item.folderId,
      capturedAt: item.capturedAt,
      content: createTestBytes(number, stepIndex),
    });
  },
  async updateItem({ vault, items, folders }, number) {
    const id = selectKey(items, number);
    if (!id) return;
    const patch = {
      name: `é ${number % 3}`,
      folderId: selectKey(folders, number),
      capturedAt: `${2000 + (number % 7)}-01-01T00:00:00`,
    };
    await commitEdit(vault, { type: 'updateItems', ids: [id], patch });
    Object.assign(items.get(id), patch);
  },
  async deleteItem({ vault, items }, number) {
    const id = selectKey(items, number);
    if (items.delete(id)) await vault.deleteItemsPermanently([id]);
  },
  async addFolder({ vault, folders }, number, stepIndex) {
    const folder = {
      id: createTestId(1000 + stepIndex),
      name: `F${stepIndex}`,
      parentId: selectKey(folders, number),
      createdAt: TEST_DATE_TIME,
    };
    await commitEdit(vault, { type: 'putFolders', folders: [folder] });
    folders.set(folder.id, folder);
  },
  async deleteFolder({ vault, items, folders }, number) {
    const id = selectKey(folders, number);
    if (!id) return;
    await commitEdit(vault, { type: 'deleteFolder', id });
    const { parentId } = folders.get(id);
    folders.delete(id);
    folders.forEach((folder) => folder.parentId === id && (folder.parentId = parentId));
    items.forEach((item) => item.folderId === id && (item.folderId = parentId));
  },
  async unplugDrive(state, number) {
    const { storage } = state.environment;
    storage.removeDrive(createSeededChooser(number));
    await state.vault.close();
    storage.reinsertDrive();
    state.vault = await reopenTestVault(state.environment);
  },
};

test('random operation sequences with unplugging match a model', async () => {
  const stepNames = [...Object.keys(STEPS), 'addItem', 'addItem'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...stepNames), fc.nat(4000)), {
    minLength: 10,
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (sequence, canSyncDirectories) => {
      const storage = new FakeVaultStorage({ canSyncDirectories });
      await createTestVault({ storage, limits: SMALL_LIMITS });
      const environment = { storage, limits: SMALL_LIMITS, sodium: createSeededSodium(1) };
      const state = {
        environment,
        vault: await reopenTestVault(environment),
        items: new Map(),
        folders: new Map(),
      };
      for (const [stepIndex, [name, number]] of [...sequence, ['unplugDrive', 0]].entries()) {
        await STEPS[name](state, number, stepIndex);
        const expectedRows = [...state.items].map(
          ([id, item]) => `${item.capturedAt} ${item.name} ${id} ${item.folderId}`,
        );
        const { items, folders } = state.vault.getIndex();
        expect(
          items.map((item) => `${item.capturedAt} ${item.name} ${item.id} ${item.folderId}`),
        ).toEqual(expectedRows.sort().reverse());
        expect(folders).toEqual([...state.folders.values()]);
      }
      for (const [id, { content }] of state.items) {
        expect(Buffer.compare(await state.vault.readItem(state.vault.getItem(id)), content)).toBe(
          0,
        );
      }
      await assertVaultIntegrity(state.vault, storage);
    }),
    { seed: 3, numRuns: 40 },
  );
});
