import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useIsScreenActive } from './use-is-screen-active';
import { setOverlayEntry, useOverlays } from './use-overlays';

/** Returns `onLayout` for a view at the bottom edge that toasts and cards must not cover. */
export function useBottomClearance(): (event: LayoutChangeEvent) => void {
  const { bottomClearances } = useOverlays();
  const isScreenActive = useIsScreenActive();
  const key = useId();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isScreenActive) return;
    setOverlayEntry(bottomClearances, key, height);
    return () => setOverlayEntry(bottomClearances, key, null);
  }, [bottomClearances, height, isScreenActive, key]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
