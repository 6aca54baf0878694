import type { ZoomState } from '../../../components/zoom/use-zoom-state';
import { getFittedSize, type Size } from '../../../lib/geometry';
import { createSquareBox, type Box, type Rectangle } from '../../../lib/media/box-geometry';
import { getDisplayedSize } from '../../../lib/media/rotation';
import type { Item } from '../../../lib/vault';
import { getTranslation, type ZoomTransform } from '../../../lib/viewer/zoom-geometry';

const INITIAL_EDGE_LENGTH = 112;

/** A box that is being placed by hand, and the zoom at which the photo is held meanwhile. */
export interface FaceDraft {
  readonly box: Box;
  readonly transform: ZoomTransform;
}

export function getPhotoFrame(item: Item, viewport: Size, transform: ZoomTransform): Rectangle {
  const photoSize = getDisplayedSize(item);
  const content = getFittedSize(viewport, photoSize ? photoSize.width / photoSize.height : 1);
  const translation = getTranslation(transform, { viewport, content });
  const width = content.width * transform.scale;
  const height = content.height * transform.scale;
  return {
    x: translation.x + (viewport.width - width) / 2,
    y: translation.y + (viewport.height - height) / 2,
    width,
    height,
  };
}

/** Starts with a square in the middle of what is visible. */
export function createFaceDraft(item: Item, viewport: Size, zoomState: ZoomState): FaceDraft {
  const { scale, centerX, centerY } = zoomState;
  const transform = { scale: scale.get(), centerX: centerX.get(), centerY: centerY.get() };
  // Ends a running zoom or fling, which would move the photo under the box.
  zoomState.animateTransform(transform);
  const frame = getPhotoFrame(item, viewport, transform);
  const center = {
    x: (viewport.width / 2 - frame.x) / frame.width,
    y: (viewport.height / 2 - frame.y) / frame.height,
  };
  return { transform, box: createSquareBox(frame, center, INITIAL_EDGE_LENGTH) };
}
