import PQueue from 'p-queue';
import { createErrorRecorder } from '../../lib/error-log';
import { createScopedStorage } from '../../lib/scoped-storage';
import {
  discardOutdatedCommit,
  findSwapDirectory,
  openVaultDirectory,
  proposeSwap,
  recheckFiles,
  recordLostDestinations,
  recordSwapBackup,
  stageBatch,
  SwapStore,
  writeBatch,
  type KnownDestination,
  type SwapJob,
  type SwapProposal,
  type SwapRequest,
  type SwapState,
} from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { isStorageError } from '../../ports/storage-error';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { StorageLocation } from '../../ports/volume-monitor';
import { isInterruption, ServiceError } from '../service-error';
import { OperationRunner, type OperationStatus } from '../session/operation-runner';
import type { VaultSession } from '../session/vault-session';
import type { VaultLocation } from '../session/vault-source';
import { createStore, type ReadonlyStore } from '../store';
import { reportSwapResult } from './swap-outcome';
import { getSwapSource, isSourceLocation, isSwapSource } from './swap-source';

const SWAP_DIRECTORY = 'swap';

type SwapPorts = Pick<Platform, 'appLifecycle' | 'sodium' | 'stagingStorage' | 'volumeMonitor'>;

export class SwapError extends ServiceError<{
  readonly code: 'notOtherDrive' | 'otherDirectory';
}> {}

/** The drive that a step works with. */
type SwapSide = 'source' | 'destination';

export interface SwapStatus extends SwapState {
  readonly runningSide: SwapSide | null;
  /** Why the last step stopped. Running it again finds a lasting cause again, so it is not stored. */
  readonly failure: { readonly side: SwapSide; readonly error: unknown } | null;
}

/** Runs the one swap of this phone. It belongs to the process, since each unplug ends the session. */
export class SwapController {
  private readonly statusStore = createStore<SwapStatus>({
    job: null,
    destinations: [],
    runningSide: null,
    failure: null,
  });
  readonly status: ReadonlyStore<SwapStatus> = this.statusStore;
  /** The step that is running on the destination, if any. */
  readonly destinationOperations: ReadonlyStore<readonly OperationStatus[]>;
  private readonly store: SwapStore;
  private readonly runner: OperationRunner;
  private readonly queue = new PQueue({ concurrency: 1 });
  private isLoaded = false;
  private stagingController: AbortController | null = null;

  constructor(private readonly ports: SwapPorts) {
    const { appLifecycle, sodium } = ports;
    const storage = createScopedStorage(ports.stagingStorage, SWAP_DIRECTORY);
    this.store = new SwapStore({ storage, sodium }, (state) => this.updateStatus(state));
    this.runner = new OperationRunner({
      signal: new AbortController().signal,
      getElapsedMs: () => appLifecycle.getElapsedMs(),
      beginActivity() {
        appLifecycle.setKeepScreenOn(true);
        return () => appLifecycle.setKeepScreenOn(false);
      },
    });
    this.destinationOperations = this.runner.statuses;
  }

  /** Loads the stored swap, and continues it whenever its destination is attached. */
  startWatching(): Unsubscribe {
    void this.continueAtDestination();
    return this.ports.volumeMonitor.subscribe(({ type }) => {
      if (type === 'mounted') void this.continueAtDestination();
    });
  }

  /** Call after an unlock. Resolves to the stored job. */
  reconcileWithVault(session: VaultSession): Promise<SwapJob | null> {
    return this.runExclusive(async () => {
      await recordLostDestinations(this.store, session.vault);
      const { job } = this.store.getState();
      if (job && isSwapSource(job, session))
        await discardOutdatedCommit(this.store, job, session.vault);
      return this.store.getState().job;
    });
  }

  /** Stages the last batch again, with the new key record. */
  async handlePasswordChange(session: VaultSession): Promise<void> {
    const job = await this.reconcileWithVault(session);
    if (job?.step.name === 'stage') await this.continueAtSource(session);
  }

  /** The vault of `session` must be on a drive. */
  proposeSwap(session: VaultSession, request: Omit<SwapRequest, 'source'>): Promise<SwapProposal> {
    return this.runExclusive(() =>
      session.runOperation({ title: 'preparing' }, async (context) => {
        const source = await getSwapSource(session);
        return proposeSwap(this.store, { ...request, source }, session.vault, context);
      }),
    );
  }

  /** Resolves once `job` is stored. Its first step then runs. */
  async startSwap(session: VaultSession, job: SwapJob): Promise<void> {
    await this.runExclusive(() => this.store.saveJob(job));
    this.updateStatus({ failure: null });
    void this.continueAtSource(session);
  }

