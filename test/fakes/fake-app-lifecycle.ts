import type { AppLifecycle, LifecycleEvent } from '../../src/ports/app-lifecycle';

/** Time passes only through `advanceTime`. */
export class FakeAppLifecycle implements AppLifecycle {
  elapsedMs = 0;
  isScreenKeptOn = false;
  readonly timers = new Set<{ deadlineMs: number; onElapsed: () => void }>();
  readonly listeners = new Set<(event: LifecycleEvent) => void>();

  emitEvent(event: LifecycleEvent) {
    for (const listener of [...this.listeners]) listener(event);
  }

  advanceTime(durationMs: number) {
    this.elapsedMs += durationMs;
    for (const timer of this.timers) {
      if (timer.deadlineMs > this.elapsedMs) continue;
      this.timers.delete(timer);
      timer.onElapsed();
    }
  }

  subscribe(listener: (event: LifecycleEvent) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  startTimer(delayMs: number, onElapsed: () => void) {
    const timer = { deadlineMs: this.elapsedMs + delayMs, onElapsed };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  getElapsedMs() {
    return this.elapsedMs;
  }

  setKeepScreenOn(isEnabled: boolean) {
    this.isScreenKeptOn = isEnabled;
  }
}
