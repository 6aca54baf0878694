import type { Steps } from '../../../steps';
import { applyChanges, parseChanges, updateItemMap } from '../../model/apply-changes';
import { documentSchema } from '../../model/document-schema';
import type { Compatibility, Item, StoredChange, VaultIndex } from '../../model/entities';
import { replaceTableRows } from '../../model/index-draft';
import { createEmptyIndex } from '../../model/index-schema';
import { ItemRunMerger, toSortedItems } from '../../model/item-order';
import type { Row } from '../../model/tables';
import type { VaultContext } from '../vault-context';
import { decodeTable } from './column-table';
import type { EncodedTable, SlotHead, SnapshotStart } from './slot-head';
import type { SlotLayout, TableSegment } from './slot-layout';

export interface DecodedIndex {
  readonly index: VaultIndex;
  readonly itemsById: Map<string, Item>;
}

export function decodeDelta(
  { sodium, indexSchema }: VaultContext,
  delta: Uint8Array,
): StoredChange[] {
  return parseChanges(indexSchema, JSON.parse(sodium.decodeUtf8(delta)));
}

/** Returns each replaced row with its replacement. */
function storeRows(rowsById: Map<string, Row>, rows: readonly Row[]): Map<Row, Row> {
  const replacements = new Map<Row, Row>();
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex]!;
    const previousRow = rowsById.get(row.id);
    if (previousRow) replacements.set(previousRow, row);
    rowsById.set(row.id, row);
  }
  return replacements;
}

/** Builds the index of one slot, a table at a time. Every method throws on malformed data. */
export class SlotDecoder {
  /** The changes in the slot's deltas. */
  readonly changes: readonly StoredChange[];
  private readonly unknownColumns: Record<string, VaultIndex['unknownColumns'][string]> = {};
  private readonly documentIndex: VaultIndex;
  private readonly newestItems: TableSegment;
  private readonly tableSegments: TableSegment[] = [];
  private readonly itemsById = new Map<string, Item>();
  private readonly rowsByTable = new Map<string, Map<string, Row>>();
  private readonly replacedRows = new Set<Row>();
  private readonly itemMerger = new ItemRunMerger();

  constructor(
    private readonly context: VaultContext,
    private readonly head: SlotHead,
    private readonly start: SnapshotStart,
    compatibility: Compatibility,
  ) {
    this.documentIndex = {
      ...createEmptyIndex('', context.indexSchema),
      ...documentSchema.parse(start.document),
      compatibility,
    };
    this.newestItems = this.decodeSegment(start.newestItems);
    this.changes = head.deltas.flatMap((delta) => decodeDelta(context, delta));
  }

  /** The newest items, with the deltas applied. */
  createProvisionalIndex(): DecodedIndex {
    const items = toSortedItems(this.newestItems.rows as Item[]);
    const itemsById = new Map(items.map((item) => [item.id, item]));
    return this.applyDeltas({ ...this.documentIndex, items }, itemsById);
  }

  addTable(table: EncodedTable): void {
    const segment = this.decodeSegment(table);
    this.tableSegments.push(segment);
    this.addRows(segment);
  }

  /** Run after each `addTable`. */
  mergeItems(): Steps {
    return this.itemMerger.balanceRuns();
  }

  /** Run after the last table, and pass the result to `finishDecoding`. */
  finishItems(): Steps<Item[]> {
    this.addRows(this.newestItems);
    return this.itemMerger.finishMerging();
  }

  finishDecoding(items: readonly Item[]): DecodedIndex & { readonly layout: SlotLayout } {
    const { newestItems, tableSegments, replacedRows, unknownColumns } = this;
    let index: VaultIndex = { ...this.documentIndex, items, unknownColumns };
    for (const [table, rowsById] of this.rowsByTable) {
      index = replaceTableRows(this.context.indexSchema, index, table, [...rowsById.values()]);
    }
    const { arraySegments, sortedItemCount } = this.start;
    return {
      ...this.applyDeltas(index, this.itemsById),
      layout: { index, newestItems, tableSegments, arraySegments, replacedRows, sortedItemCount },
    };
  }

  private decodeSegment({ bytes, extent }: EncodedTable): TableSegment {
    const { table, rows, unknownColumns } = decodeTable(this.context, bytes);
    for (const [name, encoding] of Object.entries(unknownColumns)) {
      // A writer that saw the column only in changes used a dictionary.
      if ((this.unknownColumns[table]?.[name] ?? 'dictionary') !== 'dictionary') continue;
      this.unknownColumns[table] = { ...this.unknownColumns[table], [name]: encoding };
    }
    return { table, rows, extent };
  }

  private addRows({ table, rows }: TableSegment): void {
    const rowsById =
      table === 'items' ? this.itemsById : (this.rowsByTable.get(table) ?? new Map<string, Row>());
    const replacements = storeRows(rowsById, rows);
    replacements.forEach((_, row) => this.replacedRows.add(row));
    if (table !== 'items') {
      this.rowsByTable.set(table, rowsById);
      return;
    }
    const replacingRows = new Set(replacements.values());
    const newRows = replacements.size > 0 ? rows.filter((row) => !replacingRows.has(row)) : rows;
    this.itemMerger.addItems(newRows as Item[]);
    this.itemMerger.replaceItems(replacements as Map<Item, Item>);
  }

  private applyDeltas(snapshot: VaultIndex, itemsById: Map<string, Item>): DecodedIndex {
    const { indexSchema } = this.context;
    const { index, itemChanges } = applyChanges(
      { ...snapshot, deferredChanges: [] },
      itemsById,
      [...parseChanges(indexSchema, snapshot.deferredChanges), ...this.changes],
      this.head.generation,
      indexSchema,
    );
    updateItemMap(itemsById, itemChanges);
    return { index, itemsById };
  }
}
