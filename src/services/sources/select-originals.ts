import { subDays } from 'date-fns/subDays';
import { getTotalBytes } from '../../lib/numbers';
import { compareItems, isItemHeld, isMotionVideo, type Item } from '../../lib/vault';
import { listSecondCopies } from '../backup/backup-coverage';
import type { VaultSession } from '../session/vault-session';
import type { Original } from './find-originals';
import type { OriginalFile } from './free-space-operation';

export interface OriginalFilter {
  /** Of the capture date. 0 selects every date. */
  readonly minAgeDays: number;
  readonly keepsFavorites: boolean;
  readonly requiresBackup: boolean;
}

export interface OriginalSelection {
  /** Last written first: a drive with a false capacity loses those, which ends a deletion early. */
  readonly files: OriginalFile[];
  /** What the files show, in timeline order. */
  readonly items: readonly Item[];
  readonly totalBytes: number;
}

/** Applies `filter` to the present state of each original's items. */
export function selectOriginals(
  session: VaultSession,
  originals: readonly Original[],
  { minAgeDays, keepsFavorites, requiresBackup }: OriginalFilter,
  now = new Date(),
): OriginalSelection {
  const { vault } = session;
  const latestMs = minAgeDays > 0 ? subDays(now, minAgeDays).getTime() : Infinity;
  const destinations = listSecondCopies(session);
  const isSafe = (item: Item): boolean =>
    !requiresBackup || destinations.some((destination) => isItemHeld(destination, item));

  // A live photo's video has no tile, date or favourite mark of its own.
  const getShownItem = (item: Item): Item =>
    isMotionVideo(item, vault) ? vault.getItem(item.derivedFromId!)! : item;

  const selected = originals.flatMap(({ file, items: foundItems }) => {
    const items = foundItems.flatMap(({ id }) => {
      const item = vault.getItem(id);
      return item && !item.deletedAt ? item : [];
    });
    const isKept = items
      .map(getShownItem)
      .some((item) => item.timelineMs > latestMs || (keepsFavorites && item.isFavorite));
    const item = isKept ? undefined : items.find(isSafe);
    return item ? { file, item, shownItem: getShownItem(item) } : [];
  });
  selected.sort((left, right) => compareItems(left.shownItem, right.shownItem));
  const items = [...new Set(selected.map(({ shownItem }) => shownItem))];

  selected.sort((left, right) => right.item.blobSequence - left.item.blobSequence);
  const files = selected.map(({ file: { uri, name }, item }) => {
    return { uri, name, sizeBytes: item.sizeBytes, itemId: item.id };
  });
  return { files, items, totalBytes: getTotalBytes(files) };
}
