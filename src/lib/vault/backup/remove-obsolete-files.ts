import type { Item } from '../model/entities';
import { createTombstone } from '../operations/delete-items';
import { MAX_BATCH_COUNT } from '../operations/store-packs';
import type { VaultCore } from '../runtime/vault-core';
import type { CopyPlan } from './copy-plan';
import { findReferencedFiles, listBlobDirectories, type StoredFile } from './stored-files';

/** Those of the plan's obsolete files that none of the destination's `items` needs. */
export async function findUnneededFiles(
  { context, store }: VaultCore,
  { obsoleteFiles }: CopyPlan,
  items: readonly Item[],
  signal: AbortSignal,
): Promise<StoredFile[]> {
  if (obsoleteFiles.length === 0) return [];
  const listings = await listBlobDirectories(context.storage);
  const files = await findReferencedFiles(context, { ...store.index, items }, listings, signal);
  const neededIds = new Set(files.map((file) => file.blobId));
  return obsoleteFiles.filter((file) => !neededIds.has(file.blobId));
}

/** Commits the removal of `items` from a backup, in batches that fit the reserve of a full drive. */
export async function removeBackupItems(
  core: VaultCore,
  items: readonly Item[],
  signal: AbortSignal,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += MAX_BATCH_COUNT) {
    core.throwIfCancelled(signal);
    const batch = items.slice(startIndex, startIndex + MAX_BATCH_COUNT);
    await core.store.commitChanges([
      { type: 'removeItems', ids: batch.map(({ id }) => id) },
      { type: 'addTombstones', tombstones: batch.map((item) => createTombstone(core, item)) },
    ]);
  }
}
