import { useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useIsScreenActive } from '../navigation/use-is-screen-active';
import { setOverlayEntry, useOverlays } from '../feedback/use-overlays';

/** Returns `onLayout` for a view at the bottom edge that toasts and cards must not cover. */
export function useBottomInset(): (event: LayoutChangeEvent) => void {
  const { bottomInsets } = useOverlays();
  const isScreenActive = useIsScreenActive();
  const key = useId();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isScreenActive) return;
    setOverlayEntry(bottomInsets, key, height);
    return () => setOverlayEntry(bottomInsets, key, null);
  }, [bottomInsets, height, isScreenActive, key]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
