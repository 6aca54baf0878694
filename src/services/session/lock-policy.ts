export const LOCK_TIMEOUTS_SEC = [0, 60, 300, 900] as const;
export type LockTimeoutSec = (typeof LOCK_TIMEOUTS_SEC)[number];

/** The inactivity that a timeout of 0, "Immediately", allows. */
const MIN_INACTIVITY_MS = 30_000;
const SYSTEM_UI_DEFERRAL_MS = 60_000;
/** Android delivers the result of system UI just before it reports the foreground. */
const RESUME_TIMEOUT_MS = 3000;

type UnconditionalLock = 'screenOff' | 'driveRemoved' | 'accessRevoked' | 'manualLock';
export type LockReason = UnconditionalLock | 'background' | 'inactivity';

export type LockEvent =
  | UnconditionalLock
  | 'background'
  | 'foreground'
  | 'interaction'
  | 'timerElapsed'
  | 'activityStarted'
  | 'activityEnded'
  | 'systemUiOpened'
  | 'systemUiClosed';

export interface LockState {
  /** Null while unlocked. Once set, it is final. */
  readonly lockReason: LockReason | null;
  readonly timeoutSec: LockTimeoutSec;
  readonly lastActiveMs: number;
  /** Null in the foreground. */
  readonly backgroundSinceMs: number | null;
  /** Running playbacks, recordings and visible operations. */
  readonly activityCount: number;
  /** Pickers, dialogs and share sheets that the app itself opened. */
  readonly systemUiCount: number;
  readonly systemUiChangedMs: number;
}

export function createLockState(timeoutSec: LockTimeoutSec, nowMs: number): LockState {
  return {
    lockReason: null,
    timeoutSec,
    lastActiveMs: nowMs,
    backgroundSinceMs: null,
    activityCount: 0,
    systemUiCount: 0,
    systemUiChangedMs: nowMs,
  };
}

/** The time at which the vault locks if no further event arrives; `Infinity` if it never does. */
export function getLockDeadlineMs(state: LockState): number {
  const isSystemUiOpen = state.systemUiCount > 0;
  if (state.backgroundSinceMs !== null) {
    return Math.min(
      state.backgroundSinceMs + SYSTEM_UI_DEFERRAL_MS,
      isSystemUiOpen ? Infinity : state.systemUiChangedMs + RESUME_TIMEOUT_MS,
    );
  }
  if (state.activityCount > 0) return Infinity;
  return Math.max(
    state.lastActiveMs + Math.max(state.timeoutSec * 1000, MIN_INACTIVITY_MS),
    isSystemUiOpen ? state.systemUiChangedMs + SYSTEM_UI_DEFERRAL_MS : 0,
  );
}

export function reduceLockState(state: LockState, event: LockEvent, nowMs: number): LockState {
  if (state.lockReason !== null) return state;
  const nextState = applyEvent(state, event, nowMs);
  // A timer can be late, so every event first checks whether the deadline has expired.
  if (nextState.lockReason !== null || nowMs < getLockDeadlineMs(state)) return nextState;
  return { ...state, lockReason: state.backgroundSinceMs === null ? 'inactivity' : 'background' };
}

function applyEvent(state: LockState, event: LockEvent, nowMs: number): LockState {
  const activeState = { ...state, lastActiveMs: nowMs };
  switch (event) {
    case 'screenOff':
    case 'driveRemoved':
    case 'accessRevoked':
    case 'manualLock':
      return { ...state, lockReason: event };
    case 'background':
      return state.systemUiCount > 0
        ? { ...state, backgroundSinceMs: state.backgroundSinceMs ?? nowMs }
        : { ...state, lockReason: event };
    case 'foreground':
      return { ...activeState, backgroundSinceMs: null };
    case 'interaction':
      return activeState;
    case 'timerElapsed':
      return state;
    case 'activityStarted':
      return { ...activeState, activityCount: state.activityCount + 1 };
    case 'activityEnded':
      return { ...activeState, activityCount: state.activityCount - 1 };
    case 'systemUiOpened':
      return { ...activeState, systemUiCount: state.systemUiCount + 1, systemUiChangedMs: nowMs };
    case 'systemUiClosed':
      return { ...activeState, systemUiCount: state.systemUiCount - 1, systemUiChangedMs: nowMs };
  }
}
