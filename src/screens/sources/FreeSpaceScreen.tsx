import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { useOperations } from '../../hooks/session/use-operations';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import { freeSpaceOperation } from '../../services/sources/free-space-operation';
import { DeletionReport } from './DeletionReport';
import { OriginalPicker } from './OriginalPicker';
import { useOriginalSearch } from './use-original-search';

function OriginalSearchScreen(): ReactElement {
  const [result, repeatSearch] = useOriginalSearch();
  if (result && 'search' in result) return <OriginalPicker search={result.search} />;
  return (
    <Screen title={t('sources.freeSpace.title')} isGrouped>
      {result ? (
        <ErrorState
          title={t('sources.freeSpace.searchFailedTitle')}
          error={result.error}
          onRetry={repeatSearch}
        />
      ) : (
        <LoadingState label={t('sources.freeSpace.searching')} />
      )}
    </Screen>
  );
}

export function FreeSpaceScreen(): ReactElement {
  const viewOnlyMessage = useViewOnlyMessage();
  const record = useOperations(freeSpaceOperation).at(-1);
  // Kept for the closing animation.
  const [shownRecord, setShownRecord] = useState(record);
  if (record && record !== shownRecord) setShownRecord(record);

  if (shownRecord) return <DeletionReport record={shownRecord} />;
  if (!viewOnlyMessage) return <OriginalSearchScreen />;
  return (
    <Screen title={t('sources.freeSpace.title')}>
      <EmptyState
        icon="smartphone"
        title={t('sources.freeSpace.viewOnlyTitle')}
        message={joinSentences([viewOnlyMessage, t('sources.freeSpace.viewOnlyMessage')])}
      />
    </Screen>
  );
}
