import { unzlibSync } from 'fflate';
import { readByteRange } from '../../byte-io';
import { parseCaptureDate } from './capture-date';
import type { ContentReader } from './media-metadata';

// Writers put a PDF's own metadata near one of its ends. pdf.js would need the whole file.

const TAIL_BYTES = 128 * 1024;
const MAX_OBJECT_STREAM_COUNT = 4;
const MAX_DEFLATED_BYTES = 16 * 1024;
const MAX_INFLATED_BYTES = 256 * 1024;
const INFO_REFERENCE_PATTERN = /\/Info\s{1,4}(\d{1,10})\s{1,4}\d{1,5}\s{1,4}R/g;
const INFO_DATE_PATTERN = /\/CreationDate\s{0,4}\((?:D:)?([^)]{8,24})\)/;
const XMP_DATE_PATTERN = /(?:xmp|xap):CreateDate(?:>|=["'])([^<"']{8,40})/;
const OBJECT_STREAM_PATTERN = /\/ObjStm[^]{0,200}?stream\r?\n/g;

/** One character per byte. */
function decodeLatin1(bytes: Uint8Array): string {
  return new TextDecoder('latin1').decode(bytes);
}

/** The last definition counts, since an edit appends to the file. */
function findPlainObject(text: string, objectNumber: number): string | undefined {
  const match = [...text.matchAll(new RegExp(`\\D${objectNumber} \\d+ obj`, 'g'))].at(-1);
  return match && text.slice(match.index).split('endobj', 1)[0];
}

/** An object stream starts with the number and the offset of each of its objects. */
function findCompressedObject(
  bytes: Uint8Array,
  text: string,
  objectNumber: number,
): string | undefined {
  for (const match of [...text.matchAll(OBJECT_STREAM_PATTERN)]
    .slice(-MAX_OBJECT_STREAM_COUNT)
    .reverse()) {
    const start = match.index + match[0].length;
    const end = text.indexOf('endstream', start);
    if (end < 0 || end - start > MAX_DEFLATED_BYTES) continue;
    const out = new Uint8Array(MAX_INFLATED_BYTES);
    const content = decodeLatin1(unzlibSync(bytes.subarray(start, end), { out }));
    const table = /^[\d\s]*/.exec(content)![0];
    const numbers = table.trim().split(/\s+/).map(Number);
    const index = numbers.findIndex(
      (value, position) => position % 2 === 0 && value === objectNumber,
    );
    if (index >= 0)
      return content.slice(table.length).slice(numbers[index + 1], numbers[index + 3]);
  }
  return undefined;
}

/** The date of the document itself: annotations and attachments have a `CreationDate` too. */
export async function readPdfDate(reader: ContentReader, head: Uint8Array): Promise<string | null> {
  const tailOffset = Math.max(head.length, reader.sizeBytes - TAIL_BYTES);
  const tail = await readByteRange(reader, tailOffset, reader.sizeBytes - tailOffset);
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  const text = decodeLatin1(bytes);
  const objectNumber = Number([...text.matchAll(INFO_REFERENCE_PATTERN)].at(-1)?.[1]);
  const info =
    objectNumber > 0 && !text.includes('/Encrypt')
      ? (findPlainObject(text, objectNumber) ?? findCompressedObject(bytes, text, objectNumber))
      : undefined;
  // Without an Info date, the XMP can only be that of the document if no picture brings its own.
  const hasOwnXmp = info === undefined && !text.includes('http://ns.adobe.com/xap/1.0/\0');
  const match = hasOwnXmp ? XMP_DATE_PATTERN.exec(text) : INFO_DATE_PATTERN.exec(info ?? '');
  return parseCaptureDate(match?.[1]?.replaceAll("'", ''));
}
