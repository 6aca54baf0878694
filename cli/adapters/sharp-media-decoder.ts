import { getErrorCode, recordError } from '../../src/lib/error-log';
import { getDownscaledSize } from '../../src/lib/geometry';
import type {
  DecodedImage,
  DecodeOptions,
  MediaDecoder,
  MediaSource,
  RgbaImage,
} from '../../src/ports/media-decoder';

// sharp is imported on first use, because loading libvips takes longer than most commands.

async function decodeImage(
  source: MediaSource,
  { kind, maxPixelCount }: DecodeOptions,
): Promise<DecodedImage | null> {
  if (kind !== 'photo') return null;
  const { default: sharp } = await import('sharp');
  try {
    // Like a phone's decoder, accept files with a truncated scan or a minor format violation.
    const image = sharp('uri' in source ? source.uri : source.bytes, { failOn: 'none' });
    const { width: sourceWidth, height: sourceHeight } = (await image.metadata()).autoOrient;
    const { width, height } = getDownscaledSize(sourceWidth, sourceHeight, maxPixelCount);
    const pixels = await image
      .autoOrient()
      .resize(width, height, { fit: 'fill' })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
    return { width, height, pixels, sourceWidth, sourceHeight };
  } catch (error) {
    recordError('decodeImage', getErrorCode(error));
    return null;
  }
}

async function encodeJpeg(
  { width, height, pixels }: RgbaImage,
  quality: number,
): Promise<Uint8Array> {
  const { default: sharp } = await import('sharp');
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality })
    .toBuffer();
}

/** Decodes photos only, and no HEIC. A source URI is a file path. */
export function createSharpMediaDecoder(): MediaDecoder {
  return { decodeImage, encodeJpeg };
}
