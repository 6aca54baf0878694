import { createReaderStream, runAndClose } from '../../lib/byte-io';
import { groupBy } from '../../lib/group-by';
import { replaceItemFiles, replaceStoredFile } from '../../lib/vault/backup/copy-files';
import {
  skipUnreadableItem,
  ignoreStorageError,
  type Item,
  type TransferOptions,
  type Vault,
} from '../../lib/vault';
import { createProgressHandler } from '../../lib/vault/operations/read-items';
import type { ItemWriter } from '../../lib/vault/runtime/vault';
import { findDamagedItems } from '../check/check-vault';
import { createFileTracker } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';
import { createPhaseContext } from './operation-phase';

interface Replacement {
  readonly replacedItems: readonly Item[];
  readonly damagedItems: readonly Item[];
  /** How many of `damagedItems` have no intact copy in the source either. */
  readonly unavailableCount: number;
}

async function replaceItem(
  source: Vault,
  item: Item,
  target: Vault,
  writer: ItemWriter,
  options: TransferOptions,
): Promise<void> {
  const targetItem = target.getItem(item.id);
  if (!targetItem) return;
  if (targetItem.blobId === item.blobId) {
    const handleProgress = createProgressHandler(source.core, options);
    const copy = replaceItemFiles(source.core, item, target.core, handleProgress);
    if ((await ignoreStorageError(copy, 'ioError')) !== null) return;
  }
  if (target.getViewOnlyReason()) return;
  // The blobs have different keys, or the damaged file cannot be deleted, so a new blob is written.
  const metadata = await source.readDescriptor(item);
  const newItem = { ...options, metadata, folderId: targetItem.folderId, replacedItemId: item.id };
  await runAndClose(createReaderStream(await source.openItem(item)), (content) =>
    writer.addItem({ ...newItem, id: target.createId(), content }),
  );
}

/** Replaces the blobs of `items` in `target` with those of `source` that verify, and verifies them. */
export async function replaceDamagedItems(
  source: Vault,
  target: Vault,
  items: readonly Item[],
  operationContext: OperationContext,
): Promise<Replacement> {
  const context = createPhaseContext(operationContext, 'replacingDamagedItems');
  const candidates = items.flatMap(({ id }) => source.getItem(id) ?? []);
  const damagedCandidates = new Set(await findDamagedItems(source, candidates, context));
  const intactItems = candidates.filter((item) => !damagedCandidates.has(item));

  const trackFile = createFileTracker(intactItems, context);
  const writer = target.createItemWriter();
  try {
    for (const item of intactItems) {
      // The verification below reports a skipped item.
      await trackFile(item, (onProgress) =>
        replaceItem(source, item, target, writer, { signal: context.signal, onProgress }),
      ).catch(skipUnreadableItem);
    }
  } finally {
    await ignoreStorageError(writer.finishWriting(), 'ioError');
  }
  const copies = intactItems.flatMap(({ id }) => target.getItem(id) ?? []);
  const damagedCopies = new Set(await findDamagedItems(target, copies, context));
  const replacedItems = copies.filter((item) => !damagedCopies.has(item));
  const replacedIds = new Set(replacedItems.map((item) => item.id));
  return {
    replacedItems,
    damagedItems: items.filter((item) => !replacedIds.has(item.id)),
    unavailableCount: items.length - intactItems.length,
  };
}

/** Replaces the packs of a backup's `items` where the source reads their thumbnails. */
export async function replaceDamagedPacks(
  source: Vault,
  backup: Vault,
  items: readonly Item[],
  signal: AbortSignal,
): Promise<void> {
  for (const [blobId, packItems] of groupBy(items, (item) => item.thumbBlobId)) {
    if (blobId === null || (await source.readThumbnails(packItems)).includes(null)) continue;
    const directoryPath = backup.core.getDirectoryPath(packItems[0]!.packDirectoryIndex);
    const sizeBytes = Math.max(...packItems.map((item) => item.thumbOffset + item.thumbLength));
    const checkCancellation = createProgressHandler(source.core, { signal });
    await replaceStoredFile(
      source.core.context,
      { directoryPath, blobId, sizeBytes },
      backup.core.context,
      directoryPath,
      checkCancellation,
    );
  }
}
