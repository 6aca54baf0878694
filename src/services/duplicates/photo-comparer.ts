import { LRUCache } from 'lru-cache';
import { getPixelCount } from '../../lib/catalog/duplicates/duplicate-groups';
import { hasSameDetail } from '../../lib/media/similarity/detail-comparison';
import {
  createLuminanceImage,
  type LuminanceImage,
} from '../../lib/media/similarity/luminance-image';
import {
  createSceneSignature,
  measureSceneDistance,
  type SceneSignature,
} from '../../lib/media/similarity/scene-comparison';
import { hasSliceEnded, yieldToEventLoop } from '../../lib/time-slices';
import type { Item } from '../../lib/vault/entities';
import { decodePhoto, isUnreadablePhotoError, type PhotoSource } from '../media/decode-photo';

const SCENE_PIXEL_COUNT = 160 * 160;
/** An A4 page at 100 dots per inch, where a single changed digit of 10-point print shows. */
const DETAIL_PIXEL_COUNT = 1_000_000;
/** About 30 kB and 1 MB per entry. */
const MAX_CACHED_SIGNATURE_COUNT = 512;
const MAX_CACHED_DETAIL_COUNT = 24;
/** Per photo, closest thumbnails first, so that the number of photos read grows linearly. */
const MAX_COMPARISON_COUNT = 16;
const MAX_REJECTION_COUNT = 3;

function skipUnreadablePhoto(error: unknown): null {
  if (!isUnreadablePhotoError(error)) throw error;
  return null;
}

function isEnhancedCopy(item: Item, source: Item): boolean {
  return item.derivation === 'enhance' && item.derivedFromId === source.id;
}

/**
 * Returns a function that confirms candidates whose perceptual hashes are close: first from the
 * thumbnails, then from the photos, since a thumbnail cannot tell two filled-in forms apart.
 */
export function createPhotoComparer(
  source: PhotoSource,
  comparisonCache = new Map<string, boolean>(),
): (photo: Item, candidates: readonly Item[]) => Promise<Item[]> {
  const { vault, mediaDecoder, signal } = source;
  const signatures = new LRUCache<string, { readonly signature: SceneSignature | null }>({
    max: MAX_CACHED_SIGNATURE_COUNT,
  });
  const details = new LRUCache<string, LuminanceImage>({ max: MAX_CACHED_DETAIL_COUNT });

  async function readSignature(item: Item): Promise<SceneSignature | null> {
    const cachedEntry = signatures.get(item.id);
    if (cachedEntry) return cachedEntry.signature;
    const [bytes] = await vault.readThumbnails([item]);
    const options = { kind: 'photo', maxPixelCount: SCENE_PIXEL_COUNT } as const;
    const image =
      (bytes && (await mediaDecoder.decodeImage({ bytes }, options))) ??
      (await decodePhoto(source, item, SCENE_PIXEL_COUNT));
    const signature = await createSceneSignature(await createLuminanceImage(image, signal), signal);
    signatures.set(item.id, { signature });
    return signature;
  }

  async function readDetail(item: Item, pixelCount: number): Promise<LuminanceImage> {
    const key = `${item.id}:${pixelCount}`;
    const image =
      details.get(key) ??
      (await createLuminanceImage(await decodePhoto(source, item, pixelCount), signal));
    details.set(key, image);
    return image;
  }

  async function compareThumbnails(left: Item, right: Item): Promise<number | null> {
    const leftSignature = await readSignature(left);
    const rightSignature = leftSignature && (await readSignature(right));
    return rightSignature && measureSceneDistance(leftSignature, rightSignature);
  }

  async function comparePhotos(left: Item, right: Item): Promise<boolean> {
    const knownPixelCounts = [left, right].map(getPixelCount).filter((count) => count > 0);
    const pixelCount = Math.min(DETAIL_PIXEL_COUNT, ...knownPixelCounts);
    const leftDetail = await readDetail(left, pixelCount);
    return hasSameDetail(leftDetail, await readDetail(right, pixelCount), signal);
  }

  return async function selectSimilarPhotos(photo, candidates) {
    const getPairKey = (candidate: Item): string => photo.id + candidate.id;
    const matches: { candidate: Item; distance: number }[] = [];
    for (const candidate of candidates) {
      if (hasSliceEnded()) await yieldToEventLoop(signal);
      if (isEnhancedCopy(photo, candidate) || isEnhancedCopy(candidate, photo)) {
        comparisonCache.set(getPairKey(candidate), true);
      }
      if (comparisonCache.has(getPairKey(candidate))) continue;
      const distance = await compareThumbnails(photo, candidate).catch(skipUnreadablePhoto);
      if (distance === null) comparisonCache.set(getPairKey(candidate), false);
      else matches.push({ candidate, distance });
    }

    let rejectionCount = 0;
    matches.sort((left, right) => left.distance - right.distance);
    for (const { candidate } of matches.slice(0, MAX_COMPARISON_COUNT)) {
      const isSimilar = (await comparePhotos(photo, candidate).catch(skipUnreadablePhoto)) ?? false;
      comparisonCache.set(getPairKey(candidate), isSimilar);
      if (!isSimilar && ++rejectionCount === MAX_REJECTION_COUNT) break;
    }
    return candidates.filter((candidate) => comparisonCache.get(getPairKey(candidate)));
  };
}
