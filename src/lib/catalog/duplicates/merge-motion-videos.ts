import { addRotations } from '../../media/rotation';
import { getMotionVideo, type Item, type ItemPatch } from '../../vault';
import { isEnhancementPair, type ItemLookup } from './item-relations';
import type { UnmergedField } from './keep-choice';

interface MotionMerge {
  readonly patches: readonly (readonly [Item, ItemPatch])[];
  readonly unmergedFields: readonly UnmergedField[];
}

/**
 * A kept still takes the video of a removed live photo. Any video with other content is deleted
 * with its photo, and so is one inside a removed file.
 */
export function mergeMotionVideos(
  keptItem: Item,
  relatedItems: readonly Item[],
  lookup: ItemLookup,
): MotionMerge {
  const photo = [keptItem, ...relatedItems].find((item) => getMotionVideo(item, lookup));
  const video = getMotionVideo(photo, lookup);
  const keptHashes = [keptItem.contentHash, video?.contentHash];
  const unmergedFields = relatedItems.flatMap((item): UnmergedField[] => {
    const videoFile = item.hasEmbeddedVideo ? item : getMotionVideo(item, lookup);
    return videoFile && !keptHashes.includes(videoFile.contentHash)
      ? [{ type: 'motion', item }]
      : [];
  });
  if (!photo || !video || photo === keptItem) return { patches: [], unmergedFields };
  // An enhanced copy has its original's rotation in its pixels, which the video's frames lack.
  const rotation = isEnhancementPair(keptItem, photo, lookup)
    ? addRotations(video.rotation, photo.rotation - keptItem.rotation)
    : video.rotation;
  return {
    patches: [
      [photo, { motionVideoId: null }],
      [keptItem, { motionVideoId: video.id }],
      [video, { derivedFromId: keptItem.id, folderId: keptItem.folderId, rotation }],
    ],
    unmergedFields,
  };
}
