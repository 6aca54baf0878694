import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ItemCollection } from '../../components/items/ItemCollection';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../hooks/app/use-today';
import { t } from '../../messages/translate';
import { formatDayAndMonth } from '../../messages/format';

export function OnThisDayScreen(): ReactElement {
  const date = useToday();
  return (
    <Screen title={t('gallery.onThisDay.title')} subtitle={formatDayAndMonth(parseISO(date))}>
      <ItemCollection
        query={{ type: 'onThisDay', date }}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t('gallery.onThisDay.emptyTitle')}
            message={t('gallery.onThisDay.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
