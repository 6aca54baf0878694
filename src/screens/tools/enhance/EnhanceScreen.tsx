import type { ReactElement } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { MediaScreen } from '../../../components/layout/MediaScreen';
import { useItem } from '../../../hooks/vault/use-item';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import { t } from '../../../messages/translate';
import { MissingPhotoScreen } from '../MissingPhotoScreen';
import { PhotoEditor } from './PhotoEditor';
import { usePreviewSource } from './use-preview-source';

export function EnhanceScreen({ navigation, route }: VaultScreenProps<'Enhance'>): ReactElement {
  const item = useItem(route.params.itemId);
  const { source, error } = usePreviewSource(route.params.itemId);
  if (!item) return <MissingPhotoScreen title={t('enhance.title')} />;
  if (source) return <PhotoEditor item={item} source={source} />;
  return (
    <MediaScreen title={t('enhance.title')} onClose={() => navigation.goBack()}>
      {error === undefined ? (
        <LoadingState label={t('enhance.opening')} />
      ) : (
        <ErrorState title={t('enhance.errorTitle')} error={error} />
      )}
    </MediaScreen>
  );
}
