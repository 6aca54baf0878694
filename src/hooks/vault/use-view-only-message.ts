import { t } from '../../messages/translate';
import { describeViewOnlyReason } from '../../messages/vault-messages';
import { useSession } from '../session/use-session';
import { useStore } from '../app/use-store';
import { useVaultState } from './use-vault-state';

/** Why the vault cannot be changed, or null when it can. */
export function useViewOnlyMessage(): string | null {
  const session = useSession();
  const isDriveReadOnly = useStore(session.isDriveReadOnly);
  const vaultReason = useVaultState((vault) => vault.getViewOnlyReason());
  const reason = vaultReason ?? (isDriveReadOnly ? 'readOnly' : null);
  if (reason === 'readOnly' && session.isDriveFailing) return t('errors.viewOnly.driveFailing');
  return reason && describeViewOnlyReason(reason);
}
