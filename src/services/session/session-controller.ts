import PQueue from 'p-queue';
import { throwIfAborted } from '../../lib/abort';
import { createErrorRecorder } from '../../lib/error-log';
import { isVaultError } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { createStore, type ReadonlyStore } from '../store';
import {
  createDeviceSettings,
  saveVaultLocation,
  type DeviceSettingsStore,
} from './device-settings';
import { FingerprintUnlock } from './fingerprint-unlock';
import { KnownVaults } from './known-vaults';
import { LockMonitor } from './lock-monitor';
import type { LockReason } from './lock-policy';
import { migrateSettings } from './migrate-settings';
import type { DriveFault } from './observed-storage';
import { persistErrorLog } from './persist-error-log';
import { PlaintextPurger } from './plaintext-purger';
import {
  getCurrentSource,
  getPreviousSource,
  isAwaitingCredential,
  listReleasedSources,
  type PickerCause,
  type SessionPhase,
} from './session-phase';
import { SessionRegistry } from './session-registry';
import type { SourceStatus } from './source-status';
import type { UnlockedSession } from './unlocked-session';
import { VaultEraser, type DeletionRequest } from './vault-eraser';
import { VaultOpener, type OpenObservers, type OpenRequest } from './vault-opener';
import { acknowledgeOutcomes } from './vault-outcomes';
import type { VaultSession } from './vault-session';
import { createLocationSource, getVaultUri, type VaultSource } from './vault-source';
import { watchLocation } from './watch-location';

type SessionMonitors = OpenObservers & Pick<UnlockedSession, 'isDriveReadOnly'>;

