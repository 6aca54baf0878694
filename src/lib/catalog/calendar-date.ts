import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange } from './item-query';

/** `YYYY-MM-DD` in local time. */
export function formatCalendarDate(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}

/** "14 Mar 2023", "14 Mar 2023 – 2 Apr 2023" */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])]
    .map((date) => format(parseISO(date), 'd MMM yyyy'))
    .join(' – ');
}
