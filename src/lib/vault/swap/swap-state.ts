// What the phone stores between the steps of a swap. It is not encrypted, so it holds ids, sizes
// and hashes of ciphertext only. Members that end in `ObjectId` refer to objects of `SwapStore`.
import type { StorageLocation } from '../../../ports/volume-monitor';
import type { StoredFile } from '../backup/stored-files';
import type { BackupRecord, DestinationAddress } from '../model/entities';

export type SwapKind = 'backup' | 'restore';

export interface SwapDirectory {
  readonly location: StorageLocation;
  /** For `openVaultDirectory`. */
  readonly directoryName: string | null;
}

/** The destination as it was when it was last attached. */
export interface DestinationSnapshot {
  /** Null if it held no vault yet. */
  readonly vault: {
    readonly passwordId: string;
    /** Its encrypted slots, in the order of `SLOT_FILES`. */
    readonly slotObjectIds: readonly string[];
  } | null;
  readonly inventoryObjectId: string;
}

export interface BatchFile extends StoredFile {
  readonly ciphertextHash: string;
  /** False for a file that the destination already has, and that only needs verifying. */
  readonly isStaged: boolean;
}

/** What the last batch adds in order to turn the copied files into a vault. */
export interface BatchCommit {
  /** The index in `SLOT_FILES` to overwrite first. The other slot holds the previous backup. */
  readonly firstSlotIndex: number;
  readonly slotFileBytes: number;
  /** Null if the destination has the current password. */
  readonly keyBlock: readonly number[] | null;
  readonly contentBytes: number;
  /** Every other blob file is deleted after the commit. */
  readonly retainedFileIds: readonly string[];
  readonly nextStep: SwapStep;
}

/** The work of one visit to the destination. */
export interface Batch {
  readonly files: readonly BatchFile[];
  readonly partialFileIds: readonly string[];
  /** For this and all later batches, given the inventory that they were planned from. */
  readonly requiredBytes: number;
  readonly commit: BatchCommit | null;
}

interface CommittedBackup {
  readonly record: BackupRecord;
  readonly previousBackupId: string | null;
  /** Its index lists the items up to this `blobSequence`. */
  readonly lastBlobSequence: number;
}

export type SwapStep =
  /** Needs the unlocked source. */
  | { readonly name: 'stage'; readonly hasStarted: boolean }
  /** Needs the destination. Without a batch, the visit only takes a `DestinationSnapshot`. */
  | {
      readonly name: 'write';
      readonly batchObjectId: string | null;
      /** The new encrypted index, if the batch has a commit. */
      readonly slotObjectId: string | null;
      /** The password that the commit leaves the destination with. */
      readonly passwordId?: string;
      readonly isCommitting: boolean;
    }
  /** The backup is committed. `recheck` needs the destination and is optional; `record` the source. */
  | { readonly name: 'recheck' | 'record'; readonly backup: CommittedBackup }
  | { readonly name: 'restored'; readonly itemCount: number; readonly damagedCount: number };

export interface SwapJob {
  readonly kind: SwapKind;
  readonly vaultId: string;
  readonly source: SwapDirectory;
  /** Above that of every earlier job on this destination, so that no clock is needed. */
  readonly sequence: number;
  /** Null until the user has chosen the destination. */
  readonly target: SwapDirectory | null;
  /** Null until the destination has been seen. It is then assumed to be empty. */
  readonly snapshot: DestinationSnapshot | null;
  readonly step: SwapStep;
  readonly completedVisitCount: number;
  readonly totalVisitCount: number;
  /** Why the last visit made another one necessary. */
  readonly extraVisitReason: 'destinationChanged' | 'filesDamaged' | null;
  /** Blobs that failed authentication in the source. They are not tried again. */
  readonly damagedBlobIds: readonly string[];
  /** False if the destination may have been read back from the page cache. */
  readonly isCacheBypassed: boolean;
}

/** A backup that the next swap can update in one visit. */
export interface KnownDestination {
  readonly vaultId: string;
  readonly target: SwapDirectory;
  readonly snapshot: DestinationSnapshot;
  /** Of the last job. */
  readonly sequence: number;
  /** It was found without the backup while the vault was locked, which has yet to record that. */
  readonly isLost?: boolean;
}

export interface SwapState {
  readonly job: SwapJob | null;
  readonly destinations: readonly KnownDestination[];
}

export function toAddress({ location, directoryName }: SwapDirectory): DestinationAddress {
  return { target: 'drive', location, name: directoryName };
}

/** A restore ends at its destination, and a backup at its source, which records it. */
export function countSwaps(kind: SwapKind, visitCount: number): number {
  return 2 * visitCount - (kind === 'restore' ? 1 : 0);
}

export function toStageStep(job: SwapJob, extraVisitReason: SwapJob['extraVisitReason']): SwapJob {
  const totalVisitCount = Math.max(job.totalVisitCount, job.completedVisitCount + 1);
  return { ...job, step: { name: 'stage', hasStarted: false }, totalVisitCount, extraVisitReason };
}
