import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import { getPinchedColumnCount } from '../../lib/catalog/column-steps';
import type { Item } from '../../lib/vault/entities';
import { playHaptic } from '../haptics';
import type { GridScroll } from './use-grid-scroll';
import type { ItemSelection } from './use-item-selection';

export const LONG_PRESS_MS = 300;
/** Later than the tile's own long press, which the gesture would otherwise cancel. */
const DRAG_DELAY_MS = LONG_PRESS_MS + 80;
const AUTO_SCROLL_EDGE_HEIGHT = 96;
/** Points per millisecond, at the very edge. */
const AUTO_SCROLL_SPEED = 1.2;
/** A finger that rests near an edge after the long press does not scroll. */
const MIN_DRAG_DISTANCE = 16;

interface Point {
  readonly x: number;
  readonly y: number;
}

interface Drag {
  readonly startPoint: Point;
  readonly startItem: Item;
  readonly startIndex: number;
  readonly baseIds: ReadonlySet<string>;
  point: Point;
  endIndex: number;
  frameTimeMs: number | null;
}

/** Selects the range from the pressed tile to the one under the finger. */
class DragSelection {
  private readonly scroll: GridScroll;
  private readonly selection: ItemSelection;
  private drag: Drag | null = null;

  constructor(scroll: GridScroll, selection: ItemSelection) {
    this.scroll = scroll;
    this.selection = selection;
  }

  startDrag(point: Point): void {
    const { layout, items } = this.scroll.content;
    const offset = this.scroll.offset.getState() + point.y;
    if (!layout.hasItemAt(point.x, offset)) return;
    const startIndex = layout.getItemIndexAt(point.x, offset);
    const startItem = items[startIndex]!;
    this.selection.addItems([startItem]);
    const baseIds = this.selection.getState();
    const endIndex = startIndex;
    this.drag = {
      startPoint: point,
      startItem,
      startIndex,
      baseIds,
      point,
      endIndex,
      frameTimeMs: null,
    };
  }

  moveDrag(point: Point): void {
    const { drag } = this;
    if (!drag) return;
    drag.point = point;
    this.extendSelection(drag);
    if (drag.frameTimeMs === null && Math.abs(point.y - drag.startPoint.y) > MIN_DRAG_DISTANCE) {
      this.scrollAtEdge(drag);
    }
  }

  endDrag(): void {
    this.drag = null;
  }

  private extendSelection(drag: Drag): void {
    const { layout, items } = this.scroll.content;
    const offset = this.scroll.offset.getState() + drag.point.y;
    const endIndex = layout.getItemIndexAt(drag.point.x, offset);
    if (endIndex === drag.endIndex) return;
    drag.endIndex = endIndex;
    // An import can shift the indexes during the drag.
    const startIndex = this.scroll.findItemIndex(drag.startItem, drag.startIndex);
    const range = items.slice(Math.min(startIndex, endIndex), Math.max(startIndex, endIndex) + 1);
    this.selection.addItems(range, drag.baseIds);
    playHaptic('selection');
  }

  private scrollAtEdge(drag: Drag): void {
    if (this.drag !== drag || !this.scroll.isMounted()) return;
    const timeMs = performance.now();
    const elapsedMs = Math.min(50, timeMs - (drag.frameTimeMs ?? timeMs));
    drag.frameTimeMs = timeMs;
    const bottomEdge = this.scroll.content.viewportHeight - AUTO_SCROLL_EDGE_HEIGHT;
    const { y } = drag.point;
    const edgeDepth = Math.min(0, y - AUTO_SCROLL_EDGE_HEIGHT) + Math.max(0, y - bottomEdge);
    if (edgeDepth !== 0) {
      const distance = (edgeDepth / AUTO_SCROLL_EDGE_HEIGHT) * AUTO_SCROLL_SPEED * elapsedMs;
      this.scroll.scrollToOffset(this.scroll.offset.getState() + distance);
      this.extendSelection(drag);
    }
    requestAnimationFrame(() => this.scrollAtEdge(drag));
  }
}

interface GridGestureOptions {
  readonly scroll: GridScroll;
  readonly selection: ItemSelection;
  readonly onChangeColumnCount: (columnCount: number) => void;
  readonly onChangeIsPinching: (isPinching: boolean) => void;
}

/** `scrollGesture` goes on the scroll view, and `containerGesture` on its parent. */
export function createGridGestures({
  scroll,
  selection,
  onChangeColumnCount,
  onChangeIsPinching,
}: GridGestureOptions): { scrollGesture: GestureType; containerGesture: ComposedGesture } {
  // Without it, Android cancels the pinch as soon as the first finger starts to scroll.
  const scrollGesture = Gesture.Native();

  const dragSelection = new DragSelection(scroll, selection);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart((event) => dragSelection.startDrag(event))
    .onUpdate((event) => dragSelection.moveDrag(event))
    .onFinalize(() => dragSelection.endDrag());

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
      const columnCount = getPinchedColumnCount(pinch.startColumnCount, scale);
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
