import { readByteRange } from '../byte-io';
import type { Size } from '../geometry';
import { addExif } from './add-exif';
import { listJpegSegments } from './jpeg-segments';
import type { ByteRange, ContentReader } from './metadata/media-metadata';
import { parseContent } from './metadata/parse-content';
import { readPhotoTags } from './metadata/photo-tags';
import { isRawMime, readRawLayout } from './metadata/raw-container';
import { findLargest } from './metadata/raw-tiff-layout';

/** The one RAW format that Android develops itself. */
export const DNG_MIME = 'image/x-adobe-dng';
const MIN_DNG_PREVIEW_EDGE = 1000;
/** Baseline, extended and progressive. A lossless JPEG is sensor data. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MAX_PREVIEW_BYTES = 32_000_000;

async function readJpegSize(reader: ContentReader, range: ByteRange): Promise<Size | null> {
  if (range.length > MAX_PREVIEW_BYTES || range.offset + range.length > reader.sizeBytes)
    return null;
  const segments = await listJpegSegments(reader, range);
  const header = segments.find(({ marker }) => FRAME_MARKERS.includes(marker))?.header;
  return header ? { width: header.getUint16(7), height: header.getUint16(5) } : null;
}

/**
 * The largest JPEG in a RAW file, with the file's orientation. Null for any other content, and if
 * there is none. Rejects only if `content` does.
 */
export async function readRawPreview(
  content: ContentReader,
  mime: string,
): Promise<Uint8Array | null> {
  if (!isRawMime(mime)) return null;
  const jpeg = await parseContent(content, async (reader, head) => {
    const candidates: (ByteRange & Size)[] = [];
    for (const range of (await readRawLayout(reader, mime))?.imageRanges ?? []) {
      const size = await readJpegSize(reader, range);
      if (size) candidates.push({ ...range, ...size });
    }
    const preview = findLargest(candidates);
    const minEdge = mime === DNG_MIME ? MIN_DNG_PREVIEW_EDGE : 1;
    if (!preview || Math.max(preview.width, preview.height) < minEdge) return null;
    const orientation = Number((await readPhotoTags(reader, head, mime)).exif?.Orientation?.value);
    const bytes = await readByteRange(reader, preview.offset, preview.length);
    return orientation > 1 && orientation <= 8 ? addExif(bytes, { orientation }) : bytes;
  });
  return jpeg ?? null;
}
