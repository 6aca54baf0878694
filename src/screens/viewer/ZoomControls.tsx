import { useEffect, type ReactElement } from 'react';
import { FloatingSurface } from '../../components/layout/FloatingSurface';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/primitives/Text';
import { PageControls } from './PageControls';

interface ZoomControlsProps {
  readonly isZoomed: boolean;
  readonly statusText?: string;
  readonly onToggleZoom: () => void;
  readonly onZoomChange: (isZoomed: boolean) => void;
}

/** The current page's zoom button. It also tells the Viewer when a drag pans instead of paging. */
export function ZoomControls({
  isZoomed,
  statusText,
  onToggleZoom,
  onZoomChange,
}: ZoomControlsProps): ReactElement {
  useEffect(() => {
    onZoomChange(isZoomed);
    return () => onZoomChange(false);
  }, [isZoomed, onZoomChange]);

  return (
    <PageControls>
      <FloatingSurface shape="capsule" className="max-w-full flex-row items-center self-center">
        {statusText !== undefined && (
          <Text isMono variant="footnote" maxFontSizeMultiplier={1.4} className="shrink pl-4.5">
            {statusText}
          </Text>
        )}
        <IconButton
          variant="plain"
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={onToggleZoom}
        />
      </FloatingSurface>
    </PageControls>
  );
}
