import type { NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { playHaptic } from '../../hooks/feedback/haptics';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { getBackupStore } from '../../services/backup/backup-operation';
import { describeResult, getVerifyError } from '../../services/backup/backup-result';
import type { BackupSource } from '../../services/backup/backup-sources';
import { getSessionUi } from './flow-host';

/** A backup file has no location that the session could watch. */
function useBackupFileWatch(): void {
  const { volumeMonitor } = usePlatform();
  const session = useSession();
  useEffect(() => {
    const { checkAccess }: Partial<BackupSource> = session.source;
    return (
      checkAccess &&
      volumeMonitor.subscribe(() => void checkAccess().catch(() => session.lockVault()))
    );
  }, [session, volumeMonitor]);
}

/** Hosts the flows that a lock interrupted, and reports a result that arrives on another screen. */
export function BackupTasks(): null {
  const session = useSession();
  const sheets = useSheets();
  const navigation = useVaultNavigation();
  const { showError, showToast } = useToast();
  const { outcome } = useStore(getBackupStore(session));
  useBackupFileWatch();

  useEffect(() => getSessionUi(session).setUi({ sheets, showError }), [session, sheets, showError]);

  useEffect(() => {
    if (!outcome) return;
    const hasPassed = 'result' in outcome && getVerifyError(outcome.result) === null;
    playHaptic(hasPassed ? 'success' : 'error');
    // Undefined before the first navigation, despite its type.
    const state = navigation.getState() as NavigationState | undefined;
    if (state?.routes[state.index]?.name === 'Backup') return;
    const message =
      'result' in outcome ? describeResult(outcome.result).title : outcome.errorMessage;
    showToast(message, { label: 'Details', onPress: () => navigation.navigate('Backup') });
  }, [navigation, outcome, showToast]);

  return null;
}
