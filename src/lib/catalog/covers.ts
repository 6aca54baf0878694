import { compareItems, type Album, type Item } from '../vault';
import type { Catalog } from './catalog';
import type { FolderNode } from './folder-tree';
import type { ItemGroups } from './item-groups';

/** Bounds the search in a long list of papers. */
const MAX_CANDIDATE_COUNT = 50;

const isPicture = ({ kind, isDocument }: Item): boolean =>
  (kind === 'photo' || kind === 'video') && !isDocument;

/** The newest photo or video, or else the newest item. */
export function selectCover(sortedItems: readonly Item[]): Item | undefined {
  return sortedItems.slice(0, MAX_CANDIDATE_COUNT).find(isPicture) ?? sortedItems[0];
}

/** The chosen cover while it is in the album, and otherwise a default. */
export function getAlbumCover(catalog: Catalog, { id, coverItemId }: Album): Item | undefined {
  const item = coverItemId === null ? undefined : catalog.source.getItem(coverItemId);
  return item?.deletedAt === null && item.albumIds.includes(id)
    ? item
    : selectCover(catalog.getAlbumItems(id));
}

/** By folder id, from the items of the folder and its descendants. */
export function getFolderCovers(
  tree: readonly FolderNode[],
  itemsByFolder: ItemGroups,
): ReadonlyMap<string, Item> {
  const covers = new Map<string, Item>();
  function addCandidate(folderId: string | null, item: Item | undefined): void {
    if (folderId === null || !item) return;
    covers.set(folderId, selectCover([item, covers.get(folderId) ?? item].sort(compareItems))!);
  }
  for (let index = tree.length - 1; index >= 0; index--) {
    const { id, parentId } = tree[index]!.folder;
    addCandidate(id, selectCover(itemsByFolder.get(id) ?? []));
    addCandidate(parentId, covers.get(id));
  }
  return covers;
}
