import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ItemCollection } from '../../components/items/ItemCollection';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { useItemActions } from '../../components/items/use-item-actions';
import { useItems } from '../../hooks/vault/use-items';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { RETENTION_DAYS } from '../../lib/catalog/retention';
import { getTotalBytes } from '../../lib/numbers';
import { formatBytes } from '../../messages/format';

const QUERY = { type: 'recentlyDeleted' } as const;
const RETENTION_MESSAGE = `Deleted items are kept here for at least ${RETENTION_DAYS} days.`;

export function RecentlyDeletedScreen(): ReactElement {
  const items = useItems(QUERY);
  const { deleteItemsPermanently } = useItemActions();
  const viewOnlyMessage = useViewOnlyMessage();
  const canEmpty = useLoadState() === 'loaded' && viewOnlyMessage === null;
  const sizeBytes = useMemo(() => getTotalBytes(items), [items]);

  return (
    <Screen title="Recently deleted">
      <ItemCollection
        query={QUERY}
        header={
          items.length > 0 && (
            <Notice
              className="mx-4"
              message={
                viewOnlyMessage ?? `${RETENTION_MESSAGE} They use ${formatBytes(sizeBytes)}.`
              }
              action={
                canEmpty
                  ? { label: 'Empty', onPress: () => void deleteItemsPermanently(items) }
                  : undefined
              }
            />
          )
        }
        emptyState={
          <EmptyState icon="trash" title="No deleted items" message={RETENTION_MESSAGE} />
        }
      />
    </Screen>
  );
}
