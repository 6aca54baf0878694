import type { Item } from '../model/entities';
import type { IndexChange } from '../model/index-change';
import type { ItemPreview } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { readPackFields } from './read-items';
import {
  createReferenceChanges,
  rewriteStalePacks,
  storePackEntries,
  syncBlobDirectories,
} from './store-packs';

/** Call within `runWrite`. */
export async function savePreviews(
  core: VaultCore,
  previews: ReadonlyMap<string, ItemPreview>,
): Promise<void> {
  const items = [...previews.keys()].flatMap((id) => core.store.getItem(id) ?? []);
  const seekTables = await readPackFields(core, items, 'seekTable');
  const entries = items.map(({ id, blobId }, index) => ({
    blobId,
    thumbnail: previews.get(id)!.thumbnail,
    seekTable: seekTables[index] ?? null,
  }));
  const patches = items.map((item): IndexChange => {
    const { width, height, perceptualHash } = previews.get(item.id)!;
    return {
      type: 'updateItems',
      ids: [item.id],
      patch: {
        width: width ?? item.width,
        height: height ?? item.height,
        perceptualHash: perceptualHash ?? item.perceptualHash,
      },
    };
  });
  await core.requestRecoveryOnFailure(async () => {
    const references = await storePackEntries(core, entries);
    await syncBlobDirectories(core, references);
    await core.store.commitChanges([...createReferenceChanges(items, references), ...patches]);
  });
  await rewriteStalePacks(core);
}

/** Removes the items' pack entries. */
export async function discardThumbnails(
  core: VaultCore,
  damagedItems: readonly Item[],
): Promise<void> {
  if (damagedItems.length === 0) return;
  await core.runWrite(async () => {
    const items = damagedItems.flatMap(({ id }) => core.store.getItem(id) ?? []);
    await core.store.commitChanges(createReferenceChanges(items, null));
    await rewriteStalePacks(core);
  });
}
