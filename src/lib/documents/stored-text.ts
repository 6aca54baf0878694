import * as z from 'zod';
import { getErrorCode, recordError } from '../error-log';
import { MAX_TEXT_BYTES, type Item, type TextState } from '../vault';
import { getDocumentFormat, MAX_TEXT_LENGTH } from './document-format';

const storedTextSchema = z.object({
  pages: z.array(z.string()).readonly(),
  /** The pages that await OCR, in ascending order. */
  ocrPageIndexes: z.array(z.int()).readonly(),
  /** A limit was reached, or a page could not be read. */
  isPartial: z.boolean(),
});

export type StoredText = Readonly<z.infer<typeof storedTextSchema>>;

/** Null for an absent or malformed entry. */
export function decodeStoredText(json: string | null | undefined): StoredText | null {
  try {
    return json ? storedTextSchema.parse(JSON.parse(json)) : null;
  } catch (error) {
    recordError('decodeStoredText', getErrorCode(error));
    return null;
  }
}

function truncateText(storedText: StoredText, maxLength: number): StoredText {
  let remainingLength = maxLength;
  const lastIndex = storedText.pages.findIndex((page) => (remainingLength -= page.length) < 0);
  if (lastIndex < 0) return storedText;
  const { pages, ocrPageIndexes } = storedText;
  return {
    pages: [...pages.slice(0, lastIndex), pages[lastIndex]!.slice(0, remainingLength)],
    ocrPageIndexes: ocrPageIndexes.filter((pageIndex) => pageIndex < lastIndex),
    isPartial: true,
  };
}

/** Truncates the text to fit a pack. */
export function encodeStoredText(fullText: StoredText): {
  text: string | null;
  textState: TextState;
} {
  if (fullText.ocrPageIndexes.length === 0 && fullText.pages.every((page) => page.trim() === '')) {
    return { text: null, textState: fullText.isPartial ? 'malformed' : 'empty' };
  }
  for (let maxLength = MAX_TEXT_LENGTH; ; maxLength = Math.floor(maxLength * 0.75)) {
    const storedText = truncateText(fullText, maxLength);
    const text = JSON.stringify(storedText);
    if (new TextEncoder().encode(text).length > MAX_TEXT_BYTES) continue;
    if (storedText.ocrPageIndexes.length > 0) return { text, textState: 'needsOcr' };
    return { text, textState: storedText.isPartial ? 'partial' : 'complete' };
  }
}

export function canHaveText(item: Item): boolean {
  return item.kind === 'photo' ? item.isDocument : getDocumentFormat(item) !== null;
}

function isTextExpected({ textState }: Item): boolean {
  return textState === 'complete' || textState === 'partial' || textState === 'needsOcr';
}

export function hasStoredText(item: Item): boolean {
  return item.textLength > 0 && isTextExpected(item);
}

/** Also true after a repair or a full drive has dropped the item's pack entry. */
export function isTextUnread(item: Item): boolean {
  return item.textState === null || (item.textLength === 0 && isTextExpected(item));
}
