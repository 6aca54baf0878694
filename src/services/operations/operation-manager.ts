import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import { isStorageError } from '../../ports/storage-error';
import { isInterruption } from '../service-error';
import type { OperationContext, VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import { applyEnding, type JournalEvent, type JournalReplay } from './journal-replay';
import {
  isRunnable,
  type OperationDefinition,
  type OperationEnding,
  type OperationRecord,
  type OperationState,
  type OperationStop,
  type OutcomeDefinition,
} from './operation-definition';
import { releaseUnusedGrants } from './operation-grants';
import { OperationJournal } from './operation-journal';

/** One session's view of its vault's operations. Every change is also appended to the journal. */
export class OperationManager {
  /** Oldest first. */
  readonly records = createStore<readonly OperationRecord[]>([]);
  /** By record id. Dismissed records stay here, so that they are not restored. */
  private readonly definitions = new Map<string, OutcomeDefinition>();
  private readonly journal: OperationJournal;
  private restoration: Promise<void> | null = null;

  constructor(private readonly session: VaultSession) {
    this.journal = new OperationJournal(session);
  }

  /** Throws `locked` once the keys are zeroed. */
  startOperation(definition: OperationDefinition, input: unknown): Promise<unknown> {
    const { record, header } = this.createRecord(definition, input);
    const saving = this.journal.appendEvents(record.id, header);
    this.addRecord(definition, record);
    return this.session.signal.aborted
      ? saving.then(() => null)
      : this.runAttempt(definition, record);
  }

  /** Throws `locked` once the keys are zeroed. */
  addOutcome(definition: OutcomeDefinition, outcome: unknown): Promise<void> {
    const { record, header } = this.createRecord(definition, undefined);
    const ending = { outcome, canContinue: false };
    const saving = this.journal.appendEvents(record.id, header, { kind: 'ended', ...ending });
    this.addRecord(definition, applyEnding(record, ending));
    return saving;
  }

  async continueOperation(id: string): Promise<void> {
    const record = this.findEndedRecord(id);
    const definition = this.definitions.get(id);
    if (record && definition && isRunnable(definition)) await this.runAttempt(definition, record);
  }

  async dismissOperation(id: string): Promise<void> {
    const record = this.findEndedRecord(id);
    if (record) await this.deleteRecord(record, record.status === 'stopped');
  }

  async saveCheckpoint(id: string, checkpoint: unknown): Promise<void> {
    const record = this.records.getState().find((candidate) => candidate.id === id);
    if (!record) return;
    // Appended in place, since a copy per checkpoint would be quadratic.
    (record.checkpoints as unknown[]).push(checkpoint);
    try {
      await this.journal.appendEvents(id, { kind: 'checkpoint', checkpoint });
    } catch (error) {
      recordError('saveOperation', getErrorCode(error));
    }
  }

  async updateOutcome(id: string, outcome: unknown): Promise<void> {
    const record = this.findEndedRecord(id);
    if (record)
      await this.saveEnding(record, { outcome, canContinue: record.status === 'stopped' });
  }

  /** Only the first call has an effect, since Android can mount a session's screens twice. */
  restoreOperations(definitions: readonly OutcomeDefinition[]): Promise<void> {
    this.restoration ??= this.journal
      .readOperations(definitions, (id) => !this.definitions.has(id))
      .then(
        (operations) => this.resumeOperations(operations),
        createErrorRecorder('restoreOperation'),
      );
    return this.restoration;
  }

  private resumeOperations(operations: readonly JournalReplay[]): void {
    if (this.session.signal.aborted) return;
    void releaseUnusedGrants(this.session.platform);
    for (const { definition, record } of operations) this.addRecord(definition, record);
    for (const operation of operations) {
      const { definition, record } = operation;
      const guardCode = operation.getGuardCode();
      if (record.status !== 'running' || !isRunnable(definition)) continue;
      const resumption = guardCode
        ? this.stopOperation(definition, record, { code: guardCode, error: null })
        : this.runAttempt(definition, record);
      resumption.catch(createErrorRecorder('resumeOperation'));
    }
  }

  /** Resolves to the outcome, or to null without one. A lock awaits the journal's last event. */
  private runAttempt(definition: OperationDefinition, record: OperationRecord): Promise<unknown> {
    this.replaceRecord({ ...record, status: 'running', outcome: null });
    const options = { title: definition.getTitle(record.input), operationId: record.id };
    return this.session
      .runOperation(options, (context) => this.callRun(definition, record, context))
      .catch((error: unknown) => createErrorRecorder('endOperation')(error) ?? null);
  }

  private async callRun(
    definition: OperationDefinition,
    record: OperationRecord,
    context: OperationContext,
  ): Promise<unknown> {
    const { signal: lockSignal } = this.session;
    const cancellation = { isRequested: false };
    context.signal.addEventListener(
      'abort',
      () => (cancellation.isRequested = !lockSignal.aborted),
    );
    await this.journal.appendEvents(record.id, { kind: 'started' });
    let outcome: unknown;
    try {
      outcome = await definition.run({
        ...this.getState(record),
        ...context,
        saveCheckpoint: (checkpoint) => this.saveCheckpoint(record.id, checkpoint),
      });
    } catch (error) {
      if (lockSignal.aborted && !cancellation.isRequested) {
        const isDriveFault = isStorageError(error);
        await this.journal.appendEvents(record.id, { kind: 'suspended', isDriveFault });
        return null;
      }
      const code = isInterruption(error) ? 'cancelled' : getErrorCode(error);
      return this.stopOperation(definition, record, { code, error });
    }
    if (outcome === null) await this.deleteRecord(record, false);
    else await this.saveEnding(record, { outcome, canContinue: false });
    return outcome;
  }

  private async stopOperation(
    definition: OperationDefinition,
    record: OperationRecord,
    stop: OperationStop,
  ): Promise<unknown> {
    if (stop.code !== 'cancelled') recordError('runOperation', stop.code);
    let ending: OperationEnding | null = null;
    try {
      ending = definition.getStopOutcome(stop, this.getState(record));
    } catch (error) {
      // State that its own definition cannot read would otherwise stay `running` forever.
      recordError('endOperation', getErrorCode(error));
    }
    if (!ending?.canContinue) await this.discardWork(record);
    if (ending) await this.saveEnding(record, ending);
    else await this.deleteRecord(record, false);
    return ending?.outcome ?? null;
  }

  private async saveEnding(record: OperationRecord, ending: OperationEnding): Promise<void> {
    const saving = this.journal.appendEvents(record.id, { kind: 'ended', ...ending });
    this.replaceRecord(applyEnding(record, ending));
    await saving;
  }

  private async deleteRecord(record: OperationRecord, isUnfinished: boolean): Promise<void> {
    this.records.setState(this.records.getState().filter(({ id }) => id !== record.id));
    if (isUnfinished) await this.discardWork(record);
    await this.journal.deleteEvents(record.id);
    void releaseUnusedGrants(this.session.platform);
  }

  private async discardWork(record: OperationRecord): Promise<void> {
    const definition = this.definitions.get(record.id);
    if (!definition || !isRunnable(definition)) return;
    await this.session
      .runOperation({ title: null }, async () => definition.discard?.(this.getState(record)))
      .catch(createErrorRecorder('discardOperation'));
  }

  private createRecord(
    { type }: OutcomeDefinition,
    input: unknown,
  ): { record: OperationRecord; header: JournalEvent } {
    const id = this.session.vault.createId();
    // Strictly increasing, because it orders the records.
    const createdAtMs = Math.max(
      Date.now(),
      (this.records.getState().at(-1)?.createdAtMs ?? 0) + 1,
    );
    return {
      record: { id, type, createdAtMs, status: 'running', input, checkpoints: [], outcome: null },
      header: { kind: 'created', type, createdAtMs, input },
    };
  }

  private addRecord(definition: OutcomeDefinition, record: OperationRecord): void {
    this.definitions.set(record.id, definition);
    const records = [...this.records.getState(), record];
    this.records.setState(records.sort((left, right) => left.createdAtMs - right.createdAtMs));
    if (!definition.isSingleton) return;
    const earlierRecords = records.filter(({ type }) => type === record.type).slice(0, -1);
    for (const { id } of earlierRecords) void this.dismissOperation(id);
  }

  private replaceRecord(record: OperationRecord): void {
    const records = this.records.getState();
    this.records.setState(records.map((other) => (other.id === record.id ? record : other)));
  }

  private findEndedRecord(id: string): OperationRecord | undefined {
    return this.records
      .getState()
      .find((record) => record.id === id && record.status !== 'running');
  }

  private getState({ id, input, checkpoints }: OperationRecord): OperationState {
    const { session } = this;
    return { id, session, platform: session.platform, input, checkpoints };
  }
}
