import {
  createClockReadingEdits,
  createDeletionEdits,
  getRemainingDayCount,
} from '../../lib/catalog/retention';
import { groupBy } from '../../lib/group-by';
import type { Item } from '../../lib/vault';
import type { VaultSession } from '../session/vault-session';
import { commitItemEdits } from './item-operations';
import { getCatalog } from './session-catalog';

export function moveToRecentlyDeleted(
  { vault }: VaultSession,
  items: readonly Item[],
): Promise<void> {
  const now = new Date();
  return commitItemEdits(vault, items, (index, ids) => createDeletionEdits(index, ids, now));
}

/** Deletes the items whose retention period has ended, and records the clock for the others. */
export async function deleteExpiredItems(
  session: VaultSession,
  signal: AbortSignal,
): Promise<void> {
  const { vault } = session;
  await vault.waitUntilIdle();
  const catalog = getCatalog(session);
  const now = new Date();
  const { properties } = vault.getIndex();
  const batches = [...groupBy(catalog.getDeletedItems(), (item) => item.deletedAt!)];
  const selectItems = (isSelected: (deletedAt: string) => boolean): Item[] =>
    batches.flatMap(([deletedAt, items]) => (isSelected(deletedAt) ? items : []));

  const expiredItems = selectItems(
    (deletedAt) => getRemainingDayCount(deletedAt, properties, now) === 0,
  );
  const expiredIds = expiredItems.map((item) => item.id);
  if (expiredIds.length > 0) await vault.deleteItemsPermanently(expiredIds, signal);

  // A period that starts in the future would not end, so it starts again now.
  const postdatedItems = selectItems((deletedAt) => Date.parse(deletedAt) > now.getTime());
  await commitItemEdits(vault, postdatedItems, (index, ids) => {
    const deletedIds = ids.filter((id) => vault.getItem(id)?.deletedAt);
    return deletedIds.length > 0 ? createDeletionEdits(index, deletedIds, now) : [];
  });
  await vault.commitEdits((index) =>
    createClockReadingEdits(index, catalog.getDeletedItems(), now),
  );
}
