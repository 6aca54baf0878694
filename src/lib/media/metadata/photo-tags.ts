import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load, type ExpandedTags } from 'exifreader';
import { readByteRange } from '../../byte-io';
import type { ContentReader } from './media-metadata';
import { unwrapRawContainer } from './raw-container';
import { getAscii } from './read-view';
import { trimErasedContent } from './trim-erased-content';

/** Holds all the metadata of most photos. */
export const HEAD_BYTES = 128 * 1024;

const MIB = 1024 * 1024;
/** JPEG segments and PNG chunks are found only by walking them from the start. */
const SEQUENTIAL_MIMES = ['image/jpeg', 'image/png'];
const MAX_SEQUENTIAL_BYTES = 16 * MIB;
const SEQUENTIAL_GROWTH_FACTOR = 6;
/** Address space only: pages outside the ranges that are read are never touched. */
const MAX_SPARSE_BYTES = 256 * MIB;
const MAX_RANGE_BYTES = MIB / 2;
const MAX_BLOCK_COUNT = 8;
const JPEG_SEGMENT_HEADER_BYTES = 4;
const STANDARD_XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';
const XMP_DETAIL_PATTERN = /:(?:description|subject|GPSLatitude|MotionPhoto|MicroVideo)/;

function parseExif(bytes: Uint8Array): ExpandedTags {
  return load(trimErasedContent(bytes), {
    expanded: true,
    includeOffsets: true,
    includeTags: {
      exif: true,
      gps: true,
      iptc: true,
      file: true,
      png: true,
      riff: true,
      gif: true,
    },
  });
}

/** Parsing XML costs more than all other tags together, so most camera photos skip it. */
function isXmpNeeded({ exif, metadataRange }: ExpandedTags, bytes: Uint8Array): boolean {
  if (!metadataRange || !/^[12]/.test(exif?.DateTimeOriginal?.description ?? '')) return true;
  const block = metadataRange.blocks.find(({ type }) => type === 'xmp');
  if (!block) return false;
  const packet = bytes.subarray(block.start, Math.min(block.end, block.start + MAX_RANGE_BYTES));
  return XMP_DETAIL_PATTERN.test(new TextDecoder('latin1').decode(packet));
}

/** A JPEG's extended XMP follows its standard packet, with up to megabytes of depth maps or audio. */
function omitExtendedXmp({ metadataRange }: ExpandedTags, bytes: Uint8Array): Uint8Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const blocks = metadataRange?.blocks.filter(({ type }) => type === 'xmp') ?? [];
  const standardBlock = blocks
    .filter(
      ({ start }) =>
        getAscii(view, start + JPEG_SEGMENT_HEADER_BYTES, STANDARD_XMP_SIGNATURE.length) ===
        STANDARD_XMP_SIGNATURE,
    )
    .pop();
  return bytes.subarray(0, standardBlock?.end);
}

function addXmp(tags: ExpandedTags, bytes: Uint8Array): ExpandedTags {
  if (!isXmpNeeded(tags, bytes)) return tags;
  const { xmp } = load(trimErasedContent(omitExtendedXmp(tags, bytes)), {
    expanded: true,
    includeTags: { xmp: true, file: true },
    domParser: new DOMParser({ onError: onErrorStopParsing }),
  });
  return { ...tags, xmp };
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

/** `head` is the first `HEAD_BYTES` of the content. Throws if the content is malformed. */
export async function readPhotoTags(
  reader: ContentReader,
  head: Uint8Array,
  mime: string,
): Promise<ExpandedTags> {
  const rawParts = unwrapRawContainer(mime, head);
  if (rawParts) {
    return rawParts
      .map(parseExif)
      .reduce((tags, part) => ({ ...tags, ...part, exif: { ...tags.exif, ...part.exif } }), {});
  }

  let bytes = head;
  let tags = parseExif(bytes);
  if (SEQUENTIAL_MIMES.includes(mime)) {
    const maxLength = Math.min(reader.sizeBytes, MAX_SEQUENTIAL_BYTES);
    for (let length = HEAD_BYTES; length < maxLength && !tags.metadataRange?.complete;) {
      // The metadata of a PNG can follow its pixels.
      length =
        mime === 'image/png' ? maxLength : Math.min(maxLength, length * SEQUENTIAL_GROWTH_FACTOR);
      bytes = await readByteRange(reader, 0, length);
      tags = parseExif(bytes);
    }
  } else if (head.length < reader.sizeBytes && !tags.metadataRange?.complete) {
    bytes = await readSparseFile(reader, tags);
    tags = parseExif(bytes);
  }
  return addXmp(tags, bytes);
}
