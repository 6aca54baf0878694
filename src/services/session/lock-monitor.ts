import type { AppLifecycle } from '../../ports/app-lifecycle';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { ReadonlyStore } from '../store';
import type { DeviceSettings } from './device-settings';
import {
  createLockState,
  getLockDeadlineMs,
  reduceLockState,
  type LockEvent,
  type LockReason,
  type LockState,
} from './lock-policy';

/**
 * Runs the lock policy against the device's clock and lifecycle. It starts with the unlock
 * attempt, so that leaving the app during key derivation also counts, and ends with the lock.
 */
export class LockMonitor {
  private state: LockState;
  private timer: { readonly deadlineMs: number; readonly cancel: Unsubscribe } | null = null;
  private isScreenKeptOn = false;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly lifecycle: AppLifecycle,
    settings: ReadonlyStore<DeviceSettings>,
    private readonly onLock: (reason: LockReason) => void,
  ) {
    this.state = createLockState(settings.getState().lockTimeoutSec, lifecycle.getElapsedMs());
    this.subscriptions = [
      lifecycle.subscribe((event) => this.dispatchEvent(event)),
      settings.subscribe(() => {
        this.state = { ...this.state, timeoutSec: settings.getState().lockTimeoutSec };
        this.scheduleTimer();
      }),
    ];
    this.scheduleTimer();
  }

  getLockReason(): LockReason | null {
    return this.state.lockReason;
  }

  dispatchEvent(event: LockEvent): void {
    if (this.getLockReason() !== null) return;
    this.state = reduceLockState(this.state, event, this.lifecycle.getElapsedMs());
    const { lockReason, activityCount } = this.state;
    this.setKeepScreenOn(lockReason === null && activityCount > 0);
    if (lockReason === null) {
      this.scheduleTimer();
      return;
    }
    this.timer?.cancel();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.onLock(lockReason);
  }

  beginActivity(): Unsubscribe {
    let hasEnded = false;
    this.dispatchEvent('activityStarted');
    return () => {
      if (!hasEnded) this.dispatchEvent('activityEnded');
      hasEnded = true;
    };
  }

  async runSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    this.dispatchEvent('systemUiOpened');
    try {
      return await task();
    } finally {
      this.dispatchEvent('systemUiClosed');
    }
  }

  private setKeepScreenOn(isEnabled: boolean): void {
    if (isEnabled === this.isScreenKeptOn) return;
    this.isScreenKeptOn = isEnabled;
    this.lifecycle.setKeepScreenOn(isEnabled);
  }

  /** A timer that would fire early is kept, so that a touch costs no native timer. */
  private scheduleTimer(): void {
    const deadlineMs = getLockDeadlineMs(this.state);
    if (deadlineMs >= (this.timer?.deadlineMs ?? Infinity)) return;
    this.timer?.cancel();
    const delayMs = Math.max(0, Math.ceil(deadlineMs - this.lifecycle.getElapsedMs()));
    const cancel = this.lifecycle.startTimer(delayMs, () => {
      this.timer = null;
      this.dispatchEvent('timerElapsed');
    });
    this.timer = { deadlineMs, cancel };
  }
}
