import { load } from 'exifreader';
import { createCanvasContext } from './canvas';

const WEBP_FLAGS_OFFSET = 20;
const WEBP_EXIF_FLAG = 0x08;

/** Canvas matrices (a, b, c, d) by EXIF orientation. */
const ORIENTATION_MATRICES: Partial<Record<number, readonly [number, number, number, number]>> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

function readOrientation({ buffer }: Uint8Array<ArrayBuffer>): number {
  return Number(load(buffer, { expanded: true }).exif?.Orientation?.value);
}

async function decodeExtendedWebp(bytes: Uint8Array<ArrayBuffer>): Promise<ImageBitmap> {
  const orientation = readOrientation(bytes);
  // Hides the tag from a browser that does apply it.
  bytes[WEBP_FLAGS_OFFSET] = (bytes[WEBP_FLAGS_OFFSET] ?? 0) & ~WEBP_EXIF_FLAG;
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const matrix = ORIENTATION_MATRICES[orientation];
  if (!matrix) return bitmap;

  const { width, height } = bitmap;
  const context =
    orientation <= 4 ? createCanvasContext(width, height) : createCanvasContext(height, width);
  context.transform(...matrix, context.canvas.width / 2, context.canvas.height / 2);
  context.drawImage(bitmap, -width / 2, -height / 2);
  bitmap.close();
  return context.canvas.transferToImageBitmap();
}

/** Chromium applies the EXIF orientation of a JPEG itself, but not that of a WebP. */
export async function createUprightBitmap(blob: Blob): Promise<ImageBitmap> {
  if ((await blob.slice(8, 16).text()) !== 'WEBPVP8X') return createImageBitmap(blob);
  return decodeExtendedWebp(new Uint8Array(await blob.arrayBuffer()));
}

/** An upright PNG of a WebP, or null if the WebP is upright as stored. */
export async function convertRotatedWebp(bytes: Uint8Array<ArrayBuffer>): Promise<Blob | null> {
  if (!ORIENTATION_MATRICES[readOrientation(bytes)]) return null;
  const bitmap = await decodeExtendedWebp(bytes);
  const context = createCanvasContext(bitmap.width, bitmap.height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.canvas.convertToBlob();
}
