import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Row, SwitchRow } from '../../components/layout/Row';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultState } from '../../hooks/vault/use-vault-state';
import { createErrorRecorder } from '../../lib/error-log';
import { t } from '../../messages/translate';
import type { BiometricAvailability } from '../../ports/biometric-key-store';
import { useConfirmPassword } from './use-confirm-password';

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
      t('settings.fingerprint.enable'),
      t('settings.fingerprint.enableMessage'),
    );
    if (isConfirmed) await fingerprint.enableUnlock(session, t('settings.fingerprint.enable'));
  }

  const description =
    availability === 'available' ? undefined : t(`settings.fingerprintUnavailable.${availability}`);
  const content = { icon: 'unlock', label: t('settings.fingerprint.title'), description } as const;
  if (isBackup) return <Row {...content} description={t('settings.fingerprint.inBackup')} />;
  if (!isOn && description) return <Row {...content} value={t('settings.fingerprint.off')} />;
  return (
    <SwitchRow {...content} isOn={isOn} onChange={() => void toggleUnlock().catch(showError)} />
  );
}
