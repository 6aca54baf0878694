import { useEffect, useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/session/use-session';
import type { CameraDetails } from '../../lib/media/metadata/camera-details';
import { getErrorMessage } from '../../messages/error-message';
import { formatExposure } from '../../messages/exposure-messages';
import { t } from '../../messages/translate';
import { readCameraDetails } from '../../services/media/read-camera-details';
import { InfoSection } from './InfoSection';

/** These facts are not in the index, so they are read from the file when Info opens. */
export function CameraSection({ itemId }: { readonly itemId: string }): ReactElement {
  const { vault } = useSession();
  const [details, setDetails] = useState<CameraDetails | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    const item = vault.getItem(itemId);
    if (!item) return;
    readCameraDetails(vault, item).then(setDetails, (error: unknown) =>
      setErrorMessage(getErrorMessage(error)),
    );
  }, [vault, itemId]);

  return (
    <InfoSection
      title={t('viewer.info.cameraTitle')}
      facts={[
        { label: t('viewer.info.camera'), value: details?.camera ?? errorMessage },
        { label: t('viewer.info.lens'), value: details && details.lens },
        {
          label: t('viewer.info.exposure'),
          value: details && formatExposure(details),
          isMono: true,
        },
      ]}
    />
  );
}
