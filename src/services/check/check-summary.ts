import * as z from 'zod';

const namedItemsSchema = z.array(z.object({ name: z.string() })).readonly();

/** The members of a `CheckReport` that are stored and shown. */
export const checkSummarySchema = z.object({
  mode: z.enum(['quick', 'full']),
  itemCount: z.number(),
  isIndexLost: z.boolean(),
  damagedFiles: z.array(z.string()).readonly(),
  damagedItems: z.array(z.object({ id: z.string(), blobId: z.string() })).readonly(),
  damagedThumbnailItems: z
    .array(z.object({ id: z.string(), thumbBlobId: z.string().nullable() }))
    .readonly(),
  unindexedCount: z.number(),
  unreadableCount: z.number(),
  unrecognizedBlobs: z.array(z.object({ blobId: z.string() })).readonly(),
});

/** The same for a `RepairReport` or a `BackupRepairReport`. */
export const repairSummarySchema = z.object({
  wasIndexRebuilt: z.boolean(),
  restoredFiles: z.array(z.string()).readonly(),
  recoveredItemCount: z.number(),
  repairedItems: namedItemsSchema,
  regeneratedThumbnailCount: z.number(),
  remaining: checkSummarySchema,
  fromBackup: z
    .object({
      rebuild: z.object({ backupItemCount: z.number(), newerItemCount: z.number() }).nullable(),
      omittedItems: namedItemsSchema,
      replacedItems: namedItemsSchema,
      unavailableCount: z.number(),
    })
    .optional(),
});

export type CheckSummary = z.infer<typeof checkSummarySchema>;
export type RepairSummary = z.infer<typeof repairSummarySchema>;

/** Whether Repair has something to try without a backup. */
export function isRepairable(report: CheckSummary): boolean {
  const { isIndexLost, damagedFiles, damagedItems, damagedThumbnailItems, unindexedCount } = report;
  const damagedCount = damagedFiles.length + damagedItems.length + damagedThumbnailItems.length;
  return isIndexLost || damagedCount + unindexedCount > 0;
}

/** The remains of an interrupted import are not damage: the next unlock indexes them. */
export function hasDamage(report: CheckSummary): boolean {
  return (
    isRepairable({ ...report, unindexedCount: 0 }) ||
    report.unreadableCount + report.unrecognizedBlobs.length > 0
  );
}
