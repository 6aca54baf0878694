import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';

/** A source without a location is a backup file, even if its index cannot say so. */
export function useIsBackup(): boolean {
  const { source } = useSession();
  return useVaultIndex((index) => index.properties.isBackup) || !source.location;
}
