import { createCachedPlaceFinder, type Place } from '../../places/find-place';
import { repeatInSlices } from '../../time-slices';
import {
  compareItems,
  findSortedIndex,
  getFolderPath,
  type Item,
  type VaultIndex,
} from '../../vault';
import type { CatalogSource } from '../catalog-source';
import { findPartitionPoint } from '../partition-point';
import { getYears } from '../sections';
import type { PaperTexts, WordsByItemId } from './paper-texts';
import { MAX_BLOCK_SIZE, SearchBlock } from './search-block';
import { createSearchCriteria, listSearchWords, type SearchQuery } from './search-criteria';

const COUNTRY_ABBREVIATIONS: Readonly<Record<string, string>> = { AE: 'UAE', GB: 'UK', US: 'USA' };

interface QueryResults {
  readonly queryKey: string;
  readonly wordsByItemId: WordsByItemId;
  readonly byBlock: WeakMap<SearchBlock, readonly Item[]>;
}

/** Folder paths and album names, keyed by their ids. */
function getCollectionTexts({ folders, albums }: VaultIndex): Map<string | null, string> {
  return new Map([
    ...folders.map(({ id }) => [id, ` /${getFolderPath(folders, id).join('/')}/`] as const),
    ...albums.map(({ id, name }) => [id, ` ${name}`] as const),
  ]);
}

function getPlaceText({ town, city, country, countryCode }: Place): string {
  const abbreviation = COUNTRY_ABBREVIATIONS[countryCode] ?? '';
  return ` ${town} ${city === town ? '' : city} ${country} ${abbreviation}`;
}

/** Person names, keyed by item id. */
function getPersonTexts({ persons, faces }: VaultIndex): Map<string, string> {
  const personNames = new Map(persons.map(({ id, name }) => [id, name]));
  const personTexts = new Map<string, string>();
  for (const { itemId, personId } of faces) {
    if (personId === null) continue;
    personTexts.set(itemId, `${personTexts.get(itemId) ?? ''} ${personNames.get(personId) ?? ''}`);
  }
  return personTexts;
}

/** Finds items by name, caption, keywords, folder, albums, persons, place, date and text. */
export class SearchIndex {
  private readonly source: CatalogSource;
  private readonly paperTexts: PaperTexts;
  private items: readonly Item[];
  private blocks: SearchBlock[];
  private vaultIndex: VaultIndex;
  private readonly findPlace = createCachedPlaceFinder();
  private collectionTexts: Map<string | null, string>;
  private personTexts: Map<string, string>;
  /** After an edit, the latest query runs on the replaced blocks only. */
  private latestResults: QueryResults | null = null;

  constructor(source: CatalogSource, sortedItems: readonly Item[], paperTexts: PaperTexts) {
    this.source = source;
    this.paperTexts = paperTexts;
    this.items = sortedItems;
    this.blocks = this.createBlocks(sortedItems);
    this.vaultIndex = source.getIndex();
    this.collectionTexts = getCollectionTexts(this.vaultIndex);
    this.personTexts = getPersonTexts(this.vaultIndex);
  }

  /** Indexes between frames, ahead of the first keystroke. `findItems` indexes what remains. */
  buildBlocks(signal: AbortSignal): Promise<void> {
    return repeatInSlices(this.blocks.length, signal, (blockIndex) => {
      this.updateNames();
      this.blocks[blockIndex]?.loadText();
    });
  }

