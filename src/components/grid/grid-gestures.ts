import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import { getPinchedColumnCount } from '../../lib/catalog/column-steps';
import { playHaptic } from '../../hooks/feedback/haptics';
import { DragSelection } from './drag-selection';
import type { GridScroll } from './use-grid-scroll';
import type { ItemSelection } from './use-item-selection';

export const LONG_PRESS_MS = 300;
/** Later than the tile's own long press, which the gesture would otherwise cancel. */
const DRAG_DELAY_MS = LONG_PRESS_MS + 80;

interface GridGestureOptions {
  readonly scroll: GridScroll;
  readonly selection: ItemSelection | undefined;
  readonly columnSteps: readonly number[];
  readonly onChangeColumnCount: (columnCount: number) => void;
  readonly onChangeIsPinching: (isPinching: boolean) => void;
}

/** `scrollGesture` goes on the scroll view, and `containerGesture` on its parent. */
export function createGridGestures({
  scroll,
  selection,
  columnSteps,
  onChangeColumnCount,
  onChangeIsPinching,
}: GridGestureOptions): { scrollGesture: GestureType; containerGesture: ComposedGesture } {
  // Without it, Android cancels the pinch as soon as the first finger starts to scroll.
  const scrollGesture = Gesture.Native()
    // By default, Android ends the scroll without a fling when the finger reaches the title.
    .shouldCancelWhenOutside(false);

  const dragSelection = selection && new DragSelection(scroll, selection);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(selection !== undefined)
    .maxPointers(1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart((event) => dragSelection?.startDrag(event))
    .onUpdate((event) => dragSelection?.moveDrag(event))
    .onFinalize(() => dragSelection?.endDrag());

  const pinch = { startColumnCount: 0, columnCount: 0, center: { x: 0, y: 0 } };
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .simultaneousWithExternalGesture(scrollGesture)
    // Touches are relative to the view on every platform; the focal point is not, in a browser.
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (first && second)
        pinch.center = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    })
    .onStart(() => {
      pinch.startColumnCount = scroll.content.layout.metrics.columnCount;
      pinch.columnCount = pinch.startColumnCount;
      onChangeIsPinching(true);
    })
    .onUpdate(({ scale }) => {
      const columnCount = getPinchedColumnCount(columnSteps, pinch.startColumnCount, scale);
      if (columnCount === pinch.columnCount) return;
      if (pinch.columnCount === pinch.startColumnCount)
        scroll.setAnchor(pinch.center.x, pinch.center.y);
      pinch.columnCount = columnCount;
      playHaptic('selection');
      // The touched tile may unmount, which must not happen while its event is being dispatched.
      requestAnimationFrame(() => onChangeColumnCount(columnCount));
    })
    .onFinalize(() => onChangeIsPinching(false));

  return { scrollGesture, containerGesture: Gesture.Race(pinchGesture, dragGesture) };
}
