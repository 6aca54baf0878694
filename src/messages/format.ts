import { format } from 'date-fns/format';
import prettyBytes from 'pretty-bytes';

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
