import * as z from 'zod';
import type { CheckOptions, Item } from '../../lib/vault';
import type { ResumableContext } from '../operations/operation-definition';

// What a killed process has to decrypt again. Each checkpoint is a write on the phone.
const MAX_CHECKPOINT_ITEM_COUNT = 64;
const MAX_CHECKPOINT_BYTES = 64 * 1024 * 1024;

/** Blobs that have verified. Unlike a position in the timeline, ids survive edits between runs. */
export const checkCheckpointSchema = z.array(z.string());

export type CheckCheckpoint = z.infer<typeof checkCheckpointSchema>;

/**
 * Runs a check that skips what earlier runs have verified. Damaged items are decrypted by every
 * run. If this one is interrupted, `onInterrupt` receives those that it has found.
 */
export async function runWithCheckpoints<Result>(
  context: ResumableContext<unknown, CheckCheckpoint>,
  runCheck: (options: CheckOptions) => Promise<Result>,
  onInterrupt?: (damagedItems: readonly Item[]) => Promise<void>,
): Promise<Result> {
  const { signal, reportProgress, checkpoints, saveCheckpoint } = context;
  const damagedItems: Item[] = [];
  let blobIds: string[] = [];
  let byteCount = 0;

  function flushCheckpoint(): Promise<void> {
    const checkpoint = blobIds;
    blobIds = [];
    byteCount = 0;
    return saveCheckpoint(checkpoint);
  }

  function onItemChecked(item: Item, isIntact: boolean): void {
    if (!isIntact) return void damagedItems.push(item);
    blobIds.push(item.blobId);
    byteCount += item.sizeBytes;
    if (blobIds.length >= MAX_CHECKPOINT_ITEM_COUNT || byteCount >= MAX_CHECKPOINT_BYTES)
      void flushCheckpoint();
  }

  try {
    const verifiedBlobIds = new Set(checkpoints.flat());
    return await runCheck({ signal, reportProgress, verifiedBlobIds, onItemChecked });
  } catch (error) {
    if (blobIds.length > 0) await flushCheckpoint();
    await onInterrupt?.(damagedItems);
    throw error;
  }
}
