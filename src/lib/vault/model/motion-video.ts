import type { Item } from './entities';
import type { IndexChange } from './index-change';

// The video of a live photo is an item of its own, so that every mechanism stores, checks and backs
// it up. It is hidden only while the two name each other, so it reappears if the photo is lost.

interface ItemSource {
  getItem(itemId: string): Item | undefined;
}

export const MOTION_DERIVATION = 'motion';

/** Whether `item` is shown only as a part of its photo. */
export function isMotionVideo(item: Item, source: ItemSource): boolean {
  return (
    item.derivation === MOTION_DERIVATION &&
    source.getItem(item.derivedFromId ?? '')?.motionVideoId === item.id
  );
}

export function getMotionVideo(photo: Item | undefined, source: ItemSource): Item | undefined {
  const video = photo?.motionVideoId ? source.getItem(photo.motionVideoId) : undefined;
  const isLinked = video?.derivation === MOTION_DERIVATION && video.derivedFromId === photo?.id;
  return isLinked ? video : undefined;
}

/** Puts the video of each live photo after it. */
export function includeMotionVideos(items: readonly Item[], source: ItemSource): Item[] {
  return [...new Set(items.flatMap((item) => [item, getMotionVideo(item, source) ?? item]))];
}

/** Whether `item` is a live photo, or a motion photo with the video in its own file. */
export function hasMotionVideo(item: Item): boolean {
  return item.hasEmbeddedVideo || item.motionVideoId !== null;
}

/** Repeats each move, deletion and restoration in `changes` for the videos of its photos. */
export function addMotionVideoChanges(
  changes: readonly IndexChange[],
  source: ItemSource,
): IndexChange[] {
  const updates = changes.filter((change) => change.type === 'updateItems');
  const relinkedIds = new Set(
    updates.flatMap(({ ids, patch }) => (patch.motionVideoId === undefined ? [] : ids)),
  );
  const videoChanges = updates.flatMap(({ ids, patch: { deletedAt, folderId } }): IndexChange[] => {
    if (deletedAt === undefined && folderId === undefined) return [];
    const videoIds: string[] = [];
    for (const id of ids) {
      const video = getMotionVideo(source.getItem(id), source);
      if (video && !relinkedIds.has(id)) videoIds.push(video.id);
    }
    const patch = {
      ...(deletedAt !== undefined && { deletedAt }),
      ...(folderId !== undefined && { folderId }),
    };
    return videoIds.length > 0 ? [{ type: 'updateItems', ids: videoIds, patch }] : [];
  });
  return changes.concat(videoChanges);
}
