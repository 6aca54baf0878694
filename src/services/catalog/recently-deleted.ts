import { createDeletedAt, getExpiryMs, isClockPlausible } from '../../lib/catalog/retention';
import type { Item } from '../../lib/vault/entities';
import type { VaultSession } from '../session/vault-session';
import { updateItems } from './item-operations';
import { getCatalog } from './session-catalog';

export async function moveToRecentlyDeleted(
  session: VaultSession,
  items: readonly Item[],
): Promise<void> {
  await session.vault.waitUntilLoaded();
  const deletedAt = createDeletedAt(new Date(), getCatalog(session).getLatestAddedMs());
  await updateItems(session.vault, items, { deletedAt });
}

/** Deletes the items whose retention period has ended, and starts those that a wrong clock delayed. */
export async function deleteExpiredItems(
  session: VaultSession,
  signal: AbortSignal,
): Promise<void> {
  const { vault } = session;
  await vault.waitUntilIdle();
  const catalog = getCatalog(session);
  const deletedItems = catalog.getDeletedItems();
  const now = new Date();
  const expiredIds = deletedItems
    .filter((item) => (getExpiryMs(item) ?? Infinity) <= now.getTime())
    .map((item) => item.id);
  if (expiredIds.length > 0) await vault.deleteItemsPermanently(expiredIds, signal);

  const undatedItems = catalog.getDeletedItems().filter((item) => getExpiryMs(item) === null);
  if (undatedItems.length > 0 && isClockPlausible(now, catalog.getLatestAddedMs())) {
    await moveToRecentlyDeleted(session, undatedItems);
  }
}
