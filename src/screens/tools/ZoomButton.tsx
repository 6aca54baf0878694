import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import type { ZoomState } from '../../components/zoom/use-zoom-state';
import { t } from '../../messages/translate';

export function ZoomButton({ zoomState }: { readonly zoomState: ZoomState }): ReactElement {
  return (
    <IconButton
      variant="floating"
      icon={zoomState.isZoomed ? 'zoom-out' : 'zoom-in'}
      label={zoomState.isZoomed ? t('common.zoomOut') : t('common.zoomIn')}
      onPress={zoomState.toggleZoom}
    />
  );
}
