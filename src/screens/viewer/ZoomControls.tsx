import { useEffect } from 'react';
import { t } from '../../messages/translate';
import { usePageAction } from './use-page-action';

interface ZoomControlsProps {
  readonly isZoomed: boolean;
  readonly onToggleZoom: () => void;
  readonly onZoomChange: (isZoomed: boolean) => void;
}

/** The current page's zoom action. It also tells the Viewer when a drag pans instead of paging. */
export function ZoomControls({ isZoomed, onToggleZoom, onZoomChange }: ZoomControlsProps): null {
  usePageAction({
    icon: isZoomed ? 'zoom-out' : 'zoom-in',
    label: isZoomed ? t('common.zoomOut') : t('common.zoomIn'),
    onPress: onToggleZoom,
  });
  useEffect(() => {
    onZoomChange(isZoomed);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  return null;
}
