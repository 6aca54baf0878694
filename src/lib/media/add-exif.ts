import { format } from 'date-fns/format';
import { createMemoryReader } from '../byte-io';
import { listJpegSegments } from './jpeg-segments';
import { getAscii } from './metadata/read-view';

// piexifjs, the usual writer, lacks the time offset tags, and copies the photo through a string.

interface ExifFields {
  readonly orientation?: number;
  readonly capturedAt?: string;
}

const JFIF_MARKER = 0xffe0;
const EXIF_MARKER = 0xffe1;
const TAGS = { orientation: 0x112, exifDirectory: 0x8769, date: 0x9003, offset: 0x9011 };
const TYPES = { ascii: 2, short: 3, long: 4 };
const TIFF_HEADER = 'MM\0*\0\0\0\x08';

const encodeAscii = (text: string): number[] => Array.from(text, (letter) => letter.charCodeAt(0));
const encodeUint16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];
const encodeUint32 = (value: number): number[] => [value >>> 16, value].flatMap(encodeUint16);
const getDirectoryBytes = (entryCount: number): number => 2 + entryCount * 12 + 4;

type Entry = readonly [tag: number, type: number, count: number, value: number];

function encodeDirectory(entries: readonly Entry[]): number[] {
  const entryBytes = entries.flatMap(([tag, type, count, value]) => [
    ...[tag, type].flatMap(encodeUint16),
    ...[count, type === TYPES.short ? value << 16 : value].flatMap(encodeUint32),
  ]);
  return [...encodeUint16(entries.length), ...entryBytes, ...encodeUint32(0)];
}

/** EXIF has only local times, so a UTC time is written as this device shows it. */
function encodeDateDirectory(capturedAt: string, directoryOffset: number): number[] {
  const localDate = capturedAt.endsWith('Z')
    ? format(capturedAt, "yyyy-MM-dd'T'HH:mm:ssxxx")
    : capturedAt;
  const date = `${localDate.slice(0, 19).replaceAll('-', ':').replace('T', ' ')}\0`;
  const offset = localDate.length > 19 ? `${localDate.slice(19)}\0` : '';
  const dataOffset = directoryOffset + getDirectoryBytes(offset ? 2 : 1);
  const entries: Entry[] = [[TAGS.date, TYPES.ascii, date.length, dataOffset]];
  if (offset) entries.push([TAGS.offset, TYPES.ascii, offset.length, dataOffset + date.length]);
  return [...encodeDirectory(entries), ...encodeAscii(date + offset)];
}

function encodeSegment({ orientation = 1, capturedAt }: ExifFields): number[] {
  const entries: Entry[] = [[TAGS.orientation, TYPES.short, 1, orientation]];
  const dateDirectoryOffset = TIFF_HEADER.length + getDirectoryBytes(2);
  if (capturedAt) entries.push([TAGS.exifDirectory, TYPES.long, 1, dateDirectoryOffset]);
  const data = [
    ...encodeAscii(`Exif\0\0${TIFF_HEADER}`),
    ...encodeDirectory(entries),
    ...(capturedAt ? encodeDateDirectory(capturedAt, dateDirectoryOffset) : []),
  ];
  return [...[EXIF_MARKER, data.length + 2].flatMap(encodeUint16), ...data];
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
