import { useEffect } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { getErrorMessage } from '../../messages/error-message';
import { formatImportSummary } from '../../services/import/import-summary';
import { useImportController } from './use-import-controller';

/** Resumes an interrupted import, opens the Import screen, and reports a result that is off screen. */
export function useImportTasks(): void {
  const session = useSession();
  const navigation = useVaultNavigation();
  const controller = useImportController();
  const { showError, showToast } = useToast();
  const screenRequestCount = useStore(controller.state)?.screenRequestCount;

  useEffect(
    () => void controller.resumeImport(session).catch(showError),
    [controller, session, showError],
  );

  useEffect(() => {
    // A drive can come back read-only after an unplug; its import then stays suspended.
    if (!screenRequestCount || session.vault.getViewOnlyReason()) return;
    navigation.navigate('Import', undefined, { pop: true });
  }, [navigation, screenRequestCount, session]);

  useEffect(() => {
    let previousPhase = controller.state.getState()?.phase;
    return controller.state.subscribe(() => {
      const state = controller.state.getState();
      const hasEnded = previousPhase === 'running' && state?.phase !== 'running';
      previousPhase = state?.phase;
      if (!state || !hasEnded || state.screenRequestCount > 0 || session.signal.aborted) return;
      const message =
        state.phase === 'failed' ? getErrorMessage(state.error) : formatImportSummary(state.job);
      showToast(message, { label: 'Details', onPress: () => controller.requestScreen() });
    });
  }, [controller, session, showToast]);
}
