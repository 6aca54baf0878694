import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Row, SwitchRow } from '../../components/layout/Row';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultState } from '../../hooks/vault/use-vault-state';
import { createErrorRecorder } from '../../lib/error-log';
import type { BiometricAvailability } from '../../ports/biometric-key-store';
import { useConfirmPassword } from './use-confirm-password';

const UNAVAILABLE_MESSAGES: Partial<Record<BiometricAvailability, string>> = {
  notEnrolled: 'Add a fingerprint to this phone first.',
  unsupported: 'This phone has no suitable sensor.',
};

export function FingerprintRow(): ReactElement {
  const { biometricKeyStore } = usePlatform();
  const session = useSession();
  const { fingerprint, settings } = useSessionController();
  const confirmPassword = useConfirmPassword();
  const { showError } = useToast();
  const [availability, setAvailability] = useState<BiometricAvailability>('available');
  const isBackup = useVaultState((vault) => vault.getViewOnlyReason() === 'backup');
  const { vault } = session;
  const isOn = useSyncExternalStore(settings.subscribe, () => fingerprint.isEnabled(session));

  useEffect(() => {
    void biometricKeyStore
      .getAvailability()
      .catch(createErrorRecorder('getBiometricAvailability'))
      .then((result) => setAvailability(result ?? 'unsupported'));
    void fingerprint.checkEnrolment();
  }, [biometricKeyStore, fingerprint]);

  async function toggleUnlock(): Promise<void> {
    if (isOn) return fingerprint.disableUnlock(vault.vaultId);
    const isConfirmed = await confirmPassword(
      'Turn on fingerprint unlock',
      'Every fingerprint saved on this phone will open the vault. You still need the password on other devices.',
    );
    if (isConfirmed) await fingerprint.enableUnlock(session, 'Turn on fingerprint unlock');
  }

  const description = UNAVAILABLE_MESSAGES[availability];
  const content = { icon: 'unlock', label: 'Fingerprint unlock', description } as const;
  if (isBackup) return <Row {...content} description="Cannot be changed in a backup." />;
  if (!isOn && description) return <Row {...content} value="Off" />;
  return (
    <SwitchRow {...content} isOn={isOn} onChange={() => void toggleUnlock().catch(showError)} />
  );
}
