import * as z from 'zod';
import { createErrorRecorder, recordError } from '../../lib/error-log';
import { visitInSlices } from '../../lib/time-slices';
import { getVaultKey } from '../session/session-registry';
import type { VaultSession } from '../session/vault-session';
import { getJournalFiles, type JournalFiles } from './journal-files';
import { JournalReplay, type JournalEvent } from './journal-replay';
import { isRunnable, type OutcomeDefinition } from './operation-definition';

/** This much of a ciphertext is its random nonce. */
const LINE_ID_LENGTH = 32;

/** The events of a vault's operations, encrypted under its key. */
export class OperationJournal {
  private readonly files: JournalFiles;

  constructor(private readonly session: VaultSession) {
    this.files = getJournalFiles(session.platform, session.vault.vaultId, getVaultKey(session));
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

  /** Oldest first. A journal that cannot be read is left for the next unlock. */
  async readOperations(
    definitions: readonly OutcomeDefinition[],
    isIncluded: (id: string) => boolean,
  ): Promise<JournalReplay[]> {
    const replays: JournalReplay[] = [];
    for (const id of (await this.files.listIds()).filter(isIncluded)) {
      const reading = this.readOperation(id, definitions);
      const replay = await reading.catch(createErrorRecorder('restoreOperation'));
      if (replay) replays.push(replay);
    }
    return replays.sort((left, right) => left.record.createdAtMs - right.record.createdAtMs);
  }

  /** Deletes a journal that is incomplete, or that the schemas of `definitions` refuse. */
  private async readOperation(
    id: string,
    definitions: readonly OutcomeDefinition[],
  ): Promise<JournalReplay | null> {
    try {
      const replay = await this.replayEvents(id, definitions);
      if (replay && (replay.record.status !== 'running' || isRunnable(replay.definition))) {
        return replay;
      }
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
    }
    recordError('restoreOperation', 'invalidJournal');
    await this.deleteEvents(id);
    return null;
  }

  private async replayEvents(
    id: string,
    definitions: readonly OutcomeDefinition[],
  ): Promise<JournalReplay | null> {
    const { vault, signal } = this.session;
    const lineIds = new Set<string>();
    let replay: JournalReplay | null = null;
    await this.files.readLines(id, (lines) =>
      visitInSlices(lines, signal, (line) => {
        // A write that is retried repeats its lines, and a torn line fails authentication.
        const lineId = line.slice(0, LINE_ID_LENGTH);
        const json = lineIds.has(lineId) ? null : vault.decryptText(line);
        if (json === null) return;
        lineIds.add(lineId);
        if (replay) replay.applyEvent(JSON.parse(json));
        else replay = new JournalReplay(id, JSON.parse(json), definitions);
      }),
    );
    return replay;
  }
}
