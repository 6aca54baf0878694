import { throwIfAborted } from '../../lib/abort';
import {
  normalizeDetails,
  type Descriptor,
  type IndexEdit,
  type Item,
  type ItemDetails,
  type ItemPatch,
  type Vault,
} from '../../lib/vault';

const BATCH_SIZE = 200;

/** Whether the user has set the item's date. */
export function hasEditedDate(item: Item, descriptor: Descriptor): boolean {
  return (
    item.capturedAt !== null &&
    item.capturedAt !== (item.detectedCapturedAt ?? descriptor.capturedAt)
  );
}

/** Changes the date without making it the user's edit. */
export function createDatePatch(capturedAt: string | null): ItemPatch {
  return { capturedAt, detectedCapturedAt: capturedAt };
}

/** Fills the empty fields of `item`. One that `imported` has was emptied by the user, and stays so. */
export function createDetailPatch(
  item: Item,
  details: Partial<ItemDetails>,
  imported: ItemDetails,
): ItemPatch {
  const { fileModifiedAt, caption, keywords, latitude, longitude } = normalizeDetails({
    ...details,
    keywords: item.keywords.concat(details.keywords ?? []),
  });
  return {
    ...(fileModifiedAt !== null && item.fileModifiedAt === null && { fileModifiedAt }),
    ...(caption !== null && (item.caption ?? imported.caption) === null && { caption }),
    ...(keywords.length > item.keywords.length && { keywords }),
    ...(latitude !== null &&
      (item.latitude ?? imported.latitude) === null && { latitude, longitude }),
    ...(details.isFavorite && !item.isFavorite && !imported.isFavorite && { isFavorite: true }),
  };
}

/** Call within `commitEdits`, so that `createPatch` sees every edit that the user has made. */
export function createItemEdits(
  vault: Vault,
  itemId: string,
  createPatch: (item: Item) => ItemPatch,
): IndexEdit[] {
  const item = vault.getItem(itemId);
  const patch = item ? createPatch(item) : {};
  return Object.keys(patch).length > 0 ? [{ type: 'updateItems', ids: [itemId], patch }] : [];
}

export async function commitInBatches<Update>(
  vault: Vault,
  updates: readonly Update[],
  signal: AbortSignal,
  createEdits: (update: Update) => IndexEdit[],
): Promise<void> {
  for (let startIndex = 0; startIndex < updates.length; startIndex += BATCH_SIZE) {
    throwIfAborted(signal);
    await vault.commitEdits(() =>
      updates.slice(startIndex, startIndex + BATCH_SIZE).flatMap(createEdits),
    );
  }
}
