import { toBase64 } from '@exodus/bytes/base64.js';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { throwIfAborted } from '../../lib/abort';
import type { Size } from '../../lib/geometry';
import { createSquareBox, getPixelRectangle, type Box } from '../../lib/media/box-geometry';
import { cropImage } from '../../lib/media/rgba-image';
import type { FaceTag, Item } from '../../lib/vault';
import type { DecodedImage, MediaDecoder } from '../../ports/media-decoder';
import { decodePhoto } from '../media/decode-photo';
import { defineSessionState } from '../session/session-state';
import type { OperationContext, VaultSession } from '../session/vault-session';

const SOURCE_PIXEL_COUNT = 2_000_000;
const MAX_CACHE_LENGTH = 8_000_000;
const CROP_QUALITY = 80;
/** Shows the hair and chin, which a detector's box leaves out. */
const CROP_MARGIN_FACTOR = 1.5;
/** The pixels across a crop that a tile of the face grid can show. */
const CROP_EDGE = 224;

/** A square around a face, inside a photo of `photoSize`. */
export function getFaceCropBox({ x, y, w, h }: Box, photoSize: Size): Box {
  const edgeLength = CROP_MARGIN_FACTOR * Math.max(w * photoSize.width, h * photoSize.height);
  return createSquareBox(photoSize, { x: x + w / 2, y: y + h / 2 }, edgeLength);
}

const getCropState = defineSessionState(() => ({
  uris: new LRUCache<string, string>({
    maxSize: MAX_CACHE_LENGTH,
    sizeCalculation: (uri) => uri.length,
  }),
  /** The faces of one photo are requested together, and share a decode. */
  images: new LRUCache<string, DecodedImage>({ max: 1 }),
  queue: new PQueue({ concurrency: 1 }),
}));

/**
 * A data URI of the face, cut from the photo. Photos are decoded one at a time, and a request
 * whose `signal` has been aborted reads nothing.
 */
export async function loadFaceCrop(
  session: VaultSession,
  mediaDecoder: MediaDecoder,
  { face, item }: { readonly face: FaceTag; readonly item: Item },
  signal: AbortSignal,
): Promise<string> {
  const { uris, images, queue } = getCropState(session);

  async function createCrop(context: OperationContext): Promise<string> {
    throwIfAborted(signal);
    throwIfAborted(context.signal);
    const cropAreaFraction = face.box.w * face.box.h * CROP_MARGIN_FACTOR ** 2;
    const pixelCount = Math.min(SOURCE_PIXEL_COUNT, Math.ceil(CROP_EDGE ** 2 / cropAreaFraction));
    let image = images.get(item.id);
    if (
      !image ||
      (image.width < image.sourceWidth && 2 * image.width * image.height < pixelCount)
    ) {
      image = await decodePhoto(
        { ...context, vault: session.vault, mediaDecoder },
        item,
        pixelCount,
      );
      images.set(item.id, image);
    }
    const crop = cropImage(image, getPixelRectangle(getFaceCropBox(face.box, image), image));
    const bytes = await mediaDecoder.encodeJpeg(crop, CROP_QUALITY);
    const uri = `data:image/jpeg;base64,${toBase64(bytes)}`;
    uris.set(face.id, uri);
    return uri;
  }

  return uris.get(face.id) ?? queue.add(() => session.runOperation({ title: null }, createCrop));
}
