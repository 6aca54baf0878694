import { isMotionVideo, type IndexSource, type Item, type ItemCollector } from '../vault';
import { addToGroup } from './item-groups';
import { isPaper } from './papers/paper-type';

/** The catalog's lists of a whole index. One pass fills them, so that opening one needs none. */
export class ItemLists implements ItemCollector {
  readonly activeItems: Item[] = [];
  readonly deletedItems: Item[] = [];
  readonly favorites: Item[] = [];
  readonly papers: Item[] = [];
  readonly itemsByAlbum = new Map<string, Item[]>();
  readonly itemsByFolder = new Map<string, Item[]>();

  constructor(private readonly source: IndexSource) {}

  // Indexed and without a call for most items, since there is no JIT.
  addItems(items: readonly Item[]): void {
    const { activeItems, itemsByAlbum, itemsByFolder } = this;
    for (let index = 0; index < items.length; index++) {
      const item = items[index]!;
      if (item.derivation !== null && isMotionVideo(item, this.source)) continue;
      if (item.deletedAt !== null) {
        this.deletedItems.push(item);
        continue;
      }
      activeItems.push(item);
      if (item.isFavorite) this.favorites.push(item);
      if ((item.kind !== 'photo' || item.isDocument) && isPaper(item)) this.papers.push(item);
      if (item.folderId !== null) addToGroup(itemsByFolder, item.folderId, item);
      for (let albumIndex = 0; albumIndex < item.albumIds.length; albumIndex++) {
        addToGroup(itemsByAlbum, item.albumIds[albumIndex]!, item);
      }
    }
  }
}
