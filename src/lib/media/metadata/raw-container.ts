const TIFF_MAGIC = 42;
const LITTLE_ENDIAN_MARK = 0x49;
const RAF_JPEG_POINTER_OFFSET = 84;
/** `CMT2`, the CR3 box that holds the EXIF directory as a TIFF file. */
const CR3_EXIF_BOX_TYPE = 0x434d5432;

/**
 * exifreader reads RAW formats that are plain TIFF (DNG, CR2, NEF, ARW). For the others, this
 * returns the TIFF or JPEG structure in `head` that holds their EXIF data. Null for any other `mime`.
 */
export function unwrapRawContainer(mime: string, head: Uint8Array): Uint8Array | null {
  const view = new DataView(head.buffer, head.byteOffset, head.length);
  switch (mime) {
    case 'image/x-olympus-orf':
    case 'image/x-panasonic-rw2': {
      const tiff = head.slice();
      new DataView(tiff.buffer).setUint16(2, TIFF_MAGIC, tiff[0] === LITTLE_ENDIAN_MARK);
      return tiff;
    }
    case 'image/x-fujifilm-raf':
      return head.subarray(view.getUint32(RAF_JPEG_POINTER_OFFSET));
    case 'image/x-canon-cr3':
      for (let offset = 0; offset + 4 <= head.length; offset++) {
        if (view.getUint32(offset) === CR3_EXIF_BOX_TYPE) return head.subarray(offset + 4);
      }
      return null;
    default:
      return null;
  }
}
