import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { getGuestView } from './guest-view';
import { getVaultKey } from './session-registry';
import { defineSessionState } from './session-state';
import type { UnlockedSession } from './unlocked-session';
import type { VaultSession } from './vault-session';

// A return point outlives the keys, in memory only, so it holds ids and never a name or typed text.

const RETURN_TIMEOUT_MS = 5 * 60_000;

export interface SavedRoute {
  readonly name: string;
  readonly params?: object;
}

/** The first visible item of a list, and the distance from the list's top edge to the item's. */
export interface ListPosition {
  readonly itemId: string;
  readonly viewportY: number;
}

interface ReturnPoint {
  readonly routes: readonly SavedRoute[];
  /** By list key. Null at the top. */
  readonly positions: Map<string, ListPosition | null>;
  readonly isDriveFault?: boolean;
}

interface SavedPoint extends ReturnPoint {
  readonly vaultKey: string;
  readonly deadlineMs: number;
}

const savedPoints = new WeakMap<Platform, SavedPoint>();

const getPositionReaders = defineSessionState(() => new Map<string, () => ListPosition | null>());

/** Any unlock consumes the saved point, also one of another vault. */
const getReturnPoint = defineSessionState((session): ReturnPoint => {
  const { platform } = session;
  const point = savedPoints.get(platform);
  savedPoints.delete(platform);
  const isValid =
    point?.vaultKey === getVaultKey(session) &&
    platform.appLifecycle.getElapsedMs() <= point.deadlineMs;
  return isValid ? point : { routes: [], positions: new Map() };
});

/** Call from a lock handler. After a manual lock or a guest view, nothing is saved. */
export function saveReturnPoint(session: UnlockedSession, routes: readonly SavedRoute[]): void {
  const lockReason = session.monitor.getLockReason();
  if (lockReason === 'manualLock' || getGuestView(session).getState() !== null) return;
  const isDriveFault = lockReason === 'driveRemoved';
  // Reading the open item may be what makes the drive fail, which would then end every session.
  if (isDriveFault && getReturnPoint(session).isDriveFault) return;
  const { platform } = session;
  const readers = [...getPositionReaders(session)];
  savedPoints.set(platform, {
    routes,
    positions: new Map(readers.map(([listKey, readPosition]) => [listKey, readPosition()])),
    isDriveFault,
    vaultKey: getVaultKey(session),
    deadlineMs: platform.appLifecycle.getElapsedMs() + RETURN_TIMEOUT_MS,
  });
}

/** The screens with which `session` starts. Empty for the top of the Gallery. */
export function getReturnRoutes(session: VaultSession): readonly SavedRoute[] {
  return getReturnPoint(session).routes;
}

/** Where the list was at the lock. Only the first call for a `listKey` gets it. */
export function takeListPosition(session: VaultSession, listKey: string): ListPosition | null {
  const { positions } = getReturnPoint(session);
  const position = positions.get(listKey) ?? null;
  positions.delete(listKey);
  return position;
}

/** A lock calls `readPosition`. `listKey` must consist of ids and constants. */
export function trackListPosition(
  session: VaultSession,
  listKey: string,
  readPosition: () => ListPosition | null,
): Unsubscribe {
  const readers = getPositionReaders(session);
  readers.set(listKey, readPosition);
  return () => void (readers.get(listKey) === readPosition && readers.delete(listKey));
}
