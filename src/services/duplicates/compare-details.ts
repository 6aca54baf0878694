import { getPixelCount } from '../../lib/catalog/duplicates/duplicate-groups';
import { isEnhancedCopy } from '../../lib/catalog/duplicates/item-relations';
import { hasSameDetail } from '../../lib/media/similarity/detail-comparison';
import {
  createLuminanceImage,
  type LuminanceImage,
} from '../../lib/media/similarity/luminance-image';
import {
  createSceneSignature,
  isSameScene,
  type SceneSignature,
} from '../../lib/media/similarity/scene-comparison';
import type { Item } from '../../lib/vault';
import { decodePhoto, type PhotoSource } from '../media/decode-photo';
import { readThumbnailLuminance, skipUnreadablePhoto } from './read-luminance';

/** An A4 page at 100 dots per inch, where a single changed digit of 10-point print shows. */
const DETAIL_PIXEL_COUNT = 1_000_000;
/** Each comparison decodes a photo, so thousands of screenshots would take minutes. */
const MAX_COMPARISON_COUNT = 100;

/** Compares the thumbnails, then the photos, since a thumbnail cannot distinguish two forms. */
function createComparer(source: PhotoSource, reference: Item): (photo: Item) => Promise<boolean> {
  const { signal } = source;
  const readSignature = async (item: Item): Promise<SceneSignature | null> =>
    createSceneSignature(await readThumbnailLuminance(source, item), signal);
  const readDetail = async (item: Item, pixelCount: number): Promise<LuminanceImage> =>
    createLuminanceImage(await decodePhoto(source, item, pixelCount), signal);
  let referenceSignature: SceneSignature | null | undefined;
  let referenceDetail: { pixelCount: number; image: LuminanceImage } | undefined;

  return async (photo) => {
    referenceSignature ??= await readSignature(reference);
    const signature = await readSignature(photo);
    if (!referenceSignature || !signature || !isSameScene(referenceSignature, signature)) {
      return false;
    }
    const knownPixelCounts = [reference, photo].map(getPixelCount).filter((count) => count > 0);
    const pixelCount = Math.min(DETAIL_PIXEL_COUNT, ...knownPixelCounts);
    if (referenceDetail?.pixelCount !== pixelCount) {
      referenceDetail = { pixelCount, image: await readDetail(reference, pixelCount) };
    }
    return hasSameDetail(referenceDetail.image, await readDetail(photo, pixelCount), signal);
  };
}

/**
 * Whether all `photos` show the same details as the first; null if an unreadable photo, or their
 * number, leaves that open. `comparisonCache` holds the result per pair of contents.
 */
export async function haveSameDetails(
  source: PhotoSource,
  photos: readonly Item[],
  comparisonCache: Map<string, boolean | null>,
): Promise<boolean | null> {
  const reference = photos[0]!;
  const compareWithReference = createComparer(source, reference);
  let result: true | null = true;
  let comparisonCount = 0;
  for (const photo of photos) {
    if (photo.contentHash === reference.contentHash) continue;
    if (isEnhancedCopy(photo, reference, source.vault)) continue;
    if (++comparisonCount > MAX_COMPARISON_COUNT) return null;
    const pairKey = reference.contentHash + photo.contentHash;
    if (!comparisonCache.has(pairKey)) {
      comparisonCache.set(pairKey, await compareWithReference(photo).catch(skipUnreadablePhoto));
    }
    const isSame = comparisonCache.get(pairKey);
    if (isSame === false) return false;
    if (isSame === null) result = null;
  }
  return result;
}
