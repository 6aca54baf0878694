import * as z from 'zod';
import type { BackupResult } from '../../lib/vault';
import { backupSummarySchema, summarizeBackupResult } from '../backup/backup-summary';
import { addDamagedItems } from '../check/damage-list';
import type { OutcomeDefinition } from '../operations/operation-definition';
import { reportOutcome } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';

const outcomeSchema = z.object({ destinationLabel: z.string(), summary: backupSummarySchema });

export type SwapOutcome = z.infer<typeof outcomeSchema>;

/** The result of a backup. That of a restore is its last step, since it ends without a session. */
export const swapOutcome: OutcomeDefinition<SwapOutcome> = {
  type: 'swapBackup',
  outcomeSchema,
  isSingleton: true,
};

export async function reportSwapResult(
  session: VaultSession,
  destinationLabel: string,
  result: BackupResult,
): Promise<void> {
  await addDamagedItems(session, result.damagedSourceItems);
  const summary = summarizeBackupResult(result);
  await reportOutcome(session, swapOutcome, { destinationLabel, summary });
}
