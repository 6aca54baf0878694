import { useLoadState } from './use-load-state';
import { useSession } from '../session/use-session';
import { useVaultNavigation } from '../navigation/use-vault-navigation';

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
      title: 'This vault needs repair',
      message: 'The list of items is damaged. Nothing has been deleted, and it can be rebuilt.',
      action: { label: 'Check vault', onPress: () => navigation.navigate('CheckVault') },
    };
  }
  if (loadState === 'failed') {
    return {
      title: 'Your items could not be loaded',
      message: 'The list of items could not be read in full. Check the drive, then unlock again.',
      action: { label: 'Unlock again', onPress: () => void session.lockVault() },
    };
  }
  return null;
}
