import { throwIfAborted } from '../../lib/abort';
import type { KdfLimits } from '../../ports/sodium-api';
import type { FingerprintUnlock } from './fingerprint-unlock';
import type { VaultSession } from './vault-session';

interface PasswordChange {
  readonly currentPassword: string;
  readonly newPassword: string;
  readonly kdfLimits: KdfLimits;
}

/** Resolves to false, and changes nothing, if `currentPassword` is wrong. */
export function changePassword(
  session: VaultSession,
  fingerprint: FingerprintUnlock,
  { currentPassword, newPassword, kdfLimits }: PasswordChange,
): Promise<boolean> {
  const { vault } = session;
  const endActivity = session.beginActivity();
  return session
    .runOperation({ title: null }, async ({ signal }) => {
      if (!(await vault.verifyPassword(currentPassword))) return false;
      throwIfAborted(signal);
      await fingerprint.runPasswordChange(session, () =>
        vault.changePassword(newPassword, kdfLimits),
      );
      return true;
    })
    .finally(endActivity);
}
