import { findPartitionPoint } from '../catalog/partition-point';
import { foldText } from '../catalog/search/fold-text';
import { createWordPattern, joinBrokenWords } from '../catalog/search/word-breaks';
import { visitInSlices } from '../time-slices';
import type { TextRange } from './readable-document';

export const MAX_MATCH_COUNT = 1000;
const EXCERPT_PREFIX_LENGTH = 30;
const EXCERPT_SUFFIX_LENGTH = 100;

/** A range within one of a document's pages or blocks. */
export interface TextMatch extends TextRange {
  readonly textIndex: number;
}

/** Finds a phrase as Search does, ignoring case and accents, and also across line breaks. */
export class TextFinder {
  private constructor(
    readonly texts: readonly string[],
    private readonly foldedTexts: readonly string[],
    /** Rules a text out faster than the pattern would. */
    private readonly joinedTexts: readonly string[],
  ) {}

  static async createFinder(texts: readonly string[], signal: AbortSignal): Promise<TextFinder> {
    const foldedTexts: string[] = [];
    const joinedTexts: string[] = [];
    await visitInSlices(texts, signal, (text) => {
      const foldedText = foldText(text);
      foldedTexts.push(foldedText);
      joinedTexts.push(joinBrokenWords(foldedText));
    });
    return new TextFinder(texts, foldedTexts, joinedTexts);
  }

  /** At most `MAX_MATCH_COUNT`. Their offsets are in the folded text: see `locateMatch`. */
  findMatches(query: string): TextMatch[] {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return [];
    const pattern = new RegExp(words.map(createWordPattern).join('\\s+'), 'g');
    const matches: TextMatch[] = [];
    for (const [textIndex, text] of this.foldedTexts.entries()) {
      if (!this.joinedTexts[textIndex]!.includes(words[0]!)) continue;
      for (const { index, 0: phrase } of text.matchAll(pattern)) {
        matches.push({ textIndex, start: index, end: index + phrase.length });
        if (matches.length === MAX_MATCH_COUNT) return matches;
      }
    }
    return matches;
  }

  /** The match with offsets in the original text, which differ after a ligature or an accent. */
  locateMatch({ textIndex, start, end }: TextMatch): TextMatch {
    const text = this.texts[textIndex]!;
    const getFoldedLength = (length: number): number => foldText(text.slice(0, length)).length;
    const findCharacter = (foldedOffset: number): number =>
      findPartitionPoint(0, text.length, (offset) => getFoldedLength(offset + 1) <= foldedOffset);
    return {
      textIndex,
      start: findCharacter(start),
      end: Math.max(findCharacter(end), findCharacter(end - 1) + 1),
    };
  }

  /** Where a search result opens: Search needs each word, but not as a phrase. */
  locateFirstWords(query: string): TextMatch | null {
    for (const phrase of [query, ...query.split(/\s+/)]) {
      const [match] = this.findMatches(phrase);
      if (match) return this.locateMatch(match);
    }
    return null;
  }
}

/** The text before, within and after `range`, on one line. */
export function getExcerpt(text: string, { start, end }: TextRange): [string, string, string] {
  const lineStart = text.lastIndexOf('\n', start) + 1;
  const prefix =
    start - lineStart > EXCERPT_PREFIX_LENGTH
      ? text.slice(start - EXCERPT_PREFIX_LENGTH, start).replace(/^\S* |^[\udc00-\udfff]?/, '…')
      : text.slice(lineStart, start);
  const suffix = text.slice(end, end + EXCERPT_SUFFIX_LENGTH).split('\n', 1)[0]!;
  return [prefix, text.slice(start, end).replace(/\s+/g, ' '), suffix];
}
