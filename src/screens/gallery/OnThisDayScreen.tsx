import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ItemCollection } from '../../components/items/ItemCollection';
import { Screen } from '../../components/layout/Screen';

export function OnThisDayScreen(): ReactElement {
  return (
    <Screen title="On this day" subtitle={format(new Date(), 'd MMMM')}>
      <ItemCollection
        query={{ type: 'onThisDay' }}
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
