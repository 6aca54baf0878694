import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatUtcDateTime } from '../vault/date-time';
import type { Item } from '../vault/entities';
import { groupBy } from '../group-by';

export const RETENTION_DAYS = 30;

/** No vault is older, so an earlier time comes from a clock that was reset. */
const EARLIEST_VALID_MS = Date.UTC(2026, 0, 1);

/** Recorded while the clock is wrong. The retention period starts once the clock is right. */
const UNKNOWN_DELETED_AT = '1970-01-01T00:00:00Z';

/** False if `now` precedes an event that the vault has already recorded by more than a day. */
export function isClockPlausible(now: Date, latestRecordedMs: number): boolean {
  return now.getTime() >= Math.max(EARLIEST_VALID_MS, latestRecordedMs - millisecondsInDay);
}

export function createDeletedAt(now: Date, latestRecordedMs: number): string {
  if (!isClockPlausible(now, latestRecordedMs)) return UNKNOWN_DELETED_AT;
  return formatUtcDateTime(new Date(Math.max(now.getTime(), latestRecordedMs)));
}

/** Null if the item is not deleted, or if its retention period has not started. */
export function getExpiryMs({ deletedAt }: Item): number | null {
  const deletedMs = Date.parse(deletedAt ?? UNKNOWN_DELETED_AT);
  return deletedMs < EARLIEST_VALID_MS ? null : deletedMs + RETENTION_DAYS * millisecondsInDay;
}

/** 0 on the day of expiry and after it. */
export function getDaysLeft(item: Item, now: Date): number {
  const expiryMs = getExpiryMs(item);
  if (expiryMs === null) return RETENTION_DAYS;
  const deletedMs = expiryMs - RETENTION_DAYS * millisecondsInDay;
  return Math.max(0, RETENTION_DAYS - differenceInCalendarDays(now, deletedMs));
}

/** Latest deletion first. Items that were deleted together keep their order. */
export function sortByDaysLeft(deletedItems: readonly Item[], now: Date): Item[] {
  const batches = groupBy(deletedItems, (item) => item.deletedAt);
  const defaultExpiryMs = now.getTime() + RETENTION_DAYS * millisecondsInDay;
  return [...batches.values()]
    .map((items) => ({ items, expiryMs: getExpiryMs(items[0]!) ?? defaultExpiryMs }))
    .sort((left, right) => right.expiryMs - left.expiryMs)
    .flatMap(({ items }) => items);
}
