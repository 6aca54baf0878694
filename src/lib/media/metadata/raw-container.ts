import type { Size } from '../../geometry';
import type { ContentReader } from './media-metadata';
import { readTiffLayout, type RawLayout } from './raw-tiff-layout';
import { getAscii, readView } from './read-view';

/** For a RAW file that only its directories tell from a TIFF. */
export const GENERIC_RAW_MIME = 'image/x-dcraw';
const RAW_MIME_PATTERN =
  /^image\/x-(?:dcraw|adobe-dng|canon-cr[23]|fujifilm-raf|nikon-nef|olympus-orf|panasonic-rw2|sony-arw)$/;

const TIFF_MAGIC = 42;
const LITTLE_ENDIAN_MARK = 0x49;
const MAX_RECORD_COUNT = 16;

const RAF_HEADER = { jpegOffset: 84, jpegLength: 88, recordsOffset: 92, byteLength: 96 };
/** The size without the sensor's border, and the size with it. */
const RAF_SIZE_TAGS = [0x111, 0x100];

/** `CMT`. The boxes `CMT1`, `CMT2` and `CMT4` hold the main, EXIF and GPS directories as TIFF files. */
const CR3_BOX_PREFIX = 0x434d54;
const CR3_PREVIEW_BOX = { typeOffset: 36, lengthOffset: 52, jpegOffset: 56 };

export function isRawMime(mime: string): boolean {
  return RAW_MIME_PATTERN.test(mime);
}

function findCr3Directories(head: Uint8Array, view: DataView): Uint8Array[] {
  const files: Uint8Array[] = [];
  for (let offset = 0; offset + 4 <= head.length; offset++) {
    if (view.getUint32(offset) >>> 8 !== CR3_BOX_PREFIX) continue;
    const boxNumber = getAscii(view, offset + 3, 1);
    if (boxNumber === '4') return [...files, linkGpsDirectory(head.subarray(offset + 4))];
    if (boxNumber === '1' || boxNumber === '2') files.push(head.subarray(offset + 4));
  }
  return files;
}

/** Appends a main directory that names the first one of `tiff`, at offset 8, as its GPS directory. */
function linkGpsDirectory(tiff: Uint8Array): Uint8Array {
  const directory = [1, 0, 0x25, 0x88, 4, 0, 1, 0, 0, 0, 8, 0, 0, 0, 0, 0, 0, 0];
  const bytes = new Uint8Array(tiff.length + directory.length);
  bytes.set(tiff);
  bytes.set(directory, tiff.length);
  new DataView(bytes.buffer).setUint32(4, tiff.length, true);
  return bytes;
}

/**
 * exifreader reads RAW formats that are plain TIFF (DNG, CR2, NEF, ARW). For the others, this
 * returns the TIFF or JPEG structures in `head` that hold their EXIF data. Null for any other `mime`.
 */
export function unwrapRawContainer(mime: string, head: Uint8Array): Uint8Array[] | null {
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  switch (mime) {
    case 'image/x-olympus-orf':
    case 'image/x-panasonic-rw2': {
      const tiff = head.slice();
      new DataView(tiff.buffer).setUint16(2, TIFF_MAGIC, tiff[0] === LITTLE_ENDIAN_MARK);
      return [tiff];
    }
    case 'image/x-fujifilm-raf':
      return [head.subarray(view.getUint32(RAF_HEADER.jpegOffset))];
    case 'image/x-canon-cr3':
      return findCr3Directories(head, view);
    default:
      return null;
  }
}

async function readRafLayout(reader: ContentReader): Promise<RawLayout> {
  const header = await readView(reader, 0, RAF_HEADER.byteLength);
  const sizes = new Map<number, Size>();
  // The records follow their count. Each has a tag, a length and data.
  let offset = header.getUint32(RAF_HEADER.recordsOffset) + 4;
  for (let recordIndex = 0; recordIndex < MAX_RECORD_COUNT; recordIndex++) {
    const record = await readView(reader, offset, 8);
    sizes.set(record.getUint16(0), { width: record.getUint16(6), height: record.getUint16(4) });
    offset += 4 + record.getUint16(2);
  }
  const [size = null] = RAF_SIZE_TAGS.flatMap((tag) => sizes.get(tag) ?? []);
  const length = header.getUint32(RAF_HEADER.jpegLength);
  return { size, imageRanges: [{ offset: header.getUint32(RAF_HEADER.jpegOffset), length }] };
}

/** The size of a CR3 is that of its main directory. */
async function readCr3Layout(reader: ContentReader): Promise<RawLayout> {
  const { typeOffset, lengthOffset, jpegOffset } = CR3_PREVIEW_BOX;
  for (let offset = 0, boxIndex = 0; boxIndex < MAX_RECORD_COUNT; boxIndex++) {
    const box = await readView(reader, offset, jpegOffset);
    if (getAscii(box, typeOffset, 4) === 'PRVW') {
      const range = { offset: offset + jpegOffset, length: box.getUint32(lengthOffset) };
      return { size: null, imageRanges: [range] };
    }
    offset += box.getUint32(0);
  }
  return { size: null, imageRanges: [] };
}

/** Null unless the content is a RAW photo. */
export async function readRawLayout(
  reader: ContentReader,
  mime: string,
): Promise<RawLayout | null> {
  if (mime === 'image/x-fujifilm-raf') return readRafLayout(reader);
  if (mime === 'image/x-canon-cr3') return readCr3Layout(reader);
  if (mime !== 'image/tiff' && !isRawMime(mime)) return null;
  const layout = await readTiffLayout(reader);
  return layout.hasSensorData || isRawMime(mime) ? layout : null;
}
