import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Item } from '../../vault';
import { formatCalendarDate } from '../calendar-date';
import { findPartitionPoint } from '../partition-point';

export const EXPIRY_NOTICE_DAYS = 90;

/** 0 on the day itself, and negative after it. */
export function getDaysUntilExpiry(expiresOn: string, now: Date): number {
  return differenceInCalendarDays(parseISO(expiresOn), now);
}

/** Those that expire from today to `EXPIRY_NOTICE_DAYS` ahead. An old passport is not news. */
export function selectExpiringPapers(papersByExpiry: readonly Item[], now: Date): readonly Item[] {
  const countBefore = (dayOffset: number): number => {
    const date = formatCalendarDate(addDays(now, dayOffset));
    return findPartitionPoint(0, papersByExpiry.length, (index) => {
      const { expiresOn } = papersByExpiry[index]!;
      return expiresOn !== null && expiresOn < date;
    });
  };
  return papersByExpiry.slice(countBefore(0), countBefore(EXPIRY_NOTICE_DAYS + 1));
}
