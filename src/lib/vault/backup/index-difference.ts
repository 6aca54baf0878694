import { visitInSlices } from '../../time-slices';
import type { FaceTag, Item, VaultIndex } from '../model/entities';
import type { IndexChange } from '../model/index-change';
import { TABLES, type Row, type TableRows } from '../model/tables';
import type { IndexStore } from '../format/index/index-store';
import { MAX_BATCH_COUNT } from '../operations/store-packs';

const TABLE_NAMES = Object.keys(TABLES) as (keyof TableRows)[];
/** What the user owns, beside the items. */
const RECORD_MEMBERS = ['folders', 'persons', ...TABLE_NAMES] as const;
const CHANGEABLE_MEMBERS = new Set([
  ...RECORD_MEMBERS,
  'generation',
  'properties',
  'items',
  'backups',
  'tombstones',
]);

type RecordMember = (typeof RECORD_MEMBERS)[number] | 'backups';

function isEqualValue(left: unknown, right: unknown): boolean {
  return (
    left === right || (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right))
  );
}

/** An unknown column's value is null in a row that lacks it. */
function hasEqualFields<Entity extends object>(left: Entity, right: Entity): boolean {
  for (const key in right) if (!isEqualValue(left[key] ?? null, right[key] ?? null)) return false;
  return !hasRemovedField(left, right);
}

function hasRemovedField<Entity extends object>(record: Entity, newRecord: Entity): boolean {
  for (const key in record) if (newRecord[key] === undefined && record[key] !== null) return true;
  return false;
}

function isEqualFace(left: FaceTag, right: FaceTag): boolean {
  return hasEqualFields(left.box, right.box) && hasEqualFields({ ...left, box: right.box }, right);
}

/** The new and the edited records. Null if one was removed. */
function findPutRecords<Member extends RecordMember>(
  member: Member,
  index: VaultIndex,
  newIndex: VaultIndex,
): VaultIndex[Member] | null {
  const records: readonly Row[] = index[member];
  const newRecords: readonly Row[] = newIndex[member];
  const isEqual = (left: Row, right: Row): boolean =>
    member === 'faces'
      ? isEqualFace(left as FaceTag, right as FaceTag)
      : hasEqualFields(left, right);
  const remaining = new Map(records.map((record) => [record.id, record]));
  const putRecords = newRecords.filter((newRecord) => {
    const record = remaining.get(newRecord.id);
    remaining.delete(newRecord.id);
    return !record || !isEqual(record, newRecord);
  });
  if (remaining.size > 0 || putRecords.length > MAX_BATCH_COUNT) return null;
  return putRecords as readonly Row[] as VaultIndex[Member];
}

/** Members that no change can set, unknown ones included. */
function encodeOtherMembers(index: VaultIndex): string {
  const members = Object.entries(index).filter(([name]) => !CHANGEABLE_MEMBERS.has(name));
  return JSON.stringify(members.sort());
}

/**
 * The changes that turn the store's index into `newIndex`. Null if the slots must be rewritten
 * instead: the changes are many, or remove a name, which a delta would leave in the snapshot.
 */
export async function findIndexChanges(
  store: IndexStore,
  newIndex: VaultIndex,
  signal: AbortSignal,
): Promise<IndexChange[] | null> {
  // A later release applies these before any new delta, whose values would then undo them.
  if (newIndex.deferredChanges.length > 0) return null;
  const { index } = store;
  const addedItems: Item[] = [];
  const editedItems: Item[] = [];
  await visitInSlices(newIndex.items, signal, (newItem) => {
    const item = store.getItem(newItem.id);
    if (!item) addedItems.push(newItem);
    else if (!hasEqualFields(item, newItem)) editedItems.push(newItem);
  });
  if (
    index.items.length + addedItems.length !== newIndex.items.length ||
    addedItems.length + editedItems.length > MAX_BATCH_COUNT ||
    editedItems.some((item) => hasRemovedField(store.getItem(item.id)!, item)) ||
    encodeOtherMembers(index) !== encodeOtherMembers(newIndex)
  ) {
    return null;
  }
  const folders = findPutRecords('folders', index, newIndex);
  const persons = findPutRecords('persons', index, newIndex);
  const backups = findPutRecords('backups', index, newIndex);
  if (!folders || !persons || !backups) return null;
  const rowChanges: IndexChange[] = [];
  for (const table of TABLE_NAMES) {
    const rows = findPutRecords(table, index, newIndex);
    if (!rows) return null;
    if (rows.length > 0) rowChanges.push({ type: 'putRows', table, rows } as IndexChange);
  }

  return [
    { type: 'updateProperties', patch: newIndex.properties },
    { type: 'putFolders', folders },
    { type: 'putPersons', persons },
    { type: 'addItems', items: addedItems.map(({ timelineMs, ...item }) => item) },
    ...editedItems.map(({ id, timelineMs, ...patch }): IndexChange => ({
      type: 'updateItems',
      ids: [id],
      patch,
    })),
    ...rowChanges,
    { type: 'putBackups', backups },
    { type: 'removeTombstones', blobIds: index.tombstones.map(({ blobId }) => blobId) },
    { type: 'addTombstones', tombstones: newIndex.tombstones },
  ];
}

/** Compares two states of one open vault, whose unchanged members keep their identity. */
export function hasUserChanges(index: VaultIndex, laterIndex: VaultIndex): boolean {
  return (
    index.properties.name !== laterIndex.properties.name ||
    index.items !== laterIndex.items ||
    RECORD_MEMBERS.some((member) => index[member] !== laterIndex[member])
  );
}

/** Whether the store has exactly the items and the `RECORD_MEMBERS` of `index`. */
export async function hasSameContent(
  store: IndexStore,
  index: VaultIndex,
  signal: AbortSignal,
): Promise<boolean> {
  let hasSameItems = store.index.items.length === index.items.length;
  await visitInSlices(index.items, signal, (item) => {
    const storedItem = store.getItem(item.id);
    hasSameItems &&= !!storedItem && hasEqualFields(storedItem, item);
  });
  return (
    hasSameItems &&
    RECORD_MEMBERS.every((member) => findPutRecords(member, store.index, index)?.length === 0)
  );
}
