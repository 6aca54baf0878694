import type { Item } from '../../lib/vault';
import { createStore, type ReadonlyStore } from '../store';
import { defineSessionState } from './session-state';
import type { VaultSession } from './vault-session';

const getGuestStore = defineSessionState(() => createStore<readonly Item[] | null>(null));

/** The items that a guest may see, as they were when chosen. Null outside the guest view. */
export function getGuestView(session: VaultSession): ReadonlyStore<readonly Item[] | null> {
  return getGuestStore(session);
}

/**
 * Confines the rest of the session to `items`; only a lock ends that. The list is fixed, so a
 * running import adds nothing to it. If one of its items is deleted, the vault locks.
 */
export function openGuestView(session: VaultSession, items: readonly Item[]): void {
  const { vault } = session;
  const store = getGuestStore(session);
  if (items.length === 0 || store.getState() !== null) return;
  const guestIds = new Set(items.map(({ id }) => id));
  const isDeleted = (id: string): boolean =>
    guestIds.has(id) && vault.getItem(id)?.deletedAt !== null;

  function lockIfDeleted(itemIds = [...guestIds]): void {
    if (itemIds.some(isDeleted)) session.lockVault();
  }

  store.setState(items);
  session.addLockHandler(
    vault.subscribe((changes) => lockIfDeleted(changes?.flatMap(({ before }) => before?.id ?? []))),
  );
  lockIfDeleted();
}
