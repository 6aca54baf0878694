import { getTotalBytes } from '../../numbers';
import { findRemovedItems } from '../backup/destination';
import { runWithSnapshot } from '../backup/source-snapshot';
import type { TaskContext } from '../maintenance/task-context';
import { countItems } from '../model/item-counter';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { planSwap } from './plan-swap';
import { splitIntoBatches } from './split-batches';
import type { KnownDestination, SwapDirectory, SwapJob, SwapKind } from './swap-state';
import type { SwapStore } from './swap-store';

export interface SwapRequest {
  readonly kind: SwapKind;
  readonly source: SwapDirectory;
  /** `unseenBackup` starts with a visit that only reads the destination. */
  readonly destination: KnownDestination | 'empty' | 'unseenBackup';
}

export interface SwapProposal {
  /** Saving it starts the swap. */
  readonly job: SwapJob;
  /** Null for `unseenBackup`, whose `totalVisitCount` is then a minimum. */
  readonly estimate: { readonly copiedBytes: number; readonly removedItemCount: number } | null;
}

/** Counts the visits that `request` takes. Writes nothing. */
export async function proposeSwap(
  store: SwapStore,
  { kind, source, destination }: SwapRequest,
  vault: Vault,
  context: TaskContext,
): Promise<SwapProposal> {
  const known = typeof destination === 'string' ? null : destination;
  const job: SwapJob = {
    kind,
    vaultId: vault.vaultId,
    source,
    sequence: (known?.sequence ?? 0) + 1,
    target: known?.target ?? null,
    snapshot: known?.snapshot ?? null,
    step: { name: 'stage', hasStarted: false },
    completedVisitCount: 0,
    totalVisitCount: 2,
    extraVisitReason: null,
    damagedBlobIds: [],
    isCacheBypassed: true,
  };
  if (destination === 'unseenBackup') {
    const step = {
      name: 'write',
      batchObjectId: null,
      slotObjectId: null,
      isCommitting: false,
    } as const;
    return { job: { ...job, step }, estimate: null };
  }
  await vault.waitUntilLoaded();
  const plan = await runWithSnapshot(getVaultCore(vault), (index) =>
    planSwap(store, job, vault, index, context),
  );
  const stagedFiles = plan.transfers.flatMap(({ isStaged, sourceFiles }) =>
    isStaged ? sourceFiles : [],
  );
  const removedItems = findRemovedItems(getVaultCore(vault), plan.destination);
  return {
    job: { ...job, totalVisitCount: (await splitIntoBatches(store, plan)).length },
    estimate: {
      copiedBytes: getTotalBytes(stagedFiles),
      removedItemCount: countItems(removedItems),
    },
  };
}
