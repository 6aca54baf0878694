import { throwIfAborted, waitUntilSettled } from '../../lib/abort';
import { createErrorRecorder, getErrorCode, ignoreExpectedError } from '../../lib/error-log';
import type { StorageLocation } from '../../ports/volume-monitor';
import { createSelfTestStore, type SelfTestRecord } from '../session/device-settings';
import type { PersistentStore } from '../session/persistent-store';
import { createStore, type ReadonlyStore } from '../store';
import type { Check, Instruction, ProbeRequest, SelfTestEnvironment } from './check';
import { CHECK_IDS_BY_GROUP, CHECKS, isGuidedCheck, type CheckId } from './check-list';
import { CheckResultError, type CheckResult } from './check-result';
import { runWithTimeout } from './run-with-timeout';
import { deleteScratchDirectories, ScratchDirectory } from './scratch-directory';

const CHECK_TIMEOUT_MS = 60_000;
const GUIDED_TIMEOUT_MS = 120_000;
/** How long a stopped check may take to close its files. */
const STOP_TIMEOUT_MS = 5000;

export interface Probe {
  readonly id: number;
  readonly request: ProbeRequest;
  readonly onComplete: () => void;
  readonly onError: (error: unknown) => void;
}

interface SelfTestStatus {
  readonly isOpen: boolean;
  /** Also true while the scratch directory is being deleted. */
  readonly isRunning: boolean;
  readonly checkId: CheckId | null;
  readonly instruction: Instruction | null;
}

function getErrorResult(error: unknown): CheckResult {
  if (error instanceof CheckResultError) return error.result;
  return { status: 'failed', code: getErrorCode(error) };
}

/**
 * Runs the checks one at a time, while no vault is open. It belongs to the process, because leaving
 * the app and unplugging the drive are among them.
 */
export class SelfTestController {
  private readonly statusStore = createStore<SelfTestStatus>({
    isOpen: false,
    isRunning: false,
    checkId: null,
    instruction: null,
  });
  readonly status: ReadonlyStore<SelfTestStatus> = this.statusStore;
  private readonly probeStore = createStore<Probe | null>(null);
  readonly probe: ReadonlyStore<Probe | null> = this.probeStore;
  private readonly recordStore: PersistentStore<SelfTestRecord>;
  readonly record: ReadonlyStore<SelfTestRecord>;
  private restoration: Promise<void> | undefined;
  private runController: AbortController | undefined;
  private lastTask: Promise<unknown> = Promise.resolve();
  private probeCount = 0;

  constructor(private readonly environment: SelfTestEnvironment) {
    this.recordStore = createSelfTestStore(environment.platform.settingsStore);
    this.record = this.recordStore;
  }

  /** Loads the last results. If the process ended during a check, fails it and opens the screen. */
  restoreResults(): Promise<void> {
    return (this.restoration ??= this.recordStore.loadSettings().then(async () => {
      const { runningCheckId } = this.record.getState();
      if (runningCheckId === null) return;
      this.updateStatus({ isOpen: true, isRunning: true });
      await this.saveResult(runningCheckId, { status: 'failed', code: 'processKilled' });
      await this.finishRun();
    }));
  }

  /** Call it only while no vault is open. Without a `location`, the last one stays selected. */
  openScreen(location?: StorageLocation): void {
    if (location && !this.status.getState().isRunning) this.selectLocation(location);
    this.updateStatus({ isOpen: true });
  }

  closeScreen(): void {
    this.stopRun();
    this.updateStatus({ isOpen: false });
  }

  /** Discards the results that were measured on another location. */
  selectLocation(location: StorageLocation): void {
    if (location.uri === this.record.getState().location?.uri) return;
    this.clearResults([...CHECK_IDS_BY_GROUP.storage, 'unplug']);
    void this.recordStore.updateOptimistically(() => ({ location }));
  }

