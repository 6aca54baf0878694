import * as z from 'zod';
import { runAndClose } from '../../lib/byte-io';
import { createErrorRecorder } from '../../lib/error-log';
import {
  checkVault,
  deleteUnrecognizedFiles,
  findPossiblyDeletedItems,
  openBackupForRepair,
  repairFromBackup,
  repairVault,
  type CheckReport,
  type Item,
  type RepairReport,
  type Vault,
} from '../../lib/vault';
import {
  backupReferenceSchema,
  openBackupSource,
  type BackupReference,
} from '../backup/backup-sources';
import { inferFromIndex } from '../metadata/infer-from-index';
import type { OperationDefinition, ResumableContext } from '../operations/operation-definition';
import type { VaultSession } from '../session/vault-session';
import { checkCheckpointSchema, runWithCheckpoints, type CheckCheckpoint } from './check-progress';
import { checkSummarySchema, repairSummarySchema, type CheckSummary } from './check-summary';
import {
  addDamagedItems,
  getDamagedBlobIds,
  resolveDamageList,
  saveDamageList,
} from './damage-list';
import { isTransientStop } from '../operations/exclusive-operation';
import { createRepairOptions } from './repair-options';

/** For a repair or a deletion, that of the check whose findings it acts on. */
const modeSchema = checkSummarySchema.shape.mode;

const inputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['check', 'repair']), mode: modeSchema }),
  z.object({
    kind: z.literal('repairFromBackup'),
    mode: modeSchema,
    backup: backupReferenceSchema,
    isIndexLost: z.boolean(),
    omittedItemIds: z.array(z.string()),
  }),
  z.object({ kind: z.literal('deleteFiles'), mode: modeSchema, blobIds: z.array(z.string()) }),
]);

const outcomeSchema = z.union([
  z.object({ report: checkSummarySchema }),
  z.object({ repair: repairSummarySchema }),
  z.object({ stopCode: z.string(), damagedCount: z.number() }),
]);

export type CheckInput = z.infer<typeof inputSchema>;
export type CheckOutcome = z.infer<typeof outcomeSchema>;
type CheckContext = ResumableContext<CheckInput, CheckCheckpoint>;

const TITLES = {
  check: 'checkingVault',
  repair: 'repairingVault',
  repairFromBackup: 'repairingVault',
  deleteFiles: 'deletingFiles',
} as const;

async function runWithBackup<Result>(
  { vault, platform }: VaultSession,
  reference: BackupReference,
  task: (backup: Vault) => Promise<Result>,
): Promise<Result> {
  return runAndClose(await openBackupSource(platform, reference), async ({ storage }) =>
    runAndClose(await openBackupForRepair(vault, storage), task),
  );
}

/** The items about which the user decides before a repair from `reference`. */
export function findItemsOnlyInBackup(
  session: VaultSession,
  reference: BackupReference,
): Promise<Item[]> {
  return runWithBackup(session, reference, (backup) =>
    findPossiblyDeletedItems(session.vault, backup),
  );
}

function getCheckMode(input: CheckInput): CheckReport['mode'] {
  if (input.kind === 'check') return input.mode;
  // An earlier run may have rebuilt the index, with items that nothing has decrypted yet.
  return input.kind === 'repairFromBackup' && input.isIndexLost ? 'full' : 'quick';
}

/** A repair also starts with a check, since the drive may have changed since the one shown. */
async function runCheck(context: CheckContext): Promise<CheckReport> {
  const { session, input } = context;
  const damagedBlobIds = getDamagedBlobIds(session);
  const report = await runWithCheckpoints(
    context,
    (options) => checkVault(session.vault, getCheckMode(input), { ...options, damagedBlobIds }),
    (damagedItems) => addDamagedItems(session, damagedItems),
  );
  if (!report.isIndexLost) await saveDamageList(session, report);
  return { ...report, mode: input.mode };
}

function runRepair(context: CheckContext, report: CheckReport): Promise<RepairReport> {
  const { session, platform, input } = context;
  const { vault, source } = session;
  const dependencies = { vault, mediaDecoder: platform.mediaDecoder, mediaPorts: platform };
  const options = createRepairOptions(dependencies, [source.storage], context);
  if (input.kind !== 'repairFromBackup') return repairVault(vault, report, options);
  return runWithBackup(session, input.backup, (backup) => {
    const omittedItems = input.omittedItemIds.flatMap((id) => backup.getItem(id) ?? []);
    return repairFromBackup(vault, backup, report, omittedItems, options);
  });
}

/** Everything that Check vault runs. */
export const checkOperation: OperationDefinition<CheckInput, CheckCheckpoint, CheckOutcome> = {
  type: 'check',
  isSingleton: true,
  inputSchema,
  checkpointSchema: checkCheckpointSchema,
  outcomeSchema,
  getTitle: ({ kind }) => TITLES[kind],
  async run(context) {
    const { session, input, signal } = context;
    if (input.kind === 'deleteFiles')
      await deleteUnrecognizedFiles(session.vault, input.blobIds, signal);
    const report = await runCheck(context);
    if (input.kind === 'check' || input.kind === 'deleteFiles')
      return { report: checkSummarySchema.parse(report) };
    const repair = await runRepair(context, report);
    if (!repair.remaining.isIndexLost) await saveDamageList(session, repair.remaining);
    await inferFromIndex(session.vault, signal).catch(createErrorRecorder('inferFromIndex'));
    return { repair: repairSummarySchema.parse(repair) };
  },
  getStopOutcome(stop, { session }) {
    const damagedCount = resolveDamageList(session).damagedItems.length;
    if (stop.code === 'cancelled' && damagedCount === 0) return null;
    return { outcome: { stopCode: stop.code, damagedCount }, canContinue: isTransientStop(stop) };
  },
};

/** What was still wrong when the operation ended. Null if it stopped before that was known. */
export function getOutcomeReport(outcome: CheckOutcome): CheckSummary | null {
  if ('stopCode' in outcome) return null;
  return 'report' in outcome ? outcome.report : outcome.repair.remaining;
}
