import { encodeUtf8 } from '../format/bytes';
import type { Item } from '../model/entities';
import type { TextUpdate } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { readPackFields } from './read-items';
import { updatePackEntries } from './store-packs';

/** Call within `runWrite`. */
export function saveTexts(core: VaultCore, updates: readonly TextUpdate[]): Promise<void> {
  return updatePackEntries(
    core,
    updates.flatMap(({ item: { id, blobId }, text, textState, pageCount }) => {
      const item = core.store.getItem(id);
      if (item?.blobId !== blobId) return [];
      const entry = { text: text === null ? null : encodeUtf8(text) };
      return { item, entry, patch: { textState, pageCount: pageCount ?? item.pageCount } };
    }),
  );
}

export async function readTexts(
  core: VaultCore,
  items: readonly Item[],
): Promise<(string | null)[]> {
  const entries = await readPackFields(core, items, 'text');
  return entries.map((bytes) => bytes && core.context.sodium.decodeUtf8(bytes));
}
