import type { Language } from '../../language';
import type { Place, PlaceFinder } from '../../places/find-place';
import { getCountryName } from '../../places/town-list';
import { getFolderPath, type Item, type VaultIndex } from '../../vault';

const COUNTRY_ABBREVIATIONS: Readonly<Record<string, string>> = { AE: 'UAE', GB: 'UK', US: 'USA' };

export interface ItemTextSources {
  readonly collectionTexts: ReadonlyMap<string | null, string>;
  readonly personTexts: ReadonlyMap<string, string>;
  readonly findPlace: PlaceFinder;
  readonly language?: Language;
}

/** Folder paths and album names, keyed by their ids. */
export function getCollectionTexts({ folders, albums }: VaultIndex): Map<string | null, string> {
  return new Map([
    ...folders.map(({ id }) => [id, ` /${getFolderPath(folders, id).join('/')}/`] as const),
    ...albums.map(({ id, name }) => [id, ` ${name}`] as const),
  ]);
}

/** Person names, keyed by item id. */
export function getPersonTexts({ persons, faces }: VaultIndex): Map<string, string> {
  const personNames = new Map(persons.map(({ id, name }) => [id, name]));
  const personTexts = new Map<string, string>();
  for (const { itemId, personId } of faces) {
    if (personId === null) continue;
    personTexts.set(itemId, `${personTexts.get(itemId) ?? ''} ${personNames.get(personId) ?? ''}`);
  }
  return personTexts;
}

function getPlaceText({ town, city, countryCode }: Place, language: Language): string {
  let country = getCountryName(countryCode, 'en');
  if (language !== 'en') country += ` ${getCountryName(countryCode, language)}`;
  const abbreviation = COUNTRY_ABBREVIATIONS[countryCode] ?? '';
  return ` ${town} ${city === town ? '' : city} ${country} ${abbreviation}`;
}

/** Everything but the date by which `item` is found. */
export function getItemText(item: Item, sources: ItemTextSources): string {
  const { collectionTexts, personTexts, findPlace, language = 'en' } = sources;
  let text = item.name + (collectionTexts.get(item.folderId) ?? '');
  if (item.caption !== null) text += ` ${item.caption}`;
  if (item.keywords.length > 0) text += ` ${item.keywords.join(' ')}`;
  if (item.albumIds.length > 0)
    text += item.albumIds.map((albumId) => collectionTexts.get(albumId) ?? '').join('');
  const place = findPlace(item);
  return text + (place ? getPlaceText(place, language) : '') + (personTexts.get(item.id) ?? '');
}
