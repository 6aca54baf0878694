import type { Unsubscribe } from '../../ports/unsubscribe';
import type { OperationTitle } from '../operations/operation-title';
import { createStore } from '../store';
import { createProgressEstimator, type ProgressEstimate } from './progress-estimator';
import type { OperationContext, OperationOptions, OperationProgress } from './vault-session';

const PROGRESS_INTERVAL_MS = 200;

/** What the progress card shows for one operation. */
export interface OperationStatus extends ProgressEstimate {
  readonly id: number;
  readonly title: OperationTitle;
  readonly operationId?: string;
  readonly progress: OperationProgress | null;
  readonly isCancelling: boolean;
  readonly cancelOperation: () => void;
}

interface RunnerEnvironment {
  /** Aborts every operation, including those that start afterwards. */
  readonly signal: AbortSignal;
  readonly getElapsedMs: () => number;
  readonly beginActivity: () => Unsubscribe;
}

interface StatusPublisher extends Pick<OperationContext, 'reportProgress'> {
  readonly removeStatus: () => void;
}

/** Gives each operation its own abort signal, and publishes the progress of those with a title. */
export class OperationRunner {
  readonly statuses = createStore<readonly OperationStatus[]>([]);
  private nextId = 0;

  constructor(private readonly environment: RunnerEnvironment) {}

  async runOperation<Result>(
    { title, operationId }: OperationOptions,
    task: (context: OperationContext) => Promise<Result>,
  ): Promise<Result> {
    const { signal } = this.environment;
    const controller = new AbortController();
    const abortOperation = (): void => controller.abort();
    if (signal.aborted) abortOperation();
    signal.addEventListener('abort', abortOperation);
    const publisher = title === null ? null : this.addStatus(title, abortOperation, operationId);
    try {
      return await task({
        signal: controller.signal,
        reportProgress: (progress) => publisher?.reportProgress(progress),
      });
    } finally {
      signal.removeEventListener('abort', abortOperation);
      publisher?.removeStatus();
    }
  }

  private addStatus(
    title: OperationTitle,
    abortOperation: () => void,
    operationId: string | undefined,
  ): StatusPublisher {
    const { getState, setState } = this.statuses;
    const id = this.nextId++;
    const endActivity = this.environment.beginActivity();
    const estimateProgress = createProgressEstimator();
    let pendingProgress: OperationProgress | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const updateStatus = (changes: Partial<OperationStatus>): void =>
      setState(getState().map((status) => (status.id === id ? { ...status, ...changes } : status)));

    const publishProgress = (): void => {
      const progress = pendingProgress;
      pendingProgress = null;
      timer = progress ? setTimeout(publishProgress, PROGRESS_INTERVAL_MS) : undefined;
      if (!progress) return;
      const estimate = estimateProgress(progress, this.environment.getElapsedMs());
      updateStatus({ ...estimate, progress, title: progress.phase ?? title });
    };

    const cancelOperation = (): void => {
      updateStatus({ isCancelling: true });
      abortOperation();
    };

    const noProgress = { progress: null, fraction: 0, bytesPerSecond: null, remainingMs: null };
    setState([
      ...getState(),
      { ...noProgress, id, title, isCancelling: false, cancelOperation, operationId },
    ]);
    return {
      reportProgress(progress) {
        pendingProgress = progress;
        if (timer === undefined) publishProgress();
      },
      removeStatus() {
        clearTimeout(timer);
        setState(getState().filter((status) => status.id !== id));
        endActivity();
      },
    };
  }
}
