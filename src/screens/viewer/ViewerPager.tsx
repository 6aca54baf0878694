import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import { clampNumber } from '../../lib/numbers';
import type { Item } from '../../lib/vault';
import type { ViewerPosition } from '../../lib/viewer/viewer-position';

const PAGE_GAP = 18;
const DRAG_THRESHOLD = 14;
const EDGE_RESISTANCE = 0.3;
/** A released drag counts as having continued at its last speed for this long. */
const PROJECTION_SEC = 0.3;
const DISMISS_DISTANCE = 140;
const ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

/** A finger that stops abruptly can report a reversed velocity, which must not undo the drag. */
function projectDrag(translation: number, velocity: number): number {
  'worklet';
  return translation * velocity > 0 ? translation + velocity * PROJECTION_SEC : translation;
}

interface PageFrameProps {
  readonly pageOffset: number;
  readonly scrollOffset: SharedValue<number>;
  readonly stride: number;
  readonly isCurrent: boolean;
  readonly children: ReactNode;
}

function PageFrame(props: PageFrameProps): ReactElement {
  const { pageOffset, scrollOffset, stride, isCurrent } = props;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageOffset - scrollOffset.get()) * stride }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {props.children}
    </Animated.View>
  );
}

interface ViewerPagerProps {
  readonly position: ViewerPosition;
  readonly pageOffset: number;
  /** Gesture Handler looks through a transparent view on top, so a cover would not be enough. */
  readonly isTouchable: boolean;
  readonly isPagingEnabled: boolean;
  readonly isDismissEnabled: boolean;
  readonly onSelectPage: (pageOffset: number) => void;
  readonly onDismiss: () => void;
  readonly renderPage: (item: Item, isCurrent: boolean) => ReactNode;
}

/**
 * Mounts the current page and its two neighbours. It is not a scroll view, whose offsets would
 * lose precision 100,000 pages in and shift whenever the list changes.
 */
export function ViewerPager({
  position: { previousItem, item, nextItem },
  pageOffset,
  isTouchable,
  isPagingEnabled,
  isDismissEnabled,
  onSelectPage,
  onDismiss,
  renderPage,
}: ViewerPagerProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const stride = (size?.width ?? 0) + PAGE_GAP;
  const height = size?.height ?? 1;
  const minOffset = previousItem ? pageOffset - 1 : pageOffset;
  const maxOffset = nextItem ? pageOffset + 1 : pageOffset;
  const scrollOffset = useSharedValue(pageOffset);
  const targetOffset = useSharedValue(pageOffset);
  const dragY = useSharedValue(0);

  useEffect(() => {
    // After a swipe, the animation is already running.
    if (targetOffset.get() === pageOffset) return;
    targetOffset.set(pageOffset);
    scrollOffset.set(withTiming(pageOffset, ANIMATION));
  }, [pageOffset, scrollOffset, targetOffset]);

  const pagingGesture = Gesture.Pan()
    .enabled(isPagingEnabled)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onChange(({ changeX }) => {
      'worklet';
      const offset = scrollOffset.get();
      const resistance = offset < minOffset || offset > maxOffset ? EDGE_RESISTANCE : 1;
      scrollOffset.set(offset - (changeX * resistance) / stride);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      'worklet';
      const distance = isSuccessful ? projectDrag(translationX, velocityX) : 0;
      const step = Math.abs(distance) > stride / 3 ? -Math.sign(distance) : 0;
      const offset = clampNumber(pageOffset + step, minOffset, maxOffset);
      targetOffset.set(offset);
      scrollOffset.set(withTiming(offset, ANIMATION));
      scheduleOnRN(onSelectPage, offset);
    });

  const dismissGesture = Gesture.Pan()
    .enabled(isDismissEnabled)
    .maxPointers(1)
    .activeOffsetY(DRAG_THRESHOLD)
    .failOffsetX([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onChange(({ translationY }) => {
      'worklet';
      dragY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isSuccessful) => {
      'worklet';
      const distance = isSuccessful ? projectDrag(translationY, velocityY) : 0;
      if (distance > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else dragY.set(withTiming(0, ANIMATION));
    });

  const dismissStyle = useAnimatedStyle(() => {
    const fraction = Math.min(1, dragY.get() / height);
    return {
      opacity: 1 - fraction,
      transform: [{ translateY: dragY.get() }, { scale: 1 - fraction / 2 }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pagingGesture, dismissGesture)}>
      <View
        collapsable={false}
        className="flex-1"
        style={{ pointerEvents: isTouchable ? 'auto' : 'none' }}
        onLayout={handleLayout}
      >
        <Animated.View style={[StyleSheet.absoluteFill, dismissStyle]}>
          {[previousItem, item, nextItem].map(
            (pageItem, pageIndex) =>
              size &&
              pageItem && (
                <PageFrame
                  key={pageItem.id}
                  pageOffset={pageOffset + pageIndex - 1}
                  scrollOffset={scrollOffset}
                  stride={stride}
                  isCurrent={pageItem === item}
                >
                  {renderPage(pageItem, pageItem === item)}
                </PageFrame>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
