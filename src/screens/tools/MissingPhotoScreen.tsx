import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';

export function MissingPhotoScreen({ title }: { readonly title: string }): ReactElement {
  const navigation = useVaultNavigation();
  return (
    <MediaScreen title={title} onClose={() => navigation.goBack()}>
      <EmptyState icon="image" title="Photo not found" message="It is no longer in the vault." />
    </MediaScreen>
  );
}
