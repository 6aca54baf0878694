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

export type ItemPatch = Partial<
  Pick<
    StoredItem,
    | 'kind'
    | 'mime'
    | 'name'
    | 'folderId'
    | 'capturedAt'
    | 'width'
    | 'height'
    | 'durationMs'
    | 'perceptualHash'
    | 'derivedFromId'
    | 'derivation'
    | 'isFavorite'
    | 'isDocument'
    | 'isFaceScanned'
    | 'deletedAt'
  >
>;

/**
 * A change that touches no blob. `put` inserts or replaces by id. Unknown ids are ignored, and a
 * reference to a missing folder or person becomes null.
 */
export type IndexEdit =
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
  | { readonly type: 'updateProperties'; readonly patch: Pick<VaultProperties, 'clockReadings'> };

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
  /** Also removes the items' face tags, and marks their packs as stale. */
  | { readonly type: 'removeItems'; readonly ids: readonly string[] }
  /** A tombstoned pack is no longer stale. */
  | { readonly type: 'addTombstones'; readonly tombstones: readonly Tombstone[] }
  | { readonly type: 'removeTombstones'; readonly blobIds: readonly string[] };

/** `before` is undefined for an added item, `after` for a removed one. */
export interface ItemChange {
  readonly before: Item | undefined;
  readonly after: Item | undefined;
}
