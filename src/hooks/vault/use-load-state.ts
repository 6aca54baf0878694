import type { LoadState } from '../../lib/vault';
import { useVaultState } from './use-vault-state';

export function useLoadState(): LoadState {
  return useVaultState((vault) => vault.getLoadState());
}
