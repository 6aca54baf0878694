import { throwIfAborted } from '../../lib/abort';
import { DocumentError } from '../../lib/documents/document-error';
import type { DocumentText } from '../../lib/reading/document-text';
import { canHaveText, encodeStoredText, isTextUnread } from '../../lib/documents/stored-text';
import { createFileTracker } from '../../lib/progress-tracker';
import { hasSliceEnded, yieldToEventLoop } from '../../lib/time-slices';
import { skipUnreadableItem, type Item, type TextUpdate, type Vault } from '../../lib/vault';
import type { OperationContext } from '../session/vault-session';
import { readContentText } from './item-pages';

/** A scanner app stamps its name or a page number on a page that is otherwise a picture. */
const MAX_STAMP_LENGTH = 80;
const MIN_SCANNED_PAGE_BYTES = 20_000;

// A batch is saved when it reaches one of these. An interruption loses at most one batch.
const MAX_BATCH_COUNT = 200;
const MAX_BATCH_LENGTH = 1_000_000;
const MAX_BATCH_MS = 3000;

export function needsExtraction(item: Item): boolean {
  return (
    item.kind !== 'photo' && item.deletedAt === null && isTextUnread(item) && canHaveText(item)
  );
}

function listOcrPages({ sizeBytes }: Item, { pages, pageCount }: DocumentText): number[] {
  if (pageCount === null) return [];
  const maxLength = sizeBytes / pageCount >= MIN_SCANNED_PAGE_BYTES ? MAX_STAMP_LENGTH : 0;
  return pages.flatMap((text, pageIndex) => (text.length <= maxLength ? pageIndex : []));
}

/** A fault of the file itself is a result, to be stored like any other. */
export async function extractText(
  vault: Vault,
  item: Item,
  signal: AbortSignal,
): Promise<TextUpdate> {
  try {
    const content = await readContentText(vault, item, { signal });
    const { pages, pageCount, isTruncated: isPartial } = content;
    const ocrPageIndexes = listOcrPages(item, content);
    return { item, pageCount, ...encodeStoredText({ pages, ocrPageIndexes, isPartial }) };
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    return { item, text: null, textState: error.code };
  }
}

/** Takes items until a batch is full or none is left, and saves their text in one commit. */
export async function extractBatch(
  vault: Vault,
  takeItem: () => Item | undefined,
  readText: (item: Item) => Promise<TextUpdate | null>,
  signal: AbortSignal,
): Promise<void> {
  const updates: TextUpdate[] = [];
  const endMs = performance.now() + MAX_BATCH_MS;
  let length = 0;
  while (
    updates.length < MAX_BATCH_COUNT &&
    length < MAX_BATCH_LENGTH &&
    performance.now() < endMs
  ) {
    const item = takeItem();
    if (!item) break;
    if (hasSliceEnded()) await yieldToEventLoop(signal);
    throwIfAborted(signal);
    const update = await readText(item);
    if (update) updates.push(update);
    length += update?.text?.length ?? 0;
  }
  if (updates.length > 0) await vault.saveTexts(updates);
}

/** Extracts and stores the text of every paper that lacks it. A damaged item is left for later. */
export async function extractMissingTexts(vault: Vault, context: OperationContext): Promise<void> {
  const { signal } = context;
  const items = vault.getIndex().items.filter(needsExtraction);
  const trackFile = createFileTracker(items, context);
  const readText = (item: Item): Promise<TextUpdate | null> =>
    trackFile(item, () => extractText(vault, item, signal)).catch(skipUnreadableItem);
  let itemIndex = 0;
  while (itemIndex < items.length)
    await extractBatch(vault, () => items[itemIndex++], readText, signal);
}
