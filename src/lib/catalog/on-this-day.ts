import { isExists } from 'date-fns/isExists';
import type { Item } from '../vault';
import { getYears } from './sections';
import { getDayInterval, selectItemsInInterval } from './time-interval';

const FEBRUARY = 1;

/** Items of `today`'s month and day in earlier years. A common year shows 29 February on the 28th. */
export function selectOnThisDay(sortedItems: readonly Item[], today: Date): Item[] {
  const [currentYear, monthIndex, day] = [today.getFullYear(), today.getMonth(), today.getDate()];
  const includesLeapDay =
    monthIndex === FEBRUARY && day === 28 && !isExists(currentYear, FEBRUARY, 29);
  return getYears(sortedItems)
    .filter((year) => year < currentYear && isExists(year, monthIndex, day))
    .flatMap((year) => {
      const dayCount = includesLeapDay && isExists(year, FEBRUARY, 29) ? 2 : 1;
      return selectItemsInInterval(sortedItems, getDayInterval(year, monthIndex, day, dayCount));
    });
}
