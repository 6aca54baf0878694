import fc from 'fast-check';
import { isValidCapturedAt } from '../../vault/model/date-time';
import { parseCaptureDate } from './capture-date';

test.each([
  ['2008:07:10 15:16:55', '2008-07-10T15:16:55'],
  ['2008.07.10  15:16:55', '2008-07-10T15:16:55'],
  ['2008/7/1 5:06:05', '2008-07-01T05:06:05'],
  ['2008: 7: 1  5: 6: 5', '2008-07-01T05:06:05'],
  ['2008:07:10:15:16:55', '2008-07-10T15:16:55'],
  [' 2008-07-10 15:16\0', '2008-07-10T15:16:00'],
  ['2008:07:10 03:16:55 PM', '2008-07-10T15:16:55'],
  ['2008:07:10 24:16:55', '2008-07-10T00:16:55'],
  ['20080710T151655Z', '2008-07-10T15:16:55Z'],
  ['20080710151655', '2008-07-10T15:16:55'],
  ['2008-07-10T15:16:55.644-0400', '2008-07-10T15:16:55-04:00'],
  ['2008-07-10T15:16-04:00', '2008-07-10T15:16:00-04:00'],
  ['1956-06-02', '1956-06-02T00:00:00'],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['1970:01:01 00:00:00', null],
  ['2023:02:30 10:00:00', null],
  ['2019', null],
  ['2019-11', null],
  [undefined, null],
])('parseCaptureDate(%j) is %j', (text, expected) => {
  expect(parseCaptureDate(text)).toBe(expected);
});

test.each([
  ['+05:30', '+05:30'],
  ['-0800', '-08:00'],
  ['   :  ', ''],
  ['+99:00', ''],
])('the offset tag %j appends %j', (offsetText, expected) => {
  expect(parseCaptureDate('2023:12:30 23:04:21', offsetText)).toBe(
    `2023-12-30T23:04:21${expected}`,
  );
});

test('every result is a valid capturedAt', () => {
  const dateLike = fc.stringMatching(
    /^[12]\d{3}[:-][01]\d[:-][0-3]\d[ T][0-2]\d:\d\d:\d\d(Z|[+-]\d\d:?\d\d)?$/,
  );
  fc.assert(
    fc.property(dateLike, (text) => {
      const capturedAt = parseCaptureDate(text);
      return capturedAt === null || isValidCapturedAt(capturedAt);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
