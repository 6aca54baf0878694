import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import prettyBytes from 'pretty-bytes';
import type { DateRange } from '../lib/catalog/item-query';
import { activeLocale, defineLocaleState } from './active-locale';
import type { DatePatterns } from './catalogs/date-patterns';

// On Hermes, each use of `Intl` is a call into Java, so the frequent cases avoid it.
const getNumberFormat = defineLocaleState(({ languageTag }) => new Intl.NumberFormat(languageTag));
const getPercentageFormat = defineLocaleState(
  ({ languageTag }) => new Intl.NumberFormat(languageTag, { style: 'percent' }),
);
const getDecimalSeparator = defineLocaleState(() => getNumberFormat().format(1.5)[1]!);

function formatWithPattern(date: Date | number, pattern: string): string {
  return format(date, pattern, { locale: activeLocale.getState().dateLocale });
}

function formatWithStyle(date: Date | number, style: keyof DatePatterns): string {
  return formatWithPattern(date, activeLocale.getState().datePatterns[style]);
}

/** Romance languages write a month in lower case, except at the start of a heading. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1.2 MB" */
export function formatBytes(byteCount: number): string {
  const { byteSymbol } = activeLocale.getState();
  return prettyBytes(byteCount).replace('.', getDecimalSeparator).replace('B', byteSymbol);
}

/** "12,345" */
export function formatNumber(value: number): string {
  const hasOnlyDigits = Number.isInteger(value) && value >= 0 && value < 1000;
  return hasOnlyDigits ? String(value) : getNumberFormat().format(value);
}

/** "0:07", "12:34", "1:02:03" */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "7 January 2027" */
export function formatDate(date: Date | number): string {
  return formatWithStyle(date, 'date');
}

/** "7 January 2027, 21:04" */
export function formatDateTime(date: Date | number): string {
  const { uses24HourClock } = activeLocale.getState();
  return formatWithStyle(date, uses24HourClock ? 'dateTime24Hour' : 'dateTime12Hour');
}

/** "January 2027", for a heading. */
export function formatMonth(date: Date | number): string {
  return capitalizeText(formatWithStyle(date, 'month'));
}

/** "January", for a heading. */
export function formatMonthName(date: Date | number): string {
  return capitalizeText(formatWithPattern(date, 'LLLL'));
}

/** "M" for a Monday */
export function formatWeekdayInitial(date: Date | number): string {
  return capitalizeText(formatWithPattern(date, 'ccccc'));
}

/** "2.8": rounded, without trailing zeros or grouping. */
export function formatDecimal(value: number, maxFractionDigits: number): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace('.', getDecimalSeparator);
}

/** "45%" for 0.45 */
export function formatPercentage(fraction: number): string {
  return getPercentageFormat().format(fraction);
}

/** "40 minutes", "3 hours" */
export function formatRoundedDuration(durationMs: number): string {
  return formatDistanceStrict(0, durationMs, { locale: activeLocale.getState().dateLocale });
}

/** "7 Jan 2027" */
export function formatShortDate(date: Date | number): string {
  return formatWithStyle(date, 'shortDate');
}

/** "7 January" */
export function formatDayAndMonth(date: Date | number): string {
  return formatWithStyle(date, 'dayAndMonth');
}

/** "2027" */
export function formatYear(date: Date | number): string {
  return formatWithStyle(date, 'year');
}

/** "14 Mar 2023", "14 Mar 2023 – 2 Apr 2023" */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])]
    .map((date) => formatShortDate(parseISO(date)))
    .join(' – ');
}
