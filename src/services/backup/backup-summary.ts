import * as z from 'zod';
import { countItems, getVerifyError, ITEM_KINDS, type BackupResult } from '../../lib/vault';

/** A dead drive fails every item, and a summary is encrypted and stored whole. */
const MAX_LISTED_ITEM_COUNT = 1000;

/** What is shown of a `BackupResult`. It does not refer to an index: the backup is closed by then. */
export const backupSummarySchema = z.object({
  operation: z.enum(['backup', 'verification', 'restore', 'copy']),
  hasPassed: z.boolean(),
  itemCount: z.number(),
  structureError: z.string().nullable(),
  damagedFiles: z.array(z.string()),
  damagedCount: z.number(),
  damagedSourceCount: z.number(),
  /** At most `MAX_LISTED_ITEM_COUNT`. */
  damagedItems: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      kind: z.enum(ITEM_KINDS),
      folderId: z.string().nullable(),
      timelineMs: z.number(),
    }),
  ),
  /** The damaged items beyond those listed. */
  unlistedCount: z.number().default(0),
  folders: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      parentId: z.string().nullable(),
      createdAt: z.string(),
    }),
  ),
  replacedItems: z.array(z.object({ name: z.string() })),
  fileNames: z.array(z.string()),
  isCacheBypassed: z.boolean(),
  sourceGeneration: z.number().optional(),
});

export type BackupSummary = z.infer<typeof backupSummarySchema>;

export function summarizeBackupResult(result: BackupResult): BackupSummary {
  const { damagedItems, damagedSourceItems, folders } = result;
  return backupSummarySchema.parse({
    ...result,
    hasPassed: getVerifyError(result) === null,
    damagedCount: countItems(damagedItems),
    damagedSourceCount: countItems(damagedSourceItems),
    damagedItems: damagedItems.slice(0, MAX_LISTED_ITEM_COUNT),
    unlistedCount: Math.max(0, damagedItems.length - MAX_LISTED_ITEM_COUNT),
    folders: damagedItems.length > 0 ? folders : [],
  });
}
