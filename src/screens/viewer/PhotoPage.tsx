import { useEffect, useState, type ReactElement } from 'react';
import { ZoomablePhoto } from '../../components/zoom/ZoomablePhoto';
import { useZoomState } from '../../components/zoom/use-zoom-state';
import { hasMotionVideo } from '../../lib/vault';
import { MotionPhoto } from './MotionPhoto';
import type { PageProps } from './page-props';
import { useSlideStatus } from './use-slideshow';
import { ZoomControls } from './ZoomControls';

/** Lets the current photo use the drive first, and skips the photos that a fast swipe passes. */
const PRELOAD_DELAY_MS = 150;
const MAX_PRELOAD_BYTES = 32_000_000;

export function PhotoPage(props: PageProps): ReactElement {
  const { item, isCurrent, isSlideshow, onTap, onZoomChange, onExport } = props;
  const zoomState = useZoomState();
  const { isZoomed, toggleZoom, resetZoom } = zoomState;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(isCurrent);
  const isPreloaded = hasDelayElapsed && (isSlideshow || item.sizeBytes <= MAX_PRELOAD_BYTES);
  const [isLoading, setIsLoading] = useState(true);
  useSlideStatus(props, isLoading ? 'pending' : 'still');

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isCurrent || isSlideshow) resetZoom();
  }, [isCurrent, isSlideshow, resetZoom]);

  const photo = (
    <ZoomablePhoto
      isLabelledElsewhere
      item={item}
      zoomState={zoomState}
      isThumbnailOnly={!isCurrent && !isPreloaded}
      onTap={onTap}
      onLoadingChange={setIsLoading}
      onExport={onExport}
      controls={
        isCurrent && (
          <ZoomControls isZoomed={isZoomed} onToggleZoom={toggleZoom} onZoomChange={onZoomChange} />
        )
      }
    />
  );
  if (!hasMotionVideo(item)) return photo;
  return (
    <MotionPhoto {...props} onPlay={resetZoom}>
      {photo}
    </MotionPhoto>
  );
}
