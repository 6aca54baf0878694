import {
  createDuplicateGroups,
  type DuplicateGroup,
  type SimilarityGraph,
} from '../../lib/catalog/duplicates/duplicate-groups';
import { findHashCandidates } from '../../lib/catalog/duplicates/hash-candidates';
import { visitInSlices } from '../../lib/time-slices';
import type { Item } from '../../lib/vault/entities';
import type { Vault } from '../../lib/vault/vault';
import type { PhotoSource } from '../media/decode-photo';
import type { OperationContext } from '../session/vault-session';
import { createPhotoComparer } from './photo-comparer';

/** Holds ids and content hashes, so that it stays valid when items are deleted or restored. */
export interface DuplicateScan {
  /** Items that have an exact copy or a similar photo. */
  readonly itemIds: ReadonlySet<string>;
  readonly graph: SimilarityGraph;
}

interface DuplicateScanOptions extends PhotoSource, OperationContext {
  /** Called once the exact copies are known, and again for each similar pair. */
  readonly onUpdate?: (scan: DuplicateScan) => void;
  /** Results of comparisons, which a later scan of the same vault reuses. */
  readonly comparisonCache?: Map<string, boolean>;
}

/** Ids of the items per content hash, and one photo per content hash, in timeline order. */
async function indexContent(
  { vault, signal }: PhotoSource,
  duplicateIds: Set<string>,
): Promise<{ idsByHash: Map<string, string[]>; photos: Item[] }> {
  const idsByHash = new Map<string, string[]>();
  const photosByHash = new Map<string, Item>();
  await visitInSlices(vault.getIndex().items, signal, (item) => {
    if (item.deletedAt !== null) return;
    if (item.kind === 'photo' && item.perceptualHash !== null) {
      photosByHash.set(item.contentHash, item);
    }
    const ids = idsByHash.get(item.contentHash);
    if (ids) {
      ids.push(item.id);
      duplicateIds.add(ids[0]!).add(item.id);
    } else {
      idsByHash.set(item.contentHash, [item.id]);
    }
  });
  return { idsByHash, photos: Array.from(photosByHash.values()) };
}

/** Writes nothing. Items in Recently deleted are left out. */
export async function findDuplicates(options: DuplicateScanOptions): Promise<DuplicateScan> {
  const { vault, signal, reportProgress, onUpdate, comparisonCache } = options;
  await vault.waitUntilLoaded();
  const itemIds = new Set<string>();
  const graph = new Map<string, Set<string>>();
  const { idsByHash, photos } = await indexContent(options, itemIds);
  onUpdate?.({ itemIds, graph });

  function addLink({ contentHash }: Item, similarItem: Item): void {
    graph.set(contentHash, (graph.get(contentHash) ?? new Set()).add(similarItem.contentHash));
    idsByHash.get(contentHash)!.forEach((id) => itemIds.add(id));
  }

  const hashes = photos.map((photo) => photo.perceptualHash!);
  const candidates = await findHashCandidates(hashes, signal);
  const selectSimilarPhotos = createPhotoComparer(options, comparisonCache);
  for (const [completedCount, { position, candidatePositions }] of candidates.entries()) {
    const photo = photos[position]!;
    reportProgress({
      currentName: photo.name,
      completedCount,
      totalCount: candidates.length,
      completedBytes: 0,
      totalBytes: 0,
    });
    const candidatePhotos = candidatePositions.map((index) => photos[index]!);
    for (const similarPhoto of await selectSimilarPhotos(photo, candidatePhotos)) {
      addLink(photo, similarPhoto);
      addLink(similarPhoto, photo);
      onUpdate?.({ itemIds, graph });
    }
  }
  return { itemIds, graph };
}

/** The groups among the scanned items that are in the gallery now. */
export function getDuplicateGroups(vault: Vault, scan: DuplicateScan): DuplicateGroup[] {
  const items = Array.from(scan.itemIds, (id) => vault.getItem(id)).filter(
    (item): item is Item => item?.deletedAt === null,
  );
  return createDuplicateGroups(items, scan.graph);
}
