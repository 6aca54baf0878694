import { visitInSlices } from '../../time-slices';
import type { FaceTag, Item, VaultIndex } from '../model/entities';
import type { IndexChange } from '../model/index-change';
import type { IndexStore } from '../format/index/index-store';
import { MAX_BATCH_COUNT } from '../operations/store-packs';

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
function findPutRecords<Entity extends { id: string }>(
  records: readonly Entity[],
  newRecords: readonly Entity[],
  isEqual: (left: Entity, right: Entity) => boolean = hasEqualFields,
): Entity[] | null {
  const remaining = new Map(records.map((record) => [record.id, record]));
  const putRecords = newRecords.filter((newRecord) => {
    const record = remaining.get(newRecord.id);
    remaining.delete(newRecord.id);
    return !record || !isEqual(record, newRecord);
  });
  return remaining.size === 0 && putRecords.length <= MAX_BATCH_COUNT ? putRecords : null;
}

/** Members that no change can set, unknown ones included. */
function encodeOtherMembers(index: VaultIndex): string {
  const {
    generation,
    properties,
    items,
    folders,
    persons,
    faces,
    albums,
    sources,
    sourceFiles,
    backups,
    tombstones,
    ...others
  } = index;
  return JSON.stringify(Object.entries(others).sort());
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
  const folders = findPutRecords(index.folders, newIndex.folders);
  const persons = findPutRecords(index.persons, newIndex.persons);
  const faces = findPutRecords(index.faces, newIndex.faces, isEqualFace);
  const albums = findPutRecords(index.albums, newIndex.albums);
  const backups = findPutRecords(index.backups, newIndex.backups);
  const sources = findPutRecords(index.sources, newIndex.sources);
  const sourceFiles = findPutRecords(index.sourceFiles, newIndex.sourceFiles);
  if (!folders || !persons || !faces || !albums || !backups || !sources || !sourceFiles)
    return null;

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
    { type: 'putFaces', faces },
    { type: 'putRows', table: 'albums', rows: albums },
    { type: 'putRows', table: 'sources', rows: sources },
    { type: 'putRows', table: 'sourceFiles', rows: sourceFiles },
    { type: 'putBackups', backups },
    { type: 'removeTombstones', blobIds: index.tombstones.map(({ blobId }) => blobId) },
    { type: 'addTombstones', tombstones: newIndex.tombstones },
  ];
}

/** Whether the store has exactly the items, folders, albums, people and face tags of `index`. */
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
    [
      findPutRecords(store.index.folders, index.folders),
      findPutRecords(store.index.albums, index.albums),
      findPutRecords(store.index.persons, index.persons),
      findPutRecords(store.index.faces, index.faces, isEqualFace),
    ].every((records) => records?.length === 0)
  );
}
