import type { Item, ItemPatch } from '../../vault';
import type { KeepChoice, UnmergedField } from './keep-choice';

/** The kept item joins the albums of `relatedItems`. Any other album of a removed item is unmerged. */
export function mergeAlbums(
  { keptItem, removedItems }: KeepChoice,
  relatedItems: readonly Item[],
  existingAlbumIds: ReadonlySet<string>,
): { patch: ItemPatch; unmergedFields: UnmergedField[] } {
  const listOtherAlbumIds = ({ albumIds }: Item): string[] =>
    albumIds.filter((id) => existingAlbumIds.has(id) && !keptItem.albumIds.includes(id));
  const addedIds = new Set(relatedItems.flatMap(listOtherAlbumIds));
  return {
    patch: addedIds.size > 0 ? { albumIds: [...keptItem.albumIds, ...addedIds] } : {},
    unmergedFields: removedItems.flatMap((item) =>
      listOtherAlbumIds(item)
        .filter((albumId) => !addedIds.has(albumId))
        .map((albumId): UnmergedField => ({ type: 'album', item, albumId })),
    ),
  };
}
