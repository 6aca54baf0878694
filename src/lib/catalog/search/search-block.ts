import type { Item } from '../../vault';
import { foldText } from './fold-text';
import type { WordsByItemId } from './paper-texts';
import type { SearchCriteria, SearchTerm } from './search-criteria';

export const MAX_BLOCK_SIZE = 256;

/** The query's words inside each paper, at one version of `PaperTexts`. */
export interface PaperMatches {
  readonly wordsByItemId: WordsByItemId;
  readonly paperVersion: number;
}

/** The items that have all of `words`, and the folded text of each. */
interface Matches {
  readonly words: readonly string[];
  readonly items: readonly Item[];
  readonly lines: readonly string[];
}

function addWord({ words, items, lines }: Matches, word: string, papers: WordsByItemId): Matches {
  const foundItems: Item[] = [];
  const foundLines: string[] = [];
  const hasPapers = papers.size > 0;
  // The hot loop of every keystroke. Without a JIT, `filter` and `push` cost a call per item.
  for (let index = 0, count = 0, { length } = lines; index < length; index++) {
    const line = lines[index]!;
    if (
      line.includes(word) ||
      (hasPapers && items[index]!.textLength > 0 && papers.get(items[index]!.id)?.includes(word))
    ) {
      foundLines[count] = line;
      foundItems[count++] = items[index]!;
    }
  }
  const otherWords = words.filter((otherWord) => !word.includes(otherWord));
  return { words: [...otherWords, word], items: foundItems, lines: foundLines };
}

function satisfiesTerm(
  { id, timelineMs }: Item,
  line: string,
  { intervals, words }: SearchTerm,
  papers: WordsByItemId,
): boolean {
  return (
    intervals.some(({ startMs, endMs }) => startMs <= timelineMs && timelineMs < endMs) ||
    Boolean(words?.every((word) => line.includes(word) || papers.get(id)?.includes(word)))
  );
}

/** Consecutive items of the timeline, whose texts are folded once. An edit replaces the block. */
export class SearchBlock {
  private lines: readonly string[] | null = null;
  /** A keystroke that extends the query scans only these. */
  private latest: { matches: Matches; paperVersion: number } | null = null;

  constructor(
    readonly items: readonly Item[],
    private readonly getItemText: (item: Item) => string,
  ) {}

  loadLines(): readonly string[] {
    const getLine = (item: Item): string => this.getItemText(item).replaceAll('\n', ' ');
    // One call per block: on Hermes for Android, each normalization is a call into Java.
    return (this.lines ??= foldText(this.items.map(getLine).join('\n')).split('\n'));
  }

  findItems({ terms, matchesFilters }: SearchCriteria, papers: PaperMatches): readonly Item[] {
    const newestMs = this.items[0]!.timelineMs;
    const oldestMs = this.items[this.items.length - 1]!.timelineMs;
    const requiredWords: string[] = [];
    /** Those whose dates cover only a part of the block. */
    const dateTerms: SearchTerm[] = [];
    for (const term of terms) {
      const overlap = term.intervals.find(
        ({ startMs, endMs }) => startMs <= newestMs && oldestMs < endMs,
      );
      if (!overlap && !term.words) return [];
      if (!overlap) requiredWords.push(...term.words!);
      else if (oldestMs < overlap.startMs || overlap.endMs <= newestMs) dateTerms.push(term);
    }
    let { items } = this;
    if (requiredWords.length + dateTerms.length > 0) {
      const matches = this.findWords(requiredWords, papers);
      const hasDates = (item: Item, index: number): boolean =>
        dateTerms.every((term) =>
          satisfiesTerm(item, matches.lines[index]!, term, papers.wordsByItemId),
        );
      items = dateTerms.length > 0 ? matches.items.filter(hasDates) : matches.items;
    }
    return matchesFilters ? items.filter(matchesFilters) : items;
  }

  private findWords(
    words: readonly string[],
    { wordsByItemId, paperVersion }: PaperMatches,
  ): Matches {
    const { latest, items } = this;
    const isNarrower =
      latest?.paperVersion === paperVersion &&
      latest.matches.words.every((latestWord) => words.some((word) => word.includes(latestWord)));
    let matches: Matches = isNarrower
      ? latest.matches
      : { words: [], items, lines: this.loadLines() };
    for (const word of words) {
      if (matches.items.length > 0 && !matches.words.includes(word))
        matches = addWord(matches, word, wordsByItemId);
    }
    this.latest = { matches, paperVersion };
    return matches;
  }
}
