import { isVaultError, type Vault } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { UserFacingError } from '../../messages/error-message';
import type { BiometricRecord, DeviceSettingsStore } from './device-settings';
import type { ReadyStatus } from './source-status';
import type { VaultSession } from './vault-session';
import type { VaultSource } from './vault-source';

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
    // A full phone must not keep the user from the vault.
    await this.checkPassword(source, identity).catch(() => undefined);
    return this.getState(source, identity);
  }

  /** Deletes every vault's key after an enrolment change. Never rejects. */
  async checkEnrolment(): Promise<void> {
    const vaultIds = Object.keys(this.settings.getState().biometricVaults);
    if (vaultIds.length === 0) return;
    // A key store that fails to answer is no evidence of a change.
    if (await this.platform.biometricKeyStore.hasValidKey().catch(() => true)) return;
    for (const vaultId of vaultIds) await this.invalidateKey(vaultId);
  }

  /** Resolves to false if the user cancels the prompt. */
  async enableUnlock(session: VaultSession): Promise<boolean> {
    const { vault } = session;
    const record = { passwordId: vault.getPasswordId(), locationUri: session.source.location?.uri };
    // A new key would conceal that those of other vaults were destroyed.
    await this.checkEnrolment();
    const isStored = await vault.runWithMasterKey((masterKey) =>
      session.runSystemUi(() => this.platform.biometricKeyStore.storeKey(vault.vaultId, masterKey)),
    );
    if (!isStored) return false;
    this.invalidatedVaultIds.delete(vault.vaultId);
    await this.updateRecord(vault.vaultId, () => record);
    return true;
  }

  /** The record goes last, so that a later check repeats a deletion that did not happen. */
  async disableUnlock(vaultId: string): Promise<void> {
    await this.platform.biometricKeyStore.deleteKey(vaultId);
    await this.updateRecord(vaultId, () => undefined);
  }

  /**
   * Deletes the key if `changePassword` succeeds. The change is recorded first, so that after any
   * other end, a killed process included, `checkState` decides by the password on the drive.
   */
  async runPasswordChange(
    session: VaultSession,
    changePassword: () => Promise<void>,
  ): Promise<void> {
    const { vaultId } = session.vault;
    if (this.isEnabled(session))
      await this.setPasswordChangeUri(vaultId, session.source.location?.uri);
    await changePassword();
    // The password did change, so this must not be reported as a failure.
    await this.disableUnlock(vaultId).catch(() => undefined);
  }

  /** Ends the `invalidated` state, which Unlock announces, unless the record still needs it. */
  acknowledgeInvalidation(vaultId: string): void {
    if (!this.getRecord(vaultId)) this.invalidatedVaultIds.delete(vaultId);
  }

  /** Shows the prompt and passes the key to `openVault`. Null if cancelled or invalidated. */
  async unlockVault(
    vaultId: string,
    monitor: Pick<VaultSession, 'runSystemUi'>,
    openVault: (masterKey: Uint8Array) => Promise<Vault>,
  ): Promise<Vault | null> {
    const result = await monitor
      .runSystemUi(() => this.platform.biometricKeyStore.readKey(vaultId))
      .catch((cause: unknown) => {
        if (cause instanceof UserFacingError) throw cause;
        const message = 'The fingerprint could not be checked. Enter your password.';
        throw new UserFacingError(message, { cause });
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

  private getState({ location }: VaultSource, identity: VaultIdentity): FingerprintState {
    if (this.invalidatedVaultIds.has(identity.vaultId)) return 'invalidated';
    const { passwordId, passwordChangeUri } = this.getRecord(identity.vaultId) ?? {};
    if (passwordChangeUri && passwordChangeUri !== location?.uri) return 'disabled';
    return passwordId === identity.passwordId ? 'enabled' : 'disabled';
  }

  private async checkPassword(
    { location }: VaultSource,
    { vaultId, passwordId }: VaultIdentity,
  ): Promise<void> {
    const record = this.getRecord(vaultId);
    if (!record || !location) return;
    if (record.passwordId !== passwordId) {
      // A backup has the same `vaultId`, and its older password says nothing about the original.
      if (record.passwordChangeUri || record.locationUri === location.uri)
        await this.invalidateKey(vaultId);
    } else if (record.passwordChangeUri === location.uri) {
      await this.setPasswordChangeUri(vaultId, undefined);
    }
  }

  /** A failed deletion is repeated at the next check, and must not block the password. */
  private async invalidateKey(vaultId: string): Promise<void> {
    this.invalidatedVaultIds.add(vaultId);
    await this.disableUnlock(vaultId).catch(() => undefined);
  }

  private setPasswordChangeUri(vaultId: string, passwordChangeUri?: string): Promise<void> {
    return this.updateRecord(vaultId, (record) => record && { ...record, passwordChangeUri });
  }

  private updateRecord(
    vaultId: string,
    getNextRecord: (record?: BiometricRecord) => BiometricRecord | undefined,
  ): Promise<void> {
    return this.settings.updateSettings(({ biometricVaults }) => {
      const { [vaultId]: previousRecord, ...otherRecords } = biometricVaults;
      const record = getNextRecord(previousRecord);
      return { biometricVaults: record ? { ...otherRecords, [vaultId]: record } : otherRecords };
    });
  }
}
