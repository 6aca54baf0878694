import { foldText } from '../catalog/search/fold-text';
import { splitIntoChunks } from '../catalog/search/paper-texts';
import { getExcerpt, TextFinder } from './text-finder';

export interface MatchingLine {
  readonly pageIndex: number;
  /** The words of the query that the line has. */
  readonly phrase: string;
  /** The text before, within and after the match. */
  readonly excerpt: readonly [string, string, string];
}

type LineFinder = (words: readonly string[], itemName: string) => MatchingLine | null;

/** Prefers the whole phrase, then the longest word that the item's name does not account for. */
export async function createLineFinder(
  pages: readonly string[],
  signal: AbortSignal,
): Promise<LineFinder> {
  // Locating a match folds its text many times over, and this runs on every keystroke.
  const chunks = pages.flatMap((page, pageIndex) =>
    splitIntoChunks(page).map((text) => ({ text, pageIndex })),
  );
  const texts = chunks.map(({ text }) => text);
  const finder = await TextFinder.createFinder(texts, signal);
  return (words, itemName) => {
    const foldedName = foldText(itemName);
    const getRank = (word: string): number => (foldedName.includes(word) ? 0 : word.length);
    const rankedWords = [...words].sort((left, right) => getRank(right) - getRank(left));
    for (const phrase of new Set([words.join(' '), ...rankedWords])) {
      const [match] = finder.findMatches(phrase);
      if (!match) continue;
      const { text, pageIndex } = chunks[match.textIndex]!;
      return { pageIndex, phrase, excerpt: getExcerpt(text, finder.locateMatch(match)) };
    }
    return null;
  };
}
