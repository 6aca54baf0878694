import { groupBy } from '../../group-by';
import { visitInSlices } from '../../time-slices';
import { compareItems, isMotionVideo, type Item } from '../../vault';
import { findHashClusters } from './hash-clusters';
import { areDuplicates, isEditedVersion, listOriginals, type ItemLookup } from './item-relations';

export interface DuplicateGroup {
  /**
   * A similar group holds every photo within `MAX_HASH_DISTANCE` of one of its members, with the
   * exact copies. The ends of a chain can be further apart.
   */
  readonly type: 'exact' | 'similar';
  /** Best first. */
  readonly items: readonly Item[];
}

/** The ending that galleries, and an export from this app, give the name of an edited copy. */
const EDITED_NAME_PATTERN =
  /[-_ ]\(?(?:edited|enhanced|bearbeitet|editad[ao]|modifiée?|編集済み)\)?(?: ?\(\d+\))?\.\w+$/i;

export function getPixelCount({ width, height }: Item): number {
  return (width ?? 0) * (height ?? 0);
}

/** The copy that was filed is first, then the first added. */
function compareExactCopies(left: Item, right: Item): number {
  return (
    Number(right.folderId !== null) - Number(left.folderId !== null) ||
    Date.parse(left.addedAt) - Date.parse(right.addedAt) ||
    left.name.length - right.name.length
  );
}

/**
 * Takes one list of exact copies per photo. Saving an edit often enlarges the file, so originals
 * come first; then resolution and size decide.
 */
function rankPhotos(copyLists: readonly Item[][], lookup: ItemLookup): Item[] {
  const contentHashes = new Set(copyLists.map((copies) => copies[0]!.contentHash));

  function getEditDepth(item: Item): number {
    if (!isEditedVersion(item)) return Number(EDITED_NAME_PATTERN.test(item.name));
    const originals = listOriginals(item, lookup);
    // Any of the photos may be identical to an original that was deleted permanently.
    const hasUnknownOriginal = isEditedVersion(originals.at(-1) ?? item);
    const listedOriginals = originals.filter(({ contentHash }) => contentHashes.has(contentHash));
    return listedOriginals.length + Number(hasUnknownOriginal);
  }

  return copyLists
    .map((copies) => ({
      copies,
      photo: copies[0]!,
      editDepth: copies.reduce((depth, copy) => Math.max(depth, getEditDepth(copy)), 0),
    }))
    .sort(
      (left, right) =>
        left.editDepth - right.editDepth ||
        getPixelCount(right.photo) - getPixelCount(left.photo) ||
        right.photo.sizeBytes - left.photo.sizeBytes ||
        compareExactCopies(left.photo, right.photo),
    )
    .flatMap(({ copies }) => copies);
}

/** The neighbours of the best photo keep their rank. Timeline order keeps other bursts together. */
function orderChain(rankedPhotos: readonly Item[]): Item[] {
  const parts = groupBy(rankedPhotos, (photo) => areDuplicates(rankedPhotos[0]!, photo));
  return parts.get(true)!.concat(parts.get(false)?.sort(compareItems) ?? []);
}

/** The members of `items` that may be deleted in favour of `keptItem`. */
export function selectDuplicatesOf(keptItem: Item, items: readonly Item[]): Item[] {
  return items.filter((item) => item.id !== keptItem.id && areDuplicates(keptItem, item));
}

/** `item` and the best of its duplicates that is not identical to it, in the order of `items`. */
export function selectComparisonPair(item: Item, items: readonly Item[]): [Item, Item] {
  const otherItems = items.filter(({ contentHash }) => contentHash !== item.contentHash);
  const otherItem = otherItems.find((other) => areDuplicates(item, other)) ?? otherItems[0]!;
  return items.indexOf(item) < items.indexOf(otherItem) ? [item, otherItem] : [otherItem, item];
}

/** Exact groups, then similar ones, each newest first. */
export function compareGroups(left: DuplicateGroup, right: DuplicateGroup): number {
  if (left.type !== right.type) return left.type === 'exact' ? -1 : 1;
  return compareItems(left.items[0]!, right.items[0]!);
}

/** In the order of `compareGroups`. Omits Recently deleted and the videos of live photos. */
export async function createDuplicateGroups(
  items: readonly Item[],
  lookup: ItemLookup,
  signal: AbortSignal,
  onProgress?: (completedCount: number, totalCount: number) => void,
): Promise<DuplicateGroup[]> {
  const copiesByHash = new Map<string, Item[]>();
  const exactLists: Item[][] = [];
  const photos: Item[] = [];
  await visitInSlices(items, signal, (item) => {
    if (item.deletedAt !== null || isMotionVideo(item, lookup)) return;
    if (item.kind === 'photo' && item.perceptualHash !== null) photos.push(item);
    const copies = copiesByHash.get(item.contentHash);
    if (!copies) copiesByHash.set(item.contentHash, [item]);
    else if (copies.push(item) === 2) exactLists.push(copies);
  });

  const groups: DuplicateGroup[] = [];
  await visitInSlices(exactLists, signal, (copies) => {
    groups.push({ type: 'exact', items: copies.sort(compareExactCopies) });
  });
  const hashes = photos.map((photo) => photo.perceptualHash!);
  await visitInSlices(await findHashClusters(hashes, signal, onProgress), signal, (positions) => {
    // Decoders can hash one content differently, yet it may be in one group only.
    const copyLists = positions.flatMap((position) => {
      const { contentHash } = photos[position]!;
      const copies = copiesByHash.get(contentHash);
      copiesByHash.delete(contentHash);
      return copies ? [copies] : [];
    });
    if (copyLists.length > 1)
      groups.push({ type: 'similar', items: orderChain(rankPhotos(copyLists, lookup)) });
  });
  return groups.sort(compareGroups);
}
