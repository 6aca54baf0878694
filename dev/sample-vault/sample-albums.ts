import type { Picture } from './scenes/draw-picture';

/** Only a lake can have `motion`. */
type PhotoFlag = 'motion' | 'portrait' | 'favorite' | 'copied' | 'forwarded';
type SamplePhoto = readonly [
  title: string,
  subject: Picture['subject'],
  paletteName: Picture['paletteName'],
  ...flags: PhotoFlag[],
];

interface SampleAlbum {
  readonly folderPath: readonly string[];
  /** Counted back from today, so a multiple of 12 puts photos in "On this day". */
  readonly ageMonths: number;
  /** Newest first. */
  readonly photos: readonly SamplePhoto[];
}

export const SAMPLE_ALBUMS: readonly SampleAlbum[] = [
  {
    folderPath: ['Weekends'],
    ageMonths: 1,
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
