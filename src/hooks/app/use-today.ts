import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { formatCalendarDate } from '../../lib/catalog/calendar-date';
import type { Unsubscribe } from '../../ports/unsubscribe';

function subscribeToMidnight(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function startTimer(): void {
    timer = setTimeout(() => {
      startTimer();
      listener();
    }, startOfTomorrow().getTime() - Date.now());
  }
  startTimer();
  return () => clearTimeout(timer);
}

/** The local date as `YYYY-MM-DD`. The caller renders again at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToMidnight, () => formatCalendarDate(Date.now()));
}
