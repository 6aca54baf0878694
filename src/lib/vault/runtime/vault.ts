import type { ByteStream, RandomAccessReader } from '../../../ports/byte-io';
import type { KdfLimits } from '../../../ports/sodium-api';
import type { Unsubscribe } from '../../../ports/unsubscribe';
import type { VaultStorage } from '../../../ports/vault-storage';
import type { Descriptor } from '../format/blob/descriptor';
import type { Item, ItemDetails, ItemMetadata, TextState, VaultIndex } from '../model/entities';
import type { IndexEdit, ItemPatch } from '../model/index-change';
import type { ItemPass } from '../model/item-pass';
import type { IndexListener, LoadState } from '../format/index/index-store';
import type { ViewOnlyReason } from './vault-core';

export type { LoadState, ViewOnlyReason };

export interface TransferOptions {
  readonly signal?: AbortSignal;
  /** Receives the number of bytes processed since the previous call. */
  readonly onProgress?: (byteCount: number) => void;
}

/** Data derived from decoding an item. */
export interface ItemPreview {
  /** A JPEG of at most 256 KiB. */
  readonly thumbnail: Uint8Array;
  readonly perceptualHash: string | null;
  /** Where not null, these replace the item's dimensions. */
  readonly width: number | null;
  readonly height: number | null;
}

/** The result of reading the text inside an item. */
export interface TextUpdate {
  /** Ignored if this item has since been removed or given another blob. */
  readonly item: Pick<Item, 'id' | 'blobId'>;
  /** At most `MAX_TEXT_BYTES` as UTF-8. */
  readonly text: string | null;
  readonly textState: TextState;
  readonly pageCount?: number | null;
}

export interface NewItem extends TransferOptions {
  /**
   * From `createId`, and used for one attempt only. After an interruption, `getItem(id)` in the
   * next session (once `waitUntilIdle` resolves) tells whether the item was stored.
   */
  readonly id: string;
  /** Out-of-range values are normalized: a long name is shortened, a bad date becomes null. */
  readonly metadata: ItemMetadata & Partial<ItemDetails>;
  /** Further members of a new item. Unlike `metadata`, they are lost with an interrupted commit. */
  readonly patch?: ItemPatch;
  /** The new item goes to Recently deleted, also after an interrupted commit. */
  readonly isDeleted?: boolean;
  readonly folderId: string | null;
  /** Read to its end. The caller closes it. */
  readonly content: ByteStream;
  /**
   * The item whose blob this content replaces, once it has been read back. That item keeps its id,
   * edits and face tags, and `id` becomes its `blobId`. If it is gone, a new item is added.
   */
  readonly replacedItemId?: string;
  /** Edits for the commit that adds the item. `index` does not hold the item yet. */
  readonly createEdits?: (index: VaultIndex) => readonly IndexEdit[];
}

/** Writes items, and commits them in batches: when a pack is full, or after 5 seconds. */
export interface ItemWriter {
  /**
   * Resolves when the blob is on the drive, before its commit. Calls may overlap. `preview` is
   * awaited after the content is written, so that decoding overlaps; it must not reject.
   */
  addItem(item: NewItem, preview?: Promise<ItemPreview | null>): Promise<void>;
  /** Commits every added item. Call it after all `addItem` calls settle, also on failure. */
  finishWriting(): Promise<void>;
}

export interface DeletionOptions {
  /** Leaves the video of a live photo as an item of its own. */
  readonly keepsMotionVideos?: boolean;
}

/**
 * An unlocked vault. Methods reject with `VaultError`, `StorageError` or an abort error. Writes
 * wait for loading and recovery, and resolve once they are durable in both index slots.
 */
export interface Vault {
  readonly vaultId: string;
  /** Rooted at the directory that holds `header`. */
  readonly storage: VaultStorage;
  /** A backup accepts no write except `promoteBackup`. */
  getViewOnlyReason(): ViewOnlyReason | null;

  getLoadState(): LoadState;
  /** Rejects with `indexDamaged`, or with the storage error that interrupted loading. */
  waitUntilLoaded(): Promise<void>;
  /**
   * Resolves when loading, orphan cleanup and every queued write have ended. Blobs whose commit
   * failed are in the index by then, unless the drive still refuses writes.
   */
  waitUntilIdle(): Promise<void>;
  getIndex(): VaultIndex;
  getItem(itemId: string): Item | undefined;
  /** `itemChanges` is null when the load state changed or the whole index was replaced. */
  subscribe(listener: IndexListener, itemPass?: ItemPass): Unsubscribe;

