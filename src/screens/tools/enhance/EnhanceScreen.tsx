import type { ReactElement } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { MediaScreen } from '../../../components/layout/MediaScreen';
import { useItem } from '../../../hooks/vault/use-item';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import { MissingPhotoScreen } from '../MissingPhotoScreen';
import { PhotoEditor } from './PhotoEditor';
import { usePreviewSource } from './use-preview-source';

export function EnhanceScreen({ navigation, route }: VaultScreenProps<'Enhance'>): ReactElement {
  const item = useItem(route.params.itemId);
  const { source, error } = usePreviewSource(route.params.itemId);
  if (!item) return <MissingPhotoScreen title="Enhance" />;
  if (source) return <PhotoEditor item={item} source={source} />;
  return (
    <MediaScreen title="Enhance" onClose={() => navigation.goBack()}>
      {error === undefined ? (
        <LoadingState label="Opening photo" />
      ) : (
        <ErrorState title="This photo cannot be enhanced" error={error} />
      )}
    </MediaScreen>
  );
}
