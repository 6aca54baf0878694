import { createItemRecord } from '../../../../../test/support/catalog-records';
import { createTestVault, TEST_PASSWORD } from '../../../../../test/support/create-test-vault';
import { createSeededChooser } from '../../../../../test/support/seeded-random';
import { STEP_LENGTH } from '../../../steps';
import { compareItems } from '../../model/item-order';
import { ItemPass } from '../../model/item-pass';
import { getVaultCore } from '../../runtime/core-registry';
import { unlockVault } from '../../runtime/unlock-vault';

const ITEM_COUNT = 3 * STEP_LENGTH + 5;

const joinIds = (items) => items.map(({ id }) => id).join();

test('an unsorted index of several steps is merged, passed to subscribers and compacted', async () => {
  const { environment, storage, ...created } = await createTestVault();
  const choose = createSeededChooser(1);
  const items = Array.from({ length: ITEM_COUNT }, (_, itemIndex) =>
    createItemRecord(`00000000-0000-4000-8000-${String(itemIndex).padStart(12, '0')}`, {
      capturedAt: new Date(choose(5000) * 1000).toISOString().slice(0, 19),
    }),
  );
  await getVaultCore(created.vault).store.replaceIndex({ ...created.vault.getIndex(), items });
  await created.vault.close();
  items.sort(compareItems);

  const vault = await unlockVault(environment, { password: TEST_PASSWORD });
  const addItems = jest.fn();
  const itemPass = new ItemPass(() => ({ addItems }));
  vault.subscribe((itemChanges) => itemChanges ?? itemPass.collectItems(vault), itemPass);
  await vault.waitUntilLoaded();
  const batches = addItems.mock.calls.map(([batch]) => batch);
  expect(batches.map(({ length }) => length)).toEqual([...Array(3).fill(STEP_LENGTH), 5]);
  expect(joinIds(batches.flat())).toBe(joinIds(items));

  const deletedItems = [0, STEP_LENGTH, 2 * STEP_LENGTH].flatMap((index) => items.splice(index, 1));
  await vault.deleteItemsPermanently(deletedItems.map(({ id }) => id));
  await vault.close();
  expect(storage.openHandleCount).toBe(0);
  const reopenedVault = await unlockVault(environment, { password: TEST_PASSWORD });
  await reopenedVault.waitUntilIdle();
  expect(joinIds(reopenedVault.getIndex().items)).toBe(joinIds(items));
});
