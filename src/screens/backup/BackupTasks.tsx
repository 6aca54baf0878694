import { useEffect } from 'react';
import { useSheets } from '../../components/sheets/use-sheets';
import { usePlatform } from '../../hooks/app/use-platform';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useToast } from '../../hooks/feedback/use-toast';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { backupOperation } from '../../services/backup/backup-operation';
import type { BackupSource } from '../../services/backup/backup-sources';
import { watchEdits } from '../../services/backup/unprotected-edits';
import { pauseBackfillDuringMove } from '../../services/backup/vault-move';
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

/** Hosts the flows that a lock interrupted. */
export function BackupTasks(): null {
  const session = useSession();
  const { settings } = useSessionController();
  const sheets = useSheets();
  const { showError, showToast } = useToast();
  const outcome = useOperations(backupOperation).at(-1)?.outcome;
  useBackupFileWatch();
  useEffect(() => watchEdits(session), [session]);
  useEffect(() => pauseBackfillDuringMove(session), [session]);

  useEffect(
    () => getSessionUi(session).setUi({ settings, sheets, showError, showToast }),
    [session, settings, sheets, showError, showToast],
  );

  useEffect(() => {
    if (outcome)
      playHaptic('summary' in outcome && outcome.summary.hasPassed ? 'success' : 'error');
  }, [outcome]);

  return null;
}
