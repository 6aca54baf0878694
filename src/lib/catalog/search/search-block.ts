import type { Item } from '../../vault';
import { foldText } from './fold-text';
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

  constructor(items: readonly Item[], getItemText: (item: Item) => string) {
    this.items = items;
    this.getItemText = getItemText;
  }

  loadText(): BlockText {
    if (this.blockText) return this.blockText;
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

  findItems({ terms, matchesFilters }: SearchCriteria): readonly Item[] {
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
    const items =
      pendingTerms.length === 0
        ? this.items
        : this.scanText(longestWord, needsItemTest ? pendingTerms : null);
    return matchesFilters ? items.filter(matchesFilters) : items;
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

  private satisfiesTerms(itemIndex: number, terms: readonly SearchTerm[]): boolean {
    const { text, lineOffsets } = this.loadText();
    const line = text.slice(lineOffsets[itemIndex], lineOffsets[itemIndex + 1]);
    const { timelineMs } = this.items[itemIndex]!;
    return terms.every(
      ({ words, intervals }) =>
        words?.every((word) => line.includes(word)) ||
        intervals.some(({ startMs, endMs }) => startMs <= timelineMs && timelineMs < endMs),
    );
  }
}
