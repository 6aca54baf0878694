import { MAX_TEXT_LENGTH, type DocumentFormat, type DocumentReader } from './document-format';
import { readOfficeBlocks } from './office-blocks';
import { readPdfText } from './pdf-text';
import { readPlainText } from './plain-text';
import type { PdfOptions } from './run-with-pdf';
import { getBlockText } from './text-block';

export interface DocumentText {
  /** A format without pages has one. */
  readonly pages: readonly string[];
  /** Null for a format without pages. */
  readonly pageCount: number | null;
  readonly isTruncated: boolean;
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
  return { pages: [text], pageCount: null, isTruncated };
}
