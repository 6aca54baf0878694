import { hasSliceEnded, yieldToEventLoop } from '../../time-slices';
import type { Item } from '../../vault';
import { listSearchWords } from './search-criteria';

const CHUNK_LENGTH = 4000;
/** In UTF-16 code units: the distinct words of about 60,000 pages. */
const MAX_TOTAL_LENGTH = 80_000_000;

/** Splits between lines, or else between words, into parts that are quick to fold. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let startOffset = 0; startOffset < text.length;) {
    const minOffset = startOffset + CHUNK_LENGTH;
    const lineLength = text.slice(minOffset, minOffset + CHUNK_LENGTH).indexOf('\n');
    const restLength = lineLength < 0 ? text.slice(minOffset).search(/[\s,]/) : lineLength;
    const endOffset = restLength < 0 ? text.length : minOffset + restLength + 1;
    chunks.push(text.slice(startOffset, endOffset));
    startOffset = endOffset;
  }
  return chunks;
}

/**
 * The distinct folded words of each paper, in one string for a native `includes`. A query's word
 * has no separator, so it is in that string exactly if it is in the far longer text.
 */
export class PaperTexts {
  private readonly wordsByItemId = new Map<string, string>();
  private totalLength = 0;
  private version = 0;

  constructor(private readonly maxTotalLength = MAX_TOTAL_LENGTH) {}

  /** Increases with every change. */
  getVersion(): number {
    return this.version;
  }

  getWords(itemId: string): string | undefined {
    return this.wordsByItemId.get(itemId);
  }

  /** The items whose text has at least one of `words`. */
  selectMatchingItems(items: readonly Item[], words: readonly string[]): Item[] {
    if (words.length === 0 || this.wordsByItemId.size === 0) return [];
    return items.filter(({ id, textLength }) => {
      const paperWords = textLength > 0 && this.wordsByItemId.get(id);
      return paperWords && words.some((word) => paperWords.includes(word));
    });
  }

  /** Leaves the item without words if they would exceed `maxTotalLength`. */
  async setPages(itemId: string, pages: readonly string[], signal: AbortSignal): Promise<void> {
    const chunkWords: string[][] = [];
    for (const chunk of splitIntoChunks(pages.join('\n'))) {
      if (hasSliceEnded()) await yieldToEventLoop(signal);
      chunkWords.push(listSearchWords(chunk));
    }
    const words = [...new Set(([] as string[]).concat(...chunkWords))].join(' ');
    this.deleteWords(itemId);
    if (this.totalLength + words.length > this.maxTotalLength) return;
    this.wordsByItemId.set(itemId, words);
    this.totalLength += words.length;
  }

  deleteWords(itemId: string): void {
    this.totalLength -= this.getWords(itemId)?.length ?? 0;
    this.wordsByItemId.delete(itemId);
    this.version++;
  }
}
