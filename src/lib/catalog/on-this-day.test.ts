import { createItemRecord } from '../../../test/support/catalog-records';
import { compareItems } from '../vault/model/item-order';
import { selectOnThisDay } from './on-this-day';

function selectDates(dates, today) {
  const items = dates.map((capturedAt) => createItemRecord(capturedAt, { capturedAt }));
  return selectOnThisDay(items.sort(compareItems), new Date(`${today}T12:00`)).map(({ id }) => id);
}

test('selects the whole day in past years only', () => {
  const expectedDates = ['2026-03-14T23:59:59-08:00', '1987-03-14T00:00:00+13:00'];
  const otherDates = [
    '2028-03-14T10:00:00',
    '2027-03-14T10:00:00',
    '2026-03-15T00:00:00',
    '2026-03-13T23:59:59',
  ];
  expect(selectDates([...otherDates, ...expectedDates], '2027-03-14')).toEqual(expectedDates);
});

test.each([
  ['2027-02-28', ['2024-02-29', '2024-02-28', '2023-02-28']],
  ['2027-03-01', ['2024-03-01', '2023-03-01']],
  ['2028-02-28', ['2024-02-28', '2023-02-28']],
  ['2028-02-29', ['2024-02-29']],
])('on %s, shows the leap day exactly once a year', (today, expectedDays) => {
  const addTime = (day) => `${day}T10:00:00`;
  const days = ['2024-03-01', '2024-02-29', '2024-02-28', '2023-03-01', '2023-02-28'];
  expect(selectDates(days.map(addTime), today)).toEqual(expectedDays.map(addTime));
});

test('uses the local date of addedAt for an item without a capture date', () => {
  const addedAt = new Date(2025, 2, 14, 23, 30).toISOString().replace('.000', '');
  const items = [createItemRecord('scan', { addedAt })];
  expect(selectOnThisDay(items, new Date(2027, 2, 14))).toEqual(items);
  expect(selectOnThisDay(items, new Date(2027, 2, 15))).toEqual([]);
});
