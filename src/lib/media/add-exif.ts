import { format } from 'date-fns/format';
import { createMemoryReader } from '../byte-io';
import { encodeTiff, type TiffTags } from './encode-tiff';
import { listJpegSegments } from './jpeg-segments';
import type { CameraDetails } from './metadata/camera-details';
import { getAscii } from './metadata/read-view';

// piexifjs, the usual writer, lacks the time offset tags, and copies the photo through a string.

interface ExifFields extends Partial<CameraDetails> {
  readonly orientation?: number;
  readonly capturedAt?: string;
}

const JFIF_MARKER = 0xffe0;
const EXIF_MARKER = 0xffe1;
const MARKER_BYTES = 2;
/** Placeholders for the marker and the length, then the segment's name. */
const SEGMENT_HEADER = '\0\0\0\0Exif\0\0';
const MAX_SHORT = 0xffff;
const TAGS = {
  model: 0x110,
  orientation: 0x112,
  exposureTime: 0x829a,
  fNumber: 0x829d,
  exifDirectory: 0x8769,
  iso: 0x8827,
  date: 0x9003,
  offset: 0x9011,
  focalLength: 0x920a,
  lens: 0xa434,
};

/** EXIF has only local times, so a UTC time is written as this device shows it. */
function createDateTags(capturedAt: string): TiffTags {
  const localDate = capturedAt.endsWith('Z')
    ? format(capturedAt, "yyyy-MM-dd'T'HH:mm:ssxxx")
    : capturedAt;
  return {
    [TAGS.date]: localDate.slice(0, 19).replaceAll('-', ':').replace('T', ' '),
    [TAGS.offset]: localDate.slice(19),
  };
}

function encodeSegment(fields: ExifFields): Uint8Array {
  const { capturedAt, exposureTimeSec, fNumber, iso, focalLengthMm } = fields;
  const tiff = encodeTiff({
    [TAGS.model]: fields.camera,
    [TAGS.orientation]: fields.orientation ?? 1,
    [TAGS.exifDirectory]: capturedAt && {
      ...createDateTags(capturedAt),
      [TAGS.exposureTime]: exposureTimeSec && [exposureTimeSec],
      [TAGS.fNumber]: fNumber && [fNumber],
      [TAGS.iso]: iso && Math.min(iso, MAX_SHORT),
      [TAGS.focalLength]: focalLengthMm && [focalLengthMm],
      [TAGS.lens]: fields.lens,
    },
  });
  const segment = Uint8Array.from([...new TextEncoder().encode(SEGMENT_HEADER), ...tiff]);
  const view = new DataView(segment.buffer);
  view.setUint16(0, EXIF_MARKER);
  view.setUint16(MARKER_BYTES, segment.length - MARKER_BYTES);
  return segment;
}

/** A copy of `jpeg` with `fields`. Returns `jpeg` itself if it has EXIF data or is no JPEG. */
export async function addExif(jpeg: Uint8Array, fields: ExifFields): Promise<Uint8Array> {
  const segments = await listJpegSegments(createMemoryReader(jpeg), {
    offset: 0,
    length: jpeg.length,
  });
  const hasExif = segments.some(
    ({ marker, header }) => marker === EXIF_MARKER && getAscii(header, 4, 4) === 'Exif',
  );
  const offset = segments.find(({ marker }) => marker !== JFIF_MARKER)?.offset;
  if (hasExif || offset === undefined) return jpeg;
  const segment = encodeSegment(fields);
  const bytes = new Uint8Array(jpeg.length + segment.length);
  bytes.set(jpeg.subarray(0, offset));
  bytes.set(segment, offset);
  bytes.set(jpeg.subarray(offset), offset + segment.length);
  return bytes;
}
