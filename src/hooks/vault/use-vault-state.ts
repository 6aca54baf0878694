import { useCallback, useSyncExternalStore } from 'react';
import type { Vault } from '../../lib/vault';
import { useSession } from '../session/use-session';

/** `getValue` must return an identical value for as long as the vault is unchanged. */
export function useVaultState<Value>(getValue: (vault: Vault) => Value): Value {
  const { vault } = useSession();
  const subscribe = useCallback((listener: () => void) => vault.subscribe(listener), [vault]);
  return useSyncExternalStore(subscribe, () => getValue(vault));
}
