import type { VaultSession } from './vault-session';

const statesBySession = new WeakMap<VaultSession, Map<unknown, unknown>>();

/** Returns a getter that calls `createState` once per session. A lock discards the state. */
export function defineSessionState<State>(
  createState: (session: VaultSession) => State,
): (session: VaultSession) => State {
  return (session) => {
    const states = statesBySession.get(session) ?? new Map<unknown, unknown>();
    statesBySession.set(session, states);
    if (!states.has(createState)) states.set(createState, createState(session));
    return states.get(createState) as State;
  };
}

/** A pending picker can keep a locked session reachable, so its state is released explicitly. */
export function discardSessionState(session: VaultSession): void {
  statesBySession.delete(session);
}