  /** Never rejects. Does nothing during another run, or once the screen has closed. */
  async runChecks(checkIds: readonly CheckId[], location: StorageLocation): Promise<void> {
    const { isOpen, isRunning } = this.status.getState();
    if (!isOpen || isRunning) return;
    const { appLifecycle, volumeMonitor } = this.environment.platform;
    const { signal } = (this.runController = new AbortController());
    const scratchDirectory = new ScratchDirectory(volumeMonitor, location, () =>
      this.recordStore.updateOptimistically(() => ({ scratchLocation: location })),
    );
    this.updateStatus({ isRunning: true });
    this.selectLocation(location);
    this.clearResults(checkIds);
    appLifecycle.setKeepScreenOn(true);
    // Views and JavaScript timers pause in the background, where a check would time out.
    const unsubscribe = appLifecycle.subscribe((event) => {
      if (event === 'background' && !checkIds.some(isGuidedCheck)) this.stopRun();
    });
    for (const checkId of checkIds) {
      if (signal.aborted) break;
      this.updateStatus({ checkId, instruction: null });
      await this.recordStore.updateOptimistically(() => ({ runningCheckId: checkId }));
      const result = await this.runCheck(checkId, location, scratchDirectory, signal);
      this.probeStore.setState(null);
      await this.saveResult(checkId, signal.aborted ? null : result);
    }
    this.updateStatus({ checkId: null, instruction: null });
    unsubscribe();
    appLifecycle.setKeepScreenOn(false);
    if (signal.aborted) {
      await runWithTimeout(appLifecycle, { timeoutMs: STOP_TIMEOUT_MS }, () => this.lastTask).catch(
        ignoreExpectedError,
      );
    }
    await this.finishRun();
  }

  /** The running check is left without a result. */
  stopRun(): void {
    this.runController?.abort();
  }

  /** Never rejects: after a failure, `scratchLocation` stays in the record. */
  async deleteScratchFiles(): Promise<void> {
    if (this.status.getState().isRunning) return;
    this.updateStatus({ isRunning: true });
    await this.finishRun();
  }

  private async finishRun(): Promise<void> {
    const { appLifecycle, volumeMonitor } = this.environment.platform;
    const { scratchLocation } = this.record.getState();
    if (scratchLocation) {
      await runWithTimeout(appLifecycle, { timeoutMs: CHECK_TIMEOUT_MS }, () =>
        deleteScratchDirectories(volumeMonitor.openStorage(scratchLocation)),
      ).then(
        () => this.recordStore.updateOptimistically(() => ({ scratchLocation: null })),
        createErrorRecorder('deleteScratchDirectory'),
      );
    }
    this.updateStatus({ isRunning: false });
  }

  private runCheck(
    checkId: CheckId,
    location: StorageLocation,
    scratchDirectory: ScratchDirectory,
    stopSignal: AbortSignal,
  ): Promise<CheckResult> {
    const check: Check = CHECKS[checkId];
    const timeoutMs = isGuidedCheck(checkId) ? GUIDED_TIMEOUT_MS : CHECK_TIMEOUT_MS;
    const startCheck = (signal: AbortSignal): ReturnType<Check> =>
      (this.lastTask = check({
        ...this.environment,
        signal,
        location,
        createScratchStorage: () => {
          throwIfAborted(signal);
          return scratchDirectory.createStorage();
        },
        runProbe: (request, maxDurationMs) => this.runProbe(request, signal, maxDurationMs),
        showInstruction: (instruction) => {
          throwIfAborted(signal);
          this.updateStatus({ instruction });
        },
      }));
    const { appLifecycle } = this.environment.platform;
    return runWithTimeout(appLifecycle, { timeoutMs, stopSignal }, startCheck).then(
      (value): CheckResult => ({ status: 'passed', value: value ?? undefined }),
      getErrorResult,
    );
  }

  private async runProbe(
    request: ProbeRequest,
    signal: AbortSignal,
    maxDurationMs?: number,
  ): Promise<void> {
    throwIfAborted(signal);
    const { appLifecycle } = this.environment.platform;
    let cancelTimer: (() => void) | undefined;
    const completion = new Promise<void>((onComplete, onError) => {
      if (maxDurationMs) cancelTimer = appLifecycle.startTimer(maxDurationMs, onComplete);
      this.probeStore.setState({ id: ++this.probeCount, request, onComplete, onError });
    });
    await waitUntilSettled(completion, signal);
    cancelTimer?.();
    throwIfAborted(signal);
    this.probeStore.setState(null);
    return completion;
  }

  private clearResults(checkIds: readonly string[]): void {
    void this.recordStore.updateOptimistically(({ results }) => ({
      results: Object.fromEntries(
        Object.entries(results).filter(([checkId]) => !checkIds.includes(checkId)),
      ),
    }));
  }

  private saveResult(checkId: string, result: CheckResult | null): Promise<void> {
    const testedAtMs = Date.now();
    return this.recordStore.updateOptimistically(({ results }) => ({
      runningCheckId: null,
      ...(result && { results: { ...results, [checkId]: result }, testedAtMs }),
    }));
  }

  private updateStatus(changes: Partial<SelfTestStatus>): void {
    this.statusStore.setState({ ...this.status.getState(), ...changes });
  }
}
