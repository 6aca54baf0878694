import { useEffect } from 'react';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { migrateLegacyImport, restoreLocations } from '../../services/import/start-import';
import { defineSessionState } from '../../services/session/session-state';
import { createStore } from '../../services/store';

/** The id of an import to show. The screen that started it may have been unmounted by a lock. */
export const getStartedImportId = defineSessionState(() => createStore<string | null>(null));

export function useImportTasks(): void {
  const session = useSession();
  const navigation = useVaultNavigation();
  const { showError } = useToast();
  const operationId = useStore(getStartedImportId(session));

  useEffect(() => {
    migrateLegacyImport(session).catch(showError);
    // The user may have granted the access in Settings while the vault was locked.
    restoreLocations(session).catch(showError);
  }, [session, showError]);

  useEffect(() => {
    if (operationId === null) return;
    getStartedImportId(session).setState(null);
    navigation.navigate('Import', { operationId });
  }, [navigation, operationId, session]);
}
