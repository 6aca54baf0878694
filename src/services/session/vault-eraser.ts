import { throwIfAborted } from '../../lib/abort';
import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import { deleteStagedItems, deleteVault, VaultError, type EraseReason } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { deleteJournals, getJournalFiles } from '../operations/journal-files';
import { deleteScanDrafts } from '../scan/draft-files';
import { retainGrants } from '../operations/operation-grants';
import { getSwapController } from '../swap/swap-controller';
import { requireCompleteCopy } from './deletion-checks';
import { setPasswordChange, type DeviceSettingsStore } from './device-settings';
import type { FingerprintUnlock } from './fingerprint-unlock';
import type { KnownVaults } from './known-vaults';
import type { PlaintextPurger } from './plaintext-purger';
import { recordPendingCaptures, stageRecoveredCaptures } from './recovered-captures';
import { getVaultKey } from './session-registry';
import { acknowledgeErase, saveEraseState } from './vault-outcomes';
import type { VaultSession } from './vault-session';
import { getVaultUri, type VaultLocation, type VaultSource } from './vault-source';

export interface DeletionRequest {
  readonly password: string;
  /** Another copy of the vault that replaces this one, as after Move this vault to a drive. */
  readonly nextLocation?: VaultLocation;
  /** Cancels the request until the password has been verified. */
  readonly signal?: AbortSignal;
}

/** Deletes a vault on request, and extends a deletion or an erase to this phone's data. */
export class VaultEraser {
  constructor(
    private readonly platform: Platform,
    private readonly settings: DeviceSettingsStore,
    private readonly fingerprint: FingerprintUnlock,
    private readonly purger: PlaintextPurger,
    private readonly knownVaults: KnownVaults,
  ) {}

  /** Call after an unlock, before the session starts. Never rejects. */
  async prepareSession({ location }: VaultSource, vaultId: string): Promise<void> {
    if (!location || this.knownVaults.listOtherCopies(vaultId, location).length === 0) return;
    await recordPendingCaptures(this.platform, this.settings, vaultId, getVaultUri(location)).catch(
      createErrorRecorder('recordPendingCaptures'),
    );
  }

  /**
   * Resolves to whether `password` is correct. The request is recorded before the key derivation,
   * so that Unlock can report that a lock or a killed process has ended it.
   */
  async authorizeDeletion(
    session: VaultSession,
    { password, nextLocation, signal: cancelSignal }: DeletionRequest,
  ): Promise<boolean> {
    const { vault, source, signal } = session;
    const viewOnlyReason = vault.getViewOnlyReason();
    if (!source.location || viewOnlyReason) {
      throw new VaultError('viewOnly', `vault is view-only: ${viewOnlyReason}`);
    }
    throwIfAborted(signal);
    await saveEraseState(this.settings, source.location, 'requested', 'deletion');
    const vaultUri = getVaultUri(source.location);
    let isAuthorized = false;
    try {
      const isCorrect = await vault.verifyPassword(password);
      if (isCorrect && nextLocation) await requireCompleteCopy(session, nextLocation);
      if (isCorrect) await stageRecoveredCaptures(session, this.settings, vaultUri);
      throwIfAborted(cancelSignal);
      isAuthorized = isCorrect;
    } finally {
      // Without a lock, the form shows the failure.
      if (!isAuthorized && !signal.aborted) await acknowledgeErase(this.settings, vaultUri);
    }
    if (isAuthorized && nextLocation) {
      const { vaultId } = vault;
      await this.knownVaults.saveEntry({ location: nextLocation, vaultId, isBackup: false });
    }
    return isAuthorized;
  }

  /**
   * For a session that has ended. Resolves to whether the deletion is complete, and never rejects:
   * after a failure, the next inspection reads the outcome from the drive.
   */
  async deleteVault({ vault, source }: VaultSession): Promise<boolean> {
    const { sodium, appLifecycle } = this.platform;
    appLifecycle.setKeepScreenOn(true);
    try {
      await deleteVault({ storage: vault.storage, sodium }, vault.vaultId, (vaultId, reason) =>
        this.handleErase(source, vaultId, reason),
      );
      await saveEraseState(this.settings, source.location, 'complete', 'deletion');
      return true;
    } catch (error) {
      recordError('deleteVault', getErrorCode(error));
      return false;
    } finally {
      appLifecycle.setKeepScreenOn(false);
    }
  }

  /** Never rejects, which would stop the erase of the drive. */
  async handleErase(source: VaultSource, vaultId: string, reason: EraseReason): Promise<void> {
    const { location } = source;
    const isShared =
      reason === 'deletion' && location && this.knownVaults.canHaveOtherCopy(vaultId, location);
    await Promise.all([
      saveEraseState(this.settings, location, 'incomplete', reason),
      location && this.knownVaults.saveEntry({ location, vaultId: null, isBackup: null }),
      isShared ? this.deleteCopyData(vaultId, location) : this.deleteVaultData(vaultId),
      reason === 'deletion' &&
        !isShared &&
        deleteStagedItems(this.platform.stagingStorage, vaultId).catch(
          createErrorRecorder('deleteStagedItems'),
        ),
    ]);
  }

  private async deleteVaultData(vaultId: string): Promise<void> {
    await Promise.all([
      this.fingerprint.disableUnlock(vaultId).catch(createErrorRecorder('deleteFingerprintKey')),
      this.purger.purgeRecordings(vaultId),
      deleteJournals(this.platform, vaultId).catch(createErrorRecorder('deleteJournals')),
      deleteScanDrafts(this.platform.stagingStorage, vaultId).catch(
        createErrorRecorder('deleteScanDrafts'),
      ),
      retainGrants(this.platform, vaultId, []),
      getSwapController(this.platform)
        .deleteVaultData(vaultId)
        .catch(createErrorRecorder('deleteSwapData')),
    ]);
  }

  /** The fingerprint key, staged captures and recordings belong to every copy, and so remain. */
  private async deleteCopyData(vaultId: string, location: VaultLocation): Promise<void> {
    const vaultKey = getVaultKey({
      vault: { vaultId },
      source: { label: location.label, location },
    });
    const journals = getJournalFiles(this.platform, vaultId, vaultKey);
    await journals
      .listIds()
      .then((ids) => Promise.all(ids.map((id) => journals.deleteLines(id))))
      .catch(createErrorRecorder('deleteJournals'));
    await getSwapController(this.platform)
      .endSwapFrom(location)
      .catch(createErrorRecorder('deleteSwapData'));
    const vaultUri = getVaultUri(location);
    await this.settings.updateOptimistically(setPasswordChange(vaultUri, undefined));
    const nextCopy = this.knownVaults
      .listOtherCopies(vaultId, location)
      .find(({ isBackup }) => isBackup === false);
    if (nextCopy)
      await this.fingerprint.moveRecord(vaultId, vaultUri, getVaultUri(nextCopy.location));
  }
}
