import type { Point } from '../../lib/geometry';
import type { Item } from '../../lib/vault';
import { playHaptic } from '../../hooks/feedback/haptics';
import type { GridScroll } from './use-grid-scroll';
import type { ItemSelection } from './use-item-selection';

const AUTO_SCROLL_EDGE_HEIGHT = 96;
/** Points per millisecond, at the very edge. */
const AUTO_SCROLL_SPEED = 1.2;
/** A finger that rests near an edge after the long press does not scroll. */
const MIN_DRAG_DISTANCE = 16;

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
export class DragSelection {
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
