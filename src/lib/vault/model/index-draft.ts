import type { Item, StoredChange, StoredItem, VaultIndex } from './entities';
import { getDefaults } from './field';
import type { ItemChange } from './index-change';
import type { IndexSchema } from './index-schema';
import { getTimelineMs, updateSortedItems } from './item-order';
import type { Row } from './tables';

type Mutable<Type> = { -readonly [Key in keyof Type]: Type[Key] };

export interface AppliedChanges {
  readonly index: VaultIndex;
  readonly itemChanges: readonly ItemChange[];
}

/** The tables beside `items`, known or not. */
export function getTableNames(schema: IndexSchema, index: VaultIndex): string[] {
  return [...Object.keys(schema.tables), ...Object.keys(index.unknownTables)];
}

export function getTableRows(
  schema: IndexSchema,
  index: VaultIndex,
  table: string,
): readonly Row[] {
  const tables: object = schema.tables[table] ? index : index.unknownTables;
  return (tables as VaultIndex['unknownTables'])[table] ?? [];
}

export function replaceTableRows(
  schema: IndexSchema,
  index: VaultIndex,
  table: string,
  rows: readonly Row[],
): VaultIndex {
  if (schema.tables[table]) return { ...index, [table]: rows };
  const unknownTables = { ...index.unknownTables, [table]: rows };
  if (rows.length === 0) delete unknownTables[table];
  return { ...index, unknownTables };
}

/** Inserts or updates by id. A member that a record lacks is kept, or taken from `defaults`. */
export function putRecords<Entity extends { id: string }>(
  records: readonly Entity[],
  newRecords: readonly Entity[],
  defaults?: object,
): readonly Entity[] {
  if (newRecords.length === 0) return records;
  const remaining = new Map(newRecords.map((record) => [record.id, record]));
  const updatedRecords = records.map((record) => {
    const replacement = remaining.get(record.id);
    if (!replacement) return record;
    remaining.delete(record.id);
    return { ...record, ...replacement };
  });
  return updatedRecords.concat(
    Array.from(remaining.values(), (record) => ({ ...defaults, ...record })),
  );
}

function omitItemIds(change: StoredChange, itemIds: ReadonlySet<unknown>): StoredChange[] {
  if (itemIds.has(change.itemId)) return [];
  if (!Array.isArray(change.itemIds) || !change.itemIds.some((id) => itemIds.has(id))) {
    return [change];
  }
  const remainingIds = change.itemIds.filter((id) => !itemIds.has(id));
  return remainingIds.length > 0 ? [{ ...change, itemIds: remainingIds }] : [];
}

/** The next state of an index while changes are applied. It modifies neither of its inputs. */
export class IndexDraft {
  /** Its `items` are those of the base index until `finishChanges`. */
  index: Mutable<VaultIndex>;
  private readonly schema: IndexSchema;
  private readonly baseItemsById: ReadonlyMap<string, Item>;
  private readonly changedItems = new Map<string, Item | undefined>();

  constructor(
    schema: IndexSchema,
    baseIndex: VaultIndex,
    baseItemsById: ReadonlyMap<string, Item>,
  ) {
    this.schema = schema;
    this.index = { ...baseIndex };
    this.baseItemsById = baseItemsById;
  }

  getItem(id: string): Item | undefined {
    return this.changedItems.has(id) ? this.changedItems.get(id) : this.baseItemsById.get(id);
  }

  findItems(isMatch: (item: Item) => boolean): Item[] {
    const changedItems = [...this.changedItems.values()].flatMap((item) => item ?? []);
    return this.index.items
      .filter((item) => isMatch(item) && !this.changedItems.has(item.id))
      .concat(changedItems.filter(isMatch));
  }

  putItem(item: StoredItem): void {
    const timelineMs = getTimelineMs(item.capturedAt, item.addedAt);
    this.changedItems.set(item.id, { ...item, timelineMs });
  }

  updateItem(id: string, patch: Partial<StoredItem>): void {
    const item = this.getItem(id);
    if (item) this.putItem({ ...item, ...patch });
  }

  /** Also removes the rows and the deferred changes that belong to the items. */
  removeItems(ids: readonly string[]): void {
    ids.forEach((id) => this.changedItems.set(id, undefined));
    const itemIds = new Set<unknown>(ids);
    for (const table of getTableNames(this.schema, this.index)) {
      this.deleteRows(table, (row) => itemIds.has(row.itemId));
    }
    this.index.deferredChanges = this.index.deferredChanges.flatMap((change) =>
      omitItemIds(change, itemIds),
    );
  }

  putRows(table: string, newRows: readonly Row[]): void {
    const { schema, index } = this;
    const defaults = getDefaults(schema.tables[table]?.fields ?? {});
    const rows = putRecords(getTableRows(schema, index, table), newRows, defaults);
    this.index = replaceTableRows(schema, index, table, rows);
  }

  deleteRows(table: string, isDeleted: (row: Row) => boolean): void {
    const { schema, index } = this;
    const rows = getTableRows(schema, index, table);
    const keptRows = rows.filter((row) => !isDeleted(row));
    if (keptRows.length < rows.length)
      this.index = replaceTableRows(schema, index, table, keptRows);
  }

  finishChanges(generation: number): AppliedChanges {
    const itemChanges = Array.from(this.changedItems, ([id, after]) => ({
      before: this.baseItemsById.get(id),
      after,
    })).filter(({ before, after }) => before !== after);
    const items = updateSortedItems(
      this.index.items,
      itemChanges.flatMap(({ before }) => before ?? []),
      itemChanges.flatMap(({ after }) => after ?? []),
    );
    return { index: { ...this.index, generation, items }, itemChanges };
  }
}
