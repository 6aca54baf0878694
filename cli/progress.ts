import { SingleBar } from 'cli-progress';
import { formatBytes } from '../src/messages/format';
import { describeOperationTitle } from '../src/messages/operation-messages';
import type { OperationContext, OperationProgress } from '../src/services/session/vault-session';

const REFRESH_INTERVAL_MS = 100;
const INTERRUPT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function updateBar(bar: SingleBar, title: string, progress: OperationProgress): void {
  const { completedCount, totalCount, completedBytes, totalBytes } = progress;
  const sizes =
    totalBytes > 0 ? `  ${formatBytes(completedBytes)} of ${formatBytes(totalBytes)}` : '';
  bar.setTotal(totalBytes || totalCount || 1);
  bar.update(totalBytes > 0 ? completedBytes : completedCount, {
    title: progress.phase ? describeOperationTitle(progress.phase) : title,
    details: `${completedCount}/${totalCount}${sizes}`,
  });
}

/**
 * Runs a service with a progress bar on standard error, if that is a terminal. Ctrl-C aborts the
 * service, so that it removes its partial files and commits what is complete.
 */
export async function runWithProgress<Result>(
  title: string,
  task: (context: OperationContext) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  // Not `once`: under `npm run`, one Ctrl-C arrives from both the terminal and npm.
  for (const signalName of INTERRUPT_SIGNALS) process.on(signalName, abortTask);

  const bar = new SingleBar({
    format: '{title} [{bar}] {percentage}%  {details}',
    barsize: 24,
    clearOnComplete: true,
    // Truncates long lines instead of changing a terminal mode that a killed process would leave set.
    linewrap: true,
    stream: process.stderr,
  });
  let latestProgress: OperationProgress | null = null;
  bar.start(1, 0, { title, details: '' });
  const timer = setInterval(
    () => latestProgress && updateBar(bar, title, latestProgress),
    REFRESH_INTERVAL_MS,
  );
  try {
    return await task({
      signal: controller.signal,
      reportProgress: (progress) => void (latestProgress = progress),
    });
  } finally {
    clearInterval(timer);
    bar.stop();
    for (const signalName of INTERRUPT_SIGNALS) process.off(signalName, abortTask);
  }
}
