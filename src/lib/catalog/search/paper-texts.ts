import { hasSliceEnded, yieldToEventLoop } from '../../time-slices';
import { foldText } from './fold-text';
import { findUnbrokenLineEnd, joinBrokenWords, splitWords } from './word-breaks';

const CHUNK_LENGTH = 4000;
/** An entry is one distinct word of one paper. This many take about 100 MB, for 40,000 pages. */
const MAX_ENTRY_COUNT = 12_000_000;
/** The memory of a new word without its characters, in entries. */
const WORD_ENTRY_COUNT = 10;
/** Each is in so many words that it is indexed as a word of every paper that contains it. */
const FREQUENT_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz0123456789.'];

export type WordsByItemId = ReadonlyMap<string, readonly string[]>;

/** Splits between lines, or else between words, into parts that are quick to fold. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let startOffset = 0; startOffset < text.length;) {
    const minOffset = startOffset + CHUNK_LENGTH;
    const lineLength = findUnbrokenLineEnd(text.slice(minOffset, minOffset + CHUNK_LENGTH));
    const restLength = lineLength < 0 ? text.slice(minOffset).search(/[\s,]/) : lineLength;
    const endOffset = restLength < 0 ? text.length : minOffset + restLength + 1;
    chunks.push(text.slice(startOffset, endOffset));
    startOffset = endOffset;
  }
  return chunks;
}

/**
 * An inverted index of the folded words of papers. A query's word has no separator, so it is in
 * a paper exactly if it is part of one of its words, and one scan of the vocabulary finds those.
 */
export class PaperTexts {
  /** A text number stands for one call of `setPages`. */
  private readonly textNumbersByWord = new Map<string, number[]>();
  private readonly textNumberByItemId = new Map<string, number>();
  /** Every word, between spaces. */
  private vocabulary = ' ';
  private textCount = 0;
  /** Includes the entries of replaced and deleted texts, which stay until the lock. */
  private entryCount = 0;
  private version = 0;

  /** With `queryWords`, only those can be found, and a paper is indexed in a fraction of the time. */
  constructor(
    private readonly maxEntryCount = MAX_ENTRY_COUNT,
    private readonly queryWords?: readonly string[],
  ) {}

  /** Increases with every change. */
  getVersion(): number {
    return this.version;
  }

  hasText(itemId: string): boolean {
    return this.textNumberByItemId.has(itemId);
  }

  /** Which of `words` each paper has, by item id. A paper that has none is absent. */
  findWords(words: readonly string[]): WordsByItemId {
    const wordsByItemId = new Map<string, string[]>();
    for (const word of words) {
      const hasWord = this.markTexts(word);
      this.textNumberByItemId.forEach((textNumber, itemId) => {
        if (hasWord[textNumber] === 0) return;
        const foundWords = wordsByItemId.get(itemId);
        if (foundWords) foundWords.push(word);
        else wordsByItemId.set(itemId, [word]);
      });
    }
    return wordsByItemId;
  }

  /** Leaves the item without text once the index has `maxEntryCount` entries. */
  async setPages(itemId: string, pages: readonly string[], signal: AbortSignal): Promise<void> {
    if (this.entryCount >= this.maxEntryCount) return this.deleteText(itemId);
    const textNumber = this.textCount++;
    for (const chunk of splitIntoChunks(pages.join('\n'))) {
      if (hasSliceEnded()) await yieldToEventLoop(signal);
      this.addEntries(this.listIndexedWords(chunk), textNumber);
    }
    this.textNumberByItemId.set(itemId, textNumber);
    this.version++;
  }

  deleteText(itemId: string): void {
    this.textNumberByItemId.delete(itemId);
    this.version++;
  }

  private listIndexedWords(chunk: string): string[] {
    const text = joinBrokenWords(foldText(chunk));
    if (this.queryWords) return this.queryWords.filter((word) => text.includes(word));
    const words = splitWords(text);
    return words.concat(FREQUENT_CHARACTERS.filter((character) => text.includes(character)));
  }

  private addEntries(words: readonly string[], textNumber: number): void {
    for (let index = 0; index < words.length; index++) {
      const word = words[index]!;
      const textNumbers = this.textNumbersByWord.get(word);
      if (!textNumbers) {
        this.textNumbersByWord.set(word, [textNumber]);
        this.vocabulary += `${word} `;
        this.entryCount += WORD_ENTRY_COUNT + (word.length >> 1);
      } else if (textNumbers[textNumbers.length - 1] !== textNumber) {
        textNumbers.push(textNumber);
        this.entryCount++;
      }
    }
  }

  /** 1 at the number of each text that has `queryWord`. */
  private markTexts(queryWord: string): Uint8Array {
    const vocabulary = FREQUENT_CHARACTERS.includes(queryWord) ? ` ${queryWord} ` : this.vocabulary;
    const marks = new Uint8Array(this.textCount);
    for (let offset = vocabulary.indexOf(queryWord); offset >= 0;) {
      const endOffset = vocabulary.indexOf(' ', offset);
      const word = vocabulary.slice(vocabulary.lastIndexOf(' ', offset) + 1, endOffset);
      const textNumbers = this.textNumbersByWord.get(word) ?? [];
      for (let index = textNumbers.length - 1; index >= 0; index--) marks[textNumbers[index]!] = 1;
      offset = vocabulary.indexOf(queryWord, endOffset);
    }
    return marks;
  }
}
