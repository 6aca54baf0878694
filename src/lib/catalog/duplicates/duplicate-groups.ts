import type { Item } from '../../vault/entities';
import { groupBy } from '../../group-by';

/** Per `contentHash`, the content hashes that were confirmed as similar to it. Symmetric. */
export type SimilarityGraph = ReadonlyMap<string, ReadonlySet<string>>;

export interface DuplicateGroup {
  readonly type: 'exact' | 'similar';
  /** The suggested copy is first, and every other item is a duplicate of it. */
  readonly items: readonly Item[];
}

export function getPixelCount({ width, height }: Item): number {
  return (width ?? 0) * (height ?? 0);
}

/** Best first: resolution, then size. Among equals, the copy that was filed, then the first added. */
function compareCopies(left: Item, right: Item): number {
  return (
    getPixelCount(right) - getPixelCount(left) ||
    right.sizeBytes - left.sizeBytes ||
    Number(right.folderId !== null) - Number(left.folderId !== null) ||
    Date.parse(left.addedAt) - Date.parse(right.addedAt) ||
    left.name.length - right.name.length
  );
}

/** The members of `items` that may be deleted in favour of `keptItem`. */
export function selectDuplicatesOf(
  keptItem: Item,
  items: readonly Item[],
  graph: SimilarityGraph,
): Item[] {
  const similarHashes = graph.get(keptItem.contentHash);
  return items.filter(
    ({ id, contentHash }) =>
      id !== keptItem.id &&
      (contentHash === keptItem.contentHash || similarHashes?.has(contentHash) === true),
  );
}

/**
 * Exact groups, then similar ones, each newest first. Similarity is not transitive, so a similar
 * group is the best remaining photo with its direct neighbours, and with their exact copies.
 */
export function createDuplicateGroups(
  items: readonly Item[],
  graph: SimilarityGraph,
): DuplicateGroup[] {
  const copiesByHash = groupBy(items, (item) => item.contentHash);
  const exactGroups: Item[][] = [];
  const linkedPhotos: Item[] = [];
  copiesByHash.forEach((copies, contentHash) => {
    if (copies.length > 1) exactGroups.push(copies.sort(compareCopies));
    if (graph.has(contentHash)) linkedPhotos.push(copies[0]!);
  });

  const similarGroups: Item[][] = [];
  for (const { contentHash } of linkedPhotos.sort(compareCopies)) {
    if (!copiesByHash.has(contentHash)) continue;
    const hashes = [contentHash, ...graph.get(contentHash)!].filter((hash) =>
      copiesByHash.has(hash),
    );
    if (hashes.length === 1) continue;
    similarGroups.push(hashes.flatMap((hash) => copiesByHash.get(hash)!).sort(compareCopies));
    hashes.forEach((hash) => copiesByHash.delete(hash));
  }

  const createGroups = (type: DuplicateGroup['type'], lists: Item[][]): DuplicateGroup[] =>
    lists
      .sort((left, right) => right[0]!.timelineMs - left[0]!.timelineMs)
      .map((groupItems) => ({ type, items: groupItems }));
  return createGroups('exact', exactGroups).concat(createGroups('similar', similarGroups));
}
