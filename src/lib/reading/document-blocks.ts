import Papa from 'papaparse';
import type { DocumentFormat, DocumentReader } from '../documents/document-format';
import { readOfficeBlocks } from '../documents/office-blocks';
import { readPlainText } from '../documents/plain-text';
import { getErrorCode, recordError } from '../error-log';
import { addMarkdownBlocks } from './markdown-blocks';
import {
  addOfficeBlocks,
  DocumentBuilder,
  MAX_BLOCK_COUNT,
  type ReadableDocument,
} from './readable-document';

/** About a thousand printed pages. */
const MAX_TEXT_BYTES = 2 * 1024 * 1024;
/** The lexer cannot yield, and takes a third of a second for this much without a JIT. */
const MAX_MARKDOWN_LENGTH = 256 * 1024;

export type ReadableFormat = Exclude<DocumentFormat, 'pdf'>;

/** Null for unbalanced quotes, which would merge the following rows into one cell. */
function parseCsv(text: string, isTruncated: boolean): ReadableDocument | null {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    skipEmptyLines: true,
    preview: MAX_BLOCK_COUNT + 2,
  });
  // The last row of a truncated text is incomplete.
  const rows = isTruncated && data.length > 1 ? data.slice(0, -1) : data;
  const isMalformed = errors.some(
    ({ code }) => code === 'InvalidQuotes' || (code === 'MissingQuotes' && !isTruncated),
  );
  return isMalformed
    ? null
    : new DocumentBuilder(isTruncated || meta.truncated).addTable(rows, true);
}

/** Null for a text that is too long or too deeply nested. */
export function parseMarkdown(text: string): ReadableDocument | null {
  if (text.length > MAX_MARKDOWN_LENGTH) return null;
  const builder = new DocumentBuilder(false);
  try {
    addMarkdownBlocks(builder, text);
    return builder;
  } catch (error) {
    recordError('parseMarkdown', getErrorCode(error));
    return null;
  }
}

/** Markdown or CSV that cannot be parsed is shown as plain text, so that nothing is hidden. */
export async function readDocumentBlocks(
  reader: DocumentReader,
  format: ReadableFormat,
  signal: AbortSignal,
): Promise<ReadableDocument> {
  if (format === 'docx' || format === 'odt') {
    const { blocks, isTruncated } = await readOfficeBlocks(reader, format, signal);
    const builder = new DocumentBuilder(isTruncated);
    addOfficeBlocks(builder, blocks);
    return builder;
  }
  const { text, isTruncated } = await readPlainText(reader, MAX_TEXT_BYTES);
  const builder = new DocumentBuilder(isTruncated);
  if (!isTruncated && text.trim() === '') return builder;
  return (
    (format === 'csv' ? parseCsv(text, isTruncated) : null) ??
    (format === 'markdown' ? parseMarkdown(text) : null) ??
    builder.addText({ type: 'lines' }, { text })
  );
}
