import { updateSortedItems, type Item } from '../../vault';
import { foldText } from './fold-text';
import type { PaperTexts } from './paper-texts';
import type { SearchCriteria, SearchTerm } from './search-criteria';

/** An item's index within its block fits one byte. */
export const MAX_BLOCK_SIZE = 256;

/** One folded line per item, in one string, so that a native `indexOf` skips the other items. */
interface BlockText {
  readonly text: string;
  /** Has one more entry than there are items. */
  readonly lineOffsets: readonly number[];
  readonly itemIndexByOffset: Uint8Array;
}

/** Consecutive items of the timeline. An edit replaces the block. */
export class SearchBlock {
  readonly items: readonly Item[];
  private readonly getItemText: (item: Item) => string;
  private blockText: BlockText | null = null;
  /** A word that the text lacks. It rejects the following keystrokes without a scan. */
  private absentWord: string | null = null;
  private paperIndexes: readonly number[] | null = null;

  constructor(items: readonly Item[], getItemText: (item: Item) => string) {
    this.items = items;
    this.getItemText = getItemText;
  }

  loadText(): BlockText {
    if (this.blockText) return this.blockText;
    this.getPaperIndexes();
    const lines = this.items.map((item) => this.getItemText(item).replaceAll('\n', ' '));
    // One call per block: on Hermes for Android, each normalization is a call into Java.
    const text = foldText(`${lines.join('\n')}\n`);
    const lineOffsets = [0];
    const itemIndexByOffset = new Uint8Array(text.length);
    for (let itemIndex = 0, offset = 0; itemIndex < lines.length; itemIndex++) {
      const nextOffset = text.indexOf('\n', offset) + 1;
      itemIndexByOffset.fill(itemIndex, offset, nextOffset);
      lineOffsets.push(nextOffset);
      offset = nextOffset;
    }
    this.blockText = { text, lineOffsets, itemIndexByOffset };
    return this.blockText;
  }

  findItems({ terms, matchesFilters }: SearchCriteria, paperTexts: PaperTexts): readonly Item[] {
    const items = this.addPapers(this.findByMetadata(terms), terms, paperTexts);
    return matchesFilters ? items.filter(matchesFilters) : items;
  }

  /** Adds the items that satisfy `terms` only with the words inside them. */
  private addPapers(
    foundItems: readonly Item[],
    terms: readonly SearchTerm[],
    paperTexts: PaperTexts,
  ): readonly Item[] {
    const { items } = this;
    if (foundItems.length === items.length) return foundItems;
    const papers: Item[] = [];
    for (const itemIndex of this.getPaperIndexes()) {
      const item = items[itemIndex]!;
      const paperWords = paperTexts.getWords(item.id);
      if (!paperWords || foundItems.includes(item)) continue;
      if (this.satisfiesTerms(itemIndex, terms, paperWords)) papers.push(item);
    }
    if (papers.length === 0) return foundItems;
    return foundItems.length === 0 ? papers : updateSortedItems(foundItems, [], papers);
  }

  private getPaperIndexes(): readonly number[] {
    const { items } = this;
    this.paperIndexes ??= [...items.keys()].filter((index) => items[index]!.textLength > 0);
    return this.paperIndexes;
  }

  private findByMetadata(terms: readonly SearchTerm[]): readonly Item[] {
    const newestMs = this.items[0]!.timelineMs;
    const oldestMs = this.items[this.items.length - 1]!.timelineMs;
    const pendingTerms: SearchTerm[] = [];
    let longestWord = '';
    let requiredWordCount = 0;
    let needsDateTest = false;
    for (const term of terms) {
      const overlap = term.intervals.find(
        ({ startMs, endMs }) => startMs <= newestMs && oldestMs < endMs,
      );
      if (overlap && overlap.startMs <= oldestMs && newestMs < overlap.endMs) continue;
      pendingTerms.push(term);
      if (overlap) {
        needsDateTest = true;
        continue;
      }
      if (!term.words) return [];
      for (const word of term.words) {
        if (!this.hasWord(word)) return [];
        if (word.length > longestWord.length) longestWord = word;
        requiredWordCount++;
      }
    }
    const needsItemTest = needsDateTest || requiredWordCount > 1;
    return pendingTerms.length === 0
      ? this.items
      : this.scanText(longestWord, needsItemTest ? pendingTerms : null);
  }

  private hasWord(word: string): boolean {
    if (this.absentWord !== null && word.includes(this.absentWord)) return false;
    if (this.loadText().text.includes(word)) return true;
    this.absentWord = word;
    return false;
  }

  /** The items whose line has `word` and that satisfy `terms`. Every line has the empty word. */
  private scanText(word: string, terms: readonly SearchTerm[] | null): Item[] {
    const { text, lineOffsets, itemIndexByOffset } = this.loadText();
    const { items } = this;
    const needle = word || '\n';
    const foundItems: Item[] = [];
    for (let offset = text.indexOf(needle); offset >= 0;) {
      const itemIndex = itemIndexByOffset[offset]!;
      if (terms === null || this.satisfiesTerms(itemIndex, terms)) {
        foundItems.push(items[itemIndex]!);
      }
      offset = text.indexOf(needle, lineOffsets[itemIndex + 1]);
    }
    return foundItems;
  }

  private satisfiesTerms(
    itemIndex: number,
    terms: readonly SearchTerm[],
    paperWords = '',
  ): boolean {
    const { text, lineOffsets } = this.loadText();
    const line = text.slice(lineOffsets[itemIndex], lineOffsets[itemIndex + 1]);
    const { timelineMs } = this.items[itemIndex]!;
    return terms.every(
      ({ words, intervals }) =>
        words?.every((word) => line.includes(word) || paperWords.includes(word)) ||
        intervals.some(({ startMs, endMs }) => startMs <= timelineMs && timelineMs < endMs),
    );
  }
}
