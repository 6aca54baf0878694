import { parseMarkdown } from './document-blocks';
import {
  MAX_TEXT_LENGTH,
  type DocumentFormat,
  type DocumentReader,
} from '../documents/document-format';
import { readOfficeBlocks } from '../documents/office-blocks';
import { readPdfText } from '../documents/pdf-text';
import { readPlainText } from '../documents/plain-text';
import type { PdfOptions } from '../documents/run-with-pdf';
import { getBlockText } from '../documents/text-block';

export interface DocumentText {
  /** A format without pages has one. */
  readonly pages: readonly string[];
  /** Null for a format without pages. */
  readonly pageCount: number | null;
  readonly isTruncated: boolean;
}

/** The text that the reader shows, so that an excerpt agrees with it. */
function removeMarkup(markdown: string): string {
  const document = parseMarkdown(markdown);
  if (!document || document.isTruncated) return markdown;
  return document.blocks.map(({ text }) => text).join('\n');
}

/** The text of a document of any format, without OCR. */
export async function readDocumentText(
  reader: DocumentReader,
  format: DocumentFormat,
  options: PdfOptions,
): Promise<DocumentText> {
  if (format === 'pdf') return readPdfText(reader, options);
  if (format === 'docx' || format === 'odt') {
    const { blocks, isTruncated } = await readOfficeBlocks(reader, format, options.signal);
    return { pages: [blocks.map(getBlockText).join('\n')], pageCount: null, isTruncated };
  }
  // UTF-16 has two bytes for each code unit.
  const { text, isTruncated } = await readPlainText(reader, 2 * MAX_TEXT_LENGTH);
  return {
    pages: [format === 'markdown' ? removeMarkup(text) : text],
    pageCount: null,
    isTruncated,
  };
}
