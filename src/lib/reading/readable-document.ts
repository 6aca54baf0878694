import type { TextBlock } from '../documents/text-block';

// One block is one row of a windowed list, so these bound both the views and their layout records.
export const MAX_BLOCK_COUNT = 20_000;
const MAX_BLOCK_LENGTH = 2000;
const MAX_BLOCK_LINE_COUNT = 16;
const MAX_COLUMN_COUNT = 64;
const WIDE_CHARACTERS = /[\u3000-\u9fff\uff01-\uff60]/g;

export type TextStyle = 'bold' | 'italic' | 'struck' | 'code';

/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export interface StyledText {
  readonly text: string;
  readonly styleRanges?: readonly (TextRange & { readonly style: TextStyle })[];
}

export type BlockFormat =
  | { readonly type: 'heading'; readonly level: number }
  /** `lines` and `code` have no space around them, and an empty `marker` continues a list item. */
  | { readonly type: 'paragraph' | 'lines' | 'code' | 'quote' | 'rule' }
  | { readonly type: 'listItem'; readonly depth: number; readonly marker: string };

export interface TableRowBlock {
  readonly type: 'tableRow';
  /** The cells, separated by tabs. */
  readonly text: string;
  readonly isHeader: boolean;
  /** The display length of the longest cell of each column. The rows of a table share one array. */
  readonly columnLengths: readonly number[];
}

export type ReadableBlock = (BlockFormat & StyledText) | TableRowBlock;

export interface ReadableDocument {
  readonly blocks: readonly ReadableBlock[];
  /** Whether the file has content that `blocks` lacks. */
  readonly isTruncated: boolean;
}

/** Kana, ideographs and full-width forms count twice. */
function getDisplayLength(text: string): number {
  return text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
}

/** The end of the block that starts at `start`, and the start of the next. */
function findBlockEnd(text: string, start: number): [end: number, nextStart: number] {
  const window = text.slice(start, start + MAX_BLOCK_LENGTH);
  const lines = window.split('\n', MAX_BLOCK_LINE_COUNT + 1);
  if (lines.length <= MAX_BLOCK_LINE_COUNT && start + window.length === text.length) {
    return [text.length, Infinity];
  }
  const breakOffset =
    lines.length > 1 ? lines.slice(0, -1).join('\n').length : window.lastIndexOf(' ');
  if (breakOffset >= 0) return [start + breakOffset, start + breakOffset + 1];
  const end = start + window.replace(/[\ud800-\udbff]$/, '').length;
  return [end, end];
}

/** Collects blocks of bounded size and number. */
export class DocumentBuilder implements ReadableDocument {
  readonly blocks: ReadableBlock[] = [];

  constructor(public isTruncated: boolean) {}

  /** A long text becomes several blocks, which end at a line or a word where they can. */
  addText(format: BlockFormat, { text, styleRanges }: StyledText): this {
    for (let start = 0; start <= text.length && this.reserveBlock();) {
      const [end, nextStart] = findBlockEnd(text, start);
      const offset = start;
      this.blocks.push({
        ...(format.type === 'listItem' && start > 0 ? { ...format, marker: '' } : format),
        text: text.slice(start, end),
        styleRanges: styleRanges
          ?.filter((range) => range.start < end && range.end > offset)
          .map((range) => ({ ...range, start: range.start - offset, end: range.end - offset })),
      });
      start = nextStart;
    }
    return this;
  }

  addTable(rows: readonly (readonly string[])[], hasHeader: boolean): this {
    const columnLengths: number[] = [];
    for (const [rowIndex, row] of rows.entries()) {
      if (!this.reserveBlock()) break;
      const cells = row.slice(0, MAX_COLUMN_COUNT).map((cell, columnIndex) => {
        this.isTruncated ||= cell.length > MAX_BLOCK_LENGTH;
        columnLengths[columnIndex] = Math.max(
          columnLengths[columnIndex] ?? 0,
          getDisplayLength(cell),
        );
        return cell.slice(0, MAX_BLOCK_LENGTH).replaceAll('\t', ' ');
      });
      this.isTruncated ||= row.length > MAX_COLUMN_COUNT;
      const isHeader = hasHeader && rowIndex === 0;
      this.blocks.push({ type: 'tableRow', text: cells.join('\t'), isHeader, columnLengths });
    }
    return this;
  }

  private reserveBlock(): boolean {
    const isFull = this.blocks.length >= MAX_BLOCK_COUNT;
    this.isTruncated ||= isFull;
    return !isFull;
  }
}

export function addOfficeBlocks(builder: DocumentBuilder, blocks: readonly TextBlock[]): void {
  let tableRows: (readonly string[])[] = [];
  for (const block of blocks) {
    if (block.type === 'tableRow') {
      tableRows.push(block.cells);
      continue;
    }
    builder.addTable(tableRows, false);
    tableRows = [];
    const { text, ...format } = block;
    builder.addText(format.type === 'listItem' ? { ...format, marker: '•' } : format, { text });
  }
  builder.addTable(tableRows, false);
}
