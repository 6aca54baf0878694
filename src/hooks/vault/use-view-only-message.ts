import { describeViewOnlyReason } from '../../messages/vault-messages';
import { useSession } from '../session/use-session';
import { useStore } from '../app/use-store';
import { useVaultState } from './use-vault-state';

/** Why the vault cannot be changed, or null when it can. */
export function useViewOnlyMessage(): string | null {
  const isDriveReadOnly = useStore(useSession().isDriveReadOnly);
  const vaultReason = useVaultState((vault) => vault.getViewOnlyReason());
  const reason = vaultReason ?? (isDriveReadOnly ? 'readOnly' : null);
  return reason && describeViewOnlyReason(reason);
}
