import type { OperationProgress } from './vault-session';

const WINDOW_MS = 10_000;
/** A rate measured over less time than this is mostly noise. */
const MIN_INTERVAL_MS = 1000;

export interface ProgressEstimate {
  readonly fraction: number;
  readonly bytesPerSecond: number | null;
  readonly remainingMs: number | null;
}

interface Sample {
  readonly timeMs: number;
  readonly fraction: number;
  readonly progress: OperationProgress;
}

function getFraction(progress: OperationProgress): number {
  const { completedBytes, totalBytes, completedCount, totalCount } = progress;
  if (totalBytes > 0) return Math.min(1, completedBytes / totalBytes);
  return totalCount > 0 ? Math.min(1, completedCount / totalCount) : 0;
}

/** Returns a function that estimates speed and time left from the recent reports of one phase. */
export function createProgressEstimator(): (
  progress: OperationProgress,
  timeMs: number,
) => ProgressEstimate {
  let samples: Sample[] = [];
  return (progress, timeMs) => {
    const fraction = getFraction(progress);
    const previous = samples[samples.length - 1];
    const isSamePhase =
      previous && previous.progress.phase === progress.phase && previous.fraction <= fraction;
    const isRecent = (sample: Sample): boolean =>
      sample === previous || timeMs - sample.timeMs <= WINDOW_MS;
    samples = isSamePhase ? samples.filter(isRecent) : [];
    const oldest = samples[0];
    samples.push({ timeMs, fraction, progress });

    if (!oldest || timeMs - oldest.timeMs < MIN_INTERVAL_MS) {
      return { fraction, bytesPerSecond: null, remainingMs: null };
    }
    const intervalMs = timeMs - oldest.timeMs;
    const byteDelta = progress.completedBytes - oldest.progress.completedBytes;
    const fractionDelta = fraction - oldest.fraction;
    return {
      fraction,
      bytesPerSecond: byteDelta > 0 ? (byteDelta / intervalMs) * 1000 : null,
      remainingMs: fractionDelta > 0 ? ((1 - fraction) / fractionDelta) * intervalMs : null,
    };
  };
}
