import { useSession } from '../session/use-session';
import { useStore } from '../app/use-store';
import { useVaultState } from './use-vault-state';

/** Why the vault cannot be changed, or null when it can. */
export function useViewOnlyMessage(): string | null {
  const isDriveReadOnly = useStore(useSession().isDriveReadOnly);
  const reason = useVaultState((vault) => vault.getViewOnlyReason());
  if (reason === 'backup') return 'This is a backup, so it is view-only.';
  if (reason === 'readOnly' || isDriveReadOnly) {
    return 'This drive is read-only, so the vault is view-only.';
  }
  return null;
}
