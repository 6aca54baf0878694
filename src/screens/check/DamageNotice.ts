import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useVaultState } from '../../hooks/vault/use-vault-state';
import { t } from '../../messages/translate';
import { damageListOutcome, resolveDamageList } from '../../services/check/damage-list';
import { useStatusNotice } from '../status-notice';

/** Reports known damage until it is repaired, or the items are deleted. */
export function DamageNotice(): null {
  const session = useSession();
  const navigation = useVaultNavigation();
  // Subscribes to the list that `resolveDamageList` reads.
  useOperations(damageListOutcome);
  const damagedCount = useVaultState(() => resolveDamageList(session).damagedItems.length);
  useStatusNotice(
    damagedCount === 0
      ? null
      : {
          urgency: 'damage',
          icon: 'alert-triangle',
          message: t('check.damagedItems.notice', { count: damagedCount }),
          action: {
            label: t('check.damagedItems.review'),
            onPress: () => navigation.navigate('CheckVault'),
          },
        },
  );
  return null;
}
