import type sharpFunction from 'sharp';
import { getErrorCode, recordError } from '../../src/lib/error-log';
import { getDownscaledSize } from '../../src/lib/geometry';
import type {
  DecodedImage,
  DecodeOptions,
  MediaDecoder,
  MediaSource,
  RgbaImage,
} from '../../src/ports/media-decoder';

let sharpLoading: Promise<typeof sharpFunction> | undefined;

/** sharp is imported on first use, because loading libvips takes longer than most commands. */
function loadSharp(): Promise<typeof sharpFunction> {
  return (sharpLoading ??= import('sharp').then(({ default: sharp }) => {
    // No image is decoded twice.
    sharp.cache(false);
    // The JPEG loader reads the base image of an Ultra HDR photo in two thirds of the time.
    sharp.block({ operation: ['VipsForeignLoadUhdr'] });
    return sharp;
  }));
}

async function decodeImage(
  source: MediaSource,
  { kind, maxPixelCount }: DecodeOptions,
): Promise<DecodedImage | null> {
  if (kind !== 'photo') return null;
  const sharp = await loadSharp();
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
  const sharp = await loadSharp();
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality })
    .toBuffer();
}

/** Decodes photos only, and no HEIC. A source URI is a file path. */
export function createSharpMediaDecoder(): MediaDecoder {
  return { decodeImage, encodeJpeg };
}
