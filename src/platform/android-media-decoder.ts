import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import type {
  ImageReference,
  ImageReferenceReader,
  MediaDecoder,
  RgbaImage,
} from '../ports/media-decoder';
import { runStorageTask } from './storage/native-errors';

const BYTES_PER_PIXEL = 4;

/** Closes `handle`. */
function takePixels(
  native: VaultNative,
  handle: number,
  { width, height }: ImageReference,
): RgbaImage {
  try {
    const pixels = new Uint8Array(width * height * BYTES_PER_PIXEL);
    native.readBitmap(handle, pixels);
    return { width, height, pixels };
  } finally {
    native.closeBitmap(handle);
  }
}

export function createAndroidMediaDecoder(native: VaultNative): MediaDecoder {
  return {
    async decodeImage(source, { kind, maxPixelCount, pageIndex = 0 }) {
      // The native parameter is a Long, to which Infinity does not convert.
      const pixelLimit = Math.min(maxPixelCount, Number.MAX_SAFE_INTEGER);
      const bitmap = await ('uri' in source
        ? runStorageTask(() => native.decodeUri(source.uri, kind, pixelLimit, pageIndex))
        : native.decodeBytes(source.bytes, pixelLimit));
      if (bitmap === null) return null;
      const { handle, sourceWidth, sourceHeight } = bitmap;
      return { ...takePixels(native, handle, bitmap), sourceWidth, sourceHeight };
    },
    async encodeJpeg({ pixels, width, height }, quality) {
      const handle = native.createBitmap(pixels, width, height);
      try {
        return await native.encodeBitmap(handle, quality);
      } finally {
        native.closeBitmap(handle);
      }
    },
  };
}

export function createAndroidImageReferenceReader(native: VaultNative): ImageReferenceReader {
  return {
    readPixels: async (reference) =>
      takePixels(native, await native.copyImageReference(reference), reference),
  };
}
