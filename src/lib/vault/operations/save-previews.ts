import type { Item } from '../model/entities';
import type { ItemPreview } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { createReferenceChanges, rewriteStalePacks, updatePackEntries } from './store-packs';

/** Call within `runWrite`. */
export function savePreviews(
  core: VaultCore,
  previews: ReadonlyMap<string, ItemPreview>,
): Promise<void> {
  return updatePackEntries(
    core,
    [...previews].flatMap(([itemId, { thumbnail, width, height, perceptualHash }]) => {
      const item = core.store.getItem(itemId);
      if (!item) return [];
      const patch = {
        width: width ?? item.width,
        height: height ?? item.height,
        perceptualHash: perceptualHash ?? item.perceptualHash,
      };
      return { item, entry: { thumbnail }, patch };
    }),
  );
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