  /** `changedItems` are those that left or entered the list to give `sortedItems`. */
  updateItems(sortedItems: readonly Item[], changedItems: readonly Item[]): void {
    const { blocks } = this;
    this.items = sortedItems;
    const findBlockIndex = (item: Item): number =>
      findPartitionPoint(
        1,
        blocks.length,
        (blockIndex) => compareItems(blocks[blockIndex]!.items[0]!, item) <= 0,
      ) - 1;
    const findStartIndex = (blockIndex: number): number => {
      if (blockIndex === 0) return 0;
      const firstItem = blocks[blockIndex]?.items[0];
      return firstItem ? findSortedIndex(sortedItems, firstItem) : sortedItems.length;
    };
    const blockIndexes = [...new Set(changedItems.map(findBlockIndex))];
    this.blocks = blocks.slice();
    for (const blockIndex of blockIndexes.sort((left, right) => right - left)) {
      const items = sortedItems.slice(findStartIndex(blockIndex), findStartIndex(blockIndex + 1));
      this.blocks.splice(blockIndex, 1, ...this.createBlocks(items));
    }
  }

  findItems(query: SearchQuery): readonly Item[] {
    this.updateNames();
    const { byBlock, wordsByItemId } = this.getResults(query);
    const criteria = createSearchCriteria(query, () => getYears(this.items));
    const results = this.blocks.map((block) => {
      const items = byBlock.get(block) ?? block.findItems(criteria, wordsByItemId);
      byBlock.set(block, items);
      return items;
    });
    return ([] as Item[]).concat(...results);
  }

  /** Those of the query's `items` whose text has one of its words. */
  selectTextMatches(query: SearchQuery, items: readonly Item[]): readonly Item[] {
    const { wordsByItemId } = this.getResults(query);
    if (wordsByItemId.size === 0) return [];
    return items.filter((item) => item.textLength > 0 && wordsByItemId.has(item.id));
  }

  private getResults(query: SearchQuery): QueryResults {
    const queryKey = JSON.stringify([query, this.paperTexts.getVersion()]);
    if (queryKey !== this.latestResults?.queryKey) {
      const wordsByItemId = this.paperTexts.findWords(listSearchWords(query.text));
      this.latestResults = { queryKey, wordsByItemId, byBlock: new WeakMap() };
    }
    return this.latestResults;
  }

  /** Replaces the blocks whose folder, album or person names have changed. */
  private updateNames(): void {
    const { vaultIndex: previousIndex, collectionTexts, personTexts } = this;
    const index = this.source.getIndex();
    this.vaultIndex = index;
    if (index.folders !== previousIndex.folders || index.albums !== previousIndex.albums) {
      this.collectionTexts = getCollectionTexts(index);
      const hasOutdatedText = [...collectionTexts].some(
        ([id, text]) => this.collectionTexts.get(id) !== text,
      );
      if (hasOutdatedText) this.blocks = this.createBlocks(this.items);
    }
    if (index.faces !== previousIndex.faces || index.persons !== previousIndex.persons) {
      this.personTexts = getPersonTexts(index);
      const changedItems = [...personTexts.keys(), ...this.personTexts.keys()]
        .filter((itemId) => personTexts.get(itemId) !== this.personTexts.get(itemId))
        .flatMap((itemId) => this.source.getItem(itemId) ?? []);
      this.updateItems(this.items, changedItems);
    }
  }

  private readonly getItemText = (item: Item): string => {
    const { collectionTexts } = this;
    let text = item.name + (collectionTexts.get(item.folderId) ?? '');
    if (item.caption !== null) text += ` ${item.caption}`;
    if (item.keywords.length > 0) text += ` ${item.keywords.join(' ')}`;
    if (item.albumIds.length > 0)
      text += item.albumIds.map((albumId) => collectionTexts.get(albumId) ?? '').join('');
    const place = this.findPlace(item);
    return text + (place ? getPlaceText(place) : '') + (this.personTexts.get(item.id) ?? '');
  };

  /** Splits evenly, so that repeated insertions do not leave many tiny blocks. */
  private createBlocks(items: readonly Item[]): SearchBlock[] {
    const blockSize = Math.ceil(items.length / Math.ceil(items.length / MAX_BLOCK_SIZE));
    const blocks: SearchBlock[] = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += blockSize) {
      blocks.push(
        new SearchBlock(items.slice(startIndex, startIndex + blockSize), this.getItemText),
      );
    }
    return blocks;
  }
}
