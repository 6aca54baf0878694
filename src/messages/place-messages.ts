import type { Place } from '../lib/places/find-place';

export function formatPlace({ town, country, isNearby }: Place): string {
  const name = town === country ? town : `${town}, ${country}`;
  return isNearby ? `Near ${name}` : name;
}
