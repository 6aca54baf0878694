import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { throwIfAborted } from '../abort';
import { getErrorCode, recordError } from '../error-log';
import { DocumentError } from './document-error';
import { MAX_PAGE_COUNT, MAX_TEXT_LENGTH, type DocumentReader } from './document-format';
import { awaitPdfStep, runWithPdf, type PdfOptions } from './run-with-pdf';

/** The file is held in memory: pdf.js would request every picture even with ranged reads. */
const MAX_FILE_BYTES = 200_000_000;
const READ_BYTES = 1024 * 1024;

interface PdfText {
  /** Lines are separated by line feeds. A page that is only a picture, or malformed, is empty. */
  readonly pages: readonly string[];
  readonly pageCount: number;
  /** Whether `pages` ends before the last page. */
  readonly isTruncated: boolean;
}

interface Annotation {
  readonly subtype: string;
  readonly fieldType?: string;
  readonly fieldValue?: string | string[] | null;
  readonly contentsObj?: { readonly str: string };
}

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** `getTextContent` would need async iteration of Expo's `ReadableStream`. */
async function readContentText(page: PDFPageProxy): Promise<string> {
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
    }
  }
  return text;
}

/** What was typed into a form or onto the page is not part of the page's content. */
function getTypedText({ subtype, fieldType, fieldValue, contentsObj }: Annotation): string[] {
  if (subtype === 'FreeText') return [contentsObj?.str ?? ''];
  return fieldType === 'Tx' || fieldType === 'Ch' ? [fieldValue ?? []].flat() : [];
}

async function readPageText(pdf: PDFDocumentProxy, pageIndex: number): Promise<string> {
  const page = await pdf.getPage(pageIndex + 1);
  const contentText = await readContentText(page);
  const annotations = (await page.getAnnotations()) as Annotation[];
  return [contentText, ...annotations.flatMap(getTypedText)].filter(Boolean).join('\n').trim();
}

async function readFileBytes(reader: DocumentReader, signal: AbortSignal): Promise<Uint8Array> {
  if (reader.sizeBytes > MAX_FILE_BYTES) throw new DocumentError('tooLarge');
  const bytes = new Uint8Array(reader.sizeBytes);
  for (let offset = 0; offset < bytes.length; offset += READ_BYTES) {
    throwIfAborted(signal);
    await reader.readRange(offset, bytes.subarray(offset, offset + READ_BYTES));
  }
  return bytes;
}

export async function readPdfText(reader: DocumentReader, options: PdfOptions): Promise<PdfText> {
  const { signal } = options;
  return runWithPdf(await readFileBytes(reader, signal), options, async (pdf) => {
    const pageCount = pdf.numPages;
    const pages: string[] = [];
    let textLength = 0;
    while (pages.length < Math.min(pageCount, MAX_PAGE_COUNT) && textLength <= MAX_TEXT_LENGTH) {
      const step = readPageText(pdf, pages.length);
      const text = await awaitPdfStep(step, signal).catch((error: unknown) => {
        if (!(error instanceof DocumentError && error.code === 'malformed')) throw error;
        recordError('readPdfPage', getErrorCode(error.cause));
        return '';
      });
      pages.push(text);
      textLength += text.length;
    }
    return { pages, pageCount, isTruncated: pages.length < pageCount };
  });
}
