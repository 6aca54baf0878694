import type { VaultIndex } from '../../lib/vault';
import { useVaultState } from './use-vault-state';

/** `selector` returns a member of the index or a primitive. Derive anything else with `useMemo`. */
export function useVaultIndex<Value>(selector: (index: VaultIndex) => Value): Value {
  return useVaultState((vault) => selector(vault.getIndex()));
}
