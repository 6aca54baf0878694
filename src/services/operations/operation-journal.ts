import * as z from 'zod';
import { createErrorRecorder, recordError } from '../../lib/error-log';
import { visitInSlices } from '../../lib/time-slices';
import { getVaultKey } from '../session/session-registry';
import type { VaultSession } from '../session/vault-session';
import { getJournalFiles, type JournalFiles } from './journal-files';
import {
  isRunnable,
  type GuardCode,
  type OperationEnding,
  type OperationRecord,
  type OutcomeDefinition,
} from './operation-definition';

/** Without these limits, one operation could kill the app or lock the vault at every unlock. */
const MAX_FAULT_COUNT_WITHOUT_PROGRESS = 2;
const MAX_CRASH_COUNT = 5;

const eventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('created'),
    type: z.string(),
    createdAtMs: z.number(),
    input: z.unknown().optional(),
  }),
  z.object({ kind: z.literal('started') }),
  z.object({ kind: z.literal('checkpoint'), checkpoint: z.unknown() }),
  z.object({ kind: z.literal('suspended'), isDriveFault: z.boolean() }),
  z.object({ kind: z.literal('ended'), outcome: z.unknown(), canContinue: z.boolean() }),
]);

export type JournalEvent = z.infer<typeof eventSchema>;

export interface RestoredOperation {
  readonly definition: OutcomeDefinition;
  readonly record: OperationRecord;
  /** Why a record that is still `running` must not resume by itself. */
  readonly guardCode: GuardCode | null;
}

export function applyEnding(
  record: OperationRecord,
  { outcome, canContinue }: OperationEnding,
): OperationRecord {
  return { ...record, outcome, status: canContinue ? 'stopped' : 'finished' };
}

/** A run that started and neither suspended nor ended was killed. Continue resets the counts. */
function findGuardCode(events: readonly JournalEvent[]): GuardCode | null {
  let totalCrashCount = 0;
  let crashCount = 0;
  let driveFaultCount = 0;
  for (const event of events) {
    if (event.kind === 'started') {
      totalCrashCount++;
      crashCount++;
    } else if (event.kind === 'checkpoint') {
      crashCount = Math.min(crashCount, 1);
      driveFaultCount = 0;
    } else if (event.kind === 'suspended') {
      totalCrashCount--;
      crashCount--;
      if (event.isDriveFault) driveFaultCount++;
    } else {
      totalCrashCount = crashCount = driveFaultCount = 0;
    }
  }
  if (crashCount >= MAX_FAULT_COUNT_WITHOUT_PROGRESS || totalCrashCount >= MAX_CRASH_COUNT) {
    return 'repeatedCrash';
  }
  return driveFaultCount >= MAX_FAULT_COUNT_WITHOUT_PROGRESS ? 'repeatedDriveFault' : null;
}

/** Null if `events` do not hold a whole record of one of `definitions`. */
function replayEvents(
  id: string,
  events: readonly JournalEvent[],
  definitions: readonly OutcomeDefinition[],
): RestoredOperation | null {
  const [header] = events;
  if (header?.kind !== 'created') return null;
  const { type, createdAtMs } = header;
  const definition = definitions.find((candidate) => candidate.type === type);
  if (!definition) return null;
  const operation = isRunnable(definition) ? definition : null;
  const checkpoints: unknown[] = [];
  let ending: OperationEnding | null = null;
  for (const event of events) {
    if (event.kind === 'started') ending = null;
    if (event.kind === 'ended') ending = event;
    if (event.kind === 'checkpoint') {
      checkpoints.push(operation?.checkpointSchema.parse(event.checkpoint));
    }
  }
  const input = operation?.inputSchema.parse(header.input);
  const status = 'running';
  const record = { id, type, createdAtMs, status, input, checkpoints, outcome: null } as const;
  if (!ending) return operation && { definition, record, guardCode: findGuardCode(events) };
  const outcome = definition.outcomeSchema.parse(ending.outcome);
  return { definition, record: applyEnding(record, { ...ending, outcome }), guardCode: null };
}

/** The events of a vault's operations, encrypted under its key. */
export class OperationJournal {
  private readonly files: JournalFiles;

  constructor(private readonly session: VaultSession) {
    this.files = getJournalFiles(session.platform, getVaultKey(session));
  }

  /**
   * Throws `locked` once the keys are zeroed. The result never rejects, because a full phone must
   * not prevent moving files off it.
   */
  appendEvents(id: string, ...events: JournalEvent[]): Promise<void> {
    const lines = events.map((event) => this.session.vault.encryptText(JSON.stringify(event)));
    return this.files.appendLines(id, lines).catch(createErrorRecorder('saveOperation'));
  }

  deleteEvents(id: string): Promise<void> {
    return this.files.deleteLines(id).catch(createErrorRecorder('deleteOperation'));
  }

  listIds(): Promise<string[]> {
    return this.files.listIds();
  }

  /** Deletes a journal that is incomplete, or that its definition's schemas refuse. */
  async readOperation(
    id: string,
    definitions: readonly OutcomeDefinition[],
  ): Promise<RestoredOperation | null> {
    const { vault, signal } = this.session;
    const events: JournalEvent[] = [];
    let operation: RestoredOperation | null = null;
    try {
      await visitInSlices(await this.files.readLines(id), signal, (line) => {
        const json = vault.decryptText(line);
        if (json !== null) events.push(eventSchema.parse(JSON.parse(json)));
      });
      operation = replayEvents(id, events, definitions);
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      recordError('restoreOperation', 'invalidState');
    }
    if (!operation) await this.deleteEvents(id);
    return operation;
  }
}
