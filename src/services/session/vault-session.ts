import type { Vault } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { OperationPhase, OperationTitle } from '../operations/operation-title';
import type { ReadonlyStore } from '../store';
import type { VaultSource } from './vault-source';

export interface OperationProgress {
  /** Replaces the operation's title. */
  readonly phase?: OperationPhase;
  readonly currentName: string | null;
  readonly completedCount: number;
  readonly totalCount: number;
  readonly completedBytes: number;
  /** 0 if unknown; the bar then follows the counts. */
  readonly totalBytes: number;
}

/** What a long-running service receives, from the app and from the CLI. */
export interface OperationContext {
  /** Aborted by Cancel and by a lock. */
  readonly signal: AbortSignal;
  /** May be called at any rate; the receiver throttles. */
  readonly reportProgress: (progress: OperationProgress) => void;
}

export interface OperationOptions {
  /** Shown on the progress card. Null for background work: no card, and not user activity. */
  readonly title: OperationTitle | null;
  /** The resumable operation that this work belongs to, whose screen the card opens. */
  readonly operationId?: string;
}

/** One unlocked period of one vault. */
export interface VaultSession {
  readonly platform: Platform;
  readonly vault: Vault;
  readonly source: VaultSource;
  /** Also becomes true when the drive starts refusing writes during the session. */
  readonly isDriveReadOnly: ReadonlyStore<boolean>;
  /** The vault was opened view-only because `ioError`s ended the previous unlocks or sessions. */
  readonly isDriveFailing: boolean;
  /** Aborted when locking starts. */
  readonly signal: AbortSignal;
  /** The manual lock. */
  lockVault(): void;
  /** A lock aborts `task` and awaits it before the keys are zeroed. */
  runOperation<Result>(
    options: OperationOptions,
    task: (context: OperationContext) => Promise<Result>,
  ): Promise<Result>;
  /**
   * `handler` is called synchronously when locking starts. Until it settles, the screens stay
   * mounted behind an opaque cover, and `vault`, media URIs and temporary files remain usable.
   */
  addLockHandler(handler: () => Promise<void> | void): Unsubscribe;
  /** Suspends the inactivity timeout and keeps the screen on, for playback and recording. */
  beginActivity(): Unsubscribe;
  /**
   * Runs a task that opens system UI, which defers the background lock for up to 60 seconds. It
   * resolves with the task's result even if the session has locked meanwhile.
   */
  runSystemUi<Result>(task: () => Promise<Result>): Promise<Result>;
  /** This session while it is unlocked; otherwise the next session of the same vault. */
  waitForUnlockedSession(): Promise<VaultSession>;
  /** Excludes a temporary file from the purge on lock, while a share sheet holds it. */
  exemptTempFile(uri: string): Unsubscribe;
}
