import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useVaultState } from '../../hooks/vault/use-vault-state';
import { hasUnprotectedEdits, latestEditOutcome } from '../../services/backup/unprotected-edits';

export function useHasUnprotectedEdits(): boolean {
  const session = useSession();
  // Subscribes to the record that `hasUnprotectedEdits` reads.
  useOperations(latestEditOutcome);
  return useVaultState(() => hasUnprotectedEdits(session));
}
