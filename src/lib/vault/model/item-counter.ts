import type { Item } from './entities';
import { MOTION_DERIVATION } from './motion-video';

/** Counts items as the gallery shows them: either half of a live photo, or both, count as one. */
export class ItemCounter {
  private singleCount = 0;
  /** By the id of the video. */
  private readonly halfCounts = new Map<string, number>();

  /** A `step` of -1 removes items that were added earlier. */
  addItems(items: readonly Item[], step: 1 | -1 = 1): void {
    for (let index = 0; index < items.length; index++) {
      const item = items[index]!;
      const videoId = item.derivation === MOTION_DERIVATION ? item.id : item.motionVideoId;
      if (videoId === null) {
        this.singleCount += step;
        continue;
      }
      const halfCount = (this.halfCounts.get(videoId) ?? 0) + step;
      if (halfCount > 0) this.halfCounts.set(videoId, halfCount);
      else this.halfCounts.delete(videoId);
    }
  }

  getCount(): number {
    return this.singleCount + this.halfCounts.size;
  }
}

export function countItems(items: readonly Item[]): number {
  const counter = new ItemCounter();
  counter.addItems(items);
  return counter.getCount();
}
