import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import type { ImportState } from '../../services/import/import-controller';
import { ImportFooter } from './ImportFooter';
import { ImportList } from './ImportList';
import { ImportSummary } from './ImportSummary';
import { useImportController } from './use-import-controller';
import { useOriginalDeletion } from './use-original-deletion';

function ImportProgress({ state }: { readonly state: ImportState }): ReactElement {
  const navigation = useVaultNavigation();
  const session = useSession();
  const controller = useImportController();
  const isImporting = state.phase === 'running' || state.phase === 'interrupted';
  const { canDelete, isDeleting, startDeletion } = useOriginalDeletion(state.job, isImporting);
  const retryImport = useIsWritable() && !isDeleting ? () => controller.retryImport(session) : null;

  return (
    <Screen
      title="Import"
      footer={
        canDelete !== null && (
          <ImportFooter
            canDelete={canDelete}
            onDelete={startDeletion}
            onClose={() => navigation.goBack()}
          />
        )
      }
    >
      <ImportList
        job={state.job}
        isImporting={isImporting}
        isBusy={isImporting || isDeleting || canDelete === null}
        header={<ImportSummary state={state} onRetry={retryImport} />}
      />
    </Screen>
  );
}

/** `useImportTasks` opens this screen, and only while there is an import to show. */
export function ImportScreen(): ReactElement | null {
  const { signal } = useSession();
  const controller = useImportController();
  const state = useStore(controller.state);

  useEffect(
    () => () => {
      // After a lock, the screen opens again.
      if (!signal.aborted) controller.closeScreen();
    },
    [controller, signal],
  );

  return state && <ImportProgress state={state} />;
}
