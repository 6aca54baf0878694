import { throwIfAborted } from '../../lib/abort';
import { groupBy } from '../../lib/group-by';
import { isItemReadError, type Item, type Vault } from '../../lib/vault';
import { checkStructure, type StructureReport } from '../../lib/vault/recovery/check-structure';
import { SLOT_FILES } from '../../lib/vault/format/vault-files';
import { createFileTracker } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';

/** `quick` checks presence and sizes; `full` also decrypts and hashes everything. */
export type CheckMode = 'quick' | 'full';

export interface CheckReport extends StructureReport {
  readonly mode: CheckMode;
  readonly itemCount: number;
}

/** What any check reports while the load state is `damaged`. */
export const LOST_INDEX_REPORT: CheckReport = {
  mode: 'quick',
  itemCount: 0,
  isIndexLost: true,
  damagedFiles: SLOT_FILES,
  damagedItems: [],
  damagedThumbnailItems: [],
  unindexedCount: 0,
  unreadableCount: 0,
  unrecognizedBlobs: [],
};

/** Returns those of `items` that do not decrypt to their `contentHash`. */
export async function findDamagedItems(
  vault: Vault,
  items: readonly Item[],
  context: OperationContext,
): Promise<Item[]> {
  const trackFile = createFileTracker(items, context);
  const damagedItems: Item[] = [];
  for (const item of items) {
    throwIfAborted(context.signal);
    try {
      await trackFile(item, (onProgress) =>
        vault.verifyItem(item, { signal: context.signal, onProgress }),
      );
    } catch (error) {
      if (!isItemReadError(error)) throw error;
      damagedItems.push(item);
    }
  }
  // An item that was deleted or given a new blob meanwhile is not damaged.
  return damagedItems.filter((item) => vault.getItem(item.id)?.blobId === item.blobId);
}

async function findDamagedThumbnails(
  vault: Vault,
  { signal, reportProgress }: OperationContext,
): Promise<Item[]> {
  const items = vault.getIndex().items.filter((item) => item.thumbLength > 0);
  const damagedItems: Item[] = [];
  const progress = {
    phase: 'checkingThumbnails' as const,
    currentName: null,
    completedBytes: 0,
    totalBytes: 0,
  };
  let completedCount = 0;
  for (const packItems of groupBy(items, (item) => item.thumbBlobId).values()) {
    throwIfAborted(signal);
    reportProgress({ ...progress, completedCount, totalCount: items.length });
    const thumbnails = await vault.readThumbnails(packItems);
    damagedItems.push(
      ...packItems.filter((item, index) => !thumbnails[index] && vault.getItem(item.id)),
    );
    completedCount += packItems.length;
  }
  return damagedItems;
}

/** Writes nothing. */
export async function checkVault(
  vault: Vault,
  mode: CheckMode,
  context: OperationContext,
): Promise<CheckReport> {
  const structure = await checkStructure(vault.core, context.signal);
  const { items } = vault.getIndex();
  const report = { ...structure, mode, itemCount: items.length };
  if (mode === 'quick') return report;
  return {
    ...report,
    damagedItems: await findDamagedItems(vault, items, context),
    damagedThumbnailItems: await findDamagedThumbnails(vault, context),
  };
}
