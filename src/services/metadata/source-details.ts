import { chooseSourceDate } from '../../lib/media/metadata/choose-capture-date';
import type { SourceDetails } from '../../lib/media/metadata/media-metadata';
import { hasSliceEnded, yieldToEventLoop } from '../../lib/time-slices';
import {
  skipUnreadableItem,
  type Descriptor,
  type Item,
  type ItemPatch,
  type Vault,
} from '../../lib/vault';
import {
  commitInBatches,
  createDatePatch,
  createDetailPatch,
  createItemEdits,
  hasEditedDate,
} from './item-patches';

export interface ItemSourceDetails extends SourceDetails {
  readonly itemId: string;
}

/** Without a `descriptor`, nothing counts as the user's edit. */
function createSourcePatch(item: Item, source: SourceDetails, descriptor?: Descriptor): ItemPatch {
  const capturedAt = chooseSourceDate(item, source);
  const keepsDate =
    capturedAt === item.capturedAt || (descriptor && hasEditedDate(item, descriptor));
  const details = { ...source.sidecar, fileModifiedAt: source.fileModifiedAt };
  return {
    ...createDetailPatch(item, details, descriptor ?? item),
    ...(!keepsDate && createDatePatch(capturedAt)),
  };
}

/** Gives stored items what another copy's source knows, except where the user has made an edit. */
export async function applySourceDetails(
  vault: Vault,
  sources: readonly ItemSourceDetails[],
  signal: AbortSignal,
): Promise<void> {
  const updates: { source: ItemSourceDetails; descriptor?: Descriptor }[] = [];
  for (const source of sources) {
    if (hasSliceEnded()) await yieldToEventLoop(signal);
    const item = vault.getItem(source.itemId);
    if (!item || Object.keys(createSourcePatch(item, source)).length === 0) continue;
    // A modification time fills only fields that the user cannot empty.
    const descriptor =
      source.sidecar && (await vault.readDescriptor(item).catch(skipUnreadableItem));
    if (descriptor || !source.sidecar)
      updates.push({ source, descriptor: descriptor ?? undefined });
  }
  await commitInBatches(vault, updates, signal, ({ source, descriptor }) =>
    createItemEdits(vault, source.itemId, (item) => createSourcePatch(item, source, descriptor)),
  );
}
