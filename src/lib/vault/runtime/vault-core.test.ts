import {
  addTestItems,
  createNewItem,
  createTestVault,
  reopenTestVault,
} from '../../../../test/support/create-test-vault';
import { flushPromises } from '../../../../test/support/start-test-app';
import { getVaultCore } from './core-registry';

const neverSettle = () => new Promise(() => {});
const createStalledItem = (vault) => ({
  ...createNewItem(vault),
  content: { readBytes: neverSettle },
});

test.each([
  ['source', (vault) => vault.createItemWriter().addItem(createStalledItem(vault)), 1],
  ['decoder', (vault) => vault.createItemWriter().addItem(createNewItem(vault), neverSettle()), 2],
  ['output', (vault, item) => vault.streamItem(item, neverSettle), 1],
])('a stalled %s does not keep the keys in memory', async (_, startTask, expectedItemCount) => {
  const { vault, storage, environment } = await createTestVault();
  const [item] = await addTestItems(vault, [{}]);
  const errorCode = startTask(vault, item).catch(({ code }) => code);
  await flushPromises();

  void vault.close();
  await flushPromises();

  expect(() => getVaultCore(vault).context.keys.getMasterKey()).toThrow('zeroed');
  expect(await errorCode).toBe('locked');
  expect(storage.openHandleCount).toBe(0);
  expect((await reopenTestVault(environment)).getIndex().items).toHaveLength(expectedItemCount);
});
