import { isMotionVideo, type Item, type ItemChange } from '../vault';
import type { CatalogSource } from './catalog-source';

/** A commit as the user sees it: a video leaves when it joins its photo, and returns without it. */
export function getVisibleChanges(
  itemChanges: readonly ItemChange[],
  source: CatalogSource,
): readonly ItemChange[] {
  const isLinked = (item: Item | undefined): boolean =>
    item !== undefined && (item.motionVideoId ?? item.derivedFromId) !== null;
  if (!itemChanges.some(({ before, after }) => isLinked(before) || isLinked(after)))
    return itemChanges;

  const changesById = new Map(
    itemChanges.map((change) => [(change.before ?? change.after)!.id, change]),
  );
  for (const photo of itemChanges.flatMap(({ before, after }) => [before, after])) {
    const video = source.getItem(photo?.motionVideoId ?? '');
    if (video && !changesById.has(video.id))
      changesById.set(video.id, { before: video, after: video });
  }
  const previousSource = {
    getItem: (id: string) =>
      changesById.has(id) ? changesById.get(id)!.before : source.getItem(id),
  };
  return Array.from(changesById.values(), ({ before, after }) => ({
    before: before && !isMotionVideo(before, previousSource) ? before : undefined,
    after: after && !isMotionVideo(after, source) ? after : undefined,
  })).filter(({ before, after }) => before !== after);
}
