import { splitFileName } from '../../media/file-extension';
import type { Item } from '../../vault';

export type PaperType = 'pdf' | 'photo' | 'text' | 'document' | 'spreadsheet' | 'presentation';

type TypePatterns = readonly (readonly [PaperType, RegExp])[];

const MIME_PATTERNS: TypePatterns = [
  ['document', /wordprocessingml|opendocument\.text|ms-?word|\/rtf$|epub/],
  ['spreadsheet', /spreadsheet|ms-excel|^text\/csv/],
  ['presentation', /presentation|ms-powerpoint/],
];

/** Content does not tell a CSV from other text, or one legacy Office format from another. */
const EXTENSION_PATTERNS: TypePatterns = [
  ['document', /^\.(?:doc[xm]?|dotx?|odt|rtf|pages|wpd|msg)$/i],
  ['spreadsheet', /^\.(?:xls[xmb]?|ods|csv|tsv|numbers)$/i],
  ['presentation', /^\.(?:pp[ts][xm]?|odp)$/i],
  ['text', /^\.(?:txt|md|markdown|eml)$/i],
];

function matchType(patterns: TypePatterns, text: string): PaperType | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Null for an item that is not a paper. */
export function getPaperType({ kind, mime, name, isDocument }: Item): PaperType | null {
  if (kind === 'pdf') return 'pdf';
  if (kind !== 'other') return isDocument ? 'photo' : null;
  return (
    matchType(MIME_PATTERNS, mime) ??
    matchType(EXTENSION_PATTERNS, splitFileName(name).extension) ??
    (mime.startsWith('text/') ? 'text' : isDocument ? 'document' : null)
  );
}

export function isPaper(item: Item): boolean {
  // Runs on every item of the vault, most of which are photos.
  return item.kind === 'photo' ? item.isDocument : getPaperType(item) !== null;
}
