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
import { t } from '../../messages/translate';
import { joinSentences } from '../../messages/list-messages';

const QUERY = { type: 'recentlyDeleted' } as const;

export function RecentlyDeletedScreen(): ReactElement {
  const items = useItems(QUERY);
  const { deleteItemsPermanently } = useItemActions();
  const viewOnlyMessage = useViewOnlyMessage();
  const canEmpty = useLoadState() === 'loaded' && viewOnlyMessage === null;
  const sizeBytes = useMemo(() => getTotalBytes(items), [items]);
  const retentionMessage = t('gallery.recentlyDeleted.retention', { count: RETENTION_DAYS });

  return (
    <Screen title={t('gallery.recentlyDeleted.title')}>
      <ItemCollection
        query={QUERY}
        header={
          items.length > 0 && (
            <Notice
              className="mx-4"
              message={
                viewOnlyMessage ??
                joinSentences([
                  retentionMessage,
                  t('gallery.recentlyDeleted.size', { size: formatBytes(sizeBytes) }),
                ])
              }
              action={
                canEmpty
                  ? {
                      label: t('gallery.recentlyDeleted.deleteAll'),
                      onPress: () => void deleteItemsPermanently(items),
                    }
                  : undefined
              }
            />
          )
        }
        emptyState={
          <EmptyState
            icon="trash"
            title={t('gallery.recentlyDeleted.emptyTitle')}
            message={retentionMessage}
          />
        }
      />
    </Screen>
  );
}