  /** A random UUIDv4. */
  createId(): string;
  /**
   * Commits edits atomically. `createEdits` runs once, after all earlier writes and on the complete
   * index, so its checks cannot race with them; what it throws is passed to the caller. Edits may
   * precede the orphan cleanup of an unlock, but an empty list awaits it, and rejects if it fails.
   */
  commitEdits(createEdits: (index: VaultIndex) => readonly IndexEdit[]): Promise<void>;
  /** `name` is trimmed and shortened to the limit. A blank one rejects with `invalidChange`. */
  renameVault(name: string): Promise<void>;
  /** Finds or creates nested folders, with names adjusted to the limits; returns the last id. */
  ensureFolderPath(parentId: string | null, names: readonly string[]): Promise<string | null>;
  createItemWriter(onCommit?: (items: readonly Item[]) => void): ItemWriter;
  /** Adds or replaces thumbnails, keyed by item id. */
  savePreviews(previews: ReadonlyMap<string, ItemPreview>): Promise<void>;
  /** Adds or replaces texts. They are stored in packs, like thumbnails. */
  saveTexts(updates: readonly TextUpdate[]): Promise<void>;
  /** Removes the items with their blobs, pack entries and face tags. Works on a full drive. */
  deleteItemsPermanently(
    itemIds: readonly string[],
    signal?: AbortSignal,
    options?: DeletionOptions,
  ): Promise<void>;

  /** Null where a thumbnail is absent or damaged. Items in one pack share a read. */
  readThumbnails(items: readonly Item[]): Promise<(Uint8Array | null)[]>;
  /** Likewise for texts. */
  readTexts(items: readonly Item[]): Promise<(string | null)[]>;
  /** The whole content, after the whole blob has authenticated. For photos only. */
  readItem(item: Item, options?: TransferOptions): Promise<Uint8Array>;
  /**
   * Passes authenticated chunks to `onChunk`, whose argument is valid until it resolves. If this
   * rejects, the caller discards what it received.
   */
  streamItem(
    item: Item,
    onChunk: (chunk: Uint8Array) => Promise<void> | void,
    options?: TransferOptions,
  ): Promise<void>;
  /** Seekable content for playback. Closing the vault closes the reader. */
  openItem(item: Item): Promise<RandomAccessReader>;
  /** Reads the blob back, past the page cache where possible, and matches `contentHash`. */
  verifyItem(item: Item, options?: TransferOptions): Promise<{ isCacheBypassed: boolean }>;
  /** Those of `items` with a file that is missing or has the wrong size. Reads no content. */
  findIncompleteItems(items: readonly Item[], signal?: AbortSignal): Promise<Item[]>;
  /** The item's name, dates and folder path as at its import. Reads the blob's first chunk. */
  readDescriptor(item: Item): Promise<Descriptor>;

  /** Encrypts an item into `stagingStorage` without touching the drive. */
  stageItem(stagingStorage: VaultStorage, item: NewItem): Promise<void>;
  /** Moves this vault's staged items to the drive, without thumbnails; returns their count. */
  importStagedItems(stagingStorage: VaultStorage, options?: TransferOptions): Promise<number>;
  /** Encrypts state that is kept on the phone but contains names, such as a pending import. */
  encryptText(text: string): string;
  /** Null if `ciphertext` does not authenticate under this vault's key. */
  decryptText(ciphertext: string): string | null;
  /** The concatenated keyed hashes of `texts`, each 32 hexadecimal digits, for the sources' records. */
  hashTexts(texts: readonly string[]): string;
  /** As `encryptText`, for the content of the file at `path`, to which the result is bound. */
  encryptBytes(bytes: Uint8Array, path: string): Uint8Array;
  decryptBytes(ciphertext: Uint8Array, path: string): Uint8Array | null;

  /** Changes with every password change, on any device. */
  getPasswordId(): string;
  getEraseThreshold(): number | null;
  setEraseThreshold(eraseThreshold: number | null): Promise<void>;
  /** Writes nothing, and does not count as an unlock attempt. */
  verifyPassword(password: string): Promise<boolean>;
  changePassword(newPassword: string, kdfLimits: KdfLimits): Promise<void>;
  /** Passes `task` a copy of the master key, and zeroes the copy when the task ends. */
  runWithMasterKey<Result>(task: (masterKey: Uint8Array) => Promise<Result>): Promise<Result>;

  /** Aborts and awaits running reads and writes, then zeroes the keys. Never rejects. */
  close(): Promise<void>;
}
