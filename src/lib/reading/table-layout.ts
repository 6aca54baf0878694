import { clampNumber } from '../numbers';
import type { ReadableBlock } from './readable-document';

/** That of a digit in a cell, so that a number or a date does not wrap. */
const CHARACTER_WIDTH = 9.5;
const CELL_PADDING = 18;
const MIN_COLUMN_LENGTH = 2;
const MAX_COLUMN_LENGTH = 28;
/** A table that is only this much too wide wraps its longest cells instead of scrolling. */
const MIN_WRAPPED_COLUMN_LENGTH = 14;

export interface TextMetrics {
  /** The width of a paragraph. */
  readonly textWidth: number;
  readonly fontScale: number;
}

const sumNumbers = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** The widths fill `textWidth` if the columns can fit it, and exceed it otherwise. */
export function getColumnWidths(
  columnLengths: readonly number[],
  { textWidth, fontScale }: TextMetrics,
): number[] {
  const getWidths = (maxLength: number): number[] =>
    columnLengths.map(
      (length) =>
        clampNumber(length, MIN_COLUMN_LENGTH, maxLength) * CHARACTER_WIDTH * fontScale +
        CELL_PADDING,
    );
  const preferredWidths = getWidths(MAX_COLUMN_LENGTH);
  const minWidths = getWidths(MIN_WRAPPED_COLUMN_LENGTH);
  const spareFraction = (textWidth - sumNumbers(minWidths)) / sumNumbers(preferredWidths);
  if (spareFraction < 0) return preferredWidths;
  return minWidths.map((width, index) =>
    Math.floor(width + preferredWidths[index]! * spareFraction),
  );
}

/** The width of the widest block. */
export function getDocumentWidth(blocks: readonly ReadableBlock[], metrics: TextMetrics): number {
  const tables = new Set<readonly number[]>();
  for (const block of blocks) if (block.type === 'tableRow') tables.add(block.columnLengths);
  return [...tables].reduce(
    (width, columnLengths) => Math.max(width, sumNumbers(getColumnWidths(columnLengths, metrics))),
    metrics.textWidth,
  );
}

/** The left edge of the cell that holds the character at `textOffset`; 0 outside a table. */
export function getCellLeft(
  block: ReadableBlock,
  textOffset: number,
  metrics: TextMetrics,
): number {
  if (block.type !== 'tableRow') return 0;
  const columnIndex = block.text.slice(0, textOffset).split('\t').length - 1;
  return sumNumbers(getColumnWidths(block.columnLengths, metrics).slice(0, columnIndex));
}
