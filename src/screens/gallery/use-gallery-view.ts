import { useState } from 'react';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import type { GalleryView, VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { hasFolder } from '../../lib/vault';

/** The selected chip, and the function that selects one. Back returns to the session's first. */
export function useGalleryView({
  navigation,
  route,
}: VaultScreenProps<'Gallery'>): [GalleryView, (view: GalleryView) => void] {
  const { settings } = useSessionController();
  const [homeView] = useState<GalleryView>(() => ({
    type: settings.getState().opensOnPapers ? 'papers' : 'all',
  }));
  const requestedView = route.params?.view ?? homeView;
  // The selected folder may have been deleted on the Folders screen.
  const isValid = useVaultIndex(
    ({ folders }) => requestedView.type !== 'folder' || hasFolder(folders, requestedView.folderId),
  );
  const view = isValid ? requestedView : homeView;
  const selectView = (nextView: GalleryView): void => navigation.setParams({ view: nextView });
  useBackButton(view.type === homeView.type ? null : () => selectView(homeView));
  return [view, selectView];
}
