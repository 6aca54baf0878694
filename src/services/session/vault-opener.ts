import {
  createVault,
  getKdfLimits,
  isVaultError,
  unlockVault,
  VaultError,
  type Credential,
  type EraseListener,
  type Vault,
} from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { isStorageError, StorageError } from '../../ports/storage-error';
import type { DeviceSettingsStore } from './device-settings';
import type { FingerprintUnlock } from './fingerprint-unlock';
import type { KnownVaults } from './known-vaults';
import type { LockMonitor } from './lock-monitor';
import { createObservedStorage, type DriveFault } from './observed-storage';
import type { UnlockableStatus } from './session-phase';
import { inspectSource, type ReadyStatus, type SourceStatus } from './source-status';
import type { VaultEraser } from './vault-eraser';
import { resolveErase, resolvePasswordChange, saveEraseState } from './vault-outcomes';
import type { VaultSource } from './vault-source';

/**
 * A bad sector or a worn-out drive would lock the vault at every unlock. After this many locks in
 * a row it opens view-only, from the files that still read, so that it can be backed up.
 */
const MAX_IO_ERROR_LOCK_COUNT = 2;

export type OpenRequest =
  | { readonly method: 'create'; readonly name: string; readonly password: string }
  /** `isUncounted` opens view-only, even if the drive has become writable since Unlock said so. */
  | { readonly method: 'password'; readonly password: string; readonly isUncounted?: boolean }
  | { readonly method: 'fingerprint'; readonly promptTitle: string };

export interface OpenObservers {
  readonly monitor: LockMonitor;
  readonly onFault: (fault: DriveFault) => void;
}

/** Inspects, creates and unlocks vaults, and keeps this phone's data about them consistent. */
export class VaultOpener {
  /** Reported as writable, but rejected a write. Cleared at the next unlock or removal. */
  private readonly writeProtectedSources = new WeakSet<VaultSource>();
  /** Consecutive unlocks and sessions that an `ioError` ended. */
  private readonly ioErrorLockCounts = new WeakMap<VaultSource, number>();

  constructor(
    private readonly platform: Platform,
    private readonly settings: DeviceSettingsStore,
    private readonly fingerprint: FingerprintUnlock,
    private readonly eraser: VaultEraser,
    private readonly knownVaults: KnownVaults,
  ) {}

  /** `isReadOnly` tells how the next attempt will run, and so whether it is counted. */
  async inspectSource(source: VaultSource): Promise<SourceStatus> {
    const status = await inspectSource(this.platform, source, this.createEraseListener(source));
    await this.knownVaults.recordInspection(source, status);
    await resolveErase(this.settings, source.location, status);
    if (status.state === 'driveRemoved') this.writeProtectedSources.delete(source);
    const isUnwritable = this.writeProtectedSources.has(source) || this.isDriveFailing(source);
    return status.state === 'ready' && isUnwritable ? { ...status, isReadOnly: true } : status;
  }

  /** Adds what this phone knows about the vault, for Unlock. */
  async resolveStatus(source: VaultSource, status: ReadyStatus): Promise<UnlockableStatus> {
    return {
      ...status,
      fingerprint: await this.fingerprint.checkState(source, status),
      passwordChangeOutcome: await resolvePasswordChange(this.settings, source.location, status),
      isBackup: await this.knownVaults.isBackup(source),
      isDriveFailing: this.isDriveFailing(source),
    };
  }

  /** Null if the fingerprint prompt is cancelled, or fingerprint unlock turns out to be off. */
  async openVault(
    source: VaultSource,
    request: OpenRequest,
    { monitor, onFault }: OpenObservers,
  ): Promise<Vault | null> {
    const { sodium, device } = this.platform;
    const status = await this.inspectSource(source);
    if (status.state === 'failed') throw status.error;
    if (status.state === 'driveRemoved' || status.state === 'accessRevoked') {
      throw new StorageError(status.state, `source state is ${status.state}`);
    }
    if (request.method === 'create') {
      const { name, password } = request;
      const kdfLimits = getKdfLimits(device.isLowRam());
      const storage = createObservedStorage(status.storage, onFault);
      const vault = await createVault({ storage, sodium }, { name, password, kdfLimits });
      // Recorded here, because no session starts if the app was left meanwhile.
      const { location } = source;
      if (location)
        await this.knownVaults.saveEntry({ location, vaultId: vault.vaultId, isBackup: false });
      return vault;
    }
    if (status.state === 'absent') throw new VaultError('noVault', 'source state is absent');

    if (request.method === 'password') {
      const { password, isUncounted = false } = request;
      const isReadOnly = status.isReadOnly || isUncounted;
      return this.unlockSource(source, { ...status, isReadOnly }, { password }, onFault);
    }
    if ((await this.fingerprint.checkState(source, status)) !== 'enabled') return null;
    return this.fingerprint.unlockVault(status.vaultId, request.promptTitle, monitor, (masterKey) =>
      this.unlockSource(source, status, { masterKey }, onFault),
    );
  }

  /** Whether the next unlock of `source` is view-only for its `ioError`s. That unlock resets it. */
  isDriveFailing(source: VaultSource): boolean {
    return (this.ioErrorLockCounts.get(source) ?? 0) >= MAX_IO_ERROR_LOCK_COUNT;
  }

  private createEraseListener(source: VaultSource): EraseListener {
    return (vaultId, reason) => this.eraser.handleErase(source, vaultId, reason);
  }

  private async unlockSource(
    source: VaultSource,
    status: ReadyStatus,
    credential: Credential,
    onFault: OpenObservers['onFault'],
  ): Promise<Vault> {
    const lockCount = this.ioErrorLockCounts.get(source) ?? 0;
    const isDriveFailing = this.isDriveFailing(source);
    let hasIoErrorLocked = false;
    const storage = createObservedStorage(status.storage, (fault, isIoError) => {
      if (isIoError && isDriveFailing) return;
      hasIoErrorLocked ||= isIoError;
      if (isIoError) this.ioErrorLockCounts.set(source, lockCount + 1);
      onFault(fault);
    });
    const { isReadOnly, vaultId } = status;
    try {
      const environment = { storage, sodium: this.platform.sodium };
      const options = { isReadOnly, onErase: this.createEraseListener(source) };
      const vault = await unlockVault(environment, credential, options);
      if (!hasIoErrorLocked) this.ioErrorLockCounts.delete(source);
      this.writeProtectedSources.delete(source);
      this.fingerprint.acknowledgeInvalidation(vaultId);
      return vault;
    } catch (error) {
      if (isVaultError(error, 'erased'))
        await saveEraseState(this.settings, source.location, 'complete', 'failedAttempts');
      if (isReadOnly || !isStorageError(error, 'readOnly')) throw error;
      this.writeProtectedSources.add(source);
      return this.unlockSource(source, { ...status, isReadOnly: true }, credential, onFault);
    }
  }
}
