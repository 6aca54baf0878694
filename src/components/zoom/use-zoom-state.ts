import { useCallback, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FITTED_TRANSFORM, type ZoomTransform } from '../../lib/viewer/zoom-geometry';

/** The scale that a double tap or the zoom button gives. */
export const STEP_ZOOM_SCALE = 2.5;
const MIN_ZOOMED_SCALE = 1.01;
const ANIMATION = { duration: 220 };

/** A `ZoomTransform` on the UI thread. Views that share one zoom and pan together. */
export interface ZoomState {
  readonly scale: SharedValue<number>;
  readonly centerX: SharedValue<number>;
  readonly centerY: SharedValue<number>;
  readonly isZoomed: boolean;
  /** A worklet; callable from either thread. */
  readonly animateTransform: (transform: ZoomTransform) => void;
  /** The button alternative to a pinch or a double tap. */
  readonly toggleZoom: () => void;
  /** Fits the content at once, without animation. */
  readonly resetZoom: () => void;
}

export function useZoomState(): ZoomState {
  const scale = useSharedValue(FITTED_TRANSFORM.scale);
  const centerX = useSharedValue(FITTED_TRANSFORM.centerX);
  const centerY = useSharedValue(FITTED_TRANSFORM.centerY);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => scale.get() > MIN_ZOOMED_SCALE,
    (current, previous) => {
      if (current !== (previous ?? false)) scheduleOnRN(setIsZoomed, current);
    },
  );

  const animateTransform = useCallback(
    (transform: ZoomTransform) => {
      'worklet';
      scale.set(withTiming(transform.scale, ANIMATION));
      centerX.set(withTiming(transform.centerX, ANIMATION));
      centerY.set(withTiming(transform.centerY, ANIMATION));
    },
    [scale, centerX, centerY],
  );

  const resetZoom = useCallback(() => {
    scale.set(FITTED_TRANSFORM.scale);
    centerX.set(FITTED_TRANSFORM.centerX);
    centerY.set(FITTED_TRANSFORM.centerY);
  }, [scale, centerX, centerY]);

  return useMemo(
    () => ({
      scale,
      centerX,
      centerY,
      isZoomed,
      animateTransform,
      resetZoom,
      toggleZoom: () =>
        animateTransform({ ...FITTED_TRANSFORM, scale: isZoomed ? 1 : STEP_ZOOM_SCALE }),
    }),
    [scale, centerX, centerY, isZoomed, animateTransform, resetZoom],
  );
}
