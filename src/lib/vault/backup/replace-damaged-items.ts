import { createReaderStream, runAndClose } from '../../byte-io';
import { groupBy } from '../../group-by';
import { createFileTracker } from '../../progress-tracker';
import { getPackEndOffset } from '../format/blob/pack';
import { ignoreStorageError } from '../format/vault-files';
import { findDamagedItems, findDamagedPackEntries } from '../maintenance/check-vault';
import { skipUnreadableItem } from '../maintenance/item-read-error';
import { createPhaseContext, type TaskContext } from '../maintenance/task-context';
import type { Item } from '../model/entities';
import { createProgressHandler } from '../operations/read-items';
import { getVaultCore } from '../runtime/core-registry';
import type { ItemWriter, TransferOptions, Vault } from '../runtime/vault';
import { replaceItemFiles, replaceStoredFile } from './copy-files';

interface Replacement {
  readonly replacedItems: readonly Item[];
  readonly damagedItems: readonly Item[];
  /** Those of `damagedItems` that have no intact copy in the source either. */
  readonly unavailableItems: readonly Item[];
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
    const sourceCore = getVaultCore(source);
    const handleProgress = createProgressHandler(sourceCore, options);
    const copy = replaceItemFiles(sourceCore, item, getVaultCore(target), handleProgress);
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
  operationContext: TaskContext,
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
  const intactIds = new Set(intactItems.map((item) => item.id));
  return {
    replacedItems,
    damagedItems: items.filter((item) => !replacedIds.has(item.id)),
    unavailableItems: items.filter((item) => !intactIds.has(item.id)),
  };
}

/** Replaces the packs of a backup's `items` where the source reads their entries. */
export async function replaceDamagedPacks(
  source: Vault,
  backup: Vault,
  items: readonly Item[],
  signal: AbortSignal,
): Promise<void> {
  const sourceCore = getVaultCore(source);
  const backupCore = getVaultCore(backup);
  for (const [blobId, packItems] of groupBy(items, (item) => item.thumbBlobId)) {
    if (blobId === null || (await findDamagedPackEntries(source, packItems)).length > 0) continue;
    const directoryPath = backupCore.getDirectoryPath(packItems[0]!.packDirectoryIndex);
    const sizeBytes = Math.max(...packItems.map(getPackEndOffset));
    const checkCancellation = createProgressHandler(sourceCore, { signal });
    await replaceStoredFile(
      sourceCore.context,
      { directoryPath, blobId, sizeBytes },
      backupCore.context,
      directoryPath,
      checkCancellation,
    );
  }
}
