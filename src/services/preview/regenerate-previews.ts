import { throwIfAborted } from '../../lib/abort';
import { isItemReadError, type Item, type ItemPreview, type Vault } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { runWithMediaUri } from '../media/media-uri';
import { readPhoto } from '../media/read-photo';
import { createFileTracker } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';
import { createItemPreview, isDecodableKind } from './create-item-preview';

/** About half a pack. */
export const PREVIEW_BATCH_SIZE = 32;

export interface PreviewDependencies extends Pick<Platform, 'mediaDecoder'> {
  readonly vault: Vault;
  /** Without these, only photos are decoded. */
  readonly mediaPorts?: Pick<Platform, 'mediaUriProvider' | 'tempFileStore'>;
}

export function isPreviewMissing({ kind, thumbLength, perceptualHash }: Item): boolean {
  return thumbLength === 0 ? isDecodableKind(kind) : kind === 'photo' && perceptualHash === null;
}

async function createStoredItemPreview(
  { vault, mediaDecoder, mediaPorts }: PreviewDependencies,
  item: Item,
  signal: AbortSignal,
): Promise<ItemPreview | null> {
  const photo = item.kind === 'photo' && (await readPhoto({ vault, item, signal }));
  if (photo) return createItemPreview(mediaDecoder, { bytes: photo.bytes }, 'photo', item.mime);
  if (!mediaPorts || !isDecodableKind(item.kind)) return null;
  // As `other`, a PDF or a very large photo is served in ranges, with no copy in a file or in memory.
  return runWithMediaUri(mediaPorts, { vault, item: { ...item, kind: 'other' }, signal }, (uri) =>
    createItemPreview(mediaDecoder, { uri }, item.kind, item.mime),
  );
}

/**
 * Decodes `items` one at a time, and saves their thumbnails, hashes and dimensions. Returns the
 * items that are damaged or that this platform cannot decode.
 */
export async function regeneratePreviews(
  dependencies: PreviewDependencies,
  items: readonly Item[],
  context: OperationContext,
): Promise<Item[]> {
  const { signal } = context;
  const trackFile = createFileTracker(items, context);
  const failedItems: Item[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += PREVIEW_BATCH_SIZE) {
    const previews = new Map<string, ItemPreview>();
    for (const item of items.slice(startIndex, startIndex + PREVIEW_BATCH_SIZE)) {
      try {
        const preview = await trackFile(item, () =>
          createStoredItemPreview(dependencies, item, signal),
        );
        if (preview) previews.set(item.id, preview);
      } catch (error) {
        if (!isItemReadError(error)) throw error;
      }
      throwIfAborted(signal);
      if (!previews.has(item.id)) failedItems.push(item);
    }
    if (previews.size > 0) await dependencies.vault.savePreviews(previews);
  }
  return failedItems;
}
