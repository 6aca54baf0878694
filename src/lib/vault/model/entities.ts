import type { FaceBox } from '../../../ports/face-detector';

export const ITEM_KINDS = ['photo', 'video', 'pdf', 'audio', 'other'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const DERIVATIONS = ['enhance', 'trace'] as const;
export type Derivation = (typeof DERIVATIONS)[number];

/** Name limits, in code points. */
export const MAX_ITEM_NAME_LENGTH = 255;
export const MAX_FOLDER_NAME_LENGTH = 80;
export const MAX_PERSON_NAME_LENGTH = 60;
export const MAX_VAULT_NAME_LENGTH = 80;

/** What is known about an item before its content is written. */
export interface ItemMetadata {
  readonly kind: ItemKind;
  readonly name: string;
  readonly mime: string;
  /** `YYYY-MM-DDTHH:mm:ss`, then `±HH:mm` if the offset is known, or `Z` if only UTC is. */
  readonly capturedAt: string | null;
  /** Displayed size, after orientation. */
  readonly width: number | null;
  readonly height: number | null;
  readonly durationMs: number | null;
  /** May refer to an item that has since been deleted. */
  readonly derivedFromId: string | null;
  readonly derivation: Derivation | null;
}

/** Byte ranges of an item's derived data within one pack. A length of 0 means absent. */
export interface PackReference {
  /** Id of the pack. */
  readonly thumbBlobId: string | null;
  readonly packDirectoryIndex: number;
  readonly thumbOffset: number;
  readonly thumbLength: number;
  readonly seekTableOffset: number;
  readonly seekTableLength: number;
}

export interface StoredItem extends ItemMetadata, PackReference {
  readonly id: string;
  readonly blobId: string;
  readonly folderId: string | null;
  /** `YYYY-MM-DDTHH:mm:ssZ` */
  readonly addedAt: string;
  readonly sizeBytes: number;
  /** BLAKE2b-256 of the content, 64 hexadecimal digits. */
  readonly contentHash: string;
  /** 16 hexadecimal digits. */
  readonly perceptualHash: string | null;
  readonly isFavorite: boolean;
  readonly isDocument: boolean;
  readonly isFaceScanned: boolean;
  /** UTC time at which the item moved to Recently deleted. */
  readonly deletedAt: string | null;
  readonly blobDirectoryIndex: number;
  /** Offset of the content in the blob's plaintext, after the descriptor. */
  readonly contentOffset: number;
}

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

export interface FaceTag {
  readonly id: string;
  readonly itemId: string;
  readonly box: FaceBox;
  readonly personId: string | null;
}

export interface BackupRecord {
  readonly id: string;
  readonly target: 'drive' | 'file';
  readonly createdAt: string;
  readonly itemCount: number;
  readonly verified: boolean;
  readonly verifyError: string | null;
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
}

/** An immutable state of the index. A commit replaces only the members that it changes. */
export interface VaultIndex {
  readonly generation: number;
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
}
