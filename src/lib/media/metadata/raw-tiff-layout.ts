import type { Size } from '../../geometry';
import type { ByteRange, ContentReader } from './media-metadata';
import { getAscii, readView } from './read-view';
import { readTiffDirectory, type TiffEntries, type TiffSource } from './tiff-directory';

export interface RawLayout {
  /** Before orientation. */
  readonly size: Size | null;
  /** May hold a JPEG. */
  readonly imageRanges: readonly ByteRange[];
}

const TAGS = {
  width: 0x100,
  height: 0x101,
  photometricInterpretation: 0x106,
  stripOffsets: 0x111,
  stripByteCounts: 0x117,
  subdirectories: 0x14a,
  jpegOffset: 0x201,
  jpegLength: 0x202,
  exifDirectory: 0x8769,
  makerNote: 0x927c,
  exifWidth: 0xa002,
  exifHeight: 0xa003,
};
const PANASONIC_TAGS = { top: 4, left: 5, bottom: 6, right: 7, jpeg: 0x2e };
const OLYMPUS_TAGS = { cameraSettings: 0x2020, jpegOffset: 0x101, jpegLength: 0x102 };
/** The offset of a maker note's directory, by its signature. */
const OLYMPUS_HEADER_BYTES = new Map([
  ['OLYMPUS\0', 12],
  ['OM SYSTE', 16],
]);
/** Colour filter array and linear RAW. */
const SENSOR_INTERPRETATIONS = [32803, 34892];
const MAX_DIRECTORY_COUNT = 16;

function getValue(entries: TiffEntries, tag: number): number {
  return entries.get(tag)?.value ?? 0;
}

function getRange(entries: TiffEntries, offsetTag: number, lengthTag: number): ByteRange[] {
  if (entries.get(offsetTag)?.count !== 1) return [];
  return [{ offset: getValue(entries, offsetTag), length: getValue(entries, lengthTag) }];
}

async function readSubdirectoryOffsets(
  source: TiffSource,
  entries: TiffEntries,
): Promise<number[]> {
  const { count = 0, value = 0 } = entries.get(TAGS.subdirectories) ?? {};
  if (count <= 1) return [value];
  const length = Math.min(count, MAX_DIRECTORY_COUNT);
  const view = await readView(source.reader, value, length * 4);
  return Array.from({ length }, (_, index) => view.getUint32(index * 4, source.isLittleEndian));
}

async function readDirectories(source: TiffSource, firstOffset: number): Promise<TiffEntries[]> {
  const directories: TiffEntries[] = [];
  // A Set's iteration visits what is added during it, and a loop of offsets only once.
  const offsets = new Set([firstOffset]);
  for (const offset of offsets) {
    const { entries, nextOffset } = await readTiffDirectory(source, offset);
    if (directories.push(entries) === MAX_DIRECTORY_COUNT) break;
    const childOffsets = await readSubdirectoryOffsets(source, entries);
    for (const link of [...childOffsets, getValue(entries, TAGS.exifDirectory), nextOffset]) {
      if (link > 0) offsets.add(link);
    }
  }
  return directories;
}

async function findOlympusPreview(source: TiffSource, entries: TiffEntries): Promise<ByteRange[]> {
  const noteOffset = getValue(entries, TAGS.makerNote);
  if (noteOffset === 0) return [];
  const signature = getAscii(await readView(source.reader, noteOffset, 8), 0, 8);
  const headerBytes = OLYMPUS_HEADER_BYTES.get(signature);
  if (!headerBytes) return [];
  const note = await readTiffDirectory(source, noteOffset + headerBytes);
  const settingsOffset = noteOffset + getValue(note.entries, OLYMPUS_TAGS.cameraSettings);
  const settings = await readTiffDirectory(source, settingsOffset);
  return getRange(settings.entries, OLYMPUS_TAGS.jpegOffset, OLYMPUS_TAGS.jpegLength).map(
    ({ offset, length }) => ({ offset: noteOffset + offset, length }),
  );
}

function getSize(entries: TiffEntries, widthTag = TAGS.width, heightTag = TAGS.height): Size {
  return { width: getValue(entries, widthTag), height: getValue(entries, heightTag) };
}

function listStatedSizes(entries: TiffEntries): Size[] {
  const start = getSize(entries, PANASONIC_TAGS.left, PANASONIC_TAGS.top);
  const end = getSize(entries, PANASONIC_TAGS.right, PANASONIC_TAGS.bottom);
  return [
    getSize(entries),
    getSize(entries, TAGS.exifWidth, TAGS.exifHeight),
    { width: end.width - start.width, height: end.height - start.height },
  ];
}

export function findLargest<Sized extends Size>(candidates: readonly Sized[]): Sized | null {
  const [largest = null] = candidates
    .filter(({ width, height }) => width > 0 && height > 0)
    .sort((left, right) => right.width * right.height - left.width * left.height);
  return largest;
}

/** The first directory of a RAW file mostly describes a thumbnail, so all of them are read. */
export async function readTiffLayout(
  reader: ContentReader,
): Promise<RawLayout & { readonly hasSensorData: boolean }> {
  const header = await readView(reader, 0, 8);
  const source = { reader, isLittleEndian: getAscii(header, 0, 2) === 'II' };
  const directories = await readDirectories(source, header.getUint32(4, source.isLittleEndian));
  const imageRanges: ByteRange[] = [];
  const sensorSizes: Size[] = [];
  for (const entries of directories) {
    if (SENSOR_INTERPRETATIONS.includes(getValue(entries, TAGS.photometricInterpretation))) {
      sensorSizes.push(getSize(entries));
      continue;
    }
    const panasonicJpeg = entries.get(PANASONIC_TAGS.jpeg);
    if (panasonicJpeg)
      imageRanges.push({ offset: panasonicJpeg.value, length: panasonicJpeg.count });
    imageRanges.push(
      ...getRange(entries, TAGS.jpegOffset, TAGS.jpegLength),
      ...getRange(entries, TAGS.stripOffsets, TAGS.stripByteCounts),
      ...(await findOlympusPreview(source, entries)),
    );
  }
  const size = findLargest(sensorSizes) ?? findLargest(directories.flatMap(listStatedSizes));
  return { size, imageRanges, hasSensorData: sensorSizes.length > 0 };
}
