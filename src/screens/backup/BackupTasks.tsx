import { useEffect } from 'react';
import { playHaptic } from '../../components/haptics';
import { usePlatform } from '../../hooks/use-platform';
import { useSession } from '../../hooks/use-session';
import { useSheets } from '../../hooks/use-sheets';
import { useStore } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { useVaultNavigation } from '../../hooks/use-vault-navigation';
import { inspectVault } from '../../lib/vault/inspect-vault';
import { getBackupStore } from '../../services/backup/backup-operation';
import { describeResult, getVerifyError } from '../../services/backup/backup-result';
import { getSessionUi } from './flow-host';

/** A backup file has no location to watch. Reading it anew locks the vault if its drive has gone. */
function useBackupFileWatch(): void {
  const { volumeMonitor, sodium } = usePlatform();
  const { source, vault } = useSession();
  useEffect(() => {
    if (source.location) return;
    return volumeMonitor.subscribe(() => {
      source
        .close?.()
        .then(() => inspectVault({ storage: vault.storage, sodium }))
        .catch(() => undefined);
    });
  }, [sodium, source, vault, volumeMonitor]);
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
    const { routes, index } = navigation.getState();
    if (routes[index]?.name === 'Backup') return;
    const message =
      'result' in outcome ? describeResult(outcome.result).title : outcome.errorMessage;
    showToast(message, { label: 'Details', onPress: () => navigation.navigate('Backup') });
  }, [navigation, outcome, showToast]);

  return null;
}
