import { parseISO } from 'date-fns/parseISO';
import { compareItems, type Item } from '../vault';
import type { Catalog } from './catalog';
import type { ItemQuery } from './item-query';
import { selectOnThisDay } from './on-this-day';
import { sortByDeletedAt } from './retention';

type ItemSelector = () => readonly Item[];

/** Calls `compute` again only when `getInput` returns a different value. */
function memoizeByInput<Input, Result>(
  getInput: () => Input,
  compute: (input: Input) => Result,
): () => Result {
  let cached: { input: Input; result: Result } | null = null;
  return () => {
    const input = getInput();
    if (!cached || cached.input !== input) cached = { input, result: compute(input) };
    return cached.result;
  };
}

function getActiveItems({ source }: Catalog, itemIds: readonly string[]): Item[] {
  return itemIds
    .map((itemId) => source.getItem(itemId))
    .filter((item): item is Item => item?.deletedAt === null);
}

/** Keeps the previous array while its items are the same, so that React skips the render. */
function reuseEqualResult(selectItems: ItemSelector): ItemSelector {
  let result: readonly Item[] = [];
  return () => {
    const items = selectItems();
    const isEqual =
      items.length === result.length && items.every((item, index) => item === result[index]);
    if (!isEqual) result = items;
    return result;
  };
}

function createPersonSelector(catalog: Catalog, personId: string): ItemSelector {
  // The ids are kept in timeline order, so that sorting after an item edit is one linear pass.
  const getItemIds = memoizeByInput(
    () => catalog.source.getIndex().faces,
    (faces) => {
      const itemIds = faces.filter((face) => face.personId === personId).map((face) => face.itemId);
      return [...new Set(itemIds)]
        .flatMap((itemId) => catalog.source.getItem(itemId) ?? [])
        .sort(compareItems)
        .map((item) => item.id);
    },
  );
  return () => getActiveItems(catalog, getItemIds()).sort(compareItems);
}

function createUncachedSelector(catalog: Catalog, query: ItemQuery): ItemSelector {
  switch (query.type) {
    case 'timeline':
      return () => catalog.getTimeline(query.folderId);
    case 'search':
      return () => catalog.getItemSearch().findItems(query);
    case 'papers':
      return () => catalog.getPapers(query.sort);
    case 'favorites':
      return () => catalog.getFavorites();
    case 'album':
      return () => catalog.getAlbumItems(query.albumId);
    case 'onThisDay':
      return reuseEqualResult(() =>
        selectOnThisDay(catalog.getTimeline(null), parseISO(query.date)),
      );
    case 'person':
      return reuseEqualResult(createPersonSelector(catalog, query.personId));
    case 'ids':
      return reuseEqualResult(() => getActiveItems(catalog, query.ids));
    case 'recentlyDeleted':
      return memoizeByInput(() => catalog.getDeletedItems(), sortByDeletedAt);
  }
}

/** The selector returns the same array until the vault changes. */
export function createItemSelector(catalog: Catalog, query: ItemQuery): ItemSelector {
  return memoizeByInput(() => catalog.getVersion(), createUncachedSelector(catalog, query));
}
