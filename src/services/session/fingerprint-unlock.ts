import type { Vault } from '../../lib/vault/vault';
import { isVaultError } from '../../lib/vault/vault-error';
import type { Platform } from '../../ports/platform';
import { UserFacingError } from '../error-message';
import type { DeviceSettingsStore } from './device-settings';
import type { ReadyStatus } from './source-status';
import type { VaultSession } from './vault-session';
import type { VaultSource } from './vault-source';

export const FINGERPRINT_INVALIDATED_MESSAGE =
  'Fingerprint unlock was turned off because the password or the fingerprints on this phone changed. Enter your password.';

export type FingerprintState = 'enabled' | 'disabled' | 'invalidated';

/** Keeps a vault's master key behind the fingerprint prompt until its password changes. */
export class FingerprintUnlock {
  constructor(
    private readonly platform: Pick<Platform, 'biometricKeyStore' | 'sodium'>,
    private readonly settings: DeviceSettingsStore,
  ) {}

  /** Deletes the stored key if the password has changed since, on this or another device. */
  async checkState(
    source: VaultSource,
    { vaultId, passwordId }: ReadyStatus,
  ): Promise<FingerprintState> {
    const record = this.settings.getState().biometricVaults[vaultId];
    if (record?.passwordId === passwordId) return 'enabled';
    // A backup has the same `vaultId`, and its older password says nothing about the original.
    if (!record || record.locationUri !== source.location?.uri) return 'disabled';
    // A failed deletion is repeated at the next check, and must not block the password.
    await this.disableUnlock(vaultId).catch(() => undefined);
    return 'invalidated';
  }

  /** Resolves to false if the user cancels the prompt. */
  async enableUnlock(session: VaultSession): Promise<boolean> {
    const { vault } = session;
    const record = { passwordId: vault.getPasswordId(), locationUri: session.source.location?.uri };
    const isStored = await vault.runWithMasterKey((masterKey) =>
      session.runSystemUi(() => this.platform.biometricKeyStore.storeKey(vault.vaultId, masterKey)),
    );
    if (!isStored) return false;
    await this.settings.updateSettings(({ biometricVaults }) => ({
      biometricVaults: { ...biometricVaults, [vault.vaultId]: record },
    }));
    return true;
  }

  async disableUnlock(vaultId: string): Promise<void> {
    await this.platform.biometricKeyStore.deleteKey(vaultId);
    await this.settings.updateSettings((settings) => {
      const { [vaultId]: removedRecord, ...biometricVaults } = settings.biometricVaults;
      return { biometricVaults };
    });
  }

  /** Shows the prompt and passes the key to `openVault`. Null if the user cancels. */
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
    await this.disableUnlock(vaultId);
    throw new UserFacingError(FINGERPRINT_INVALIDATED_MESSAGE);
  }
}
