import { throwIfAborted } from '../../lib/abort';
import { isItemReadError, type Item, type Vault } from '../../lib/vault';
import type { DecodedImage, MediaDecoder } from '../../ports/media-decoder';
import { MediaProcessingError } from './media-error';
import { readPhoto } from './read-photo';

export interface PhotoSource {
  readonly vault: Vault;
  readonly mediaDecoder: MediaDecoder;
  readonly signal: AbortSignal;
}

class UndecodablePhotoError extends MediaProcessingError {}

/** Whether `error` from `decodePhoto` concerns that one photo, so that a scan can continue. */
export function isUnreadablePhotoError(error: unknown): boolean {
  return error instanceof UndecodablePhotoError || isItemReadError(error);
}

/** Upright pixels of a stored photo, scaled down to at most `maxPixelCount`. */
export async function decodePhoto(
  { vault, mediaDecoder, signal }: PhotoSource,
  item: Item,
  maxPixelCount: number,
): Promise<DecodedImage> {
  throwIfAborted(signal);
  const photo = await readPhoto({ vault, item, signal, isFullSize: true });
  if (!photo) throw new UndecodablePhotoError({ code: 'photoTooLargeToDecode' });
  const { bytes } = photo;
  const image = await mediaDecoder.decodeImage({ bytes }, { kind: 'photo', maxPixelCount });
  throwIfAborted(signal);
  if (!image) throw new UndecodablePhotoError({ code: 'photoUndecodable' });
  return image;
}
