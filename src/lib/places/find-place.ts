import { getSurroundingCells, type Town } from './town-list';

export interface Place {
  readonly town: string;
  /** The largest town whose area covers the position: New York City for Manhattan. Else `town`. */
  readonly city: string;
  readonly countryCode: string;
  /** The position is well outside `town`. */
  readonly isNearby: boolean;
}

interface Position {
  readonly latitude: number | null;
  readonly longitude: number | null;
}

export type PlaceFinder = (position: Position) => Place | null;

const KM_PER_DEGREE = 111.2;
const NEARBY_DISTANCE_KM = 10;
const MAX_DISTANCE_KM = 100;

/** Positions are rounded to about a kilometre, as the towns are, so that results can be shared. */
const toHundredths = (degrees: number): number => Math.round(degrees * 100);

function findTown(latitude: number, longitude: number): Place | null {
  const eastScale = Math.cos((latitude * Math.PI) / 180);
  let town: Town | null = null;
  let city: Town | null = null;
  let bestScore = MAX_DISTANCE_KM;
  for (const cell of getSurroundingCells(latitude, longitude)) {
    for (let townIndex = 0; townIndex < cell.length; townIndex++) {
      const candidate = cell[townIndex]!;
      const north = candidate.latitude - latitude;
      const east = (((candidate.longitude - longitude + 540) % 360) - 180) * eastScale;
      const edgeKm = Math.sqrt(north * north + east * east) * KM_PER_DEGREE - candidate.radiusKm;
      // The nearest centre would put the Eiffel Tower in a suburb, so depth in a town is relative.
      const score = edgeKm < 0 ? edgeKm / candidate.radiusKm : edgeKm;
      if (edgeKm < 0 && candidate.radiusKm > (city?.radiusKm ?? 0)) city = candidate;
      if (score >= bestScore) continue;
      town = candidate;
      bestScore = score;
    }
  }
  if (!town) return null;
  return {
    town: town.name,
    city: (city ?? town).name,
    countryCode: town.countryCode,
    isNearby: bestScore > NEARBY_DISTANCE_KM,
  };
}

/** Null without coordinates, and far from every town. */
export const findPlace: PlaceFinder = ({ latitude, longitude }) =>
  latitude === null || longitude === null
    ? null
    : findTown(toHundredths(latitude) / 100, toHundredths(longitude) / 100);

/** `findPlace` for a pass over many items, most of which share a few positions. */
export function createCachedPlaceFinder(): PlaceFinder {
  const placeByPosition = new Map<number, Place | null>();
  return (position) => {
    if (position.latitude === null || position.longitude === null) return null;
    const key = toHundredths(position.latitude) * 36_001 + toHundredths(position.longitude);
    let place = placeByPosition.get(key);
    if (place === undefined) placeByPosition.set(key, (place = findPlace(position)));
    return place;
  };
}
