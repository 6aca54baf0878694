import type { Platform } from '../../ports/platform';
import { isStorageError } from '../../ports/storage-error';
import { UserFacingError } from '../../messages/error-message';
import { isInterruption } from '../service-error';
import { pausePreviewBackfill } from '../preview/preview-backfill';
import { getVaultKey } from '../session/session-registry';
import type { VaultSession } from '../session/vault-session';
import { createStore, type ReadonlyStore } from '../store';
import { ImportJob, type ImportRequest } from './import-job';
import { runImport } from './run-import';
import {
  deleteSavedImport,
  readSavedImport,
  writeSavedImport,
  type SavedImport,
} from './saved-import';

export type ImportPorts = Pick<
  Platform,
  'sodium' | 'sourceReader' | 'mediaDecoder' | 'settingsStore' | 'device'
>;

export interface ImportState {
  readonly job: ImportJob;
  /** `interrupted` resumes at the next unlock; `cancelled` and `failed` only when the user asks. */
  readonly phase: 'running' | 'interrupted' | 'cancelled' | 'failed' | 'finished';
  /** The cause of `failed`. */
  readonly error?: unknown;
  /** Increases when the Import screen should come to the front. 0 once the user has closed it. */
  readonly screenRequestCount: number;
}

/** The current import of one vault. It outlives sessions, so it retains none. */
export class ImportController {
  private readonly store = createStore<ImportState | null>(null);
  readonly state: ReadonlyStore<ImportState | null> = this.store;
  private savedImport: SavedImport = { directories: [], resumedItemCount: null };

  constructor(private readonly ports: ImportPorts) {}

  /** Sources join an unfinished import, and otherwise start a new one. */
  addSources(session: VaultSession, request: ImportRequest): void {
    const job = this.queueRequest(request);
    this.requestScreen();
    if (this.store.getState()?.phase === 'running') void this.saveDirectories(session);
    else void this.runJob(session, job);
  }

  /** Continues a cancelled or failed import, and retries its failed files. */
  retryImport(session: VaultSession): void {
    const state = this.store.getState();
    if (!state || state.phase === 'running') return;
    state.job.retryFailures();
    void this.runJob(session, state.job);
  }

  /** Called after each unlock. Continues what a lock, an unplug or a killed process interrupted. */
  async resumeImport(session: VaultSession): Promise<void> {
    if (session.vault.getViewOnlyReason()) return;
    session.addLockHandler(() => this.discardResult());
    if (!this.store.getState()) await this.restoreSavedImport(session);
    const state = this.store.getState();
    if (state?.phase !== 'interrupted') return this.restoreLocations(session);
    // Sources on the same drive or hub failed when it was pulled.
    state.job.retryFailures();
    await this.runJob(session, state.job, true);
  }

  /** Replaces the redacted copies of a finished import, if location access has been granted. */
  async restoreLocations(session: VaultSession): Promise<void> {
    if (!(await this.ports.device.hasPermission('mediaLocation'))) return;
    const state = this.store.getState();
    if (state?.phase !== 'finished' || session.signal.aborted) return;
    if (state.job.getEntries().some((entry) => entry.mayLackLocation)) this.retryImport(session);
  }

  requestScreen(): void {
    this.updateState({ screenRequestCount: (this.store.getState()?.screenRequestCount ?? 0) + 1 });
  }

  /** The user has left the Import screen, and so has seen the result if there is one. */
  closeScreen(): void {
    if (this.isUnfinished()) this.updateState({ screenRequestCount: 0 });
    else this.store.setState(null);
  }

  private isUnfinished(): boolean {
    const phase = this.store.getState()?.phase;
    return phase === 'running' || phase === 'interrupted';
  }

  /** A lock discards a result, unless it is on screen or reports a problem that is still unseen. */
  private discardResult(): void {
    const state = this.store.getState();
    if (!state || this.isUnfinished() || state.screenRequestCount > 0) return;
    if (state.phase === 'failed' || state.job.countEntries('failed') > 0) this.requestScreen();
    else this.store.setState(null);
  }

  private updateState(patch: Partial<ImportState>): void {
    const state = this.store.getState();
    if (state) this.store.setState({ ...state, ...patch });
  }

  private queueRequest(request: ImportRequest): ImportJob {
    if (!this.isUnfinished()) {
      this.savedImport = { directories: [], resumedItemCount: null };
      this.store.setState({ job: new ImportJob(), phase: 'interrupted', screenRequestCount: 0 });
    }
    const { job } = this.store.getState()!;
    job.addRequest(request);
    for (const { uri, name } of request.directories ?? []) {
      this.savedImport.directories.push({ uri, name, folderId: request.folderId });
    }
    return job;
  }

  private async saveDirectories(session: VaultSession): Promise<void> {
    if (this.savedImport.directories.length === 0) return;
    // A full phone must not prevent moving files off it.
    await writeSavedImport(this.ports.settingsStore, session, this.savedImport).catch(
      () => undefined,
    );
  }

  private async restoreSavedImport(session: VaultSession): Promise<void> {
    const savedImport = await readSavedImport(this.ports.settingsStore, session);
    if (!savedImport) return;
    await session.vault.waitUntilLoaded();
    for (const { folderId, ...directory } of savedImport.directories) {
      this.queueRequest({ folderId, directories: [directory] });
    }
    const itemCount = session.vault.getIndex().items.length;
    this.savedImport.resumedItemCount = itemCount;
    // No progress since the last restart: a file may be crashing the process.
    if (itemCount === savedImport.resumedItemCount && this.store.getState()?.phase !== 'running') {
      const error = new UserFacingError('The app closed twice during this import.');
      this.updateState({ phase: 'failed', error });
      this.requestScreen();
      await deleteSavedImport(this.ports.settingsStore, session);
    }
  }

  private runJob(session: VaultSession, job: ImportJob, isAutomatic = false): Promise<void> {
    const { vault } = session;
    this.updateState({ phase: 'running', error: undefined });
    const options = { title: 'importing' as const, onOpenDetails: () => this.requestScreen() };
    return session.runOperation(options, async (context) => {
      const resumeBackfill = pausePreviewBackfill(session);
      const storedCount = job.countEntries('imported', 'repaired');
      try {
        await this.saveDirectories(session);
        await runImport({ ...this.ports, vault }, job, context);
        this.updateState({ phase: 'finished' });
      } catch (error) {
        // A drive that fails every write would otherwise lock the vault again at every unlock.
        const hasProgress = job.countEntries('imported', 'repaired') > storedCount;
        const isRepeatedFault = isAutomatic && !hasProgress && isStorageError(error);
        if (session.signal.aborted && !isRepeatedFault)
          return this.updateState({ phase: 'interrupted' });
        this.updateState({ phase: isInterruption(error) ? 'cancelled' : 'failed', error });
        if (session.signal.aborted) this.requestScreen();
      } finally {
        resumeBackfill();
      }
      await deleteSavedImport(this.ports.settingsStore, session).catch(() => undefined);
    });
  }
}

const controllersByPlatform = new WeakMap<ImportPorts, Map<string, ImportController>>();

export function getImportController(
  platform: ImportPorts,
  session: VaultSession,
): ImportController {
  const controllers = controllersByPlatform.get(platform) ?? new Map<string, ImportController>();
  controllersByPlatform.set(platform, controllers);
  const controller = controllers.get(getVaultKey(session)) ?? new ImportController(platform);
  controllers.set(getVaultKey(session), controller);
  return controller;
}
