import type { Point, Size } from '../geometry';
import { clampNumber } from '../numbers';

export const MAX_ZOOM_SCALE = 10;

/** Independent of any view's size, so that views of different aspect ratio can share it. */
export interface ZoomTransform {
  /** 1 fits the whole content. */
  readonly scale: number;
  /** The content point at the middle of the viewport, as fractions of the content's size. */
  readonly centerX: number;
  readonly centerY: number;
}

export interface ZoomLayout {
  readonly viewport: Size;
  /** The content's size at scale 1. */
  readonly content: Size;
}

export const FITTED_TRANSFORM: ZoomTransform = { scale: 1, centerX: 0.5, centerY: 0.5 };

// These functions run on the UI thread. A worklet is not hoisted, so callees come first.

function clampCenter(center: number, viewportLength: number, contentLength: number): number {
  'worklet';
  if (contentLength <= viewportLength) return 0.5;
  const margin = viewportLength / contentLength / 2;
  return clampNumber(center, margin, 1 - margin);
}

/** Centres content that is smaller than the viewport, and lets no edge of larger content in. */
function clampTransform(transform: ZoomTransform, layout: ZoomLayout): ZoomTransform {
  'worklet';
  const { viewport, content } = layout;
  const { scale } = transform;
  return {
    scale,
    centerX: clampCenter(transform.centerX, viewport.width, content.width * scale),
    centerY: clampCenter(transform.centerY, viewport.height, content.height * scale),
  };
}

/** Moves the content by `distance`, in viewport points. */
export function panTransform(
  transform: ZoomTransform,
  layout: ZoomLayout,
  distance: Point,
): ZoomTransform {
  'worklet';
  const { scale, centerX, centerY } = clampTransform(transform, layout);
  return clampTransform(
    {
      scale,
      centerX: centerX - distance.x / (layout.content.width * scale),
      centerY: centerY - distance.y / (layout.content.height * scale),
    },
    layout,
  );
}

/** Changes the scale while the content under `focalPoint`, in viewport points, stays there. */
export function scaleTransform(
  transform: ZoomTransform,
  layout: ZoomLayout,
  requestedScale: number,
  focalPoint: Point,
): ZoomTransform {
  'worklet';
  const { viewport, content } = layout;
  const start = clampTransform(transform, layout);
  const scale = clampNumber(requestedScale, 1, MAX_ZOOM_SCALE);
  const shift = 1 / start.scale - 1 / scale;
  return clampTransform(
    {
      scale,
      centerX: start.centerX + ((focalPoint.x - viewport.width / 2) / content.width) * shift,
      centerY: start.centerY + ((focalPoint.y - viewport.height / 2) / content.height) * shift,
    },
    layout,
  );
}

/** The offset of the scaled content's middle from the viewport's middle, in viewport points. */
export function getTranslation(transform: ZoomTransform, layout: ZoomLayout): Point {
  'worklet';
  const { scale, centerX, centerY } = clampTransform(transform, layout);
  return {
    x: (0.5 - centerX) * layout.content.width * scale,
    y: (0.5 - centerY) * layout.content.height * scale,
  };
}
