import type { Album, Item } from '../vault';
import { sortByName } from './sort-by-name';

/** The albums that hold `item`, sorted by name. */
export function getItemAlbums(albums: readonly Album[], item: Item): Album[] {
  return sortByName(albums.filter(({ id }) => item.albumIds.includes(id)));
}
