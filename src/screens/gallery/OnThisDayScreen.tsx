import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ItemCollection } from '../../components/items/ItemCollection';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../hooks/app/use-today';

export function OnThisDayScreen(): ReactElement {
  const date = useToday();
  return (
    <Screen title="On this day" subtitle={format(parseISO(date), 'd MMMM')}>
      <ItemCollection
        query={{ type: 'onThisDay', date }}
        emptyState={
          <EmptyState
            icon="calendar"
            title="Nothing from this date in past years."
            message="Photos appear here on each anniversary of the day they were taken."
          />
        }
      />
    </Screen>
  );
}
