import * as z from 'zod';
import type { VaultStorage } from '../../ports/vault-storage';
import { ServiceError } from '../service-error';
import { listTreeItems, type ExportTree } from './export-tree';

export class ExportError extends ServiceError<{
  readonly code: 'destinationIsVault' | 'tempFileFailed';
}> {
  override readonly name = 'ExportError';
}

/** The destination as it was before the export first wrote to it. */
const baselineSchema = z.object({
  /** Items that already had an identical file. */
  existingCount: z.number(),
  /** Null if there were too many to store. */
  emptyFilePaths: z.array(z.string()).nullable(),
});

/** What has changed since the previous checkpoint. */
export const exportCheckpointSchema = z.object({
  baseline: baselineSchema.optional(),
  /** Half-open intervals of `listTreeItems` whose files were complete and synced. */
  completedRanges: z.array(z.tuple([z.number(), z.number()])),
});

const failureSchema = z.object({
  id: z.string(),
  name: z.string(),
  code: z.enum(['blobDamaged', 'readFailed', 'fileTooLarge', 'writeFailed']),
});

export const exportSummarySchema = z.object({
  totalCount: z.number(),
  exportedCount: z.number(),
  /** Items that had an identical file at the destination before the export. */
  existingCount: z.number(),
  /** Items that were permanently deleted before their file was complete. */
  skippedCount: z.number(),
  failedCount: z.number(),
  failures: z.array(failureSchema),
});

export type ExportCheckpoint = z.infer<typeof exportCheckpointSchema>;
export type ExportFailure = z.infer<typeof failureSchema>;
export type ExportSummary = z.infer<typeof exportSummarySchema>;

/**
 * The state of one call of `runExport`. A checkpoint only saves work: the destination is the
 * record of what was exported, so an outdated or absent checkpoint never duplicates a file.
 */
export class ExportJob {
  baseline: ExportCheckpoint['baseline'];
  skippedCount = 0;
  readonly failures: ExportFailure[] = [];
  /** 1 for each entry of `listTreeItems` that has its file at the destination. */
  readonly completionFlags: Uint8Array;
  private readonly unsavedIndexes: number[] = [];

  constructor(
    readonly tree: ExportTree,
    readonly output: VaultStorage,
    checkpoints: readonly ExportCheckpoint[] = [],
  ) {
    this.completionFlags = new Uint8Array(listTreeItems(tree).length);
    for (const { baseline, completedRanges } of checkpoints) {
      this.baseline ??= baseline;
      for (const range of completedRanges) this.completionFlags.fill(1, ...range);
    }
  }

  markCompleted(entryIndex: number): void {
    this.completionFlags[entryIndex] = 1;
    this.unsavedIndexes.push(entryIndex);
  }

  /** The entries that were completed since the previous call. */
  takeCompletedRanges(): ExportCheckpoint['completedRanges'] {
    const ranges: ExportCheckpoint['completedRanges'] = [];
    for (const entryIndex of Uint32Array.from(this.unsavedIndexes.splice(0)).sort()) {
      const lastRange = ranges[ranges.length - 1];
      if (lastRange?.[1] === entryIndex) lastRange[1]++;
      else ranges.push([entryIndex, entryIndex + 1]);
    }
    return ranges;
  }

  getSummary(): ExportSummary {
    const { completionFlags, skippedCount, failures } = this;
    const fileCount = completionFlags.reduce((sum, flag) => sum + flag, 0);
    const existingCount = Math.min(this.baseline?.existingCount ?? fileCount, fileCount);
    return {
      totalCount: completionFlags.length,
      exportedCount: fileCount - existingCount,
      existingCount,
      skippedCount,
      failedCount: failures.length,
      failures,
    };
  }
}
