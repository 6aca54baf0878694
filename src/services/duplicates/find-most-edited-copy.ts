import type { Item, VaultIndex } from '../../lib/vault';
import type { VaultSession } from '../session/vault-session';
import { readEditFlags } from './read-edit-flags';

/** Each is false, null or 0 until it is set. */
const EDITED_FIELDS = [
  'isFavorite',
  'isDocument',
  'isPinned',
  'derivation',
  'caption',
  'expiresOn',
  'rotation',
  'motionVideoId',
] as const;

const referenceCountsByIndex = new WeakMap<VaultIndex, Map<string, number>>();

/** By item id, the number of its named faces and of the items that are derived from it. */
function getReferenceCounts(index: VaultIndex): Map<string, number> {
  const cachedCounts = referenceCountsByIndex.get(index);
  if (cachedCounts) return cachedCounts;
  const counts = new Map<string, number>();
  const countId = (id: string): unknown => counts.set(id, (counts.get(id) ?? 0) + 1);
  index.faces.forEach(({ itemId, personId }) => personId !== null && countId(itemId));
  index.items.forEach(({ derivedFromId }) => derivedFromId !== null && countId(derivedFromId));
  referenceCountsByIndex.set(index, counts);
  return counts;
}

/** The one of the exact `copies` that has the most edits; among equals, the first. */
export async function findMostEditedCopy(
  session: VaultSession,
  copies: readonly Item[],
  signal: AbortSignal,
): Promise<Item> {
  const referenceCounts = getReferenceCounts(session.vault.getIndex());
  const countIndexEdits = (item: Item): number =>
    (referenceCounts.get(item.id) ?? 0) +
    item.albumIds.length +
    EDITED_FIELDS.filter((field) => item[field]).length;
  const selectCopy = (getScore: (item: Item) => number): Item =>
    copies.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));

  const keptItem = selectCopy(countIndexEdits);
  const removedItems = copies.filter((item) => item !== keptItem);
  const flagsById = await readEditFlags(session, { keptItem, removedItems }, signal);
  return selectCopy((item) => {
    const flags = flagsById.get(item.id);
    if (flags === null) return -1;
    return countIndexEdits(item) + Object.values(flags ?? {}).filter(Boolean).length;
  });
}
