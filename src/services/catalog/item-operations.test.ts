import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { renameItem, revertField, setCaptureDate } from './item-operations';

let vault;
beforeEach(async () => ({ vault } = await createTestVault()));
afterEach(() => vault.close());

test.each([
  ['scan.PDF', 'Passport', 'Passport.PDF'],
  ['scan.pdf', 'Minutes 14.03.2023', 'Minutes 14.03.2023.pdf'],
  ['scan.jpeg', ' Passport.jpg ', 'Passport.jpg'],
  ['notes', 'Will', 'Will'],
])('renaming %j to %j gives %j', async (name, text, expectedName) => {
  const [item] = await addTestItems(vault, [{ name }]);
  await renameItem(vault, item, text);
  expect(vault.getItem(item.id).name).toBe(expectedName);
});

test('a name that leaves no room for the extension is refused', async () => {
  const [item] = await addTestItems(vault, [{ name: 'a.jpg' }]);
  await expect(renameItem(vault, item, 'b'.repeat(252))).rejects.toThrow('251 characters or fewer');
});

test("a new date keeps each item's time, and Undo restores the original values", async () => {
  const originalDates = ['2023-12-30T23:04:21+02:00', '2001-01-01T08:00:00', null];
  const items = await addTestItems(
    vault,
    originalDates.map((capturedAt) => ({ capturedAt })),
  );
  const getDates = () => items.map(({ id }) => vault.getItem(id).capturedAt);

  await setCaptureDate(vault, items, { date: '1975-06-01', time: null });
  expect(getDates()).toEqual([
    '1975-06-01T23:04:21',
    '1975-06-01T08:00:00',
    expect.stringMatching(/^1975-06-01T/),
  ]);

  await revertField(vault, items, 'capturedAt');
  expect(getDates()).toEqual(originalDates);
});
