import { useLayoutEffect, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { GridLayout } from '../../lib/catalog/grid-layout';
import { findSortedIndex, type Item } from '../../lib/vault';
import type { ListPosition } from '../../services/session/return-point';
import { createStore } from '../../services/store';

const JUMP_END_DELAY_MS = 80;

interface GridContent {
  readonly layout: GridLayout;
  readonly items: readonly Item[];
  readonly viewportHeight: number;
  readonly isTimelineOrder: boolean;
  /** The grid returns to the top when this changes. */
  readonly resetKey: string;
}

/** A point of a tile that stays at `viewportY` when the layout changes. */
interface ScrollAnchor {
  readonly item: Item;
  readonly itemIndex: number;
  readonly rowFraction: number;
  readonly viewportY: number;
}

/** A grid's scroll offset and current content, for gesture handlers that outlive a render. */
export class GridScroll {
  readonly offset = createStore(0);
  /** True while scrubbing replaces every row faster than thumbnails could load. */
  readonly isJumping = createStore(false);
  content: GridContent;
  private jumpTimer: ReturnType<typeof setTimeout> | undefined;
  private scrollView: ScrollView | null = null;
  /** Kept until the user scrolls, so that successive changes do not drift. */
  private anchor: ScrollAnchor | null = null;
  /** A scroll beyond the end of the previous content, and where it stops if it runs too early. */
  private pendingScroll: { offset: number; clampedOffset: number } | null = null;
  private previousMaxOffset = 0;
  /** Oldest first. On Android, the event of one `scrollTo` can arrive after the next call. */
  private unreportedOffsets: number[] = [];

  constructor(content: GridContent) {
    this.content = content;
  }

  readonly setScrollView = (scrollView: ScrollView | null): void => {
    this.scrollView = scrollView;
  };

  /** Android can run a scroll command before it resizes the content, and then clamps it. */
  readonly handleContentResize = (): void => {
    if (this.pendingScroll) this.applyOffset(this.pendingScroll.offset);
  };

  handleScroll(offset: number): void {
    const isSameOffset = (otherOffset: number): boolean => Math.abs(offset - otherOffset) < 1;
    const reportedCount = this.unreportedOffsets.findLastIndex(isSameOffset) + 1;
    this.unreportedOffsets.splice(0, reportedCount);
    if (reportedCount > 0 || isSameOffset(this.offset.getState())) return;
    if (this.pendingScroll && isSameOffset(this.pendingScroll.clampedOffset)) return;
    this.unreportedOffsets = [];
    this.pendingScroll = null;
    this.anchor = null;
    this.offset.setState(offset);
  }

  isMounted(): boolean {
    return this.scrollView !== null;
  }

  /** The present index of `item`, or of its neighbour if it has left the list. */
  findItemIndex(item: Item, previousIndex: number): number {
    const { items, isTimelineOrder } = this.content;
    return Math.min(
      items.length - 1,
      isTimelineOrder ? findSortedIndex(items, item) : previousIndex,
    );
  }

  getMaxOffset(): number {
    return Math.max(0, this.content.layout.height - this.content.viewportHeight);
  }

  scrollToOffset(offset: number): void {
    this.anchor = null;
    this.applyOffset(offset);
  }

  getPosition(): ListPosition | null {
    const { layout, items } = this.content;
    const offset = this.offset.getState();
    const itemIndex = layout.getItemIndexAt(0, offset);
    const item = items[itemIndex];
    if (!item || offset <= 0) return null;
    return { itemId: item.id, viewportY: layout.getItemPosition(itemIndex).top - offset };
  }

  scrollToItem(itemIndex: number, viewportY: number): void {
    this.anchor = { item: this.content.items[itemIndex]!, itemIndex, rowFraction: 0, viewportY };
    this.applyAnchor();
  }

  scrubToOffset(offset: number): void {
    const previousOffset = this.offset.getState();
    this.scrollToOffset(offset);
    if (Math.abs(this.offset.getState() - previousOffset) < this.content.viewportHeight) return;
    this.isJumping.setState(true);
    clearTimeout(this.jumpTimer);
    this.jumpTimer = setTimeout(() => this.isJumping.setState(false), JUMP_END_DELAY_MS);
  }

  /** Keeps the tile at this point of the viewport there through the next layout change. */
  setAnchor(x: number, y: number): void {
    const { layout, items } = this.content;
    const offset = this.offset.getState();
    const itemIndex = layout.getItemIndexAt(x, offset + y);
    const item = items[itemIndex];
    if (!item) return;
    const tileY = layout.getItemPosition(itemIndex).top - offset;
    const rowFraction = Math.max(0, Math.min(1, (y - tileY) / layout.rowHeight));
    this.anchor = {
      item,
      itemIndex,
      rowFraction,
      viewportY: tileY + rowFraction * layout.rowHeight,
    };
  }

  updateContent(content: GridContent): void {
    const { layout: previousLayout, resetKey } = this.content;
    const offset = this.offset.getState();
    const hasNewLayout = content.layout !== previousLayout;
    this.previousMaxOffset = this.getMaxOffset();
    // At the top, new items push the others down so that they are seen.
    const isAtTop = offset <= previousLayout.metrics.topInset;
    if (isAtTop && content.items !== this.content.items) this.anchor = null;
    if (!isAtTop && hasNewLayout && !this.anchor) this.setAnchor(0, 0);
    this.content = content;
    if (content.resetKey !== resetKey) return this.scrollToOffset(0);
    if (hasNewLayout) this.applyAnchor();
  }

  private applyAnchor(): void {
    const { anchor, previousMaxOffset: clampedOffset } = this;
    const { layout, items } = this.content;
    if (!anchor || items.length === 0) return;

    const { top } = layout.getItemPosition(this.findItemIndex(anchor.item, anchor.itemIndex));
    const anchoredOffset = top + anchor.rowFraction * layout.rowHeight - anchor.viewportY;
    if (Math.abs(anchoredOffset - this.offset.getState()) < 1) return;
    this.applyOffset(anchoredOffset);
    if (anchoredOffset > clampedOffset)
      this.pendingScroll = { offset: anchoredOffset, clampedOffset };
  }

  private applyOffset(offset: number): void {
    const y = Math.round(Math.max(0, Math.min(this.getMaxOffset(), offset)));
    this.pendingScroll = null;
    this.unreportedOffsets.push(y);
    this.offset.setState(y);
    this.scrollView?.scrollTo({ y, animated: false });
  }
}

export function useGridScroll(content: GridContent): GridScroll {
  const [scroll] = useState(() => new GridScroll(content));
  useLayoutEffect(() => scroll.updateContent(content));
  return scroll;
}
