import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import { useZoomGesture } from './use-zoom-gesture';
import type { ZoomState } from './use-zoom-state';
import { getFittedSize, type Size } from '../../lib/geometry';
import { getTranslation } from '../../lib/viewer/zoom-geometry';

interface ZoomableViewProps {
  readonly zoomState: ZoomState;
  /** Width over height of the content. */
  readonly aspectRatio: number;
  /** False keeps the current zoom, and leaves drags to the children. */
  readonly isGestureEnabled?: boolean;
  readonly onTap?: () => void;
  /** Laid out in a box of exactly the content's shape, so percentages are content fractions. */
  readonly children: ReactNode | ((contentSize: Size) => ReactNode);
}

function ZoomableContent({
  zoomState,
  aspectRatio,
  isGestureEnabled = true,
  onTap,
  children,
  viewport,
}: ZoomableViewProps & { readonly viewport: Size }): ReactElement {
  const layout = useMemo(
    () => ({ viewport, content: getFittedSize(viewport, aspectRatio) }),
    [viewport, aspectRatio],
  );
  const gesture = useZoomGesture(zoomState, layout, isGestureEnabled, onTap);
  const { scale, centerX, centerY } = zoomState;
  const animatedStyle = useAnimatedStyle(() => {
    const transform = { scale: scale.get(), centerX: centerX.get(), centerY: centerY.get() };
    const { x, y } = getTranslation(transform, layout);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: transform.scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center">
        <Animated.View style={[layout.content, animatedStyle]}>
          {typeof children === 'function' ? children(layout.content) : children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills its parent, fits the content inside, and zooms it together with any overlays. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
      {viewport && <ZoomableContent {...props} viewport={viewport} />}
    </View>
  );
}
