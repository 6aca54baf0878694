import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { GridLayout } from '../../lib/catalog/grid-layout';
import { FloatingSurface } from '../layout/FloatingSurface';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Grouping } from './groupings';
import type { GridScroll } from './use-grid-scroll';
import { t } from '../../messages/translate';

const HANDLE_HEIGHT = 52;
const TRACK_MARGIN = 8;
const HIDE_DELAY_MS = 2000;

interface FastScrollerProps {
  readonly layout: GridLayout;
  readonly grouping: Grouping;
  readonly scroll: GridScroll;
  readonly viewportHeight: number;
  readonly isDragging: boolean;
  readonly onChangeIsDragging: (isDragging: boolean) => void;
}

/** A handle that appears while the grid scrolls, and shows the month while it is dragged. */
export function FastScroller(props: FastScrollerProps): ReactElement {
  const { layout, grouping, scroll, viewportHeight, isDragging, onChangeIsDragging } = props;
  // The track starts below the header, so that the handle covers none of its controls.
  const trackTop = layout.metrics.topInset + TRACK_MARGIN;
  const trackHeight = Math.max(
    HANDLE_HEIGHT,
    viewportHeight - trackTop - HANDLE_HEIGHT - layout.metrics.bottomInset,
  );
  const maxOffset = layout.height - viewportHeight;
  const offset = useSharedValue(scroll.offset.getState());
  const [isScrolling, setIsScrolling] = useState(false);
  const isShown = isScrolling || isDragging;
  const section = useSyncExternalStore(scroll.offset.subscribe, () =>
    layout.getSectionAt(scroll.offset.getState()),
  )!;
  const title = grouping.getTitle(section);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = scroll.offset.subscribe(() => {
      offset.set(scroll.offset.getState());
      setIsScrolling(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsScrolling(false), HIDE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [offset, scroll]);

  const gesture = useMemo(() => {
    const drag = { startFraction: 0, startY: 0 };
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ absoluteY }) => {
        drag.startFraction = scroll.offset.getState() / scroll.getMaxOffset();
        drag.startY = absoluteY;
        onChangeIsDragging(true);
      })
      .onUpdate(({ absoluteY }) => {
        const fraction = drag.startFraction + (absoluteY - drag.startY) / trackHeight;
        scroll.scrubToOffset(fraction * scroll.getMaxOffset());
      })
      .onFinalize(() => onChangeIsDragging(false));
  }, [onChangeIsDragging, scroll, trackHeight]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(1, offset.get() / maxOffset) * trackHeight }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isShown ? 1 : 0) }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: trackTop,
          right: 0,
          pointerEvents: isShown ? 'auto' : 'none',
        },
        positionStyle,
        fadeStyle,
      ]}
    >
      {isDragging && (
        <View className="absolute inset-y-0 right-20 w-64 items-end justify-center">
          <FloatingSurface shape="capsule" className="px-4 py-2">
            <Text
              testID="fast-scroller-label"
              isBold
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          </FloatingSurface>
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={t('items.grid.scrollByDate')}
          aria-valuemin={0}
          aria-valuemax={layout.sections.length - 1}
          aria-valuenow={layout.sections.indexOf(section)}
          aria-valuetext={title}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = nativeEvent.actionName === 'increment' ? 1 : -1;
            scroll.scrollToOffset(layout.getAdjacentSectionTop(scroll.offset.getState(), step));
          }}
          style={{ width: 44, height: HANDLE_HEIGHT, alignItems: 'flex-end', padding: 4 }}
        >
          <FloatingSurface shape="capsule" className="w-8 flex-1 items-center justify-center">
            <Icon name="chevron-up" size={15} />
            <Icon name="chevron-down" size={15} />
          </FloatingSurface>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
