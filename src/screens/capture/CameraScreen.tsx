import type { ReactElement } from 'react';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { t } from '../../messages/translate';
import { Camera } from './Camera';
import { useDestinationText } from './use-destination-text';
import { useShutter } from './use-shutter';

export function CameraScreen({ route }: VaultScreenProps<'Camera'>): ReactElement {
  const { folderId, isDocument } = route.params;
  const shutter = useShutter({ folderId, tracedItemId: null, isDocument });
  return (
    <Camera
      title={t('capture.camera.title')}
      subtitle={useDestinationText(folderId)}
      shutter={shutter}
    />
  );
}
