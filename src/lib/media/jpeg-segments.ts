import type { ByteRange, ContentReader } from './metadata/media-metadata';
import { readView } from './metadata/read-view';

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const MARKER_BYTES = 2;
const MAX_SEGMENT_COUNT = 64;
/** Covers the size in a frame header, and the name of an application segment. */
const HEADER_BYTES = 10;

interface JpegSegment {
  readonly marker: number;
  readonly offset: number;
  /** Starts with the marker. */
  readonly header: DataView;
}

/** The segments before the scan of the JPEG in `range`. Empty if there is no JPEG. */
export async function listJpegSegments(
  reader: ContentReader,
  range: ByteRange,
): Promise<JpegSegment[]> {
  const segments: JpegSegment[] = [];
  if ((await readView(reader, range.offset, MARKER_BYTES)).getUint16(0) !== START_OF_IMAGE)
    return [];
  let offset = range.offset + MARKER_BYTES;
  while (offset < range.offset + range.length && segments.length < MAX_SEGMENT_COUNT) {
    const header = await readView(reader, offset, HEADER_BYTES);
    const marker = header.getUint16(0);
    if (marker === START_OF_SCAN || header.getUint8(0) !== 0xff) break;
    segments.push({ marker, offset, header });
    offset += MARKER_BYTES + header.getUint16(MARKER_BYTES);
  }
  return segments;
}
