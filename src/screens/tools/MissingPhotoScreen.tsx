import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { t } from '../../messages/translate';

export function MissingPhotoScreen({ title }: { readonly title: string }): ReactElement {
  const navigation = useVaultNavigation();
  return (
    <MediaScreen title={title} onClose={() => navigation.goBack()}>
      <EmptyState
        icon="image"
        title={t('tools.missingPhoto.title')}
        message={t('tools.missingPhoto.message')}
      />
    </MediaScreen>
  );
}
