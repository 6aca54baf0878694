import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { useItemActions } from '../../components/items/use-item-actions';
import { useItems } from '../../hooks/vault/use-items';
import { getTotalBytes } from '../../lib/numbers';
import { formatBytes } from '../../lib/text/format';
import { isStorageError } from '../../ports/storage-error';
import { getErrorMessage } from '../../messages/error-message';
import { InsufficientSpaceError } from '../../lib/free-space';
import type { ImportState } from '../../services/import/import-controller';
import { formatImportSummary } from '../../services/import/import-summary';

function EmptyRecentlyDeletedButton({
  onEmptied,
}: {
  readonly onEmptied: () => void;
}): ReactElement | null {
  const items = useItems({ type: 'recentlyDeleted' });
  const { deleteItemsPermanently } = useItemActions();
  const sizeBytes = useMemo(() => getTotalBytes(items), [items]);
  if (items.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="trash-2"
      label={`Empty Recently deleted (${formatBytes(sizeBytes)})`}
      onPress={() =>
        void deleteItemsPermanently(items).then((isEmptied) => isEmptied && onEmptied())
      }
    />
  );
}

interface ImportSummaryProps {
  readonly state: ImportState;
  /** Null while the import cannot be continued. */
  readonly onRetry: (() => void) | null;
}

export function ImportSummary({
  state: { job, phase, error },
  onRetry,
}: ImportSummaryProps): ReactElement {
  const summary = useSyncExternalStore(job.subscribe, () =>
    phase === 'running' ? '' : formatImportSummary(job),
  );
  const retryAction = onRetry
    ? { label: phase === 'cancelled' ? 'Continue' : 'Try again', onPress: onRetry }
    : undefined;

  switch (phase) {
    case 'running':
    case 'interrupted':
      return <Notice message="If the vault locks, the import continues when you unlock it." />;
    case 'cancelled':
      return <Notice message={`Import cancelled. ${summary}.`} action={retryAction} />;
    case 'finished':
      return job.countEntries('failed') > 0 ? (
        <Notice variant="danger" message={summary} action={retryAction} />
      ) : (
        <Notice variant="success" message={summary} />
      );
    case 'failed': {
      const detail = error instanceof InsufficientSpaceError ? `${error.message} ` : '';
      return (
        <>
          <Notice
            variant="danger"
            message={`${getErrorMessage(error)}\n${detail}${summary}.`}
            action={retryAction}
          />
          {onRetry && isStorageError(error, 'driveFull') && (
            <EmptyRecentlyDeletedButton onEmptied={onRetry} />
          )}
        </>
      );
    }
  }
}
