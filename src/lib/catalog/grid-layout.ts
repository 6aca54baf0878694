import { findPartitionPoint } from './partition-point';
import type { Section } from './sections';

export const GRID_GAP = 2;

interface GridMetrics {
  readonly width: number;
  readonly columnCount: number;
  readonly sectionHeaderHeight: number;
  /** Height of the content above the first section. */
  readonly topInset: number;
  readonly bottomInset: number;
}

/** For a header, the index range is that of the whole section. */
export interface GridRow {
  readonly type: 'header' | 'tiles';
  readonly section: Section;
  readonly top: number;
  readonly height: number;
  readonly startIndex: number;
  readonly endIndex: number;
}

const clampIndex = (index: number, count: number): number =>
  Math.max(0, Math.min(count - 1, index));

/** Geometry of a sectioned grid. It stores one number per section and computes the rest. */
export class GridLayout {
  readonly sections: readonly Section[];
  readonly metrics: GridMetrics;
  readonly tileWidth: number;
  /** Includes the gap. An integer, so that offsets stay exact in Yoga's 32-bit floats. */
  readonly rowHeight: number;
  readonly height: number;
  private readonly sectionTops: number[] = [];

  constructor(sections: readonly Section[], metrics: GridMetrics) {
    const { width, columnCount, sectionHeaderHeight, topInset, bottomInset } = metrics;
    this.sections = sections;
    this.metrics = metrics;
    this.tileWidth = Math.max(1, (width + GRID_GAP) / columnCount - GRID_GAP);
    this.rowHeight = Math.round(this.tileWidth) + GRID_GAP;
    let top = topInset;
    for (const section of sections) {
      this.sectionTops.push(top);
      top += sectionHeaderHeight + this.getRowCount(section) * this.rowHeight;
    }
    this.height = top + bottomInset;
  }

  /** The rows that intersect `[startOffset, endOffset)`. */
  getRows(startOffset: number, endOffset: number): GridRow[] {
    const { columnCount, sectionHeaderHeight } = this.metrics;
    const rows: GridRow[] = [];
    for (let index = this.getSectionIndex(startOffset); index < this.sections.length; index++) {
      const section = this.sections[index]!;
      const sectionTop = this.sectionTops[index]!;
      if (sectionTop >= endOffset) break;
      const tilesTop = sectionTop + sectionHeaderHeight;
      if (tilesTop > startOffset) {
        const { startIndex, endIndex } = section;
        const height = sectionHeaderHeight;
        rows.push({ type: 'header', section, top: sectionTop, height, startIndex, endIndex });
      }
      const firstRowIndex = Math.max(0, Math.floor((startOffset - tilesTop) / this.rowHeight));
      for (let rowIndex = firstRowIndex; rowIndex < this.getRowCount(section); rowIndex++) {
        const top = tilesTop + rowIndex * this.rowHeight;
        if (top >= endOffset) break;
        const startIndex = section.startIndex + rowIndex * columnCount;
        const endIndex = Math.min(section.endIndex, startIndex + columnCount);
        rows.push({ type: 'tiles', section, top, height: this.rowHeight, startIndex, endIndex });
      }
    }
    return rows;
  }

  /** The section nearest to `offset`; undefined in an empty grid. */
  getSectionAt(offset: number): Section | undefined {
    return this.sections[this.getSectionIndex(offset)];
  }

  /** The top of the section that is `step` sections after the one at `offset`. */
  getAdjacentSectionTop(offset: number, step: number): number {
    const sectionIndex = clampIndex(this.getSectionIndex(offset) + step, this.sections.length);
    return this.sectionTops[sectionIndex] ?? 0;
  }

  /** The index of the item nearest to a point of the content; -1 in an empty grid. */
  getItemIndexAt(x: number, offset: number): number {
    const { columnCount, sectionHeaderHeight } = this.metrics;
    const sectionIndex = this.getSectionIndex(offset);
    const section = this.sections[sectionIndex];
    if (!section) return -1;
    const tilesOffset = offset - this.sectionTops[sectionIndex]! - sectionHeaderHeight;
    const rowIndex = Math.max(0, Math.floor(tilesOffset / this.rowHeight));
    const columnIndex = clampIndex(Math.floor(x / (this.tileWidth + GRID_GAP)), columnCount);
    return Math.min(
      section.endIndex - 1,
      section.startIndex + rowIndex * columnCount + columnIndex,
    );
  }

  /** The top left corner of the tile at `itemIndex`, which must be in range. */
  getItemPosition(itemIndex: number): { left: number; top: number } {
    const { columnCount, sectionHeaderHeight } = this.metrics;
    const sectionIndex = findPartitionPoint(
      0,
      this.sections.length - 1,
      (index) => this.sections[index]!.endIndex <= itemIndex,
    );
    const indexInSection = itemIndex - this.sections[sectionIndex]!.startIndex;
    const rowIndex = Math.floor(indexInSection / columnCount);
    return {
      left: (indexInSection % columnCount) * (this.tileWidth + GRID_GAP),
      top: this.sectionTops[sectionIndex]! + sectionHeaderHeight + rowIndex * this.rowHeight,
    };
  }

  /** False over a header and over the unused end of a row. */
  hasItemAt(x: number, offset: number): boolean {
    const itemIndex = this.getItemIndexAt(x, offset);
    if (itemIndex < 0) return false;
    const { left, top } = this.getItemPosition(itemIndex);
    return offset >= top && offset < top + this.rowHeight && x < left + this.tileWidth + GRID_GAP;
  }

  private getRowCount(section: Section): number {
    return Math.ceil((section.endIndex - section.startIndex) / this.metrics.columnCount);
  }

  private getSectionIndex(offset: number): number {
    const { sectionTops } = this;
    return findPartitionPoint(1, sectionTops.length, (index) => sectionTops[index]! <= offset) - 1;
  }
}
