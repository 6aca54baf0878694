import * as z from 'zod';
import { documentSchema } from './document-schema';
import type { StoredChange } from './entities';
import { createRowShape, createUpdateShape, idSchema as id } from './field';
import { getFolderPath } from './folder-path';
import type { IndexChange } from './index-change';
import { putRecords, type IndexDraft } from './index-draft';
import { PACK_REFERENCE_FIELDS, type ITEM_FIELDS } from './item-fields';
import type { Table, TABLES } from './tables';

export interface ChangeType {
  readonly schema: z.ZodType<StoredChange>;
  /** `change` must satisfy `schema`. */
  applyChange(draft: IndexDraft, change: object): void;
}

export function defineChangeType<Shape extends z.ZodRawShape>(
  shape: Shape,
  applyChange: (draft: IndexDraft, change: z.output<z.ZodObject<Shape>>) => void,
): ChangeType {
  const schema: z.ZodType = z.object({ ...shape, type: z.string() });
  return { schema: schema as ChangeType['schema'], applyChange };
}

/** Returns a function that maps the id of a missing record to null. */
function createIdResolver(
  records: readonly { id: string }[],
): (recordId: string | null) => string | null {
  const recordIds = new Set<string | null>(records.map((record) => record.id));
  return (recordId) => (recordIds.has(recordId) ? recordId : null);
}

function markPackStale(draft: IndexDraft, itemId: string): void {
  const { index } = draft;
  const item = draft.getItem(itemId);
  const blobId = item?.thumbBlobId;
  if (!blobId || index.stalePacks.some((pack) => pack.blobId === blobId)) return;
  index.stalePacks = [...index.stalePacks, { blobId, directoryIndex: item.packDirectoryIndex }];
}

const ids = z.array(id);
const unknownRowSchema = z.looseObject({ id: z.string() });
const { properties, folders, persons, backups, tombstones } = documentSchema.shape;

export function createChangeTypes(
  itemFields: typeof ITEM_FIELDS,
  tables: typeof TABLES & Readonly<Record<string, Table>>,
): Record<IndexChange['type'], ChangeType> {
  const items = z.array(z.looseObject(createRowShape(itemFields)));
  const itemPatch = z
    .looseObject(createUpdateShape(itemFields))
    .partial()
    .extend({ id: z.never().optional() });
  const reference = z.looseObject(createRowShape(PACK_REFERENCE_FIELDS));

  return {
    addItems: defineChangeType({ items }, (draft, change) => {
      const resolveFolderId = createIdResolver(draft.index.folders);
      for (const item of change.items) {
        if (draft.getItem(item.id)) continue;
        draft.putItem({ ...item, folderId: resolveFolderId(item.folderId) });
      }
    }),
    updateItems: defineChangeType({ ids, patch: itemPatch }, (draft, change) => {
      const patch = { ...change.patch };
      if (patch.folderId) patch.folderId = createIdResolver(draft.index.folders)(patch.folderId);
      change.ids.forEach((itemId) => draft.updateItem(itemId, patch));
    }),
    setPackReference: defineChangeType({ id, reference }, (draft, change) => {
      markPackStale(draft, change.id);
      draft.updateItem(change.id, change.reference);
    }),
    removeItems: defineChangeType({ ids }, (draft, change) => {
      change.ids.forEach((itemId) => markPackStale(draft, itemId));
      draft.removeItems(change.ids);
    }),
    putRows: defineChangeType(
      { table: z.string(), rows: z.array(z.unknown()) },
      (draft, change) => {
        const rowSchema = tables[change.table]?.rowSchema ?? unknownRowSchema;
        const rows = change.rows.map((row) => rowSchema.parse(row));
        draft.putRows(
          change.table,
          rows.filter(({ itemId }) => typeof itemId !== 'string' || draft.getItem(itemId)),
        );
      },
    ),
    deleteRows: defineChangeType(
      { table: z.string(), ids: z.array(z.string()) },
      (draft, change) => {
        const rowIds = new Set(change.ids);
        draft.deleteRows(change.table, (row) => rowIds.has(row.id));
      },
    ),
    putFolders: defineChangeType({ folders }, ({ index }, change) => {
      const resolveFolderId = createIdResolver([...index.folders, ...change.folders]);
      index.folders = putRecords(
        index.folders,
        change.folders.map((folder) => ({ ...folder, parentId: resolveFolderId(folder.parentId) })),
      );
      // Throws on a cycle.
      change.folders.forEach((folder) => getFolderPath(index.folders, folder.id));
    }),
    deleteFolder: defineChangeType({ id }, (draft, { id: folderId }) => {
      const { index } = draft;
      const parentId = index.folders.find((folder) => folder.id === folderId)?.parentId ?? null;
      index.folders = index.folders
        .filter((folder) => folder.id !== folderId)
        .map((folder) => (folder.parentId === folderId ? { ...folder, parentId } : folder));
      for (const item of draft.findItems((candidate) => candidate.folderId === folderId)) {
        draft.updateItem(item.id, { folderId: parentId });
      }
    }),
    putPersons: defineChangeType({ persons }, ({ index }, change) => {
      index.persons = putRecords(index.persons, change.persons);
    }),
    deletePerson: defineChangeType({ id, replacementId: id.nullable() }, ({ index }, change) => {
      index.persons = index.persons.filter((person) => person.id !== change.id);
      const personId = createIdResolver(index.persons)(change.replacementId);
      index.faces = index.faces.map((face) =>
        face.personId === change.id ? { ...face, personId } : face,
      );
    }),
    putFaces: defineChangeType({ faces: z.array(tables.faces.rowSchema) }, (draft, change) => {
      const resolvePersonId = createIdResolver(draft.index.persons);
      draft.putRows(
        'faces',
        change.faces
          .filter((face) => draft.getItem(face.itemId))
          .map((face) => ({ ...face, personId: resolvePersonId(face.personId) })),
      );
    }),
    deleteFaces: defineChangeType({ ids }, (draft, change) => {
      const faceIds = new Set(change.ids);
      if (faceIds.size > 0) draft.deleteRows('faces', (face) => faceIds.has(face.id));
    }),
    putBackups: defineChangeType({ backups }, ({ index }, change) => {
      index.backups = putRecords(index.backups, change.backups);
    }),
    updateProperties: defineChangeType({ patch: properties.partial() }, ({ index }, change) => {
      index.properties = { ...index.properties, ...change.patch };
    }),
    addTombstones: defineChangeType({ tombstones }, ({ index }, change) => {
      const blobIds = new Set(change.tombstones.map((tombstone) => tombstone.blobId));
      index.tombstones = index.tombstones.concat(change.tombstones);
      index.stalePacks = index.stalePacks.filter((pack) => !blobIds.has(pack.blobId));
    }),
    removeTombstones: defineChangeType({ blobIds: ids }, ({ index }, change) => {
      const blobIds = new Set(change.blobIds);
      index.tombstones = index.tombstones.filter((tombstone) => !blobIds.has(tombstone.blobId));
    }),
  };
}
