import type { ExpandedTags, XmpTag } from 'exifreader';
import type { ByteRange, ContentReader } from './media-metadata';
import { getAscii, readView } from './read-view';

const SAMSUNG_FOOTER_BYTES = 8;
/** Of the trailer's header, and of each entry after it. */
const SAMSUNG_ENTRY_BYTES = 12;
const MAX_SAMSUNG_DIRECTORY_BYTES = 4096;
const SAMSUNG_VIDEO_TYPE = 0x0a30;
/** A type, a length and the name `MotionPhoto_Data`. */
const SAMSUNG_VIDEO_HEADER_BYTES = 24;

/** A Samsung trailer ends with its directory, that directory's length and `SEFT`. */
async function findSamsungVideo(reader: ContentReader): Promise<ByteRange | null> {
  const footerOffset = reader.sizeBytes - SAMSUNG_FOOTER_BYTES;
  const footer = await readView(reader, footerOffset, SAMSUNG_FOOTER_BYTES);
  const directoryBytes = footer.getUint32(0, true);
  if (getAscii(footer, 4, 4) !== 'SEFT' || directoryBytes > MAX_SAMSUNG_DIRECTORY_BYTES)
    return null;
  const directoryOffset = footerOffset - directoryBytes;
  const directory = await readView(reader, directoryOffset, directoryBytes);
  for (let end = 2 * SAMSUNG_ENTRY_BYTES; end <= directoryBytes; end += SAMSUNG_ENTRY_BYTES) {
    if (directory.getUint16(end - 10, true) !== SAMSUNG_VIDEO_TYPE) continue;
    const offset =
      directoryOffset - directory.getUint32(end - 8, true) + SAMSUNG_VIDEO_HEADER_BYTES;
    // In a HEIC, the entry only points to the video.
    const pointer = await readView(reader, offset, 12);
    return getAscii(pointer, 0, 4) === 'mpv2'
      ? { offset: pointer.getUint32(4), length: pointer.getUint32(8) }
      : { offset, length: directory.getUint32(end - 4, true) - SAMSUNG_VIDEO_HEADER_BYTES };
  }
  return null;
}

/** Google's two formats put the video last, and state its length. */
function findGoogleVideo({ xmp }: ExpandedTags, sizeBytes: number): ByteRange | null {
  const directory = xmp?.Directory?.value;
  const entries = (Array.isArray(directory) ? directory : []) as Partial<Record<'Item', XmpTag>>[];
  const video = entries
    .map((entry) => (entry.Item?.value ?? entry) as Partial<Record<string, XmpTag>>)
    .find((members) => members.Semantic?.value === 'MotionPhoto');
  const length = Number((video?.Length ?? xmp?.MicroVideoOffset)?.description);
  return Number.isInteger(length) ? { offset: sizeBytes - length, length } : null;
}

/** The MP4 in a motion photo. Null also if an editor has kept the tags and dropped the video. */
export async function findEmbeddedVideo(
  reader: ContentReader,
  tags: ExpandedTags,
): Promise<ByteRange | null> {
  const googleRange = findGoogleVideo(tags, reader.sizeBytes);
  // The trailer comes first, because the length in Samsung's XMP includes it.
  const mayHaveTrailer = googleRange || /samsung/i.test(tags.exif?.Make?.description ?? '');
  const range = (mayHaveTrailer ? await findSamsungVideo(reader) : null) ?? googleRange;
  if (!range || range.length <= 0 || range.offset + range.length > reader.sizeBytes) return null;
  return getAscii(await readView(reader, range.offset, 8), 4, 4) === 'ftyp' ? range : null;
}
