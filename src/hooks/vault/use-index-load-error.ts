import { useLoadState } from './use-load-state';
import { useSession } from '../session/use-session';
import { useVaultNavigation } from '../navigation/use-vault-navigation';
import { t } from '../../messages/translate';

interface IndexLoadError {
  readonly title: string;
  readonly message: string;
  readonly action: { readonly label: string; readonly onPress: () => void };
}

/** The error and recovery action for a damaged or unreadable index; null in any other state. */
export function useIndexLoadError(): IndexLoadError | null {
  const loadState = useLoadState();
  const navigation = useVaultNavigation();
  const session = useSession();
  if (loadState === 'damaged') {
    return {
      title: t('items.loadError.damagedTitle'),
      message: t('items.loadError.damagedMessage'),
      action: { label: t('common.checkVault'), onPress: () => navigation.navigate('CheckVault') },
    };
  }
  if (loadState === 'failed') {
    return {
      title: t('items.loadError.failedTitle'),
      message: t('items.loadError.failedMessage'),
      action: { label: t('items.loadError.unlockAgain'), onPress: () => void session.lockVault() },
    };
  }
  return null;
}
