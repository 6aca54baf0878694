import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { useItemActions } from '../../components/items/use-item-actions';
import { useItems } from '../../hooks/vault/use-items';
import { getTotalBytes } from '../../lib/numbers';
import { formatBytes } from '../../messages/format';
import { describeImportCounts, describeImportStop } from '../../messages/import-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import type { ImportOutcome } from '../../services/import/import-outcome';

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
      label={t('importing.screen.emptyRecentlyDeleted', { size: formatBytes(sizeBytes) })}
      onPress={() =>
        void deleteItemsPermanently(items).then((isEmptied) => isEmptied && onEmptied())
      }
    />
  );
}

interface ImportSummaryProps {
  /** Null while the import runs. */
  readonly outcome: ImportOutcome | null;
  /** Null while the import cannot be continued. */
  readonly onRetry: (() => void) | null;
}

export function ImportSummary({ outcome, onRetry }: ImportSummaryProps): ReactElement {
  if (!outcome) {
    return <Notice message={t('importing.screen.continuesAfterLock')} />;
  }
  const { counts, stop } = outcome;
  const isCancelled = stop?.code === 'cancelled';
  const message = stop ? describeImportStop(stop, counts) : describeImportCounts(counts);
  const retryAction = onRetry
    ? { label: t(stop ? 'common.continue' : 'common.tryAgain'), onPress: onRetry }
    : undefined;

  if (isCancelled) {
    const sentences = [t('importing.screen.cancelled'), message];
    return <Notice message={joinSentences(sentences)} action={retryAction} />;
  }
  if (!stop && counts.failedCount === 0) return <Notice variant="success" message={message} />;
  return (
    <>
      <Notice variant="danger" message={message} action={retryAction} />
      {onRetry && stop?.code === 'driveFull' && <EmptyRecentlyDeletedButton onEmptied={onRetry} />}
    </>
  );
}
