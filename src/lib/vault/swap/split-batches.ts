import { getTotalBytes } from '../../numbers';
import { listBlobDirectories } from '../backup/stored-files';
import type { SwapPlan, Transfer } from './plan-swap';
import type { SwapStore } from './swap-store';

/** The phone keeps this fraction of its free space, up to `MAX_RESERVE_BYTES`. */
const RESERVE_FRACTION = 0.2;
/** Twice the amount below which Android warns of low storage. */
const MAX_RESERVE_BYTES = 1_000_000_000;
const ASSUMED_FREE_BYTES = 2_000_000_000;
/** The new index, the batch and two inventories. */
const METADATA_BYTES_PER_ITEM = 1024;
const BASE_METADATA_BYTES = 32_000;
/** Half a block of the phone's file system. */
const FILE_OVERHEAD_BYTES = 2048;

/** The largest item does not fit on the phone. */
export class StagingSpaceError extends Error {
  override readonly name = 'StagingSpaceError';

  constructor(
    readonly requiredBytes: number,
    readonly freeBytes: number,
  ) {
    super(`requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
  }
}

/** Includes what an interrupted run has staged. */
async function getAvailableBytes({ environment: { storage } }: SwapStore): Promise<number> {
  const freeBytes = await storage.getFreeSpace();
  if (freeBytes === null) return ASSUMED_FREE_BYTES;
  const listings = [...(await listBlobDirectories(storage)).values()];
  return freeBytes + getTotalBytes(listings.flatMap((listing) => [...listing.values()]));
}

function getStagedBytes({ isStaged, sourceFiles }: Transfer): number {
  return isStaged ? getTotalBytes(sourceFiles) + sourceFiles.length * FILE_OVERHEAD_BYTES : 0;
}

/** At least one batch. With first fit, the later batches are the same when they are planned again. */
export async function splitIntoBatches(
  store: SwapStore,
  { transfers, copyPlan }: SwapPlan,
): Promise<Transfer[][]> {
  const freeBytes = await getAvailableBytes(store);
  const metadataBytes = BASE_METADATA_BYTES + copyPlan.index.items.length * METADATA_BYTES_PER_ITEM;
  const capacityBytes =
    freeBytes - Math.min(MAX_RESERVE_BYTES, freeBytes * RESERVE_FRACTION) - metadataBytes;
  const sizes = transfers.map(getStagedBytes);
  const largestBytes = sizes.reduce((left, right) => Math.max(left, right), 0);
  if (largestBytes > capacityBytes) {
    const usedBytes = largestBytes + metadataBytes;
    const requiredBytes = Math.min(
      usedBytes + MAX_RESERVE_BYTES,
      usedBytes / (1 - RESERVE_FRACTION),
    );
    throw new StagingSpaceError(Math.ceil(requiredBytes), freeBytes);
  }

  const batches = [{ transfers: [] as Transfer[], sizeBytes: 0 }];
  sizes.forEach((sizeBytes, transferIndex) => {
    let batch = batches.find((candidate) => candidate.sizeBytes + sizeBytes <= capacityBytes);
    if (!batch) batches.push((batch = { transfers: [], sizeBytes: 0 }));
    batch.transfers.push(transfers[transferIndex]!);
    batch.sizeBytes += sizeBytes;
  });
  return batches.map((batch) => batch.transfers);
}
