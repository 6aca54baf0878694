const EXIF_HEADER = 'Exif\0\0';
const SEARCH_BYTES = 128 * 1024;
const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
const RATIONAL_TYPE = 5;
const RATIONAL_BYTES = 8;

/** `tiff` starts at a TIFF header. Throws a `RangeError` if an offset is outside it. */
function zeroCoordinates(tiff: Uint8Array): void {
  const view = new DataView(tiff.buffer, tiff.byteOffset);
  const isLittleEndian = tiff[0] === 'I'.charCodeAt(0);
  const readUint16 = (offset: number): number => view.getUint16(offset, isLittleEndian);
  const readUint32 = (offset: number): number => view.getUint32(offset, isLittleEndian);
  const listEntryOffsets = (offset: number): number[] =>
    Array.from({ length: readUint16(offset) }, (_, index) => offset + 2 + index * ENTRY_BYTES);

  const entryOffsets = listEntryOffsets(readUint32(4))
    .filter((offset) => readUint16(offset) === GPS_DIRECTORY_TAG)
    .flatMap((offset) => listEntryOffsets(readUint32(offset + 8)))
    .filter((offset) => readUint16(offset + 2) === RATIONAL_TYPE);
  for (const offset of entryOffsets) {
    const valueOffset = readUint32(offset + 8);
    tiff.fill(0, valueOffset, valueOffset + readUint32(offset + 4) * RATIONAL_BYTES);
  }
}

/** Zeroes a photo's EXIF coordinates, as Android does for an app without location access. */
export async function redactLocation(file: Blob): Promise<Blob> {
  const head = new Uint8Array(await file.slice(0, SEARCH_BYTES).arrayBuffer());
  const headerOffset = new TextDecoder('latin1').decode(head).indexOf(EXIF_HEADER);
  if (headerOffset < 0) return file;
  try {
    zeroCoordinates(head.subarray(headerOffset + EXIF_HEADER.length));
  } catch {
    return file;
  }
  return new Blob([head, file.slice(head.length)], { type: file.type });
}
