import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import type { ZoomState } from '../../components/zoom/use-zoom-state';

export function ZoomButton({ zoomState }: { readonly zoomState: ZoomState }): ReactElement {
  return (
    <IconButton
      variant="floating"
      icon={zoomState.isZoomed ? 'zoom-out' : 'zoom-in'}
      label={zoomState.isZoomed ? 'Zoom out' : 'Zoom in'}
      onPress={zoomState.toggleZoom}
    />
  );
}
