import type { Item, StoredItem, VaultIndex } from './entities';
import { getFolderPath } from './folder-path';
import { getTimelineMs, updateSortedItems } from './item-order';
import type { IndexChange, ItemChange } from './index-change';

type Mutable<Type> = { -readonly [Key in keyof Type]: Type[Key] };

export interface AppliedChanges {
  readonly index: VaultIndex;
  readonly itemChanges: readonly ItemChange[];
}

/** Inserts or replaces by id. Fields that a replacement lacks are kept. */
function putRecords<Entity extends { id: string }>(
  records: readonly Entity[],
  newRecords: readonly Entity[],
): readonly Entity[] {
  if (newRecords.length === 0) return records;
  const remaining = new Map(newRecords.map((record) => [record.id, record]));
  const updatedRecords = records.map((record) => {
    const replacement = remaining.get(record.id);
    if (!replacement) return record;
    remaining.delete(record.id);
    return { ...record, ...replacement };
  });
  return updatedRecords.concat([...remaining.values()]);
}

/** Returns a function that maps the id of a missing record to null. */
function createIdResolver(
  records: readonly { id: string }[],
): (id: string | null) => string | null {
  const ids = new Set(records.map((record) => record.id));
  return (id) => (id !== null && ids.has(id) ? id : null);
}

/** Pure: `itemsById` describes `baseIndex`, and the caller updates it from `itemChanges`. */
export function applyChanges(
  baseIndex: VaultIndex,
  itemsById: ReadonlyMap<string, Item>,
  changes: readonly IndexChange[],
  generation: number,
): AppliedChanges {
  const index: Mutable<VaultIndex> = { ...baseIndex, generation };
  const changedItems = new Map<string, Item | undefined>();

  const getItem = (id: string): Item | undefined =>
    changedItems.has(id) ? changedItems.get(id) : itemsById.get(id);

  function putItem(item: StoredItem): void {
    const timelineMs = getTimelineMs(item.capturedAt, item.addedAt);
    changedItems.set(item.id, { ...item, timelineMs });
  }

  function updateItem(id: string, patch: Partial<StoredItem>): void {
    const item = getItem(id);
    if (item) putItem({ ...item, ...patch });
  }

  function markPackStale(item: Item | undefined): void {
    const blobId = item?.thumbBlobId;
    if (!blobId || index.stalePacks.some((pack) => pack.blobId === blobId)) return;
    index.stalePacks = [...index.stalePacks, { blobId, directoryIndex: item.packDirectoryIndex }];
  }

  function deleteFolder(folderId: string): void {
    const parentId = index.folders.find((folder) => folder.id === folderId)?.parentId ?? null;
    index.folders = index.folders
      .filter((folder) => folder.id !== folderId)
      .map((folder) => (folder.parentId === folderId ? { ...folder, parentId } : folder));
    const baseIds = baseIndex.items
      .filter((item) => item.folderId === folderId)
      .map(({ id }) => id);
    for (const id of [...baseIds, ...changedItems.keys()]) {
      if (getItem(id)?.folderId === folderId) updateItem(id, { folderId: parentId });
    }
  }

  for (const change of changes) {
    switch (change.type) {
      case 'addItems': {
        const resolveFolderId = createIdResolver(index.folders);
        for (const item of change.items) {
          if (!getItem(item.id)) putItem({ ...item, folderId: resolveFolderId(item.folderId) });
        }
        break;
      }
      case 'updateItems': {
        const patch = { ...change.patch };
        if (patch.folderId) patch.folderId = createIdResolver(index.folders)(patch.folderId);
        change.ids.forEach((id) => updateItem(id, patch));
        break;
      }
      case 'setPackReference':
        markPackStale(getItem(change.id));
        updateItem(change.id, change.reference);
        break;
      case 'removeItems': {
        const ids = new Set(change.ids);
        for (const id of ids) {
          markPackStale(getItem(id));
          changedItems.set(id, undefined);
        }
        index.faces = index.faces.filter((face) => !ids.has(face.itemId));
        break;
      }
      case 'putFolders': {
        const resolveFolderId = createIdResolver([...index.folders, ...change.folders]);
        index.folders = putRecords(
          index.folders,
          change.folders.map((folder) => ({
            ...folder,
            parentId: resolveFolderId(folder.parentId),
          })),
        );
        // Throws on a cycle.
        change.folders.forEach((folder) => getFolderPath(index.folders, folder.id));
        break;
      }
      case 'deleteFolder':
        deleteFolder(change.id);
        break;
      case 'putPersons':
        index.persons = putRecords(index.persons, change.persons);
        break;
      case 'deletePerson': {
        index.persons = index.persons.filter((person) => person.id !== change.id);
        const personId = createIdResolver(index.persons)(change.replacementId);
        index.faces = index.faces.map((face) =>
          face.personId === change.id ? { ...face, personId } : face,
        );
        break;
      }
      case 'putFaces': {
        const resolvePersonId = createIdResolver(index.persons);
        index.faces = putRecords(
          index.faces,
          change.faces
            .filter((face) => getItem(face.itemId))
            .map((face) => ({ ...face, personId: resolvePersonId(face.personId) })),
        );
        break;
      }
      case 'deleteFaces': {
        const ids = new Set(change.ids);
        if (ids.size > 0) index.faces = index.faces.filter((face) => !ids.has(face.id));
        break;
      }
      case 'putBackups':
        index.backups = putRecords(index.backups, change.backups);
        break;
      case 'updateProperties':
        index.properties = { ...index.properties, ...change.patch };
        break;
      case 'addTombstones': {
        const blobIds = new Set(change.tombstones.map((tombstone) => tombstone.blobId));
        index.tombstones = index.tombstones.concat(change.tombstones);
        index.stalePacks = index.stalePacks.filter((pack) => !blobIds.has(pack.blobId));
        break;
      }
      case 'removeTombstones': {
        const blobIds = new Set(change.blobIds);
        index.tombstones = index.tombstones.filter((tombstone) => !blobIds.has(tombstone.blobId));
        break;
      }
    }
  }

  const itemChanges = Array.from(changedItems, ([id, after]) => ({
    before: itemsById.get(id),
    after,
  })).filter(({ before, after }) => before !== after);
  index.items = updateSortedItems(
    baseIndex.items,
    itemChanges.flatMap(({ before }) => before ?? []),
    itemChanges.flatMap(({ after }) => after ?? []),
  );
  return { index, itemChanges };
}

export function updateItemMap(
  itemsById: Map<string, Item>,
  itemChanges: readonly ItemChange[],
): void {
  for (const { before, after } of itemChanges) {
    if (after) itemsById.set(after.id, after);
    else if (before) itemsById.delete(before.id);
  }
}
