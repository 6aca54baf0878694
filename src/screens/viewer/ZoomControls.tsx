import { useEffect, type ReactElement } from 'react';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { Text } from '../../components/primitives/Text';
import { PageControls } from './PageControls';
import { usePageAction } from './use-page-action';

interface ZoomControlsProps {
  readonly isZoomed: boolean;
  readonly statusText?: string;
  readonly onToggleZoom: () => void;
  readonly onZoomChange: (isZoomed: boolean) => void;
}

/** The current page's zoom action. It also tells the Viewer when a drag pans instead of paging. */
export function ZoomControls({
  isZoomed,
  statusText,
  onToggleZoom,
  onZoomChange,
}: ZoomControlsProps): ReactElement | null {
  usePageAction({
    icon: isZoomed ? 'zoom-out' : 'zoom-in',
    label: isZoomed ? 'Zoom out' : 'Zoom in',
    onPress: onToggleZoom,
  });
  useEffect(() => {
    onZoomChange(isZoomed);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  if (statusText === undefined) return null;
  return (
    <PageControls>
      <FloatingSurface shape="capsule" className="max-w-full self-center px-3.5 py-1.5">
        <Text isMono variant="footnote" maxFontSizeMultiplier={1.4}>
          {statusText}
        </Text>
      </FloatingSurface>
    </PageControls>
  );
}
