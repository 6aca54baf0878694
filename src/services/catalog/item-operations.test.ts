import { addTestItems, createTestVault } from '../../../test/support/create-test-vault';
import { renameItem, revertField, setCaptureDate, updateItems } from './item-operations';

let vault, storage;
beforeEach(async () => ({ vault, storage } = await createTestVault()));
afterEach(() => vault.close());

const PDF = 'application/pdf';
const JPEG = 'image/jpeg';

test.each([
  ['scan.PDF', 'Passport', 'Passport.PDF', PDF],
  ['scan.pdf', 'Minutes 14.03.2023', 'Minutes 14.03.2023.pdf', PDF],
  ['scan.pdf', 'Receipt Booking.com', 'Receipt Booking.com.pdf', PDF],
  ['scan.pdf', 'Smith & Co.', 'Smith & Co.pdf', PDF],
  ['clip.m4a', 'Meeting at 10.30am', 'Meeting at 10.30am.m4a', 'audio/mp4'],
  ['rows.csv', 'Orders Amazon.in', 'Orders Amazon.in.csv', 'text/plain'],
  ['sheet.numbers', 'Budget', 'Budget.numbers', 'application/zip'],
  ['wallet.kdbx', 'Passwords.KDBX', 'Passwords.KDBX', 'application/octet-stream'],
  ['scan.jpeg', ' Passport.jpg ', 'Passport.jpg', JPEG],
  ['scan.jpg', 'Passport.pdf', 'Passport.pdf.jpg', JPEG],
  ['mislabelled.png', 'Passport.JPG', 'Passport.JPG', JPEG],
  ['rows.txt', 'Orders.csv', 'Orders.csv', 'text/plain'],
  ['notes', 'Will', 'Will', 'text/plain'],
  ['.profile', 'Shell settings', 'Shell settings', 'text/plain'],
  ['Scan at 10.30am', 'Will', 'Will', PDF],
  ['download', 'Will.pdf', 'Will.pdf', PDF],
])('renaming %j to %j gives %j', async (name, text, expectedName, mime) => {
  const [item] = await addTestItems(vault, [{ name, mime }]);
  await renameItem(vault, item, text);
  expect(vault.getItem(item.id).name).toBe(expectedName);
});

test.each([
  ['scan.pdf', 'Booking.com', 'Hotel.pdf', PDF],
  ['notes', 'Booking.com', 'Hotel', 'text/plain'],
  ['rows.txt', 'Orders.csv', 'Hotel.csv', 'text/plain'],
])('%j, now named %j, is renamed to %j', async (name, storedName, expectedName, mime) => {
  const [item] = await addTestItems(vault, [{ name, mime }]);
  await updateItems(vault, [item], { name: storedName });
  await renameItem(vault, vault.getItem(item.id), 'Hotel');
  expect(vault.getItem(item.id).name).toBe(expectedName);
});

test('a damaged item can be renamed', async () => {
  const [item] = await addTestItems(vault, [{ name: 'a.kdbx', mime: 'application/octet-stream' }]);
  storage.setFile(`blobs/${item.blobId}.bin`, new Uint8Array(9));
  await renameItem(vault, item, 'Booking.com');
  expect(vault.getItem(item.id).name).toBe('Booking.com.kdbx');
});

test('a name that exceeds the limit with its extension is rejected', async () => {
  const [item] = await addTestItems(vault, [{ name: 'a.jpg' }]);
  await expect(renameItem(vault, item, 'b'.repeat(252))).rejects.toMatchObject({
    details: { code: 'nameTooLong', maxLength: 251 },
  });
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
