import { useCalendars, useLocales, Weekday } from 'expo-localization';
import type { SystemLocale } from '../ports/system-locale';

/** The library reads both again at each configuration change, which only its hooks report. */
export function useAndroidSystemLocale(): SystemLocale {
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  return {
    languageTags: useLocales().map(({ languageTag }) => languageTag),
    firstWeekday: firstWeekday === null ? null : firstWeekday - Weekday.SUNDAY,
    uses24HourClock: uses24hourClock,
  };
}
