import {
  createLuminanceImage,
  type LuminanceImage,
} from '../../lib/media/similarity/luminance-image';
import type { Item } from '../../lib/vault';
import { decodePhoto, isUnreadablePhotoError, type PhotoSource } from '../media/decode-photo';

const THUMBNAIL_PIXEL_COUNT = 160 * 160;

export function skipUnreadablePhoto(error: unknown): null {
  if (!isUnreadablePhotoError(error)) throw error;
  return null;
}

/** Decodes the photo itself if its thumbnail is absent or damaged. */
export async function readThumbnailLuminance(
  source: PhotoSource,
  item: Item,
): Promise<LuminanceImage> {
  const [bytes] = await source.vault.readThumbnails([item]);
  const options = { kind: 'photo', maxPixelCount: THUMBNAIL_PIXEL_COUNT } as const;
  const image =
    (bytes && (await source.mediaDecoder.decodeImage({ bytes }, options))) ??
    (await decodePhoto(source, item, THUMBNAIL_PIXEL_COUNT));
  return createLuminanceImage(image, source.signal);
}
