import type { Item } from '../../lib/vault';
import { useVaultState } from './use-vault-state';

export function useItem(itemId: string | null): Item | undefined {
  return useVaultState((vault) => (itemId === null ? undefined : vault.getItem(itemId)));
}
