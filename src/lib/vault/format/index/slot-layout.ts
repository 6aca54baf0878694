import { sliceIntoBatches } from '../../../slice-into-batches';
import type { VaultIndex } from '../../model/entities';
import { getTableNames, getTableRows } from '../../model/index-draft';
import type { Row } from '../../model/tables';
import type { VaultContext } from '../vault-context';
import type { RowBatch } from './column-table';
import type { Manifest } from './slot-head';
import type { Extent } from './slot-record';

export type LayoutContext = Pick<VaultContext, 'indexSchema' | 'limits'>;

export interface TableSegment extends RowBatch {
  /** Undefined until the segment is written. */
  readonly extent?: Extent;
}

/** Which rows each segment of a snapshot holds. Rows are immutable, and compared by identity. */
export interface SlotLayout extends Pick<Manifest, 'arraySegments' | 'sortedItemCount'> {
  /** What the segments amount to, without the deltas. */
  readonly index: VaultIndex;
  readonly newestItems: TableSegment;
  readonly tableSegments: readonly TableSegment[];
  /** Rows in `tableSegments` that a later segment replaces. */
  readonly replacedRows: ReadonlySet<Row>;
}

/** A layout to be written. */
export interface LayoutPlan extends Omit<SlotLayout, 'arraySegments'> {
  /** The stored layout, if the plan keeps some of its segments. */
  readonly baseLayout?: SlotLayout;
}

export function getRowsByTable(
  { indexSchema }: LayoutContext,
  index: VaultIndex,
): Map<string, readonly Row[]> {
  const tables = getTableNames(indexSchema, index).map(
    (table) => [table, getTableRows(indexSchema, index, table)] as const,
  );
  return new Map<string, readonly Row[]>([['items', index.items], ...tables]);
}

/** For the segments that a deletion can meet several of: all but the sorted items. */
export function getSmallRowCount({ limits }: LayoutContext): number {
  return Math.ceil(limits.segmentRowCount / 2);
}

export function splitIntoSegments({ table, rows }: RowBatch, rowCount: number): TableSegment[] {
  return sliceIntoBatches(rows, rowCount).map((batch) => ({ table, rows: batch }));
}

export function getNewestItems({ limits }: LayoutContext, { items }: VaultIndex): TableSegment {
  return { table: 'items', rows: items.slice(0, limits.firstSegmentRowCount) };
}

/** Every row once, with the items in order, which loads fastest. */
export function planSortedLayout(context: LayoutContext, index: VaultIndex): LayoutPlan {
  const { firstSegmentRowCount, segmentRowCount } = context.limits;
  const tableSegments = [...getRowsByTable(context, index)].flatMap(([table, rows]) =>
    table === 'items'
      ? splitIntoSegments({ table, rows: rows.slice(firstSegmentRowCount) }, segmentRowCount)
      : splitIntoSegments({ table, rows }, getSmallRowCount(context)),
  );
  const newestItems = getNewestItems(context, index);
  const sortedItemCount = index.items.length;
  return { index, newestItems, tableSegments, replacedRows: new Set(), sortedItemCount };
}

/**
 * Every row once, grouped as in `layout`, and so in no more space. Sorting can need more, because
 * the items of one import share the values of their dictionary columns.
 */
export function planPackedLayout(
  context: LayoutContext,
  index: VaultIndex,
  layout: SlotLayout | undefined,
  sortedItemCount = layout?.sortedItemCount ?? 0,
): LayoutPlan {
  const newestItems = getNewestItems(context, index);
  const tableSegments = [...getRowsByTable(context, index)].flatMap(([table, allRows]) => {
    const remainingRows = new Map<string, Row>();
    allRows
      .slice(table === 'items' ? newestItems.rows.length : 0)
      .forEach((row) => remainingRows.set(row.id, row));
    const segments: TableSegment[] = [];
    const editedGroups: Row[][] = [];
    const storedSegments = layout?.tableSegments.filter((segment) => segment.table === table) ?? [];
    for (const storedSegment of storedSegments.reverse()) {
      const keptRows: Row[] = [];
      const editedRows: Row[] = [];
      storedSegment.rows.forEach((storedRow) => {
        const row = remainingRows.get(storedRow.id);
        if (!row) return;
        remainingRows.delete(row.id);
        // An edit can add a column, which would then take space in every row of the segment.
        (row === storedRow ? keptRows : editedRows).push(row);
      });
      if (keptRows.length > 0) segments.unshift({ table, rows: keptRows });
      editedGroups.unshift(editedRows);
    }
    const rows = editedGroups.flat().concat([...remainingRows.values()]);
    return segments.concat(splitIntoSegments({ table, rows }, context.limits.segmentRowCount));
  });
  return { index, newestItems, tableSegments, replacedRows: new Set(), sortedItemCount };
}
