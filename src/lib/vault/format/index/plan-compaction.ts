import { STEP_LENGTH, visitInSteps, type Steps } from '../../../steps';
import type { Item, VaultIndex } from '../../model/entities';
import { compareItems, mergeSortedItems } from '../../model/item-order';
import type { Row } from '../../model/tables';
import {
  getNewestItems,
  getRowsByTable,
  getSmallRowCount,
  planSortedLayout,
  splitIntoSegments,
  type LayoutContext,
  type LayoutPlan,
  type SlotLayout,
  type TableSegment,
} from './slot-layout';

/** Replaced rows slow loading. Above this fraction of the index, every segment is rewritten. */
const MAX_OBSOLETE_FRACTION = 1 / 16;
/** The user waits for the compaction that follows a deletion, so it leaves that to a later one. */
const MAX_OBSOLETE_FRACTION_AFTER_DELETION = 1 / 4;

interface RowDifference {
  /** Stored rows that were edited or deleted. */
  readonly oldRows: readonly Row[];
  readonly newRows: readonly Row[];
  readonly deletedIds: ReadonlySet<string>;
}

/** One pass without lookups: items are sorted, and other rows keep their order. */
function findRowDifference(
  table: string,
  storedRows: readonly Row[],
  rows: readonly Row[],
): RowDifference {
  const oldRows: Row[] = [];
  const newRows: Row[] = [];
  let storedIndex = storedRows === rows ? rows.length : 0;
  let rowIndex = storedIndex;
  while (storedIndex < storedRows.length || rowIndex < rows.length) {
    const storedRow = storedRows[storedIndex];
    const row = rows[rowIndex];
    if (storedRow === row) {
      storedIndex++;
      rowIndex++;
      continue;
    }
    let order = storedRow ? -1 : 1;
    if (storedRow?.id === row?.id) order = 0;
    else if (storedRow && row && table === 'items')
      order = compareItems(storedRow as Item, row as Item);
    if (order <= 0) oldRows.push(storedRows[storedIndex++]!);
    if (order >= 0) newRows.push(rows[rowIndex++]!);
  }
  const deletedIds = new Set(oldRows.map(({ id }) => id));
  newRows.forEach(({ id }) => deletedIds.delete(id));
  return { oldRows, newRows, deletedIds };
}

/**
 * Drops the segments that have no current row, rewrites those that hold any version of a deleted
 * row, and appends `newRows`. Updates `replacedRows`.
 */
function* planTableSegments(
  context: LayoutContext,
  table: string,
  storedSegments: readonly TableSegment[],
  { oldRows, newRows, deletedIds }: RowDifference,
  replacedRows: Set<Row>,
): Steps<TableSegment[]> {
  oldRows.forEach((row) => replacedRows.add(row));
  const getCurrentRows = ({ rows }: TableSegment): Row[] =>
    rows.filter((row) => !replacedRows.has(row));

  const { segmentRowCount } = context.limits;
  function planSegment(segment: TableSegment): TableSegment | TableSegment[] {
    const hasDeletedRow = deletedIds.size > 0 && segment.rows.some(({ id }) => deletedIds.has(id));
    if (!hasDeletedRow && segment.rows.some((row) => !replacedRows.has(row))) return segment;
    return splitIntoSegments({ table, rows: getCurrentRows(segment) }, segmentRowCount);
  }

  const segments: TableSegment[] = [];
  const planBatch = (batch: readonly TableSegment[]): unknown =>
    segments.push(...batch.flatMap(planSegment));
  if (oldRows.length === 0) segments.push(...storedSegments);
  else yield* visitInSteps(storedSegments, planBatch, Math.ceil(STEP_LENGTH / segmentRowCount));
  if (newRows.length === 0) return segments;

  // Small appends share a segment, which bounds the segment count.
  const rowCount = getSmallRowCount(context);
  const isShared = (segments.at(-1)?.rows.length ?? Infinity) + newRows.length <= rowCount;
  const sharedRows = isShared ? getCurrentRows(segments.pop()!) : [];
  const rows =
    table === 'items'
      ? mergeSortedItems(sharedRows as Item[], newRows as Item[])
      : sharedRows.concat(newRows);
  return segments.concat(splitIntoSegments({ table, rows }, rowCount));
}

/** Items that are no longer among the newest may be in no other segment, and so count as new. */
function findAppendedItems(
  { oldRows, newRows }: RowDifference,
  storedNewestItems: TableSegment,
  newestItems: TableSegment,
): Item[] {
  const omittedRows = new Set([...newestItems.rows, ...oldRows]);
  const displacedRows = storedNewestItems.rows.filter((row) => !omittedRows.has(row));
  const newestRows = new Set(newestItems.rows);
  const otherRows = newRows.filter((row) => !newestRows.has(row));
  return mergeSortedItems(displacedRows as Item[], otherRows as Item[]);
}

function countRows(batches: Iterable<readonly Row[]>): number {
  return [...batches].reduce((rowCount, rows) => rowCount + rows.length, 0);
}

/** Loading has to merge the segments that imports append. Sorting at each doubling stays linear. */
export function isSortDue(
  { limits }: LayoutContext,
  { items }: VaultIndex,
  layout: SlotLayout,
): boolean {
  return items.length > Math.max(limits.segmentRowCount, 2 * layout.sortedItemCount);
}

/** Keeps the segments of `baseLayout` that the changes since then allow. */
export function* planCompaction(
  context: LayoutContext,
  index: VaultIndex,
  baseLayout: SlotLayout,
  isAfterDeletion: boolean,
): Steps<LayoutPlan> {
  const storedTables = getRowsByTable(context, baseLayout.index);
  const tables = getRowsByTable(context, index);
  const rowCount = countRows(tables.values());
  const maxObsoleteCount =
    rowCount * (isAfterDeletion ? MAX_OBSOLETE_FRACTION_AFTER_DELETION : MAX_OBSOLETE_FRACTION);

  let newestItems = getNewestItems(context, index);
  const storedNewestRows = baseLayout.newestItems.rows;
  if (
    storedNewestRows.length === newestItems.rows.length &&
    newestItems.rows.every((row, rowIndex) => row === storedNewestRows[rowIndex])
  ) {
    newestItems = baseLayout.newestItems;
  }

  const tableSegments: TableSegment[] = [];
  const replacedRows = new Set(baseLayout.replacedRows);
  for (const table of new Set([...storedTables.keys(), ...tables.keys()])) {
    let difference = findRowDifference(
      table,
      storedTables.get(table) ?? [],
      tables.get(table) ?? [],
    );
    if (difference.oldRows.length > maxObsoleteCount) return planSortedLayout(context, index);
    if (table === 'items') {
      const newRows = findAppendedItems(difference, baseLayout.newestItems, newestItems);
      difference = { ...difference, newRows };
    }
    const storedSegments = baseLayout.tableSegments.filter((segment) => segment.table === table);
    tableSegments.push(
      ...(yield* planTableSegments(context, table, storedSegments, difference, replacedRows)),
    );
  }

  const storedRowCount = countRows([newestItems, ...tableSegments].map(({ rows }) => rows));
  if (storedRowCount - rowCount > maxObsoleteCount) return planSortedLayout(context, index);
  const { sortedItemCount } = baseLayout;
  return { index, newestItems, tableSegments, replacedRows, sortedItemCount, baseLayout };
}
