import { getErrorCode, recordError } from '../../lib/error-log';
import { isRawMime } from '../../lib/media/metadata/raw-container';
import { computePerceptualHash } from '../../lib/media/perceptual-hash';
import type { ItemKind, ItemPreview } from '../../lib/vault';
import type { DecodeOptions, MediaDecoder, MediaSource } from '../../ports/media-decoder';

/** 384×288 at 4:3. A tile of the 4-column grid is 270 pixels wide on a 1080-pixel screen. */
const THUMBNAIL_PIXEL_COUNT = 384 * 288;
const THUMBNAIL_QUALITY = 68;

export function isDecodableKind(kind: ItemKind): kind is DecodeOptions['kind'] {
  return kind === 'photo' || kind === 'video' || kind === 'pdf';
}

/** Never rejects: content that cannot be decoded gives null, and is shown as a type tile. */
export async function createItemPreview(
  mediaDecoder: MediaDecoder,
  source: MediaSource,
  kind: ItemKind,
  mime = '',
): Promise<ItemPreview | null> {
  if (!isDecodableKind(kind)) return null;
  try {
    const image = await mediaDecoder.decodeImage(source, {
      kind,
      maxPixelCount: THUMBNAIL_PIXEL_COUNT,
    });
    if (!image) return null;
    // What is decoded of a RAW file is mostly its preview.
    const isItemSize = kind !== 'pdf' && !isRawMime(mime);
    return {
      thumbnail: await mediaDecoder.encodeJpeg(image, THUMBNAIL_QUALITY),
      perceptualHash: kind === 'photo' ? computePerceptualHash(image) : null,
      width: isItemSize ? image.sourceWidth : null,
      height: isItemSize ? image.sourceHeight : null,
    };
  } catch (error) {
    recordError('createPreview', getErrorCode(error));
    return null;
  }
}
