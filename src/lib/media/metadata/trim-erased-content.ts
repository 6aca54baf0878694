const PNG_MAGIC = 0x89504e47;
const PNG_SIGNATURE_BYTES = 8;
const PNG_TYPE_OFFSET = 4;
/** Length, type and CRC. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;

const JPEG_MARKER_BYTES = 2;
const JPEG_START_OF_IMAGE = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_FILL = 0xffff;
const MAX_JPEG_FILL_BYTES = 4096;

function findPngEnd(view: DataView): number {
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= view.byteLength) {
    if (view.getUint32(offset + PNG_TYPE_OFFSET) === 0) return offset;
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return view.byteLength;
}

function findJpegEnd(view: DataView): number {
  let offset = JPEG_MARKER_BYTES;
  let fillByteCount = 0;
  while (offset + 2 * JPEG_MARKER_BYTES <= view.byteLength) {
    const marker = view.getUint16(offset);
    if (marker === JPEG_START_OF_SCAN || view.getUint8(offset) !== 0xff) break;
    if (marker === JPEG_FILL && ++fillByteCount > MAX_JPEG_FILL_BYTES) return offset;
    offset +=
      marker === JPEG_FILL ? 1 : JPEG_MARKER_BYTES + view.getUint16(offset + JPEG_MARKER_BYTES);
  }
  return view.byteLength;
}

/**
 * Cuts a PNG where zeros replace its chunks, as in an unfinished download, and a JPEG where 0xFF
 * replaces its segments, as on erased flash. exifreader walks such a run a few bytes at a time,
 * which takes seconds without a JIT.
 */
export function trimErasedContent(bytes: Uint8Array): Uint8Array {
  if (bytes.length < PNG_SIGNATURE_BYTES) return bytes;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint32(0) === PNG_MAGIC) return bytes.subarray(0, findPngEnd(view));
  return view.getUint16(0) === JPEG_START_OF_IMAGE ? bytes.subarray(0, findJpegEnd(view)) : bytes;
}
