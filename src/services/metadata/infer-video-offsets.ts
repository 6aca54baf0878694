import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  formatWithOffset,
  getWallClockMs,
  hasTimeZone,
} from '../../lib/media/metadata/capture-date';
import { visitInSlices } from '../../lib/time-slices';
import type { Item, Vault } from '../../lib/vault';
import { commitInBatches, createDatePatch, createItemEdits } from './item-patches';

const MAX_DISTANCE_HOURS = 6;

interface PhotoTime {
  readonly timeMs: number;
  readonly capturedAt: string;
}

/** The first and the last photo of each hour. No other is nearer to a time outside that hour. */
type PhotosByHour = Map<number, [first: PhotoTime, last: PhotoTime]>;

function addPhoto(photosByHour: PhotosByHour, { kind, capturedAt }: Item): void {
  if (kind !== 'photo' || !capturedAt || !hasTimeZone(capturedAt) || capturedAt.endsWith('Z'))
    return;
  const photo = { timeMs: Date.parse(capturedAt), capturedAt };
  const hour = Math.floor(photo.timeMs / millisecondsInHour);
  const photos = photosByHour.get(hour);
  if (!photos) photosByHour.set(hour, [photo, photo]);
  else if (photo.timeMs < photos[0].timeMs) photos[0] = photo;
  else if (photo.timeMs > photos[1].timeMs) photos[1] = photo;
}

function findLocalDate(photosByHour: PhotosByHour, utcDate: string): string | null {
  const timeMs = Date.parse(utcDate);
  const hour = Math.floor(timeMs / millisecondsInHour);
  let nearest: PhotoTime | undefined;
  let maxDistanceMs = MAX_DISTANCE_HOURS * millisecondsInHour;
  for (let step = -MAX_DISTANCE_HOURS; step <= MAX_DISTANCE_HOURS; step++) {
    for (const photo of photosByHour.get(hour + step) ?? []) {
      if (Math.abs(photo.timeMs - timeMs) > maxDistanceMs) continue;
      maxDistanceMs = Math.abs(photo.timeMs - timeMs);
      nearest = photo;
    }
  }
  if (!nearest) return null;
  const offsetMs = getWallClockMs(nearest.capturedAt) - nearest.timeMs;
  return formatWithOffset(utcDate, offsetMs / millisecondsInMinute);
}

/**
 * Gives each video that has only a UTC time the offset of the photo nearest in time. A date that
 * the user has set is never in UTC.
 */
export async function inferVideoOffsets(vault: Vault, signal: AbortSignal): Promise<void> {
  const { items } = vault.getIndex();
  const videos: Item[] = [];
  await visitInSlices(items, signal, (item) => {
    if (item.kind === 'video' && item.capturedAt?.endsWith('Z')) videos.push(item);
  });
  if (videos.length === 0) return;

  const photosByHour: PhotosByHour = new Map();
  await visitInSlices(items, signal, (item) => addPhoto(photosByHour, item));
  const updates: { video: Item; localDate: string }[] = [];
  await visitInSlices(videos, signal, (video) => {
    const localDate = findLocalDate(photosByHour, video.capturedAt!);
    if (localDate) updates.push({ video, localDate });
  });
  await commitInBatches(vault, updates, signal, ({ video, localDate }) =>
    createItemEdits(vault, video.id, ({ capturedAt }) =>
      capturedAt === video.capturedAt ? createDatePatch(localDate) : {},
    ),
  );
}
