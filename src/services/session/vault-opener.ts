import { createVault } from '../../lib/vault/create-vault';
import type { Credential } from '../../lib/vault/header/key-wrapping';
import { getKdfLimits } from '../../lib/vault/password';
import { unlockVault } from '../../lib/vault/unlock-vault';
import type { Vault } from '../../lib/vault/vault';
import { isVaultError, VaultError } from '../../lib/vault/vault-error';
import type { Platform } from '../../ports/platform';
import { isStorageError, StorageError } from '../../ports/storage-error';
import { parseCapture } from '../capture/capture';
import { UserFacingError } from '../error-message';
import { FINGERPRINT_INVALIDATED_MESSAGE, type FingerprintUnlock } from './fingerprint-unlock';
import type { LockMonitor } from './lock-monitor';
import { createObservedStorage, type DriveFault } from './observed-storage';
import { inspectSource, type ReadyStatus, type SourceStatus } from './source-status';
import type { VaultSource } from './vault-source';

/**
 * A bad sector or a worn-out drive would lock the vault at every unlock. After this many locks in
 * a row it opens view-only, from the files that still read, so that it can be backed up.
 */
const MAX_IO_ERROR_LOCK_COUNT = 2;

export type OpenRequest =
  | { readonly method: 'create'; readonly name: string; readonly password: string }
  | { readonly method: 'password'; readonly password: string }
  | { readonly method: 'fingerprint' };

export interface OpenObservers {
  readonly monitor: LockMonitor;
  readonly onFault: (fault: DriveFault) => void;
}

/** Inspects, creates and unlocks vaults, and keeps this phone's data about them consistent. */
export class VaultOpener {
  /** Failed attempts, by `vaultId`, that a read-only drive could not record. */
  private readonly unrecordedAttempts = new Map<string, number>();
  /** Consecutive unlocks and sessions that an `ioError` ended. */
  private readonly ioErrorLockCounts = new WeakMap<VaultSource, number>();

  constructor(
    private readonly platform: Platform,
    private readonly fingerprint: FingerprintUnlock,
  ) {}

  async inspectSource(source: VaultSource): Promise<SourceStatus> {
    const status = await inspectSource(this.platform, source, this.deleteDeviceData);
    if (status.state !== 'ready') return status;
    const unrecordedCount = this.unrecordedAttempts.get(status.vaultId) ?? 0;
    return { ...status, failedAttempts: status.failedAttempts + unrecordedCount };
  }

  /** Null if the user cancels the fingerprint prompt. */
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
      return createVault({ storage, sodium }, { name, password, kdfLimits });
    }
    if (status.state === 'absent') throw new VaultError('noVault', 'source state is absent');

    if (request.method === 'password') {
      return this.unlockSource(source, status, { password: request.password }, onFault);
    }
    if ((await this.fingerprint.checkState(source, status)) !== 'enabled') {
      throw new UserFacingError(FINGERPRINT_INVALIDATED_MESSAGE);
    }
    return this.fingerprint.unlockVault(status.vaultId, monitor, (masterKey) =>
      this.unlockSource(source, status, { masterKey }, onFault),
    );
  }

  private async unlockSource(
    source: VaultSource,
    status: ReadyStatus,
    credential: Credential,
    onFault: OpenObservers['onFault'],
  ): Promise<Vault> {
    const lockCount = this.ioErrorLockCounts.get(source) ?? 0;
    const isDriveFailing = lockCount >= MAX_IO_ERROR_LOCK_COUNT;
    let hasIoErrorLocked = false;
    const storage = createObservedStorage(status.storage, (fault, isIoError) => {
      if (isIoError && isDriveFailing) return;
      hasIoErrorLocked ||= isIoError;
      if (isIoError) this.ioErrorLockCounts.set(source, lockCount + 1);
      onFault(fault);
    });
    const isReadOnly = status.isReadOnly || isDriveFailing;
    const vault = await this.unlockVault({ ...status, storage, isReadOnly }, credential);
    if (!hasIoErrorLocked) this.ioErrorLockCounts.delete(source);
    return vault;
  }

  private async unlockVault(status: ReadyStatus, credential: Credential): Promise<Vault> {
    const { storage, isReadOnly, vaultId } = status;
    try {
      const environment = { storage, sodium: this.platform.sodium };
      const options = { isReadOnly, onErase: this.deleteDeviceData };
      const vault = await unlockVault(environment, credential, options);
      this.unrecordedAttempts.delete(vaultId);
      return vault;
    } catch (error) {
      // A write-protected drive can be reported as writable until the first write.
      if (!isReadOnly && isStorageError(error, 'readOnly')) {
        return this.unlockVault({ ...status, isReadOnly: true }, credential);
      }
      if (isReadOnly && 'password' in credential && isVaultError(error, 'wrongPassword')) {
        this.unrecordedAttempts.set(vaultId, (this.unrecordedAttempts.get(vaultId) ?? 0) + 1);
      }
      throw error;
    }
  }

  /** Extends an erase to this phone. A failure here must not stop the erase of the drive. */
  private readonly deleteDeviceData = async (vaultId: string): Promise<void> => {
    await Promise.allSettled([
      this.fingerprint.disableUnlock(vaultId),
      this.deleteRecordings(vaultId),
    ]);
  };

  private async deleteRecordings(vaultId: string): Promise<void> {
    const { tempFileStore } = this.platform;
    for (const { uri, metadata } of await tempFileStore.listRecordings()) {
      if (parseCapture(metadata)?.vaultId === vaultId) await tempFileStore.deleteRecording(uri);
    }
  }
}
