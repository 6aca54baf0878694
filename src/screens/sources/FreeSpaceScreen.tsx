import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { useOperations } from '../../hooks/session/use-operations';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { FREE_SPACE_TITLE } from '../../messages/source-messages';
import { freeSpaceOperation } from '../../services/sources/free-space-operation';
import { DeletionReport } from './DeletionReport';
import { OriginalPicker } from './OriginalPicker';
import { useOriginalSearch } from './use-original-search';

function OriginalSearchScreen(): ReactElement {
  const [result, repeatSearch] = useOriginalSearch();
  if (result && 'search' in result) return <OriginalPicker search={result.search} />;
  return (
    <Screen title={FREE_SPACE_TITLE} isGrouped>
      {result ? (
        <ErrorState title="Could not find originals" error={result.error} onRetry={repeatSearch} />
      ) : (
        <LoadingState label="Looking for originals on this phone" />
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
    <Screen title={FREE_SPACE_TITLE}>
      <EmptyState
        icon="smartphone"
        title="Keep your originals for now"
        message={`${viewOnlyMessage} Keepstick deletes originals only for a vault that can be changed.`}
      />
    </Screen>
  );
}
