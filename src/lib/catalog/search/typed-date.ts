import { isExists } from 'date-fns/isExists';
import { getDayInterval, getMonthInterval, type TimeInterval } from '../time-interval';
import { ENGLISH_MONTH_NAMES, findMonthIndex } from './date-words';

/** An absent field matches any value. `month` starts at 1. */
interface DateFields {
  readonly year?: number;
  readonly month?: number;
  readonly day?: number;
}

interface TypedDate extends DateFields {
  /** Set if day and month are both numbers before the year, which people write in either order. */
  readonly isDayFirst?: boolean;
}

/** From the start of one date to the end of another. A single date is both. */
type TypedRange = readonly [first: TypedDate, last: TypedDate];

interface DateToken {
  readonly type: 'year' | 'name' | 'number';
  readonly value: number;
}

const LEAP_YEAR = 2000;
const RANGE_PREFIX_PATTERN = /^(from|between) /;
const RANGE_SEPARATOR_PATTERN = / (to|until|till|through) | ?(-|\u2014|\.\.) ?/g;
/** Keeps a number such as 1024-2048 from reading as a range of years. */
const MIN_RANGE_YEAR = 1800;
const MAX_RANGE_YEAR = 2099;

/** The readings of each sequence of token types. `03/04/2023` has two. */
const FIELD_ORDERS: Readonly<Record<string, (keyof DateFields)[][]>> = {
  year: [['year']],
  name: [['month']],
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
  const monthIndex = findMonthIndex(ENGLISH_MONTH_NAMES, text);
  return monthIndex < 0 ? null : { type: 'name', value: monthIndex + 1 };
}

function isExistingDate({ year = LEAP_YEAR, month = 1, day = 1 }: TypedDate): boolean {
  return isExists(year, month - 1, day);
}

/** Every valid reading of the whole of `text` as a date. */
function parseDates(text: string): TypedDate[] {
  const tokens = text
    .split(/[ ,./-]+/)
    .filter(Boolean)
    .map(parseToken);
  if (!tokens.every((token) => token !== null)) return [];
  const fieldOrders = FIELD_ORDERS[tokens.map((token) => token.type).join(' ')] ?? [];
  return fieldOrders
    .map((fields): TypedDate => ({
      ...Object.fromEntries(fields.map((field, index) => [field, tokens[index]!.value])),
      isDayFirst: fieldOrders.length > 1 ? fields[0] === 'day' : undefined,
    }))
    .filter(isExistingDate);
}

function isRangeYear({ year = LEAP_YEAR }: TypedDate): boolean {
  return year >= MIN_RANGE_YEAR && year <= MAX_RANGE_YEAR;
}

function parseRange(firstText: string, lastText: string): TypedRange[] {
  const firstToken = parseToken(firstText);
  const lastToken = parseToken(lastText);
  // "January 7 to 9"
  if (lastToken?.type === 'number' && /[a-z]{3}/.test(firstText)) {
    return parseDates(firstText)
      .filter(({ day = Infinity }) => day < lastToken.value)
      .map((first): TypedRange => [first, { ...first, day: lastToken.value }])
      .filter((range) => range.every(isExistingDate));
  }
  return parseDates(lastText).flatMap((last) => {
    // "7 to 9 January"
    const sharesMonth = firstToken?.type === 'number' && last.day !== undefined;
    const firstDates = sharesMonth ? [{ ...last, day: firstToken.value }] : parseDates(firstText);
    return firstDates
      .filter(({ isDayFirst }) => isDayFirst === undefined || last.isDayFirst !== !isDayFirst)
      .map((first): TypedRange => [first, last])
      .filter((range) => range.every(isRangeYear));
  });
}

function parseRanges(foldedText: string): TypedRange[] {
  // Alone, an abbreviation is more probably the start of another word.
  if (parseToken(foldedText)?.type === 'name' && !ENGLISH_MONTH_NAMES.includes(foldedText))
    return [];
  const dates = parseDates(foldedText);
  if (dates.length > 0) return dates.map((date) => [date, date]);
  const text = foldedText.replace(/^(between .+) and /, '$1 to ').replace(RANGE_PREFIX_PATTERN, '');
  return [...text.matchAll(RANGE_SEPARATOR_PATTERN)].flatMap(({ index, 0: separator }) =>
    parseRange(text.slice(0, index), text.slice(index + separator.length)),
  );
}

/** The part of `year` that `date` denotes. It is empty for 29 February of a common year. */
function getDateInterval({ month, day }: TypedDate, year: number): TimeInterval {
  if (month === undefined) return getMonthInterval(year, 0, 12);
  if (day === undefined) return getMonthInterval(year, month - 1);
  return getDayInterval(year, month - 1, day, isExists(year, month - 1, day) ? 1 : 0);
}

function getRangeIntervals(
  [first, last]: TypedRange,
  getYears: () => readonly number[],
): TimeInterval[] {
  // "December to January" ends in the following year.
  const yearStep = Number(
    getDateInterval(last, LEAP_YEAR).endMs <= getDateInterval(first, LEAP_YEAR).startMs,
  );
  const typedYear = first.year ?? (last.year === undefined ? null : last.year - yearStep);
  const firstYears =
    typedYear === null
      ? [...new Set(getYears().flatMap((year) => [year, year - yearStep]))]
      : [typedYear];
  return firstYears.map((firstYear) => {
    const firstInterval = getDateInterval(first, firstYear);
    const lastInterval = getDateInterval(last, last.year ?? firstYear + yearStep);
    return {
      startMs: Math.min(firstInterval.startMs, lastInterval.startMs),
      endMs: Math.max(firstInterval.endMs, lastInterval.endMs),
    };
  });
}

/**
 * The times that the whole of `foldedText` denotes as a date or a range of dates, in any reading.
 * Null if it is neither. `getYears` gives the years to which a date without a year applies.
 */
export function parseTypedIntervals(
  foldedText: string,
  getYears: () => readonly number[],
): TimeInterval[] | null {
  const ranges = parseRanges(foldedText);
  if (ranges.length === 0) return null;
  return ranges.flatMap((range) => getRangeIntervals(range, getYears));
}
