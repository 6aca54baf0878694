import type { Vault } from '../../lib/vault/vault';
import type { AppLifecycle } from '../../ports/app-lifecycle';
import type { ReadonlyStore } from '../store';
import type { LockMonitor } from './lock-monitor';
import { OperationRunner, type OperationStatus } from './operation-runner';
import type { VaultSession } from './vault-session';

/**
 * An aborted operation that is stuck outside the vault, on another app's stream for example, must
 * not keep the keys in memory. `Vault.close` still awaits the vault's own reads and writes.
 */
const OPERATION_ABORT_TIMEOUT_MS = 30_000;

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
  'vault' | 'source' | 'isDriveReadOnly' | 'monitor' | 'exemptTempFile' | 'waitForUnlockedSession'
>;

function trackTask<Result>(tasks: Set<Promise<unknown>>, task: Promise<Result>): Promise<Result> {
  const removeTask = (): boolean => tasks.delete(settledTask);
  const settledTask: Promise<unknown> = task.then(removeTask, removeTask);
  tasks.add(settledTask);
  return task;
}

async function waitForTasks(tasks: ReadonlySet<Promise<unknown>>): Promise<void> {
  while (tasks.size > 0) await Promise.all([...tasks]);
}

export function createUnlockedSession(
  parts: SessionParts,
  lifecycle: AppLifecycle,
): UnlockedSession {
  const { monitor } = parts;
  const abortController = new AbortController();
  const { signal } = abortController;
  const lockHandlers = new Set<LockHandler>();
  const runningHandlers = new Set<Promise<unknown>>();
  const runningOperations = new Set<Promise<unknown>>();
  const runner = new OperationRunner({
    signal,
    getElapsedMs: () => lifecycle.getElapsedMs(),
    beginActivity: () => monitor.beginActivity(),
  });

  function callLockHandler(handler: LockHandler): void {
    void trackTask(runningHandlers, new Promise((resolve) => resolve(handler())));
  }

  // Registered first, so that handlers run before any operation sees its abort.
  signal.addEventListener('abort', () => {
    [...lockHandlers].forEach(callLockHandler);
    lockHandlers.clear();
  });

  return {
    ...parts,
    signal,
    operations: runner.statuses,
    lockVault: () => monitor.dispatchEvent('manualLock'),
    beginActivity: () => monitor.beginActivity(),
    runSystemUi: (task) => monitor.runSystemUi(task),
    runOperation: (options, task) =>
      trackTask(runningOperations, runner.runOperation(options, task)),
    addLockHandler(handler) {
      if (signal.aborted) callLockHandler(handler);
      else lockHandlers.add(handler);
      return () => void lockHandlers.delete(handler);
    },
    async stopTasks() {
      abortController.abort();
      await waitForTasks(runningHandlers);
      await new Promise<void>((resolve) => {
        const cancelTimer = lifecycle.startTimer(OPERATION_ABORT_TIMEOUT_MS, resolve);
        void waitForTasks(runningOperations).then(cancelTimer).then(resolve);
      });
      await waitForTasks(runningHandlers);
    },
  };
}
