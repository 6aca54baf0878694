import type {
  BackupRecord,
  FaceTag,
  Folder,
  Item,
  PackReference,
  Person,
  StoredItem,
  Tombstone,
  VaultProperties,
} from './entities';
import type { FieldNamesWith } from './field';
import type { ITEM_FIELDS } from './item-fields';
import type { TableRows } from './tables';

export type ItemPatch = Partial<Pick<StoredItem, FieldNamesWith<typeof ITEM_FIELDS, 'isEditable'>>>;

/** Every release applies these, also to a table that it does not know. */
type RowEdit = {
  [Name in keyof TableRows]:
    | { readonly type: 'putRows'; readonly table: Name; readonly rows: TableRows[Name] }
    | { readonly type: 'deleteRows'; readonly table: Name; readonly ids: readonly string[] };
}[keyof TableRows];

/**
 * A change that touches no blob. `put` inserts or replaces by id. Unknown ids are ignored, and a
 * reference to a missing folder or person becomes null.
 */
export type IndexEdit =
  | RowEdit
  | { readonly type: 'updateItems'; readonly ids: readonly string[]; readonly patch: ItemPatch }
  | { readonly type: 'putFolders'; readonly folders: readonly Folder[] }
  /** Items and subfolders move to the folder's parent. */
  | { readonly type: 'deleteFolder'; readonly id: string }
  | { readonly type: 'putPersons'; readonly persons: readonly Person[] }
  /** The person's face tags pass to `replacementId`, or become unnamed. */
  | { readonly type: 'deletePerson'; readonly id: string; readonly replacementId: string | null }
  | { readonly type: 'putFaces'; readonly faces: readonly FaceTag[] }
  | { readonly type: 'deleteFaces'; readonly ids: readonly string[] }
  | { readonly type: 'putBackups'; readonly backups: readonly BackupRecord[] }
  | {
      readonly type: 'updateProperties';
      readonly patch: Pick<VaultProperties, 'clockReadings' | 'destinations'>;
    };

export type IndexChange =
  | IndexEdit
  | {
      readonly type: 'updateItems';
      readonly ids: readonly string[];
      readonly patch: Partial<Omit<StoredItem, 'id'>>;
    }
  | { readonly type: 'updateProperties'; readonly patch: Partial<VaultProperties> }
  | { readonly type: 'addItems'; readonly items: readonly StoredItem[] }
  /** Marks the item's previous pack as stale. */
  | { readonly type: 'setPackReference'; readonly id: string; readonly reference: PackReference }
  /** Also removes the rows whose `itemId` they are, and marks their packs as stale. */
  | { readonly type: 'removeItems'; readonly ids: readonly string[] }
  /** A tombstoned pack is no longer stale. */
  | { readonly type: 'addTombstones'; readonly tombstones: readonly Tombstone[] }
  | { readonly type: 'removeTombstones'; readonly blobIds: readonly string[] };

/** `before` is undefined for an added item, `after` for a removed one. */
export interface ItemChange {
  readonly before: Item | undefined;
  readonly after: Item | undefined;
}
