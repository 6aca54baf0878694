import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  FITTED_TRANSFORM,
  panTransform,
  scaleTransform,
  type ZoomLayout,
  type ZoomTransform,
} from '../../lib/viewer/zoom-geometry';
import { STEP_ZOOM_SCALE, type ZoomState } from './use-zoom-state';

const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MAX_DOUBLE_TAP_DELAY_MS = 250;
const FLING_DURATION_MS = 600;
/** A cubic ease-out starts at three times its mean speed, which then matches the finger's. */
const FLING_TRAVEL_SEC = FLING_DURATION_MS / 3000;

/** Pinch about the focal point, pan within bounds while zoomed, double tap and single tap. */
export function useZoomGesture(
  zoomState: ZoomState,
  layout: ZoomLayout,
  isEnabled: boolean,
  onTap: (() => void) | undefined,
): ComposedGesture {
  const { scale, centerX, centerY, isZoomed, animateTransform } = zoomState;

  return useMemo(() => {
    const getTransform = (): ZoomTransform => {
      'worklet';
      return { scale: scale.get(), centerX: centerX.get(), centerY: centerY.get() };
    };
    const setTransform = (transform: ZoomTransform): void => {
      'worklet';
      scale.set(transform.scale);
      centerX.set(transform.centerX);
      centerY.set(transform.centerY);
    };

    const pinch = Gesture.Pinch()
      .enabled(isEnabled)
      .onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        const focalPoint = { x: focalX, y: focalY };
        setTransform(scaleTransform(getTransform(), layout, scale.get() * scaleChange, focalPoint));
      });

    // While the content fits, a parent's swipe gestures receive one-finger drags. The pan stays
    // enabled, because a handler that is enabled during a pinch does not receive its pointers.
    const pan = Gesture.Pan()
      .enabled(isEnabled)
      .minPointers(isZoomed ? 1 : 2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        setTransform(panTransform(getTransform(), layout, { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        'worklet';
        const distance = { x: velocityX * FLING_TRAVEL_SEC, y: velocityY * FLING_TRAVEL_SEC };
        const target = panTransform(getTransform(), layout, distance);
        const animation = { duration: FLING_DURATION_MS, easing: Easing.out(Easing.cubic) };
        centerX.set(withTiming(target.centerX, animation));
        centerY.set(withTiming(target.centerY, animation));
      });

    const doubleTap = Gesture.Tap()
      .enabled(isEnabled)
      .numberOfTaps(2)
      .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onEnd(({ x, y }, isSuccessful) => {
        'worklet';
        if (!isSuccessful) return;
        animateTransform(
          isZoomed
            ? FITTED_TRANSFORM
            : scaleTransform(getTransform(), layout, STEP_ZOOM_SCALE, { x, y }),
        );
      });

    const singleTap = Gesture.Tap()
      .enabled(onTap !== undefined)
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd((_event, isSuccessful) => {
        'worklet';
        if (isSuccessful && onTap) scheduleOnRN(onTap);
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, singleTap));
  }, [scale, centerX, centerY, isZoomed, animateTransform, layout, isEnabled, onTap]);
}
