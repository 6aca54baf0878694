import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '../../services/store';

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
