import { createErrorRecorder } from '../../lib/error-log';
import { isVaultError, type Vault } from '../../lib/vault';
import { BiometricError } from '../../ports/biometric-key-store';
import type { Platform } from '../../ports/platform';
import type { BiometricRecord, DeviceSettingsStore, PasswordChangeRecord } from './device-settings';
import type { ReadyStatus } from './source-status';
import type { VaultSession } from './vault-session';
import { getVaultUri, type VaultSource } from './vault-source';

export type FingerprintState = 'enabled' | 'disabled' | 'invalidated';

type VaultIdentity = Pick<ReadyStatus, 'vaultId' | 'passwordId'>;

/** Keeps a vault's master key behind the fingerprint prompt until its password changes. */
export class FingerprintUnlock {
  /** Turned off without the user's request, whether or not the settings could record it. */
  private readonly invalidatedVaultIds = new Set<string>();

  constructor(
    private readonly platform: Pick<Platform, 'biometricKeyStore' | 'sodium'>,
    private readonly settings: DeviceSettingsStore,
  ) {}

  isEnabled({ source, vault }: VaultSession): boolean {
    const identity = { vaultId: vault.vaultId, passwordId: vault.getPasswordId() };
    return this.getState(source, identity) === 'enabled';
  }

  /** Deletes the stored key if the enrolment, or the password on any device, has changed since. */
  async checkState(source: VaultSource, identity: VaultIdentity): Promise<FingerprintState> {
    await this.checkEnrolment();
    await this.checkPassword(source, identity);
    return this.getState(source, identity);
  }

  /** Deletes every vault's key after an enrolment change. Never rejects. */
  async checkEnrolment(): Promise<void> {
    const vaultIds = Object.keys(this.settings.getState().biometricVaults);
    if (vaultIds.length === 0) return;
    const hasValidKey = await this.platform.biometricKeyStore
      .hasValidKey()
      .catch(createErrorRecorder('checkEnrolment'));
    // A key store error is no evidence of an enrolment change.
    if (hasValidKey ?? true) return;
    for (const vaultId of vaultIds) await this.invalidateKey(vaultId);
  }

  /** Resolves to false if the user cancels the prompt. */
  async enableUnlock(session: VaultSession, promptTitle: string): Promise<boolean> {
    const { vault, source } = session;
    const locationUri = source.location && getVaultUri(source.location);
    const record = { passwordId: vault.getPasswordId(), locationUri };
    // After `storeKey`, `hasValidKey` is true even if the keys of other vaults were destroyed.
    await this.checkEnrolment();
    const isStored = await vault.runWithMasterKey((masterKey) =>
      session.runSystemUi(() =>
        this.platform.biometricKeyStore.storeKey(vault.vaultId, masterKey, promptTitle),
      ),
    );
    if (!isStored) return false;
    this.invalidatedVaultIds.delete(vault.vaultId);
    await this.saveRecord(vault.vaultId, record);
    return true;
  }

  /** The record goes last, so that a later check repeats a deletion that did not happen. */
  async disableUnlock(vaultId: string): Promise<void> {
    await this.platform.biometricKeyStore.deleteKey(vaultId);
    await this.saveRecord(vaultId, null);
  }

  /** Makes a password change at `newUri` delete a key that was enabled at `oldUri`. Never rejects. */
  async moveRecord(vaultId: string, oldUri: string, newUri: string): Promise<void> {
    const record = this.getRecord(vaultId);
    if (record?.locationUri !== oldUri) return;
    await this.saveRecord(vaultId, { ...record, locationUri: newUri }).catch(
      createErrorRecorder('moveFingerprintRecord'),
    );
  }

  /** Ends the `invalidated` state, which Unlock announces, unless the record still needs it. */
  acknowledgeInvalidation(vaultId: string): void {
    if (!this.getRecord(vaultId)) this.invalidatedVaultIds.delete(vaultId);
  }

  /** Shows the prompt and passes the key to `openVault`. Null if cancelled or invalidated. */
  async unlockVault(
    vaultId: string,
    promptTitle: string,
    monitor: Pick<VaultSession, 'runSystemUi'>,
    openVault: (masterKey: Uint8Array) => Promise<Vault>,
  ): Promise<Vault | null> {
    const result = await monitor
      .runSystemUi(() => this.platform.biometricKeyStore.readKey(vaultId, promptTitle))
      .catch((cause: unknown) => {
        throw cause instanceof BiometricError
          ? cause
          : new BiometricError('promptFailed', { cause });
      });
    if (result.status === 'cancelled') return null;
    if (result.status === 'success') {
      try {
        return await openVault(result.key);
      } catch (error) {
        if (!isVaultError(error, 'wrongPassword')) throw error;
      } finally {
        this.platform.sodium.zeroMemory(result.key);
      }
    }
    await this.invalidateKey(vaultId);
    return null;
  }

  private getRecord(vaultId: string): BiometricRecord | undefined {
    return this.settings.getState().biometricVaults[vaultId];
  }

  /** A change away from the password of the stored key, unless the drive has shown that it failed. */
  private findPasswordChange(vaultId: string): PasswordChangeRecord | undefined {
    const passwordId = this.getRecord(vaultId)?.passwordId;
    return this.settings
      .getState()
      .passwordChanges.find(
        (change) => change.previousPasswordId === passwordId && change.outcome !== 'unchanged',
      );
  }

  private getState(
    { location }: VaultSource,
    { vaultId, passwordId }: VaultIdentity,
  ): FingerprintState {
    if (this.invalidatedVaultIds.has(vaultId)) return 'invalidated';
    const change = this.findPasswordChange(vaultId);
    if (change && change.locationUri !== (location && getVaultUri(location))) return 'disabled';
    return this.getRecord(vaultId)?.passwordId === passwordId ? 'enabled' : 'disabled';
  }

  private async checkPassword(
    { location }: VaultSource,
    { vaultId, passwordId }: VaultIdentity,
  ): Promise<void> {
    const record = this.getRecord(vaultId);
    if (!record || !location || record.passwordId === passwordId) return;
    // A backup has the same `vaultId`, and its older password is no evidence about the original.
    if (record.locationUri === getVaultUri(location) || this.findPasswordChange(vaultId)) {
      await this.invalidateKey(vaultId);
    }
  }

  /** A failed deletion is repeated at the next check, and must not block the password. */
  private async invalidateKey(vaultId: string): Promise<void> {
    this.invalidatedVaultIds.add(vaultId);
    await this.disableUnlock(vaultId).catch(createErrorRecorder('deleteFingerprintKey'));
  }

  private saveRecord(vaultId: string, record: BiometricRecord | null): Promise<void> {
    return this.settings.updateSettings(({ biometricVaults }) => {
      const { [vaultId]: _previousRecord, ...otherRecords } = biometricVaults;
      return { biometricVaults: record ? { ...otherRecords, [vaultId]: record } : otherRecords };
    });
  }
}
