import type { Place } from '../lib/places/find-place';
import { formatDate, formatDuration } from './format';
import { t } from './translate';
import { joinPhrases } from './list-messages';
import { hasMotionVideo, type Item } from '../lib/vault';

function describeContent(item: Item, place: Place | null): string {
  const { kind, caption } = item;
  // Papers and recordings are known by their names; a camera's file names say nothing.
  if (item.isDocument || (kind !== 'photo' && kind !== 'video')) return item.name;
  // A tile without a picture shows the name.
  if (item.thumbLength === 0) return item.name;
  if (caption)
    return kind === 'video' ? joinPhrases([t('items.description.video'), caption]) : caption;
  const placeName =
    place && (place.isNearby ? t('items.description.nearTown', { town: place.town }) : place.city);
  return joinPhrases([t(`items.description.${kind}`), formatDate(item.timelineMs), placeName]);
}

/** What a screen reader says for an item: "Photo, 27 December 2026, Lisbon", or its caption. */
export function describeItem(item: Item, place: Place | null): string {
  const { kind, durationMs, isFavorite } = item;
  return joinPhrases([
    describeContent(item, place),
    durationMs !== null && kind !== 'photo' && formatDuration(durationMs),
    hasMotionVideo(item) && t('items.description.hasMotion'),
    isFavorite && t('items.description.isFavorite'),
  ]);
}
