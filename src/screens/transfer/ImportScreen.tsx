import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import {
  useVaultNavigation,
  type VaultScreenProps,
} from '../../hooks/navigation/use-vault-navigation';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { t } from '../../messages/translate';
import {
  getImportJob,
  importOperation,
  type ImportRecord,
} from '../../services/import/import-operation';
import {
  continueOperation,
  dismissOperation,
} from '../../services/operations/resumable-operations';
import { ImportFooter } from './ImportFooter';
import { ImportList } from './ImportList';
import { DuplicateNotice } from './ImportNotices';
import { ImportSummary } from './ImportSummary';
import { RememberOffers } from './RememberOffers';
import { useOriginalDeletion } from './use-original-deletion';
import { useBackListener } from './use-back-listener';

function ImportProgress({ record }: { readonly record: ImportRecord }): ReactElement {
  const session = useSession();
  const [job] = useState(() => getImportJob(session, record));
  const { canDelete, isDeleting, startDeletion } = useOriginalDeletion(record, job);
  const canRetry = useIsWritable() && !isDeleting;
  const undecidedCount = canRetry ? (record.outcome?.counts.undecidedCount ?? 0) : 0;
  const retryImport = (): void => void continueOperation(session, record.id);
  const dismissImport = (): void => void dismissOperation(session, record.id);

  // An unanswered question, or an import that can continue, waits on the activity card.
  useBackListener(() => {
    if (record.status === 'finished' && canDelete === false && undecidedCount === 0)
      dismissImport();
  });

  return (
    <Screen
      title={t('importing.screen.title')}
      footer={
        canDelete !== null && (
          <ImportFooter
            record={record}
            undecidedCount={undecidedCount}
            canDelete={canDelete}
            onDelete={startDeletion}
            onClose={dismissImport}
          />
        )
      }
    >
      <ImportList
        job={job}
        status={record.status}
        isBusy={record.status === 'running' || isDeleting || canDelete === null}
        header={
          <>
            <ImportSummary outcome={record.outcome} onRetry={canRetry ? retryImport : null} />
            {canRetry && <DuplicateNotice record={record} />}
            <RememberOffers job={job} />
          </>
        }
      />
    </Screen>
  );
}

/** Closes once its import has been dismissed. */
export function ImportScreen({ route }: VaultScreenProps<'Import'>): ReactElement | null {
  const navigation = useVaultNavigation();
  const isActive = useIsScreenActive();
  const record = useOperations(importOperation).find(({ id }) => id === route.params.operationId);
  // Kept for the closing animation.
  const [shownRecord, setShownRecord] = useState(record);
  if (record && record !== shownRecord) setShownRecord(record);

  const shouldClose = isActive && !record && shownRecord !== undefined;
  useEffect(() => {
    if (shouldClose && navigation.isFocused()) navigation.goBack();
  }, [navigation, shouldClose]);

  return shownRecord ? <ImportProgress key={shownRecord.id} record={shownRecord} /> : null;
}
