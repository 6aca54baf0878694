import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { formatCalendarDate } from '../../lib/catalog/calendar-date';
import type { Unsubscribe } from '../../ports/unsubscribe';

/** One timer for midnight would miss a change of the clock or of the time zone. */
function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function startTimer(): void {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timer = setTimeout(() => {
      startTimer();
      listener();
    }, delayMs);
  }
  startTimer();
  return () => clearTimeout(timer);
}

/** The local date as `YYYY-MM-DD`. The caller renders again at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToMinutes, () => formatCalendarDate(Date.now()));
}
