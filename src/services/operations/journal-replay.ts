import * as z from 'zod';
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

const headerSchema = z.object({
  kind: z.literal('created'),
  type: z.string(),
  createdAtMs: z.number(),
  input: z.unknown().optional(),
});

const eventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('started') }),
  z.object({ kind: z.literal('checkpoint'), checkpoint: z.unknown() }),
  z.object({ kind: z.literal('suspended'), isDriveFault: z.boolean() }),
  z.object({ kind: z.literal('ended'), outcome: z.unknown(), canContinue: z.boolean() }),
]);

export type JournalEvent = z.infer<typeof headerSchema> | z.infer<typeof eventSchema>;

export function applyEnding(
  record: OperationRecord,
  { outcome, canContinue }: OperationEnding,
): OperationRecord {
  return { ...record, outcome, status: canContinue ? 'stopped' : 'finished' };
}

/** Rebuilds a record from its events. An event that a schema refuses throws a `ZodError`. */
export class JournalReplay {
  readonly definition: OutcomeDefinition;
  record: OperationRecord;
  private readonly checkpoints: unknown[] = [];
  /** A run that started, and neither suspended nor ended, was killed. */
  private totalCrashCount = 0;
  /** These two count from the last progress. */
  private crashCount = 0;
  private driveFaultCount = 0;

  constructor(id: string, header: unknown, definitions: readonly OutcomeDefinition[]) {
    const knownType = z.enum(definitions.map(({ type }) => type));
    const { type, createdAtMs, input } = headerSchema.extend({ type: knownType }).parse(header);
    this.definition = definitions.find((definition) => definition.type === type)!;
    this.record = {
      id,
      type,
      createdAtMs,
      status: 'running',
      input: isRunnable(this.definition) ? this.definition.inputSchema.parse(input) : undefined,
      checkpoints: this.checkpoints,
      outcome: null,
    };
  }

  applyEvent(value: unknown): void {
    const { definition } = this;
    const event = eventSchema.parse(value);
    if (event.kind === 'started') {
      this.record = { ...this.record, status: 'running', outcome: null };
      this.totalCrashCount++;
      this.crashCount++;
    } else if (event.kind === 'suspended') {
      this.totalCrashCount--;
      this.crashCount--;
      if (event.isDriveFault) this.driveFaultCount++;
    } else if (event.kind === 'ended') {
      const outcome = definition.outcomeSchema.parse(event.outcome);
      this.record = applyEnding(this.record, { ...event, outcome });
      this.totalCrashCount = this.crashCount = this.driveFaultCount = 0;
    } else if (isRunnable(definition)) {
      const checkpoint = definition.checkpointSchema.parse(event.checkpoint);
      this.checkpoints.push(checkpoint);
      if (definition.isProgress?.(checkpoint) === false) return;
      this.crashCount = Math.min(this.crashCount, 1);
      this.driveFaultCount = 0;
    }
  }

  /** Why a record that is still `running` must not resume by itself. */
  getGuardCode(): GuardCode | null {
    const isCrashing =
      this.crashCount >= MAX_FAULT_COUNT_WITHOUT_PROGRESS ||
      this.totalCrashCount >= MAX_CRASH_COUNT;
    if (isCrashing) return 'repeatedCrash';
    return this.driveFaultCount >= MAX_FAULT_COUNT_WITHOUT_PROGRESS ? 'repeatedDriveFault' : null;
  }
}
