import type { RandomAccessReader } from '../../ports/byte-io';
import { splitFileName } from '../media/file-extension';
import type { Item } from '../vault';

export type OfficeFormat = 'docx' | 'odt';
export type DocumentFormat = 'pdf' | 'text' | 'markdown' | 'csv' | OfficeFormat;
export type DocumentReader = RandomAccessReader;

/** In UTF-16 code units: about 200 pages of print. The PDF and office readers stop after it. */
export const MAX_TEXT_LENGTH = 500_000;
export const MAX_PAGE_COUNT = 1000;

const FORMATS_BY_MIME = new Map<string, DocumentFormat>([
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'docx'],
  ['application/vnd.oasis.opendocument.text', 'odt'],
]);

const TEXT_FORMATS = new Map<string, DocumentFormat>([
  ['.txt', 'text'],
  ['.md', 'markdown'],
  ['.markdown', 'markdown'],
  ['.csv', 'csv'],
]);

const OFFICE_FORMATS = new Map<string, DocumentFormat>([
  ['.docx', 'docx'],
  ['.odt', 'odt'],
]);

/** The type detected from the content decides. The extension counts where that is ambiguous. */
export function getDocumentFormat({
  kind,
  mime,
  name,
}: Pick<Item, 'kind' | 'mime' | 'name'>): DocumentFormat | null {
  if (kind !== 'other') return kind === 'pdf' ? 'pdf' : null;
  const extension = splitFileName(name).extension.toLowerCase();
  if (mime.startsWith('text/')) return TEXT_FORMATS.get(extension) ?? 'text';
  switch (mime) {
    // An empty file has this type, as has UTF-16BE text in a vault of format 1.
    case 'application/octet-stream':
      return TEXT_FORMATS.get(extension) ?? OFFICE_FORMATS.get(extension) ?? null;
    // Word wraps a document that has a password in a compound file.
    case 'application/x-cfb':
    case 'application/zip':
      return OFFICE_FORMATS.get(extension) ?? null;
    default:
      return FORMATS_BY_MIME.get(mime) ?? null;
  }
}
