import type { Encoding, RowOf } from './field';
import type {
  ITEM_DETAIL_FIELDS,
  ITEM_FIELDS,
  ITEM_METADATA_FIELDS,
  PACK_REFERENCE_FIELDS,
} from './item-fields';
import type { Row, TableRows } from './tables';

export const ITEM_KINDS = ['photo', 'video', 'pdf', 'audio', 'other'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The first three have stored text. `needsOcr` means that some pages are still to be read. */
export const TEXT_STATES = [
  'complete',
  'partial',
  'needsOcr',
  'empty',
  'protected',
  'malformed',
  'tooLarge',
  'timeout',
] as const;
export type TextState = (typeof TEXT_STATES)[number];

/** A later release may have stored a value that this one does not know. */
export type Derivation = 'edit' | 'enhance' | 'trace' | (string & {});

/** Name limits, in code points. */
export const MAX_ITEM_NAME_LENGTH = 255;
export const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_PERSON_NAME_LENGTH = 60;
export const MAX_VAULT_NAME_LENGTH = 80;
export const MAX_ALBUM_NAME_LENGTH = 80;
export const MAX_CAPTION_LENGTH = 2000;
export const MAX_KEYWORD_LENGTH = 60;
export const MAX_KEYWORD_COUNT = 50;
export const MAX_IDENTIFIER_LENGTH = 64;

export type ItemMetadata = RowOf<typeof ITEM_METADATA_FIELDS>;
export type ItemDetails = RowOf<typeof ITEM_DETAIL_FIELDS>;
export type PackReference = RowOf<typeof PACK_REFERENCE_FIELDS>;
export type StoredItem = RowOf<typeof ITEM_FIELDS>;

/** Immutable: an edit replaces the object, so identity is a valid cache key. */
export interface Item extends StoredItem {
  /**
   * Derived, not stored. In the current time zone, `new Date(timelineMs)` has the calendar date
   * and wall-clock time of `capturedAt`, or of `addedAt` if there is no capture date.
   */
  readonly timelineMs: number;
}

export interface Folder {
  readonly id: string;
  readonly name: string;
  readonly parentId: string | null;
  readonly createdAt: string;
}

export interface Person {
  readonly id: string;
  readonly name: string;
}

export type FaceTag = TableRows['faces'][number];
export type Album = TableRows['albums'][number];
export type Source = TableRows['sources'][number];

export type VerifyErrorCode =
  | 'damagedItems'
  /** `header` or an index slot. */
  | 'damagedFile'
  | 'damagedIndex'
  /** A restore found no index in the backup, and rebuilt one. */
  | 'rebuiltIndex'
  /** The backup does not open with the password. */
  | 'unopenable'
  /** The backup's directory or file is gone, has lost its keys, or holds something else. */
  | 'missing'
  /** The backup became the vault. */
  | 'promoted';

export interface BackupRecord {
  readonly id: string;
  readonly target: 'drive' | 'file';
  readonly createdAt: string;
  readonly itemCount: number;
  readonly verified: boolean;
  /** A later release may have stored a code that this one does not know. */
  readonly verifyError: VerifyErrorCode | (string & {}) | null;
  /** Meaningful only with `damagedItems`. */
  readonly damagedItemCount?: number;
  /** Meaningful only with `damagedFile`. */
  readonly damagedFileName?: string;
  /** The vault's drive refused this record, so only the backup has it. */
  readonly isUnrecorded?: boolean;
}

/** A `StorageLocation`, or a directory that the CLI wrote, whose `kind` is `computer`. */
export interface DestinationLocation {
  readonly uri: string;
  readonly label: string;
  readonly kind: 'drive' | 'phone' | 'computer' | (string & {});
  readonly volumeId: string | null;
  /** For `computer`, which has no `volumeId`: the directory was on the vault's file system. */
  readonly isVaultDevice?: boolean;
}

export interface DestinationAddress {
  readonly target: BackupRecord['target'];
  readonly location: DestinationLocation;
  /** The directory or file in `location`. Null for `location` itself. */
  readonly name: string | null;
}

/** Where a backup is, and what its last verification found. */
export interface DestinationRecord extends DestinationAddress {
  readonly id: string;
  /** The `lastBackupId` of the backup, when it was last read. */
  readonly backupId: string | null;
  readonly itemCount: number;
  /** Null if this vault has never verified it. Shown only: no decision depends on it. */
  readonly verifiedAt: string | null;
  readonly verifyError: BackupRecord['verifyError'];
  /** It held each item with a lower `blobSequence`, except those in `missingItemIds`. */
  readonly endSequence: number;
  readonly missingItemIds: readonly string[];
  /** A stopped verification has yet to read the last `itemCount` items below this `endSequence`. */
  readonly pendingCheck: { readonly endSequence: number; readonly itemCount: number } | null;
}

export interface BlobAddress {
  readonly blobId: string;
  /** 0 is `blobs/`; n is `blobs/<overflowDirectoryIds[n - 1]>/`. */
  readonly directoryIndex: number;
}

export interface Tombstone extends BlobAddress {
  readonly partCount: number;
  readonly deletedAt: string;
}

export interface VaultProperties {
  readonly name: string;
  readonly isBackup: boolean;
  /** In a backup, the id of the `BackupRecord` that last wrote it. */
  readonly lastBackupId: string | null;
  readonly overflowDirectoryIds: readonly string[];
  /** Blob directories with a lower index have had their final orphan cleanup. */
  readonly cleanDirectoryCount: number;
  /** Blobs that had an empty file when the index was rebuilt, and may have been acknowledged. */
  readonly retainedBlobIds?: readonly string[];
  /** Ascending UTC times of unlocks, which measure the retention of Recently deleted. */
  readonly clockReadings?: readonly string[];
  /** Counts the commits that stored content. */
  readonly lastBlobSequence?: number;
  /** Replaced by a restore, a promotion and a rebuild, after which two histories can diverge. */
  readonly lineageId?: string;
  /** Least recently written first. */
  readonly destinations?: readonly DestinationRecord[];
}

/** The lowest `IndexSchema.version` that may open the vault, and that may write to it. */
export interface Compatibility {
  readonly minReaderVersion: number;
  readonly minWriterVersion: number;
}

/** A change as it is stored, whether or not this release knows its type. */
export interface StoredChange {
  readonly type: string;
  /** The change is dropped with this item. */
  readonly itemId?: unknown;
  /** The id of a permanently deleted item is removed from this array. */
  readonly itemIds?: unknown;
}

/** An immutable state of the index. A commit replaces only the members that it changes. */
export interface VaultIndex extends TableRows {
  readonly generation: number;
  readonly compatibility: Compatibility;
  readonly properties: VaultProperties;
  /** Newest first, in the order of `compareItems`. Includes items in Recently deleted. */
  readonly items: readonly Item[];
  readonly folders: readonly Folder[];
  readonly persons: readonly Person[];
  readonly faces: readonly FaceTag[];
  readonly backups: readonly BackupRecord[];
  readonly tombstones: readonly Tombstone[];
  /** Packs that still contain entries of deleted items and await rewriting. */
  readonly stalePacks: readonly BlobAddress[];
  /** Changes of unknown types, in order, kept for a release that can apply them. */
  readonly deferredChanges: readonly StoredChange[];
  readonly unknownTables: Readonly<Record<string, readonly Row[]>>;
  /** The stored encoding of each unknown column, by table. Its values are members of the rows. */
  readonly unknownColumns: Readonly<Record<string, Readonly<Record<string, Encoding>>>>;
}
