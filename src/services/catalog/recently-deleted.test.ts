import fc from 'fast-check';
import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { getRemainingDayCount, sortByDeletedAt } from '../../lib/catalog/retention';
import { deleteExpiredItems, moveToRecentlyDeleted } from './recently-deleted';
import { getVaultCore } from '../../lib/vault/runtime/core-registry';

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

const DAY_MS = 86_400_000;
const START_MS = Date.parse('2027-06-01T12:00:00Z');

const setClockDay = (dayIndex) => jest.setSystemTime(START_MS + dayIndex * DAY_MS);

function deleteItemOn(dayIndex, item = items[0]) {
  setClockDay(dayIndex);
  return moveToRecentlyDeleted(session, [item]);
}

/** Runs the expiry of an unlock, and returns whether `item` is still in the vault. */
async function isRetainedOn(dayIndex, item = items[0]) {
  setClockDay(dayIndex);
  await deleteExpiredItems(session, new AbortController().signal);
  return session.vault.getItem(item.id) !== undefined;
}

/** Unlocks every `intervalDays` from `firstDayIndex` on, and returns the day of expiry. */
async function findExpiryDay(firstDayIndex, intervalDays = 1) {
  let dayIndex = firstDayIndex;
  while (dayIndex < 1000 && (await isRetainedOn(dayIndex))) dayIndex += intervalDays;
  return dayIndex;
}

test.each([
  [1, 31],
  [7, 42],
  [30, 90],
])('with an unlock every %d days, an item expires on day %d', async (intervalDays, expectedDay) => {
  await deleteItemOn(0);
  expect(await findExpiryDay(0, intervalDays)).toBe(expectedDay);
  expect(session.vault.getIndex().properties.clockReadings).toEqual([]);
});

test('unlocks with the clock a year ahead delete nothing, and do not delay expiry', async () => {
  await deleteItemOn(0);
  for (const dayIndex of [1, 2, 367, 368, 3, 369]) expect(await isRetainedOn(dayIndex)).toBe(true);
  expect(await findExpiryDay(4)).toBe(31);
});

test.each([-45, -2000, -START_MS / DAY_MS, 3650])(
  'with the clock wrong by %d days during deletion, the period starts once it is right',
  async (errorDays) => {
    await deleteItemOn(errorDays);
    expect(await isRetainedOn(errorDays)).toBe(true);
    expect(await findExpiryDay(0)).toBe(errorDays < 0 ? 30 : 31);
  },
);

test('readings from before a deletion on a slow clock do not count towards its period', async () => {
  await deleteItemOn(-25, items[1]);
  for (let dayIndex = -25; dayIndex < 0; dayIndex++) await isRetainedOn(dayIndex);
  await deleteItemOn(-45);
  expect(await findExpiryDay(0)).toBe(30);
});

test('an import dated 2037 does not stop expiry', async () => {
  jest.setSystemTime(new Date('2037-01-01T00:00:00Z'));
  await addTestItems(session.vault, [{}]);
  await deleteItemOn(0);
  expect(await findExpiryDay(0)).toBe(31);
});

test('one period with a wrong clock never ends retention early, and expiry follows', async () => {
  const unlockCount = 12;
  const clockFault = fc.record({
    intervalsDays: fc.array(fc.integer({ min: 0, max: 6 }), {
      minLength: unlockCount,
      maxLength: unlockCount,
    }),
    firstWrongIndex: fc.nat(unlockCount),
    wrongCount: fc.integer({ min: 1, max: 4 }),
    errorDays: fc.oneof(fc.integer({ min: -50, max: 50 }), fc.constantFrom(-9000, 365, 3650)),
  });
  await fc.assert(
    fc.asyncProperty(clockFault, async (fault) => {
      const { intervalsDays, firstWrongIndex, wrongCount, errorDays } = fault;
      const getErrorDays = (readingIndex) =>
        readingIndex >= firstWrongIndex && readingIndex < firstWrongIndex + wrongCount
          ? errorDays
          : 0;
      items = await addTestItems(session.vault, [{}]);
      await deleteItemOn(getErrorDays(0));
      let dayIndex = 0;
      for (const [unlockIndex, intervalDays] of intervalsDays.entries()) {
        dayIndex += intervalDays;
        const isRetained = await isRetainedOn(dayIndex + getErrorDays(unlockIndex + 1));
        if (dayIndex < 30) expect(isRetained).toBe(true);
      }
      expect(await findExpiryDay(dayIndex)).toBeLessThanOrEqual(dayIndex + 31);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('the latest deletion is listed first, with the most days left', async () => {
  await deleteItemOn(0, items[1]);
  for (let dayIndex = 1; dayIndex <= 11; dayIndex++) await isRetainedOn(dayIndex);
  await deleteItemOn(11, items[0]);
  const index = session.vault.getIndex();
  expect(
    sortByDeletedAt(index.items).map(({ name, deletedAt }) => [
      name,
      getRemainingDayCount(deletedAt, index.properties, new Date()),
    ]),
  ).toEqual([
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
  await getVaultCore(vault).runWrite(() => getVaultCore(vault).store.replaceIndex(index));
  storage.isFull = true;

  await moveToRecentlyDeleted(session, manyItems);

  expect(vault.getIndex().items.filter((item) => item.deletedAt === null)).toHaveLength(0);
});