/** Decides which of the Location picker, Create Vault, Unlock and the vault the app shows. */
export class SessionController {
  readonly settings: DeviceSettingsStore;
  readonly fingerprint: FingerprintUnlock;
  readonly knownVaults: KnownVaults;
  readonly mountedSession: ReadonlyStore<UnlockedSession | null>;
  readonly hasPurgeFailed: ReadonlyStore<boolean>;
  private readonly phaseStore = createStore<SessionPhase>({ name: 'starting' });
  readonly phase: ReadonlyStore<SessionPhase> = this.phaseStore;
  private readonly eraser: VaultEraser;
  private readonly opener: VaultOpener;
  private readonly purger: PlaintextPurger;
  private readonly registry: SessionRegistry;
  /** Inspections and unlocks wait here for each other, and for a lock in progress. */
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly platform: Platform,
    clearProcessCaches: () => Promise<void>,
  ) {
    this.settings = createDeviceSettings(platform.settingsStore);
    this.fingerprint = new FingerprintUnlock(platform, this.settings);
    this.purger = new PlaintextPurger(platform.tempFileStore, this.settings);
    this.hasPurgeFailed = this.purger.hasFailed;
    this.knownVaults = new KnownVaults(platform.volumeMonitor, this.settings);
    const { settings, fingerprint, knownVaults } = this;
    this.eraser = new VaultEraser(platform, settings, fingerprint, this.purger, knownVaults);
    this.opener = new VaultOpener(platform, settings, fingerprint, this.eraser, knownVaults);
    this.registry = new SessionRegistry(platform, this.purger, clearProcessCaches);
    this.mountedSession = this.registry.mountedSession;
  }

  /** Purges what a killed process left and opens the last location. The result stops and locks. */
  startApp(): Unsubscribe {
    const { volumeMonitor, appLifecycle } = this.platform;
    void this.queue.add(() => this.restoreLastLocation());
    const subscriptions = [
      volumeMonitor.subscribe(() => void this.refreshStatus()),
      appLifecycle.subscribe((event) => {
        if (event !== 'foreground') return;
        void this.refreshStatus();
        void this.retryPurge();
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.lockVault();
    };
  }

  inspectSource(source: VaultSource): Promise<SourceStatus> {
    return this.queue.add(() => this.opener.inspectSource(source));
  }

  /** Locks any open vault and shows Unlock for `source`. */
  openSource(source: VaultSource): Promise<void> {
    this.lockVault();
    this.setPhase({ name: 'locked', source, status: { state: 'checking' } });
    return this.refreshStatus();
  }

  showCreateVault(source: VaultSource): void {
    this.lockVault();
    const previousSource = getPreviousSource(this.phase.getState());
    this.setPhase({ name: 'creating', source, previousSource });
  }

  showLocationPicker(cause?: PickerCause): void {
    this.lockVault();
    const previousSource = getPreviousSource(this.phase.getState());
    this.setPhase({ name: 'choosingLocation', ...cause, previousSource });
  }

  /** Locks and shows the Location picker, which can return to the current source. */
  switchVault(): void {
    this.lockVault();
    const previousSource = getCurrentSource(this.phase.getState());
    this.setPhase({ name: 'choosingLocation', previousSource });
  }

  lockVault(): void {
    this.mountedSession.getState()?.lockVault();
  }

  /** Reads the locked vault's state again. In any other phase it only waits for pending work. */
  refreshStatus(): Promise<void> {
    return this.queue.add(async () => {
      const phase = this.phase.getState();
      if (phase.name === 'locked' && this.isShowing(phase.source))
        await this.showStatus(phase.source);
    });
  }

  /** Repeats a failed purge. During a session it does nothing, because the lock will purge. */
  retryPurge(): Promise<void> {
    return this.queue.add(async () => {
      if (!this.mountedSession.getState()) await this.purger.retryFailedPurge();
    });
  }

  /**
   * Creates or unlocks the vault at `source`. It resolves with the vault still locked if the
   * fingerprint was cancelled or invalidated, or if anything that locks happened meanwhile.
   */
  async openVault(source: VaultSource, request: OpenRequest): Promise<void> {
    const { monitor, isDriveReadOnly, onFault } = this.startMonitoring(source);
    const endActivity = monitor.beginActivity();

    await this.queue.add(async () => {
      const isCurrent = (): boolean => monitor.getLockReason() === null && this.isShowing(source);
      try {
        if (!isCurrent()) return;
        const isDriveFailing = this.opener.isDriveFailing(source);
        const vault = await this.opener.openVault(source, request, { monitor, onFault });
        if (!vault) return;
        await this.saveSourceLocation(source);
        await this.purger.retryFailedPurge();
        await this.purger.cancelRecordingPurge(vault.vaultId);
        await this.eraser.prepareSession(source, vault.vaultId);
        if (isCurrent()) {
          if (source.location)
            void acknowledgeOutcomes(this.settings, getVaultUri(source.location));
          const parts = { vault, source, isDriveReadOnly, isDriveFailing, monitor };
          this.knownVaults.trackSession(this.registry.startSession(parts));
          this.setPhase({ name: 'unlocked', source });
          return;
        }
        await vault.close();
      } catch (error) {
        if (!isVaultError(error, 'erased')) throw error;
        if (this.isShowing(source)) this.showLocationPicker();
      } finally {
        endActivity();
        if (this.mountedSession.getState()?.monitor !== monitor) {
          monitor.dispatchEvent('manualLock');
          if (this.isShowing(source)) await this.showStatus(source);
        }
      }
    });
  }

  /**
   * Resolves to false, and changes nothing, if `request.password` is wrong. Otherwise it locks and
   * deletes the copy that `session` has open, and leaves the outcome in `settings.erases`. Do not
   * call it inside an operation, which the lock would wait for.
   */
  async deleteVault(session: VaultSession, request: DeletionRequest): Promise<boolean> {
    const { source } = session;
    const endActivity = session.beginActivity();
    if (!(await this.eraser.authorizeDeletion(session, request).finally(endActivity))) return false;
    throwIfAborted(session.signal);
    session.lockVault();
    this.setPhase({ name: 'locked', source, status: { state: 'deleting' } });
    const isDeleted = await this.queue.add(() => this.eraser.deleteVault(session));
    const nextLocation = isDeleted && request.nextLocation;
    const { volumeMonitor } = this.platform;
    await this.openSource(
      nextLocation ? createLocationSource(volumeMonitor, nextLocation) : source,
    );
    return true;
  }

  /** Separate from `openVault`, whose scope holds the password: these closures last a session. */
  private startMonitoring(source: VaultSource): SessionMonitors {
    const isDriveReadOnly = createStore(false);
    const monitor = new LockMonitor(this.platform.appLifecycle, this.settings, (reason) => {
      stopWatching?.();
      const session = this.mountedSession.getState();
      if (session?.monitor === monitor) this.handleLock(session, reason);
    });
    const onFault = (fault: DriveFault): void =>
      fault === 'readOnly' ? isDriveReadOnly.setState(true) : monitor.dispatchEvent(fault);
    const stopWatching = source.location && watchLocation(this.platform, source.location, onFault);
    return { monitor, isDriveReadOnly, onFault };
  }

  private handleLock(session: UnlockedSession, reason: LockReason): void {
    const { source } = session;
    const state = reason === 'driveRemoved' ? reason : 'checking';
    // The phase changes first, because it is what hides the content.
    this.setPhase({ name: 'locked', source, status: { state } });
    const sessionEnd = this.registry.endSession(session);
    void this.queue.add(() => sessionEnd, { priority: 1 });
    if (reason === 'accessRevoked') this.showLocationPicker({ revokedSource: source });
    // After an I/O error the drive may read again at once; the message stays until a retry.
    else if (reason !== 'driveRemoved') void this.refreshStatus();
  }

  private async restoreLastLocation(): Promise<void> {
    if (this.phase.getState().name !== 'starting') return;
    const { settingsStore } = this.platform;
    await this.settings.loadSettings();
    await Promise.all([
      this.purger.purgeFiles(),
      migrateSettings(settingsStore, this.settings),
      persistErrorLog(settingsStore),
    ]);
    const { lastVaultUri, knownLocations } = this.settings.getState();
    const location = knownLocations.find((known) => getVaultUri(known) === lastVaultUri);
    if (location) void this.openSource(createLocationSource(this.platform.volumeMonitor, location));
    else this.showLocationPicker();
  }

  private async showStatus(source: VaultSource): Promise<void> {
    const isVaultExpected = this.knownVaults.isVaultExpected(source);
    const status = await this.opener.inspectSource(source);
    if (status.state === 'ready') {
      const unlockableStatus = await this.opener.resolveStatus(source, status);
      if (!this.isShowing(source)) return;
      this.setPhase({ name: 'locked', source, status: unlockableStatus });
      await this.saveSourceLocation(source);
      return;
    }
    if (!this.isShowing(source)) return;
    if (status.state === 'accessRevoked') {
      this.showLocationPicker({ revokedSource: source });
    } else if (this.phase.getState().name === 'locked') {
      if (status.state !== 'absent') return this.setPhase({ name: 'locked', source, status });
      this.showLocationPicker(isVaultExpected && !status.erase ? { missingSource: source } : {});
    }
  }

  private isShowing(source: VaultSource): boolean {
    return isAwaitingCredential(this.phase.getState(), source);
  }

  private async saveSourceLocation({ location }: VaultSource): Promise<void> {
    if (!location || getVaultUri(location) === this.settings.getState().lastVaultUri) return;
    await saveVaultLocation(this.settings, location);
  }

  private setPhase(phase: SessionPhase): void {
    const previousPhase = this.phase.getState();
    this.phaseStore.setState(phase);
    for (const source of listReleasedSources(previousPhase, phase)) {
      this.queue.add(async () => source.close?.()).catch(createErrorRecorder('closeVaultSource'));
    }
  }
}
