import { LRUCache } from 'lru-cache';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { ItemPass, updateSortedItems, type Item, type ItemChange } from '../vault';
import type { CatalogSource } from './catalog-source';
import { createFolderView, updateFolderView, type FolderView } from './folder-view';
import { updateItemGroups, type ItemGroups } from './item-groups';
import { ItemLists } from './item-lists';
import { PAPER_COMPARATORS, sortPapers, type PaperSort } from './papers/paper-order';
import { isPaper } from './papers/paper-type';
import { PaperTexts } from './search/paper-texts';
import { ItemSearch } from './search/item-search';
import { getVisibleChanges } from './visible-changes';

const MAX_FOLDER_VIEW_COUNT = 4;
const NO_ITEMS: readonly Item[] = [];

const isActive = (item: Item): boolean => item.deletedAt === null;
const isDeleted = (item: Item): boolean => item.deletedAt !== null;
const isFavorite = (item: Item): boolean => item.isFavorite;
const getAlbumIds = (item: Item): readonly string[] => item.albumIds;
const getFolderIds = ({ folderId }: Item): string[] => (folderId === null ? [] : [folderId]);

/**
 * Sorted lists and counts derived from a vault. A commit updates them from its item changes, with
 * no JavaScript pass over the other items. No list has the video of a live photo.
 */
export class Catalog {
  readonly source: CatalogSource;
  /** Text is not in the vault's index: its loader fills this, and then calls `publishChange`. */
  readonly paperTexts: PaperTexts;
  private activeItems: readonly Item[] = [];
  private deletedItems: readonly Item[] = [];
  private favorites: readonly Item[] = [];
  private itemsByAlbum: ItemGroups = new Map();
  private itemsByFolder: ItemGroups = new Map();
  private itemSearch: ItemSearch | null = null;
  private version = 0;
  private readonly folderViews = new LRUCache<string, FolderView>({ max: MAX_FOLDER_VIEW_COUNT });
  private readonly papersBySort = new Map<PaperSort, readonly Item[]>();
  private readonly itemPass = new ItemPass((source) => new ItemLists(source));
  private readonly listeners = new Set<() => void>();

  constructor(source: CatalogSource, paperTexts = new PaperTexts()) {
    this.source = source;
    this.paperTexts = paperTexts;
    this.resetLists();
    source.subscribe((itemChanges) => {
      if (itemChanges) this.applyChanges(getVisibleChanges(itemChanges, source));
      else this.resetLists();
      this.publishChange();
    }, this.itemPass);
  }

  publishChange(): void {
    this.version++;
    this.listeners.forEach((listener) => listener());
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Increases with every published change. */
  getVersion(): number {
    return this.version;
  }

  /** The items in a folder and its descendants, or in the whole vault, except deleted ones. */
  getTimeline(folderId: string | null): readonly Item[] {
    if (folderId === null) return this.activeItems;
    const view =
      this.folderViews.get(folderId) ??
      createFolderView(folderId, this.source.getIndex().folders, this.activeItems);
    this.folderViews.set(folderId, view);
    return view.items;
  }

  /** The papers, except deleted ones. The array changes only when one of them does. */
  getPapers(sort: PaperSort): readonly Item[] {
    const papers = this.papersBySort.get(sort) ?? sortPapers(this.getPapers('date'), sort);
    this.papersBySort.set(sort, papers);
    return papers;
  }

  getDeletedItems(): readonly Item[] {
    return this.deletedItems;
  }

  getFavorites(): readonly Item[] {
    return this.favorites;
  }

  /** The album's items, except deleted ones. */
  getAlbumItems(albumId: string): readonly Item[] {
    return this.itemsByAlbum.get(albumId) ?? NO_ITEMS;
  }

  /** The items directly in each folder, except deleted ones. */
  getItemsByFolder(): ItemGroups {
    return this.itemsByFolder;
  }

  getItemSearch(): ItemSearch {
    this.itemSearch ??= new ItemSearch(this.source, this.activeItems, this.paperTexts);
    return this.itemSearch;
  }

  private resetLists(): void {
    const { items } = this.source.getIndex();
    const lists = this.itemPass.collectItems(this.source);
    this.activeItems = lists.activeItems.length === items.length ? items : lists.activeItems;
    this.deletedItems = lists.deletedItems;
    this.favorites = lists.favorites;
    this.itemsByAlbum = lists.itemsByAlbum;
    this.itemsByFolder = lists.itemsByFolder;
    this.itemSearch = null;
    this.folderViews.clear();
    this.papersBySort.clear();
    this.papersBySort.set('date', lists.papers);
  }

  private applyChanges(itemChanges: readonly ItemChange[]): void {
    const beforeItems = itemChanges.flatMap(({ before }) => before ?? []);
    const afterItems = itemChanges.flatMap(({ after }) => after ?? []);
    this.deletedItems = updateSortedItems(
      this.deletedItems,
      beforeItems.filter(isDeleted),
      afterItems.filter(isDeleted),
    );

    const removedItems = beforeItems.filter(isActive);
    const addedItems = afterItems.filter(isActive);
    const { folders, items } = this.source.getIndex();
    for (const view of [...this.folderViews.values()].reverse()) {
      const updatedView = updateFolderView(view, folders, removedItems, addedItems);
      if (updatedView) this.folderViews.set(view.folderId, updatedView);
      else this.folderViews.delete(view.folderId);
    }
    if (removedItems.length + addedItems.length === 0) return;

    this.activeItems =
      this.activeItems.length - removedItems.length + addedItems.length === items.length
        ? items
        : updateSortedItems(this.activeItems, removedItems, addedItems);
    const removedPapers = removedItems.filter(isPaper);
    const addedPapers = addedItems.filter(isPaper);
    for (const [sort, papers] of this.papersBySort) {
      const comparator = PAPER_COMPARATORS[sort];
      this.papersBySort.set(
        sort,
        updateSortedItems(papers, removedPapers, addedPapers, comparator),
      );
    }
    this.itemSearch?.updateItems(this.activeItems, removedItems.concat(addedItems));
    this.favorites = updateSortedItems(
      this.favorites,
      removedItems.filter(isFavorite),
      addedItems.filter(isFavorite),
    );
    this.itemsByAlbum = updateItemGroups(this.itemsByAlbum, getAlbumIds, removedItems, addedItems);
    this.itemsByFolder = updateItemGroups(
      this.itemsByFolder,
      getFolderIds,
      removedItems,
      addedItems,
    );
  }
}
