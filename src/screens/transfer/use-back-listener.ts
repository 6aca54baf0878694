import { useEffect } from 'react';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';

/** Calls `onBack` when the user goes back from this screen: not for a lock, or another's `pop`. */
export function useBackListener(onBack: () => void): void {
  const navigation = useVaultNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        // The native stack reports its own back gesture as POP.
        if (data.action.type === 'GO_BACK' || data.action.type === 'POP') onBack();
      }),
    [navigation, onBack],
  );
}
