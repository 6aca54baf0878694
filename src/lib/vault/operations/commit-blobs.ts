import { NO_PACK_REFERENCE, type PackEntry } from '../format/blob/pack';
import type { BlobSummary } from '../format/blob/write-blob';
import { formatUtcDateTime } from '../model/date-time';
import type { BlobAddress, Folder, Item, PackReference, StoredItem } from '../model/entities';
import type { IndexChange } from '../model/index-change';
import { ITEM_DEFAULTS } from '../model/item-fields';
import type { ItemPreview, NewItem } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { ignoreStorageError } from '../format/vault-files';
import { createTombstone, deleteTombstonedBlob } from './delete-items';
import { readPackFields } from './read-items';
import { rewriteStalePacks, storePackEntries, syncBlobDirectories } from './store-packs';

/** An item blob that is on the drive and not yet in the index. */
export interface UncommittedBlob
  extends BlobAddress, BlobSummary, Pick<NewItem, 'patch' | 'createEdits'> {
  /** The id of a new item. `blobId` by default, which makes re-indexing a blob idempotent. */
  readonly itemId?: string;
  readonly folderId: string | null;
  readonly preview: ItemPreview | null;
}

export function toPackEntry({ blobId, preview, seekTable }: UncommittedBlob): PackEntry {
  return { blobId, thumbnail: preview?.thumbnail ?? null, seekTable };
}

const getItemId = (blob: UncommittedBlob): string => blob.itemId ?? blob.blobId;

export function toStoredItem(blob: UncommittedBlob, reference = NO_PACK_REFERENCE): StoredItem {
  const { folderPath, replaces, deletedInLineageId, ...metadata } = blob.descriptor;
  return {
    ...ITEM_DEFAULTS,
    ...metadata,
    ...blob.patch,
    ...reference,
    id: getItemId(blob),
    blobId: blob.blobId,
    blobDirectoryIndex: blob.directoryIndex,
    folderId: blob.folderId,
    contentOffset: blob.contentOffset,
    sizeBytes: blob.sizeBytes,
    contentHash: blob.contentHash,
    width: blob.preview?.width ?? metadata.width,
    height: blob.preview?.height ?? metadata.height,
    perceptualHash: blob.preview?.perceptualHash ?? null,
  };
}

/** Undefined also if that item has since been removed or given another blob. */
export function findReplacedItem(core: VaultCore, { descriptor }: BlobSummary): Item | undefined {
  const item = descriptor.replaces && core.store.getItem(descriptor.replaces.itemId);
  return item?.blobId === descriptor.replaces?.blobId ? item : undefined;
}

function createReplacementChanges(
  core: VaultCore,
  item: Item,
  blob: UncommittedBlob,
  reference: PackReference,
  blobSequence: number,
): IndexChange[] {
  const { blobId, contentOffset, sizeBytes, contentHash } = blob;
  // Backups cover items by `blobSequence`, and hold the previous content.
  const isNewContent = contentHash !== item.contentHash;
  const patch = {
    blobId,
    blobDirectoryIndex: blob.directoryIndex,
    contentOffset,
    sizeBytes,
    contentHash,
    addedAt: isNewContent ? blob.descriptor.addedAt : item.addedAt,
    blobSequence: isNewContent ? blobSequence : item.blobSequence,
    perceptualHash: blob.preview?.perceptualHash ?? item.perceptualHash,
    textState: null,
    // The previous content may be a copy whose location Android had zeroed.
    latitude: item.latitude ?? blob.descriptor.latitude,
    longitude: item.longitude ?? blob.descriptor.longitude,
  };
  return [
    { type: 'setPackReference', id: item.id, reference },
    { type: 'updateItems', ids: [item.id], patch },
    { type: 'addTombstones', tombstones: [createTombstone(core, item)] },
  ];
}

/** A replacement without a preview keeps the thumbnail of its item. */
async function createPackEntries(
  core: VaultCore,
  blobs: readonly UncommittedBlob[],
  replacedItems: ReadonlyMap<UncommittedBlob, Item>,
): Promise<PackEntry[]> {
  const entries: PackEntry[] = [];
  for (const blob of blobs) {
    const entry = toPackEntry(blob);
    const item = blob.preview ? undefined : replacedItems.get(blob);
    const [thumbnail = entry.thumbnail] = item
      ? await readPackFields(core, [item], 'thumbnail')
      : [];
    entries.push({ ...entry, thumbnail });
  }
  return entries;
}

/**
 * Writes the blobs' pack, and commits each blob as a new item or in place of the blob that it
 * replaces. Passes those items to `onCommit`. Call within `runWrite`.
 */
export async function commitBlobs(
  core: VaultCore,
  blobs: readonly UncommittedBlob[],
  newFolders: readonly Folder[],
  onCommit?: (items: readonly Item[]) => void,
): Promise<void> {
  const { store } = core;
  // Of several replacements for one item, the last applies and the others become items.
  const blobsByItem = new Map(blobs.map((blob) => [findReplacedItem(core, blob), blob]));
  const replacedItems = new Map(
    [...blobsByItem].flatMap(([item, blob]) => (item ? [[blob, item] as const] : [])),
  );
  const entries = await createPackEntries(core, blobs, replacedItems);
  // Content matters more than thumbnails: on a full drive it is committed without them.
  const references = await ignoreStorageError(storePackEntries(core, entries), 'driveFull');
  await syncBlobDirectories(
    core,
    references,
    blobs.map((blob) => blob.directoryIndex),
  );
  const getReference = ({ blobId }: UncommittedBlob): PackReference =>
    references?.get(blobId) ?? NO_PACK_REFERENCE;
  const newBlobs = blobs.filter((blob) => !replacedItems.has(blob));
  const { lastBlobSequence = 0, lineageId = core.createId() } = store.index.properties;
  const blobSequence = lastBlobSequence + 1;
  const deletedAt = formatUtcDateTime(new Date());
  const items = newBlobs.map((blob) => ({
    ...toStoredItem(blob, getReference(blob)),
    // A rebuilt index has another `lineageId`, and cannot tell whether the user restored the item.
    ...(blob.descriptor.deletedInLineageId === lineageId && { deletedAt }),
    blobSequence,
  }));
  await store.commitChanges([
    { type: 'updateProperties', patch: { lastBlobSequence: blobSequence, lineageId } },
    { type: 'putFolders', folders: newFolders },
    { type: 'addItems', items },
    ...[...replacedItems].flatMap(([blob, item]) =>
      createReplacementChanges(core, item, blob, getReference(blob), blobSequence),
    ),
    ...blobs.flatMap((blob) => blob.createEdits?.(store.index) ?? []),
  ]);
  onCommit?.(blobs.map((blob) => store.getItem(replacedItems.get(blob)?.id ?? getItemId(blob))!));
  await core.keyRecords.createReplicaIfDue(store.index.items);
  if (replacedItems.size === 0) return;
  for (const item of replacedItems.values()) {
    // A damaged file that cannot be deleted keeps its tombstone.
    await ignoreStorageError(deleteTombstonedBlob(core, createTombstone(core, item)), 'ioError');
  }
  await rewriteStalePacks(core);
}
