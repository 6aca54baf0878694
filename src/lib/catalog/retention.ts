import { millisecondsInDay } from 'date-fns/constants';
import { groupBy } from '../group-by';
import {
  formatUtcDateTime,
  type IndexEdit,
  type Item,
  type VaultIndex,
  type VaultProperties,
} from '../vault';

// A clock that jumped looks the same as a long absence. Retention is therefore measured over the
// intervals between recorded clock readings, and the longest interval is not counted.

export const RETENTION_DAYS = 30;

const RETENTION_MS = RETENTION_DAYS * millisecondsInDay;
/** With this limit, two forward jumps do not end a period either. */
const MAX_COUNTED_INTERVAL_MS = RETENTION_MS / 2;
const MIN_READING_INTERVAL_MS = millisecondsInDay / 2;

/** The recorded readings in the range (`startMs`, `now`]. A later one contradicts `now`. */
function getReadings(properties: VaultProperties, startMs: number, now: Date): string[] {
  return (properties.clockReadings ?? []).filter((reading) => {
    const readingMs = Date.parse(reading);
    return readingMs > startMs && readingMs <= now.getTime();
  });
}

function createReadingEdits(properties: VaultProperties, clockReadings: string[]): IndexEdit[] {
  const isUnchanged = clockReadings.join() === (properties.clockReadings ?? []).join();
  return isUnchanged ? [] : [{ type: 'updateProperties', patch: { clockReadings } }];
}

/** Moves items to Recently deleted, or starts their retention period again. */
export function createDeletionEdits(
  { properties }: VaultIndex,
  ids: readonly string[],
  now: Date,
): IndexEdit[] {
  return [
    { type: 'updateItems', ids, patch: { deletedAt: formatUtcDateTime(now) } },
    ...createReadingEdits(properties, getReadings(properties, -Infinity, now)),
  ];
}

/** Records `now`, and keeps only the readings that measure the period of one of `deletedItems`. */
export function createClockReadingEdits(
  { properties }: VaultIndex,
  deletedItems: readonly Item[],
  now: Date,
): IndexEdit[] {
  const startMs = deletedItems.reduce(
    (earliestMs, { deletedAt }) => Math.min(earliestMs, Date.parse(deletedAt!)),
    Infinity,
  );
  const readings = getReadings(properties, startMs, now);
  const lastMs = readings.length > 0 ? Date.parse(readings[readings.length - 1]!) : startMs;
  if (now.getTime() - lastMs >= MIN_READING_INTERVAL_MS) readings.push(formatUtcDateTime(now));
  return createReadingEdits(properties, readings);
}

/** 0 once the retention period that started at `deletedAt` has ended. */
export function getRemainingDayCount(
  deletedAt: string,
  properties: VaultProperties,
  now: Date,
): number {
  const startMs = Date.parse(deletedAt);
  const timesMs = [...getReadings(properties, startMs, now).map(Date.parse), now.getTime()];
  const intervalsMs = timesMs.map((timeMs, index) =>
    Math.min(MAX_COUNTED_INTERVAL_MS, timeMs - (timesMs[index - 1] ?? startMs)),
  );
  const totalMs = intervalsMs.reduce((sum, intervalMs) => sum + intervalMs, 0);
  const countedMs = totalMs - Math.max(...intervalsMs);
  return Math.max(0, Math.ceil((RETENTION_MS - countedMs) / millisecondsInDay));
}

/** Latest deletion first. Items that were deleted together keep their order. */
export function sortByDeletedAt(deletedItems: readonly Item[]): Item[] {
  return [...groupBy(deletedItems, (item) => item.deletedAt!)]
    .sort(([leftAt], [rightAt]) => Date.parse(rightAt) - Date.parse(leftAt))
    .flatMap(([, items]) => items);
}
