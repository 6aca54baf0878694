import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load, type ExpandedTags } from 'exifreader';
import { readByteRange } from '../../byte-io';
import { parseCaptureDate } from './capture-date';
import type { ContentReader, MediaMetadata } from './media-metadata';
import { unwrapRawContainer } from './raw-container';
import { trimErasedContent } from './trim-erased-content';

const MIB = 1024 * 1024;
/** JPEG segments and PNG chunks are found only by walking them from the start. */
const SEQUENTIAL_MIMES = ['image/jpeg', 'image/png'];
const MAX_SEQUENTIAL_BYTES = 16 * MIB;
/** Address space only: pages outside the ranges that are read are never touched. */
const MAX_SPARSE_BYTES = 256 * MIB;
const MAX_RANGE_BYTES = MIB / 2;
const MAX_BLOCK_COUNT = 8;

function parseTags(bytes: Uint8Array, group: 'exif' | 'xmp'): ExpandedTags {
  return load(trimErasedContent(bytes), {
    expanded: true,
    includeOffsets: true,
    includeTags: { [group]: true, file: true, png: true, riff: true, gif: true },
    domParser: new DOMParser({ onError: onErrorStopParsing }),
  });
}

/** An image of the file that has only its ends and the metadata blocks that `tags` locates. */
async function readSparseFile(reader: ContentReader, tags: ExpandedTags): Promise<Uint8Array> {
  if (reader.sizeBytes > MAX_SPARSE_BYTES) return readByteRange(reader, 0, MAX_RANGE_BYTES);
  const bytes = new Uint8Array(reader.sizeBytes);
  const ranges = [
    { start: 0, end: bytes.length },
    { start: Math.max(MAX_RANGE_BYTES, bytes.length - MAX_RANGE_BYTES), end: bytes.length },
    ...(tags.metadataRange?.blocks.slice(0, MAX_BLOCK_COUNT) ?? []),
  ];
  for (const { start, end } of ranges) {
    await reader.readRange(start, bytes.subarray(start, Math.min(end, start + MAX_RANGE_BYTES)));
  }
  return bytes;
}

function getCaptureDate({ exif }: ExpandedTags, bytes: Uint8Array): string | null {
  const originalDate = parseCaptureDate(
    exif?.DateTimeOriginal?.description,
    exif?.OffsetTimeOriginal?.description,
  );
  if (originalDate) return originalDate;
  // Parsing XML costs more than all other tags together, so camera photos skip it.
  const { xmp } = parseTags(bytes, 'xmp');
  return (
    parseCaptureDate(xmp?.DateTimeOriginal?.description) ??
    parseCaptureDate(
      exif?.DateTimeDigitized?.description,
      exif?.OffsetTimeDigitized?.description,
    ) ??
    parseCaptureDate(xmp?.DateCreated?.description) ??
    parseCaptureDate(xmp?.CreateDate?.description)
  );
}

function getDisplayedSize({ file, png, gif, riff, exif }: ExpandedTags): Partial<MediaMetadata> {
  const header = [file, png, gif].find((group) => group?.['Image Width']);
  const width = Number((header?.['Image Width'] ?? riff?.ImageWidth ?? exif?.ImageWidth)?.value);
  const height = Number(
    (header?.['Image Height'] ?? riff?.ImageHeight ?? exif?.ImageLength)?.value,
  );
  if (!(width > 0 && height > 0)) return {};
  // HEIF's own rotation takes precedence over the EXIF orientation.
  const isTransposed = file?.Rotation
    ? file.Rotation.value % 180 !== 0
    : [5, 6, 7, 8].includes(Number(exif?.Orientation?.value));
  return isTransposed ? { width: height, height: width } : { width, height };
}

/** `head` is the start of the content, which holds all the metadata of most photos. */
export async function readPhotoMetadata(
  reader: ContentReader,
  head: Uint8Array,
  mime: string,
): Promise<Partial<MediaMetadata>> {
  const rawExif = unwrapRawContainer(mime, head);
  if (rawExif) return { capturedAt: getCaptureDate(parseTags(rawExif, 'exif'), rawExif) };

  let bytes = head;
  let tags = parseTags(bytes, 'exif');
  if (head.length < reader.sizeBytes && !tags.metadataRange?.complete) {
    bytes = SEQUENTIAL_MIMES.includes(mime)
      ? await readByteRange(reader, 0, Math.min(reader.sizeBytes, MAX_SEQUENTIAL_BYTES))
      : await readSparseFile(reader, tags);
    tags = parseTags(bytes, 'exif');
  }
  return { capturedAt: getCaptureDate(tags, bytes), ...getDisplayedSize(tags) };
}
