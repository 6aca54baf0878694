import type { ItemPatch } from '../../src/lib/vault';
import type { Picture } from './scenes/draw-picture';

/** Only a lake can have `motion`. */
type PhotoFlag = 'motion' | 'portrait' | 'favorite' | 'copied' | 'forwarded';
type SamplePhoto = readonly [
  title: string,
  subject: Picture['subject'],
  paletteName: Picture['paletteName'],
  ...flags: PhotoFlag[],
];

interface SampleFolder {
  readonly folderPath: readonly string[];
  /** Counted back from today, so a multiple of 12 puts photos in "On this day". */
  readonly ageMonths: number;
  /** Of the photos that `SAMPLE_DETAILS` gives none. */
  readonly position?: { readonly latitude: number; readonly longitude: number };
  /** Newest first. */
  readonly photos: readonly SamplePhoto[];
}

export const SAMPLE_FOLDERS: readonly SampleFolder[] = [
  {
    folderPath: ['Weekends'],
    ageMonths: 1,
    position: { latitude: 54.33, longitude: -2.75 },
    photos: [
      ['Mirror lake', 'lake', 'dawn', 'favorite'],
      ['Evening sail', 'sea', 'sunset'],
      ['Beech wood', 'forest', 'spring', 'portrait'],
      ['Balloon festival', 'balloons', 'golden', 'portrait', 'favorite'],
      ['Across the river', 'city', 'dusk'],
      ['The cove', 'beach', 'day', 'portrait'],
      ['Roadside flowers', 'flowers', 'day'],
    ],
  },
  {
    folderPath: ['Trips', 'Norway'],
    ageMonths: 3,
    position: { latitude: 69.65, longitude: 18.96 },
    photos: [
      ['Northern lights', 'aurora', 'night', 'favorite', 'copied'],
      ['Fjord at noon', 'lake', 'day', 'motion'],
      ['Valley fog', 'ridges', 'mist', 'portrait'],
      ['Ferry to Lofoten', 'sea', 'dawn'],
      ['Last light on Senja', 'lake', 'ember', 'portrait'],
      ['Oslo waterfront', 'city', 'night'],
      ['Birches near the cabin', 'forest', 'golden'],
      ['Sky over Tromsø', 'aurora', 'dusk', 'portrait'],
    ],
  },
  {
    folderPath: ['Garden'],
    ageMonths: 8,
    photos: [
      ['First cosmos', 'flowers', 'spring', 'portrait', 'favorite'],
      ['Tulip farm', 'tulips', 'day'],
      ['Border by the shed', 'flowers', 'golden'],
      ['Behind the fence', 'forest', 'mist'],
    ],
  },
  {
    folderPath: ['Trips', 'Morocco'],
    ageMonths: 12,
    position: { latitude: 31.63, longitude: -8.0 },
    photos: [
      ['Erg Chebbi', 'dunes', 'day', 'favorite'],
      ['Balloons over the Atlas', 'balloons', 'dawn'],
      ['Walk back to camp', 'dunes', 'sunset', 'portrait'],
      ['Essaouira', 'sea', 'golden', 'forwarded'],
      ['Desert moon', 'dunes', 'night'],
      ['Agadir from above', 'beach', 'golden'],
      ['Casablanca', 'city', 'ember', 'portrait'],
      ['Mountain pass', 'ridges', 'ember'],
    ],
  },
  {
    folderPath: ['Trips', 'France', 'Provence'],
    ageMonths: 18,
    position: { latitude: 43.53, longitude: 5.45 },
    photos: [
      ['Valensole', 'lavender', 'golden', 'favorite'],
      ['Calanques', 'sea', 'day', 'portrait'],
      ['Café garden', 'flowers', 'dawn'],
      ['Plage de Cassis', 'beach', 'spring'],
      ['Lavender after supper', 'lavender', 'sunset', 'portrait'],
      ['Luberon hills', 'ridges', 'spring'],
      ['Night crossing', 'sea', 'night'],
      ['Early flight', 'balloons', 'day'],
    ],
  },
  {
    folderPath: ['Trips', 'France', 'Alps'],
    ageMonths: 24,
    position: { latitude: 45.92, longitude: 6.87 },
    photos: [
      ['Lac Blanc', 'lake', 'sunset', 'favorite'],
      ['View from the hut', 'ridges', 'dawn'],
      ['Larch trail', 'forest', 'ember', 'portrait'],
      ['Blue hour', 'ridges', 'dusk'],
      ['Lac de Roselend', 'lake', 'spring', 'portrait'],
      ['Above Chamonix', 'ridges', 'day'],
      ['Moonlit water', 'lake', 'night'],
      ['Alpine meadow', 'flowers', 'mist'],
    ],
  },
  {
    folderPath: [],
    ageMonths: 31,
    photos: [
      ['Rooftop evening', 'city', 'sunset'],
      ['Bulb fields', 'tulips', 'dawn', 'portrait'],
      ['Calm morning', 'sea', 'mist'],
      ['Sand ridge', 'dunes', 'golden'],
    ],
  },
  {
    folderPath: ['Trips', 'Canada'],
    ageMonths: 48,
    position: { latitude: 51.18, longitude: -115.57 },
    photos: [
      ['Moraine Lake', 'lake', 'mist'],
      ['Yukon night', 'aurora', 'night', 'portrait', 'favorite'],
      ['Vancouver', 'city', 'dawn'],
      ['Foothills', 'ridges', 'golden', 'portrait'],
      ['Cedar grove', 'forest', 'day'],
      ['Tofino', 'sea', 'ember'],
      ['Prairie launch', 'balloons', 'sunset'],
      ['Jasper', 'lake', 'golden'],
      ['Toronto islands', 'city', 'night', 'portrait'],
      ['Ottawa tulips', 'tulips', 'spring'],
      ['Road to Banff', 'ridges', 'sunset'],
    ],
  },
];

/** By the title of a photo. */
export const SAMPLE_DETAILS: Readonly<Partial<Record<string, ItemPatch>>> = {
  'Mirror lake': { caption: 'Up at five, and not a ripple' },
  'Balloon festival': { caption: 'We counted nineteen before breakfast', keywords: ['birthday'] },
  'Northern lights': { caption: 'Third night of waiting. Worth it.', keywords: ['aurora'] },
  'Fjord at noon': { caption: 'The post boat, on time as always' },
  'Oslo waterfront': { latitude: 59.91, longitude: 10.75 },
  'First cosmos': { caption: 'Sown in March, from last year’s seed' },
  'Erg Chebbi': { caption: 'The top of the big dune', latitude: 31.15, longitude: -3.97 },
  Essaouira: { latitude: 31.51, longitude: -9.77 },
  'Agadir from above': { latitude: 30.42, longitude: -9.6 },
  Casablanca: { latitude: 33.59, longitude: -7.61 },
  Valensole: { caption: 'A week before the harvest', latitude: 43.84, longitude: 5.98 },
  'Plage de Cassis': { latitude: 43.21, longitude: 5.54 },
  Vancouver: { latitude: 49.25, longitude: -123.12 },
  'Yukon night': { latitude: 60.72, longitude: -135.05, keywords: ['aurora'] },
  Tofino: { latitude: 49.15, longitude: -125.9 },
  Jasper: { latitude: 52.88, longitude: -118.08 },
  'Toronto islands': { latitude: 43.7, longitude: -79.4 },
  'Ottawa tulips': { latitude: 45.41, longitude: -75.7 },
};
