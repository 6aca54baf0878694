import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { getDaysLeft, sortByDaysLeft } from '../../lib/catalog/retention';
import { deleteExpiredItems, moveToRecentlyDeleted } from './recently-deleted';

let session;
let items;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date('2027-03-01T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  session = await createTestVault();
  items = await addTestItems(session.vault, [{ name: 'first' }, { name: 'second' }]);
});

afterEach(async () => {
  await session.vault.close();
  jest.useRealTimers();
});

function deleteItemAt(time, item = items[0]) {
  jest.setSystemTime(new Date(time));
  return moveToRecentlyDeleted(session, [item]);
}

async function countItemsAt(time) {
  jest.setSystemTime(new Date(time));
  await deleteExpiredItems(session, new AbortController().signal);
  return session.vault.getIndex().items.length;
}

test('an item is kept for exactly 30 days', async () => {
  await deleteItemAt('2027-06-01T12:00:00Z');
  expect(await countItemsAt('2027-07-01T11:59:59Z')).toBe(2);
  expect(await countItemsAt('2027-07-01T12:00:00Z')).toBe(1);
});

test.each(['1970-01-01T00:05:00Z', '2020-01-01T00:00:00Z', '2027-01-15T00:00:00Z'])(
  'with the clock at %s during deletion, the 30 days start once it is right',
  async (wrongTime) => {
    await deleteItemAt(wrongTime);
    expect(await countItemsAt(wrongTime)).toBe(2);
    expect(await countItemsAt('2027-06-01T12:00:00Z')).toBe(2);
    expect(await countItemsAt('2027-07-01T11:59:59Z')).toBe(2);
    expect(await countItemsAt('2027-07-01T12:00:00Z')).toBe(1);
  },
);

test('the latest deletion is listed first', async () => {
  await deleteItemAt('2027-06-01T12:00:00', items[1]);
  await deleteItemAt('2027-06-11T08:00:00', items[0]);
  const now = new Date();
  const sortedItems = sortByDaysLeft(session.vault.getIndex().items, now);
  expect(sortedItems.map((item) => [item.name, getDaysLeft(item, now)])).toEqual([
    ['first', 30],
    ['second', 20],
  ]);
});

test('a selection of any size can be deleted on a full drive', async () => {
  const { vault, storage } = session;
  const ids = Array.from({ length: 15_000 }, () => vault.createId());
  const manyItems = ids
    .sort()
    .reverse()
    .map((id) => ({ ...items[0], id, blobId: id }));
  const index = { ...vault.getIndex(), items: manyItems };
  await vault.core.runWrite(() => vault.core.store.replaceIndex(index));
  storage.isFull = true;

  await moveToRecentlyDeleted(session, manyItems);

  expect(vault.getIndex().items.filter((item) => item.deletedAt === null)).toHaveLength(0);
});
