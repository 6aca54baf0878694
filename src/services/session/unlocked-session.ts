import { createErrorRecorder } from '../../lib/error-log';
import type { Platform } from '../../ports/platform';
import type { ReadonlyStore } from '../store';
import type { LockMonitor } from './lock-monitor';
import { OperationRunner, type OperationStatus } from './operation-runner';
import type { VaultSession } from './vault-session';

/**
 * An aborted operation that is stuck outside the vault, on another app's stream for example, must
 * not keep the keys in memory. `Vault.close` still awaits the vault's own reads and writes.
 */
const OPERATION_ABORT_TIMEOUT_MS = 30_000;
/** A handler may be saving a long recording. One that is cut off is saved at the next unlock. */
const LOCK_HANDLER_TIMEOUT_MS = 300_000;

type LockHandler = () => Promise<void> | void;

/** A session with the members that only the controller and the app's frame use. */
export interface UnlockedSession extends VaultSession {
  readonly monitor: LockMonitor;
  readonly operations: ReadonlyStore<readonly OperationStatus[]>;
  /** Calls the lock handlers, aborts the operations and awaits them all. Never rejects. */
  stopTasks(): Promise<void>;
}

type SessionParts = Pick<
  UnlockedSession,
  | 'vault'
  | 'source'
  | 'isDriveReadOnly'
  | 'isDriveFailing'
  | 'monitor'
  | 'exemptTempFile'
  | 'waitForUnlockedSession'
>;

function trackTask<Result>(tasks: Set<Promise<unknown>>, task: Promise<Result>): Promise<Result> {
  const removeTask = (): boolean => tasks.delete(settledTask);
  const settledTask: Promise<unknown> = task.then(removeTask, removeTask);
  tasks.add(settledTask);
  return task;
}

async function drainTasks(tasks: ReadonlySet<Promise<unknown>>): Promise<void> {
  while (tasks.size > 0) await Promise.all([...tasks]);
}

export function createUnlockedSession(parts: SessionParts, platform: Platform): UnlockedSession {
  const { monitor } = parts;
  const lifecycle = platform.appLifecycle;
  const abortController = new AbortController();
  const { signal } = abortController;
  const lockHandlers = new Set<LockHandler>();
  const runningHandlers = new Set<Promise<unknown>>();
  const runningTasks = new Set<Promise<unknown>>();
  const runner = new OperationRunner({
    signal,
    getElapsedMs: () => lifecycle.getElapsedMs(),
    beginActivity: () => monitor.beginActivity(),
  });

  function waitForTasks(tasks: ReadonlySet<Promise<unknown>>, timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = lifecycle.startTimer(timeoutMs, resolve);
      void drainTasks(tasks).then(cancelTimer).finally(resolve);
    });
  }

  function callLockHandler(handler: LockHandler): void {
    const task = new Promise((resolve) => resolve(handler())).catch(
      createErrorRecorder('runLockHandler'),
    );
    void trackTask(runningTasks, trackTask(runningHandlers, task));
  }

  // Registered first, so that handlers run before any operation sees its abort.
  signal.addEventListener('abort', () => {
    [...lockHandlers].forEach(callLockHandler);
    lockHandlers.clear();
  });

  return {
    ...parts,
    platform,
    signal,
    operations: runner.statuses,
    lockVault: () => monitor.dispatchEvent('manualLock'),
    beginActivity: () => monitor.beginActivity(),
    runSystemUi: (task) => monitor.runSystemUi(task),
    runOperation: (options, task) => trackTask(runningTasks, runner.runOperation(options, task)),
    addLockHandler(handler) {
      if (signal.aborted) callLockHandler(handler);
      else lockHandlers.add(handler);
      return () => void lockHandlers.delete(handler);
    },
    async stopTasks() {
      abortController.abort();
      await waitForTasks(runningHandlers, LOCK_HANDLER_TIMEOUT_MS);
      await waitForTasks(runningTasks, OPERATION_ABORT_TIMEOUT_MS);
    },
  };
}
