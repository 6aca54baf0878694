interface Timer {
  readonly dueMs: number;
  readonly onElapsed: () => void;
}

const FRAME_INTERVAL_MS = 16;

const timersById = new Map<number, Timer>();
let nextTimerId = 1;

function startTimer(onElapsed: () => void, delayMs = 0, timerId = nextTimerId++) {
  timersById.set(timerId, { dueMs: Date.now() + delayMs, onElapsed });
  return timerId;
}

function startInterval(onElapsed: () => void, intervalMs = 0, timerId = nextTimerId++): number {
  const repeatTimer = () => {
    startInterval(onElapsed, intervalMs, timerId);
    onElapsed();
  };
  return startTimer(repeatTimer, intervalMs, timerId);
}

const cancelTimer = (timerId: number) => void timersById.delete(timerId);

/** The globals of React Native's TimerManager. */
export const timerGlobals = {
  setTimeout: (callback: (...values: unknown[]) => void, delayMs = 0, ...values: unknown[]) =>
    startTimer(() => callback(...values), delayMs),
  setInterval: (callback: () => void, intervalMs = 0) => startInterval(callback, intervalMs),
  requestAnimationFrame: (callback: (timeMs: number) => void) =>
    startTimer(() => callback(Date.now()), FRAME_INTERVAL_MS),
  clearTimeout: cancelTimer,
  clearInterval: cancelTimer,
  cancelAnimationFrame: cancelTimer,
};

/** Returns the milliseconds until a timer is due, 0 after running one, or -1 if none remains. */
export function runNextTimer(): number {
  const [entry] = [...timersById].sort(([, first], [, second]) => first.dueMs - second.dueMs);
  if (!entry) return -1;
  const [timerId, { dueMs, onElapsed }] = entry;
  const remainingMs = dueMs - Date.now();
  if (remainingMs > 0) return remainingMs;
  timersById.delete(timerId);
  onElapsed();
  return 0;
}
