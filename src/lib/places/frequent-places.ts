import { repeatInSlices } from '../time-slices';
import type { Item } from '../vault';
import { createCachedPlaceFinder } from './find-place';

/** Enough to rank the towns that hold a percent or more of the photos. */
const MAX_SAMPLE_COUNT = 1000;

/** Names of the towns with the most items, most first. */
export async function findFrequentTowns(
  items: readonly Item[],
  signal: AbortSignal,
): Promise<string[]> {
  const locatedItems = items.filter(({ latitude }) => latitude !== null);
  const sampleCount = Math.min(locatedItems.length, MAX_SAMPLE_COUNT);
  const findPlace = createCachedPlaceFinder();
  const itemCounts = new Map<string, number>();
  await repeatInSlices(sampleCount, signal, (sampleIndex) => {
    const itemIndex = Math.floor((sampleIndex * locatedItems.length) / sampleCount);
    const place = findPlace(locatedItems[itemIndex]!);
    if (place) itemCounts.set(place.city, (itemCounts.get(place.city) ?? 0) + 1);
  });
  return [...itemCounts].sort((left, right) => right[1] - left[1]).map(([name]) => name);
}
