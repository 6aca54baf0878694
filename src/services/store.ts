import type { Unsubscribe } from '../ports/unsubscribe';

export interface ReadonlyStore<State> {
  readonly getState: () => State;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

export interface Store<State> extends ReadonlyStore<State> {
  readonly setState: (state: State) => void;
}

/** An observable value that a service writes and components read with `useStore`. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(state, nextState)) return;
      state = nextState;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
