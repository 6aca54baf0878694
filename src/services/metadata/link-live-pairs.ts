import { throwIfAborted } from '../../lib/abort';
import { canJoinPhoto, getSiblingKey, isLivePair, isShortVideo } from '../../lib/media/live-pair';
import { hasSliceEnded, visitInSlices, yieldToEventLoop } from '../../lib/time-slices';
import {
  getFolderPath,
  getMotionVideo,
  isMotionVideo,
  MOTION_DERIVATION,
  skipUnreadableItem,
  type IndexEdit,
  type Item,
  type Vault,
} from '../../lib/vault';
import { commitInBatches } from './item-patches';

function isUnpairedVideo(item: Item, vault: Vault): boolean {
  return (
    item.kind === 'video' &&
    (item.contentIdentifier !== null || isShortVideo(item)) &&
    (item.derivation ?? MOTION_DERIVATION) === MOTION_DERIVATION &&
    !isMotionVideo(item, vault)
  );
}

function isUnpairedPhoto(item: Item, vault: Vault): boolean {
  return item.kind === 'photo' && !getMotionVideo(item, vault);
}

/** A video that the user has renamed, or moved away from its photo, is one in its own right. */
async function hasUserLocation(vault: Vault, video: Item): Promise<boolean> {
  const descriptor = await vault.readDescriptor(video).catch(skipUnreadableItem);
  const folderPath = getFolderPath(vault.getIndex().folders, video.folderId);
  return (
    descriptor?.name !== video.name || descriptor.folderPath.join('/') !== folderPath.join('/')
  );
}

function createLinkEdits(vault: Vault, [photoId, videoId]: readonly [string, string]): IndexEdit[] {
  const photo = vault.getItem(photoId);
  const video = vault.getItem(videoId);
  if (!photo || !video || !canJoinPhoto(photo, video)) return [];
  if (!isUnpairedPhoto(photo, vault) || !isUnpairedVideo(video, vault)) return [];
  const { folderId, deletedAt } = photo;
  const patch = { derivedFromId: photoId, derivation: MOTION_DERIVATION, folderId, deletedAt };
  return [
    { type: 'updateItems', ids: [photoId], patch: { motionVideoId: videoId } },
    // From now on, the video's rotation is added to the photo's.
    { type: 'updateItems', ids: [videoId], patch: { ...patch, rotation: 0 } },
  ];
}

/** The unpaired photos that share a sibling key or an identifier with one of `videos`. */
async function groupCandidates(
  vault: Vault,
  videos: readonly Item[],
  signal: AbortSignal,
): Promise<Map<string | null, Item[]>> {
  const photosByKey = new Map<string | null, Item[]>();
  const folderIds = new Set<string | null>();
  await visitInSlices(videos, signal, (video) => {
    folderIds.add(video.folderId);
    photosByKey.set(getSiblingKey(video), []);
    if (video.contentIdentifier !== null) photosByKey.set(video.contentIdentifier, []);
  });
  await visitInSlices(vault.getIndex().items, signal, (item) => {
    if (!isUnpairedPhoto(item, vault)) return;
    if (folderIds.has(item.folderId)) photosByKey.get(getSiblingKey(item))?.push(item);
    photosByKey.get(item.contentIdentifier)?.push(item);
  });
  return photosByKey;
}

/**
 * Joins the halves of each live photo. The index is its only state, so they can arrive in any order.
 * `itemIds` limits the search to the pairs that those items can belong to.
 */
export async function linkLivePairs(
  vault: Vault,
  signal: AbortSignal,
  itemIds?: readonly string[],
): Promise<void> {
  const keys = new Set<string | null>();
  await visitInSlices(itemIds ?? [], signal, (itemId) => {
    const item = vault.getItem(itemId);
    if (item) keys.add(getSiblingKey(item));
    if (item?.contentIdentifier) keys.add(item.contentIdentifier);
  });
  const videos = new Set<Item>();
  await visitInSlices(vault.getIndex().items, signal, (item) => {
    if (!isUnpairedVideo(item, vault)) return;
    if (!itemIds || keys.has(getSiblingKey(item)) || keys.has(item.contentIdentifier))
      videos.add(item);
  });
  if (videos.size === 0) return;

  const photosByKey = await groupCandidates(vault, [...videos], signal);
  const videoIdsByPhotoId = new Map<string, string>();
  // Siblings come first: an edited pair, and a second copy, have the identifier of the original.
  for (const isSiblingRound of [true, false]) {
    for (const video of videos) {
      if (hasSliceEnded()) await yieldToEventLoop(signal);
      const photo = photosByKey
        .get(isSiblingRound ? getSiblingKey(video) : video.contentIdentifier)
        ?.find(
          (item) =>
            !videoIdsByPhotoId.has(item.id) && isLivePair(item, video) && canJoinPhoto(item, video),
        );
      if (!photo || (!isSiblingRound && (await hasUserLocation(vault, video)))) continue;
      videoIdsByPhotoId.set(photo.id, video.id);
      videos.delete(video);
    }
  }
  throwIfAborted(signal);
  await commitInBatches(vault, [...videoIdsByPhotoId], signal, (pair) =>
    createLinkEdits(vault, pair),
  );
}