  /** Does nothing unless the next step needs the vault of `session`. */
  async continueAtSource(session: VaultSession): Promise<void> {
    const { store } = this;
    await this.runStep('source', (job) => {
      if (!isSwapSource(job, session) || !('backup' in job.step)) return null;
      return session.runOperation({ title: null }, ({ signal }) =>
        recordSwapBackup(store, job, session.vault, signal, (result) =>
          reportSwapResult(session, job.target!.location.label, result),
        ),
      );
    });
    await this.runStep('source', (job) => {
      if (!isSwapSource(job, session) || job.step.name !== 'stage') return null;
      const controller = (this.stagingController = new AbortController());
      return session.runOperation({ title: 'copyingToPhone' }, (context) => {
        if (context.signal.aborted) return Promise.resolve();
        context.signal.addEventListener('abort', () => controller.abort());
        return stageBatch(store, job, session.vault, { ...context, signal: controller.signal });
      });
    });
    await this.continueAtDestination();
  }

  /** Does nothing unless the next step needs the destination, and that is attached. */
  async continueAtDestination(): Promise<void> {
    const { volumeMonitor } = this.ports;
    const accessState = await this.runExclusive(async () => {
      const location = this.store.getState().job?.target?.location;
      return location && volumeMonitor.getAccessState(location);
    }).catch(createErrorRecorder('loadSwap'));
    if (!accessState || accessState === 'driveRemoved') return;

    for (const [stepName, runTask] of [
      ['write', writeBatch],
      ['recheck', recheckFiles],
    ] as const) {
      await this.runStep('destination', (job) => {
        if (job.step.name !== stepName || !job.target) return null;
        const { location, directoryName } = job.target;
        const title =
          stepName === 'write'
            ? ({ code: 'copyingTo', label: location.label } as const)
            : 'checkingOlderFiles';
        return this.runner.runOperation({ title }, async (context) => {
          const pickedStorage = volumeMonitor.openStorage(location);
          const storage = await openVaultDirectory(pickedStorage, directoryName);
          await runTask(this.store, job, storage, context);
        });
      });
    }
  }

  /** Refuses `location` without a write, or continues with it. */
  async chooseDestination(location: StorageLocation): Promise<void> {
    await this.runStep('destination', async (job) => {
      if (location.volumeId === null || location.volumeId === job.source.location.volumeId)
        throw new SwapError({ code: 'notOtherDrive' });
      // Once the destination has been seen, it is chosen again only to renew its grant.
      if (job.snapshot) {
        if (location.uri === job.target?.location.uri) return;
        throw new SwapError({ code: 'otherDirectory' });
      }
      const pickedStorage = this.ports.volumeMonitor.openStorage(location);
      const directoryName = await findSwapDirectory(this.store, job, pickedStorage);
      await this.store.saveJob({ ...job, target: { location, directoryName } });
    });
    if (!this.status.getState().failure) await this.continueAtDestination();
  }

  /** A stopped step can be continued. A stopped `recheck` is left to the next backup. */
  stopStep(): void {
    this.stagingController?.abort();
    this.destinationOperations.getState().forEach(({ cancelOperation }) => cancelOperation());
  }

  /** Cancels the swap, or dismisses a finished restore, and frees the phone's space. */
  async endSwap(): Promise<void> {
    this.stopStep();
    await this.runExclusive(async () => {
      await this.store.deleteStagedFiles();
      await this.store.saveJob(null);
    });
    this.updateStatus({ failure: null });
  }

  forgetDestination(destination: KnownDestination): Promise<void> {
    return this.runExclusive(() => this.store.forgetDestination(destination));
  }

  /** For an erased or deleted vault: the key of any backup decrypts what the phone has of it. */
  async deleteVaultData(vaultId: string): Promise<void> {
    if (this.store.getState().job?.vaultId === vaultId) this.stopStep();
    await this.runExclusive(() => this.store.deleteVaultData(vaultId));
  }

  /** For a deleted copy of a vault that has others. */
  async endSwapFrom(location: VaultLocation): Promise<void> {
    if (!this.isLoaded) await this.runExclusive(() => Promise.resolve());
    const { job } = this.store.getState();
    if (job && isSourceLocation(this.ports.volumeMonitor, job, location)) await this.endSwap();
  }

  private updateStatus(changes: Partial<SwapStatus>): void {
    this.statusStore.setState({ ...this.status.getState(), ...changes });
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.add(async () => {
      if (!this.isLoaded) await this.store.loadState();
      this.isLoaded = true;
      return task();
    });
  }

  /** `startTask` returns null if its step is not due. Never rejects: a failure goes to `status`. */
  private runStep(
    side: SwapSide,
    startTask: (job: SwapJob) => Promise<void> | null,
  ): Promise<void> {
    return this.runExclusive(async () => {
      const { job } = this.store.getState();
      const task = job && startTask(job);
      if (!task) return;
      this.updateStatus({ runningSide: side, failure: null });
      const failure = await task.then(
        () => null,
        // After an unplug, the next instruction already asks for the drive that is needed.
        (error: unknown) =>
          isInterruption(error) || isStorageError(error, 'driveRemoved') ? null : { side, error },
      );
      this.updateStatus({ runningSide: null, failure });
    }).catch(createErrorRecorder('loadSwap'));
  }
}

const controllersByPlatform = new WeakMap<SwapPorts, SwapController>();

export function getSwapController(platform: SwapPorts): SwapController {
  const controller = controllersByPlatform.get(platform) ?? new SwapController(platform);
  controllersByPlatform.set(platform, controller);
  return controller;
}
