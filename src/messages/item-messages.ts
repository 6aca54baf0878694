import type { Place } from '../lib/places/find-place';
import { formatDate, formatDuration } from './format';
import { hasMotionVideo, type Item } from '../lib/vault';

function describeContent(item: Item, place: Place | null): string {
  const { kind, caption } = item;
  // Papers and recordings are known by their names; a camera's file names say nothing.
  if (item.isDocument || (kind !== 'photo' && kind !== 'video')) return item.name;
  // A tile without a picture shows the name.
  if (item.thumbLength === 0) return item.name;
  if (caption) return kind === 'video' ? `Video, ${caption}` : caption;
  const placeName = place && (place.isNearby ? `near ${place.town}` : place.city);
  const parts = [kind === 'video' ? 'Video' : 'Photo', formatDate(item.timelineMs), placeName];
  return parts.filter(Boolean).join(', ');
}

/** What a screen reader says for an item: "Photo, 27 December 2026, Lisbon", or its caption. */
export function describeItem(item: Item, place: Place | null): string {
  const { kind, durationMs, isFavorite } = item;
  const parts = [describeContent(item, place)];
  if (durationMs !== null && kind !== 'photo') parts.push(formatDuration(durationMs));
  if (hasMotionVideo(item)) parts.push('with motion');
  if (isFavorite) parts.push('favourite');
  return parts.join(', ');
}
