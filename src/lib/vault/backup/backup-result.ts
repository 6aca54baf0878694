import type { Folder, Item, VerifyErrorCode } from '../model/entities';

/** The outcome of a backup, a verification or a restore that ran to its end. */
export interface BackupResult {
  /** `copy` is a restore from a vault that is not a backup. */
  readonly operation: 'backup' | 'verification' | 'restore' | 'copy';
  readonly itemCount: number;
  readonly folders: readonly Folder[];
  /** A failure of the header or the index. */
  readonly structureError: Exclude<VerifyErrorCode, 'damagedItems' | 'missing' | 'promoted'> | null;
  /** Those of `header` and the index slots that are damaged. */
  readonly damagedFiles: readonly string[];
  readonly damagedItems: readonly Item[];
  /** Those of `damagedItems` that are damaged in the source, which no further copy can fix. */
  readonly damagedSourceItems: readonly Item[];
  /** Items that were damaged in a drive backup, and have been copied again. */
  readonly replacedItems: readonly Item[];
  /** The file that a file backup wrote, or its parts. */
  readonly fileNames: readonly string[];
  /** False if a new backup may have been verified from the page cache. */
  readonly isCacheBypassed: boolean;
  /** For a restore or a copy, the generation of the source that it holds. */
  readonly sourceGeneration?: number;
}

export const NO_FINDINGS = {
  structureError: null,
  damagedFiles: [],
  damagedItems: [],
  damagedSourceItems: [],
  replacedItems: [],
  fileNames: [],
  isCacheBypassed: true,
} as const satisfies Partial<BackupResult>;

/** Null if verification passed. */
export function getVerifyError({
  structureError,
  damagedItems,
}: BackupResult): VerifyErrorCode | null {
  return damagedItems.length > 0 ? 'damagedItems' : structureError;
}
