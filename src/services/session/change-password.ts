import { throwIfAborted } from '../../lib/abort';
import { createErrorRecorder } from '../../lib/error-log';
import type { KdfLimits } from '../../ports/sodium-api';
import { getSwapController } from '../swap/swap-controller';
import { setPasswordChange } from './device-settings';
import type { SessionController } from './session-controller';
import { findPasswordChange } from './vault-outcomes';
import type { VaultSession } from './vault-session';
import { getVaultUri } from './vault-source';

type DeviceServices = Pick<SessionController, 'settings' | 'fingerprint'>;

interface PasswordChange {
  readonly currentPassword: string;
  readonly newPassword: string;
  readonly kdfLimits: KdfLimits;
}

/** Returns a function that restores the previous record. */
async function recordChangeStart(
  session: VaultSession,
  { settings, fingerprint }: DeviceServices,
  locationUri: string,
): Promise<() => Promise<void>> {
  const { vaultId } = session.vault;
  const previousRecord = findPasswordChange(settings.getState(), locationUri);
  const previousPasswordId = session.vault.getPasswordId();
  // A full phone prevents the change only if the deletion of a key would depend on the record.
  const saveChanges = fingerprint.isEnabled(session)
    ? settings.updateSettings
    : settings.updateOptimistically;
  await saveChanges(
    setPasswordChange(locationUri, { locationUri, vaultId, previousPasswordId, outcome: null }),
  );
  return () => settings.updateOptimistically(setPasswordChange(locationUri, previousRecord));
}

/**
 * Resolves to false, and changes nothing, if `currentPassword` is wrong. The start is recorded
 * before the first key derivation, so that after a lock, an unplug or a killed process Unlock can
 * tell from the drive which password applies.
 */
export function changePassword(
  session: VaultSession,
  services: DeviceServices,
  { currentPassword, newPassword, kdfLimits }: PasswordChange,
): Promise<boolean> {
  const { vault, source } = session;
  const endActivity = session.beginActivity();
  return session
    .runOperation({ title: null }, async ({ signal }) => {
      const restoreRecord =
        source.location &&
        (await recordChangeStart(session, services, getVaultUri(source.location)));
      if (!(await vault.verifyPassword(currentPassword))) {
        // After a lock the form cannot show the error, so Unlock reports the outcome.
        if (!signal.aborted) await restoreRecord?.();
        return false;
      }
      throwIfAborted(signal);
      await vault.changePassword(newPassword, kdfLimits);
      // The password did change, so this is no failure of the change. `checkState` retries it.
      await services.fingerprint
        .disableUnlock(vault.vaultId)
        .catch(createErrorRecorder('deleteFingerprintKey'));
      getSwapController(session.platform)
        .handlePasswordChange(session)
        .catch(createErrorRecorder('restageSwap'));
      return true;
    })
    .finally(endActivity);
}
