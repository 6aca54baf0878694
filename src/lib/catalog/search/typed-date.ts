import { isExists } from 'date-fns/isExists';
import { getDayInterval, getMonthInterval, type TimeInterval } from '../time-interval';

/** An absent field matches any value. `month` starts at 1. */
interface TypedDate {
  readonly year?: number;
  readonly month?: number;
  readonly day?: number;
}

interface DateToken {
  readonly type: 'year' | 'name' | 'number';
  readonly value: number;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MIN_MONTH_PREFIX_LENGTH = 3;
const LEAP_YEAR = 2000;
const YEAR_RANGE_PATTERN = /^((?:18|19|20)\d\d) ?(?:-|\u2013|to) ?((?:18|19|20)\d\d)$/;

/** The readings of each sequence of token types. `03/04/2023` has two. */
const FIELD_ORDERS: Readonly<Record<string, (keyof TypedDate)[][]>> = {
  year: [['year']],
  'year number': [['year', 'month']],
  'year name': [['year', 'month']],
  'name year': [['month', 'year']],
  'number year': [['month', 'year']],
  'number name': [['day', 'month']],
  'name number': [['month', 'day']],
  'year number number': [['year', 'month', 'day']],
  'year name number': [['year', 'month', 'day']],
  'number name year': [['day', 'month', 'year']],
  'name number year': [['month', 'day', 'year']],
  'number number year': [
    ['day', 'month', 'year'],
    ['month', 'day', 'year'],
  ],
};

function parseToken(text: string): DateToken | null {
  if (/^[12]\d{3}$/.test(text)) return { type: 'year', value: Number(text) };
  if (/^\d\d?(st|nd|rd|th)?$/.test(text)) return { type: 'number', value: parseInt(text, 10) };
  if (text.length < MIN_MONTH_PREFIX_LENGTH) return null;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(text));
  return monthIndex < 0 ? null : { type: 'name', value: monthIndex + 1 };
}

/** Every valid reading of the whole of `foldedText` as a date, or each year of a range of years. */
export function parseTypedDates(foldedText: string): TypedDate[] {
  const rangeYears = YEAR_RANGE_PATTERN.exec(foldedText)?.slice(1).map(Number);
  if (rangeYears) {
    const firstYear = Math.min(...rangeYears);
    const length = Math.max(...rangeYears) - firstYear + 1;
    return Array.from({ length }, (_, index) => ({ year: firstYear + index }));
  }
  // Alone, an abbreviation is more probably the start of another word.
  if (MONTH_NAMES.includes(foldedText)) return [{ month: MONTH_NAMES.indexOf(foldedText) + 1 }];
  const tokens = foldedText
    .split(/[ ,./-]+/)
    .filter(Boolean)
    .map(parseToken);
  if (!tokens.every((token) => token !== null)) return [];
  const fieldOrders = FIELD_ORDERS[tokens.map((token) => token.type).join(' ')] ?? [];
  return fieldOrders
    .map((fields): TypedDate =>
      Object.fromEntries(fields.map((field, index) => [field, tokens[index]!.value])),
    )
    .filter(({ year = LEAP_YEAR, month = 1, day = 1 }) => isExists(year, month - 1, day));
}

/** The part of `year` that `date` denotes, or null if there is none. */
export function getTypedDateInterval(date: TypedDate, year: number): TimeInterval | null {
  if (date.year !== undefined && date.year !== year) return null;
  if (date.month === undefined) return getMonthInterval(year, 0, 12);
  const monthIndex = date.month - 1;
  if (date.day === undefined) return getMonthInterval(year, monthIndex);
  return isExists(year, monthIndex, date.day) ? getDayInterval(year, monthIndex, date.day) : null;
}
