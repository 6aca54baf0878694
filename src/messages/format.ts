import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import prettyBytes from 'pretty-bytes';
import type { DateRange } from '../lib/catalog/item-query';

/** "1.2 MB" */
export function formatBytes(byteCount: number): string {
  return prettyBytes(byteCount);
}

const numberFormat = new Intl.NumberFormat('en-GB');

/** "12,345" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 item", "12,345 items" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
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
  return format(date, 'd MMMM yyyy');
}

/** "7 January 2027, 21:04" */
export function formatDateTime(date: Date | number): string {
  return format(date, 'd MMMM yyyy, HH:mm');
}

/** "January 2027" */
export function formatMonth(date: Date | number): string {
  return format(date, 'MMMM yyyy');
}

/** "2.8": rounded, without trailing zeros or grouping. */
export function formatDecimal(value: number, maxFractionDigits: number): string {
  return String(Number(value.toFixed(maxFractionDigits)));
}

/** "45%" for 0.45 */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "40 minutes", "3 hours" */
export function formatRoundedDuration(durationMs: number): string {
  return formatDistanceStrict(0, durationMs);
}

/** "7 Jan 2027" */
export function formatShortDate(date: Date | number): string {
  return format(date, 'd MMM yyyy');
}

/** "7 January" */
export function formatDayAndMonth(date: Date | number): string {
  return format(date, 'd MMMM');
}

/** "2027" */
export function formatYear(date: Date | number): string {
  return format(date, 'yyyy');
}

/** "14 Mar 2023", "14 Mar 2023 – 2 Apr 2023" */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])]
    .map((date) => formatShortDate(parseISO(date)))
    .join(' – ');
}
