import type { SodiumApi } from '../../../ports/sodium-api';
import type { VaultStorage } from '../../../ports/vault-storage';
import type { IndexSchema } from '../model/index-schema';

export const DEFAULT_LIMITS = {
  /** Plaintext bytes per blob chunk. Fixed by the format. */
  chunkBytes: 1024 * 1024,
  /** Chunks per file, which keeps a file under FAT32's 4 GiB. Fixed by the format. */
  partChunkCount: 4000,
  directoryFileCount: 4096,
  /** Content that a vault holds before its key replica is allocated: twice a common erase block. */
  replicaDistanceBytes: 8 * 1024 * 1024,
  /** The newest items. Few, so that the first grid needs little decoding. */
  firstSegmentRowCount: 256,
  /** A permanent deletion rewrites a segment of this size; smaller ones would slow loading. */
  segmentRowCount: 512,
  /** Extent of delta records above which the index is compacted. */
  deltaBytes: 256 * 1024,
  /** Space in each slot that only a deletion may use when the drive is full. */
  reserveBytes: 64 * 1024,
  /** Far longer than a kernel delays the write-back of a rename or deletion. */
  writeBackDelayMs: 10 * 60 * 1000,
};

export type VaultLimits = Readonly<typeof DEFAULT_LIMITS>;

export interface VaultEnvironment {
  /** Rooted at the directory that holds `header`. */
  readonly storage: VaultStorage;
  readonly sodium: SodiumApi;
  /** Tests scale the limits down to reach every boundary with small files. */
  readonly limits?: Partial<VaultLimits>;
  /** Tests pass the schema of another release. */
  readonly indexSchema?: IndexSchema;
}

/** Whether a rename or deletion made at `dateTime` is on the drive even without a directory sync. */
export function isPastWriteBack(limits: VaultLimits, dateTime: string): boolean {
  return Math.abs(Date.now() - Date.parse(dateTime)) >= limits.writeBackDelayMs;
}
