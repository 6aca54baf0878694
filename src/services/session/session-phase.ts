import type { PasswordChangeOutcome } from './device-settings';
import type { FingerprintState } from './fingerprint-unlock';
import type { ReadyStatus, SourceStatus } from './source-status';
import type { VaultSource } from './vault-source';

export type UnlockableStatus = ReadyStatus & {
  readonly fingerprint: FingerprintState;
  readonly passwordChangeOutcome: PasswordChangeOutcome | null;
  /** Null if this phone does not know. */
  readonly isBackup: boolean | null;
  /** Whether repeated I/O errors are the reason for `isReadOnly`. */
  readonly isDriveFailing: boolean;
};

export type LockedStatus =
  | { readonly state: 'checking' | 'deleting' }
  | UnlockableStatus
  | Extract<SourceStatus, { state: 'driveRemoved' | 'failed' }>;

/** Why the Location picker has replaced Unlock without the user's request. */
export interface PickerCause {
  /** The source that was closed because its grant ended. */
  readonly revokedSource?: VaultSource;
  /** The source whose vault is gone, although this phone did not erase or delete it. */
  readonly missingSource?: VaultSource;
}

export interface PickerPhase extends PickerCause {
  readonly name: 'choosingLocation';
  /** The source that cancelling Switch vault returns to. */
  readonly previousSource?: VaultSource;
}

export type SessionPhase =
  | { readonly name: 'starting' }
  | PickerPhase
  | ({ readonly name: 'creating'; readonly source: VaultSource } & Pick<
      PickerPhase,
      'previousSource'
    >)
  | { readonly name: 'unlocked'; readonly source: VaultSource }
  | { readonly name: 'locked'; readonly source: VaultSource; readonly status: LockedStatus };

export function getCurrentSource(phase: SessionPhase): VaultSource | undefined {
  return 'source' in phase ? phase.source : undefined;
}

export function getPreviousSource(phase: SessionPhase): VaultSource | undefined {
  return 'previousSource' in phase ? phase.previousSource : undefined;
}

/** The sources that `phase` holds open and `nextPhase` does not. */
export function listReleasedSources(phase: SessionPhase, nextPhase: SessionPhase): VaultSource[] {
  const retainedSources = [getCurrentSource(nextPhase), getPreviousSource(nextPhase)];
  return [getCurrentSource(phase), getPreviousSource(phase)].flatMap((source) =>
    source && !retainedSources.includes(source) ? [source] : [],
  );
}

/** Whether Create Vault or Unlock is showing for `source`. */
export function isAwaitingCredential(phase: SessionPhase, source: VaultSource): boolean {
  const isUnlockShown = phase.name === 'locked' && phase.status.state !== 'deleting';
  return (isUnlockShown || phase.name === 'creating') && getCurrentSource(phase) === source;
}
