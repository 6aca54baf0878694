import type { Language } from '../../language';
import { createCachedPlaceFinder } from '../../places/find-place';
import { repeatInSlices } from '../../time-slices';
import { compareItems, findSortedIndex, type Item, type VaultIndex } from '../../vault';
import type { CatalogSource } from '../catalog-source';
import { findPartitionPoint } from '../partition-point';
import { getYears } from '../sections';
import { getCollectionTexts, getItemText, getPersonTexts } from './item-texts';
import type { PaperTexts } from './paper-texts';
import { MAX_BLOCK_SIZE, SearchBlock, type PaperMatches } from './search-block';
import { createSearchCriteria, listSearchWords, type SearchQuery } from './search-criteria';

interface QueryResults extends PaperMatches {
  readonly queryKey: string;
  readonly byBlock: WeakMap<SearchBlock, readonly Item[]>;
}

/** Finds items by name, caption, keywords, folder, albums, persons, place, date and text. */
export class ItemSearch {
  private readonly source: CatalogSource;
  private readonly paperTexts: PaperTexts;
  private items: readonly Item[];
  private blocks: SearchBlock[];
  private vaultIndex: VaultIndex;
  private readonly findPlace = createCachedPlaceFinder();
  private collectionTexts: Map<string | null, string>;
  private personTexts: Map<string, string>;
  /** Of the country names in the blocks. */
  private language: Language = 'en';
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

  /** Folds texts between frames, ahead of the first keystroke. `findItems` folds what remains. */
  buildBlocks(signal: AbortSignal, language?: Language): Promise<void> {
    this.setLanguage(language);
    return repeatInSlices(this.blocks.length, signal, (blockIndex) => {
      this.updateNames();
      this.blocks[blockIndex]?.loadLines();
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
    this.setLanguage(query.language);
    this.updateNames();
    const { byBlock, ...papers } = this.getResults(query);
    const criteria = createSearchCriteria(query, () => getYears(this.items));
    const results = this.blocks.map((block) => {
      const items = byBlock.get(block) ?? block.findItems(criteria, papers);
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
    const paperVersion = this.paperTexts.getVersion();
    const queryKey = JSON.stringify([query, paperVersion]);
    if (queryKey !== this.latestResults?.queryKey) {
      const wordsByItemId = this.paperTexts.findWords(listSearchWords(query.text));
      this.latestResults = { queryKey, paperVersion, wordsByItemId, byBlock: new WeakMap() };
    }
    return this.latestResults;
  }

  private setLanguage(language: Language = 'en'): void {
    if (language === this.language) return;
    this.language = language;
    this.blocks = this.createBlocks(this.items);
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
    const { collectionTexts, personTexts, findPlace, language } = this;
    return getItemText(item, { collectionTexts, personTexts, findPlace, language });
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
