import { format } from 'date-fns/format';

/** `YYYY-MM-DD` in local time. */
export function formatCalendarDate(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}
