import type { Item } from '../../vault';
import { foldText } from './fold-text';
import type { WordsByItemId } from './paper-texts';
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

function isWithinIntervals({ timelineMs }: Item, intervals: SearchTerm['intervals']): boolean {
  return intervals.some(({ startMs, endMs }) => startMs <= timelineMs && timelineMs < endMs);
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

  findItems(
    { terms, matchesFilters }: SearchCriteria,
    wordsByItemId: WordsByItemId,
  ): readonly Item[] {
    const items = this.findByMetadata(terms, this.findPaperIndexes(terms, wordsByItemId));
    return matchesFilters ? items.filter(matchesFilters) : items;
  }

  /** The papers that have a word of the query inside, and satisfy `terms`. */
  private findPaperIndexes(terms: readonly SearchTerm[], wordsByItemId: WordsByItemId): number[] {
    if (wordsByItemId.size === 0) return [];
    return this.getPaperIndexes().filter((itemIndex) => {
      const paperWords = wordsByItemId.get(this.items[itemIndex]!.id);
      return paperWords && this.satisfiesTerms(itemIndex, terms, paperWords);
    });
  }

  private getPaperIndexes(): readonly number[] {
    const { items } = this;
    this.paperIndexes ??= [...items.keys()].filter((index) => items[index]!.textLength > 0);
    return this.paperIndexes;
  }

  /** The result also has the items at `includedIndexes`, which are ascending. */
  private findByMetadata(
    terms: readonly SearchTerm[],
    includedIndexes: readonly number[],
  ): readonly Item[] {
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
      if (!term.words?.every((word) => this.hasWord(word)))
        return includedIndexes.map((itemIndex) => this.items[itemIndex]!);
      for (const word of term.words) {
        if (word.length > longestWord.length) longestWord = word;
        requiredWordCount++;
      }
    }
    const needsItemTest = needsDateTest || requiredWordCount > 1;
    return pendingTerms.length === 0
      ? this.items
      : this.scanText(longestWord, needsItemTest ? pendingTerms : null, includedIndexes);
  }

  private hasWord(word: string): boolean {
    if (this.absentWord !== null && word.includes(this.absentWord)) return false;
    if (this.loadText().text.includes(word)) return true;
    this.absentWord = word;
    return false;
  }

  /** The items whose line has `word` and that satisfy `terms`. Every line has the empty word. */
  private scanText(
    word: string,
    terms: readonly SearchTerm[] | null,
    includedIndexes: readonly number[],
  ): Item[] {
    const { text, lineOffsets, itemIndexByOffset } = this.loadText();
    const { items } = this;
    const needle = word || '\n';
    const foundItems: Item[] = [];
    let includedCount = 0;
    let nextIncludedIndex = includedIndexes[0] ?? MAX_BLOCK_SIZE;
    for (let offset = text.indexOf(needle); offset >= 0;) {
      const itemIndex = itemIndexByOffset[offset]!;
      while (nextIncludedIndex < itemIndex) {
        foundItems.push(items[nextIncludedIndex]!);
        nextIncludedIndex = includedIndexes[++includedCount] ?? MAX_BLOCK_SIZE;
      }
      if (
        itemIndex !== nextIncludedIndex &&
        (terms === null || this.satisfiesTerms(itemIndex, terms))
      ) {
        foundItems.push(items[itemIndex]!);
      }
      offset = text.indexOf(needle, lineOffsets[itemIndex + 1]);
    }
    for (const itemIndex of includedIndexes.slice(includedCount))
      foundItems.push(items[itemIndex]!);
    return foundItems;
  }

  /** Plain loops, because this runs for thousands of items without a JIT. */
  private satisfiesTerms(
    itemIndex: number,
    terms: readonly SearchTerm[],
    paperWords?: readonly string[],
  ): boolean {
    for (let termIndex = 0; termIndex < terms.length; termIndex++) {
      const { words, intervals } = terms[termIndex]!;
      if (words && this.hasWords(itemIndex, words, paperWords)) continue;
      if (intervals.length === 0 || !isWithinIntervals(this.items[itemIndex]!, intervals))
        return false;
    }
    return true;
  }

  private hasWords(
    itemIndex: number,
    words: readonly string[],
    paperWords: readonly string[] | undefined,
  ): boolean {
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const word = words[wordIndex]!;
      if (paperWords?.includes(word)) continue;
      if (word === this.absentWord) return false;
      const { text, lineOffsets } = this.loadText();
      if (!text.slice(lineOffsets[itemIndex], lineOffsets[itemIndex + 1]).includes(word))
        return false;
    }
    return true;
  }
}
