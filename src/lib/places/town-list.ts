import { LRUCache } from 'lru-cache';
import places from '../../../assets/places.json';
import type { Language } from '../language';

// `places.bands` has one string per degree of latitude, with one cell per degree of longitude.
// Only the cells around a photo are parsed, so the list costs nothing until it is used.

export interface Town {
  readonly name: string;
  readonly countryCode: string;
  readonly latitude: number;
  readonly longitude: number;
  /** Of a disc that holds the population at an urban density. */
  readonly radiusKm: number;
}

const PEOPLE_PER_SQUARE_KM = 4000;
const COLUMN_COUNT = 360;
/** In English by code, and by `<code>:<language>` where a language has another name. */
const COUNTRY_NAMES: Readonly<Record<string, string>> = places.countries;

function parseCell(cellIndex: number): Town[] {
  const rowIndex = Math.floor(cellIndex / COLUMN_COUNT);
  const columnIndex = cellIndex % COLUMN_COUNT;
  const text = places.bands[rowIndex]?.split('|')[columnIndex];
  if (!text) return [];
  return text.split(';').map((record) => {
    const [name = '', countryCode = '', north, east, thousands] = record.split(',');
    return {
      name: decodeURIComponent(name),
      countryCode,
      latitude: rowIndex - 90 + Number(north) / 100,
      longitude: columnIndex - 180 + Number(east) / 100,
      radiusKm: Math.sqrt((Number(thousands) * 1000) / PEOPLE_PER_SQUARE_KM / Math.PI),
    };
  });
}

const cells = new LRUCache<number, readonly Town[]>({ max: 256, memoMethod: parseCell });

/** Which cells are cached shows where the vault's photos were taken. */
export function clearTownCache(): void {
  cells.clear();
}

/** The towns of the one-degree cell that holds a position, and of the eight cells around it. */
export function getSurroundingCells(latitude: number, longitude: number): (readonly Town[])[] {
  const rowIndex = Math.floor(latitude) + 90;
  const columnIndex = Math.floor(longitude) + 180;
  return [-1, 0, 1].flatMap((rowStep) =>
    [-1, 0, 1].map((columnStep) =>
      cells.memo(
        (rowIndex + rowStep) * COLUMN_COUNT +
          ((columnIndex + columnStep + COLUMN_COUNT) % COLUMN_COUNT),
      ),
    ),
  );
}

export function getCountryName(countryCode: string, language: Language): string {
  const englishName = COUNTRY_NAMES[countryCode]!;
  if (language === 'en') return englishName;
  return COUNTRY_NAMES[`${countryCode}:${language}`] ?? englishName;
}
