import { useEffect, useState, type ReactNode } from 'react';
import { LoadingState } from '../../components/feedback/LoadingState';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useItem } from '../../hooks/vault/use-item';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { t } from '../../messages/translate';

interface ViewerGateProps {
  readonly itemId: string;
  readonly children: ReactNode;
}

/**
 * An unlock can return to an item that the index has not loaded yet, for which the Viewer would
 * show another one. This waits for the item, and goes back if the loaded index lacks it.
 */
export function ViewerGate({ itemId, children }: ViewerGateProps): ReactNode {
  const navigation = useVaultNavigation();
  const hasItem = useItem(itemId) !== undefined;
  const isLoading = useLoadState() === 'loading';
  const [isOpen, setIsOpen] = useState(hasItem);
  if (hasItem && !isOpen) setIsOpen(true);

  const shouldClose = useIsScreenActive() && !isOpen && !isLoading;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  if (isOpen) return children;
  return (
    <MediaScreen title={t('common.loading')} onClose={() => navigation.goBack()}>
      <LoadingState label={t('controls.navigation.returning')} />
    </MediaScreen>
  );
}
