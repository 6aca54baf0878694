import { groupBy } from '../../lib/group-by';
import {
  formatUtcDateTime,
  getNameKey,
  MAX_ALBUM_NAME_LENGTH,
  normalizeName,
  type Album,
  type IndexEdit,
  type Item,
  type Vault,
} from '../../lib/vault';
import { CatalogError } from './catalog-error';
import { parseName } from './parse-name';

// Every check runs in the writer queue, so concurrent edits lose no member and repeat no name.

function getAlbum(albums: readonly Album[], albumId: string): Album {
  const album = albums.find(({ id }) => id === albumId);
  if (!album) throw new CatalogError({ code: 'albumNotFound' });
  return album;
}

function findAlbumByName(albums: readonly Album[], name: string): Album | undefined {
  const nameKey = getNameKey(name);
  return albums.find((album) => getNameKey(album.name) === nameKey);
}

function assertUniqueName(albums: readonly Album[], album: Album): void {
  const otherAlbums = albums.filter(({ id }) => id !== album.id);
  const duplicate = findAlbumByName(otherAlbums, album.name);
  if (duplicate) throw new CatalogError({ code: 'albumNameConflict', name: duplicate.name });
}

function createAlbumRow(vault: Vault, name: string): Album {
  const createdAt = formatUtcDateTime(new Date());
  return { id: vault.createId(), name, createdAt, coverItemId: null };
}

const createPutEdit = (album: Album): IndexEdit => ({
  type: 'putRows',
  table: 'albums',
  rows: [album],
});

function getItems(vault: Vault, itemIds: readonly string[]): Item[] {
  return [...new Set(itemIds)].flatMap((itemId) => vault.getItem(itemId) ?? []);
}

/** One edit for each distinct list of albums among `items`. */
function createMembershipEdits(
  items: readonly Item[],
  albumId: string,
  isMember: boolean,
): IndexEdit[] {
  return Array.from(groupBy(items, (item) => item.albumIds.join()).values(), (group) => {
    const otherIds = group[0]!.albumIds.filter((id) => id !== albumId);
    const albumIds = isMember ? [...otherIds, albumId] : otherIds;
    return { type: 'updateItems', ids: group.map(({ id }) => id), patch: { albumIds } };
  });
}

async function setMembership(
  vault: Vault,
  albumId: string,
  itemIds: readonly string[],
  isMember: boolean,
): Promise<string[]> {
  let changedItems: Item[] = [];
  await vault.commitEdits(({ albums }) => {
    const { id } = getAlbum(albums, albumId);
    changedItems = getItems(vault, itemIds).filter(
      ({ albumIds }) => albumIds.includes(id) !== isMember,
    );
    return createMembershipEdits(changedItems, id, isMember);
  });
  return changedItems.map(({ id }) => id);
}

/** Resolves to the ids that were not members yet. */
export function addToAlbum(
  vault: Vault,
  albumId: string,
  itemIds: readonly string[],
): Promise<string[]> {
  return setMembership(vault, albumId, itemIds, true);
}

/** Resolves to the ids that were members. */
export function removeFromAlbum(
  vault: Vault,
  albumId: string,
  itemIds: readonly string[],
): Promise<string[]> {
  return setMembership(vault, albumId, itemIds, false);
}

export async function createAlbum(
  vault: Vault,
  text: string,
  itemIds: readonly string[] = [],
): Promise<Album> {
  const album = createAlbumRow(vault, parseName(text, MAX_ALBUM_NAME_LENGTH));
  await vault.commitEdits(({ albums }) => {
    assertUniqueName(albums, album);
    return [
      createPutEdit(album),
      ...createMembershipEdits(getItems(vault, itemIds), album.id, true),
    ];
  });
  return album;
}

/** For an imported name, which is shortened to the limit instead of being rejected. */
export async function findOrCreateAlbum(vault: Vault, text: string): Promise<Album> {
  const name = parseName(normalizeName(text, MAX_ALBUM_NAME_LENGTH), MAX_ALBUM_NAME_LENGTH);
  let album = createAlbumRow(vault, name);
  await vault.commitEdits(({ albums }) => {
    const existingAlbum = findAlbumByName(albums, name);
    if (!existingAlbum) return [createPutEdit(album)];
    album = existingAlbum;
    return [];
  });
  return album;
}

export async function renameAlbum(vault: Vault, albumId: string, text: string): Promise<void> {
  const name = parseName(text, MAX_ALBUM_NAME_LENGTH);
  await vault.commitEdits(({ albums }) => {
    const album = { ...getAlbum(albums, albumId), name };
    assertUniqueName(albums, album);
    return [createPutEdit(album)];
  });
}

export function setAlbumCover(vault: Vault, albumId: string, coverItemId: string): Promise<void> {
  return vault.commitEdits(({ albums }) => [
    createPutEdit({ ...getAlbum(albums, albumId), coverItemId }),
  ]);
}

/** The items are not rewritten: an id in `albumIds` that names no album is ignored. */
export function deleteAlbum(vault: Vault, albumId: string): Promise<void> {
  return vault.commitEdits(() => [{ type: 'deleteRows', table: 'albums', ids: [albumId] }]);
}
