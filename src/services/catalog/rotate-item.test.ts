import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { rotateItem } from './rotate-item';

test('taps that overlap add up, and change nothing but the rotation', async () => {
  const { vault } = await createTestVault();
  const [item] = await addTestItems(vault, [{}]);

  await Promise.all([1, 2, 3].map(() => rotateItem(vault, item.id)));
  expect(vault.getItem(item.id)).toEqual({ ...item, rotation: 270 });

  await rotateItem(vault, item.id);
  expect(vault.getItem(item.id)).toEqual(item);
});
